import type { Translated } from '@/lib/language/language'

export interface Dimension {
	readonly id: DimensionId
	readonly label: Translated
}

export type DimensionId = (typeof DIMENSIONS)[number]['id']

/** The axes of the radar chart, in drawing order. */
export const DIMENSIONS = [
	{ id: 'procedures', label: { en: 'Hands-on', de: 'Handwerk', ar: 'العمل اليدوي' } },
	{ id: 'acuteCare', label: { en: 'Acute care', de: 'Akutmedizin', ar: 'الطوارئ' } },
	{ id: 'patientContact', label: { en: 'Patients', de: 'Betreuung', ar: 'رعاية المرضى' } },
	{ id: 'psychosocial', label: { en: 'Counselling', de: 'Gespräch', ar: 'الحوار والدعم' } },
	{ id: 'diagnostics', label: { en: 'Diagnostics', de: 'Diagnostik', ar: 'التشخيص' } },
	{ id: 'technology', label: { en: 'Technology', de: 'Technik', ar: 'التقنية' } },
	{ id: 'science', label: { en: 'Science', de: 'Forschung', ar: 'البحث العلمي' } },
	{ id: 'structure', label: { en: 'Structure', de: 'Struktur', ar: 'التنظيم' } },
] as const satisfies readonly { id: string; label: Translated }[]
