import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { useLanguage } from '@/hooks/use-language'
import { getUnitLabel, type Quantity } from '@/lib/units/quantity'

interface UnitToggleProps {
	/** What the unit belongs to, for the screen reader. */
	name: string
	quantity: Quantity
	unitId: string
	onSelect: (unitId: string) => void
}

export function UnitToggle({ name, quantity, unitId, onSelect }: UnitToggleProps): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const segments = quantity.units.map((unit) => ({ value: unit.id, label: getUnitLabel(unit, language) }))
	return (
		<SegmentedControl
			label={t`Unit: ${name}`}
			segments={segments}
			selectedValue={unitId}
			onSelect={onSelect}
		/>
	)
}
