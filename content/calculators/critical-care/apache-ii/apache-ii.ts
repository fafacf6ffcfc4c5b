import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, InputValues, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { isAtLeast, isBelow } from '@/lib/numbers/compare'
import { gcsTotalInput, MAX_GCS } from '../gcs-total'
import { text } from './apache-ii.text'

const MIN_AGE = 16
const AA_GRADIENT_MIN_FIO2_PERCENT = 50

function usesAaGradient({ fio2 }: InputValues): boolean {
	return typeof fio2 === 'number' && isAtLeast(fio2, AA_GRADIENT_MIN_FIO2_PERCENT)
}

const inputs = {
	temperature: {
		kind: 'number',
		section: 'vitalSigns',
		quantity: quantities.temperature,
		points: {
			ranges: [
				{ points: 4 },
				{ from: 30, points: 3 },
				{ from: 32, points: 2 },
				{ from: 34, points: 1 },
				{ from: 36, points: 0 },
				{ from: 38.5, points: 1 },
				{ from: 39, points: 3 },
				{ from: 41, points: 4 },
			],
		},
	},
	meanArterialPressure: {
		kind: 'number',
		section: 'vitalSigns',
		quantity: quantities.bloodPressure,
		min: 0,
		points: {
			ranges: [
				{ points: 4 },
				{ from: 50, points: 2 },
				{ from: 70, points: 0 },
				{ from: 110, points: 2 },
				{ from: 130, points: 3 },
				{ from: 160, points: 4 },
			],
		},
	},
	heartRate: {
		kind: 'number',
		section: 'vitalSigns',
		quantity: quantities.heartRate,
		min: 0,
		points: {
			ranges: [
				{ points: 4 },
				{ from: 40, points: 3 },
				{ from: 55, points: 2 },
				{ from: 70, points: 0 },
				{ from: 110, points: 2 },
				{ from: 140, points: 3 },
				{ from: 180, points: 4 },
			],
		},
	},
	respiratoryRate: {
		kind: 'number',
		section: 'vitalSigns',
		quantity: quantities.respiratoryRate,
		points: {
			ranges: [
				{ points: 4 },
				{ from: 6, points: 2 },
				{ from: 10, points: 1 },
				{ from: 12, points: 0 },
				{ from: 25, points: 1 },
				{ from: 35, points: 3 },
				{ from: 50, points: 4 },
			],
		},
	},
	gcs: { ...gcsTotalInput, section: 'vitalSigns' },
	fio2: { kind: 'number', section: 'bloodGas', quantity: quantities.inspiredOxygen },
	pao2: {
		kind: 'number',
		section: 'bloodGas',
		quantity: quantities.gasPressure,
		// PaO₂ cannot exceed 48 kPa at an FiO₂ below 50%, so a higher number is in mmHg.
		max: 48,
		isVisible: (values) => !usesAaGradient(values),
		points: {
			unit: 'mmHg',
			ranges: [{ points: 4 }, { from: 55, points: 3 }, { from: 61, points: 1 }, { above: 70, points: 0 }],
		},
	},
	aaGradient: {
		kind: 'number',
		section: 'bloodGas',
		quantity: quantities.gasPressure,
		min: 0,
		isVisible: usesAaGradient,
		points: {
			unit: 'mmHg',
			ranges: [{ points: 0 }, { from: 200, points: 2 }, { from: 350, points: 3 }, { from: 500, points: 4 }],
		},
	},
	ph: {
		kind: 'number',
		section: 'bloodGas',
		quantity: quantities.ph,
		points: {
			ranges: [
				{ points: 4 },
				{ from: 7.15, points: 3 },
				{ from: 7.25, points: 2 },
				{ from: 7.33, points: 0 },
				{ from: 7.5, points: 1 },
				{ from: 7.6, points: 3 },
				{ from: 7.7, points: 4 },
			],
		},
	},
	sodium: {
		kind: 'number',
		section: 'laboratory',
		quantity: quantities.sodium,
		points: {
			ranges: [
				{ points: 4 },
				{ from: 111, points: 3 },
				{ from: 120, points: 2 },
				{ from: 130, points: 0 },
				{ from: 150, points: 1 },
				{ from: 155, points: 2 },
				{ from: 160, points: 3 },
				{ from: 180, points: 4 },
			],
		},
	},
	potassium: {
		kind: 'number',
		section: 'laboratory',
		quantity: quantities.potassium,
		points: {
			ranges: [
				{ points: 4 },
				{ from: 2.5, points: 2 },
				{ from: 3, points: 1 },
				{ from: 3.5, points: 0 },
				{ from: 5.5, points: 1 },
				{ from: 6, points: 3 },
				{ from: 7, points: 4 },
			],
		},
	},
	creatinine: {
		kind: 'number',
		section: 'laboratory',
		quantity: quantities.creatinine,
		points: {
			unit: 'mg/dL',
			ranges: [
				{ points: 2 },
				{ from: 0.6, points: 0 },
				{ from: 1.5, points: 2 },
				{ from: 2, points: 3 },
				{ from: 3.5, points: 4 },
			],
		},
	},
	acuteRenalFailure: { kind: 'boolean', section: 'laboratory' },
	hematocrit: {
		kind: 'number',
		section: 'laboratory',
		quantity: quantities.hematocrit,
		points: {
			ranges: [
				{ points: 4 },
				{ from: 20, points: 2 },
				{ from: 30, points: 0 },
				{ from: 46, points: 1 },
				{ from: 50, points: 2 },
				{ from: 60, points: 4 },
			],
		},
	},
	whiteBloodCellCount: {
		kind: 'number',
		section: 'laboratory',
		quantity: quantities.whiteBloodCellCount,
		points: {
			ranges: [
				{ points: 4 },
				{ from: 1, points: 2 },
				{ from: 3, points: 0 },
				{ from: 15, points: 1 },
				{ from: 20, points: 2 },
				{ from: 40, points: 4 },
			],
		},
	},
	age: {
		kind: 'number',
		section: 'background',
		quantity: quantities.age,
		points: {
			ranges: [
				{ points: 0 },
				{ from: 45, points: 2 },
				{ from: 55, points: 3 },
				{ from: 65, points: 5 },
				{ from: 75, points: 6 },
			],
		},
	},
	chronicHealth: {
		kind: 'choice',
		section: 'background',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'nonoperative-or-emergency-postoperative', points: 5 },
			{ value: 'elective-postoperative', points: 2 },
		],
	},
} as const satisfies Inputs

