import { runCalculator } from '@/test/run-calculator'
import { cha2ds2Vasc } from './cha2ds2-vasc'

// Expected values: Lip 2010.
const calculateScore = (inputs) =>
	runCalculator(cha2ds2Vasc, { ageGroup: 'under-65', sex: 'male', ...inputs })

test('scores the minimum of 0 for a man under 65 without risk factors', () => {
	expect(calculateScore({})).toMatchObject({ value: 0, labelKey: 'low' })
})

test('scores the maximum of 9 with every item', () => {
	const result = calculateScore({
		heartFailure: true,
		hypertension: true,
		ageGroup: '75-or-over',
		diabetes: true,
		strokeTiaOrThromboembolism: true,
		vascularDisease: true,
		sex: 'female',
	})
	expect(result).toMatchObject({ value: 9, labelKey: 'high' })
})

test('declares the range 0 to 9', () => {
	expect(cha2ds2Vasc.result).toMatchObject({ min: 0, max: 9 })
})

test.each([
	[{ heartFailure: true }, 1, 'intermediate'],
	[{ hypertension: true }, 1, 'intermediate'],
	[{ ageGroup: '65-74' }, 1, 'intermediate'],
	[{ ageGroup: '75-or-over' }, 2, 'high'],
	[{ diabetes: true }, 1, 'intermediate'],
	[{ strokeTiaOrThromboembolism: true }, 2, 'high'],
	[{ vascularDisease: true }, 1, 'intermediate'],
	[{ sex: 'female' }, 1, 'intermediate'],
])('scores %j as %d, %s risk', (inputs, value, labelKey) => {
	expect(calculateScore(inputs)).toMatchObject({ value, labelKey })
})

test('alerts when female sex is the only item that scores', () => {
	expect(calculateScore({ sex: 'female' }).alerts).toEqual(['sexOnly'])
})

test.each(['female', 'male'])('has no alert for a %s patient with another risk factor', (sex) => {
	expect(calculateScore({ sex, diabetes: true }).alerts).toEqual([])
})
