import type { ExpoConfig } from 'expo/config'

const APPLICATION_ID = 'app.gradus.scores'

const config: ExpoConfig = {
	name: 'Gradus',
	slug: 'gradus',
	scheme: 'gradus',
	version: '1.0.0',
	platforms: ['ios', 'android'],
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	icon: './assets/icon.png',
	ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
	android: {
		package: APPLICATION_ID,
		adaptiveIcon: {
			foregroundImage: './assets/adaptive-icon.png',
			monochromeImage: './assets/adaptive-icon.png',
			backgroundColor: '#006B68',
		},
		// The template and libraries declare these. Only VIBRATE, for haptics, has a use.
		blockedPermissions: [
			'android.permission.INTERNET',
			'android.permission.READ_EXTERNAL_STORAGE',
			'android.permission.SYSTEM_ALERT_WINDOW',
			'android.permission.WRITE_EXTERNAL_STORAGE',
		],
	},
	plugins: [
		['expo-router', { sitemap: false }],
		// `supportsRTL` must stay unset: on iOS it replaces the app's direction with the device's at every start.
		['expo-localization', { supportedLocales: ['en', 'de', 'ar'] }],
		[
			'expo-splash-screen',
			{
				image: './assets/splash-icon.png',
				imageWidth: 112,
				backgroundColor: '#F7F9F8',
				dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#0F1313' },
			},
		],
	],
	extra: { feedbackEmail: process.env.GRADUS_FEEDBACK_EMAIL },
}

export default config
