import Constants from 'expo-constants'

export function getAppVersion(): string {
	return Constants.expoConfig?.version ?? ''
}

export function getFeedbackRecipients(): string[] {
	const address: unknown = Constants.expoConfig?.extra?.feedbackEmail
	return typeof address === 'string' && address !== '' ? [address] : []
}
