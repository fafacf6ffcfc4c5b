import type { CalculatorLoaders } from '../loaders'

export const gastroenterologyLoaders: CalculatorLoaders = {}
