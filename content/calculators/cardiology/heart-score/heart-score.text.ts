import * as quantities from '@/content/quantities'

export const text = {
	name: { en: 'HEART score', de: 'HEART-Score', ar: 'مقياس HEART' },
	aliases: { en: ['HEART'], de: ['HEART'], ar: ['هارت'] },
	keywords: {
		en: [
			'chest pain',
			'acute coronary syndrome',
			'ACS',
			'heart attack',
			'troponin',
			'MACE',
			'emergency department',
			'chest tightness',
			'MI',
			'myocardial infarction',
		],
		de: [
			'Brustschmerz',
			'Thoraxschmerz',
			'akutes Koronarsyndrom',
			'ACS',
			'Herzinfarkt',
			'Troponin',
			'Notaufnahme',
			'Brustenge',
			'Myokardinfarkt',
		],
		ar: [
			'ألم الصدر',
			'متلازمة الشريان التاجي الحادة',
			'نوبة قلبية',
			'جلطة القلب',
			'تروبونين',
			'الطوارئ',
			'أزمة قلبية',
			'آلام الصدر',
		],
	},
	purpose: {
		en: 'Risk of cardiac events in acute chest pain',
		de: 'Risiko kardialer Ereignisse bei akutem Brustschmerz',
		ar: 'خطر الحوادث القلبية في ألم الصدر الحاد',
	},
	variant: {
		en: 'Troponin steps of Backus 2013',
		de: 'Troponin-Stufen nach Backus 2013',
		ar: 'درجات التروبونين وفق Backus 2013',
	},
	population: {
		en: 'Adults in the emergency department with chest pain of possible coronary origin, without STEMI.',
		de: 'Erwachsene in der Notaufnahme mit möglicherweise koronarem Brustschmerz, ohne STEMI.',
		ar: 'البالغون في قسم الطوارئ بألم صدري قد يكون إكليلي المنشأ، دون احتشاء مع ارتفاع ST.',
	},
	formNote: {
		en: 'Not for ST-elevation infarction or an unstable patient.',
		de: 'Nicht bei ST-Hebungsinfarkt oder instabilem Zustand.',
		ar: 'لا يُستخدم في الاحتشاء مع ارتفاع ST ولا لمريض غير مستقر.',
	},
	pitfalls: [
		{
			en: 'It uses the first troponin, which can still be normal soon after the onset of pain.',
			de: 'Es zählt das erste Troponin, das kurz nach Schmerzbeginn noch normal sein kann.',
			ar: 'يعتمد على أول قياس للتروبونين، وقد يبقى طبيعيًا بعد بدء الألم بقليل.',
		},
		{
			en: 'It says nothing about aortic dissection or pulmonary embolism.',
			de: 'Über Aortendissektion oder Lungenembolie sagt der Score nichts aus.',
			ar: 'لا يفيد بشيء عن تسلخ الأبهر أو الانصمام الرئوي.',
		},
	],
	inputs: {
		history: {
			label: { en: 'History', de: 'Anamnese', ar: 'القصة المرضية' },
			hint: {
				en: 'Typical features: central pressure, radiation, sweating, onset with effort, relief with nitrates',
				de: 'Typisch: retrosternaler Druck, Ausstrahlung, Schwitzen, Belastungsabhängigkeit, Besserung auf Nitrat',
				ar: 'السمات النموذجية: ضغط خلف القص، انتشار الألم، تعرق، ارتباط بالجهد، تحسن بالنترات',
			},
			options: {
				'slightly-suspicious': {
					label: { en: 'Slightly suspicious', de: 'Wenig verdächtig', ar: 'اشتباه ضعيف' },
					hint: { en: 'No typical features', de: 'Keine typischen Merkmale', ar: 'لا سمات نموذجية' },
				},
				'moderately-suspicious': {
					label: { en: 'Moderately suspicious', de: 'Mäßig verdächtig', ar: 'اشتباه متوسط' },
					hint: {
						en: 'Both typical and non-specific features',
						de: 'Typische und unspezifische Merkmale',
						ar: 'سمات نموذجية وأخرى غير نوعية',
					},
				},
				'highly-suspicious': {
					label: { en: 'Highly suspicious', de: 'Hochverdächtig', ar: 'اشتباه قوي' },
					hint: {
						en: 'Mainly typical features',
						de: 'Überwiegend typische Merkmale',
						ar: 'السمات نموذجية في معظمها',
					},
				},
			},
		},
		ecg: {
			label: { en: 'ECG', de: 'EKG', ar: 'تخطيط القلب' },
			options: {
				normal: { label: { en: 'Normal', de: 'Unauffällig', ar: 'طبيعي' } },
				'nonspecific-repolarization': {
					label: {
						en: 'Non-specific repolarisation change',
						de: 'Unspezifische Repolarisationsstörung',
						ar: 'اضطراب غير نوعي في عود الاستقطاب',
					},
					hint: {
						en: 'Includes bundle branch block, paced rhythm, left ventricular hypertrophy and digoxin effect',
						de: 'Auch Schenkelblock, Schrittmacherrhythmus, Linksherzhypertrophie und Digitaliseffekt',
						ar: 'يشمل إحصار الحزيمة ونظم الناظمة وضخامة البطين الأيسر وأثر الديجوكسين',
					},
				},
				'significant-st-deviation': {
					label: {
						en: 'Significant ST deviation',
						de: 'Signifikante ST-Abweichung',
						ar: 'انحراف مهم في قطعة ST',
					},
					hint: {
						en: 'Not explained by bundle branch block, left ventricular hypertrophy or digoxin',
						de: 'Nicht durch Schenkelblock, Linksherzhypertrophie oder Digitalis erklärt',
						ar: 'لا يفسره إحصار حزيمة أو ضخامة البطين الأيسر أو ديجوكسين',
					},
				},
			},
		},
		ageGroup: {
			label: quantities.age.name,
			options: {
				'under-45': { label: { en: 'Under 45', de: 'Unter 45', ar: 'أقل من 45' } },
				'45-64': { label: { en: '45 to 64', de: '45 bis 64', ar: '45 إلى 64' } },
				'65-or-over': { label: { en: '65 or older', de: 'Ab 65', ar: '65 فأكثر' } },
			},
		},
		riskFactors: {
			label: { en: 'Risk factors', de: 'Risikofaktoren', ar: 'عوامل الخطر' },
			hint: {
				en: 'Hypertension, high cholesterol, diabetes, BMI above 30, current or recent smoking, family history of coronary disease',
				de: 'Hypertonie, Hypercholesterinämie, Diabetes, BMI über 30, aktuelles oder kürzlich beendetes Rauchen, KHK in der Familie',
				ar: 'ارتفاع الضغط، ارتفاع الكوليسترول، السكري، مؤشر كتلة جسم أعلى من 30، تدخين حالي أو حديث، قصة عائلية لداء إكليلي',
			},
			options: {
				none: { label: { en: 'None known', de: 'Keine bekannt', ar: 'لا عوامل معروفة' } },
				'one-or-two': { label: { en: '1 or 2', de: '1 oder 2', ar: '1 أو 2' } },
				'three-or-more-or-atherosclerosis': {
					label: {
						en: '3 or more, or known atherosclerosis',
						de: 'Mindestens 3 oder bekannte Atherosklerose',
						ar: '3 فأكثر، أو تصلب عصيدي معروف',
					},
					hint: {
						en: 'Previous infarction, coronary revascularisation, stroke or peripheral artery disease',
						de: 'Früherer Infarkt, Koronarrevaskularisation, Schlaganfall oder pAVK',
						ar: 'سوابق احتشاء أو إعادة توعية إكليلية أو سكتة دماغية أو داء شرايين محيطية',
					},
				},
			},
		},
		troponin: {
			label: { en: 'First troponin', de: 'Erstes Troponin', ar: 'التروبونين الأول' },
			hint: {
				en: 'Compared with the upper reference limit of your assay',
				de: 'Bezogen auf die obere Referenzgrenze Ihres Assays',
				ar: 'مقارنةً بالحد المرجعي الأعلى في مختبرك',
			},
			options: {
				normal: {
					label: { en: 'At or below the limit', de: 'Nicht über der Referenzgrenze', ar: 'عند الحد أو دونه' },
				},
				'1-3-times-limit': {
					label: {
						en: 'Raised, up to 3 times the limit',
						de: 'Erhöht, bis zum 3-Fachen',
						ar: 'مرتفع حتى 3 أضعاف الحد',
					},
				},
				'over-3-times-limit': {
					label: { en: 'More than 3 times the limit', de: 'Über dem 3-Fachen', ar: 'أكثر من 3 أضعاف الحد' },
				},
			},
		},
	},
	alerts: {
		abnormalTest: {
			physician: {
				en: 'A raised troponin or significant ST deviation needs an explanation whatever the total.',
				de: 'Ein erhöhtes Troponin oder eine signifikante ST-Abweichung ist bei jedem Punktwert klärungsbedürftig.',
				ar: 'ارتفاع التروبونين أو انحراف ST المهم يحتاج إلى تفسير أيًا كان المجموع.',
			},
			patient: {
				en: 'The heart tracing or blood test is abnormal, which matters at any score. Unless a doctor is already looking into it, get medical help now.',
				de: 'Das EKG oder der Bluttest ist auffällig, was bei jedem Punktwert wichtig ist. Wird das nicht bereits abgeklärt, holen Sie sofort ärztliche Hilfe.',
				ar: 'تخطيط القلب أو تحليل الدم غير طبيعي، وهذا مهم مهما كانت النتيجة. ما لم يكن طبيب يتابع الأمر، اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'In the 2013 validation, 1.7% of patients with 0 to 3 points had an infarction or revascularisation, or died, within 6 weeks. An acute coronary syndrome remains possible; your chest pain pathway sets the next steps.',
				de: 'In der Validierung von 2013 kam es bei 0 bis 3 Punkten in 1.7% binnen 6 Wochen zu Infarkt, Revaskularisation oder Tod. Ein akutes Koronarsyndrom bleibt möglich; das Weitere regelt Ihr Brustschmerz-Standard.',
				ar: 'في دراسة التحقق عام 2013 حدث احتشاء أو إعادة توعية أو وفاة خلال 6 أسابيع لدى 1.7% من أصحاب المجموع 0 إلى 3. تبقى المتلازمة الإكليلية الحادة ممكنة، ويحدد بروتوكول ألم الصدر لديك الخطوات التالية.',
			},
			patient: {
				en: 'Few people with this result have a serious heart event in the following weeks, but some do. If chest pain continues or returns, get medical help now.',
				de: 'Nur wenige Menschen mit diesem Ergebnis erleiden in den Wochen danach ein ernstes Herzereignis, manche aber doch. Halten Brustschmerzen an oder kehren sie zurück, holen Sie sofort ärztliche Hilfe.',
				ar: 'قلة من أصحاب هذه النتيجة يصابون بمشكلة قلبية خطيرة في الأسابيع التالية، لكن ذلك يحدث. إذا استمر ألم الصدر أو عاد، اطلب المساعدة الطبية الآن.',
			},
		},
		moderate: {
			label: { en: 'Moderate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: 'With 4 to 6 points, 16.6% of the 2013 validation cohort had a major adverse cardiac event within 6 weeks. Proceed by the intermediate-risk arm of your chest pain pathway.',
				de: 'Bei 4 bis 6 Punkten hatten 16.6% der Validierungskohorte von 2013 binnen 6 Wochen ein schweres kardiales Ereignis. Gehen Sie nach Ihrem Brustschmerz-Standard für mittleres Risiko vor.',
				ar: 'عند المجموع 4 إلى 6 أصيب 16.6% في دراسة التحقق عام 2013 بحادث قلبي كبير خلال 6 أسابيع. تابع وفق مسار الخطر المتوسط في بروتوكول ألم الصدر لديك.',
			},
			patient: {
				en: 'There is a real chance that this chest pain comes from the heart. If you are not already being assessed in hospital, get medical help now.',
				de: 'Es ist gut möglich, dass diese Brustschmerzen vom Herzen kommen. Wenn Sie nicht schon im Krankenhaus untersucht werden, holen Sie sofort ärztliche Hilfe.',
				ar: 'هناك احتمال حقيقي أن يكون مصدر ألم الصدر هو القلب. إن لم تكن قيد الفحص في المستشفى، اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'From 7 points, a major adverse cardiac event followed within 6 weeks in 50.1% of the 2013 validation cohort. Your urgent pathway for suspected acute coronary syndrome applies.',
				de: 'Ab 7 Punkten folgte bei 50.1% der Validierungskohorte von 2013 binnen 6 Wochen ein schweres kardiales Ereignis. Es gilt Ihr Notfallstandard bei Verdacht auf ein akutes Koronarsyndrom.',
				ar: 'عند المجموع 7 فأكثر وقع حادث قلبي كبير خلال 6 أسابيع لدى 50.1% في دراسة التحقق عام 2013. ينطبق البروتوكول العاجل لديك للاشتباه بمتلازمة إكليلية حادة.',
			},
			patient: {
				en: 'About half of the people with this result have a heart attack or another serious heart event within weeks. Get medical help now.',
				de: 'Etwa die Hälfte der Menschen mit diesem Ergebnis hat binnen Wochen einen Herzinfarkt oder ein anderes ernstes Herzereignis. Holen Sie sofort ärztliche Hilfe.',
				ar: 'نحو نصف أصحاب هذه النتيجة يصابون بنوبة قلبية أو مشكلة قلبية خطيرة أخرى خلال أسابيع. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
