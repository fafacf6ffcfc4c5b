import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { FieldList } from '@/components/form/FieldList'
import { ResultPanel } from '@/components/result/ResultPanel'
import { Screen } from '@/components/ui/Screen'
import { Wizard } from '@/components/wizard/Wizard'
import { FormContext } from '@/hooks/use-form'
import { FormNavigationContext, useCreateFormNavigation } from '@/hooks/use-form-navigation'
import { useCreateForm } from '@/hooks/use-create-form'
import { useIsResultSettled } from '@/hooks/use-is-result-settled'
import type { Calculator } from '@/lib/calculation/calculator'
import { spacing } from '@/styles/tokens'
import { CalculatorFooter } from './CalculatorFooter'
import { CalculatorHeader } from './CalculatorHeader'
import { CalculatorIntroduction } from './CalculatorIntroduction'

/** The height of a field's error message and one suggestion. */
const ERROR_CLEARANCE = 96

interface CalculatorScreenProps {
	calculator: Calculator
	/** The history record to reopen. */
	recordId?: string
}

export function CalculatorScreen({ calculator, recordId }: CalculatorScreenProps): ReactNode {
	const form = useCreateForm(calculator, recordId)
	const navigation = useCreateFormNavigation()
	const { scrollRef, contentRef } = navigation
	const isResultSettled = useIsResultSettled(form)
	const hasTextFields = Object.values(calculator.inputs).some(({ kind }) => kind === 'number')
	const isWizard = calculator.steps !== undefined

	return (
		<FormContext value={form}>
			<FormNavigationContext value={navigation}>
				<Screen
					header={<CalculatorHeader calculator={calculator} />}
					footer={(isWizard || !isResultSettled) && <CalculatorFooter isWizard={isWizard} />}
					fieldClearance={hasTextFields ? ERROR_CLEARANCE : undefined}
					formScrollRef={scrollRef}
				>
					<View ref={contentRef} collapsable={false} style={styles.content}>
						<CalculatorIntroduction calculator={calculator} />
						{isWizard ? <Wizard calculator={calculator} /> : <FieldList calculator={calculator} />}
						<ResultPanel />
					</View>
				</Screen>
			</FormNavigationContext>
		</FormContext>
	)
}

const styles = StyleSheet.create({
	content: { gap: spacing.m },
})
