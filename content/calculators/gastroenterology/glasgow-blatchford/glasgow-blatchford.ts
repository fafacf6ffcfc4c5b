import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, PointTable } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { sexInput } from '../../common-inputs'
import { text } from './glasgow-blatchford.text'

const UREA_POINTS: PointTable = {
	unit: 'mmol/L',
	ranges: [
		{ points: 0 },
		{ from: 6.5, points: 2 },
		{ from: 8, points: 3 },
		{ from: 10, points: 4 },
		{ from: 25, points: 6 },
	],
}
const HEMOGLOBIN_POINTS = {
	female: { unit: 'g/dL', ranges: [{ points: 6 }, { from: 10, points: 1 }, { from: 12, points: 0 }] },
	male: {
		unit: 'g/dL',
		ranges: [{ points: 6 }, { from: 10, points: 3 }, { from: 12, points: 1 }, { from: 13, points: 0 }],
	},
} satisfies Record<string, PointTable>
const SYSTOLIC_PRESSURE_POINTS: PointTable = {
	ranges: [{ points: 3 }, { from: 90, points: 2 }, { from: 100, points: 1 }, { from: 110, points: 0 }],
}

const inputs = {
	sex: { ...sexInput, section: 'history' },
	melena: { kind: 'boolean', section: 'history', points: 1 },
	syncope: { kind: 'boolean', section: 'history', points: 2 },
	liverDisease: { kind: 'boolean', section: 'history', points: 2 },
	heartFailure: { kind: 'boolean', section: 'history', points: 2 },
	heartRate100OrOver: { kind: 'boolean', section: 'measurements', points: 1 },
	systolicBloodPressure: {
		kind: 'number',
		section: 'measurements',
		quantity: quantities.bloodPressure,
		points: SYSTOLIC_PRESSURE_POINTS,
	},
	urea: { kind: 'number', section: 'measurements', quantity: quantities.urea, points: UREA_POINTS },
	hemoglobin: { kind: 'number', section: 'measurements', quantity: quantities.hemoglobin },
} as const satisfies Inputs

export const glasgowBlatchford = defineCalculator({
	id: 'glasgow-blatchford',
	inputs,
	compute: (values) => sumPoints(inputs, values, { hemoglobin: HEMOGLOBIN_POINTS[values.sex] }),
	result: { kind: 'points', min: 0, max: 23 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'increased', from: 2, severity: 'high' },
		{ key: 'high', from: 6, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Blatchford O, et al. A risk score to predict need for treatment for upper-gastrointestinal haemorrhage. Lancet. 2000;356(9238):1318-1321.',
			doi: '10.1016/S0140-6736(00)02816-6',
		},
	],
	relatedIds: ['rockall', 'forrest', 'shock-index'],
	text,
})
