import { useLingui } from '@lingui/react/macro'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { memo, type ReactNode } from 'react'
import { ShareButton } from '@/components/share/ShareButton'
import { Header } from '@/components/ui/Header'
import { IconButton } from '@/components/ui/IconButton'
import { WizardProgress } from '@/components/wizard/Wizard'
import { useStores } from '@/hooks/use-app-context'
import { useForm, useFormStore } from '@/hooks/use-form'
import { useFormNavigation } from '@/hooks/use-form-navigation'
import { useLanguage } from '@/hooks/use-language'
import type { Calculator } from '@/lib/calculation/calculator'
import { showToast } from '@/services/toast'
import { resetForm } from '@/stores/form'
import { selectResult } from '@/stores/form-selectors'
import { FavoriteButton } from './FavoriteButton'

export const CalculatorHeader = memo(function CalculatorHeader({
	calculator: { id, text, steps },
}: {
	calculator: Calculator
}): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const form = useFormStore()
	const { settings } = useStores()
	const { scrollRef } = useFormNavigation()
	const result = useForm(selectResult)

	function resetWithUndo(): void {
		showToast(t`Form cleared`, { label: t`Undo`, onPress: resetForm(form, settings.getState()) })
		scrollRef.current?.scrollTo({ y: 0, animated: false })
	}

	return (
		<>
			<Header title={(text.shortName ?? text.name)[language]}>
				{result && <ShareButton result={result} />}
				<IconButton icon={RotateCcw} label={t`Reset`} onPress={resetWithUndo} />
				<FavoriteButton calculatorId={id} />
			</Header>
			{steps && <WizardProgress />}
		</>
	)
})
