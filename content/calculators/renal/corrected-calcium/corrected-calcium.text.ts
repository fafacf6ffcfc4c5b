import * as quantities from '@/content/quantities'

export const text = {
	name: {
		en: 'Calcium corrected for albumin',
		de: 'Albuminkorrigiertes Calcium',
		ar: 'الكالسيوم المصحح للألبومين',
	},
	shortName: { en: 'Corrected calcium', de: 'Korrigiertes Calcium', ar: 'الكالسيوم المصحح' },
	aliases: {
		en: ['adjusted calcium', 'corrected Ca', 'Payne formula'],
		de: ['korrigiertes Kalzium', 'Payne-Formel'],
		ar: ['تصحيح الكالسيوم', 'معادلة باين'],
	},
	keywords: {
		en: [
			'hypocalcaemia',
			'hypocalcemia',
			'hypercalcaemia',
			'hypercalcemia',
			'low albumin',
			'hypoalbuminemia',
			'parathyroid',
		],
		de: ['Hypokalzämie', 'Hyperkalzämie', 'Kalzium', 'Hypalbuminämie', 'Kalziummangel', 'Nebenschilddrüse'],
		ar: ['نقص كالسيوم الدم', 'فرط كالسيوم الدم', 'نقص الألبومين', 'ارتفاع الكالسيوم', 'الكلس', 'جارات الدرق'],
	},
	purpose: {
		en: 'Total calcium adjusted for an abnormal albumin',
		de: 'Gesamtcalcium, bereinigt um ein abweichendes Albumin',
		ar: 'الكالسيوم الكلي بعد تعديله بحسب الألبومين',
	},
	variant: {
		en: 'Simplified Payne formula, 0.8 mg/dL per g/dL',
		de: 'Vereinfachte Payne-Formel, 0.8 mg/dL je g/dL',
		ar: 'معادلة Payne المبسطة، 0.8 mg/dL لكل g/dL',
	},
	population: {
		en: 'Adults with an abnormal albumin whose ionised calcium is not available.',
		de: 'Erwachsene mit abweichendem Albumin, deren ionisiertes Calcium nicht vorliegt.',
		ar: 'البالغون ذوو الألبومين غير الطبيعي حين لا يتوفر الكالسيوم المتأين.',
	},
	pitfalls: [
		{
			en: 'Agreement with ionised calcium is poor in critical illness, kidney disease and marked hypoalbuminaemia.',
			de: 'Bei kritischer Erkrankung, Nierenkrankheit und ausgeprägter Hypalbuminämie stimmt der Wert schlecht mit dem ionisierten Calcium überein.',
			ar: 'التوافق مع الكالسيوم المتأين ضعيف في الحالات الحرجة وأمراض الكلى ونقص الألبومين الشديد.',
		},
		{
			en: 'The bands use 8.5 to 10.5 mg/dL (about 2.12 to 2.62 mmol/L); laboratories differ.',
			de: 'Die Bereiche verwenden 8.5 bis 10.5 mg/dL (etwa 2.12 bis 2.62 mmol/L); Labore weichen davon ab.',
			ar: 'تعتمد الفئات المجال من 8.5 إلى 10.5 mg/dL (نحو 2.12 إلى 2.62 mmol/L)، وتختلف المختبرات.',
		},
	],
	inputs: {
		calcium: {
			label: { en: 'Total calcium', de: 'Gesamtcalcium', ar: 'الكالسيوم الكلي' },
			hint: {
				en: 'Not ionised or already adjusted calcium',
				de: 'Kein ionisiertes oder bereits korrigiertes Calcium',
				ar: 'ليس الكالسيوم المتأين ولا المصحح مسبقًا',
			},
		},
		albumin: { label: quantities.albumin.name },
	},
	terms: {
		correction: { en: 'Correction for albumin', de: 'Korrektur für Albumin', ar: 'التصحيح بحسب الألبومين' },
	},
	alerts: {
		criticalCalcium: {
			physician: {
				en: 'Adjusted calcium below 1.9 mmol/L (7.6 mg/dL) or above 3.5 mmol/L (14 mg/dL) carries a risk of arrhythmia and is urgent in Society for Endocrinology guidance.',
				de: 'Korrigiertes Calcium unter 1.9 mmol/L (7.6 mg/dL) oder über 3.5 mmol/L (14 mg/dL) birgt ein Arrhythmierisiko und gilt nach der Society for Endocrinology als dringlich.',
				ar: 'الكالسيوم المصحح الأقل من 1.9 mmol/L (7.6 mg/dL) أو الأعلى من 3.5 mmol/L (14 mg/dL) يحمل خطر اضطراب النظم، وهو عاجل وفق إرشادات جمعية الغدد الصماء البريطانية.',
			},
			patient: {
				en: 'Calcium this far from the usual range can disturb the heartbeat. Get medical help now.',
				de: 'Ein so stark abweichendes Calcium kann den Herzschlag stören. Holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يخلّ الكالسيوم بنبض القلب حين يبتعد عن المعتاد بهذا القدر. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Below the usual range', de: 'Unter dem üblichen Bereich', ar: 'دون المجال المعتاد' },
			physician: {
				en: 'Calcium is low after allowing for protein binding. Ionised calcium, symptoms and the QT interval show its significance better than this estimate.',
				de: 'Das Calcium ist nach Berücksichtigung der Proteinbindung niedrig. Ionisiertes Calcium, Symptome und QT-Zeit zeigen die Bedeutung besser als diese Schätzung.',
				ar: 'الكالسيوم منخفض بعد احتساب الارتباط بالبروتين. يبيّن الكالسيوم المتأين والأعراض وفترة QT أهميته أفضل من هذا التقدير.',
			},
			patient: {
				en: 'The calcium in your blood appears low, so contact your doctor today. With cramps, tingling around the mouth or palpitations, get medical help now.',
				de: 'Das Calcium im Blut erscheint niedrig; melden Sie sich heute in Ihrer Arztpraxis. Bei Krämpfen, Kribbeln um den Mund oder Herzstolpern holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو كالسيوم دمك منخفضًا، فتواصل مع طبيبك اليوم. عند التشنجات أو التنميل حول الفم أو الخفقان، اطلب المساعدة الطبية الآن.',
			},
		},
		normal: {
			label: { en: 'Within the usual range', de: 'Im üblichen Bereich', ar: 'ضمن المجال المعتاد' },
			physician: {
				en: 'The adjusted value is within the common reference range. At a low albumin the formula tends to overcorrect and can hide a low ionised calcium.',
				de: 'Der korrigierte Wert liegt im gängigen Referenzbereich. Bei niedrigem Albumin korrigiert die Formel oft zu stark und kann ein niedriges ionisiertes Calcium verdecken.',
				ar: 'القيمة المصححة ضمن المجال المرجعي الشائع. تميل المعادلة عند نقص الألبومين إلى المبالغة في التصحيح وقد تخفي نقص الكالسيوم المتأين.',
			},
			patient: {
				en: 'Allowing for blood protein, your calcium appears to be in the usual range. It is an estimate, so mention cramps or tingling to your doctor.',
				de: 'Unter Berücksichtigung des Bluteiweißes scheint Ihr Calcium im üblichen Bereich zu liegen. Es ist eine Schätzung; sprechen Sie Krämpfe oder Kribbeln daher ärztlich an.',
				ar: 'بعد احتساب بروتين الدم يبدو الكالسيوم لديك ضمن المجال المعتاد. هذا تقدير، فأخبر طبيبك بأي تشنج أو تنميل.',
			},
		},
		high: {
			label: { en: 'Above the usual range', de: 'Über dem üblichen Bereich', ar: 'فوق المجال المعتاد' },
			physician: {
				en: 'The adjusted value is in the hypercalcaemic range. Its height, rate of rise and symptoms set the urgency under your local guideline.',
				de: 'Der korrigierte Wert liegt im hyperkalzämischen Bereich. Höhe, Anstiegstempo und Symptome bestimmen die Dringlichkeit nach Ihrer lokalen Leitlinie.',
				ar: 'القيمة المصححة في مجال فرط الكالسيوم. يحدد مقدارها وسرعة ارتفاعها والأعراض درجة الإلحاح وفق الإرشادات المحلية.',
			},
			patient: {
				en: 'The calcium in your blood appears high, which a doctor should hear about today. With confusion, drowsiness or repeated vomiting, get medical help now.',
				de: 'Das Calcium im Blut erscheint hoch, was Ihre Arztpraxis heute erfahren sollte. Bei Verwirrtheit, Schläfrigkeit oder wiederholtem Erbrechen holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو كالسيوم دمك مرتفعًا، وينبغي إبلاغ الطبيب اليوم. عند التشوش أو النعاس أو القيء المتكرر، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
