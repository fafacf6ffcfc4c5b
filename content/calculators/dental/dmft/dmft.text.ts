export const text = {
	name: { en: 'DMFT index', de: 'DMFT-Index', ar: 'مؤشر DMFT' },
	aliases: {
		en: ['DMFT', 'DMF', 'decayed, missing and filled teeth'],
		de: ['DMFT', 'DMF-T', 'Kariesindex'],
		ar: ['مؤشر الأسنان المنخورة والمفقودة والمحشوة', 'دي إم إف تي'],
	},
	keywords: {
		en: [
			'dental caries',
			'tooth decay',
			'caries experience',
			'cavities',
			'fillings',
			'missing teeth',
			'oral health survey',
		],
		de: [
			'Karies',
			'Karieserfahrung',
			'kariöse Zähne',
			'Füllungen',
			'fehlende Zähne',
			'Mundgesundheit',
			'Reihenuntersuchung',
		],
		ar: ['تسوس الأسنان', 'نخر الأسنان', 'حشوات', 'أسنان مفقودة', 'صحة الفم', 'مؤشر التسوس'],
	},
	purpose: {
		en: 'Lifetime caries experience of the permanent teeth',
		de: 'Bisherige Karieserfahrung im bleibenden Gebiss',
		ar: 'حصيلة النخر في الأسنان الدائمة طوال العمر',
	},
	variant: {
		en: 'Permanent teeth, WHO 2013 counting rules',
		de: 'Bleibende Zähne, Zählregeln der WHO 2013',
		ar: 'الأسنان الدائمة وفق قواعد منظمة الصحة العالمية 2013',
	},
	population: {
		en: 'People with permanent teeth. Primary teeth have a separate index, written dmft.',
		de: 'Personen mit bleibenden Zähnen. Für Milchzähne gibt es einen eigenen Index, geschrieben dmft.',
		ar: 'ذوو الأسنان الدائمة. للأسنان اللبنية مؤشر مستقل يُكتب dmft.',
	},
	pitfalls: [
		{
			en: 'A small filling weighs as much as a lost tooth, and the total never falls with treatment.',
			de: 'Eine kleine Füllung wiegt so viel wie ein verlorener Zahn, und durch Behandlung sinkt die Summe nie.',
			ar: 'تعادل الحشوة الصغيرة سنًا مفقودة، ولا ينخفض المجموع بالعلاج أبدًا.',
		},
		{
			en: 'Surveys count either 32 or 28 teeth, so check the base before comparing.',
			de: 'Erhebungen zählen 32 oder 28 Zähne; prüfen Sie vor einem Vergleich die Bezugsgröße.',
			ar: 'تحتسب المسوح 32 أو 28 سنًا، فتحقق من الأساس قبل المقارنة.',
		},
	],
	formNote: {
		en: 'Count each permanent tooth once only.',
		de: 'Zählen Sie jeden bleibenden Zahn nur einmal.',
		ar: 'احسب كل سن دائمة مرة واحدة فقط.',
	},
	inputs: {
		decayedTeeth: {
			label: { en: 'Decayed teeth (D)', de: 'Kariöse Zähne (D)', ar: 'الأسنان المنخورة (D)' },
			hint: {
				en: 'Including teeth with a temporary filling, or with a filling and decay',
				de: 'Auch Zähne mit provisorischer Füllung oder mit Füllung und Karies',
				ar: 'تشمل الأسنان ذات الحشوة المؤقتة، والمحشوة التي فيها نخر',
			},
		},
		missingTeeth: {
			label: { en: 'Missing teeth (M)', de: 'Fehlende Zähne (M)', ar: 'الأسنان المفقودة (M)' },
			hint: {
				en: 'Lost to caries; from age 30, lost for any reason',
				de: 'Durch Karies verloren; ab 30 Jahren unabhängig von der Ursache',
				ar: 'المفقودة بسبب النخر، ومن عمر 30 سنة لأي سبب',
			},
		},
		filledTeeth: {
			label: { en: 'Filled teeth (F)', de: 'Gefüllte Zähne (F)', ar: 'الأسنان المحشوة (F)' },
			hint: {
				en: 'Permanently restored and free of decay',
				de: 'Definitiv versorgt und kariesfrei',
				ar: 'ذات ترميم دائم وخالية من النخر',
			},
		},
		excludesThirdMolars: {
			label: { en: 'Leave out wisdom teeth', de: 'Weisheitszähne ausnehmen', ar: 'استثناء أضراس العقل' },
			hint: { en: 'Counts 28 teeth instead of 32', de: 'Zählt 28 statt 32 Zähne', ar: 'يحتسب 28 سنًا بدل 32' },
		},
	},
	terms: { assessedTeeth: { en: 'Teeth assessed', de: 'Bewertete Zähne', ar: 'الأسنان المشمولة' } },
	bands: {
		cariesExperience: {
			label: {
				en: 'Teeth with caries experience',
				de: 'Zähne mit Karieserfahrung',
				ar: 'أسنان تأثرت بالنخر',
			},
			physician: {
				en: 'The total is cumulative and rises with age; only the D component reflects untreated decay. Published severity levels describe population means, not individuals.',
				de: 'Die Summe ist kumulativ und steigt mit dem Alter; nur die D-Komponente zeigt unbehandelte Karies. Veröffentlichte Schweregrade gelten für Bevölkerungsmittel, nicht für Einzelne.',
				ar: 'المجموع تراكمي يزداد مع العمر، والمكوّن D وحده يعكس النخر غير المعالج. تصف مستويات الشدة المنشورة متوسطات السكان لا الأفراد.',
			},
			patient: {
				en: 'This counts your teeth that are decayed, filled or missing, so it tells more about the past than about today. Any tooth with decay now should be seen by a dentist.',
				de: 'Gezählt werden Ihre kariösen, gefüllten und fehlenden Zähne; das sagt mehr über früher als über heute. Zähne mit aktueller Karies sollten zahnärztlich angesehen werden.',
				ar: 'هذا عدد أسنانك المسوّسة أو المحشوة أو المفقودة، فهو يعبّر عن الماضي أكثر من الحاضر. ينبغي أن يفحص طبيب الأسنان أي سن مسوّسة حاليًا.',
			},
		},
	},
	reasons: {
		sumExceedsToothCount: {
			en: 'The three counts cannot add up to more than 32 teeth, or 28 without wisdom teeth. A filled tooth with decay counts only as decayed.',
			de: 'Die drei Zahlen können zusammen 32 Zähne, ohne Weisheitszähne 28, nicht überschreiten. Ein gefüllter Zahn mit Karies zählt nur als kariös.',
			ar: 'لا يمكن أن يتجاوز مجموع الأعداد الثلاثة 32 سنًا، أو 28 دون أضراس العقل. السن المحشوة التي فيها نخر تُحسب منخورة فقط.',
		},
	},
}
