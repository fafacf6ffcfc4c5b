import { commonInputText } from '../../common.text'

export const text = {
	name: {
		en: 'Canadian CT Head Rule',
		de: 'Kanadische Schädel-CT-Regel',
		ar: 'القاعدة الكندية لتصوير الرأس',
	},
	aliases: {
		en: ['CCHR', 'Canadian head CT rule'],
		de: ['CCHR', 'Canadian CT Head Rule'],
		ar: ['CCHR', 'القاعدة الكندية للتصوير المقطعي للرأس'],
	},
	keywords: {
		en: [
			'minor head injury',
			'concussion',
			'head CT',
			'head trauma',
			'mild TBI',
			'hit head',
			'skull fracture',
			'brain scan',
			'fall on head',
		],
		de: [
			'leichtes Schädel-Hirn-Trauma',
			'Gehirnerschütterung',
			'CCT',
			'Kopfverletzung',
			'SHT',
			'Commotio',
			'Sturz auf den Kopf',
			'Schädelfraktur',
			'Schädelprellung',
		],
		ar: [
			'إصابة رأس خفيفة',
			'ارتجاج',
			'أشعة مقطعية للرأس',
			'رض الرأس',
			'ضربة على الرأس',
			'كسر الجمجمة',
			'طبقي محوري',
		],
	},
	purpose: {
		en: 'Risk of important brain injury after minor head injury',
		de: 'Risiko einer relevanten Hirnverletzung nach leichtem Kopftrauma',
		ar: 'خطر الأذية الدماغية المهمة بعد إصابة رأس خفيفة',
	},
	variant: {
		en: 'Stiell 2001, seven risk factors',
		de: 'Stiell 2001, sieben Risikofaktoren',
		ar: 'نسخة Stiell 2001 بسبعة عوامل خطر',
	},
	population: {
		en: 'Patients aged 16 or older in the emergency department with a minor blunt head injury.',
		de: 'Personen ab 16 Jahren mit leichtem stumpfem Kopftrauma in der Notaufnahme.',
		ar: 'المرضى بعمر 16 سنة فأكثر في قسم الطوارئ بإصابة رأس كليلة خفيفة.',
	},
	pitfalls: [
		{
			en: 'An exclusion makes the rule inapplicable, not negative.',
			de: 'Ein Ausschlusskriterium macht die Regel nicht negativ, sondern unanwendbar.',
			ar: 'وجود معيار استبعاد يجعل القاعدة غير قابلة للتطبيق، لا سلبية.',
		},
		{
			en: 'The rule was not built to find small lesions that the authors judged unimportant, and it does not consider antiplatelet drugs.',
			de: 'Kleine, von den Autoren als unbedeutend gewertete Läsionen soll die Regel nicht erkennen; Thrombozytenhemmer berücksichtigt sie nicht.',
			ar: 'لم توضع القاعدة لكشف الآفات الصغيرة التي عدّها المؤلفون غير مهمة، ولا تراعي مضادات الصفيحات.',
		},
	],
	formNote: {
		en: 'For blunt head injury in the past 24 hours with GCS 13–15 and witnessed loss of consciousness, amnesia or witnessed disorientation.',
		de: 'Für stumpfe Kopftraumen der letzten 24 Stunden mit GCS 13–15 und beobachteter Bewusstlosigkeit, Amnesie oder beobachteter Desorientierung.',
		ar: 'لإصابة رأس كليلة خلال آخر 24 ساعة مع GCS 13–15، وفقدان وعي مشهود أو فقد ذاكرة أو توهان مشهود.',
	},
	sections: {
		exclusions: { en: 'Exclusions', de: 'Ausschlusskriterien', ar: 'معايير الاستبعاد' },
		highRisk: { en: 'High-risk factors', de: 'Faktoren für hohes Risiko', ar: 'عوامل الخطر المرتفع' },
		mediumRisk: { en: 'Medium-risk factors', de: 'Faktoren für mittleres Risiko', ar: 'عوامل الخطر المتوسط' },
	},
	inputs: {
		ageUnder16OrPregnant: {
			label: {
				en: 'Under 16, or pregnant',
				de: 'Unter 16 Jahren oder schwanger',
				ar: 'العمر أقل من 16 سنة، أو حمل',
			},
		},
		minimalInjury: {
			label: { en: 'Minimal injury only', de: 'Nur Schädelprellung', ar: 'إصابة طفيفة فقط' },
			hint: {
				en: 'No loss of consciousness, amnesia or disorientation',
				de: 'Weder Bewusstlosigkeit noch Amnesie oder Desorientierung',
				ar: 'دون فقدان وعي أو فقد ذاكرة أو توهان',
			},
		},
		injuryOver24HoursAgo: {
			label: {
				en: 'Injury over 24 hours ago',
				de: 'Trauma vor über 24 Stunden',
				ar: 'مضى على الإصابة أكثر من 24 ساعة',
			},
		},
		anticoagulantOrBleedingDisorder: {
			label: {
				en: 'Anticoagulant or bleeding disorder',
				de: 'Antikoagulation oder Gerinnungsstörung',
				ar: 'مضاد تخثر أو اضطراب نزفي',
			},
		},
		seizureAfterInjury: {
			label: {
				en: 'Seizure after the injury',
				de: 'Krampfanfall nach dem Trauma',
				ar: 'نوبة اختلاج بعد الإصابة',
			},
		},
		majorInjurySign: {
			label: {
				en: 'Sign of a more severe injury',
				de: 'Zeichen einer schwereren Verletzung',
				ar: 'علامة إصابة أشد',
			},
			hint: {
				en: 'GCS below 13, focal deficit, obvious open or depressed skull fracture, or unstable vital signs',
				de: 'GCS unter 13, fokales Defizit, sichtbar offene oder imprimierte Schädelfraktur oder instabile Vitalzeichen',
				ar: 'GCS أقل من 13، أو عجز بؤري، أو كسر جمجمة مفتوح أو منخسف ظاهر، أو علامات حيوية غير مستقرة',
			},
		},
		gcsUnder15AtTwoHours: {
			label: {
				en: 'GCS below 15 two hours after the injury',
				de: 'GCS unter 15 zwei Stunden nach dem Trauma',
				ar: 'GCS أقل من 15 بعد ساعتين من الإصابة',
			},
		},
		suspectedOpenOrDepressedSkullFracture: {
			label: {
				en: 'Suspected open or depressed skull fracture',
				de: 'Verdacht auf offene oder imprimierte Schädelfraktur',
				ar: 'اشتباه كسر جمجمة مفتوح أو منخسف',
			},
		},
		basalSkullFractureSign: {
			label: {
				en: 'Sign of basal skull fracture',
				de: 'Zeichen einer Schädelbasisfraktur',
				ar: 'علامة كسر قاعدة الجمجمة',
			},
			hint: {
				en: 'Haemotympanum, bruising around the eyes or behind the ear, or CSF from the ear or nose',
				de: 'Hämatotympanon, Brillen- oder Mastoidhämatom, Liquor aus Ohr oder Nase',
				ar: 'دم خلف الطبلة، أو كدمة حول العينين أو خلف الأذن، أو سيلان السائل الدماغي الشوكي من الأذن أو الأنف',
			},
		},
		vomitingTwiceOrMore: {
			label: { en: 'Vomited twice or more', de: 'Mindestens zweimal erbrochen', ar: 'قيء مرتين فأكثر' },
		},
		age65OrOver: commonInputText.age65OrOver,
		amnesiaBeforeImpact: {
			label: { en: 'Retrograde amnesia', de: 'Retrograde Amnesie', ar: 'فقد ذاكرة رجعي' },
			hint: {
				en: 'Covers 30 minutes or more before the impact',
				de: 'Für mindestens 30 Minuten vor dem Aufprall',
				ar: 'يشمل 30 دقيقة فأكثر قبل الارتطام',
			},
		},
		dangerousMechanism: {
			label: { en: 'Dangerous mechanism', de: 'Gefährlicher Unfallhergang', ar: 'آلية إصابة خطرة' },
			hint: {
				en: 'Pedestrian hit by a motor vehicle, ejection from one, or a fall from over 3 ft (0.9 m) or five stairs',
				de: 'Zu Fuß von einem Kraftfahrzeug erfasst, hinausgeschleudert oder Sturz aus über 0.9 m (3 ft) oder fünf Stufen Höhe',
				ar: 'دهس بمركبة، أو انقذاف منها، أو سقوط من أعلى من 0.9 m (3 ft) أو من خمس درجات سلّم',
			},
		},
	},
	terms: {
		highRisk: { en: 'Enough for high risk', de: 'Genügt für hohes Risiko', ar: 'يكفي وحده للخطر المرتفع' },
		mediumRisk: {
			en: 'Enough for medium risk',
			de: 'Genügt für mittleres Risiko',
			ar: 'يكفي وحده للخطر المتوسط',
		},
	},
	bands: {
		'low-risk': {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'None of the seven factors is present. Together they detected 98.4% of clinically important brain injuries in the study, so a few were missed; your local head injury pathway applies.',
				de: 'Keiner der sieben Faktoren liegt vor. Zusammen erkannten sie in der Studie 98.4% der klinisch relevanten Hirnverletzungen, also nicht alle; es gilt Ihr lokaler SHT-Standard.',
				ar: 'لا يوجد أي من العوامل السبعة. كشفت مجتمعةً 98.4% من الأذيات الدماغية المهمة سريريًا في الدراسة وفاتها القليل، فاتبع البروتوكول المحلي لإصابات الرأس.',
			},
			patient: {
				en: 'A serious brain injury is unlikely but possible, and a doctor should check any blackout or memory gap after a blow to the head. For worsening headache, vomiting, drowsiness or weakness, get medical help now.',
				de: 'Eine ernste Hirnverletzung ist unwahrscheinlich, aber möglich; jede Bewusstlosigkeit oder Erinnerungslücke nach einem Kopfstoß gehört ärztlich untersucht. Bei zunehmendem Kopfschmerz, Erbrechen, Schläfrigkeit oder Schwäche holen Sie sofort ärztliche Hilfe.',
				ar: 'إصابة الدماغ الخطيرة غير مرجّحة لكنها ممكنة، وينبغي أن يفحص الطبيب أي إغماء أو فجوة ذاكرة بعد ضربة على الرأس. عند صداع متزايد أو قيء أو نعاس أو ضعف، اطلب المساعدة الطبية الآن.',
			},
		},
		'medium-risk': {
			label: { en: 'Medium risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: 'A medium-risk factor is present without a high-risk one. In the study this marked a risk of clinically important brain injury on CT; follow your local pathway for a positive rule.',
				de: 'Ein Faktor für mittleres, aber keiner für hohes Risiko liegt vor. In der Studie zeigte das ein Risiko klinisch relevanter Hirnverletzungen im CT an; folgen Sie Ihrem lokalen Standard bei positiver Regel.',
				ar: 'يوجد عامل خطر متوسط دون عامل خطر مرتفع. دلّ ذلك في الدراسة على خطر أذية دماغية مهمة سريريًا في التصوير المقطعي، فاتبع البروتوكول المحلي عند إيجابية القاعدة.',
			},
			patient: {
				en: 'The force of the accident or the gap in memory raises the chance of an injury inside the head. Get medical help now.',
				de: 'Die Wucht des Unfalls oder die Erinnerungslücke erhöht die Gefahr einer Verletzung im Kopf. Holen Sie sofort ärztliche Hilfe.',
				ar: 'قوة الحادث أو فجوة الذاكرة تزيد احتمال وجود إصابة داخل الرأس. اطلب المساعدة الطبية الآن.',
			},
		},
		'high-risk': {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'In the study of 3121 patients, everyone who needed neurosurgical intervention had one of the five high-risk factors. Your local pathway for urgent head injury applies.',
				de: 'In der Studie mit 3121 Personen hatten alle, die eine neurochirurgische Intervention brauchten, einen der fünf Hochrisikofaktoren. Es gilt Ihr lokaler Standard für das dringliche Schädel-Hirn-Trauma.',
				ar: 'في الدراسة التي شملت 3121 مريضًا، وُجد أحد عوامل الخطر المرتفع الخمسة لدى كل من احتاج تدخلًا جراحيًا عصبيًا. المرجع هو البروتوكول المحلي لإصابات الرأس العاجلة.',
			},
			patient: {
				en: 'There is a warning sign for bleeding or another serious injury inside the head. Get medical help now.',
				de: 'Es gibt ein Warnzeichen für eine Blutung oder eine andere ernste Verletzung im Kopf. Holen Sie sofort ärztliche Hilfe.',
				ar: 'توجد علامة تنذر بنزف أو إصابة خطيرة أخرى داخل الرأس. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	reasons: {
		urgentExclusion: {
			en: 'The rule does not apply with a bleeding tendency, a seizure or signs of a more severe injury, since each is a danger in itself. Get medical help now.',
			de: 'Bei Blutungsneigung, Krampfanfall oder Zeichen einer schwereren Verletzung gilt die Regel nicht, denn jedes davon ist für sich gefährlich. Holen Sie sofort ärztliche Hilfe.',
			ar: 'لا تنطبق القاعدة مع الميل للنزف أو الاختلاج أو علامات إصابة أشد، فكل منها خطر بذاته. اطلب المساعدة الطبية الآن.',
		},
		outsidePopulation: {
			en: 'The rule was not studied under age 16, in pregnancy, in minimal injury or after 24 hours. This does not mean that the risk is low. For repeated vomiting, drowsiness or a possible skull fracture, get medical help now.',
			de: 'Die Regel wurde nicht unter 16 Jahren, in der Schwangerschaft, bei bloßer Schädelprellung oder nach über 24 Stunden untersucht. Das bedeutet kein niedriges Risiko. Bei wiederholtem Erbrechen, Schläfrigkeit oder möglichem Schädelbruch holen Sie sofort ärztliche Hilfe.',
			ar: 'لم تُدرس القاعدة دون سن 16 ولا في الحمل ولا في الإصابة الطفيفة ولا بعد 24 ساعة. وهذا لا يعني أن الخطر منخفض. عند تكرر القيء أو النعاس أو احتمال كسر في الجمجمة، اطلب المساعدة الطبية الآن.',
		},
	},
}
