import { runCalculator } from '@/test/run-calculator'
import { tnmMelanoma } from './tnm-melanoma'

// Expected values: the pathological stage groups of Gershenwald 2017, as reproduced by NCI PDQ.
const NODES = ['n0', 'n1a', 'n1b', 'n1c', 'n2a', 'n2b', 'n2c', 'n3a', 'n3b', 'n3c']
const M0_STAGES = {
	t0: [undefined, undefined, 'IIIB', 'IIIB', undefined, 'IIIC', 'IIIC', undefined, 'IIIC', 'IIIC'],
	tis: [
		'0',
		undefined,
		undefined,
		undefined,
		undefined,
		undefined,
		undefined,
		undefined,
		undefined,
		undefined,
	],
	t1a: ['IA', 'IIIA', 'IIIB', 'IIIB', 'IIIA', 'IIIB', 'IIIC', 'IIIC', 'IIIC', 'IIIC'],
	t1b: ['IA', 'IIIA', 'IIIB', 'IIIB', 'IIIA', 'IIIB', 'IIIC', 'IIIC', 'IIIC', 'IIIC'],
	t2a: ['IB', 'IIIA', 'IIIB', 'IIIB', 'IIIA', 'IIIB', 'IIIC', 'IIIC', 'IIIC', 'IIIC'],
	t2b: ['IIA', 'IIIB', 'IIIB', 'IIIB', 'IIIB', 'IIIB', 'IIIC', 'IIIC', 'IIIC', 'IIIC'],
	t3a: ['IIA', 'IIIB', 'IIIB', 'IIIB', 'IIIB', 'IIIB', 'IIIC', 'IIIC', 'IIIC', 'IIIC'],
	t3b: ['IIB', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC'],
	t4a: ['IIB', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC'],
	t4b: ['IIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIIC', 'IIID', 'IIID', 'IIID'],
}

const calculateStage = (tumor, nodes, metastasis) => runCalculator(tnmMelanoma, { tumor, nodes, metastasis })

describe.each(Object.entries(M0_STAGES))('%s', (tumor, expectedStages) => {
	test('is staged by the nodes with m0', () => {
		expect(NODES.map((nodes) => calculateStage(tumor, nodes, 'm0').value)).toEqual(expectedStages)
	})

	test('with m1 is IV for any nodes', () => {
		for (const nodes of NODES) expect(calculateStage(tumor, nodes, 'm1').value).toBe('IV')
	})
})
