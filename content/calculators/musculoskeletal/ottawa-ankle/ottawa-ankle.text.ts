export const text = {
	name: {
		en: 'Ottawa ankle and foot rules',
		de: 'Ottawa-Regeln für Sprunggelenk und Fuß',
		ar: 'قواعد أوتاوا للكاحل والقدم',
	},
	shortName: { en: 'Ottawa ankle rules', de: 'Ottawa-Sprunggelenkregeln', ar: 'قواعد أوتاوا للكاحل' },
	aliases: {
		en: ['Ottawa', 'OAR', 'Ottawa foot rule'],
		de: ['Ottawa', 'OAR', 'Ottawa Ankle Rules'],
		ar: ['أوتاوا', 'قاعدة أوتاوا'],
	},
	keywords: {
		en: [
			'ankle sprain',
			'ankle X-ray',
			'twisted ankle',
			'ankle injury',
			'rolled ankle',
			'foot fracture',
			'midfoot pain',
			'fifth metatarsal',
			'ankle radiograph',
		],
		de: [
			'umgeknickt',
			'Sprunggelenk Röntgen',
			'OSG-Distorsion',
			'Supinationstrauma',
			'verstauchter Knöchel',
			'Verstauchung',
			'Mittelfußfraktur',
			'Bänderriss',
		],
		ar: [
			'التواء الكاحل',
			'أشعة الكاحل',
			'إصابة الكاحل',
			'التواء القدم',
			'كسر مشط القدم',
			'ألم منتصف القدم',
			'جزع الكاحل',
		],
	},
	purpose: {
		en: 'Fracture criteria after an ankle or midfoot injury',
		de: 'Frakturkriterien nach Sprunggelenk- oder Mittelfußverletzung',
		ar: 'معايير الكسر بعد إصابة الكاحل أو منتصف القدم',
	},
	variant: {
		en: 'Refined rules, Stiell 1993',
		de: 'Überarbeitete Regeln, Stiell 1993',
		ar: 'القواعد المنقحة، Stiell 1993',
	},
	population: {
		en: 'Adults with an acute blunt injury of the ankle or midfoot.',
		de: 'Erwachsene mit akuter stumpfer Verletzung von Sprunggelenk oder Mittelfuß.',
		ar: 'البالغون المصابون برض كليل حاد في الكاحل أو منتصف القدم.',
	},
	pitfalls: [
		{
			en: 'The rules were derived in adults; in children, growth plate injuries complicate the examination.',
			de: 'Die Regeln wurden an Erwachsenen entwickelt; bei Kindern erschweren Fugenverletzungen die Beurteilung.',
			ar: 'اشتُقت القواعد لدى البالغين، وإصابات صفيحة النمو تعقّد الفحص لدى الأطفال.',
		},
		{
			en: 'They do not cover the heel, toes, proximal fibula or Achilles tendon.',
			de: 'Ferse, Zehen, proximale Fibula und Achillessehne werden nicht erfasst.',
			ar: 'لا تشمل العقب أو الأصابع أو أعلى الشظية أو وتر أخيل.',
		},
	],
	formNote: {
		en: 'Derived in adults with a recent blunt injury.',
		de: 'Entwickelt an Erwachsenen mit frischer stumpfer Verletzung.',
		ar: 'اشتُقت لدى بالغين مصابين برض كليل حديث.',
	},
	sections: {
		examination: { en: 'Examination', de: 'Untersuchung', ar: 'الفحص' },
		ankle: { en: 'Ankle', de: 'Sprunggelenk', ar: 'الكاحل' },
		foot: { en: 'Foot', de: 'Fuß', ar: 'القدم' },
	},
	inputs: {
		unreliableExamination: {
			label: { en: 'Examination is unreliable', de: 'Untersuchung nicht verlässlich', ar: 'الفحص غير موثوق' },
			hint: {
				en: 'Intoxication, poor cooperation, distracting injury, reduced sensation, or swelling that prevents palpation',
				de: 'Intoxikation, fehlende Mitarbeit, ablenkende Verletzung, Sensibilitätsstörung oder Schwellung, die das Tasten verhindert',
				ar: 'سُكر أو عدم تعاون أو إصابة مشتِّتة أو نقص إحساس أو تورم يمنع الجس',
			},
		},
		unableToBearWeight: {
			label: {
				en: 'Unable to take four steps',
				de: 'Keine vier Schritte möglich',
				ar: 'عجز عن المشي أربع خطوات',
			},
			hint: {
				en: 'Both straight after the injury and now; limping counts as walking',
				de: 'Weder direkt nach dem Unfall noch jetzt; Hinken zählt als Gehen',
				ar: 'بعد الإصابة مباشرة والآن معًا، ويُعدّ العرج مشيًا',
			},
		},
		malleolarZonePain: {
			label: {
				en: 'Pain in the malleolar zone',
				de: 'Schmerz in der Knöchelregion',
				ar: 'ألم في منطقة الكعبين',
			},
			hint: {
				en: 'Around either malleolus or the ankle joint',
				de: 'Um Innen- oder Außenknöchel oder das obere Sprunggelenk',
				ar: 'حول مفصل الكاحل أو أحد النتوءين العظميين على جانبيه، لا العقب',
			},
		},
		lateralMalleolusTenderness: {
			label: {
				en: 'Tender lateral malleolus',
				de: 'Druckschmerz am Außenknöchel',
				ar: 'إيلام بجس الكعب الوحشي',
			},
			hint: {
				en: 'On bone: the tip, or the posterior edge of the distal 6 cm of the fibula',
				de: 'Knöchern: Spitze oder Hinterkante der distalen 6 cm der Fibula',
				ar: 'على العظم: الذروة أو الحافة الخلفية لآخر 6 cm من الشظية',
			},
		},
		medialMalleolusTenderness: {
			label: {
				en: 'Tender medial malleolus',
				de: 'Druckschmerz am Innenknöchel',
				ar: 'إيلام بجس الكعب الإنسي',
			},
			hint: {
				en: 'On bone: the tip, or the posterior edge of the distal 6 cm of the tibia',
				de: 'Knöchern: Spitze oder Hinterkante der distalen 6 cm der Tibia',
				ar: 'على العظم: الذروة أو الحافة الخلفية لآخر 6 cm من الظنبوب',
			},
		},
		midfootZonePain: {
			label: {
				en: 'Pain in the midfoot zone',
				de: 'Schmerz in der Mittelfußregion',
				ar: 'ألم في منطقة منتصف القدم',
			},
			hint: {
				en: 'Over the navicular, cuboid, cuneiforms or metatarsal bases',
				de: 'Über Kahnbein, Würfelbein, Keilbeinen oder Metatarsalbasen',
				ar: 'فوق العظم الزورقي أو النردي أو العظام الإسفينية أو قواعد الأمشاط',
			},
		},
		fifthMetatarsalTenderness: {
			label: {
				en: 'Tender base of the fifth metatarsal',
				de: 'Druckschmerz an der Basis des Metatarsale V',
				ar: 'إيلام بجس قاعدة المشط الخامس',
			},
			hint: {
				en: 'The prominence halfway along the outer edge of the foot',
				de: 'Der Vorsprung in der Mitte des äußeren Fußrands',
				ar: 'البروز في منتصف الحافة الخارجية للقدم',
			},
		},
		navicularTenderness: {
			label: { en: 'Tender navicular', de: 'Druckschmerz am Os naviculare', ar: 'إيلام بجس العظم الزورقي' },
			hint: {
				en: 'On the inner foot, in front of and below the medial malleolus',
				de: 'Am inneren Fußrand, vor und unter dem Innenknöchel',
				ar: 'في الجهة الداخلية للقدم، أمام الكعب الإنسي وأسفله',
			},
		},
	},
	terms: {
		ankleRule: { en: 'Ankle rule', de: 'Sprunggelenkregel', ar: 'قاعدة الكاحل' },
		footRule: { en: 'Foot rule', de: 'Fußregel', ar: 'قاعدة القدم' },
		ankleRuleCondition: {
			en: 'Needs malleolar pain, plus a tender malleolus or inability to walk',
			de: 'Verlangt Knöchelschmerz und dazu Druckschmerz an einem Knöchel oder Gehunfähigkeit',
			ar: 'تتطلب ألم منطقة الكعبين، مع إيلام أحدهما أو العجز عن المشي',
		},
		footRuleCondition: {
			en: 'Needs midfoot pain, plus tenderness at either foot site or inability to walk',
			de: 'Verlangt Mittelfußschmerz und dazu Druckschmerz an einem der Fußpunkte oder Gehunfähigkeit',
			ar: 'تتطلب ألم منتصف القدم، مع إيلام أحد موضعي القدم أو العجز عن المشي',
		},
	},
	reasons: {
		unreliableExamination: {
			en: 'The rules depend on reliable palpation and a walking test. Without them, a negative result could hide a fracture.',
			de: 'Die Regeln setzen verlässliches Abtasten und einen Gehversuch voraus. Andernfalls könnte ein negatives Ergebnis eine Fraktur verdecken.',
			ar: 'تعتمد القواعد على جس موثوق واختبار للمشي. من دونهما قد تخفي النتيجة السلبية كسرًا.',
		},
	},
	alerts: {
		uncountedFinding: {
			physician: {
				en: 'A finding did not count because no pain was entered for its zone. Check the two pain answers.',
				de: 'Ein Befund zählt nicht, weil für seine Region kein Schmerz angegeben ist. Prüfen Sie die beiden Schmerzangaben.',
				ar: 'لم تُحتسب إحدى الموجودات لعدم تسجيل ألم في منطقتها. راجع إجابتي الألم.',
			},
			patient: {
				en: 'A sore spot or trouble walking was entered without pain in that area, so it did not count. Check the answers, and see a doctor if you cannot walk.',
				de: 'Eine empfindliche Stelle oder Gehunfähigkeit wurde ohne Schmerz in diesem Bereich angegeben und zählt daher nicht. Prüfen Sie die Antworten, und lassen Sie sich untersuchen, wenn Sie nicht gehen können.',
				ar: 'سُجّل موضع مؤلم عند الضغط أو عجز عن المشي دون ألم في تلك المنطقة، فلم يُحتسب. تحقق من الإجابات، وراجع الطبيب إن لم تستطع المشي.',
			},
		},
	},
	bandGroups: {
		uncountedFinding: {
			en: 'With a finding, but no pain in its zone',
			de: 'Mit Befund, aber ohne Schmerz in seiner Region',
			ar: 'مع علامة بالفحص دون ألم في منطقتها',
		},
	},
	bands: {
		neither: {
			label: { en: 'Neither rule met', de: 'Keine Regel erfüllt', ar: 'لم تتحقق أي قاعدة' },
			physician: {
				en: 'In the validation stage, the refined rules missed none of 50 malleolar and 19 midfoot fractures. Small avulsions and ligament injuries remain possible; follow-up is set by your local pathway.',
				de: 'In der Validierung übersahen die Regeln keine von 50 Malleolar- und 19 Mittelfußfrakturen. Kleine Ausrisse und Bandverletzungen bleiben möglich; die Nachkontrolle richtet sich nach Ihrem lokalen Standard.',
				ar: 'في مرحلة التحقق لم تُغفل القواعد أيًا من 50 كسرًا في الكعبين و19 كسرًا في منتصف القدم. تبقى الكسور القلعية الصغيرة وإصابات الأربطة ممكنة، والمتابعة وفق البروتوكول المحلي.',
			},
			patient: {
				en: 'These answers make a broken ankle or midfoot bone unlikely, though not impossible. Have it checked if the pain or your walking is no better within a week.',
				de: 'Nach diesen Angaben ist ein Bruch an Knöchel oder Mittelfuß unwahrscheinlich, aber nicht unmöglich. Lassen Sie nachsehen, wenn Schmerz oder Gehen binnen einer Woche nicht besser werden.',
				ar: 'تجعل هذه الإجابات كسر الكاحل أو منتصف القدم غير مرجح، لكنه ليس مستحيلًا. اطلب الفحص إذا لم يتحسن الألم أو المشي خلال أسبوع.',
			},
		},
		ankle: {
			label: { en: 'Ankle rule met', de: 'Sprunggelenkregel erfüllt', ar: 'تحققت قاعدة الكاحل' },
			physician: {
				en: 'All malleolar fractures in the validation stage met this rule, but most patients who meet it have none. Proceed by your local ankle injury pathway.',
				de: 'Alle Malleolarfrakturen der Validierung erfüllten diese Regel, doch die meisten Personen mit positivem Ergebnis haben keine. Verfahren Sie nach Ihrem lokalen Standard für Sprunggelenkverletzungen.',
				ar: 'حققت هذه القاعدةَ كلُّ كسور الكعبين في مرحلة التحقق، لكن معظم من يحققونها لا كسر لديهم. تابع وفق البروتوكول المحلي لإصابات الكاحل.',
			},
			patient: {
				en: 'The examination alone cannot tell a sprained ankle from a broken one here. Have a doctor look at the ankle today.',
				de: 'Die Untersuchung allein kann hier einen verstauchten nicht von einem gebrochenen Knöchel unterscheiden. Lassen Sie den Knöchel noch heute ärztlich ansehen.',
				ar: 'لا يكفي الفحص وحده هنا للتمييز بين التواء الكاحل وكسره. اعرض كاحلك على طبيب اليوم.',
			},
		},
		foot: {
			label: { en: 'Foot rule met', de: 'Fußregel erfüllt', ar: 'تحققت قاعدة القدم' },
			physician: {
				en: 'The findings match the group that held every midfoot fracture in the validation stage. Specificity is low, and your local foot injury pathway sets the next step.',
				de: 'Die Befunde entsprechen der Gruppe, in der alle Mittelfußfrakturen der Validierung lagen. Die Spezifität ist gering; den nächsten Schritt bestimmt Ihr lokaler Standard für Fußverletzungen.',
				ar: 'تطابق الموجودات المجموعة التي ضمت كل كسور منتصف القدم في مرحلة التحقق. النوعية منخفضة، ويحدد البروتوكول المحلي لإصابات القدم الخطوة التالية.',
			},
			patient: {
				en: 'A bone in the middle of the foot could be broken, although a sprain is more common. Show the foot to a doctor today.',
				de: 'Ein Knochen im Mittelfuß könnte gebrochen sein, auch wenn eine Verstauchung häufiger ist. Zeigen Sie den Fuß noch heute einer Ärztin oder einem Arzt.',
				ar: 'قد يكون أحد عظام منتصف القدم مكسورًا، وإن كان الالتواء أكثر شيوعًا. اعرض قدمك على طبيب اليوم.',
			},
		},
		both: {
			label: { en: 'Ankle and foot rules met', de: 'Beide Regeln erfüllt', ar: 'تحققت القاعدتان' },
			physician: {
				en: 'Neither zone falls in the study’s low-risk group. The rules are separate, so your local pathway applies to ankle and midfoot individually.',
				de: 'Keine der beiden Regionen fällt in die Niedrigrisikogruppe der Studie. Die Regeln sind eigenständig; Ihr lokaler Standard gilt für Sprunggelenk und Mittelfuß jeweils einzeln.',
				ar: 'لا تقع أي من المنطقتين في مجموعة الخطر المنخفض في الدراسة. القاعدتان منفصلتان، فيُطبَّق البروتوكول المحلي على الكاحل ومنتصف القدم كلٍّ على حدة.',
			},
			patient: {
				en: 'Both the ankle and the middle of the foot show signs that can go with a broken bone. See a doctor today and point out both areas.',
				de: 'Knöchel und Mittelfuß zeigen Zeichen, die zu einem Bruch passen können. Gehen Sie noch heute zur ärztlichen Untersuchung und nennen Sie beide Stellen.',
				ar: 'في الكاحل ومنتصف القدم علامات قد ترافق الكسر. راجع الطبيب اليوم وأشر إلى الموضعين.',
			},
		},
	},
}
