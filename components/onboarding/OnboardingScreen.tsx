import { useLingui } from '@lingui/react/macro'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui/Button'
import { ChoiceCard } from '@/components/ui/ChoiceCard'
import { Column, Row } from '@/components/ui/Layout'
import { Logo } from '@/components/ui/Logo'
import { ProgressBar } from '@/components/ui/Progress'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useStores } from '@/hooks/use-app-context'
import { useBackButton } from '@/hooks/use-back-button'
import { requireValue } from '@/lib/calculation/require-value'
import { spacing } from '@/styles/tokens'
import { Disclaimer } from './Disclaimer'
import { LanguageChoices, ModeChoices } from './OnboardingChoices'

export function OnboardingScreen(): ReactNode {
	const { t } = useLingui()
	const { settings } = useStores()
	const [stepIndex, setStepIndex] = useState(0)
	const [isAccepted, setIsAccepted] = useState(false)

	const steps = [
		{
			title: t`Welcome to Gradus`,
			message: t`Clinical scores with their reasoning and their source. Choose your language.`,
			content: <LanguageChoices />,
		},
		{
			title: t`Who will read the results?`,
			message: t`This changes the wording, never the score. You can switch at any time.`,
			content: <ModeChoices />,
		},
		{
			title: t`Before you start`,
			message: t`A score supports a decision. It never makes one.`,
			content: <Disclaimer />,
		},
	]
	const step = requireValue(steps[stepIndex])
	const isLastStep = stepIndex === steps.length - 1
	const openPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined
	useBackButton(openPreviousStep)

	const footer = (
		<>
			{isLastStep ? (
				<ChoiceCard
					role="checkbox"
					label={t`I understand and accept`}
					isChecked={isAccepted}
					onPress={() => setIsAccepted(!isAccepted)}
				/>
			) : (
				<Text
					variant="secondary"
					tone="neutral"
					isCentered
				>{t`Works offline. No account. No patient data.`}</Text>
			)}
			<Row gap="s" isWrapping>
				{openPreviousStep && <Button variant="secondary" label={t`Back`} onPress={openPreviousStep} />}
				{isLastStep ? (
					<Button
						label={t`Start`}
						isDisabled={!isAccepted}
						isFlexible
						onPress={() => settings.setState({ onboarded: true })}
					/>
				) : (
					<Button label={t`Continue`} isFlexible onPress={() => setStepIndex(stepIndex + 1)} />
				)}
			</Row>
		</>
	)

	return (
		<Screen footer={footer} contentKey={stepIndex}>
			<ProgressBar current={stepIndex + 1} total={steps.length} />
			<Column gap="l" style={styles.introduction}>
				<Logo size={56} />
				<Text role="heading" variant="title">
					{step.title}
				</Text>
				<Text tone="neutral">{step.message}</Text>
			</Column>
			{step.content}
		</Screen>
	)
}

const styles = StyleSheet.create({
	introduction: { paddingTop: spacing.xl, paddingBottom: spacing.m },
})
