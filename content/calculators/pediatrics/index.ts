import type { CalculatorLoaders } from '../loaders'

export const pediatricsLoaders: CalculatorLoaders = {
	apgar: () => require('./apgar/apgar').apgar,
	'pediatric-gcs': () => require('./pediatric-gcs/pediatric-gcs').pediatricGcs,
	'westley-croup': () => require('./westley-croup/westley-croup').westleyCroup,
	'bedside-schwartz': () => require('./bedside-schwartz/bedside-schwartz').bedsideSchwartz,
	'pecarn-head': () => require('./pecarn-head/pecarn-head').pecarnHead,
	'pediatric-appendicitis-score': () =>
		require('./pediatric-appendicitis-score/pediatric-appendicitis-score').pediatricAppendicitisScore,
	kocher: () => require('./kocher/kocher').kocher,
	'salter-harris': () => require('./salter-harris/salter-harris').salterHarris,
	'mid-parental-height': () => require('./mid-parental-height/mid-parental-height').midParentalHeight,
}
