import type { CalculatorLoaders } from '../loaders'

export const renalLoaders: CalculatorLoaders = {
	'ckd-epi-creatinine': () => require('./ckd-epi-creatinine/ckd-epi-creatinine').ckdEpiCreatinine,
	'ckd-epi-creatinine-cystatin': () =>
		require('./ckd-epi-creatinine-cystatin/ckd-epi-creatinine-cystatin').ckdEpiCreatinineCystatin,
	'cockcroft-gault': () => require('./cockcroft-gault/cockcroft-gault').cockcroftGault,
	'kdigo-ckd': () => require('./kdigo-ckd/kdigo-ckd').kdigoCkd,
	'kdigo-aki': () => require('./kdigo-aki/kdigo-aki').kdigoAki,
	fena: () => require('./fena/fena').fena,
	'anion-gap': () => require('./anion-gap/anion-gap').anionGap,
	'delta-ratio': () => require('./delta-ratio/delta-ratio').deltaRatio,
	'corrected-sodium': () => require('./corrected-sodium/corrected-sodium').correctedSodium,
	'corrected-calcium': () => require('./corrected-calcium/corrected-calcium').correctedCalcium,
	'serum-osmolality': () => require('./serum-osmolality/serum-osmolality').serumOsmolality,
	'free-water-deficit': () => require('./free-water-deficit/free-water-deficit').freeWaterDeficit,
	ipss: () => require('./ipss/ipss').ipss,
}
