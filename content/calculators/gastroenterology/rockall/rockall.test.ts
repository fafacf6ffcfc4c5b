import { runCalculator } from '@/test/run-calculator'
import { rockall } from './rockall'

// Expected values: Rockall 1996.
const MINIMUM_INPUTS = {
	ageGroup: 'under-60',
	shock: 'none',
	comorbidity: 'none',
	diagnosis: 'mallory-weiss-or-no-lesion',
	stigmataOfRecentHemorrhage: 'none-or-dark-spot',
}
const MAXIMUM_CLINICAL_INPUTS = {
	ageGroup: '80-or-over',
	shock: 'hypotension',
	comorbidity: 'renal-failure-liver-failure-or-metastatic-cancer',
}

const calculateScore = (inputs) => runCalculator(rockall, { ...MINIMUM_INPUTS, ...inputs })

test.each([
	['ageGroup', '60-79', 1],
	['ageGroup', '80-or-over', 2],
	['shock', 'tachycardia', 1],
	['shock', 'hypotension', 2],
	['comorbidity', 'cardiac-or-other-major', 2],
	['comorbidity', 'renal-failure-liver-failure-or-metastatic-cancer', 3],
	['diagnosis', 'other', 1],
	['diagnosis', 'upper-gi-malignancy', 2],
	['stigmataOfRecentHemorrhage', 'blood-clot-or-vessel', 2],
])('scores %s %s as %d', (key, option, expected) => {
	expect(calculateScore({ [key]: option }).value).toBe(expected)
})

test('scores the maximum of 11', () => {
	const endoscopy = { diagnosis: 'upper-gi-malignancy', stigmataOfRecentHemorrhage: 'blood-clot-or-vessel' }
	expect(calculateScore({ ...MAXIMUM_CLINICAL_INPUTS, ...endoscopy }).value).toBe(11)
})

test('declares the range 0 to 11', () => {
	expect(rockall.result).toMatchObject({ min: 0, max: 11 })
})

test.each([
	[0, 'low', 'low', {}],
	[2, 'low', 'low', { shock: 'hypotension' }],
	[3, 'increased', 'high', { shock: 'hypotension', diagnosis: 'other' }],
	[7, 'increased', 'high', MAXIMUM_CLINICAL_INPUTS],
	[8, 'high', 'critical', { ...MAXIMUM_CLINICAL_INPUTS, diagnosis: 'other' }],
])('labels a total of %d as %s', (value, key, severity, inputs) => {
	expect(calculateScore(inputs)).toMatchObject({ value, band: { key, severity } })
})
