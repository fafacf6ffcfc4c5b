import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Computed, Outcome } from '@/lib/calculation/outcome'
import { isAtLeast, isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { text } from './homa-ir.text'

const NORMALIZING_DIVISOR = 22.5
const LOW_GLUCOSE_CUTOFF_MMOL_L = 3
const HIGH_GLUCOSE_CUTOFF_MMOL_L = 7

const inputs = {
	glucose: { kind: 'number', quantity: quantities.glucose, max: 50 },
	insulin: { kind: 'number', quantity: quantities.insulin },
	insulinTherapy: { kind: 'boolean' },
} as const satisfies Inputs

function listGlucoseAlerts(glucose: number): Computed<typeof text>['alerts'] {
	if (isBelow(glucose, LOW_GLUCOSE_CUTOFF_MMOL_L)) return ['lowGlucose']
	return isAtLeast(glucose, HIGH_GLUCOSE_CUTOFF_MMOL_L) ? ['highGlucose'] : []
}

function computeHomaIr({ glucose, insulin, insulinTherapy }: Values<typeof inputs>): Outcome<typeof text> {
	if (insulinTherapy) return { reason: 'injectedInsulin' }

	const insulinMicroUnitsPerMl = convertFromSi(insulin, quantities.insulin, 'uIU/mL')
	const product = insulinMicroUnitsPerMl * glucose

	return {
		value: product / NORMALIZING_DIVISOR,
		breakdown: [
			{
				term: 'product',
				formula: formatFormula`${insulinMicroUnitsPerMl} µIU/mL × ${glucose} mmol/L`,
				amount: product,
			},
			{ term: 'normalization', formula: formatFormula`${product} ÷ ${NORMALIZING_DIVISOR}` },
		],
		alerts: listGlucoseAlerts(glucose),
	}
}

export const homaIr = defineCalculator({
	id: 'homa-ir',
	inputs,
	compute: computeHomaIr,
	result: { kind: 'number', quantity: quantities.ratio },
	bands: [{ key: 'index', severity: 'neutral' }],
	sources: [
		{
			citation:
				'Matthews DR, et al. Homeostasis model assessment: insulin resistance and beta-cell function from fasting plasma glucose and insulin concentrations in man. Diabetologia. 1985;28(7):412-419.',
			doi: '10.1007/BF00280883',
		},
	],
	relatedIds: ['findrisc', 'estimated-average-glucose', 'bmi'],
	text,
})
