import type { CalculatorLoaders } from '../loaders'

export const vascularLoaders: CalculatorLoaders = {}
