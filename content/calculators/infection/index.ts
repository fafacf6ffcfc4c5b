import type { CalculatorLoaders } from '../loaders'

export const infectionLoaders: CalculatorLoaders = {}
