import type { CalculatorLoaders } from '../loaders'

export const vascularLoaders: CalculatorLoaders = {
	'wells-dvt': () => require('./wells-dvt/wells-dvt').wellsDvt,
	'wells-pe': () => require('./wells-pe/wells-pe').wellsPe,
	perc: () => require('./perc/perc').perc,
	'revised-geneva': () => require('./revised-geneva/revised-geneva').revisedGeneva,
	'age-adjusted-d-dimer': () => require('./age-adjusted-d-dimer/age-adjusted-d-dimer').ageAdjustedDDimer,
	spesi: () => require('./spesi/spesi').spesi,
	padua: () => require('./padua/padua').padua,
	caprini: () => require('./caprini/caprini').caprini,
	'ankle-brachial-index': () => require('./ankle-brachial-index/ankle-brachial-index').ankleBrachialIndex,
	fontaine: () => require('./fontaine/fontaine').fontaine,
	'aortic-dissection': () => require('./aortic-dissection/aortic-dissection').aorticDissection,
	ceap: () => require('./ceap/ceap').ceap,
}
