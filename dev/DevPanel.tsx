import AsyncStorage from '@react-native-async-storage/async-storage'
import { useState, type ReactNode } from 'react'
import { Button, Pressable, StyleSheet, Text, View } from 'react-native'
import { BILLING_OUTCOMES, useDevState } from './dev-state'

async function resetData(): Promise<void> {
	await AsyncStorage.clear()
	useDevState.setState(({ launchCount }) => ({ dayOffset: 0, launchCount: launchCount + 1 }))
}

/** Opens from the handle at the screen's edge. */
export function DevPanel(): ReactNode {
	const { billingOutcome, dayOffset } = useDevState()
	const [isOpen, setIsOpen] = useState(false)
	return (
		<View testID="dev-panel" style={styles.dock}>
			<Pressable
				role="button"
				aria-label="Development panel"
				hitSlop={4}
				onPress={() => setIsOpen(!isOpen)}
				style={styles.handle}
			/>
			{isOpen && (
				<View style={styles.panel}>
					<Text>Billing outcome</Text>
					{BILLING_OUTCOMES.map((outcome) => (
						<Button
							key={outcome}
							title={outcome}
							color={outcome === billingOutcome ? '#006B68' : '#7D8B87'}
							onPress={() => useDevState.setState({ billingOutcome: outcome })}
						/>
					))}
					<Text>Clock: +{dayOffset} days</Text>
					<Button
						title="Next day"
						color="#006B68"
						onPress={() => useDevState.setState({ dayOffset: dayOffset + 1 })}
					/>
					<Button title="Reset data" color="#B3202B" onPress={resetData} />
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	dock: { position: 'absolute', top: '30%', right: 0, flexDirection: 'row', alignItems: 'flex-start' },
	handle: {
		width: 14,
		height: 56,
		borderTopLeftRadius: 8,
		borderBottomLeftRadius: 8,
		backgroundColor: '#7C3AED99',
	},
	panel: { gap: 6, padding: 12, backgroundColor: '#F3EEFF' },
})
