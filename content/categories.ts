import type { Translated } from '@/lib/language/language'

/** In display order. */
export const categories = [
	{ id: 'cardiology', name: { en: 'Heart', de: 'Herz', ar: 'القلب' } },
	{ id: 'vascular', name: { en: 'Vessels', de: 'Gefäße', ar: 'الأوعية' } },
	{ id: 'respiratory', name: { en: 'Lungs', de: 'Lunge', ar: 'الرئتان' } },
	{ id: 'renal', name: { en: 'Kidneys', de: 'Niere', ar: 'الكلى' } },
	{ id: 'gastroenterology', name: { en: 'Gut and liver', de: 'Darm, Leber', ar: 'الهضم والكبد' } },
	{ id: 'neurology', name: { en: 'Neurology', de: 'Neurologie', ar: 'الأعصاب' } },
	{ id: 'endocrine', name: { en: 'Metabolism', de: 'Stoffwechsel', ar: 'الاستقلاب' } },
	{ id: 'hematology', name: { en: 'Blood', de: 'Blut', ar: 'الدم' } },
	{ id: 'oncology', name: { en: 'Oncology', de: 'Onkologie', ar: 'الأورام' } },
	{ id: 'infection', name: { en: 'Infection', de: 'Infektion', ar: 'العدوى' } },
	{ id: 'critical-care', name: { en: 'Critical care', de: 'Intensiv, Anästhesie', ar: 'العناية الحرجة' } },
	{ id: 'musculoskeletal', name: { en: 'Bones, joints', de: 'Knochen, Gelenke', ar: 'العظام والمفاصل' } },
	{ id: 'obstetrics', name: { en: 'Obstetrics', de: 'Geburtshilfe', ar: 'التوليد' } },
	{ id: 'pediatrics', name: { en: 'Pediatrics', de: 'Pädiatrie', ar: 'الأطفال' } },
	{ id: 'mental-health', name: { en: 'Mental health', de: 'Psyche', ar: 'الصحة النفسية' } },
	{ id: 'skin', name: { en: 'Skin, nursing', de: 'Haut, Pflege', ar: 'الجلد والتمريض' } },
	{ id: 'dental', name: { en: 'Teeth, face', de: 'Zähne, Gesicht', ar: 'الأسنان والوجه' } },
] as const satisfies readonly { id: string; name: Translated }[]

export type Category = (typeof categories)[number]

export type CategoryId = Category['id']

export function findCategory(categoryId: string | undefined): Category | undefined {
	return categories.find(({ id }) => id === categoryId)
}
