import type { CalculatorLoaders } from '../loaders'

export const respiratoryLoaders: CalculatorLoaders = {
	'blood-gas': () => require('./blood-gas/blood-gas').bloodGas,
	'curb-65': () => require('./curb-65/curb-65').curb65,
	'crb-65': () => require('./crb-65/crb-65').crb65,
	psi: () => require('./psi/psi').psi,
	'gold-copd': () => require('./gold-copd/gold-copd').goldCopd,
	mmrc: () => require('./mmrc/mmrc').mmrc,
	'aa-gradient': () => require('./aa-gradient/aa-gradient').aaGradient,
	'pf-ratio': () => require('./pf-ratio/pf-ratio').pfRatio,
	'light-criteria': () => require('./light-criteria/light-criteria').lightCriteria,
	'pack-years': () => require('./pack-years/pack-years').packYears,
}
