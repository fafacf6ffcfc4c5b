import type { CalculatorLoaders } from '../loaders'

export const renalLoaders: CalculatorLoaders = {
	'ckd-epi-creatinine': () => require('./ckd-epi-creatinine/ckd-epi-creatinine').ckdEpiCreatinine,
}
