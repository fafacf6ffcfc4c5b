import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { text } from './nexus-c-spine.text'

const inputs = {
	penetratingTrauma: { kind: 'boolean', section: 'exclusion' },
	midlineTenderness: { kind: 'boolean', section: 'findings' },
	focalNeurologicDeficit: { kind: 'boolean', section: 'findings' },
	alteredAlertness: { kind: 'boolean', section: 'findings' },
	intoxication: { kind: 'boolean', section: 'findings' },
	distractingInjury: { kind: 'boolean', section: 'findings' },
} as const satisfies Inputs

const FINDINGS = [
	'midlineTenderness',
	'focalNeurologicDeficit',
	'alteredAlertness',
	'intoxication',
	'distractingInjury',
] as const

function classifyRisk(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.penetratingTrauma) return { reason: 'penetratingTrauma' }

	const isLowRisk = FINDINGS.every((key) => !values[key])
	return {
		value: isLowRisk ? 'low-risk' : 'not-low-risk',
		breakdown: [
			...FINDINGS.map((input) => ({ input, isMet: values[input] })),
			{ term: 'lowRiskCondition', isMet: isLowRisk },
		],
	}
}

export const nexusCSpine = defineCalculator({
	id: 'nexus-c-spine',
	inputs,
	compute: classifyRisk,
	result: { kind: 'class' },
	bands: [
		{ key: 'low-risk', severity: 'low' },
		{ key: 'not-low-risk', severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Hoffman JR, et al. Validity of a set of clinical criteria to rule out injury to the cervical spine in patients with blunt trauma. N Engl J Med. 2000;343(2):94-99.',
			doi: '10.1056/NEJM200007133430203',
		},
	],
	relatedIds: ['canadian-c-spine', 'canadian-ct-head', 'gcs'],
	text,
})
