import { findCategoryId, loadCalculators } from '@/content/calculators/registry'
import { findCategory } from '@/content/categories'
import type { Calculator } from '@/lib/calculation/calculator'
import { requireValue } from '@/lib/calculation/require-value'
import type { CalculatorSummary } from '@/lib/calculation/text'
import { mapLanguages } from '@/lib/language/language'
import { createIndexData, type SearchDocument } from '@/lib/search/index-data'

export const OUTPUT_DIRECTORY = 'content/generated'

function createSummary({ id, inputs, text }: Calculator): CalculatorSummary {
	const { name, shortName = name, aliases, keywords, purpose } = text
	const numberLabels = Object.entries(inputs)
		.filter(([, input]) => input.kind === 'number')
		.map(([key]) => requireValue(text.inputs[key]).label)
	const measurements = mapLanguages((language) => numberLabels.map((label) => label[language]))
	return { id, name, shortName, aliases, keywords, purpose, measurements }
}

export function createSearchDocument(calculator: Calculator): SearchDocument {
	const { id, name, shortName, aliases, keywords, purpose, measurements } = createSummary(calculator)
	const category = requireValue(findCategory(findCategoryId(id)))
	return {
		id,
		names: mapLanguages((language) => [name[language], shortName[language], ...aliases[language]]),
		keywords,
		purpose: mapLanguages((language) => [purpose[language]]),
		category: mapLanguages((language) => [category.name[language]]),
		measurements,
	}
}

/** Returns the JSON of each file in OUTPUT_DIRECTORY, by file name. */
export function renderCatalogIndex(): Record<string, string> {
	const calculators = loadCalculators()
	return {
		'summaries.json': JSON.stringify(calculators.map(createSummary)),
		'search-index.json': JSON.stringify(createIndexData(calculators.map(createSearchDocument))),
	}
}
