import { toggleTrait } from './trait-selection'

describe('toggleTrait', () => {
	const selection = { noGos: ['nights'], mustHaves: ['children'] }

	it('adds an unselected trait', () => {
		expect(toggleTrait(selection, 'noGos', 'research')).toEqual({
			noGos: ['nights', 'research'],
			mustHaves: ['children'],
		})
	})

	it('removes a selected trait', () => {
		expect(toggleTrait(selection, 'noGos', 'nights')).toEqual({ noGos: [], mustHaves: ['children'] })
	})

	it('moves a no-go to the must-haves', () => {
		expect(toggleTrait(selection, 'mustHaves', 'nights')).toEqual({
			noGos: [],
			mustHaves: ['children', 'nights'],
		})
	})

	it('moves a must-have to the no-gos', () => {
		expect(toggleTrait(selection, 'noGos', 'children')).toEqual({
			noGos: ['nights', 'children'],
			mustHaves: [],
		})
	})
})
