import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { ADULT_AGE } from '../../common-inputs'
import { text } from './psi.text'

const CLASS_I_MAX_AGE = 50
/** Findings that are urgent in any class. The list is not part of Fine 1997. */
const UNSTABLE_SIGNS = [
	'alteredMentalStatus',
	'respiratoryRate30OrOver',
	'systolicBloodPressureUnder90',
	'lowPh',
	'hypoxemia',
] as const

const inputs = {
	age: { kind: 'number', quantity: quantities.age, section: 'demographics' },
	sex: {
		kind: 'choice',
		options: [
			{ value: 'female', points: -10 },
			{ value: 'male', points: 0 },
		],
		section: 'demographics',
	},
	nursingHomeResident: { kind: 'boolean', points: 10, section: 'demographics' },
	neoplasticDisease: { kind: 'boolean', points: 30, section: 'comorbidity' },
	liverDisease: { kind: 'boolean', points: 20, section: 'comorbidity' },
	heartFailure: { kind: 'boolean', points: 10, section: 'comorbidity' },
	cerebrovascularDisease: { kind: 'boolean', points: 10, section: 'comorbidity' },
	renalDisease: { kind: 'boolean', points: 10, section: 'comorbidity' },
	alteredMentalStatus: { kind: 'boolean', points: 20, section: 'examination' },
	respiratoryRate30OrOver: { kind: 'boolean', points: 20, section: 'examination' },
	systolicBloodPressureUnder90: { kind: 'boolean', points: 20, section: 'examination' },
	abnormalTemperature: { kind: 'boolean', points: 15, section: 'examination' },
	heartRate125OrOver: { kind: 'boolean', points: 10, section: 'examination' },
	lowPh: { kind: 'boolean', points: 30, section: 'investigations' },
	elevatedUrea: { kind: 'boolean', points: 20, section: 'investigations' },
	sodiumUnder130: { kind: 'boolean', points: 20, section: 'investigations' },
	elevatedGlucose: { kind: 'boolean', points: 10, section: 'investigations' },
	hematocritUnder30: { kind: 'boolean', points: 10, section: 'investigations' },
	hypoxemia: { kind: 'boolean', points: 10, section: 'investigations' },
	pleuralEffusion: { kind: 'boolean', points: 10, section: 'investigations' },
} as const satisfies Inputs

function computeIndex(values: Values<typeof inputs>): Outcome<typeof text> {
	const completedYears = Math.floor(values.age)
	if (completedYears < ADULT_AGE) return { reason: 'child' }

	const { value, breakdown } = sumPoints(inputs, values, { age: completedYears })
	const hasFinding = (section: keyof typeof text.sections): boolean =>
		breakdown.some(({ input, points }) => inputs[input].section === section && points > 0)
	const isClassI =
		completedYears <= CLASS_I_MAX_AGE && !hasFinding('comorbidity') && !hasFinding('examination')

	const alerts: (keyof typeof text.alerts)[] = []
	if (UNSTABLE_SIGNS.some((key) => values[key])) alerts.push('unstableSigns')
	if (isClassI && hasFinding('investigations')) alerts.push('abnormalInvestigations')

	return {
		value,
		bandGroup: isClassI ? 'step1' : 'step2',
		breakdown: [{ term: 'classIRule', isMet: isClassI }, ...breakdown],
		alerts,
	}
}

export const psi = defineCalculator({
	id: 'psi',
	inputs,
	compute: computeIndex,
	result: { kind: 'points', min: 8 },
	bands: [
		{ key: 'i', group: 'step1', severity: 'low' },
		{ key: 'ii', group: 'step2', severity: 'low' },
		{ key: 'iii', group: 'step2', from: 71, severity: 'moderate' },
		{ key: 'iv', group: 'step2', from: 91, severity: 'high' },
		{ key: 'v', group: 'step2', from: 131, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Fine MJ, et al. A prediction rule to identify low-risk patients with community-acquired pneumonia. N Engl J Med. 1997;336(4):243-250.',
			doi: '10.1056/NEJM199701233360402',
		},
	],
	relatedIds: ['curb-65', 'crb-65', 'pf-ratio', 'sofa'],
	text,
})
