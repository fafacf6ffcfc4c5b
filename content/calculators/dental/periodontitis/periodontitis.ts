import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row, StepOutcome } from '@/lib/calculation/outcome'
import { requireValue } from '@/lib/calculation/require-value'
import { createStageBands } from '@/lib/calculation/staging'
import { formatFormula } from '@/lib/numbers/format'
import { findRange, type Range } from '@/lib/numbers/ranges'
import { text } from './periodontitis.text'

const STAGES = ['I', 'II', 'III', 'IV'] as const
const GRADES = ['A', 'B', 'C'] as const

type Stage = (typeof STAGES)[number]
type Grade = (typeof GRADES)[number]
type Findings = Values<typeof inputs>

/** A breakdown row whose `symbol`, if set, is the minimum stage or grade that its finding implies. */
type Criterion<Level> = Row<typeof text> & { readonly symbol?: Level }

const ATTACHMENT_LOSS_STAGES = { '1-2': 'I', '3-4': 'II', '5-or-over': 'III' } as const
const TOOTH_LOSS_STAGES = { none: undefined, '1-4': 'III', '5-or-over': 'IV' } as const
const PROBING_DEPTH_STAGES = { '4-or-under': 'I', '5': 'II', '6-or-over': 'III' } as const
const BONE_LOSS_STAGES: (Range & { stage: Stage })[] = [
	{ stage: 'I' },
	{ from: 15, stage: 'II' },
	{ above: 33, stage: 'III' },
]
const STAGE_III_COMPLEXITY_KEYS = ['verticalBoneLoss', 'furcationInvolvement', 'ridgeDefect'] as const

const DEFAULT_GRADE = 'B'
const PROGRESSION_GRADES = { none: 'A', 'under-2': 'B', '2-or-over': 'C' } as const
const BONE_LOSS_PER_AGE_GRADES: (Range & { grade: Grade })[] = [
	{ grade: 'A' },
	{ from: 0.25, grade: 'B' },
	{ above: 1, grade: 'C' },
]
const SMOKING_GRADES = { none: undefined, 'under-10': 'B', '10-or-over': 'C' } as const
const DIABETES_GRADES = { none: undefined, 'hba1c-under-7': 'B', 'hba1c-7-or-over': 'C' } as const

const inputs = {
	attachmentLoss: {
		kind: 'choice',
		section: 'stage',
		options: [{ value: '1-2' }, { value: '3-4' }, { value: '5-or-over' }, { value: 'unknown' }],
	},
	boneLossPercent: { kind: 'number', section: 'stage', quantity: quantities.percentage, isOptional: true },
	toothLoss: {
		kind: 'choice',
		section: 'stage',
		options: [{ value: 'none' }, { value: '1-4' }, { value: '5-or-over' }],
	},
	probingDepth: {
		kind: 'choice',
		section: 'stage',
		options: [{ value: '4-or-under' }, { value: '5' }, { value: '6-or-over' }],
	},
	verticalBoneLoss: { kind: 'boolean', section: 'stage' },
	furcationInvolvement: { kind: 'boolean', section: 'stage' },
	ridgeDefect: { kind: 'boolean', section: 'stage' },
	complexRehabilitation: { kind: 'boolean', section: 'stage' },
	extent: {
		kind: 'choice',
		section: 'extent',
		options: [{ value: 'localized' }, { value: 'generalized' }, { value: 'molar-incisor' }],
	},
	progression: {
		kind: 'choice',
		section: 'grade',
		options: [{ value: 'none' }, { value: 'under-2' }, { value: '2-or-over' }, { value: 'unknown' }],
	},
	age: {
		kind: 'number',
		section: 'grade',
		quantity: quantities.age,
		min: 1,
		isVisible: ({ progression, boneLossPercent }) =>
			progression === 'unknown' && boneLossPercent !== undefined,
	},
	smoking: {
		kind: 'choice',
		section: 'grade',
		options: [{ value: 'none' }, { value: 'under-10' }, { value: '10-or-over' }],
	},
	diabetes: {
		kind: 'choice',
		section: 'grade',
		options: [{ value: 'none' }, { value: 'hba1c-under-7' }, { value: 'hba1c-7-or-over' }],
	},
} as const satisfies Inputs

/** Returns the last of the ascending `levels` that one of `criteria` implies. */
function findHighestLevel<Level>(levels: readonly Level[], criteria: Criterion<Level>[]): Level {
	return requireValue(levels.findLast((level) => criteria.some(({ symbol }) => symbol === level)))
}

function isSeverityUnknown({ attachmentLoss, boneLossPercent }: Findings): boolean {
	return attachmentLoss === 'unknown' && boneLossPercent === undefined
}

function assessSeverity({ attachmentLoss, boneLossPercent }: Findings): Criterion<Stage> {
	if (attachmentLoss !== 'unknown') {
		return { input: 'attachmentLoss', symbol: ATTACHMENT_LOSS_STAGES[attachmentLoss] }
	}
	const { stage } = findRange(BONE_LOSS_STAGES, requireValue(boneLossPercent))
	return { input: 'boneLossPercent', symbol: stage }
}

