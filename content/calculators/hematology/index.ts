import type { CalculatorLoaders } from '../loaders'

export const hematologyLoaders: CalculatorLoaders = {
	'absolute-neutrophil-count': () =>
		require('./absolute-neutrophil-count/absolute-neutrophil-count').absoluteNeutrophilCount,
	'four-ts': () => require('./four-ts/four-ts').fourTs,
	'isth-dic': () => require('./isth-dic/isth-dic').isthDic,
	'reticulocyte-production-index': () =>
		require('./reticulocyte-production-index/reticulocyte-production-index').reticulocyteProductionIndex,
	'mentzer-index': () => require('./mentzer-index/mentzer-index').mentzerIndex,
	'transferrin-saturation': () =>
		require('./transferrin-saturation/transferrin-saturation').transferrinSaturation,
	plasmic: () => require('./plasmic/plasmic').plasmic,
}
