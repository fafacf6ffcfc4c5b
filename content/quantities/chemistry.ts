import { defineQuantity } from '@/lib/units/quantity'

/** `max` is 50 mg/dL, so that a normal value in µmol/L is refused when it is typed as mg/dL. */
export const creatinine = defineQuantity({
	id: 'creatinine',
	name: { en: 'Creatinine', de: 'Kreatinin', ar: 'الكرياتينين' },
	units: [
		{ id: 'umol/L', label: 'µmol/L', factor: 1, decimals: 1 },
		{ id: 'mg/dL', factor: 88.4, decimals: 2 },
	],
	usUnit: 'mg/dL',
	min: 8.84,
	max: 4420,
	commonRange: { min: 25, max: 2200 },
})

export const urineCreatinine = defineQuantity({
	id: 'urineCreatinine',
	name: { en: 'Urine creatinine', de: 'Kreatinin im Urin', ar: 'كرياتينين البول' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 2 },
		{ id: 'mg/dL', factor: 0.0884, decimals: 1 },
		{ id: 'umol/L', label: 'µmol/L', factor: 0.001, decimals: 0 },
	],
	usUnit: 'mg/dL',
	min: 0.0884,
	max: 88.4,
	commonRange: { min: 0.5, max: 40 },
})

/** `mg/dL` is urea mass (60 g/mol); `mg/dL BUN` is the mass of its nitrogen (28 g/mol). */
export const urea = defineQuantity({
	id: 'urea',
	name: { en: 'Urea', de: 'Harnstoff', ar: 'اليوريا' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 1 },
		{ id: 'mg/dL', factor: 1 / 6, decimals: 0 },
		{ id: 'mg/dL BUN', factor: 1 / 2.8, decimals: 1 },
	],
	usUnit: 'mg/dL BUN',
	min: 0.3,
	max: 150,
	commonRange: { min: 1, max: 50 },
})

export const cystatinC = defineQuantity({
	id: 'cystatinC',
	name: { en: 'Cystatin C', de: 'Cystatin C', ar: 'السيستاتين C' },
	units: [{ id: 'mg/L', factor: 1, decimals: 2 }],
	min: 0.2,
	max: 12,
})

export const uricAcid = defineQuantity({
	id: 'uricAcid',
	name: { en: 'Uric acid', de: 'Harnsäure', ar: 'حمض اليوريك' },
	units: [
		{ id: 'umol/L', label: 'µmol/L', factor: 1, decimals: 0 },
		{ id: 'mg/dL', factor: 59.48, decimals: 1 },
	],
	usUnit: 'mg/dL',
	min: 10,
	max: 5000,
})

export const glucose = defineQuantity({
	id: 'glucose',
	name: { en: 'Glucose', de: 'Glukose', ar: 'الغلوكوز' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 1 },
		{ id: 'mg/dL', factor: 1 / 18, decimals: 0 },
	],
	usUnit: 'mg/dL',
	min: 0.5,
	max: 150,
	commonRange: { min: 1.5, max: 45 },
})

/** IFCC-NGSP master equation: % = 0.09148 × mmol/mol + 2.152. */
export const hba1c = defineQuantity({
	id: 'hba1c',
	name: { en: 'HbA1c', de: 'HbA1c', ar: 'الهيموغلوبين السكري HbA1c' },
	units: [
		{ id: 'mmol/mol', factor: 1, decimals: 0 },
		{ id: '%', factor: 1 / 0.09148, offset: -2.152 / 0.09148, decimals: 1 },
	],
	usUnit: '%',
	min: 15,
	max: 240,
	commonRange: { min: 20, max: 180 },
})

export const cholesterol = defineQuantity({
	id: 'cholesterol',
	name: {
		en: 'Cholesterol (total, HDL, LDL)',
		de: 'Cholesterin (gesamt, HDL, LDL)',
		ar: 'الكوليسترول (الكلي وHDL وLDL)',
	},
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 2 },
		{ id: 'mg/dL', factor: 0.02586, decimals: 0 },
	],
	usUnit: 'mg/dL',
	min: 0.05,
	max: 40,
	commonRange: { min: 0.4, max: 15 },
})

