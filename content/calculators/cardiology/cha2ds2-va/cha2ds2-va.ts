import { defineCalculator } from '@/lib/calculation/calculator'
import { sumPoints } from '@/lib/calculation/points'
import { cha2ds2Inputs } from '../cha2ds2-inputs'
import { text } from './cha2ds2-va.text'

export const cha2ds2Va = defineCalculator({
	id: 'cha2ds2-va',
	inputs: cha2ds2Inputs,
	compute: (values) => sumPoints(cha2ds2Inputs, values),
	result: { kind: 'points', min: 0, max: 8 },
	// The guideline's thresholds are treatment recommendations, not risk bands.
	bands: [{ key: 'total', severity: 'neutral' }],
	sources: [
		{
			citation:
				'Van Gelder IC, et al. 2024 ESC Guidelines for the management of atrial fibrillation developed in collaboration with the European Association for Cardio-Thoracic Surgery (EACTS). Eur Heart J. 2024;45(36):3314-3414.',
			doi: '10.1093/eurheartj/ehae176',
		},
	],
	relatedIds: ['cha2ds2-vasc', 'has-bled', 'cockcroft-gault'],
	text,
})
