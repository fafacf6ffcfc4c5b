import { subDays } from 'date-fns/subDays'
import { findCalculator } from '@/content/calculators/registry'
import { calculateResult } from '@/lib/calculation/calculate'
import { requireValue } from '@/lib/calculation/require-value'
import type { CalculationRecord } from '@/lib/history/history'
import { formatDateKey } from '@/lib/quota/quota'
import { createEntries } from '../case-inputs'

export const sampleInputs = {
	'curb-65': { confusion: true, elevatedUrea: true, age65OrOver: true },
	'ckd-epi-creatinine': { creatinine: { value: '1.2', unit: 'mg/dL' }, age: '60', sex: 'female' },
	'wells-pe': { heartRateOver100: true },
	'tnm-colorectal': { tumor: 't3', nodes: 'n1a', metastasis: 'm0' },
	'salter-harris': { fracturePath: 'ii' },
}

function createRecord(index: number): CalculationRecord {
	const samples = Object.entries(sampleInputs)
	const [calculatorId, inputs] = requireValue(samples[index % samples.length])
	const calculator = requireValue(findCalculator(calculatorId))
	const entries = createEntries(calculator, inputs)
	const calculation = calculateResult(calculator, entries)
	if (calculation.status !== 'computed')
		throw new Error(`The sample of "${calculatorId}" has status ${calculation.status}`)
	const createdAt = subDays(new Date(), Math.floor(index / 2)).toISOString()
	return {
		id: `record-${index}`,
		calculatorId,
		entries,
		resultValue: calculation.value,
		resultLabelKey: calculation.labelKey,
		mode: 'physician',
		createdAt,
	}
}

export function createHistory(recordCount: number): { records: CalculationRecord[] } {
	return { records: Array.from({ length: recordCount }, (_, index) => createRecord(index)) }
}

export const proRecords = { entitlement: { proActive: true } }

export const savedRecords = {
	history: createHistory(Object.keys(sampleInputs).length),
	favorites: {
		favorites: ['curb-65', 'cha2ds2-va', 'ckd-epi-creatinine', 'news2'].map((calculatorId) => ({
			calculatorId,
			addedAt: new Date().toISOString(),
		})),
	},
}

export const limitRecords = {
	'daily-usage': { days: [{ date: formatDateKey(new Date()), completedCount: 5, emergencyActive: false }] },
}
