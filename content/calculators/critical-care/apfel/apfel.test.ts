import { runCalculator } from '@/test/run-calculator'
import { apfel } from './apfel'

// Expected values: Apfel 1999.
const RISK_FACTORS = [
	['sex', 'female'],
	['historyOfPonvOrMotionSickness', true],
	['nonsmoker', true],
	['postoperativeOpioids', true],
]

const calculate = (inputs) => runCalculator(apfel, { sex: 'male', ...inputs })

test.each(RISK_FACTORS)('scores 1 point for %s %s', (key, answer) => {
	expect(calculate({ [key]: answer }).value).toBe(1)
})

test.each([
	[0, 'Risk about 10%'],
	[1, 'Risk about 21%'],
	[2, 'Risk about 39%'],
	[3, 'Risk about 61%'],
	[4, 'Risk about 79%'],
])('labels %d factors as "%s"', (factorCount, label) => {
	const { value, labelKey } = calculate(Object.fromEntries(RISK_FACTORS.slice(0, factorCount)))
	expect([value, apfel.text.bands[labelKey].label.en]).toEqual([factorCount, label])
})

test('declares the range 0 to 4', () => {
	expect(apfel.result).toMatchObject({ min: 0, max: 4 })
})

test('gives no score for a child', () => {
	expect(calculate({ child: true }).reason).toBe('child')
})
