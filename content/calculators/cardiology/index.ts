import type { CalculatorLoaders } from '../loaders'

export const cardiologyLoaders: CalculatorLoaders = {
	'cha2ds2-vasc': () => require('./cha2ds2-vasc/cha2ds2-vasc').cha2ds2Vasc,
	'cha2ds2-va': () => require('./cha2ds2-va/cha2ds2-va').cha2ds2Va,
	'has-bled': () => require('./has-bled/has-bled').hasBled,
	'heart-score': () => require('./heart-score/heart-score').heartScore,
	'timi-nstemi': () => require('./timi-nstemi/timi-nstemi').timiNstemi,
	grace: () => require('./grace/grace').grace,
	killip: () => require('./killip/killip').killip,
	nyha: () => require('./nyha/nyha').nyha,
	'ccs-angina': () => require('./ccs-angina/ccs-angina').ccsAngina,
	qtc: () => require('./qtc/qtc').qtc,
	'mean-arterial-pressure': () =>
		require('./mean-arterial-pressure/mean-arterial-pressure').meanArterialPressure,
	rcri: () => require('./rcri/rcri').rcri,
	score2: () => require('./score2/score2').score2,
	prevent: () => require('./prevent/prevent').prevent,
	sgarbossa: () => require('./sgarbossa/sgarbossa').sgarbossa,
	'pacemaker-code': () => require('./pacemaker-code/pacemaker-code').pacemakerCode,
}
