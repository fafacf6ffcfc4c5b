import { randomUUID } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import { BackHandler, I18nManager } from 'react-native'
import type { Direction } from '@/lib/language/language'

export interface System {
	createId: () => string
	getLanguageCodes: () => (string | null)[]
	/** The app mirrors itself at once. This makes the platform agree from the next start. */
	setLayoutDirection: (direction: Direction) => void
	/** Replaces the action of Android's back button. Returns the function that restores it. */
	interceptBackButton: (onPress: () => void) => () => void
}

export const deviceSystem: System = {
	createId: randomUUID,
	getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
	setLayoutDirection(direction) {
		I18nManager.allowRTL(direction === 'rtl')
		I18nManager.forceRTL(direction === 'rtl')
	},
	interceptBackButton(onPress) {
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			onPress()
			return true
		})
		return () => subscription.remove()
	},
}
