import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { defineQuantity } from '@/lib/units/quantity'
import { text } from './maddrey.text'

const PROLONGATION_COEFFICIENT = 4.6

const prothrombinTimeQuantity = defineQuantity({
	id: 'prothrombinTime',
	name: text.inputs.prothrombinTime.label,
	units: [{ id: 's', factor: 1, decimals: 1 }],
	min: 7,
	max: 200,
})

const inputs = {
	prothrombinTime: { kind: 'number', quantity: prothrombinTimeQuantity },
	controlProthrombinTime: { kind: 'number', quantity: prothrombinTimeQuantity, max: 30 },
	bilirubin: { kind: 'number', quantity: quantities.bilirubin },
} as const satisfies Inputs

function computeDiscriminantFunction({
	prothrombinTime,
	controlProthrombinTime,
	bilirubin,
}: Values<typeof inputs>): Outcome<typeof text> {
	const weightedProlongation = PROLONGATION_COEFFICIENT * (prothrombinTime - controlProthrombinTime)
	const bilirubinMgDl = convertFromSi(bilirubin, quantities.bilirubin, 'mg/dL')
	return {
		value: weightedProlongation + bilirubinMgDl,
		breakdown: [
			{
				input: 'prothrombinTime',
				formula: formatFormula`${PROLONGATION_COEFFICIENT} × (${prothrombinTime} s − ${controlProthrombinTime} s)`,
				amount: weightedProlongation,
			},
			{ input: 'bilirubin', formula: formatFormula`${bilirubinMgDl} mg/dL`, amount: bilirubinMgDl },
		],
	}
}

export const maddrey = defineCalculator({
	id: 'maddrey',
	inputs,
	compute: computeDiscriminantFunction,
	result: { kind: 'number', quantity: quantities.ratio, decimals: 1 },
	bands: [
		{ key: 'belowThreshold', severity: 'moderate' },
		{ key: 'severe', from: 32, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Carithers RL Jr, et al. Methylprednisolone therapy in patients with severe alcoholic hepatitis. A randomized multicenter trial. Ann Intern Med. 1989;110(9):685-690.',
			doi: '10.7326/0003-4819-110-9-685',
		},
		{
			citation:
				'Maddrey WC, et al. Corticosteroid therapy of alcoholic hepatitis. Gastroenterology. 1978;75(2):193-199.',
		},
	],
	relatedIds: ['meld-3', 'child-pugh', 'west-haven', 'audit-c'],
	text,
})
