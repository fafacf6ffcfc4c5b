import { listAnswers } from '@/lib/calculation/classes'
import type { Input, Inputs, InputValues, Option } from '@/lib/calculation/input'
import type { InputRow } from '@/lib/calculation/outcome'
import { findStage } from '@/lib/calculation/staging'

/** The only stage whose key is a word, and so cannot serve as a language-neutral symbol. */
export const OCCULT_STAGE = 'occult'

function listAdjacentOptions(input: Input, value: InputValues[string]): Option[] {
	if (input.kind !== 'choice' || value === undefined) return []
	const selectedIndex = input.options.findIndex((option) => option.value === value)
	return input.options.filter((_, index) => Math.abs(index - selectedIndex) === 1)
}

/** Lists the answers, then each adjacent option that would change the stage, with that stage as its symbol. */
export function createStageBreakdown<Definitions extends Inputs>(
	inputs: Definitions,
	values: InputValues,
	stageGroups: readonly { stage: string }[],
): InputRow<keyof Definitions & string>[] {
	const omittedStages = [undefined, OCCULT_STAGE, findStage(stageGroups, values)]
	const neighborRows = Object.entries(inputs).flatMap(([key, input]) =>
		listAdjacentOptions(input, values[key]).map(({ value }) => ({
			input: key,
			neighborOption: value,
			symbol: findStage(stageGroups, { ...values, [key]: value }),
		})),
	)
	return [
		...listAnswers(inputs, values),
		...neighborRows.filter(({ symbol }) => !omittedStages.includes(symbol)),
	]
}
