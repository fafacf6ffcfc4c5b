import { readFileSync } from 'node:fs'
import { CALCULATOR_LIST_PATH, renderCalculatorList } from './calculator-list'

test('docs/calculators.md is the output of `npm run docs:calculators`', () => {
	expect(readFileSync(CALCULATOR_LIST_PATH, 'utf8')).toBe(renderCalculatorList())
})
