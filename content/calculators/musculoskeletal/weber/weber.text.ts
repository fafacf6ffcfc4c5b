export const text = {
	name: {
		en: 'Weber ankle fracture type',
		de: 'Sprunggelenkfraktur nach Weber',
		ar: 'تصنيف ويبر لكسور الكاحل',
	},
	shortName: { en: 'Weber classification', de: 'Weber-Klassifikation', ar: 'تصنيف ويبر' },
	aliases: {
		en: ['Weber', 'Danis-Weber classification'],
		de: ['Weber', 'Danis-Weber-Klassifikation'],
		ar: ['ويبر', 'فيبر', 'دانيس ويبر'],
	},
	keywords: {
		en: [
			'ankle fracture',
			'broken ankle',
			'fibula fracture',
			'lateral malleolus',
			'syndesmosis',
			'malleolar fracture',
			'Maisonneuve',
			'distal fibula',
		],
		de: [
			'Sprunggelenkfraktur',
			'Außenknöchelbruch',
			'OSG-Fraktur',
			'Fibulafraktur',
			'Syndesmose',
			'Knöchelbruch',
			'Wadenbeinbruch',
			'Maisonneuve',
			'gebrochener Knöchel',
		],
		ar: [
			'كسر الكاحل',
			'كسر الشظية',
			'الكعب الوحشي',
			'المرتبط الظنبوبي الشظوي',
			'كسر مفصل القدم',
			'كاحل مكسور',
		],
	},
	purpose: {
		en: 'Level of the fibular fracture in an ankle injury',
		de: 'Höhe der Fibulafraktur bei Sprunggelenkverletzung',
		ar: 'مستوى كسر الشظية في إصابة الكاحل',
	},
	variant: { en: 'Weber 1966, types A–C', de: 'Weber 1966, Typ A–C', ar: 'نسخة Weber 1966، الأنماط A–C' },
	population: {
		en: 'Skeletally mature patients with an ankle fracture that involves the fibula.',
		de: 'Personen mit abgeschlossenem Wachstum und Sprunggelenkfraktur mit Fibulabeteiligung.',
		ar: 'مكتملو النمو العظمي المصابون بكسر في الكاحل يشمل الشظية.',
	},
	pitfalls: [
		{
			en: 'The type alone does not establish stability: it ignores the medial and posterior structures.',
			de: 'Der Typ allein belegt keine Stabilität, denn mediale und dorsale Strukturen bleiben unberücksichtigt.',
			ar: 'النمط وحده لا يحدد الثبات، فهو يغفل البنى الإنسية والخلفية.',
		},
		{
			en: 'A proximal fibular fracture (Maisonneuve) is type C and lies outside ankle radiographs.',
			de: 'Eine hohe Fibulafraktur (Maisonneuve) ist Typ C und liegt außerhalb der Sprunggelenkaufnahme.',
			ar: 'كسر أعلى الشظية (ميزونوف) من النمط C ويقع خارج مجال صور الكاحل.',
		},
	],
	inputs: {
		fractureLevel: {
			label: { en: 'Level of the fibular fracture', de: 'Höhe der Fibulafraktur', ar: 'مستوى كسر الشظية' },
			hint: {
				en: 'The syndesmosis is the band that joins tibia and fibula, between the horizontal dashed lines',
				de: 'Die Syndesmose verbindet Tibia und Fibula zwischen den waagerechten Strichlinien',
				ar: 'المرتبط هو الشريط الواصل بين الظنبوب والشظية، بين الخطين الأفقيين المتقطعين',
			},
			options: {
				a: {
					label: { en: 'Below the syndesmosis', de: 'Unterhalb der Syndesmose', ar: 'تحت مستوى المرتبط' },
					hint: {
						en: 'Usually transverse, at or below the joint line',
						de: 'Meist quer, auf oder unter Höhe des Gelenkspalts',
						ar: 'مستعرض عادة، عند خط المفصل أو أسفله',
					},
				},
				b: {
					label: { en: 'At the syndesmosis', de: 'Auf Höhe der Syndesmose', ar: 'عند مستوى المرتبط' },
					hint: {
						en: 'Usually oblique or spiral, rising from the joint line',
						de: 'Meist schräg oder spiralförmig, vom Gelenkspalt aufsteigend',
						ar: 'مائل أو حلزوني عادة، يصعد من خط المفصل',
					},
				},
				c: {
					label: { en: 'Above the syndesmosis', de: 'Oberhalb der Syndesmose', ar: 'فوق مستوى المرتبط' },
					hint: {
						en: 'Anywhere in the shaft, up to the fibular neck',
						de: 'Im Schaft, bis hinauf zum Fibulahals',
						ar: 'في أي موضع من جسم الشظية حتى عنقها',
					},
				},
			},
		},
	},
	bands: {
		a: {
			label: { en: 'Infrasyndesmotic', de: 'Infrasyndesmal', ar: 'تحت المرتبط' },
			physician: {
				en: 'The syndesmosis is typically intact, and an isolated fracture at this level is usually stable. An added medial malleolar fracture changes that.',
				de: 'Die Syndesmose ist typischerweise intakt, eine isolierte Fraktur dieser Höhe meist stabil. Eine zusätzliche Innenknöchelfraktur ändert das.',
				ar: 'يكون المرتبط سليمًا في العادة، والكسر المعزول في هذا المستوى ثابت غالبًا. يتغير ذلك إذا رافقه كسر في الكعب الإنسي.',
			},
			patient: {
				en: 'The outer ankle bone is broken below the ligaments that join the two lower leg bones. The joint usually stays firm; ask your care team how much weight it may take.',
				de: 'Der Außenknöchel ist unterhalb der Bänder gebrochen, die Schien- und Wadenbein verbinden. Das Gelenk bleibt meist fest; fragen Sie Ihr Behandlungsteam, wie stark Sie es belasten dürfen.',
				ar: 'عظم الكاحل الخارجي مكسور أسفل الأربطة التي تصل عظمي الساق. يبقى المفصل ثابتًا عادة، فاسأل فريقك الطبي عن مقدار التحميل المسموح.',
			},
		},
		b: {
			label: { en: 'Transsyndesmotic', de: 'Transsyndesmal', ar: 'عبر المرتبط' },
			physician: {
				en: 'The syndesmosis may be intact or partly torn. Stability depends on the medial malleolus and deltoid ligament; judge it by your local ankle fracture pathway.',
				de: 'Die Syndesmose kann intakt oder teilweise gerissen sein. Die Stabilität hängt von Innenknöchel und Deltaband ab; beurteilen Sie sie nach Ihrem lokalen OSG-Standard.',
				ar: 'قد يكون المرتبط سليمًا أو ممزقًا جزئيًا. يعتمد الثبات على الكعب الإنسي والرباط الدالي، فقيّمه وفق البروتوكول المحلي لكسور الكاحل.',
			},
			patient: {
				en: 'The outer ankle bone is broken where ligaments join the two lower leg bones. Whether the joint is still firm also depends on its inner side, which a doctor needs to check.',
				de: 'Der Außenknöchel ist dort gebrochen, wo Bänder Schien- und Wadenbein verbinden. Ob das Gelenk noch fest ist, hängt auch von der Innenseite ab und muss ärztlich geprüft werden.',
				ar: 'عظم الكاحل الخارجي مكسور عند الأربطة التي تصل عظمي الساق. يعتمد ثبات المفصل على جهته الداخلية أيضًا، وهذا ما يلزم أن يفحصه الطبيب.',
			},
		},
		c: {
			label: { en: 'Suprasyndesmotic', de: 'Suprasyndesmal', ar: 'فوق المرتبط' },
			physician: {
				en: 'The syndesmosis is usually torn, often with the interosseous membrane and a medial injury. The mortise is generally regarded as unstable.',
				de: 'Die Syndesmose ist in der Regel gerissen, oft mit Membrana interossea und medialer Begleitverletzung. Die Knöchelgabel gilt meist als instabil.',
				ar: 'يكون المرتبط ممزقًا عادة، وكثيرًا ما يرافقه تمزق الغشاء بين العظمين وإصابة إنسية. يُعدّ مفصل الكاحل غير ثابت في الغالب.',
			},
			patient: {
				en: 'The thinner lower leg bone is broken above the ankle, and the ligaments that steady the joint are usually torn too. If this has not been treated, get medical help now.',
				de: 'Das Wadenbein ist oberhalb des Knöchels gebrochen, und meist sind auch die stützenden Bänder gerissen. Wurde das noch nicht versorgt, holen Sie sofort ärztliche Hilfe.',
				ar: 'عظم الساق الرفيع مكسور فوق الكاحل، وغالبًا ما تتمزق معه الأربطة المثبّتة للمفصل. إن لم يُعالج ذلك بعد، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
