import { memo, type ReactNode } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'
import iconPaths from '@/assets/category-icons.json'
import type { CategoryId } from '@/content/categories'
import { usePalette } from '@/hooks/use-theme'

interface CategoryProps {
	categoryId: CategoryId
}

/** The tile around a glyph of 48 × 48 units. */
export function CategoryTile({ children }: { children: ReactNode }): ReactNode {
	return (
		<Svg aria-hidden width={40} height={40} viewBox="-10 -10 68 68">
			<Rect x={-10} y={-10} width={68} height={68} rx={20} fill={usePalette().accentContainer} />
			{children}
		</Svg>
	)
}

/** The paths are outline icons of Health Icons (healthicons.org, public domain). */
export function CategoryGlyph({ categoryId }: CategoryProps): ReactNode {
	return <Path d={iconPaths[categoryId]} fill={usePalette().accent} fillRule="evenodd" />
}

export const CategoryIcon = memo(function CategoryIcon({ categoryId }: CategoryProps): ReactNode {
	return (
		<CategoryTile>
			<CategoryGlyph categoryId={categoryId} />
		</CategoryTile>
	)
})
