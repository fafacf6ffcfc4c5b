import { runCalculator } from '@/test/run-calculator'
import { tnmBladder } from './tnm-bladder'

// Expected values: AJCC 8th edition, as reproduced in the NCI PDQ summary on bladder cancer.
// PDQ omits T4b with involved nodes; the VistA cancer registry stages it as IVA.
const NODES = ['n0', 'n1', 'n2', 'n3']
const M0_STAGES = {
	ta: ['0a', undefined, undefined, undefined],
	tis: ['0is', undefined, undefined, undefined],
	t1: ['I', 'IIIA', 'IIIB', 'IIIB'],
	t2: ['II', 'IIIA', 'IIIB', 'IIIB'],
	t3: ['IIIA', 'IIIA', 'IIIB', 'IIIB'],
	t4a: ['IIIA', 'IIIA', 'IIIB', 'IIIB'],
	t4b: ['IVA', 'IVA', 'IVA', 'IVA'],
}

const calculateStage = (tumor, nodes, metastasis) => runCalculator(tnmBladder, { tumor, nodes, metastasis })

describe.each(Object.entries(M0_STAGES))('%s', (tumor, expectedStages) => {
	test('is staged by the nodes with m0', () => {
		expect(NODES.map((nodes) => calculateStage(tumor, nodes, 'm0').value)).toEqual(expectedStages)
	})

	test.each([
		['m1a', 'IVA'],
		['m1b', 'IVB'],
	])('with %s is %s for any nodes', (metastasis, stage) => {
		for (const nodes of NODES) expect(calculateStage(tumor, nodes, metastasis).value).toBe(stage)
	})
})

test('alerts to a non-invasive papillary tumor with distant metastasis', () => {
	expect(calculateStage('ta', 'n0', 'm1b').alerts).toEqual(['noninvasiveWithSpread'])
})
