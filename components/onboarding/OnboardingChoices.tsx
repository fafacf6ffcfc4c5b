import { useLingui } from '@lingui/react/macro'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { LANGUAGE_NAMES } from '@/components/settings/language-names'
import { ChoiceCard } from '@/components/ui/ChoiceCard'
import { Column } from '@/components/ui/Layout'
import { useSetting, useStores } from '@/hooks/use-app-context'
import { LANGUAGES } from '@/lib/language/language'

export function LanguageChoices(): ReactNode {
	const { t } = useLingui()
	const { settings } = useStores()
	const selectedLanguage = useSetting('language')
	return (
		<Column gap="m" role="radiogroup" aria-label={t`Language`}>
			{LANGUAGES.map((language) => (
				<ChoiceCard
					key={language}
					label={LANGUAGE_NAMES[language]}
					isChecked={language === selectedLanguage}
					onPress={() => settings.setState({ language })}
				/>
			))}
		</Column>
	)
}

export function ModeChoices(): ReactNode {
	const { t } = useLingui()
	const { settings } = useStores()
	const mode = useSetting('mode')
	return (
		<Column gap="m" role="radiogroup" aria-label={t`Mode`}>
			<ChoiceCard
				icon={Stethoscope}
				label={t`Physician`}
				description={t`Clinical terms and study figures, for clinicians and students`}
				isChecked={mode === 'physician'}
				onPress={() => settings.setState({ mode: 'physician' })}
			/>
			<ChoiceCard
				icon={User}
				label={t`Patient`}
				description={t`Everyday words, without medical jargon`}
				isChecked={mode === 'patient'}
				onPress={() => settings.setState({ mode: 'patient' })}
			/>
		</Column>
	)
}
