import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAtMost } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { defineQuantity } from '@/lib/units/quantity'
import { sexInput } from '../../common-inputs'
import { isCriticalValue } from '../critical-values'
import { text } from './free-water-deficit.text'

/** In mmol/L. */
const NORMAL_SODIUM = 140
/** Total body water as a fraction of weight. */
const WATER_FRACTIONS = {
	child: { female: 0.6, male: 0.6 },
	adult: { female: 0.5, male: 0.6 },
	elderly: { female: 0.45, male: 0.5 },
}

const waterVolume = defineQuantity({
	id: 'waterVolume',
	name: text.name,
	units: [{ id: 'L', factor: 1, decimals: 1 }],
	min: 0,
	max: 400,
})

const inputs = {
	sodium: { kind: 'number', quantity: quantities.sodium },
	weight: { kind: 'number', quantity: quantities.weight },
	ageGroup: { kind: 'choice', options: [{ value: 'child' }, { value: 'adult' }, { value: 'elderly' }] },
	sex: sexInput,
} as const satisfies Inputs

function computeDeficit({ sodium, weight, ageGroup, sex }: Values<typeof inputs>): Outcome<typeof text> {
	if (isAtMost(sodium, NORMAL_SODIUM)) return { reason: 'sodiumNotRaised' }

	const waterFraction = WATER_FRACTIONS[ageGroup][sex]
	const bodyWater = waterFraction * weight
	const sodiumExcess = sodium / NORMAL_SODIUM - 1
	return {
		value: bodyWater * sodiumExcess,
		alerts: isCriticalValue('sodium', sodium) ? ['criticalSodium'] : [],
		breakdown: [
			{
				term: 'bodyWater',
				formula: formatFormula`${waterFraction} × ${weight} kg`,
				amount: bodyWater,
				quantity: waterVolume,
			},
			{ input: 'sodium', formula: formatFormula`${sodium} ÷ ${NORMAL_SODIUM} − 1`, factor: sodiumExcess },
		],
	}
}

export const freeWaterDeficit = defineCalculator({
	id: 'free-water-deficit',
	inputs,
	compute: computeDeficit,
	result: { kind: 'number', quantity: waterVolume, decimals: 2 },
	bands: [{ key: 'estimate', severity: 'neutral' }],
	sources: [
		{
			citation: 'Adrogué HJ, Madias NE. Hypernatremia. N Engl J Med. 2000;342(20):1493-1499.',
			doi: '10.1056/NEJM200005183422006',
		},
	],
	relatedIds: ['corrected-sodium', 'serum-osmolality'],
	text,
})
