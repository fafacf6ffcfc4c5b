import type { CalculatorLoaders } from '../loaders'

export const neurologyLoaders: CalculatorLoaders = {
	gcs: () => require('./gcs/gcs').gcs,
	nihss: () => require('./nihss/nihss').nihss,
	'modified-rankin': () => require('./modified-rankin/modified-rankin').modifiedRankin,
	abcd2: () => require('./abcd2/abcd2').abcd2,
	'hunt-hess': () => require('./hunt-hess/hunt-hess').huntHess,
	wfns: () => require('./wfns/wfns').wfns,
	'ich-score': () => require('./ich-score/ich-score').ichScore,
	'four-score': () => require('./four-score/four-score').fourScore,
	'canadian-ct-head': () => require('./canadian-ct-head/canadian-ct-head').canadianCtHead,
	'hoehn-yahr': () => require('./hoehn-yahr/hoehn-yahr').hoehnYahr,
	'mrc-muscle-strength': () => require('./mrc-muscle-strength/mrc-muscle-strength').mrcMuscleStrength,
}
