import { composeAsync } from 'expo-mail-composer'

export interface MailDraft {
	recipients: string[]
	subject: string
	/** Plain text. */
	body: string
}

export interface Mail {
	/** Rejects if the device has no mail app or account. */
	openComposer: (draft: MailDraft) => Promise<unknown>
}

export const deviceMail: Mail = { openComposer: composeAsync }
