import { defineQuantity } from '@/lib/units/quantity'

export const fetalLength = defineQuantity({
	id: 'fetalLength',
	name: { en: 'Fetal measurement', de: 'Fetales Maß', ar: 'قياس جنيني' },
	units: [
		{ id: 'mm', factor: 1, decimals: 1 },
		{ id: 'cm', factor: 10, decimals: 2 },
	],
	min: 2,
	max: 500,
})
