import { useLingui } from '@lingui/react/macro'
import { Tabs } from 'expo-router/js-tabs'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Compass from 'lucide-react-native/icons/compass'
import History from 'lucide-react-native/icons/history'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { usePalette } from '@/hooks/use-theme'
import { DeferredLanguage } from './DeferredLanguage'

const TAB_BAR_HEIGHT = 62
const MAX_LABEL_FONT_SIZE = 11
const LONGEST_LABEL_WIDTH_EM = 6.8

export function TabNavigator(): ReactNode {
	const { t } = useLingui()
	const palette = usePalette()
	const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom
	const tabs = [
		{ name: 'index', title: t`Calculators`, icon: LayoutGrid },
		{ name: 'convert', title: t`Convert`, icon: ArrowLeftRight },
		{ name: 'saved', title: t`Saved`, icon: History },
		{ name: 'specialty', title: t`Specialty`, icon: Compass },
		{ name: 'settings', title: t`Settings`, icon: Settings },
	]
	const tabWidth = Math.floor(useWindowDimensions().width / tabs.length)
	const labelStyle = {
		width: tabWidth,
		fontSize: Math.min(MAX_LABEL_FONT_SIZE, tabWidth / LONGEST_LABEL_WIDTH_EM),
	}

	return (
		<Tabs
			screenLayout={({ route, children }) =>
				route.name === 'settings' ? children : <DeferredLanguage>{children}</DeferredLanguage>
			}
			screenOptions={{
				headerShown: false,
				tabBarStyle: { height, backgroundColor: palette.surface, borderTopColor: palette.border },
				tabBarLabelPosition: 'below-icon',
			}}
		>
			{tabs.map(({ name, title, icon }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title,
						tabBarAccessibilityLabel: title,
						tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} tone={focused ? 'accent' : 'neutral'} />,
						// As in the platforms' own tab bars, the labels keep their size.
						tabBarLabel: ({ focused }) => (
							<Text
								variant="caption"
								tone={focused ? 'accent' : 'neutral'}
								allowFontScaling={false}
								isCentered
								style={labelStyle}
							>
								{title}
							</Text>
						),
					}}
				/>
			))}
		</Tabs>
	)
}
