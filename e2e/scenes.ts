import { findQuiz } from '@/content/quizzes'
import { sampleCompassSession } from '@/scripts/preview/compass-session'
import { limitRecords, proRecords, sampleInputs, savedRecords } from '@/scripts/preview/sample-data'

const SUSPEND_LONG_TIMERS =
	'{ const schedule = setTimeout; window.setTimeout = (task, delay) => (delay > 500 ? 0 : schedule(task, delay)); 0 }'

const firstRun = { settings: { onboarded: false } }
const proWithData = { ...proRecords, ...savedRecords }
const compassDone = { compass: { done: sampleCompassSession } }
const createCompassRecords = (stepIndex) => ({
	compass: { inProgress: { ...sampleCompassSession, stepIndex } },
})

const press = (name, role) => (app) => app.press(name, role)
const search = (query) => (app) => app.search(query[app.language] ?? query)
const fillForm = (inputs) => (app) => app.fillForm(inputs)
const calculate = (inputs, buttonName) => (app) => app.calculate(inputs, buttonName)
const runScript = (script) => (app) => app.page.evaluate(script)
const moveToTomorrow = (app) => app.page.clock.fastForward('24:00:00')
const selectFirstChoice = (app) => app.page.getByRole('radio').first().click()

const createResultScene = (id, inputs = sampleInputs[id], ...actions) => ({
	path: `/calculator/${id}`,
	actions: [calculate(inputs), ...actions],
})

const bloodGasActions = [
	calculate({ ph: '7.25', paco2: { value: '26', unit: 'mmHg' }, bicarbonate: '11' }, 'Next'),
	press('Next'),
	press('Next'),
	fillForm({ sodium: '138', chloride: '101' }),
]

async function finishQuiz(app) {
	const { questions } = findQuiz('cardiology')
	for (const question of questions) {
		await selectFirstChoice(app)
		await app.press(question === questions.at(-1) ? 'Show score' : 'Next')
	}
}

