import { oncologyLoaders } from '.'

const GRADING_IDS = ['isup-grade-group', 'ecog']
const stagingIds = Object.keys(oncologyLoaders).filter((id) => !GRADING_IDS.includes(id))

describe.each(stagingIds)('%s', (id) => {
	const calculator = oncologyLoaders[id]()

	test('is marked as a staging tool', () => {
		expect(calculator.isStaging).toBe(true)
	})

	test('names its edition or year in the variant', () => {
		expect(calculator.text.variant.en).toMatch(/\dth edition|20\d\d/)
	})
})
