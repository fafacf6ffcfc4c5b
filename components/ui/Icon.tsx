import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDirection } from '@/hooks/use-language'
import { usePalette } from '@/hooks/use-theme'
import type { Tone } from '@/styles/palettes'

export interface IconProps {
	icon: LucideIcon
	tone?: Tone | 'onAccent'
	size?: number
	isFilled?: boolean
	/** Mirrors the icon in a right-to-left layout. */
	isDirectional?: boolean
}

export function Icon({
	icon: Glyph,
	tone = 'accent',
	size = 22,
	isFilled,
	isDirectional,
}: IconProps): ReactNode {
	const palette = usePalette()
	const isMirrored = useDirection() === 'rtl' && isDirectional
	const color = tone === 'onAccent' ? palette.onAccent : palette.tones[tone].text
	return (
		<View aria-hidden style={isMirrored && styles.mirrored}>
			<Glyph color={color} fill={isFilled ? color : 'none'} size={size} strokeWidth={1.9} />
		</View>
	)
}

const styles = StyleSheet.create({
	mirrored: { transform: [{ scaleX: -1 }] },
})
