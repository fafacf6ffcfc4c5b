import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { TouchableCard } from '@/components/ui/Card'
import { Column, Grid, MIN_TWO_COLUMN_WIDTH } from '@/components/ui/Layout'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { listCalculatorIds } from '@/content/calculators/registry'
import { categories } from '@/content/categories'
import { useLanguage } from '@/hooks/use-language'
import { useTextWidth } from '@/hooks/use-text-width'
import { CategoryIcon } from './CategoryIcon'

/** In two narrower columns, the longest name does not fit beside its icon. */
const MIN_INLINE_WIDTH = 375

export const CategoryGrid = memo(function CategoryGrid(): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const width = useTextWidth()
	const isInline = width >= MIN_INLINE_WIDTH || width < MIN_TWO_COLUMN_WIDTH
	return (
		<Section title={t`Categories`}>
			<Grid>
				{categories.map(({ id, name }) => {
					const count = listCalculatorIds(id).length
					return (
						<TouchableCard
							key={id}
							onPress={() => router.navigate(`/category/${id}`)}
							style={[styles.tile, isInline && styles.inlineTile]}
						>
							<CategoryIcon categoryId={id} />
							<Column isFlexible={isInline}>
								<Text variant="secondaryLabel">{name[language]}</Text>
								<Text
									variant="caption"
									tone="neutral"
								>{t`${plural(count, { one: `${count} tool`, other: `${count} tools` })}`}</Text>
							</Column>
						</TouchableCard>
					)
				})}
			</Grid>
		</Section>
	)
})

const styles = StyleSheet.create({
	tile: { flexGrow: 1, gap: 8, padding: 11 },
	inlineTile: { flexDirection: 'row', alignItems: 'center' },
})
