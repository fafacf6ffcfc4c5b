import { isAtLeast, isAtMost } from '@/lib/numbers/compare'

/**
 * Inclusive limits at which a laboratory reports a result at once, in mmol/L. Laboratories differ;
 * these are from the WakeMed critical values table. Its glucose limits are 50 and 400 mg/dL.
 */
const CRITICAL_LIMITS = {
	sodium: { low: 120, high: 160 },
	glucose: { low: 2.8, high: 22.2 },
}
const CRITICALLY_LOW_BICARBONATE = 11

export function isCriticalValue(analyte: keyof typeof CRITICAL_LIMITS, value: number): boolean {
	const { low, high } = CRITICAL_LIMITS[analyte]
	return isAtMost(value, low) || isAtLeast(value, high)
}

export function listBicarbonateAlerts(bicarbonate: number): 'criticalBicarbonate'[] {
	return isAtMost(bicarbonate, CRITICALLY_LOW_BICARBONATE) ? ['criticalBicarbonate'] : []
}
