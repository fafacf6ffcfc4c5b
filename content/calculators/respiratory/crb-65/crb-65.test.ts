import { runCalculator } from '@/test/run-calculator'
import { crb65 } from './crb-65'

// Expected values: Lim 2003.
test.each([
	[{}, 0, 'low'],
	[{ confusion: true }, 1, 'intermediate'],
	[{ respiratoryRate30OrOver: true }, 1, 'intermediate'],
	[{ lowBloodPressure: true }, 1, 'intermediate'],
	[{ age65OrOver: true }, 1, 'intermediate'],
	[{ confusion: true, age65OrOver: true }, 2, 'intermediate'],
	[{ confusion: true, lowBloodPressure: true, age65OrOver: true }, 3, 'high'],
	[{ confusion: true, respiratoryRate30OrOver: true, lowBloodPressure: true, age65OrOver: true }, 4, 'high'],
])('scores %j as %d, %s', (findings, value, labelKey) => {
	expect(runCalculator(crb65, findings)).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 4', () => {
	expect(crb65.result).toMatchObject({ min: 0, max: 4 })
})
