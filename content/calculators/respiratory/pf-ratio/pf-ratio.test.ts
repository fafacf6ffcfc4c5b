import { runCalculator } from '@/test/run-calculator'
import { pfRatio } from './pf-ratio'

// Expected values: the Berlin definition, 2012.
const calculate = (pao2MmHg, fio2) =>
	runCalculator(pfRatio, { pao2: { value: pao2MmHg, unit: 'mmHg' }, fio2 })

test.each([
	[12, 40, 30],
	[1, 100, 1],
	[95, 100, 95],
	[12.6, 21, 60],
])('computes %d kPa at %d percent as %d kPa', (pao2, fio2, expected) => {
	expect(runCalculator(pfRatio, { pao2, fio2 }).value).toBeCloseTo(expected, 6)
})

test.each([
	[60, 60, 'severe'],
	[101, 100, 'moderate'],
	[70, 35, 'moderate'],
	[201, 100, 'mild'],
	[63, 21, 'mild'],
	[301, 100, 'aboveThreshold'],
])('labels %d mmHg at %d percent as %s', (pao2, fio2, labelKey) => {
	expect(calculate(pao2, fio2).labelKey).toBe(labelKey)
})

test.each([0.9, 95.1])('rejects a PaO₂ of %d kPa', (pao2) => {
	expect(runCalculator(pfRatio, { pao2, fio2: 100 }).status).toBe('invalid')
})

test('shows FiO₂ as a fraction', () => {
	expect(calculate(80, 40).breakdown).toMatchObject([{ term: 'pfRatio', formula: '80 mmHg ÷ 0.4' }])
})

// 13.3 and 26.6 kPa: the Berlin table of the Royal College of Physicians (rcpjournals.org).
// 40 kPa: Crit Care 2023, doi 10.1186/s13054-023-04368-y, table 1.
test.each([
	[13.3, 100, 'severe'],
	[13.4, 100, 'moderate'],
	[13.3, 50, 'moderate'],
	[13.4, 50, 'mild'],
	[12, 30, 'mild'],
	[8.4, 21, 'mild'],
	[40.1, 100, 'aboveThreshold'],
])('labels %d kPa at %d percent as %s', (pao2, fio2, labelKey) => {
	expect(runCalculator(pfRatio, { pao2, fio2 }).labelKey).toBe(labelKey)
})
