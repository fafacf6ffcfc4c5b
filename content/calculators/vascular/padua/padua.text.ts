import { commonInputText } from '../../common.text'
import { thrombosisLabels } from '../thrombosis.text'

export const text = {
	name: { en: 'Padua prediction score', de: 'Padua-Score', ar: 'مقياس بادوا التنبؤي' },
	aliases: {
		en: ['Padua', 'Padua score', 'PPS'],
		de: ['Padua', 'Padua Prediction Score'],
		ar: ['بادوا', 'بادوفا'],
	},
	keywords: {
		en: [
			'VTE risk',
			'thromboprophylaxis',
			'medical inpatient',
			'DVT prophylaxis',
			'venous thromboembolism',
			'blood clot prevention',
			'bed rest',
			'LMWH',
		],
		de: [
			'Thromboserisiko',
			'Thromboseprophylaxe',
			'internistische Patienten',
			'venöse Thromboembolie',
			'VTE',
			'Bettlägerigkeit',
			'NMH',
		],
		ar: [
			'خطر الجلطات',
			'الوقاية من الخثار',
			'مرضى الباطنية',
			'الانصمام الخثاري الوريدي',
			'الوقاية من الجلطات',
			'ملازمة الفراش',
		],
	},
	purpose: {
		en: 'Risk of venous thromboembolism in medical inpatients',
		de: 'Thromboembolierisiko internistischer Krankenhauspatienten',
		ar: 'خطر الانصمام الخثاري الوريدي لدى مرضى الباطنية المنوَّمين',
	},
	variant: {
		en: 'Barbar 2010, eleven items',
		de: 'Barbar 2010, elf Kriterien',
		ar: 'نسخة Barbar 2010 بأحد عشر بندًا',
	},
	population: {
		en: 'Adults admitted to a medical ward.',
		de: 'Erwachsene auf einer internistischen Station.',
		ar: 'البالغون المنوَّمون في أقسام الباطنية.',
	},
	pitfalls: [
		{
			en: 'It says nothing about bleeding risk, or about whether a clot is already present.',
			de: 'Über das Blutungsrisiko oder eine bereits bestehende Thrombose sagt der Score nichts aus.',
			ar: 'لا يدل على خطر النزف ولا على وجود خثرة قائمة.',
		},
		{
			en: 'It comes from one hospital, and pregnant patients were not included.',
			de: 'Er stammt aus einer einzigen Klinik; Schwangere waren nicht eingeschlossen.',
			ar: 'مصدره مستشفى واحد، ولم تشمل دراسته الحوامل.',
		},
	],
	formNote: {
		en: 'For medical inpatients. The Caprini score covers surgical admissions.',
		de: 'Für internistische Stationen. Für operative Aufnahmen gibt es den Caprini-Score.',
		ar: 'لمرضى الباطنية المنوَّمين. أما مرضى الجراحة فلهم مقياس كابريني.',
	},
	sections: {
		major: { en: 'Strong risk factors', de: 'Starke Risikofaktoren', ar: 'عوامل خطر قوية' },
		minor: { en: 'Further risk factors', de: 'Weitere Risikofaktoren', ar: 'عوامل خطر أخرى' },
	},
	inputs: {
		activeCancer: {
			label: thrombosisLabels.activeCancer,
			hint: {
				en: 'Local or distant metastases, or chemotherapy or radiotherapy within 6 months',
				de: 'Lokale oder Fernmetastasen oder Chemo- oder Strahlentherapie in den letzten 6 Monaten',
				ar: 'نقائل موضعية أو بعيدة، أو علاج كيميائي أو إشعاعي خلال 6 أشهر',
			},
		},
		previousDvtOrPe: {
			label: thrombosisLabels.previousDvtOrPe,
			hint: {
				en: 'Superficial vein thrombosis does not count',
				de: 'Oberflächliche Venenthrombosen zählen nicht',
				ar: 'لا يُحتسب خثار الأوردة السطحية',
			},
		},
		reducedMobility: {
			label: { en: 'Reduced mobility', de: 'Eingeschränkte Mobilität', ar: 'نقص الحركة' },
			hint: {
				en: 'In bed, apart from toilet visits, for 3 days or more, actual or expected',
				de: 'Bestehende oder erwartete Bettruhe für mindestens 3 Tage, Toilettengänge ausgenommen',
				ar: 'ملازمة فعلية أو متوقعة للفراش 3 أيام فأكثر، عدا الذهاب إلى الحمام',
			},
		},
		thrombophilia: {
			label: { en: 'Known thrombophilia', de: 'Bekannte Thrombophilie', ar: 'أهبة تخثر معروفة' },
			hint: {
				en: 'Antithrombin, protein C or protein S deficiency, factor V Leiden, prothrombin G20210A or antiphospholipid syndrome',
				de: 'Antithrombin-, Protein-C- oder Protein-S-Mangel, Faktor-V-Leiden, Prothrombin G20210A oder Antiphospholipidsyndrom',
				ar: 'عوز مضاد الثرومبين أو البروتين C أو S، أو العامل الخامس لايدن، أو طفرة البروثرومبين G20210A، أو متلازمة أضداد الفوسفوليبيد',
			},
		},
		recentTraumaOrSurgery: {
			label: {
				en: 'Trauma or surgery in the last month',
				de: 'Trauma oder Operation im letzten Monat',
				ar: 'رض أو جراحة خلال الشهر الأخير',
			},
		},
		age70OrOver: commonInputText.age70OrOver,
		heartOrRespiratoryFailure: {
			label: {
				en: 'Heart or respiratory failure',
				de: 'Herzinsuffizienz oder respiratorische Insuffizienz',
				ar: 'قصور قلبي أو تنفسي',
			},
		},
		acuteMyocardialInfarctionOrStroke: {
			label: {
				en: 'Acute myocardial infarction or ischaemic stroke',
				de: 'Akuter Myokardinfarkt oder ischämischer Schlaganfall',
				ar: 'احتشاء حاد في عضلة القلب أو سكتة دماغية إقفارية',
			},
		},
		acuteInfectionOrRheumatologicDisorder: {
			label: {
				en: 'Acute infection or rheumatic disease',
				de: 'Akute Infektion oder rheumatische Erkrankung',
				ar: 'عدوى حادة أو مرض روماتيزمي',
			},
		},
		bmi30OrOver: {
			label: { en: 'BMI 30 kg/m² or more', de: 'BMI ab 30 kg/m²', ar: 'مؤشر كتلة الجسم 30 kg/m² فأكثر' },
		},
		hormoneUse: {
			label: { en: 'Current hormone therapy', de: 'Laufende Hormontherapie', ar: 'علاج هرموني حالي' },
		},
	},
	bands: {
		low: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'Below 4 points, 0.3% of the cohort had symptomatic thromboembolism within 90 days. Mobility often changes during a stay; reassess as your local VTE policy sets out.',
				de: 'Unter 4 Punkten erlitten 0.3% der Kohorte binnen 90 Tagen eine symptomatische Thromboembolie. Die Mobilität ändert sich oft im Verlauf; bewerten Sie nach lokalem VTE-Standard neu.',
				ar: 'أصيب 0.3% ممن مجموعهم أقل من 4 بانصمام خثاري مصحوب بأعراض خلال 90 يومًا. كثيرًا ما تتغير الحركة أثناء الإقامة، فأعد التقييم وفق البروتوكول المحلي للخثار.',
			},
			patient: {
				en: 'Your chance of a blood clot from this hospital stay is small. Tell the ward staff at once about a swollen leg or sudden breathlessness.',
				de: 'Ihr Risiko für ein Blutgerinnsel durch diesen Klinikaufenthalt ist klein. Melden Sie ein geschwollenes Bein oder plötzliche Atemnot sofort auf der Station.',
				ar: 'احتمال إصابتك بجلطة بسبب هذه الإقامة في المستشفى صغير. أبلغ طاقم القسم فورًا عن تورم الساق أو ضيق التنفس المفاجئ.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'From 4 points, thromboembolism occurred within 90 days in 11.0% without prophylaxis and 2.2% with it, in an observational comparison. Your local VTE policy weighs this against bleeding risk.',
				de: 'Ab 4 Punkten traten in der Beobachtungsstudie binnen 90 Tagen Thromboembolien bei 11.0% ohne und 2.2% mit Prophylaxe auf. Ihr lokaler VTE-Standard wägt dies gegen das Blutungsrisiko ab.',
				ar: 'عند 4 نقاط فأكثر حدث الانصمام الخثاري خلال 90 يومًا لدى 11.0% دون وقاية و2.2% معها، في مقارنة رصدية. يوازن البروتوكول المحلي للخثار بين ذلك وخطر النزف.',
			},
			patient: {
				en: 'You are more likely than most patients to develop a blood clot during or after this stay. Ask your care team what this clot risk means for you.',
				de: 'Bei Ihnen ist ein Blutgerinnsel während oder nach diesem Aufenthalt wahrscheinlicher als bei den meisten. Fragen Sie Ihr Behandlungsteam, was dieses Thromboserisiko für Sie bedeutet.',
				ar: 'أنت أكثر عرضة من معظم المرضى لجلطة أثناء هذه الإقامة أو بعدها. اسأل فريقك الطبي عما يعنيه خطر الجلطات هذا لك.',
			},
		},
	},
}
