import type { Language, Translated } from './language'

export function sortByName<Item>(
	items: readonly Item[],
	getName: (item: Item) => Translated,
	language: Language,
): Item[] {
	const collator = new Intl.Collator(language)
	return [...items].sort((left, right) => collator.compare(getName(left)[language], getName(right)[language]))
}
