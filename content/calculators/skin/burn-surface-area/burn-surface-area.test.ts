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
const calculate = (inputs) => runCalculator(burnSurfaceArea, { ...fillRegions('none'), ...inputs })

test('reports a percentage', () => {
	expect(burnSurfaceArea.result).toMatchObject({ kind: 'number', quantity: { id: 'percentage' } })
})

test.each(REGIONS)('counts all of %s as %d percent', (region, expected) => {
	expect(calculate({ [region]: 'all' }).value).toBe(expected)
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
	expect(calculate(fillRegions(value)).value).toBeCloseTo(expected, 9)
})

test('adds whole and partly burned regions', () => {
	expect(calculate({ anteriorTrunk: 'half', rightArm: 'all', headAndNeck: 'quarter' })).toMatchObject({
		value: 20.25,
		labelKey: 'estimate',
	})
})

test('shows the arithmetic of a partly burned region without rounding', () => {
	expect(findRow(calculate({ leftArm: 'quarter' }), 'leftArm')).toMatchObject({
		formula: '9% × 0.25',
		amount: 2.25,
		decimals: 2,
	})
})

test('gives no result for a child', () => {
	expect(calculate({ child: true })).toEqual({ status: 'not-computable', reason: 'child' })
})
