import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './alvarado.text'

const inputs = {
	migrationOfPain: { kind: 'boolean', section: 'symptoms', points: 1 },
	anorexia: { kind: 'boolean', section: 'symptoms', points: 1 },
	nauseaOrVomiting: { kind: 'boolean', section: 'symptoms', points: 1 },
	rightLowerQuadrantTenderness: { kind: 'boolean', section: 'signs', points: 2 },
	reboundTenderness: { kind: 'boolean', section: 'signs', points: 1 },
	elevatedTemperature: { kind: 'boolean', section: 'signs', points: 1 },
	leukocytosis: { kind: 'boolean', section: 'laboratory', points: 2 },
	leftShift: { kind: 'boolean', section: 'laboratory', points: 1 },
} as const satisfies Inputs

export const alvarado = defineCalculator({
	id: 'alvarado',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 10 },
	bands: [
		{ key: 'unlikely', severity: 'low' },
		{ key: 'possible', from: 5, severity: 'moderate' },
		{ key: 'probable', from: 7, severity: 'high' },
		{ key: 'veryProbable', from: 9, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Alvarado A. A practical score for the early diagnosis of acute appendicitis. Ann Emerg Med. 1986;15(5):557-564.',
			doi: '10.1016/S0196-0644(86)80993-3',
		},
	],
	relatedIds: ['pediatric-appendicitis-score', 'sirs'],
	text,
})
