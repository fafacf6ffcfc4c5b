import type { Translated } from '@/lib/language/language'

// Requirements that the regulation prescribes, with the same duration, for several specialties.

export const psychosomaticCareCourse: Translated = {
	en: '80-hour course in basic psychosomatic care',
	de: '80 Stunden Kurs in Psychosomatischer Grundversorgung',
	ar: 'دورة مدتها 80 ساعة في الرعاية النفسية الجسدية الأساسية',
}

export const otherPatientCareRotation: Translated = {
	en: '24 months in other fields of direct patient care',
	de: '24 Monate in anderen Gebieten der unmittelbaren Patientenversorgung',
	ar: '24 شهرًا في مجالات أخرى من الرعاية المباشرة للمرضى',
}

export const emergencyDepartmentRotation: Translated = {
	en: '6 months emergency department',
	de: '6 Monate Notfallaufnahme',
	ar: '6 أشهر في قسم الطوارئ',
}

export const intensiveCareRotation: Translated = {
	en: '6 months intensive care',
	de: '6 Monate Intensivmedizin',
	ar: '6 أشهر في العناية المركزة',
}

export const pediatricIntensiveCareRotation: Translated = {
	en: '6 months paediatric intensive care',
	de: '6 Monate pädiatrische Intensivmedizin',
	ar: '6 أشهر في العناية المركزة للأطفال',
}

export const directPatientCareRotation: Translated = {
	en: '12 months in fields of direct patient care',
	de: '12 Monate in Gebieten der unmittelbaren Patientenversorgung',
	ar: '12 شهرًا في مجالات الرعاية المباشرة للمرضى',
}

export const otherInternalMedicineRotation: Translated = {
	en: '24 months in at least two other internal medicine specialties',
	de: '24 Monate in mindestens zwei anderen internistischen Facharztkompetenzen',
	ar: '24 شهرًا في تخصصين باطنيين آخرين على الأقل',
}

export const inpatientCareRotation: Translated = {
	en: '12 months inpatient care',
	de: '12 Monate stationäre Patientenversorgung',
	ar: '12 شهرًا في أقسام التنويم',
}

export const psychiatryRotation: Translated = {
	en: '6 months psychiatry and psychotherapy',
	de: '6 Monate Psychiatrie und Psychotherapie',
	ar: '6 أشهر في الطب النفسي والعلاج النفسي',
}
