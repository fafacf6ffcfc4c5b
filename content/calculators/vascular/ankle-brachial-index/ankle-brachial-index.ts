import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { roundNumber } from '@/lib/numbers/arithmetic'
import { isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { text } from './ankle-brachial-index.text'

const INDEX_DECIMALS = 2
/** Ischemia grade 3 of Mills 2014. The pressure is in mmHg. */
const SEVERE_ISCHEMIA = { indexBelow: 0.4, anklePressureBelow: 50 }

const inputs = {
	// An ankle pressure of 0 records an absent Doppler signal.
	ankleSystolicPressure: { kind: 'number', quantity: quantities.bloodPressure, min: 0 },
	brachialSystolicPressure: { kind: 'number', quantity: quantities.bloodPressure },
} as const satisfies Inputs

function computeIndex({
	ankleSystolicPressure,
	brachialSystolicPressure,
}: Values<typeof inputs>): Outcome<typeof text> {
	const value = ankleSystolicPressure / brachialSystolicPressure
	const formula = formatFormula`${ankleSystolicPressure} mmHg ÷ ${brachialSystolicPressure} mmHg`
	const isSevere =
		isBelow(roundNumber(value, INDEX_DECIMALS), SEVERE_ISCHEMIA.indexBelow) ||
		isBelow(ankleSystolicPressure, SEVERE_ISCHEMIA.anklePressureBelow)
	return {
		value,
		breakdown: [{ term: 'pressureRatio', formula, amount: value }],
		alerts: isSevere ? ['severeIschemia'] : [],
	}
}

export const ankleBrachialIndex = defineCalculator({
	id: 'ankle-brachial-index',
	inputs,
	compute: computeIndex,
	result: { kind: 'number', quantity: quantities.ratio, isRoundedBeforeBanding: true },
	bands: [
		{ key: 'low', severity: 'high' },
		{ key: 'borderline', from: 0.91, severity: 'moderate' },
		{ key: 'normal', from: 1, severity: 'low' },
		{ key: 'noncompressible', above: 1.4, severity: 'moderate' },
	],
	sources: [
		{
			citation:
				'Aboyans V, et al. Measurement and interpretation of the ankle-brachial index: a scientific statement from the American Heart Association. Circulation. 2012;126(24):2890-2909.',
			doi: '10.1161/CIR.0b013e318276fbcb',
		},
		{
			citation:
				'Mills JL Sr, et al. The Society for Vascular Surgery Lower Extremity Threatened Limb Classification System: risk stratification based on wound, ischemia, and foot infection (WIfI). J Vasc Surg. 2014;59(1):220-234.',
			doi: '10.1016/j.jvs.2013.08.003',
		},
	],
	relatedIds: ['fontaine', 'ceap', 'score2'],
	text,
})
