import type { CalculatorLoaders } from '../loaders'

export const criticalCareLoaders: CalculatorLoaders = {}
