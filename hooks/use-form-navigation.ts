import { createContext, use, useMemo, useRef, type RefObject } from 'react'
import type { TextInput, View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { requireValue } from '@/lib/calculation/require-value'

export interface FormNavigation {
	scrollRef: RefObject<KeyboardAwareScrollViewRef | null>
	/** The view at the top of the scrolled content. */
	contentRef: RefObject<View | null>
	/** The result of a wizard's open step. */
	stepResultRef: RefObject<View | null>
	/** Mounted fields by input key. */
	fieldViews: Map<string, View | null>
	textInputs: Map<string, TextInput | null>
	scrollToView: (view: View | null | undefined) => void
}

export const FormNavigationContext = createContext<FormNavigation | undefined>(undefined)

export function useFormNavigation(): FormNavigation {
	return requireValue(use(FormNavigationContext))
}

export function useCreateFormNavigation(): FormNavigation {
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
	const contentRef = useRef<View>(null)
	const stepResultRef = useRef<View>(null)
	const animated = !useReducedMotion()

	return useMemo(
		() => ({
			scrollRef,
			contentRef,
			stepResultRef,
			fieldViews: new Map(),
			textInputs: new Map(),
			scrollToView(view) {
				if (!contentRef.current) return
				view?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y, animated }))
			},
		}),
		[animated],
	)
}
