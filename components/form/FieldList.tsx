import { memo, type ReactNode } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { ListCard } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { useForm, useFormStore } from '@/hooks/use-form'
import { useLanguage } from '@/hooks/use-language'
import { useProgressiveList } from '@/hooks/use-progressive-list'
import type { Calculator } from '@/lib/calculation/calculator'
import { hasDrawings } from '@/lib/calculation/input'
import { selectShownKeys } from '@/stores/form-selectors'
import { Field } from './Field'

/** About the switch or option rows that a phone shows without scrolling. */
const FIRST_PAINT_ROW_COUNT = 6

interface FieldGroup {
	section?: string
	/** Picture cards stand on the background, not inside another card. */
	isPictured: boolean
	keys: string[]
}

function groupFields({ inputs }: Calculator, keys: readonly string[]): FieldGroup[] {
	const groups: FieldGroup[] = []
	for (const key of keys) {
		const section = inputs[key]?.section
		const isPictured = hasDrawings(inputs[key])
		const lastGroup = groups.at(-1)
		if (lastGroup && lastGroup.section === section && lastGroup.isPictured === isPictured)
			lastGroup.keys.push(key)
		else groups.push({ section, isPictured, keys: [key] })
	}
	return groups
}

function countFirstPaintFields({ inputs }: Calculator, keys: readonly string[]): number {
	let rowCount = 0
	for (const [index, key] of keys.entries()) {
		if (rowCount >= FIRST_PAINT_ROW_COUNT) return index
		const input = inputs[key]
		if (input?.kind === 'choice') rowCount += input.isCompact ? 3 : input.options.length
		else rowCount += input?.kind === 'number' ? 2 : 1
	}
	return keys.length
}

export const FieldList = memo(function FieldList({ calculator }: { calculator: Calculator }): ReactNode {
	const language = useLanguage()
	const allKeys = useForm(useShallow(selectShownKeys))
	// A reopened form scrolls straight to its result, which late fields would push away.
	const isReopened = useFormStore().getInitialState().calculation !== undefined
	const keys = useProgressiveList(
		allKeys,
		isReopened ? allKeys.length : countFirstPaintFields(calculator, allKeys),
	)

	return groupFields(calculator, keys).map(({ section, isPictured, keys: groupKeys }, index) => {
		const fields = groupKeys.map((key) => <Field key={key} inputKey={key} />)
		// A wizard shows the section as the title of its step.
		const title = section && !calculator.steps ? calculator.text.sections?.[section]?.[language] : undefined
		return (
			<Section key={index} title={title}>
				{isPictured ? fields : <ListCard>{fields}</ListCard>}
			</Section>
		)
	})
})
