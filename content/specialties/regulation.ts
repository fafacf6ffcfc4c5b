import type { Translated } from '@/lib/language/language'

export interface Regulation {
	title: Translated
	publisher: Translated
	country: Translated
	version: Translated
	landingPageUrl: string
	documentUrl: string
}

/** The source of all training facts. Only the regulations of each state medical chamber are binding. */
export const regulation: Regulation = {
	title: {
		en: 'Model Specialty Training Regulations 2018',
		de: '(Muster-)Weiterbildungsordnung 2018',
		ar: 'اللائحة النموذجية للتدريب التخصصي لعام 2018',
	},
	publisher: {
		en: 'German Medical Association',
		de: 'Bundesärztekammer',
		ar: 'نقابة الأطباء الاتحادية الألمانية',
	},
	country: { en: 'Germany', de: 'Deutschland', ar: 'ألمانيا' },
	version: { en: '3 July 2025', de: '3. Juli 2025', ar: '3 يوليو 2025' },
	landingPageUrl:
		'https://www.bundesaerztekammer.de/themen/aerzte/aus-fort-und-weiterbildung/aerztliche-weiterbildung/muster-weiterbildungsordnung',
	documentUrl:
		'https://www.bundesaerztekammer.de/fileadmin/user_upload/BAEK/Themen/Aus-Fort-Weiterbildung/Weiterbildung/20250703_MWBO-2018.pdf',
}

/** Returns `documentUrl` with the PDF fragment identifier (RFC 8118) for `page`. */
export function getRegulationPageUrl(page: number): string {
	return `${regulation.documentUrl}#page=${page}`
}
