import { thrombosisLabels } from '../thrombosis.text'

export const text = {
	name: { en: 'PERC rule', de: 'PERC-Regel', ar: 'قاعدة PERC' },
	aliases: {
		en: ['PERC', 'Pulmonary Embolism Rule-out Criteria'],
		de: ['PERC', 'PERC-Kriterien', 'PERC-Score'],
		ar: ['بيرك', 'معايير استبعاد الانصمام الرئوي'],
	},
	keywords: {
		en: [
			'pulmonary embolism',
			'rule out PE',
			'low pretest probability',
			'blood clot in lung',
			'pleuritic chest pain',
			'shortness of breath',
		],
		de: [
			'Lungenembolie',
			'Ausschluss Lungenembolie',
			'LAE',
			'niedrige Vortestwahrscheinlichkeit',
			'Blutgerinnsel in der Lunge',
			'Atemnot',
		],
		ar: [
			'الانصمام الرئوي',
			'استبعاد جلطة الرئة',
			'جلطة رئوية',
			'صمة رئوية',
			'احتمال سريري منخفض',
			'ضيق التنفس',
		],
	},
	purpose: {
		en: 'Checks for very low risk when embolism is already thought unlikely',
		de: 'Prüft bei geringem Embolieverdacht auf ein sehr niedriges Risiko',
		ar: 'التحقق من ضآلة الخطر عند ضعف الاشتباه بالانصمام الرئوي',
	},
	variant: {
		en: 'Kline 2004, eight criteria',
		de: 'Kline 2004, acht Kriterien',
		ar: 'نسخة Kline 2004 بثمانية معايير',
	},
	population: {
		en: 'Adults in the emergency department whose clinician already rates the probability of pulmonary embolism as low.',
		de: 'Erwachsene in der Notaufnahme, bei denen die Wahrscheinlichkeit einer Lungenembolie ärztlich bereits als niedrig gilt.',
		ar: 'البالغون في قسم الطوارئ ممن قدّر الطبيب مسبقًا أن احتمال الانصمام الرئوي لديهم منخفض.',
	},
	pitfalls: [
		{
			en: 'The count is not a graded risk: one criterion fails the rule just as eight do.',
			de: 'Die Anzahl ist kein abgestuftes Risiko: Ein Kriterium macht die Regel ebenso positiv wie acht.',
			ar: 'العدد ليس تدرجًا للخطر، فمعيار واحد يجعل القاعدة إيجابية كما تفعل ثمانية.',
		},
		{
			en: 'Beta blockers can mask tachycardia, and the rule is not established in pregnancy.',
			de: 'Betablocker können eine Tachykardie verdecken; in der Schwangerschaft ist die Regel nicht etabliert.',
			ar: 'قد تخفي حاصرات بيتا تسرع القلب، ولم تثبت صلاحية القاعدة في الحمل.',
		},
	],
	formNote: {
		en: 'Valid only when the clinical suspicion of embolism is already low.',
		de: 'Gilt nur, wenn der klinische Embolieverdacht bereits gering ist.',
		ar: 'لا تصلح إلا إذا كان الاشتباه السريري بالانصمام ضعيفًا أصلًا.',
	},
	sections: {
		exclusion: { en: 'Exclusion', de: 'Ausschlusskriterium', ar: 'مانع التطبيق' },
		criteria: { en: 'Criteria', de: 'Kriterien', ar: 'المعايير' },
	},
	inputs: {
		elevatedPretestProbability: {
			label: {
				en: 'Moderate or high clinical suspicion',
				de: 'Mittlerer oder hoher klinischer Verdacht',
				ar: 'اشتباه سريري متوسط أو قوي',
			},
			hint: {
				en: 'Estimated probability of embolism 15% or more',
				de: 'Geschätzte Emboliewahrscheinlichkeit ab 15%',
				ar: 'الاحتمال المقدّر للانصمام 15% فأكثر',
			},
		},
		age50OrOver: { label: { en: 'Age 50 or older', de: 'Alter ab 50 Jahren', ar: 'العمر 50 سنة فأكثر' } },
		heartRate100OrOver: {
			label: {
				en: 'Heart rate 100/min or more',
				de: 'Herzfrequenz ab 100/min',
				ar: 'ضربات القلب 100 في الدقيقة فأكثر',
			},
		},
		spo2Under95: {
			label: {
				en: 'Oxygen saturation below 95%',
				de: 'Sauerstoffsättigung unter 95%',
				ar: 'تشبع الأكسجين أقل من 95%',
			},
			hint: { en: 'On room air', de: 'Bei Raumluft', ar: 'في هواء الغرفة' },
		},
		unilateralLegSwelling: {
			label: { en: 'Swelling of one leg', de: 'Einseitige Beinschwellung', ar: 'تورم ساق واحدة' },
		},
		hemoptysis: { label: thrombosisLabels.hemoptysis },
		recentSurgeryOrTrauma: {
			label: {
				en: 'Surgery or trauma within 4 weeks',
				de: 'Operation oder Trauma in den letzten 4 Wochen',
				ar: 'جراحة أو رض خلال 4 أسابيع',
			},
			hint: {
				en: 'That needed admission or general anaesthesia',
				de: 'Mit stationärer Aufnahme oder Vollnarkose',
				ar: 'استلزم دخول المستشفى أو تخديرًا عامًا',
			},
		},
		previousDvtOrPe: { label: thrombosisLabels.previousDvtOrPe },
		hormoneUse: {
			label: { en: 'Oestrogen use', de: 'Östrogenanwendung', ar: 'استعمال الإستروجين' },
			hint: {
				en: 'Contraception, hormone replacement or other oestrogen therapy',
				de: 'Kontrazeption, Hormonersatz oder andere Östrogentherapie',
				ar: 'موانع الحمل أو المعالجة الهرمونية البديلة أو علاج إستروجيني آخر',
			},
		},
	},
	bands: {
		negative: {
			label: { en: 'PERC negative', de: 'PERC negativ', ar: 'قاعدة PERC سلبية' },
			physician: {
				en: 'None of the eight criteria is present. Together with low clinical suspicion, this put the probability of thromboembolism below 2% in the 2008 multicentre validation; your local PE pathway says what follows.',
				de: 'Keines der acht Kriterien liegt vor. Zusammen mit geringem klinischem Verdacht lag die Wahrscheinlichkeit einer Thromboembolie in der multizentrischen Validierung von 2008 unter 2%; das Weitere regelt Ihr lokaler Standard.',
				ar: 'لا يتوافر أي من المعايير الثمانية. مع ضعف الاشتباه السريري كان احتمال الانصمام الخثاري أقل من 2% في دراسة التحقق متعددة المراكز لعام 2008، ويحدد البروتوكول المحلي ما يلي ذلك.',
			},
			patient: {
				en: 'If a doctor already thought a lung clot unlikely, these answers make the chance very small, though not zero. Seek help straight away if breathing or chest pain gets worse.',
				de: 'Wurde ein Lungengerinnsel ärztlich schon für unwahrscheinlich gehalten, ist das Risiko mit diesen Angaben sehr klein, aber nicht null. Holen Sie gleich Hilfe, wenn Atemnot oder Brustschmerz zunehmen.',
				ar: 'إذا رأى الطبيب أصلًا أن جلطة الرئة غير مرجّحة فهذه الإجابات تجعل احتمالها ضئيلًا لكنه غير معدوم. اطلب المساعدة فورًا إذا اشتد ضيق التنفس أو ألم الصدر.',
			},
		},
		positive: {
			label: { en: 'PERC positive', de: 'PERC positiv', ar: 'قاعدة PERC إيجابية' },
			physician: {
				en: 'With any criterion present, the patient is outside the very-low-risk group of the study. That does not make embolism likely; return to your local pathway for suspected PE.',
				de: 'Sobald ein Kriterium vorliegt, gehört die Person nicht zur Studiengruppe mit sehr niedrigem Risiko. Eine Embolie wird dadurch nicht wahrscheinlich; kehren Sie zu Ihrem lokalen Algorithmus zurück.',
				ar: 'وجود أي معيار يُخرج المريض من فئة الخطر الضئيل في الدراسة. لا يجعل ذلك الانصمام مرجّحًا، فعُد إلى البروتوكول المحلي للاشتباه به.',
			},
			patient: {
				en: 'This checklist cannot give reassurance about a lung clot, but it does not show that you have one. A doctor should assess your symptoms without delay.',
				de: 'Diese Checkliste kann zu einem Lungengerinnsel keine Entwarnung geben, weist es aber auch nicht nach. Ihre Beschwerden sollten ohne Aufschub ärztlich beurteilt werden.',
				ar: 'لا تكفي هذه القائمة للاطمئنان بشأن جلطة الرئة، لكنها لا تعني إصابتك بها. ينبغي أن يقيّم طبيب أعراضك دون تأخير.',
			},
		},
	},
	reasons: {
		elevatedPretestProbability: {
			en: 'PERC does not apply at moderate or high suspicion, where too much risk remains even without any criterion.',
			de: 'Bei mittlerem oder hohem Verdacht gilt PERC nicht, da auch ohne jedes Kriterium ein zu hohes Risiko bleibt.',
			ar: 'لا تنطبق PERC عند الاشتباه المتوسط أو القوي، إذ يبقى الخطر كبيرًا حتى مع غياب كل المعايير.',
		},
	},
}
