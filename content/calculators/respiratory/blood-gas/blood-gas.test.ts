import { listVisibleSteps } from '@/lib/calculation/wizard'
import { runCalculator, runSteps } from '@/test/run-calculator'
import { bloodGas } from './blood-gas'

// Constructed cases. Expected values: the Henderson-Hasselbalch equation and the rules of Berend 2014.
const createPressure = (value) => ({ value, unit: 'mmHg' })

/** Returns a consistent sample. `overrides.ph` replaces the calculated pH. */
function createSample(paco2, bicarbonate, overrides) {
	const ph = Number((6.1 + Math.log10(bicarbonate / (0.03 * paco2))).toFixed(2))
	return { ph, paco2: createPressure(paco2), bicarbonate, ...overrides }
}

const createGapSample = (paco2, bicarbonate, gap) =>
	createSample(paco2, bicarbonate, { sodium: 140, chloride: Number((140 - bicarbonate - gap).toFixed(1)) })

const createOxygenSample = (pao2, fio2, age) =>
	createSample(40, 24, { pao2: createPressure(pao2), fio2, age })

describe('consistency', () => {
	test.each([
		[7.01, 'nearlyConsistent'],
		[7.04, 'nearlyConsistent'],
		[7.05, 'consistent'],
		[7.15, 'consistent'],
		[7.16, 'nearlyConsistent'],
		[7.2, 'nearlyConsistent'],
	])('rates pH %d against a calculated 7.10 as %s', (ph, finding) => {
		expect(runSteps(bloodGas, createSample(40, 12, { ph })).sample.finding).toBe(finding)
	})

	describe.each([
		[6.99, 40, 12],
		[7.21, 40, 12],
		[7.34, 40, 24],
		[7.46, 40, 24],
	])('pH %d with PaCO₂ %d and bicarbonate %d', (ph, paco2, bicarbonate) => {
		const inputs = createSample(paco2, bicarbonate, { ph })

		test('blocks the next step', () => {
			expect(runSteps(bloodGas, inputs)).toEqual({
				sample: { status: 'not-computable', reason: 'inconsistent' },
			})
		})

		test('has no summary', () => {
			expect(runCalculator(bloodGas, inputs).reason).toBe('inconsistent')
		})
	})

	test('rates pH 7.29 against a calculated 7.3403 as nearlyConsistent', () => {
		expect(runSteps(bloodGas, createSample(46, 24, { ph: 7.29 })).sample.finding).toBe('nearlyConsistent')
	})

	test('shows the calculated pH', () => {
		expect(runSteps(bloodGas, createSample(40, 24)).sample.rows).toEqual([
			{
				term: 'calculatedPh',
				formula: '6.1 + log₁₀(24 ÷ (0.03 × 40 mmHg))',
				amount: expect.closeTo(7.401, 3),
			},
		])
	})

	test.each(['ph', 'paco2', 'bicarbonate'])(
		'stops at the first step if %s is cleared after later steps',
		(key) => {
			expect(runSteps(bloodGas, { ...createGapSample(26, 12, 24), [key]: undefined })).toEqual({
				sample: { status: 'invalid' },
			})
		},
	)
})

describe('primary pattern', () => {
	test.each([
		[7.4, 40, 24, 'noPattern'],
		[7.35, 42, 22, 'noPattern'],
		[7.34, 42, 22, 'metabolicAcidosis'],
		[7.34, 45, 23.5, 'respiratoryAcidosis'],
		[7.45, 38, 26, 'noPattern'],
		[7.46, 38, 26, 'metabolicAlkalosis'],
		[7.36, 45, 25, 'noPattern'],
		[7.36, 45.1, 25, 'respiratoryAcidosis'],
		[7.44, 35, 23, 'noPattern'],
		[7.44, 34.9, 23, 'respiratoryAlkalosis'],
		[7.36, 40, 21.9, 'metabolicAcidosis'],
		[7.44, 40, 26.1, 'metabolicAlkalosis'],
		[7.38, 55, 34, 'respiratoryAcidosis'],
		[7.42, 57, 34, 'metabolicAlkalosis'],
		[7.42, 30, 18, 'respiratoryAlkalosis'],
		[7.4, 30, 18, 'metabolicAcidosis'],
		[7.4, 29, 18, 'respiratoryAlkalosis'],
		[7.41, 46, 25, 'respiratoryAcidosis'],
		[6.6, 20, 2, 'metabolicAcidosis'],
	])('reads pH %d, PaCO₂ %d and bicarbonate %d as %s', (ph, paco2, bicarbonate, finding) => {
		expect(runSteps(bloodGas, createSample(paco2, bicarbonate, { ph })).pattern.finding).toBe(finding)
	})

	test.each([
		[7.44, 4.7],
		[7.36, 6],
	])('reads pH %d with %d kPa as normal', (ph, paco2) => {
		expect(runCalculator(bloodGas, { ph, paco2, bicarbonate: 24 }).value).toBe('none')
	})

	test('rates each value against its reference range', () => {
		expect(runSteps(bloodGas, createSample(60, 26)).pattern.rows).toEqual([
			{ input: 'ph', note: 'low' },
			{ input: 'paco2', note: 'high' },
			{ input: 'bicarbonate', note: 'normal' },
		])
	})
})

