import type { CalculatorLoaders } from '../loaders'

export const dentalLoaders: CalculatorLoaders = {
	periodontitis: () => require('./periodontitis/periodontitis').periodontitis,
	dmft: () => require('./dmft/dmft').dmft,
	'angle-class': () => require('./angle-class/angle-class').angleClass,
	'kennedy-class': () => require('./kennedy-class/kennedy-class').kennedyClass,
	icdas: () => require('./icdas/icdas').icdas,
	'house-brackmann': () => require('./house-brackmann/house-brackmann').houseBrackmann,
}
