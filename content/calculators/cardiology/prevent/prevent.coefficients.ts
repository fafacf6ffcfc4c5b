import type { Centering, Coefficients } from '../linear-predictor'

/** Each of these inputs is a linear spline: one predictor up to the knot, and one from the knot. */
export const KNOTS = { sbp: 110, bmi: 30, egfr: 60 }

/** In years, mmol/L, mmHg, kg/m² and mL/min/1.73 m². */
export const CENTERING = {
	age: { center: 55, divisor: 10 },
	nonHdl: { center: 3.5, divisor: 1 },
	hdl: { center: 1.3, divisor: 0.3 },
	sbpLow: { center: 110, divisor: 20 },
	sbpHigh: { center: 130, divisor: 20 },
	bmiLow: { center: 25, divisor: 5 },
	bmiHigh: { center: 30, divisor: 5 },
	egfrLow: { center: 60, divisor: -15 },
	egfrHigh: { center: 90, divisor: -15 },
} satisfies Record<string, Centering>

export type PredictorKey =
	| keyof typeof CENTERING
	| 'diabetes'
	| 'currentSmoker'
	| 'antihypertensiveUse'
	| 'statinUse'
	| 'treatedSbpHigh'
	| 'treatedNonHdl'

interface Equation extends Coefficients<PredictorKey> {
	readonly intercept: number
}

type Equations = Record<'total-cvd' | 'ascvd' | 'heart-failure', Record<'female' | 'male', Equation>>

/** The base 10-year models of Khan 2024. */
export const EQUATIONS: Equations = {
	'total-cvd': {
		female: {
			intercept: -3.307728,
			mainEffects: {
				age: 0.7939329,
				nonHdl: 0.0305239,
				hdl: -0.1606857,
				sbpLow: -0.2394003,
				sbpHigh: 0.3600781,
				diabetes: 0.8667604,
				currentSmoker: 0.5360739,
				egfrLow: 0.6045917,
				egfrHigh: 0.0433769,
				antihypertensiveUse: 0.3151672,
				statinUse: -0.1477655,
				treatedSbpHigh: -0.0663612,
				treatedNonHdl: 0.1197879,
			},
			ageInteractions: {
				nonHdl: -0.0819715,
				hdl: 0.0306769,
				sbpHigh: -0.0946348,
				diabetes: -0.27057,
				currentSmoker: -0.078715,
				egfrLow: -0.1637806,
			},
		},
		male: {
			intercept: -3.031168,
			mainEffects: {
				age: 0.7688528,
				nonHdl: 0.0736174,
				hdl: -0.0954431,
				sbpLow: -0.4347345,
				sbpHigh: 0.3362658,
				diabetes: 0.7692857,
				currentSmoker: 0.4386871,
				egfrLow: 0.5378979,
				egfrHigh: 0.0164827,
				antihypertensiveUse: 0.288879,
				statinUse: -0.1337349,
				treatedSbpHigh: -0.0475924,
				treatedNonHdl: 0.150273,
			},
			ageInteractions: {
				nonHdl: -0.0517874,
				hdl: 0.0191169,
				sbpHigh: -0.1049477,
				diabetes: -0.2251948,
				currentSmoker: -0.0895067,
				egfrLow: -0.1543702,
			},
		},
	},
	ascvd: {
		female: {
			intercept: -3.819975,
			mainEffects: {
				age: 0.719883,
				nonHdl: 0.1176967,
				hdl: -0.151185,
				sbpLow: -0.0835358,
				sbpHigh: 0.3592852,
				diabetes: 0.8348585,
				currentSmoker: 0.4831078,
				egfrLow: 0.4864619,
				egfrHigh: 0.0397779,
				antihypertensiveUse: 0.2265309,
				statinUse: -0.0592374,
				treatedSbpHigh: -0.0395762,
				treatedNonHdl: 0.0844423,
			},
			ageInteractions: {
				nonHdl: -0.0567839,
				hdl: 0.0325692,
				sbpHigh: -0.1035985,
				diabetes: -0.2417542,
				currentSmoker: -0.0791142,
				egfrLow: -0.1671492,
			},
		},
		male: {
			intercept: -3.500655,
			mainEffects: {
				age: 0.7099847,
				nonHdl: 0.1658663,
				hdl: -0.1144285,
				sbpLow: -0.2837212,
				sbpHigh: 0.3239977,
				diabetes: 0.7189597,
				currentSmoker: 0.3956973,
				egfrLow: 0.3690075,
				egfrHigh: 0.0203619,
				antihypertensiveUse: 0.2036522,
				statinUse: -0.0865581,
				treatedSbpHigh: -0.0322916,
				treatedNonHdl: 0.114563,
			},
			ageInteractions: {
				nonHdl: -0.0300005,
				hdl: 0.0232747,
				sbpHigh: -0.0927024,
				diabetes: -0.2018525,
				currentSmoker: -0.0970527,
				egfrLow: -0.1217081,
			},
		},
	},
	'heart-failure': {
		female: {
			intercept: -4.310409,
			mainEffects: {
				age: 0.8998235,
				sbpLow: -0.4559771,
				sbpHigh: 0.3576505,
				diabetes: 1.038346,
				currentSmoker: 0.583916,
				bmiLow: -0.0072294,
				bmiHigh: 0.2997706,
				egfrLow: 0.7451638,
				egfrHigh: 0.0557087,
				antihypertensiveUse: 0.3534442,
				treatedSbpHigh: -0.0981511,
			},
			ageInteractions: {
				sbpHigh: -0.0946663,
				diabetes: -0.3581041,
				currentSmoker: -0.1159453,
				bmiHigh: -0.003878,
				egfrLow: -0.1884289,
			},
		},
		male: {
			intercept: -3.946391,
			mainEffects: {
				age: 0.8972642,
				sbpLow: -0.6811466,
				sbpHigh: 0.3634461,
				diabetes: 0.923776,
				currentSmoker: 0.5023736,
				bmiLow: -0.0485841,
				bmiHigh: 0.3726929,
				egfrLow: 0.6926917,
				egfrHigh: 0.0251827,
				antihypertensiveUse: 0.2980922,
				treatedSbpHigh: -0.0497731,
			},
			ageInteractions: {
				sbpHigh: -0.1289201,
				diabetes: -0.3040924,
				currentSmoker: -0.1401688,
				bmiHigh: 0.0068126,
				egfrLow: -0.1797778,
			},
		},
	},
}
