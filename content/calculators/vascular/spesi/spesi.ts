import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './spesi.text'

const inputs = {
	ageOver80: { kind: 'boolean', points: 1 },
	historyOfCancer: { kind: 'boolean', points: 1 },
	chronicCardiopulmonaryDisease: { kind: 'boolean', points: 1 },
	heartRate110OrOver: { kind: 'boolean', points: 1 },
	systolicBloodPressureUnder100: { kind: 'boolean', points: 1 },
	spo2Under90: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

export const spesi = defineCalculator({
	id: 'spesi',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 6 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'high', from: 1, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Jiménez D, et al. Simplification of the pulmonary embolism severity index for prognostication in patients with acute symptomatic pulmonary embolism. Arch Intern Med. 2010;170(15):1383-1389.',
			doi: '10.1001/archinternmed.2010.199',
		},
	],
	relatedIds: ['wells-pe', 'revised-geneva', 'shock-index'],
	text,
})
