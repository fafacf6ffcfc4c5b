import { memo, type ReactNode } from 'react'
import Svg, { Path } from 'react-native-svg'
import iconPaths from '@/assets/category-icons.json'
import { IconTile } from '@/components/ui/IconTile'
import type { CategoryId } from '@/content/categories'
import { usePalette } from '@/hooks/use-theme'

/** The paths are outline icons of Health Icons (healthicons.org, public domain). */
export const CategoryIcon = memo(function CategoryIcon({
	categoryId,
}: {
	categoryId: CategoryId
}): ReactNode {
	const { accent } = usePalette()
	return (
		<IconTile>
			<Svg width={28} height={28} viewBox="0 0 48 48">
				<Path d={iconPaths[categoryId]} fill={accent} fillRule="evenodd" />
			</Svg>
		</IconTile>
	)
})
