import type { I18n } from '@lingui/core'
import { useEffect, useState } from 'react'
import { createI18n } from '@/locales/i18n'
import { useStores } from './use-app-context'

/** Returns a Lingui instance that follows the language setting within the same render. */
export function useI18n(): I18n {
	const { settings } = useStores()
	const [i18n] = useState(() => createI18n(settings.getState().language))
	useEffect(
		() =>
			settings.subscribe(({ language }) => {
				if (language !== i18n.locale) i18n.activate(language)
			}),
		[i18n, settings],
	)
	return i18n
}
