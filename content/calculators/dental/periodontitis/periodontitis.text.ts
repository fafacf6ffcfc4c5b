import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: {
		en: 'Periodontitis stage and grade',
		de: 'Parodontitis: Stadium und Grad',
		ar: 'مرحلة التهاب دواعم السن ودرجته',
	},
	shortName: { en: 'Periodontitis', de: 'Parodontitis', ar: 'التهاب دواعم السن' },
	aliases: {
		en: ['periodontal staging and grading', '2017 World Workshop classification', 'AAP/EFP classification'],
		de: ['Parodontitis-Klassifikation', 'Staging und Grading', 'PAR-Klassifikation'],
		ar: ['تصنيف أمراض اللثة', 'بيريودونتيتس'],
	},
	keywords: {
		en: [
			'gum disease',
			'periodontal disease',
			'attachment loss',
			'probing depth',
			'gum pockets',
			'loose teeth',
			'alveolar bone loss',
			'receding gums',
			'bleeding gums',
			'inflamed gums',
		],
		de: [
			'Parodontitis',
			'Parodontose',
			'Zahnfleischtaschen',
			'Attachmentverlust',
			'Sondierungstiefe',
			'Knochenabbau',
			'lockere Zähne',
			'Zahnfleischschwund',
			'Zahnfleischbluten',
			'Entzündung am Zahnfleisch',
		],
		ar: [
			'التهاب دواعم السن',
			'أمراض اللثة',
			'التهاب النسج حول السنية',
			'جيوب اللثة',
			'فقد الارتباط',
			'تخلخل الأسنان',
			'انحسار اللثة',
			'نزيف اللثة',
		],
	},
	purpose: {
		en: 'Severity, extent and progression rate of periodontitis',
		de: 'Schwere, Ausmaß und Progressionsrate einer Parodontitis',
		ar: 'شدة التهاب دواعم السن وامتداده وسرعة ترقّيه',
	},
	variant: {
		en: '2017 World Workshop, Tonetti 2018',
		de: 'World Workshop 2017, Tonetti 2018',
		ar: 'تصنيف الورشة العالمية 2017، نسخة Tonetti 2018',
	},
	population: {
		en: 'Patients in whom periodontitis has already been diagnosed.',
		de: 'Personen mit bereits diagnostizierter Parodontitis.',
		ar: 'المرضى الذين شُخّص لديهم التهاب دواعم السن.',
	},
	pitfalls: [
		{
			en: 'Attachment or teeth lost to caries, trauma or other causes do not count, and treatment does not lower the stage.',
			de: 'Attachment- oder Zahnverlust durch Karies, Trauma oder andere Ursachen zählt nicht, und eine Therapie senkt das Stadium nicht.',
			ar: 'لا يُحتسب فقد الارتباط أو الأسنان بسبب النخر أو الرض أو غيرهما، والعلاج لا يخفض المرحلة.',
		},
		{
			en: 'Here the need for complex rehabilitation gives stage IV only on top of stage III. Some sources apply it at any stage.',
			de: 'Komplexer Rehabilitationsbedarf ergibt hier nur zusätzlich zu Stadium III das Stadium IV. Manche Quellen werten ihn in jedem Stadium.',
			ar: 'لا تعطي الحاجة إلى تأهيل معقد هنا المرحلة IV إلا فوق المرحلة III. وتطبقها بعض المصادر في أي مرحلة.',
		},
		{
			en: 'The framework also weighs destruction against the amount of biofilm for the grade, which this tool leaves to you.',
			de: 'Für den Grad berücksichtigt die Klassifikation auch das Verhältnis von Destruktion zu Biofilm; das bleibt hier Ihrer Einschätzung überlassen.',
			ar: 'يراعي التصنيف في الدرجة أيضًا التخرب قياسًا بكمية اللويحة، وتترك هذه الأداة ذلك لتقديرك.',
		},
	],
	formNote: {
		en: 'Classifies diagnosed periodontitis by its worst site.',
		de: 'Klassifiziert eine diagnostizierte Parodontitis nach der am stärksten betroffenen Stelle.',
		ar: 'يصنّف التهاب دواعم السن المشخّص بحسب أسوأ موضع.',
	},
	sections: {
		stage: { en: 'Stage', de: 'Stadium', ar: 'المرحلة' },
		extent: { en: 'Extent', de: 'Ausmaß', ar: 'الامتداد' },
		grade: { en: 'Grade', de: 'Grad', ar: 'الدرجة' },
	},
	inputs: {
		attachmentLoss: {
			label: {
				en: 'Greatest interdental attachment loss',
				de: 'Größter interdentaler Attachmentverlust',
				ar: 'أكبر فقد ارتباط بين الأسنان',
			},
			hint: {
				en: 'From the cemento-enamel junction to the base of the pocket',
				de: 'Von der Schmelz-Zement-Grenze bis zum Taschenboden',
				ar: 'من الملتقى المينائي الملاطي إلى قاع الجيب',
			},
			options: {
				'1-2': { label: { en: '1–2 mm', de: '1–2 mm', ar: '1–2 mm' } },
				'3-4': { label: { en: '3–4 mm', de: '3–4 mm', ar: '3–4 mm' } },
				'5-or-over': { label: { en: '5 mm or more', de: 'Ab 5 mm', ar: '5 mm فأكثر' } },
				unknown: { label: { en: 'Not measured', de: 'Nicht gemessen', ar: 'لم يُقَس' } },
			},
		},
		boneLossPercent: {
			label: {
				en: 'Greatest radiographic bone loss',
				de: 'Größter röntgenologischer Knochenabbau',
				ar: 'أكبر فقد عظمي شعاعي',
			},
			hint: {
				en: 'As a share of root length. Sets the stage if attachment loss was not measured, and the grade if there are no earlier records',
				de: 'Als Anteil der Wurzellänge. Bestimmt das Stadium, wenn der Attachmentverlust fehlt, und den Grad, wenn Vorbefunde fehlen',
				ar: 'نسبةً إلى طول الجذر. يحدد المرحلة إذا لم يُقَس فقد الارتباط، والدرجة إذا لم توجد سجلات سابقة',
			},
		},
		toothLoss: {
			label: {
				en: 'Teeth lost to periodontitis',
				de: 'Durch Parodontitis verlorene Zähne',
				ar: 'الأسنان المفقودة بسبب التهاب الدواعم',
			},
			options: {
				none: { label: { en: 'None', de: 'Keine', ar: 'لا يوجد' } },
				'1-4': { label: { en: '1–4', de: '1–4', ar: '1–4' } },
				'5-or-over': { label: { en: '5 or more', de: 'Ab 5', ar: '5 فأكثر' } },
			},
		},
		probingDepth: {
			label: { en: 'Greatest probing depth', de: 'Größte Sondierungstiefe', ar: 'أكبر عمق سبر' },
			options: {
				'4-or-under': { label: { en: 'Up to 4 mm', de: 'Bis 4 mm', ar: '4 mm فأقل' } },
				'5': { label: { en: '5 mm', de: '5 mm', ar: '5 mm' } },
				'6-or-over': { label: { en: '6 mm or more', de: 'Ab 6 mm', ar: '6 mm فأكثر' } },
			},
		},
		verticalBoneLoss: {
			label: {
				en: 'Vertical bone loss of 3 mm or more',
				de: 'Vertikaler Knochenabbau ab 3 mm',
				ar: 'فقد عظمي عمودي 3 mm فأكثر',
			},
		},
		furcationInvolvement: {
			label: {
				en: 'Furcation involvement, class II or III',
				de: 'Furkationsbefall Grad II oder III',
				ar: 'إصابة مفترق الجذور من الصنف II أو III',
			},
		},
		ridgeDefect: {
			label: {
				en: 'Ridge defect, at least moderate',
				de: 'Mindestens moderater Kammdefekt',
				ar: 'عيب سنخي متوسط على الأقل',
			},
		},
		complexRehabilitation: {
			label: {
				en: 'Need for complex rehabilitation',
				de: 'Komplexer Rehabilitationsbedarf',
				ar: 'الحاجة إلى تأهيل معقد',
			},
			hint: {
				en: 'Because of impaired chewing, mobility of degree 2 or more, a severe ridge defect, bite collapse, drifting, flaring or fewer than 20 teeth',
				de: 'Wegen Kaufunktionsstörung, Lockerung ab Grad 2, schwerem Kammdefekt, Bisshöhenverlust, Zahnwanderung, Auffächerung oder weniger als 20 Zähnen',
				ar: 'بسبب خلل المضغ، أو حركة من الدرجة 2 فأكثر، أو عيب سنخي شديد، أو انهيار العضة، أو هجرة الأسنان أو تفلّجها، أو بقاء أقل من 20 سنًا',
			},
		},
		extent: {
			label: { en: 'Extent', de: 'Ausmaß', ar: 'الامتداد' },
			hint: {
				en: 'Count the teeth affected at the severity that sets the stage',
				de: 'Zählen Sie die Zähne mit dem Schweregrad, der das Stadium bestimmt',
				ar: 'احسب الأسنان المصابة بالشدة التي حددت المرحلة',
			},
			options: {
				localized: {
					label: { en: 'Localised', de: 'Lokalisiert', ar: 'موضّع' },
					hint: { en: 'Below 30% of teeth', de: 'Unter 30% der Zähne', ar: 'أقل من 30% من الأسنان' },
				},
				generalized: {
					label: { en: 'Generalised', de: 'Generalisiert', ar: 'معمّم' },
					hint: { en: '30% of teeth or more', de: 'Ab 30% der Zähne', ar: '30% من الأسنان فأكثر' },
				},
				'molar-incisor': {
					label: { en: 'Molar-incisor pattern', de: 'Molaren-Inzisiven-Muster', ar: 'نمط الأرحاء والقواطع' },
					hint: {
						en: 'Confined to molars and incisors',
						de: 'Auf Molaren und Schneidezähne begrenzt',
						ar: 'يقتصر على الأرحاء والقواطع',
					},
				},
			},
		},
		progression: {
			label: {
				en: 'Bone or attachment loss over 5 years',
				de: 'Knochenabbau oder Attachmentverlust in 5 Jahren',
				ar: 'فقد العظم أو الارتباط خلال 5 سنوات',
			},
			hint: {
				en: 'Against earlier radiographs or charts',
				de: 'Im Vergleich mit früheren Röntgenbildern oder Befunden',
				ar: 'مقارنة بصور شعاعية أو سجلات سابقة',
			},
			options: {
				none: { label: { en: 'No loss', de: 'Kein Verlust', ar: 'لا فقد' } },
				'under-2': { label: { en: 'Below 2 mm', de: 'Unter 2 mm', ar: 'أقل من 2 mm' } },
				'2-or-over': { label: { en: '2 mm or more', de: 'Ab 2 mm', ar: '2 mm فأكثر' } },
				unknown: {
					label: { en: 'No earlier records', de: 'Keine Vorbefunde', ar: 'لا سجلات سابقة' },
					hint: {
						en: 'Uses the bone loss from the first step, if entered',
						de: 'Nutzt den Knochenabbau aus dem ersten Schritt, falls eingegeben',
						ar: 'يُستعمل الفقد العظمي من الخطوة الأولى إن أُدخل',
					},
				},
			},
		},
		age: { label: quantities.age.name },
		smoking: {
			label: { en: 'Smoking', de: 'Rauchen', ar: 'التدخين' },
			options: {
				none: { label: { en: 'Does not smoke', de: 'Raucht nicht', ar: 'لا يدخن' } },
				'under-10': {
					label: {
						en: 'Fewer than 10 cigarettes a day',
						de: 'Unter 10 Zigaretten täglich',
						ar: 'أقل من 10 سجائر يوميًا',
					},
				},
				'10-or-over': {
					label: {
						en: '10 or more cigarettes a day',
						de: 'Ab 10 Zigaretten täglich',
						ar: '10 سجائر فأكثر يوميًا',
					},
				},
			},
		},
		diabetes: {
			label: commonInputText.diabetes.label,
			options: {
				none: { label: { en: 'No diabetes', de: 'Kein Diabetes', ar: 'لا يوجد سكري' } },
				'hba1c-under-7': {
					label: {
						en: 'Yes, HbA1c below 7.0% (53 mmol/mol)',
						de: 'Ja, HbA1c unter 7.0% (53 mmol/mol)',
						ar: 'نعم، HbA1c أقل من 7.0% (53 mmol/mol)',
					},
				},
				'hba1c-7-or-over': {
					label: {
						en: 'Yes, HbA1c 7.0% (53 mmol/mol) or more',
						de: 'Ja, HbA1c ab 7.0% (53 mmol/mol)',
						ar: 'نعم، HbA1c يبلغ 7.0% (53 mmol/mol) فأكثر',
					},
				},
			},
		},
	},
	terms: {
		stageI: { en: 'Stage I: initial', de: 'Stadium I: initial', ar: 'المرحلة I: بدئي' },
		stageII: { en: 'Stage II: moderate', de: 'Stadium II: moderat', ar: 'المرحلة II: متوسط' },
		stageIII: { en: 'Stage III: severe', de: 'Stadium III: schwer', ar: 'المرحلة III: شديد' },
		stageIV: { en: 'Stage IV: advanced', de: 'Stadium IV: fortgeschritten', ar: 'المرحلة IV: متقدم' },
		highestStage: {
			en: 'Highest stage reached',
			de: 'Höchstes erreichtes Stadium',
			ar: 'أعلى مرحلة بلغتها الموجودات',
		},
		requiresStageIII: {
			en: 'Gives stage IV only together with a stage III finding',
			de: 'Ergibt Stadium IV nur zusammen mit einem Befund des Stadiums III',
			ar: 'لا تعطي المرحلة IV إلا مع إحدى موجودات المرحلة III',
		},
		localized: { en: 'Localised periodontitis', de: 'Lokalisierte Parodontitis', ar: 'التهاب دواعم موضّع' },
		generalized: {
			en: 'Generalised periodontitis',
			de: 'Generalisierte Parodontitis',
			ar: 'التهاب دواعم معمّم',
		},
		'molar-incisor': {
			en: 'Periodontitis of molars and incisors',
			de: 'Parodontitis der Molaren und Inzisiven',
			ar: 'التهاب دواعم الأرحاء والقواطع',
		},
		grade: { en: 'Grade', de: 'Grad', ar: 'الدرجة' },
		gradeA: { en: 'Grade A: slow progression', de: 'Grad A: langsame Progression', ar: 'الدرجة A: ترقٍّ بطيء' },
		gradeB: {
			en: 'Grade B: moderate progression',
			de: 'Grad B: moderate Progression',
			ar: 'الدرجة B: ترقٍّ متوسط',
		},
		gradeC: { en: 'Grade C: rapid progression', de: 'Grad C: rasche Progression', ar: 'الدرجة C: ترقٍّ سريع' },
		highestGrade: {
			en: 'Highest grade reached',
			de: 'Höchster erreichter Grad',
			ar: 'أعلى درجة بلغتها الموجودات',
		},
		defaultGrade: {
			en: 'Grade B is assumed without earlier records or a bone loss value',
			de: 'Ohne Vorbefunde und Angabe zum Knochenabbau wird Grad B angenommen',
			ar: 'تُفترض الدرجة B عند غياب السجلات السابقة وقيمة الفقد العظمي',
		},
		boneLossPerAge: {
			en: 'Bone loss in percent ÷ age',
			de: 'Knochenabbau in Prozent ÷ Alter',
			ar: 'نسبة الفقد العظمي مقسومة على العمر',
		},
		boneLossPerAgeLimits: {
			en: 'Below 0.25 is A, up to 1.0 is B, and above that C',
			de: 'Unter 0.25 gilt A, bis 1.0 B, darüber C',
			ar: 'أقل من 0.25 يعني A، وحتى 1.0 يعني B، وما فوقه C',
		},
	},
	bands: {
		I: {
			label: { en: 'Initial periodontitis', de: 'Initiale Parodontitis', ar: 'التهاب دواعم بدئي' },
			physician: {
				en: 'Stage I is the earliest attachment loss, at the border with gingivitis. The grade adds the expected rate of progression, from slow (A) to rapid (C).',
				de: 'Stadium I ist der früheste Attachmentverlust an der Grenze zur Gingivitis. Der Grad ergänzt die erwartete Progression, von langsam (A) bis rasch (C).',
				ar: 'المرحلة I أبكر فقد للارتباط، على الحد مع التهاب اللثة. وتضيف الدرجة سرعة الترقي المتوقعة، من البطيء (A) إلى السريع (C).',
			},
			patient: {
				en: 'Gum disease has just begun to affect the support of your teeth. The letter shows how fast it may advance, from A (slowly) to C (quickly).',
				de: 'Die Zahnbetterkrankung hat gerade erst begonnen, den Halt Ihrer Zähne anzugreifen. Der Buchstabe zeigt, wie schnell sie fortschreiten kann, von A (langsam) bis C (rasch).',
				ar: 'بدأ مرض اللثة لتوّه يؤثر في دعامة أسنانك. يبيّن الحرف سرعة تقدمه المحتملة، من A (ببطء) إلى C (بسرعة).',
			},
		},
		II: {
			label: { en: 'Moderate periodontitis', de: 'Moderate Parodontitis', ar: 'التهاب دواعم متوسط' },
			physician: {
				en: 'Stage II is established disease without periodontal tooth loss, deep pockets or complex defects. Read it with the extent and grade under your local periodontal guideline.',
				de: 'Stadium II ist die etablierte Erkrankung ohne parodontalen Zahnverlust, tiefe Taschen oder komplexe Defekte. Bewerten Sie es mit Ausmaß und Grad nach Ihrer lokalen Parodontitis-Leitlinie.',
				ar: 'المرحلة II مرض راسخ دون فقد أسنان بسببه ودون جيوب عميقة أو عيوب معقدة. فسّرها مع الامتداد والدرجة وفق الإرشادات المحلية لأمراض الدواعم.',
			},
			patient: {
				en: 'Gum disease has worn away part of the support of your teeth, but has cost you none of them. Your dentist can explain the letter, which rates its speed from A (slow) to C (fast).',
				de: 'Die Erkrankung hat einen Teil des Zahnhalts abgebaut, Sie aber noch keinen Zahn gekostet. Ihre Zahnarztpraxis erklärt Ihnen den Buchstaben, der das Tempo von A (langsam) bis C (rasch) angibt.',
				ar: 'أتلف مرض اللثة جزءًا من دعامة أسنانك دون أن تفقد بسببه أيًا منها. يشرح لك طبيب الأسنان الحرف الذي يصف سرعته من A (بطيء) إلى C (سريع).',
			},
		},
		III: {
			label: { en: 'Severe periodontitis', de: 'Schwere Parodontitis', ar: 'التهاب دواعم شديد' },
			physician: {
				en: 'Stage III means substantial damage with a potential for further tooth loss, while chewing function is preserved. Your local periodontal guideline sets the level of care.',
				de: 'Stadium III bedeutet erhebliche Destruktion mit drohendem weiterem Zahnverlust bei erhaltener Kaufunktion. Die Versorgungsebene regelt Ihre lokale Parodontitis-Leitlinie.',
				ar: 'تعني المرحلة III تخربًا كبيرًا مع احتمال فقد مزيد من الأسنان، ووظيفة المضغ محفوظة. تحدد الإرشادات المحلية لأمراض الدواعم مستوى الرعاية.',
			},
			patient: {
				en: 'Some teeth have lost much of their support and could be lost. See your dentist soon, and ask about the letter, which stands for the pace from A (slow) to C (fast).',
				de: 'Einige Zähne haben viel Halt verloren und sind gefährdet. Gehen Sie bald zur Zahnarztpraxis und fragen Sie nach dem Buchstaben, der für das Tempo von A (langsam) bis C (rasch) steht.',
				ar: 'فقدت بعض الأسنان كثيرًا من دعامتها وقد تسقط. راجع طبيب الأسنان قريبًا واسأله عن الحرف الدال على الوتيرة من A (بطيئة) إلى C (سريعة).',
			},
		},
		IV: {
			label: { en: 'Advanced periodontitis', de: 'Fortgeschrittene Parodontitis', ar: 'التهاب دواعم متقدم' },
			physician: {
				en: 'In stage IV, tooth loss or impaired function puts the whole dentition at risk. Local guidelines usually regard it as an interdisciplinary case.',
				de: 'Im Stadium IV gefährden Zahnverlust oder Funktionsstörung die gesamte Dentition. Lokale Leitlinien sehen darin meist einen interdisziplinären Fall.',
				ar: 'في المرحلة IV يهدد فقد الأسنان أو خلل الوظيفة الأسنان كلها. تعدّها الإرشادات المحلية عادةً حالة متعددة التخصصات.',
			},
			patient: {
				en: 'Gum disease is far advanced and threatens your ability to chew. Arrange a dental visit promptly, whether the letter shows a slow (A), medium (B) or fast (C) course.',
				de: 'Die Erkrankung ist weit fortgeschritten und bedroht Ihre Kaufähigkeit. Vereinbaren Sie zeitnah einen Zahnarzttermin, ob der Buchstabe nun einen langsamen (A), mittleren (B) oder raschen (C) Verlauf zeigt.',
				ar: 'مرض اللثة متقدم جدًا ويهدد قدرتك على المضغ. رتّب زيارة سريعة لطبيب الأسنان، سواء دلّ الحرف على مسار بطيء (A) أو متوسط (B) أو سريع (C).',
			},
		},
	},
	alerts: {
		boneLossExceedsStage: {
			physician: {
				en: 'The radiographic bone loss fits a higher stage than the clinical findings, which set this result. Check both entries, as the stage may be too low.',
				de: 'Der röntgenologische Knochenabbau passt zu einem höheren Stadium als die klinischen Befunde, die dieses Ergebnis bestimmen. Prüfen Sie beide Angaben, denn das Stadium kann zu niedrig sein.',
				ar: 'يوافق الفقد العظمي الشعاعي مرحلة أعلى مما تعطيه الموجودات السريرية التي حددت هذه النتيجة. تحقق من المدخلين، فقد تكون المرحلة أقل من حقيقتها.',
			},
			patient: {
				en: 'The X-ray shows more bone loss than is usual for this stage. Ask your dentist whether the disease is further advanced.',
				de: 'Das Röntgenbild zeigt mehr Knochenabbau, als für dieses Stadium üblich ist. Fragen Sie in der Zahnarztpraxis, ob die Erkrankung weiter fortgeschritten ist.',
				ar: 'تُظهر الأشعة فقدًا عظميًا أكبر من المعتاد في هذه المرحلة. اسأل طبيب الأسنان هل المرض أكثر تقدمًا.',
			},
		},
		rapidProgression: {
			physician: {
				en: 'Grade C signals evidence or risk of rapid progression at any stage, and a less predictable response to therapy.',
				de: 'Grad C zeigt in jedem Stadium eine belegte oder drohende rasche Progression und ein schlechter vorhersagbares Ansprechen an.',
				ar: 'تدل الدرجة C في أي مرحلة على ترقٍّ سريع مثبت أو محتمل، وعلى استجابة علاجية أصعب توقعًا.',
			},
			patient: {
				en: 'Your gum disease may advance quickly, so do not put off seeing your dentist.',
				de: 'Ihre Zahnbetterkrankung kann rasch fortschreiten; schieben Sie den Zahnarztbesuch nicht auf.',
				ar: 'قد يتقدم مرض اللثة لديك بسرعة، فلا تؤجل زيارة طبيب الأسنان.',
			},
		},
	},
	reasons: {
		severityUnknown: {
			en: 'The stage starts from attachment loss or bone loss. Enter at least one of the two.',
			de: 'Das Stadium geht von Attachmentverlust oder Knochenabbau aus. Geben Sie mindestens einen der beiden Befunde ein.',
			ar: 'تنطلق المرحلة من فقد الارتباط أو الفقد العظمي. أدخل أحدهما على الأقل.',
		},
	},
}
