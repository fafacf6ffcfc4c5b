import {
	createCalculator,
	creatinine,
	glucose,
	temperature,
	US_PREFERENCES,
} from '@/test/fixture-definitions'
import { createReportContext } from '@/test/run-report'
import { getDisplayUnit } from './display-unit'

const calculator = createCalculator({
	inputs: {
		temperature: { kind: 'number', quantity: temperature },
		glucose: { kind: 'number', quantity: glucose },
	},
	result: { kind: 'number', quantity: glucose },
})
const getUnitId = (quantity, overrides) =>
	getDisplayUnit(quantity, createReportContext(calculator, {}, overrides)).id

test('uses the unit picked for the result', () => {
	expect(getUnitId(glucose, { resultUnitId: 'mg/dL' })).toBe('mg/dL')
})

test('does not apply the result unit to another quantity', () => {
	expect(getUnitId(creatinine, { resultUnitId: 'mg/dL' })).toBe('umol/L')
})

test('follows the unit shown in a field of the same quantity', () => {
	const entries = { glucose: { text: '5', unit: 'mmol/L', displayUnit: 'mg/dL' } }
	expect(getUnitId(glucose, { entries })).toBe('mg/dL')
})

test('uses the preferred unit of a quantity without a field', () => {
	expect(getUnitId(creatinine, { unitPreferences: US_PREFERENCES })).toBe('mg/dL')
})
