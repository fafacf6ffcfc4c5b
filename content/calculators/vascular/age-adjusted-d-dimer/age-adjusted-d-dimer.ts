import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row } from '@/lib/calculation/outcome'
import { isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { ADULT_AGE } from '../../common-inputs'
import { text } from './age-adjusted-d-dimer.text'

// Thresholds are in µg/L FEU.
const STANDARD_THRESHOLD = 500
const THRESHOLD_PER_YEAR = 10

const inputs = {
	age: { kind: 'number', quantity: quantities.age },
	dDimer: { kind: 'number', quantity: quantities.dDimer, isOptional: true },
	highPretestProbability: { kind: 'boolean' },
} as const satisfies Inputs

function computeThreshold({
	age,
	dDimer,
	highPretestProbability,
}: Values<typeof inputs>): Outcome<typeof text> {
	if (isBelow(age, ADULT_AGE)) return { reason: 'child' }
	if (highPretestProbability) return { reason: 'highPretestProbability' }

	const ageThreshold = age * THRESHOLD_PER_YEAR
	const value = Math.max(ageThreshold, STANDARD_THRESHOLD)
	const breakdown: Row<typeof text>[] = [
		{
			input: 'age',
			formula: formatFormula`${age} × ${THRESHOLD_PER_YEAR} µg/L FEU`,
			amount: ageThreshold,
			quantity: quantities.dDimer,
		},
		{
			term: 'standardThreshold',
			note: 'higherValueApplies',
			amount: STANDARD_THRESHOLD,
			quantity: quantities.dDimer,
		},
	]
	if (dDimer === undefined) return { value, breakdown }

	const isNegative = isBelow(dDimer, value)
	return {
		value,
		breakdown,
		secondaryValues: [
			{
				term: isNegative ? 'measuredBelow' : 'measuredAtOrAbove',
				amount: dDimer,
				quantity: quantities.dDimer,
			},
		],
		alerts: isNegative ? [] : ['thresholdReached'],
	}
}

export const ageAdjustedDDimer = defineCalculator({
	id: 'age-adjusted-d-dimer',
	inputs,
	compute: computeThreshold,
	result: { kind: 'number', quantity: quantities.dDimer },
	bands: [
		{ key: 'standard', severity: 'neutral' },
		{ key: 'adjusted', above: STANDARD_THRESHOLD, severity: 'neutral' },
	],
	sources: [
		{
			citation:
				'Righini M, et al. Age-adjusted D-dimer cutoff levels to rule out pulmonary embolism: the ADJUST-PE study. JAMA. 2014;311(11):1117-1124.',
			doi: '10.1001/jama.2014.2135',
		},
	],
	relatedIds: ['wells-pe', 'revised-geneva', 'perc', 'wells-dvt'],
	text,
})
