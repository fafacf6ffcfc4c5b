import { runCalculator } from '@/test/run-calculator'
import { shockIndex } from './shock-index'

// Expected values: the quotient of Allgöwer and Burri 1967, with the published thresholds 0.7, 0.9 and 1.0.
const calculate = (heartRate, systolicBloodPressure) =>
	runCalculator(shockIndex, { heartRate, systolicBloodPressure })

test.each([
	[10, 350, 0.029, 'notRaised'],
	[60, 120, 0.5, 'notRaised'],
	[70, 100, 0.7, 'notRaised'],
	[71, 100, 0.71, 'borderline'],
	[90, 100, 0.9, 'borderline'],
	[91, 100, 0.91, 'raised'],
	[99, 100, 0.99, 'raised'],
	[100, 100, 1, 'markedlyRaised'],
	[350, 10, 35, 'markedlyRaised'],
])('gives %d/min at %d mmHg an index of %d (%s)', (heartRate, pressure, value, labelKey) => {
	expect(calculate(heartRate, pressure)).toMatchObject({ value: expect.closeTo(value, 3), labelKey })
})

test('shows the division', () => {
	expect(calculate(110, 95).breakdown).toEqual([{ term: 'quotient', formula: '110/min ÷ 95 mmHg' }])
})

test('does not apply the adult thresholds to a child', () => {
	expect(runCalculator(shockIndex, { heartRate: 110, systolicBloodPressure: 95, child: true }).reason).toBe(
		'child',
	)
})

test.each([
	[89, ['hypotension']],
	[90, []],
])('gives a slow pulse at %d mmHg the alerts %j', (pressure, alerts) => {
	expect(calculate(45, pressure)).toMatchObject({ labelKey: 'notRaised', alerts })
})
