import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './sirs.text'

const inputs = {
	abnormalTemperature: { kind: 'boolean', points: 1 },
	heartRateOver90: { kind: 'boolean', points: 1 },
	tachypneaOrHypocapnia: { kind: 'boolean', points: 1 },
	abnormalWhiteBloodCellCount: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

export const sirs = defineCalculator({
	id: 'sirs',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 4 },
	bands: [
		{ key: 'notMet', severity: 'low' },
		{ key: 'met', from: 2, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Bone RC, et al. Definitions for sepsis and organ failure and guidelines for the use of innovative therapies in sepsis. Chest. 1992;101(6):1644-1655.',
			doi: '10.1378/chest.101.6.1644',
		},
	],
	relatedIds: ['qsofa', 'sofa', 'news2', 'bisap'],
	text,
})
