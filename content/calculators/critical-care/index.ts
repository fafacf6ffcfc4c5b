import type { CalculatorLoaders } from '../loaders'

export const criticalCareLoaders: CalculatorLoaders = {
	sofa: () => require('./sofa/sofa').sofa,
	'apache-ii': () => require('./apache-ii/apache-ii').apacheIi,
	news2: () => require('./news2/news2').news2,
	'shock-index': () => require('./shock-index/shock-index').shockIndex,
	rass: () => require('./rass/rass').rass,
	'asa-physical-status': () => require('./asa-physical-status/asa-physical-status').asaPhysicalStatus,
	mallampati: () => require('./mallampati/mallampati').mallampati,
	'cormack-lehane': () => require('./cormack-lehane/cormack-lehane').cormackLehane,
	apfel: () => require('./apfel/apfel').apfel,
	'revised-trauma-score': () => require('./revised-trauma-score/revised-trauma-score').revisedTraumaScore,
	'injury-severity-score': () => require('./injury-severity-score/injury-severity-score').injurySeverityScore,
}
