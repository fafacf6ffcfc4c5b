import { defineQuantity } from '@/lib/units/quantity'

export const sodium = defineQuantity({
	id: 'sodium',
	name: { en: 'Sodium', de: 'Natrium', ar: 'الصوديوم' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 0 },
		{ id: 'mEq/L', factor: 1, decimals: 0 },
	],
	usUnit: 'mEq/L',
	min: 80,
	max: 260,
})

export const potassium = defineQuantity({
	id: 'potassium',
	name: { en: 'Potassium', de: 'Kalium', ar: 'البوتاسيوم' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 1 },
		{ id: 'mEq/L', factor: 1, decimals: 1 },
	],
	usUnit: 'mEq/L',
	min: 0.8,
	max: 15,
})

export const chloride = defineQuantity({
	id: 'chloride',
	name: { en: 'Chloride', de: 'Chlorid', ar: 'الكلوريد' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 0 },
		{ id: 'mEq/L', factor: 1, decimals: 0 },
	],
	usUnit: 'mEq/L',
	min: 40,
	max: 250,
})

export const bicarbonate = defineQuantity({
	id: 'bicarbonate',
	name: { en: 'Bicarbonate', de: 'Bikarbonat', ar: 'البيكربونات' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 1 },
		{ id: 'mEq/L', factor: 1, decimals: 1 },
	],
	usUnit: 'mEq/L',
	min: 1,
	max: 90,
})

export const anionGap = defineQuantity({
	id: 'anionGap',
	name: { en: 'Anion gap', de: 'Anionenlücke', ar: 'الفجوة الأنيونية' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 1 },
		{ id: 'mEq/L', factor: 1, decimals: 1 },
	],
	usUnit: 'mEq/L',
	min: -60,
	max: 80,
})

export const urineSodium = defineQuantity({
	id: 'urineSodium',
	name: { en: 'Urine sodium', de: 'Natrium im Urin', ar: 'صوديوم البول' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 0 },
		{ id: 'mEq/L', factor: 1, decimals: 0 },
	],
	usUnit: 'mEq/L',
	min: 1,
	max: 400,
})

export const calcium = defineQuantity({
	id: 'calcium',
	name: { en: 'Calcium', de: 'Calcium', ar: 'الكالسيوم' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 2 },
		{ id: 'mg/dL', factor: 0.2495, decimals: 1 },
	],
	usUnit: 'mg/dL',
	min: 0.4,
	max: 7,
	commonRange: { min: 1, max: 4.5 },
})

export const magnesium = defineQuantity({
	id: 'magnesium',
	name: { en: 'Magnesium', de: 'Magnesium', ar: 'المغنيسيوم' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 2 },
		{ id: 'mg/dL', factor: 0.4114, decimals: 2 },
		{ id: 'mEq/L', factor: 0.5, decimals: 2 },
	],
	usUnit: 'mg/dL',
	min: 0.05,
	max: 15,
})

export const phosphate = defineQuantity({
	id: 'phosphate',
	name: { en: 'Phosphate (as phosphorus)', de: 'Phosphat (als Phosphor)', ar: 'الفوسفات (الفوسفور)' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 2 },
		{ id: 'mg/dL', factor: 0.3229, decimals: 1 },
	],
	usUnit: 'mg/dL',
	min: 0.03,
	max: 20,
})

export const osmolality = defineQuantity({
	id: 'osmolality',
	name: { en: 'Osmolality', de: 'Osmolalität', ar: 'الأسمولالية' },
	units: [{ id: 'mOsm/kg', factor: 1, decimals: 0 }],
	min: 150,
	max: 800,
})

export const ph = defineQuantity({
	id: 'ph',
	name: { en: 'pH', de: 'pH-Wert', ar: 'درجة الحموضة pH' },
	units: [{ id: '1', label: '', factor: 1, decimals: 2 }],
	min: 6.2,
	max: 8,
})

/**
 * Uses the clinical 7.5 mmHg per kPa (exactly 7.5006), so that the published pairs are equal:
 * 6, 8 and 40 kPa are 45, 60 and 300 mmHg.
 */
export const gasPressure = defineQuantity({
	id: 'gasPressure',
	name: {
		en: 'Blood gas pressure (pO₂, pCO₂)',
		de: 'Partialdruck (pO₂, pCO₂)',
		ar: 'ضغط غازات الدم (pO₂, pCO₂)',
	},
	units: [
		{ id: 'kPa', factor: 1, decimals: 1 },
		{ id: 'mmHg', factor: 1 / 7.5, decimals: 0 },
	],
	usUnit: 'mmHg',
	min: 0.6,
	max: 110,
	commonRange: { min: 1, max: 35 },
})

export const lactate = defineQuantity({
	id: 'lactate',
	name: { en: 'Lactate', de: 'Laktat', ar: 'اللاكتات' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 1 },
		{ id: 'mg/dL', factor: 0.111, decimals: 1 },
	],
	usUnit: 'mg/dL',
	min: 0.1,
	max: 50,
})
