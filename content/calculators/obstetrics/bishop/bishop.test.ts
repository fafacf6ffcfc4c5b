import { runCalculator } from '@/test/run-calculator'
import { bishop } from './bishop'

// Expected values: Bishop 1964.
const MINIMUM_INPUTS = {
	dilation: 'closed',
	effacement: '0-30',
	station: 'minus-3',
	cervicalConsistency: 'firm',
	cervicalPosition: 'posterior',
}
const SIX_POINT_INPUTS = { dilation: '5-or-over', effacement: '80-or-over' }

const calculateScore = (inputs) => runCalculator(bishop, { ...MINIMUM_INPUTS, ...inputs })

test.each([
	['dilation', '1-2', 1],
	['dilation', '3-4', 2],
	['dilation', '5-or-over', 3],
	['effacement', '40-50', 1],
	['effacement', '60-70', 2],
	['effacement', '80-or-over', 3],
	['station', 'minus-2', 1],
	['station', 'minus-1-or-0', 2],
	['station', 'plus-1-or-plus-2', 3],
	['cervicalConsistency', 'medium', 1],
	['cervicalConsistency', 'soft', 2],
	['cervicalPosition', 'mid', 1],
	['cervicalPosition', 'anterior', 2],
])('scores %s %s as %d', (key, option, expected) => {
	expect(calculateScore({ [key]: option }).value).toBe(expected)
})

test.each([
	[0, 'unfavorable', {}],
	[6, 'unfavorable', SIX_POINT_INPUTS],
	[7, 'intermediate', { ...SIX_POINT_INPUTS, station: 'minus-2' }],
	[8, 'intermediate', { ...SIX_POINT_INPUTS, station: 'minus-1-or-0' }],
	[9, 'favorable', { ...SIX_POINT_INPUTS, station: 'plus-1-or-plus-2' }],
	[
		13,
		'favorable',
		{
			...SIX_POINT_INPUTS,
			station: 'plus-1-or-plus-2',
			cervicalConsistency: 'soft',
			cervicalPosition: 'anterior',
		},
	],
])('labels a total of %d as %s', (value, labelKey, inputs) => {
	expect(calculateScore(inputs)).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 13', () => {
	expect(bishop.result).toMatchObject({ min: 0, max: 13 })
})
