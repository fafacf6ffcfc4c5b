import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAtLeast } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { text } from './mentzer-index.text'

const MICROCYTOSIS_LIMIT_FL = 80
const INDEX_CUTOFF = 13

const inputs = {
	meanCorpuscularVolume: { kind: 'number', quantity: quantities.meanCorpuscularVolume },
	redBloodCellCount: { kind: 'number', quantity: quantities.redBloodCellCount },
} as const satisfies Inputs

function computeIndex({
	meanCorpuscularVolume,
	redBloodCellCount,
}: Values<typeof inputs>): Outcome<typeof text> {
	if (isAtLeast(meanCorpuscularVolume, MICROCYTOSIS_LIMIT_FL)) return { reason: 'notMicrocytic' }

	const value = meanCorpuscularVolume / redBloodCellCount
	const formula = formatFormula`${meanCorpuscularVolume} fL ÷ ${redBloodCellCount} (10¹²/L)`
	return { value, breakdown: [{ term: 'volumeToCountRatio', formula, amount: value }] }
}

export const mentzerIndex = defineCalculator({
	id: 'mentzer-index',
	inputs,
	compute: computeIndex,
	result: { kind: 'number', quantity: quantities.ratio },
	bands: [
		{ key: 'thalassemiaTrait', severity: 'neutral' },
		{ key: 'indeterminate', from: INDEX_CUTOFF, severity: 'neutral' },
		{ key: 'ironDeficiency', above: INDEX_CUTOFF, severity: 'neutral' },
	],
	sources: [
		{
			citation:
				'Mentzer WC Jr. Differentiation of iron deficiency from thalassaemia trait. Lancet. 1973;1(7808):882.',
			doi: '10.1016/S0140-6736(73)91446-3',
		},
	],
	relatedIds: ['transferrin-saturation', 'reticulocyte-production-index'],
	text,
})
