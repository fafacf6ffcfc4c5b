import { joinSymbols, listAnswers } from '@/lib/calculation/classes'
import type { Inputs, InputValues } from '@/lib/calculation/input'
import type { InputRow } from '@/lib/calculation/outcome'
import { findStage } from '@/lib/calculation/staging'
import { createStageBreakdown } from './stage-breakdown'

type TnmOutcome<InputKey> =
	| { reason: 'noStageGroup' }
	| { value: string; notation: string; breakdown: InputRow<InputKey>[]; alerts: 'noninvasiveWithSpread'[] }

/** Looks up the stage of the `tumor`, `nodes` and `metastasis` values in `stageGroups`. */
export function computeTnmStage<Definitions extends Inputs>(
	inputs: Definitions,
	values: InputValues,
	stageGroups: readonly { stage: string }[],
): TnmOutcome<keyof Definitions & string> {
	const stage = findStage(stageGroups, values)
	if (stage === undefined) return { reason: 'noStageGroup' }

	// With M0, a non-invasive tumor with involved nodes has no stage group in any table.
	const isNoninvasive = values.tumor === 'tis' || values.tumor === 'ta'
	return {
		value: stage,
		notation: joinSymbols(listAnswers(inputs, values)),
		breakdown: createStageBreakdown(inputs, values, stageGroups),
		alerts: isNoninvasive && values.metastasis !== 'm0' ? ['noninvasiveWithSpread'] : [],
	}
}
