import { useLingui } from '@lingui/react'
import { getDirection, selectLanguage, type Direction, type Language } from '@/lib/language/language'

export function useLanguage(): Language {
	return selectLanguage([useLingui().i18n.locale])
}

export function useDirection(): Direction {
	return getDirection(useLanguage())
}
