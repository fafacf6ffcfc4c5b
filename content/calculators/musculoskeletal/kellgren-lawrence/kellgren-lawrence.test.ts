import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { kellgrenLawrence } from './kellgren-lawrence'

// Expected grades: Kellgren 1957, with the original descriptions for the knee.
test.each([
	['No osteophytes or narrowing', '0', 'low'],
	['Possible osteophytes', '1', 'low'],
	['Definite osteophytes', '2', 'moderate'],
	['Multiple osteophytes, definite narrowing', '3', 'moderate'],
	['Large osteophytes, marked narrowing', '4', 'high'],
])('classifies the finding "%s" as grade %s', (label, symbol, severity) => {
	const radiograph = findOptionValue(kellgrenLawrence, 'radiograph', label)
	expect(runCalculator(kellgrenLawrence, { radiograph }).band).toMatchObject({ symbol, severity })
})
