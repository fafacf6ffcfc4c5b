import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './nihss.text'

const compactChoice = { kind: 'choice', isCompact: true } as const

const untestableOption = { value: 'untestable', symbol: 'UN', points: 0 } as const

const twoTaskInput = {
	...compactChoice,
	section: 'consciousness',
	options: [
		{ value: 'both-correct', symbol: '0', points: 0 },
		{ value: 'one-correct', symbol: '1', points: 1 },
		{ value: 'neither-correct', symbol: '2', points: 2 },
	],
} as const

const limbMotorInput = {
	...compactChoice,
	section: 'limbs',
	options: [
		{ value: 'no-drift', symbol: '0', points: 0 },
		{ value: 'drift', symbol: '1', points: 1 },
		{ value: 'some-effort-against-gravity', symbol: '2', points: 2 },
		{ value: 'no-effort-against-gravity', symbol: '3', points: 3 },
		{ value: 'no-movement', symbol: '4', points: 4 },
		untestableOption,
	],
} as const

const inputs = {
	levelOfConsciousness: {
		...compactChoice,
		section: 'consciousness',
		options: [
			{ value: 'alert', symbol: '0', points: 0 },
			{ value: 'drowsy', symbol: '1', points: 1 },
			{ value: 'obtunded', symbol: '2', points: 2 },
			{ value: 'unresponsive', symbol: '3', points: 3 },
		],
	},
	consciousnessQuestions: twoTaskInput,
	consciousnessCommands: twoTaskInput,
	bestGaze: {
		...compactChoice,
		section: 'eyesAndFace',
		options: [
			{ value: 'normal', symbol: '0', points: 0 },
			{ value: 'partial-gaze-palsy', symbol: '1', points: 1 },
			{ value: 'forced-deviation', symbol: '2', points: 2 },
		],
	},
	visualFields: {
		...compactChoice,
		section: 'eyesAndFace',
		options: [
			{ value: 'no-loss', symbol: '0', points: 0 },
			{ value: 'partial-hemianopia', symbol: '1', points: 1 },
			{ value: 'complete-hemianopia', symbol: '2', points: 2 },
			{ value: 'bilateral-hemianopia', symbol: '3', points: 3 },
		],
	},
	facialPalsy: {
		...compactChoice,
		section: 'eyesAndFace',
		options: [
			{ value: 'normal', symbol: '0', points: 0 },
			{ value: 'minor', symbol: '1', points: 1 },
			{ value: 'partial', symbol: '2', points: 2 },
			{ value: 'complete', symbol: '3', points: 3 },
		],
	},
	leftArmMotor: limbMotorInput,
	rightArmMotor: limbMotorInput,
	leftLegMotor: limbMotorInput,
	rightLegMotor: limbMotorInput,
	limbAtaxia: {
		...compactChoice,
		section: 'limbs',
		options: [
			{ value: 'absent', symbol: '0', points: 0 },
			{ value: 'one-limb', symbol: '1', points: 1 },
			{ value: 'two-limbs', symbol: '2', points: 2 },
			untestableOption,
		],
	},
	sensory: {
		...compactChoice,
		section: 'limbs',
		options: [
			{ value: 'normal', symbol: '0', points: 0 },
			{ value: 'mild-to-moderate-loss', symbol: '1', points: 1 },
			{ value: 'severe-to-total-loss', symbol: '2', points: 2 },
		],
	},
	bestLanguage: {
		...compactChoice,
		section: 'speechAndAttention',
		options: [
			{ value: 'no-aphasia', symbol: '0', points: 0 },
			{ value: 'mild-to-moderate-aphasia', symbol: '1', points: 1 },
			{ value: 'severe-aphasia', symbol: '2', points: 2 },
			{ value: 'mute-or-global-aphasia', symbol: '3', points: 3 },
		],
	},
	dysarthria: {
		...compactChoice,
		section: 'speechAndAttention',
		options: [
			{ value: 'normal', symbol: '0', points: 0 },
			{ value: 'mild-to-moderate', symbol: '1', points: 1 },
			{ value: 'severe', symbol: '2', points: 2 },
			untestableOption,
		],
	},
	extinctionAndInattention: {
		...compactChoice,
		section: 'speechAndAttention',
		options: [
			{ value: 'none', symbol: '0', points: 0 },
			{ value: 'one-modality', symbol: '1', points: 1 },
			{ value: 'profound', symbol: '2', points: 2 },
		],
	},
} as const satisfies Inputs

function computeNihss(values: Values<typeof inputs>): Outcome<typeof text> {
	const hasUntestableItem = Object.values(values).includes(untestableOption.value)
	return { ...sumPoints(inputs, values), alerts: hasUntestableItem ? ['untestableItem'] : [] }
}

export const nihss = defineCalculator({
	id: 'nihss',
	inputs,
	compute: computeNihss,
	result: { kind: 'points', min: 0, max: 42 },
	bands: [
		{ key: 'none', severity: 'low' },
		{ key: 'minor', from: 1, severity: 'moderate' },
		{ key: 'moderate', from: 5, severity: 'high' },
		{ key: 'moderate-to-severe', from: 16, severity: 'critical' },
		{ key: 'severe', from: 21, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Brott T, et al. Measurements of acute cerebral infarction: a clinical examination scale. Stroke. 1989;20(7):864-870.',
			doi: '10.1161/01.STR.20.7.864',
		},
		{
			citation:
				'Lyden P, et al. Improved reliability of the NIH Stroke Scale using video training. Stroke. 1994;25(11):2220-2226.',
		},
	],
	relatedIds: ['modified-rankin', 'abcd2', 'ich-score', 'gcs'],
	text,
})
