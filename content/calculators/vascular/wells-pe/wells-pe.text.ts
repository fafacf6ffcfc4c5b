import { thrombosisLabels } from '../thrombosis.text'

export const text = {
	name: { en: 'Wells score for PE', de: 'Wells-Score für Lungenembolie', ar: 'مقياس ويلز للانصمام الرئوي' },
	shortName: { en: 'Wells score for PE', de: 'Wells-Score für LE', ar: 'ويلز للانصمام الرئوي' },
	aliases: {
		en: ['Wells', 'Wells PE', 'Wells criteria for pulmonary embolism'],
		de: ['Wells', 'Wells LE', 'Wells LAE'],
		ar: ['ويلز', 'معايير ويلز لجلطة الرئة'],
	},
	keywords: {
		en: [
			'pulmonary embolism',
			'PE',
			'blood clot in lung',
			'pretest probability',
			'pleuritic chest pain',
			'shortness of breath',
			'VTE',
			'CTPA',
		],
		de: [
			'Lungenembolie',
			'Lungenarterienembolie',
			'LAE',
			'Blutgerinnsel in der Lunge',
			'Vortestwahrscheinlichkeit',
			'Atemnot',
			'atemabhängiger Brustschmerz',
			'Lungeninfarkt',
		],
		ar: [
			'الانصمام الرئوي',
			'جلطة الرئة',
			'جلطة رئوية',
			'صمة رئوية',
			'ضيق التنفس',
			'ألم صدري جنبي',
			'انسداد الشريان الرئوي',
		],
	},
	purpose: {
		en: 'Clinical probability of pulmonary embolism',
		de: 'Klinische Wahrscheinlichkeit einer Lungenembolie',
		ar: 'الاحتمال السريري للانصمام الرئوي',
	},
	variant: {
		en: 'Wells 2000, original weights, two tiers',
		de: 'Wells 2000, Originalgewichtung, zweistufig',
		ar: 'نسخة Wells 2000 بالأوزان الأصلية ومستويين',
	},
	population: {
		en: 'Adults whose history and examination raise the suspicion of pulmonary embolism.',
		de: 'Erwachsene, bei denen Anamnese und Untersuchung den Verdacht auf eine Lungenembolie ergeben.',
		ar: 'البالغون الذين تثير قصتهم المرضية وفحصهم الاشتباه بانصمام رئوي.',
	},
	pitfalls: [
		{
			en: 'The judgement that embolism is the most likely diagnosis carries 3 points and varies between examiners.',
			de: 'Die Einschätzung, eine Embolie sei am wahrscheinlichsten, bringt 3 Punkte und ist untersucherabhängig.',
			ar: 'ترجيح الانصمام على غيره يمنح 3 نقاط ويختلف من فاحص لآخر.',
		},
		{
			en: 'The paper gives both two and three tiers, and a total of 2 to 4 is unlikely in one but moderate in the other.',
			de: 'Die Arbeit nennt zwei und drei Stufen; 2 bis 4 Punkte gelten einmal als unwahrscheinlich, einmal als mittel.',
			ar: 'تورد الدراسة نموذجًا بمستويين وآخر بثلاثة، والمجموع من 2 إلى 4 غير مرجّح في الأول ومتوسط في الثاني.',
		},
	],
	inputs: {
		dvtSigns: {
			label: {
				en: 'Clinical signs of DVT',
				de: 'Klinische Zeichen einer TVT',
				ar: 'علامات سريرية لخثار الأوردة العميقة',
			},
			hint: {
				en: 'At least leg swelling and tenderness over the deep veins',
				de: 'Mindestens Beinschwellung und Druckschmerz über den tiefen Venen',
				ar: 'على الأقل تورم الساق مع إيلام بجس الأوردة العميقة',
			},
		},
		peMostLikely: {
			label: {
				en: 'Embolism is the most likely diagnosis',
				de: 'Lungenembolie ist die wahrscheinlichste Diagnose',
				ar: 'الانصمام الرئوي هو التشخيص الأرجح',
			},
			hint: {
				en: 'Other diagnoses explain the findings less well',
				de: 'Andere Diagnosen erklären die Befunde weniger gut',
				ar: 'التشخيصات الأخرى أقل تفسيرًا للموجودات',
			},
		},
		heartRateOver100: {
			label: {
				en: 'Heart rate above 100/min',
				de: 'Herzfrequenz über 100/min',
				ar: 'ضربات القلب أكثر من 100 في الدقيقة',
			},
		},
		immobilizationOrSurgery: {
			label: {
				en: 'Immobilisation or surgery',
				de: 'Immobilisation oder Operation',
				ar: 'ملازمة الفراش أو جراحة',
			},
			hint: {
				en: 'Bed rest for 3 days or more, or surgery, in the last 4 weeks',
				de: 'Mindestens 3 Tage Bettruhe oder Operation in den letzten 4 Wochen',
				ar: 'ملازمة الفراش 3 أيام فأكثر، أو جراحة، خلال آخر 4 أسابيع',
			},
		},
		previousDvtOrPe: {
			label: thrombosisLabels.previousDvtOrPe,
			hint: { en: 'Objectively confirmed', de: 'Objektiv gesichert', ar: 'مؤكدة بفحص موضوعي' },
		},
		hemoptysis: { label: thrombosisLabels.hemoptysis },
		activeCancer: {
			label: thrombosisLabels.activeCancer,
			hint: {
				en: 'Treated now or within 6 months, or palliative',
				de: 'Aktuell oder in den letzten 6 Monaten behandelt oder palliativ',
				ar: 'يُعالج حاليًا أو عولج خلال 6 أشهر، أو في رعاية تلطيفية',
			},
		},
	},
	terms: {
		threeTierLow: {
			en: 'Three-tier model: low',
			de: 'Dreistufiges Modell: niedrig',
			ar: 'النموذج الثلاثي: احتمال منخفض',
		},
		threeTierModerate: {
			en: 'Three-tier model: moderate',
			de: 'Dreistufiges Modell: mittel',
			ar: 'النموذج الثلاثي: احتمال متوسط',
		},
		threeTierHigh: {
			en: 'Three-tier model: high',
			de: 'Dreistufiges Modell: hoch',
			ar: 'النموذج الثلاثي: احتمال مرتفع',
		},
	},
	bands: {
		unlikely: {
			label: { en: 'PE unlikely', de: 'Embolie unwahrscheinlich', ar: 'الانصمام غير مرجّح' },
			physician: {
				en: 'The study called 4 points or fewer unlikely and read that together with D-dimer. The total alone leaves embolism possible, so complete your local PE pathway.',
				de: 'Die Studie wertete höchstens 4 Punkte als unwahrscheinlich und kombinierte dies mit den D-Dimeren. Nach der Summe allein bleibt eine Embolie möglich; führen Sie Ihren lokalen Algorithmus zu Ende.',
				ar: 'عدّت الدراسة 4 نقاط فأقل احتمالًا غير مرجّح وقرنت ذلك بدي دايمر. يبقى الانصمام ممكنًا بالمجموع وحده، فأكمل البروتوكول المحلي للانصمام الرئوي.',
			},
			patient: {
				en: 'A clot in the lungs is less likely, though this score cannot settle it. Sudden breathlessness, chest pain or fainting always needs emergency care.',
				de: 'Ein Gerinnsel in der Lunge ist weniger wahrscheinlich, doch der Score kann das nicht klären. Plötzliche Atemnot, Brustschmerz oder Ohnmacht sind immer ein Notfall.',
				ar: 'جلطة الرئة أقل احتمالًا، لكن هذا المقياس لا يحسم الأمر. ضيق التنفس المفاجئ أو ألم الصدر أو الإغماء حالة طارئة دائمًا.',
			},
		},
		likely: {
			label: { en: 'PE likely', de: 'Embolie wahrscheinlich', ar: 'الانصمام مرجّح' },
			physician: {
				en: 'Above 4 points the study classed embolism as likely, outside the group in which a negative D-dimer sufficed. Follow your local pathway for likely PE without delay.',
				de: 'Über 4 Punkten galt eine Embolie in der Studie als wahrscheinlich; negative D-Dimere genügten hier nicht. Folgen Sie unverzüglich Ihrem lokalen Standard bei wahrscheinlicher Lungenembolie.',
				ar: 'عدّت الدراسة الانصمام مرجّحًا عند أكثر من 4 نقاط، ولم تكن سلبية دي دايمر كافية هنا. اتبع دون تأخير البروتوكول المحلي للانصمام الرئوي المرجّح.',
			},
			patient: {
				en: 'The answers fit a blood clot in the lungs, which can be dangerous. Get medical help now.',
				de: 'Die Angaben passen zu einem Blutgerinnsel in der Lunge, das gefährlich sein kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تتوافق الإجابات مع جلطة دموية في الرئة قد تكون خطيرة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
