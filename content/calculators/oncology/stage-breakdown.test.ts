import { createStageBreakdown } from './stage-breakdown'

test('lists no adjacent option for an input without a value', () => {
	const inputs = { grade: { kind: 'choice', options: [{ value: 'high' }, { value: 'low' }] } }
	const stageGroups = [{ stage: 'II', grade: ['high'] }, { stage: 'I' }]
	expect(createStageBreakdown(inputs, {}, stageGroups)).toEqual([])
})
