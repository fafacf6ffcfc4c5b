import type { CalculatorLoaders } from '../loaders'

export const pediatricsLoaders: CalculatorLoaders = {}
