import { runCalculator } from '@/test/run-calculator'
import { tnmColorectal } from './tnm-colorectal'

// Expected values: AJCC 8th edition, as reproduced in the NCI PDQ summary on colon cancer.
const NODES = ['n0', 'n1a', 'n1b', 'n1c', 'n2a', 'n2b']
const M0_STAGES = {
	tis: ['0', undefined, undefined, undefined, undefined, undefined],
	t1: ['I', 'IIIA', 'IIIA', 'IIIA', 'IIIA', 'IIIB'],
	t2: ['I', 'IIIA', 'IIIA', 'IIIA', 'IIIB', 'IIIB'],
	t3: ['IIA', 'IIIB', 'IIIB', 'IIIB', 'IIIB', 'IIIC'],
	t4a: ['IIB', 'IIIB', 'IIIB', 'IIIB', 'IIIC', 'IIIC'],
	t4b: ['IIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC'],
}

const calculateStage = (tumor, nodes, metastasis) =>
	runCalculator(tnmColorectal, { tumor, nodes, metastasis })

describe.each(Object.entries(M0_STAGES))('%s', (tumor, expectedStages) => {
	test('is staged by the nodes with m0', () => {
		expect(NODES.map((nodes) => calculateStage(tumor, nodes, 'm0').value)).toEqual(expectedStages)
	})

	test.each([
		['m1a', 'IVA'],
		['m1b', 'IVB'],
		['m1c', 'IVC'],
	])('with %s is %s for any nodes', (metastasis, stage) => {
		for (const nodes of NODES) expect(calculateStage(tumor, nodes, metastasis).value).toBe(stage)
	})
})

test('gives a reason for Tis with involved nodes', () => {
	expect(calculateStage('tis', 'n1a', 'm0').reason).toBe('noStageGroup')
})

test.each([
	['tis', 'm1a', ['noninvasiveWithSpread']],
	['tis', 'm0', []],
	['t1', 'm1a', []],
])('gives %s n0 %s the alerts %j', (tumor, metastasis, alerts) => {
	expect(calculateStage(tumor, 'n0', metastasis).alerts).toEqual(alerts)
})

test('writes the categories in TNM notation', () => {
	expect(calculateStage('t3', 'n1a', 'm0').notation).toBe('T3 N1a M0')
})

test('lists the findings, then the adjacent findings that would change the stage', () => {
	expect(calculateStage('t3', 'n1a', 'm0').breakdown).toEqual([
		{ input: 'tumor', symbol: 'T3' },
		{ input: 'nodes', symbol: 'N1a' },
		{ input: 'metastasis', symbol: 'M0' },
		{ input: 'tumor', neighborOption: 't2', symbol: 'IIIA' },
		{ input: 'nodes', neighborOption: 'n0', symbol: 'IIA' },
		{ input: 'metastasis', neighborOption: 'm1a', symbol: 'IVA' },
	])
})

test('omits an adjacent finding that has no stage', () => {
	const { breakdown } = calculateStage('tis', 'n0', 'm0')
	expect(breakdown.flatMap(({ neighborOption }) => neighborOption ?? [])).toEqual(['t1', 'm1a'])
})

test('says on the form that Version 9 applies from 2027', () => {
	expect(tnmColorectal.text.formNote.en).toMatch(/Version 9 .* 2027/)
})
