import { createNumberEntry, validateNumber } from '@/lib/calculation/number-entry'
import { convertToSi } from '@/lib/units/convert'
import * as quantities from '.'

/** Tables print three or four digits, and glucose and urea use whole-number divisors. */
const RELATIVE_TOLERANCE = 0.0011

/** By source: quantity id, unit id, and the published value of 1 of that unit in the SI unit. */
const PUBLISHED_FACTORS = {
	'the unit conversion table of Chung Shan Medical University (w3.csmu.edu.tw/~chr)': [
		['albumin', 'g/dL', 10],
		['ammonia', 'ug/dL', 0.587],
		['anionGap', 'mEq/L', 1],
		['bicarbonate', 'mEq/L', 1],
		['bilirubin', 'mg/dL', 17.1],
		['calcium', 'mg/dL', 0.2495],
		['chloride', 'mEq/L', 1],
		['cholesterol', 'mg/dL', 0.02586],
		['cortisol', 'ug/dL', 27.59],
		['creatinine', 'mg/dL', 88.4],
		['creatinineClearance', 'mL/s', 1 / 0.01667],
		['estradiol', 'pg/mL', 3.671],
		['ethanol', 'mg/dL', 0.217],
	],
	'the SI conversion factors of ecoursesonline.iasri.res.in': [
		['enzymeActivity', 'ukat/L', 1000 / 16.67],
		['fibrinogen', 'mg/dL', 0.01],
		['glucose', 'mg/dL', 0.05551],
		['phosphate', 'mg/dL', 0.3229],
		['potassium', 'mEq/L', 1],
		['triglycerides', 'mg/dL', 0.01129],
		['urea', 'mg/dL', 0.1665],
		['urea', 'mg/dL BUN', 0.357],
		['uricAcid', 'mg/dL', 59.48],
	],
	'Mikota and Plumb, Conversion of Conventional Chemistry Units to SI Units': [
		['gasPressure', 'mmHg', 0.1333],
		['lactate', 'mg/dL', 0.111],
		['magnesium', 'mg/dL', 0.4114],
		['protein', 'g/dL', 10],
	],
	'PMC3934467, table 1': [
		['iron', 'ug/dL', 0.179],
		['transferrin', 'mg/dL', 0.01],
	],
	'medicalalgorithms.com/hemoglobin-unit-conversion': [
		['hemoglobin', 'g/dL', 10],
		['hemoglobin', 'mmol/L', 10 / 0.6206],
	],
	'the hormone table of convertmedunits.com': [
		['freeThyroxine', 'ng/dL', 12.87],
		['testosterone', 'ng/dL', 0.0347],
		['vitaminD', 'ng/mL', 2.496],
	],
	'the unit table of The Review of Diabetic Studies': [['insulin', 'uIU/mL', 6]],
	'clinmedjournals.org, article jmdt-1-003, table 3': [['vitaminB12', 'pg/mL', 0.7378]],
	'labtests.co.in/unit-converter': [
		['folate', 'ng/mL', 2.266],
		['dDimer', 'mg/L FEU', 1000],
	],
	'unitslab.com, D-dimer': [['dDimer', 'ng/mL DDU', 500 / 250]],
}

/** Factors that follow from SI prefixes, percent or ionic charge, alone or with a published factor. */
const DERIVED_FACTORS = [
	['crp', 'mg/dL', 10],
	['ethanol', 'g/L', 0.217 * 100],
	['height', 'm', 100],
	['hematocrit', 'L/L', 100],
	['inspiredOxygen', 'fraction', 100],
	['magnesium', 'mEq/L', 0.5],
	['plateletCount', '10^3/uL', 1],
	['plateletCount', 'cells/uL', 0.001],
	['redBloodCellCount', '10^6/uL', 1],
	['sodium', 'mEq/L', 1],
	['urineCreatinine', 'mg/dL', 88.4 / 1000],
	['urineCreatinine', 'umol/L', 0.001],
	['urineSodium', 'mEq/L', 1],
	['whiteBloodCellCount', '10^3/uL', 1],
	['whiteBloodCellCount', 'cells/uL', 0.001],
]

/** Quantity id, unit id, a value in that unit, and the equal value in the SI unit. */
const EXACT_PAIRS = [
	// The definitions of the inch, the pound and the Fahrenheit scale.
	['height', 'in', 1, 2.54],
	['weight', 'lb', 1, 0.45359237],
	['temperature', 'degF', 32, 0],
	['temperature', 'degF', 212, 100],
	// The master equation on ngsp.org/ifcc.asp, at two points.
	['hba1c', '%', 2.152, 0],
	['hba1c', '%', 0.09148 * 100 + 2.152, 100],
	// Crit Care 2023, doi 10.1186/s13054-023-04368-y, table 1.
	['gasPressure', 'mmHg', 300, 40],
]

