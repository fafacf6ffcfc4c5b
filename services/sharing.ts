import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import type { RefObject } from 'react'
import { Share, type View } from 'react-native'
import { captureRef } from 'react-native-view-shot'

const A4_POINTS = { width: 595, height: 842 }
const FILE_TYPES = {
	png: { mimeType: 'image/png', UTI: 'public.png' },
	pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
}

export interface Sharing {
	shareText: (text: string) => Promise<unknown>
	shareImage: (view: RefObject<View | null>, baseName: string) => Promise<void>
	sharePdf: (html: string, baseName: string) => Promise<void>
	removeTemporaryFiles: () => Promise<void>
}

function getShareDirectory(): Directory {
	return new Directory(Paths.cache, 'shared-results')
}

async function removeTemporaryFiles(): Promise<void> {
	const directory = getShareDirectory()
	if (directory.exists) directory.delete()
}

/**
 * On Android the receiving app can read the file after `shareAsync` resolves, so the file stays
 * until the next share or start.
 */
async function shareFile(uri: string, baseName: string, extension: keyof typeof FILE_TYPES): Promise<void> {
	await removeTemporaryFiles()
	const directory = getShareDirectory()
	directory.create()
	const namedFile = new File(directory, `${baseName}.${extension}`)
	await new File(uri).move(namedFile)
	await shareAsync(namedFile.uri, FILE_TYPES[extension])
}

export const deviceSharing: Sharing = {
	shareText: (message) => Share.share({ message }),
	async shareImage(view, baseName) {
		const location = await captureRef(view, { format: 'png', useRenderInContext: true })
		// iOS returns a path, Android a file URI.
		await shareFile(location.replace(/^\//, 'file:///'), baseName, 'png')
	},
	async sharePdf(html, baseName) {
		// Without `textZoom`, Android scales the text by the system font size, and the report exceeds one page.
		const { uri } = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 })
		await shareFile(uri, baseName, 'pdf')
	},
	removeTemporaryFiles,
}
