// Hermes has no Intl.PluralRules, which Lingui needs.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/ar.js'
import '@formatjs/intl-pluralrules/locale-data/de.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
import { setupI18n, type I18n } from '@lingui/core'
import type { Language } from '@/lib/language/language'
import { messages as ar } from './ar/messages'
import { messages as de } from './de/messages'
import { messages as en } from './en/messages'

export function createI18n(locale: Language): I18n {
	return setupI18n({ locale, messages: { en, de, ar } })
}
