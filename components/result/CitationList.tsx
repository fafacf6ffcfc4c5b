import { useLingui } from '@lingui/react/macro'
import { setStringAsync } from 'expo-clipboard'
import BookOpen from 'lucide-react-native/icons/book-open'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ListCard } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/services/toast'
import { spacing } from '@/styles/tokens'

/** A citation is Latin text, and is set left to right in every language. */
export function CitationText({ citation }: { citation: string }): ReactNode {
	return (
		<View style={[styles.frame, { direction: 'ltr' }]}>
			<Text variant="caption" style={styles.citation}>
				{citation}
			</Text>
		</View>
	)
}

export function CitationList({ citations }: { citations: readonly string[] }): ReactNode {
	const { t } = useLingui()
	async function copyCitation(citation: string): Promise<void> {
		await setStringAsync(citation)
		showToast(t`Citation copied`)
	}
	return (
		<ListCard>
			{citations.map((citation) => (
				<Row key={citation} style={styles.row}>
					<Icon icon={BookOpen} size={20} />
					<CitationText citation={citation} />
					<IconButton
						icon={Copy}
						tone="neutral"
						size={18}
						label={t`Copy citation`}
						onPress={() => copyCitation(citation)}
					/>
				</Row>
			))}
		</ListCard>
	)
}

const styles = StyleSheet.create({
	row: { paddingStart: spacing.l, paddingEnd: spacing.xs, paddingVertical: spacing.m },
	frame: { flexGrow: 1, flexShrink: 1 },
	citation: { writingDirection: 'ltr' },
})
