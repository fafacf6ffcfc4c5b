import type { Translated } from '@/lib/language/language'

export interface Trait {
	readonly id: TraitId
	readonly label: Translated
}

export type TraitId = (typeof TRAITS)[number]['id']

/** The user can select each trait as a no-go or as a must-have. */
export const TRAITS = [
	{
		id: 'patientContact',
		label: { en: 'Daily patient contact', de: 'Täglicher Patientenkontakt', ar: 'التعامل اليومي مع المرضى' },
	},
	{ id: 'operating', label: { en: 'Operating', de: 'Operieren', ar: 'إجراء العمليات الجراحية' } },
	{
		id: 'emergencies',
		label: { en: 'Frequent emergencies', de: 'Häufige Notfälle', ar: 'الحالات الطارئة المتكررة' },
	},
	{
		id: 'shiftWork',
		label: {
			en: 'Regular night and weekend shifts',
			de: 'Regelmäßige Nacht- und Wochenenddienste',
			ar: 'المناوبات المنتظمة ليلًا وفي العطلات',
		},
	},
	{
		id: 'wardWork',
		label: { en: 'Working on a ward', de: 'Arbeit auf Station', ar: 'العمل في أجنحة المستشفى' },
	},
	{
		id: 'outpatientClinics',
		label: { en: 'Outpatient clinics', de: 'Ambulante Sprechstunden', ar: 'العمل في العيادات الخارجية' },
	},
	{
		id: 'longTermCare',
		label: {
			en: 'Long-term patient care',
			de: 'Langfristige Patientenbetreuung',
			ar: 'متابعة المرضى على المدى الطويل',
		},
	},
	{ id: 'children', label: { en: 'Treating children', de: 'Behandlung von Kindern', ar: 'علاج الأطفال' } },
	{
		id: 'mentalIllness',
		label: {
			en: 'Treating mental illness',
			de: 'Behandlung psychischer Erkrankungen',
			ar: 'علاج الأمراض النفسية',
		},
	},
	{
		id: 'endOfLifeCare',
		label: { en: 'End-of-life care', de: 'Begleitung am Lebensende', ar: 'الرعاية في نهاية الحياة' },
	},
	{
		id: 'imaging',
		label: {
			en: 'Imaging and ultrasound',
			de: 'Bildgebung und Ultraschall',
			ar: 'التصوير الطبي والموجات فوق الصوتية',
		},
	},
	{ id: 'laboratoryWork', label: { en: 'Laboratory work', de: 'Laborarbeit', ar: 'العمل في المختبر' } },
	{
		id: 'autopsies',
		label: { en: 'Autopsies and dissection', de: 'Obduktion und Präparation', ar: 'تشريح الجثامين' },
	},
	{
		id: 'research',
		label: { en: 'A focus on research', de: 'Forschung als Schwerpunkt', ar: 'التركيز على البحث العلمي' },
	},
] as const satisfies readonly { id: string; label: Translated }[]
