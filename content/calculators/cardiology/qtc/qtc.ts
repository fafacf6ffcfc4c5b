import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAtLeast, isAtMost, isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { sexInput } from '../../common-inputs'
import { text } from './qtc.text'

const SECONDS_PER_MINUTE = 60
const MILLISECONDS_PER_SECOND = 1000
/** The published 0.154 is for QT in seconds. */
const FRAMINGHAM_SLOPE = 154
const HODGES_SLOPE = 1.75
const REFERENCE_RATE = 60

/** Zeppenfeld 2022. */
const SHORT_LIMIT = 360
/** Rautaharju 2009. */
const PROLONGED_LIMITS = { female: 460, male: 450 }
const MARKED_LIMIT = 500

const inputs = {
	qtInterval: { kind: 'number', quantity: quantities.ecgInterval },
	heartRate: { kind: 'number', quantity: quantities.heartRate },
	formula: {
		kind: 'choice',
		options: [{ value: 'bazett' }, { value: 'fridericia' }, { value: 'framingham' }, { value: 'hodges' }],
	},
	sex: { ...sexInput, isOptional: true },
} as const satisfies Inputs

type Corrections = Record<Values<typeof inputs>['formula'], { amount: number; formula: string }>

function computeCorrections(qtMs: number, rrSeconds: number, heartRate: number): Corrections {
	return {
		bazett: { amount: qtMs / Math.sqrt(rrSeconds), formula: formatFormula`${qtMs} ÷ √${rrSeconds}` },
		fridericia: { amount: qtMs / Math.cbrt(rrSeconds), formula: formatFormula`${qtMs} ÷ ${rrSeconds}^(1/3)` },
		framingham: {
			amount: qtMs + FRAMINGHAM_SLOPE * (1 - rrSeconds),
			formula: formatFormula`${qtMs} + ${FRAMINGHAM_SLOPE} × (1 − ${rrSeconds})`,
		},
		hodges: {
			amount: qtMs + HODGES_SLOPE * (heartRate - REFERENCE_RATE),
			formula: formatFormula`${qtMs} + ${HODGES_SLOPE} × (${heartRate} − ${REFERENCE_RATE})`,
		},
	}
}

function computeQtc({ qtInterval, heartRate, formula, sex }: Values<typeof inputs>): Outcome<typeof text> {
	const rrSeconds = SECONDS_PER_MINUTE / heartRate
	if (isAtLeast(qtInterval, rrSeconds * MILLISECONDS_PER_SECOND)) return { reason: 'qtNotBelowRr' }

	const corrections = computeCorrections(qtInterval, rrSeconds, heartRate)
	if (Object.values(corrections).some(({ amount }) => isAtMost(amount, 0))) return { reason: 'rateTooLow' }

	return {
		value: corrections[formula].amount,
		bandGroup: sex ?? 'unspecified',
		breakdown: [
			{
				term: 'rrInterval',
				formula: formatFormula`${SECONDS_PER_MINUTE} ÷ ${heartRate}`,
				amount: rrSeconds,
				decimals: 3,
			},
			{ input: 'formula', ...corrections[formula], quantity: quantities.ecgInterval },
		],
		secondaryValues: inputs.formula.options
			.filter(({ value }) => value !== formula)
			.map(({ value }) => ({
				term: value,
				amount: corrections[value].amount,
				quantity: quantities.ecgInterval,
			})),
		alerts: formula === 'bazett' && isBelow(heartRate, REFERENCE_RATE) ? ['bazettInBradycardia'] : [],
	}
}

export const qtc = defineCalculator({
	id: 'qtc',
	inputs,
	compute: computeQtc,
	result: { kind: 'number', quantity: quantities.ecgInterval, isRoundedBeforeBanding: true },
	bands: [
		{ key: 'short', group: 'female', severity: 'moderate' },
		{ key: 'normal', group: 'female', above: SHORT_LIMIT, severity: 'low' },
		{ key: 'prolonged', group: 'female', from: PROLONGED_LIMITS.female, severity: 'high' },
		{ key: 'marked', group: 'female', above: MARKED_LIMIT, severity: 'critical' },
		{ key: 'short', group: 'male', severity: 'moderate' },
		{ key: 'normal', group: 'male', above: SHORT_LIMIT, severity: 'low' },
		{ key: 'prolonged', group: 'male', from: PROLONGED_LIMITS.male, severity: 'high' },
		{ key: 'marked', group: 'male', above: MARKED_LIMIT, severity: 'critical' },
		{ key: 'short', group: 'unspecified', severity: 'moderate' },
		{ key: 'normal', group: 'unspecified', above: SHORT_LIMIT, severity: 'low' },
		{ key: 'prolongedInMen', group: 'unspecified', from: PROLONGED_LIMITS.male, severity: 'moderate' },
		{ key: 'prolonged', group: 'unspecified', from: PROLONGED_LIMITS.female, severity: 'high' },
		{ key: 'marked', group: 'unspecified', above: MARKED_LIMIT, severity: 'critical' },
	],
	sources: [
		{
			citation: 'Bazett HC. An analysis of the time-relations of electrocardiograms. Heart. 1920;7:353-370.',
		},
		{
			citation:
				'Fridericia LS. Die Systolendauer im Elektrokardiogramm bei normalen Menschen und bei Herzkranken. Acta Med Scand. 1920;53:469-486.',
		},
		{
			citation:
				'Sagie A, et al. An improved method for adjusting the QT interval for heart rate (the Framingham Heart Study). Am J Cardiol. 1992;70(7):797-801.',
		},
		{
			citation:
				"Hodges M, et al. Bazett's QT correction reviewed: evidence that a linear QT correction for heart rate is better. J Am Coll Cardiol. 1983;1:694.",
		},
		{
			citation:
				'Rautaharju PM, et al. AHA/ACCF/HRS recommendations for the standardization and interpretation of the electrocardiogram: part IV: the ST segment, T and U waves, and the QT interval. J Am Coll Cardiol. 2009;53(11):982-991.',
			doi: '10.1016/j.jacc.2008.12.014',
		},
		{
			citation:
				'Zeppenfeld K, et al. 2022 ESC Guidelines for the management of patients with ventricular arrhythmias and the prevention of sudden cardiac death. Eur Heart J. 2022;43(40):3997-4126.',
			doi: '10.1093/eurheartj/ehac262',
		},
	],
	relatedIds: ['corrected-calcium', 'sgarbossa', 'pacemaker-code'],
	text,
})
