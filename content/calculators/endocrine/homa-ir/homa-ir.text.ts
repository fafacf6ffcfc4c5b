export const text = {
	name: { en: 'HOMA-IR', de: 'HOMA-IR', ar: 'مؤشر HOMA-IR' },
	aliases: {
		en: ['HOMA', 'homeostasis model assessment'],
		de: ['HOMA', 'HOMA-Index'],
		ar: ['HOMA', 'هوما', 'تحليل هوما'],
	},
	keywords: {
		en: [
			'insulin resistance',
			'fasting insulin',
			'insulin sensitivity',
			'metabolic syndrome',
			'prediabetes',
			'PCOS',
		],
		de: [
			'Insulinresistenz',
			'Nüchterninsulin',
			'Insulinsensitivität',
			'metabolisches Syndrom',
			'Prädiabetes',
			'PCOS',
		],
		ar: [
			'مقاومة الإنسولين',
			'إنسولين صائم',
			'حساسية الإنسولين',
			'متلازمة الأيض',
			'ما قبل السكري',
			'تكيس المبايض',
		],
	},
	purpose: {
		en: 'Insulin resistance from fasting glucose and insulin',
		de: 'Insulinresistenz aus Nüchternglukose und Nüchterninsulin',
		ar: 'تقدير مقاومة الإنسولين من الغلوكوز والإنسولين الصياميين',
	},
	variant: {
		en: 'Matthews 1985, linear approximation',
		de: 'Matthews 1985, lineare Näherung',
		ar: 'التقريب الخطي، Matthews 1985',
	},
	population: {
		en: 'People in a stable fasting state who do not inject insulin.',
		de: 'Nüchterne, stoffwechselstabile Personen ohne Insulintherapie.',
		ar: 'الصائمون في حالة استقلابية مستقرة ممن لا يحقنون الإنسولين.',
	},
	pitfalls: [
		{
			en: 'Insulin is converted at 6 pmol/L per µIU/mL. Laboratories that use 6.945 report a lower index for the same value in pmol/L.',
			de: 'Insulin wird mit 6 pmol/L je µIU/mL umgerechnet. Labore, die 6.945 verwenden, nennen beim selben Wert in pmol/L einen niedrigeren Index.',
			ar: 'يُحوَّل الإنسولين بمعامل 6 pmol/L لكل µIU/mL. المختبرات التي تستخدم 6.945 تعطي مؤشرًا أدنى للقيمة نفسها بوحدة pmol/L.',
		},
		{
			en: 'HOMA2 is a different model, and its values are not interchangeable with these.',
			de: 'HOMA2 ist ein anderes Modell, dessen Werte mit diesen nicht austauschbar sind.',
			ar: 'HOMA2 نموذج مختلف، ولا تحل قيمه محل هذه القيم.',
		},
		{
			en: 'When beta cells fail, low insulin can hide resistance.',
			de: 'Bei Betazellversagen kann niedriges Insulin eine Resistenz verdecken.',
			ar: 'عند قصور خلايا بيتا قد يخفي انخفاض الإنسولين وجود المقاومة.',
		},
	],
	formNote: {
		en: 'Take both values from one fasting sample. Not valid with injected insulin.',
		de: 'Beide Werte müssen aus derselben Nüchternprobe stammen. Unter Insulintherapie nicht gültig.',
		ar: 'خذ القيمتين من عينة صيامية واحدة. لا يصلح مع حقن الإنسولين.',
	},
	inputs: {
		glucose: { label: { en: 'Fasting glucose', de: 'Nüchternglukose', ar: 'الغلوكوز الصيامي' } },
		insulin: {
			label: { en: 'Fasting insulin', de: 'Nüchterninsulin', ar: 'الإنسولين الصيامي' },
			hint: {
				en: 'µIU/mL is the same as mU/L',
				de: 'µIU/mL entspricht mU/L',
				ar: 'الوحدة µIU/mL تساوي mU/L',
			},
		},
		insulinTherapy: {
			label: {
				en: 'Insulin by injection or pump',
				de: 'Insulin per Injektion oder Pumpe',
				ar: 'إنسولين بالحقن أو بالمضخة',
			},
		},
	},
	terms: {
		product: { en: 'Insulin times glucose', de: 'Insulin mal Glukose', ar: 'الإنسولين مضروبًا في الغلوكوز' },
		normalization: {
			en: 'Relative to the model’s normal product',
			de: 'Bezogen auf das Normalprodukt des Modells',
			ar: 'منسوبًا إلى الناتج الطبيعي في النموذج',
		},
	},
	reasons: {
		injectedInsulin: {
			en: 'The model relies on the body’s own insulin secretion, so it gives no valid index with injected insulin.',
			de: 'Das Modell beruht auf der körpereigenen Insulinsekretion und liefert unter gespritztem Insulin keinen gültigen Index.',
			ar: 'يعتمد النموذج على إفراز الجسم الذاتي للإنسولين، فلا يعطي مؤشرًا صالحًا مع الإنسولين المحقون.',
		},
	},
	alerts: {
		lowGlucose: {
			physician: {
				en: 'Glucose is below 3.0 mmol/L (54 mg/dL). Hypoglycaemia is not the steady state that the model assumes, so the index is unreliable.',
				de: 'Die Glukose liegt unter 3.0 mmol/L (54 mg/dL). Bei Hypoglykämie fehlt das vom Modell vorausgesetzte Gleichgewicht; der Index ist daher unzuverlässig.',
				ar: 'الغلوكوز أقل من 3.0 mmol/L (54 mg/dL). نقص سكر الدم ليس الحالة المستقرة التي يفترضها النموذج، فالمؤشر غير موثوق.',
			},
			patient: {
				en: 'This blood sugar is very low, so tell your doctor today. If you are shaky, sweaty or confused, get medical help now.',
				de: 'Dieser Blutzucker ist sehr niedrig; informieren Sie noch heute Ihre Praxis. Bei Zittern, Schwitzen oder Verwirrtheit holen Sie sofort ärztliche Hilfe.',
				ar: 'سكر الدم هذا منخفض جدًا، فأخبر طبيبك اليوم. إذا أصابك رجفان أو تعرق أو تشوش، اطلب المساعدة الطبية الآن.',
			},
		},
		highGlucose: {
			physician: {
				en: 'Fasting glucose is 7.0 mmol/L (126 mg/dL) or more, which is abnormal at any index. A low index can then reflect insulin deficiency.',
				de: 'Die Nüchternglukose beträgt mindestens 7.0 mmol/L (126 mg/dL) und ist damit bei jedem Index auffällig. Ein niedriger Index kann dann einen Insulinmangel widerspiegeln.',
				ar: 'الغلوكوز الصيامي 7.0 mmol/L (126 mg/dL) فأكثر، وهذا غير طبيعي أيًا كان المؤشر. قد يعكس انخفاض المؤشر حينها عوز الإنسولين.',
			},
			patient: {
				en: 'This fasting blood sugar is too high, even if the index is low, so contact your doctor soon. If you are very thirsty, vomiting or drowsy, get medical help now.',
				de: 'Dieser Nüchternblutzucker ist auch bei niedrigem Index zu hoch; wenden Sie sich bald an Ihre Praxis. Bei starkem Durst, Erbrechen oder Schläfrigkeit holen Sie sofort ärztliche Hilfe.',
				ar: 'سكر الدم الصيامي هذا مرتفع حتى لو كان المؤشر منخفضًا، فتواصل مع طبيبك قريبًا. إذا أصابك عطش شديد أو قيء أو نعاس، اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		index: {
			label: {
				en: 'Insulin resistance index',
				de: 'Index der Insulinresistenz',
				ar: 'مؤشر مقاومة الإنسولين',
			},
			physician: {
				en: 'The model sets healthy young adults at about 1, and higher values indicate more resistance. There is no universal cut-off, so use the one for your local assay and population.',
				de: 'Das Modell setzt gesunde junge Erwachsene bei etwa 1 an; höhere Werte zeigen mehr Resistenz. Einen allgemeinen Grenzwert gibt es nicht, maßgeblich ist der für Ihren Assay und Ihre Population.',
				ar: 'يضع النموذج الشباب الأصحاء عند نحو 1، وتدل القيم الأعلى على مقاومة أكبر. لا يوجد حد فاصل عام، فاعتمد الحد الخاص بمقايسة مختبرك ومجتمعك.',
			},
			patient: {
				en: 'The higher this number, the more insulin your body needs to keep blood sugar steady. Limits differ between laboratories, so ask your doctor how yours compares.',
				de: 'Je höher diese Zahl, desto mehr Insulin braucht Ihr Körper für einen stabilen Blutzucker. Die Grenzen unterscheiden sich je nach Labor; lassen Sie Ihren Wert daher ärztlich einordnen.',
				ar: 'كلما ارتفع هذا الرقم احتاج جسمك إلى إنسولين أكثر لضبط سكر الدم. تختلف الحدود بين المختبرات، فاسأل طبيبك عن موقع نتيجتك منها.',
			},
		},
	},
}
