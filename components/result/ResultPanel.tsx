import { useLingui } from '@lingui/react/macro'
import History from 'lucide-react-native/icons/history'
import { memo, type ReactNode } from 'react'
import { ScrollTarget } from '@/components/form/ScrollTarget'
import { Notice } from '@/components/ui/Notice'
import { useForm } from '@/hooks/use-form'
import { useLanguage } from '@/hooks/use-language'
import { formatStoredResult } from '@/lib/history/history'
import { NotComputableNotice } from './NotComputableNotice'
import { ResultDetails } from './ResultDetails'

export const ResultPanel = memo(function ResultPanel(): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const calculation = useForm((state) => state.calculation)
	const storedResult = useForm(
		({ calculator, outdatedRecord }) =>
			outdatedRecord && formatStoredResult(calculator, outdatedRecord, language),
	)
	if (!calculation) return null

	return (
		<ScrollTarget trigger={calculation}>
			{storedResult !== undefined && (
				<Notice
					icon={History}
					title={t`The result has changed`}
					message={t`The saved result was ${storedResult}. This calculator has been updated since then.`}
				/>
			)}
			{calculation.status === 'computed' && <ResultDetails result={calculation} />}
			{calculation.status === 'not-computable' && <NotComputableNotice reason={calculation.reason} />}
		</ScrollTarget>
	)
})
