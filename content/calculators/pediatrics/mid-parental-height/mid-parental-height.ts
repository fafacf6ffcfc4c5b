import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { formatFormula } from '@/lib/numbers/format'
import { sexInput } from '../../common-inputs'
import { text } from './mid-parental-height.text'

const SEX_ADJUSTMENT_CM = { female: -6.5, male: 6.5 }
const TARGET_MARGIN_CM = 8.5

/** `min` also refuses a height in inches that is typed as centimeters. */
const parentHeightInput = { kind: 'number', quantity: quantities.height, min: 90 } as const

const inputs = {
	sex: sexInput,
	motherHeight: parentHeightInput,
	fatherHeight: parentHeightInput,
} as const satisfies Inputs

function computeTargetHeight({
	sex,
	motherHeight,
	fatherHeight,
}: Values<typeof inputs>): Outcome<typeof text> {
	const parentalMean = (motherHeight + fatherHeight) / 2
	const targetHeight = parentalMean + SEX_ADJUSTMENT_CM[sex]

	return {
		value: targetHeight,
		breakdown: [
			{
				term: 'parentalMean',
				formula: formatFormula`(${motherHeight} cm + ${fatherHeight} cm) ÷ 2`,
				amount: parentalMean,
				quantity: quantities.height,
			},
			{ input: 'sex', amount: SEX_ADJUSTMENT_CM[sex], quantity: quantities.height, note: 'sexAdjustment' },
		],
		secondaryValues: [
			{ term: 'lowerLimit', amount: targetHeight - TARGET_MARGIN_CM, quantity: quantities.height },
			{ term: 'upperLimit', amount: targetHeight + TARGET_MARGIN_CM, quantity: quantities.height },
		],
	}
}

export const midParentalHeight = defineCalculator({
	id: 'mid-parental-height',
	inputs,
	compute: computeTargetHeight,
	result: { kind: 'number', quantity: quantities.height },
	bands: [{ key: 'target', severity: 'neutral' }],
	sources: [
		{
			citation:
				"Tanner JM, et al. Standards for children's height at ages 2-9 years allowing for heights of parents. Arch Dis Child. 1970;45(244):755-762.",
			doi: '10.1136/adc.45.244.755',
		},
	],
	relatedIds: ['body-surface-area', 'bedside-schwartz'],
	text,
})
