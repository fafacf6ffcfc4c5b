import { pointScore } from '@/test/fixture-calculators'
import { createCalculator } from '@/test/fixture-definitions'
import { runCalculator } from '@/test/run-calculator'
import { defineCalculator } from './calculator'

test('gives the value, band and validated inputs of a defined calculator', () => {
	expect(runCalculator(defineCalculator(pointScore), { confusion: true, temperature: 39 })).toMatchObject({
		status: 'computed',
		value: 3,
		labelKey: 'high',
		band: { severity: 'high' },
		values: { confusion: true, temperature: 39 },
	})
})

test('gives only the errors of an incomplete form', () => {
	expect(runCalculator(pointScore, {})).toEqual({
		status: 'invalid',
		errors: { temperature: { code: 'missing' } },
	})
})

test('gives the reason of an outcome that is not computable', () => {
	const calculator = createCalculator({ compute: () => ({ reason: 'untestable' }) })
	expect(runCalculator(calculator, {})).toEqual({ status: 'not-computable', reason: 'untestable' })
})
