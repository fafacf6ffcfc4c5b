import { memo, useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { loadCalculators } from '@/content/calculators/registry'
import type { Calculator } from '@/lib/calculation/calculator'
import { CalculatorScreen } from './CalculatorScreen'

/** Long enough for the fields that follow a form's first paint. */
const MOUNT_DURATION_MS = 300

function hasEveryInputKind({ inputs }: Calculator): boolean {
	const kinds = Object.values(inputs).map(({ kind }) => kind)
	return kinds.includes('number') && kinds.includes('choice') && kinds.includes('boolean')
}

/** Mounts a hidden form once, so that the first form that a user opens finds its modules and styles loaded. */
export const FormWarmUp = memo(function FormWarmUp(): ReactNode {
	const [calculator, setCalculator] = useState(() => loadCalculators().find(hasEveryInputKind))

	useEffect(() => {
		const timeout = setTimeout(() => setCalculator(undefined), MOUNT_DURATION_MS)
		return () => clearTimeout(timeout)
	}, [])

	return <View style={styles.hidden}>{calculator && <CalculatorScreen calculator={calculator} />}</View>
})

const styles = StyleSheet.create({
	hidden: { display: 'none' },
})
