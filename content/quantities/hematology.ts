import { defineQuantity } from '@/lib/units/quantity'

/** `mmol/L` counts monomers, as laboratories report it. */
export const hemoglobin = defineQuantity({
	id: 'hemoglobin',
	name: { en: 'Haemoglobin', de: 'Hämoglobin', ar: 'الهيموغلوبين' },
	units: [
		{ id: 'g/L', factor: 1, decimals: 0 },
		{ id: 'g/dL', factor: 10, decimals: 1 },
		{ id: 'mmol/L', factor: 10 / 0.6206, decimals: 1 },
	],
	usUnit: 'g/dL',
	min: 10,
	max: 270,
	commonRange: { min: 30, max: 220 },
})

export const hematocrit = defineQuantity({
	id: 'hematocrit',
	name: { en: 'Haematocrit', de: 'Hämatokrit', ar: 'الهيماتوكريت' },
	units: [
		{ id: '%', factor: 1, decimals: 1 },
		{ id: 'L/L', factor: 100, decimals: 3 },
	],
	min: 3,
	max: 85,
})

export const whiteBloodCellCount = defineQuantity({
	id: 'whiteBloodCellCount',
	name: { en: 'White cell count', de: 'Leukozyten', ar: 'عدد الكريات البيض' },
	units: [
		{ id: '10^9/L', label: '×10⁹/L', factor: 1, decimals: 2 },
		{ id: '10^3/uL', label: '×10³/µL', factor: 1, decimals: 2 },
		{ id: 'cells/uL', label: '/µL', factor: 0.001, decimals: 0 },
	],
	usUnit: '10^3/uL',
	min: 0.01,
	max: 900,
	commonRange: { min: 0.1, max: 300 },
})

export const plateletCount = defineQuantity({
	id: 'plateletCount',
	name: { en: 'Platelet count', de: 'Thrombozyten', ar: 'عدد الصفيحات' },
	units: [
		{ id: '10^9/L', label: '×10⁹/L', factor: 1, decimals: 0 },
		{ id: '10^3/uL', label: '×10³/µL', factor: 1, decimals: 0 },
		{ id: 'cells/uL', label: '/µL', factor: 0.001, decimals: 0 },
	],
	usUnit: '10^3/uL',
	min: 1,
	max: 4000,
})

export const redBloodCellCount = defineQuantity({
	id: 'redBloodCellCount',
	name: { en: 'Red cell count', de: 'Erythrozyten', ar: 'عدد الكريات الحمر' },
	units: [
		{ id: '10^12/L', label: '×10¹²/L', factor: 1, decimals: 2 },
		{ id: '10^6/uL', label: '×10⁶/µL', factor: 1, decimals: 2 },
	],
	usUnit: '10^6/uL',
	min: 0.3,
	max: 10,
})

export const meanCorpuscularVolume = defineQuantity({
	id: 'meanCorpuscularVolume',
	name: {
		en: 'Mean corpuscular volume (MCV)',
		de: 'Mittleres Erythrozytenvolumen (MCV)',
		ar: 'متوسط حجم الكرية (MCV)',
	},
	units: [{ id: 'fL', factor: 1, decimals: 0 }],
	min: 40,
	max: 160,
})

export const iron = defineQuantity({
	id: 'iron',
	name: { en: 'Iron', de: 'Eisen', ar: 'الحديد' },
	units: [
		{ id: 'umol/L', label: 'µmol/L', factor: 1, decimals: 1 },
		{ id: 'ug/dL', label: 'µg/dL', factor: 0.179, decimals: 0 },
	],
	usUnit: 'ug/dL',
	min: 0.1,
	max: 400,
})

export const transferrin = defineQuantity({
	id: 'transferrin',
	name: { en: 'Transferrin', de: 'Transferrin', ar: 'الترانسفيرين' },
	units: [
		{ id: 'g/L', factor: 1, decimals: 2 },
		{ id: 'mg/dL', factor: 0.01, decimals: 0 },
	],
	usUnit: 'mg/dL',
	min: 0.1,
	max: 8,
})

export const fibrinogen = defineQuantity({
	id: 'fibrinogen',
	name: { en: 'Fibrinogen', de: 'Fibrinogen', ar: 'الفيبرينوجين' },
	units: [
		{ id: 'g/L', factor: 1, decimals: 2 },
		{ id: 'mg/dL', factor: 0.01, decimals: 0 },
	],
	usUnit: 'mg/dL',
	min: 0.1,
	max: 20,
})

/** One D-dimer unit (DDU) is about two fibrinogen-equivalent units (FEU). */
export const dDimer = defineQuantity({
	id: 'dDimer',
	name: { en: 'D-dimer', de: 'D-Dimere', ar: 'دي دايمر' },
	units: [
		{ id: 'ug/L FEU', label: 'µg/L FEU', factor: 1, decimals: 0 },
		{ id: 'mg/L FEU', factor: 1000, decimals: 2 },
		{ id: 'ng/mL DDU', factor: 2, decimals: 0 },
	],
	min: 20,
	max: 200000,
})
