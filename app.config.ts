import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { ExpoConfig } from 'expo/config'
import { withDangerousMod } from 'expo/config-plugins'

const APPLICATION_ID = 'app.gradus.scores'

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
	<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`

/**
 * Removes the INTERNET permission from Android's release build. `blockedPermissions` would also
 * remove it from debug builds, which load their JavaScript from Metro.
 */
function withOfflineRelease(expoConfig: ExpoConfig): ExpoConfig {
	return withDangerousMod(expoConfig, [
		'android',
		async (modConfig) => {
			const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/release')
			await mkdir(directory, { recursive: true })
			await writeFile(join(directory, 'AndroidManifest.xml'), RELEASE_MANIFEST)
			return modConfig
		},
	])
}

const config: ExpoConfig = {
	name: 'Gradus',
	slug: 'gradus',
	scheme: 'gradus',
	version: '1.0.0',
	platforms: ['ios', 'android'],
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	icon: './assets/icon.png',
	ios: {
		bundleIdentifier: APPLICATION_ID,
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
		// The share sheet's Save Image action requires this key.
		infoPlist: {
			NSPhotoLibraryAddUsageDescription:
				'Gradus adds a result card to your photos when you choose to save it.',
		},
	},
	locales: {
		de: {
			ios: {
				NSPhotoLibraryAddUsageDescription:
					'Gradus legt eine Ergebniskarte in Ihren Fotos ab, wenn Sie sie sichern.',
			},
		},
		ar: {
			ios: { NSPhotoLibraryAddUsageDescription: 'يضيف Gradus بطاقة النتيجة إلى صورك عندما تختار حفظها.' },
		},
	},
	android: {
		package: APPLICATION_ID,
		// Keeps the clinical values of the history out of cloud backups.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: './assets/adaptive-icon.png',
			monochromeImage: './assets/adaptive-icon.png',
			backgroundColor: '#006B68',
		},
		// The template and libraries declare these. A release build keeps only VIBRATE, for haptics.
		blockedPermissions: [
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

export default withOfflineRelease(config)
