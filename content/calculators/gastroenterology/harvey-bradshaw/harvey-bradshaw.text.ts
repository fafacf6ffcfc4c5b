export const text = {
	name: { en: 'Harvey-Bradshaw index', de: 'Harvey-Bradshaw-Index', ar: 'مؤشر هارفي-برادشو' },
	aliases: { en: ['HBI', 'Harvey-Bradshaw'], de: ['HBI', 'Harvey-Bradshaw-Score'], ar: ['هارفي برادشو'] },
	keywords: {
		en: [
			"Crohn's disease",
			'Crohn',
			'IBD',
			'inflammatory bowel disease',
			'Crohn flare',
			'diarrhoea',
			'diarrhea',
			'ileitis',
		],
		de: [
			'Morbus Crohn',
			'CED',
			'chronisch-entzündliche Darmerkrankung',
			'Crohn-Schub',
			'Darmentzündung',
			'Durchfall',
			'Ileitis',
		],
		ar: ['داء كرون', 'مرض كرون', 'داء الأمعاء الالتهابي', 'التهاب الأمعاء', 'إسهال', 'التهاب اللفائفي'],
	},
	purpose: {
		en: "Clinical activity of Crohn's disease",
		de: 'Klinische Aktivität des Morbus Crohn',
		ar: 'النشاط السريري لداء كرون',
	},
	variant: {
		en: 'Harvey and Bradshaw 1980, with later bands',
		de: 'Harvey und Bradshaw 1980, mit späteren Grenzwerten',
		ar: 'نسخة هارفي وبرادشو 1980، بفئات لاحقة',
	},
	population: {
		en: "Adults with known Crohn's disease.",
		de: 'Erwachsene mit bekanntem Morbus Crohn.',
		ar: 'البالغون المصابون بداء كرون معروف.',
	},
	pitfalls: [
		{
			en: 'The stool count can dominate the total, so the index misleads with a stoma, a short bowel or bile acid diarrhoea.',
			de: 'Die Stuhlzahl kann die Summe dominieren; bei Stoma, Kurzdarm oder chologener Diarrhö führt der Index in die Irre.',
			ar: 'قد يطغى عدد مرات التبرز على المجموع، فيضلل المؤشر مع الفغرة أو قصر الأمعاء أو إسهال الحموض الصفراوية.',
		},
		{
			en: 'An abscess or a new fistula adds only one point, although it matters at any total.',
			de: 'Ein Abszess oder eine neue Fistel ergibt nur einen Punkt, ist aber bei jeder Summe bedeutsam.',
			ar: 'لا يضيف الخراج أو الناسور الجديد إلا نقطة واحدة، مع أنه مهم عند أي مجموع.',
		},
	],
	sections: {
		previousDay: { en: 'Previous day', de: 'Vortag', ar: 'اليوم السابق' },
		examination: { en: 'Examination', de: 'Untersuchung', ar: 'الفحص' },
		complications: { en: 'Current complications', de: 'Aktuelle Komplikationen', ar: 'المضاعفات الحالية' },
	},
	inputs: {
		generalWellBeing: {
			label: { en: 'General well-being', de: 'Allgemeinbefinden', ar: 'الحالة العامة' },
			options: {
				'very-well': { label: { en: 'Very well', de: 'Sehr gut', ar: 'جيدة جدًا' } },
				'slightly-below-par': {
					label: { en: 'Slightly unwell', de: 'Leicht beeinträchtigt', ar: 'دون المعتاد قليلًا' },
				},
				poor: { label: { en: 'Poor', de: 'Schlecht', ar: 'سيئة' } },
				'very-poor': { label: { en: 'Very poor', de: 'Sehr schlecht', ar: 'سيئة جدًا' } },
				terrible: { label: { en: 'Terrible', de: 'Unerträglich', ar: 'لا تُحتمل' } },
			},
		},
		abdominalPain: {
			label: { en: 'Abdominal pain', de: 'Bauchschmerzen', ar: 'ألم البطن' },
			options: {
				none: { label: { en: 'None', de: 'Keine', ar: 'لا يوجد' } },
				mild: { label: { en: 'Mild', de: 'Leicht', ar: 'خفيف' } },
				moderate: { label: { en: 'Moderate', de: 'Mäßig', ar: 'متوسط' } },
				severe: { label: { en: 'Severe', de: 'Stark', ar: 'شديد' } },
			},
		},
		liquidStoolsPerDay: {
			label: { en: 'Number of liquid stools', de: 'Anzahl flüssiger Stühle', ar: 'عدد مرات البراز السائل' },
			hint: { en: 'Each adds 1 point', de: 'Jeder zählt 1 Punkt', ar: 'تضيف كل مرة 1 إلى المجموع' },
		},
		abdominalMass: {
			label: { en: 'Abdominal mass', de: 'Resistenz im Abdomen', ar: 'كتلة بطنية' },
			options: {
				none: { label: { en: 'None', de: 'Keine', ar: 'لا توجد' } },
				dubious: { label: { en: 'Doubtful', de: 'Fraglich', ar: 'مشكوك فيها' } },
				definite: { label: { en: 'Definite', de: 'Sicher tastbar', ar: 'مؤكدة' } },
				'definite-and-tender': {
					label: {
						en: 'Definite and tender',
						de: 'Sicher tastbar und druckschmerzhaft',
						ar: 'مؤكدة ومؤلمة بالجس',
					},
				},
			},
		},
		arthralgia: { label: { en: 'Joint pain', de: 'Gelenkschmerzen', ar: 'ألم المفاصل' } },
		uveitis: {
			label: { en: 'Uveitis', de: 'Uveitis', ar: 'التهاب العنبية' },
			hint: { en: 'Inflammation inside the eye', de: 'Entzündung im Augeninneren', ar: 'التهاب داخل العين' },
		},
		erythemaNodosum: {
			label: { en: 'Erythema nodosum', de: 'Erythema nodosum', ar: 'الحمامى العقدة' },
			hint: {
				en: 'Tender red nodules, usually on the shins',
				de: 'Schmerzhafte rote Knoten, meist an den Schienbeinen',
				ar: 'عقيدات حمراء مؤلمة، غالبًا على مقدمة الساقين',
			},
		},
		aphthousUlcers: {
			label: { en: 'Aphthous mouth ulcers', de: 'Aphthen im Mund', ar: 'قرحات قلاعية في الفم' },
		},
		pyodermaGangrenosum: {
			label: { en: 'Pyoderma gangrenosum', de: 'Pyoderma gangraenosum', ar: 'تقيح الجلد الغنغريني' },
			hint: {
				en: 'Painful skin ulcer with an undermined edge',
				de: 'Schmerzhaftes Hautulkus mit unterminiertem Rand',
				ar: 'قرحة جلدية مؤلمة بحافة متقوّضة',
			},
		},
		analFissure: { label: { en: 'Anal fissure', de: 'Analfissur', ar: 'شق شرجي' } },
		newFistula: { label: { en: 'New fistula', de: 'Neue Fistel', ar: 'ناسور جديد' } },
		abscess: { label: { en: 'Abscess', de: 'Abszess', ar: 'خراج' } },
	},
	alerts: {
		urgentComplication: {
			physician: {
				en: 'An abscess, a new fistula or uveitis can be urgent at any total, even in the remission range.',
				de: 'Ein Abszess, eine neue Fistel oder eine Uveitis kann bei jeder Summe dringlich sein, auch im Remissionsbereich.',
				ar: 'قد يكون الخراج أو الناسور الجديد أو التهاب العنبية عاجلًا عند أي مجموع، حتى ضمن مجال الهدأة.',
			},
			patient: {
				en: 'An abscess, a new fistula or an inflamed eye needs a doctor today, whatever the score. With fever, severe pain or blurred sight, get medical help now.',
				de: 'Ein Abszess, eine neue Fistel oder ein entzündetes Auge muss bei jedem Wert noch heute ärztlich angesehen werden. Bei Fieber, starken Schmerzen oder verschwommenem Sehen holen Sie sofort ärztliche Hilfe.',
				ar: 'الخراج أو الناسور الجديد أو التهاب العين يستدعي الطبيب اليوم أيًا كانت النتيجة. عند الحمى أو الألم الشديد أو تشوش الرؤية اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		remission: {
			label: { en: 'Clinical remission', de: 'Klinische Remission', ar: 'هدأة سريرية' },
			physician: {
				en: "By convention, a total below 5 is clinical remission. Inflammation and penetrating complications can exist with few symptoms; your local Crohn's guideline covers objective monitoring.",
				de: 'Eine Summe unter 5 gilt vereinbarungsgemäß als klinische Remission. Entzündung und penetrierende Komplikationen können symptomarm sein; die objektive Kontrolle regelt Ihre lokale Crohn-Leitlinie.',
				ar: 'يُعد المجموع الأقل من 5 هدأة سريرية بحسب المتعارف عليه. قد يوجد التهاب أو مضاعفات نافذة بأعراض قليلة، وتتناول الإرشادات المحلية لداء كرون المراقبة الموضوعية.',
			},
			patient: {
				en: "Your Crohn's disease is causing few symptoms, though the bowel can be inflamed unnoticed. Keep your bowel check-ups even while you feel well.",
				de: 'Ihr Morbus Crohn macht wenig Beschwerden, doch der Darm kann unbemerkt entzündet sein. Nehmen Sie die Darmkontrollen auch wahr, wenn es Ihnen gut geht.',
				ar: 'أعراض داء كرون لديك قليلة، لكن الأمعاء قد تلتهب دون أن تشعر. واظب على متابعة الأمعاء حتى وأنت تشعر بأنك بخير.',
			},
		},
		mild: {
			label: { en: 'Mild activity', de: 'Leichte Aktivität', ar: 'نشاط خفيف' },
			physician: {
				en: "Totals of 5 to 7 count as mildly active Crohn's disease. Functional symptoms can score as much; compare with the patient's baseline and your local guideline.",
				de: '5 bis 7 Punkte gelten als leicht aktiver Morbus Crohn. Funktionelle Beschwerden können ebenso viel ergeben; vergleichen Sie mit dem Ausgangswert und Ihrer lokalen Leitlinie.',
				ar: 'يُعد المجموع من 5 إلى 7 داء كرون خفيف النشاط. قد تعطي الأعراض الوظيفية المجموع نفسه؛ قارن بالقيمة الأساسية للمريض وبالإرشادات المحلية.',
			},
			patient: {
				en: "Your symptoms suggest that the Crohn's disease is slightly active. If they last several days, tell the team that treats it.",
				de: 'Ihre Beschwerden sprechen für einen leicht aktiven Morbus Crohn. Halten sie mehrere Tage an, informieren Sie Ihre Crohn-Sprechstunde.',
				ar: 'تشير أعراضك إلى نشاط طفيف لداء كرون. إذا استمرت عدة أيام فأخبر الفريق الذي يعالجه.',
			},
		},
		moderate: {
			label: { en: 'Moderate activity', de: 'Mäßige Aktivität', ar: 'نشاط متوسط' },
			physician: {
				en: "Totals of 8 to 16 count as moderately active Crohn's disease. The index cannot separate inflammation from stricture or infection; follow your local pathway for a relapse.",
				de: '8 bis 16 Punkte gelten als mäßig aktiver Morbus Crohn. Entzündung, Stenose und Infektion trennt der Index nicht; folgen Sie Ihrem lokalen Standard beim Rezidiv.',
				ar: 'يُعد المجموع من 8 إلى 16 داء كرون متوسط النشاط. لا يميّز المؤشر الالتهاب من التضيق أو العدوى؛ اتبع البروتوكول المحلي للنكس.',
			},
			patient: {
				en: "Your symptoms fit a flare of Crohn's disease. Call your bowel clinic today, especially if you have a fever or cannot keep drinks down.",
				de: 'Ihre Beschwerden passen zu einem Crohn-Schub. Rufen Sie heute Ihre Darmambulanz an, besonders bei Fieber oder wenn Sie Getränke nicht bei sich behalten.',
				ar: 'تتوافق أعراضك مع هجمة من داء كرون. اتصل بعيادة الجهاز الهضمي اليوم، خاصة إذا كانت لديك حمى أو كنت تتقيأ ما تشربه.',
			},
		},
		severe: {
			label: { en: 'Severe activity', de: 'Schwere Aktivität', ar: 'نشاط شديد' },
			physician: {
				en: "Totals above 16 count as severely active Crohn's disease. Dehydration, obstruction and sepsis are not scored; your local acute pathway applies.",
				de: 'Mehr als 16 Punkte gelten als hochaktiver Morbus Crohn. Exsikkose, Ileus und Sepsis zählen nicht mit; es gilt Ihr lokaler Akutstandard.',
				ar: 'يُعد المجموع الأعلى من 16 داء كرون شديد النشاط. لا يُحتسب التجفاف والانسداد والإنتان، والمرجع هو البروتوكول المحلي للحالات الحادة.',
			},
			patient: {
				en: "Symptoms this strong can mean a severe Crohn's flare or a dangerous loss of fluid. Get medical help now.",
				de: 'So starke Beschwerden können einen schweren Crohn-Schub oder einen gefährlichen Flüssigkeitsverlust bedeuten. Holen Sie sofort ärztliche Hilfe.',
				ar: 'قد تعني أعراض بهذه الشدة هجمة شديدة من داء كرون أو فقدًا خطيرًا للسوائل. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
