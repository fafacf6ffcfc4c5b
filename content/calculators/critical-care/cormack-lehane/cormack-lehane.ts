import { cormackLehaneDrawings } from '@/content/drawings/cormack-lehane/cormack-lehane'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './cormack-lehane.text'

const grades = [
	{ value: 'grade-1', symbol: '1', severity: 'neutral', drawing: cormackLehaneDrawings['grade-1'] },
	{ value: 'grade-2', symbol: '2', severity: 'neutral', drawing: cormackLehaneDrawings['grade-2'] },
	{ value: 'grade-3', symbol: '3', severity: 'neutral', drawing: cormackLehaneDrawings['grade-3'] },
	{ value: 'grade-4', symbol: '4', severity: 'neutral', drawing: cormackLehaneDrawings['grade-4'] },
] as const satisfies ClassOption[]

const inputs = { laryngealView: { kind: 'choice', options: grades } } as const satisfies Inputs

export const cormackLehane = defineCalculator({
	id: 'cormack-lehane',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'laryngealView'),
	result: { kind: 'class' },
	bands: createClassBands(grades),
	sources: [
		{
			citation:
				'Cormack RS, Lehane J. Difficult tracheal intubation in obstetrics. Anaesthesia. 1984;39(11):1105-1111.',
			doi: '10.1111/j.1365-2044.1984.tb08932.x',
		},
	],
	relatedIds: ['mallampati', 'asa-physical-status'],
	text,
})
