import { classifyChoice, createClassBands } from '@/lib/calculation/classes'
import { sumPoints } from '@/lib/calculation/points'
import { createCalculator, glucose, ratio, temperature } from './fixture-definitions'

const pointInputs = {
	confusion: { kind: 'boolean', points: 1 },
	temperature: {
		kind: 'number',
		quantity: temperature,
		points: { ranges: [{ points: 0 }, { above: 38, points: 2 }] },
	},
}

export const pointScore = createCalculator({
	inputs: pointInputs,
	compute: (values) => sumPoints(pointInputs, values),
	result: { kind: 'points', min: 0, max: 3 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'high', from: 2, severity: 'high' },
	],
})

/** Returns its input, and bands it by cut-offs that are published in mg/dL. */
export const glucoseFormula = createCalculator({
	inputs: { glucose: { kind: 'number', quantity: glucose } },
	compute: (values) => ({ value: values.glucose, breakdown: [] }),
	result: { kind: 'number', quantity: glucose, bandUnit: 'mg/dL' },
	bands: [
		{ key: 'normal', severity: 'low' },
		{ key: 'impaired', from: 100, severity: 'moderate' },
		{ key: 'high', above: 125, severity: 'high' },
	],
})

/** Returns its input, and bands it after rounding to an integer. */
export const roundedFormula = createCalculator({
	inputs: { ratio: { kind: 'number', quantity: ratio } },
	compute: (values) => ({ value: values.ratio, breakdown: [] }),
	result: { kind: 'number', quantity: ratio, decimals: 0, isRoundedBeforeBanding: true },
	bands: [
		{ key: 'low', severity: 'high' },
		{ key: 'reduced', from: 45, severity: 'moderate' },
		{ key: 'normal', from: 60, severity: 'low' },
	],
})

const classes = [
	{ value: 'mild', symbol: 'I', severity: 'low' },
	{ value: 'moderate', symbol: 'IIa', tier: 'II', severity: 'moderate' },
	{ value: 'marked', symbol: 'IIb', tier: 'II', severity: 'high' },
	{ value: 'severe', severity: 'critical' },
]
const classInputs = { grade: { kind: 'choice', options: classes } }

export const classification = createCalculator({
	inputs: classInputs,
	compute: (values) => classifyChoice(classInputs, values, 'grade'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
})

const createFinding = (finding) => ({ finding, severity: 'neutral', rows: [] })

/** A `first` of 0 is not computable. The conditional step is visible if `first` is negative. */
export const wizard = createCalculator({
	inputs: {
		first: { kind: 'number', quantity: ratio, section: 'required' },
		second: { kind: 'number', quantity: ratio, section: 'conditional' },
		third: { kind: 'number', quantity: ratio, section: 'skippable' },
		fourth: { kind: 'boolean', section: 'skippable' },
	},
	steps: [
		{
			section: 'required',
			compute: ({ first }) => (first === 0 ? { reason: 'zero' } : createFinding('first')),
		},
		{ section: 'conditional', isVisible: ({ first }) => first < 0, compute: () => createFinding('second') },
		{ section: 'skippable', isSkippable: true, compute: () => createFinding('third') },
	],
})
