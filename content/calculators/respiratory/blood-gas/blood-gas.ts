import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, StepOutcome } from '@/lib/calculation/outcome'
import { requireValue } from '@/lib/calculation/require-value'
import { isAbove, isBelow } from '@/lib/numbers/compare'
import { computeAnionGap, gapInputs, type GapCalculation } from '../../renal/anion-gap-formulas'
import { convertToMmHg, gasInputs } from '../oxygenation-formulas'
import { assessPattern, checkConsistency, type Finding, type Sample } from './acid-base'
import { text } from './blood-gas.text'
import { assessCompensation } from './compensation'
import { assessAnionGap, assessDelta, hasExcessAnions, listDisorders, type Disorder } from './gap-analysis'
import { assessOxygenation } from './oxygenation'

const SEVERE_ACIDEMIA_PH = 7.2
const SEVERE_ALKALEMIA_PH = 7.6

const inputs = {
	ph: { kind: 'number', quantity: quantities.ph, section: 'sample' },
	paco2: { ...gasInputs.paco2, section: 'sample' },
	bicarbonate: { ...gapInputs.bicarbonate, section: 'sample' },
	sodium: { ...gapInputs.sodium, section: 'anionGap' },
	chloride: { ...gapInputs.chloride, section: 'anionGap' },
	albumin: { ...gapInputs.albumin, section: 'anionGap' },
	pao2: { ...gasInputs.pao2, section: 'oxygenation' },
	fio2: { ...gasInputs.fio2, section: 'oxygenation' },
	age: { kind: 'number', quantity: quantities.age, isOptional: true, section: 'oxygenation' },
	atmosphericPressure: { ...gasInputs.atmosphericPressure, section: 'oxygenation' },
} as const satisfies Inputs

type StepValues = Partial<Values<typeof inputs>>

type Alert = keyof typeof text.alerts

function getSample({ ph, paco2, bicarbonate }: StepValues): Sample {
	return {
		ph: requireValue(ph),
		paco2: convertToMmHg(requireValue(paco2)),
		bicarbonate: requireValue(bicarbonate),
	}
}

function findGap({ sodium, chloride, bicarbonate, albumin }: StepValues): GapCalculation | undefined {
	if (sodium === undefined || chloride === undefined || bicarbonate === undefined) return undefined
	return computeAnionGap({ sodium, chloride, bicarbonate, albumin })
}

function findDelta(values: StepValues): Finding | undefined {
	const gap = findGap(values)
	if (!gap || values.ph === undefined || values.paco2 === undefined) return undefined
	const sample = getSample(values)
	return hasExcessAnions(sample, gap.value) ? assessDelta(sample, gap.value) : undefined
}

function findOxygenation(values: StepValues): StepOutcome<typeof text> | undefined {
	const { pao2, paco2, fio2, atmosphericPressure, age } = values
	if (pao2 === undefined) return undefined
	return assessOxygenation(
		{ pao2, paco2: requireValue(paco2), fio2: requireValue(fio2), atmosphericPressure },
		age,
	)
}

function listAlerts({ ph }: Sample, findings: Finding[], disorders: Disorder[]): Alert[] {
	const hasFinding = (key: Finding['finding']): boolean => findings.some(({ finding }) => finding === key)
	const alerts: Alert[] = []
	if (isBelow(ph, SEVERE_ACIDEMIA_PH)) alerts.push('severeAcidemia')
	if (isAbove(ph, SEVERE_ALKALEMIA_PH)) alerts.push('severeAlkalemia')
	if (hasFinding('hypoxemia') || hasFinding('lowPfRatio')) alerts.push('impairedOxygenation')
	if (hasFinding('gapBorderline') && !disorders.includes('highGapAcidosis')) alerts.push('borderlineGap')
	return alerts
}

function summarizeSteps(values: StepValues): Outcome<typeof text> {
	const sample = getSample(values)
	const consistency = checkConsistency(sample)
	if ('reason' in consistency) return consistency
	const oxygenation = findOxygenation(values)
	if (oxygenation && 'reason' in oxygenation) return oxygenation

	const gap = findGap(values)
	const findings = [
		consistency,
		assessPattern(sample),
		assessCompensation(sample),
		gap && assessAnionGap(gap),
		findDelta(values),
		oxygenation,
	].filter((finding) => finding !== undefined)
	const breakdown = findings.flatMap(({ rows, finding }) => [...rows, { term: finding }])
	const disorders = listDisorders(sample, gap?.value)
	const alerts = listAlerts(sample, findings, disorders)
	if (!gap) alerts.push('gapSkipped')

	if (disorders.length <= 1) return { value: disorders[0] ?? 'none', breakdown, alerts }
	return { value: 'mixed', secondaryValues: disorders.map((term) => ({ term })), breakdown, alerts }
}

export const bloodGas = defineCalculator({
	id: 'blood-gas',
	inputs,
	steps: [
		{ section: 'sample', compute: (values: StepValues) => checkConsistency(getSample(values)) },
		{ section: 'pattern', compute: (values: StepValues) => assessPattern(getSample(values)) },
		{ section: 'compensation', compute: (values: StepValues) => assessCompensation(getSample(values)) },
		{
			section: 'anionGap',
			isSkippable: true,
			compute: (values: StepValues) => assessAnionGap(requireValue(findGap(values))),
		},
		{
			section: 'delta',
			isVisible: (values) => findDelta(values) !== undefined,
			compute: (values: StepValues) => requireValue(findDelta(values)),
		},
		{
			section: 'oxygenation',
			isSkippable: true,
			compute: (values: StepValues) => requireValue(findOxygenation(values)),
		},
	],
	compute: summarizeSteps,
	result: { kind: 'class', isUnordered: true },
	bands: [
		{ key: 'none', severity: 'low' },
		{ key: 'metabolicAcidosis', severity: 'high' },
		{ key: 'highGapAcidosis', severity: 'high' },
		{ key: 'normalGapAcidosis', severity: 'high' },
		{ key: 'metabolicAlkalosis', severity: 'moderate' },
		{ key: 'respiratoryAcidosis', severity: 'high' },
		{ key: 'respiratoryAlkalosis', severity: 'moderate' },
		{ key: 'mixed', severity: 'high' },
	],
	sources: [
		{
			citation:
				'Berend K, et al. Physiological approach to assessment of acid-base disturbances. N Engl J Med. 2014;371(15):1434-1445.',
			doi: '10.1056/NEJMra1003327',
		},
		{
			citation:
				'Albert MS, et al. Quantitative displacement of acid-base equilibrium in metabolic acidosis. Ann Intern Med. 1967;66(2):312-322.',
		},
	],
	relatedIds: ['anion-gap', 'delta-ratio', 'aa-gradient', 'pf-ratio', 'serum-osmolality'],
	text,
})
