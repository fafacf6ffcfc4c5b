import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/styles/tokens'

const MAX_SEGMENT_COUNT = 10

export function FractionBar({ fraction }: { fraction: number }): ReactNode {
	const styles = useStyles()
	return (
		<View style={styles.track}>
			<View style={[styles.fill, { width: `${fraction * 100}%` }]} />
		</View>
	)
}

/** One segment a step, or one continuous bar if there are many steps. */
export function ProgressBar({ current, total }: { current: number; total: number }): ReactNode {
	const { t } = useLingui()
	const styles = useStyles()
	const fractions =
		total > MAX_SEGMENT_COUNT
			? [current / total]
			: Array.from({ length: total }, (_, index) => Number(index < current))
	return (
		<View
			accessible
			role="progressbar"
			aria-label={t`${current} of ${total}`}
			aria-valuemin={0}
			aria-valuemax={total}
			aria-valuenow={current}
			style={styles.segments}
		>
			{fractions.map((fraction, index) => (
				<FractionBar key={index} fraction={fraction} />
			))}
		</View>
	)
}

const useStyles = createThemedStyles((palette) => ({
	segments: { flexDirection: 'row', gap: spacing.xs },
	track: { flexGrow: 1, height: 5, maxHeight: 5, borderRadius: radius.full, backgroundColor: palette.border },
	fill: {
		position: 'absolute',
		start: 0,
		height: 5,
		borderRadius: radius.full,
		backgroundColor: palette.accent,
	},
}))
