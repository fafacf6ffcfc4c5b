import { createEntries } from '@/scripts/case-inputs'
import { age, createCalculator, creatinine } from '@/test/fixture-definitions'
import { validateInputs } from './validate'

const calculator = createCalculator({
	inputs: {
		sex: { kind: 'choice', options: [{ value: 'female' }, { value: 'male' }] },
		dialysis: { kind: 'boolean' },
		creatinine: { kind: 'number', quantity: creatinine, isVisible: ({ dialysis }) => !dialysis },
		age: { kind: 'number', quantity: age, isOptional: true },
	},
})
const validateForm = (inputs) => validateInputs(calculator, createEntries(calculator, inputs))

test('gives SI values for a form whose optional field is empty', () => {
	expect(validateForm({ sex: 'male', creatinine: { value: 1, unit: 'mg/dL' } })).toEqual({
		values: { sex: 'male', dialysis: false, creatinine: 88.4 },
		errors: {},
		visibleKeys: ['sex', 'dialysis', 'creatinine', 'age'],
	})
})

test('lists the missing choices and numbers in form order', () => {
	expect(Object.entries(validateInputs(calculator, {}).errors)).toEqual([
		['sex', { code: 'missing' }],
		['creatinine', { code: 'missing' }],
	])
})

test('refuses an invalid value in an optional field', () => {
	expect(validateForm({ age: 200 }).errors.age.code).toBe('out-of-range')
})

test('keeps a typed 0 as a value', () => {
	expect(validateForm({ age: 0 }).values.age).toBe(0)
})

test.each([80, 99999])('ignores the entry %d of a hidden field', (value) => {
	expect(validateForm({ sex: 'male', dialysis: true, creatinine: value })).toEqual({
		values: { sex: 'male', dialysis: true },
		errors: {},
		visibleKeys: ['sex', 'dialysis', 'age'],
	})
})
