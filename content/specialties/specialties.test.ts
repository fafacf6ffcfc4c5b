import { LANGUAGES } from '@/lib/language/language'

import { findSpecialty, specialties } from './index'

describe('specialties', () => {
	it('has 52 entries', () => {
		expect(specialties).toHaveLength(52)
	})

	it.each(['id', 'regulationPage'] as const)('has a unique %s for each entry', (key) => {
		expect(new Set(specialties.map((specialty) => specialty[key])).size).toBe(specialties.length)
	})

	it('has training durations of 48, 60 or 72 months', () => {
		expect(new Set(specialties.map(({ trainingMonths }) => trainingMonths))).toEqual(new Set([48, 60, 72]))
	})

	it.each(['de', 'ar'] as const)('has the same rotation durations in %s as in en', (language) => {
		for (const rotation of specialties.flatMap(({ rotations }) => rotations)) {
			expect(rotation[language].match(/\d+/g)).toEqual(rotation.en.match(/\d+/g))
		}
	})

	it.each(LANGUAGES)('has unique names in %s', (language) => {
		expect(new Set(specialties.map(({ name }) => name[language])).size).toBe(specialties.length)
	})

	it.each(LANGUAGES)('describes each working day in 2 or 3 sentences in %s', (language) => {
		for (const { workingDay } of specialties) {
			expect(workingDay[language]).toMatch(/^([^.]+\.){2,3}$/)
		}
	})
})

describe('findSpecialty', () => {
	it('returns the specialty with the given id', () => {
		expect(findSpecialty('anesthesiology')).toMatchObject({
			name: { de: 'Anästhesiologie' },
			trainingMonths: 60,
			rotations: [{ en: '12 months intensive care' }],
			regulationPage: 29,
		})
	})

	it('returns undefined for an unknown id', () => {
		expect(findSpecialty('unknown')).toBeUndefined()
	})
})
