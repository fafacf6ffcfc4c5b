import { useLingui } from '@lingui/react/macro'
import { memo, type ReactNode } from 'react'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { useLanguage } from '@/hooks/use-language'
import type { LabelText } from '@/lib/calculation/text'
import { bindLegendNumbers } from '@/lib/language/legend'

interface FieldLabelProps {
	text: LabelText
	isOptional?: boolean
}

export const FieldLabel = memo(function FieldLabel({ text, isOptional }: FieldLabelProps): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	return (
		<Column>
			<Row gap="xs" isWrapping isJustified>
				<Text variant="label">{text.label[language]}</Text>
				{isOptional && <Text variant="secondary" tone="neutral">{t`optional`}</Text>}
			</Row>
			{text.hint && (
				<Text variant="secondary" tone="neutral">
					{bindLegendNumbers(text.hint[language])}
				</Text>
			)}
		</Column>
	)
})
