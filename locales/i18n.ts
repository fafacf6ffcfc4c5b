// Hermes has no Intl.PluralRules, which Lingui needs.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/ar.js'
import '@formatjs/intl-pluralrules/locale-data/de.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
import { setupI18n } from '@lingui/core'
import { mapLanguages } from '@/lib/language/language'
import { messages as ar } from './ar/messages'
import { messages as de } from './de/messages'
import { messages as en } from './en/messages'

export const i18nByLanguage = mapLanguages((locale) => setupI18n({ locale, messages: { en, de, ar } }))
