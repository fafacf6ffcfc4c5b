import { runCalculator } from '@/test/run-calculator'
import { harveyBradshaw } from './harvey-bradshaw'

// Expected values: Harvey 1980, with the conventional bands.
const MINIMUM_INPUTS = {
	generalWellBeing: 'very-well',
	abdominalPain: 'none',
	liquidStoolsPerDay: 0,
	abdominalMass: 'none',
}

const calculateIndex = (inputs) => runCalculator(harveyBradshaw, { ...MINIMUM_INPUTS, ...inputs })

test('adds symptoms, stools and complications', () => {
	expect(
		calculateIndex({ generalWellBeing: 'poor', liquidStoolsPerDay: 5, arthralgia: true, uveitis: true })
			.value,
	).toBe(9)
})

test.each([
	['generalWellBeing', 'slightly-below-par', 1],
	['generalWellBeing', 'poor', 2],
	['generalWellBeing', 'very-poor', 3],
	['generalWellBeing', 'terrible', 4],
	['abdominalPain', 'mild', 1],
	['abdominalPain', 'moderate', 2],
	['abdominalPain', 'severe', 3],
	['abdominalMass', 'dubious', 1],
	['abdominalMass', 'definite', 2],
	['abdominalMass', 'definite-and-tender', 3],
])('scores %s %s as %d', (key, option, expected) => {
	expect(calculateIndex({ [key]: option }).value).toBe(expected)
})

test.each([
	'arthralgia',
	'uveitis',
	'erythemaNodosum',
	'aphthousUlcers',
	'pyodermaGangrenosum',
	'analFissure',
	'newFistula',
	'abscess',
])('scores 1 point for %s', (key) => {
	expect(calculateIndex({ [key]: true }).value).toBe(1)
})

test('declares a minimum of 0 and no maximum', () => {
	expect(harveyBradshaw.result).toEqual({ kind: 'points', min: 0 })
})

test.each([
	[0, 'remission', 'low'],
	[4, 'remission', 'low'],
	[5, 'mild', 'moderate'],
	[7, 'mild', 'moderate'],
	[8, 'moderate', 'high'],
	[16, 'moderate', 'high'],
	[17, 'severe', 'critical'],
	[50, 'severe', 'critical'],
])('labels a total of %d as %s', (value, key, severity) => {
	expect(calculateIndex({ liquidStoolsPerDay: value })).toMatchObject({ value, band: { key, severity } })
})

test.each([
	[51, 'out-of-range'],
	[2.5, 'not-integer'],
])('refuses %d stools as %s', (liquidStoolsPerDay, code) => {
	expect(calculateIndex({ liquidStoolsPerDay }).errors.liquidStoolsPerDay.code).toBe(code)
})

test.each(['abscess', 'newFistula', 'uveitis'])('alerts to %s in the remission band', (key) => {
	expect(calculateIndex({ [key]: true })).toMatchObject({
		labelKey: 'remission',
		alerts: ['urgentComplication'],
	})
})

test('gives no alert for arthralgia', () => {
	expect(calculateIndex({ arthralgia: true }).alerts).toEqual([])
})
