import { listCalculatorIds } from './registry'
import { SUGGESTED_IDS } from './suggestions'

test('every suggested id is in the registry', () => {
	expect(listCalculatorIds()).toEqual(expect.arrayContaining(SUGGESTED_IDS))
})
