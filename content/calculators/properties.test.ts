import fc from 'fast-check'
import { calculateResult } from '@/lib/calculation/calculate'
import { getDisplayText, switchUnit } from '@/lib/calculation/number-entry'
import { calculateSteps } from '@/lib/calculation/wizard'
import { sumNumbers } from '@/lib/numbers/arithmetic'
import { createEntriesArbitrary, sampleResults, SEED } from '@/test/arbitrary-entries'
import { loadCalculators } from './registry'

const serializeWithNonFinite = (value) =>
	JSON.stringify(value, (_key, item) => (typeof item === 'number' ? String(item) : item))

describe.each(loadCalculators())('$id', (calculator) => {
	let samples
	beforeAll(() => {
		samples = sampleResults(calculator, 100)
	})

	test('gives a result for some valid inputs', () => {
		expect(samples.length).toBeGreaterThan(0)
	})

	test('never throws or gives NaN or Infinity for valid inputs', () => {
		const property = fc.property(createEntriesArbitrary(calculator), (entries) => {
			const outcomes = [calculateResult(calculator, entries), calculateSteps(calculator, entries)]
			return !/NaN|Infinity|undefined|"invalid"/.test(serializeWithNonFinite(outcomes))
		})
		fc.assert(property, { seed: SEED, numRuns: 400 })
	})

	const unitSwitches = Object.entries(calculator.inputs)
		.filter(([, input]) => input.quantity?.units.length > 1)
		.flatMap(([key, input]) => input.quantity.units.map(({ id }) => ({ key, input, unitId: id })))

	if (unitSwitches.length > 0) {
		test('gives the same result after a unit switch', () => {
			for (const { entries, result } of samples.slice(0, 20)) {
				for (const { key, input, unitId } of unitSwitches) {
					const switchedEntries = { ...entries, [key]: switchUnit(input, entries[key], unitId) }
					expect(calculateResult(calculator, switchedEntries)).toEqual(result)
				}
			}
		})

		test('restores the typed text when a unit is switched back', () => {
			for (const { entries } of samples.slice(0, 20)) {
				for (const { key, input, unitId } of unitSwitches) {
					const restored = switchUnit(input, switchUnit(input, entries[key], unitId), entries[key].unit)
					expect(getDisplayText(input, restored)).toBe(entries[key].text)
				}
			}
		})
	}

	if (calculator.result.kind === 'points') {
		test('has a breakdown that adds up to the score', () => {
			for (const { result } of samples) {
				expect(sumNumbers(result.breakdown.map(({ points = 0 }) => points))).toBeCloseTo(result.value, 9)
			}
		})

		test('scores only values of its declared scale', () => {
			const { min, max = Infinity, step = 1 } = calculator.result
			const values = samples.map(({ result }) => result.value)
			expect(values.filter((value) => value < min || value > max || (value - min) % step !== 0)).toEqual([])
		})
	}
})
