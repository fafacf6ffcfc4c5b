import type { CalculatorLoaders } from '../loaders'

export const skinLoaders: CalculatorLoaders = {}
