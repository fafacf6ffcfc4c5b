import type { MessageDescriptor } from '@lingui/core'
import { useLingui } from '@lingui/react'
import { BottomTabBar, type BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { createThemedStyles } from '@/hooks/use-theme'
import { ImmediateAppearance } from './AppearanceProvider'

const MAX_LABEL_FONT_SIZE = 11
const LONGEST_LABEL_WIDTH_EM = 6.8

export function TabBar(props: BottomTabBarProps): ReactNode {
	return (
		<ImmediateAppearance>
			<BottomTabBar {...props} />
		</ImmediateAppearance>
	)
}

export function TabBarBackground(): ReactNode {
	return <View style={useStyles().background} />
}

interface TabLabelProps {
	title: MessageDescriptor
	tabCount: number
	isFocused: boolean
}

/** As in the platforms' own tab bars, the labels keep their size. */
export function TabLabel({ title, tabCount, isFocused }: TabLabelProps): ReactNode {
	const { i18n } = useLingui()
	const width = Math.floor(useWindowDimensions().width / tabCount)
	return (
		<Text
			variant="caption"
			tone={isFocused ? 'accent' : 'neutral'}
			allowFontScaling={false}
			isCentered
			style={{ width, fontSize: Math.min(MAX_LABEL_FONT_SIZE, width / LONGEST_LABEL_WIDTH_EM) }}
		>
			{i18n.t(title)}
		</Text>
	)
}

const useStyles = createThemedStyles((palette) => ({
	background: {
		flex: 1,
		backgroundColor: palette.surface,
		borderTopWidth: 1,
		borderTopColor: palette.border,
	},
}))
