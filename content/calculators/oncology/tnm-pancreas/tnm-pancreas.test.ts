import { runCalculator } from '@/test/run-calculator'
import { tnmPancreas } from './tnm-pancreas'

// Expected values: AJCC 8th edition, as reproduced in the NCI PDQ summary on pancreatic cancer.
const NODES = ['n0', 'n1', 'n2']
const M0_STAGES = {
	tis: ['0', undefined, undefined],
	t1: ['IA', 'IIB', 'III'],
	t2: ['IB', 'IIB', 'III'],
	t3: ['IIA', 'IIB', 'III'],
	t4: ['III', 'III', 'III'],
}

const calculateStage = (tumor, nodes, metastasis) => runCalculator(tnmPancreas, { tumor, nodes, metastasis })

describe.each(Object.entries(M0_STAGES))('%s', (tumor, expectedStages) => {
	test('is staged by the nodes with m0', () => {
		expect(NODES.map((nodes) => calculateStage(tumor, nodes, 'm0').value)).toEqual(expectedStages)
	})

	test('with m1 is IV for any nodes', () => {
		for (const nodes of NODES) expect(calculateStage(tumor, nodes, 'm1').value).toBe('IV')
	})
})