/** The staging table lists stage IV complexity "in addition to" stage III, so it raises no lower stage. */
function assessRehabilitation({ complexRehabilitation }: Findings, stage: Stage): Criterion<Stage> {
	const input = 'complexRehabilitation'
	if (!complexRehabilitation) return { input }
	return stage === 'III' || stage === 'IV' ? { input, symbol: 'IV' } : { input, note: 'requiresStageIII' }
}

function assessStage(findings: Findings): { stage: Stage; rows: Row<typeof text>[] } {
	const baseCriteria: Criterion<Stage>[] = [
		assessSeverity(findings),
		{ input: 'toothLoss', symbol: TOOTH_LOSS_STAGES[findings.toothLoss] },
		{ input: 'probingDepth', symbol: PROBING_DEPTH_STAGES[findings.probingDepth] },
		...STAGE_III_COMPLEXITY_KEYS.map((input): Criterion<Stage> =>
			findings[input] ? { input, symbol: 'III' } : { input },
		),
	]
	const criteria = [...baseCriteria, assessRehabilitation(findings, findHighestLevel(STAGES, baseCriteria))]
	const stage = findHighestLevel(STAGES, criteria)
	return { stage, rows: [...criteria, { term: 'highestStage', symbol: stage }] }
}

function assessProgression({ progression, boneLossPercent, age }: Findings): Criterion<Grade> {
	if (progression !== 'unknown') return { input: 'progression', symbol: PROGRESSION_GRADES[progression] }
	if (boneLossPercent === undefined)
		return { input: 'progression', note: 'defaultGrade', symbol: DEFAULT_GRADE }

	const ageYears = requireValue(age)
	const ratio = boneLossPercent / ageYears
	return {
		term: 'boneLossPerAge',
		formula: formatFormula`${boneLossPercent} ÷ ${ageYears} = ${ratio}`,
		note: 'boneLossPerAgeLimits',
		symbol: findRange(BONE_LOSS_PER_AGE_GRADES, ratio).grade,
	}
}

function assessGrade(findings: Findings): { grade: Grade; rows: Row<typeof text>[] } {
	const criteria: Criterion<Grade>[] = [
		assessProgression(findings),
		{ input: 'smoking', symbol: SMOKING_GRADES[findings.smoking] },
		{ input: 'diabetes', symbol: DIABETES_GRADES[findings.diabetes] },
	]
	const grade = findHighestLevel(GRADES, criteria)
	return { grade, rows: [...criteria, { term: 'highestGrade', symbol: grade }] }
}

/** Attachment loss sets the stage where it is known, even if `boneLossPercent` implies a higher one. */
function isBoneLossAboveStage({ boneLossPercent }: Findings, stage: Stage): boolean {
	if (boneLossPercent === undefined) return false
	return STAGES.indexOf(findRange(BONE_LOSS_STAGES, boneLossPercent).stage) > STAGES.indexOf(stage)
}

function computeStageStep(findings: Findings): StepOutcome<typeof text> {
	if (isSeverityUnknown(findings)) return { reason: 'severityUnknown' }
	const { stage, rows } = assessStage(findings)
	return { finding: `stage${stage}`, severity: 'neutral', rows }
}

function computeExtentStep({ extent }: Findings): StepOutcome<typeof text> {
	return { finding: extent, severity: 'neutral', rows: [{ input: 'extent' }] }
}

function computeGradeStep(findings: Findings): StepOutcome<typeof text> {
	const { grade, rows } = assessGrade(findings)
	return { finding: `grade${grade}`, severity: 'neutral', rows }
}

function computeSummary(findings: Findings): Outcome<typeof text> {
	if (isSeverityUnknown(findings)) return { reason: 'severityUnknown' }
	const { stage, rows: stageRows } = assessStage(findings)
	const { grade, rows: gradeRows } = assessGrade(findings)
	const alerts: (keyof typeof text.alerts)[] = []
	if (isBoneLossAboveStage(findings, stage)) alerts.push('boneLossExceedsStage')
	if (grade === 'C') alerts.push('rapidProgression')

	return {
		value: stage,
		breakdown: [...stageRows, { input: 'extent' }, ...gradeRows],
		secondaryValues: [{ input: 'extent' }, { term: 'grade', symbol: grade }],
		alerts,
	}
}

export const periodontitis = defineCalculator({
	id: 'periodontitis',
	inputs,
	compute: computeSummary,
	result: { kind: 'class' },
	bands: createStageBands(STAGES),
	steps: [
		{ section: 'stage', compute: computeStageStep },
		{ section: 'extent', compute: computeExtentStep },
		{ section: 'grade', compute: computeGradeStep },
	],
	sources: [
		{
			citation:
				'Tonetti MS, et al. Staging and grading of periodontitis: Framework and proposal of a new classification and case definition. J Periodontol. 2018;89(Suppl 1):S159-S172.',
			doi: '10.1002/JPER.18-0006',
		},
	],
	relatedIds: ['dmft', 'kennedy-class', 'pack-years', 'estimated-average-glucose'],
	text,
})
