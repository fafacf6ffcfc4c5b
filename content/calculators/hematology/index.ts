import type { CalculatorLoaders } from '../loaders'

export const hematologyLoaders: CalculatorLoaders = {}
