import type { Translated } from '@/lib/language/language'

/** Each language under its own name, so that a user can find it from any other. */
export const LANGUAGE_NAMES: Translated = { en: 'English', de: 'Deutsch', ar: 'العربية' }
