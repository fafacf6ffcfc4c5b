import { useLingui } from '@lingui/react/macro'
import type { LucideIcon } from 'lucide-react-native'
import FileText from 'lucide-react-native/icons/file-text'
import ImageIcon from 'lucide-react-native/icons/image'
import Type from 'lucide-react-native/icons/type'
import { useRef, useState, type ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, type View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { ListCard, TouchableCard } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { IconTile } from '@/components/ui/IconTile'
import { Row } from '@/components/ui/Layout'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { useReport } from '@/hooks/use-form'
import { useReportSharing } from '@/hooks/use-report-sharing'
import { usePalette } from '@/hooks/use-theme'
import type { Result } from '@/lib/calculation/calculate'
import { spacing } from '@/styles/tokens'
import { ImageCard } from './ImageCard'

interface FormatTileProps {
	icon: LucideIcon
	label: string
	isBusy?: boolean
	onPress: () => void
}

function FormatTile({ icon, label, isBusy, onPress }: FormatTileProps): ReactNode {
	const { accent } = usePalette()
	return (
		<TouchableCard aria-label={label} aria-busy={isBusy} onPress={onPress} style={styles.tile}>
			<IconTile>{isBusy ? <ActivityIndicator color={accent} /> : <Icon icon={icon} />}</IconTile>
			<Text variant="secondaryLabel" isCentered>
				{label}
			</Text>
		</TouchableCard>
	)
}

export function ShareSheet({ result, onClose }: { result: Result; onClose: () => void }): ReactNode {
	const { t } = useLingui()
	const report = useReport(result)
	const cardRef = useRef<View>(null)
	const { activeFormat, shareReport } = useReportSharing(report, cardRef)
	const [isPreviewOpen, setIsPreviewOpen] = useState(false)

	if (isPreviewOpen) {
		const actions = (
			<Row gap="s" isWrapping>
				<Button variant="secondary" label={t`Back`} onPress={() => setIsPreviewOpen(false)} />
				<Button
					label={t`Share image`}
					isBusy={activeFormat === 'image'}
					isFlexible
					onPress={() => shareReport('image')}
				/>
			</Row>
		)
		return (
			<Sheet title={t`Image card`} footer={actions} onClose={onClose}>
				<ListCard>
					<ImageCard ref={cardRef} report={report} />
				</ListCard>
			</Sheet>
		)
	}
	return (
		<Sheet title={t`Share result`} onClose={onClose}>
			<Row gap="s" style={styles.tiles}>
				<FormatTile
					icon={Type}
					label={t`Text`}
					isBusy={activeFormat === 'text'}
					onPress={() => shareReport('text')}
				/>
				<FormatTile icon={ImageIcon} label={t`Image card`} onPress={() => setIsPreviewOpen(true)} />
				<FormatTile
					icon={FileText}
					label="PDF"
					isBusy={activeFormat === 'pdf'}
					onPress={() => shareReport('pdf')}
				/>
			</Row>
			<Text
				variant="secondary"
				tone="neutral"
			>{t`Includes the result, its breakdown, the source and the disclaimer.`}</Text>
		</Sheet>
	)
}

const styles = StyleSheet.create({
	tiles: { alignItems: 'stretch' },
	tile: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
})
