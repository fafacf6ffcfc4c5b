import { createStageBands, createTnmOptions, findStage } from './staging'

const table = [
	{ stage: 'IV', metastasis: ['m1'] },
	{ stage: 'I', tumor: ['t1', 't2'], nodes: ['n0'] },
]

test('finds the row that accepts every value', () => {
	expect(findStage(table, { tumor: 't2', nodes: 'n0', metastasis: 'm0' })).toBe('I')
})

test('prefers the first of two matching rows', () => {
	expect(findStage(table, { tumor: 't2', nodes: 'n0', metastasis: 'm1' })).toBe('IV')
})

test('finds no stage for a combination that the table lacks', () => {
	expect(findStage(table, { tumor: 't2', nodes: 'n1', metastasis: 'm0' })).toBeUndefined()
})

test.each([
	['0is', '0'],
	['IA1', 'I'],
	['IIB', 'II'],
	['IIIC', 'III'],
	['IVA', 'IV'],
	['CIS', undefined],
])('puts stage %s in tier %s', (stage, tier) => {
	expect(createStageBands([stage])).toEqual([{ key: stage, symbol: stage, severity: 'neutral', tier }])
})

test('capitalizes only the first letter of a TNM symbol', () => {
	expect(createTnmOptions(['t4a'])).toEqual([{ value: 't4a', symbol: 'T4a' }])
})
