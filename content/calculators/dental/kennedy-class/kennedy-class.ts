import { kennedyClassDrawings } from '@/content/drawings/kennedy-class/kennedy-class'
import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { text } from './kennedy-class.text'

/** An arch of 16 teeth has at most 8 edentulous areas, and one of them sets the class. */
const MAX_MODIFICATION_COUNT = 7

const classes = [
	{ value: 'i', symbol: 'I', severity: 'neutral', drawing: kennedyClassDrawings.i },
	{ value: 'ii', symbol: 'II', severity: 'neutral', drawing: kennedyClassDrawings.ii },
	{ value: 'iii', symbol: 'III', severity: 'neutral', drawing: kennedyClassDrawings.iii },
	{ value: 'iv', symbol: 'IV', severity: 'neutral', drawing: kennedyClassDrawings.iv },
] as const satisfies ClassOption[]

const inputs = {
	edentulousArea: { kind: 'choice', options: classes },
	modificationCount: {
		kind: 'number',
		quantity: quantities.count,
		max: MAX_MODIFICATION_COUNT,
		isOptional: true,
		isVisible: ({ edentulousArea }) => edentulousArea !== 'iv',
	},
} as const satisfies Inputs

function classifyArch({ edentulousArea, modificationCount }: Values<typeof inputs>): Outcome<typeof text> {
	const classification = classifyChoice(inputs, { edentulousArea }, 'edentulousArea')
	if (!modificationCount) return classification
	return {
		...classification,
		secondaryValues: [{ term: 'modification', amount: modificationCount, quantity: quantities.count }],
	}
}

export const kennedyClass = defineCalculator({
	id: 'kennedy-class',
	inputs,
	compute: classifyArch,
	result: { kind: 'class', isUnordered: true },
	bands: createClassBands(classes),
	sources: [{ citation: 'Kennedy E. Partial denture construction. Dental Items of Interest. 1925.' }],
	relatedIds: ['periodontitis', 'dmft', 'angle-class'],
	text,
})
