import type { CalculatorLoaders } from '../loaders'

export const dentalLoaders: CalculatorLoaders = {}
