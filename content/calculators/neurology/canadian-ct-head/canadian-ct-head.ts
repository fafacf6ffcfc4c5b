import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { text } from './canadian-ct-head.text'

const inputs = {
	ageUnder16OrPregnant: { kind: 'boolean', section: 'exclusions' },
	minimalInjury: { kind: 'boolean', section: 'exclusions' },
	injuryOver24HoursAgo: { kind: 'boolean', section: 'exclusions' },
	anticoagulantOrBleedingDisorder: { kind: 'boolean', section: 'exclusions' },
	seizureAfterInjury: { kind: 'boolean', section: 'exclusions' },
	majorInjurySign: { kind: 'boolean', section: 'exclusions' },
	gcsUnder15AtTwoHours: { kind: 'boolean', section: 'highRisk' },
	suspectedOpenOrDepressedSkullFracture: { kind: 'boolean', section: 'highRisk' },
	basalSkullFractureSign: { kind: 'boolean', section: 'highRisk' },
	vomitingTwiceOrMore: { kind: 'boolean', section: 'highRisk' },
	age65OrOver: { kind: 'boolean', section: 'highRisk' },
	amnesiaBeforeImpact: { kind: 'boolean', section: 'mediumRisk' },
	dangerousMechanism: { kind: 'boolean', section: 'mediumRisk' },
} as const satisfies Inputs

const HIGH_RISK_FACTORS = [
	'gcsUnder15AtTwoHours',
	'suspectedOpenOrDepressedSkullFracture',
	'basalSkullFractureSign',
	'vomitingTwiceOrMore',
	'age65OrOver',
] as const
const MEDIUM_RISK_FACTORS = ['amnesiaBeforeImpact', 'dangerousMechanism'] as const

function classifyRisk(values: Values<typeof inputs>): keyof typeof text.bands {
	if (HIGH_RISK_FACTORS.some((key) => values[key])) return 'high-risk'
	if (MEDIUM_RISK_FACTORS.some((key) => values[key])) return 'medium-risk'
	return 'low-risk'
}

function applyRule(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.anticoagulantOrBleedingDisorder || values.seizureAfterInjury || values.majorInjurySign) {
		return { reason: 'urgentExclusion' }
	}
	if (values.ageUnder16OrPregnant || values.minimalInjury || values.injuryOver24HoursAgo) {
		return { reason: 'outsidePopulation' }
	}

	return {
		value: classifyRisk(values),
		breakdown: [
			...HIGH_RISK_FACTORS.map((input) => ({ input, isMet: values[input], note: 'highRisk' as const })),
			...MEDIUM_RISK_FACTORS.map((input) => ({ input, isMet: values[input], note: 'mediumRisk' as const })),
		],
	}
}

export const canadianCtHead = defineCalculator({
	id: 'canadian-ct-head',
	inputs,
	compute: applyRule,
	result: { kind: 'class' },
	bands: [
		{ key: 'low-risk', severity: 'low' },
		{ key: 'medium-risk', severity: 'high' },
		{ key: 'high-risk', severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Stiell IG, et al. The Canadian CT Head Rule for patients with minor head injury. Lancet. 2001;357(9266):1391-1396.',
			doi: '10.1016/S0140-6736(00)04561-X',
		},
	],
	relatedIds: ['gcs', 'pecarn-head', 'canadian-c-spine', 'nexus-c-spine'],
	text,
})
