import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAbove } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { text } from './absolute-neutrophil-count.text'

/** In ×10⁹/L. A neutropenic count per µL that is entered in the wrong unit also exceeds it. */
const HYPERLEUKOCYTOSIS_CUTOFF = 100

const inputs = {
	// Laboratories report 0.0 in aplasia.
	whiteBloodCellCount: { kind: 'number', quantity: quantities.whiteBloodCellCount, min: 0 },
	neutrophilPercent: { kind: 'number', quantity: quantities.percentage },
	bandPercent: { kind: 'number', quantity: quantities.percentage },
} as const satisfies Inputs

function computeCount({
	whiteBloodCellCount,
	neutrophilPercent,
	bandPercent,
}: Values<typeof inputs>): Outcome<typeof text> {
	const totalPercent = neutrophilPercent + bandPercent
	const neutrophilFraction = totalPercent / 100
	if (isAbove(neutrophilFraction, 1)) return { reason: 'percentSumOver100' }

	return {
		value: whiteBloodCellCount * neutrophilFraction,
		breakdown: [
			{ input: 'whiteBloodCellCount', amount: whiteBloodCellCount, quantity: quantities.whiteBloodCellCount },
			{
				term: 'neutrophilFraction',
				formula: formatFormula`${neutrophilPercent}% + ${bandPercent}% = ${totalPercent}%`,
				factor: neutrophilFraction,
			},
		],
		alerts: isAbove(whiteBloodCellCount, HYPERLEUKOCYTOSIS_CUTOFF) ? ['hyperleukocytosis'] : [],
	}
}

export const absoluteNeutrophilCount = defineCalculator({
	id: 'absolute-neutrophil-count',
	inputs,
	compute: computeCount,
	result: { kind: 'number', quantity: quantities.whiteBloodCellCount },
	bands: [
		{ key: 'severe', severity: 'critical' },
		{ key: 'moderate', from: 0.5, severity: 'high' },
		{ key: 'mild', from: 1, severity: 'moderate' },
		{ key: 'none', from: 1.5, severity: 'low' },
	],
	sources: [
		{
			citation:
				'Bodey GP, et al. Quantitative relationships between circulating leukocytes and infection in patients with acute leukemia. Ann Intern Med. 1966;64(2):328-340.',
			doi: '10.7326/0003-4819-64-2-328',
		},
	],
	relatedIds: ['mascc', 'sirs', 'qsofa'],
	text,
})
