import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { symptomFrequencyInput } from '../symptom-frequency'
import { text } from './phq-9.text'

const inputs = {
	anhedonia: symptomFrequencyInput,
	depressedMood: symptomFrequencyInput,
	sleepProblems: symptomFrequencyInput,
	fatigue: symptomFrequencyInput,
	appetiteChange: symptomFrequencyInput,
	lowSelfWorth: symptomFrequencyInput,
	troubleConcentrating: symptomFrequencyInput,
	psychomotorChange: symptomFrequencyInput,
	thoughtsOfSelfHarm: symptomFrequencyInput,
} as const satisfies Inputs

function computePhq9(values: Values<typeof inputs>): Outcome<typeof text> {
	const score = sumPoints(inputs, values)
	if (values.thoughtsOfSelfHarm === 'not-at-all') return { ...score, alerts: [] }
	return { ...score, bandGroup: 'selfHarm', alerts: ['selfHarm'] }
}

export const phq9 = defineCalculator({
	id: 'phq-9',
	inputs,
	compute: computePhq9,
	result: { kind: 'points', min: 0, max: 27 },
	bands: [
		{ key: 'minimal', severity: 'low' },
		{ key: 'mild', from: 5, severity: 'low' },
		{ key: 'moderate', from: 10, severity: 'moderate' },
		{ key: 'moderately-severe', from: 15, severity: 'high' },
		{ key: 'severe', from: 20, severity: 'high' },
		{ key: 'minimal', group: 'selfHarm', severity: 'high' },
		{ key: 'mild', group: 'selfHarm', from: 5, severity: 'high' },
		{ key: 'moderate', group: 'selfHarm', from: 10, severity: 'high' },
		{ key: 'moderately-severe', group: 'selfHarm', from: 15, severity: 'high' },
		{ key: 'severe', group: 'selfHarm', from: 20, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Kroenke K, et al. The PHQ-9: validity of a brief depression severity measure. J Gen Intern Med. 2001;16(9):606-613.',
			doi: '10.1046/j.1525-1497.2001.016009606.x',
		},
	],
	relatedIds: ['gad-7', 'audit-c'],
	text,
})
