import * as quantities from '@/content/quantities'

export const gapText = {
	inputs: {
		sodium: {
			label: quantities.sodium.name,
			hint: {
				en: 'As measured, not corrected for glucose',
				de: 'Wie gemessen, nicht glukosekorrigiert',
				ar: 'كما قيس، دون تصحيح للغلوكوز',
			},
		},
		chloride: { label: quantities.chloride.name },
		bicarbonate: { label: quantities.bicarbonate.name },
		albumin: {
			label: quantities.albumin.name,
			hint: {
				en: 'Corrects the gap to an albumin of 40 g/L (4.0 g/dL)',
				de: 'Korrigiert die Lücke auf ein Albumin von 40 g/L (4.0 g/dL)',
				ar: 'يصحّح الفجوة إلى ألبومين قدره 40 g/L (4.0 g/dL)',
			},
		},
	},
	terms: {
		anionGap: quantities.anionGap.name,
		correctedGap: {
			en: 'Gap corrected for albumin',
			de: 'Albuminkorrigierte Lücke',
			ar: 'الفجوة المصححة للألبومين',
		},
		gapRise: {
			en: 'Rise in the gap (numerator)',
			de: 'Anstieg der Lücke (Zähler)',
			ar: 'ارتفاع الفجوة (البسط)',
		},
		bicarbonateFall: {
			en: 'Fall in bicarbonate (denominator)',
			de: 'Abfall des Bikarbonats (Nenner)',
			ar: 'انخفاض البيكربونات (المقام)',
		},
	},
}
