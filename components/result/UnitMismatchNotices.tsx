import { useLingui } from '@lingui/react/macro'
import Ruler from 'lucide-react-native/icons/ruler'
import type { ReactNode } from 'react'
import { Notice } from '@/components/ui/Notice'
import { Touchable } from '@/components/ui/Touchable'
import { useReportContext } from '@/hooks/use-form'
import { useFormNavigation } from '@/hooks/use-form-navigation'
import type { Result } from '@/lib/calculation/calculate'
import { isNumberEntry } from '@/lib/calculation/entries'
import { listLikelierEntries } from '@/lib/calculation/unit-mismatch'
import { describeRow, joinRow } from '@/lib/report/rows'

/** Repeats a field's query about its unit, since the field has scrolled out of view. */
export function UnitMismatchNotices({ result }: { result: Result }): ReactNode {
	const { t } = useLingui()
	const context = useReportContext()
	const { fieldViews, scrollToView } = useFormNavigation()

	function hasLikelierUnit(key: string): boolean {
		const input = context.calculator.inputs[key]
		const entry = context.entries[key]
		return input?.kind === 'number' && isNumberEntry(entry) && listLikelierEntries(input, entry).length > 0
	}

	return Object.keys(result.values)
		.filter(hasLikelierUnit)
		.map((key) => (
			<Touchable key={key} onPress={() => scrollToView(fieldViews.get(key))}>
				<Notice
					icon={Ruler}
					title={t`Unusual value. Is the unit right?`}
					message={joinRow(describeRow({ input: key }, context))}
				/>
			</Touchable>
		))
}
