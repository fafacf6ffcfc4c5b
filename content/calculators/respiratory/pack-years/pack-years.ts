import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { formatFormula } from '@/lib/numbers/format'
import { defineQuantity } from '@/lib/units/quantity'
import { text, unitLabels } from './pack-years.text'

const CIGARETTES_PER_PACK = 20

const dailyCigarettes = defineQuantity({
	id: 'dailyCigarettes',
	name: text.inputs.cigarettesPerDay.label,
	units: [{ id: '/day', label: unitLabels.perDay, factor: 1, decimals: 1 }],
	min: 0,
	max: 200,
})

const smokingExposure = defineQuantity({
	id: 'smokingExposure',
	name: text.name,
	units: [{ id: 'pack-years', label: unitLabels.packYears, factor: 1, decimals: 1 }],
	min: 0,
	max: 1000,
})

const inputs = {
	cigarettesPerDay: { kind: 'number', quantity: dailyCigarettes },
	yearsSmoked: { kind: 'number', quantity: quantities.age, max: 100 },
} as const satisfies Inputs

function computePackYears({ cigarettesPerDay, yearsSmoked }: Values<typeof inputs>): Outcome<typeof text> {
	const packsPerDay = cigarettesPerDay / CIGARETTES_PER_PACK
	return {
		value: packsPerDay * yearsSmoked,
		breakdown: [
			{
				term: 'packsPerDay',
				formula: formatFormula`${cigarettesPerDay} ÷ ${CIGARETTES_PER_PACK}`,
				amount: packsPerDay,
			},
			{ input: 'yearsSmoked', factor: yearsSmoked },
		],
	}
}

export const packYears = defineCalculator({
	id: 'pack-years',
	inputs,
	compute: computePackYears,
	result: { kind: 'number', quantity: smokingExposure },
	bands: [{ key: 'exposure', severity: 'neutral' }],
	sources: [
		{
			citation:
				'National Cancer Institute. Pack year. In: NCI Dictionary of Cancer Terms. https://www.cancer.gov/publications/dictionaries/cancer-terms/def/pack-year',
		},
	],
	relatedIds: ['gold-copd', 'mmrc', 'score2'],
	text,
})
