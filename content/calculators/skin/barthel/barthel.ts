import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './barthel.text'

const abilityOptions = [
	{ value: 'unable', points: 0 },
	{ value: 'needs-help', points: 5 },
	{ value: 'independent', points: 10 },
] as const
const dependenceOptions = [
	{ value: 'dependent', points: 0 },
	{ value: 'needs-help', points: 5 },
	{ value: 'independent', points: 10 },
] as const
const washingOptions = [
	{ value: 'dependent', points: 0 },
	{ value: 'independent', points: 5 },
] as const
const continenceOptions = [
	{ value: 'incontinent', points: 0 },
	{ value: 'occasional-accident', points: 5 },
	{ value: 'continent', points: 10 },
] as const

const inputs = {
	feeding: { kind: 'choice', section: 'selfCare', options: abilityOptions },
	grooming: { kind: 'choice', section: 'selfCare', options: washingOptions },
	toiletUse: { kind: 'choice', section: 'selfCare', options: dependenceOptions },
	bathing: { kind: 'choice', section: 'selfCare', options: washingOptions },
	dressing: { kind: 'choice', section: 'selfCare', options: dependenceOptions },
	transfers: {
		kind: 'choice',
		section: 'movement',
		options: [
			{ value: 'unable', points: 0 },
			{ value: 'major-help', points: 5 },
			{ value: 'minor-help', points: 10 },
			{ value: 'independent', points: 15 },
		],
	},
	mobility: {
		kind: 'choice',
		section: 'movement',
		options: [
			{ value: 'immobile', points: 0 },
			{ value: 'wheelchair-independent', points: 5 },
			{ value: 'walks-with-help', points: 10 },
			{ value: 'independent', points: 15 },
		],
	},
	stairs: { kind: 'choice', section: 'movement', options: abilityOptions },
	bowels: { kind: 'choice', section: 'continence', options: continenceOptions },
	bladder: { kind: 'choice', section: 'continence', options: continenceOptions },
} as const satisfies Inputs

export const barthel = defineCalculator({
	id: 'barthel',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 100, step: 5 },
	bands: [
		{ key: 'total', severity: 'high' },
		{ key: 'severe', above: 20, severity: 'high' },
		{ key: 'moderate', above: 60, severity: 'moderate' },
		{ key: 'slight', above: 90, severity: 'low' },
		{ key: 'independent', from: 100, severity: 'low' },
	],
	sources: [
		{
			citation:
				'Mahoney FI, Barthel DW. Functional evaluation: the Barthel Index. Md State Med J. 1965;14:61-65.',
		},
		{
			citation:
				'Shah S, Vanclay F, Cooper B. Improving the sensitivity of the Barthel Index for stroke rehabilitation. J Clin Epidemiol. 1989;42(8):703-709.',
			doi: '10.1016/0895-4356(89)90065-6',
		},
	],
	relatedIds: ['modified-rankin', 'norton', 'ecog', 'four-at'],
	text,
})
