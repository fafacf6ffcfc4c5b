import * as quantities from '@/content/quantities'
import { gastroenterologyInputText } from './inputs.text'

export const meldInputText = {
	bilirubin: gastroenterologyInputText.bilirubin,
	inr: gastroenterologyInputText.inr,
	creatinine: { label: quantities.creatinine.name },
	dialysis: {
		label: {
			en: 'Dialysis in the past 7 days',
			de: 'Dialyse in den letzten 7 Tagen',
			ar: 'غسيل كلى خلال آخر 7 أيام',
		},
		hint: {
			en: 'At least twice, or 24 hours of continuous haemodialysis',
			de: 'Mindestens zweimal oder 24 Stunden kontinuierliche Hämodialyse',
			ar: 'مرتان على الأقل، أو 24 ساعة من الغسيل الدموي المستمر',
		},
	},
	sodium: { label: quantities.sodium.name },
}

export const meldTerms = {
	constant: { en: 'Constant', de: 'Konstante', ar: 'الثابت' },
	clamped: {
		en: 'Set to the limit of the formula',
		de: 'Auf die Grenze der Formel gesetzt',
		ar: 'استُخدمت القيمة الحدية للمعادلة',
	},
	setByDialysis: {
		en: 'Set to the upper limit because of dialysis',
		de: 'Wegen der Dialyse auf die Obergrenze gesetzt',
		ar: 'استُخدم الحد الأعلى بسبب غسيل الكلى',
	},
	roundedAndCapped: {
		en: 'The score is rounded and is at most 40',
		de: 'Der Score wird gerundet und beträgt höchstens 40',
		ar: 'يُقرَّب المجموع ولا يتجاوز 40',
	},
}

export const meldLabels = {
	low: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
	moderate: { en: 'Moderate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
	high: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
	veryHigh: { en: 'Very high risk', de: 'Sehr hohes Risiko', ar: 'خطر مرتفع جدًا' },
	highest: { en: 'Highest risk', de: 'Höchstes Risiko', ar: 'الخطر الأعلى' },
}
