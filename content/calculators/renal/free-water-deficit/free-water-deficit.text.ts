import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'Free water deficit', de: 'Defizit an freiem Wasser', ar: 'عوز الماء الحر' },
	aliases: {
		en: ['FWD', 'water deficit'],
		de: ['Wasserdefizit', 'freies Wasserdefizit'],
		ar: ['نقص الماء الحر', 'عجز الماء'],
	},
	keywords: {
		en: [
			'hypernatraemia',
			'hypernatremia',
			'high sodium',
			'dehydration',
			'total body water',
			'diabetes insipidus',
			'fluid deficit',
			'Adrogué-Madias water fractions',
		],
		de: [
			'Hypernatriämie',
			'hohes Natrium',
			'Exsikkose',
			'Dehydratation',
			'Austrocknung',
			'Diabetes insipidus',
			'Flüssigkeitsmangel',
		],
		ar: [
			'فرط صوديوم الدم',
			'ارتفاع الصوديوم',
			'تجفاف',
			'جفاف',
			'ماء الجسم الكلي',
			'السكري الكاذب',
			'نقص السوائل',
		],
	},
	purpose: {
		en: 'Estimated lack of water in hypernatraemia',
		de: 'Geschätzter Wassermangel bei Hypernatriämie',
		ar: 'تقدير نقص الماء في فرط صوديوم الدم',
	},
	variant: {
		en: 'Adrogué-Madias water fractions, reference sodium 140 mmol/L',
		de: 'Wasseranteile nach Adrogué-Madias, Bezugsnatrium 140 mmol/L',
		ar: 'نسب الماء وفق Adrogué-Madias، والصوديوم المرجعي 140 mmol/L',
	},
	population: {
		en: 'Children and adults with hypernatraemia from water loss.',
		de: 'Kinder und Erwachsene mit Hypernatriämie durch Wasserverlust.',
		ar: 'الأطفال والبالغون المصابون بفرط الصوديوم الناتج عن فقد الماء.',
	},
	pitfalls: [
		{
			en: 'The formula assumes pure water loss and underestimates the deficit when sodium was lost too.',
			de: 'Die Formel nimmt reinen Wasserverlust an und unterschätzt das Defizit, wenn auch Natrium verloren ging.',
			ar: 'تفترض المعادلة فقد ماء صرف، وتقلل تقدير العوز إذا فُقد الصوديوم أيضًا.',
		},
		{
			en: 'The water fractions are averages and are too high in obesity.',
			de: 'Die Wasseranteile sind Mittelwerte und bei Adipositas zu hoch.',
			ar: 'نسب الماء متوسطات، وهي أعلى من الواقع عند السمنة.',
		},
	],
	inputs: {
		sodium: { label: quantities.sodium.name },
		weight: { label: quantities.weight.name },
		ageGroup: {
			label: { en: 'Age group', de: 'Altersgruppe', ar: 'الفئة العمرية' },
			hint: {
				en: 'By convention, a child is under 18 and an older adult 65 or over',
				de: 'Üblich: Kind unter 18, älter ab 65 Jahren',
				ar: 'عُرفًا: الطفل دون 18 سنة، والمسن 65 سنة فأكثر',
			},
			options: {
				child: { label: { en: 'Child', de: 'Kind', ar: 'طفل' } },
				adult: { label: { en: 'Adult', de: 'Erwachsen', ar: 'بالغ' } },
				elderly: { label: { en: 'Older adult', de: 'Älter', ar: 'مسن' } },
			},
		},
		sex: commonInputText.sex,
	},
	terms: { bodyWater: { en: 'Total body water', de: 'Gesamtkörperwasser', ar: 'ماء الجسم الكلي' } },
	reasons: {
		sodiumNotRaised: {
			en: 'The formula gives a deficit only for sodium above 140 mmol/L. Volume depletion is possible at any sodium.',
			de: 'Die Formel ergibt nur bei Natrium über 140 mmol/L ein Defizit. Ein Volumenmangel ist bei jedem Natrium möglich.',
			ar: 'لا تعطي المعادلة عوزًا إلا عند صوديوم أعلى من 140 mmol/L. نقص الحجم ممكن عند أي قيمة للصوديوم.',
		},
	},
	alerts: {
		criticalSodium: {
			physician: {
				en: 'Sodium of 160 mmol/L or more is a common laboratory critical value, however small the deficit in litres.',
				de: 'Natrium ab 160 mmol/L ist ein üblicher Laboralarmwert, auch wenn das Defizit in Litern klein ist.',
				ar: 'الصوديوم 160 mmol/L فأكثر قيمة مخبرية حرجة شائعة، مهما صغر العوز باللترات.',
			},
			patient: {
				en: 'The salt level in the blood is dangerously high. Get medical help now.',
				de: 'Der Salzgehalt im Blut ist gefährlich hoch. Holen Sie sofort ärztliche Hilfe.',
				ar: 'ملح الدم مرتفع إلى حد خطير. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		estimate: {
			label: { en: 'Estimated deficit', de: 'Geschätztes Defizit', ar: 'العوز المقدّر' },
			physician: {
				en: 'This is the water missing at the time of the sample, without ongoing losses. It is not an amount to give; fluid and rate belong to your local hypernatraemia pathway.',
				de: 'So viel Wasser fehlt zum Zeitpunkt der Probe, ohne laufende Verluste. Es ist keine zu gebende Menge; Lösung und Tempo regelt Ihr lokaler Hypernatriämie-Standard.',
				ar: 'هذا هو الماء الناقص وقت أخذ العينة، دون الفقد المستمر. ليس كمية تُعطى، فنوع السائل وسرعته يحددهما البروتوكول المحلي لفرط الصوديوم.',
			},
			patient: {
				en: 'This estimates how much water the body lacks; it is not an amount to drink. High blood sodium needs a doctor’s advice today, and with drowsiness or confusion, get medical help now.',
				de: 'Der Wert schätzt, wie viel Wasser dem Körper fehlt; er ist keine Trinkmenge. Hohes Natrium braucht heute ärztlichen Rat, und bei Schläfrigkeit oder Verwirrtheit holen Sie sofort ärztliche Hilfe.',
				ar: 'يقدّر هذا الرقم ما ينقص الجسم من ماء، وليس كمية للشرب. يحتاج ارتفاع الصوديوم إلى مشورة طبيب اليوم، وعند النعاس أو التشوش اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
