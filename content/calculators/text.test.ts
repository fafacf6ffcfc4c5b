import { hasSameNumbers, listTranslations } from '@/test/translations'
import { loadCalculators } from './registry'

const URGENT_PHRASES = {
	en: /get medical help now/i,
	de: /sofort ärztliche Hilfe/,
	ar: /المساعدة الطبية الآن/,
}
const ENGLISH_WORDS = /\b(the|and|with|without|than|your|from)\b/

describe.each(loadCalculators())('$id', ({ text, bands }) => {
	const translations = listTranslations(text)

	test('has no empty text', () => {
		expect(translations.filter(({ en, de, ar }) => !en || !de || !ar)).toEqual([])
	})

	test('has the same numbers in all three languages', () => {
		expect(translations.filter((translation) => !hasSameNumbers(translation))).toEqual([])
	})

	test('uses Western digits in Arabic', () => {
		expect(translations.filter(({ ar }) => /[٠-٩۰-۹]/.test(ar))).toEqual([])
	})

	test('leaves no English in German or Arabic', () => {
		expect(translations.filter(({ de, ar }) => ENGLISH_WORDS.test(`${de} ${ar}`))).toEqual([])
	})

	test('words comparisons in Arabic, where a mirrored sign can be read either way', () => {
		expect(translations.filter(({ ar }) => /[<>≤≥]/.test(ar) && /\p{Script=Arabic}/u.test(ar))).toEqual([])
	})

	test('addresses German readers with "Sie"', () => {
		expect(translations.filter(({ de }) => /\b(du|dein\w*|dir|dich)\b(?![ -]Bois)/i.test(de))).toEqual([])
	})

	test('never calls a condition ruled out', () => {
		expect(
			listTranslations(text.bands).filter(({ en }) => /\b(is|are) (ruled out|excluded)\b/.test(en)),
		).toEqual([])
	})

	test('tells a patient in a critical band to get medical help now', () => {
		const isUrgent = (patient) =>
			Object.entries(URGENT_PHRASES).every(([language, phrase]) => phrase.test(patient[language]))
		expect(
			bands.filter(({ key, severity }) => severity === 'critical' && !isUrgent(text.bands[key].patient)),
		).toEqual([])
	})

	test('has at least four keywords in each language', () => {
		expect(
			Math.min(...Object.values(text.keywords).map((keywords) => keywords.length)),
		).toBeGreaterThanOrEqual(4)
	})
})
