import * as quantities from '@/content/quantities'
import { isAbove, isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { findRange } from '@/lib/numbers/ranges'
import {
	anionGapBands,
	computeDeltaRatio,
	deltaRatioBands,
	NORMAL_GAP,
	type DeltaPattern,
	type GapCalculation,
} from '../../renal/anion-gap-formulas'
import { findLevel, REFERENCE_RANGES, type Finding, type Sample, type SimpleDisorder } from './acid-base'
import { assessCompensation, listSimpleDisorders } from './compensation'

export type Disorder = SimpleDisorder | 'highGapAcidosis' | 'normalGapAcidosis'

const GAP_FINDINGS = {
	low: 'gapLow',
	normal: 'gapNormal',
	borderline: 'gapBorderline',
	high: 'gapHigh',
} as const
const CORRECTED_BICARBONATE_PATTERNS = { low: 'combined', normal: 'highGap', high: 'withAlkalosis' } as const
const PATTERN_DISORDERS: Record<DeltaPattern, Disorder[]> = {
	normalGap: ['normalGapAcidosis'],
	combined: ['highGapAcidosis', 'normalGapAcidosis'],
	highGap: ['highGapAcidosis'],
	withAlkalosis: ['highGapAcidosis', 'metabolicAlkalosis'],
}

export function assessAnionGap({ value, breakdown }: GapCalculation): Finding {
	const { key, severity } = findRange(anionGapBands, value)
	return { finding: GAP_FINDINGS[key], severity, rows: breakdown }
}

function isGapHigh(gap: number): boolean {
	return findRange(anionGapBands, gap).key === 'high'
}

/** A borderline gap counts only if `sample` already shows a metabolic acidosis. */
export function hasExcessAnions(sample: Sample, gap: number): boolean {
	return (
		isGapHigh(gap) || (isAbove(gap, NORMAL_GAP) && listSimpleDisorders(sample).includes('metabolicAcidosis'))
	)
}

/**
 * The delta ratio assumes that bicarbonate fell from a normal baseline. If bicarbonate is not low,
 * or a respiratory disorder has moved the baseline, the corrected bicarbonate decides instead.
 */
export function assessDelta(sample: Sample, gap: number): Finding & { finding: DeltaPattern } {
	const { bicarbonate } = sample
	const { expectedBicarbonate } = assessCompensation(sample)
	const ratio = computeDeltaRatio(gap, bicarbonate)

	if ('value' in ratio && isBelow(bicarbonate, REFERENCE_RANGES.bicarbonate.min) && !expectedBicarbonate) {
		const { key } = findRange(deltaRatioBands, ratio.value)
		return {
			// A high gap is reported even if it explains little of the fall in bicarbonate.
			finding: key === 'normalGap' && isGapHigh(gap) ? 'combined' : key,
			severity: 'high',
			rows: [...ratio.breakdown, { term: 'deltaRatio', amount: ratio.value }],
		}
	}

	const correctedBicarbonate = bicarbonate + gap - NORMAL_GAP
	const { min, max } = expectedBicarbonate ?? REFERENCE_RANGES.bicarbonate
	const level = findLevel(correctedBicarbonate, { min, max: Math.max(max, REFERENCE_RANGES.bicarbonate.max) })
	return {
		finding: CORRECTED_BICARBONATE_PATTERNS[level],
		severity: 'high',
		rows: [
			{
				term: 'correctedBicarbonate',
				note: 'replacesDeltaRatio',
				formula: formatFormula`${bicarbonate} + (${gap} − ${NORMAL_GAP})`,
				amount: correctedBicarbonate,
				quantity: quantities.bicarbonate,
			},
		],
	}
}

/** Returns every disorder, the primary one first. `gap` specifies a metabolic acidosis or reveals a masked one. */
export function listDisorders(sample: Sample, gap: number | undefined): Disorder[] {
	const simpleDisorders = listSimpleDisorders(sample)
	if (gap === undefined) return simpleDisorders

	const replaceAcidosis = (replacements: Disorder[]): Disorder[] =>
		simpleDisorders.flatMap((disorder) => (disorder === 'metabolicAcidosis' ? replacements : [disorder]))
	if (!hasExcessAnions(sample, gap)) return replaceAcidosis(PATTERN_DISORDERS.normalGap)

	const gapDisorders = PATTERN_DISORDERS[assessDelta(sample, gap).finding]
	return [...new Set([...replaceAcidosis(gapDisorders), ...gapDisorders])]
}
