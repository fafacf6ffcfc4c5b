import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { roundNumber } from '@/lib/numbers/arithmetic'
import { isAbove, isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { fetalLength } from '../fetal-length'
import { text } from './gestational-age-crl.text'

const SLOPE = 8.052
const LENGTH_CORRECTION = 1.037
const INTERCEPT_DAYS = 23.73
const MAX_LENGTH_MM = 84
/** Corresponds to 6 weeks, where the study's data begin. */
const MIN_STUDIED_LENGTH_MM = 5
const DAYS_PER_WEEK = 7

const inputs = { crownRumpLength: { kind: 'number', quantity: fetalLength } } as const satisfies Inputs

function computeGestationalAge({ crownRumpLength }: Values<typeof inputs>): Outcome<typeof text> {
	if (isAbove(crownRumpLength, MAX_LENGTH_MM)) return { reason: 'lengthAboveLimit' }

	const exactDays = SLOPE * Math.sqrt(LENGTH_CORRECTION * crownRumpLength) + INTERCEPT_DAYS
	// Rounding before the split keeps the remainder below 7.
	const totalDays = roundNumber(exactDays)
	const weeks = Math.floor(totalDays / DAYS_PER_WEEK)
	const days = totalDays % DAYS_PER_WEEK

	return {
		value: `${weeks}+${days}`,
		labelKey: 'estimate',
		breakdown: [
			{
				term: 'totalDays',
				formula: formatFormula`${SLOPE} × √(${LENGTH_CORRECTION} × ${crownRumpLength} mm) + ${INTERCEPT_DAYS}`,
				amount: exactDays,
			},
			{ term: 'completedWeeks', formula: formatFormula`${totalDays} ÷ ${DAYS_PER_WEEK}`, amount: weeks },
			{
				term: 'remainingDays',
				formula: formatFormula`${totalDays} − ${weeks} × ${DAYS_PER_WEEK}`,
				amount: days,
			},
		],
		alerts: isBelow(crownRumpLength, MIN_STUDIED_LENGTH_MM) ? ['extrapolated'] : [],
	}
}

export const gestationalAgeCrl = defineCalculator({
	id: 'gestational-age-crl',
	inputs,
	compute: computeGestationalAge,
	// The result is the obstetric notation `12+3`, a composed code that no single unit can express.
	result: { kind: 'class' },
	bands: [{ key: 'estimate', severity: 'neutral' }],
	sources: [
		{
			citation:
				'Robinson HP, Fleming JE. A critical evaluation of sonar “crown-rump length” measurements. Br J Obstet Gynaecol. 1975;82(9):702-710.',
			doi: '10.1111/j.1471-0528.1975.tb00710.x',
		},
	],
	relatedIds: ['estimated-fetal-weight', 'bishop'],
	text,
})
