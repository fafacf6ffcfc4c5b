import { categories } from '@/content/categories'
import { quizzes } from '@/content/quizzes'
import { hasDrawings } from '@/lib/calculation/input'
import { LANGUAGES } from '@/lib/language/language'
import { listTranslations } from '@/test/translations'
import { findCalculator, listCalculatorIds, loadCalculators } from './registry'

const calculators = loadCalculators()
const CALL_FOR_HELP = /medical help now|sofort ärztliche Hilfe|المساعدة الطبية الآن/

test('has 166 distinct calculators', () => {
	expect([listCalculatorIds().length, new Set(listCalculatorIds()).size]).toEqual([166, 166])
})

test('has calculators in 17 categories', () => {
	expect(categories.filter(({ id }) => listCalculatorIds(id).length > 0)).toHaveLength(17)
})

test.each([
	[13, 'staging tools', ({ isStaging }) => isStaging],
	[4, 'wizards', ({ steps }) => steps],
	[12, 'classifications with drawings', ({ inputs }) => Object.values(inputs).some(hasDrawings)],
])('has %d %s', (expectedCount, _name, predicate) => {
	expect(calculators.filter(predicate)).toHaveLength(expectedCount)
})

test.each(['unknown', 'constructor'])('finds nothing for the id "%s"', (id) => {
	expect(findCalculator(id)).toBeUndefined()
})

test('lists ids without evaluating a definition', () => {
	jest.isolateModules(() => {
		const loadDefinition = jest.fn(() => ({}))
		jest.doMock('./respiratory/curb-65/curb-65', loadDefinition)
		jest.requireActual('./registry').listCalculatorIds()
		jest.dontMock('./respiratory/curb-65/curb-65')
		expect(loadDefinition).not.toHaveBeenCalled()
	})
})

test('relates every calculator to other existing ones', () => {
	const hasValidRelations = ({ id, relatedIds }) =>
		relatedIds.length > 0 && !relatedIds.includes(id) && relatedIds.every(findCalculator)
	expect(calculators.filter((calculator) => !hasValidRelations(calculator)).map(({ id }) => id)).toEqual([])
})

test('has every calculator that a quiz links to', () => {
	const linkedIds = quizzes.flatMap(({ questions }) =>
		questions.flatMap(({ calculatorId }) => calculatorId ?? []),
	)
	expect(linkedIds.filter((id) => !findCalculator(id))).toEqual([])
})

test.each(LANGUAGES)('repeats no %s interpretation sentence across calculators', (language) => {
	const sentences = calculators.flatMap(({ text }) => {
		const interpretations = listTranslations(text.bands).filter(({ path }) => !path.endsWith('.label'))
		return [
			...new Set(interpretations.flatMap((translation) => translation[language].split(/(?<=[^\d][.!?])\s+/))),
		]
	})
	expect(
		sentences.filter(
			(sentence, index) => !CALL_FOR_HELP.test(sentence) && sentences.indexOf(sentence) !== index,
		),
	).toEqual([])
})
