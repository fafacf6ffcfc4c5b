import { validateInputs } from '@/lib/calculation/validate'
import { runCalculator } from '@/test/run-calculator'
import { canadianCSpine } from './canadian-c-spine'

// Expected values: Stiell 2001.
const EXCLUSIONS = ['notAlertOrUnstable', 'ageUnder16', 'otherExclusion']
const HIGH_RISK_FACTORS = ['age65OrOver', 'dangerousMechanism', 'limbParesthesia']

const classifyFindings = (inputs) => runCalculator(canadianCSpine, inputs)

test.each(EXCLUSIONS)('gives no result with the exclusion %s', (key) => {
	expect(classifyFindings({ [key]: true }).reason).toBe(key)
})

test.each(HIGH_RISK_FACTORS)('is high risk with %s, whatever the later answers', (key) => {
	expect(classifyFindings({ [key]: true, ambulatory: true, neckRotation: 'able' }).value).toBe('high-risk')
})

test.each([...EXCLUSIONS, ...HIGH_RISK_FACTORS])('does not ask for neck rotation with %s', (key) => {
	const { visibleKeys } = validateInputs(canadianCSpine, { [key]: true, ambulatory: true })
	expect(visibleKeys).not.toContain('neckRotation')
})

test('ignores neck rotation without a low-risk factor', () => {
	expect(classifyFindings({ neckRotation: 'able' }).value).toBe('no-low-risk-factor')
})

test.each([
	'simpleRearEndCollision',
	'sittingPosition',
	'ambulatory',
	'delayedNeckPain',
	'midlineTendernessAbsent',
])('is low risk with %s and rotation to both sides', (key) => {
	expect(classifyFindings({ [key]: true, neckRotation: 'able' }).value).toBe('low-risk')
})

test('is not low risk with limited rotation', () => {
	expect(classifyFindings({ ambulatory: true, neckRotation: 'unable' }).value).toBe('limited-rotation')
})

test('requires neck rotation once a low-risk factor is present', () => {
	expect(classifyFindings({ ambulatory: true }).errors).toEqual({ neckRotation: { code: 'missing' } })
})

test('lists the criteria of the three questions in order', () => {
	expect(classifyFindings({ ambulatory: true, neckRotation: 'able' }).breakdown).toEqual([
		{ input: 'age65OrOver', isMet: false },
		{ input: 'dangerousMechanism', isMet: false },
		{ input: 'limbParesthesia', isMet: false },
		{ term: 'anyHighRiskFactor', isMet: false, note: 'highRiskEffect' },
		{ input: 'simpleRearEndCollision', isMet: false },
		{ input: 'sittingPosition', isMet: false },
		{ input: 'ambulatory', isMet: true },
		{ input: 'delayedNeckPain', isMet: false },
		{ input: 'midlineTendernessAbsent', isMet: false },
		{ term: 'anyLowRiskFactor', isMet: true, note: 'lowRiskEffect' },
		{ input: 'neckRotation', isMet: true, note: 'rotationEffect' },
	])
})

test('ends the breakdown at the question that decides the result', () => {
	expect(classifyFindings({ age65OrOver: true }).breakdown.at(-1)).toMatchObject({
		term: 'anyHighRiskFactor',
		isMet: true,
	})
})

// The three categories in "Assessment for cervical spinal injury", nursing-notebook.com, 2018.
test.each([
	['high risk', 'high-risk', { dangerousMechanism: true, ambulatory: true }],
	['low risk', 'limited-rotation', { delayedNeckPain: true, neckRotation: 'unable' }],
	['no risk', 'low-risk', { simpleRearEndCollision: true, neckRotation: 'able' }],
])('classifies the published category "%s" as %s', (_category, expected, inputs) => {
	expect(classifyFindings(inputs).value).toBe(expected)
})

test('declares its classes as unordered', () => {
	expect(canadianCSpine.result.isUnordered).toBe(true)
})
