export const text = {
	name: {
		en: 'Los Angeles grade of oesophagitis',
		de: 'Los-Angeles-Klassifikation der Refluxösophagitis',
		ar: 'تصنيف لوس أنجلوس لالتهاب المريء',
	},
	shortName: { en: 'Los Angeles grade', de: 'Los-Angeles-Grad', ar: 'تصنيف لوس أنجلوس' },
	aliases: {
		en: ['Los Angeles', 'LA grade', 'LA classification'],
		de: ['Los Angeles', 'LA-Klassifikation'],
		ar: ['لوس أنجلوس', 'لوس أنجليس'],
	},
	keywords: {
		en: [
			'reflux',
			'oesophagitis',
			'esophagitis',
			'GERD',
			'GORD',
			'heartburn',
			'acid reflux',
			'gastroscopy',
			'endoscopy',
			'OGD',
			'EGD',
		],
		de: [
			'Refluxösophagitis',
			'Reflux',
			'GERD',
			'Sodbrennen',
			'Speiseröhrenentzündung',
			'Magenspiegelung',
			'Gastroskopie',
			'ÖGD',
		],
		ar: [
			'التهاب المريء',
			'ارتجاع المريء',
			'الجزر المعدي المريئي',
			'حرقة المعدة',
			'حموضة',
			'منظار المعدة',
			'حرقان',
			'ارتداد المريء',
		],
	},
	purpose: {
		en: 'Endoscopic extent of reflux oesophagitis',
		de: 'Endoskopisches Ausmaß der Refluxösophagitis',
		ar: 'امتداد التهاب المريء الارتجاعي في التنظير',
	},
	variant: {
		en: 'Lundell 1999, grades A–D',
		de: 'Lundell 1999, Grade A–D',
		ar: 'نسخة Lundell 1999، الدرجات A–D',
	},
	population: {
		en: 'Patients with erosive reflux oesophagitis at endoscopy.',
		de: 'Personen mit endoskopisch erosiver Refluxösophagitis.',
		ar: 'المرضى الذين يُظهر التنظير لديهم التهاب مريء ارتجاعيًا تآكليًا.',
	},
	pitfalls: [
		{
			en: 'Without a mucosal break there is no grade; M and N belong to the Japanese modification.',
			de: 'Ohne Schleimhautläsion gibt es keinen Grad; M und N gehören zur japanischen Modifikation.',
			ar: 'لا درجة دون تآكل مخاطي، والدرجتان M و N من التعديل الياباني.',
		},
		{
			en: "Acid suppression can lower the grade. Strictures, ulcers and Barrett's mucosa are reported separately.",
			de: 'Säurehemmung kann den Grad senken. Strikturen, Ulzera und Barrett-Schleimhaut werden gesondert angegeben.',
			ar: 'قد يخفض تثبيط الحمض الدرجة. تُذكر التضيقات والقرحات ومخاطية باريت على حدة.',
		},
	],
	inputs: {
		mucosalBreaks: {
			label: { en: 'Largest mucosal break', de: 'Größte Schleimhautläsion', ar: 'أكبر تآكل مخاطي' },
			hint: {
				en: 'The teal ruler is 5 mm long; the teal arc ends at 75% of the circumference',
				de: 'Das blaugrüne Lineal ist 5 mm lang; der blaugrüne Bogen endet bei 75% des Umfangs',
				ar: 'طول المسطرة الفيروزية 5 mm، وينتهي القوس الفيروزي عند 75% من المحيط',
			},
			options: {
				a: {
					label: { en: '5 mm or shorter', de: 'Höchstens 5 mm lang', ar: 'طوله 5 mm فأقل' },
					hint: {
						en: 'Does not join the tops of two folds',
						de: 'Verbindet keine zwei Faltenkämme',
						ar: 'لا يصل بين قمتي طيتين',
					},
				},
				b: {
					label: { en: 'Longer than 5 mm', de: 'Länger als 5 mm', ar: 'أطول من 5 mm' },
					hint: {
						en: 'Does not join the tops of two folds',
						de: 'Verbindet keine zwei Faltenkämme',
						ar: 'لا يصل بين قمتي طيتين',
					},
				},
				c: {
					label: { en: 'Joins fold tops', de: 'Verbindet Faltenkämme', ar: 'يصل بين قمم الطيات' },
					hint: {
						en: 'Less than 75% of the circumference',
						de: 'Weniger als 75% des Umfangs',
						ar: 'أقل من 75% من المحيط',
					},
				},
				d: {
					label: { en: 'Nearly or fully circular', de: 'Fast oder ganz zirkulär', ar: 'محيطي أو شبه محيطي' },
					hint: {
						en: '75% of the circumference or more',
						de: 'Mindestens 75% des Umfangs',
						ar: '75% من المحيط فأكثر',
					},
				},
			},
		},
	},
	bands: {
		a: {
			label: { en: 'Short, separate breaks', de: 'Kurze, einzelne Läsionen', ar: 'تآكلات قصيرة منفصلة' },
			physician: {
				en: 'No break exceeds 5 mm or bridges two folds. The Lyon Consensus 2.0 regards this as borderline evidence of reflux disease; read it with the symptoms and your local guideline.',
				de: 'Keine Läsion ist länger als 5 mm oder überbrückt zwei Falten. Der Lyon-Konsens 2.0 wertet das als grenzwertigen Hinweis auf eine Refluxkrankheit; maßgeblich sind Symptome und lokale Leitlinie.',
				ar: 'لا يتجاوز أي تآكل 5 mm ولا يصل بين طيتين. يعدّ إجماع ليون 2.0 ذلك دليلًا حديًا على داء الارتجاع؛ اقرأه مع الأعراض والإرشادات المحلية.',
			},
			patient: {
				en: 'The camera test found tiny sore spots in the lining of the gullet. Your doctor can tell you whether they explain your symptoms.',
				de: 'Die Spiegelung zeigte winzige wunde Stellen in der Speiseröhre. Ob sie Ihre Beschwerden erklären, lässt sich im Arztgespräch klären.',
				ar: 'أظهر المنظار بقعًا متآكلة صغيرة جدًا في بطانة المريء. يستطيع طبيبك أن يخبرك هل تفسر أعراضك.',
			},
		},
		b: {
			label: { en: 'Long, separate breaks', de: 'Lange, einzelne Läsionen', ar: 'تآكلات طويلة منفصلة' },
			physician: {
				en: 'At least one break exceeds 5 mm without bridging folds. From this grade, the Lyon Consensus 2.0 accepts oesophagitis as conclusive evidence of reflux; see your local guideline.',
				de: 'Mindestens eine Läsion ist länger als 5 mm, ohne Falten zu überbrücken. Ab diesem Grad wertet der Lyon-Konsens 2.0 die Ösophagitis als Refluxnachweis; siehe Ihre lokale Leitlinie.',
				ar: 'يتجاوز تآكل واحد على الأقل 5 mm دون أن يصل بين الطيات. بدءًا من هذه الدرجة يقبل إجماع ليون 2.0 التهاب المريء دليلًا قاطعًا على الارتجاع؛ راجع الإرشادات المحلية.',
			},
			patient: {
				en: 'There are longer sore streaks in the gullet, of the kind that stomach acid causes. Ask your doctor what will help them heal.',
				de: 'In der Speiseröhre gibt es längere wunde Streifen, wie Magensäure sie verursacht. Fragen Sie in Ihrer Arztpraxis, was beim Abheilen hilft.',
				ar: 'توجد في المريء خطوط متآكلة أطول، من النوع الذي يسببه حمض المعدة. اسأل طبيبك عما يساعد على التئامها.',
			},
		},
		c: {
			label: { en: 'Confluent breaks', de: 'Konfluierende Läsionen', ar: 'تآكلات متصلة' },
			physician: {
				en: "Breaks bridge folds over less than 75% of the circumference, which counts as severe oesophagitis. It can mask Barrett's mucosa; your local guideline covers follow-up.",
				de: 'Läsionen überbrücken Falten auf weniger als 75% des Umfangs, was als schwere Ösophagitis gilt. Sie kann Barrett-Schleimhaut verdecken; die Nachsorge regelt Ihre lokale Leitlinie.',
				ar: 'تصل التآكلات بين الطيات في أقل من 75% من المحيط، ويُعد ذلك التهاب مريء شديدًا. قد يخفي مخاطية باريت، وتتناول الإرشادات المحلية المتابعة.',
			},
			patient: {
				en: 'Sore areas in the gullet have merged, which means marked inflammation. Agree a follow-up plan with your doctor, and mention any trouble swallowing.',
				de: 'Wunde Stellen in der Speiseröhre sind zusammengeflossen, was eine deutliche Entzündung bedeutet. Vereinbaren Sie die Nachsorge und erwähnen Sie Schluckbeschwerden.',
				ar: 'اتصلت المناطق المتآكلة في المريء ببعضها، وهذا يعني التهابًا واضحًا. اتفق مع طبيبك على خطة متابعة، واذكر أي صعوبة في البلع.',
			},
		},
		d: {
			label: { en: 'Circumferential breaks', de: 'Zirkuläre Läsionen', ar: 'تآكلات محيطية' },
			physician: {
				en: 'Breaks cover at least 75% of the circumference, the most extensive grade. Stricture and bleeding are recognised complications; follow your local guideline for severe oesophagitis.',
				de: 'Läsionen bedecken mindestens 75% des Umfangs, der ausgedehnteste Grad. Striktur und Blutung sind bekannte Komplikationen; folgen Sie Ihrer lokalen Leitlinie zur schweren Ösophagitis.',
				ar: 'تغطي التآكلات 75% من المحيط على الأقل، وهي أوسع الدرجات امتدادًا. التضيق والنزف من مضاعفاتها المعروفة؛ اتبع الإرشادات المحلية لالتهاب المريء الشديد.',
			},
			patient: {
				en: 'The lower gullet is sore most or all of the way round, so stay in close touch with your doctor. If food gets stuck or you vomit blood, get medical help now.',
				de: 'Die untere Speiseröhre ist fast oder ganz ringsum wund; bleiben Sie in engem ärztlichem Kontakt. Wenn Essen stecken bleibt oder Sie Blut erbrechen, holen Sie sofort ärztliche Hilfe.',
				ar: 'أسفل المريء متآكل في معظم محيطه أو كله، فابقَ على تواصل وثيق مع طبيبك. إذا علق الطعام أو تقيأت دمًا، فاطلب المساعدة الطبية الآن.',
			},
		},
	},
}
