import { pointScore } from '@/test/fixture-calculators'
import { createReportContext } from '@/test/run-report'
import { summarizeStep } from './step-summary'

test('gives the finding with only the rows that contribute to it', () => {
	const rows = [
		{ input: 'confusion', points: 1 },
		{ input: 'temperature', points: 0 },
	]
	const context = createReportContext(pointScore, { confusion: true, temperature: 37 })
	expect(summarizeStep({ finding: 'term', rows }, context)).toEqual({
		finding: 'term',
		lines: ['confusion: Yes · +1'],
	})
})
