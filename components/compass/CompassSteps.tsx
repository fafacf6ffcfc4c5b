import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ChoiceCard } from '@/components/ui/ChoiceCard'
import { Column } from '@/components/ui/Layout'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { TRAITS } from '@/content/compass'
import type { RatingStep, TraitStep } from '@/content/compass/steps'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useLanguage } from '@/hooks/use-language'
import { useProgressiveList } from '@/hooks/use-progressive-list'
import { RATINGS, type Rating } from '@/lib/compass/ratings'
import { toggleTrait, type TraitSelection } from '@/lib/compass/trait-selection'

const FIRST_PAINT_TRAIT_COUNT = 8

interface RatingStepViewProps {
	step: RatingStep
	selectedRating?: Rating
	onRate: (rating: Rating) => void
}

export function RatingStepView({ step, selectedRating, onRate }: RatingStepViewProps): ReactNode {
	const { t } = useLingui()
	const prompt = step.prompt[useLanguage()]
	const { position, total } = step
	const { title, labels } = {
		answers: {
			title: t`Working day · ${position} of ${total}`,
			labels: {
				1: t`Not like me at all`,
				2: t`Not much like me`,
				3: t`Partly like me`,
				4: t`Mostly like me`,
				5: t`Exactly like me`,
			},
		},
		subjectRatings: {
			title: t`Subjects · ${position} of ${total}`,
			labels: {
				1: t`No interest`,
				2: t`Little interest`,
				3: t`Some interest`,
				4: t`Strong interest`,
				5: t`It fascinates me`,
			},
		},
	}[step.part]
	useAnnouncement(prompt)

	return (
		<>
			<Section title={title}>
				<Text role="heading" variant="heading" style={styles.prompt}>
					{prompt}
				</Text>
			</Section>
			<Column gap="s" role="radiogroup" aria-label={prompt}>
				{RATINGS.map((rating) => (
					<ChoiceCard
						key={rating}
						label={labels[rating]}
						isChecked={rating === selectedRating}
						onPress={() => onRate(rating)}
					/>
				))}
			</Column>
		</>
	)
}

interface TraitStepViewProps {
	step: TraitStep
	selection: TraitSelection
	onChange: (selection: TraitSelection) => void
}

export function TraitStepView({ step: { part }, selection, onChange }: TraitStepViewProps): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const isNoGoStep = part === 'noGos'
	const prompt = isNoGoStep ? t`What would rule a specialty out?` : t`What must your specialty offer?`
	const traits = useProgressiveList(
		TRAITS.filter(({ id }) => isNoGoStep || !selection.noGos.includes(id)),
		FIRST_PAINT_TRAIT_COUNT,
	)
	useAnnouncement(prompt)

	return (
		<Section title={isNoGoStep ? t`No-gos` : t`Must-haves`}>
			<Text role="heading" variant="heading">
				{prompt}
			</Text>
			<Text tone="neutral">{t`Choose any number, or none.`}</Text>
			{traits.map(({ id, label }) => (
				<ChoiceCard
					key={id}
					role="checkbox"
					label={label[language]}
					isChecked={selection[part].includes(id)}
					onPress={() => onChange(toggleTrait(selection, part, id))}
				/>
			))}
		</Section>
	)
}

const styles = StyleSheet.create({
	// The answers stay under the thumb, whatever the length of the prompt.
	prompt: { minHeight: 150 },
})
