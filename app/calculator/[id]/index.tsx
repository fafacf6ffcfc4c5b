import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { CalculatorScreen } from '@/components/calculator/CalculatorScreen'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { findCalculator } from '@/content/calculators/registry'

export default function CalculatorRoute(): ReactNode {
	const { id, recordId } = useLocalSearchParams<{ id: string; recordId?: string }>()
	const calculator = findCalculator(id)
	return calculator ? (
		<CalculatorScreen key={`${id} ${recordId}`} recordId={recordId} calculator={calculator} />
	) : (
		<NotFoundScreen />
	)
}
