import { useLingui } from '@lingui/react/macro'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { NumberError } from '@/components/form/NumberError'
import { NumberTextField } from '@/components/form/NumberTextField'
import { UnitToggle } from '@/components/form/UnitToggle'
import { Card } from '@/components/ui/Card'
import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/Layout'
import { SectionLabel } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useConversion } from '@/hooks/use-conversion'
import { useFieldFocus } from '@/hooks/use-field-focus'
import { useLanguage } from '@/hooks/use-language'
import { createThemedStyles } from '@/hooks/use-theme'
import { findVisibleError } from '@/lib/calculation/number-entry'
import { formatConversionFormula } from '@/lib/units/conversion-formula'
import { appendUnit, getUnit, type Quantity } from '@/lib/units/quantity'
import { radius, spacing } from '@/styles/tokens'

export function ConversionCard({ quantity }: { quantity: Quantity }): ReactNode {
	const { t } = useLingui()
	const styles = useStyles()
	const language = useLanguage()
	const conversion = useConversion(quantity)
	const { input, entry, targetUnitId, convertedText } = conversion
	const { isFocused, isTyping, focusHandlers } = useFieldFocus(entry.text)

	const error = findVisibleError(input, entry, isTyping)
	const targetUnit = getUnit(quantity, targetUnitId)
	useAnnouncement(convertedText && appendUnit(convertedText, targetUnit, language))

	return (
		<>
			<Text role="heading" variant="heading">
				{quantity.name[language]}
			</Text>
			<Card style={styles.card}>
				<View style={styles.half}>
					<Row isWrapping isJustified>
						<SectionLabel>{t`From`}</SectionLabel>
						<UnitToggle
							name={t`From`}
							quantity={quantity}
							unitId={entry.unit}
							onSelect={conversion.selectSourceUnit}
						/>
					</Row>
					<NumberTextField
						aria-label={t`Value`}
						placeholder={t`Value`}
						returnKeyType="done"
						inputAccessoryViewButtonLabel={t`Done`}
						allowFontScaling={false}
						value={entry.text}
						onChangeText={conversion.changeText}
						{...focusHandlers}
						style={[styles.number, styles.input, isFocused && styles.focusedInput]}
					/>
					{error && (
						<NumberError input={input} unitId={entry.unit} error={error} onAccept={conversion.replaceEntry} />
					)}
				</View>
				<View style={[styles.half, styles.target]}>
					<Row isWrapping isJustified>
						<SectionLabel>{t`To`}</SectionLabel>
						<UnitToggle
							name={t`To`}
							quantity={quantity}
							unitId={targetUnitId}
							onSelect={conversion.selectTargetUnit}
						/>
					</Row>
					<Row isJustified>
						<Text variant="result" tone="accent" style={styles.number}>
							{convertedText ?? '–'}
						</Text>
						<View style={styles.swap}>
							<IconButton
								icon={ArrowUpDown}
								tone="onAccent"
								label={t`Swap direction`}
								onPress={conversion.swapDirection}
							/>
						</View>
					</Row>
				</View>
			</Card>
			<Text variant="secondary" tone="neutral" isCentered>
				{formatConversionFormula(getUnit(quantity, entry.unit), targetUnit, language)}
			</Text>
		</>
	)
}

const useStyles = createThemedStyles((palette) => ({
	card: { padding: 0, gap: 0, overflow: 'hidden' },
	half: { gap: spacing.xs, padding: spacing.l },
	target: { backgroundColor: palette.accentContainer },
	number: { fontFamily: 'Rubik_500Medium', fontSize: 40 },
	input: {
		width: '100%',
		minHeight: 56,
		paddingHorizontal: 0,
		borderBottomWidth: 1,
		borderBottomColor: palette.inputBorder,
	},
	focusedInput: { borderBottomWidth: 2, borderBottomColor: palette.accent },
	swap: { borderRadius: radius.full, backgroundColor: palette.accent },
}))
