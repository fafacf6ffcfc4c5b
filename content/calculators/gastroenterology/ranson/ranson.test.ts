import { runCalculator, runSteps } from '@/test/run-calculator'
import { ranson } from './ranson'

// Expected values: Ranson 1974.
const ADMISSION_ITEMS = ['ageOver55', 'leukocytosis', 'elevatedGlucose', 'elevatedLdh', 'elevatedAst']
const FOLLOW_UP_ITEMS = [
	'hematocritFall',
	'ureaRise',
	'lowCalcium',
	'hypoxemia',
	'baseDeficit',
	'fluidSequestration',
]
const ITEMS = [...ADMISSION_ITEMS, ...FOLLOW_UP_ITEMS]

const createInputs = (items) => ({
	hoursSinceAdmission: '48-or-over',
	...Object.fromEntries(items.map((item) => [item, true])),
})

describe('summary', () => {
	test.each(ITEMS)('scores 1 point for %s', (item) => {
		expect(runCalculator(ranson, createInputs([item])).value).toBe(1)
	})

	test('declares the range 0 to 11', () => {
		expect(ranson.result).toMatchObject({ min: 0, max: 11 })
	})

	test.each([
		[0, 'low', 'low'],
		[2, 'low', 'low'],
		[3, 'increased', 'high'],
		[4, 'increased', 'high'],
		[5, 'high', 'critical'],
		[6, 'high', 'critical'],
		[7, 'veryHigh', 'critical'],
		[11, 'veryHigh', 'critical'],
	])('labels a total of %d as %s', (value, key, severity) => {
		expect(runCalculator(ranson, createInputs(ITEMS.slice(0, value)))).toMatchObject({
			value,
			band: { key, severity },
		})
	})

	test('shows the subtotal of each step', () => {
		expect(runCalculator(ranson, createInputs(ITEMS)).secondaryValues).toEqual([
			{ term: 'admissionSubtotal', amount: 5, decimals: 0 },
			{ term: 'followUpSubtotal', amount: 6, decimals: 0 },
		])
	})

	test('gives no total before 48 hours', () => {
		expect(runCalculator(ranson, { hoursSinceAdmission: 'under-48' }).reason).toBe('before48Hours')
	})
})

describe('steps', () => {
	test('computes the admission step while the time since admission is unanswered', () => {
		expect(runSteps(ranson, {})).toMatchObject({
			admission: { status: 'computed' },
			followUp: { status: 'invalid' },
		})
	})

	test.each([
		[2, 'incomplete', 'neutral'],
		[3, 'thresholdReachedAtAdmission', 'high'],
	])('reports %d admission criteria as %s', (count, finding, severity) => {
		expect(runSteps(ranson, createInputs(ADMISSION_ITEMS.slice(0, count))).admission).toMatchObject({
			finding,
			severity,
		})
	})

	test.each([
		[1, 'belowThreshold', 'low'],
		[2, 'thresholdReached', 'high'],
		[4, 'thresholdReached', 'critical'],
	])('reports 1 admission criterion and %d later ones as %s with severity %s', (count, finding, severity) => {
		const inputs = createInputs(['ageOver55', ...FOLLOW_UP_ITEMS.slice(0, count)])
		expect(runSteps(ranson, inputs).followUp).toMatchObject({ finding, severity })
	})

	test.each([
		['admission', ADMISSION_ITEMS, 'admissionSubtotal'],
		['followUp', FOLLOW_UP_ITEMS, 'followUpSubtotal'],
	])('lists only the criteria of step %s, and their subtotal', (section, items, term) => {
		expect(runSteps(ranson, createInputs(ITEMS))[section].rows).toEqual([
			...items.map((input) => ({ input, points: 1 })),
			{ term, amount: items.length, decimals: 0 },
		])
	})

	test('blocks the second step before 48 hours', () => {
		expect(runSteps(ranson, { hoursSinceAdmission: 'under-48' }).followUp.reason).toBe('before48Hours')
	})
})

// The switches hold no numbers, so these tests compare the text with published tables.
describe('published tables', () => {
	// World J Gastrointest Pathophysiol. 2014;5(3):158-168, table 1. doi:10.4291/wjgp.v5.i3.158
	test.each([
		['ageOver55', /above 55\b/],
		['leukocytosis', /Above 16000\b/],
		['elevatedGlucose', /Above 11\.1 mmol/],
		['elevatedLdh', /above 350 U/],
		['elevatedAst', /above 250 U/],
		['hematocritFall', /more than 10 percent/],
		['ureaRise', /more than 1\.8 mmol/],
		['lowCalcium', /Below 2\.0 mmol/],
		['hypoxemia', /below 60 mmHg/],
		['baseDeficit', /above 4 mmol/],
		['fluidSequestration', /above 6 L/],
	])('states the cut-off of %s as %s', (key, cutoffPattern) => {
		const { label, hint } = ranson.text.inputs[key]
		expect([label.en, hint?.en].join(' ')).toMatch(cutoffPattern)
	})

	// World J Clin Cases. 2025;13(17):101008, table 2. doi:10.12998/wjcc.v13.i17.101008
	test.each([
		[3, '15%'],
		[4, '15%'],
		[5, '40%'],
		[6, '40%'],
	])('gives a total of %d a mortality of %s', (total, mortality) => {
		const { labelKey } = runCalculator(ranson, createInputs(ITEMS.slice(0, total)))
		expect(ranson.text.bands[labelKey].physician.en).toContain(mortality)
	})
})
