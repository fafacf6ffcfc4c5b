import { normalizeDigits } from '@/lib/numbers/parse'

export const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu

/**
 * The Arabic article, alone or after a one-letter conjunction or preposition. A word that itself
 * starts with these letters (التهاب) loses them with and without the article, so both forms are equal.
 */
const ARABIC_ARTICLE_PATTERN = /^(?:[وب]?ال|لل)(?:ال)?(?=..)/

/** Folds case, subscripts, accents, hamza, vowel marks and the spellings of umlauts. */
function foldText(text: string): string {
	return normalizeDigits(text)
		.normalize('NFKD')
		.toLowerCase()
		.replace(/[\p{M}ـء]|['’]s\b/gu, '')
		.replace(/ß/g, 'ss')
		.replace(/([aou])e/g, '$1')
		.replace(/ة/g, 'ه')
		.replace(/ى/g, 'ي')
}

export function tokenizeText(text: string): string[] {
	return (foldText(text).match(WORD_PATTERN) ?? []).map((word) => word.replace(ARABIC_ARTICLE_PATTERN, ''))
}

/** Returns a key that is equal for `CURB-65`, `curb 65` and `curb65`. */
export function compactText(text: string): string {
	return tokenizeText(text).join('')
}
