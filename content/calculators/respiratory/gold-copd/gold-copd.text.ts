export const text = {
	name: { en: 'GOLD grade and group', de: 'GOLD-Grad und -Gruppe', ar: 'درجة ومجموعة GOLD' },
	aliases: {
		en: ['GOLD', 'GOLD stage', 'ABE assessment'],
		de: ['GOLD-Stadium', 'ABE-Schema'],
		ar: ['غولد', 'تصنيف جولد'],
	},
	keywords: {
		en: [
			'COPD',
			'chronic obstructive pulmonary disease',
			'emphysema',
			'chronic bronchitis',
			'spirometry',
			'FEV1',
			'exacerbation',
			'lung function',
			'PFT',
		],
		de: [
			'COPD',
			'chronisch obstruktive Lungenerkrankung',
			'Raucherlunge',
			'Emphysem',
			'Lungenfunktion',
			'Spirometrie',
			'Exazerbation',
			'Lufu',
		],
		ar: [
			'الداء الرئوي الانسدادي المزمن',
			'انسداد رئوي',
			'سدة رئوية',
			'نفاخ الرئة',
			'التهاب القصبات المزمن',
			'وظائف الرئة',
			'قياس التنفس',
		],
	},
	purpose: {
		en: 'Airflow grade and ABE group in COPD',
		de: 'Obstruktionsgrad und ABE-Gruppe bei COPD',
		ar: 'درجة الانسداد ومجموعة ABE في الداء الرئوي الانسدادي المزمن',
	},
	variant: {
		en: 'GOLD 2027 report; one exacerbation gives group E',
		de: 'GOLD-Report 2027; eine Exazerbation ergibt Gruppe E',
		ar: 'تقرير GOLD 2027؛ تفاقم واحد يعني المجموعة E',
	},
	population: {
		en: 'Adults with stable COPD and a post-bronchodilator FEV₁/FVC below 0.70.',
		de: 'Erwachsene mit stabiler COPD und FEV₁/FVC unter 0.70 nach Bronchodilatation.',
		ar: 'البالغون المصابون بداء انسدادي مستقر مع FEV₁/FVC أقل من 0.70 بعد موسّع القصبات.',
	},
	pitfalls: [
		{
			en: 'Reports before 2026 required two moderate exacerbations, or one admission, for group E.',
			de: 'Reports vor 2026 verlangten für Gruppe E zwei mittelschwere Exazerbationen oder eine stationäre Aufnahme.',
			ar: 'اشترطت التقارير قبل 2026 تفاقمين متوسطين أو دخولًا واحدًا إلى المستشفى للمجموعة E.',
		},
		{
			en: 'The groups are meant for the first assessment, not for follow-up under treatment.',
			de: 'Die Gruppen dienen der Ersteinschätzung, nicht dem Verlauf unter Therapie.',
			ar: 'المجموعات مخصصة للتقييم الأول، لا للمتابعة أثناء العلاج.',
		},
	],
	formNote: {
		en: 'Use spirometry after a bronchodilator. Grading requires an FEV₁/FVC below 0.70.',
		de: 'Verwenden Sie die Spirometrie nach Bronchodilatation. Die Einteilung setzt FEV₁/FVC unter 0.70 voraus.',
		ar: 'استخدم قياس التنفس بعد موسّع القصبات. يتطلب التدريج FEV₁/FVC أقل من 0.70.',
	},
	inputs: {
		noObstruction: {
			label: {
				en: 'FEV₁/FVC is 0.70 or more',
				de: 'FEV₁/FVC beträgt mindestens 0.70',
				ar: 'نسبة FEV₁/FVC تبلغ 0.70 فأكثر',
			},
		},
		fev1PercentPredictedRange: {
			label: {
				en: 'FEV₁, percent of predicted',
				de: 'FEV₁ in Prozent des Sollwerts',
				ar: 'FEV₁ كنسبة من المتوقع',
			},
			options: {
				'80-or-over': {
					label: { en: '80% or more', de: 'Ab 80%', ar: '80% فأكثر' },
					hint: { en: 'Mild obstruction', de: 'Leichte Obstruktion', ar: 'انسداد خفيف' },
				},
				'50-79': {
					label: { en: '50% to 79%', de: '50% bis 79%', ar: 'من 50% إلى 79%' },
					hint: { en: 'Moderate obstruction', de: 'Mittelschwere Obstruktion', ar: 'انسداد متوسط' },
				},
				'30-49': {
					label: { en: '30% to 49%', de: '30% bis 49%', ar: 'من 30% إلى 49%' },
					hint: { en: 'Severe obstruction', de: 'Schwere Obstruktion', ar: 'انسداد شديد' },
				},
				'under-30': {
					label: { en: 'Below 30%', de: 'Unter 30%', ar: 'أقل من 30%' },
					hint: { en: 'Very severe obstruction', de: 'Sehr schwere Obstruktion', ar: 'انسداد شديد جدًا' },
				},
			},
		},
		exacerbations: {
			label: {
				en: 'Exacerbations in the past year',
				de: 'Exazerbationen im letzten Jahr',
				ar: 'التفاقمات في السنة الماضية',
			},
			hint: {
				en: 'Moderate: needed an oral steroid or an antibiotic',
				de: 'Mittelschwer: mit oralem Steroid oder Antibiotikum behandelt',
				ar: 'المتوسط: استلزم ستيرويدًا فمويًا أو مضادًا حيويًا',
			},
			options: {
				none: {
					label: { en: 'None, or only mild', de: 'Keine oder nur leichte', ar: 'لا يوجد، أو خفيفة فقط' },
				},
				'one-moderate': { label: { en: 'One moderate', de: 'Eine mittelschwere', ar: 'تفاقم متوسط واحد' } },
				'two-or-more-moderate': {
					label: {
						en: 'Two or more moderate',
						de: 'Mindestens zwei mittelschwere',
						ar: 'تفاقمان متوسطان فأكثر',
					},
				},
				'one-or-more-with-admission': {
					label: {
						en: 'Any with an emergency visit or admission',
						de: 'Mindestens eine mit Notaufnahme oder Klinikaufenthalt',
						ar: 'أي تفاقم استلزم مراجعة الطوارئ أو دخول المستشفى',
					},
				},
			},
		},
		symptomBurden: {
			label: { en: 'Symptom burden', de: 'Symptomlast', ar: 'عبء الأعراض' },
			options: {
				low: {
					label: { en: 'Fewer symptoms', de: 'Wenige Symptome', ar: 'أعراض أقل' },
					hint: {
						en: 'mMRC 0 or 1, and CAT below 10',
						de: 'mMRC 0 oder 1 und CAT unter 10',
						ar: 'درجة mMRC تساوي 0 أو 1، وCAT أقل من 10',
					},
				},
				high: {
					label: { en: 'More symptoms', de: 'Mehr Symptome', ar: 'أعراض أكثر' },
					hint: {
						en: 'mMRC 2 or more, or CAT 10 or more',
						de: 'mMRC ab 2 oder CAT ab 10',
						ar: 'درجة mMRC تبلغ 2 فأكثر، أو CAT يبلغ 10 فأكثر',
					},
				},
			},
		},
	},
	terms: {
		exacerbationRule: {
			en: 'Any moderate or severe exacerbation gives group E',
			de: 'Jede mittelschwere oder schwere Exazerbation ergibt Gruppe E',
			ar: 'أي تفاقم متوسط أو شديد يعني المجموعة E',
		},
		symptomRule: {
			en: 'Without an exacerbation, more symptoms give B instead of A',
			de: 'Ohne Exazerbation ergeben mehr Symptome B statt A',
			ar: 'دون تفاقم، تعني الأعراض الأكثر B بدل A',
		},
	},
	reasons: {
		noObstruction: {
			en: 'GOLD grades and groups apply only when FEV₁/FVC stays below 0.70 after a bronchodilator.',
			de: 'GOLD-Grade und -Gruppen gelten nur, wenn FEV₁/FVC nach Bronchodilatation unter 0.70 bleibt.',
			ar: 'لا تنطبق درجات GOLD ومجموعاته إلا إذا بقيت FEV₁/FVC أقل من 0.70 بعد موسّع القصبات.',
		},
	},
	bands: {
		A: {
			label: {
				en: 'Few symptoms, no exacerbation',
				de: 'Symptomarm, keine Exazerbation',
				ar: 'أعراض قليلة دون تفاقم',
			},
			physician: {
				en: 'Group A combines a low symptom burden with a year free of moderate or severe exacerbations. The airflow grade is separate and can be severe in this group too.',
				de: 'Gruppe A verbindet geringe Symptomlast mit einem Jahr ohne mittelschwere oder schwere Exazerbation. Der Obstruktionsgrad steht für sich und kann auch hier schwer sein.',
				ar: 'تجمع المجموعة A بين عبء أعراض منخفض وسنة بلا تفاقم متوسط أو شديد. درجة الانسداد مستقلة وقد تكون شديدة في هذه المجموعة أيضًا.',
			},
			patient: {
				en: 'Your lung condition causes few daily symptoms and has not flared up badly this past year. Regular check-ups show whether that stays so.',
				de: 'Ihre Lungenerkrankung macht im Alltag wenig Beschwerden und hatte im letzten Jahr keinen stärkeren Schub. Regelmäßige Kontrollen zeigen, ob das so bleibt.',
				ar: 'يسبب مرض رئتيك أعراضًا يومية قليلة ولم يشتد كثيرًا في السنة الماضية. تبيّن المراجعات المنتظمة إن كان سيبقى كذلك.',
			},
		},
		B: {
			label: {
				en: 'Symptomatic, no exacerbation',
				de: 'Symptomatisch, keine Exazerbation',
				ar: 'أعراض أكثر دون تفاقم',
			},
			physician: {
				en: 'Symptoms reach the GOLD threshold without a recent exacerbation. Cardiac disease and deconditioning often contribute; see your local COPD guideline.',
				de: 'Die Symptome erreichen die GOLD-Schwelle ohne kürzliche Exazerbation. Herzerkrankungen und Dekonditionierung tragen oft dazu bei; siehe Ihre lokale COPD-Leitlinie.',
				ar: 'تبلغ الأعراض عتبة GOLD دون تفاقم حديث. كثيرًا ما تسهم فيها أمراض القلب وضعف اللياقة؛ راجع الإرشادات المحلية للداء الانسدادي.',
			},
			patient: {
				en: 'Your breathing affects daily life, although you have had no major flare-up this past year. Tell your doctor which activities have become hard.',
				de: 'Ihre Atmung schränkt den Alltag ein, obwohl Sie im letzten Jahr keinen stärkeren Schub hatten. Schildern Sie in Ihrer Arztpraxis, welche Tätigkeiten schwerfallen.',
				ar: 'يؤثر تنفسك في حياتك اليومية رغم عدم حدوث نوبة شديدة في السنة الماضية. أخبر طبيبك بالأنشطة التي صارت صعبة.',
			},
		},
		E: {
			label: { en: 'Raised exacerbation risk', de: 'Erhöhtes Exazerbationsrisiko', ar: 'خطر تفاقم مرتفع' },
			physician: {
				en: 'A past exacerbation is the strongest predictor of the next, so group E holds at any symptom level. Your local guideline may still require two moderate events.',
				de: 'Eine frühere Exazerbation sagt die nächste am besten voraus, daher gilt Gruppe E bei jeder Symptomlast. Ihre lokale Leitlinie verlangt eventuell noch zwei mittelschwere Ereignisse.',
				ar: 'التفاقم السابق أقوى منبئ بالتالي، لذا تنطبق المجموعة E أيًا كانت الأعراض. قد تظل إرشاداتك المحلية تشترط تفاقمين متوسطين.',
			},
			patient: {
				en: 'After a flare-up in the past year, another one is more likely. Ask your care team how to recognise it early and what to do then.',
				de: 'Nach einem Schub im letzten Jahr ist ein weiterer wahrscheinlicher. Fragen Sie Ihr Behandlungsteam, wie Sie ihn früh erkennen und was dann zu tun ist.',
				ar: 'بعد نوبة اشتداد في السنة الماضية يزداد احتمال حدوث أخرى. اسأل فريقك الطبي كيف تتعرف عليها مبكرًا وماذا تفعل حينها.',
			},
		},
	},
}
