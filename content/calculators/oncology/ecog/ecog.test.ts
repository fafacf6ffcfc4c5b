import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { ecog } from './ecog'

// Expected values: Oken 1982.
test.each([
	['As active as before the illness', '0', 'low'],
	['Light work, but nothing strenuous', '1', 'low'],
	['Full self-care, but no work', '2', 'moderate'],
	['Only partial self-care', '3', 'high'],
	['No self-care', '4', 'high'],
	['Has died', '5', 'neutral'],
])('classifies activity "%s" as grade %s', (label, symbol, severity) => {
	const activity = findOptionValue(ecog, 'activity', label)
	expect(runCalculator(ecog, { activity }).band).toMatchObject({ symbol, severity })
})
