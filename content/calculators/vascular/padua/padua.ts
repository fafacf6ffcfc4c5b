import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './padua.text'

const inputs = {
	activeCancer: { kind: 'boolean', points: 3, section: 'major' },
	previousDvtOrPe: { kind: 'boolean', points: 3, section: 'major' },
	reducedMobility: { kind: 'boolean', points: 3, section: 'major' },
	thrombophilia: { kind: 'boolean', points: 3, section: 'major' },
	recentTraumaOrSurgery: { kind: 'boolean', points: 2, section: 'major' },
	age70OrOver: { kind: 'boolean', points: 1, section: 'minor' },
	heartOrRespiratoryFailure: { kind: 'boolean', points: 1, section: 'minor' },
	acuteMyocardialInfarctionOrStroke: { kind: 'boolean', points: 1, section: 'minor' },
	acuteInfectionOrRheumatologicDisorder: { kind: 'boolean', points: 1, section: 'minor' },
	bmi30OrOver: { kind: 'boolean', points: 1, section: 'minor' },
	hormoneUse: { kind: 'boolean', points: 1, section: 'minor' },
} as const satisfies Inputs

export const padua = defineCalculator({
	id: 'padua',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 20 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'high', from: 4, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Barbar S, et al. A risk assessment model for the identification of hospitalized medical patients at risk for venous thromboembolism: the Padua Prediction Score. J Thromb Haemost. 2010;8(11):2450-2457.',
			doi: '10.1111/j.1538-7836.2010.04044.x',
		},
	],
	relatedIds: ['caprini', 'wells-dvt', 'bmi'],
	text,
})
