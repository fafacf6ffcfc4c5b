import { angleClassDrawings } from '@/content/drawings/angle-class/angle-class'
import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { angleClass } from './angle-class'

// Expected values: Angle 1899.
test.each([
	['Neutral molar relation', 'I'],
	['Lower molar distal, upper incisors proclined', 'II/1'],
	['Lower molar distal, upper incisors retroclined', 'II/2'],
	['Lower molar mesial', 'III'],
])('classifies "%s" as class %s', (label, symbol) => {
	const occlusion = findOptionValue(angleClass, 'occlusion', label)
	expect(runCalculator(angleClass, { occlusion }).band).toMatchObject({ symbol, severity: 'neutral' })
})

test.each(angleClass.inputs.occlusion.options)('attaches the drawing of $value', ({ value, drawing }) => {
	expect(drawing).toBe(angleClassDrawings[value])
})

test('declares the classes as unordered', () => {
	expect(angleClass.result.isUnordered).toBe(true)
})
