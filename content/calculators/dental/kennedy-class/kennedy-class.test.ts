import { kennedyClassDrawings } from '@/content/drawings/kennedy-class/kennedy-class'
import { findOptionValue, findRow, runCalculator } from '@/test/run-calculator'
import { kennedyClass } from './kennedy-class'

// Expected values: Kennedy 1925, with Applegate's rules.
const calculateClass = (edentulousArea, modificationCount) =>
	runCalculator(kennedyClass, { edentulousArea, modificationCount })

test.each([
	['Free end on both sides', 'I'],
	['Free end on one side', 'II'],
	['Gap on one side, bounded by teeth', 'III'],
	['Single front gap across the midline', 'IV'],
])('classifies "%s" as class %s', (label, symbol) => {
	const edentulousArea = findOptionValue(kennedyClass, 'edentulousArea', label)
	expect(calculateClass(edentulousArea).band).toMatchObject({ symbol, severity: 'neutral' })
})

test.each([
	['i', 1],
	['ii', 7],
	['iii', 2],
])('reports class %s with modification %d', (value, amount) => {
	expect(calculateClass(value, amount)).toMatchObject({
		value,
		secondaryValues: [{ term: 'modification', amount }],
	})
})

test.each([
	['ii', undefined],
	['ii', 0],
	['iv', 1],
])('reports no modification for class %s with count %s', (edentulousArea, modificationCount) => {
	expect(findRow(calculateClass(edentulousArea, modificationCount), 'modification')).toBeUndefined()
})

test('rejects 8 modifications', () => {
	expect(calculateClass('ii', 8).status).toBe('invalid')
})

test.each(kennedyClass.inputs.edentulousArea.options)(
	'attaches the drawing of $value',
	({ value, drawing }) => {
		expect(drawing).toBe(kennedyClassDrawings[value])
	},
)

test('declares the classes as unordered', () => {
	expect(kennedyClass.result.isUnordered).toBe(true)
})
