import { defineCalculator } from '@/lib/calculation/calculator'
import { listAnswers } from '@/lib/calculation/classes'
import type { ChoiceInput, Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { formatFormula } from '@/lib/numbers/format'
import { text } from './isup-grade-group.text'

const patternInput = {
	kind: 'choice',
	options: [
		{ value: '3', symbol: '3' },
		{ value: '4', symbol: '4' },
		{ value: '5', symbol: '5' },
	],
} as const satisfies ChoiceInput

const inputs = { primaryPattern: patternInput, secondaryPattern: patternInput } as const satisfies Inputs

/** Grade group by primary pattern, then by secondary pattern. */
const GRADE_GROUPS = {
	'3': { '3': '1', '4': '2', '5': '4' },
	'4': { '3': '3', '4': '4', '5': '5' },
	'5': { '3': '4', '4': '5', '5': '5' },
}

function computeGradeGroup(values: Values<typeof inputs>): Outcome<typeof text> {
	const primary = Number(values.primaryPattern)
	const secondary = Number(values.secondaryPattern)
	const gleasonScore = primary + secondary
	return {
		value: GRADE_GROUPS[values.primaryPattern][values.secondaryPattern],
		notation: formatFormula`Gleason ${primary} + ${secondary} = ${gleasonScore}`,
		breakdown: [
			...listAnswers(inputs, values),
			{ term: 'gleasonScore', amount: gleasonScore, decimals: 0, note: 'groupRule' },
		],
	}
}

export const isupGradeGroup = defineCalculator({
	id: 'isup-grade-group',
	inputs,
	compute: computeGradeGroup,
	result: { kind: 'class' },
	bands: [
		{ key: '1', symbol: '1', severity: 'low' },
		{ key: '2', symbol: '2', severity: 'moderate' },
		{ key: '3', symbol: '3', severity: 'moderate' },
		{ key: '4', symbol: '4', severity: 'high' },
		{ key: '5', symbol: '5', severity: 'high' },
	],
	sources: [
		{
			citation:
				'Epstein JI, et al. The 2014 International Society of Urological Pathology (ISUP) Consensus Conference on Gleason Grading of Prostatic Carcinoma: Definition of Grading Patterns and Proposal for a New Grading System. Am J Surg Pathol. 2016;40(2):244-252.',
			doi: '10.1097/PAS.0000000000000530',
		},
	],
	relatedIds: ['tnm-prostate', 'ipss'],
	text,
})
