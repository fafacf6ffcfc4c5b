import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './plasmic.text'

const inputs = {
	plateletCountUnder30: { kind: 'boolean', points: 1 },
	hemolysis: { kind: 'boolean', points: 1 },
	noActiveCancer: { kind: 'boolean', points: 1 },
	noTransplantHistory: { kind: 'boolean', points: 1 },
	mcvUnder90: { kind: 'boolean', points: 1 },
	lowInr: { kind: 'boolean', points: 1 },
	lowCreatinine: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

function computePlasmicScore(values: Values<typeof inputs>): Outcome<typeof text> {
	// Both switches start at No, so each one that is overlooked lowers the total.
	const hasCancerOrTransplant = !values.noActiveCancer || !values.noTransplantHistory
	return { ...sumPoints(inputs, values), alerts: hasCancerOrTransplant ? ['cancerOrTransplantAssumed'] : [] }
}

export const plasmic = defineCalculator({
	id: 'plasmic',
	inputs,
	compute: computePlasmicScore,
	result: { kind: 'points', min: 0, max: 7 },
	bands: [
		{ key: 'low', severity: 'moderate' },
		{ key: 'intermediate', from: 5, severity: 'high' },
		{ key: 'high', from: 6, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Bendapudi PK, et al. Derivation and external validation of the PLASMIC score for rapid assessment of adults with thrombotic microangiopathies: a cohort study. Lancet Haematol. 2017;4(4):e157-e164.',
			doi: '10.1016/S2352-3026(17)30026-1',
		},
	],
	relatedIds: ['isth-dic', 'four-ts', 'reticulocyte-production-index'],
	text,
})
