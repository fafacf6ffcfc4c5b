import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { fontaine } from './fontaine'

// Expected values: Fontaine 1954, with the conventional split of stage II at 200 m.
test.each([
	['No symptoms', 'I', 'low'],
	['Claudication after more than 200 m', 'IIa', 'moderate'],
	['Claudication within 200 m', 'IIb', 'high'],
	['Ischaemic pain at rest', 'III', 'critical'],
	['Ulcer, necrosis or gangrene', 'IV', 'critical'],
])('classifies "%s" as stage %s', (label, symbol, severity) => {
	const symptoms = findOptionValue(fontaine, 'symptoms', label)
	expect(runCalculator(fontaine, { symptoms }).band).toMatchObject({ symbol, severity })
})
