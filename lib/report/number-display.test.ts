import { findRange } from '@/lib/numbers/ranges'
import { glucoseFormula } from '@/test/fixture-calculators'
import { ratio } from '@/test/fixture-definitions'
import { runReport } from '@/test/run-report'
import { formatNumberResult } from './number-display'

function formatRatio(siValue, bands = [{}, { from: 25 }, { above: 30 }]) {
	const definition = { kind: 'number', quantity: ratio }
	return formatNumberResult({ definition, siValue, unitId: '', bands, band: findRange(bands, siValue) })
}

test.each([
	[22.449, '22.4'],
	[25, '25.0'],
	[29.96, '30.0'],
])('shows %d as %s, at the precision of the unit', (value, expected) => {
	expect(formatRatio(value).value).toBe(expected)
})

test.each([
	[24.96, '24.96'],
	[24.9996, '24.9996'],
	[30.012, '30.01'],
])('shows %d as %s, so that it stays in its band', (value, expected) => {
	expect(formatRatio(value).value).toBe(expected)
})

test.each([
	[0.004, '0.004'],
	[-0.02, '−0.02'],
])('shows %d as %s, not as a false 0', (value, expected) => {
	expect(formatRatio(value).value).toBe(expected)
})

test.each([0, 0.1 + 0.2 - 0.3])('shows the true zero %d as 0.0', (value) => {
	expect(formatRatio(value).value).toBe('0.0')
})

test('shows at most 8 decimals', () => {
	expect(formatRatio(24.999999998).value).toMatch(/\.\d{8}$/)
})

test('does not round a published cut-off', () => {
	expect(formatRatio(1, [{}, { from: 2.67 }]).cutoffs).toEqual(['2.67'])
})

test('converts the cut-offs to the unit of the result', () => {
	expect(runReport(glucoseFormula, { glucose: 5 }).scale.cutoffs).toEqual(['5.6', '6.9'])
})

test('adds decimals to the converted cut-offs along with the value', () => {
	expect(runReport(glucoseFormula, { glucose: 5.55 })).toMatchObject({
		value: '5.55',
		label: 'normal',
		scale: { cutoffs: ['5.56', '6.94'] },
	})
})
