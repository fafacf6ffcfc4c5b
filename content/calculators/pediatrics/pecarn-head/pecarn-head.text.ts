import * as quantities from '@/content/quantities'

export const text = {
	name: {
		en: 'PECARN head injury rule',
		de: 'PECARN-Regel bei Kopfverletzung',
		ar: 'قاعدة PECARN لإصابات الرأس',
	},
	shortName: { en: 'PECARN head injury', de: 'PECARN-Regel', ar: 'قاعدة PECARN' },
	aliases: {
		en: ['PECARN', 'Kuppermann rule'],
		de: ['PECARN', 'PECARN-Algorithmus'],
		ar: ['بيكارن', 'بكارن'],
	},
	keywords: {
		en: [
			'child head injury',
			'paediatric head CT',
			'pediatric head trauma',
			'baby fell',
			'bump on head',
			'concussion',
			'traumatic brain injury',
			'TBI',
		],
		de: [
			'Kopfverletzung Kind',
			'Schädel-Hirn-Trauma',
			'SHT',
			'Schädelprellung',
			'Gehirnerschütterung',
			'Sturz vom Wickeltisch',
			'Schädel-CT Kind',
			'Beule',
		],
		ar: [
			'إصابة رأس الطفل',
			'سقوط الطفل على رأسه',
			'رضوض الرأس عند الأطفال',
			'ارتجاج',
			'أشعة مقطعية للرأس',
			'خبطة الرأس',
		],
	},
	purpose: {
		en: 'Risk of important brain injury after a child’s head trauma',
		de: 'Risiko einer relevanten Hirnverletzung nach Kopftrauma beim Kind',
		ar: 'خطر الأذية الدماغية المهمة بعد رض رأس الطفل',
	},
	variant: {
		en: 'Kuppermann 2009, two age-specific rules',
		de: 'Kuppermann 2009, zwei altersabhängige Regeln',
		ar: 'نسخة Kuppermann 2009، قاعدتان بحسب العمر',
	},
	population: {
		en: 'Children under 18 with a GCS of 14 or 15, within 24 hours of blunt head trauma.',
		de: 'Kinder unter 18 Jahren mit GCS 14 oder 15 binnen 24 Stunden nach stumpfem Kopftrauma.',
		ar: 'الأطفال دون 18 سنة مع GCS يساوي 14 أو 15، خلال 24 ساعة من رض كليل في الرأس.',
	},
	pitfalls: [
		{
			en: 'Clinically important means death, neurosurgery, intubation for over 24 hours, or at least two nights in hospital with an injury on CT.',
			de: 'Klinisch relevant heißt Tod, neurochirurgischer Eingriff, Intubation für mehr als 24 Stunden oder mindestens zwei Kliniknächte bei Verletzung im CT.',
			ar: 'الأذية المهمة سريريًا تعني الوفاة أو الجراحة العصبية أو التنبيب أكثر من 24 ساعة أو المبيت ليلتين على الأقل مع أذية في التصوير المقطعي.',
		},
		{
			en: 'The rule depends on a reliable history and is not meant for suspected abuse.',
			de: 'Die Regel setzt eine verlässliche Anamnese voraus und ist nicht für Misshandlungsverdacht gedacht.',
			ar: 'تعتمد القاعدة على قصة مرضية موثوقة وليست معدّة لحالات الاشتباه بإساءة المعاملة.',
		},
	],
	formNote: {
		en: 'For a GCS of 14 or 15 within 24 hours of blunt trauma. The questions depend on the age.',
		de: 'Bei GCS 14 oder 15 binnen 24 Stunden nach stumpfem Trauma. Die Fragen hängen vom Alter ab.',
		ar: 'عند GCS يساوي 14 أو 15 خلال 24 ساعة من رض كليل. تختلف الأسئلة بحسب العمر.',
	},
	sections: {
		exclusions: { en: 'Exclusions', de: 'Ausschlusskriterien', ar: 'معايير الاستبعاد' },
		highRisk: { en: 'High-risk predictors', de: 'Prädiktoren für hohes Risiko', ar: 'منبئات الخطر المرتفع' },
		intermediateRisk: {
			en: 'Intermediate-risk predictors',
			de: 'Prädiktoren für mittleres Risiko',
			ar: 'منبئات الخطر المتوسط',
		},
	},
	inputs: {
		ageGroup: {
			label: quantities.age.name,
			options: {
				'under-2': { label: { en: 'Under two years', de: 'Unter zwei Jahren', ar: 'أقل من سنتين' } },
				'2-17': { label: { en: '2–17 years', de: '2–17 Jahre', ar: '2–17 سنة' } },
			},
		},
		gcsUnder14: { label: { en: 'GCS below 14', de: 'GCS unter 14', ar: 'GCS أقل من 14' } },
		unscoredWarningSign: {
			label: {
				en: 'Warning sign outside the rule',
				de: 'Warnzeichen außerhalb der Regel',
				ar: 'علامة إنذار لا تشملها القاعدة',
			},
			hint: {
				en: 'Seizure, focal deficit or bulging fontanelle; a sign of basal skull fracture under age two; a palpable skull fracture from age two',
				de: 'Krampfanfall, fokales Defizit oder vorgewölbte Fontanelle; Zeichen einer Schädelbasisfraktur unter zwei Jahren; tastbare Schädelfraktur ab zwei Jahren',
				ar: 'اختلاج أو عجز بؤري أو انتفاخ اليافوخ؛ علامة كسر قاعدة الجمجمة دون عمر السنتين؛ كسر مجسوس في الجمجمة بعمر سنتين فأكثر',
			},
		},
		otherExclusion: {
			label: {
				en: 'Outside the rule’s scope',
				de: 'Außerhalb des Geltungsbereichs',
				ar: 'خارج نطاق القاعدة',
			},
			hint: {
				en: 'Penetrating trauma, injury over 24 hours ago, suspected abuse, bleeding disorder, ventricular shunt, brain tumour, or a neurological disorder that hinders assessment',
				de: 'Penetrierendes Trauma, Unfall vor über 24 Stunden, Misshandlungsverdacht, Gerinnungsstörung, Liquorshunt, Hirntumor oder neurologische Erkrankung, die die Beurteilung erschwert',
				ar: 'رض نافذ، أو إصابة منذ أكثر من 24 ساعة، أو اشتباه بإساءة المعاملة، أو اضطراب نزفي، أو تحويلة بطينية، أو ورم دماغي، أو مرض عصبي يعيق التقييم',
			},
		},
		alteredMentalStatus: {
			label: {
				en: 'GCS 14 or altered mental status',
				de: 'GCS 14 oder Bewusstseinsveränderung',
				ar: 'GCS يساوي 14 أو تبدّل الحالة الذهنية',
			},
			hint: {
				en: 'Agitation, somnolence, repeated questions or slow responses',
				de: 'Unruhe, Somnolenz, wiederholtes Fragen oder verlangsamte Antworten',
				ar: 'هياج أو نعاس أو تكرار الأسئلة أو بطء الاستجابة',
			},
		},
		palpableSkullFracture: {
			label: { en: 'Palpable skull fracture', de: 'Tastbare Schädelfraktur', ar: 'كسر مجسوس في الجمجمة' },
			hint: {
				en: 'Also if swelling leaves it unclear',
				de: 'Auch wenn eine Schwellung den Befund unklar lässt',
				ar: 'وكذلك إذا جعله التورم غير واضح',
			},
		},
		basalSkullFractureSign: {
			label: {
				en: 'Sign of basal skull fracture',
				de: 'Zeichen einer Schädelbasisfraktur',
				ar: 'علامة كسر قاعدة الجمجمة',
			},
			hint: {
				en: 'Bruising around the eyes or behind the ear, haemotympanum, or CSF from the ear or nose',
				de: 'Brillen- oder Mastoidhämatom, Hämatotympanon, Liquor aus Ohr oder Nase',
				ar: 'كدمة حول العينين أو خلف الأذن، أو دم خلف الطبلة، أو سيلان السائل الدماغي الشوكي من الأذن أو الأنف',
			},
		},
		nonFrontalHematoma: {
			label: {
				en: 'Non-frontal scalp haematoma',
				de: 'Nicht frontales Kopfschwartenhämatom',
				ar: 'ورم دموي غير جبهي في الفروة',
			},
			hint: {
				en: 'Occipital, parietal or temporal',
				de: 'Okzipital, parietal oder temporal',
				ar: 'قذالي أو جداري أو صدغي',
			},
		},
		unconscious5SecondsOrOver: {
			label: {
				en: 'Unconscious for 5 seconds or more',
				de: 'Bewusstlos für mindestens 5 Sekunden',
				ar: 'فقدان الوعي 5 ثوانٍ فأكثر',
			},
		},
		abnormalBehavior: {
			label: { en: 'Not acting normally', de: 'Verhält sich nicht wie sonst', ar: 'لا يتصرف كعادته' },
			hint: { en: 'In the parent’s view', de: 'Nach Einschätzung der Eltern', ar: 'بحسب رأي الوالدين' },
		},
		fallOver90Cm: {
			label: {
				en: 'Fall of more than 0.9 m (3 ft)',
				de: 'Sturz aus über 0.9 m (3 ft)',
				ar: 'سقوط من أكثر من 0.9 m (3 ft)',
			},
		},
		lossOfConsciousness: {
			label: { en: 'Loss of consciousness', de: 'Bewusstlosigkeit', ar: 'فقدان الوعي' },
			hint: {
				en: 'Known or suspected, of any duration',
				de: 'Gesichert oder vermutet, gleich welcher Dauer',
				ar: 'مؤكد أو مشتبه به، أيًا كانت مدته',
			},
		},
		vomiting: {
			label: { en: 'Vomiting', de: 'Erbrechen', ar: 'قيء' },
			hint: {
				en: 'At least once since the injury',
				de: 'Mindestens einmal seit dem Unfall',
				ar: 'مرة واحدة على الأقل منذ الإصابة',
			},
		},
		severeHeadache: { label: { en: 'Severe headache', de: 'Starke Kopfschmerzen', ar: 'صداع شديد' } },
		fallOver150Cm: {
			label: {
				en: 'Fall of more than 1.5 m (5 ft)',
				de: 'Sturz aus über 1.5 m (5 ft)',
				ar: 'سقوط من أكثر من 1.5 m (5 ft)',
			},
		},
		otherSevereMechanism: {
			label: {
				en: 'Other severe mechanism',
				de: 'Anderer schwerer Unfallmechanismus',
				ar: 'آلية إصابة شديدة أخرى',
			},
			hint: {
				en: 'Vehicle crash with ejection, rollover or a passenger’s death; pedestrian or unhelmeted cyclist hit by a motor vehicle; head struck by a high-impact object',
				de: 'Fahrzeugunfall mit Herausschleudern, Überschlag oder Tod eines Insassen; zu Fuß oder ohne Helm auf dem Rad von einem Kraftfahrzeug erfasst; Kopf mit großer Wucht von einem Gegenstand getroffen',
				ar: 'حادث مركبة مع قذف أو انقلاب أو وفاة راكب؛ صدم مركبة لماشٍ أو لراكب دراجة دون خوذة؛ ارتطام جسم بالرأس بقوة كبيرة',
			},
		},
	},
	terms: {
		anyHighRiskPredictor: {
			en: 'Any high-risk predictor',
			de: 'Mindestens ein Prädiktor für hohes Risiko',
			ar: 'أي منبئ بخطر مرتفع',
		},
		anyIntermediateRiskPredictor: {
			en: 'Any intermediate-risk predictor',
			de: 'Mindestens ein Prädiktor für mittleres Risiko',
			ar: 'أي منبئ بخطر متوسط',
		},
		tierOrder: {
			en: 'The higher tier decides; very low risk needs every predictor to be absent',
			de: 'Die höhere Stufe entscheidet; für sehr niedriges Risiko müssen alle Prädiktoren fehlen',
			ar: 'الفئة الأعلى هي الحاسمة، ويتطلب الخطر المنخفض جدًا غياب كل المنبئات',
		},
	},
	reasons: {
		gcsUnder14: {
			en: 'A GCS below 14 is more than a minor head injury and lies outside this rule. Get medical help now.',
			de: 'Ein GCS unter 14 geht über den Bereich dieser Regel für leichte Kopfverletzungen hinaus. Holen Sie sofort ärztliche Hilfe.',
			ar: 'GCS الأقل من 14 يتجاوز إصابة الرأس البسيطة ويقع خارج هذه القاعدة. اطلب المساعدة الطبية الآن.',
		},
		unscoredWarningSign: {
			en: 'The rule does not weigh this sign, so its result could understate the risk. Get medical help now.',
			de: 'Die Regel berücksichtigt dieses Zeichen nicht und könnte das Risiko daher unterschätzen. Holen Sie sofort ärztliche Hilfe.',
			ar: 'لا تراعي القاعدة هذه العلامة، فقد تقلّل نتيجتها من تقدير الخطر. اطلب المساعدة الطبية الآن.',
		},
		otherExclusion: {
			en: 'The PECARN risk figures do not hold for this child, who needs an individual medical assessment. Get medical help now.',
			de: 'Die PECARN-Risikozahlen gelten für dieses Kind nicht; es braucht eine individuelle ärztliche Beurteilung. Holen Sie sofort ärztliche Hilfe.',
			ar: 'لا تنطبق أرقام الخطر في PECARN على هذا الطفل، وهو يحتاج إلى تقييم طبي فردي. اطلب المساعدة الطبية الآن.',
		},
	},
	bands: {
		'very-low-risk': {
			label: { en: 'Very low risk', de: 'Sehr niedriges Risiko', ar: 'خطر منخفض جدًا' },
			physician: {
				en: 'Without a predictor, the risk of clinically important brain injury was below 0.02% under age two and below 0.05% in older children. Your local paediatric head injury pathway still applies.',
				de: 'Ohne Prädiktor lag das Risiko einer klinisch relevanten Hirnverletzung bei unter Zweijährigen unter 0.02%, bei Älteren unter 0.05%. Ihr lokaler Standard für kindliche Kopfverletzungen gilt weiterhin.',
				ar: 'بغياب المنبئات كان خطر الأذية الدماغية المهمة سريريًا أقل من 0.02% دون عمر السنتين وأقل من 0.05% لدى الأكبر. يبقى البروتوكول المحلي لإصابات رأس الأطفال ساريًا.',
			},
			patient: {
				en: 'A serious brain injury is very unlikely with these answers. If the child vomits repeatedly, is hard to wake, has a seizure or behaves oddly, get medical help now.',
				de: 'Eine ernste Hirnverletzung ist nach diesen Angaben sehr unwahrscheinlich. Erbricht das Kind mehrfach, ist es schwer weckbar, krampft es oder wirkt es verändert, holen Sie sofort ärztliche Hilfe.',
				ar: 'إصابة الدماغ الخطيرة بعيدة الاحتمال جدًا مع هذه الإجابات. إذا تكرر قيء الطفل أو صعب إيقاظه أو أصابه تشنج أو تغيّر سلوكه، اطلب المساعدة الطبية الآن.',
			},
		},
		'intermediate-risk': {
			label: { en: 'Intermediate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: 'About 0.9% of this group had a clinically important brain injury. The authors gave more weight to multiple findings, worsening symptoms and age below 3 months; decide by your local pathway.',
				de: 'Etwa 0.9% dieser Gruppe hatten eine klinisch relevante Hirnverletzung. Mehrere Befunde, Verschlechterung und ein Alter unter 3 Monaten wogen in der Studie schwerer; entscheiden Sie nach Ihrem lokalen Standard.',
				ar: 'كان لدى نحو 0.9% من هذه المجموعة أذية دماغية مهمة سريريًا. أعطى الباحثون وزنًا أكبر لتعدد الموجودات وتفاقم الأعراض والعمر الأقل من 3 أشهر، فقرّر وفق البروتوكول المحلي.',
			},
			patient: {
				en: 'Most children with these signs have no serious injury, but a doctor needs to judge that. If the child has not been examined, get medical help now.',
				de: 'Die meisten Kinder mit diesen Zeichen sind nicht ernst verletzt, doch das muss ärztlich beurteilt werden. Wurde das Kind noch nicht untersucht, holen Sie sofort ärztliche Hilfe.',
				ar: 'معظم الأطفال الذين لديهم هذه العلامات ليست إصابتهم خطيرة، لكن تقدير ذلك يعود إلى الطبيب. إن لم يُفحص الطفل، اطلب المساعدة الطبية الآن.',
			},
		},
		'high-risk': {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'With altered mental status or signs of skull fracture, clinically important brain injury occurred in 4.4% under age two and 4.3% of older children. Follow your local paediatric trauma pathway.',
				de: 'Bei Bewusstseinsveränderung oder Frakturzeichen hatten 4.4% der unter Zweijährigen und 4.3% der Älteren eine klinisch relevante Hirnverletzung. Folgen Sie Ihrem lokalen Kindertrauma-Standard.',
				ar: 'مع تبدّل الحالة الذهنية أو علامات كسر الجمجمة حدثت أذية دماغية مهمة سريريًا لدى 4.4% دون عمر السنتين و4.3% من الأكبر. اتبع البروتوكول المحلي لرضوض الأطفال.',
			},
			patient: {
				en: 'The child shows a sign that can go with bleeding or swelling inside the head. Get medical help now.',
				de: 'Das Kind zeigt ein Zeichen, das zu einer Blutung oder Schwellung im Kopf passen kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'لدى الطفل علامة قد ترافق نزفًا أو تورمًا داخل الرأس. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
