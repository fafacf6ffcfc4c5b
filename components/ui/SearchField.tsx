import { useLingui } from '@lingui/react/macro'
import CircleX from 'lucide-react-native/icons/circle-x'
import Search from 'lucide-react-native/icons/search'
import { memo, startTransition, useDeferredValue, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useTextWidth } from '@/hooks/use-text-width'
import { MAX_QUERY_LENGTH } from '@/lib/search/query'
import { spacing } from '@/styles/tokens'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { FieldFrame, TextField } from './TextField'

const MIN_FULL_PLACEHOLDER_WIDTH = 360

interface SearchFieldProps {
	placeholder: string
	query: string
	onChange: (query: string) => void
	onFocus?: () => void
	/** Whether the field shares its row, which leaves room for a short placeholder only. */
	isCompact?: boolean
}

const ClearButton = memo(function ClearButton({ onChange }: Pick<SearchFieldProps, 'onChange'>): ReactNode {
	const { t } = useLingui()
	return (
		<IconButton
			icon={CircleX}
			tone="neutral"
			size={20}
			label={t`Clear search`}
			onPress={() => onChange('')}
		/>
	)
})

export function SearchField({
	placeholder,
	query,
	onChange,
	onFocus,
	isCompact,
}: SearchFieldProps): ReactNode {
	const { t } = useLingui()
	const [isFocused, setIsFocused] = useState(false)
	const isNarrow = useTextWidth() < MIN_FULL_PLACEHOLDER_WIDTH || isCompact
	const isClearable = useDeferredValue(query !== '')
	return (
		<FieldFrame isFocused={isFocused} style={styles.frame}>
			<Icon icon={Search} tone="neutral" size={20} />
			<TextField
				role="searchbox"
				aria-label={placeholder}
				placeholder={isNarrow ? t`Search` : placeholder}
				returnKeyType="search"
				maxLength={MAX_QUERY_LENGTH}
				value={query}
				onChangeText={onChange}
				onFocus={() => {
					setIsFocused(true)
					onFocus?.()
				}}
				onBlur={() => startTransition(() => setIsFocused(false))}
			/>
			{isClearable && <ClearButton onChange={onChange} />}
		</FieldFrame>
	)
}

const styles = StyleSheet.create({
	frame: { paddingStart: spacing.m + 2 },
})
