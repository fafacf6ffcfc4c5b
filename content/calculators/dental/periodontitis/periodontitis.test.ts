import { findRow, runCalculator, runSteps } from '@/test/run-calculator'
import { periodontitis } from './periodontitis'

// Expected values: the staging and grading tables of Tonetti 2018.
const MILDEST_FINDINGS = {
	attachmentLoss: '1-2',
	toothLoss: 'none',
	probingDepth: '4-or-under',
	extent: 'localized',
	progression: 'none',
	smoking: 'none',
	diabetes: 'none',
}

const calculateSummary = (findings) => runCalculator(periodontitis, { ...MILDEST_FINDINGS, ...findings })
const calculateSteps = (findings) => runSteps(periodontitis, { ...MILDEST_FINDINGS, ...findings })
const calculateGrade = (findings) => findRow(calculateSummary(findings), 'grade').symbol

describe('stage', () => {
	test.each([
		['attachmentLoss', '1-2', 'I'],
		['attachmentLoss', '3-4', 'II'],
		['attachmentLoss', '5-or-over', 'III'],
		['toothLoss', '1-4', 'III'],
		['toothLoss', '5-or-over', 'IV'],
		['probingDepth', '5', 'II'],
		['probingDepth', '6-or-over', 'III'],
		['verticalBoneLoss', true, 'III'],
		['furcationInvolvement', true, 'III'],
		['ridgeDefect', true, 'III'],
	])('with %s %s is %s', (key, answer, stage) => {
		expect(calculateSummary({ [key]: answer }).value).toBe(stage)
	})

	test.each([
		[14.9, 'I'],
		[15, 'II'],
		[33, 'II'],
		[33.1, 'III'],
	])('with only a bone loss of %d percent is %s', (boneLossPercent, stage) => {
		expect(calculateSummary({ attachmentLoss: 'unknown', boneLossPercent })).toMatchObject({
			value: stage,
			breakdown: expect.arrayContaining([{ input: 'boneLossPercent', symbol: stage }]),
		})
	})

	test('ignores bone loss when attachment loss is known', () => {
		expect(calculateSummary({ attachmentLoss: '3-4', boneLossPercent: 40 }).value).toBe('II')
	})

	test.each([{ attachmentLoss: '5-or-over' }, { furcationInvolvement: true }, { toothLoss: '5-or-over' }])(
		'is IV with complex rehabilitation and %j',
		(findings) => {
			expect(calculateSummary({ ...findings, complexRehabilitation: true })).toMatchObject({
				value: 'IV',
				breakdown: expect.arrayContaining([{ input: 'complexRehabilitation', symbol: 'IV' }]),
			})
		},
	)

	test('stays II with complex rehabilitation, with a note', () => {
		expect(calculateSummary({ attachmentLoss: '3-4', complexRehabilitation: true })).toMatchObject({
			value: 'II',
			breakdown: expect.arrayContaining([{ input: 'complexRehabilitation', note: 'requiresStageIII' }]),
		})
	})

	test.each([
		[14, []],
		[33, []],
		[33.1, ['boneLossExceedsStage']],
	])('II with a bone loss of %d percent has the alerts %j', (boneLossPercent, alerts) => {
		expect(calculateSummary({ attachmentLoss: '3-4', boneLossPercent }).alerts).toEqual(alerts)
	})

	test('is not computable without attachment loss or bone loss', () => {
		expect(calculateSummary({ attachmentLoss: 'unknown' }).reason).toBe('severityUnknown')
	})
})

