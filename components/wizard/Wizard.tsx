import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { FieldList } from '@/components/form/FieldList'
import { ScrollTarget } from '@/components/form/ScrollTarget'
import { ProgressBar } from '@/components/ui/Progress'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { useLanguage } from '@/hooks/use-language'
import { useWizard } from '@/hooks/use-wizard'
import type { Calculator } from '@/lib/calculation/calculator'
import { CompletedSteps } from './CompletedSteps'
import { StepResult } from './StepResult'

export function WizardProgress(): ReactNode {
	const { stepIndex, stepCount, isFinished } = useWizard()
	return <ProgressBar current={isFinished ? stepCount : stepIndex + 1} total={stepCount} />
}

export function Wizard({ calculator }: { calculator: Calculator }): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const { step, stepIndex, stepCount, isFinished } = useWizard()
	if (isFinished) return <CompletedSteps end={stepCount} />

	const stepNumber = stepIndex + 1
	const previousIndex = Math.max(0, stepIndex - 1)
	return (
		<>
			<CompletedSteps end={previousIndex} />
			{/* The result of the previous step stays in view above the open one. */}
			<ScrollTarget trigger={stepIndex > 0 ? stepIndex : undefined}>
				<CompletedSteps start={previousIndex} end={stepIndex} />
				<Section title={t`Step ${stepNumber} of ${stepCount}`}>
					<Text role="heading" variant="heading">
						{calculator.text.sections?.[step.section]?.[language]}
					</Text>
				</Section>
				<FieldList calculator={calculator} />
				<StepResult />
			</ScrollTarget>
		</>
	)
}
