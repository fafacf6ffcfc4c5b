import * as quantities from '@/content/quantities'

export const text = {
	name: { en: 'Mentzer index', de: 'Mentzer-Index', ar: 'مؤشر منتزر' },
	aliases: {
		en: ['Mentzer', 'MCV/RBC ratio'],
		de: ['Mentzer', 'MCV-Erythrozyten-Quotient'],
		ar: ['منتزر', 'مينتزر'],
	},
	keywords: {
		en: [
			'thalassaemia',
			'thalassemia trait',
			'iron deficiency',
			'microcytic anaemia',
			'microcytic anemia',
			'low MCV',
			'small red cells',
		],
		de: [
			'Thalassämie',
			'Thalassaemia minor',
			'Eisenmangel',
			'mikrozytäre Anämie',
			'Mittelmeeranämie',
			'Mikrozytose',
			'Blutarmut',
		],
		ar: [
			'ثلاسيميا',
			'سمة التلاسيميا',
			'نقص الحديد',
			'فقر الدم صغير الكريات',
			'أنيميا البحر المتوسط',
			'صغر الكريات الحمر',
		],
	},
	purpose: {
		en: 'Thalassaemia trait or iron deficiency in microcytosis',
		de: 'Thalassaemia minor oder Eisenmangel bei Mikrozytose',
		ar: 'الترجيح بين سمة الثلاسيميا ونقص الحديد عند صغر الكريات',
	},
	variant: { en: 'Mentzer 1973', de: 'Mentzer 1973', ar: 'نسخة Mentzer 1973' },
	population: {
		en: 'Children and adults with microcytosis. In young children the normal MCV itself can lie below 80 fL.',
		de: 'Kinder und Erwachsene mit Mikrozytose. Bei kleinen Kindern kann schon das normale MCV unter 80 fL liegen.',
		ar: 'الأطفال والبالغون ذوو الكريات الصغيرة. قد يكون MCV الطبيعي نفسه أقل من 80 fL لدى صغار الأطفال.',
	},
	pitfalls: [
		{
			en: 'Iron deficiency and thalassaemia trait can coexist, and the index then misleads.',
			de: 'Eisenmangel und Thalassaemia minor können zugleich bestehen; dann führt der Index in die Irre.',
			ar: 'قد يجتمع نقص الحديد وسمة الثلاسيميا، فيضلل المؤشر حينها.',
		},
		{
			en: 'It ignores other causes of microcytosis, and is unreliable after transfusion or in pregnancy.',
			de: 'Andere Ursachen der Mikrozytose bleiben unberücksichtigt; nach Transfusion oder in der Schwangerschaft ist er unzuverlässig.',
			ar: 'يغفل الأسباب الأخرى لصغر الكريات، ولا يُعوَّل عليه بعد نقل الدم أو في الحمل.',
		},
	],
	inputs: {
		meanCorpuscularVolume: {
			label: quantities.meanCorpuscularVolume.name,
			hint: {
				en: 'The index applies only below 80 fL',
				de: 'Der Index gilt nur unter 80 fL',
				ar: 'لا ينطبق المؤشر إلا عند قيمة أقل من 80 fL',
			},
		},
		redBloodCellCount: {
			label: quantities.redBloodCellCount.name,
			hint: { en: 'From the same blood count', de: 'Aus demselben Blutbild', ar: 'من تعداد الدم نفسه' },
		},
	},
	terms: {
		volumeToCountRatio: {
			en: 'MCV ÷ red cell count',
			de: 'MCV ÷ Erythrozytenzahl',
			ar: 'حجم الكرية مقسومًا على عدد الكريات الحمر',
		},
	},
	bands: {
		thalassemiaTrait: {
			label: { en: 'Favours thalassaemia trait', de: 'Eher Thalassaemia minor', ar: 'يرجّح سمة الثلاسيميا' },
			physician: {
				en: 'Below 13 the red cells are numerous for their size, the pattern of thalassaemia trait. It is a screening clue only; confirmation follows your local haemoglobinopathy guideline.',
				de: 'Unter 13 sind die Erythrozyten für ihre Größe zahlreich, wie bei Thalassaemia minor. Das ist nur ein Hinweis; die Bestätigung folgt Ihrer lokalen Leitlinie zu Hämoglobinopathien.',
				ar: 'عند قيمة أقل من 13 تكون الكريات كثيرة قياسًا بحجمها، وهو نمط سمة الثلاسيميا. هذه قرينة للتحري فقط، ويتم التأكيد وفق الإرشادات المحلية لاعتلالات الهيموغلوبين.',
			},
			patient: {
				en: 'Your red cells are small but plentiful, as is often seen in carriers of an inherited blood trait. Only further tests can show that, and it can matter for family planning.',
				de: 'Ihre roten Blutkörperchen sind klein, aber zahlreich, wie oft bei Trägern einer erblichen Besonderheit des Blutes. Zeigen können das nur weitere Tests; für die Familienplanung kann es wichtig sein.',
				ar: 'كرياتك الحمراء صغيرة لكنها كثيرة، كما يُرى غالبًا لدى حاملي صفة دم وراثية. لا تثبت ذلك إلا فحوص إضافية، وقد يهم عند التخطيط للإنجاب.',
			},
		},
		indeterminate: {
			label: { en: 'Indeterminate', de: 'Nicht eindeutig', ar: 'غير حاسم' },
			physician: {
				en: 'An index of exactly 13 lies on the dividing line and favours neither cause of microcytosis.',
				de: 'Ein Index von genau 13 liegt auf der Trennlinie und spricht für keine der beiden Ursachen der Mikrozytose.',
				ar: 'يقع المؤشر 13 تمامًا على الحد الفاصل ولا يرجّح أيًا من سببي صغر الكريات.',
			},
			patient: {
				en: 'This result cannot tell whether low iron or an inherited trait makes your red cells small. Your doctor has other ways to find out.',
				de: 'Das Ergebnis verrät nicht, ob Eisenmangel oder eine Erbanlage Ihre roten Blutkörperchen klein macht. Ärztlich lässt sich das auf anderem Weg klären.',
				ar: 'لا تبيّن هذه النتيجة هل سبب صغر كرياتك نقص الحديد أم صفة وراثية. لدى طبيبك طرق أخرى لمعرفة ذلك.',
			},
		},
		ironDeficiency: {
			label: { en: 'Favours iron deficiency', de: 'Eher Eisenmangel', ar: 'يرجّح نقص الحديد' },
			physician: {
				en: 'Above 13 the red cells are few for their size, the pattern of iron deficiency. A coexisting thalassaemia trait stays possible; see your local guideline on microcytic anaemia.',
				de: 'Über 13 ist die Erythrozytenzahl für die Zellgröße niedrig, wie bei Eisenmangel. Eine zusätzliche Thalassaemia minor bleibt möglich; siehe Ihre lokale Leitlinie zur mikrozytären Anämie.',
				ar: 'عند قيمة أعلى من 13 تكون الكريات قليلة قياسًا بحجمها، وهو نمط نقص الحديد. تبقى سمة الثلاسيميا المرافقة ممكنة، فراجع الإرشادات المحلية لفقر الدم صغير الكريات.',
			},
			patient: {
				en: 'Your small red cells look more like a shortage of iron than an inherited trait. A doctor needs to confirm this and find out why.',
				de: 'Ihre kleinen roten Blutkörperchen passen eher zu Eisenmangel als zu einer Erbanlage. Das muss ärztlich bestätigt und die Ursache gesucht werden.',
				ar: 'صغر كرياتك الحمراء أقرب إلى نقص الحديد منه إلى صفة وراثية. يلزم أن يؤكد الطبيب ذلك ويبحث عن سببه.',
			},
		},
	},
	reasons: {
		notMicrocytic: {
			en: 'At an MCV of 80 fL or more there is no microcytosis for the index to explain.',
			de: 'Ab einem MCV von 80 fL liegt keine Mikrozytose vor, die der Index erklären könnte.',
			ar: 'عندما يبلغ حجم الكرية 80 fL فأكثر لا يوجد صغر كريات يفسّره المؤشر.',
		},
	},
}
