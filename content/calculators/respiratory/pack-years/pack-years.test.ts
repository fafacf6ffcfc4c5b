import { runCalculator } from '@/test/run-calculator'
import { packYears } from './pack-years'

// Expected values: the definition in the NCI Dictionary of Cancer Terms.
const calculate = (cigarettesPerDay, yearsSmoked) =>
	runCalculator(packYears, { cigarettesPerDay, yearsSmoked })

test.each([
	[20, 1, 1],
	[40, 0.5, 1],
	[2.5, 10, 1.25],
	[0, 10, 0],
	[200, 100, 1000],
])('computes %d cigarettes a day for %d years as %d', (cigarettesPerDay, yearsSmoked, value) => {
	expect(calculate(cigarettesPerDay, yearsSmoked)).toMatchObject({ value, labelKey: 'exposure' })
})

test.each([
	[-1, 10],
	[201, 10],
	[20, 101],
])('rejects %d cigarettes a day for %d years', (cigarettesPerDay, yearsSmoked) => {
	expect(calculate(cigarettesPerDay, yearsSmoked).status).toBe('invalid')
})

test('lists packs per day and years', () => {
	expect(calculate(15, 30).breakdown).toEqual([
		{ term: 'packsPerDay', formula: '15 ÷ 20', amount: 0.75 },
		{ input: 'yearsSmoked', factor: 30 },
	])
})

test('declares 0 to 1000 pack-years with one decimal', () => {
	expect(packYears.result.quantity).toMatchObject({ units: [{ factor: 1, decimals: 1 }], min: 0, max: 1000 })
})

test('declares the daily cigarettes with one decimal', () => {
	expect(packYears.inputs.cigarettesPerDay.quantity.units).toMatchObject([{ decimals: 1 }])
})
