import { createNumberEntry } from '@/lib/calculation/number-entry'
import { classification, glucoseFormula, pointScore } from '@/test/fixture-calculators'
import { SI_PREFERENCES } from '@/test/fixture-definitions'
import { formatStoredResult, HISTORY_LIMIT, recalculateRecord } from './history'

test('holds 20 calculations', () => {
	expect(HISTORY_LIMIT).toBe(20)
})

describe('recalculateRecord', () => {
	const record = {
		entries: { glucose: createNumberEntry('90', 'mg/dL') },
		resultValue: 5,
		resultLabelKey: 'normal',
	}
	const recalculateWith = (changes) =>
		recalculateRecord(glucoseFormula, { ...record, ...changes }, SI_PREFERENCES)

	test('restores the inputs as typed, with their result', () => {
		expect(recalculateWith({})).toMatchObject({
			entries: record.entries,
			calculation: { value: 5 },
			hasChanged: false,
		})
	})

	test.each([4.999, 5.001])('reports a change from the stored value %d', (resultValue) => {
		expect(recalculateWith({ resultValue }).hasChanged).toBe(true)
	})

	test('does not report floating-point error as a change', () => {
		expect(recalculateWith({ resultValue: 5 + 1e-12 }).hasChanged).toBe(false)
	})

	test('reports a changed band at the same value', () => {
		expect(recalculateWith({ resultLabelKey: 'impaired' }).hasChanged).toBe(true)
	})

	test('reports a change if the stored inputs no longer give a result', () => {
		expect(recalculateWith({ entries: {} })).toMatchObject({
			calculation: { status: 'invalid' },
			hasChanged: true,
		})
	})

	test('recognizes an unchanged class', () => {
		const classRecord = { entries: { grade: 'mild' }, resultValue: 'mild', resultLabelKey: 'mild' }
		expect(recalculateRecord(classification, classRecord, SI_PREFERENCES).hasChanged).toBe(false)
	})
})

test.each([
	['points without a unit', pointScore, 3, '3'],
	['a number in its SI unit', glucoseFormula, 5.5556, '5.56\u00a0mmol/L'],
	['a small number without a false 0', glucoseFormula, 0.0042, '0.004\u00a0mmol/L'],
	['a class by its symbol', classification, 'moderate', 'IIa'],
	['a class without a symbol by its label', classification, 'severe', 'severe [de]'],
	['a composed code as it is', classification, 'DDDR', 'DDDR'],
])('formats %s', (_description, calculator, resultValue, expected) => {
	expect(formatStoredResult(calculator, { resultValue }, 'de')).toBe(expected)
})
