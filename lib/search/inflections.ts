const MIN_STEM_LENGTH = 3

/** English and German endings, and Arabic endings, in their normalized spelling. */
const SUFFIX_GROUPS = [
	's es ed ing ion ic al ia y e n en er em ig ie isch ische ung ungen',
	'ه ي ا ات ان ين ون يه تين',
].map((suffixes) => ['', ...suffixes.split(' ')])

/** Returns `word` with each ending replaced by each other ending. Most results are not real words. */
export function listInflections(word: string): string[] {
	return SUFFIX_GROUPS.flatMap((suffixes) =>
		suffixes
			.filter((suffix) => word.endsWith(suffix))
			.map((suffix) => word.slice(0, word.length - suffix.length))
			.filter((stem) => stem.length >= MIN_STEM_LENGTH)
			.flatMap((stem) => suffixes.map((suffix) => stem + suffix)),
	)
}
