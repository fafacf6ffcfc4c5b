import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'qSOFA', de: 'qSOFA', ar: 'مقياس qSOFA' },
	aliases: {
		en: ['quick SOFA', 'quick Sequential Organ Failure Assessment'],
		de: ['qSOFA-Score', 'Quick-SOFA'],
		ar: ['كيو سوفا', 'سوفا السريع'],
	},
	keywords: {
		en: [
			'sepsis',
			'Sepsis-3',
			'suspected infection',
			'blood poisoning',
			'septicaemia',
			'septicemia',
			'septic shock',
			'bacteraemia',
		],
		de: [
			'Sepsis',
			'Blutvergiftung',
			'Sepsis-3',
			'Infektionsverdacht',
			'septischer Schock',
			'schwere Infektion',
			'Bakteriämie',
		],
		ar: ['الإنتان', 'تسمم الدم', 'تعفن الدم', 'خمج الدم', 'صدمة إنتانية', 'عدوى شديدة'],
	},
	purpose: {
		en: 'Bedside risk of a poor outcome in suspected sepsis',
		de: 'Risiko eines ungünstigen Verlaufs bei Sepsisverdacht',
		ar: 'تقدير سريري لخطر سوء المآل عند الاشتباه بالإنتان',
	},
	variant: {
		en: 'Sepsis-3, Seymour 2016',
		de: 'Sepsis-3, Seymour 2016',
		ar: 'تعريف Sepsis-3، نسخة Seymour 2016',
	},
	population: {
		en: 'Adults with suspected infection outside intensive care.',
		de: 'Erwachsene mit Infektionsverdacht außerhalb der Intensivstation.',
		ar: 'البالغون المشتبه بإصابتهم بعدوى خارج العناية المركزة.',
	},
	pitfalls: [
		{
			en: 'Its sensitivity is low: Surviving Sepsis 2021 recommends against it as the only screening tool.',
			de: 'Die Sensitivität ist gering: Surviving Sepsis 2021 rät davon ab, allein damit zu screenen.',
			ar: 'حساسيته منخفضة، وتوصي حملة النجاة من الإنتان 2021 بعدم اعتماده أداة وحيدة للتحري.',
		},
		{
			en: 'It predicts outcome and does not define sepsis; bleeding or heart failure can score the same.',
			de: 'Er ist prognostisch und definiert keine Sepsis; Blutung oder Herzinsuffizienz können denselben Wert ergeben.',
			ar: 'يتنبأ بالمآل ولا يعرّف الإنتان، وقد يعطي النزف أو قصور القلب المجموع نفسه.',
		},
	],
	formNote: {
		en: 'For adults with suspected infection.',
		de: 'Für Erwachsene mit Infektionsverdacht.',
		ar: 'للبالغين المشتبه بإصابتهم بعدوى.',
	},
	inputs: {
		respiratoryRate22OrOver: {
			label: {
				en: 'Respiratory rate 22/min or more',
				de: 'Atemfrequenz ab 22/min',
				ar: 'معدل التنفس 22 في الدقيقة فأكثر',
			},
		},
		alteredMentalStatus: {
			...commonInputText.alteredMentalStatus,
			hint: {
				en: 'Glasgow Coma Scale below 15',
				de: 'Glasgow-Koma-Skala unter 15',
				ar: 'مقياس غلاسكو للغيبوبة أقل من 15',
			},
		},
		systolicBloodPressure100OrUnder: {
			label: {
				en: 'Systolic pressure 100 mmHg or less',
				de: 'Systolischer Blutdruck höchstens 100 mmHg',
				ar: 'الضغط الانقباضي 100 mmHg فأقل',
			},
		},
	},
	alerts: {
		singleCriterion: {
			physician: {
				en: 'One criterion is met. Hypotension, tachypnoea or altered mentation can signal organ dysfunction on its own.',
				de: 'Ein Kriterium ist erfüllt. Hypotonie, Tachypnoe oder eine Bewusstseinsveränderung kann schon allein eine Organdysfunktion anzeigen.',
				ar: 'تحقق معيار واحد. قد يدل انخفاض الضغط أو تسرع التنفس أو تبدّل الحالة الذهنية وحده على خلل في وظائف الأعضاء.',
			},
			patient: {
				en: 'Even one of these signs can be serious during an infection. If it is new and no clinician has assessed it, get medical help now.',
				de: 'Schon eines dieser Zeichen kann bei einer Infektion ernst sein. Wenn es neu ist und noch nicht untersucht wurde, holen Sie sofort ärztliche Hilfe.',
				ar: 'قد تكون علامة واحدة من هذه العلامات خطيرة أثناء العدوى. إذا كانت جديدة ولم يقيّمها طبيب فاطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		belowThreshold: {
			label: { en: 'Below the threshold', de: 'Unter dem Schwellenwert', ar: 'دون العتبة' },
			physician: {
				en: 'Hospital mortality was lower with 0 or 1 point, but many patients with sepsis score this low. Continued suspicion outweighs the total; your local sepsis screening applies.',
				de: 'Mit 0 oder 1 Punkt war die Krankenhausletalität geringer, doch viele Menschen mit Sepsis liegen so niedrig. Anhaltender Verdacht wiegt schwerer als die Summe; es gilt Ihr lokales Sepsis-Screening.',
				ar: 'كانت وفيات المستشفى أقل عند المجموع 0 أو 1، لكن كثيرًا من مرضى الإنتان لا يتجاوزونه. استمرار الاشتباه أهم من المجموع، والمرجع هو البروتوكول المحلي لتحري الإنتان.',
			},
			patient: {
				en: 'A low score does not mean that an infection is harmless. If you are confused, breathless, faint or quickly getting worse, get medical help now.',
				de: 'Ein niedriger Wert heißt nicht, dass eine Infektion harmlos ist. Bei Verwirrtheit, Atemnot, Kreislaufschwäche oder rascher Verschlechterung holen Sie sofort ärztliche Hilfe.',
				ar: 'النتيجة المنخفضة لا تعني أن العدوى بسيطة. عند التشوش أو ضيق النفس أو الدوار أو التدهور السريع، اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'With 2 or more points, death in hospital or a long intensive care stay was markedly more frequent in suspected infection. Follow your local sepsis pathway without delay.',
				de: 'Ab 2 Punkten waren Tod im Krankenhaus oder ein langer Intensivaufenthalt bei Infektionsverdacht deutlich häufiger. Folgen Sie unverzüglich Ihrem lokalen Sepsis-Standard.',
				ar: 'عند المجموع 2 فأكثر كانت الوفاة في المستشفى أو الإقامة الطويلة في العناية المركزة أكثر بوضوح لدى المشتبه بإصابتهم بعدوى. اتبع البروتوكول المحلي للإنتان دون تأخير.',
			},
			patient: {
				en: 'During an infection, these signs can mean that vital organs are in danger. Get medical help now.',
				de: 'Bei einer Infektion können diese Zeichen bedeuten, dass lebenswichtige Organe in Gefahr sind. Holen Sie sofort ärztliche Hilfe.',
				ar: 'قد تعني هذه العلامات أثناء العدوى أن أعضاء حيوية في خطر. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
