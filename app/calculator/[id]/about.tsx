import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { CalculatorAboutScreen } from '@/components/calculator/CalculatorAboutScreen'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { findCalculator } from '@/content/calculators/registry'

export default function CalculatorAboutRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	const calculator = findCalculator(id)
	return calculator ? <CalculatorAboutScreen calculator={calculator} /> : <NotFoundScreen />
}
