import { useWindowDimensions } from 'react-native'

/** Returns the window's width relative to the text size: 390 pt at 200 % text holds as much as 195 pt. */
export function useTextWidth(): number {
	const { width, fontScale } = useWindowDimensions()
	return width / fontScale
}
