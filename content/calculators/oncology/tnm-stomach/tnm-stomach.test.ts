import { runCalculator } from '@/test/run-calculator'
import { tnmStomach } from './tnm-stomach'

// Expected values: AJCC 8th edition, as reproduced by the VistA cancer registry and NCI PDQ.
const NODES = ['n0', 'n1', 'n2', 'n3a', 'n3b']
const M0_STAGES = {
	clinical: {
		tis: ['0', undefined, undefined, undefined, undefined],
		t1: ['I', 'IIA', 'IIA', 'IIA', 'IIA'],
		t2: ['I', 'IIA', 'IIA', 'IIA', 'IIA'],
		t3: ['IIB', 'III', 'III', 'III', 'III'],
		t4a: ['IIB', 'III', 'III', 'III', 'III'],
		t4b: ['IVA', 'IVA', 'IVA', 'IVA', 'IVA'],
	},
	pathological: {
		tis: ['0', undefined, undefined, undefined, undefined],
		t1: ['IA', 'IB', 'IIA', 'IIB', 'IIIB'],
		t2: ['IB', 'IIA', 'IIB', 'IIIA', 'IIIB'],
		t3: ['IIA', 'IIB', 'IIIA', 'IIIB', 'IIIC'],
		t4a: ['IIB', 'IIIA', 'IIIA', 'IIIB', 'IIIC'],
		t4b: ['IIIA', 'IIIB', 'IIIB', 'IIIC', 'IIIC'],
	},
}

describe.each([
	{ stagingBasis: 'clinical', m1Stage: 'IVB', notation: 'cT3 N1 M0' },
	{ stagingBasis: 'pathological', m1Stage: 'IV', notation: 'pT3 N1 M0' },
])('$stagingBasis staging', ({ stagingBasis, m1Stage, notation }) => {
	const calculateStage = (tumor, nodes, metastasis) =>
		runCalculator(tnmStomach, { stagingBasis, tumor, nodes, metastasis })

	test.each(Object.entries(M0_STAGES[stagingBasis]))('stages %s m0 by the nodes', (tumor, expectedStages) => {
		expect(NODES.map((nodes) => calculateStage(tumor, nodes, 'm0').value)).toEqual(expectedStages)
	})

	test.each(Object.keys(M0_STAGES[stagingBasis]))(`stages %s m1 as ${m1Stage} for any nodes`, (tumor) => {
		for (const nodes of NODES) expect(calculateStage(tumor, nodes, 'm1').value).toBe(m1Stage)
	})

	test('prefixes the notation with the basis', () => {
		expect(calculateStage('t3', 'n1', 'm0').notation).toBe(notation)
	})

	test('gives no stage after neoadjuvant therapy', () => {
		const findings = { tumor: 't3', nodes: 'n1', metastasis: 'm0', afterNeoadjuvantTherapy: true }
		expect(runCalculator(tnmStomach, { stagingBasis, ...findings }).reason).toBe('afterNeoadjuvantTherapy')
	})

	test('uses the bands of its own table', () => {
		expect(calculateStage('t2', 'n1', 'm0').band).toMatchObject({ key: 'IIA', group: stagingBasis })
	})

	test('gives a reason for Tis with involved nodes', () => {
		expect(calculateStage('tis', 'n1', 'm0').reason).toBe('noStageGroup')
	})
})
