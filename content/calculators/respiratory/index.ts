import type { CalculatorLoaders } from '../loaders'

export const respiratoryLoaders: CalculatorLoaders = {
	'curb-65': () => require('./curb-65/curb-65').curb65,
}
