import { runCalculator } from '@/test/run-calculator'
import { midParentalHeight } from './mid-parental-height'

// Expected values: Tanner 1970, the parental mean ± 6.5 cm with a range of ± 8.5 cm.
const calculateHeight = (sex, motherHeight, fatherHeight) =>
	runCalculator(midParentalHeight, { sex, motherHeight, fatherHeight })

test.each([
	['male', 164, 180, 178.5],
	['female', 164, 180, 165.5],
	['female', 90, 90, 83.5],
	['male', 275, 275, 281.5],
])(
	'gives a %s child of parents of %d and %d cm a target of %d cm',
	(sex, motherHeight, fatherHeight, value) => {
		expect(calculateHeight(sex, motherHeight, fatherHeight)).toMatchObject({ value, labelKey: 'target' })
	},
)

test('accepts the two heights in different units', () => {
	expect(calculateHeight('male', { value: 65, unit: 'in' }, { value: 1.8, unit: 'm' }).value).toBeCloseTo(
		179.05,
		2,
	)
})

test('refuses a parental height of 89.9 cm', () => {
	expect(calculateHeight('male', 89.9, 180).errors.motherHeight.code).toBe('out-of-range')
})

test('gives a range of 8.5 cm on either side', () => {
	expect(calculateHeight('male', 164, 180).secondaryValues).toMatchObject([
		{ term: 'lowerLimit', amount: 170 },
		{ term: 'upperLimit', amount: 187 },
	])
})

test('lists the parental mean and the adjustment for sex', () => {
	expect(calculateHeight('female', 164, 180).breakdown).toMatchObject([
		{ term: 'parentalMean', formula: '(164 cm + 180 cm) ÷ 2', amount: 172 },
		{ input: 'sex', amount: -6.5, note: 'sexAdjustment' },
	])
})
