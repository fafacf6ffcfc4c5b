import { runCalculator, runSteps } from '@/test/run-calculator'
import { bloodGas } from './blood-gas'

// Values and expected interpretations: the teaching pages that each case names.
// "Emergucate N" is "Lab Case N Interpretation" on emergucate.com.

function createInputs([ph, paco2, bicarbonate, sodium, chloride], unit = 'mmHg') {
	return { ph, paco2: { value: paco2, unit }, bicarbonate, sodium, chloride }
}

function listDisorders(inputs) {
	const { value, secondaryValues } = runCalculator(bloodGas, inputs)
	return secondaryValues?.map(({ term }) => term) ?? [value]
}

// Columns: source, [pH, PaCO₂ in mmHg, bicarbonate, sodium, chloride], published disorders.
test.each([
	['Emergucate 28 (venous)', [7.68, 55, 65], ['metabolicAlkalosis', 'respiratoryAlkalosis']],
	[
		'Emergucate 373',
		[7.55, 30, 27, 141, 93],
		['respiratoryAlkalosis', 'metabolicAlkalosis', 'highGapAcidosis'],
	],
	// Cases 392 and 441 print chloride and the gap, from which sodium follows.
	[
		'Emergucate 392',
		[7.1, 36, 11, 139, 110],
		['highGapAcidosis', 'normalGapAcidosis', 'respiratoryAcidosis'],
	],
	['Emergucate 441', [7.15, 19, 6.5, 139, 112], ['highGapAcidosis', 'normalGapAcidosis']],
	['resus.com.au/teaching-resources, toxic alcohol', [7.15, 20, 8, 135, 95], ['highGapAcidosis']],
	[
		'icuroom-futurearchive2.blogspot.com, 21 November 2014',
		[7.67, 30, 34, 140, 94],
		['metabolicAlkalosis', 'respiratoryAlkalosis'],
	],
	['Oxford Medical Simulation, scenario SIG003US', [7.49, 44, 32], ['metabolicAlkalosis']],
	[
		'stethoprep.com, acid-base physiology and compensation 026',
		[7.3, 28, 13, 140, 112],
		['normalGapAcidosis'],
	],
])('finds the disorders of %s', (_source, values, expected) => {
	expect(listDisorders(createInputs(values))).toEqual(expected)
})

test.each([
	['Emergucate 14', [7.65, 16, 19], 'respiratoryAlkalosis', 'acute'],
	['Emergucate 327', [7.17, 83, 29], 'respiratoryAcidosis', 'acute'],
	['Emergucate 330', [7.305, 93, 44, 125, 76], 'respiratoryAcidosis', 'betweenAcuteAndChronic'],
	['medizzy.com, question 40296424', [7.35, 60, 31], 'respiratoryAcidosis', 'chronic'],
	['examoo.com, question 9224', [7.28, 55, 24], 'respiratoryAcidosis', 'acute'],
])('finds the respiratory disorder and compensation of %s', (_source, values, disorder, compensation) => {
	expect(runSteps(bloodGas, createInputs(values))).toMatchObject({
		pattern: { finding: disorder },
		compensation: { finding: compensation },
	})
})

test('finds the metabolic acidosis of clinbiochem.info/studentacidbase10.html, example 1, in kPa', () => {
	expect(listDisorders(createInputs([7.09, 2.3, 6], 'kPa'))).toEqual(['metabolicAcidosis'])
})

describe('cases whose source uses another threshold', () => {
	// The source also counts the gap of 15 as a high-gap acidosis.
	test('finds respiratory acidosis with metabolic alkalosis in Emergucate 436', () => {
		expect(listDisorders(createInputs([7.391, 57, 34, 139, 90]))).toEqual([
			'respiratoryAcidosis',
			'metabolicAlkalosis',
		])
	})

	// The source rounds the delta ratio of 0.82 to 0.8 and adds a normal-gap acidosis.
	test('finds the high-gap acidosis of Emergucate 190', () => {
		expect(listDisorders(createInputs([7.29, 29, 13, 126, 92]))).toEqual(['highGapAcidosis'])
	})

	// The source applies no formula and calls this partial compensation. PaCO₂ is 2.4 mmHg below the expected value.
	test('finds the metabolic alkalosis of clinbiochem.info/studentacidbase10.html, example 2', () => {
		expect(listDisorders(createInputs([7.57, 6.5, 40], 'kPa'))).toEqual([
			'metabolicAlkalosis',
			'respiratoryAlkalosis',
		])
	})
})
