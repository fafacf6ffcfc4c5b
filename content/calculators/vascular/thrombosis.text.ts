/** Labels that the venous thromboembolism scores share. Each score defines its items in its own hints. */
export const thrombosisLabels = {
	riskFactors: { en: 'Risk factors', de: 'Risikofaktoren', ar: 'عوامل الخطر' },
	findings: { en: 'Symptoms and signs', de: 'Symptome und Befunde', ar: 'الأعراض والعلامات' },
	activeCancer: { en: 'Active cancer', de: 'Aktive Tumorerkrankung', ar: 'سرطان نشط' },
	previousDvtOrPe: {
		en: 'Previous DVT or pulmonary embolism',
		de: 'Frühere TVT oder Lungenembolie',
		ar: 'سوابق خثار الأوردة العميقة أو انصمام رئوي',
	},
	hemoptysis: {
		en: 'Haemoptysis (coughing up blood)',
		de: 'Hämoptysen (Bluthusten)',
		ar: 'نفث الدم (سعال مدمّى)',
	},
}
