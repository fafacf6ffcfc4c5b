import { calculateResult } from '@/lib/calculation/calculate'
import { createReport } from '@/lib/report/create-report'
import { createEntries } from '@/scripts/case-inputs'
import { SI_PREFERENCES } from './fixture-definitions'

const labels = {
	yes: 'Yes',
	no: 'No',
	met: 'Met',
	notMet: 'Not met',
	total: 'Total',
	result: 'Result',
	inputs: 'Inputs',
	why: 'Why?',
	interpretation: 'Interpretation',
	source: 'Source',
	comparison: 'Compare',
	stagingNote: 'Confirm the stage.',
	disclaimer: 'Disclaimer',
	modes: { physician: 'Physician', patient: 'Patient' },
	formatPointsUnit: (_points, maxPoints) => (maxPoints === undefined ? 'points' : `of ${maxPoints} points`),
}

export const DEFAULT_REPORT_SETTINGS = {
	language: 'en',
	mode: 'physician',
	labels,
	unitPreferences: SI_PREFERENCES,
}

/** Types `inputs` into a new form. `overrides` replaces fields of the context, such as `language`. */
export function createReportContext(calculator, inputs = {}, overrides = {}) {
	return { ...DEFAULT_REPORT_SETTINGS, calculator, entries: createEntries(calculator, inputs), ...overrides }
}

export function runReport(calculator, inputs, overrides) {
	const context = createReportContext(calculator, inputs, overrides)
	return createReport({ ...context, result: calculateResult(calculator, context.entries) })
}

/** A report with every optional part but a drawing. */
export const FULL_REPORT = {
	...DEFAULT_REPORT_SETTINGS,
	name: 'Name',
	variant: 'Variant',
	stagingNote: 'Confirm the stage.',
	value: '2',
	unit: 'points',
	label: 'High',
	severity: 'high',
	notation: 'T3 N0',
	secondaryRows: [{ label: 'Weight', value: '70 kg', details: [], emphasis: 'normal' }],
	alerts: ['Alert'],
	otherInputs: [{ label: 'Sex', answer: 'Female', details: [], emphasis: 'normal' }],
	breakdown: [
		{ label: 'Age', answer: '70', value: '+2', details: ['65–74', 'Note'], emphasis: 'normal' },
		{ label: 'Total', value: '2', details: [], emphasis: 'total' },
	],
	interpretation: 'Meaning',
	citations: ['First source.', 'Second source.'],
}
