import { msg } from '@lingui/core/macro'
import { useLingui } from '@lingui/react'
import { Tabs } from 'expo-router/js-tabs'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Compass from 'lucide-react-native/icons/compass'
import History from 'lucide-react-native/icons/history'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { ImmediateAppearance } from './AppearanceProvider'
import { TabBar, TabBarBackground, TabLabel } from './TabBar'

const TAB_BAR_HEIGHT = 62
const TABS = [
	{ name: 'index', title: msg`Calculators`, icon: LayoutGrid },
	{ name: 'convert', title: msg`Convert`, icon: ArrowLeftRight },
	{ name: 'saved', title: msg`Saved`, icon: History },
	{ name: 'specialty', title: msg`Specialty`, icon: Compass },
	{ name: 'settings', title: msg`Settings`, icon: Settings },
]

export function TabNavigator(): ReactNode {
	const { i18n } = useLingui()
	const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom
	return (
		<Tabs
			tabBar={(props) => <TabBar {...props} />}
			screenLayout={({ route, children }) =>
				route.name === 'settings' ? <ImmediateAppearance flex={1}>{children}</ImmediateAppearance> : children
			}
			screenOptions={{
				headerShown: false,
				tabBarStyle: { height, borderTopWidth: 0 },
				tabBarBackground: () => <TabBarBackground />,
				tabBarLabelPosition: 'below-icon',
			}}
		>
			{TABS.map(({ name, title, icon }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title: i18n.t(title),
						tabBarAccessibilityLabel: i18n.t(title),
						tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} tone={focused ? 'accent' : 'neutral'} />,
						tabBarLabel: ({ focused }) => (
							<TabLabel title={title} tabCount={TABS.length} isFocused={focused} />
						),
					}}
				/>
			))}
		</Tabs>
	)
}
