import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './centor-mcisaac.text'

const inputs = {
	ageGroup: {
		kind: 'choice',
		options: [
			{ value: 'under-3' },
			{ value: '3-14', points: 1 },
			{ value: '15-44', points: 0 },
			{ value: '45-or-over', points: -1 },
		],
	},
	temperatureOver38: { kind: 'boolean', points: 1 },
	coughAbsent: { kind: 'boolean', points: 1 },
	tenderAnteriorCervicalNodes: { kind: 'boolean', points: 1 },
	tonsillarSwellingOrExudate: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

function computeMcIsaacScore(values: Values<typeof inputs>): Outcome<typeof text> {
	return values.ageGroup === 'under-3' ? { reason: 'ageUnder3' } : sumPoints(inputs, values)
}

export const centorMcIsaac = defineCalculator({
	id: 'centor-mcisaac',
	inputs,
	compute: computeMcIsaacScore,
	result: { kind: 'points', min: -1, max: 5 },
	bands: [
		{ key: 'veryLow', severity: 'low' },
		{ key: 'low', from: 1, severity: 'low' },
		{ key: 'intermediate', from: 2, severity: 'moderate' },
		{ key: 'increased', from: 3, severity: 'moderate' },
		{ key: 'high', from: 4, severity: 'high' },
	],
	sources: [
		{
			citation:
				'McIsaac WJ, et al. A clinical score to reduce unnecessary antibiotic use in patients with sore throat. CMAJ. 1998;158(1):75-83.',
		},
		{
			citation:
				'Centor RM, et al. The diagnosis of strep throat in adults in the emergency room. Med Decis Making. 1981;1(3):239-246.',
		},
		{
			citation:
				'Fine AM, et al. Large-scale validation of the Centor and McIsaac scores to predict group A streptococcal pharyngitis. Arch Intern Med. 2012;172(11):847-852.',
			doi: '10.1001/archinternmed.2012.950',
		},
	],
	relatedIds: ['feverpain'],
	text,
})
