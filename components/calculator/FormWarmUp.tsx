import { useNavigation } from 'expo-router'
import { memo, useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { findCalculator, listCalculatorIds } from '@/content/calculators/registry'
import { useHasElapsed } from '@/hooks/use-has-elapsed'
import { requireValue } from '@/lib/calculation/require-value'
import { CalculatorScreen } from './CalculatorScreen'

/** Long enough for the fields that follow a form's first paint. */
const MOUNT_DURATION_MS = 300

function hasEveryInputKind(calculatorId: string): boolean {
	const { inputs } = requireValue(findCalculator(calculatorId))
	const kinds = Object.values(inputs).map(({ kind }) => kind)
	return kinds.includes('number') && kinds.includes('choice') && kinds.includes('boolean')
}

/**
 * Mounts a hidden form once and dispatches a navigation action that changes nothing, so that the
 * first form that a user opens finds its own modules and the router's loaded.
 */
export const FormWarmUp = memo(function FormWarmUp(): ReactNode {
	const navigation = useNavigation()
	useEffect(() => navigation.setParams(undefined), [navigation])
	if (useHasElapsed(MOUNT_DURATION_MS)) return null
	const calculator = findCalculator(listCalculatorIds().find(hasEveryInputKind) ?? '')
	return <View style={styles.hidden}>{calculator && <CalculatorScreen calculator={calculator} />}</View>
})

const styles = StyleSheet.create({
	hidden: { display: 'none' },
})
