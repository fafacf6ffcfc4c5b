import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import { anionGapBands, computeAnionGap, gapInputs } from '../anion-gap-formulas'
import { listBicarbonateAlerts } from '../critical-values'
import { text } from './anion-gap.text'

export const anionGap = defineCalculator({
	id: 'anion-gap',
	inputs: gapInputs,
	compute: (values) => ({ ...computeAnionGap(values), alerts: listBicarbonateAlerts(values.bicarbonate) }),
	result: { kind: 'number', quantity: quantities.anionGap },
	bands: anionGapBands,
	sources: [
		{
			citation: 'Emmett M, Narins RG. Clinical use of the anion gap. Medicine (Baltimore). 1977;56(1):38-54.',
		},
		{ citation: 'Figge J, et al. Anion gap and hypoalbuminemia. Crit Care Med. 1998;26(11):1807-1810.' },
	],
	relatedIds: ['delta-ratio', 'blood-gas', 'serum-osmolality'],
	text,
})
