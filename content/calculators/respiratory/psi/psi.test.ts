import { findRow, runCalculator } from '@/test/run-calculator'
import { psi } from './psi'

// Expected values: Fine 1997.
const calculate = (age, overrides) => runCalculator(psi, { age, sex: 'male', ...overrides })

describe.each([
	['nursingHomeResident', 10, 'i', []],
	['neoplasticDisease', 30, 'ii', []],
	['liverDisease', 20, 'ii', []],
	['heartFailure', 10, 'ii', []],
	['cerebrovascularDisease', 10, 'ii', []],
	['renalDisease', 10, 'ii', []],
	['alteredMentalStatus', 20, 'ii', ['unstableSigns']],
	['respiratoryRate30OrOver', 20, 'ii', ['unstableSigns']],
	['systolicBloodPressureUnder90', 20, 'ii', ['unstableSigns']],
	['abnormalTemperature', 15, 'ii', []],
	['heartRate125OrOver', 10, 'ii', []],
	['lowPh', 30, 'i', ['unstableSigns', 'abnormalInvestigations']],
	['elevatedUrea', 20, 'i', ['abnormalInvestigations']],
	['sodiumUnder130', 20, 'i', ['abnormalInvestigations']],
	['elevatedGlucose', 10, 'i', ['abnormalInvestigations']],
	['hematocritUnder30', 10, 'i', ['abnormalInvestigations']],
	['hypoxemia', 10, 'i', ['unstableSigns', 'abnormalInvestigations']],
	['pleuralEffusion', 10, 'i', ['abnormalInvestigations']],
])('%s in a man of 30', (item, points, labelKey, alerts) => {
	test(`adds ${points} points`, () => {
		expect(calculate(30, { [item]: true }).value).toBe(30 + points)
	})

	test(`gives class ${labelKey} with ${alerts.length} alerts`, () => {
		expect(calculate(30, { [item]: true })).toMatchObject({ labelKey, alerts })
	})
})

test.each([
	[50, 'i'],
	[50.9, 'i'],
	[51, 'ii'],
	[70, 'ii'],
	[71, 'iii'],
	[90, 'iii'],
	[91, 'iv'],
])('assigns a man of %d without findings to class %s', (age, labelKey) => {
	expect(calculate(age).labelKey).toBe(labelKey)
})

test.each([
	[100, 130, 'iv'],
	[101, 131, 'v'],
])('scores a man of %d with a low pH as %d, class %s', (age, value, labelKey) => {
	expect(calculate(age, { lowPh: true })).toMatchObject({ value, labelKey, alerts: ['unstableSigns'] })
})

test('scores a woman of 18 as age minus 10', () => {
	expect(calculate(18, { sex: 'female' }).value).toBe(8)
})

test('declares the minimum of 8', () => {
	expect(psi.result.min).toBe(8)
})

test('adds 285 points to the age with every finding', () => {
	const findings = Object.keys(psi.inputs).filter((key) => psi.inputs[key].kind === 'boolean')
	expect(calculate(110, Object.fromEntries(findings.map((key) => [key, true]))).value).toBe(395)
})

test('gives no class at age 17', () => {
	expect(calculate(17).reason).toBe('child')
})

test.each([
	[50, true],
	[51, false],
])('marks the class I rule at age %d as %s', (age, isMet) => {
	expect(findRow(calculate(age), 'classIRule').isMet).toBe(isMet)
})
