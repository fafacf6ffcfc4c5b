import { defineQuantity } from '@/lib/units/quantity'

export const insulin = defineQuantity({
	id: 'insulin',
	name: { en: 'Insulin', de: 'Insulin', ar: 'الإنسولين' },
	units: [
		{ id: 'pmol/L', factor: 1, decimals: 0 },
		{ id: 'uIU/mL', label: 'µIU/mL', factor: 6, decimals: 1 },
	],
	usUnit: 'uIU/mL',
	min: 1,
	max: 6000,
})

export const cortisol = defineQuantity({
	id: 'cortisol',
	name: { en: 'Cortisol', de: 'Cortisol', ar: 'الكورتيزول' },
	units: [
		{ id: 'nmol/L', factor: 1, decimals: 0 },
		{ id: 'ug/dL', label: 'µg/dL', factor: 27.59, decimals: 1 },
	],
	usUnit: 'ug/dL',
	min: 1,
	max: 10000,
})

export const freeThyroxine = defineQuantity({
	id: 'freeThyroxine',
	name: { en: 'Free thyroxine (fT4)', de: 'Freies Thyroxin (fT4)', ar: 'الثيروكسين الحر (fT4)' },
	units: [
		{ id: 'pmol/L', factor: 1, decimals: 1 },
		{ id: 'ng/dL', factor: 12.87, decimals: 2 },
	],
	usUnit: 'ng/dL',
	min: 0.1,
	max: 300,
})

export const testosterone = defineQuantity({
	id: 'testosterone',
	name: { en: 'Testosterone', de: 'Testosteron', ar: 'التستوستيرون' },
	units: [
		{ id: 'nmol/L', factor: 1, decimals: 2 },
		{ id: 'ng/dL', factor: 0.0347, decimals: 0 },
	],
	usUnit: 'ng/dL',
	min: 0.01,
	max: 200,
})

export const estradiol = defineQuantity({
	id: 'estradiol',
	name: { en: 'Oestradiol', de: 'Östradiol', ar: 'الإستراديول' },
	units: [
		{ id: 'pmol/L', factor: 1, decimals: 0 },
		{ id: 'pg/mL', factor: 3.671, decimals: 1 },
	],
	usUnit: 'pg/mL',
	min: 1,
	max: 200000,
})

export const vitaminD = defineQuantity({
	id: 'vitaminD',
	name: { en: 'Vitamin D (25-OH)', de: 'Vitamin D (25-OH)', ar: 'فيتامين د (25-OH)' },
	units: [
		{ id: 'nmol/L', factor: 1, decimals: 1 },
		{ id: 'ng/mL', factor: 2.496, decimals: 1 },
	],
	usUnit: 'ng/mL',
	min: 1,
	max: 4000,
})

export const vitaminB12 = defineQuantity({
	id: 'vitaminB12',
	name: { en: 'Vitamin B12', de: 'Vitamin B12', ar: 'فيتامين B12' },
	units: [
		{ id: 'pmol/L', factor: 1, decimals: 0 },
		{ id: 'pg/mL', factor: 0.7378, decimals: 0 },
	],
	usUnit: 'pg/mL',
	min: 1,
	max: 20000,
})

export const folate = defineQuantity({
	id: 'folate',
	name: { en: 'Folate', de: 'Folsäure', ar: 'الفولات' },
	units: [
		{ id: 'nmol/L', factor: 1, decimals: 1 },
		{ id: 'ng/mL', factor: 2.266, decimals: 1 },
	],
	usUnit: 'ng/mL',
	min: 0.1,
	max: 500,
})
