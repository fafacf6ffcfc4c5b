import * as quantities from '@/content/quantities'

/** The text that SCORE2 and PREVENT share. */
export const riskModelText = {
	sections: {
		person: { en: 'Person', de: 'Person', ar: 'الشخص' },
		measurements: { en: 'Measurements', de: 'Messwerte', ar: 'القياسات' },
		history: { en: 'History', de: 'Anamnese', ar: 'السوابق' },
	},
	inputs: {
		currentSmoker: { label: { en: 'Current smoking', de: 'Aktuelles Rauchen', ar: 'تدخين حالي' } },
		knownCardiovascularDisease: {
			label: {
				en: 'Known cardiovascular disease',
				de: 'Bekannte Herz-Kreislauf-Erkrankung',
				ar: 'مرض قلبي وعائي معروف',
			},
			hint: {
				en: 'Such as infarction, stroke, coronary or peripheral artery disease, or heart failure',
				de: 'Etwa Infarkt, Schlaganfall, KHK, pAVK oder Herzinsuffizienz',
				ar: 'مثل الاحتشاء أو السكتة أو داء الشرايين الإكليلية أو المحيطية أو قصور القلب',
			},
		},
	},
	terms: {
		age: quantities.age.name,
		ageInteractions: {
			en: 'Interactions of age with the risk factors',
			de: 'Interaktionen des Alters mit den Risikofaktoren',
			ar: 'تفاعلات العمر مع عوامل الخطر',
		},
		linearPredictor: {
			en: 'Sum (linear predictor)',
			de: 'Summe (linearer Prädiktor)',
			ar: 'المجموع (المتنبئ الخطي)',
		},
	},
	reasons: {
		knownDisease: {
			en: 'This model estimates the risk of a first event. It would understate the risk of someone with cardiovascular disease.',
			de: 'Dieses Modell schätzt das Risiko eines Erstereignisses. Bei bestehender Herz-Kreislauf-Erkrankung würde es das Risiko unterschätzen.',
			ar: 'يقدّر هذا النموذج خطر الإصابة الأولى، وسيعطي تقديرًا أقل من الحقيقي لمن لديه مرض قلبي وعائي.',
		},
	},
}
