import { aorticDissectionDrawings } from '@/content/drawings/aortic-dissection/aortic-dissection'
import { findOptionValue, findRow, runCalculator } from '@/test/run-calculator'
import { aorticDissection } from './aortic-dissection'

// Expected values: DeBakey 1965 and Daily 1970.
describe.each([
	['Ascending aorta and beyond', 'I', 'A'],
	['Ascending aorta only', 'II', 'A'],
	['Descending aorta, above the diaphragm', 'IIIa', 'B'],
	['Descending aorta, into the abdomen', 'IIIb', 'B'],
])('%s', (label, debakeyType, stanfordType) => {
	const extent = findOptionValue(aorticDissection, 'extent', label)
	const calculateScore = () => runCalculator(aorticDissection, { extent })

	test(`is DeBakey ${debakeyType}`, () => {
		expect(calculateScore().band).toMatchObject({ symbol: debakeyType, severity: 'neutral' })
	})

	test(`is Stanford ${stanfordType}`, () => {
		expect(findRow(calculateScore(), 'stanfordType').symbol).toBe(stanfordType)
	})

	test('has the emergency alert', () => {
		expect(calculateScore().alerts).toEqual(['emergency'])
	})
})

test.each(aorticDissection.inputs.extent.options)('attaches the drawing of $value', ({ value, drawing }) => {
	expect(drawing).toBe(aorticDissectionDrawings[value])
})

test('declares the types as unordered', () => {
	expect(aorticDissection.result.isUnordered).toBe(true)
})
