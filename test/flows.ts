import { enterText, pressButton, pressByRole, selectOption } from './interactions'

export const DISCLAIMER = /It does not diagnose, recommend treatment/

/** 142 × (1.9 ÷ 0.9)^−1.2 × 0.9938^60 = 39.9 */
export const EGFR_RESULT = /^Result: 40 mL\/min.* G3b/

export async function completeOnboarding() {
	await pressButton('Continue')
	await pressButton('Continue')
	await acceptDisclaimer()
}

export async function acceptDisclaimer() {
	await pressByRole('checkbox', 'I understand and accept')
	await pressButton('Start')
}

export function searchCalculators(query: string) {
	return enterText('Score, condition or symptom', query)
}

/** Enters a man of 60 with a creatinine of 1.9 mg/dL, and calculates. */
export async function calculateEgfr() {
	await selectOption('Unit: Creatinine', 'mg/dL')
	await enterText('Creatinine', '1,9')
	await enterText('Age', '60')
	await selectOption('Sex', 'Male')
	await pressButton('Calculate')
}

/** Enters each text into the field of its label, and calculates. */
export async function calculateWith(textByLabel: Record<string, string>) {
	for (const [label, text] of Object.entries(textByLabel)) await enterText(label, text)
	await pressButton('Calculate')
}
