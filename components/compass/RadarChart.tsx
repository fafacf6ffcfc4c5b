import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line, Polygon } from 'react-native-svg'
import { Text } from '@/components/ui/Text'
import { usePalette } from '@/hooks/use-theme'

// Lengths are in percent of the chart's width.
const HEIGHT = 84
const RADIUS = 26
/** The distance of the value 0, so that a low score still has a corner. */
const INNER_RADIUS = 6
const LABEL_RADIUS = 38
const LABEL_WIDTH = 28
const GRID_LEVELS = [0, 0.25, 0.5, 0.75, 1]
const COMPARISON_DASHES = '1.4 1.2'

interface RadarChartProps {
	/** Values run from 0 to 1. */
	axes: readonly { label: string; value: number; comparisonValue: number }[]
	/** The text alternative. */
	description: string
}

export function RadarChart({ axes, description }: RadarChartProps): ReactNode {
	const palette = usePalette()

	function getPoint(axisIndex: number, distance: number): { x: number; y: number } {
		const angle = (2 * Math.PI * axisIndex) / axes.length
		return { x: 50 + distance * Math.sin(angle), y: HEIGHT / 2 - distance * Math.cos(angle) }
	}

	function formatPolygon(values: readonly number[]): string {
		return values
			.map((value, index) => getPoint(index, INNER_RADIUS + value * (RADIUS - INNER_RADIUS)))
			.map(({ x, y }) => `${x},${y}`)
			.join(' ')
	}

	return (
		<View accessible role="img" aria-label={description} style={[styles.chart, { direction: 'ltr' }]}>
			<Svg width="100%" height="100%" viewBox={`0 0 100 ${HEIGHT}`} strokeLinejoin="round">
				{GRID_LEVELS.map((level) => (
					<Polygon
						key={level}
						points={formatPolygon(axes.map(() => level))}
						fill="none"
						stroke={palette.border}
						strokeWidth={0.3}
					/>
				))}
				{axes.map(({ label }, index) => {
					const { x, y } = getPoint(index, RADIUS)
					return (
						<Line
							key={label}
							x1={50}
							y1={HEIGHT / 2}
							x2={x}
							y2={y}
							stroke={palette.border}
							strokeWidth={0.3}
						/>
					)
				})}
				<Polygon
					points={formatPolygon(axes.map(({ value }) => value))}
					fill={palette.accent}
					fillOpacity={0.22}
					stroke={palette.accent}
					strokeWidth={0.7}
				/>
				<Polygon
					points={formatPolygon(axes.map(({ comparisonValue }) => comparisonValue))}
					fill="none"
					stroke={palette.textSecondary}
					strokeWidth={0.55}
					strokeDasharray={COMPARISON_DASHES}
				/>
			</Svg>
			{/* Native text, because SVG text neither wraps nor shapes Arabic. */}
			{axes.map(({ label }, index) => {
				const { x, y } = getPoint(index, LABEL_RADIUS)
				return (
					<View
						key={label}
						style={[styles.label, { left: `${x - LABEL_WIDTH / 2}%`, top: `${(y / HEIGHT) * 100}%` }]}
					>
						<Text
							variant="caption"
							tone="neutral"
							allowFontScaling={false}
							isCentered
							style={styles.labelText}
						>
							{label}
						</Text>
					</View>
				)
			})}
		</View>
	)
}

export function RadarLegendItem({
	label,
	isComparison,
}: {
	label: string
	isComparison?: boolean
}): ReactNode {
	const { accent, textSecondary } = usePalette()
	return (
		<View style={styles.legendItem}>
			<View>
				<Svg width={20} height={4} viewBox="0 0 7 1">
					<Line
						x1={0}
						y1={0.5}
						x2={7}
						y2={0.5}
						stroke={isComparison ? textSecondary : accent}
						strokeDasharray={isComparison ? COMPARISON_DASHES : undefined}
					/>
				</Svg>
			</View>
			<Text variant="caption">{label}</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	chart: { width: '100%', maxWidth: 420, aspectRatio: 100 / HEIGHT, alignSelf: 'center' },
	label: {
		position: 'absolute',
		width: `${LABEL_WIDTH}%`,
		height: 60,
		marginTop: -30,
		justifyContent: 'center',
	},
	labelText: { fontSize: 11, lineHeight: 15 },
	legendItem: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
})
