import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { SpecialtyScreen } from '@/components/specialty/SpecialtyScreen'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { findSpecialty } from '@/content/specialties'

export default function SpecialtyRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	const specialty = findSpecialty(id)
	return specialty ? <SpecialtyScreen specialty={specialty} /> : <NotFoundScreen />
}
