import { runCalculator } from '@/test/run-calculator'
import { lightCriteria } from './light-criteria'

// Expected values: Light 1972. Each ratio of the default values is exactly at its cut-off.
const calculate = (overrides) =>
	runCalculator(lightCriteria, {
		pleuralProtein: 35,
		serumProtein: 70,
		pleuralLdh: 180,
		serumLdh: 300,
		serumLdhUpperLimit: 270,
		...overrides,
	})

test('classifies values at all three cut-offs as a transudate', () => {
	expect(calculate({}).value).toBe('transudate')
})

test.each([{ pleuralProtein: 35.1 }, { serumLdh: 299 }, { serumLdhUpperLimit: 269 }])(
	'classifies the single criterion %j as an exudate',
	(overrides) => {
		expect(calculate(overrides).value).toBe('exudate')
	},
)

test('compares proteins that are entered in different units', () => {
	expect(calculate({ pleuralProtein: { value: 4, unit: 'g/dL' } }).value).toBe('exudate')
})

test('lists each criterion with its ratio', () => {
	expect(calculate({ pleuralProtein: 42 }).breakdown).toEqual([
		{ term: 'proteinRatio', formula: '42 ÷ 70 = 0.6', isMet: true },
		{ term: 'ldhRatio', formula: '180 ÷ 300 = 0.6', isMet: false },
		{ term: 'ldhLimitRatio', formula: '180 ÷ 270 = 0.66667', isMet: false },
	])
})

test.each([
	['serumProtein', 19, 'invalid'],
	['serumProtein', 20, 'computed'],
	['serumLdh', 19, 'invalid'],
	['serumLdh', 20, 'computed'],
	['serumLdhUpperLimit', 49, 'invalid'],
	['serumLdhUpperLimit', 50, 'computed'],
	['serumLdhUpperLimit', 1000, 'computed'],
	['serumLdhUpperLimit', 1001, 'invalid'],
])('gives %s of %d the status %s', (key, value, status) => {
	expect(calculate({ [key]: value }).status).toBe(status)
})

describe('published cases', () => {
	// Only the first source prints its LDH limit. The other cases have the same result at any usual limit.
	const ASSUMED_LDH_LIMIT = 250

	// Columns: source, [pleural, serum] protein in g/L, [pleural, serum, limit] LDH in U/L, published class.
	test.each([
		['carestandard.com/thoracentesis', [20, 70], [70, 200, 105], 'transudate'],
		['stepgenie.app, pleural effusion vignette', [18, 70], [90, 300, ASSUMED_LDH_LIMIT], 'transudate'],
		['stethoprep.com, pulmonology 011', [38, 65], [350, 280, ASSUMED_LDH_LIMIT], 'exudate'],
		['case report PMC4260105', [44, 57], [7589, 170, ASSUMED_LDH_LIMIT], 'exudate'],
	])(
		'classifies %s',
		(_source, [pleuralProtein, serumProtein], [pleuralLdh, serumLdh, serumLdhUpperLimit], expected) => {
			expect(
				calculate({ pleuralProtein, serumProtein, pleuralLdh, serumLdh, serumLdhUpperLimit }).value,
			).toBe(expected)
		},
	)
})

test('declares its classes as unordered', () => {
	expect(lightCriteria.result.isUnordered).toBe(true)
})
