import { openURL } from 'expo-linking'
import { composeAsync, isAvailableAsync } from 'expo-mail-composer'
import { deviceMail } from './mail'

jest.mock('expo-linking', () => ({ openURL: jest.fn() }))
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }))

const draft = { recipients: ['team@example.org'], subject: 'Größe', body: 'Hunt & Hess\n1.0.0' }

describe('with the system composer', () => {
	beforeEach(() => jest.mocked(isAvailableAsync).mockResolvedValue(true))

	test('opens the draft in the composer only', async () => {
		await deviceMail.openComposer(draft)

		expect(composeAsync).toHaveBeenCalledWith(draft)
		expect(openURL).not.toHaveBeenCalled()
	})
})

describe('without the system composer', () => {
	beforeEach(() => jest.mocked(isAvailableAsync).mockResolvedValue(false))

	test('opens the draft as an encoded mailto URL', async () => {
		await deviceMail.openComposer(draft)

		expect(openURL).toHaveBeenCalledWith(
			'mailto:team@example.org?subject=Gr%C3%B6%C3%9Fe&body=Hunt%20%26%20Hess%0A1.0.0',
		)
	})

	test('rejects if no app handles the mailto URL', async () => {
		jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'))

		await expect(deviceMail.openComposer(draft)).rejects.toThrow('Unable to open URL')
	})
})
