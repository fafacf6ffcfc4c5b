/** Lists every `{ en, de, ar }` object of strings below `value`, with its path. */
export function listTranslations(value, path = '') {
	if (typeof value !== 'object' || value === null) return []
	if (typeof value.en === 'string') return [{ path, ...value }]
	return Object.entries(value).flatMap(([key, child]) => listTranslations(child, `${path}.${key}`))
}

const listNumbers = (text) => (text.match(/\d+(?:[.,]\d+)*/g) ?? []).sort().join(' ')

export function hasSameNumbers({ en, de, ar }) {
	return listNumbers(en) === listNumbers(de) && listNumbers(en) === listNumbers(ar)
}
