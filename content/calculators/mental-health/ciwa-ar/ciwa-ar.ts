import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './ciwa-ar.text'

const MIN_HALLUCINATION_RATING = 4
const MIN_DISORIENTATION_RATING = 2

const ratingsTo4 = [
	{ value: '0', symbol: '0', points: 0 },
	{ value: '1', symbol: '1', points: 1 },
	{ value: '2', symbol: '2', points: 2 },
	{ value: '3', symbol: '3', points: 3 },
	{ value: '4', symbol: '4', points: 4 },
] as const

const symptomInput = {
	kind: 'choice',
	isCompact: true,
	options: [
		...ratingsTo4,
		{ value: '5', symbol: '5', points: 5 },
		{ value: '6', symbol: '6', points: 6 },
		{ value: '7', symbol: '7', points: 7 },
	],
} as const

const inputs = {
	nauseaAndVomiting: { ...symptomInput, section: 'autonomic' },
	tremor: { ...symptomInput, section: 'autonomic' },
	paroxysmalSweats: { ...symptomInput, section: 'autonomic' },
	anxiety: { ...symptomInput, section: 'behavior' },
	agitation: { ...symptomInput, section: 'behavior' },
	tactileDisturbances: { ...symptomInput, section: 'perception' },
	auditoryDisturbances: { ...symptomInput, section: 'perception' },
	visualDisturbances: { ...symptomInput, section: 'perception' },
	headache: { ...symptomInput, section: 'headacheAndOrientation' },
	orientation: { kind: 'choice', isCompact: true, options: ratingsTo4, section: 'headacheAndOrientation' },
} as const satisfies Inputs

function computeCiwaAr(values: Values<typeof inputs>): Outcome<typeof text> {
	const perceptionRatings = [
		values.tactileDisturbances,
		values.auditoryDisturbances,
		values.visualDisturbances,
	]
	const hasHallucinations = perceptionRatings.some((rating) => Number(rating) >= MIN_HALLUCINATION_RATING)
	const isDisoriented = Number(values.orientation) >= MIN_DISORIENTATION_RATING

	const score = sumPoints(inputs, values)
	if (!hasHallucinations && !isDisoriented) return { ...score, alerts: [] }
	return { ...score, bandGroup: 'complicatedWithdrawal', alerts: ['complicatedWithdrawal'] }
}

export const ciwaAr = defineCalculator({
	id: 'ciwa-ar',
	inputs,
	compute: computeCiwaAr,
	result: { kind: 'points', min: 0, max: 67 },
	bands: [
		{ key: 'mild', severity: 'low' },
		{ key: 'moderate', from: 10, severity: 'moderate' },
		{ key: 'severe', from: 19, severity: 'critical' },
		{ key: 'mild', group: 'complicatedWithdrawal', severity: 'high' },
		{ key: 'moderate', group: 'complicatedWithdrawal', from: 10, severity: 'high' },
		{ key: 'severe', group: 'complicatedWithdrawal', from: 19, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Sullivan JT, et al. Assessment of alcohol withdrawal: the revised Clinical Institute Withdrawal Assessment for Alcohol scale (CIWA-Ar). Br J Addict. 1989;84(11):1353-1357.',
			doi: '10.1111/j.1360-0443.1989.tb00737.x',
		},
		{
			citation:
				'The ASAM Clinical Practice Guideline on Alcohol Withdrawal Management. J Addict Med. 2020;14(3S Suppl 1):1-72.',
			doi: '10.1097/ADM.0000000000000668',
		},
	],
	relatedIds: ['audit-c', 'rass', 'four-at', 'maddrey'],
	text,
})
