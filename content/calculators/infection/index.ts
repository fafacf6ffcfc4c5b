import type { CalculatorLoaders } from '../loaders'

export const infectionLoaders: CalculatorLoaders = {
	qsofa: () => require('./qsofa/qsofa').qsofa,
	sirs: () => require('./sirs/sirs').sirs,
	'centor-mcisaac': () => require('./centor-mcisaac/centor-mcisaac').centorMcIsaac,
	feverpain: () => require('./feverpain/feverpain').feverPain,
	lrinec: () => require('./lrinec/lrinec').lrinec,
	mascc: () => require('./mascc/mascc').mascc,
}
