import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { usePalette } from '@/hooks/use-theme'
import type { Scale } from '@/lib/report/report'
import { radius, spacing } from '@/styles/tokens'

/** With more segments, only the active one has room for its label. */
const MAX_LABEL_COUNT = 10

/** Repeats the band as a picture, so it is hidden from screen readers and keeps its text size. */
export function BandScale({ scale: { segments, cutoffs } }: { scale: Scale }): ReactNode {
	const { tones } = usePalette()
	return (
		<View aria-hidden testID="band-scale">
			<View style={styles.row}>
				{segments.map(({ label, severity, isActive }, index) => (
					<View
						key={index}
						style={[styles.segment, isActive && segments.length > MAX_LABEL_COUNT && styles.wideSegment]}
					>
						<View
							style={[
								isActive ? styles.activeBar : styles.bar,
								{ backgroundColor: tones[severity === 'neutral' ? 'accent' : severity].text },
							]}
						/>
						{label && (isActive || segments.length <= MAX_LABEL_COUNT) ? (
							<Text
								variant={isActive ? 'captionLabel' : 'caption'}
								tone={isActive ? 'default' : 'neutral'}
								allowFontScaling={false}
								isCentered
							>
								{label}
							</Text>
						) : null}
					</View>
				))}
			</View>
			{cutoffs && (
				<View style={[styles.row, styles.cutoffs, { paddingHorizontal: `${50 / segments.length}%` }]}>
					{cutoffs.map((cutoff, index) => (
						<Text
							key={index}
							variant="caption"
							tone="neutral"
							allowFontScaling={false}
							isCentered
							style={styles.segment}
						>
							{cutoff}
						</Text>
					))}
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: 3 },
	cutoffs: { paddingTop: spacing.xs },
	segment: { flex: 1, gap: spacing.xs },
	wideSegment: { flex: 2 },
	bar: { height: 8, marginVertical: 2, borderRadius: radius.full, opacity: 0.26 },
	activeBar: { height: 12, borderRadius: radius.full },
})
