import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row } from '@/lib/calculation/outcome'
import { requireValue } from '@/lib/calculation/require-value'
import { sumNumbers } from '@/lib/numbers/arithmetic'
import { formatFormula } from '@/lib/numbers/format'
import { defineQuantity } from '@/lib/units/quantity'
import { text } from './das28.text'

const JOINT_COUNT = 28
const COEFFICIENTS = { tender: 0.56, swollen: 0.28, globalHealth: 0.014, esr: 0.7, crp: 0.36 }
const CRP_CONSTANT = 0.96

const sedimentationRate = defineQuantity({
	id: 'sedimentationRate',
	name: text.inputs.esr.label,
	units: [{ id: 'mm/h', factor: 1, decimals: 0 }],
	// ln(0) is undefined.
	min: 1,
	max: 200,
})

const globalHealth = defineQuantity({
	id: 'globalHealth',
	name: text.inputs.patientGlobalAssessment.label,
	units: [{ id: 'mm', factor: 1, decimals: 0 }],
	min: 0,
	max: 100,
})

const inputs = {
	formula: { kind: 'choice', options: [{ value: 'esr' }, { value: 'crp' }] },
	tenderJointCount: { kind: 'number', quantity: quantities.count, max: JOINT_COUNT },
	swollenJointCount: { kind: 'number', quantity: quantities.count, max: JOINT_COUNT },
	patientGlobalAssessment: { kind: 'number', quantity: globalHealth },
	esr: { kind: 'number', quantity: sedimentationRate, isVisible: ({ formula }) => formula === 'esr' },
	crp: { kind: 'number', quantity: quantities.crp, isVisible: ({ formula }) => formula === 'crp' },
} as const satisfies Inputs

type Summand = Row<typeof text> & { readonly amount: number }

function listEsrSummands(esr: number): Summand[] {
	return [
		{
			input: 'esr',
			formula: formatFormula`${COEFFICIENTS.esr} × ln(${esr})`,
			amount: COEFFICIENTS.esr * Math.log(esr),
		},
	]
}

function listCrpSummands(crpMgL: number): Summand[] {
	return [
		{
			input: 'crp',
			formula: formatFormula`${COEFFICIENTS.crp} × ln(${crpMgL} mg/L + 1)`,
			amount: COEFFICIENTS.crp * Math.log(crpMgL + 1),
		},
		{ term: 'crpConstant', amount: CRP_CONSTANT },
	]
}

function computeDas28(values: Values<typeof inputs>): Outcome<typeof text> {
	const { tenderJointCount, swollenJointCount, patientGlobalAssessment } = values
	const usesEsr = values.formula === 'esr'
	const breakdown: Summand[] = [
		{
			input: 'tenderJointCount',
			formula: formatFormula`${COEFFICIENTS.tender} × √${tenderJointCount}`,
			amount: COEFFICIENTS.tender * Math.sqrt(tenderJointCount),
		},
		{
			input: 'swollenJointCount',
			formula: formatFormula`${COEFFICIENTS.swollen} × √${swollenJointCount}`,
			amount: COEFFICIENTS.swollen * Math.sqrt(swollenJointCount),
		},
		{
			input: 'patientGlobalAssessment',
			formula: formatFormula`${COEFFICIENTS.globalHealth} × ${patientGlobalAssessment}`,
			amount: COEFFICIENTS.globalHealth * patientGlobalAssessment,
		},
		...(usesEsr ? listEsrSummands(requireValue(values.esr)) : listCrpSummands(requireValue(values.crp))),
	]

	return {
		value: sumNumbers(breakdown.map(({ amount }) => amount)),
		notation: usesEsr ? 'DAS28-ESR' : 'DAS28-CRP',
		breakdown,
	}
}

export const das28 = defineCalculator({
	id: 'das28',
	inputs,
	compute: computeDas28,
	result: { kind: 'number', quantity: quantities.ratio },
	bands: [
		{ key: 'remission', severity: 'low' },
		{ key: 'low', from: 2.6, severity: 'low' },
		{ key: 'moderate', above: 3.2, severity: 'moderate' },
		{ key: 'high', above: 5.1, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Prevoo ML, et al. Modified disease activity scores that include twenty-eight-joint counts. Development and validation in a prospective longitudinal study of patients with rheumatoid arthritis. Arthritis Rheum. 1995;38(1):44-48.',
			doi: '10.1002/art.1780380107',
		},
		{
			citation:
				'Wells G, et al. Validation of the 28-joint Disease Activity Score (DAS28) and European League Against Rheumatism response criteria based on C-reactive protein against disease progression in patients with rheumatoid arthritis, and comparison with the DAS28 based on erythrocyte sedimentation rate. Ann Rheum Dis. 2009;68(6):954-960.',
		},
	],
	relatedIds: ['kellgren-lawrence', 'barthel'],
	text,
})
