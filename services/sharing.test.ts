import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { createRef } from 'react'
import { Platform, Share, type View } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { deviceSharing } from './sharing'

// expo-file-system needs no factory: its own mock is an in-memory file system.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

const HTML = '<p>Result</p>'
const cardRef = createRef<View>()

function createCacheFile(name: string): string {
	const file = new File(Paths.cache, name)
	file.create()
	return file.uri
}

function getSharedFile(name: string): File {
	return new File(Paths.cache, 'shared-results', name)
}

beforeEach(() => {
	jest
		.mocked(printToFileAsync)
		.mockImplementation(async () => ({ uri: createCacheFile('printed.pdf'), numberOfPages: 1 }))
	jest.mocked(captureRef).mockImplementation(async () => {
		const uri = createCacheFile('captured.png')
		return Platform.OS === 'ios' ? uri.replace('file://', '') : uri
	})
})

afterEach(deviceSharing.removeTemporaryFiles)

test('shares text as a message', async () => {
	const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

	await deviceSharing.shareText('CURB-65: 2')

	expect(share).toHaveBeenCalledWith({ message: 'CURB-65: 2' })
})

test('prints on A4', async () => {
	await deviceSharing.sharePdf(HTML, 'result')

	expect(printToFileAsync).toHaveBeenCalledWith(
		expect.objectContaining({ html: HTML, width: 595, height: 842 }),
	)
})

test('prints independently of the system font size', async () => {
	await deviceSharing.sharePdf(HTML, 'result')

	expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }))
})

test('shares a PDF with its name and type', async () => {
	await deviceSharing.sharePdf(HTML, 'result')

	expect(shareAsync).toHaveBeenCalledWith(getSharedFile('result.pdf').uri, {
		mimeType: 'application/pdf',
		UTI: 'com.adobe.pdf',
	})
})

test('shares an image with its name and type', async () => {
	await deviceSharing.shareImage(cardRef, 'result')

	expect(shareAsync).toHaveBeenCalledWith(getSharedFile('result.png').uri, {
		mimeType: 'image/png',
		UTI: 'public.png',
	})
})

test('captures with the iOS renderer that supports views taller than the screen', async () => {
	await deviceSharing.shareImage(cardRef, 'result')

	expect(captureRef).toHaveBeenCalledWith(cardRef, expect.objectContaining({ useRenderInContext: true }))
})

test('keeps the file for the receiving app', async () => {
	await deviceSharing.shareImage(cardRef, 'result')

	expect(getSharedFile('result.png').exists).toBe(true)
})

test('deletes the previous file at the next share', async () => {
	await deviceSharing.sharePdf(HTML, 'first')
	await deviceSharing.sharePdf(HTML, 'second')

	expect(getSharedFile('first.pdf').exists).toBe(false)
})

test('rejects without opening the share sheet if printing fails', async () => {
	jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('Disk full'))

	await expect(deviceSharing.sharePdf(HTML, 'result')).rejects.toThrow('Disk full')
	expect(shareAsync).not.toHaveBeenCalled()
})
