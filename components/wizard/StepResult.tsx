import type { ReactNode } from 'react'
import { View } from 'react-native'
import { NotComputableNotice } from '@/components/result/NotComputableNotice'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useFormNavigation } from '@/hooks/use-form-navigation'
import { useStepResult } from '@/hooks/use-step-result'

/** The live result of the open step. */
export function StepResult(): ReactNode {
	const { stepResultRef } = useFormNavigation()
	const result = useStepResult()
	useAnnouncement(result?.status === 'computed' ? result.finding : undefined)
	return (
		<View ref={stepResultRef} collapsable={false}>
			{result?.status === 'not-computable' && <NotComputableNotice reason={result.reason} />}
			{result?.status === 'computed' && (
				<Notice tone={result.tone} title={result.finding}>
					{result.lines.map((line) => (
						<Text key={line} variant="secondary" tone={result.tone}>
							{line}
						</Text>
					))}
				</Notice>
			)}
		</View>
	)
}
