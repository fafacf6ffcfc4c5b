import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { text } from './ottawa-ankle.text'

const inputs = {
	unreliableExamination: { kind: 'boolean', section: 'examination' },
	unableToBearWeight: { kind: 'boolean', section: 'examination' },
	malleolarZonePain: { kind: 'boolean', section: 'ankle' },
	lateralMalleolusTenderness: { kind: 'boolean', section: 'ankle' },
	medialMalleolusTenderness: { kind: 'boolean', section: 'ankle' },
	midfootZonePain: { kind: 'boolean', section: 'foot' },
	fifthMetatarsalTenderness: { kind: 'boolean', section: 'foot' },
	navicularTenderness: { kind: 'boolean', section: 'foot' },
} as const satisfies Inputs

const CRITERIA = [
	'unableToBearWeight',
	'malleolarZonePain',
	'lateralMalleolusTenderness',
	'medialMalleolusTenderness',
	'midfootZonePain',
	'fifthMetatarsalTenderness',
	'navicularTenderness',
] as const

function selectBand(meetsAnkleRule: boolean, meetsFootRule: boolean): keyof typeof text.bands {
	if (meetsAnkleRule && meetsFootRule) return 'both'
	if (meetsAnkleRule) return 'ankle'
	return meetsFootRule ? 'foot' : 'neither'
}

function applyRules(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.unreliableExamination) return { reason: 'unreliableExamination' }

	const { malleolarZonePain, midfootZonePain, unableToBearWeight } = values
	const hasAnkleTenderness = values.lateralMalleolusTenderness || values.medialMalleolusTenderness
	const hasFootTenderness = values.fifthMetatarsalTenderness || values.navicularTenderness
	const meetsAnkleRule = malleolarZonePain && (hasAnkleTenderness || unableToBearWeight)
	const meetsFootRule = midfootZonePain && (hasFootTenderness || unableToBearWeight)

	// A pain switch left at its default of No makes a rule negative despite a finding.
	const hasUncountedFinding =
		(hasAnkleTenderness && !malleolarZonePain) ||
		(hasFootTenderness && !midfootZonePain) ||
		(unableToBearWeight && !malleolarZonePain && !midfootZonePain)
	const value = selectBand(meetsAnkleRule, meetsFootRule)

	return {
		value,
		bandGroup: value === 'neither' && hasUncountedFinding ? 'uncountedFinding' : undefined,
		breakdown: [
			...CRITERIA.map((input) => ({ input, isMet: values[input] })),
			{ term: 'ankleRule', isMet: meetsAnkleRule, note: 'ankleRuleCondition' },
			{ term: 'footRule', isMet: meetsFootRule, note: 'footRuleCondition' },
		],
		secondaryValues: [
			{ term: 'ankleRule', isMet: meetsAnkleRule },
			{ term: 'footRule', isMet: meetsFootRule },
		],
		alerts: hasUncountedFinding ? ['uncountedFinding'] : [],
	}
}

export const ottawaAnkle = defineCalculator({
	id: 'ottawa-ankle',
	inputs,
	compute: applyRules,
	result: { kind: 'class', isUnordered: true },
	bands: [
		{ key: 'neither', severity: 'low' },
		{ key: 'ankle', severity: 'moderate' },
		{ key: 'foot', severity: 'moderate' },
		{ key: 'both', severity: 'moderate' },
		{ key: 'neither', group: 'uncountedFinding', severity: 'moderate' },
	],
	sources: [
		{
			citation:
				'Stiell IG, et al. Decision rules for the use of radiography in acute ankle injuries. Refinement and prospective validation. JAMA. 1993;269(9):1127-1132.',
		},
	],
	relatedIds: ['weber', 'salter-harris'],
	text,
})
