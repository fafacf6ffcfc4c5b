import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { westHaven } from './west-haven'

// Expected values: Vilstrup 2014.
test.each([
	['Unimpaired', '0', 'low'],
	['Abnormal only on testing', 'MHE', 'moderate'],
	['Subtly changed, but oriented', 'I', 'moderate'],
	['Disoriented to time', 'II', 'high'],
	['Disoriented to place, or somnolent', 'III', 'critical'],
	['Coma', 'IV', 'critical'],
])('grades "%s" as %s', (label, symbol, severity) => {
	const mentalState = findOptionValue(westHaven, 'mentalState', label)
	expect(runCalculator(westHaven, { mentalState }).band).toMatchObject({ symbol, severity })
})
