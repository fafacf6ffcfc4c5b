export const unitLabels = {
	perDay: { en: 'per day', de: 'pro Tag', ar: 'في اليوم' },
	packYears: { en: 'pack-years', de: 'Packungsjahre', ar: 'علبة-سنة' },
}

export const text = {
	name: { en: 'Pack-years', de: 'Packungsjahre', ar: 'مؤشر التدخين (علبة-سنة)' },
	aliases: {
		en: ['pack year', 'smoking pack-years'],
		de: ['Päckchenjahre', 'Schachteljahre'],
		ar: ['علبة سنة', 'باكيت سنة', 'باك يير'],
	},
	keywords: {
		en: [
			'smoking',
			'smoking history',
			'cigarettes',
			'tobacco',
			'smoker',
			'lung cancer screening',
			'nicotine',
		],
		de: ['Rauchen', 'Raucheranamnese', 'Zigaretten', 'Tabak', 'Nikotinabusus', 'Lungenkrebs-Screening'],
		ar: ['تدخين', 'سجائر', 'تبغ', 'مدخن', 'سنوات التدخين', 'الكشف المبكر عن سرطان الرئة', 'دخان'],
	},
	purpose: {
		en: 'Lifetime exposure to cigarettes',
		de: 'Zigarettenkonsum über die Lebenszeit',
		ar: 'التعرض التراكمي للسجائر مدى الحياة',
	},
	variant: { en: '20 cigarettes a pack', de: '20 Zigaretten je Packung', ar: '20 سيجارة في العلبة' },
	population: {
		en: 'People who smoke cigarettes or once did.',
		de: 'Personen, die Zigaretten rauchen oder geraucht haben.',
		ar: 'من يدخنون السجائر أو دخنوها سابقًا.',
	},
	pitfalls: [
		{
			en: 'Duration raises lung cancer risk more than daily amount, so equal totals need not mean equal risk.',
			de: 'Die Dauer erhöht das Lungenkrebsrisiko stärker als die Tagesmenge; gleiche Summen bedeuten daher nicht gleiches Risiko.',
			ar: 'تزيد المدة خطر سرطان الرئة أكثر من الكمية اليومية، فلا يعني تساوي المجموع تساوي الخطر.',
		},
		{
			en: 'Water pipes, cigars, e-cigarettes and second-hand smoke are not counted.',
			de: 'Wasserpfeife, Zigarren, E-Zigaretten und Passivrauch zählen nicht mit.',
			ar: 'لا تُحتسب النرجيلة ولا السيجار ولا السجائر الإلكترونية ولا التدخين السلبي.',
		},
	],
	inputs: {
		cigarettesPerDay: {
			label: { en: 'Cigarettes', de: 'Zigaretten', ar: 'عدد السجائر' },
			hint: {
				en: 'Daily average of single cigarettes, not packs',
				de: 'Tagesdurchschnitt einzelner Zigaretten, nicht Packungen',
				ar: 'المتوسط اليومي للسجائر لا للعلب',
			},
		},
		yearsSmoked: {
			label: { en: 'Time smoked', de: 'Rauchdauer', ar: 'مدة التدخين' },
			hint: { en: 'Leave out years without smoking', de: 'Ohne rauchfreie Jahre', ar: 'دون سنوات الانقطاع' },
		},
	},
	terms: { packsPerDay: { en: 'Packs per day', de: 'Packungen pro Tag', ar: 'العلب في اليوم' } },
	bands: {
		exposure: {
			label: { en: 'Cumulative exposure', de: 'Kumulative Exposition', ar: 'التعرض التراكمي' },
			physician: {
				en: 'One pack-year is a pack a day for a year, and the measure has no safe level. Screening programmes set their own thresholds, together with age and time since quitting.',
				de: 'Ein Packungsjahr ist eine Packung täglich über ein Jahr; eine sichere Menge gibt es nicht. Früherkennungsprogramme setzen eigene Schwellen, zusammen mit Alter und Zeit seit dem Rauchstopp.',
				ar: 'العلبة-سنة هي علبة يوميًا لمدة سنة، ولا يوجد مقدار آمن. تضع برامج التحري عتباتها الخاصة مع مراعاة العمر والمدة منذ الإقلاع.',
			},
			patient: {
				en: 'This number sums up how much you have smoked. Stopping lowers health risks at any age, and your doctor can tell you about support and lung checks.',
				de: 'Diese Zahl fasst zusammen, wie viel Sie geraucht haben. Aufhören senkt die Risiken in jedem Alter, und Ihre Arztpraxis informiert über Unterstützung und Lungenvorsorge.',
				ar: 'يلخّص هذا الرقم مقدار ما دخنته. يقلل الإقلاع المخاطر الصحية في أي عمر، ويستطيع طبيبك إطلاعك على سبل الدعم وفحوص الرئة.',
			},
		},
	},
}
