import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import { memo, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/Button'
import { Header } from '@/components/ui/Header'
import { Row } from '@/components/ui/Layout'
import { ProgressBar } from '@/components/ui/Progress'
import { Screen } from '@/components/ui/Screen'
import { COMPASS_STEPS } from '@/content/compass/steps'
import { useServices, useStores } from '@/hooks/use-app-context'
import { useBackButton } from '@/hooks/use-back-button'
import { requireValue } from '@/lib/calculation/require-value'
import { finishSession, updateSession, type CompassSession } from '@/stores/compass'
import { CompassIntroduction } from './CompassIntroduction'
import { RatingStepView, TraitStepView } from './CompassSteps'

interface CompassTestProps {
	session: CompassSession
	onFinish: (session: CompassSession) => void
}

const CompassTest = memo(function CompassTest({ session, onFinish }: CompassTestProps): ReactNode {
	const { t } = useLingui()
	const { compass } = useStores()
	const { clock } = useServices()
	const lastIndex = COMPASS_STEPS.length - 1
	const stepIndex = Math.min(session.stepIndex, lastIndex)
	const step = requireValue(COMPASS_STEPS[stepIndex])
	const isUnanswered = 'id' in step && session[step.part][step.id] === undefined

	const saveChanges = (changes: Partial<CompassSession>): void =>
		updateSession(compass, changes, clock.getNow())
	const openPreviousStep = stepIndex > 0 ? () => saveChanges({ stepIndex: stepIndex - 1 }) : undefined
	useBackButton(openPreviousStep)

	function showResult(): void {
		onFinish(session)
		finishSession(compass)
		router.replace('/compass/result')
	}

	const header = (
		<>
			<Header title={t`Specialty compass`} />
			<ProgressBar current={stepIndex + 1} total={COMPASS_STEPS.length} />
		</>
	)
	const footer = (
		<Row gap="s" isWrapping>
			{openPreviousStep && <Button variant="secondary" label={t`Back`} onPress={openPreviousStep} />}
			{stepIndex === lastIndex ? (
				<Button label={t`See your result`} isFlexible onPress={showResult} />
			) : (
				<Button
					label={t`Next`}
					isDisabled={isUnanswered}
					isFlexible
					onPress={() => saveChanges({ stepIndex: stepIndex + 1 })}
				/>
			)}
		</Row>
	)

	return (
		<Screen header={header} footer={footer} contentKey={stepIndex}>
			{'id' in step ? (
				<RatingStepView
					step={step}
					selectedRating={session[step.part][step.id]}
					onRate={(rating) =>
						saveChanges({
							[step.part]: { ...session[step.part], [step.id]: rating },
							stepIndex: stepIndex + 1,
						})
					}
				/>
			) : (
				<TraitStepView step={step} selection={session} onChange={saveChanges} />
			)}
		</Screen>
	)
})

export function CompassScreen(): ReactNode {
	// Keeps the last step on the screen until the result has replaced it.
	const [finishedSession, setFinishedSession] = useState<CompassSession>()
	const session = useStore(useStores().compass).inProgress ?? finishedSession
	return session ? <CompassTest session={session} onFinish={setFinishedSession} /> : <CompassIntroduction />
}
