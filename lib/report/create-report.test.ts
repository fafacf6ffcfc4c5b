import { MODES } from '@/lib/calculation/text'
import { classification, glucoseFormula, pointScore, roundedFormula } from '@/test/fixture-calculators'
import { createCalculator, createTranslation } from '@/test/fixture-definitions'
import { runReport } from '@/test/run-report'

const createOutcomeCalculator = (outcome, inputs) =>
	createCalculator({ inputs, compute: () => ({ value: 0, breakdown: [], ...outcome }) })

test('words the report in its language', () => {
	expect(runReport(pointScore, { temperature: 37 }, { language: 'de' })).toMatchObject({
		name: 'Name [de]',
		variant: 'Variant [de]',
		label: 'low [de]',
		interpretation: 'low for physicians [de]',
	})
})

test('words the interpretation and alerts for each mode', () => {
	const calculator = createOutcomeCalculator({ alerts: ['alert'] })
	expect(MODES.map((mode) => runReport(calculator, {}, { mode }))).toMatchObject([
		{ interpretation: 'any for physicians', alerts: ['alert for physicians'] },
		{ interpretation: 'any for patients', alerts: ['alert for patients'] },
	])
})

test('cites every source, with its DOI if it has one', () => {
	const calculator = createCalculator({ sources: [{ citation: 'A.', doi: '10.1000/1' }, { citation: 'B.' }] })
	expect(runReport(calculator).citations).toEqual(['A. doi:10.1000/1', 'B.'])
})

test('lists every item of a point score, then the total', () => {
	expect(runReport(pointScore, { temperature: 39 }).breakdown).toMatchObject([
		{ label: 'confusion', value: '0' },
		{ label: 'temperature', value: '+2' },
		{ label: 'Total', value: '2', details: [], emphasis: 'total' },
	])
})

test.each([
	['5.0 mmol/L', glucoseFormula, { glucose: 5 }],
	['50', roundedFormula, { ratio: 50 }],
])('ends the breakdown of a formula with the result %s', (value, calculator, inputs) => {
	expect(runReport(calculator, inputs).breakdown).toMatchObject([{ label: 'Result', value }])
})

test('adds no total to the breakdown of a class', () => {
	expect(runReport(classification, { grade: 'mild' }).breakdown).toMatchObject([
		{ answer: 'mild' },
		{ answer: 'moderate' },
	])
})

test('shows each input exactly once', () => {
	const calculator = createOutcomeCalculator(
		{ breakdown: [{ input: 'fever' }, { term: 'term' }], secondaryValues: [{ input: 'cough' }] },
		{ fever: { kind: 'boolean' }, cough: { kind: 'boolean' }, smoker: { kind: 'boolean' } },
	)
	expect(runReport(calculator)).toMatchObject({
		breakdown: [{ label: 'fever' }, { label: 'term' }, { label: 'Total' }],
		secondaryRows: [{ label: 'cough' }],
		otherInputs: [{ label: 'smoker', answer: 'No' }],
	})
})

test('shows the drawing of the chosen option', () => {
	const options = [
		{ value: 'a', drawing: { shapes: [] } },
		{ value: 'b', drawing: { shapes: [] } },
	]
	const calculator = createCalculator({
		inputs: { side: { kind: 'choice', options: [{ value: 'left' }] }, type: { kind: 'choice', options } },
	})
	expect(runReport(calculator, { side: 'left', type: 'b' }).drawing).toBe(options[1].drawing)
})

describe('staging note', () => {
	const text = { formNote: createTranslation('Carcinomas only.') }

	test('asks to confirm the stage', () => {
		expect(runReport(createCalculator({ isStaging: true })).stagingNote).toBe('Confirm the stage.')
	})

	test('includes the form note', () => {
		expect(runReport(createCalculator({ isStaging: true, text })).stagingNote).toBe(
			'Confirm the stage. Carcinomas only.',
		)
	})

	test('is absent from other calculators', () => {
		expect(runReport(createCalculator({ text })).stagingNote).toBeUndefined()
	})
})