describe('compensation', () => {
	test.each([
		[40, 24, 'nothingToCompensate'],
		// Metabolic acidosis: expected PaCO₂ 26.
		[23.9, 12, 'additionalRespiratoryAlkalosis'],
		[24, 12, 'expectedCompensation'],
		[28, 12, 'expectedCompensation'],
		[28.1, 12, 'additionalRespiratoryAcidosis'],
		// Metabolic alkalosis: expected PaCO₂ 54.
		[51.9, 44, 'additionalRespiratoryAlkalosis'],
		[52, 44, 'expectedCompensation'],
		[56, 44, 'expectedCompensation'],
		[56.1, 44, 'additionalRespiratoryAcidosis'],
		// Respiratory acidosis: expected bicarbonate 26 if acute and 33 if chronic.
		[60, 23.9, 'additionalMetabolicAcidosis'],
		[60, 24, 'acute'],
		[60, 28, 'acute'],
		[60, 28.1, 'betweenAcuteAndChronic'],
		[60, 30.9, 'betweenAcuteAndChronic'],
		[60, 31, 'chronic'],
		[60, 35, 'chronic'],
		[60, 35.1, 'additionalMetabolicAlkalosis'],
		// At PaCO₂ 100, 4 to 5 mmol/L per 10 mmHg gives 48 to 54.
		[100, 47.9, 'betweenAcuteAndChronic'],
		[100, 48, 'chronic'],
		[100, 54, 'chronic'],
		[100, 54.1, 'additionalMetabolicAlkalosis'],
		// Respiratory alkalosis: expected bicarbonate 20 if acute and 15 if chronic.
		[20, 22.1, 'additionalMetabolicAlkalosis'],
		[20, 22, 'acute'],
		[20, 18, 'acute'],
		[20, 17.5, 'betweenAcuteAndChronic'],
		[20, 17, 'chronic'],
		[20, 13, 'chronic'],
		[20, 12.9, 'additionalMetabolicAcidosis'],
		// Near a normal PaCO₂, the acute and chronic ranges overlap.
		[48, 26, 'acuteOrChronic'],
	])('reads PaCO₂ %d with bicarbonate %d as %s', (paco2, bicarbonate, finding) => {
		expect(runSteps(bloodGas, createSample(paco2, bicarbonate)).compensation.finding).toBe(finding)
	})

	test('widens the chronic range to 51 ± 3 mmol/L at PaCO₂ 100', () => {
		const { rows } = runSteps(bloodGas, createSample(100, 51)).compensation
		expect(rows[1].formula).toBe('24 + 0.45 × (100 mmHg − 40) ± 3')
	})

	test.each([
		[40, 24, []],
		[
			26,
			12,
			[
				{
					term: 'expectedPaco2',
					formula: '1.5 × 12 + 8 ± 2 mmHg',
					amount: expect.closeTo(3.467, 3),
					decimals: 1,
				},
			],
		],
		[54, 44, [{ term: 'expectedPaco2', formula: '0.7 × (44 − 24) + 40 ± 2 mmHg' }]],
		[
			60,
			26,
			[
				{ term: 'acuteBicarbonate', formula: '24 + 0.1 × (60 mmHg − 40) ± 2', amount: expect.closeTo(26, 6) },
				{
					term: 'chronicBicarbonate',
					formula: '24 + 0.45 × (60 mmHg − 40) ± 2',
					amount: expect.closeTo(33, 6),
				},
			],
		],
	])('shows the expected response to PaCO₂ %d with bicarbonate %d', (paco2, bicarbonate, rows) => {
		expect(runSteps(bloodGas, createSample(paco2, bicarbonate)).compensation.rows).toMatchObject(rows)
	})
})

