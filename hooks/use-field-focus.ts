import { useEffect, useState } from 'react'

/** After this long without a key press, a value counts as complete. */
const TYPING_TIMEOUT_MS = 2000

interface FieldFocus {
	isFocused: boolean
	isTyping: boolean
	focusHandlers: { onFocus: () => void; onBlur: () => void }
}

/** Tracks whether the field that shows `text` has the focus, and whether the user is still typing in it. */
export function useFieldFocus(text: string): FieldFocus {
	const [isFocused, setIsFocused] = useState(false)
	const [completeText, setCompleteText] = useState(text)

	useEffect(() => {
		if (!isFocused) return
		const timeout = setTimeout(() => setCompleteText(text), TYPING_TIMEOUT_MS)
		return () => clearTimeout(timeout)
	}, [isFocused, text])

	return {
		isFocused,
		isTyping: isFocused && text !== completeText,
		focusHandlers: {
			onFocus() {
				setIsFocused(true)
				setCompleteText(text)
			},
			onBlur: () => setIsFocused(false),
		},
	}
}
