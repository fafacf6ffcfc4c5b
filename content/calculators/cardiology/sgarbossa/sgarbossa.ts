import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './sgarbossa.text'

const inputs = {
	concordantStElevation: { kind: 'boolean', points: 5 },
	stDepressionV1ToV3: { kind: 'boolean', points: 3 },
	discordantStElevation: { kind: 'boolean', points: 2 },
} as const satisfies Inputs

export const sgarbossa = defineCalculator({
	id: 'sgarbossa',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 10 },
	bands: [
		{ key: 'notMet', severity: 'neutral' },
		{ key: 'met', from: 3, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Sgarbossa EB, et al. Electrocardiographic diagnosis of evolving acute myocardial infarction in the presence of left bundle-branch block. N Engl J Med. 1996;334(8):481-487.',
			doi: '10.1056/NEJM199602223340801',
		},
	],
	relatedIds: ['heart-score', 'grace', 'killip', 'pacemaker-code'],
	text,
})
