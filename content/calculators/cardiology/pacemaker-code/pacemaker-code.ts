import { defineCalculator, type WizardStep } from '@/lib/calculation/calculator'
import { listAnswers } from '@/lib/calculation/classes'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row, StepOutcome } from '@/lib/calculation/outcome'
import { text } from './pacemaker-code.text'

const NONE = { value: 'none', symbol: 'O' } as const
const ATRIUM = { value: 'atrium', symbol: 'A' } as const
const VENTRICLE = { value: 'ventricle', symbol: 'V' } as const
const DUAL = { value: 'dual', symbol: 'D' } as const
/** A manufacturers' designation, for positions I and II only. */
const SINGLE = { value: 'single', symbol: 'S' } as const
/** The code ends before this position. */
const OMITTED = { value: 'omitted' } as const

const inputs = {
	paced: { kind: 'choice', section: 'paced', options: [NONE, ATRIUM, VENTRICLE, DUAL, SINGLE] },
	sensed: { kind: 'choice', section: 'sensed', options: [NONE, ATRIUM, VENTRICLE, DUAL, SINGLE] },
	response: {
		kind: 'choice',
		section: 'response',
		options: [NONE, { value: 'triggered', symbol: 'T' }, { value: 'inhibited', symbol: 'I' }, DUAL],
	},
	rateModulation: {
		kind: 'choice',
		section: 'rateModulation',
		options: [OMITTED, NONE, { value: 'adaptive', symbol: 'R' }],
	},
	multisite: { kind: 'choice', section: 'multisite', options: [OMITTED, NONE, ATRIUM, VENTRICLE, DUAL] },
} as const satisfies Inputs

/** Position V has no value when position IV is omitted. */
type Positions = Omit<Values<typeof inputs>, 'multisite'> & Partial<Values<typeof inputs>>
type Step = StepOutcome<typeof text>

/** A dual response needs an atrial event that triggers a ventricular stimulus, and a chamber that is both paced and sensed. */
const DUAL_RESPONSE_MODES = ['VDD', 'DDD', 'DAD']

/** Band keys by the first three letters. Any other consistent code is `uncommon`. */
const MODE_BANDS: Readonly<Record<string, keyof typeof text.bands>> = {
	OOO: 'off',
	OAO: 'sensingOnly',
	OVO: 'sensingOnly',
	ODO: 'sensingOnly',
	OSO: 'sensingOnly',
	AOO: 'asynchronous',
	VOO: 'asynchronous',
	DOO: 'asynchronous',
	SOO: 'asynchronous',
	AAT: 'triggered',
	VVT: 'triggered',
	SST: 'triggered',
	DDT: 'triggered',
	AAI: 'aai',
	VVI: 'vvi',
	SSI: 'ssi',
	ADI: 'adi',
	VDI: 'vdi',
	VAT: 'vat',
	VDD: 'vdd',
	DVI: 'dvi',
	DDI: 'ddi',
	DDD: 'ddd',
}

/** Joins the first `letterCount` letters, or all of them. */
function formatCode(positions: Positions, letterCount?: number): string {
	return listAnswers(inputs, positions)
		.slice(0, letterCount)
		.map(({ symbol }) => symbol)
		.join('')
}

function createFinding(finding: keyof typeof text.terms, code: string): Step {
	return { finding, severity: 'neutral', rows: [{ term: 'code', symbol: code }] }
}

function decodePaced(positions: Positions): Step {
	return createFinding(`paced-${positions.paced}`, formatCode(positions, 1))
}

function decodeSensed(positions: Positions): Step {
	const { paced, sensed } = positions
	const chambers = [paced, sensed]
	if (chambers.includes('single') && !chambers.includes('none') && paced !== sensed)
		return { reason: 'singleWithNamedChamber' }
	return createFinding(`sensed-${sensed}`, formatCode(positions, 2))
}

