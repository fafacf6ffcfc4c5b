import { runCalculator, runSteps } from '@/test/run-calculator'
import { pacemakerCode } from './pacemaker-code'

const OPTION_VALUES = {
	O: 'none',
	A: 'atrium',
	V: 'ventricle',
	D: 'dual',
	S: 'single',
	T: 'triggered',
	I: 'inhibited',
	R: 'adaptive',
}
const POSITIONS = ['paced', 'sensed', 'response', 'rateModulation', 'multisite']

const parseCode = (code) =>
	Object.fromEntries(POSITIONS.map((key, index) => [key, OPTION_VALUES[code[index]] ?? 'omitted']))
const calculateSummary = (code) => runCalculator(pacemakerCode, parseCode(code))
const calculateSteps = (code) => runSteps(pacemakerCode, parseCode(code))

// Expected values: the decoded examples of NICE TA88, appendix D (DDD, AAI),
// and of the AMA Manual of Style, 10th edition, section 15.3.7 (DDDR).
test.each([
	['DDD', ['paced-dual', 'sensed-dual', 'response-dual', 'rate-none']],
	['AAI', ['paced-atrium', 'sensed-atrium', 'response-inhibited', 'rate-none']],
	['DDDR', ['paced-dual', 'sensed-dual', 'response-dual', 'rate-adaptive', 'multisite-none']],
])('decodes the published example %s as %j', (code, expected) => {
	expect(Object.values(calculateSteps(code)).map(({ finding }) => finding)).toEqual(expected)
})

// Expected values: position V in the letter table of Bernstein 2002, as reprinted in both sources above.
test.each([
	['DDDRA', 'multisite-atrium'],
	['DDDRV', 'multisite-ventricle'],
	['DDDRD', 'multisite-dual'],
])('reads the fifth letter of %s as %s', (code, expected) => {
	expect(calculateSteps(code).multisite.finding).toBe(expected)
})

// Expected values from here on: derived from the letter table, which neither groups nor rejects codes.
describe.each([
	['off', ['OOO', 'OOOOO']],
	['sensingOnly', ['OAO', 'OVO', 'ODO', 'OSO']],
	['asynchronous', ['AOO', 'VOO', 'DOO', 'SOO', 'VOOO', 'VOOR']],
	['triggered', ['AAT', 'VVT', 'SST', 'DDT', 'AATOA']],
	['aai', ['AAI', 'AAIR', 'AAIOO']],
	['vvi', ['VVI', 'VVIR', 'VVIRV']],
	['ssi', ['SSI', 'SSIR', 'SSIRA', 'SSIRV']],
	['adi', ['ADI']],
	['vdi', ['VDI']],
	['vat', ['VAT']],
	['vdd', ['VDD']],
	['dvi', ['DVI']],
	['ddi', ['DDI', 'DDIR']],
	['ddd', ['DDD', 'DDDR', 'DDDRA', 'DDDOV', 'DDDRD']],
	['uncommon', ['DAD', 'AVI', 'VDT']],
])('mode %s', (labelKey, codes) => {
	test.each(codes)('includes %s', (code) => {
		expect(calculateSummary(code)).toMatchObject({ value: code, labelKey })
	})
})

describe.each([
	['SVI', 'sensed', 'singleWithNamedChamber'],
	['DSI', 'sensed', 'singleWithNamedChamber'],
	['VOI', 'response', 'responseWithoutSensing'],
	['DOD', 'response', 'responseWithoutSensing'],
	['OVT', 'response', 'responseWithoutPacing'],
	['VVO', 'response', 'sensingWithoutResponse'],
	['VVD', 'response', 'impossibleDualResponse'],
	['AAD', 'response', 'impossibleDualResponse'],
	['ADD', 'response', 'impossibleDualResponse'],
	['VAD', 'response', 'impossibleDualResponse'],
	['DVD', 'response', 'impossibleDualResponse'],
	['ODOR', 'rateModulation', 'rateModulationWithoutPacing'],
	['AAIRV', 'multisite', 'multisiteWithoutPacing'],
	['VVIOA', 'multisite', 'multisiteWithoutPacing'],
	['VDDOD', 'multisite', 'multisiteWithoutPacing'],
	['SSIRD', 'multisite', 'multisiteWithoutPacing'],
	['OOOOV', 'multisite', 'multisiteWithoutPacing'],
])('contradictory code %s', (code, section, reason) => {
	test(`stops at step ${section}`, () => {
		expect(calculateSteps(code)[section]).toEqual({ status: 'not-computable', reason })
	})

	test('has the same reason in the summary', () => {
		expect(calculateSummary(code).reason).toBe(reason)
	})
})

test.each([
	['paced', 'paced-ventricle', 'V'],
	['sensed', 'sensed-dual', 'VD'],
	['response', 'response-inhibited', 'VDI'],
	['rateModulation', 'rate-adaptive', 'VDIR'],
	['multisite', 'multisite-ventricle', 'VDIRV'],
])('step %s gives finding %s and code %s', (section, finding, symbol) => {
	expect(calculateSteps('VDIRV')[section]).toEqual({
		status: 'computed',
		severity: 'neutral',
		finding,
		rows: [{ term: 'code', symbol }],
	})
})

test.each([
	['DDD', 'rateModulation', 'rate-none'],
	['DDDO', 'rateModulation', 'rate-none'],
	['DDDR', 'multisite', 'multisite-none'],
	['DDDRO', 'multisite', 'multisite-none'],
])('in %s reads position %s as %s', (code, section, expected) => {
	expect(calculateSteps(code)[section].finding).toBe(expected)
})

test('does not ask for a fifth letter when the code has no fourth', () => {
	expect(calculateSteps('DDD')).not.toHaveProperty('multisite')
})

test('lists one row for each letter', () => {
	expect(calculateSummary('VDI').breakdown).toEqual([
		{ input: 'paced', symbol: 'V' },
		{ input: 'sensed', symbol: 'D' },
		{ input: 'response', symbol: 'I' },
	])
})

test.each([
	['DDD', []],
	['DDDOO', []],
	['DDDR', ['rate-adaptive']],
	['DDDOV', ['multisite-ventricle']],
	['DDDRA', ['rate-adaptive', 'multisite-atrium']],
])('for %s reports the features %j', (code, expected) => {
	expect(calculateSummary(code).secondaryValues.map(({ term }) => term)).toEqual(expected)
})

test('does not rank the modes', () => {
	expect(pacemakerCode.result.isUnordered).toBe(true)
})
