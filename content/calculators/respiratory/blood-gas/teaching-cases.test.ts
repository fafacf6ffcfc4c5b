import { runCalculator, runSteps } from '@/test/run-calculator'
import { bloodGas } from './blood-gas'

// Values and expected interpretations: the teaching pages that each case names.
// "Emergucate N" is "Lab Case N Interpretation" on emergucate.com.
// "CICM" is the fellowship examination of the College of Intensive Care Medicine, on derangedphysiology.com.

function createInputs([ph, paco2, bicarbonate, sodium, chloride], unit = 'mmHg') {
	return { ph, paco2: { value: paco2, unit }, bicarbonate, sodium, chloride }
}

function listDisorders(inputs) {
	const { value, secondaryValues } = runCalculator(bloodGas, inputs)
	return secondaryValues?.map(({ term }) => term) ?? [value]
}

function interpretSample(inputs) {
	return { disorders: listDisorders(inputs), compensation: runSteps(bloodGas, inputs).compensation.finding }
}

// Columns: source, [pH, PaCO₂ in mmHg, bicarbonate, sodium, chloride], published interpretation.
describe('samples that the source gives as arterial', () => {
	test.each([
		['CICM 2011, paper 2, question 3.2', [7.5, 48, 36, 138, 97], ['metabolicAlkalosis']],
		['CICM 2014, paper 2, question 12.3', [7.53, 31, 25], ['respiratoryAlkalosis', 'metabolicAlkalosis']],
		[
			'CICM 2019, paper 2, question 3.3',
			[7.5, 20, 15, 120, 71],
			['respiratoryAlkalosis', 'highGapAcidosis', 'metabolicAlkalosis'],
		],
		[
			'lakesidepress.com, ABG quiz 2009, question 1',
			[7.56, 31, 27],
			['respiratoryAlkalosis', 'metabolicAlkalosis'],
		],
		['weber.edu/casestudies, arterial blood gases', [6.94, 13, 3], ['metabolicAcidosis']],
		['Oxford Medical Simulation, scenario SIG001US', [7.43, 36.1, 23.9], ['none']],
		['stethoprep.com, acid-base biochemistry 033', [7.22, 18, 7, 138, 98], ['highGapAcidosis']],
		['medicalmcq.in, blood gas analysis guide', [7.1, 68, 20], ['respiratoryAcidosis', 'metabolicAcidosis']],
		['medicalmcq.in, question on vomiting', [7.22, 21, 9], ['metabolicAcidosis']],
		['neetpgai.com, question 23152', [7.52, 48, 38], ['metabolicAlkalosis']],
	])('finds the disorders of %s', (_source, values, expected) => {
		expect(listDisorders(createInputs(values))).toEqual(expected)
	})

	test.each([
		['Abdi, ABG tutorial, question 6', [7.57, 23, 21], 'respiratoryAlkalosis', 'acute'],
		['Abdi, ABG tutorial, question 5', [7.3, 55, 27], 'respiratoryAcidosis', 'acute'],
		['nclextestpro.com, heroin overdose', [7.28, 60, 26], 'respiratoryAcidosis', 'acute'],
		['examoo.com, question 9224', [7.28, 55, 24], 'respiratoryAcidosis', 'acute'],
		['qammunity.org, question 20237022', [7.31, 53, 24], 'respiratoryAcidosis', 'acute'],
		['neetpgai.com, question 6359', [7.28, 72, 32], 'respiratoryAcidosis', 'betweenAcuteAndChronic'],
	])('finds the single disorder and compensation of %s', (_source, values, disorder, compensation) => {
		expect(interpretSample(createInputs(values))).toEqual({ disorders: [disorder], compensation })
	})
})

describe('samples that may be venous', () => {
	test.each([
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
	])('finds the disorders of %s', (_source, values, expected) => {
		expect(listDisorders(createInputs(values))).toEqual(expected)
	})

	test.each([
		['Emergucate 14', [7.65, 16, 19], 'respiratoryAlkalosis', 'acute'],
		['Emergucate 327', [7.17, 83, 29], 'respiratoryAcidosis', 'acute'],
		['Emergucate 330', [7.305, 93, 44, 125, 76], 'respiratoryAcidosis', 'betweenAcuteAndChronic'],
		['medizzy.com, question 40296424', [7.35, 60, 31], 'respiratoryAcidosis', 'chronic'],
	])('finds the single disorder and compensation of %s', (_source, values, disorder, compensation) => {
		expect(interpretSample(createInputs(values))).toEqual({ disorders: [disorder], compensation })
	})

	test('finds the metabolic acidosis of clinbiochem.info/studentacidbase10.html, example 1, in kPa', () => {
		expect(listDisorders(createInputs([7.09, 2.3, 6], 'kPa'))).toEqual(['metabolicAcidosis'])
	})
})

// The expected values below follow this calculator's rules and differ from the source.
describe('cases whose source uses another rule', () => {
	// These sources count a gap of 15 as a high-gap acidosis.
	describe.each([
		['Emergucate 436', [7.391, 57, 34, 139, 90], ['respiratoryAcidosis', 'metabolicAlkalosis']],
		[
			'stethoprep.com, acid-base physiology and compensation 026',
			[7.3, 28, 13, 140, 112],
			['normalGapAcidosis'],
		],
		['neetpgai.com, question 34949', [7.28, 32, 15, 138, 108], ['normalGapAcidosis']],
	])('%s', (_source, values, expected) => {
		test('names no high-gap acidosis', () => {
			expect(listDisorders(createInputs(values))).toEqual(expected)
		})

		test('alerts to the borderline gap', () => {
			expect(runCalculator(bloodGas, createInputs(values)).alerts).toEqual(['borderlineGap'])
		})
	})

	// The source rounds the delta ratio of 0.82 to 0.8 and adds a normal-gap acidosis.
	test('finds the high-gap acidosis of Emergucate 190', () => {
		expect(listDisorders(createInputs([7.29, 29, 13, 126, 92]))).toEqual(['highGapAcidosis'])
	})

	// These sources apply no formula, and call a PaCO₂ outside the expected range partial or absent compensation.
	test.each([
		[
			'clinbiochem.info/studentacidbase10.html, example 2',
			createInputs([7.57, 6.5, 40], 'kPa'),
			['metabolicAlkalosis', 'respiratoryAlkalosis'],
		],
		[
			'Oxford Medical Simulation, scenario SIG002US',
			createInputs([7.3, 38, 18]),
			['metabolicAcidosis', 'respiratoryAcidosis'],
		],
	])('adds a respiratory disorder to %s', (_source, inputs, expected) => {
		expect(listDisorders(inputs)).toEqual(expected)
	})

	// The source calls the alkalosis uncompensated, because PaCO₂ is within the reference range.
	test('finds expected compensation in Oxford Medical Simulation, scenario SIG003US', () => {
		expect(interpretSample(createInputs([7.49, 44, 32]))).toEqual({
			disorders: ['metabolicAlkalosis'],
			compensation: 'expectedCompensation',
		})
	})
})
