import type { CalculatorLoaders } from '../loaders'

export const cardiologyLoaders: CalculatorLoaders = {
	nyha: () => require('./nyha/nyha').nyha,
}
