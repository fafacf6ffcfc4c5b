import { defineCalculator, type Band } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, StepOutcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { findRange } from '@/lib/numbers/ranges'
import { text } from './ranson.text'

const SEVERE_THRESHOLD = 3

const admissionInputs = {
	ageOver55: { kind: 'boolean', section: 'admission', points: 1 },
	leukocytosis: { kind: 'boolean', section: 'admission', points: 1 },
	elevatedGlucose: { kind: 'boolean', section: 'admission', points: 1 },
	elevatedLdh: { kind: 'boolean', section: 'admission', points: 1 },
	elevatedAst: { kind: 'boolean', section: 'admission', points: 1 },
} as const satisfies Inputs

const followUpInputs = {
	// Switches start at No, so without this required choice an early assessment would give a false low total.
	hoursSinceAdmission: {
		kind: 'choice',
		section: 'followUp',
		options: [{ value: 'under-48' }, { value: '48-or-over' }],
	},
	hematocritFall: { kind: 'boolean', section: 'followUp', points: 1 },
	ureaRise: { kind: 'boolean', section: 'followUp', points: 1 },
	lowCalcium: { kind: 'boolean', section: 'followUp', points: 1 },
	hypoxemia: { kind: 'boolean', section: 'followUp', points: 1 },
	baseDeficit: { kind: 'boolean', section: 'followUp', points: 1 },
	fluidSequestration: { kind: 'boolean', section: 'followUp', points: 1 },
} as const satisfies Inputs

const inputs = { ...admissionInputs, ...followUpInputs }

const bands = [
	{ key: 'low', severity: 'low' },
	{ key: 'increased', from: SEVERE_THRESHOLD, severity: 'high' },
	{ key: 'high', from: 5, severity: 'critical' },
	{ key: 'veryHigh', from: 7, severity: 'critical' },
] as const satisfies Band[]

function computeAdmissionStep(values: Values<typeof admissionInputs>): StepOutcome<typeof text> {
	const { value, breakdown } = sumPoints(admissionInputs, values)
	const rows = [...breakdown, { term: 'admissionSubtotal', amount: value, decimals: 0 }] as const
	return value >= SEVERE_THRESHOLD
		? { finding: 'thresholdReachedAtAdmission', severity: 'high', rows }
		: { finding: 'incomplete', severity: 'neutral', rows }
}

function computeFollowUpStep(values: Values<typeof inputs>): StepOutcome<typeof text> {
	if (values.hoursSinceAdmission === 'under-48') return { reason: 'before48Hours' }

	const { value, breakdown } = sumPoints(followUpInputs, values)
	const total = sumPoints(inputs, values).value
	return {
		finding: total >= SEVERE_THRESHOLD ? 'thresholdReached' : 'belowThreshold',
		severity: findRange<Band>(bands, total).severity,
		rows: [...breakdown, { term: 'followUpSubtotal', amount: value, decimals: 0 }],
	}
}

function computeRanson(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.hoursSinceAdmission === 'under-48') return { reason: 'before48Hours' }

	return {
		...sumPoints(inputs, values),
		secondaryValues: [
			{ term: 'admissionSubtotal', amount: sumPoints(admissionInputs, values).value, decimals: 0 },
			{ term: 'followUpSubtotal', amount: sumPoints(followUpInputs, values).value, decimals: 0 },
		],
	}
}

export const ranson = defineCalculator({
	id: 'ranson',
	inputs,
	steps: [
		{ section: 'admission', compute: computeAdmissionStep },
		{ section: 'followUp', compute: computeFollowUpStep },
	],
	compute: computeRanson,
	result: { kind: 'points', min: 0, max: 11 },
	bands,
	sources: [
		{
			citation:
				'Ranson JH, et al. Prognostic signs and the role of operative management in acute pancreatitis. Surg Gynecol Obstet. 1974;139(1):69-81.',
		},
	],
	relatedIds: ['bisap', 'apache-ii', 'sirs'],
	text,
})
