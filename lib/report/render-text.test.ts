import { createCalculator } from '@/test/fixture-definitions'
import { FULL_REPORT, runReport } from '@/test/run-report'
import { renderReportText } from './render-text'

test('renders every part of a report', () => {
	expect(renderReportText(FULL_REPORT).split('\n\n')).toEqual([
		'Name\nVariant\nConfirm the stage.',
		'Result: 2 points · High\nT3 N0\n• Weight: 70 kg',
		'Alert',
		'Inputs\n• Sex: Female',
		'Why?\n• Age: 70 · +2\n   65–74\n   Note\n• Total: 2',
		'Interpretation (Physician)\nMeaning',
		'Source\nFirst source.\nSecond source.',
		'Gradus · Disclaimer',
	])
})

test('leaves no heading or blank line for an absent part', () => {
	expect(renderReportText(runReport(createCalculator({})))).toContain(
		'Variant\n\nResult: 0 points · any\n\nWhy?',
	)
})

test('isolates the values of an Arabic row, but not its bullet', () => {
	const breakdown = [{ label: 'pH أقل من 7.35', answer: 'نعم', value: '+30', details: [] }]
	expect(renderReportText({ ...FULL_REPORT, language: 'ar', breakdown })).toContain(
		'\n\u200f• \u2066pH\u2069 أقل من \u20667.35\u2069: نعم · \u2066+30\u2069\n',
	)
})
