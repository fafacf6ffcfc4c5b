import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { CategoryScreen } from '@/components/home/CategoryScreen'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { findCategory } from '@/content/categories'

export default function CategoryRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	const category = findCategory(id)
	return category ? <CategoryScreen category={category} /> : <NotFoundScreen />
}
