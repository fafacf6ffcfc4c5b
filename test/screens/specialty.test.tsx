import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { AccessibilityInfo, Linking } from 'react-native'
import { findSpecialtyProfile, QUESTIONS, SUBJECTS } from '@/content/compass'
import { findQuiz, quizzes } from '@/content/quizzes'
import { specialties } from '@/content/specialties'
import {
	doublePressButton,
	enterText,
	getButton,
	getHeading,
	openTab,
	pressButton,
	pressByRole,
	pressElement,
} from '../interactions'
import { renderApp } from '../render-app'
import { LIMIT_REACHED } from '../stored-states'

const NO_GO_STEP_INDEX = 52 + 28

/** Returns a session whose first `stepIndex` steps are answered as the profile of neurosurgery. */
function createSession(stepIndex, changes = {}) {
	const profile = findSpecialtyProfile('neurosurgery')
	const pickRatings = (items, ratings, count) =>
		Object.fromEntries(items.slice(0, Math.max(0, count)).map(({ id }) => [id, ratings[id]]))
	return {
		id: 'compass-1',
		stepIndex,
		answers: pickRatings(QUESTIONS, profile.answers, stepIndex),
		subjectRatings: pickRatings(SUBJECTS, profile.subjectRatings, stepIndex - 52),
		noGos: [],
		mustHaves: [],
		updatedAt: '2027-03-09T18:00:00.000Z',
		...changes,
	}
}

/** The daily limit is reached, because these features are free for everyone. */
function renderSpecialtyRoute(url, compassState = {}) {
	return renderApp({ url, states: { ...LIMIT_REACHED, 'gradus.compass': compassState } })
}

async function resumeTest(stepIndex, done = null) {
	const app = await renderSpecialtyRoute('/specialty', { inProgress: createSession(stepIndex), done })
	await pressButton('Resume the test')
	return app
}

async function restartAndResume(app) {
	await app.restartApp()
	await openTab('Specialty')
	await pressButton('Resume the test')
}

function renderResult(changes) {
	return renderSpecialtyRoute('/compass/result', { done: createSession(NO_GO_STEP_INDEX + 1, changes) })
}

function listRankedNames() {
	const names = specialties.map(({ name }) => name.en)
	return screen
		.getAllByRole('heading')
		.map(({ children }) => children[0])
		.filter((title) => names.includes(title))
}

describe('compass test', () => {
	test('one tap answers and advances, and Back shows the answer', async () => {
		await renderSpecialtyRoute('/specialty')
		await pressButton('Take the test')
		await pressButton('Start')
		await pressByRole('radio', 'Mostly like me')
		expect(getHeading('Working day · 2 of 52')).toBeOnTheScreen()
		await pressButton('Back')
		expect(screen.getByRole('radio', { name: 'Mostly like me' })).toBeChecked()
	})

	test('an unanswered question cannot be skipped', async () => {
		await resumeTest(3)
		expect(getButton('Next')).toBeDisabled()
	})

	test('the back button returns from the first subject to the last question', async () => {
		const app = await resumeTest(52)
		await app.pressBackButton()
		expect(getHeading('Working day · 52 of 52')).toBeOnTheScreen()
	})

	test('acceptance check 11: after a restart, the test resumes at the same working-day question', async () => {
		const app = await resumeTest(25)
		await pressByRole('radio', 'Partly like me')
		await restartAndResume(app)
		expect(getHeading('Working day · 27 of 52')).toBeOnTheScreen()
	})

	test('acceptance check 11: after a restart, the test resumes at the same subject', async () => {
		const app = await resumeTest(52 + 13)
		await pressByRole('radio', 'Strong interest')
		await restartAndResume(app)
		expect(getHeading('Subjects · 15 of 28')).toBeOnTheScreen()
	})

	test('acceptance check 11: after a restart, the test resumes at the same picker, with its choices', async () => {
		const app = await resumeTest(NO_GO_STEP_INDEX)
		await pressButton('Next')
		await pressByRole('checkbox', 'Operating')
		await restartAndResume(app)
		expect(getHeading('Must-haves')).toBeOnTheScreen()
		expect(screen.getByRole('checkbox', { name: 'Operating' })).toBeChecked()
	})

	test('a no-go is not offered as a must-have', async () => {
		await resumeTest(NO_GO_STEP_INDEX)
		await pressByRole('checkbox', 'Operating')
		await pressButton('Next')
		expect(screen.queryByRole('checkbox', { name: 'Operating' })).toBeNull()
	})
})

