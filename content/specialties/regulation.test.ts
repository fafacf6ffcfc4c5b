import { getRegulationPageUrl, regulation } from './regulation'

describe('getRegulationPageUrl', () => {
	it('appends the page fragment to the document URL', () => {
		expect(getRegulationPageUrl(172)).toBe(`${regulation.documentUrl}#page=172`)
	})
})
