import { runCalculator } from '@/test/run-calculator'
import { pasi } from './pasi'

// Expected values: the equation of Fredriksson 1978, and the cut-off of Mrowietz 2011.
const REGIONS = ['head', 'upperLimbs', 'trunk', 'lowerLimbs']
const CLEAR = Object.fromEntries(REGIONS.map((region) => [`${region}Area`, 'none']))
const SLIGHT_ERYTHEMA = ['slight', 'none', 'none']

const rateRegion = (region, area, [erythema, induration, desquamation]) => ({
	[`${region}Area`]: area,
	[`${region}Erythema`]: erythema,
	[`${region}Induration`]: induration,
	[`${region}Desquamation`]: desquamation,
})
const calculateScore = (...ratings) => runCalculator(pasi, Object.assign({}, CLEAR, ...ratings))

test('shows one decimal', () => {
	expect(pasi.result).toMatchObject({ kind: 'number', decimals: 1 })
})

test('gives 0 for clear skin without asking for the signs', () => {
	expect(calculateScore()).toMatchObject({ value: 0, labelKey: 'mild' })
})

test.each(REGIONS)('requires the signs of %s when it is affected', (region) => {
	const { errors } = calculateScore({ [`${region}Area`]: 'under-10' })
	expect(Object.keys(errors)).toEqual([`${region}Erythema`, `${region}Induration`, `${region}Desquamation`])
})

test('gives the maximum of 72', () => {
	const ratings = REGIONS.map((region) => rateRegion(region, '90-100', Array(3).fill('very-severe')))
	expect(calculateScore(...ratings).value).toBeCloseTo(72, 9)
})

test.each([
	['head', 0.1],
	['upperLimbs', 0.2],
	['trunk', 0.3],
	['lowerLimbs', 0.4],
])('weights %s by %d', (region, expected) => {
	expect(calculateScore(rateRegion(region, 'under-10', SLIGHT_ERYTHEMA)).value).toBeCloseTo(expected, 9)
})

test.each([
	['none', 0],
	['under-10', 0.1],
	['10-29', 0.2],
	['30-49', 0.3],
	['50-69', 0.4],
	['70-89', 0.5],
	['90-100', 0.6],
])('scores slight erythema on head area "%s" as %d', (area, expected) => {
	expect(calculateScore(rateRegion('head', area, SLIGHT_ERYTHEMA)).value).toBeCloseTo(expected, 9)
})

test.each([
	['none', 0],
	['slight', 0.3],
	['moderate', 0.6],
	['severe', 0.9],
	['very-severe', 1.2],
])('scores a small head plaque with all signs "%s" as %d', (sign, expected) => {
	expect(calculateScore(rateRegion('head', 'under-10', [sign, sign, sign])).value).toBeCloseTo(expected, 9)
})

describe('the cut-off', () => {
	const ratingOf10 = rateRegion('lowerLimbs', '70-89', ['moderate', 'moderate', 'slight'])

	test('labels 10.0 as mild', () => {
		expect(calculateScore(ratingOf10).labelKey).toBe('mild')
	})

	test('labels 10.1 as moderate to severe', () => {
		expect(calculateScore(ratingOf10, rateRegion('head', 'under-10', SLIGHT_ERYTHEMA)).labelKey).toBe(
			'moderate-to-severe',
		)
	})
})

test('shows the arithmetic of every region', () => {
	const note = 'regionFormula'
	expect(calculateScore(rateRegion('trunk', '50-69', ['severe', 'moderate', 'slight'])).breakdown).toEqual([
		{ term: 'head', note, formula: '0.1 × 0 × (0 + 0 + 0)', amount: 0 },
		{ term: 'upperLimbs', note, formula: '0.2 × 0 × (0 + 0 + 0)', amount: 0 },
		{ term: 'trunk', note, formula: '0.3 × 4 × (3 + 2 + 1)', amount: expect.closeTo(7.2, 9) },
		{ term: 'lowerLimbs', note, formula: '0.4 × 0 × (0 + 0 + 0)', amount: 0 },
	])
})

test('shows the percentage range of each area score as its symbol', () => {
	expect(pasi.inputs.headArea.options.map(({ symbol }) => symbol)).toEqual([
		'0',
		'<10',
		'10–29',
		'30–49',
		'50–69',
		'70–89',
		'≥90',
	])
})

test('shows the score of each severity as its symbol', () => {
	expect(pasi.inputs.headErythema.options.map(({ symbol }) => symbol)).toEqual(['0', '1', '2', '3', '4'])
})
