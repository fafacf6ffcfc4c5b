export const text = {
	name: { en: 'Angle class of malocclusion', de: 'Angle-Klasse', ar: 'تصنيف أنجل لسوء الإطباق' },
	shortName: { en: 'Angle class', de: 'Angle-Klasse', ar: 'تصنيف أنجل' },
	aliases: {
		en: ['Angle', 'Angle classification'],
		de: ['Angle', 'Angle-Klassifikation'],
		ar: ['أنجل', 'آنغل'],
	},
	keywords: {
		en: [
			'malocclusion',
			'orthodontics',
			'overbite',
			'underbite',
			'overjet',
			'molar relationship',
			'braces',
			'crooked teeth',
			'bite',
		],
		de: [
			'Zahnfehlstellung',
			'Kieferorthopädie',
			'Fehlbiss',
			'Überbiss',
			'Distalbiss',
			'Mesialbiss',
			'Progenie',
			'Deckbiss',
			'Okklusion',
			'KFO',
			'schiefe Zähne',
		],
		ar: [
			'سوء الإطباق',
			'تقويم الأسنان',
			'بروز الأسنان',
			'عضة معكوسة',
			'عضة عميقة',
			'تقدم الفك السفلي',
			'علاقة الأرحاء',
			'اعوجاج الأسنان',
		],
	},
	purpose: {
		en: 'Front-to-back relation of the dental arches',
		de: 'Sagittale Beziehung der Zahnbögen',
		ar: 'العلاقة الأمامية الخلفية بين القوسين السنيتين',
	},
	variant: {
		en: 'Angle 1899, with the divisions of class II',
		de: 'Angle 1899 mit den Unterklassen der Klasse II',
		ar: 'تصنيف Angle 1899 مع نموذجي الصنف II',
	},
	population: {
		en: 'People whose permanent first molars have erupted and meet.',
		de: 'Personen, deren bleibende erste Molaren durchgebrochen sind und okkludieren.',
		ar: 'من بزغت أرحاؤهم الأولى الدائمة وبلغت الإطباق.',
	},
	pitfalls: [
		{
			en: 'It describes teeth, not the skeleton, and ignores vertical and transverse problems. Drifted molars mislead.',
			de: 'Sie beschreibt Zähne, nicht das Skelett, und übergeht vertikale und transversale Abweichungen. Gewanderte Molaren täuschen.',
			ar: 'يصف الأسنان لا الهيكل، ويغفل المشكلات العمودية والعرضية. وانسلال الأرحاء يضلل.',
		},
		{
			en: 'If only one side is class II or III, the case is called a subdivision of that class.',
			de: 'Zeigt nur eine Seite Klasse II oder III, spricht man von einer Subdivision dieser Klasse.',
			ar: 'إذا كان جانب واحد فقط من الصنف II أو III سُمّيت الحالة قسمًا فرعيًا من ذلك الصنف.',
		},
	],
	inputs: {
		occlusion: {
			label: {
				en: 'Relation of the first molars',
				de: 'Verzahnung der ersten Molaren',
				ar: 'علاقة الأرحاء الأولى',
			},
			hint: {
				en: 'Judge each side. The upper arrow marks the mesiobuccal cusp of the upper first molar, the lower arrow the buccal groove of the lower one',
				de: 'Beurteilen Sie jede Seite. Der obere Pfeil zeigt den mesiobukkalen Höcker des oberen ersten Molaren, der untere die bukkale Fissur des unteren',
				ar: 'قيّم كل جانب. يشير السهم العلوي إلى الحدبة الإنسية الدهليزية للرحى الأولى العلوية، والسفلي إلى الميزاب الدهليزي للسفلية',
			},
			options: {
				i: {
					label: { en: 'Neutral molar relation', de: 'Neutrale Molarenrelation', ar: 'علاقة أرحاء حيادية' },
					hint: {
						en: 'The cusp meets the groove',
						de: 'Der Höcker trifft die Fissur',
						ar: 'تنطبق الحدبة على الميزاب',
					},
				},
				'ii-division-1': {
					label: {
						en: 'Lower molar distal, upper incisors proclined',
						de: 'Unterer Molar distal, obere Front protrudiert',
						ar: 'الرحى السفلية وحشية والقواطع العلوية مائلة للأمام',
					},
					hint: {
						en: 'The groove lies behind the cusp; large overjet',
						de: 'Die Fissur liegt hinter dem Höcker; große Frontzahnstufe',
						ar: 'الميزاب خلف الحدبة، مع بروز أفقي كبير',
					},
				},
				'ii-division-2': {
					label: {
						en: 'Lower molar distal, upper incisors retroclined',
						de: 'Unterer Molar distal, obere Front retrudiert',
						ar: 'الرحى السفلية وحشية والقواطع العلوية مائلة للخلف',
					},
					hint: {
						en: 'The groove lies behind the cusp; often a deep overbite',
						de: 'Die Fissur liegt hinter dem Höcker; oft tiefer Biss',
						ar: 'الميزاب خلف الحدبة، وغالبًا مع عضة عميقة',
					},
				},
				iii: {
					label: { en: 'Lower molar mesial', de: 'Unterer Molar mesial', ar: 'الرحى السفلية إنسية' },
					hint: {
						en: 'The groove lies in front of the cusp; often a reverse overjet',
						de: 'Die Fissur liegt vor dem Höcker; oft umgekehrte Frontzahnstufe',
						ar: 'الميزاب أمام الحدبة، وغالبًا مع عضة أمامية معكوسة',
					},
				},
			},
		},
	},
	bands: {
		i: {
			label: { en: 'Neutroclusion', de: 'Neutralokklusion', ar: 'إطباق حيادي' },
			physician: {
				en: 'The first molars are in normal mesiodistal relation. That does not imply normal occlusion: crowding, crossbite or open bite can coexist.',
				de: 'Die ersten Molaren stehen mesiodistal regelrecht. Eine normale Okklusion folgt daraus nicht: Engstand, Kreuzbiss oder offener Biss sind möglich.',
				ar: 'العلاقة الإنسية الوحشية للأرحاء الأولى سوية. ولا يعني ذلك إطباقًا طبيعيًا، فقد يوجد ازدحام أو عضة معكوسة أو مفتوحة.',
			},
			patient: {
				en: 'Your upper and lower back teeth meet in the usual position. Individual teeth can still be crowded or crooked.',
				de: 'Ihre oberen und unteren Backenzähne treffen in der üblichen Lage aufeinander. Einzelne Zähne können dennoch eng oder schief stehen.',
				ar: 'تلتقي أضراسك العلوية والسفلية في الوضع المعتاد. قد تكون بعض الأسنان مع ذلك مزدحمة أو مائلة.',
			},
		},
		'ii-division-1': {
			label: {
				en: 'Distoclusion, proclined',
				de: 'Distalbiss mit Protrusion',
				ar: 'إطباق وحشي مع بروز القواطع',
			},
			physician: {
				en: 'The lower arch lies distally and the upper incisors are proclined. The enlarged overjet exposes them to trauma; local orthodontic criteria grade it in millimetres.',
				de: 'Der untere Zahnbogen liegt distal, die oberen Schneidezähne sind protrudiert. Die vergrößerte Stufe begünstigt Frontzahntraumen; lokale kieferorthopädische Kriterien bewerten sie in Millimetern.',
				ar: 'القوس السفلية وحشية والقواطع العلوية مائلة للأمام. يعرّضها البروز الزائد للرض، وتقيّمه معايير التقويم المحلية بالمليمترات.',
			},
			patient: {
				en: 'Your lower teeth sit further back and the upper front teeth stick out. An orthodontist can say whether that matters for you.',
				de: 'Ihre unteren Zähne liegen weiter hinten, die oberen Schneidezähne stehen vor. Ob das für Sie von Bedeutung ist, lässt sich kieferorthopädisch klären.',
				ar: 'أسنانك السفلية متراجعة والأمامية العلوية بارزة. يستطيع اختصاصي التقويم أن يبيّن أهمية ذلك لك.',
			},
		},
		'ii-division-2': {
			label: {
				en: 'Distoclusion, retroclined',
				de: 'Distalbiss mit Retrusion',
				ar: 'إطباق وحشي مع تراجع القواطع',
			},
			physician: {
				en: 'The lower arch lies distally and the upper central incisors are retroclined. The accompanying deep bite can impinge on the gingiva and is graded separately.',
				de: 'Der untere Zahnbogen liegt distal, die oberen mittleren Schneidezähne sind retrudiert. Der begleitende Tiefbiss kann die Gingiva verletzen und wird gesondert bewertet.',
				ar: 'القوس السفلية وحشية والقواطع المركزية العلوية مائلة للخلف. قد تؤذي العضة العميقة المرافقة اللثة، وتُقيَّم على حدة.',
			},
			patient: {
				en: 'Your lower teeth sit further back and the upper front teeth tilt inwards. Tell your dentist if the teeth bite into the gums.',
				de: 'Ihre unteren Zähne liegen weiter hinten, die oberen Schneidezähne sind nach innen gekippt. Sagen Sie in der Zahnarztpraxis Bescheid, wenn Zähne ins Zahnfleisch beißen.',
				ar: 'أسنانك السفلية متراجعة والأمامية العلوية مائلة إلى الداخل. أخبر طبيب الأسنان إذا كانت الأسنان تنغرز في اللثة.',
			},
		},
		iii: {
			label: { en: 'Mesioclusion', de: 'Mesialbiss', ar: 'إطباق إنسي' },
			physician: {
				en: 'The lower arch lies mesially. The molars do not show whether a small maxilla, a large mandible or a forced bite is the cause.',
				de: 'Der untere Zahnbogen liegt mesial. Ob ein kleiner Oberkiefer, ein großer Unterkiefer oder ein Zwangsbiss zugrunde liegt, zeigen die Molaren nicht.',
				ar: 'القوس السفلية في وضع إنسي. لا تبيّن الأرحاء هل السبب صغر الفك العلوي أم كبر السفلي أم انزلاق وظيفي.',
			},
			patient: {
				en: 'Your lower teeth sit further forward than usual, often called an underbite. It can change while the jaws grow, so have it assessed early in a child.',
				de: 'Ihre unteren Zähne liegen weiter vorn als üblich, oft Unterbiss genannt. Das kann sich im Wachstum verändern und sollte bei Kindern früh beurteilt werden.',
				ar: 'أسنانك السفلية متقدمة أكثر من المعتاد، ويسمى ذلك عضة معكوسة. قد يتغير مع نمو الفكين، فيحسن تقييمه مبكرًا لدى الأطفال.',
			},
		},
	},
}
