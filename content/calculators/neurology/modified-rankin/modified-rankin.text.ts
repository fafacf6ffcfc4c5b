export const text = {
	name: { en: 'Modified Rankin Scale', de: 'Modifizierte Rankin-Skala', ar: 'مقياس رانكين المعدّل' },
	aliases: { en: ['mRS', 'Rankin'], de: ['mRS', 'Rankin'], ar: ['mRS', 'رانكين', 'رانكن'] },
	keywords: {
		en: [
			'stroke outcome',
			'disability',
			'stroke',
			'dependence',
			'functional outcome',
			'recovery after stroke',
			'handicap',
		],
		de: [
			'Schlaganfallfolgen',
			'Behinderung',
			'Schlaganfall',
			'funktionelles Ergebnis',
			'Hilfsbedürftigkeit',
			'Apoplex',
		],
		ar: [
			'الإعاقة بعد السكتة',
			'عجز',
			'سكتة دماغية',
			'التعافي من الجلطة',
			'الحصيلة الوظيفية',
			'الاعتماد على الغير',
		],
	},
	purpose: {
		en: 'Disability and dependence after stroke',
		de: 'Behinderung und Hilfsbedarf nach Schlaganfall',
		ar: 'الإعاقة والاعتماد على الغير بعد السكتة الدماغية',
	},
	variant: {
		en: 'van Swieten 1988, with the later grade 6',
		de: 'van Swieten 1988, mit dem späteren Grad 6',
		ar: 'نسخة van Swieten 1988 مع الدرجة 6 المضافة لاحقًا',
	},
	population: {
		en: 'Adults after a stroke. It also serves to record function before the stroke.',
		de: 'Erwachsene nach Schlaganfall. Die Skala erfasst auch den Zustand davor.',
		ar: 'البالغون بعد سكتة دماغية. ويُستخدم أيضًا لتوثيق الأداء قبل السكتة.',
	},
	pitfalls: [
		{
			en: 'Raters often differ by one grade; a structured interview improves agreement.',
			de: 'Einstufungen weichen oft um einen Grad ab; ein strukturiertes Interview verbessert die Übereinstimmung.',
			ar: 'كثيرًا ما يختلف المقيّمون بدرجة واحدة، والمقابلة المنظمة تحسّن التوافق.',
		},
		{
			en: 'Walking dominates the grade, while cognition, language and mood count for little.',
			de: 'Die Gehfähigkeit prägt den Grad; Kognition, Sprache und Stimmung zählen wenig.',
			ar: 'تهيمن القدرة على المشي على الدرجة، ولا يُحتسب من الإدراك واللغة والمزاج إلا القليل.',
		},
	],
	inputs: {
		disability: {
			label: { en: 'Function in daily life', de: 'Zustand im Alltag', ar: 'الأداء في الحياة اليومية' },
			hint: {
				en: 'Help means another person, not a stick or frame',
				de: 'Hilfe meint eine andere Person, nicht Stock oder Rollator',
				ar: 'المقصود بالمساعدة شخص آخر، لا العصا أو المشّاية',
			},
			options: {
				0: { label: { en: 'Free of symptoms', de: 'Beschwerdefrei', ar: 'خالٍ من الأعراض' } },
				1: {
					label: {
						en: 'Symptoms, but all usual activities',
						de: 'Symptome, aber alle gewohnten Tätigkeiten',
						ar: 'أعراض مع أداء كل الأنشطة المعتادة',
					},
					hint: {
						en: 'Work, duties and leisure as before',
						de: 'Arbeit, Pflichten und Freizeit wie zuvor',
						ar: 'العمل والواجبات والترفيه كما في السابق',
					},
				},
				2: {
					label: {
						en: 'Fewer activities, but independent',
						de: 'Weniger Tätigkeiten, aber selbstständig',
						ar: 'أنشطة أقل مع بقاء الاستقلال',
					},
					hint: {
						en: 'Manages own affairs without help',
						de: 'Regelt eigene Angelegenheiten ohne Hilfe',
						ar: 'يدبّر شؤونه دون مساعدة',
					},
				},
				3: {
					label: {
						en: 'Needs some help, walks alone',
						de: 'Braucht etwas Hilfe, geht allein',
						ar: 'يحتاج بعض المساعدة ويمشي وحده',
					},
					hint: {
						en: 'Such as with shopping, meals or money',
						de: 'Etwa bei Einkauf, Kochen oder Finanzen',
						ar: 'مثل التسوق أو إعداد الطعام أو إدارة المال',
					},
				},
				4: {
					label: {
						en: 'Needs help to walk and with bodily care',
						de: 'Braucht Hilfe bei Gehen und Körperpflege',
						ar: 'يحتاج مساعدة في المشي والعناية بالجسم',
					},
				},
				5: {
					label: {
						en: 'Bedridden, needs constant care',
						de: 'Bettlägerig, ständig pflegebedürftig',
						ar: 'طريح الفراش ويحتاج رعاية دائمة',
					},
					hint: {
						en: 'Incontinent and cannot be left alone',
						de: 'Inkontinent, kann nicht allein bleiben',
						ar: 'لديه سلس ولا يمكن تركه وحده',
					},
				},
				6: { label: { en: 'Has died', de: 'Ist verstorben', ar: 'توفي' } },
			},
		},
	},
	bands: {
		0: {
			label: { en: 'No symptoms', de: 'Keine Symptome', ar: 'لا أعراض' },
			physician: {
				en: 'No residual symptom is reported. The grade says nothing about recurrence, which your local stroke follow-up covers.',
				de: 'Restsymptome werden nicht berichtet. Über das Rezidivrisiko sagt der Grad nichts; dafür gilt Ihre lokale Schlaganfallnachsorge.',
				ar: 'لا أعراض متبقية. لا تدل الدرجة على خطر النكس، ومرجعه برنامج المتابعة المحلي للسكتة.',
			},
			patient: {
				en: 'The stroke has left no symptoms that you notice. Check-ups still matter, because a stroke can happen again.',
				de: 'Der Schlaganfall hat keine spürbaren Beschwerden hinterlassen. Kontrollen bleiben wichtig, denn er kann sich wiederholen.',
				ar: 'لم تترك السكتة أعراضًا تلاحظها. تبقى المراجعات مهمة لأن السكتة قد تتكرر.',
			},
		},
		1: {
			label: { en: 'No significant disability', de: 'Keine relevante Behinderung', ar: 'لا إعاقة تُذكر' },
			physician: {
				en: 'Symptoms persist without restricting previous roles. Stroke trials often count grades 0 and 1 as an excellent outcome.',
				de: 'Symptome bestehen fort, ohne frühere Aufgaben einzuschränken. Schlaganfallstudien werten Grad 0 und 1 oft als exzellentes Ergebnis.',
				ar: 'تستمر الأعراض دون أن تقيّد الأدوار السابقة. كثيرًا ما تعد تجارب السكتة الدرجتين 0 و 1 حصيلة ممتازة.',
			},
			patient: {
				en: 'You notice some effects of the stroke but can do everything you did before. Mention hidden ones, such as tiredness or low mood, to your stroke team.',
				de: 'Sie spüren Folgen des Schlaganfalls, können aber alles wie früher tun. Nennen Sie Ihrem Behandlungsteam auch unsichtbare Folgen wie Erschöpfung oder gedrückte Stimmung.',
				ar: 'تلاحظ بعض آثار السكتة لكنك تؤدي كل ما كنت تؤديه. اذكر لفريقك الطبي الآثار الخفية كالتعب أو تدني المزاج.',
			},
		},
		2: {
			label: { en: 'Slight disability', de: 'Leichte Behinderung', ar: 'إعاقة خفيفة' },
			physician: {
				en: 'Some previous activities are lost, but no help is needed from day to day. Stroke trials commonly define functional independence as grades 0 to 2.',
				de: 'Manche früheren Tätigkeiten entfallen, im Alltag ist aber keine Hilfe nötig. Schlaganfallstudien definieren funktionelle Unabhängigkeit meist als Grad 0 bis 2.',
				ar: 'فُقدت بعض الأنشطة السابقة دون حاجة إلى مساعدة يومية. تعرّف تجارب السكتة الاستقلال الوظيفي عادة بالدرجات من 0 إلى 2.',
			},
			patient: {
				en: 'You look after yourself, although some things, such as your job or a hobby, are not possible as before. Tell your stroke team which of them matter most to you.',
				de: 'Sie versorgen sich selbst, auch wenn manches, etwa Beruf oder Hobby, nicht wie früher geht. Sagen Sie Ihrem Behandlungsteam, was davon Ihnen am wichtigsten ist.',
				ar: 'تعتني بنفسك، وإن لم تعد بعض الأمور كالعمل أو الهواية ممكنة كما كانت. أخبر فريقك الطبي أيّها أهم لديك.',
			},
		},
		3: {
			label: { en: 'Moderate disability', de: 'Mäßige Behinderung', ar: 'إعاقة متوسطة' },
			physician: {
				en: 'This is the first grade of dependence: walking is preserved, but complex daily tasks need help. Support needs are assessed under your local stroke rehabilitation pathway.',
				de: 'Hier beginnt die Abhängigkeit: Das Gehen ist erhalten, komplexe Alltagsaufgaben erfordern Hilfe. Den Unterstützungsbedarf klärt Ihr lokaler Standard zur Schlaganfall-Rehabilitation.',
				ar: 'هذه أولى درجات الاعتماد: المشي محفوظ لكن المهام اليومية المعقدة تحتاج مساعدة. تُقيَّم الحاجة إلى الدعم وفق البروتوكول المحلي للتأهيل بعد السكتة.',
			},
			patient: {
				en: 'You can walk by yourself but need someone for tasks such as shopping or cooking. Ask your stroke team what support exists at home.',
				de: 'Sie können allein gehen, brauchen aber jemanden etwa zum Einkaufen oder Kochen. Fragen Sie Ihr Schlaganfallteam nach Unterstützung zu Hause.',
				ar: 'تستطيع المشي وحدك لكنك تحتاج من يساعدك في التسوق أو الطبخ مثلًا. اسأل فريق السكتة عن الدعم المتاح في المنزل.',
			},
		},
		4: {
			label: {
				en: 'Moderately severe disability',
				de: 'Höhergradige Behinderung',
				ar: 'إعاقة متوسطة إلى شديدة',
			},
			physician: {
				en: 'Walking and basic self-care depend on another person, although care is not constant. Compare it with the grade before the stroke, since other illness also counts.',
				de: 'Gehen und Grundpflege hängen von einer Hilfsperson ab, ohne dass ständige Pflege nötig ist. Vergleichen Sie mit dem Grad vor dem Schlaganfall, da andere Krankheiten mitzählen.',
				ar: 'يعتمد المشي والعناية الأساسية على شخص آخر دون حاجة إلى رعاية متواصلة. قارن بالدرجة قبل السكتة، فالأمراض الأخرى تؤثر فيها أيضًا.',
			},
			patient: {
				en: 'You need someone to help you walk, wash or use the toilet. The grade describes the present and can change as you recover.',
				de: 'Sie brauchen Hilfe beim Gehen, Waschen oder Toilettengang. Der Grad beschreibt den jetzigen Stand und kann sich mit der Erholung ändern.',
				ar: 'تحتاج من يساعدك في المشي أو الاغتسال أو دخول الحمام. تصف الدرجة وضعك الحالي وقد تتغير مع التعافي.',
			},
		},
		5: {
			label: { en: 'Severe disability', de: 'Schwere Behinderung', ar: 'إعاقة شديدة' },
			physician: {
				en: 'Nursing care is needed day and night. Immobility at this grade brings risks of pressure injury, aspiration and thrombosis, for which local nursing standards apply.',
				de: 'Pflege ist Tag und Nacht nötig. Die Immobilität in diesem Grad birgt Dekubitus-, Aspirations- und Thromboserisiken, für die lokale Pflegestandards gelten.',
				ar: 'تلزم الرعاية التمريضية ليلًا ونهارًا. يحمل انعدام الحركة في هذه الدرجة خطر قرح الضغط والاستنشاق الرئوي والخثار، ومرجعها معايير التمريض المحلية.',
			},
			patient: {
				en: 'The person stays in bed and needs someone at hand at all times. Family and carers can ask the stroke team for support for themselves too.',
				de: 'Die Person ist bettlägerig und braucht jederzeit jemanden in der Nähe. Angehörige können das Schlaganfallteam auch für sich selbst um Unterstützung bitten.',
				ar: 'يلازم الشخص الفراش ويحتاج من يبقى قربه دائمًا. يمكن للأسرة أن تطلب من فريق السكتة دعمًا لها أيضًا.',
			},
		},
		6: {
			label: { en: 'Death', de: 'Tod', ar: 'الوفاة' },
			physician: {
				en: 'Grade 6 records death from any cause. It was added after 1988 so that every trial participant has an outcome.',
				de: 'Grad 6 erfasst den Tod jeder Ursache. Er kam nach 1988 hinzu, damit in Studien jede Person ein Ergebnis hat.',
				ar: 'توثّق الدرجة 6 الوفاة لأي سبب. أُضيفت بعد 1988 لتكون لكل مشارك في التجارب حصيلة.',
			},
			patient: {
				en: 'This grade records that the person has died. Relatives can ask the treating team to talk through what happened.',
				de: 'Dieser Grad hält fest, dass die Person verstorben ist. Angehörige können das Behandlungsteam um ein Gespräch über den Verlauf bitten.',
				ar: 'تعني هذه الدرجة أن الشخص قد توفي. يمكن للأقارب أن يطلبوا من الفريق المعالج شرح ما حدث.',
			},
		},
	},
}
