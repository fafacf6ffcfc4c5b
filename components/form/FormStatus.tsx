import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { QuotaNote } from '@/components/pro/QuotaStatus'
import { Text } from '@/components/ui/Text'
import { Touchable, type TouchableProps } from '@/components/ui/Touchable'
import { useForm } from '@/hooks/use-form'
import { useFormNavigation } from '@/hooks/use-form-navigation'
import { useLanguage } from '@/hooks/use-language'
import { selectInvalidKeys } from '@/stores/form-selectors'
import { spacing } from '@/styles/tokens'

/** Its touch target overlaps the footer's padding, which reduces the footer's height. */
export function StatusLink(props: TouchableProps): ReactNode {
	return <Touchable style={styles.link} {...props} />
}

function InvalidFieldLink({ inputKey }: { inputKey: string }): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const { fieldViews, textInputs, scrollToView } = useFormNavigation()
	const name = useForm(({ calculator }) => calculator.text.inputs[inputKey]?.label[language] ?? '')
	const isMissing = useForm(({ validation }) => validation.errors[inputKey]?.code === 'missing')

	function goToField(): void {
		scrollToView(fieldViews.get(inputKey))
		textInputs.get(inputKey)?.focus()
	}

	return (
		<StatusLink onPress={goToField}>
			<Text variant="secondaryLabel" tone="accent" isCentered>
				{isMissing ? t`Missing: ${name}` : t`Check: ${name}`}
			</Text>
		</StatusLink>
	)
}

/** Names the first field that blocks the main button or, once none does, the free calculations left. */
export function FormStatus(): ReactNode {
	const invalidKey = useForm((state) => selectInvalidKeys(state)[0])
	return invalidKey === undefined ? <QuotaNote /> : <InvalidFieldLink inputKey={invalidKey} />
}

const styles = StyleSheet.create({
	link: {
		alignItems: 'center',
		justifyContent: 'center',
		paddingVertical: spacing.xs,
		marginTop: -spacing.m,
		marginBottom: -spacing.s,
	},
})
