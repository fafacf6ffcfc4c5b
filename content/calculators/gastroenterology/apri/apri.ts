import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { formatFormula } from '@/lib/numbers/format'
import { findRange, formatRange, type Range } from '@/lib/numbers/ranges'
import { text } from './apri.text'

const SCALE_FACTOR = 100
/** The second pair of cut-offs. The bands use the pair for significant fibrosis. */
const CIRRHOSIS_RANGES: (Range & { term: keyof typeof text.terms })[] = [
	{ term: 'cirrhosisUnlikely' },
	{ above: 1, term: 'cirrhosisIndeterminate' },
	{ above: 2, term: 'cirrhosisSuggested' },
]

const inputs = {
	ast: { kind: 'number', quantity: quantities.enzymeActivity },
	astUpperLimitOfNormal: { kind: 'number', quantity: quantities.enzymeActivity, min: 10, max: 100 },
	plateletCount: { kind: 'number', quantity: quantities.plateletCount },
} as const satisfies Inputs

function computeApri({
	ast,
	astUpperLimitOfNormal,
	plateletCount,
}: Values<typeof inputs>): Outcome<typeof text> {
	const astRatio = ast / astUpperLimitOfNormal
	const plateletFactor = SCALE_FACTOR / plateletCount
	const value = astRatio * plateletFactor
	const cirrhosisRange = findRange(CIRRHOSIS_RANGES, value)
	return {
		value,
		breakdown: [
			{
				term: 'astRatio',
				formula: formatFormula`${ast} U/L ÷ ${astUpperLimitOfNormal} U/L`,
				amount: astRatio,
			},
			{
				input: 'plateletCount',
				formula: formatFormula`${SCALE_FACTOR} ÷ (${plateletCount} ×10⁹/L)`,
				factor: plateletFactor,
			},
		],
		secondaryValues: [{ term: cirrhosisRange.term, symbol: formatRange(CIRRHOSIS_RANGES, cirrhosisRange) }],
	}
}

export const apri = defineCalculator({
	id: 'apri',
	inputs,
	compute: computeApri,
	result: { kind: 'number', quantity: quantities.ratio },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'indeterminate', above: 0.5, severity: 'moderate' },
		{ key: 'high', above: 1.5, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Wai CT, et al. A simple noninvasive index can predict both significant fibrosis and cirrhosis in patients with chronic hepatitis C. Hepatology. 2003;38(2):518-526.',
			doi: '10.1053/jhep.2003.50346',
		},
	],
	relatedIds: ['fib-4', 'child-pugh'],
	text,
})
