/** Form text that the PHQ-9 and GAD-7 share. */
export const symptomFrequencyText = {
	formNote: {
		en: 'This scores a completed questionnaire and names each item only by its topic. 0 not at all · 1 several days · 2 more than half the days · 3 nearly every day',
		de: 'Hier wird ein ausgefüllter Fragebogen ausgewertet; die Items sind nur nach ihrem Thema benannt. 0 gar nicht · 1 an einzelnen Tagen · 2 an mehr als der Hälfte der Tage · 3 fast täglich',
		ar: 'تُحسب هنا نتيجة استبيان مكتمل، ويُذكر كل بند بموضوعه فقط. 0 أبدًا · 1 عدة أيام · 2 أكثر من نصف الأيام · 3 كل يوم تقريبًا',
	},
	sections: {
		pastTwoWeeks: {
			en: 'In the past two weeks',
			de: 'In den letzten zwei Wochen',
			ar: 'خلال الأسبوعين الماضيين',
		},
	},
	options: {
		'not-at-all': { label: { en: 'Not at all', de: 'Gar nicht', ar: 'أبدًا' } },
		'several-days': { label: { en: 'Several days', de: 'An einzelnen Tagen', ar: 'عدة أيام' } },
		'more-than-half-the-days': {
			label: {
				en: 'More than half the days',
				de: 'An mehr als der Hälfte der Tage',
				ar: 'أكثر من نصف الأيام',
			},
		},
		'nearly-every-day': { label: { en: 'Nearly every day', de: 'Fast täglich', ar: 'كل يوم تقريبًا' } },
	},
}
