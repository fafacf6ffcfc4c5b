import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Row } from '@/components/ui/Layout'
import { ListRow } from '@/components/ui/ListRow'
import { Pill } from '@/components/ui/Pill'
import { useStores } from '@/hooks/use-app-context'
import type { HistoryItem } from '@/hooks/use-history-days'
import { useLanguage } from '@/hooks/use-language'
import { useOpenCalculator } from '@/hooks/use-open-calculator'
import { useReportLabels } from '@/hooks/use-report-labels'
import { formatStoredResult, recalculateRecord } from '@/lib/history/history'
import { createHeadline } from '@/lib/report/headline'
import type { Headline } from '@/lib/report/report'
import { showToast } from '@/services/toast'
import { deleteRecord } from '@/stores/history'
import { SwipeToDelete } from './SwipeToDelete'

export function HistoryRow({ item: { record, calculator, time } }: { item: HistoryItem }): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const openCalculator = useOpenCalculator()
	const labels = useReportLabels()
	const { history, settings } = useStores()
	const unitPreferences = useStore(settings)

	const { entries, calculation, hasChanged } = recalculateRecord(calculator, record, unitPreferences)
	const { value, unit, label, severity }: Headline =
		calculation.status === 'computed' && !hasChanged
			? createHeadline(calculation, { calculator, entries, language, labels, unitPreferences })
			: {
					value: formatStoredResult(calculator, record, language),
					label: t`The result has changed`,
					severity: 'neutral',
				}
	const measurement = calculator.result.kind === 'number' && unit ? `${value} ${unit}` : undefined

	function deleteWithUndo(): void {
		showToast(t`Entry deleted`, { label: t`Undo`, onPress: deleteRecord(history, record) })
	}

	return (
		<SwipeToDelete onDelete={deleteWithUndo}>
			<ListRow
				title={(calculator.text.shortName ?? calculator.text.name)[language]}
				subtitle={[time, measurement, label].filter(Boolean).join(' · ')}
				trailing={
					value && (
						<Row style={styles.value}>
							<Pill tone={severity} label={value} />
						</Row>
					)
				}
				accessibilityActions={[{ name: 'delete', label: t`Delete` }]}
				onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteWithUndo()}
				onPress={() => openCalculator(calculator.id, record.id)}
			/>
		</SwipeToDelete>
	)
}

const styles = StyleSheet.create({
	value: { maxWidth: '40%' },
})
