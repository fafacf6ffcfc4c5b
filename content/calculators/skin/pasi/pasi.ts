import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { ChoiceInput, Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumNumbers } from '@/lib/numbers/arithmetic'
import { formatFormula } from '@/lib/numbers/format'
import { text } from './pasi.text'

const REGIONS = [
	{ region: 'head', weight: 0.1 },
	{ region: 'upperLimbs', weight: 0.2 },
	{ region: 'trunk', weight: 0.3 },
	{ region: 'lowerLimbs', weight: 0.4 },
] as const
const AREA_SCORES = { none: 0, 'under-10': 1, '10-29': 2, '30-49': 3, '50-69': 4, '70-89': 5, '90-100': 6 }
const SIGN_SCORES = { none: 0, slight: 1, moderate: 2, severe: 3, 'very-severe': 4 }

type Region = (typeof REGIONS)[number]['region']

const areaInput = {
	kind: 'choice',
	isCompact: true,
	options: [
		{ value: 'none', symbol: '0' },
		{ value: 'under-10', symbol: '<10' },
		{ value: '10-29', symbol: '10–29' },
		{ value: '30-49', symbol: '30–49' },
		{ value: '50-69', symbol: '50–69' },
		{ value: '70-89', symbol: '70–89' },
		{ value: '90-100', symbol: '≥90' },
	],
} as const

const signInput = {
	kind: 'choice',
	isCompact: true,
	options: [
		{ value: 'none', symbol: '0' },
		{ value: 'slight', symbol: '1' },
		{ value: 'moderate', symbol: '2' },
		{ value: 'severe', symbol: '3' },
		{ value: 'very-severe', symbol: '4' },
	],
} as const

/** Creates the input for one sign, which is hidden while `region` is unaffected. */
function createSignInput(
	region: Region,
): typeof signInput & Required<Pick<ChoiceInput, 'isVisible'>> & { section: Region } {
	return { ...signInput, section: region, isVisible: (values) => values[`${region}Area`] !== 'none' }
}

const inputs = {
	headArea: { ...areaInput, section: 'head' },
	headErythema: createSignInput('head'),
	headInduration: createSignInput('head'),
	headDesquamation: createSignInput('head'),
	upperLimbsArea: { ...areaInput, section: 'upperLimbs' },
	upperLimbsErythema: createSignInput('upperLimbs'),
	upperLimbsInduration: createSignInput('upperLimbs'),
	upperLimbsDesquamation: createSignInput('upperLimbs'),
	trunkArea: { ...areaInput, section: 'trunk' },
	trunkErythema: createSignInput('trunk'),
	trunkInduration: createSignInput('trunk'),
	trunkDesquamation: createSignInput('trunk'),
	lowerLimbsArea: { ...areaInput, section: 'lowerLimbs' },
	lowerLimbsErythema: createSignInput('lowerLimbs'),
	lowerLimbsInduration: createSignInput('lowerLimbs'),
	lowerLimbsDesquamation: createSignInput('lowerLimbs'),
} as const satisfies Inputs

function computePasi(values: Values<typeof inputs>): Outcome<typeof text> {
	const breakdown = REGIONS.map(({ region, weight }) => {
		const area = AREA_SCORES[values[`${region}Area`]]
		const erythema = SIGN_SCORES[values[`${region}Erythema`] ?? 'none']
		const induration = SIGN_SCORES[values[`${region}Induration`] ?? 'none']
		const desquamation = SIGN_SCORES[values[`${region}Desquamation`] ?? 'none']
		return {
			term: region,
			note: 'regionFormula' as const,
			formula: formatFormula`${weight} × ${area} × (${erythema} + ${induration} + ${desquamation})`,
			amount: weight * area * (erythema + induration + desquamation),
		}
	})
	return { value: sumNumbers(breakdown.map(({ amount }) => amount)), breakdown }
}

export const pasi = defineCalculator({
	id: 'pasi',
	inputs,
	compute: computePasi,
	result: { kind: 'number', quantity: quantities.ratio, decimals: 1 },
	bands: [
		{ key: 'mild', severity: 'low' },
		{ key: 'moderate-to-severe', above: 10, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Fredriksson T, Pettersson U. Severe psoriasis: oral therapy with a new retinoid. Dermatologica. 1978;157(4):238-244.',
			doi: '10.1159/000250839',
		},
		{
			citation:
				'Mrowietz U, et al. Definition of treatment goals for moderate to severe psoriasis: a European consensus. Arch Dermatol Res. 2011;303(1):1-10.',
			doi: '10.1007/s00403-010-1080-1',
		},
	],
	relatedIds: ['das28', 'phq-9', 'fib-4'],
	text,
})
