const DECIMAL_PATTERN = /^(\d*)(?:[.,٫](\d*))?$/
/** Groups of three digits, then an optional fraction after a different separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,٬\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,٫](\d*))?$/

export const MAX_NUMBER_LENGTH = 16

/** Replaces Arabic-Indic and Persian digits with Western digits. */
export function normalizeDigits(text: string): string {
	// Both Unicode digit blocks start at a multiple of 16.
	return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
}

/**
 * Returns every number that `text` can denote: none if it is malformed, and two if its
 * separator can be a decimal or a thousands separator (`1,200` gives 1.2 and 1200).
 */
export function parseDecimal(text: string): number[] {
	// Text pasted from right-to-left documents carries invisible direction marks.
	const signedText = text.replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').trim()
	if (signedText.length > MAX_NUMBER_LENGTH) return []

	const unsignedText = normalizeDigits(signedText).replace(/^[-−+]/, '')
	if (!/\d/.test(unsignedText)) return []

	const magnitudes: number[] = []
	const decimalMatch = DECIMAL_PATTERN.exec(unsignedText)
	if (decimalMatch) magnitudes.push(joinDigits(decimalMatch[1], decimalMatch[2]))
	const groupedMatch = GROUPED_PATTERN.exec(unsignedText)
	if (groupedMatch) magnitudes.push(joinDigits(groupedMatch[1], groupedMatch[3]))

	const isNegative = /^[-−]/.test(signedText)
	return magnitudes.map((magnitude) => (isNegative && magnitude > 0 ? -magnitude : magnitude))
}

function joinDigits(integerPart = '', fractionPart = ''): number {
	return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`)
}
