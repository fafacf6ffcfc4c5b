import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { gustiloAnderson } from './gustilo-anderson'

// Expected types: Gustilo 1976 and, for IIIA to IIIC, Gustilo 1984.
test.each([
	['Clean wound shorter than 1 cm', 'I', 'moderate'],
	['Wound of 1 cm or more, limited damage', 'II', 'moderate'],
	['Severe injury, bone can be covered', 'IIIA', 'high'],
	['Tissue loss with exposed bone', 'IIIB', 'high'],
	['Arterial injury that needs repair', 'IIIC', 'critical'],
])('classifies the injury "%s" as type %s', (label, symbol, severity) => {
	const injury = findOptionValue(gustiloAnderson, 'injury', label)
	expect(runCalculator(gustiloAnderson, { injury }).band).toMatchObject({ symbol, severity })
})
