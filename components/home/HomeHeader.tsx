import { useLingui } from '@lingui/react/macro'
import { memo, useCallback, useEffect, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { PlanPill } from '@/components/pro/QuotaStatus'
import { Button } from '@/components/ui/Button'
import { TabHeader } from '@/components/ui/Header'
import { Row } from '@/components/ui/Layout'
import { Logo } from '@/components/ui/Logo'
import { ScrollReset } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { useBackButton } from '@/hooks/use-back-button'
import { useSearch, useSearchStore } from '@/hooks/use-calculator-search'
import { useLanguage } from '@/hooks/use-language'
import { closeSearch, openSearch, setQuery } from '@/stores/search'
import { spacing } from '@/styles/tokens'

const QueryField = memo(function QueryField({ isOpen }: { isOpen: boolean }): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const search = useSearchStore()
	const query = useSearch((state) => state.query)
	const changeQuery = useCallback((text: string) => setQuery(search, text, language), [search, language])

	// A language switch changes the ranking.
	useEffect(() => {
		const state = search.getState()
		if (state.isOpen) setQuery(search, state.query, language)
	}, [search, language])

	return (
		<>
			<SearchField
				placeholder={t`Score, condition or symptom`}
				query={query}
				isCompact={isOpen}
				onChange={changeQuery}
				onFocus={() => openSearch(search)}
			/>
			<ScrollReset trigger={query} />
		</>
	)
})

/** While the search is open, the title makes room for the hits. */
export function HomeHeader(): ReactNode {
	const { t } = useLingui()
	const search = useSearchStore()
	const isOpen = useSearch((state) => state.isOpen)

	function cancelSearch(): void {
		Keyboard.dismiss()
		closeSearch(search)
	}
	useBackButton(isOpen ? cancelSearch : undefined)

	return (
		<>
			{!isOpen && (
				<TabHeader title="Gradus" leading={<Logo size={34} />}>
					<PlanPill />
				</TabHeader>
			)}
			<Row gap="xs" isWrapping style={isOpen && styles.openBar}>
				<View style={styles.field}>
					<QueryField isOpen={isOpen} />
				</View>
				{isOpen && <Button variant="plain" label={t`Cancel`} onPress={cancelSearch} />}
			</Row>
			<ScrollReset trigger={isOpen} />
		</>
	)
}

const styles = StyleSheet.create({
	openBar: { justifyContent: 'flex-end', paddingTop: spacing.m },
	field: { flexGrow: 1, flexBasis: 160 },
})
