export const text = {
	name: { en: 'Hoehn and Yahr stage', de: 'Hoehn-und-Yahr-Stadium', ar: 'مراحل هون ويار' },
	aliases: { en: ['Hoehn-Yahr', 'H&Y'], de: ['Hoehn-Yahr', 'H&Y'], ar: ['Hoehn-Yahr', 'هوهن وياهر'] },
	keywords: {
		en: [
			"Parkinson's disease",
			'parkinsonism',
			'Parkinson staging',
			'postural instability',
			'tremor',
			'movement disorder',
			'shaking',
		],
		de: [
			'Parkinson',
			'Morbus Parkinson',
			'Schüttellähmung',
			'posturale Instabilität',
			'Tremor',
			'Bewegungsstörung',
			'Zittern',
		],
		ar: ['باركنسون', 'الشلل الرعاش', 'داء باركنسون', 'رعاش', 'اختلال التوازن', 'اضطراب الحركة'],
	},
	purpose: {
		en: "Motor stage of Parkinson's disease",
		de: 'Motorisches Stadium der Parkinson-Krankheit',
		ar: 'المرحلة الحركية لداء باركنسون',
	},
	variant: {
		en: 'Original five stages, 1967',
		de: 'Fünf Originalstadien, 1967',
		ar: 'المراحل الخمس الأصلية، 1967',
	},
	population: {
		en: "Adults with diagnosed Parkinson's disease.",
		de: 'Erwachsene mit diagnostizierter Parkinson-Krankheit.',
		ar: 'البالغون المشخَّصون بداء باركنسون.',
	},
	pitfalls: [
		{
			en: 'Stages 1.5 and 2.5 belong to the later modified scale.',
			de: 'Die Stadien 1.5 und 2.5 gehören zur späteren modifizierten Skala.',
			ar: 'المرحلتان 1.5 و 2.5 من المقياس المعدّل اللاحق.',
		},
		{
			en: 'The stage can differ between on and off periods, and it ignores non-motor symptoms.',
			de: 'Das Stadium kann zwischen On- und Off-Phasen wechseln und erfasst keine nichtmotorischen Symptome.',
			ar: 'قد تختلف المرحلة بين فترات سريان الدواء وزواله، ولا تراعي الأعراض غير الحركية.',
		},
	],
	inputs: {
		motorSigns: {
			label: {
				en: 'Motor signs and mobility',
				de: 'Motorische Zeichen und Mobilität',
				ar: 'العلامات الحركية والقدرة على التنقل',
			},
			options: {
				1: {
					label: { en: 'One side only', de: 'Nur eine Körperseite', ar: 'جانب واحد فقط' },
					hint: {
						en: 'Usually little or no loss of function',
						de: 'Meist kaum oder keine Funktionseinbuße',
						ar: 'تأثر الوظيفة طفيف أو معدوم عادة',
					},
				},
				2: {
					label: {
						en: 'Both sides or midline, balance intact',
						de: 'Beidseitig oder axial, Gleichgewicht intakt',
						ar: 'الجانبان أو محور الجسم، مع توازن سليم',
					},
				},
				3: {
					label: {
						en: 'Balance impaired, still independent',
						de: 'Gleichgewicht gestört, noch selbstständig',
						ar: 'توازن مختل مع بقاء الاستقلال',
					},
					hint: {
						en: 'Unsteady on turning or when pushed; mild to moderate disability',
						de: 'Unsicher beim Wenden oder bei Stoß; leichte bis mäßige Behinderung',
						ar: 'يختل عند الاستدارة أو الدفع، والإعاقة خفيفة إلى متوسطة',
					},
				},
				4: {
					label: {
						en: 'Severely disabled, can stand and walk',
						de: 'Schwer behindert, kann stehen und gehen',
						ar: 'إعاقة شديدة مع قدرة على الوقوف والمشي',
					},
					hint: {
						en: 'Without help from another person',
						de: 'Ohne Hilfe einer anderen Person',
						ar: 'دون مساعدة شخص آخر',
					},
				},
				5: {
					label: {
						en: 'In bed or a wheelchair unless helped',
						de: 'Ohne Hilfe auf Bett oder Rollstuhl angewiesen',
						ar: 'يلازم السرير أو الكرسي المتحرك ما لم يُساعَد',
					},
				},
			},
		},
	},
	bands: {
		1: {
			label: { en: 'Unilateral disease', de: 'Einseitige Erkrankung', ar: 'إصابة أحادية الجانب' },
			physician: {
				en: 'Parkinsonian signs are confined to one side. Progression varied widely in the original series, so the stage gives no timeline.',
				de: 'Die Parkinson-Zeichen beschränken sich auf eine Seite. Der Verlauf streute in der Originalserie stark; einen Zeitplan liefert das Stadium nicht.',
				ar: 'تقتصر العلامات الباركنسونية على جانب واحد. تفاوتت سرعة تفاقم المرض كثيرًا في السلسلة الأصلية، فلا تحدد المرحلة مسارًا زمنيًا.',
			},
			patient: {
				en: "Shaking, stiffness or slowness affects one side of your body. How fast Parkinson's changes differs greatly from person to person.",
				de: 'Zittern, Steifheit oder Verlangsamung betreffen eine Körperseite. Wie schnell sich Parkinson verändert, ist von Mensch zu Mensch sehr verschieden.',
				ar: 'يصيب الرعاش أو التيبس أو البطء جانبًا واحدًا من جسمك. وتختلف سرعة تغيّر باركنسون كثيرًا من شخص لآخر.',
			},
		},
		2: {
			label: {
				en: 'Bilateral, balance intact',
				de: 'Beidseitig, standsicher',
				ar: 'ثنائية الجانب والتوازن سليم',
			},
			physician: {
				en: 'Signs are bilateral or axial, with postural reflexes preserved. This stage spans a wide range of impairment, so change within it goes unrecorded.',
				de: 'Die Zeichen sind beidseitig oder axial, die Stellreflexe erhalten. Das Stadium ist sehr breit, sodass Veränderungen darin unerfasst bleiben.',
				ar: 'العلامات ثنائية الجانب أو محورية مع سلامة منعكسات الوضعة. تشمل هذه المرحلة طيفًا واسعًا، فلا يظهر التغيّر ضمنها.',
			},
			patient: {
				en: "Symptoms reach both sides or the middle of your body, but your balance is steady. Tell your Parkinson's team if you start to stumble.",
				de: 'Die Beschwerden betreffen beide Seiten oder die Körpermitte, Ihr Gleichgewicht ist aber sicher. Sagen Sie Ihrem Parkinson-Team, wenn Sie zu stolpern beginnen.',
				ar: 'تشمل الأعراض جانبي الجسم أو وسطه، لكن توازنك ثابت. أخبر فريق باركنسون إذا بدأت تتعثر.',
			},
		},
		3: {
			label: { en: 'Postural instability', de: 'Posturale Instabilität', ar: 'عدم ثبات الوضعة' },
			physician: {
				en: 'Impaired righting reflexes define this stage, while independent living is still possible. Falls become more likely; your local falls pathway applies.',
				de: 'Gestörte Stellreflexe definieren dieses Stadium, ein selbstständiges Leben ist noch möglich. Stürze werden wahrscheinlicher; es gilt Ihr lokaler Standard zur Sturzprävention.',
				ar: 'يميّز هذه المرحلة اختلال منعكسات التقويم مع إمكان العيش المستقل. يزداد احتمال السقوط، فاتبع البروتوكول المحلي للوقاية منه.',
			},
			patient: {
				en: "You manage by yourself, but your balance is less reliable, especially when turning. Report any fall or near fall to your Parkinson's team.",
				de: 'Sie kommen allein zurecht, doch Ihr Gleichgewicht ist unsicherer, besonders beim Umdrehen. Berichten Sie Ihrem Parkinson-Team von jedem Sturz oder Beinahe-Sturz.',
				ar: 'تدبّر أمورك بنفسك، لكن توازنك أقل ثباتًا وخاصة عند الاستدارة. أبلغ فريق باركنسون عن أي سقوط أو شبه سقوط.',
			},
		},
		4: {
			label: { en: 'Severe disability', de: 'Schwere Behinderung', ar: 'إعاقة شديدة' },
			physician: {
				en: "The authors described fully developed, markedly incapacitating disease with unaided walking preserved. Your local guideline for advanced Parkinson's disease applies.",
				de: 'Die Autoren beschrieben eine voll entwickelte, stark behindernde Krankheit bei erhaltenem freiem Gehen. Es gilt Ihre lokale Leitlinie zur fortgeschrittenen Parkinson-Krankheit.',
				ar: 'وصف المؤلفان مرضًا مكتملًا شديد الإعاقة مع بقاء المشي دون مساعدة. المرجع هو الإرشادات المحلية لداء باركنسون المتقدم.',
			},
			patient: {
				en: "You can still stand and walk, but Parkinson's makes many daily tasks hard without help. Ask your team which aids and support could ease them.",
				de: 'Sie können noch stehen und gehen, doch Parkinson macht vieles im Alltag ohne Hilfe schwer. Fragen Sie Ihr Team, welche Hilfsmittel und Unterstützung das erleichtern.',
				ar: 'ما زلت تقف وتمشي، لكن باركنسون يصعّب كثيرًا من المهام اليومية دون مساعدة. اسأل فريقك عن الوسائل والدعم الذي يسهّلها.',
			},
		},
		5: {
			label: { en: 'Immobile without help', de: 'Ohne Hilfe immobil', ar: 'لا يتنقل دون مساعدة' },
			physician: {
				en: "Mobility depends on another person, which is the last stage of the scale. An abrupt decline to it is unusual for Parkinson's disease alone; assess that by your local acute pathway.",
				de: 'Die Mobilität hängt von einer Hilfsperson ab; dies ist das letzte Stadium der Skala. Ein abrupter Abfall dahin ist für Parkinson allein untypisch; beurteilen Sie ihn nach Ihrem lokalen Akutstandard.',
				ar: 'يعتمد التنقل على شخص آخر، وهي آخر مراحل المقياس. التدهور المفاجئ إليها غير معتاد في داء باركنسون وحده، فقيّمه وفق البروتوكول المحلي للحالات الحادة.',
			},
			patient: {
				en: "You need someone's help to get up and move about. If stiffness, swallowing or confusion suddenly gets worse, get medical help now.",
				de: 'Zum Aufstehen und Fortbewegen brauchen Sie Hilfe. Nehmen Steifheit, Schluckprobleme oder Verwirrtheit plötzlich zu, holen Sie sofort ärztliche Hilfe.',
				ar: 'تحتاج مساعدة شخص للنهوض والتنقل. إذا ساء التيبس أو البلع أو التشوش فجأة، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
