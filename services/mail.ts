import { openURL } from 'expo-linking'
import { composeAsync, isAvailableAsync } from 'expo-mail-composer'

export interface MailDraft {
	recipients: string[]
	subject: string
	/** Plain text. */
	body: string
}

export interface Mail {
	/** Rejects if the device has no mail app. */
	openComposer: (draft: MailDraft) => Promise<unknown>
}

function formatMailtoUrl({ recipients, subject, body }: MailDraft): string {
	return `mailto:${recipients.join(',')}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`
}

export const deviceMail: Mail = {
	async openComposer(draft) {
		if (await isAvailableAsync()) return composeAsync(draft)
		// The iOS composer needs an account in Apple Mail. A mailto URL opens any default mail app.
		return openURL(formatMailtoUrl(draft))
	},
}
