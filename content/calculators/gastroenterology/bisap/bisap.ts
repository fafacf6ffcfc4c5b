import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './bisap.text'

const inputs = {
	elevatedUrea: { kind: 'boolean', points: 1 },
	alteredMentalStatus: { kind: 'boolean', points: 1 },
	sirs: { kind: 'boolean', points: 1 },
	ageOver60: { kind: 'boolean', points: 1 },
	pleuralEffusion: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

export const bisap = defineCalculator({
	id: 'bisap',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 5 },
	bands: [
		{ key: 'lower', severity: 'low' },
		{ key: 'higher', from: 3, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Wu BU, et al. The early prediction of mortality in acute pancreatitis: a large population-based study. Gut. 2008;57(12):1698-1703.',
			doi: '10.1136/gut.2008.152702',
		},
	],
	relatedIds: ['ranson', 'sirs', 'apache-ii'],
	text,
})
