import { compactText, tokenizeText, WORD_PATTERN } from './normalize'

export interface TextSegment {
	text: string
	isMatch: boolean
}

/** Splits `text` into the words whose normalized form is in `terms`, and the text between them. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
	const segments: TextSegment[] = []
	let offset = 0
	for (const match of text.matchAll(WORD_PATTERN)) {
		const [word] = match
		if (!terms.includes(compactText(word))) continue
		segments.push({ text: text.slice(offset, match.index), isMatch: false }, { text: word, isMatch: true })
		offset = match.index + word.length
	}
	return [...segments, { text: text.slice(offset), isMatch: false }].filter((segment) => segment.text !== '')
}

export function findMatchingPhrase(phrases: readonly string[], terms: readonly string[]): string | undefined {
	if (terms.length === 0) return undefined
	return phrases.find((phrase) => tokenizeText(phrase).some((word) => terms.includes(word)))
}
