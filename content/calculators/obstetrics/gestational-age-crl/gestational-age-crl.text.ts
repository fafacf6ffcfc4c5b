export const text = {
	name: {
		en: 'Gestational age from crown-rump length',
		de: 'Gestationsalter aus der Scheitel-Steiß-Länge',
		ar: 'عمر الحمل من الطول التاجي المقعدي',
	},
	shortName: { en: 'Gestational age (CRL)', de: 'Gestationsalter (SSL)', ar: 'عمر الحمل (CRL)' },
	aliases: {
		en: ['CRL', 'Robinson formula', 'Robinson and Fleming'],
		de: ['SSL', 'Robinson-Formel'],
		ar: ['معادلة روبنسون', 'سي آر إل'],
	},
	keywords: {
		en: [
			'pregnancy dating',
			'weeks pregnant',
			'dating scan',
			'first trimester',
			'ultrasound',
			'embryo',
			'early pregnancy',
			'GA',
			'gestation',
		],
		de: [
			'Schwangerschaftswoche',
			'SSW',
			'Schwangerschaftsalter',
			'Frühschwangerschaft',
			'erstes Trimenon',
			'Ultraschall',
			'Embryo',
			'schwanger',
		],
		ar: [
			'أسابيع الحمل',
			'عمر الجنين',
			'حساب الحمل',
			'الثلث الأول',
			'سونار',
			'طول الجنين',
			'الأمواج فوق الصوتية',
			'حامل',
			'إيكو الحمل',
		],
	},
	purpose: {
		en: 'Weeks and days of pregnancy from an early scan',
		de: 'Schwangerschaftswochen und -tage aus dem frühen Ultraschall',
		ar: 'أسابيع الحمل وأيامه من التصوير المبكر',
	},
	variant: {
		en: 'Robinson and Fleming 1975, with the 1.037 correction',
		de: 'Robinson und Fleming 1975, mit Korrekturfaktor 1.037',
		ar: 'روبنسون وفليمنغ 1975 مع معامل التصحيح 1.037',
	},
	population: {
		en: 'Pregnancies of about 6 to 14 weeks, with a crown-rump length up to 84 mm.',
		de: 'Schwangerschaften von etwa 6 bis 14 Wochen mit einer Scheitel-Steiß-Länge bis 84 mm.',
		ar: 'الحمل بين 6 و 14 أسبوعًا تقريبًا، بطول تاجي مقعدي حتى 84 mm.',
	},
	pitfalls: [
		{
			en: 'A flexed fetus measures too short, and an extended one too long.',
			de: 'Ein gebeugter Fetus wird zu kurz gemessen, ein überstreckter zu lang.',
			ar: 'يُقاس الجنين المنثني أقصر من حقيقته، والمفرط في الانبساط أطول.',
		},
		{
			en: 'Charts without the 1.037 correction give about one day less.',
			de: 'Tabellen ohne den Faktor 1.037 ergeben etwa einen Tag weniger.',
			ar: 'الجداول التي لا تستخدم المعامل 1.037 تعطي عمرًا أقل بنحو يوم.',
		},
		{
			en: 'After assisted conception, the transfer date defines the age.',
			de: 'Nach assistierter Reproduktion bestimmt das Transferdatum das Alter.',
			ar: 'بعد الإخصاب المساعد يُحدَّد العمر بتاريخ نقل الجنين.',
		},
	],
	inputs: {
		crownRumpLength: {
			label: { en: 'Crown-rump length', de: 'Scheitel-Steiß-Länge', ar: 'الطول التاجي المقعدي' },
			hint: {
				en: 'Midsagittal, in a neutral position, without limbs or yolk sac; up to 84 mm',
				de: 'Mediosagittal in Neutralhaltung, ohne Extremitäten und Dottersack; bis 84 mm',
				ar: 'في مقطع سهمي ناصف وبوضعية محايدة، دون الأطراف والكيس المحي، وحتى 84 mm',
			},
		},
	},
	terms: {
		totalDays: { en: 'Age in days', de: 'Alter in Tagen', ar: 'العمر بالأيام' },
		completedWeeks: { en: 'Completed weeks', de: 'Vollendete Wochen', ar: 'الأسابيع المكتملة' },
		remainingDays: { en: 'Additional days', de: 'Zusätzliche Tage', ar: 'الأيام الإضافية' },
	},
	reasons: {
		lengthAboveLimit: {
			en: 'Above 84 mm the crown-rump length no longer dates a pregnancy reliably. Head circumference is used from then on.',
			de: 'Über 84 mm erlaubt die Scheitel-Steiß-Länge keine verlässliche Datierung mehr. Ab dann wird der Kopfumfang verwendet.',
			ar: 'فوق 84 mm لا يعود الطول التاجي المقعدي موثوقًا لتحديد عمر الحمل. يُستخدم محيط الرأس بعد ذلك.',
		},
	},
	alerts: {
		extrapolated: {
			physician: {
				en: 'Below 5 mm the equation is extrapolated beyond the study’s data, so the age is provisional.',
				de: 'Unter 5 mm wird die Gleichung über die Studiendaten hinaus extrapoliert; das Alter ist daher vorläufig.',
				ar: 'دون 5 mm تُطبَّق المعادلة خارج نطاق بيانات الدراسة، فالعمر مبدئي.',
			},
			patient: {
				en: 'The embryo is still very small, so this age may be corrected at a later scan.',
				de: 'Der Embryo ist noch sehr klein, daher kann dieses Alter bei einem späteren Ultraschall korrigiert werden.',
				ar: 'ما زال الجنين صغيرًا جدًا، لذا قد يُصحَّح هذا العمر في تصوير لاحق.',
			},
		},
	},
	bands: {
		estimate: {
			label: { en: 'Weeks + days', de: 'Wochen + Tage', ar: 'أسابيع + أيام' },
			physician: {
				en: 'This is the menstrual age on the day of the scan; a single measurement had an uncertainty of 4.7 days either way in the study. Your dating guideline says when it replaces the age by last period.',
				de: 'Dies ist das Alter post menstruationem am Untersuchungstag; eine Einzelmessung hatte in der Studie eine Unsicherheit von 4.7 Tagen in beide Richtungen. Wann es das Alter nach letzter Periode ersetzt, regelt Ihre Leitlinie zur Terminbestimmung.',
				ar: 'هذا هو العمر الطمثي يوم التصوير، وكان هامش خطأ القياس الواحد في الدراسة 4.7 أيام زيادة أو نقصًا. تحدد إرشادات تأريخ الحمل لديك متى يحل محل العمر المحسوب من آخر طمث.',
			},
			patient: {
				en: 'This is how far along the pregnancy was on the day of the scan, in full weeks plus days, give or take about five days. By custom it is counted from the last period, some two weeks before conception.',
				de: 'So weit war die Schwangerschaft am Tag des Ultraschalls, in vollen Wochen plus Tagen und auf etwa fünf Tage genau. Gezählt wird ab der letzten Periode, also rund zwei Wochen vor der Empfängnis.',
				ar: 'هذا عمر الحمل يوم التصوير بالأسابيع الكاملة والأيام، بزيادة أو نقص نحو خمسة أيام. ويُحسب عادة من آخر دورة شهرية، أي قبل الإخصاب بنحو أسبوعين.',
			},
		},
	},
}
