import { useNavigationContainerRef } from 'expo-router'

/** Navigates by route name. `router.navigate` would first queue the action for a render, and parse a URL. */
export function useOpenCalculator(): (calculatorId: string, recordId?: string) => void {
	const navigation = useNavigationContainerRef()
	return (id, recordId) =>
		navigation.dispatch({
			type: 'NAVIGATE',
			payload: { name: 'calculator/[id]/index', params: { id, recordId } },
		})
}
