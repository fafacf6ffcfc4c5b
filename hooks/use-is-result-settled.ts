import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import type { FormStore } from '@/stores/form'
import { selectResult } from '@/stores/form-selectors'

const DOUBLE_TAP_INTERVAL_MS = 400

/** Becomes true once a result has shown for so long that a double tap on Calculate is over. */
export function useIsResultSettled(form: FormStore): boolean {
	const result = useStore(form, selectResult)
	const [settledResult, setSettledResult] = useState(result)

	useEffect(() => {
		if (!result) return
		const timeout = setTimeout(() => setSettledResult(result), DOUBLE_TAP_INTERVAL_MS)
		return () => clearTimeout(timeout)
	}, [result])

	return result !== undefined && result === settledResult
}
