import type { CalculatorLoaders } from '../loaders'

export const endocrineLoaders: CalculatorLoaders = {}
