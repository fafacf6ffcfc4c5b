import { runCalculator } from '@/test/run-calculator'
import { tnmLung } from './tnm-lung'

// Expected values: the 9th-edition stage groups of Rami-Porta 2024.
const NODES = ['n0', 'n1', 'n2a', 'n2b', 'n3']
const M0_STAGES = {
	tx: ['occult', undefined, undefined, undefined, undefined],
	tis: ['0', undefined, undefined, undefined, undefined],
	t1mi: ['IA1', 'IIA', 'IIB', 'IIIA', 'IIIB'],
	t1a: ['IA1', 'IIA', 'IIB', 'IIIA', 'IIIB'],
	t1b: ['IA2', 'IIA', 'IIB', 'IIIA', 'IIIB'],
	t1c: ['IA3', 'IIA', 'IIB', 'IIIA', 'IIIB'],
	t2a: ['IB', 'IIB', 'IIIA', 'IIIB', 'IIIB'],
	t2b: ['IIA', 'IIB', 'IIIA', 'IIIB', 'IIIB'],
	t3: ['IIB', 'IIIA', 'IIIA', 'IIIB', 'IIIC'],
	t4: ['IIIA', 'IIIA', 'IIIB', 'IIIB', 'IIIC'],
}

const calculateStage = (tumor, nodes, metastasis) => runCalculator(tnmLung, { tumor, nodes, metastasis })

describe.each(Object.entries(M0_STAGES))('%s', (tumor, expectedStages) => {
	test('is staged by the nodes with m0', () => {
		expect(NODES.map((nodes) => calculateStage(tumor, nodes, 'm0').value)).toEqual(expectedStages)
	})

	test.each([
		['m1a', 'IVA'],
		['m1b', 'IVA'],
		['m1c1', 'IVB'],
		['m1c2', 'IVB'],
	])('with %s is %s for any nodes', (metastasis, stage) => {
		for (const nodes of NODES) expect(calculateStage(tumor, nodes, metastasis).value).toBe(stage)
	})
})

test('writes an unlocated tumor as TX', () => {
	expect(calculateStage('tx', 'n0', 'm0').notation).toBe('TX N0 M0')
})

test('gives occult carcinoma a band without a symbol', () => {
	expect(calculateStage('tx', 'n0', 'm0').band).toEqual({ key: 'occult', severity: 'neutral', tier: 'TX' })
})

test('omits occult carcinoma from the neighboring stages', () => {
	expect(calculateStage('tis', 'n0', 'm0').breakdown.map(({ symbol }) => symbol)).not.toContain('occult')
})
