import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { ceap } from './ceap'

// Expected values: Lurie 2020.
test.each([
	['Nothing visible or palpable', 'C0', undefined],
	['Telangiectasias or reticular veins', 'C1', undefined],
	['Varicose veins', 'C2', 'C2'],
	['Varicose veins that have returned', 'C2r', 'C2'],
	['Venous oedema', 'C3', undefined],
	['Pigmentation or eczema', 'C4a', 'C4'],
	['Lipodermatosclerosis or atrophie blanche', 'C4b', 'C4'],
	['Corona phlebectatica', 'C4c', 'C4'],
	['Healed venous ulcer', 'C5', undefined],
	['Open venous ulcer', 'C6', 'C6'],
	['Open venous ulcer that has returned', 'C6r', 'C6'],
])('classifies "%s" as %s', (label, symbol, tier) => {
	const finding = findOptionValue(ceap, 'finding', label)
	expect(runCalculator(ceap, { finding }).band).toMatchObject({ symbol, tier, severity: 'neutral' })
})
