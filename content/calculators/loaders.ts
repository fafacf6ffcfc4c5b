import type { Calculator } from '@/lib/calculation/calculator'

/** Loaders by calculator id. A definition is evaluated on its first use, not at start-up. */
export type CalculatorLoaders = Readonly<Record<string, () => Calculator>>