describe('anion gap', () => {
	test.each([
		[7.9, 'gapLow'],
		[8, 'gapNormal'],
		[12, 'gapNormal'],
		[12.1, 'gapBorderline'],
		[16, 'gapBorderline'],
		[16.1, 'gapHigh'],
	])('rates %d as %s', (gap, finding) => {
		expect(runSteps(bloodGas, createGapSample(40, 24, gap)).anionGap.finding).toBe(finding)
	})

	test('finds a high gap that a low albumin masks', () => {
		expect(runCalculator(bloodGas, { ...createGapSample(35, 18, 12), albumin: 16 }).value).toBe(
			'highGapAcidosis',
		)
	})

	test('can be skipped', () => {
		expect(runSteps(bloodGas, createSample(26, 12)).anionGap.status).toBe('skipped')
	})

	test.each([{ sodium: 140 }, { chloride: 100 }])('is invalid with only %j', (overrides) => {
		expect(runSteps(bloodGas, createSample(26, 12, overrides)).anionGap.status).toBe('invalid')
	})
})

describe('delta', () => {
	test.each([{ sodium: 140 }, { chloride: 100 }])(
		'is hidden while the anion gap has only %j',
		(electrolytes) => {
			const steps = listVisibleSteps(bloodGas, { ph: 7.3, paco2: 3.9, bicarbonate: 14, ...electrolytes })
			expect(steps.map(({ section }) => section)).not.toContain('delta')
		},
	)

	test.each([
		[29, 14, 12],
		[40, 24, 16],
	])('is hidden for PaCO₂ %d, bicarbonate %d and gap %d', (paco2, bicarbonate, gap) => {
		expect(runSteps(bloodGas, createGapSample(paco2, bicarbonate, gap))).not.toHaveProperty('delta')
	})

	test.each([
		[29, 14, 12.1, 'normalGap'],
		[29, 14, 15.9, 'normalGap'],
		[29, 14, 16, 'combined'],
		[14, 4, 17, 'combined'],
		[29, 14, 20, 'highGap'],
		[29, 14, 32, 'highGap'],
		[29, 14, 32.1, 'withAlkalosis'],
		[40, 24, 16.1, 'withAlkalosis'],
		// Respiratory acidosis explains a corrected bicarbonate of 24 to 35.
		[60, 17.9, 18, 'combined'],
		[60, 18, 18, 'highGap'],
		[60, 29, 18, 'highGap'],
		[60, 29.1, 18, 'withAlkalosis'],
		// In respiratory alkalosis, the upper limit stays at 26.
		[20, 15, 23, 'highGap'],
		[20, 15, 23.1, 'withAlkalosis'],
	])('reads PaCO₂ %d, bicarbonate %d and gap %d as %s', (paco2, bicarbonate, gap, finding) => {
		expect(runSteps(bloodGas, createGapSample(paco2, bicarbonate, gap)).delta.finding).toBe(finding)
	})

	test('uses the delta ratio at a bicarbonate of 21.9', () => {
		expect(runSteps(bloodGas, createGapSample(40, 21.9, 18.3)).delta.rows).toMatchObject([
			{ term: 'gapRise' },
			{ term: 'bicarbonateFall' },
			{ term: 'deltaRatio', amount: expect.closeTo(3, 6) },
		])
	})

	test('uses the corrected bicarbonate at a bicarbonate of 22', () => {
		expect(runSteps(bloodGas, createGapSample(40, 22, 20)).delta.rows).toMatchObject([
			{ term: 'correctedBicarbonate', note: 'replacesDeltaRatio', formula: '22 + (20 − 12)', amount: 30 },
		])
	})
})