describe('grade', () => {
	test.each([
		['progression', 'none', 'A'],
		['progression', 'under-2', 'B'],
		['progression', '2-or-over', 'C'],
		['progression', 'unknown', 'B'],
		['smoking', 'under-10', 'B'],
		['smoking', '10-or-over', 'C'],
		['diabetes', 'hba1c-under-7', 'B'],
		['diabetes', 'hba1c-7-or-over', 'C'],
	])('with %s %s is %s', (key, answer, grade) => {
		expect(calculateGrade({ [key]: answer })).toBe(grade)
	})

	test.each([
		[14.9, 'A'],
		[15, 'B'],
		[60, 'B'],
		[60.1, 'C'],
	])('with a bone loss of %d percent at age 60 is %s', (boneLossPercent, grade) => {
		expect(calculateGrade({ progression: 'unknown', boneLossPercent, age: 60 })).toBe(grade)
	})

	test('ignores bone loss when progression is known', () => {
		expect(calculateGrade({ progression: 'none', boneLossPercent: 80 })).toBe('A')
	})

	test('is not lowered by a modifier', () => {
		expect(calculateGrade({ progression: '2-or-over', smoking: 'under-10' })).toBe('C')
	})

	test('notes when it is the default', () => {
		expect(findRow(calculateSummary({ progression: 'unknown' }), 'progression').note).toBe('defaultGrade')
	})

	test('shows the division of bone loss by age', () => {
		const result = calculateSummary({ progression: 'unknown', boneLossPercent: 30, age: 40 })
		expect(findRow(result, 'boneLossPerAge')).toMatchObject({
			formula: '30 ÷ 40 = 0.75',
			note: 'boneLossPerAgeLimits',
		})
	})

	test.each([
		[0.99, 'invalid'],
		[1, 'computed'],
	])('at age %d is %s', (age, status) => {
		expect(calculateSummary({ progression: 'unknown', boneLossPercent: 30, age }).status).toBe(status)
	})

	test.each([
		['under-2', []],
		['2-or-over', ['rapidProgression']],
	])('with progression %s has the alerts %j', (progression, alerts) => {
		expect(calculateSummary({ progression }).alerts).toEqual(alerts)
	})
})

describe('steps', () => {
	test('give the stage before the later steps are answered', () => {
		const steps = runSteps(periodontitis, { attachmentLoss: '3-4', toothLoss: 'none', probingDepth: '5' })
		expect(steps).toMatchObject({
			stage: { finding: 'stageII', severity: 'neutral' },
			extent: { status: 'invalid' },
		})
	})

	test('stop at the stage without attachment loss or bone loss', () => {
		expect(calculateSteps({ attachmentLoss: 'unknown' })).toEqual({
			stage: { status: 'not-computable', reason: 'severityUnknown' },
		})
	})

	test.each(['localized', 'generalized', 'molar-incisor'])('give the extent %s', (extent) => {
		expect(calculateSteps({ extent }).extent).toMatchObject({
			finding: extent,
			severity: 'neutral',
			rows: [{ input: 'extent' }],
		})
	})

	test('give the grade', () => {
		expect(calculateSteps({ smoking: '10-or-over' }).grade).toMatchObject({
			finding: 'gradeC',
			severity: 'neutral',
		})
	})
})

describe('summary', () => {
	test('has the extent and the grade as secondary values', () => {
		expect(calculateSummary({}).secondaryValues).toEqual([
			{ input: 'extent' },
			{ term: 'grade', symbol: 'A' },
		])
	})

	test('lists every criterion with the stage or grade that it implies', () => {
		expect(calculateSummary({}).breakdown).toEqual([
			{ input: 'attachmentLoss', symbol: 'I' },
			{ input: 'toothLoss' },
			{ input: 'probingDepth', symbol: 'I' },
			{ input: 'verticalBoneLoss' },
			{ input: 'furcationInvolvement' },
			{ input: 'ridgeDefect' },
			{ input: 'complexRehabilitation' },
			{ term: 'highestStage', symbol: 'I' },
			{ input: 'extent' },
			{ input: 'progression', symbol: 'A' },
			{ input: 'smoking' },
			{ input: 'diabetes' },
			{ term: 'highestGrade', symbol: 'A' },
		])
	})
})

// Answered teaching cases, which are not peer-reviewed:
// mgmrdentistry.blogspot.com/2025/10/cases-on-staging-and-grading-periodontology.html
test.each([
	[2, 'II', 'B', { attachmentLoss: '3-4', boneLossPercent: 20, probingDepth: '5', age: 50 }],
	[
		3,
		'III',
		'B',
		{
			attachmentLoss: '5-or-over',
			toothLoss: '1-4',
			probingDepth: '6-or-over',
			furcationInvolvement: true,
			diabetes: 'hba1c-under-7',
		},
	],
	[
		4,
		'IV',
		'C',
		{
			attachmentLoss: '5-or-over',
			toothLoss: '5-or-over',
			probingDepth: '6-or-over',
			complexRehabilitation: true,
			smoking: '10-or-over',
			diabetes: 'hba1c-7-or-over',
		},
	],
])('classifies teaching case %d as stage %s, grade %s', (_caseNumber, stage, grade, findings) => {
	const result = calculateSummary({ ...findings, progression: 'unknown' })
	expect([result.value, findRow(result, 'grade').symbol]).toEqual([stage, grade])
})
