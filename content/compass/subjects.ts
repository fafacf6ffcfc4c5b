import type { Translated } from '@/lib/language/language'

export interface Subject {
	readonly id: SubjectId
	readonly name: Translated
}

export type SubjectId = (typeof SUBJECTS)[number]['id']

/** The user rates each subject from 1 (no interest) to 5 (strong interest). */
export const SUBJECTS = [
	{ id: 'anatomy', name: { en: 'Anatomy', de: 'Anatomie', ar: 'علم التشريح' } },
	{ id: 'physiology', name: { en: 'Physiology', de: 'Physiologie', ar: 'علم وظائف الأعضاء' } },
	{ id: 'biochemistry', name: { en: 'Biochemistry', de: 'Biochemie', ar: 'الكيمياء الحيوية' } },
	{ id: 'genetics', name: { en: 'Genetics', de: 'Genetik', ar: 'علم الوراثة' } },
	{ id: 'pathology', name: { en: 'Pathology', de: 'Pathologie', ar: 'علم الأمراض' } },
	{
		id: 'microbiology',
		name: {
			en: 'Microbiology and infections',
			de: 'Mikrobiologie und Infektionen',
			ar: 'الأحياء الدقيقة والعدوى',
		},
	},
	{
		id: 'pharmacology',
		name: {
			en: 'Pharmacology and toxicology',
			de: 'Pharmakologie und Toxikologie',
			ar: 'علم الأدوية والسموم',
		},
	},
	{ id: 'immunology', name: { en: 'Immunology', de: 'Immunologie', ar: 'علم المناعة' } },
	{
		id: 'circulation',
		name: { en: 'Heart and blood vessels', de: 'Herz und Gefäße', ar: 'القلب والأوعية الدموية' },
	},
	{ id: 'respiration', name: { en: 'Lungs and airways', de: 'Lunge und Atemwege', ar: 'الجهاز التنفسي' } },
	{ id: 'digestion', name: { en: 'Digestive system', de: 'Verdauungssystem', ar: 'الجهاز الهضمي' } },
	{
		id: 'urinaryTract',
		name: { en: 'Kidneys and urinary tract', de: 'Nieren und Harnwege', ar: 'الكلى والمسالك البولية' },
	},
	{
		id: 'metabolism',
		name: { en: 'Hormones and metabolism', de: 'Hormone und Stoffwechsel', ar: 'الهرمونات والاستقلاب' },
	},
	{ id: 'blood', name: { en: 'Blood and clotting', de: 'Blut und Gerinnung', ar: 'الدم والتخثر' } },
	{ id: 'oncology', name: { en: 'Oncology', de: 'Onkologie', ar: 'علم الأورام' } },
	{ id: 'nervousSystem', name: { en: 'Brain and nerves', de: 'Gehirn und Nerven', ar: 'الدماغ والأعصاب' } },
	{
		id: 'mentalHealth',
		name: {
			en: 'Psychiatry and psychology',
			de: 'Psychiatrie und Psychologie',
			ar: 'الطب النفسي وعلم النفس',
		},
	},
	{
		id: 'musculoskeletalSystem',
		name: { en: 'Bones and joints', de: 'Knochen und Gelenke', ar: 'العظام والمفاصل' },
	},
	{ id: 'skin', name: { en: 'Skin', de: 'Haut', ar: 'الجلد' } },
	{ id: 'eyes', name: { en: 'Eyes', de: 'Augen', ar: 'العيون' } },
	{
		id: 'headAndNeck',
		name: { en: 'ENT and oral medicine', de: 'HNO und Mundheilkunde', ar: 'الأنف والأذن والحنجرة والفم' },
	},
	{
		id: 'gynecology',
		name: {
			en: 'Gynaecology and obstetrics',
			de: 'Gynäkologie und Geburtshilfe',
			ar: 'أمراض النساء والتوليد',
		},
	},
	{ id: 'pediatrics', name: { en: 'Paediatrics', de: 'Kinderheilkunde', ar: 'طب الأطفال' } },
	{ id: 'surgery', name: { en: 'Surgery', de: 'Chirurgie', ar: 'الجراحة' } },
	{
		id: 'emergencyMedicine',
		name: {
			en: 'Anaesthesia and emergency medicine',
			de: 'Anästhesie und Notfallmedizin',
			ar: 'التخدير وطب الطوارئ',
		},
	},
	{
		id: 'radiology',
		name: {
			en: 'Radiology and medical physics',
			de: 'Radiologie und Medizinphysik',
			ar: 'الأشعة والفيزياء الطبية',
		},
	},
	{
		id: 'publicHealth',
		name: {
			en: 'Public and occupational health',
			de: 'Sozial- und Arbeitsmedizin',
			ar: 'الصحة العامة والمهنية',
		},
	},
	{
		id: 'forensicMedicine',
		name: {
			en: 'Forensic medicine and medical law',
			de: 'Rechtsmedizin und Medizinrecht',
			ar: 'الطب الشرعي والقانون الطبي',
		},
	},
] as const satisfies readonly { id: string; name: Translated }[]