describe('compass result', () => {
	test('a finished retake replaces the result, and ranks all 52 with the closest first', async () => {
		const oldSession = createSession(NO_GO_STEP_INDEX + 1, { noGos: ['operating'] })
		await resumeTest(NO_GO_STEP_INDEX + 1, oldSession)
		await pressButton('See your result')
		const names = listRankedNames()
		expect(names).toHaveLength(52)
		expect(names[0]).toBe('Neurosurgery')
	})

	test('the last step stays until the result has replaced it', async () => {
		await resumeTest(NO_GO_STEP_INDEX + 1)
		jest.spyOn(router, 'replace').mockImplementationOnce(() => {})
		await pressButton('See your result')
		expect(screen.getByText('What must your specialty offer?')).toBeOnTheScreen()
	})

	test('no-gos are flagged and ranked last, by score', async () => {
		await renderResult({ noGos: ['operating'] })
		const noGoCount = screen.getAllByText('No-go: Operating').length
		expect(listRankedNames().at(-noGoCount)).toBe('Neurosurgery')
	})

	test('the reasons name the matching answers and a missing must-have', async () => {
		await renderResult({ mustHaves: ['operating'] })
		expect(screen.queryAllByText(/^Matches what you like: \w/)).not.toHaveLength(0)
		expect(screen.queryAllByText('Missing must-have: Operating')).not.toHaveLength(0)
	})

	test('any specialty can be compared in a radar chart with a text alternative', async () => {
		await renderResult()
		await pressElement(screen.getAllByLabelText('Compare').at(-1))
		const [bestChart, comparedChart] = screen.getAllByRole('img', { name: /You \d+\s?%, specialty \d+\s?%/ })
		expect(comparedChart.props['aria-label']).not.toBe(bestChart.props['aria-label'])
	})

	test('Retake keeps the old result until the new one is finished', async () => {
		const app = await renderResult()
		await pressButton('Retake')
		await pressButton('Start')
		await pressByRole('radio', 'Partly like me')
		expect(app.repository.getState('gradus.compass').done).toEqual(createSession(NO_GO_STEP_INDEX + 1))
	})

	test('it is deleted once confirmed', async () => {
		const app = await renderResult()
		await pressButton('Delete result')
		await pressButton('Delete')
		expect(getHeading('No result saved')).toBeOnTheScreen()
		expect(app.repository.getState('gradus.compass').done).toBeNull()
	})
})

describe('training facts', () => {
	test('a specialty is reachable without the test', async () => {
		await renderSpecialtyRoute('/specialty')
		await pressButton('Training facts')
		await enterText('Search specialties', 'neurol')
		await pressButton('Neurology')
		expect(screen.getByText('At least 60 months')).toBeOnTheScreen()
	})

	test('the link opens the official regulation', async () => {
		await renderSpecialtyRoute('/specialties/neurology')
		await pressButton('Open the regulation')
		expect(Linking.openURL).toHaveBeenCalledWith(
			expect.stringMatching(/^https:\/\/www\.bundesaerztekammer\.de\/.*#page=\d+$/),
		)
	})

	test('a link that cannot be opened is reported', async () => {
		await renderSpecialtyRoute('/specialties/neurology')
		Linking.openURL.mockRejectedValueOnce(new Error('No browser is installed'))
		await pressButton('Open the regulation')
		expect(screen.getByText('The link could not be opened')).toBeOnTheScreen()
	})
})

describe('quizzes', () => {
	const { questions, title } = findQuiz('cardiology')

	function answerQuestion({ choices }, isCorrect) {
		return pressByRole('radio', choices.find((choice) => Boolean(choice.isCorrect) === isCorrect).text.en)
	}

	async function finishQuiz(correctCount) {
		for (const [index, question] of questions.entries()) {
			await answerQuestion(question, index < correctCount)
			await pressButton(/^(Next|Show score)$/)
		}
	}

	test('twelve are listed', async () => {
		await renderSpecialtyRoute('/specialty')
		expect(quizzes.map((quiz) => screen.getByText(quiz.title.en))).toHaveLength(12)
	})

	test.each([
		['Correct', true],
		['Not quite', false],
	])('the feedback "%s" is shown and announced with the explanation', async (feedback, isCorrect) => {
		await renderSpecialtyRoute('/quiz/cardiology')
		await answerQuestion(questions[0], isCorrect)
		const explanation = questions[0].explanation.en
		expect(screen.getByText(feedback)).toBeOnTheScreen()
		expect(screen.getByText(explanation)).toBeOnTheScreen()
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(`${feedback}. ${explanation}`)
	})

	test('a double tap on Next skips no question', async () => {
		await renderSpecialtyRoute('/quiz/cardiology')
		await answerQuestion(questions[0], true)
		await doublePressButton('Next')
		expect(getHeading('Situation 2 of 8')).toBeOnTheScreen()
	})

	test('a linked calculator opens, and the quiz continues after it', async () => {
		const app = await renderSpecialtyRoute('/quiz/cardiology')
		await answerQuestion(questions[0], true)
		await pressButton('Next')
		await answerQuestion(questions[1], true)
		await pressButton(/VASc/)
		expect(app.getPathname()).toBe('/calculator/cha2ds2-vasc')
		await app.pressBackButton()
		expect(getHeading('Situation 2 of 8')).toBeOnTheScreen()
	})

	test('the final score is shown and saved', async () => {
		const app = await renderSpecialtyRoute('/quiz/cardiology')
		await finishQuiz(6)
		expect(getHeading('6 of 8 correct')).toBeOnTheScreen()
		expect(app.repository.getState('gradus.quiz-attempts').attempts).toEqual([
			{ quizId: 'cardiology', correct: 6, total: 8, finishedAt: app.clock.getNow().toISOString() },
		])
	})

	test('the list keeps the best score after a worse attempt', async () => {
		await renderSpecialtyRoute('/specialty')
		await pressButton(title.en)
		await finishQuiz(6)
		await pressButton('Try again')
		await finishQuiz(2)
		await pressButton('Done')
		expect(getButton(title.en)).toHaveTextContent(/Best: 6 of 8/)
	})
})
