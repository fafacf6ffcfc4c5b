import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import { getOption, type Inputs, type Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { text } from './asa-physical-status.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'low' },
	{ value: 'ii', symbol: 'II', severity: 'low' },
	{ value: 'iii', symbol: 'III', severity: 'moderate' },
	{ value: 'iv', symbol: 'IV', severity: 'high' },
	{ value: 'v', symbol: 'V', severity: 'critical' },
	{ value: 'vi', symbol: 'VI', severity: 'neutral' },
] as const satisfies ClassOption[]

const inputs = {
	physicalStatus: { kind: 'choice', options: classes },
	emergency: { kind: 'boolean', isVisible: ({ physicalStatus }) => physicalStatus !== 'vi' },
} as const satisfies Inputs

function classifyPhysicalStatus(values: Values<typeof inputs>): Outcome<typeof text> {
	const { value, breakdown } = classifyChoice(inputs, values, 'physicalStatus')
	if (!values.emergency) return { value, breakdown }

	const { symbol } = getOption(inputs.physicalStatus, value)
	return {
		value,
		breakdown: [{ input: 'emergency', symbol: 'E' }, ...breakdown],
		notation: `ASA ${symbol} E`,
		alerts: ['emergency'],
	}
}

export const asaPhysicalStatus = defineCalculator({
	id: 'asa-physical-status',
	inputs,
	compute: classifyPhysicalStatus,
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'American Society of Anesthesiologists. Statement on ASA Physical Status Classification System. Anesthesiology Open. 2026;1(1):e0002.',
			doi: '10.1097/ao9.0000000000000002',
		},
	],
	relatedIds: ['rcri', 'mallampati', 'apfel', 'caprini'],
	text,
})
