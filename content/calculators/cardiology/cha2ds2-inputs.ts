import type { Inputs } from '@/lib/calculation/input'

/** The items that CHA₂DS₂-VASc and CHA₂DS₂-VA share. */
export const cha2ds2Inputs = {
	heartFailure: { kind: 'boolean', points: 1 },
	hypertension: { kind: 'boolean', points: 1 },
	ageGroup: {
		kind: 'choice',
		options: [
			{ value: 'under-65', points: 0 },
			{ value: '65-74', points: 1 },
			{ value: '75-or-over', points: 2 },
		],
	},
	diabetes: { kind: 'boolean', points: 1 },
	strokeTiaOrThromboembolism: { kind: 'boolean', points: 2 },
	vascularDisease: { kind: 'boolean', points: 1 },
} as const satisfies Inputs
