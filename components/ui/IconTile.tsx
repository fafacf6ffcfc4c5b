import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePalette } from '@/hooks/use-theme'
import type { Tone } from '@/styles/palettes'

interface IconTileProps {
	size?: number
	tone?: Tone
	children: ReactNode
}

export function IconTile({ size = 40, tone = 'accent', children }: IconTileProps): ReactNode {
	const backgroundColor = usePalette().tones[tone].container
	return (
		<View
			aria-hidden
			style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}
		>
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	tile: { alignItems: 'center', justifyContent: 'center' },
})
