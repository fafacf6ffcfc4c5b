import type { CalculatorLoaders } from '../loaders'

export const skinLoaders: CalculatorLoaders = {
	'burn-surface-area': () => require('./burn-surface-area/burn-surface-area').burnSurfaceArea,
	pasi: () => require('./pasi/pasi').pasi,
	'pressure-injury': () => require('./pressure-injury/pressure-injury').pressureInjury,
	norton: () => require('./norton/norton').norton,
	barthel: () => require('./barthel/barthel').barthel,
}
