import { defineCalculator } from '@/lib/calculation/calculator'
import { joinSymbols, listAnswers } from '@/lib/calculation/classes'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { text } from './kdigo-ckd.text'

const RISK_GRID = {
	g1: { a1: 'low', a2: 'moderately-increased', a3: 'high' },
	g2: { a1: 'low', a2: 'moderately-increased', a3: 'high' },
	g3a: { a1: 'moderately-increased', a2: 'high', a3: 'very-high' },
	g3b: { a1: 'high', a2: 'very-high', a3: 'very-high' },
	g4: { a1: 'very-high', a2: 'very-high', a3: 'very-high' },
	g5: { a1: 'very-high', a2: 'very-high', a3: 'very-high' },
} as const

const inputs = {
	gfrCategory: {
		kind: 'choice',
		options: [
			{ value: 'g1', symbol: 'G1' },
			{ value: 'g2', symbol: 'G2' },
			{ value: 'g3a', symbol: 'G3a' },
			{ value: 'g3b', symbol: 'G3b' },
			{ value: 'g4', symbol: 'G4' },
			{ value: 'g5', symbol: 'G5' },
		],
	},
	albuminuriaCategory: {
		kind: 'choice',
		options: [
			{ value: 'a1', symbol: 'A1' },
			{ value: 'a2', symbol: 'A2' },
			{ value: 'a3', symbol: 'A3' },
		],
	},
} as const satisfies Inputs

function classifyRisk(values: Values<typeof inputs>): Outcome<typeof text> {
	const risk = RISK_GRID[values.gfrCategory][values.albuminuriaCategory]
	const answers = listAnswers(inputs, values)
	return {
		value: risk,
		notation: joinSymbols(answers),
		breakdown: [...answers, { term: 'gridCells', note: risk }],
		alerts: values.gfrCategory === 'g5' ? ['kidneyFailure'] : [],
	}
}

export const kdigoCkd = defineCalculator({
	id: 'kdigo-ckd',
	inputs,
	compute: classifyRisk,
	result: { kind: 'class' },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'moderately-increased', severity: 'moderate' },
		{ key: 'high', severity: 'high' },
		{ key: 'very-high', severity: 'high' },
	],
	sources: [
		{
			citation:
				'Kidney Disease: Improving Global Outcomes (KDIGO) CKD Work Group. KDIGO 2024 Clinical Practice Guideline for the Evaluation and Management of Chronic Kidney Disease. Kidney Int. 2024;105(4S):S117-S314.',
			doi: '10.1016/j.kint.2023.10.018',
		},
	],
	relatedIds: ['ckd-epi-creatinine', 'ckd-epi-creatinine-cystatin', 'kdigo-aki'],
	text,
})