export const triglycerides = defineQuantity({
	id: 'triglycerides',
	name: { en: 'Triglycerides', de: 'Triglyzeride', ar: 'الدهون الثلاثية' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 2 },
		{ id: 'mg/dL', factor: 1 / 88.57, decimals: 0 },
	],
	usUnit: 'mg/dL',
	min: 0.1,
	max: 200,
	commonRange: { min: 0.3, max: 25 },
})

export const albumin = defineQuantity({
	id: 'albumin',
	name: { en: 'Albumin', de: 'Albumin', ar: 'الألبومين' },
	units: [
		{ id: 'g/L', factor: 1, decimals: 0 },
		{ id: 'g/dL', factor: 10, decimals: 1 },
	],
	usUnit: 'g/dL',
	min: 7,
	max: 70,
})

export const protein = defineQuantity({
	id: 'protein',
	name: { en: 'Total protein', de: 'Gesamteiweiß', ar: 'البروتين الكلي' },
	units: [
		{ id: 'g/L', factor: 1, decimals: 0 },
		{ id: 'g/dL', factor: 10, decimals: 1 },
	],
	usUnit: 'g/dL',
	min: 1,
	max: 180,
})

export const bilirubin = defineQuantity({
	id: 'bilirubin',
	name: { en: 'Bilirubin', de: 'Bilirubin', ar: 'البيليروبين' },
	units: [
		{ id: 'umol/L', label: 'µmol/L', factor: 1, decimals: 1 },
		{ id: 'mg/dL', factor: 17.1, decimals: 2 },
	],
	usUnit: 'mg/dL',
	min: 1,
	max: 1710,
})

export const enzymeActivity = defineQuantity({
	id: 'enzymeActivity',
	name: {
		en: 'Enzyme activity (AST, ALT, LDH)',
		de: 'Enzymaktivität (AST, ALT, LDH)',
		ar: 'نشاط الإنزيمات (AST, ALT, LDH)',
	},
	units: [
		{ id: 'U/L', factor: 1, decimals: 0 },
		{ id: 'ukat/L', label: 'µkat/L', factor: 60, decimals: 2 },
	],
	min: 1,
	max: 60000,
})

export const ammonia = defineQuantity({
	id: 'ammonia',
	name: { en: 'Ammonia', de: 'Ammoniak', ar: 'الأمونيا' },
	units: [
		{ id: 'umol/L', label: 'µmol/L', factor: 1, decimals: 0 },
		{ id: 'ug/dL', label: 'µg/dL', factor: 0.5872, decimals: 0 },
	],
	usUnit: 'ug/dL',
	min: 1,
	max: 5000,
})

export const crp = defineQuantity({
	id: 'crp',
	name: { en: 'C-reactive protein (CRP)', de: 'C-reaktives Protein (CRP)', ar: 'البروتين المتفاعل CRP' },
	units: [
		{ id: 'mg/L', factor: 1, decimals: 1 },
		{ id: 'mg/dL', factor: 10, decimals: 2 },
	],
	usUnit: 'mg/dL',
	min: 0,
	max: 800,
})

export const ethanol = defineQuantity({
	id: 'ethanol',
	name: { en: 'Ethanol', de: 'Ethanol', ar: 'الإيثانول' },
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 1 },
		{ id: 'mg/dL', factor: 1 / 4.607, decimals: 0 },
		{ id: 'g/L', factor: 100 / 4.607, decimals: 2 },
	],
	usUnit: 'mg/dL',
	min: 0,
	max: 350,
})

export const egfr = defineQuantity({
	id: 'egfr',
	name: { en: 'eGFR', de: 'eGFR', ar: 'معدل الترشيح الكبيبي المقدّر' },
	units: [{ id: 'mL/min/1.73m2', label: 'mL/min/1.73 m²', factor: 1, decimals: 0 }],
	min: 1,
	max: 250,
})

export const creatinineClearance = defineQuantity({
	id: 'creatinineClearance',
	name: { en: 'Creatinine clearance', de: 'Kreatinin-Clearance', ar: 'تصفية الكرياتينين' },
	units: [
		{ id: 'mL/min', factor: 1, decimals: 0 },
		{ id: 'mL/s', factor: 60, decimals: 2 },
	],
	min: 0,
	max: 400,
})
