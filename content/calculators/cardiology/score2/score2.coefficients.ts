import type { Centering, Coefficients } from '../linear-predictor'

type RiskRegion = 'low' | 'moderate' | 'high' | 'very-high'
type Measurement = 'age' | 'systolicBloodPressure' | 'totalCholesterol' | 'hdlCholesterol'

interface Equation extends Coefficients<Measurement | 'currentSmoker'> {
	readonly baselineSurvival: number
	readonly meanLinearPredictor: number
	readonly calibration: Readonly<Record<RiskRegion, { scale1: number; scale2: number }>>
}

interface Model {
	readonly name: string
	/** In years, mmHg and mmol/L. */
	readonly centering: Readonly<Record<Measurement, Centering>>
	readonly female: Equation
	readonly male: Equation
}

/** Eur Heart J. 2021;42(25):2439-2454. */
export const SCORE2_MODEL: Model = {
	name: 'SCORE2',
	centering: {
		age: { center: 60, divisor: 5 },
		systolicBloodPressure: { center: 120, divisor: 20 },
		totalCholesterol: { center: 6, divisor: 1 },
		hdlCholesterol: { center: 1.3, divisor: 0.5 },
	},
	female: {
		mainEffects: {
			age: 0.4648,
			currentSmoker: 0.7744,
			systolicBloodPressure: 0.3131,
			totalCholesterol: 0.1002,
			hdlCholesterol: -0.2606,
		},
		ageInteractions: {
			currentSmoker: -0.1088,
			systolicBloodPressure: -0.0277,
			totalCholesterol: -0.0226,
			hdlCholesterol: 0.0613,
		},
		baselineSurvival: 0.9776,
		meanLinearPredictor: 0,
		calibration: {
			low: { scale1: -0.738, scale2: 0.7019 },
			moderate: { scale1: -0.3143, scale2: 0.7701 },
			high: { scale1: 0.571, scale2: 0.9369 },
			'very-high': { scale1: 0.9412, scale2: 0.8329 },
		},
	},
	male: {
		mainEffects: {
			age: 0.3742,
			currentSmoker: 0.6012,
			systolicBloodPressure: 0.2777,
			totalCholesterol: 0.1458,
			hdlCholesterol: -0.2698,
		},
		ageInteractions: {
			currentSmoker: -0.0755,
			systolicBloodPressure: -0.0255,
			totalCholesterol: -0.0281,
			hdlCholesterol: 0.0426,
		},
		baselineSurvival: 0.9605,
		meanLinearPredictor: 0,
		calibration: {
			low: { scale1: -0.5699, scale2: 0.7476 },
			moderate: { scale1: -0.1565, scale2: 0.8009 },
			high: { scale1: 0.3207, scale2: 0.936 },
			'very-high': { scale1: 0.5836, scale2: 0.8294 },
		},
	},
}

/**
 * Eur Heart J. 2021;42(25):2455-2467, without the diabetes terms. The low-region scales are those of
 * the supplement's table; its worked example uses others, which are erroneous.
 */
export const SCORE2_OP_MODEL: Model = {
	name: 'SCORE2-OP',
	centering: {
		age: { center: 73, divisor: 1 },
		systolicBloodPressure: { center: 150, divisor: 1 },
		totalCholesterol: { center: 6, divisor: 1 },
		hdlCholesterol: { center: 1.4, divisor: 1 },
	},
	female: {
		mainEffects: {
			age: 0.0789,
			currentSmoker: 0.4921,
			systolicBloodPressure: 0.0102,
			totalCholesterol: 0.0605,
			hdlCholesterol: -0.304,
		},
		ageInteractions: {
			currentSmoker: -0.0255,
			systolicBloodPressure: -0.0004,
			totalCholesterol: -0.0009,
			hdlCholesterol: 0.0154,
		},
		baselineSurvival: 0.8082,
		meanLinearPredictor: 0.229,
		calibration: {
			low: { scale1: -0.52, scale2: 1.01 },
			moderate: { scale1: -0.1, scale2: 1.1 },
			high: { scale1: 0.38, scale2: 1.09 },
			'very-high': { scale1: 0.38, scale2: 0.69 },
		},
	},
	male: {
		mainEffects: {
			age: 0.0634,
			currentSmoker: 0.3524,
			systolicBloodPressure: 0.0094,
			totalCholesterol: 0.085,
			hdlCholesterol: -0.3564,
		},
		ageInteractions: {
			currentSmoker: -0.0247,
			systolicBloodPressure: -0.0005,
			totalCholesterol: 0.0073,
			hdlCholesterol: 0.0091,
		},
		baselineSurvival: 0.7576,
		meanLinearPredictor: 0.0929,
		calibration: {
			low: { scale1: -0.34, scale2: 1.19 },
			moderate: { scale1: 0.01, scale2: 1.25 },
			high: { scale1: 0.08, scale2: 1.15 },
			'very-high': { scale1: 0.05, scale2: 0.7 },
		},
	},
}
