import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './caprini.text'

const inputs = {
	ageGroup: {
		kind: 'choice',
		section: 'general',
		options: [
			{ value: 'under-41', points: 0 },
			{ value: '41-60', points: 1 },
			{ value: '61-74', points: 2 },
			{ value: '75-or-over', points: 3 },
		],
	},
	surgery: {
		kind: 'choice',
		section: 'general',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'minor', points: 1 },
			{ value: 'arthroscopic', points: 2 },
			{ value: 'major', points: 2 },
			{ value: 'laparoscopic', points: 2 },
			{ value: 'lower-extremity-arthroplasty', points: 5 },
		],
	},
	mobility: {
		kind: 'choice',
		section: 'general',
		options: [
			{ value: 'ambulatory', points: 0 },
			{ value: 'medical-bed-rest', points: 1 },
			{ value: 'confined-to-bed-over-72-hours', points: 2 },
		],
	},
	bmiOver25: { kind: 'boolean', points: 1, section: 'conditions' },
	swollenLegs: { kind: 'boolean', points: 1, section: 'conditions' },
	varicoseVeins: { kind: 'boolean', points: 1, section: 'conditions' },
	inflammatoryBowelDisease: { kind: 'boolean', points: 1, section: 'conditions' },
	acuteMyocardialInfarction: { kind: 'boolean', points: 1, section: 'conditions' },
	copd: { kind: 'boolean', points: 1, section: 'conditions' },
	malignancy: { kind: 'boolean', points: 2, section: 'conditions' },
	centralVenousAccess: { kind: 'boolean', points: 2, section: 'conditions' },
	recentMajorSurgery: { kind: 'boolean', points: 1, section: 'lastMonth' },
	heartFailure: { kind: 'boolean', points: 1, section: 'lastMonth' },
	sepsis: { kind: 'boolean', points: 1, section: 'lastMonth' },
	seriousLungDisease: { kind: 'boolean', points: 1, section: 'lastMonth' },
	plasterCast: { kind: 'boolean', points: 2, section: 'lastMonth' },
	hipPelvisOrLegFracture: { kind: 'boolean', points: 5, section: 'lastMonth' },
	stroke: { kind: 'boolean', points: 5, section: 'lastMonth' },
	multipleTrauma: { kind: 'boolean', points: 5, section: 'lastMonth' },
	spinalCordInjury: { kind: 'boolean', points: 5, section: 'lastMonth' },
	previousDvtOrPe: { kind: 'boolean', points: 3, section: 'thrombophilia' },
	familyHistoryOfThrombosis: { kind: 'boolean', points: 3, section: 'thrombophilia' },
	factorVLeiden: { kind: 'boolean', points: 3, section: 'thrombophilia' },
	prothrombinMutation: { kind: 'boolean', points: 3, section: 'thrombophilia' },
	elevatedHomocysteine: { kind: 'boolean', points: 3, section: 'thrombophilia' },
	lupusAnticoagulant: { kind: 'boolean', points: 3, section: 'thrombophilia' },
	anticardiolipinAntibodies: { kind: 'boolean', points: 3, section: 'thrombophilia' },
	heparinInducedThrombocytopenia: { kind: 'boolean', points: 3, section: 'thrombophilia' },
	otherThrombophilia: { kind: 'boolean', points: 3, section: 'thrombophilia' },
	hormoneUse: { kind: 'boolean', points: 1, section: 'women' },
	pregnancyOrPostpartum: { kind: 'boolean', points: 1, section: 'women' },
	adversePregnancyHistory: { kind: 'boolean', points: 1, section: 'women' },
} as const satisfies Inputs

export const caprini = defineCalculator({
	id: 'caprini',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 76 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'moderate', from: 2, severity: 'moderate' },
		{ key: 'high', from: 3, severity: 'high' },
		{ key: 'highest', from: 5, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Caprini JA. Thrombosis risk assessment as a guide to quality patient care. Dis Mon. 2005;51(2-3):70-78.',
			doi: '10.1016/j.disamonth.2005.02.003',
		},
	],
	relatedIds: ['padua', 'wells-dvt', 'rcri', 'bmi'],
	text,
})
