const MIN_CONSONANT_COUNT = 3
/** Arabic script omits or merges these Latin letters. */
const LATIN_VOWELS = '[aeiouyhw]*'
/** Matches a two-letter consonant, or one character other than a vowel letter. */
const CONSONANT_PATTERN = /كس|تش|[^اويه]/g

const LATIN_SPELLINGS: Partial<Record<string, string>> = {
	ب: 'b|p',
	ت: 't',
	تش: 't?ch',
	ث: 'th',
	ج: 'g|j',
	خ: 'ch',
	د: 'd',
	ر: 'r',
	ز: 'z|s',
	س: 'p?s|c|z',
	ش: 'sh|s?ch|ti|ss?i',
	غ: 'g',
	ف: 'f|v|w|ph',
	ق: 'g|q',
	ك: 'c|k|q',
	كس: 'x|cs|ks',
	ل: 'l',
	م: 'm',
	ن: 'p?n',
}

/** Returns the Latin `words` that have the consonants of `term`, a foreign word in Arabic script. */
export function findTransliterations(term: string, words: Iterable<string>): string[] {
	const spellings = Array.from(term.matchAll(CONSONANT_PATTERN), ([consonant]) => LATIN_SPELLINGS[consonant])
	if (spellings.length < MIN_CONSONANT_COUNT || spellings.includes(undefined)) return []

	const syllables = spellings.map((spelling) => `(?:${spelling})+${LATIN_VOWELS}`)
	const pattern = new RegExp(`^${LATIN_VOWELS}${syllables.join('')}$`)
	return [...words].filter((word) => pattern.test(word))
}
