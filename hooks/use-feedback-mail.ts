import { useLingui } from '@lingui/react/macro'
import { getAppVersion, getFeedbackRecipients } from '@/services/app-info'
import { showToast } from '@/services/toast'
import { useServices } from './use-app-context'
import { useExclusiveTask } from './use-exclusive-task'
import { useLanguage } from './use-language'

interface FeedbackMail {
	sendFeedback: () => void
	requestCalculator: (query?: string) => void
}

export function useFeedbackMail(): FeedbackMail {
	const { t } = useLingui()
	const { mail } = useServices()
	const language = useLanguage()
	const { runTask } = useExclusiveTask()

	function openComposer(subject: string, message: string): Promise<void> {
		const body = `${message}\n\n—\nGradus ${getAppVersion()} · ${language}`
		return runTask('compose', async () => {
			await mail
				.openComposer({ recipients: getFeedbackRecipients(), subject, body })
				.catch(() => showToast(t`Store unavailable, try again later`))
		})
	}

	return {
		sendFeedback: () => openComposer(t`Gradus feedback`, ''),
		requestCalculator: (query = '') => openComposer(t`Gradus calculator request`, t`Please add: ${query}`),
	}
}
