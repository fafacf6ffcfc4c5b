import { findRow, runCalculator } from '@/test/run-calculator'
import { figoOvary } from './figo-ovary'

// Expected values, in ascending order: the FIGO 2014 stage tables, reproduced in NCI PDQ, "Ovarian Epithelial,
// Fallopian Tube, and Primary Peritoneal Cancer Treatment", health professional version.
const DEFINING_FINDINGS = [
	['IA', { pelvicExtent: 'one-side' }],
	['IB', { pelvicExtent: 'both-sides' }],
	['IC1', { surgicalSpill: true }],
	['IC2', { ruptureOrSurfaceTumor: true }],
	['IC3', { positivePeritonealCytology: true }],
	['IIA', { pelvicExtent: 'uterus-or-adnexa' }],
	['IIB', { pelvicExtent: 'other-pelvic-tissue' }],
	['IIIA1(i)', { retroperitonealNodes: 'up-to-10-mm' }],
	['IIIA1(ii)', { retroperitonealNodes: 'over-10-mm' }],
	['IIIA2', { extrapelvicPeritoneum: 'microscopic' }],
	['IIIB', { extrapelvicPeritoneum: 'up-to-2-cm' }],
	['IIIC', { extrapelvicPeritoneum: 'over-2-cm' }],
	['IVA', { distantSpread: 'pleural-cytology' }],
	['IVB', { distantSpread: 'metastasis' }],
]
const NO_SPREAD = {
	pelvicExtent: 'one-side',
	retroperitonealNodes: 'none',
	extrapelvicPeritoneum: 'none',
	distantSpread: 'none',
}

const calculateStage = (findings) => runCalculator(figoOvary, { ...NO_SPREAD, ...findings })

test.each(DEFINING_FINDINGS)('gives %s for %j alone', (stage, finding) => {
	expect(calculateStage(finding).value).toBe(stage)
})

test('lets each finding override those of all lower stages', () => {
	const accumulatedFindings = {}
	for (const [stage, finding] of DEFINING_FINDINGS) {
		Object.assign(accumulatedFindings, finding)
		expect(calculateStage(accumulatedFindings).value).toBe(stage)
	}
})

test.each(['surgicalSpill', 'ruptureOrSurfaceTumor', 'positivePeritonealCytology'])(
	'omits %s once the tumor extends in the pelvis',
	(key) => {
		expect(findRow(calculateStage({ pelvicExtent: 'uterus-or-adnexa' }), key)).toBeUndefined()
	},
)

test('lists the adjacent findings that would change the stage', () => {
	const { breakdown } = calculateStage({ extrapelvicPeritoneum: 'over-2-cm' })
	expect(breakdown.filter(({ neighborOption }) => neighborOption)).toEqual([
		{ input: 'extrapelvicPeritoneum', neighborOption: 'up-to-2-cm', symbol: 'IIIB' },
		{ input: 'distantSpread', neighborOption: 'pleural-cytology', symbol: 'IVA' },
	])
})
