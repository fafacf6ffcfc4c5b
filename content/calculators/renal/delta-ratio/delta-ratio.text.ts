import { gapText } from '../anion-gap-formulas.text'

export const text = {
	name: { en: 'Delta ratio', de: 'Delta-Ratio', ar: 'نسبة دلتا' },
	aliases: {
		en: ['delta-delta', 'delta gap', 'gap-gap ratio'],
		de: ['Delta-Quotient', 'Delta-Lücke'],
		ar: ['دلتا دلتا', 'فجوة دلتا'],
	},
	keywords: {
		en: [
			'mixed acid-base disorder',
			'metabolic acidosis',
			'anion gap',
			'HAGMA',
			'NAGMA',
			'hyperchloremic acidosis',
		],
		de: [
			'gemischte Säure-Basen-Störung',
			'metabolische Azidose',
			'Anionenlücke',
			'hyperchlorämische Azidose',
			'Additionsazidose',
			'Bikarbonat',
		],
		ar: [
			'اضطراب حمضي قاعدي مختلط',
			'حماض استقلابي',
			'حماض أيضي',
			'الفجوة الأنيونية',
			'حماض مفرط الكلور',
			'بيكربونات',
		],
	},
	purpose: {
		en: 'A second metabolic disorder behind a high-gap acidosis',
		de: 'Zweite metabolische Störung bei Azidose mit großer Anionenlücke',
		ar: 'كشف اضطراب استقلابي ثانٍ مع الحماض مرتفع الفجوة',
	},
	variant: {
		en: 'Normal gap 12 and bicarbonate 24 mmol/L',
		de: 'Normale Lücke 12, normales Bikarbonat 24 mmol/L',
		ar: 'الفجوة الطبيعية 12 والبيكربونات 24 mmol/L',
	},
	population: {
		en: 'People with metabolic acidosis and a raised anion gap.',
		de: 'Personen mit metabolischer Azidose und vergrößerter Anionenlücke.',
		ar: 'المصابون بحماض استقلابي مع فجوة أنيونية مرتفعة.',
	},
	pitfalls: [
		{
			en: 'With bicarbonate near 24 mmol/L, a small measurement error changes the ratio greatly.',
			de: 'Bei Bikarbonat nahe 24 mmol/L verändert ein kleiner Messfehler den Quotienten stark.',
			ar: 'عندما تقارب البيكربونات 24 mmol/L يغيّر خطأ قياس صغير النسبة كثيرًا.',
		},
		{
			en: 'The bands are a teaching convention, and some sources start the pure high-gap range at 1.',
			de: 'Die Bereiche sind eine Lehrkonvention; manche Quellen lassen die reine Azidose mit großer Lücke erst bei 1 beginnen.',
			ar: 'الفئات عُرف تعليمي، وتبدأ بعض المراجع مجال الحماض مرتفع الفجوة الصرف من 1.',
		},
	],
	inputs: gapText.inputs,
	terms: gapText.terms,
	reasons: {
		gapNotRaised: {
			en: 'The anion gap is 12 mmol/L or less, so there is no rise to compare with bicarbonate.',
			de: 'Die Anionenlücke beträgt höchstens 12 mmol/L; es gibt also keinen Anstieg, der sich mit dem Bikarbonat vergleichen ließe.',
			ar: 'الفجوة الأنيونية 12 mmol/L فأقل، فلا يوجد ارتفاع يُقارن بالبيكربونات.',
		},
		bicarbonateNotLowered: {
			en: 'The ratio has no value at a bicarbonate of 24 mmol/L or more. The blood gas interpretation assesses such a gap by the corrected bicarbonate.',
			de: 'Ab einem Bikarbonat von 24 mmol/L ist der Quotient nicht definiert. Die Blutgasanalyse beurteilt eine solche Lücke anhand des korrigierten Bikarbonats.',
			ar: 'لا قيمة للنسبة عند بيكربونات 24 mmol/L فأكثر. تقيّم أداة تفسير غازات الدم هذه الفجوة بالبيكربونات المصححة.',
		},
	},
	alerts: {
		criticalBicarbonate: {
			physician: {
				en: 'The ratio does not grade severity, and many laboratories report a bicarbonate of 11 mmol/L or less as critical.',
				de: 'Der Quotient misst keinen Schweregrad, und viele Labore melden ein Bikarbonat von höchstens 11 mmol/L als kritisch.',
				ar: 'لا تقيس النسبة الشدة، وتعدّ مختبرات كثيرة البيكربونات 11 mmol/L فأقل قيمة حرجة.',
			},
			patient: {
				en: 'Whatever the pattern, the blood may be dangerously acidic. Get medical help now.',
				de: 'Unabhängig vom Muster kann das Blut gefährlich übersäuert sein. Holen Sie sofort ärztliche Hilfe.',
				ar: 'أيًا كان النمط، قد تكون حموضة الدم مرتفعة إلى حد خطير. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		normalGap: {
			label: {
				en: 'Mainly normal-gap acidosis',
				de: 'Vorwiegend normale Lücke',
				ar: 'حماض طبيعي الفجوة في معظمه',
			},
			physician: {
				en: 'The gap accounts for little of the fall in bicarbonate. This fits hyperchloraemic acidosis, as with diarrhoea, saline or renal tubular acidosis.',
				de: 'Die Lücke erklärt nur wenig vom Bikarbonatabfall. Das passt zu einer hyperchlorämischen Azidose, etwa bei Diarrhö, Kochsalzinfusion oder renal-tubulärer Azidose.',
				ar: 'لا تفسّر الفجوة إلا قليلًا من انخفاض البيكربونات. يتوافق ذلك مع حماض مفرط الكلور، كما في الإسهال أو تسريب المحلول الملحي أو الحماض الأنبوبي الكلوي.',
			},
			patient: {
				en: 'The blood seems short of what neutralises its acids, which can be lost through the gut or kidneys. Have a doctor review this today.',
				de: 'Dem Blut scheint der Stoff zu fehlen, der Säuren neutralisiert und über Darm oder Nieren verloren gehen kann. Lassen Sie diesen Mangel heute ärztlich einordnen.',
				ar: 'يبدو أن الدم تنقصه المادة التي تعادل الأحماض، وقد تُفقد عبر الأمعاء أو الكلى. اعرض هذا النقص على طبيب اليوم.',
			},
		},
		combined: {
			label: {
				en: 'High- and normal-gap acidosis',
				de: 'Azidose mit großer und normaler Lücke',
				ar: 'حماض مرتفع وطبيعي الفجوة',
			},
			physician: {
				en: 'Bicarbonate has fallen further than the gap has risen, which suggests both kinds of acidosis. Urinary loss of ketoacid anions and kidney failure can also give this ratio.',
				de: 'Das Bikarbonat ist stärker gefallen, als die Lücke gestiegen ist, was für Azidosen mit großer und normaler Lücke spricht. Auch renaler Ketonverlust und Nierenversagen können diesen Quotienten ergeben.',
				ar: 'انخفضت البيكربونات أكثر مما ارتفعت الفجوة، ما يوحي بنوعي الحماض معًا. قد يعطي فقد الكيتونات في البول والفشل الكلوي هذه النسبة أيضًا.',
			},
			patient: {
				en: 'Two things may be making the blood acidic at once: extra acid and a loss of what neutralises it. Get medical help now.',
				de: 'Zwei Dinge könnten das Blut zugleich übersäuern: zusätzliche Säure und ein Verlust des Stoffes, der sie neutralisiert. Holen Sie sofort ärztliche Hilfe.',
				ar: 'ربما يزيد أمران حموضة الدم معًا: حمض زائد وفقد لما يعادله. اطلب المساعدة الطبية الآن.',
			},
		},
		highGap: {
			label: {
				en: 'High-gap acidosis alone',
				de: 'Reine Azidose mit großer Lücke',
				ar: 'حماض مرتفع الفجوة وحده',
			},
			physician: {
				en: 'Gap and bicarbonate have moved in proportion, as in an uncomplicated high-gap acidosis. Ketoacidosis tends to the lower end of the range and lactic acidosis higher.',
				de: 'Lücke und Bikarbonat haben sich proportional verändert, wie bei einer reinen Azidose mit großer Lücke. Ketoazidosen liegen eher am unteren Ende, Laktatazidosen höher.',
				ar: 'تغيّرت الفجوة والبيكربونات بتناسب، كما في حماض مرتفع الفجوة غير مختلط. يميل الحماض الكيتوني إلى أدنى المجال واللبني إلى أعلى منه.',
			},
			patient: {
				en: 'The pattern fits a build-up of acid in the blood. Its cause can be serious, so get medical help now.',
				de: 'Das Muster passt zu einer Ansammlung von Säure im Blut. Die Ursache kann ernst sein; holen Sie daher sofort ärztliche Hilfe.',
				ar: 'يتوافق النمط مع تراكم حمض في الدم. قد يكون سببه خطيرًا، فاطلب المساعدة الطبية الآن.',
			},
		},
		withAlkalosis: {
			label: { en: 'Possible added alkalosis', de: 'Zusätzliche Alkalose möglich', ar: 'قلاء مرافق محتمل' },
			physician: {
				en: 'Bicarbonate is higher than the gap predicts. A coexisting metabolic alkalosis or compensated chronic hypercapnia would explain it.',
				de: 'Das Bikarbonat ist höher, als die Lücke erwarten lässt. Eine gleichzeitige metabolische Alkalose oder kompensierte chronische Hyperkapnie würde das erklären.',
				ar: 'البيكربونات أعلى مما تتوقعه الفجوة. يفسّر ذلك قلاء استقلابي مرافق أو فرط مزمن معاوَض في ثاني أكسيد الكربون.',
			},
			patient: {
				en: 'Extra acid may be partly hidden by a second change, for example after vomiting. Ask a doctor to look at all the values right away.',
				de: 'Zusätzliche Säure könnte durch eine zweite Veränderung teils verdeckt sein, etwa nach Erbrechen. Lassen Sie alle Werte umgehend ärztlich ansehen.',
				ar: 'قد يخفي تغيّر ثانٍ جزءًا من الحمض الزائد، كما بعد القيء. اطلب من طبيب مراجعة القيم كلها فورًا.',
			},
		},
	},
}
