import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './rcri.text'

const inputs = {
	highRiskSurgery: { kind: 'boolean', points: 1 },
	ischemicHeartDisease: { kind: 'boolean', points: 1 },
	heartFailure: { kind: 'boolean', points: 1 },
	cerebrovascularDisease: { kind: 'boolean', points: 1 },
	insulinTreatment: { kind: 'boolean', points: 1 },
	elevatedCreatinine: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

export const rcri = defineCalculator({
	id: 'rcri',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 6 },
	bands: [
		{ key: 'i', severity: 'low' },
		{ key: 'ii', from: 1, severity: 'low' },
		{ key: 'iii', from: 2, severity: 'moderate' },
		{ key: 'iv', from: 3, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Lee TH, et al. Derivation and prospective validation of a simple index for prediction of cardiac risk of major noncardiac surgery. Circulation. 1999;100(10):1043-1049.',
			doi: '10.1161/01.CIR.100.10.1043',
		},
	],
	relatedIds: ['asa-physical-status', 'caprini', 'nyha', 'apfel'],
	text,
})
