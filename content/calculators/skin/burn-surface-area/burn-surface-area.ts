import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumNumbers } from '@/lib/numbers/arithmetic'
import { formatFormula } from '@/lib/numbers/format'
import { text } from './burn-surface-area.text'

const REGIONS = [
	{ key: 'headAndNeck', surfacePercent: 9 },
	{ key: 'anteriorTrunk', surfacePercent: 18 },
	{ key: 'posteriorTrunk', surfacePercent: 18 },
	{ key: 'perineum', surfacePercent: 1 },
	{ key: 'rightArm', surfacePercent: 9 },
	{ key: 'leftArm', surfacePercent: 9 },
	{ key: 'rightLeg', surfacePercent: 18 },
	{ key: 'leftLeg', surfacePercent: 18 },
] as const

const BURNED_FRACTIONS = { none: 0, tenth: 0.1, quarter: 0.25, half: 0.5, 'three-quarters': 0.75, all: 1 }

const extentInput = {
	kind: 'choice',
	isCompact: true,
	options: [
		{ value: 'none', symbol: '0%' },
		{ value: 'tenth', symbol: '10%' },
		{ value: 'quarter', symbol: '25%' },
		{ value: 'half', symbol: '50%' },
		{ value: 'three-quarters', symbol: '75%' },
		{ value: 'all', symbol: '100%' },
	],
} as const

const inputs = {
	child: { kind: 'boolean' },
	headAndNeck: { ...extentInput, section: 'headAndTrunk' },
	anteriorTrunk: { ...extentInput, section: 'headAndTrunk' },
	posteriorTrunk: { ...extentInput, section: 'headAndTrunk' },
	perineum: { ...extentInput, section: 'headAndTrunk' },
	rightArm: { ...extentInput, section: 'limbs' },
	leftArm: { ...extentInput, section: 'limbs' },
	rightLeg: { ...extentInput, section: 'limbs' },
	leftLeg: { ...extentInput, section: 'limbs' },
} as const satisfies Inputs

function computeBurnedArea(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.child) return { reason: 'child' }

	const breakdown = REGIONS.map(({ key, surfacePercent }) => {
		const fraction = BURNED_FRACTIONS[values[key]]
		return {
			input: key,
			formula: formatFormula`${surfacePercent}% × ${fraction}`,
			amount: surfacePercent * fraction,
			quantity: quantities.percentage,
			decimals: 2,
		}
	})
	return { value: sumNumbers(breakdown.map(({ amount }) => amount)), breakdown }
}

export const burnSurfaceArea = defineCalculator({
	id: 'burn-surface-area',
	inputs,
	compute: computeBurnedArea,
	result: { kind: 'number', quantity: quantities.percentage },
	bands: [{ key: 'estimate', severity: 'neutral' }],
	sources: [
		{
			citation: 'Wallace AB. The exposure treatment of burns. Lancet. 1951;1(6653):501-504.',
			doi: '10.1016/S0140-6736(51)91975-7',
		},
	],
	relatedIds: ['body-surface-area', 'injury-severity-score', 'revised-trauma-score'],
	text,
})
