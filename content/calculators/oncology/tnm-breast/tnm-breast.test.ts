import { runCalculator } from '@/test/run-calculator'
import { tnmBreast } from './tnm-breast'

// Expected values: AJCC 8th edition, as reproduced in the NCI PDQ summary on breast cancer.
// Published tables disagree on Tis with involved nodes, so it has no stage here.
const NODES = ['n0', 'n1mi', 'n1', 'n2', 'n3']
const M0_STAGES = {
	t0: [undefined, 'IB', 'IIA', 'IIIA', 'IIIC'],
	tis: ['0', undefined, undefined, undefined, undefined],
	t1: ['IA', 'IB', 'IIA', 'IIIA', 'IIIC'],
	t2: ['IIA', 'IIB', 'IIB', 'IIIA', 'IIIC'],
	t3: ['IIB', 'IIIA', 'IIIA', 'IIIA', 'IIIC'],
	t4: ['IIIB', 'IIIB', 'IIIB', 'IIIB', 'IIIC'],
}

const calculateStage = (tumor, nodes, metastasis) => runCalculator(tnmBreast, { tumor, nodes, metastasis })

describe.each(Object.entries(M0_STAGES))('%s', (tumor, expectedStages) => {
	test('is staged by the nodes with m0', () => {
		expect(NODES.map((nodes) => calculateStage(tumor, nodes, 'm0').value)).toEqual(expectedStages)
	})

	test('with m1 is IV for any nodes', () => {
		for (const nodes of NODES) expect(calculateStage(tumor, nodes, 'm1').value).toBe('IV')
	})
})

test('says on the form that Version 9 applies from 2027', () => {
	expect(tnmBreast.text.formNote.en).toMatch(/Version 9 .* 2027/)
})
