export const text = {
	name: {
		en: 'NEXUS cervical spine criteria',
		de: 'NEXUS-Kriterien für die Halswirbelsäule',
		ar: 'معايير NEXUS للعمود الفقري الرقبي',
	},
	shortName: { en: 'NEXUS criteria', de: 'NEXUS-Kriterien', ar: 'معايير NEXUS' },
	aliases: {
		en: ['NEXUS', 'NEXUS C-spine', 'National Emergency X-Radiography Utilization Study'],
		de: ['NEXUS', 'NEXUS-Regel'],
		ar: ['نيكسوس', 'نكسس'],
	},
	keywords: {
		en: [
			'cervical spine injury',
			'c-spine clearance',
			'neck injury',
			'neck X-ray',
			'blunt trauma',
			'cervical collar',
			'broken neck',
			'whiplash',
			'neck CT',
		],
		de: [
			'HWS-Trauma',
			'Halswirbelsäule',
			'HWS-Fraktur',
			'HWS Röntgen',
			'Nackenverletzung',
			'Zervikalstütze',
			'Halskrause',
			'Schleudertrauma',
			'Genickbruch',
		],
		ar: [
			'إصابة العمود الرقبي',
			'إصابة الرقبة',
			'كسر الفقرات العنقية',
			'أشعة الرقبة',
			'رض كليل',
			'طوق الرقبة',
		],
	},
	purpose: {
		en: 'Five low-risk criteria for the neck after blunt trauma',
		de: 'Fünf Niedrigrisikokriterien für die HWS nach stumpfem Trauma',
		ar: 'خمسة معايير لانخفاض خطر إصابة الرقبة بعد رض كليل',
	},
	variant: {
		en: 'Hoffman 2000, five criteria',
		de: 'Hoffman 2000, fünf Kriterien',
		ar: 'نسخة Hoffman 2000 بخمسة معايير',
	},
	population: {
		en: 'Patients with blunt trauma and a possible cervical spine injury.',
		de: 'Personen mit stumpfem Trauma und möglicher HWS-Verletzung.',
		ar: 'المصابون برض كليل مع احتمال إصابة العمود الرقبي.',
	},
	pitfalls: [
		{
			en: 'Unlike the Canadian C-Spine Rule, NEXUS ignores age and mechanism. It is less certain in older adults and young children.',
			de: 'Anders als die kanadische HWS-Regel berücksichtigt NEXUS weder Alter noch Mechanismus. Bei Älteren und Kleinkindern ist es unsicherer.',
			ar: 'بخلاف القاعدة الكندية، لا تراعي NEXUS العمر ولا آلية الإصابة. وهي أقل موثوقية لدى المسنين وصغار الأطفال.',
		},
		{
			en: 'The study left intoxication and distracting injury to clinical judgement.',
			de: 'Die Studie überließ Intoxikation und ablenkende Verletzung dem klinischen Urteil.',
			ar: 'تركت الدراسة تقدير السُّكر والإصابة المشتِّتة للحكم السريري.',
		},
	],
	formNote: {
		en: 'For blunt trauma only. Switch on each finding that is present.',
		de: 'Nur bei stumpfem Trauma. Schalten Sie jeden vorhandenen Befund ein.',
		ar: 'للرضوض الكليلة فقط. فعّل كل علامة موجودة.',
	},
	sections: {
		exclusion: { en: 'Exclusion', de: 'Ausschluss', ar: 'الاستبعاد' },
		findings: { en: 'Findings', de: 'Befunde', ar: 'الموجودات' },
	},
	inputs: {
		penetratingTrauma: {
			label: { en: 'Penetrating trauma', de: 'Penetrierendes Trauma', ar: 'رض نافذ' },
			hint: {
				en: 'Such as a stab or gunshot wound',
				de: 'Etwa Stich- oder Schussverletzung',
				ar: 'مثل طعنة أو طلق ناري',
			},
		},
		midlineTenderness: {
			label: {
				en: 'Posterior midline tenderness',
				de: 'Druckschmerz über der Mittellinie',
				ar: 'إيلام بجس الخط الناصف الخلفي',
			},
			hint: {
				en: 'Over the spinous processes, from the occiput to the first thoracic vertebra',
				de: 'Über den Dornfortsätzen vom Hinterhaupt bis zum ersten Brustwirbel',
				ar: 'فوق النواتئ الشوكية، من القذال إلى الفقرة الصدرية الأولى',
			},
		},
		focalNeurologicDeficit: {
			label: { en: 'Focal neurological deficit', de: 'Fokales neurologisches Defizit', ar: 'عجز عصبي بؤري' },
			hint: {
				en: 'Any motor or sensory deficit, reported or found',
				de: 'Jeder motorische oder sensible Ausfall, berichtet oder festgestellt',
				ar: 'أي عجز حركي أو حسي يذكره المريض أو يظهر بالفحص',
			},
		},
		alteredAlertness: {
			label: { en: 'Altered alertness', de: 'Vigilanzstörung', ar: 'تبدّل اليقظة' },
			hint: {
				en: 'GCS below 15, disorientation, poor recall, or a slow or inappropriate response',
				de: 'GCS unter 15, Desorientierung, Merkstörung, verzögerte oder inadäquate Reaktion',
				ar: 'GCS أقل من 15، أو توهان، أو ضعف تذكّر، أو استجابة بطيئة أو غير ملائمة',
			},
		},
		intoxication: {
			label: { en: 'Intoxication', de: 'Intoxikation', ar: 'سُكر أو تأثير مخدر' },
			hint: {
				en: 'Alcohol or drugs, by history, examination or test',
				de: 'Alkohol oder Drogen laut Anamnese, Untersuchung oder Test',
				ar: 'كحول أو عقاقير، بحسب القصة أو الفحص أو التحليل',
			},
		},
		distractingInjury: {
			label: {
				en: 'Painful distracting injury',
				de: 'Ablenkende schmerzhafte Verletzung',
				ar: 'إصابة مؤلمة مشتِّتة للانتباه',
			},
			hint: {
				en: 'Such as a long-bone fracture, visceral injury, crush injury or large burn',
				de: 'Etwa Fraktur eines Röhrenknochens, Organverletzung, Quetschung oder große Verbrennung',
				ar: 'مثل كسر عظم طويل أو إصابة حشوية أو هرس أو حرق واسع',
			},
		},
	},
	terms: {
		lowRiskCondition: {
			en: 'Low risk needs all five findings to be absent',
			de: 'Für niedriges Risiko müssen alle fünf Befunde fehlen',
			ar: 'يتطلب الخطر المنخفض غياب الموجودات الخمس كلها',
		},
	},
	reasons: {
		penetratingTrauma: {
			en: 'NEXUS was studied in blunt trauma only and says nothing about a penetrating injury. Get medical help now.',
			de: 'NEXUS wurde nur bei stumpfem Trauma untersucht und sagt über penetrierende Verletzungen nichts aus. Holen Sie sofort ärztliche Hilfe.',
			ar: 'دُرست NEXUS في الرضوض الكليلة فقط ولا تفيد بشيء في الإصابة النافذة. اطلب المساعدة الطبية الآن.',
		},
	},
	bands: {
		'low-risk': {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'With all five findings absent, the negative predictive value was 99.8%; the criteria missed 8 of 818 injuries. Weigh age and mechanism by your local spinal pathway.',
				de: 'Fehlten alle fünf Befunde, betrug der negative Vorhersagewert 99.8%; übersehen wurden 8 von 818 Verletzungen. Werten Sie Alter und Mechanismus nach Ihrem lokalen Wirbelsäulen-Standard.',
				ar: 'عند غياب الموجودات الخمس بلغت القيمة التنبؤية السلبية 99.8%، وأغفلت المعايير 8 من 818 إصابة. راعِ العمر والآلية وفق البروتوكول المحلي للعمود الفقري.',
			},
			patient: {
				en: 'None of the five warning signs was found, so a broken bone in the neck is unlikely. If tingling, weakness or stronger neck pain appears, get medical help now.',
				de: 'Keines der fünf Warnzeichen liegt vor, ein Bruch der Halswirbel ist daher unwahrscheinlich. Treten Kribbeln, Schwäche oder stärkere Nackenschmerzen auf, holen Sie sofort ärztliche Hilfe.',
				ar: 'لم توجد أي من علامات الإنذار الخمس، لذا فكسر فقرات الرقبة غير مرجح. إذا ظهر تنميل أو ضعف أو اشتد ألم الرقبة، اطلب المساعدة الطبية الآن.',
			},
		},
		'not-low-risk': {
			label: { en: 'Not low risk', de: 'Kein niedriges Risiko', ar: 'الخطر غير منخفض' },
			physician: {
				en: 'At least one finding prevents a low-risk classification. In the study, 2.7% of such patients had a cervical spine injury; follow your local pathway for a suspected one.',
				de: 'Mindestens ein Befund verhindert die Einstufung als niedriges Risiko. In der Studie hatten 2.7% dieser Personen eine HWS-Verletzung; folgen Sie Ihrem lokalen Standard für den Verdachtsfall.',
				ar: 'تمنع علامة واحدة على الأقل التصنيف ضمن الخطر المنخفض. كان لدى 2.7% من هؤلاء في الدراسة إصابة في العمود الرقبي، فاتبع البروتوكول المحلي للاشتباه بها.',
			},
			patient: {
				en: 'A neck injury is possible, or could be hidden by other problems. Keep the head and neck still. Get medical help now.',
				de: 'Eine Verletzung der Halswirbelsäule ist möglich oder könnte durch anderes verdeckt sein. Halten Sie Kopf und Hals ruhig. Holen Sie sofort ärztliche Hilfe.',
				ar: 'إصابة الرقبة ممكنة، أو قد تخفيها مشكلات أخرى. أبقِ الرأس والرقبة دون حركة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
