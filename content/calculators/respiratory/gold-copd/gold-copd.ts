import { defineCalculator } from '@/lib/calculation/calculator'
import { joinSymbols, listAnswers } from '@/lib/calculation/classes'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { text } from './gold-copd.text'

const GROUPS_WITHOUT_EXACERBATION = { low: 'A', high: 'B' }

const inputs = {
	noObstruction: { kind: 'boolean' },
	fev1PercentPredictedRange: {
		kind: 'choice',
		options: [
			{ value: '80-or-over', symbol: 'GOLD 1' },
			{ value: '50-79', symbol: 'GOLD 2' },
			{ value: '30-49', symbol: 'GOLD 3' },
			{ value: 'under-30', symbol: 'GOLD 4' },
		],
	},
	exacerbations: {
		kind: 'choice',
		options: [
			{ value: 'none' },
			{ value: 'one-moderate' },
			{ value: 'two-or-more-moderate' },
			{ value: 'one-or-more-with-admission' },
		],
	},
	symptomBurden: { kind: 'choice', options: [{ value: 'low' }, { value: 'high' }] },
} as const satisfies Inputs

function classifyGroup(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.noObstruction) return { reason: 'noObstruction' }

	const gradeRows = listAnswers({ fev1PercentPredictedRange: inputs.fev1PercentPredictedRange }, values)
	const hasExacerbation = values.exacerbations !== 'none'
	return {
		value: hasExacerbation ? 'E' : GROUPS_WITHOUT_EXACERBATION[values.symptomBurden],
		notation: joinSymbols(gradeRows),
		breakdown: [
			...gradeRows,
			{ input: 'exacerbations', note: 'exacerbationRule', isMet: hasExacerbation },
			{ input: 'symptomBurden', note: 'symptomRule', isMet: values.symptomBurden === 'high' },
		],
	}
}

export const goldCopd = defineCalculator({
	id: 'gold-copd',
	inputs,
	compute: classifyGroup,
	result: { kind: 'class' },
	bands: [
		{ key: 'A', symbol: 'A', severity: 'low' },
		{ key: 'B', symbol: 'B', severity: 'moderate' },
		{ key: 'E', symbol: 'E', severity: 'high' },
	],
	sources: [
		{
			citation:
				'Global Initiative for Chronic Obstructive Lung Disease. Global Strategy for the Diagnosis, Management, and Prevention of Chronic Obstructive Pulmonary Disease (2027 Report). GOLD; 2026.',
		},
	],
	relatedIds: ['mmrc', 'pack-years', 'blood-gas'],
	text,
})
