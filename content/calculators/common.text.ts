/** Text of inputs that several calculators share. A measured value is labelled by its quantity's `name`. */
export const commonInputText = {
	sex: {
		label: { en: 'Sex', de: 'Geschlecht', ar: 'الجنس' },
		options: {
			female: { label: { en: 'Female', de: 'Weiblich', ar: 'أنثى' } },
			male: { label: { en: 'Male', de: 'Männlich', ar: 'ذكر' } },
		},
	},
	formula: { label: { en: 'Formula', de: 'Formel', ar: 'المعادلة' } },
	systolicBloodPressure: {
		label: { en: 'Systolic blood pressure', de: 'Systolischer Blutdruck', ar: 'ضغط الدم الانقباضي' },
	},
	diastolicBloodPressure: {
		label: { en: 'Diastolic blood pressure', de: 'Diastolischer Blutdruck', ar: 'ضغط الدم الانبساطي' },
	},
	totalCholesterol: { label: { en: 'Total cholesterol', de: 'Gesamtcholesterin', ar: 'الكوليسترول الكلي' } },
	hdlCholesterol: { label: { en: 'HDL cholesterol', de: 'HDL-Cholesterin', ar: 'كوليسترول HDL' } },
	pao2: {
		label: {
			en: 'Arterial oxygen (PaO₂)',
			de: 'Sauerstoffpartialdruck (PaO₂)',
			ar: 'ضغط الأكسجين الشرياني (PaO₂)',
		},
	},
	gcs: { label: { en: 'Glasgow Coma Scale', de: 'Glasgow-Koma-Skala', ar: 'مقياس غلاسكو للغيبوبة' } },
	age65OrOver: { label: { en: 'Age 65 or older', de: 'Alter ab 65 Jahren', ar: 'العمر 65 سنة فأكثر' } },
	age70OrOver: { label: { en: 'Age 70 or older', de: 'Alter ab 70 Jahren', ar: 'العمر 70 سنة فأكثر' } },
	diabetes: { label: { en: 'Diabetes', de: 'Diabetes mellitus', ar: 'داء السكري' } },
	heartFailure: { label: { en: 'Heart failure', de: 'Herzinsuffizienz', ar: 'قصور القلب' } },
	liverDisease: { label: { en: 'Liver disease', de: 'Lebererkrankung', ar: 'مرض كبدي' } },
	alteredMentalStatus: {
		label: { en: 'Altered mental status', de: 'Bewusstseinsveränderung', ar: 'تبدّل الحالة الذهنية' },
	},
	pleuralEffusion: { label: { en: 'Pleural effusion', de: 'Pleuraerguss', ar: 'انصباب جنبي' } },
	nauseaOrVomiting: {
		label: { en: 'Nausea or vomiting', de: 'Übelkeit oder Erbrechen', ar: 'غثيان أو قيء' },
	},
}
