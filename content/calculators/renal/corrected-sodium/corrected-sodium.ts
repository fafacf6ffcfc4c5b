import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { isCriticalValue } from '../critical-values'
import { text } from './corrected-sodium.text'

/** In mg/dL. */
const NORMAL_GLUCOSE = 100
const GLUCOSE_STEP = 100
/** Sodium in mmol/L per `GLUCOSE_STEP`. */
const CORRECTION_FACTORS = { katz: 1.6, hillier: 2.4 }

const inputs = {
	sodium: { kind: 'number', quantity: quantities.sodium },
	glucose: { kind: 'number', quantity: quantities.glucose },
	formula: { kind: 'choice', options: [{ value: 'katz' }, { value: 'hillier' }] },
} as const satisfies Inputs

function correctSodium({ sodium, glucose, formula }: Values<typeof inputs>): Outcome<typeof text> {
	const glucoseMgDl = convertFromSi(glucose, quantities.glucose, 'mg/dL')
	if (isBelow(glucoseMgDl, NORMAL_GLUCOSE)) return { reason: 'noHyperglycemia' }

	const factor = CORRECTION_FACTORS[formula]
	const correction = (factor * (glucoseMgDl - NORMAL_GLUCOSE)) / GLUCOSE_STEP
	const value = sodium + correction

	const alerts: (keyof typeof text.alerts)[] = []
	if (isCriticalValue('sodium', value)) alerts.push('criticalSodium')
	if (isCriticalValue('glucose', glucose)) alerts.push('criticalGlucose')

	return {
		value,
		alerts,
		breakdown: [
			{ input: 'sodium' },
			{
				term: 'correction',
				formula: formatFormula`${factor} × (${glucoseMgDl} mg/dL − ${NORMAL_GLUCOSE}) ÷ ${GLUCOSE_STEP}`,
				amount: correction,
				quantity: quantities.sodium,
				decimals: 1,
			},
		],
	}
}

export const correctedSodium = defineCalculator({
	id: 'corrected-sodium',
	inputs,
	compute: correctSodium,
	result: { kind: 'number', quantity: quantities.sodium, decimals: 1 },
	bands: [
		{ key: 'low', severity: 'high' },
		{ key: 'normal', from: 135, severity: 'low' },
		{ key: 'high', above: 145, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Katz MA. Hyperglycemia-induced hyponatremia: calculation of expected serum sodium depression. N Engl J Med. 1973;289(16):843-844.',
			doi: '10.1056/NEJM197310182891607',
		},
		{
			citation:
				'Hillier TA, et al. Hyponatremia: evaluating the correction factor for hyperglycemia. Am J Med. 1999;106(4):399-403.',
		},
	],
	relatedIds: ['serum-osmolality', 'anion-gap', 'free-water-deficit'],
	text,
})
