import { runCalculator } from '@/test/run-calculator'
import { westleyCroup } from './westley-croup'

// Expected values: Westley 1978, with the later bands 0–2, 3–5, 6–11 and 12–17
// (RCEMLearning, "Westley Croup Score"; doi:10.1186/s13052-017-0348-x, table 8).
const NO_FINDINGS = {
	levelOfConsciousness: 'normal',
	cyanosis: 'none',
	stridor: 'none',
	airEntry: 'normal',
	retractions: 'none',
}
const OBSTRUCTION = { stridor: 'at-rest', airEntry: 'markedly-decreased', retractions: 'severe' }

const calculateScore = (findings) => runCalculator(westleyCroup, { ...NO_FINDINGS, ...findings })

test.each([
	['levelOfConsciousness', 'disoriented', 5],
	['cyanosis', 'with-agitation', 4],
	['cyanosis', 'at-rest', 5],
	['stridor', 'with-agitation', 1],
	['stridor', 'at-rest', 2],
	['airEntry', 'decreased', 1],
	['airEntry', 'markedly-decreased', 2],
	['retractions', 'mild', 1],
	['retractions', 'moderate', 2],
	['retractions', 'severe', 3],
])('scores %s %s as %d', (key, option, expected) => {
	expect(calculateScore({ [key]: option }).value).toBe(expected)
})

test.each([
	[0, 'mild', {}],
	[2, 'mild', { stridor: 'with-agitation', retractions: 'mild' }],
	[3, 'moderate', { stridor: 'at-rest', retractions: 'mild' }],
	[3, 'moderate', { retractions: 'severe' }],
	[5, 'moderate', { stridor: 'at-rest', retractions: 'severe' }],
	[5, 'moderate', { airEntry: 'markedly-decreased', retractions: 'severe' }],
	[6, 'severe', { ...OBSTRUCTION, airEntry: 'decreased' }],
	[6, 'severe', { ...OBSTRUCTION, stridor: 'with-agitation' }],
	[11, 'severe', { ...OBSTRUCTION, cyanosis: 'with-agitation' }],
	[11, 'severe', { levelOfConsciousness: 'disoriented', cyanosis: 'at-rest', retractions: 'mild' }],
	[
		12,
		'impending-failure',
		{ levelOfConsciousness: 'disoriented', cyanosis: 'at-rest', retractions: 'moderate' },
	],
	[12, 'impending-failure', { ...OBSTRUCTION, cyanosis: 'at-rest' }],
	[17, 'impending-failure', { ...OBSTRUCTION, cyanosis: 'at-rest', levelOfConsciousness: 'disoriented' }],
])('labels a total of %d as %s', (value, labelKey, findings) => {
	expect(calculateScore(findings)).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 17', () => {
	expect(westleyCroup.result).toMatchObject({ min: 0, max: 17 })
})

test.each([{ levelOfConsciousness: 'disoriented' }, { cyanosis: 'with-agitation' }, { cyanosis: 'at-rest' }])(
	'raises an alert for %j alone',
	(findings) => {
		expect(calculateScore(findings).alerts).toEqual(['lateSign'])
	},
)

test('raises no alert without cyanosis or disorientation', () => {
	expect(calculateScore(OBSTRUCTION).alerts).toEqual([])
})

test.each([
	['with-agitation', 'low'],
	['at-rest', 'moderate'],
])('shows a mild total with stridor %s in %s severity', (stridor, severity) => {
	expect(calculateScore({ stridor }).band).toMatchObject({ key: 'mild', severity })
})
