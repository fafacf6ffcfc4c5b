import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import { computePfRatio, gasInputs, pfRatioBands } from '../oxygenation-formulas'
import { text } from './pf-ratio.text'

export const pfRatio = defineCalculator({
	id: 'pf-ratio',
	inputs: { pao2: gasInputs.pao2, fio2: gasInputs.fio2 },
	compute: computePfRatio,
	result: { kind: 'number', quantity: quantities.gasPressure, bandUnit: 'mmHg' },
	bands: pfRatioBands,
	sources: [
		{
			citation:
				'ARDS Definition Task Force; Ranieri VM, et al. Acute respiratory distress syndrome: the Berlin Definition. JAMA. 2012;307(23):2526-2533.',
			doi: '10.1001/jama.2012.5669',
		},
	],
	relatedIds: ['aa-gradient', 'blood-gas', 'sofa'],
	text,
})
