import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { text } from './shock-index.text'

const HYPOTENSION_CUTOFF_MMHG = 90

const inputs = {
	heartRate: { kind: 'number', quantity: quantities.heartRate },
	systolicBloodPressure: { kind: 'number', quantity: quantities.bloodPressure },
	child: { kind: 'boolean' },
} as const satisfies Inputs

function computeShockIndex({
	heartRate,
	systolicBloodPressure,
	child,
}: Values<typeof inputs>): Outcome<typeof text> {
	if (child) return { reason: 'child' }

	return {
		value: heartRate / systolicBloodPressure,
		breakdown: [
			{ term: 'quotient', formula: formatFormula`${heartRate}/min ÷ ${systolicBloodPressure} mmHg` },
		],
		alerts: isBelow(systolicBloodPressure, HYPOTENSION_CUTOFF_MMHG) ? ['hypotension'] : [],
	}
}

export const shockIndex = defineCalculator({
	id: 'shock-index',
	inputs,
	compute: computeShockIndex,
	result: { kind: 'number', quantity: quantities.ratio },
	bands: [
		{ key: 'notRaised', severity: 'low' },
		{ key: 'borderline', above: 0.7, severity: 'moderate' },
		{ key: 'raised', above: 0.9, severity: 'high' },
		{ key: 'markedlyRaised', from: 1, severity: 'critical' },
	],
	sources: [
		{
			citation: 'Allgöwer M, Burri C. Schockindex. Dtsch Med Wochenschr. 1967;92(43):1947-1950.',
			doi: '10.1055/s-0028-1106070',
		},
	],
	relatedIds: ['mean-arterial-pressure', 'news2', 'revised-trauma-score', 'qsofa'],
	text,
})
