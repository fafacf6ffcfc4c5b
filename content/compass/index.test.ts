import { LANGUAGES } from '@/lib/language/language'

import {
	DIMENSIONS,
	findSpecialtyProfile,
	findTopicLabel,
	findTraitLabel,
	QUESTIONS,
	SPECIALTY_PROFILES,
	SUBJECTS,
	TRAITS,
} from '.'

describe.each([
	{ name: 'dimensions', ids: DIMENSIONS.map(({ id }) => id), expectedCount: 8 },
	{ name: 'questions', ids: QUESTIONS.map(({ id }) => id), expectedCount: 52 },
	{ name: 'subjects', ids: SUBJECTS.map(({ id }) => id), expectedCount: 28 },
	{ name: 'traits', ids: TRAITS.map(({ id }) => id), expectedCount: 14 },
	{ name: 'profiles', ids: SPECIALTY_PROFILES.map(({ specialtyId }) => specialtyId), expectedCount: 52 },
])('$name', ({ ids, expectedCount }) => {
	it(`have ${expectedCount} unique ids`, () => {
		expect(ids).toHaveLength(expectedCount)
		expect(new Set(ids).size).toBe(expectedCount)
	})
})

describe('questions', () => {
	it.each(DIMENSIONS)('cover the dimension $id at least 6 times', ({ id }) => {
		expect(QUESTIONS.filter(({ dimension }) => dimension === id).length).toBeGreaterThanOrEqual(6)
	})

	it('never repeat the dimension of the previous question', () => {
		expect(QUESTIONS.filter(({ dimension }, index) => dimension === QUESTIONS[index - 1]?.dimension)).toEqual(
			[],
		)
	})
})

describe('traits', () => {
	it.each(TRAITS)('$id is present in at least 4 profiles and absent from at least 4', ({ id }) => {
		const profileCount = SPECIALTY_PROFILES.filter(({ traits }) => traits.includes(id)).length
		expect(Math.min(profileCount, SPECIALTY_PROFILES.length - profileCount)).toBeGreaterThanOrEqual(4)
	})
})

describe.each(LANGUAGES)('text in %s', (language) => {
	const statements = QUESTIONS.map(({ statement }) => statement[language])
	const topicLabels = [
		...QUESTIONS.map(({ topic }) => topic[language]),
		...SUBJECTS.map(({ name }) => name[language]),
	]

	it('has no duplicate statement or topic label', () => {
		const texts = [...statements, ...topicLabels]
		expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([])
	})

	it('has no comma in a topic label', () => {
		expect(topicLabels.filter((label) => /[,،]/.test(label))).toEqual([])
	})

	it('has no Arabic-Indic digit in a statement', () => {
		expect(statements.filter((statement) => /[٠-٩]/.test(statement))).toEqual([])
	})
})

describe('lookup', () => {
	it('finds a profile by specialty id', () => {
		expect(findSpecialtyProfile('urology')?.specialtyId).toBe('urology')
	})

	it('finds the topic of a question', () => {
		expect(findTopicLabel({ kind: 'question', id: 'longOperations' })?.en).toBe('operating for hours')
	})

	it('finds the name of a subject', () => {
		expect(findTopicLabel({ kind: 'subject', id: 'genetics' })?.de).toBe('Genetik')
	})

	it('finds the label of a trait', () => {
		expect(findTraitLabel('children')?.en).toBe('Treating children')
	})

	it('returns undefined for an unknown id', () => {
		expect(findTopicLabel({ kind: 'question', id: 'unknown' })).toBeUndefined()
	})
})
