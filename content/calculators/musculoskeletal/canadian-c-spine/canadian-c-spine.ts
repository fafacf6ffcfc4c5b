import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, InputValues, Values } from '@/lib/calculation/input'
import type { Outcome, Row } from '@/lib/calculation/outcome'
import { text } from './canadian-c-spine.text'

const EXCLUSIONS = ['notAlertOrUnstable', 'ageUnder16', 'otherExclusion'] as const
const HIGH_RISK_FACTORS = ['age65OrOver', 'dangerousMechanism', 'limbParesthesia'] as const
const LOW_RISK_FACTORS = [
	'simpleRearEndCollision',
	'sittingPosition',
	'ambulatory',
	'delayedNeckPain',
	'midlineTendernessAbsent',
] as const

function reachesLowRiskQuestion(values: InputValues): boolean {
	return [...EXCLUSIONS, ...HIGH_RISK_FACTORS].every((key) => !values[key])
}

/** The low-risk factors are hidden, and so have no value, after an exclusion or a high-risk factor. */
function hasLowRiskFactor(values: InputValues): boolean {
	return LOW_RISK_FACTORS.some((key) => values[key])
}

const lowRiskFactorInput = { kind: 'boolean', section: 'lowRisk', isVisible: reachesLowRiskQuestion } as const

const inputs = {
	notAlertOrUnstable: { kind: 'boolean', section: 'exclusions' },
	ageUnder16: { kind: 'boolean', section: 'exclusions' },
	otherExclusion: { kind: 'boolean', section: 'exclusions' },
	age65OrOver: { kind: 'boolean', section: 'highRisk' },
	dangerousMechanism: { kind: 'boolean', section: 'highRisk' },
	limbParesthesia: { kind: 'boolean', section: 'highRisk' },
	simpleRearEndCollision: lowRiskFactorInput,
	sittingPosition: lowRiskFactorInput,
	ambulatory: lowRiskFactorInput,
	delayedNeckPain: lowRiskFactorInput,
	midlineTendernessAbsent: lowRiskFactorInput,
	neckRotation: {
		kind: 'choice',
		section: 'rotation',
		options: [{ value: 'able' }, { value: 'unable' }],
		isVisible: hasLowRiskFactor,
	},
} as const satisfies Inputs

function classifyRisk(values: Values<typeof inputs>): Outcome<typeof text> {
	const exclusion = EXCLUSIONS.find((key) => values[key])
	if (exclusion) return { reason: exclusion }

	const isHighRisk = HIGH_RISK_FACTORS.some((key) => values[key])
	const breakdown: Row<typeof text>[] = [
		...HIGH_RISK_FACTORS.map((input) => ({ input, isMet: values[input] })),
		{ term: 'anyHighRiskFactor', isMet: isHighRisk, note: 'highRiskEffect' },
	]
	if (isHighRisk) return { value: 'high-risk', breakdown }

	const canTestRotation = hasLowRiskFactor(values)
	breakdown.push(...LOW_RISK_FACTORS.map((input) => ({ input, isMet: values[input] })), {
		term: 'anyLowRiskFactor',
		isMet: canTestRotation,
		note: 'lowRiskEffect',
	})
	if (!canTestRotation) return { value: 'no-low-risk-factor', breakdown }

	const canRotate = values.neckRotation === 'able'
	breakdown.push({ input: 'neckRotation', isMet: canRotate, note: 'rotationEffect' })
	return { value: canRotate ? 'low-risk' : 'limited-rotation', breakdown }
}

export const canadianCSpine = defineCalculator({
	id: 'canadian-c-spine',
	inputs,
	compute: classifyRisk,
	result: { kind: 'class', isUnordered: true },
	bands: [
		{ key: 'low-risk', severity: 'low' },
		{ key: 'limited-rotation', severity: 'critical' },
		{ key: 'no-low-risk-factor', severity: 'critical' },
		{ key: 'high-risk', severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Stiell IG, et al. The Canadian C-spine rule for radiography in alert and stable trauma patients. JAMA. 2001;286(15):1841-1848.',
			doi: '10.1001/jama.286.15.1841',
		},
	],
	relatedIds: ['nexus-c-spine', 'canadian-ct-head', 'gcs'],
	text,
})
