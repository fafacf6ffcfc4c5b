import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAbove, isAtLeast } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { findRange, formatRange } from '@/lib/numbers/ranges'
import { defineQuantity } from '@/lib/units/quantity'
import { text } from './reticulocyte-production-index.text'

const NORMAL_HEMATOCRIT = 45
/** The usual lower limit for women. That for men is higher. */
const MIN_NORMAL_HEMATOCRIT = 36

/** Maturation time of reticulocytes in the blood, by hematocrit in percent. */
const MATURATION_RANGES = [
	{ days: 2.5 },
	{ from: 20, days: 2 },
	{ from: 30, days: 1.5 },
	{ from: 40, days: 1 },
]

const reticulocyteFraction = defineQuantity({
	id: 'reticulocyteFraction',
	name: text.inputs.reticulocytePercent.label,
	units: [
		{ id: '%', factor: 1, decimals: 1 },
		{ id: 'permille', label: '‰', factor: 0.1, decimals: 0 },
	],
	min: 0,
	max: 100,
})

const inputs = {
	reticulocytePercent: { kind: 'number', quantity: reticulocyteFraction },
	hematocrit: { kind: 'number', quantity: quantities.hematocrit },
} as const satisfies Inputs

function computeIndex({ reticulocytePercent, hematocrit }: Values<typeof inputs>): Outcome<typeof text> {
	if (isAbove(hematocrit, NORMAL_HEMATOCRIT)) return { reason: 'notAnemic' }

	const correctedPercent = reticulocytePercent * (hematocrit / NORMAL_HEMATOCRIT)
	const maturation = findRange(MATURATION_RANGES, hematocrit)
	const value = correctedPercent / maturation.days

	return {
		value,
		breakdown: [
			{
				term: 'correctedPercent',
				formula: formatFormula`${reticulocytePercent}% × (${hematocrit}% ÷ ${NORMAL_HEMATOCRIT}%)`,
				amount: correctedPercent,
				quantity: quantities.percentage,
			},
			{
				input: 'hematocrit',
				range: { text: formatRange(MATURATION_RANGES, maturation) },
				note: 'maturationFactor',
				amount: maturation.days,
			},
			{
				term: 'maturationCorrection',
				formula: formatFormula`${correctedPercent} ÷ ${maturation.days}`,
				amount: value,
			},
		],
		secondaryValues: [{ term: 'maturationFactor', amount: maturation.days }],
		alerts: isAtLeast(hematocrit, MIN_NORMAL_HEMATOCRIT) ? ['possiblyNotAnemic'] : [],
	}
}

export const reticulocyteProductionIndex = defineCalculator({
	id: 'reticulocyte-production-index',
	inputs,
	compute: computeIndex,
	result: { kind: 'number', quantity: quantities.ratio },
	bands: [
		{ key: 'inadequate', severity: 'moderate' },
		{ key: 'borderline', from: 2, severity: 'neutral' },
		{ key: 'increased', above: 3, severity: 'neutral' },
	],
	sources: [
		{
			citation:
				'Hillman RS. Characteristics of marrow production and reticulocyte maturation in normal man in response to anemia. J Clin Invest. 1969;48(3):443-453.',
			doi: '10.1172/JCI106001',
		},
	],
	relatedIds: ['transferrin-saturation', 'mentzer-index', 'plasmic'],
	text,
})
