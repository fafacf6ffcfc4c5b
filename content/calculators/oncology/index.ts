import type { CalculatorLoaders } from '../loaders'

export const oncologyLoaders: CalculatorLoaders = {
	'tnm-colorectal': () => require('./tnm-colorectal/tnm-colorectal').tnmColorectal,
}
