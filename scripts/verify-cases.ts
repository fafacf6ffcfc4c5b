import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { findCalculator } from '@/content/calculators/registry'
import { calculateResult } from '@/lib/calculation/calculate'
import type { Calculator } from '@/lib/calculation/calculator'
import { isAtMost } from '@/lib/numbers/compare'
import { convertFromSi } from '@/lib/units/convert'
import { createEntries, type CaseInputs } from './case-inputs'
import { readPathArgument } from './path-argument'
import { printSummary, type Verdict } from './summary'

interface ReferenceCase {
	caseId: string
	calculatorId: string
	inputs: CaseInputs
	expected: { value: number | string | null; tolerance: number; unit?: string }
}

function readCases(directory: string): ReferenceCase[] {
	return readdirSync(directory, { recursive: true, encoding: 'utf8' })
		.filter((path) => path.endsWith('.jsonl'))
		.flatMap((path) => readFileSync(join(directory, path), 'utf8').split('\n'))
		.map((line) => line.trim())
		.filter((line) => line !== '')
		.map((line) => JSON.parse(line))
}

/** Returns a description of the actual outcome if it differs from the expected one. */
function findMismatch(calculator: Calculator, { inputs, expected }: ReferenceCase): string | undefined {
	const calculation = calculateResult(calculator, createEntries(calculator, inputs))
	if (calculation.status !== 'computed')
		return expected.value === null ? undefined : JSON.stringify(calculation)

	const { result } = calculator
	const actual =
		result.kind === 'number' && expected.unit
			? convertFromSi(Number(calculation.value), result.quantity, expected.unit)
			: calculation.value
	const isMatch =
		typeof actual === 'number' && typeof expected.value === 'number'
			? isAtMost(Math.abs(actual - expected.value), expected.tolerance)
			: actual === expected.value
	return isMatch ? undefined : JSON.stringify(actual)
}

function verifyCase(referenceCase: ReferenceCase): Verdict {
	const { caseId, calculatorId, expected } = referenceCase
	let mismatch: string | undefined
	try {
		const calculator = findCalculator(calculatorId)
		if (!calculator) return 'skipped'
		mismatch = findMismatch(calculator, referenceCase)
	} catch (error) {
		mismatch = String(error)
	}
	if (mismatch === undefined) return 'passed'
	console.log(`${calculatorId} ${caseId}: expected ${JSON.stringify(expected)}, got ${mismatch}`)
	return 'failed'
}

printSummary(readCases(readPathArgument('npm run verify:cases -- <directory>')).map(verifyCase))
