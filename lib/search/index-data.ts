import MiniSearch, { type Options } from 'minisearch'
import { LANGUAGES, type Language, type Translated } from '@/lib/language/language'
import { tokenizeText } from './normalize'

export const FIELDS = ['names', 'keywords', 'purpose', 'category', 'measurements'] as const

type Field = (typeof FIELDS)[number]

export type SearchDocument = { id: string } & Record<Field, Translated<readonly string[]>>

/** A document's names and keywords in all languages, each as its normalized words between spaces. */
export interface Phrases {
	names: string[]
	keywords: string[]
}

/** Everything that a search needs, as JSON. */
export interface IndexData {
	/** The serialized MiniSearch index. */
	engine: string
	words: string[]
	firstNameWords: string[]
	phrasesById: Record<string, Phrases>
}

export function formatFieldName(field: Field, language: Language): string {
	return `${field}:${language}`
}

export const ENGINE_OPTIONS: Options = {
	fields: LANGUAGES.flatMap((language) => FIELDS.map((field) => formatFieldName(field, language))),
	tokenize: (normalizedText) => normalizedText.split(' '),
	processTerm: (term) => term,
}

function removeDuplicates(items: readonly string[]): string[] {
	return [...new Set(items)]
}

/** Returns the words of each phrase of `field`, in all languages. */
function tokenizeField(document: SearchDocument, field: Field): string[][] {
	return LANGUAGES.flatMap((language) => document[field][language].map(tokenizeText))
}

function listPhrases(document: SearchDocument, field: Field): string[] {
	return removeDuplicates(tokenizeField(document, field).map((words) => words.join(' ')))
}

/** A name is also indexed without its separators, so that `curb65` finds CURB-65. */
function listTerms(field: Field, phrase: string): string[] {
	const words = tokenizeText(phrase)
	return field === 'names' ? [...words, words.join('')] : words
}

function createEngineDocument(document: SearchDocument): Record<string, string> {
	const fieldTexts = FIELDS.flatMap((field) =>
		LANGUAGES.map((language) => {
			const terms = document[field][language].flatMap((phrase) => listTerms(field, phrase))
			return [formatFieldName(field, language), removeDuplicates(terms).join(' ')]
		}),
	)
	return { id: document.id, ...Object.fromEntries(fieldTexts) }
}

export function createIndexData(documents: readonly SearchDocument[]): IndexData {
	const engine = new MiniSearch(ENGINE_OPTIONS)
	engine.addAll(documents.map(createEngineDocument))
	const words = documents.flatMap((document) =>
		FIELDS.flatMap((field) => tokenizeField(document, field).flat()),
	)
	const names = documents.flatMap((document) => tokenizeField(document, 'names'))
	const phrases = documents.map((document) => [
		document.id,
		{ names: listPhrases(document, 'names'), keywords: listPhrases(document, 'keywords') },
	])
	return {
		engine: JSON.stringify(engine),
		words: removeDuplicates(words),
		firstNameWords: removeDuplicates(names.flatMap((nameWords) => nameWords.slice(0, 1))),
		phrasesById: Object.fromEntries(phrases),
	}
}
