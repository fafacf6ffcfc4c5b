import { egfr } from '@/content/quantities'
import type { Band, NumberResult } from '@/lib/calculation/calculator'

/** KDIGO reports eGFR as a whole number, and the category follows that number. */
export const egfrResult: NumberResult = { kind: 'number', quantity: egfr, isRoundedBeforeBanding: true }

/** KDIGO GFR categories, in mL/min/1.73 m². */
export const gfrBands = [
	{ key: 'g5', severity: 'critical' },
	{ key: 'g4', from: 15, severity: 'high' },
	{ key: 'g3b', from: 30, severity: 'high' },
	{ key: 'g3a', from: 45, severity: 'moderate' },
	{ key: 'g2', from: 60, severity: 'low' },
	{ key: 'g1', from: 90, severity: 'low' },
] as const satisfies Band[]
