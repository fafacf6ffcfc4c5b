import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Layout'
import { SectionLabel } from '@/components/ui/Section'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { useStores } from '@/hooks/use-app-context'
import { MODES } from '@/lib/calculation/text'
import type { Report } from '@/lib/report/report'

export function Interpretation({ report }: { report: Report }): ReactNode {
	const { t } = useLingui()
	const { settings } = useStores()
	const segments = MODES.map((mode) => ({ value: mode, label: report.labels.modes[mode] }))
	return (
		<Card>
			<Row gap="s" isWrapping isJustified>
				<SectionLabel>{report.labels.interpretation}</SectionLabel>
				<SegmentedControl
					label={t`Mode`}
					segments={segments}
					selectedValue={report.mode}
					onSelect={(mode) => settings.setState({ mode })}
				/>
			</Row>
			<Text>{report.interpretation}</Text>
		</Card>
	)
}
