import * as quantities from '@/content/quantities'
import type { NumberInput } from '@/lib/calculation/input'

export const MAX_GCS = 15

export const gcsTotalInput = {
	kind: 'number',
	quantity: quantities.count,
	min: 3,
	max: MAX_GCS,
} as const satisfies NumberInput
