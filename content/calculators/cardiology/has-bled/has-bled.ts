import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './has-bled.text'

const inputs = {
	uncontrolledHypertension: { kind: 'boolean', points: 1, section: 'patient' },
	abnormalRenalFunction: { kind: 'boolean', points: 1, section: 'patient' },
	abnormalLiverFunction: { kind: 'boolean', points: 1, section: 'patient' },
	stroke: { kind: 'boolean', points: 1, section: 'patient' },
	bleedingHistory: { kind: 'boolean', points: 1, section: 'patient' },
	ageOver65: { kind: 'boolean', points: 1, section: 'patient' },
	labileInr: { kind: 'boolean', points: 1, section: 'exposure' },
	antiplateletOrNsaid: { kind: 'boolean', points: 1, section: 'exposure' },
	alcoholExcess: { kind: 'boolean', points: 1, section: 'exposure' },
} as const satisfies Inputs

export const hasBled = defineCalculator({
	id: 'has-bled',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 9 },
	bands: [
		{ key: 'lowToModerate', severity: 'low' },
		{ key: 'high', from: 3, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Pisters R, et al. A novel user-friendly score (HAS-BLED) to assess 1-year risk of major bleeding in patients with atrial fibrillation: the Euro Heart Survey. Chest. 2010;138(5):1093-1100.',
			doi: '10.1378/chest.10-0134',
		},
	],
	relatedIds: ['cha2ds2-vasc', 'cha2ds2-va', 'cockcroft-gault', 'audit-c'],
	text,
})
