import { classification, glucoseFormula, pointScore, roundedFormula } from '@/test/fixture-calculators'
import { createCalculator } from '@/test/fixture-definitions'
import { formatBandRange } from './band-ranges'

const changeResult = (calculator, changes) => ({
	...calculator,
	result: { ...calculator.result, ...changes },
})

test.each([
	['points', pointScore, ['0–1', '2–3']],
	['half points', changeResult(pointScore, { step: 0.5 }), ['0–1.5', '2–3']],
	['a continuous result', glucoseFormula, ['<100', '100–125', '>125']],
	['a result rounded to an integer', roundedFormula, ['≤44', '45–59', '≥60']],
	[
		'a result rounded to one decimal',
		changeResult(roundedFormula, { decimals: 1 }),
		['≤44.9', '45–59.9', '≥60'],
	],
	['classes', classification, ['I', 'IIa', 'IIb', '']],
	['a score with a single band', createCalculator({}), ['']],
])('formats the bands of %s', (_description, calculator, expected) => {
	expect(calculator.bands.map((band) => formatBandRange(calculator, band))).toEqual(expected)
})
