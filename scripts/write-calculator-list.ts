import { writeFileSync } from 'node:fs'
import { CALCULATOR_LIST_PATH, renderCalculatorList } from './calculator-list'

writeFileSync(CALCULATOR_LIST_PATH, renderCalculatorList())
