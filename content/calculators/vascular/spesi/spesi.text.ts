export const text = {
	name: { en: 'Simplified PESI', de: 'Vereinfachter PESI', ar: 'مؤشر PESI المبسّط' },
	aliases: {
		en: ['sPESI', 'PESI', 'simplified Pulmonary Embolism Severity Index'],
		de: ['sPESI', 'PESI', 'Lungenembolie-Schweregradindex'],
		ar: ['بيسي', 'مؤشر شدة الانصمام الرئوي المبسط'],
	},
	keywords: {
		en: [
			'pulmonary embolism',
			'PE severity',
			'PE prognosis',
			'PE mortality',
			'blood clot in lung',
			'outpatient PE',
		],
		de: [
			'Lungenembolie',
			'LAE',
			'Schweregrad Lungenembolie',
			'Prognose Lungenembolie',
			'Risikostratifizierung',
			'Blutgerinnsel in der Lunge',
		],
		ar: ['الانصمام الرئوي', 'شدة جلطة الرئة', 'مآل الانصمام', 'وفيات الانصمام', 'جلطة رئوية', 'صمة رئوية'],
	},
	purpose: {
		en: '30-day mortality risk in confirmed pulmonary embolism',
		de: '30-Tage-Sterberisiko bei gesicherter Lungenembolie',
		ar: 'خطر الوفاة خلال 30 يومًا في الانصمام الرئوي المؤكد',
	},
	variant: {
		en: 'Jiménez 2010, six items',
		de: 'Jiménez 2010, sechs Kriterien',
		ar: 'نسخة Jiménez 2010 بستة بنود',
	},
	population: {
		en: 'Adults with confirmed acute symptomatic pulmonary embolism.',
		de: 'Erwachsene mit gesicherter akuter symptomatischer Lungenembolie.',
		ar: 'البالغون المصابون بانصمام رئوي حاد مؤكد مصحوب بأعراض.',
	},
	pitfalls: [
		{
			en: 'Right ventricular strain, troponin and bleeding risk do not score.',
			de: 'Rechtsherzbelastung, Troponin und Blutungsrisiko gehen nicht ein.',
			ar: 'لا يُحتسب إجهاد البطين الأيمن ولا التروبونين ولا خطر النزف.',
		},
		{
			en: 'A raised sPESI is not the same as high-risk embolism in guidelines, which means haemodynamic instability.',
			de: 'Ein erhöhter sPESI ist nicht die Hochrisiko-Embolie der Leitlinien, die hämodynamische Instabilität voraussetzt.',
			ar: 'ارتفاع sPESI لا يعادل الانصمام عالي الخطورة في الإرشادات، فذاك يعني عدم استقرار الدورة الدموية.',
		},
		{
			en: 'Some guidelines count only active cancer: diagnosed within 12 months, or under treatment.',
			de: 'Manche Leitlinien zählen nur aktive Tumoren: Diagnose in den letzten 12 Monaten oder laufende Therapie.',
			ar: 'لا تحتسب بعض الإرشادات إلا السرطان النشط، أي المشخَّص خلال 12 شهرًا أو الخاضع للعلاج.',
		},
	],
	formNote: {
		en: 'For a confirmed embolism, not a suspected one.',
		de: 'Für die gesicherte Embolie, nicht für den Verdachtsfall.',
		ar: 'للانصمام المؤكد لا المشتبه به.',
	},
	inputs: {
		ageOver80: { label: { en: 'Age above 80', de: 'Alter über 80 Jahre', ar: 'العمر أكثر من 80 سنة' } },
		historyOfCancer: {
			label: {
				en: 'Cancer, current or previous',
				de: 'Aktuelle oder frühere Tumorerkrankung',
				ar: 'سرطان حالي أو سابق',
			},
		},
		chronicCardiopulmonaryDisease: {
			label: {
				en: 'Heart failure or chronic lung disease',
				de: 'Herzinsuffizienz oder chronische Lungenerkrankung',
				ar: 'قصور القلب أو مرض رئوي مزمن',
			},
			hint: {
				en: 'Both together still count once',
				de: 'Beides zusammen zählt nur einmal',
				ar: 'يُحتسبان مرة واحدة إن اجتمعا',
			},
		},
		heartRate110OrOver: {
			label: {
				en: 'Heart rate 110/min or more',
				de: 'Herzfrequenz ab 110/min',
				ar: 'ضربات القلب 110 في الدقيقة فأكثر',
			},
		},
		systolicBloodPressureUnder100: {
			label: {
				en: 'Systolic pressure below 100 mmHg',
				de: 'Systolischer Blutdruck unter 100 mmHg',
				ar: 'الضغط الانقباضي أقل من 100 mmHg',
			},
		},
		spo2Under90: {
			label: {
				en: 'Oxygen saturation below 90%',
				de: 'Sauerstoffsättigung unter 90%',
				ar: 'تشبع الأكسجين أقل من 90%',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'Without any item, 30-day mortality in the study was 1.0%. Your local PE pathway adds right heart findings and social circumstances.',
				de: 'Ohne jedes Kriterium betrug die 30-Tage-Letalität in der Studie 1.0%. Ihr lokaler Embolie-Standard ergänzt Rechtsherzbefunde und die häusliche Situation.',
				ar: 'بلغت الوفيات خلال 30 يومًا في الدراسة 1.0% عند غياب كل البنود. يضيف البروتوكول المحلي للانصمام موجودات القلب الأيمن والظروف الاجتماعية.',
			},
			patient: {
				en: 'You have none of the six signs linked to a worse course of a lung clot. The clot still needs medical care, and worsening breathlessness or fainting is an emergency.',
				de: 'Sie haben keines der sechs Zeichen für einen schwereren Verlauf eines Lungengerinnsels. Sie brauchen dennoch ärztliche Betreuung; zunehmende Atemnot oder Ohnmacht ist ein Notfall.',
				ar: 'ليست لديك أي من العلامات الست المرتبطة بمسار أسوأ لجلطة الرئة. تظل الجلطة بحاجة إلى رعاية طبية، واشتداد ضيق التنفس أو الإغماء حالة طارئة.',
			},
		},
		high: {
			label: { en: 'Increased risk', de: 'Erhöhtes Risiko', ar: 'خطر زائد' },
			physician: {
				en: 'Any point placed patients in the higher-risk group of the study, with a 30-day mortality of 10.9%. Further stratification follows your local PE pathway.',
				de: 'Schon ein Punkt bedeutete in der Studie ein höheres Risiko mit einer 30-Tage-Letalität von 10.9%. Die weitere Stratifizierung folgt Ihrem lokalen Embolie-Standard.',
				ar: 'وضعت أي نقطة المريض في الفئة الأعلى خطرًا في الدراسة، وبلغت وفياتها خلال 30 يومًا 10.9%. يُستكمل تصنيف الخطر وفق البروتوكول المحلي للانصمام.',
			},
			patient: {
				en: 'At least one sign makes a serious course of the lung clot more likely. Unless you are already in hospital, get medical help now.',
				de: 'Mindestens ein Zeichen macht einen ernsten Verlauf des Lungengerinnsels wahrscheinlicher. Holen Sie sofort ärztliche Hilfe, falls Sie nicht schon im Krankenhaus sind.',
				ar: 'توجد علامة واحدة على الأقل تزيد احتمال خطورة جلطة الرئة. إن لم تكن في المستشفى فاطلب المساعدة الطبية الآن.',
			},
		},
	},
}
