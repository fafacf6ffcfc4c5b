import { findRow, runCalculator } from '@/test/run-calculator'
import { childPugh } from './child-pugh'

// Expected values: Pugh 1973, with the conventional INR limits.
const ONE_POINT = {
	encephalopathy: 'none',
	ascites: 'absent',
	bilirubinRange: 'under-2',
	albuminRange: 'over-3.5',
	inrRange: 'under-1.7',
}
const TWO_POINTS = {
	encephalopathy: 'grade-1-2',
	ascites: 'slight',
	bilirubinRange: '2-3',
	albuminRange: '2.8-3.5',
	inrRange: '1.7-2.3',
}
const THREE_POINTS = {
	encephalopathy: 'grade-3-4',
	ascites: 'moderate',
	bilirubinRange: 'over-3',
	albuminRange: 'under-2.8',
	inrRange: 'over-2.3',
}

test.each(Object.keys(ONE_POINT))('scores the options of %s as 1, 2 and 3', (key) => {
	const results = [ONE_POINT, TWO_POINTS, THREE_POINTS].map((inputs) => runCalculator(childPugh, inputs))
	expect(results.map((result) => findRow(result, key).points)).toEqual([1, 2, 3])
})

test('declares the range 5 to 15', () => {
	expect(childPugh.result).toMatchObject({ min: 5, max: 15 })
})

test.each([
	[5, 'a', 'low', ONE_POINT],
	[6, 'a', 'low', { ...ONE_POINT, ascites: 'slight' }],
	[7, 'b', 'moderate', { ...ONE_POINT, ascites: 'moderate' }],
	[9, 'b', 'moderate', { ...TWO_POINTS, ascites: 'absent' }],
	[10, 'c', 'high', TWO_POINTS],
	[15, 'c', 'high', THREE_POINTS],
])('labels a total of %d as class %s', (value, key, severity, inputs) => {
	expect(runCalculator(childPugh, inputs)).toMatchObject({ value, band: { key, severity } })
})
