import { useRef, useState } from 'react'

interface ExclusiveTask<Name> {
	activeTask: Name | undefined
	/** Does nothing while another task is active, so a double tap starts one. */
	runTask: (name: Name, task: () => Promise<void>) => Promise<void>
}

export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
	const [activeTask, setActiveTask] = useState<Name>()
	const isRunningRef = useRef(false)

	async function runTask(name: Name, task: () => Promise<void>): Promise<void> {
		if (isRunningRef.current) return
		isRunningRef.current = true
		setActiveTask(name)
		try {
			await task()
		} finally {
			isRunningRef.current = false
			setActiveTask(undefined)
		}
	}
	return { activeTask, runTask }
}
