export const LANGUAGES = ['en', 'de', 'ar'] as const

export type Language = (typeof LANGUAGES)[number]

/** One value for each language. A missing language is a type error. */
export type Translated<Value = string> = Readonly<Record<Language, Value>>

export type Direction = 'ltr' | 'rtl'

export function getDirection(language: Language): Direction {
	return language === 'ar' ? 'rtl' : 'ltr'
}

/** Returns the first supported language of `languageCodes`, or English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
	return languageCodes.find(isLanguage) ?? 'en'
}

function isLanguage(languageCode: string | null): languageCode is Language {
	return LANGUAGES.some((language) => language === languageCode)
}

export function mapLanguages<Value>(getValue: (language: Language) => Value): Translated<Value> {
	return { en: getValue('en'), de: getValue('de'), ar: getValue('ar') }
}
