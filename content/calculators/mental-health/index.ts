import type { CalculatorLoaders } from '../loaders'

export const mentalHealthLoaders: CalculatorLoaders = {
	'phq-9': () => require('./phq-9/phq-9').phq9,
	'gad-7': () => require('./gad-7/gad-7').gad7,
	'audit-c': () => require('./audit-c/audit-c').auditC,
	'ciwa-ar': () => require('./ciwa-ar/ciwa-ar').ciwaAr,
	'four-at': () => require('./four-at/four-at').fourAt,
}
