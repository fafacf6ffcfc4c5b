import type { CalculatorLoaders } from '../loaders'

export const endocrineLoaders: CalculatorLoaders = {
	bmi: () => require('./bmi/bmi').bmi,
	'body-surface-area': () => require('./body-surface-area/body-surface-area').bodySurfaceArea,
	'ideal-body-weight': () => require('./ideal-body-weight/ideal-body-weight').idealBodyWeight,
	'homa-ir': () => require('./homa-ir/homa-ir').homaIr,
	'estimated-average-glucose': () =>
		require('./estimated-average-glucose/estimated-average-glucose').estimatedAverageGlucose,
	'ldl-friedewald': () => require('./ldl-friedewald/ldl-friedewald').ldlFriedewald,
	findrisc: () => require('./findrisc/findrisc').findrisc,
	'burch-wartofsky': () => require('./burch-wartofsky/burch-wartofsky').burchWartofsky,
	'nrs-2002': () => require('./nrs-2002/nrs-2002').nrs2002,
}
