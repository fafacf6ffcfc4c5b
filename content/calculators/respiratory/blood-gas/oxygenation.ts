import type { Values } from '@/lib/calculation/input'
import type { StepOutcome } from '@/lib/calculation/outcome'
import { isAbove, isBelow } from '@/lib/numbers/compare'
import { findRange } from '@/lib/numbers/ranges'
import {
	computeAaGradient,
	computeExpectedGradient,
	computePfRatio,
	convertToMmHg,
	pfRatioBands,
	type gasInputs,
} from '../oxygenation-formulas'
import type { text } from './blood-gas.text'

/** In mmHg. */
const HYPOXEMIA_PAO2 = 60

export function assessOxygenation(
	values: Values<typeof gasInputs>,
	age: number | undefined,
): StepOutcome<typeof text> {
	const gradient = computeAaGradient(values)
	if ('reason' in gradient) return gradient

	const ratio = computePfRatio(values)
	const ratioBand = findRange(pfRatioBands, convertToMmHg(ratio.value))
	const expected = age === undefined ? undefined : computeExpectedGradient(age, values.fio2)
	const rows = [...ratio.breakdown, ...gradient.breakdown, ...(expected?.breakdown ?? [])]

	if (isBelow(convertToMmHg(values.pao2), HYPOXEMIA_PAO2)) {
		return { finding: 'hypoxemia', severity: 'critical', rows }
	}
	if (ratioBand.key !== 'aboveThreshold') return { finding: 'lowPfRatio', severity: ratioBand.severity, rows }
	if (expected && isAbove(gradient.value, expected.value)) {
		return { finding: 'raisedGradient', severity: 'moderate', rows }
	}
	return { finding: 'noOxygenationFailure', severity: 'low', rows }
}
