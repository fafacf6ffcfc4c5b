import { memo, type ReactNode } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'
import iconPaths from '@/assets/category-icons.json'
import type { CategoryId } from '@/content/categories'
import { usePalette } from '@/hooks/use-theme'

/** The tile around an icon of 48 × 48 units. */
const Tile = memo(function Tile(): ReactNode {
	return <Rect x={-10} y={-10} width={68} height={68} rx={20} fill={usePalette().accentContainer} />
})

/** The paths are outline icons of Health Icons (healthicons.org, public domain). */
export const CategoryIcon = memo(function CategoryIcon({
	categoryId,
}: {
	categoryId: CategoryId
}): ReactNode {
	return (
		<Svg aria-hidden width={40} height={40} viewBox="-10 -10 68 68">
			<Tile />
			<Path d={iconPaths[categoryId]} fill={usePalette().accent} fillRule="evenodd" />
		</Svg>
	)
})
