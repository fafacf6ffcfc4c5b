import { runCalculator } from '@/test/run-calculator'
import { sofa } from './sofa'

// Expected values: Vincent 1996. The index of an option is its points.
const OPTIONS_BY_ORGAN = {
	respiration: ['400-or-over', 'under-400', 'under-300', 'under-200-with-support', 'under-100-with-support'],
	coagulation: ['150-or-over', 'under-150', 'under-100', 'under-50', 'under-20'],
	liver: ['under-1.2', '1.2-1.9', '2.0-5.9', '6.0-11.9', '12.0-or-over'],
	cardiovascular: [
		'no-hypotension',
		'map-under-70',
		'low-dose-dopamine-or-dobutamine',
		'medium-dose-vasopressor',
		'high-dose-vasopressor',
	],
	centralNervousSystem: ['gcs-15', 'gcs-13-14', 'gcs-10-12', 'gcs-6-9', 'gcs-under-6'],
	renal: ['under-1.2', '1.2-1.9', '2.0-3.4', '3.5-4.9-or-urine-under-500', '5.0-or-over-or-urine-under-200'],
}

const selectOptions = (points) =>
	Object.fromEntries(Object.entries(OPTIONS_BY_ORGAN).map(([organ, options]) => [organ, options[points]]))
const calculate = (inputs) => runCalculator(sofa, { ...selectOptions(0), ...inputs })

test.each(Object.entries(OPTIONS_BY_ORGAN))('scores %s from 0 to 4', (organ, options) => {
	expect(options.map((option) => calculate({ [organ]: option }).value)).toEqual([0, 1, 2, 3, 4])
})

test('scores the maximum of 24', () => {
	expect(calculate(selectOptions(4))).toMatchObject({ value: 24, labelKey: 'total' })
})

test('declares the range 0 to 24', () => {
	expect(sofa.result).toMatchObject({ min: 0, max: 24 })
})

test('alerts when one organ scores 3', () => {
	expect(calculate({ coagulation: 'under-50' }).alerts).toEqual(['organFailure'])
})

test('does not alert when every organ scores 2', () => {
	expect(calculate(selectOptions(2)).alerts).toEqual([])
})
