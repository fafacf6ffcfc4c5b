import { findRow, runCalculator } from '@/test/run-calculator'
import { tnmProstate } from './tnm-prostate'

// Expected values: AJCC 8th edition, as reproduced in the NCI PDQ summary on prostate cancer.
const GRADE_GROUPS = ['1', '2', '3', '4', '5']
const LOWEST_FINDINGS = { tumor: 't1', nodes: 'n0', metastasis: 'm0', psa: 5, gradeGroup: '1' }
const HIGHEST_LOCAL_FINDINGS = { tumor: 't4', psa: 50, gradeGroup: '5' }

const calculateStage = (findings) => runCalculator(tnmProstate, { ...LOWEST_FINDINGS, ...findings })

describe.each([
	[['t1', 't2a', 'pt2'], [9.99], ['I', 'IIB', 'IIC', 'IIC', 'IIIC']],
	[
		['t1', 't2a', 'pt2'],
		[10, 19.99],
		['IIA', 'IIB', 'IIC', 'IIC', 'IIIC'],
	],
	[
		['t2b', 't2c'],
		[9.99, 10, 19.99],
		['IIA', 'IIB', 'IIC', 'IIC', 'IIIC'],
	],
	[['t1', 't2a', 't2b', 't2c', 'pt2'], [20], ['IIIA', 'IIIA', 'IIIA', 'IIIA', 'IIIC']],
	[
		['t3', 't4'],
		[9.99, 10, 20],
		['IIIB', 'IIIB', 'IIIB', 'IIIB', 'IIIC'],
	],
])('%j with n0 m0 and PSA %j', (tumors, psaValues, expectedStages) => {
	test.each(tumors.flatMap((tumor) => psaValues.map((psa) => [tumor, psa])))(
		'stages %s at PSA %d by the grade group',
		(tumor, psa) => {
			expect(GRADE_GROUPS.map((gradeGroup) => calculateStage({ tumor, psa, gradeGroup }).value)).toEqual(
				expectedStages,
			)
		},
	)
})

describe.each([LOWEST_FINDINGS, HIGHEST_LOCAL_FINDINGS])('$tumor in grade group $gradeGroup', (findings) => {
	test.each([
		['n1', 'm0', 'IVA'],
		['n0', 'm1', 'IVB'],
		['n1', 'm1', 'IVB'],
	])('with %s %s is %s', (nodes, metastasis, stage) => {
		expect(calculateStage({ ...findings, nodes, metastasis }).value).toBe(stage)
	})
})

test.each([
	['t1', '1', 'cT1 N0 M0 GG1'],
	['t2a', '2', 'cT2a N0 M0 GG2'],
	['t2b', '3', 'cT2b N0 M0 GG3'],
	['t2c', '4', 'cT2c N0 M0 GG4'],
	['pt2', '5', 'pT2 N0 M0 GG5'],
	['t3', '1', 'T3 N0 M0 GG1'],
	['t4', '1', 'T4 N0 M0 GG1'],
])('writes %s in grade group %s as %s', (tumor, gradeGroup, notation) => {
	expect(calculateStage({ tumor, gradeGroup }).notation).toBe(notation)
})

test.each([
	[9.99, '<10'],
	[10, '10–<20'],
	[20, '≥20'],
])('shows PSA %d in the range %s', (psa, rangeText) => {
	expect(findRow(calculateStage({ psa }), 'psa').range.text).toBe(rangeText)
})

test('shows a range only for PSA', () => {
	expect(calculateStage({}).breakdown.filter(({ range }) => range)).toHaveLength(1)
})

test.each([
	[9.99, 'I'],
	[10, 'IIA'],
])('stages PSA %d µg/L as %s', (value, stage) => {
	expect(calculateStage({ psa: { value, unit: 'ug/L' } }).value).toBe(stage)
})

test.each([
	[-0.01, 'invalid'],
	[0, 'computed'],
	[50000, 'computed'],
	[50000.01, 'invalid'],
])('treats PSA %d as %s', (psa, status) => {
	expect(calculateStage({ psa }).status).toBe(status)
})

test.each([
	['n1', 'm0', 'IVA'],
	['n0', 'm1', 'IVB'],
])('stages %s %s as %s without PSA and grade group', (nodes, metastasis, stage) => {
	expect(runCalculator(tnmProstate, { tumor: 't3', nodes, metastasis }).value).toBe(stage)
})

test.each(['t1', 't2b', 't3'])(
	'lists no neighboring stage of %s n1 that depends on PSA or grade group',
	(tumor) => {
		const { breakdown } = runCalculator(tnmProstate, { tumor, nodes: 'n1', metastasis: 'm0' })
		expect(breakdown.flatMap(({ neighborOption }) => neighborOption ?? [])).toEqual(['m1'])
	},
)

test('declares PSA with two decimals in both units', () => {
	expect(tnmProstate.inputs.psa.quantity.units).toMatchObject([{ decimals: 2 }, { decimals: 2 }])
})
