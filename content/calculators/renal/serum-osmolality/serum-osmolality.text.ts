import * as quantities from '@/content/quantities'

export const text = {
	name: {
		en: 'Serum osmolality and osmolal gap',
		de: 'Serumosmolalität und osmotische Lücke',
		ar: 'أسمولالية المصل والفجوة الأسمولية',
	},
	shortName: { en: 'Serum osmolality', de: 'Serumosmolalität', ar: 'أسمولالية المصل' },
	aliases: {
		en: ['osmolar gap', 'calculated osmolarity', 'plasma osmolality', 'Osm'],
		de: ['Osmolücke', 'Osmolarität'],
		ar: ['الأسمولية', 'أوزمولاليتي', 'الفجوة التناضحية'],
	},
	keywords: {
		en: [
			'toxic alcohol',
			'methanol',
			'ethylene glycol',
			'antifreeze poisoning',
			'hyponatraemia',
			'hyponatremia',
			'hyperosmolar state',
			'Smithline-Gardner',
		],
		de: [
			'toxische Alkohole',
			'Methanol',
			'Ethylenglykol',
			'Frostschutzmittel',
			'Hyponatriämie',
			'hyperosmolar',
		],
		ar: [
			'كحولات سامة',
			'تسمم بالميثانول',
			'إيثيلين غليكول',
			'مانع التجمد',
			'نقص صوديوم الدم',
			'فرط الأسمولية',
		],
	},
	purpose: {
		en: 'Calculated osmolality and its gap to the measured value',
		de: 'Berechnete Osmolalität und ihr Abstand zum Messwert',
		ar: 'الأسمولالية المحسوبة وفرقها عن القيمة المقيسة',
	},
	variant: {
		en: 'Smithline-Gardner formula; ethanol in mg/dL divided by 4.6',
		de: 'Smithline-Gardner-Formel; Ethanol in mg/dL geteilt durch 4.6',
		ar: 'معادلة Smithline-Gardner؛ الإيثانول بوحدة mg/dL مقسومًا على 4.6',
	},
	population: {
		en: 'People with a sodium disorder, marked hyperglycaemia or suspected toxic alcohol ingestion.',
		de: 'Personen mit Natriumstörung, ausgeprägter Hyperglykämie oder Verdacht auf Einnahme toxischer Alkohole.',
		ar: 'من لديهم اضطراب في الصوديوم أو فرط سكر شديد أو اشتباه بتناول كحول سام.',
	},
	pitfalls: [
		{
			en: 'A normal gap does not exclude a toxic alcohol, since the gap closes as the alcohol is metabolised.',
			de: 'Eine normale Lücke schließt toxische Alkohole nicht aus, da sie sich mit deren Abbau schließt.',
			ar: 'لا تنفي الفجوة الطبيعية الكحول السام، لأنها تضيق مع استقلابه.',
		},
		{
			en: 'Some laboratories divide ethanol by 3.7, which gives a smaller gap.',
			de: 'Manche Labore teilen Ethanol durch 3.7, was eine kleinere Lücke ergibt.',
			ar: 'تقسم بعض المختبرات الإيثانول على 3.7، فتنتج فجوة أصغر.',
		},
		{
			en: 'The range of 275 to 295 mOsm/kg and the gap limit of 10 are laboratory conventions.',
			de: 'Der Bereich von 275 bis 295 mOsm/kg und die Lückengrenze von 10 sind Laborkonventionen.',
			ar: 'المجال من 275 إلى 295 mOsm/kg وحد الفجوة 10 من الأعراف المخبرية.',
		},
	],
	inputs: {
		sodium: { label: quantities.sodium.name },
		glucose: { label: quantities.glucose.name },
		urea: {
			label: quantities.urea.name,
			hint: {
				en: 'Check whether the report gives urea or urea nitrogen (BUN)',
				de: 'Prüfen Sie, ob der Befund Harnstoff oder Harnstoff-Stickstoff (BUN) nennt',
				ar: 'تحقق هل يذكر التقرير اليوريا أم نتروجين اليوريا (BUN)',
			},
		},
		ethanol: {
			label: quantities.ethanol.name,
			hint: {
				en: 'Serum level, added to the calculated value',
				de: 'Serumspiegel, wird zum berechneten Wert addiert',
				ar: 'مستواه في المصل، ويُضاف إلى القيمة المحسوبة',
			},
		},
		measuredOsmolality: {
			label: { en: 'Measured osmolality', de: 'Gemessene Osmolalität', ar: 'الأسمولالية المقيسة' },
			hint: {
				en: 'For the gap: same sample, by freezing point',
				de: 'Für die Lücke: gleiche Probe, per Gefrierpunktmessung',
				ar: 'لحساب الفجوة: من العينة نفسها وبطريقة نقطة التجمد',
			},
		},
	},
	terms: { osmolalGap: { en: 'Osmolal gap', de: 'Osmotische Lücke', ar: 'الفجوة الأسمولية' } },
	alerts: {
		criticalSolute: {
			physician: {
				en: 'The entered sodium or glucose is at a level that laboratories commonly report as critical, whatever the sum.',
				de: 'Das eingegebene Natrium oder die Glukose liegt unabhängig von der Summe in einem Bereich, den Labore üblicherweise als kritisch melden.',
				ar: 'الصوديوم أو الغلوكوز المُدخل عند مستوى تعدّه المختبرات عادةً حرجًا، أيًا كان المجموع.',
			},
			patient: {
				en: 'The salt or the sugar in the blood is at a dangerous level. Get medical help now.',
				de: 'Der Salz- oder Zuckergehalt des Blutes liegt in einem gefährlichen Bereich. Holen Sie sofort ärztliche Hilfe.',
				ar: 'ملح الدم أو سكره عند مستوى خطير. اطلب المساعدة الطبية الآن.',
			},
		},
		raisedGap: {
			physician: {
				en: 'The gap exceeds 10 mOsm/kg. Methanol, glycols, mannitol, ketoacidosis or ethanol that was not entered can cause this; your poison centre can advise.',
				de: 'Die Lücke liegt über 10 mOsm/kg. Methanol, Glykole, Mannitol, Ketoazidose oder nicht eingegebenes Ethanol kommen infrage; Ihr Giftnotruf berät dazu.',
				ar: 'تتجاوز الفجوة 10 mOsm/kg. قد يسببها الميثانول أو الغليكولات أو المانيتول أو الحماض الكيتوني أو إيثانول لم يُدخل، ويمكن استشارة مركز السموم.',
			},
			patient: {
				en: 'The blood holds more dissolved substances than these tests explain, which can be a sign of poisoning. Get medical help now.',
				de: 'Das Blut enthält mehr gelöste Stoffe, als diese Werte erklären, was auf eine Vergiftung hinweisen kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'في الدم مواد ذائبة أكثر مما تفسّره هذه التحاليل، وقد يكون ذلك علامة تسمم. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low calculated value', de: 'Berechneter Wert niedrig', ar: 'القيمة المحسوبة منخفضة' },
			physician: {
				en: 'A calculated value below 275 mOsm/kg reflects a low sodium. Only the measured osmolality separates hypotonic hyponatraemia from pseudohyponatraemia.',
				de: 'Ein berechneter Wert unter 275 mOsm/kg spiegelt ein niedriges Natrium wider. Nur die gemessene Osmolalität trennt hypotone Hyponatriämie von Pseudohyponatriämie.',
				ar: 'تعكس القيمة المحسوبة الأقل من 275 mOsm/kg نقص الصوديوم. وحدها الأسمولالية المقيسة تفرّق نقص الصوديوم ناقص التوتر عن الكاذب.',
			},
			patient: {
				en: 'The blood appears more dilute than usual, so ask a doctor about it today. With a bad headache, confusion or a seizure, get medical help now.',
				de: 'Das Blut erscheint stärker verdünnt als üblich; holen Sie dazu heute ärztlichen Rat ein. Bei starkem Kopfschmerz, Verwirrtheit oder Krampfanfall holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو الدم أقل تركيزًا من المعتاد، فاسأل طبيبًا عن ذلك اليوم. عند الصداع الشديد أو التشوش أو التشنج، اطلب المساعدة الطبية الآن.',
			},
		},
		normal: {
			label: { en: 'Usual calculated value', de: 'Berechneter Wert normal', ar: 'القيمة المحسوبة معتادة' },
			physician: {
				en: 'The entered solutes add up to between 275 and 295 mOsm/kg. Unmeasured osmoles show only in the gap to a measured value.',
				de: 'Die eingegebenen Stoffe ergeben 275 bis 295 mOsm/kg. Ungemessene Osmole zeigen sich nur in der Lücke zu einem Messwert.',
				ar: 'مجموع الذوائب المُدخلة بين 275 و295 mOsm/kg. لا تظهر الأسمولات غير المقيسة إلا في الفرق عن قيمة مقيسة.',
			},
			patient: {
				en: 'Salt, sugar and urea add up to a usual concentration in the blood. The calculation alone cannot detect a poison.',
				de: 'Salz, Zucker und Harnstoff ergeben zusammen eine übliche Konzentration im Blut. Ein Gift kann die Rechnung allein nicht erkennen.',
				ar: 'يعطي الملح والسكر واليوريا معًا تركيزًا معتادًا في الدم. لا يكشف الحساب وحده وجود سم.',
			},
		},
		high: {
			label: { en: 'High calculated value', de: 'Berechneter Wert hoch', ar: 'القيمة المحسوبة مرتفعة' },
			physician: {
				en: 'The sum exceeds 295 mOsm/kg. Sodium and glucose draw water from cells, whereas urea and ethanol raise osmolality without raising tonicity.',
				de: 'Die Summe liegt über 295 mOsm/kg. Natrium und Glukose entziehen den Zellen Wasser, während Harnstoff und Ethanol die Osmolalität, nicht aber die Tonizität erhöhen.',
				ar: 'يتجاوز المجموع 295 mOsm/kg. يسحب الصوديوم والغلوكوز الماء من الخلايا، أما اليوريا والإيثانول فيرفعان الأسمولالية دون التوترية.',
			},
			patient: {
				en: 'The blood appears concentrated, as with lack of water or high blood sugar, and a doctor should review it today. If you are drowsy or confused, get medical help now.',
				de: 'Das Blut erscheint konzentriert, wie bei Wassermangel oder hohem Blutzucker, und das sollte heute ärztlich geprüft werden. Wenn Sie schläfrig oder verwirrt sind, holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو الدم مركّزًا، كما في نقص الماء أو ارتفاع السكر، وينبغي أن يراجعه طبيب اليوم. إن كنت نعسًا أو مشوشًا، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
