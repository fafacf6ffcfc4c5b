import type { ReactNode } from 'react'
import { NotComputableNotice } from '@/components/result/NotComputableNotice'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useForm, useReportContext } from '@/hooks/use-form'
import type { StepFinding } from '@/lib/calculation/outcome'
import { calculateSteps } from '@/lib/calculation/wizard'
import { summarizeStep } from '@/lib/report/step-summary'
import { selectIsCounted } from '@/stores/form-selectors'

function FindingNotice({ stepFinding }: { stepFinding: StepFinding }): ReactNode {
	const { finding, lines } = summarizeStep(stepFinding, useReportContext())
	const tone = stepFinding.severity === 'neutral' ? 'accent' : stepFinding.severity
	useAnnouncement(finding)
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

/** The live result of the open step. It shows only once the run has passed the quota check. */
export function StepResult({ section }: { section: string }): ReactNode {
	const { calculator, entries } = useReportContext()
	const isCounted = useForm(selectIsCounted)
	const calculation = calculateSteps(calculator, entries)[section]
	if (calculation?.status === 'not-computable') return <NotComputableNotice reason={calculation.reason} />
	return calculation?.status === 'computed' && isCounted ? <FindingNotice stepFinding={calculation} /> : null
}
