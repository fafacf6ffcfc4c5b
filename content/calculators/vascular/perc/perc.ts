import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './perc.text'

const inputs = {
	elevatedPretestProbability: { kind: 'boolean', section: 'exclusion' },
	age50OrOver: { kind: 'boolean', points: 1, section: 'criteria' },
	heartRate100OrOver: { kind: 'boolean', points: 1, section: 'criteria' },
	spo2Under95: { kind: 'boolean', points: 1, section: 'criteria' },
	unilateralLegSwelling: { kind: 'boolean', points: 1, section: 'criteria' },
	hemoptysis: { kind: 'boolean', points: 1, section: 'criteria' },
	recentSurgeryOrTrauma: { kind: 'boolean', points: 1, section: 'criteria' },
	previousDvtOrPe: { kind: 'boolean', points: 1, section: 'criteria' },
	hormoneUse: { kind: 'boolean', points: 1, section: 'criteria' },
} as const satisfies Inputs

function countCriteria(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.elevatedPretestProbability) return { reason: 'elevatedPretestProbability' }
	return sumPoints(inputs, values)
}

export const perc = defineCalculator({
	id: 'perc',
	inputs,
	compute: countCriteria,
	result: { kind: 'points', min: 0, max: 8 },
	bands: [
		{ key: 'negative', severity: 'low' },
		{ key: 'positive', from: 1, severity: 'moderate' },
	],
	sources: [
		{
			citation:
				'Kline JA, et al. Clinical criteria to prevent unnecessary diagnostic testing in emergency department patients with suspected pulmonary embolism. J Thromb Haemost. 2004;2(8):1247-1255.',
			doi: '10.1111/j.1538-7836.2004.00790.x',
		},
		{
			citation:
				'Kline JA, et al. Prospective multicenter evaluation of the pulmonary embolism rule-out criteria. J Thromb Haemost. 2008;6(5):772-780.',
			doi: '10.1111/j.1538-7836.2008.02944.x',
		},
	],
	relatedIds: ['wells-pe', 'revised-geneva', 'age-adjusted-d-dimer'],
	text,
})
