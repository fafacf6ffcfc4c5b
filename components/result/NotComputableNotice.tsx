import { useLingui } from '@lingui/react/macro'
import CircleSlash from 'lucide-react-native/icons/circle-slash'
import type { ReactNode } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useForm } from '@/hooks/use-form'
import { useLanguage } from '@/hooks/use-language'

export function NotComputableNotice({ reason }: { reason: string }): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const message = useForm(({ calculator }) => calculator.text.reasons?.[reason]?.[language])
	useAnnouncement(message)
	return <Notice icon={CircleSlash} title={t`No result for these values`} message={message} />
}
