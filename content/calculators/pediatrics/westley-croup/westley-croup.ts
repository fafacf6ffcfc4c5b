import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './westley-croup.text'

const inputs = {
	levelOfConsciousness: {
		kind: 'choice',
		options: [
			{ value: 'normal', points: 0 },
			{ value: 'disoriented', points: 5 },
		],
	},
	cyanosis: {
		kind: 'choice',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'with-agitation', points: 4 },
			{ value: 'at-rest', points: 5 },
		],
	},
	stridor: {
		kind: 'choice',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'with-agitation', points: 1 },
			{ value: 'at-rest', points: 2 },
		],
	},
	airEntry: {
		kind: 'choice',
		options: [
			{ value: 'normal', points: 0 },
			{ value: 'decreased', points: 1 },
			{ value: 'markedly-decreased', points: 2 },
		],
	},
	retractions: {
		kind: 'choice',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'mild', points: 1 },
			{ value: 'moderate', points: 2 },
			{ value: 'severe', points: 3 },
		],
	},
} as const satisfies Inputs

function computeScore(values: Values<typeof inputs>): Outcome<typeof text> {
	const hasLateSign = values.levelOfConsciousness === 'disoriented' || values.cyanosis !== 'none'
	return {
		...sumPoints(inputs, values),
		bandGroup: values.stridor === 'at-rest' ? 'stridorAtRest' : undefined,
		alerts: hasLateSign ? ['lateSign'] : [],
	}
}

export const westleyCroup = defineCalculator({
	id: 'westley-croup',
	inputs,
	compute: computeScore,
	result: { kind: 'points', min: 0, max: 17 },
	bands: [
		{ key: 'mild', severity: 'low' },
		{ key: 'moderate', from: 3, severity: 'high' },
		{ key: 'severe', from: 6, severity: 'critical' },
		{ key: 'impending-failure', from: 12, severity: 'critical' },
		{ key: 'mild', group: 'stridorAtRest', severity: 'moderate' },
		{ key: 'moderate', group: 'stridorAtRest', from: 3, severity: 'high' },
		{ key: 'severe', group: 'stridorAtRest', from: 6, severity: 'critical' },
		{ key: 'impending-failure', group: 'stridorAtRest', from: 12, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Westley CR, et al. Nebulized racemic epinephrine by IPPB for the treatment of croup: a double-blind study. Am J Dis Child. 1978;132(5):484-487.',
			doi: '10.1001/archpedi.1978.02120300044008',
		},
	],
	relatedIds: ['pediatric-gcs', 'centor-mcisaac'],
	text,
})
