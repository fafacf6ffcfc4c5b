import type { ChoiceInput } from '@/lib/calculation/input'

export const ADULT_AGE = 18

export const sexInput = {
	kind: 'choice',
	options: [{ value: 'female' }, { value: 'male' }],
} as const satisfies ChoiceInput
