import { runCalculator } from '@/test/run-calculator'
import { figoCervix } from './figo-cervix'

// Expected values: the FIGO 2018 stage tables, as corrected, and their footnote on the suffixes r and p,
// reproduced in NCI PDQ, "Cervical Cancer Treatment", health professional version.
const MICROINVASIVE = { localExtent: 'cervix', invasionDepth: 'up-to-3-mm', nodes: 'none' }

const calculateStage = (findings) =>
	runCalculator(figoCervix, { ...MICROINVASIVE, nodeEvidence: 'imaging', ...findings })

test.each([
	[{ invasionDepth: 'up-to-3-mm' }, 'IA1'],
	[{ invasionDepth: 'up-to-5-mm' }, 'IA2'],
	[{ invasionDepth: 'over-5-mm', tumorSize: 'up-to-2-cm' }, 'IB1'],
	[{ invasionDepth: 'over-5-mm', tumorSize: 'up-to-4-cm' }, 'IB2'],
	[{ invasionDepth: 'over-5-mm', tumorSize: 'over-4-cm' }, 'IB3'],
	[{ localExtent: 'upper-vagina', tumorSize: 'up-to-2-cm' }, 'IIA1'],
	[{ localExtent: 'upper-vagina', tumorSize: 'up-to-4-cm' }, 'IIA1'],
	[{ localExtent: 'upper-vagina', tumorSize: 'over-4-cm' }, 'IIA2'],
	[{ localExtent: 'parametrium' }, 'IIB'],
	[{ localExtent: 'lower-vagina' }, 'IIIA'],
	[{ localExtent: 'pelvic-wall' }, 'IIIB'],
	[{ hydronephrosis: true }, 'IIIB'],
	[{ nodes: 'pelvic' }, 'IIIC1'],
	[{ nodes: 'para-aortic' }, 'IIIC2'],
	[{ localExtent: 'bladder-or-rectum' }, 'IVA'],
	[{ distantMetastasis: true }, 'IVB'],
])('stages %j as %s', (findings, stage) => {
	expect(calculateStage(findings).value).toBe(stage)
})

test.each([
	[{ localExtent: 'lower-vagina', hydronephrosis: true }, 'IIIB'],
	[{ localExtent: 'pelvic-wall', hydronephrosis: true, nodes: 'pelvic' }, 'IIIC1'],
	[{ localExtent: 'bladder-or-rectum', nodes: 'para-aortic' }, 'IVA'],
	[{ localExtent: 'bladder-or-rectum', distantMetastasis: true }, 'IVB'],
])('takes the most advanced finding of %j, which gives %s', (findings, stage) => {
	expect(calculateStage(findings).value).toBe(stage)
})

test.each([
	['pelvic', 'imaging', 'IIIC1r'],
	['para-aortic', 'pathology', 'IIIC2p'],
])('writes %s nodes found by %s as %s', (nodes, nodeEvidence, notation) => {
	expect(calculateStage({ nodes, nodeEvidence }).notation).toBe(notation)
})

test('adds no evidence suffix outside stage IIIC', () => {
	expect(calculateStage({ nodes: 'pelvic', distantMetastasis: true }).notation).toBeUndefined()
})

test.each([
	[{}, ['localExtent', 'nodes']],
	[{ localExtent: 'cervix', nodes: 'none' }, ['invasionDepth']],
	[{ localExtent: 'cervix', invasionDepth: 'over-5-mm', nodes: 'none' }, ['tumorSize']],
	[{ localExtent: 'upper-vagina', nodes: 'none' }, ['tumorSize']],
	[{ localExtent: 'parametrium', nodes: 'pelvic' }, ['nodeEvidence']],
])('with %j still requires %j', (findings, missingKeys) => {
	expect(Object.keys(runCalculator(figoCervix, findings).errors)).toEqual(missingKeys)
})

test('lists the adjacent findings that determine another stage', () => {
	expect(calculateStage({}).breakdown.filter(({ neighborOption }) => neighborOption)).toEqual([
		{ input: 'invasionDepth', neighborOption: 'up-to-5-mm', symbol: 'IA2' },
		{ input: 'nodes', neighborOption: 'pelvic', symbol: 'IIIC1' },
	])
})
