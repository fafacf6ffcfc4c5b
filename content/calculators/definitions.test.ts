import { listBands } from '@/lib/calculation/bands'
import { findRange } from '@/lib/numbers/ranges'
import { findCalculator, listCalculatorIds } from './registry'

describe.each(listCalculatorIds())('%s', (calculatorId) => {
	const calculator = findCalculator(calculatorId)
	const bandLists = [...new Set(calculator.bands.map(({ group }) => group))].map((group) =>
		listBands(calculator, group),
	)

	test('is registered under its own id', () => {
		expect(calculator.id).toBe(calculatorId)
	})

	test('has no text for an input that does not exist', () => {
		expect(Object.keys(calculator.text.inputs).sort()).toEqual(Object.keys(calculator.inputs).sort())
	})

	test('keeps the inputs of a section together', () => {
		const sections = Object.values(calculator.inputs).map(({ section }) => section)
		const sectionRuns = sections.filter((section, index) => index === 0 || section !== sections[index - 1])
		expect(sectionRuns).toEqual([...new Set(sections)])
	})

	if (calculator.steps) {
		test('assigns every input to a step', () => {
			const stepSections = calculator.steps.map(({ section }) => section)
			expect(
				Object.values(calculator.inputs).filter(({ section }) => !stepSections.includes(section)),
			).toEqual([])
		})
	}

	if (calculator.result.kind !== 'class') {
		test('bounds every band but the first, so that each value has one band', () => {
			for (const bands of bandLists) {
				const boundCounts = bands.map(
					({ from, above }) => [from, above].filter((bound) => bound !== undefined).length,
				)
				expect(boundCounts).toEqual(bands.map((_, index) => (index === 0 ? 0 : 1)))
			}
		})

		test('has no band that a later band covers', () => {
			for (const bands of bandLists) {
				const firstValues = bands.map(({ from, above = -Infinity }) => from ?? above + 1e-6)
				expect(firstValues.map((value) => findRange(bands, value))).toEqual(bands)
			}
		})
	}
})
