import { useLingui } from '@lingui/react/macro'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { goBack } from '@/services/navigation'
import { MIN_TOUCH_SIZE, spacing } from '@/styles/tokens'
import { AfterFirstPaint } from './AfterFirstPaint'
import { IconButton } from './IconButton'
import { Row } from './Layout'
import { Text } from './Text'

interface HeaderProps {
	title: string
	/** Actions at the end of the bar. */
	children?: ReactNode
}

/** As in the platforms' own navigation bars, the title keeps its size. */
export function Header({ title, children }: HeaderProps): ReactNode {
	const { t } = useLingui()
	return (
		<View style={styles.bar}>
			<IconButton icon={ChevronLeft} size={26} isDirectional label={t`Go back`} onPress={goBack} />
			<Text
				role="heading"
				variant="subheading"
				allowFontScaling={false}
				testID="header-title"
				style={styles.title}
			>
				{title}
			</Text>
			<AfterFirstPaint>{children}</AfterFirstPaint>
		</View>
	)
}

export function TabHeader({ title, leading, children }: HeaderProps & { leading?: ReactNode }): ReactNode {
	return (
		<Row gap="s" isWrapping isJustified style={styles.tabBar}>
			<Row style={styles.tabTitle}>
				{leading}
				<Text role="heading" variant="title">
					{title}
				</Text>
			</Row>
			{children}
		</Row>
	)
}

const styles = StyleSheet.create({
	bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.m },
	title: { flex: 1 },
	tabBar: { paddingTop: spacing.m },
	tabTitle: { minHeight: MIN_TOUCH_SIZE },
})
