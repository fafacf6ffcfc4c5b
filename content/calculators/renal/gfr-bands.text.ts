export const gfrLabels = {
	g1: { en: 'G1 · Normal or high', de: 'G1 · Normal oder hoch', ar: 'G1 · طبيعي أو مرتفع' },
	g2: { en: 'G2 · Mildly decreased', de: 'G2 · Leicht vermindert', ar: 'G2 · انخفاض خفيف' },
	g3a: {
		en: 'G3a · Mildly to moderately decreased',
		de: 'G3a · Leicht bis mäßig vermindert',
		ar: 'G3a · انخفاض خفيف إلى متوسط',
	},
	g3b: {
		en: 'G3b · Moderately to severely decreased',
		de: 'G3b · Mäßig bis stark vermindert',
		ar: 'G3b · انخفاض متوسط إلى شديد',
	},
	g4: { en: 'G4 · Severely decreased', de: 'G4 · Stark vermindert', ar: 'G4 · انخفاض شديد' },
	g5: { en: 'G5 · Kidney failure', de: 'G5 · Nierenversagen', ar: 'G5 · فشل كلوي' },
}