function decodeResponse(positions: Positions): Step {
	const { paced, sensed, response } = positions
	const mode = formatCode(positions, 3)
	if (response !== 'none' && sensed === 'none') return { reason: 'responseWithoutSensing' }
	if (response !== 'none' && paced === 'none') return { reason: 'responseWithoutPacing' }
	if (response === 'none' && sensed !== 'none' && paced !== 'none')
		return { reason: 'sensingWithoutResponse' }
	if (response === 'dual' && !DUAL_RESPONSE_MODES.includes(mode)) return { reason: 'impossibleDualResponse' }
	return createFinding(`response-${response}`, mode)
}

function decodeRateModulation(positions: Positions): Step {
	const isAdaptive = positions.rateModulation === 'adaptive'
	if (isAdaptive && positions.paced === 'none') return { reason: 'rateModulationWithoutPacing' }
	return createFinding(isAdaptive ? 'rate-adaptive' : 'rate-none', formatCode(positions, 4))
}

function getMultisiteChamber({ multisite = 'omitted' }: Positions): 'none' | 'atrium' | 'ventricle' | 'dual' {
	return multisite === 'omitted' ? 'none' : multisite
}

function decodeMultisite(positions: Positions): Step {
	const { paced } = positions
	const chamber = getMultisiteChamber(positions)
	const isChamberPaced = paced === chamber || paced === 'dual' || (paced === 'single' && chamber !== 'dual')
	if (chamber !== 'none' && !isChamberPaced) return { reason: 'multisiteWithoutPacing' }
	return createFinding(`multisite-${chamber}`, formatCode(positions))
}

const steps = [
	{ section: 'paced', compute: decodePaced },
	{ section: 'sensed', compute: decodeSensed },
	{ section: 'response', compute: decodeResponse },
	{ section: 'rateModulation', compute: decodeRateModulation },
	{
		section: 'multisite',
		compute: decodeMultisite,
		isVisible: ({ rateModulation }) => rateModulation !== 'omitted',
	},
] satisfies WizardStep<Positions, typeof text>[]

/** Lists what positions IV and V add to the mode of the first three letters. */
function listFeatures(positions: Positions): Row<typeof text>[] {
	const features: Row<typeof text>[] = []
	const multisiteChamber = getMultisiteChamber(positions)
	if (positions.rateModulation === 'adaptive') features.push({ term: 'rate-adaptive' })
	if (multisiteChamber !== 'none') features.push({ term: `multisite-${multisiteChamber}` })
	return features
}

function decodeMode(positions: Positions): Outcome<typeof text> {
	const contradiction = steps.map(({ compute }) => compute(positions)).find((outcome) => 'reason' in outcome)
	if (contradiction) return contradiction
	return {
		value: formatCode(positions),
		labelKey: MODE_BANDS[formatCode(positions, 3)] ?? 'uncommon',
		breakdown: listAnswers(inputs, positions).filter(({ symbol }) => symbol !== undefined),
		secondaryValues: listFeatures(positions),
	}
}

export const pacemakerCode = defineCalculator({
	id: 'pacemaker-code',
	inputs,
	steps,
	compute: decodeMode,
	result: { kind: 'class', isUnordered: true },
	bands: [
		{ key: 'ddd', severity: 'neutral' },
		{ key: 'vvi', severity: 'neutral' },
		{ key: 'aai', severity: 'neutral' },
		{ key: 'ssi', severity: 'neutral' },
		{ key: 'ddi', severity: 'neutral' },
		{ key: 'vdd', severity: 'neutral' },
		{ key: 'dvi', severity: 'neutral' },
		{ key: 'vat', severity: 'neutral' },
		{ key: 'vdi', severity: 'neutral' },
		{ key: 'adi', severity: 'neutral' },
		{ key: 'triggered', severity: 'neutral' },
		{ key: 'asynchronous', severity: 'neutral' },
		{ key: 'sensingOnly', severity: 'neutral' },
		{ key: 'off', severity: 'neutral' },
		{ key: 'uncommon', severity: 'neutral' },
	],
	sources: [
		{
			citation:
				'Bernstein AD, et al. The revised NASPE/BPEG generic code for antibradycardia, adaptive-rate, and multisite pacing. Pacing Clin Electrophysiol. 2002;25(2):260-264.',
			doi: '10.1046/j.1460-9592.2002.00260.x',
		},
	],
	relatedIds: ['sgarbossa', 'qtc', 'nyha'],
	text,
})
