import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { symptomFrequencyInput } from '../symptom-frequency'
import { text } from './gad-7.text'

const inputs = {
	nervousness: symptomFrequencyInput,
	uncontrollableWorry: symptomFrequencyInput,
	excessiveWorry: symptomFrequencyInput,
	troubleRelaxing: symptomFrequencyInput,
	restlessness: symptomFrequencyInput,
	irritability: symptomFrequencyInput,
	feelingAfraid: symptomFrequencyInput,
} as const satisfies Inputs

export const gad7 = defineCalculator({
	id: 'gad-7',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 21 },
	bands: [
		{ key: 'minimal', severity: 'low' },
		{ key: 'mild', from: 5, severity: 'low' },
		{ key: 'moderate', from: 10, severity: 'moderate' },
		{ key: 'severe', from: 15, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Spitzer RL, et al. A brief measure for assessing generalized anxiety disorder: the GAD-7. Arch Intern Med. 2006;166(10):1092-1097.',
			doi: '10.1001/archinte.166.10.1092',
		},
	],
	relatedIds: ['phq-9', 'audit-c'],
	text,
})
