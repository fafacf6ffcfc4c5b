import type { ChoiceInput } from '@/lib/calculation/input'

/** An item of the PHQ-9 or GAD-7. */
export const symptomFrequencyInput = {
	kind: 'choice',
	section: 'pastTwoWeeks',
	isCompact: true,
	options: [
		{ value: 'not-at-all', symbol: '0', points: 0 },
		{ value: 'several-days', symbol: '1', points: 1 },
		{ value: 'more-than-half-the-days', symbol: '2', points: 2 },
		{ value: 'nearly-every-day', symbol: '3', points: 3 },
	],
} as const satisfies ChoiceInput