/** Every screen and state by name: the path, the stored records, and the actions that reach it. */
export const scenes = {
	'onboarding-language': { path: '/', records: firstRun },
	'onboarding-mode': { path: '/', records: firstRun, actions: [press('Continue')] },
	'onboarding-disclaimer': { path: '/', records: firstRun, actions: [press('Continue'), press('Continue')] },
	home: { path: '/' },
	'home-pro': { path: '/', records: proWithData },
	'search-suggestions': { path: '/', actions: [(app) => app.page.getByRole('searchbox').tap()] },
	search: { path: '/', actions: [search({ en: 'pnuemonia', de: 'embolie', ar: 'الكلى' })] },
	'search-empty': { path: '/', actions: [search('xyzzy')] },
	category: { path: '/category/renal' },
	'form-errors': {
		path: '/calculator/glasgow-blatchford',
		actions: [
			fillForm({ urea: '8,4', systolicBloodPressure: '1180', hemoglobin: '11.2' }),
			(app) => app.page.getByRole('button', { name: /11\.2/ }).last().scrollIntoViewIfNeeded(),
		],
	},
	'form-apache-ii': { path: '/calculator/apache-ii' },
	'form-nihss': { path: '/calculator/nihss', actions: [fillForm({ levelOfConsciousness: 'drowsy' })] },
	'form-caprini': { path: '/calculator/caprini', actions: [fillForm({ varicoseVeins: true })] },
	'form-pasi': {
		path: '/calculator/pasi',
		actions: [fillForm({ headArea: '10-29', headErythema: 'moderate' })],
	},
	'form-staging': { path: '/calculator/tnm-colorectal' },
	'form-drawings': { path: '/calculator/salter-harris', actions: [fillForm(sampleInputs['salter-harris'])] },
	'result-points': createResultScene('curb-65'),
	'result-formula': createResultScene('ckd-epi-creatinine'),
	'result-source': createResultScene(
		'ckd-epi-creatinine',
		undefined,
		press('Patient', 'radio'),
		press('Copy citation'),
	),
	'result-units': createResultScene('corrected-calcium', { calcium: '2', albumin: '25' }),
	'result-alert': createResultScene('shock-index', { heartRate: '55', systolicBloodPressure: '85' }),
	'result-rule': createResultScene('canadian-ct-head', { age65OrOver: true }),
	'result-staging': createResultScene('tnm-colorectal'),
	'result-drawing': createResultScene('salter-harris'),
	'result-not-computable': createResultScene('ckd-epi-creatinine', {
		creatinine: '50',
		age: '9',
		sex: 'male',
	}),
	'result-changed': {
		path: '/calculator/curb-65?recordId=record-0',
		records: {
			...proRecords,
			history: { records: [{ ...savedRecords.history.records[0], resultValue: 2 }] },
		},
	},
	'result-unit-query': createResultScene('ckd-epi-creatinine', { creatinine: '10', age: '60', sex: 'male' }),
	'wizard-start': { path: '/calculator/pacemaker-code' },
	'wizard-step': { path: '/calculator/blood-gas', actions: bloodGasActions },
	'wizard-inconsistent': {
		path: '/calculator/blood-gas',
		actions: [fillForm({ ph: '7.6', paco2: { value: '26', unit: 'mmHg' }, bicarbonate: '11' })],
	},
	'wizard-summary': {
		path: '/calculator/blood-gas',
		actions: [...bloodGasActions, press('Next'), press('Next'), press('Skip this step')],
	},
	'calculator-about': { path: '/calculator/ckd-epi-creatinine/about' },
	share: createResultScene('tnm-colorectal', undefined, press('Share')),
	'share-image': createResultScene('curb-65', undefined, press('Share'), press('Image card')),
	'share-failed': createResultScene(
		'curb-65',
		undefined,
		press('Share'),
		runScript('delete HTMLDialogElement.prototype.showModal'),
		press('PDF'),
	),
	'limit-new-day': {
		...createResultScene('curb-65', undefined, moveToTomorrow),
		records: limitRecords,
		usesFakeClock: true,
	},
	'purchase-busy': { path: '/saved', actions: [runScript(SUSPEND_LONG_TIMERS), press('Buy Pro')] },
	limit: { ...createResultScene('curb-65'), records: limitRecords },
	'limit-no-emergency': {
		...createResultScene('curb-65'),
		records: { ...limitRecords, 'emergency-ledger': { usesTotal: 3 } },
	},
	'emergency-access': {
		...createResultScene('curb-65', undefined, (app) =>
			app.page.getByRole('button', { name: /[—–]/ }).click(),
		),
		records: limitRecords,
	},
	'store-unavailable': {
		path: '/calculator/curb-65',
		actions: [
			(app) => app.pressInDevPanel('unavailable'),
			press('Add to favourites'),
			press('Buy Pro'),
			(app) => app.page.getByText(app.translate('Store unavailable, try again later')).waitFor(),
		],
	},
	history: { path: '/saved', records: proWithData },
	'history-empty': { path: '/saved', records: proRecords },
	'history-clear': { path: '/saved', records: proWithData, actions: [press('Clear all')] },
	'history-locked': { path: '/saved' },
	'history-after-refund': { path: '/saved', records: savedRecords },
	favorites: { path: '/saved', records: proWithData, actions: [press('Favourites', 'radio')] },
	'favorites-empty': { path: '/saved', records: proRecords, actions: [press('Favourites', 'radio')] },
	'favorites-locked': { path: '/saved', actions: [press('Favourites', 'radio')] },
	converter: { path: '/convert', actions: [(app) => app.getControl('Value', 'textbox').fill('1.0')] },
	'converter-search': { path: '/convert', actions: [search('mmol')] },
	'converter-empty': { path: '/convert', actions: [search('xyzzy')] },
	specialty: { path: '/specialty', records: createCompassRecords(25) },
	'compass-introduction': { path: '/compass' },
	'compass-question': { path: '/compass', records: createCompassRecords(25) },
	'compass-subject': { path: '/compass', records: createCompassRecords(60) },
	'compass-traits': { path: '/compass', records: createCompassRecords(80) },
	'compass-result': { path: '/compass/result', records: compassDone },
	'compass-comparison': {
		path: '/compass/result',
		records: compassDone,
		actions: [(app) => app.waitUntilSettled(), press('Compare')],
	},
	'compass-empty': { path: '/compass/result' },
	'specialty-list': { path: '/specialties' },
	'specialty-page': { path: '/specialties/general-practice' },
	'quiz-question': { path: '/quiz/cardiology' },
	'quiz-feedback': { path: '/quiz/cardiology', actions: [selectFirstChoice] },
	'quiz-score': { path: '/quiz/cardiology', actions: [finishQuiz] },
	settings: { path: '/settings' },
	'settings-pro': {
		path: '/settings',
		records: proRecords,
		actions: [(app) => app.getControl('About and disclaimer').scrollIntoViewIfNeeded()],
	},
	about: { path: '/about' },
	error: {
		path: '/',
		actions: [runScript('delete Intl.Collator'), (app) => app.page.getByRole('button').first().click()],
	},
	'not-found': { path: '/no-such-page' },
}

export async function openScene(app, { path, records, usesFakeClock, actions = [] }) {
	if (usesFakeClock) await app.page.clock.install()
	await app.open(path, records)
	for (const action of actions) await action(app)
	await app.waitUntilSettled()
}
