import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './pediatric-appendicitis-score.text'

/** The single cut-off of Samuel 2002. The three bands come from later studies. */
const ORIGINAL_THRESHOLD = 6

const inputs = {
	migrationOfPain: { kind: 'boolean', section: 'history', points: 1 },
	anorexia: { kind: 'boolean', section: 'history', points: 1 },
	nauseaOrVomiting: { kind: 'boolean', section: 'history', points: 1 },
	rightLowerQuadrantTenderness: { kind: 'boolean', section: 'examination', points: 2 },
	coughPercussionOrHoppingTenderness: { kind: 'boolean', section: 'examination', points: 2 },
	fever: { kind: 'boolean', section: 'examination', points: 1 },
	leukocytosis: { kind: 'boolean', section: 'bloodCount', points: 1 },
	neutrophilia: { kind: 'boolean', section: 'bloodCount', points: 1 },
} as const satisfies Inputs

function computeScore(values: Values<typeof inputs>): Outcome<typeof text> {
	const { value, breakdown } = sumPoints(inputs, values)
	return {
		value,
		breakdown,
		secondaryValues: [{ term: 'originalThreshold', isMet: value >= ORIGINAL_THRESHOLD }],
	}
}

export const pediatricAppendicitisScore = defineCalculator({
	id: 'pediatric-appendicitis-score',
	inputs,
	compute: computeScore,
	result: { kind: 'points', min: 0, max: 10 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'equivocal', from: 4, severity: 'moderate' },
		{ key: 'high', from: 7, severity: 'critical' },
	],
	sources: [
		{
			citation: 'Samuel M. Pediatric appendicitis score. J Pediatr Surg. 2002;37(6):877-881.',
			doi: '10.1053/jpsu.2002.32893',
		},
		{
			citation:
				'Goldman RD, et al. Prospective validation of the pediatric appendicitis score. J Pediatr. 2008;153(2):278-282.',
			doi: '10.1016/j.jpeds.2008.01.033',
		},
	],
	relatedIds: ['alvarado', 'absolute-neutrophil-count'],
	text,
})
