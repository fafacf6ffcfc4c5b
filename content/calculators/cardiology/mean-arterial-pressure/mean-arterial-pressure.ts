import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAtLeast, isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { text } from './mean-arterial-pressure.text'

const DIASTOLIC_WEIGHT = 2
const TOTAL_WEIGHT = 3
/** Conventional limits in mmHg. The mean can lie in the usual range beyond either systolic limit. */
const HYPOTENSION = { systolicBelow: 90 }
const SEVERE_HYPERTENSION = { systolicFrom: 180, diastolicFrom: 110 }

const inputs = {
	systolicBloodPressure: { kind: 'number', quantity: quantities.bloodPressure },
	diastolicBloodPressure: { kind: 'number', quantity: quantities.bloodPressure },
} as const satisfies Inputs

function listAlerts(systolic: number, diastolic: number): (keyof typeof text.alerts)[] {
	if (isBelow(systolic, HYPOTENSION.systolicBelow)) return ['hypotension']
	const isSevereHypertension =
		isAtLeast(systolic, SEVERE_HYPERTENSION.systolicFrom) ||
		isAtLeast(diastolic, SEVERE_HYPERTENSION.diastolicFrom)
	return isSevereHypertension ? ['severeHypertension'] : []
}

function computeMeanPressure({
	systolicBloodPressure: systolic,
	diastolicBloodPressure: diastolic,
}: Values<typeof inputs>): Outcome<typeof text> {
	if (isAtLeast(diastolic, systolic)) return { reason: 'diastolicNotBelowSystolic' }

	const systolicShare = systolic / TOTAL_WEIGHT
	const diastolicShare = (DIASTOLIC_WEIGHT * diastolic) / TOTAL_WEIGHT
	return {
		value: systolicShare + diastolicShare,
		breakdown: [
			{
				term: 'systolicShare',
				formula: formatFormula`${systolic} ÷ ${TOTAL_WEIGHT}`,
				amount: systolicShare,
				quantity: quantities.bloodPressure,
				decimals: 1,
			},
			{
				term: 'diastolicShare',
				formula: formatFormula`${DIASTOLIC_WEIGHT} × ${diastolic} ÷ ${TOTAL_WEIGHT}`,
				amount: diastolicShare,
				quantity: quantities.bloodPressure,
				decimals: 1,
			},
		],
		secondaryValues: [
			{ term: 'pulsePressure', amount: systolic - diastolic, quantity: quantities.bloodPressure },
		],
		alerts: listAlerts(systolic, diastolic),
	}
}

export const meanArterialPressure = defineCalculator({
	id: 'mean-arterial-pressure',
	inputs,
	compute: computeMeanPressure,
	result: { kind: 'number', quantity: quantities.bloodPressure },
	bands: [
		{ key: 'low', severity: 'critical' },
		{ key: 'borderline', from: 65, severity: 'moderate' },
		{ key: 'usual', from: 70, severity: 'low' },
		{ key: 'raised', above: 100, severity: 'moderate' },
	],
	sources: [
		{
			citation:
				'DeMers D, Wachs D. Physiology, Mean Arterial Pressure. In: StatPearls. Treasure Island (FL): StatPearls Publishing.',
		},
	],
	relatedIds: ['shock-index', 'sofa', 'news2', 'killip'],
	text,
})
