import type { CalculatorLoaders } from '../loaders'

export const obstetricsLoaders: CalculatorLoaders = {}
