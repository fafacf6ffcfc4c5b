export const text = {
	name: { en: 'Estimated fetal weight', de: 'Fetales Schätzgewicht', ar: 'وزن الجنين المقدّر' },
	aliases: {
		en: ['EFW', 'Hadlock formula'],
		de: ['Hadlock-Formel', 'fetale Gewichtsschätzung'],
		ar: ['معادلة هادلوك'],
	},
	keywords: {
		en: [
			'fetal biometry',
			'baby weight',
			'growth scan',
			'foetal weight',
			'pregnancy ultrasound',
			'growth restriction',
			'macrosomia',
			'femur length',
			'IUGR',
			'FGR',
			'SGA',
			'fetus',
		],
		de: [
			'Fetometrie',
			'Kindsgewicht',
			'Gewicht des Babys',
			'Ultraschall',
			'Schwangerschaft',
			'Wachstumsrestriktion',
			'Makrosomie',
			'Femurlänge',
			'Fötus',
			'IUGR',
		],
		ar: [
			'قياسات الجنين',
			'وزن الطفل في الحمل',
			'نمو الجنين',
			'سونار الحمل',
			'تقيد النمو',
			'عملقة الجنين',
			'طول الفخذ',
		],
	},
	purpose: {
		en: 'Weight of the fetus from four ultrasound measurements',
		de: 'Gewicht des Fetus aus vier Ultraschallmaßen',
		ar: 'وزن الجنين من أربعة قياسات بالأمواج فوق الصوتية',
	},
	variant: {
		en: 'Hadlock 1985, with BPD, HC, AC and FL',
		de: 'Hadlock 1985, mit BPD, KU, AU und FL',
		ar: 'هادلوك 1985 بالقياسات BPD و HC و AC و FL',
	},
	population: {
		en: 'Fetuses in the second and third trimesters.',
		de: 'Feten im zweiten und dritten Trimenon.',
		ar: 'الأجنة في الثلثين الثاني والثالث من الحمل.',
	},
	pitfalls: [
		{
			en: 'Hadlock published several equations, so a scanner can show another weight.',
			de: 'Hadlock veröffentlichte mehrere Gleichungen; ein Ultraschallgerät kann daher ein anderes Gewicht anzeigen.',
			ar: 'نشر هادلوك عدة معادلات، لذا قد يعرض جهاز التصوير وزنًا مختلفًا.',
		},
		{
			en: 'The error is greatest in very small and very large fetuses, and with abdominal wall or skeletal anomalies.',
			de: 'Der Fehler ist bei sehr kleinen und sehr großen Feten sowie bei Bauchwand- oder Skelettfehlbildungen am größten.',
			ar: 'يبلغ الخطأ أقصاه في الأجنة الصغيرة جدًا والكبيرة جدًا، ومع تشوهات جدار البطن أو الهيكل.',
		},
	],
	inputs: {
		biparietalDiameter: {
			label: {
				en: 'Biparietal diameter (BPD)',
				de: 'Biparietaler Durchmesser (BPD)',
				ar: 'القطر بين الجداريين (BPD)',
			},
			hint: {
				en: 'Outer to inner edge of the skull, at the level of the thalami',
				de: 'Schädelkalotte außen bis innen, in Höhe der Thalami',
				ar: 'من الحافة الخارجية للجمجمة إلى الداخلية، عند مستوى المهادين',
			},
		},
		headCircumference: {
			label: { en: 'Head circumference (HC)', de: 'Kopfumfang (KU)', ar: 'محيط الرأس (HC)' },
			hint: {
				en: 'Around the outside of the skull, in the same plane',
				de: 'Außen um die Kalotte, in derselben Ebene',
				ar: 'حول الجمجمة من الخارج، في المستوى نفسه',
			},
		},
		abdominalCircumference: {
			label: { en: 'Abdominal circumference (AC)', de: 'Abdomenumfang (AU)', ar: 'محيط البطن (AC)' },
			hint: {
				en: 'On the skin line, at the level of the stomach and portal sinus',
				de: 'Entlang der Hautlinie, in Höhe von Magen und Sinus portae',
				ar: 'على خط الجلد، عند مستوى المعدة والجيب البابي',
			},
		},
		femurLength: {
			label: { en: 'Femur length (FL)', de: 'Femurlänge (FL)', ar: 'طول عظم الفخذ (FL)' },
			hint: {
				en: 'The ossified shaft, without the epiphysis',
				de: 'Verknöcherte Diaphyse ohne Epiphyse',
				ar: 'الجسم المتعظم دون المشاشة',
			},
		},
	},
	terms: {
		intercept: { en: 'Constant', de: 'Konstante', ar: 'الثابت' },
		bpdByAc: { en: 'BPD × AC', de: 'BPD × AU', ar: 'BPD × AC' },
		acByFl: { en: 'AC × FL', de: 'AU × FL', ar: 'AC × FL' },
		antilogarithm: {
			en: '10 to the power of the sum, in grams',
			de: '10 hoch Summe, in Gramm',
			ar: '10 مرفوعة إلى قوة المجموع، بالغرام',
		},
	},
	reasons: {
		inconsistentHead: {
			en: 'The head circumference is too small for this biparietal diameter. Check both measurements and their units.',
			de: 'Der Kopfumfang ist für diesen biparietalen Durchmesser zu klein. Prüfen Sie beide Maße und ihre Einheiten.',
			ar: 'محيط الرأس أصغر من أن يوافق هذا القطر بين الجداريين. تحقق من القياسين ووحدتيهما.',
		},
	},
	bands: {
		estimate: {
			label: {
				en: 'Weight on the day of the scan',
				de: 'Gewicht am Untersuchungstag',
				ar: 'الوزن يوم التصوير',
			},
			physician: {
				en: 'Ultrasound estimates can miss the true weight by 10% to 15% either way. Judging growth needs a centile for gestational age, from the chart that your unit uses.',
				de: 'Sonografische Schätzungen können das wahre Gewicht um 10% bis 15% in beide Richtungen verfehlen. Zur Beurteilung des Wachstums braucht es die Perzentile für das Gestationsalter nach der Kurve Ihrer Klinik.',
				ar: 'قد يبتعد التقدير بالأمواج فوق الصوتية عن الوزن الحقيقي بنسبة 10% إلى 15% زيادة أو نقصًا. يتطلب تقييم النمو معرفة المئين لعمر الحمل من المنحنى المعتمد في قسمك.',
			},
			patient: {
				en: 'This is an estimate from the scan, and your baby may be noticeably lighter or heavier. Whether it fits depends on the week of pregnancy, which your midwife or doctor can check on a growth chart.',
				de: 'Das ist eine Schätzung aus dem Ultraschall; Ihr Kind kann merklich leichter oder schwerer sein. Ob das Gewicht zur Schwangerschaftswoche passt, prüft Ihre Hebamme oder Frauenarztpraxis anhand einer Wachstumskurve.',
				ar: 'هذا تقدير من التصوير، وقد يكون طفلكِ أخف أو أثقل بقدر ملحوظ. تتوقف ملاءمته على أسبوع الحمل، ويمكن للقابلة أو الطبيب التحقق من ذلك على منحنى النمو.',
			},
		},
	},
}
