import { useLingui } from '@lingui/react/macro'
import type { RefObject } from 'react'
import type { View } from 'react-native'
import { renderReportHtml } from '@/lib/report/render-html'
import { renderReportText } from '@/lib/report/render-text'
import type { Report } from '@/lib/report/report'
import { showToast } from '@/services/toast'
import { useServices } from './use-app-context'
import { useExclusiveTask } from './use-exclusive-task'

export type ShareFormat = 'text' | 'image' | 'pdf'

interface ReportSharing {
	activeFormat: ShareFormat | undefined
	shareReport: (format: ShareFormat) => void
}

/** `cardRef` is the mounted image card. */
export function useReportSharing(report: Report, cardRef: RefObject<View | null>): ReportSharing {
	const { t } = useLingui()
	const { sharing } = useServices()
	const { activeTask, runTask } = useExclusiveTask<ShareFormat>()

	async function shareAs(format: ShareFormat): Promise<void> {
		const baseName = `gradus-${report.calculatorId}`
		try {
			if (format === 'text') await sharing.shareText(renderReportText(report))
			if (format === 'image') await sharing.shareImage(cardRef, baseName)
			if (format === 'pdf') await sharing.sharePdf(renderReportHtml(report), baseName)
		} catch {
			showToast(
				format === 'text'
					? t`Sharing failed. Try again.`
					: t`The file could not be created. You can still share as text.`,
			)
		}
	}

	return { activeFormat: activeTask, shareReport: (format) => runTask(format, () => shareAs(format)) }
}
