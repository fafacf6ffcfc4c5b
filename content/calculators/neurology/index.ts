import type { CalculatorLoaders } from '../loaders'

export const neurologyLoaders: CalculatorLoaders = {}
