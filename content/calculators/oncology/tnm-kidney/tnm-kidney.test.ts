import { runCalculator } from '@/test/run-calculator'
import { tnmKidney } from './tnm-kidney'

// Expected values: AJCC 8th edition, as reproduced in the NCI PDQ summary on renal cell cancer.
const NODES = ['n0', 'n1']
const M0_STAGES = {
	t1a: ['I', 'III'],
	t1b: ['I', 'III'],
	t2a: ['II', 'III'],
	t2b: ['II', 'III'],
	t3a: ['III', 'III'],
	t3b: ['III', 'III'],
	t3c: ['III', 'III'],
	t4: ['IV', 'IV'],
}

const calculateStage = (tumor, nodes, metastasis) => runCalculator(tnmKidney, { tumor, nodes, metastasis })

describe.each(Object.entries(M0_STAGES))('%s', (tumor, expectedStages) => {
	test('is staged by the nodes with m0', () => {
		expect(NODES.map((nodes) => calculateStage(tumor, nodes, 'm0').value)).toEqual(expectedStages)
	})

	test('with m1 is IV for any nodes', () => {
		for (const nodes of NODES) expect(calculateStage(tumor, nodes, 'm1').value).toBe('IV')
	})
})