function validateValue(quantityId, value, unitId) {
	const input = { kind: 'number', quantity: quantities[quantityId] }
	return validateNumber(input, createNumberEntry(String(value), unitId))
}

describe('conversions', () => {
	describe.each([...Object.entries(PUBLISHED_FACTORS), ['the unit definitions', DERIVED_FACTORS]])(
		'by %s',
		(_source, factors) => {
			test.each(factors)('converts %s in %s with the factor %d', (quantityId, unitId, expected) => {
				const siValue = convertToSi(1, quantities[quantityId], unitId)
				expect(Math.abs(siValue / expected - 1)).toBeLessThan(RELATIVE_TOLERANCE)
			})
		},
	)

	test.each(EXACT_PAIRS)('converts %s in %s from %d to %d', (quantityId, unitId, value, expected) => {
		expect(convertToSi(value, quantities[quantityId], unitId)).toBeCloseTo(expected, 9)
	})

	test.each(Object.values(quantities))('leaves $id unchanged in its SI unit', (quantity) => {
		expect(convertToSi(7, quantity, quantity.units[0].id)).toBe(7)
	})

	test('has an expected value for every non-SI unit', () => {
		const rows = [...Object.values(PUBLISHED_FACTORS).flat(), ...DERIVED_FACTORS, ...EXACT_PAIRS]
		const testedUnits = rows.map(([quantityId, unitId]) => `${quantityId} ${unitId}`)
		const nonSiUnits = Object.values(quantities).flatMap(({ id, units }) =>
			units.slice(1).map((unit) => `${id} ${unit.id}`),
		)
		expect(new Set(testedUnits)).toEqual(new Set(nonSiUnits))
	})
})

describe('limits', () => {
	// Constructed values for critical illness, at each end of the range that illness reaches.
	describe.each([
		['albumin', 'g/dL', [0.8]],
		['ammonia', 'umol/L', [3000]],
		['bicarbonate', 'mmol/L', [1.5, 80]],
		['bilirubin', 'mg/dL', [80]],
		['bloodPressure', 'mmHg', [20, 300]],
		['calcium', 'mg/dL', [2.5, 25]],
		['chloride', 'mmol/L', [45, 215]],
		['cholesterol', 'mg/dL', [3, 1400]],
		['creatinine', 'mg/dL', [0.1, 45]],
		['crp', 'mg/L', [700]],
		['cystatinC', 'mg/L', [10]],
		['dDimer', 'mg/L FEU', [150]],
		['enzymeActivity', 'U/L', [30000]],
		['ethanol', 'mg/dL', [1500]],
		['fibrinogen', 'mg/dL', [20, 1500]],
		['gasPressure', 'mmHg', [7, 680]],
		['glucose', 'mg/dL', [10, 1500, 2600]],
		['hba1c', '%', [22]],
		['heartRate', '/min', [15, 320]],
		['hematocrit', '%', [5, 80]],
		['hemoglobin', 'g/dL', [1.4, 25]],
		['lactate', 'mmol/L', [40]],
		['magnesium', 'mmol/L', [0.1, 10]],
		['osmolality', 'mOsm/kg', [195, 650]],
		['oxygenSaturation', '%', [30]],
		['ph', '1', [6.3, 6.6, 7.9]],
		['phosphate', 'mg/dL', [0.2, 40]],
		['plateletCount', '10^9/L', [1, 3000]],
		['potassium', 'mmol/L', [1, 14]],
		['respiratoryRate', '/min', [0, 100]],
		['sodium', 'mmol/L', [95, 250]],
		['temperature', 'degC', [13.7, 24, 46.5]],
		['triglycerides', 'mg/dL', [15000]],
		['urea', 'mg/dL BUN', [1, 300]],
		['uricAcid', 'mg/dL', [60]],
		['weight', 'kg', [0.4, 450]],
		['whiteBloodCellCount', '10^9/L', [0.02, 800]],
	])('%s in %s', (quantityId, unitId, values) => {
		test.each(values)('accepts %d', (value) => {
			expect(validateValue(quantityId, value, unitId).typedValue).toBe(value)
		})
	})

	test.each([
		['albumin', 4, 'g/L', 'g/dL'],
		['calcium', 9.5, 'mmol/L', 'mg/dL'],
		['creatinine', 1.2, 'umol/L', 'mg/dL'],
		['creatinine', 70, 'mg/dL', 'umol/L'],
		['inspiredOxygen', 0.4, '%', 'fraction'],
		['temperature', 98.6, 'degC', 'degF'],
	])('refuses %s of %d %s and suggests %s', (quantityId, value, unitId, suggestedUnitId) => {
		expect(validateValue(quantityId, value, unitId)).toMatchObject({
			code: 'out-of-range',
			suggestions: [{ unit: suggestedUnitId }],
		})
	})
})
