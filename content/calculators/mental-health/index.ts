import type { CalculatorLoaders } from '../loaders'

export const mentalHealthLoaders: CalculatorLoaders = {}
