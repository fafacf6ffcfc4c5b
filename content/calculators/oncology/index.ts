import type { CalculatorLoaders } from '../loaders'

export const oncologyLoaders: CalculatorLoaders = {}
