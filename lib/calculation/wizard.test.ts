import { pointScore, wizard } from '@/test/fixture-calculators'
import { runCalculator, runSteps } from '@/test/run-calculator'

test('stops at the first incomplete step', () => {
	expect(runSteps(wizard, { third: 1 })).toEqual({ required: { status: 'invalid' } })
})

test('stops at a step that is not computable', () => {
	expect(runSteps(wizard, { first: 0 })).toEqual({ required: { status: 'not-computable', reason: 'zero' } })
})

test('gives an intermediate result before later steps are filled', () => {
	expect(runSteps(wizard, { first: -1 })).toEqual({
		required: { status: 'computed', finding: 'first', severity: 'neutral', rows: [] },
		conditional: { status: 'invalid' },
	})
})

test('omits a hidden step', () => {
	expect(Object.keys(runSteps(wizard, { first: 1 }))).toEqual(['required', 'skippable'])
})

test.each([
	[{}, 'skipped'],
	[{ fourth: true }, 'invalid'],
	[{ third: 1 }, 'computed'],
])('reports a skippable step with the entries %j as %s', (inputs, expected) => {
	expect(runSteps(wizard, { first: 1, ...inputs }).skippable.status).toBe(expected)
})

test('calculates without the values of hidden and skipped steps', () => {
	expect(runCalculator(wizard, { first: 1, second: 2 }).values).toEqual({ first: 1 })
})

test('gives no steps for a plain calculator', () => {
	expect(runSteps(pointScore, {})).toEqual({})
})
