export const text = {
	name: { en: 'mMRC dyspnoea scale', de: 'mMRC-Dyspnoeskala', ar: 'مقياس mMRC لضيق النفس' },
	aliases: {
		en: ['mMRC', 'modified Medical Research Council scale', 'MRC dyspnea scale'],
		de: ['modifizierte MRC-Skala'],
		ar: ['إم إم آر سي', 'مقياس مجلس البحوث الطبية المعدل'],
	},
	keywords: {
		en: [
			'breathlessness',
			'shortness of breath',
			'dyspnoea',
			'dyspnea',
			'COPD',
			'out of breath walking',
			'SOB',
		],
		de: ['Atemnot', 'Luftnot', 'Kurzatmigkeit', 'Belastungsdyspnoe', 'Dyspnoe', 'COPD'],
		ar: [
			'ضيق النفس',
			'ضيق التنفس',
			'زلة تنفسية',
			'نهجان',
			'كتمة',
			'الداء الرئوي الانسدادي المزمن',
			'كرشة نفس',
		],
	},
	purpose: {
		en: 'How far breathlessness limits everyday activity',
		de: 'Wie stark Atemnot den Alltag einschränkt',
		ar: 'مدى تقييد ضيق النفس للنشاط اليومي',
	},
	variant: {
		en: 'Modified scale, grades 0 to 4',
		de: 'Modifizierte Skala, Grad 0 bis 4',
		ar: 'المقياس المعدل، الدرجات من 0 إلى 4',
	},
	population: {
		en: 'Adults with chronic lung disease, in a stable phase.',
		de: 'Erwachsene mit chronischer Lungenerkrankung in stabiler Phase.',
		ar: 'البالغون المصابون بمرض رئوي مزمن في طور مستقر.',
	},
	pitfalls: [
		{
			en: 'The original MRC scale numbers the same steps 1 to 5, so say which one you report.',
			de: 'Die ursprüngliche MRC-Skala zählt dieselben Stufen von 1 bis 5; geben Sie daher an, welche Sie verwenden.',
			ar: 'يرقّم مقياس MRC الأصلي الدرجات نفسها من 1 إلى 5، فاذكر أيهما تستخدم.',
		},
		{
			en: 'People who avoid exertion can score low, and the scale is not for acute breathlessness.',
			de: 'Wer Belastung meidet, kann niedrig liegen, und für akute Atemnot ist die Skala nicht gedacht.',
			ar: 'قد تنخفض درجة من يتجنب الجهد، والمقياس ليس لضيق النفس الحاد.',
		},
	],
	inputs: {
		breathlessness: {
			label: { en: 'When breathlessness occurs', de: 'Wann Atemnot auftritt', ar: 'متى يحدث ضيق النفس' },
			options: {
				'0': {
					label: {
						en: 'Only with hard exertion',
						de: 'Nur bei starker Anstrengung',
						ar: 'عند الجهد الشديد فقط',
					},
				},
				'1': {
					label: {
						en: 'With brisk walking or a gentle slope',
						de: 'Bei zügigem Gehen oder leichter Steigung',
						ar: 'عند المشي السريع أو صعود منحدر خفيف',
					},
				},
				'2': {
					label: {
						en: 'Slows walking on the flat',
						de: 'Bremst das Gehen in der Ebene',
						ar: 'يبطئ المشي على أرض مستوية',
					},
					hint: {
						en: 'Slower than peers, or needs pauses at own pace',
						de: 'Langsamer als Gleichaltrige oder Pausen im eigenen Tempo',
						ar: 'أبطأ من الأقران، أو يحتاج إلى التوقف عند المشي بسرعته',
					},
				},
				'3': {
					label: {
						en: 'Forces a stop after about 100 m',
						de: 'Erzwingt nach etwa 100 m eine Pause',
						ar: 'يفرض التوقف بعد نحو 100 متر',
					},
					hint: {
						en: 'Or after a few minutes on the flat',
						de: 'Oder nach wenigen Minuten in der Ebene',
						ar: 'أو بعد دقائق قليلة على أرض مستوية',
					},
				},
				'4': {
					label: {
						en: 'Prevents going out, or occurs on dressing',
						de: 'Verhindert das Verlassen des Hauses oder tritt beim Ankleiden auf',
						ar: 'يمنع الخروج من المنزل أو يحدث عند ارتداء الملابس',
					},
				},
			},
		},
	},
	bands: {
		'0': {
			label: { en: 'No everyday limitation', de: 'Keine Alltagseinschränkung', ar: 'لا تقييد يومي' },
			physician: {
				en: 'Dyspnoea is confined to strenuous effort. Airflow obstruction can be present at this grade.',
				de: 'Dyspnoe tritt nur bei starker Belastung auf. Eine Obstruktion kann auch bei diesem Grad vorliegen.',
				ar: 'تقتصر الزلة على الجهد الشديد. قد يوجد انسداد في جريان الهواء عند هذه الدرجة.',
			},
			patient: {
				en: 'You get out of breath only with hard effort, as most people do. Mention a lasting cough or wheeze to your doctor anyway.',
				de: 'Sie geraten wie die meisten Menschen nur bei großer Anstrengung außer Atem. Erwähnen Sie anhaltenden Husten oder Pfeifen trotzdem in Ihrer Arztpraxis.',
				ar: 'يضيق نفسك عند الجهد الشديد فقط كمعظم الناس. أخبر طبيبك مع ذلك بأي سعال أو صفير مستمر.',
			},
		},
		'1': {
			label: { en: 'Slight limitation', de: 'Leichte Einschränkung', ar: 'تقييد طفيف' },
			physician: {
				en: 'Walking at a usual pace on the level is unaffected. GOLD counts this grade as less symptomatic unless the CAT reaches 10.',
				de: 'Gehen in üblichem Tempo in der Ebene ist nicht beeinträchtigt. GOLD wertet diesen Grad als symptomarm, sofern der CAT nicht 10 erreicht.',
				ar: 'لا يتأثر المشي بالسرعة المعتادة على أرض مستوية. تعدّ GOLD هذه الدرجة قليلة الأعراض ما لم يبلغ CAT القيمة 10.',
			},
			patient: {
				en: 'Hurrying or slopes leave you short of breath, but ordinary walking does not. Tell your doctor if this is new.',
				de: 'Eile oder Steigungen bringen Sie außer Atem, normales Gehen nicht. Sagen Sie in Ihrer Arztpraxis Bescheid, wenn diese Kurzatmigkeit neu ist.',
				ar: 'يضيق نفسك مع الإسراع أو المنحدرات، لا مع المشي العادي. أخبر طبيبك إن كان هذا الضيق جديدًا.',
			},
		},
		'2': {
			label: { en: 'Moderate limitation', de: 'Mäßige Einschränkung', ar: 'تقييد متوسط' },
			physician: {
				en: 'Dyspnoea sets the walking pace. Grade 2 is the GOLD threshold for a higher symptom burden in COPD.',
				de: 'Die Dyspnoe bestimmt das Gehtempo. Grad 2 ist die GOLD-Schwelle für eine höhere Symptomlast bei COPD.',
				ar: 'تحدد الزلة سرعة المشي. الدرجة 2 هي عتبة GOLD لعبء الأعراض الأعلى في الداء الانسدادي.',
			},
			patient: {
				en: 'Breathlessness slows you down even on flat ground. That is worth an appointment to talk about your breathing.',
				de: 'Atemnot bremst Sie schon auf ebener Strecke. Das ist Grund genug für einen Termin, um über Ihre Atmung zu sprechen.',
				ar: 'يبطئك ضيق النفس حتى على الأرض المستوية. يستحق ذلك موعدًا للحديث عن تنفسك.',
			},
		},
		'3': {
			label: { en: 'Severe limitation', de: 'Schwere Einschränkung', ar: 'تقييد شديد' },
			physician: {
				en: 'The walking range is down to about 100 m. In COPD, higher grades go with poorer health status and survival.',
				de: 'Die Gehstrecke ist auf etwa 100 m gesunken. Bei COPD gehen höhere Grade mit schlechterem Befinden und Überleben einher.',
				ar: 'تراجعت مسافة المشي إلى نحو 100 متر. ترتبط الدرجات الأعلى في الداء الانسدادي بحالة صحية وبُقيا أسوأ.',
			},
			patient: {
				en: 'You need to stop for breath after a short walk. See your doctor soon, and at once if it has worsened within days.',
				de: 'Sie müssen schon nach kurzer Strecke zum Atmen stehen bleiben. Gehen Sie bald in die Arztpraxis, und sofort, wenn es binnen Tagen schlimmer wurde.',
				ar: 'تحتاج إلى التوقف لالتقاط أنفاسك بعد مشي قصير. راجع طبيبك قريبًا، وفورًا إن ساء ذلك خلال أيام.',
			},
		},
		'4': {
			label: { en: 'Very severe limitation', de: 'Sehr schwere Einschränkung', ar: 'تقييد شديد جدًا' },
			physician: {
				en: 'Dyspnoea restricts self-care or keeps the patient at home. The scale ends here and cannot register further decline.',
				de: 'Die Dyspnoe behindert die Selbstversorgung oder bindet ans Haus. Die Skala endet hier und bildet keine weitere Verschlechterung ab.',
				ar: 'تقيّد الزلة العناية بالنفس أو تُلزم المريض منزله. ينتهي المقياس هنا ولا يسجل مزيدًا من التدهور.',
			},
			patient: {
				en: 'Breathlessness limits even simple daily tasks, which your care team should know. If it is new, getting worse or present at rest, get medical help now.',
				de: 'Atemnot schränkt selbst einfache Alltagsdinge ein, was Ihr Behandlungsteam wissen sollte. Ist sie neu, zunehmend oder in Ruhe vorhanden, holen Sie sofort ärztliche Hilfe.',
				ar: 'يقيّد ضيق النفس حتى المهام اليومية البسيطة، وينبغي أن يعلم فريقك الطبي بذلك. إن كان جديدًا أو متزايدًا أو يحدث في الراحة، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
