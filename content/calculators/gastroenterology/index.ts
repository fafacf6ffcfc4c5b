import type { CalculatorLoaders } from '../loaders'

export const gastroenterologyLoaders: CalculatorLoaders = {
	'glasgow-blatchford': () => require('./glasgow-blatchford/glasgow-blatchford').glasgowBlatchford,
}
