import { runCalculator } from '@/test/run-calculator'
import { sgarbossa } from './sgarbossa'

// Expected values: Sgarbossa 1996.
test.each([
	[{}, 0, 'notMet'],
	[{ discordantStElevation: true }, 2, 'notMet'],
	[{ stDepressionV1ToV3: true }, 3, 'met'],
	[{ concordantStElevation: true }, 5, 'met'],
	[{ concordantStElevation: true, stDepressionV1ToV3: true, discordantStElevation: true }, 10, 'met'],
])('scores %j as %d, threshold %s', (inputs, value, labelKey) => {
	expect(runCalculator(sgarbossa, inputs)).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 10', () => {
	expect(sgarbossa.result).toMatchObject({ min: 0, max: 10 })
})
