import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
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

function MirroredFrame(props: ViewProps): ReactNode {
	return <View style={useDirection() === 'rtl' && styles.mirrored} {...props} />
}

export const Icon = memo(function Icon({
	icon: Glyph,
	tone = 'accent',
	size = 22,
	isFilled,
	isDirectional,
}: IconProps): ReactNode {
	const palette = usePalette()
	const Frame = isDirectional ? MirroredFrame : View
	const color = tone === 'onAccent' ? palette.onAccent : palette.tones[tone].text
	return (
		<Frame aria-hidden>
			<Glyph color={color} fill={isFilled ? color : 'none'} size={size} strokeWidth={1.9} />
		</Frame>
	)
})

const styles = StyleSheet.create({
	mirrored: { transform: [{ scaleX: -1 }] },
})
