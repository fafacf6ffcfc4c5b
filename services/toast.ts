import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

export interface ToastAction {
	label: string
	onPress: () => void
}

export function showToast(message: string, action?: ToastAction): void {
	Toast.show({ type: 'message', text1: message, props: { action } })
	AccessibilityInfo.announceForAccessibility(message)
}
