import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { houseBrackmann } from './house-brackmann'

// Expected values: House and Brackmann 1985.
const calculateGrade = (facialFunction) => runCalculator(houseBrackmann, { facialFunction })

test.each([
	['Normal movement throughout', 'I', 'low'],
	['Slight weakness, eye closes easily', 'II', 'low'],
	['Obvious weakness, eye closes with effort', 'III', 'moderate'],
	['Marked weakness, eye does not close fully', 'IV', 'high'],
	['Barely any movement, asymmetric at rest', 'V', 'high'],
	['No movement', 'VI', 'high'],
])('classifies "%s" as grade %s', (label, symbol, severity) => {
	const facialFunction = findOptionValue(houseBrackmann, 'facialFunction', label)
	expect(calculateGrade(facialFunction).band).toMatchObject({ symbol, severity })
})

test('has no alert for normal function', () => {
	expect(calculateGrade('i').alerts).toEqual([])
})

test.each(['ii', 'vi'])('warns of a central cause at grade %s', (facialFunction) => {
	expect(calculateGrade(facialFunction).alerts).toEqual(['centralCause'])
})
