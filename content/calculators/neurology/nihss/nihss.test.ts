import { findRow, runCalculator } from '@/test/run-calculator'
import { nihss } from './nihss'

// Expected values: the NINDS form (Lyden 1994). The index of an option is its points.
const TASK_OPTIONS = ['both-correct', 'one-correct', 'neither-correct']
const LIMB_OPTIONS = [
	'no-drift',
	'drift',
	'some-effort-against-gravity',
	'no-effort-against-gravity',
	'no-movement',
]
const ITEMS = Object.entries({
	levelOfConsciousness: ['alert', 'drowsy', 'obtunded', 'unresponsive'],
	consciousnessQuestions: TASK_OPTIONS,
	consciousnessCommands: TASK_OPTIONS,
	bestGaze: ['normal', 'partial-gaze-palsy', 'forced-deviation'],
	visualFields: ['no-loss', 'partial-hemianopia', 'complete-hemianopia', 'bilateral-hemianopia'],
	facialPalsy: ['normal', 'minor', 'partial', 'complete'],
	leftArmMotor: LIMB_OPTIONS,
	rightArmMotor: LIMB_OPTIONS,
	leftLegMotor: LIMB_OPTIONS,
	rightLegMotor: LIMB_OPTIONS,
	limbAtaxia: ['absent', 'one-limb', 'two-limbs'],
	sensory: ['normal', 'mild-to-moderate-loss', 'severe-to-total-loss'],
	bestLanguage: ['no-aphasia', 'mild-to-moderate-aphasia', 'severe-aphasia', 'mute-or-global-aphasia'],
	dysarthria: ['normal', 'mild-to-moderate', 'severe'],
	extinctionAndInattention: ['none', 'one-modality', 'profound'],
})
const NORMAL = Object.fromEntries(ITEMS.map(([key, options]) => [key, options[0]]))
const MAXIMUM = Object.fromEntries(ITEMS.map(([key, options]) => [key, options.at(-1)]))
const LEFT_HEMISPHERE_SYNDROME = {
	consciousnessQuestions: 'neither-correct',
	consciousnessCommands: 'neither-correct',
	rightArmMotor: 'no-movement',
	rightLegMotor: 'no-movement',
	bestLanguage: 'mute-or-global-aphasia',
}

const calculateScore = (findings) => runCalculator(nihss, { ...NORMAL, ...findings })

test('declares the range 0 to 42', () => {
	expect(nihss.result).toMatchObject({ min: 0, max: 42 })
})

describe.each(ITEMS)('%s', (key, options) => {
	test.each([...options.entries()])('scores %d for "%s"', (points, option) => {
		expect(findRow(calculateScore({ [key]: option }), key).points).toBe(points)
	})

	test('shows the points of each testable option as its symbol', () => {
		expect(nihss.inputs[key].options.slice(0, options.length)).toMatchObject(
			options.map((value, points) => ({ value, symbol: String(points) })),
		)
	})
})

test.each([
	[0, 'none', {}],
	[1, 'minor', { facialPalsy: 'minor' }],
	[4, 'minor', { rightArmMotor: 'no-movement' }],
	[5, 'moderate', { rightArmMotor: 'no-movement', facialPalsy: 'minor' }],
	[15, 'moderate', LEFT_HEMISPHERE_SYNDROME],
	[16, 'moderate-to-severe', { ...LEFT_HEMISPHERE_SYNDROME, facialPalsy: 'minor' }],
	[20, 'moderate-to-severe', { ...LEFT_HEMISPHERE_SYNDROME, facialPalsy: 'complete', dysarthria: 'severe' }],
	[21, 'severe', { ...LEFT_HEMISPHERE_SYNDROME, leftArmMotor: 'no-movement', dysarthria: 'severe' }],
	[42, 'severe', MAXIMUM],
])('labels a total of %d as %s', (value, labelKey, findings) => {
	expect(calculateScore(findings)).toMatchObject({ value, labelKey })
})

describe.each(['leftArmMotor', 'rightArmMotor', 'leftLegMotor', 'rightLegMotor', 'limbAtaxia', 'dysarthria'])(
	'untestable %s',
	(key) => {
		test('adds 0', () => {
			expect(calculateScore({ [key]: 'untestable' }).value).toBe(0)
		})

		test('raises an alert', () => {
			expect(calculateScore({ [key]: 'untestable' }).alerts).toEqual(['untestableItem'])
		})
	},
)

test('raises no alert when every item was tested', () => {
	expect(calculateScore(MAXIMUM).alerts).toEqual([])
})

test('shows the untestable option as UN', () => {
	expect(nihss.inputs.dysarthria.options.map(({ symbol }) => symbol)).toEqual(['0', '1', '2', 'UN'])
})
