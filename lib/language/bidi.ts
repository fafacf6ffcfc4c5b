import { getDirection, type Language } from './language'

const LEFT_TO_RIGHT_ISOLATE = '\u2066'
const POP_ISOLATE = '\u2069'
/** Android takes a paragraph's direction from its first strong character. */
const RIGHT_TO_LEFT_MARK = '\u200f'
const WORD_JOINER = '\u2060'

/** A line break after this dash would leave `0.5–`, which reads as a negative number. */
const RANGE_DASH_PATTERN = /–(?=\d)/g
const ARABIC_PATTERN = /[\u0600-\u06ff]/
const NON_ARABIC_RUN_PATTERN = /[^\u0600-\u06ff«»]+/g
/** Punctuation between two expressions, which belongs to the Arabic sentence. */
const SEPARATOR_PATTERN = /([.:•]\s|\s[·—]\s)/
/** Balanced parentheses stay inside an expression; an unbalanced one ends it. */
const BALANCED_RUN_PATTERN = /(?:[^()]|\((?:[^()]|\([^()]*\))*\))+/g
const TRIMMED_RUN_PATTERN = /[^\s.,:;!?](?:.*[^\s.,:;!?])?/

function isolateExpression(expression: string): string {
	return /[\p{L}\p{N}]/u.test(expression) ? LEFT_TO_RIGHT_ISOLATE + expression + POP_ISOLATE : expression
}

function isolateRun(run: string): string {
	return run
		.replace(RANGE_DASH_PATTERN, `–${WORD_JOINER}`)
		.split(SEPARATOR_PATTERN)
		.map((part) =>
			part.replace(BALANCED_RUN_PATTERN, (balanced) =>
				balanced.replace(TRIMMED_RUN_PATTERN, isolateExpression),
			),
		)
		.join('')
}

/** A line break ends every isolate and starts a paragraph with its own direction. */
function isolateLine(line: string): string {
	if (!ARABIC_PATTERN.test(line)) return isolateExpression(line)
	return RIGHT_TO_LEFT_MARK + line.replace(NON_ARABIC_RUN_PATTERN, isolateRun)
}

/**
 * Keeps values, ranges, units and formulas in their order inside right-to-left text. Unisolated,
 * `65–74` is displayed as `74–65`.
 */
export function isolateValues(text: string, language: Language): string {
	if (getDirection(language) === 'ltr') return text
	return text.split('\n').map(isolateLine).join('\n')
}
