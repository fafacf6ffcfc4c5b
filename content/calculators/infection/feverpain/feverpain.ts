import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './feverpain.text'

const inputs = {
	feverInPast24Hours: { kind: 'boolean', points: 1 },
	purulence: { kind: 'boolean', points: 1 },
	onsetWithin3Days: { kind: 'boolean', points: 1 },
	severelyInflamedTonsils: { kind: 'boolean', points: 1 },
	noCoughOrCoryza: { kind: 'boolean', points: 1 },
	ageUnder3: { kind: 'boolean' },
} as const satisfies Inputs

function computeFeverPain(values: Values<typeof inputs>): Outcome<typeof text> {
	return values.ageUnder3 ? { reason: 'ageUnder3' } : sumPoints(inputs, values)
}

export const feverPain = defineCalculator({
	id: 'feverpain',
	inputs,
	compute: computeFeverPain,
	result: { kind: 'points', min: 0, max: 5 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'intermediate', from: 2, severity: 'moderate' },
		{ key: 'high', from: 4, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Little P, et al. Clinical score and rapid antigen detection test to guide antibiotic use for sore throats: randomised controlled trial of PRISM (primary care streptococcal management). BMJ. 2013;347:f5806.',
			doi: '10.1136/bmj.f5806',
		},
		{
			citation:
				'National Institute for Health and Care Excellence. Sore throat (acute): antimicrobial prescribing. NICE guideline NG84; 2018.',
		},
	],
	relatedIds: ['centor-mcisaac'],
	text,
})
