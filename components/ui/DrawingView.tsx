import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useLanguage } from '@/hooks/use-language'
import { useProgressiveList } from '@/hooks/use-progressive-list'
import { createThemedStyles, usePalette } from '@/hooks/use-theme'
import { DEFAULT_STROKE_WIDTH, DRAWING_HEIGHT, DRAWING_WIDTH, type Drawing } from '@/lib/drawing/drawing'
import { radius } from '@/styles/tokens'

export const DrawingView = memo(function DrawingView({ drawing }: { drawing: Drawing }): ReactNode {
	const styles = useStyles()
	const colors = usePalette().drawing
	const shapes = useProgressiveList(drawing.shapes, 0)
	return (
		<View accessible role="img" aria-label={drawing.description[useLanguage()]} style={styles.panel}>
			<Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
				{shapes.map((shape, index) => (
					<Path
						key={index}
						d={shape.path}
						fill={shape.fill ? colors[shape.fill] : 'none'}
						stroke={shape.stroke ? colors[shape.stroke] : 'none'}
						strokeWidth={shape.strokeWidth ?? DEFAULT_STROKE_WIDTH}
						strokeDasharray={shape.dashArray}
						strokeLinecap="round"
						strokeLinejoin="round"
						transform={shape.transform}
					/>
				))}
			</Svg>
		</View>
	)
})

const useStyles = createThemedStyles((palette) => ({
	panel: {
		width: '100%',
		aspectRatio: DRAWING_WIDTH / DRAWING_HEIGHT,
		overflow: 'hidden',
		borderRadius: radius.thumb,
		backgroundColor: palette.drawing.background,
	},
}))
