import { useLingui } from '@lingui/react/macro'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { Icon } from '@/components/ui/Icon'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useLanguage } from '@/hooks/use-language'
import type { NumberInput } from '@/lib/calculation/input'
import { getDisplayLimits, type EntryError, type NumberEntry } from '@/lib/calculation/number-entry'
import { formatNumber } from '@/lib/numbers/format'
import { appendUnit, getUnit } from '@/lib/units/quantity'
import { Suggestions } from './Suggestions'

interface NumberErrorProps {
	input: NumberInput
	unitId: string
	error: EntryError
	onAccept: (suggestion: NumberEntry) => void
}

export function NumberError({ input, unitId, error, onAccept }: NumberErrorProps): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const limits = getDisplayLimits(input, unitId)
	const min = formatNumber(limits.min)
	const max = appendUnit(formatNumber(limits.max), getUnit(input.quantity, unitId), language)
	const message = {
		missing: t`Enter a value`,
		malformed: t`Enter a plain number, such as 12 or 1.5`,
		ambiguous: t`This can be read as a decimal or as thousands`,
		'not-integer': t`Enter a whole number`,
		'out-of-range': t`Enter ${min} to ${max}`,
	}[error.code]
	useAnnouncement(message)

	return (
		<Column>
			<Row gap="s">
				<Icon icon={CircleAlert} tone="critical" size={16} />
				<Text role="alert" variant="secondary" tone="critical">
					{message}
				</Text>
			</Row>
			<Suggestions input={input} suggestions={error.suggestions ?? []} onAccept={onAccept} />
		</Column>
	)
}
