import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAtLeast, isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { ADULT_AGE } from '../../common-inputs'
import { text } from './fib-4.text'

const MIN_RELIABLE_AGE = 35
const RAISED_CUTOFF_AGE = 65
const STEATOTIC_UPPER_CUTOFF = 2.67

const inputs = {
	age: { kind: 'number', quantity: quantities.age },
	ast: { kind: 'number', quantity: quantities.enzymeActivity },
	alt: { kind: 'number', quantity: quantities.enzymeActivity },
	plateletCount: { kind: 'number', quantity: quantities.plateletCount },
	steatoticLiverDisease: { kind: 'boolean' },
} as const satisfies Inputs

function selectBandGroup({
	age,
	steatoticLiverDisease,
}: Values<typeof inputs>): keyof typeof text.bandGroups {
	if (!steatoticLiverDisease) return 'sterling'
	return isAtLeast(age, RAISED_CUTOFF_AGE) ? 'steatotic65OrOver' : 'steatoticUnder65'
}

function computeFib4(values: Values<typeof inputs>): Outcome<typeof text> {
	const { age, ast, alt, plateletCount } = values
	if (isBelow(age, ADULT_AGE)) return { reason: 'child' }

	const numerator = age * ast
	const denominator = plateletCount * Math.sqrt(alt)
	return {
		value: numerator / denominator,
		bandGroup: selectBandGroup(values),
		breakdown: [
			{ term: 'numerator', formula: formatFormula`${age} × ${ast} U/L`, amount: numerator },
			{
				term: 'denominator',
				formula: formatFormula`${plateletCount} ×10⁹/L × √(${alt} U/L)`,
				amount: denominator,
			},
		],
		alerts: isBelow(age, MIN_RELIABLE_AGE) ? ['youngAdult'] : [],
	}
}

export const fib4 = defineCalculator({
	id: 'fib-4',
	inputs,
	compute: computeFib4,
	result: { kind: 'number', quantity: quantities.ratio },
	bands: [
		{ group: 'sterling', key: 'low', severity: 'low' },
		{ group: 'sterling', key: 'indeterminate', from: 1.45, severity: 'moderate' },
		{ group: 'sterling', key: 'high', above: 3.25, severity: 'high' },
		{ group: 'steatoticUnder65', key: 'steatoticLow', severity: 'low' },
		{ group: 'steatoticUnder65', key: 'indeterminate', from: 1.3, severity: 'moderate' },
		{ group: 'steatoticUnder65', key: 'steatoticHigh', above: STEATOTIC_UPPER_CUTOFF, severity: 'high' },
		{ group: 'steatotic65OrOver', key: 'steatoticLow', severity: 'low' },
		{ group: 'steatotic65OrOver', key: 'indeterminate', from: 2, severity: 'moderate' },
		{ group: 'steatotic65OrOver', key: 'steatoticHigh', above: STEATOTIC_UPPER_CUTOFF, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Sterling RK, et al. Development of a simple noninvasive index to predict significant fibrosis in patients with HIV/HCV coinfection. Hepatology. 2006;43(6):1317-1325.',
			doi: '10.1002/hep.21178',
		},
		{
			citation:
				'McPherson S, et al. Age as a confounding factor for the accurate non-invasive diagnosis of advanced NAFLD fibrosis. Am J Gastroenterol. 2017;112(5):740-751.',
			doi: '10.1038/ajg.2016.453',
		},
	],
	relatedIds: ['apri', 'child-pugh', 'bmi'],
	text,
})
