import type { CalculatorLoaders } from '../loaders'

export const musculoskeletalLoaders: CalculatorLoaders = {}
