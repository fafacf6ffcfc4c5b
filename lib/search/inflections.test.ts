import { listInflections } from './inflections'

test.each([
	['legs', 'leg'],
	['burn', 'burns'],
	['sedated', 'sedation'],
	['blutungen', 'blutung'],
	['جلطات', 'جلطه'],
])('inflects %s to %s', (word, expectedInflection) => {
	expect(listInflections(word)).toContain(expectedInflection)
})

test('keeps a stem of at least 3 letters', () => {
	expect(listInflections('gcs')).not.toContain('gc')
})

test('keeps final letters that are not an ending', () => {
	expect(listInflections('heart')).not.toContain('hear')
})
