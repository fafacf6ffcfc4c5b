import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { text } from './hunt-hess.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'moderate' },
	{ value: 'ii', symbol: 'II', severity: 'moderate' },
	{ value: 'iii', symbol: 'III', severity: 'high' },
	{ value: 'iv', symbol: 'IV', severity: 'critical' },
	{ value: 'v', symbol: 'V', severity: 'critical' },
] as const satisfies ClassOption[]

const NEXT_WORSE_GRADE = { i: 'ii', ii: 'iii', iii: 'iv', iv: 'v', v: 'v' }

const inputs = {
	presentation: { kind: 'choice', options: classes },
	systemicDiseaseOrVasospasm: { kind: 'boolean' },
} as const satisfies Inputs

function computeGrade(values: Values<typeof inputs>): Outcome<typeof text> {
	const { presentation, systemicDiseaseOrVasospasm } = values
	return {
		value: systemicDiseaseOrVasospasm ? NEXT_WORSE_GRADE[presentation] : presentation,
		breakdown: [
			...classifyChoice(inputs, values, 'presentation').breakdown,
			{ input: 'systemicDiseaseOrVasospasm', isMet: systemicDiseaseOrVasospasm, note: 'modifierEffect' },
		],
	}
}

export const huntHess = defineCalculator({
	id: 'hunt-hess',
	inputs,
	compute: computeGrade,
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Hunt WE, Hess RM. Surgical risk as related to time of intervention in the repair of intracranial aneurysms. J Neurosurg. 1968;28(1):14-20.',
			doi: '10.3171/jns.1968.28.1.0014',
		},
	],
	relatedIds: ['wfns', 'gcs', 'ich-score'],
	text,
})
