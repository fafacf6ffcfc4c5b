import { mapLanguages } from '@/lib/language/language'

/** Small quantities and calculators for the tests of lib/, which must not depend on the content. */

export const SI_PREFERENCES = { defaultUnits: 'si', rememberedUnits: {} }
export const US_PREFERENCES = { defaultUnits: 'us', rememberedUnits: {} }

/** Returns `text` for English, and `text [de]` and `text [ar]` for the other languages. */
export const createTranslation = (text) =>
	mapLanguages((language) => (language === 'en' ? text : `${text} [${language}]`))

export const creatinine = {
	id: 'creatinine',
	units: [
		{ id: 'umol/L', label: 'µmol/L', factor: 1, decimals: 1 },
		{ id: 'mg/dL', factor: 88.4, decimals: 2 },
	],
	usUnit: 'mg/dL',
	min: 8.84,
	max: 4420,
}

export const glucose = {
	id: 'glucose',
	units: [
		{ id: 'mmol/L', factor: 1, decimals: 1 },
		{ id: 'mg/dL', factor: 1 / 18, decimals: 0 },
	],
	usUnit: 'mg/dL',
	min: 0.5,
	max: 150,
}

export const temperature = {
	id: 'temperature',
	units: [
		{ id: '°C', factor: 1, decimals: 1 },
		{ id: '°F', factor: 5 / 9, offset: -160 / 9, decimals: 1 },
	],
	usUnit: '°F',
	min: 10,
	max: 47,
}

export const age = {
	id: 'age',
	units: [{ id: 'years', label: { en: 'years', de: 'Jahre', ar: 'سنة' }, factor: 1, decimals: 0 }],
	min: 0,
	max: 120,
	isInteger: true,
}

export const ratio = { id: 'ratio', units: [{ id: '', factor: 1, decimals: 1 }], min: -100, max: 100 }

const mapKeys = (keys, createValue) => Object.fromEntries(keys.map((key) => [key, createValue(key)]))

const createLabelText = (key) => ({ label: createTranslation(key), hint: createTranslation(`${key} hint`) })

const createModeText = (key) => ({
	physician: createTranslation(`${key} for physicians`),
	patient: createTranslation(`${key} for patients`),
})

function createInputText(key, { options = [] }) {
	const optionValues = options.map(({ value }) => value)
	return { ...createLabelText(key), options: mapKeys(optionValues, createLabelText) }
}

/** Completes `definition` with a source and with text in which every label is its own key. */
export function createCalculator({
	inputs = {},
	bands = [{ key: 'any', severity: 'neutral' }],
	text,
	...definition
}) {
	const bandKeys = bands.map(({ key }) => key)
	return {
		id: 'fixture',
		inputs,
		bands,
		result: { kind: 'points', min: 0 },
		compute: () => ({ value: 0, breakdown: [] }),
		sources: [{ citation: 'Author A. Title. 2003.', doi: '10.1000/1' }],
		...definition,
		text: {
			name: createTranslation('Name'),
			variant: createTranslation('Variant'),
			inputs: mapKeys(Object.keys(inputs), (key) => createInputText(key, inputs[key])),
			bands: mapKeys(bandKeys, (key) => ({ label: createTranslation(key), ...createModeText(key) })),
			terms: mapKeys(['term', 'note'], createTranslation),
			alerts: { alert: createModeText('alert') },
			...text,
		},
	}
}
