import type { CalculatorLoaders } from '../loaders'

export const obstetricsLoaders: CalculatorLoaders = {
	bishop: () => require('./bishop/bishop').bishop,
	'gestational-age-crl': () => require('./gestational-age-crl/gestational-age-crl').gestationalAgeCrl,
	'estimated-fetal-weight': () =>
		require('./estimated-fetal-weight/estimated-fetal-weight').estimatedFetalWeight,
	'risk-of-malignancy-index': () =>
		require('./risk-of-malignancy-index/risk-of-malignancy-index').riskOfMalignancyIndex,
	'perineal-tear': () => require('./perineal-tear/perineal-tear').perinealTear,
}
