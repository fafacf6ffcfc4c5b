import { computeDimensionScores } from './dimension-scores'

const QUESTIONS = [
	{ id: 'operating', dimension: 'procedures' },
	{ id: 'deskWork', dimension: 'contact', reversed: true },
	{ id: 'suturing', dimension: 'procedures' },
]

describe('computeDimensionScores', () => {
	it('scales the mean of answers 5 and 2 to (3.5 − 1) ÷ 4', () => {
		const scores = computeDimensionScores({ operating: 5, suturing: 2, deskWork: 1 }, QUESTIONS, [
			{ id: 'procedures' },
		])
		expect(scores).toEqual([{ id: 'procedures', score: 0.625 }])
	})

	it('inverts the answer to a reversed question', () => {
		const scores = computeDimensionScores({ deskWork: 2 }, QUESTIONS, [{ id: 'contact' }])
		expect(scores).toEqual([{ id: 'contact', score: 0.75 }])
	})

	it('keeps the order of the dimensions', () => {
		const scores = computeDimensionScores({}, QUESTIONS, [{ id: 'contact' }, { id: 'procedures' }])
		expect(scores.map(({ id }) => id)).toEqual(['contact', 'procedures'])
	})
})
