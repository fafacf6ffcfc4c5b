import { findRow, runCalculator } from '@/test/run-calculator'
import { burnSurfaceArea } from './burn-surface-area'

// Expected values: Wallace 1951.
const REGIONS = [
	['headAndNeck', 9],
	['anteriorTrunk', 18],
	['posteriorTrunk', 18],
	['perineum', 1],
	['rightArm', 9],
	['leftArm', 9],
	['rightLeg', 18],
	['leftLeg', 18],
]

const fillRegions = (extent) => Object.fromEntries(REGIONS.map(([region]) => [region, extent]))
const calculateArea = (inputs) => runCalculator(burnSurfaceArea, { ...fillRegions('none'), ...inputs })

test('reports a percentage', () => {
	expect(burnSurfaceArea.result).toMatchObject({ kind: 'number', quantity: { id: 'percentage' } })
})

test.each(REGIONS)('counts all of %s as %d percent', (region, expected) => {
	expect(calculateArea({ [region]: 'all' }).value).toBe(expected)
})

test.each([
	['0%', 0],
	['10%', 10],
	['25%', 25],
	['50%', 50],
	['75%', 75],
	['100%', 100],
])('totals %s of every region as %d percent', (symbol, expected) => {
	const { value } = burnSurfaceArea.inputs.headAndNeck.options.find((option) => option.symbol === symbol)
	expect(calculateArea(fillRegions(value)).value).toBeCloseTo(expected, 9)
})

test('adds whole and partly burned regions', () => {
	expect(calculateArea({ anteriorTrunk: 'half', rightArm: 'all', headAndNeck: 'quarter' })).toMatchObject({
		value: 20.25,
		labelKey: 'estimate',
	})
})

test('shows the arithmetic of a partly burned region without rounding', () => {
	expect(findRow(calculateArea({ leftArm: 'quarter' }), 'leftArm')).toMatchObject({
		formula: '9% × 0.25',
		amount: 2.25,
		decimals: 2,
	})
})

test('gives no result for a child', () => {
	expect(calculateArea({ child: true })).toEqual({ status: 'not-computable', reason: 'child' })
})

describe('published worked examples', () => {
	// RxList, "Burns", 2016.
	test('totals 55 percent for both legs, the perineum and the front of the trunk', () => {
		expect(
			calculateArea({ rightLeg: 'all', leftLeg: 'all', perineum: 'all', anteriorTrunk: 'all' }).value,
		).toBe(55)
	})

	// SimpleNursing question bank, "Medical Surgical Critical Care Burns", question 1.
	test('totals 36 percent for both arms and the front of the trunk', () => {
		expect(calculateArea({ rightArm: 'all', leftArm: 'all', anteriorTrunk: 'all' }).value).toBe(36)
	})

	// your-doctor.net, quiz question 800.
	test('totals 45 percent for one leg, one arm and the front of the trunk', () => {
		expect(calculateArea({ leftLeg: 'all', leftArm: 'all', anteriorTrunk: 'all' }).value).toBe(45)
	})

	// elispot.biz, "Mastering the Rule of Nines", scenario 1.
	test('totals 37 percent for the back, the perineum and one side each of the head, an arm and a leg', () => {
		const regions = {
			posteriorTrunk: 'all',
			perineum: 'all',
			headAndNeck: 'half',
			rightArm: 'half',
			leftLeg: 'half',
		}
		expect(calculateArea(regions).value).toBe(37)
	})
})
