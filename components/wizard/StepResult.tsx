import type { ReactNode } from 'react'
import { View } from 'react-native'
import { NotComputableNotice } from '@/components/result/NotComputableNotice'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useReportContext } from '@/hooks/use-form'
import { useFormNavigation } from '@/hooks/use-form-navigation'
import { useStepFinding } from '@/hooks/use-step-finding'
import { calculateSteps } from '@/lib/calculation/wizard'

function FindingNotice(): ReactNode {
	const stepFinding = useStepFinding()
	useAnnouncement(stepFinding?.finding)
	if (!stepFinding) return null

	const { finding, lines, tone } = stepFinding
	return (
		<Notice tone={tone} title={finding}>
			{lines.map((line) => (
				<Text key={line} variant="secondary" tone={tone}>
					{line}
				</Text>
			))}
		</Notice>
	)
}

/** The live result of the open step. */
export function StepResult({ section }: { section: string }): ReactNode {
	const { calculator, entries } = useReportContext()
	const { stepResultRef } = useFormNavigation()
	const calculation = calculateSteps(calculator, entries)[section]
	return (
		<View ref={stepResultRef} collapsable={false}>
			{calculation?.status === 'not-computable' ? (
				<NotComputableNotice reason={calculation.reason} />
			) : (
				<FindingNotice />
			)}
		</View>
	)
}
