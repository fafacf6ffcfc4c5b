import { gapText } from '../anion-gap-formulas.text'

export const text = {
	name: { en: 'Anion gap', de: 'Anionenlücke', ar: 'الفجوة الأنيونية' },
	aliases: {
		en: ['AG', 'serum anion gap', 'albumin-corrected anion gap'],
		de: ['korrigierte Anionenlücke'],
		ar: ['فجوة الصواعد', 'فجوة الأنيونات', 'أنيون غاب'],
	},
	keywords: {
		en: [
			'metabolic acidosis',
			'ketoacidosis',
			'DKA',
			'lactic acidosis',
			'HAGMA',
			'electrolytes',
			'acid-base',
			'Figge correction',
		],
		de: [
			'metabolische Azidose',
			'Ketoazidose',
			'Laktatazidose',
			'Elektrolyte',
			'Säure-Basen-Haushalt',
			'Übersäuerung',
		],
		ar: ['حماض استقلابي', 'حماض أيضي', 'حماض كيتوني', 'حماض لبني', 'شوارد', 'حموضة الدم', 'أملاح الدم'],
	},
	purpose: {
		en: 'Unmeasured anions in serum, with optional albumin correction',
		de: 'Ungemessene Anionen im Serum, wahlweise albuminkorrigiert',
		ar: 'الأنيونات غير المقيسة في المصل، مع تصحيح اختياري للألبومين',
	},
	variant: {
		en: 'Without potassium; Figge correction to albumin 40 g/L',
		de: 'Ohne Kalium; Figge-Korrektur auf Albumin 40 g/L',
		ar: 'دون البوتاسيوم؛ تصحيح Figge إلى ألبومين 40 g/L',
	},
	population: {
		en: 'People with a suspected acid–base disorder whose electrolytes come from one sample.',
		de: 'Personen mit Verdacht auf eine Säure-Basen-Störung, deren Elektrolyte aus einer Probe stammen.',
		ar: 'من يُشتبه لديهم باضطراب حمضي قاعدي وقيست كهارلهم من عينة واحدة.',
	},
	pitfalls: [
		{
			en: 'The bands follow the textbook ranges of 8 to 12 and 8 to 16 mmol/L. Many analysers read lower, so your laboratory’s range comes first.',
			de: 'Die Bereiche folgen den Lehrbuchwerten 8 bis 12 und 8 bis 16 mmol/L. Viele Geräte messen niedriger, daher hat der Bereich Ihres Labors Vorrang.',
			ar: 'تتبع الفئات المجالين الواردين في المراجع، من 8 إلى 12 ومن 8 إلى 16 mmol/L. تعطي أجهزة كثيرة قيمًا أدنى، فالأولوية لمجال مختبرك.',
		},
		{
			en: 'Without the correction, low albumin can hide a raised gap.',
			de: 'Ohne Korrektur kann niedriges Albumin eine vergrößerte Lücke verdecken.',
			ar: 'قد يخفي نقص الألبومين فجوة مرتفعة إن لم تُصحَّح.',
		},
	],
	inputs: gapText.inputs,
	terms: gapText.terms,
	alerts: {
		criticalBicarbonate: {
			physician: {
				en: 'A bicarbonate of 11 mmol/L or less is a common laboratory critical value, whatever the gap.',
				de: 'Ein Bikarbonat von höchstens 11 mmol/L ist ein üblicher Laboralarmwert, unabhängig von der Lücke.',
				ar: 'البيكربونات 11 mmol/L فأقل قيمة مخبرية حرجة شائعة، أيًا كانت الفجوة.',
			},
			patient: {
				en: 'The blood has dangerously little of the substance that neutralises acid. Get medical help now.',
				de: 'Das Blut hat gefährlich wenig von dem Stoff, der Säure neutralisiert. Holen Sie sofort ärztliche Hilfe.',
				ar: 'في الدم نقص خطير في المادة التي تعادل الحمض. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		low: {
			label: {
				en: 'Below the classic range',
				de: 'Unter dem klassischen Bereich',
				ar: 'دون المجال التقليدي',
			},
			physician: {
				en: 'A gap a little below 8 is normal on many analysers. Very low or negative values occur with measurement error, low albumin, paraproteins, lithium or bromide.',
				de: 'Eine Lücke etwas unter 8 ist an vielen Geräten normal. Sehr niedrige oder negative Werte kommen bei Messfehlern, Hypalbuminämie, Paraproteinen, Lithium oder Bromid vor.',
				ar: 'الفجوة الأقل قليلًا من 8 طبيعية في أجهزة كثيرة. تُشاهد القيم المتدنية جدًا أو السالبة مع خطأ القياس أو نقص الألبومين أو البروتينات الشاذة أو الليثيوم أو البروميد.',
			},
			patient: {
				en: 'The difference between these blood salts is small, which often reflects the laboratory’s method or low blood protein. Ask your doctor whether it matters in your case.',
				de: 'Der Abstand zwischen diesen Blutsalzen ist klein, was oft an der Labormethode oder an wenig Bluteiweiß liegt. Fragen Sie in Ihrer Arztpraxis, ob das bei Ihnen eine Rolle spielt.',
				ar: 'الفرق بين أملاح الدم هذه صغير، وكثيرًا ما يعود ذلك إلى طريقة المختبر أو نقص بروتين الدم. اسأل طبيبك إن كان لذلك أهمية في حالتك.',
			},
		},
		normal: {
			label: { en: 'Not raised', de: 'Nicht vergrößert', ar: 'غير مرتفعة' },
			physician: {
				en: 'No excess of unmeasured anions is apparent. Hyperchloraemic acidosis and a modest rise in lactate both fit a gap in this range.',
				de: 'Ein Überschuss ungemessener Anionen ist nicht erkennbar. Hyperchlorämische Azidose und ein mäßiger Laktatanstieg sind mit dieser Lücke vereinbar.',
				ar: 'لا يظهر فائض من الأنيونات غير المقيسة. يتوافق هذا المجال مع الحماض مفرط الكلور ومع ارتفاع معتدل في اللاكتات.',
			},
			patient: {
				en: 'These blood salts show no sign of hidden acids. Some problems of acid balance leave this number unchanged.',
				de: 'Diese Blutsalze geben keinen Hinweis auf verborgene Säuren. Manche Störungen des Säurehaushalts verändern diese Zahl nicht.',
				ar: 'لا تُظهر أملاح الدم هذه علامة على أحماض خفية. بعض اضطرابات توازن الأحماض لا تغيّر هذا الرقم.',
			},
		},
		borderline: {
			label: { en: 'Borderline', de: 'Grenzwertig', ar: 'حدّية' },
			physician: {
				en: 'This gap is raised by an upper limit of 12, but not by one of 16. The laboratory’s range and the patient’s earlier gaps decide.',
				de: 'Bei einer Obergrenze von 12 ist diese Lücke vergrößert, bei 16 nicht. Entscheidend sind der Laborbereich und frühere Werte der Person.',
				ar: 'هذه الفجوة مرتفعة إذا كان الحد الأعلى 12، لا إذا كان 16. يحسم الأمر مجال المختبر وقيم المريض السابقة.',
			},
			patient: {
				en: 'Some laboratories call this difference between blood salts normal, others slightly high. Your doctor can compare it with the range on your report.',
				de: 'Manche Labore nennen diesen Abstand der Blutsalze normal, andere leicht erhöht. Ihre Arztpraxis kann ihn mit dem Bereich auf Ihrem Befund vergleichen.',
				ar: 'تعدّ بعض المختبرات هذا الفرق بين أملاح الدم طبيعيًا وتعدّه أخرى مرتفعًا قليلًا. يستطيع طبيبك مقارنته بالمجال المذكور في تقريرك.',
			},
		},
		high: {
			label: { en: 'Raised', de: 'Vergrößert', ar: 'مرتفعة' },
			physician: {
				en: 'Unmeasured anions are in excess, as with lactate, ketones, uraemia, salicylate or toxic alcohols. The delta ratio tests for a second metabolic process.',
				de: 'Ungemessene Anionen sind vermehrt, etwa durch Laktat, Ketone, Urämie, Salicylat oder toxische Alkohole. Die Delta-Ratio prüft auf eine zweite metabolische Störung.',
				ar: 'يوجد فائض من الأنيونات غير المقيسة، كما مع اللاكتات أو الكيتونات أو اليوريمية أو الساليسيلات أو الكحولات السامة. تكشف نسبة دلتا اضطرابًا استقلابيًا ثانيًا.',
			},
			patient: {
				en: 'Acids may be building up in the blood, and a doctor should see this today. If you are vomiting, drowsy or breathing fast, get medical help now.',
				de: 'Im Blut sammeln sich möglicherweise Säuren an, was heute ärztlich beurteilt werden sollte. Bei Erbrechen, Schläfrigkeit oder schneller Atmung holen Sie sofort ärztliche Hilfe.',
				ar: 'ربما تتراكم أحماض في الدم، وينبغي أن يرى طبيب ذلك اليوم. عند القيء أو النعاس أو تسارع التنفس، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
