import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row } from '@/lib/calculation/outcome'
import { isAbove } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { isCriticalValue } from '../critical-values'
import { text } from './serum-osmolality.text'

const SODIUM_COEFFICIENT = 2
/** In mOsm/kg. */
const MAX_NORMAL_GAP = 10

const inputs = {
	sodium: { kind: 'number', quantity: quantities.sodium },
	glucose: { kind: 'number', quantity: quantities.glucose },
	urea: { kind: 'number', quantity: quantities.urea },
	ethanol: { kind: 'number', quantity: quantities.ethanol, isOptional: true },
	measuredOsmolality: { kind: 'number', quantity: quantities.osmolality, isOptional: true },
} as const satisfies Inputs

/** The published divisors (glucose 18, BUN 2.8, ethanol 4.6) are the conversions to mmol/L. */
function computeOsmolality(values: Values<typeof inputs>): Outcome<typeof text> {
	const { sodium, glucose, urea, ethanol, measuredOsmolality } = values
	const sodiumTerm = SODIUM_COEFFICIENT * sodium
	const value = sodiumTerm + glucose + urea + (ethanol ?? 0)
	const display = { quantity: quantities.osmolality, decimals: 1 }
	const breakdown: Row<typeof text>[] = [
		{
			input: 'sodium',
			formula: formatFormula`${SODIUM_COEFFICIENT} × ${sodium}`,
			amount: sodiumTerm,
			...display,
		},
		{ input: 'glucose', amount: glucose, ...display },
		{ input: 'urea', amount: urea, ...display },
	]
	if (ethanol !== undefined) breakdown.push({ input: 'ethanol', amount: ethanol, ...display })

	const alerts: (keyof typeof text.alerts)[] = []
	if (isCriticalValue('sodium', sodium) || isCriticalValue('glucose', glucose)) alerts.push('criticalSolute')
	if (measuredOsmolality === undefined) return { value, breakdown, alerts }

	const gap = measuredOsmolality - value
	if (isAbove(gap, MAX_NORMAL_GAP)) alerts.push('raisedGap')
	return {
		value,
		breakdown,
		secondaryValues: [
			{
				term: 'osmolalGap',
				formula: formatFormula`${measuredOsmolality} − ${value}`,
				amount: gap,
				...display,
			},
		],
		alerts,
	}
}

export const serumOsmolality = defineCalculator({
	id: 'serum-osmolality',
	inputs,
	compute: computeOsmolality,
	result: { kind: 'number', quantity: quantities.osmolality },
	bands: [
		{ key: 'low', severity: 'moderate' },
		{ key: 'normal', from: 275, severity: 'low' },
		{ key: 'high', above: 295, severity: 'moderate' },
	],
	sources: [
		{ citation: 'Smithline N, Gardner KD Jr. Gaps: anionic and osmolal. JAMA. 1976;236(14):1594-1597.' },
	],
	relatedIds: ['anion-gap', 'corrected-sodium', 'free-water-deficit'],
	text,
})
