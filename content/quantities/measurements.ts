import { defineQuantity } from '@/lib/units/quantity'

export const age = defineQuantity({
	id: 'age',
	name: { en: 'Age', de: 'Alter', ar: 'العمر' },
	units: [{ id: 'years', label: { en: 'years', de: 'Jahre', ar: 'سنة' }, factor: 1, decimals: 0 }],
	min: 0,
	max: 120,
})

export const weight = defineQuantity({
	id: 'weight',
	name: { en: 'Weight', de: 'Gewicht', ar: 'الوزن' },
	units: [
		{ id: 'kg', factor: 1, decimals: 1 },
		{ id: 'lb', factor: 0.45359237, decimals: 1 },
	],
	usUnit: 'lb',
	min: 0.3,
	max: 650,
})

export const height = defineQuantity({
	id: 'height',
	name: { en: 'Height', de: 'Körpergröße', ar: 'الطول' },
	units: [
		{ id: 'cm', factor: 1, decimals: 1 },
		{ id: 'm', factor: 100, decimals: 2 },
		{ id: 'in', factor: 2.54, decimals: 1 },
	],
	usUnit: 'in',
	min: 20,
	max: 275,
})

export const temperature = defineQuantity({
	id: 'temperature',
	name: { en: 'Temperature', de: 'Temperatur', ar: 'درجة الحرارة' },
	units: [
		{ id: 'degC', label: '°C', factor: 1, decimals: 1 },
		{ id: 'degF', label: '°F', factor: 5 / 9, offset: -160 / 9, decimals: 1 },
	],
	usUnit: 'degF',
	min: 10,
	max: 47,
})

export const bloodPressure = defineQuantity({
	id: 'bloodPressure',
	name: { en: 'Blood pressure', de: 'Blutdruck', ar: 'ضغط الدم' },
	units: [{ id: 'mmHg', factor: 1, decimals: 0 }],
	min: 10,
	max: 350,
})

export const heartRate = defineQuantity({
	id: 'heartRate',
	name: { en: 'Heart rate', de: 'Herzfrequenz', ar: 'معدل ضربات القلب' },
	units: [{ id: '/min', factor: 1, decimals: 0 }],
	min: 10,
	max: 350,
})

export const respiratoryRate = defineQuantity({
	id: 'respiratoryRate',
	name: { en: 'Respiratory rate', de: 'Atemfrequenz', ar: 'معدل التنفس' },
	units: [{ id: '/min', factor: 1, decimals: 0 }],
	min: 0,
	max: 120,
})

export const oxygenSaturation = defineQuantity({
	id: 'oxygenSaturation',
	name: { en: 'Oxygen saturation (SpO₂)', de: 'Sauerstoffsättigung (SpO₂)', ar: 'تشبع الأكسجين (SpO₂)' },
	units: [{ id: '%', factor: 1, decimals: 0 }],
	min: 20,
	max: 100,
})

export const inspiredOxygen = defineQuantity({
	id: 'inspiredOxygen',
	name: {
		en: 'Inspired oxygen (FiO₂)',
		de: 'Inspiratorischer Sauerstoff (FiO₂)',
		ar: 'نسبة الأكسجين المستنشق (FiO₂)',
	},
	units: [
		{ id: '%', factor: 1, decimals: 0 },
		{ id: 'fraction', label: { en: 'fraction', de: 'Anteil', ar: 'كسر' }, factor: 100, decimals: 2 },
	],
	min: 21,
	max: 100,
})

export const ecgInterval = defineQuantity({
	id: 'ecgInterval',
	name: { en: 'ECG interval', de: 'EKG-Intervall', ar: 'فترة تخطيط القلب' },
	units: [{ id: 'ms', factor: 1, decimals: 0 }],
	min: 100,
	max: 1000,
})

export const bodyMassIndex = defineQuantity({
	id: 'bodyMassIndex',
	name: { en: 'Body mass index', de: 'Body-Mass-Index', ar: 'مؤشر كتلة الجسم' },
	units: [{ id: 'kg/m2', label: 'kg/m²', factor: 1, decimals: 1 }],
	min: 6,
	max: 250,
})

export const percentage = defineQuantity({
	id: 'percentage',
	name: { en: 'Percentage', de: 'Anteil', ar: 'النسبة المئوية' },
	units: [{ id: '%', factor: 1, decimals: 1 }],
	min: 0,
	max: 100,
})

export const count = defineQuantity({
	id: 'count',
	name: { en: 'Count', de: 'Anzahl', ar: 'العدد' },
	units: [{ id: '1', label: '', factor: 1, decimals: 0 }],
	min: 0,
	max: 1000,
	isInteger: true,
})

/** A number without a unit, such as an index or the INR. */
export const ratio = defineQuantity({
	id: 'ratio',
	name: { en: 'Ratio', de: 'Verhältnis', ar: 'النسبة' },
	units: [{ id: '1', label: '', factor: 1, decimals: 2 }],
	min: 0,
	max: 1000,
})
