import fc from 'fast-check'
import { calculateResult } from '@/lib/calculation/calculate'
import { createNumberEntry, getDisplayLimits } from '@/lib/calculation/number-entry'
import { listSectionKeys } from '@/lib/calculation/validate'
import { createEntries } from '@/scripts/case-inputs'

export const SEED = 20270109

function createNumberArbitrary(input) {
	return fc.constantFrom(...input.quantity.units).chain(({ id, decimals }) => {
		const { min, max } = getDisplayLimits(input, id)
		const scale = 10 ** decimals
		return fc
			.integer({ min: Math.round(min * scale), max: Math.round(max * scale) })
			.map((steps) => createNumberEntry(String(steps / scale), id))
	})
}

function createEntryArbitrary(input) {
	if (input.kind === 'boolean') return fc.boolean()
	if (input.kind === 'choice') return fc.constantFrom(...input.options.map(({ value }) => value))
	return createNumberArbitrary(input)
}

/** Generates forms with valid fields in any unit. Optional inputs and skippable steps are sometimes blank. */
export function createEntriesArbitrary(calculator) {
	const inputs = Object.entries(calculator.inputs)
	const blankEntries = createEntries(calculator, {})
	const omissibleKeyGroups = [
		...inputs.filter(([, input]) => input.isOptional).map(([key]) => [key]),
		...(calculator.steps ?? [])
			.filter((step) => step.isSkippable)
			.map((step) => listSectionKeys(calculator, step.section)),
	]
	const filledEntries = fc.record(
		Object.fromEntries(inputs.map(([key, input]) => [key, createEntryArbitrary(input)])),
	)
	return fc.tuple(filledEntries, fc.subarray(omissibleKeyGroups)).map(([entries, omittedKeyGroups]) => ({
		...entries,
		...Object.fromEntries(omittedKeyGroups.flat().map((key) => [key, blankEntries[key]])),
	}))
}

/** Returns up to `sampleCount` seeded forms that have a result, each with that result. */
export function sampleResults(calculator, sampleCount) {
	const arbitrary = createEntriesArbitrary(calculator)
	const samples = []
	for (let batchIndex = 0; batchIndex < 100 && samples.length < sampleCount; batchIndex++) {
		for (const entries of fc.sample(arbitrary, { seed: SEED + batchIndex, numRuns: 100 })) {
			const result = calculateResult(calculator, entries)
			if (result.status === 'computed') samples.push({ entries, result })
		}
	}
	return samples.slice(0, sampleCount)
}
