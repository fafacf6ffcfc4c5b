import { defineCalculator } from '@/lib/calculation/calculator'
import { listAnswers } from '@/lib/calculation/classes'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { findStage, type StageGroup } from '@/lib/calculation/staging'
import { text } from './wfns.text'

const inputs = {
	gcsRange: {
		kind: 'choice',
		options: [{ value: '15' }, { value: '13-14' }, { value: '7-12' }, { value: '3-6' }],
	},
	motorDeficit: { kind: 'boolean' },
} as const satisfies Inputs

const GRADE_TABLE: StageGroup<typeof inputs, keyof typeof text.bands>[] = [
	{ stage: 'i', gcsRange: ['15'], motorDeficit: [false] },
	{ stage: 'ii', gcsRange: ['13-14'], motorDeficit: [false] },
	{ stage: 'iii', gcsRange: ['13-14'], motorDeficit: [true] },
	{ stage: 'iv', gcsRange: ['7-12'] },
	{ stage: 'v', gcsRange: ['3-6'] },
]

function computeGrade(values: Values<typeof inputs>): Outcome<typeof text> {
	const grade = findStage(GRADE_TABLE, values)
	if (!grade) return { reason: 'deficitAtGcs15' }

	const criteriaRows = GRADE_TABLE.map(({ stage }) => ({ term: stage, isMet: stage === grade }))
	return { value: grade, breakdown: [...listAnswers(inputs, values), ...criteriaRows] }
}

export const wfns = defineCalculator({
	id: 'wfns',
	inputs,
	compute: computeGrade,
	result: { kind: 'class' },
	bands: [
		{ key: 'i', symbol: 'I', severity: 'moderate' },
		{ key: 'ii', symbol: 'II', severity: 'moderate' },
		{ key: 'iii', symbol: 'III', severity: 'high' },
		{ key: 'iv', symbol: 'IV', severity: 'critical' },
		{ key: 'v', symbol: 'V', severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Teasdale GM, et al. A universal subarachnoid hemorrhage scale: report of a committee of the World Federation of Neurosurgical Societies. J Neurol Neurosurg Psychiatry. 1988;51(11):1457.',
			doi: '10.1136/jnnp.51.11.1457',
		},
	],
	relatedIds: ['hunt-hess', 'gcs', 'modified-rankin'],
	text,
})