describe('oxygenation', () => {
	test('lists no expected gradient without an age', () => {
		expect(runSteps(bloodGas, createOxygenSample(90, 21)).oxygenation.rows).toMatchObject([
			{ term: 'pfRatio' },
			{ term: 'alveolarOxygen' },
			{ term: 'aaGradient' },
		])
	})

	test.each([
		[59.9, 21, 40, 'hypoxemia', 'critical'],
		[60, 21, 40, 'lowPfRatio', 'high'],
		[100, 50, 40, 'lowPfRatio', 'critical'],
		[150, 50, 40, 'lowPfRatio', 'high'],
		[151, 50, 40, 'noOxygenationFailure', 'low'],
		[85, 21, 40, 'raisedGradient', 'moderate'],
		[86, 21, 40, 'noOxygenationFailure', 'low'],
		[85, 21, 17, 'noOxygenationFailure', 'low'],
		[85, 21, undefined, 'noOxygenationFailure', 'low'],
	])('reads PaO₂ %d at %d percent and age %s as %s', (pao2, fio2, age, finding, severity) => {
		expect(runSteps(bloodGas, createOxygenSample(pao2, fio2, age)).oxygenation).toMatchObject({
			finding,
			severity,
		})
	})

	test('can be skipped', () => {
		expect(runSteps(bloodGas, createSample(40, 24)).oxygenation.status).toBe('skipped')
	})

	test('rejects a PaO₂ above the inspired pressure', () => {
		expect(runSteps(bloodGas, createOxygenSample(200, 21)).oxygenation.reason).toBe('impossibleOxygen')
	})

	test('has no summary at a PaO₂ above the inspired pressure', () => {
		expect(runCalculator(bloodGas, createOxygenSample(200, 21)).reason).toBe('impossibleOxygen')
	})
})

describe('summary', () => {
	test.each([
		[40, 24, 12, 'none'],
		[26, 12, 24, 'highGapAcidosis'],
		[26, 12, 12, 'normalGapAcidosis'],
		[47, 34, 12, 'metabolicAlkalosis'],
		[60, 26, 12, 'respiratoryAcidosis'],
		[25, 21, 12, 'respiratoryAlkalosis'],
	])('summarizes PaCO₂ %d, bicarbonate %d and gap %d as %s', (paco2, bicarbonate, gap, value) => {
		expect(runCalculator(bloodGas, createGapSample(paco2, bicarbonate, gap))).toMatchObject({
			value,
			alerts: [],
		})
	})

	test.each([
		[40, 24, 16, 'none', ['borderlineGap']],
		[26, 12, 15, 'normalGapAcidosis', ['borderlineGap']],
		[38, 20, 16, 'highGapAcidosis', []],
	])(
		'summarizes PaCO₂ %d, bicarbonate %d and the borderline gap %d as %s with alerts %j',
		(paco2, bicarbonate, gap, value, alerts) => {
			expect(runCalculator(bloodGas, createGapSample(paco2, bicarbonate, gap))).toMatchObject({
				value,
				alerts,
			})
		},
	)

	test('finds a mixed disorder at a normal pH, PaCO₂ and bicarbonate', () => {
		expect(runCalculator(bloodGas, createGapSample(40, 24, 25))).toMatchObject({
			value: 'mixed',
			secondaryValues: [{ term: 'highGapAcidosis' }, { term: 'metabolicAlkalosis' }],
		})
	})

	test('leaves a metabolic acidosis unspecified without the gap', () => {
		expect(runCalculator(bloodGas, createSample(26, 12))).toMatchObject({
			value: 'metabolicAcidosis',
			alerts: ['gapSkipped'],
		})
	})

	test.each([
		[7.19, 70, 27, ['severeAcidemia']],
		[7.2, 70, 27, []],
		[7.6, 20, 19, []],
		[7.61, 20, 19, ['severeAlkalemia']],
	])('gives pH %d (PaCO₂ %d, bicarbonate %d) the alerts %j', (ph, paco2, bicarbonate, alerts) => {
		expect(runCalculator(bloodGas, { ...createGapSample(paco2, bicarbonate, 10), ph }).alerts).toEqual(alerts)
	})

	test.each([
		[55, 21],
		[90, 50],
	])('alerts to PaO₂ %d at %d percent with a normal acid-base status', (pao2, fio2) => {
		expect(runCalculator(bloodGas, createOxygenSample(pao2, fio2)).alerts).toContain('impairedOxygenation')
	})

	test('lists the rows and the finding of every step', () => {
		const inputs = { ...createGapSample(26, 12, 24), pao2: createPressure(110), fio2: 21, age: 40 }
		expect(runCalculator(bloodGas, inputs).breakdown.map((row) => row.term ?? row.input)).toEqual([
			'calculatedPh',
			'consistent',
			'ph',
			'paco2',
			'bicarbonate',
			'metabolicAcidosis',
			'expectedPaco2',
			'expectedCompensation',
			'anionGap',
			'gapHigh',
			'gapRise',
			'bicarbonateFall',
			'deltaRatio',
			'highGap',
			'pfRatio',
			'alveolarOxygen',
			'aaGradient',
			'expectedGradient',
			'noOxygenationFailure',
		])
	})
})

test('declares its classes as unordered', () => {
	expect(bloodGas.result.isUnordered).toBe(true)
})
