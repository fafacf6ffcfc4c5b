import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row } from '@/lib/calculation/outcome'
import { requireValue } from '@/lib/calculation/require-value'
import { isAbove } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { defineQuantity } from '@/lib/units/quantity'
import { text } from './transferrin-saturation.text'

/** µmol of iron that 1 g of transferrin can bind. */
const IRON_CAPACITY_PER_GRAM = 25
const FULL_SATURATION_PERCENT = 100

const ironBindingCapacity = defineQuantity({
	...quantities.iron,
	id: 'ironBindingCapacity',
	name: text.inputs.totalIronBindingCapacity.label,
	min: 2,
	max: 200,
})

const inputs = {
	iron: { kind: 'number', quantity: quantities.iron },
	totalIronBindingCapacity: { kind: 'number', quantity: ironBindingCapacity, isOptional: true },
	transferrin: {
		kind: 'number',
		quantity: quantities.transferrin,
		isVisible: ({ totalIronBindingCapacity }) => totalIronBindingCapacity === undefined,
	},
} as const satisfies Inputs

function getBindingCapacity({
	totalIronBindingCapacity,
	transferrin,
}: Values<typeof inputs>): Row<typeof text> & { amount: number } {
	if (totalIronBindingCapacity !== undefined) {
		return {
			input: 'totalIronBindingCapacity',
			amount: totalIronBindingCapacity,
			quantity: ironBindingCapacity,
		}
	}
	const gramsPerLiter = requireValue(transferrin)
	return {
		term: 'estimatedCapacity',
		formula: formatFormula`${gramsPerLiter} g/L × ${IRON_CAPACITY_PER_GRAM} µmol/g`,
		amount: gramsPerLiter * IRON_CAPACITY_PER_GRAM,
		quantity: ironBindingCapacity,
	}
}

function computeSaturation(values: Values<typeof inputs>): Outcome<typeof text> {
	const capacity = getBindingCapacity(values)
	const value = (FULL_SATURATION_PERCENT * values.iron) / capacity.amount
	const formula = formatFormula`${FULL_SATURATION_PERCENT} × ${values.iron} µmol/L ÷ ${capacity.amount} µmol/L`

	return {
		value,
		breakdown: [capacity, { term: 'saturation', formula, amount: value, quantity: quantities.percentage }],
		alerts: isAbove(value, FULL_SATURATION_PERCENT) ? ['ironExceedsCapacity'] : [],
	}
}

export const transferrinSaturation = defineCalculator({
	id: 'transferrin-saturation',
	inputs,
	compute: computeSaturation,
	result: { kind: 'number', quantity: quantities.percentage },
	bands: [
		{ key: 'low', severity: 'moderate' },
		{ key: 'usual', from: 20, severity: 'low' },
		{ key: 'high', above: 45, severity: 'moderate' },
	],
	sources: [
		{
			citation:
				'Kasvosve I, Delanghe J. Total iron binding capacity and transferrin concentration in the assessment of iron status. Clin Chem Lab Med. 2002;40(10):1014-1018.',
			doi: '10.1515/CCLM.2002.176',
		},
	],
	relatedIds: ['mentzer-index', 'reticulocyte-production-index'],
	text,
})
