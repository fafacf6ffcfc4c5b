import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { computeAnionGap, computeDeltaRatio, deltaRatioBands, gapInputs } from '../anion-gap-formulas'
import { listBicarbonateAlerts } from '../critical-values'
import { text } from './delta-ratio.text'

function computeRatio(values: Values<typeof gapInputs>): Outcome<typeof text> {
	const gap = computeAnionGap(values)
	const ratio = computeDeltaRatio(gap.value, values.bicarbonate)
	if ('reason' in ratio) return ratio
	return {
		value: ratio.value,
		breakdown: [...gap.breakdown, ...ratio.breakdown],
		alerts: listBicarbonateAlerts(values.bicarbonate),
	}
}

export const deltaRatio = defineCalculator({
	id: 'delta-ratio',
	inputs: gapInputs,
	compute: computeRatio,
	result: { kind: 'number', quantity: quantities.ratio },
	bands: deltaRatioBands,
	sources: [
		{
			citation:
				'Rastegar A. Use of the ΔAG/ΔHCO3- ratio in the diagnosis of mixed acid-base disorders. J Am Soc Nephrol. 2007;18(9):2429-2431.',
			doi: '10.1681/ASN.2006121408',
		},
		{ citation: 'Figge J, et al. Anion gap and hypoalbuminemia. Crit Care Med. 1998;26(11):1807-1810.' },
	],
	relatedIds: ['anion-gap', 'blood-gas', 'serum-osmolality'],
	text,
})
