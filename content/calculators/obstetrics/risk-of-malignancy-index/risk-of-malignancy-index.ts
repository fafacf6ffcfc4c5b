import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { findRange } from '@/lib/numbers/ranges'
import { defineQuantity } from '@/lib/units/quantity'
import { text } from './risk-of-malignancy-index.text'

const ULTRASOUND_FEATURES = [
	'multilocularCyst',
	'solidAreas',
	'metastases',
	'ascites',
	'bilateralLesions',
] as const
/** U, by the number of ultrasound features. */
const ULTRASOUND_FACTORS = [{ factor: 0 }, { from: 1, factor: 1 }, { from: 2, factor: 3 }]
const MENOPAUSE_FACTORS = { premenopausal: 1, postmenopausal: 3 }

const ca125 = defineQuantity({
	id: 'ca125',
	name: text.inputs.ca125.label,
	units: [{ id: 'U/mL', factor: 1, decimals: 1 }],
	min: 1,
	max: 100000,
})

const inputs = {
	multilocularCyst: { kind: 'boolean', section: 'ultrasound' },
	solidAreas: { kind: 'boolean', section: 'ultrasound' },
	metastases: { kind: 'boolean', section: 'ultrasound' },
	ascites: { kind: 'boolean', section: 'ultrasound' },
	bilateralLesions: { kind: 'boolean', section: 'ultrasound' },
	postmenopausal: { kind: 'boolean', section: 'patient' },
	ca125: { kind: 'number', section: 'patient', quantity: ca125 },
} as const satisfies Inputs

function computeIndex(values: Values<typeof inputs>): Outcome<typeof text> {
	const featureCount = ULTRASOUND_FEATURES.filter((feature) => values[feature]).length
	const ultrasoundFactor = findRange(ULTRASOUND_FACTORS, featureCount).factor
	const menopauseFactor = values.postmenopausal
		? MENOPAUSE_FACTORS.postmenopausal
		: MENOPAUSE_FACTORS.premenopausal

	const alerts: (keyof typeof text.alerts)[] = []
	if (featureCount === 0) alerts.push('noFeature')
	if (values.metastases) alerts.push('metastases')

	return {
		value: ultrasoundFactor * menopauseFactor * values.ca125,
		breakdown: [
			...ULTRASOUND_FEATURES.map((feature) => ({ input: feature, isMet: values[feature] })),
			{ term: 'ultrasoundScore', amount: ultrasoundFactor, note: 'ultrasoundRule' },
			{ input: 'postmenopausal', factor: menopauseFactor },
			{ input: 'ca125', factor: values.ca125 },
		],
		alerts,
	}
}

export const riskOfMalignancyIndex = defineCalculator({
	id: 'risk-of-malignancy-index',
	inputs,
	compute: computeIndex,
	result: { kind: 'number', quantity: quantities.ratio, decimals: 0 },
	bands: [
		{ key: 'lower', severity: 'low' },
		{ key: 'high', above: 200, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Jacobs I, et al. A risk of malignancy index incorporating CA 125, ultrasound and menopausal status for the accurate preoperative diagnosis of ovarian cancer. Br J Obstet Gynaecol. 1990;97(10):922-929.',
			doi: '10.1111/j.1471-0528.1990.tb02448.x',
		},
	],
	relatedIds: ['figo-ovary', 'ecog'],
	text,
})
