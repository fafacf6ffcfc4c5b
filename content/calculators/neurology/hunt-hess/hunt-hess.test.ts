import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { huntHess } from './hunt-hess'

// Expected values: Hunt and Hess 1968.
describe.each([
	['No symptoms or slight headache', 'I', 'II'],
	['Moderate to severe headache, stiff neck', 'II', 'III'],
	['Drowsy, confused or mild focal deficit', 'III', 'IV'],
	['Stupor, moderate to severe hemiparesis', 'IV', 'V'],
	['Deep coma, decerebrate rigidity', 'V', 'V'],
])('"%s"', (label, grade, modifiedGrade) => {
	const presentation = findOptionValue(huntHess, 'presentation', label)

	test(`is grade ${grade}`, () => {
		expect(runCalculator(huntHess, { presentation }).band.symbol).toBe(grade)
	})

	test(`is grade ${modifiedGrade} with systemic disease or vasospasm`, () => {
		const result = runCalculator(huntHess, { presentation, systemicDiseaseOrVasospasm: true })
		expect(result.band.symbol).toBe(modifiedGrade)
	})
})

test('explains a modified grade by the clinical grade, its neighbors and the modifier', () => {
	const result = runCalculator(huntHess, { presentation: 'ii', systemicDiseaseOrVasospasm: true })
	expect(result.breakdown).toEqual([
		{ input: 'presentation', symbol: 'II' },
		{ input: 'presentation', neighborOption: 'i', symbol: 'I' },
		{ input: 'presentation', neighborOption: 'iii', symbol: 'III' },
		{ input: 'systemicDiseaseOrVasospasm', isMet: true, note: 'modifierEffect' },
	])
})