function computeApacheIi(values: Values<typeof inputs>): Outcome<typeof text> {
	if (isBelow(values.age, MIN_AGE)) return { reason: 'child' }

	const { creatinine, age, chronicHealth } = inputs
	const creatininePoints = sumPoints({ creatinine }, values).value
	const backgroundPoints = sumPoints({ age, chronicHealth }, values).value
	const score = sumPoints(inputs, values, {
		gcs: MAX_GCS - values.gcs,
		// Acute renal failure doubles the creatinine points, so its row adds them once more.
		acuteRenalFailure: values.acuteRenalFailure ? creatininePoints : 0,
	})

	return {
		...score,
		secondaryValues: [{ term: 'acutePhysiologyScore', amount: score.value - backgroundPoints, decimals: 0 }],
	}
}

export const apacheIi = defineCalculator({
	id: 'apache-ii',
	inputs,
	compute: computeApacheIi,
	result: { kind: 'points', min: 0, max: 71 },
	bands: [{ key: 'total', severity: 'neutral' }],
	sources: [
		{
			citation:
				'Knaus WA, et al. APACHE II: a severity of disease classification system. Crit Care Med. 1985;13(10):818-829.',
			doi: '10.1097/00003246-198510000-00009',
		},
	],
	relatedIds: ['sofa', 'gcs', 'aa-gradient', 'mean-arterial-pressure'],
	text,
})
