import { findRow, runCalculator } from '@/test/run-calculator'
import { lugano } from './lugano'

// Expected values: the Lugano table of AJCC 8, reproduced in NCI PDQ, "Hodgkin Lymphoma Treatment".
// It has no row for one nodal region with a separate extranodal site, which is staged here like several regions.
const EXTRANODAL_EXTENTS = ['none', 'contiguous', 'separate-site', 'disseminated']

const calculateStage = (nodalExtent, extranodalExtent, findings = {}) =>
	runCalculator(lugano, { lymphomaType: 'non-hodgkin', nodalExtent, extranodalExtent, ...findings })

test.each([
	['none', [undefined, undefined, 'IE', 'IV']],
	['one-region', ['I', 'IIE', 'IV', 'IV']],
	['one-side', ['II', 'IIE', 'IV', 'IV']],
	['both-sides', ['III', 'IV', 'IV', 'IV']],
])('stages nodal extent %s by the extranodal extent', (nodalExtent, expectedStages) => {
	expect(EXTRANODAL_EXTENTS.map((extent) => calculateStage(nodalExtent, extent).value)).toEqual(
		expectedStages,
	)
})

test.each([
	['none', 'noInvolvement'],
	['contiguous', 'extensionWithoutNodes'],
])('gives extranodal extent %s without nodes the reason %s', (extranodalExtent, reason) => {
	expect(calculateStage('none', extranodalExtent).reason).toBe(reason)
})

test.each([
	['none', 'II-bulky', 'II'],
	['contiguous', 'IIE-bulky', 'IIE'],
])('classifies bulky stage II with extranodal extent %s as %s', (extranodalExtent, key, symbol) => {
	const { band } = calculateStage('one-side', extranodalExtent, { bulkyDisease: true })
	expect(band).toEqual({ key, symbol, tier: 'II', severity: 'neutral' })
})

test.each([
	['one-region', 'none', 'I'],
	['none', 'separate-site', 'IE'],
	['both-sides', 'none', 'III'],
	['one-side', 'disseminated', 'IV'],
])('ignores bulk for extents %s and %s, which give stage %s', (nodalExtent, extranodalExtent, stage) => {
	expect(calculateStage(nodalExtent, extranodalExtent, { bulkyDisease: true }).value).toBe(stage)
})

test.each([
	['hodgkin', false, 'IIIA'],
	['hodgkin', true, 'IIIB'],
	['non-hodgkin', true, undefined],
])('gives %s lymphoma with bSymptoms %s the notation %s', (lymphomaType, bSymptoms, notation) => {
	expect(calculateStage('both-sides', 'none', { lymphomaType, bSymptoms }).notation).toBe(notation)
})

test('omits B symptoms for non-Hodgkin lymphoma', () => {
	expect(findRow(calculateStage('both-sides', 'none'), 'bSymptoms')).toBeUndefined()
})

test.each([
	['one-region', 'separate-site', ['possibleExtranodalPrimary']],
	['one-side', 'separate-site', ['possibleExtranodalPrimary']],
	['both-sides', 'separate-site', []],
	['none', 'separate-site', []],
	['one-side', 'disseminated', []],
])('gives extents %s and %s the alerts %j', (nodalExtent, extranodalExtent, alerts) => {
	expect(calculateStage(nodalExtent, extranodalExtent).alerts).toEqual(alerts)
})
