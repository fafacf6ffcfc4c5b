import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: {
		en: 'Sodium corrected for glucose',
		de: 'Glukosekorrigiertes Natrium',
		ar: 'الصوديوم المصحح للغلوكوز',
	},
	shortName: { en: 'Corrected sodium', de: 'Korrigiertes Natrium', ar: 'الصوديوم المصحح' },
	aliases: {
		en: ['corrected Na', 'Katz formula', 'Hillier formula'],
		de: ['Natriumkorrektur bei Hyperglykämie'],
		ar: ['تصحيح الصوديوم', 'كاتز', 'هيلير'],
	},
	keywords: {
		en: [
			'hyperglycaemia',
			'hyperglycemia',
			'hyponatraemia',
			'hyponatremia',
			'DKA',
			'HHS',
			'high blood sugar',
			'low sodium',
			'pseudohyponatremia',
		],
		de: [
			'Hyperglykämie',
			'Hyponatriämie',
			'Ketoazidose',
			'hyperosmolares Koma',
			'hoher Blutzucker',
			'Natriummangel',
			'Pseudohyponatriämie',
		],
		ar: [
			'فرط سكر الدم',
			'نقص صوديوم الدم',
			'حماض كيتوني سكري',
			'حالة فرط الأسمولية',
			'ارتفاع السكر',
			'نقص الأملاح',
		],
	},
	purpose: {
		en: 'Sodium without the diluting effect of high glucose',
		de: 'Natrium ohne den Verdünnungseffekt hoher Glukose',
		ar: 'الصوديوم بعد استبعاد أثر التخفيف الناتج عن ارتفاع الغلوكوز',
	},
	variant: {
		en: 'Katz 1973 or Hillier 1999, as selected',
		de: 'Katz 1973 oder Hillier 1999, je nach Auswahl',
		ar: 'معادلة Katz 1973 أو Hillier 1999 بحسب الاختيار',
	},
	population: {
		en: 'People with hyperglycaemia, such as in ketoacidosis or a hyperosmolar state.',
		de: 'Personen mit Hyperglykämie, etwa bei Ketoazidose oder hyperosmolarer Entgleisung.',
		ar: 'المصابون بفرط سكر الدم، كما في الحماض الكيتوني أو حالة فرط الأسمولية.',
	},
	pitfalls: [
		{
			en: 'The anion gap and osmolality use the measured sodium, not this value.',
			de: 'Anionenlücke und Osmolalität verwenden das gemessene Natrium, nicht diesen Wert.',
			ar: 'تُحسب الفجوة الأنيونية والأسمولالية بالصوديوم المقيس لا بهذه القيمة.',
		},
		{
			en: 'It does not correct pseudohyponatraemia caused by lipids or proteins.',
			de: 'Eine Pseudohyponatriämie durch Lipide oder Proteine wird nicht korrigiert.',
			ar: 'لا يصحّح نقص الصوديوم الكاذب الناتج عن الشحوم أو البروتينات.',
		},
		{
			en: 'The bands use the usual laboratory range of 135 to 145 mmol/L, which is not from the cited papers.',
			de: 'Die Bereiche folgen dem üblichen Laborbereich von 135 bis 145 mmol/L, der nicht aus den zitierten Arbeiten stammt.',
			ar: 'تعتمد الفئات المجال المخبري المعتاد من 135 إلى 145 mmol/L، وهو ليس من الدراستين المذكورتين.',
		},
	],
	inputs: {
		sodium: { label: { en: 'Measured sodium', de: 'Gemessenes Natrium', ar: 'الصوديوم المقيس' } },
		glucose: { label: quantities.glucose.name },
		formula: {
			...commonInputText.formula,
			hint: {
				en: 'Sodium added per 100 mg/dL (5.6 mmol/L) of excess glucose',
				de: 'Natriumzuschlag je 100 mg/dL (5.6 mmol/L) Glukoseüberschuss',
				ar: 'الصوديوم المضاف لكل 100 mg/dL (5.6 mmol/L) من الغلوكوز الزائد',
			},
			options: {
				katz: { label: { en: 'Katz (1.6)', de: 'Katz (1.6)', ar: 'كاتز (1.6)' } },
				hillier: { label: { en: 'Hillier (2.4)', de: 'Hillier (2.4)', ar: 'هيلير (2.4)' } },
			},
		},
	},
	terms: { correction: { en: 'Added for glucose', de: 'Zuschlag für Glukose', ar: 'المضاف بسبب الغلوكوز' } },
	reasons: {
		noHyperglycemia: {
			en: 'Glucose below 100 mg/dL (5.6 mmol/L) does not dilute sodium. The measured value stands.',
			de: 'Glukose unter 100 mg/dL (5.6 mmol/L) verdünnt das Natrium nicht. Es gilt der gemessene Wert.',
			ar: 'الغلوكوز الأقل من 100 mg/dL (5.6 mmol/L) لا يخفّف تركيز الصوديوم. تبقى القيمة المقيسة هي المعتمدة.',
		},
	},
	alerts: {
		criticalSodium: {
			physician: {
				en: 'The corrected sodium reaches a common laboratory critical limit: 120 mmol/L or less, or 160 or more.',
				de: 'Das korrigierte Natrium erreicht eine übliche Laboralarmgrenze: höchstens 120 mmol/L oder mindestens 160.',
				ar: 'يبلغ الصوديوم المصحح حدًا مخبريًا حرجًا شائعًا: 120 mmol/L فأقل، أو 160 فأكثر.',
			},
			patient: {
				en: 'Even allowing for sugar, the blood’s salt level is dangerously far from normal. Get medical help now.',
				de: 'Auch unter Berücksichtigung des Zuckers weicht der Salzgehalt des Blutes gefährlich vom Normalen ab. Holen Sie sofort ärztliche Hilfe.',
				ar: 'حتى بعد احتساب السكر، يبتعد ملح الدم عن الطبيعي إلى حد خطير. اطلب المساعدة الطبية الآن.',
			},
		},
		criticalGlucose: {
			physician: {
				en: 'Glucose of 22.2 mmol/L (400 mg/dL) or more is a common laboratory critical value at any sodium.',
				de: 'Glukose ab 22.2 mmol/L (400 mg/dL) ist bei jedem Natrium ein üblicher Laboralarmwert.',
				ar: 'الغلوكوز 22.2 mmol/L (400 mg/dL) فأكثر قيمة مخبرية حرجة شائعة أيًا كان الصوديوم.',
			},
			patient: {
				en: 'The blood sugar is dangerously high. Get medical help now.',
				de: 'Der Blutzucker ist gefährlich hoch. Holen Sie sofort ärztliche Hilfe.',
				ar: 'سكر الدم مرتفع إلى حد خطير. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low after correction', de: 'Nach Korrektur erniedrigt', ar: 'منخفض بعد التصحيح' },
			physician: {
				en: 'Sodium would stay below 135 mmol/L at a normal glucose. The water shift from hyperglycaemia does not fully explain the hyponatraemia.',
				de: 'Das Natrium bliebe auch bei normaler Glukose unter 135 mmol/L. Die Wasserverschiebung durch Hyperglykämie erklärt die Hyponatriämie nicht vollständig.',
				ar: 'سيبقى الصوديوم أقل من 135 mmol/L عند غلوكوز طبيعي. لا يفسّر انزياح الماء بفرط السكر نقص الصوديوم كاملًا.',
			},
			patient: {
				en: 'The salt level in the blood is low even allowing for blood sugar, so speak to a doctor today. With confusion, vomiting or a seizure, get medical help now.',
				de: 'Der Salzgehalt im Blut ist auch unter Berücksichtigung des Zuckers niedrig; holen Sie heute ärztlichen Rat. Bei Verwirrtheit, Erbrechen oder Krampfanfall holen Sie sofort ärztliche Hilfe.',
				ar: 'ملح الدم منخفض حتى بعد احتساب السكر، فتحدّث إلى طبيب اليوم. عند التشوش أو القيء أو التشنج، اطلب المساعدة الطبية الآن.',
			},
		},
		normal: {
			label: { en: 'Normal after correction', de: 'Nach Korrektur normal', ar: 'طبيعي بعد التصحيح' },
			physician: {
				en: 'At a normal glucose, sodium would lie within 135 to 145 mmol/L. This says nothing about volume status or the severity of the hyperglycaemia.',
				de: 'Bei normaler Glukose läge das Natrium zwischen 135 und 145 mmol/L. Über Volumenstatus und Schwere der Hyperglykämie sagt das nichts.',
				ar: 'سيقع الصوديوم بين 135 و145 mmol/L عند غلوكوز طبيعي. لا يدل ذلك على حالة السوائل ولا على شدة فرط السكر.',
			},
			patient: {
				en: 'Allowing for blood sugar, the salt level is in the usual range. Very high blood sugar is itself urgent, whatever this number shows.',
				de: 'Unter Berücksichtigung des Blutzuckers liegt der Salzgehalt im üblichen Bereich. Ein sehr hoher Blutzucker ist unabhängig von dieser Zahl dringlich.',
				ar: 'بعد احتساب سكر الدم يقع الملح ضمن المجال المعتاد. الارتفاع الشديد في السكر أمر عاجل بذاته مهما كان هذا الرقم.',
			},
		},
		high: {
			label: { en: 'High after correction', de: 'Nach Korrektur erhöht', ar: 'مرتفع بعد التصحيح' },
			physician: {
				en: 'Sodium would exceed 145 mmol/L once glucose normalises. That points to a water deficit, as after osmotic diuresis.',
				de: 'Nach Normalisierung der Glukose läge das Natrium über 145 mmol/L. Das weist auf ein Wasserdefizit hin, etwa nach osmotischer Diurese.',
				ar: 'سيتجاوز الصوديوم 145 mmol/L عند عودة الغلوكوز إلى طبيعته. يشير ذلك إلى عوز ماء، كما بعد الإدرار التناضحي.',
			},
			patient: {
				en: 'The body may have lost a lot of water, which is dangerous together with high blood sugar. Get medical help now.',
				de: 'Der Körper hat möglicherweise viel Wasser verloren, was zusammen mit hohem Blutzucker gefährlich ist. Holen Sie sofort ärztliche Hilfe.',
				ar: 'ربما فقد الجسم ماءً كثيرًا، وهذا خطير مع ارتفاع سكر الدم. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
