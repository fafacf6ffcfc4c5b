import { thrombosisLabels } from '../thrombosis.text'

export const text = {
	name: { en: 'Wells score for DVT', de: 'Wells-Score für TVT', ar: 'مقياس ويلز لخثار الأوردة العميقة' },
	shortName: { en: 'Wells score for DVT', de: 'Wells-Score für TVT', ar: 'ويلز للخثار الوريدي' },
	aliases: {
		en: ['Wells', 'Wells DVT', 'Wells criteria for deep vein thrombosis'],
		de: ['Wells', 'Wells TVT', 'Wells-Kriterien Thrombose'],
		ar: ['ويلز', 'معايير ويلز لجلطة الساق'],
	},
	keywords: {
		en: [
			'deep vein thrombosis',
			'DVT',
			'blood clot in leg',
			'swollen leg',
			'calf pain',
			'venous thrombosis',
			'pretest probability',
			'VTE',
		],
		de: [
			'tiefe Venenthrombose',
			'TVT',
			'Beinvenenthrombose',
			'Thrombose',
			'geschwollenes Bein',
			'Wadenschmerz',
			'Phlebothrombose',
			'Blutgerinnsel im Bein',
			'TBVT',
		],
		ar: [
			'خثار الأوردة العميقة',
			'جلطة الساق',
			'جلطة وريدية',
			'تجلط الأوردة',
			'تورم الساق',
			'ألم الربلة',
			'جلطة الرجل',
		],
	},
	purpose: {
		en: 'Clinical probability of deep vein thrombosis',
		de: 'Klinische Wahrscheinlichkeit einer tiefen Venenthrombose',
		ar: 'الاحتمال السريري لخثار الأوردة العميقة',
	},
	variant: {
		en: 'Wells 2003, ten items, two tiers',
		de: 'Wells 2003, zehn Kriterien, zweistufig',
		ar: 'نسخة Wells 2003 بعشرة بنود ومستويين',
	},
	population: {
		en: 'Adult outpatients with suspected deep vein thrombosis of the leg.',
		de: 'Ambulante Erwachsene mit Verdacht auf eine tiefe Beinvenenthrombose.',
		ar: 'البالغون غير المنوَّمين المشتبه بإصابتهم بخثار الأوردة العميقة في الساق.',
	},
	pitfalls: [
		{
			en: 'The low, moderate and high tiers belong to the 1997 version, which lacks the item for previous DVT.',
			de: 'Die Stufen niedrig, mittel und hoch gehören zur Fassung von 1997, der das Kriterium der früheren TVT fehlt.',
			ar: 'المستويات المنخفض والمتوسط والمرتفع تخص نسخة 1997 التي تخلو من بند الخثار السابق.',
		},
		{
			en: 'It was not developed for inpatients, pregnancy or arm thrombosis.',
			de: 'Für stationär Behandelte, Schwangere und Armvenenthrombosen wurde der Score nicht entwickelt.',
			ar: 'لم يوضع للمرضى المنوَّمين ولا للحوامل ولا لخثار أوردة الذراع.',
		},
	],
	formNote: {
		en: 'If both legs have symptoms, score the worse one.',
		de: 'Bei beidseitigen Beschwerden zählt das stärker betroffene Bein.',
		ar: 'إذا ظهرت الأعراض في الساقين فقيّم الأشد إصابة.',
	},
	sections: {
		riskFactors: thrombosisLabels.riskFactors,
		findings: thrombosisLabels.findings,
		judgment: { en: 'Clinical judgement', de: 'Klinische Einschätzung', ar: 'التقدير السريري' },
	},
	inputs: {
		activeCancer: {
			label: thrombosisLabels.activeCancer,
			hint: {
				en: 'Treated within the last 6 months, or in palliative care',
				de: 'Therapie in den letzten 6 Monaten oder palliative Versorgung',
				ar: 'عولج خلال آخر 6 أشهر، أو قيد الرعاية التلطيفية',
			},
		},
		legParalysisOrCast: {
			label: { en: 'Immobile leg', de: 'Immobilisiertes Bein', ar: 'انعدام حركة الساق' },
			hint: {
				en: 'Paralysis, paresis or a recent plaster cast',
				de: 'Lähmung, Parese oder kürzlicher Gipsverband',
				ar: 'شلل أو خزل أو تثبيت حديث بالجبس',
			},
		},
		bedriddenOrMajorSurgery: {
			label: {
				en: 'Bed rest or major surgery',
				de: 'Bettruhe oder große Operation',
				ar: 'ملازمة الفراش أو جراحة كبرى',
			},
			hint: {
				en: 'Recently in bed for 3 days or more, or major surgery under general or regional anaesthesia within 12 weeks',
				de: 'Kürzlich mindestens 3 Tage bettlägerig oder großer Eingriff in Allgemein- oder Regionalanästhesie in den letzten 12 Wochen',
				ar: 'ملازمة الفراش حديثًا 3 أيام فأكثر، أو جراحة كبرى بتخدير عام أو ناحي خلال 12 أسبوعًا',
			},
		},
		previousDvt: {
			label: {
				en: 'Previous documented DVT',
				de: 'Frühere dokumentierte TVT',
				ar: 'سوابق موثّقة لخثار الأوردة العميقة',
			},
		},
		deepVeinTenderness: {
			label: {
				en: 'Tenderness along the deep veins',
				de: 'Druckschmerz entlang der tiefen Venen',
				ar: 'إيلام بالجس على مسار الأوردة العميقة',
			},
		},
		entireLegSwollen: {
			label: { en: 'Whole leg swollen', de: 'Schwellung des ganzen Beins', ar: 'تورم الطرف السفلي بأكمله' },
		},
		calfSwelling: {
			label: {
				en: 'Calf larger by 3 cm or more',
				de: 'Wadenumfang mindestens 3 cm größer',
				ar: 'محيط الربلة أكبر بمقدار 3 cm فأكثر',
			},
			hint: {
				en: 'Circumference against the other leg, 10 cm below the tibial tuberosity',
				de: 'Im Seitenvergleich, 10 cm unterhalb der Tuberositas tibiae',
				ar: 'مقارنة بالساق الأخرى، على بعد 10 cm تحت أحدوبة الظنبوب',
			},
		},
		pittingEdema: {
			label: { en: 'Pitting oedema', de: 'Eindrückbares Ödem', ar: 'وذمة انطباعية' },
			hint: {
				en: 'In the symptomatic leg only',
				de: 'Nur am symptomatischen Bein',
				ar: 'في الساق المصابة وحدها',
			},
		},
		collateralSuperficialVeins: {
			label: {
				en: 'Superficial collateral veins',
				de: 'Oberflächliche Kollateralvenen',
				ar: 'أوردة سطحية رادفة',
			},
			hint: { en: 'Varicose veins do not count', de: 'Varizen zählen nicht', ar: 'لا تُحتسب الدوالي' },
		},
		alternativeDiagnosisAsLikely: {
			label: {
				en: 'Another diagnosis at least as likely',
				de: 'Andere Diagnose mindestens ebenso wahrscheinlich',
				ar: 'تشخيص آخر لا يقل احتمالًا',
			},
			hint: {
				en: 'Such as cellulitis, a muscle tear or a Baker cyst',
				de: 'Etwa Erysipel, Muskelfaserriss oder Baker-Zyste',
				ar: 'مثل التهاب النسيج الخلوي أو تمزق عضلي أو كيسة بيكر',
			},
		},
	},
	bands: {
		unlikely: {
			label: { en: 'DVT unlikely', de: 'TVT unwahrscheinlich', ar: 'الخثار غير مرجّح' },
			physician: {
				en: 'A total of 1 or less was the lower-probability group, which the study assessed together with D-dimer. Thrombosis still occurs in this group; your local DVT pathway applies.',
				de: 'Höchstens 1 Punkt kennzeichnete die Gruppe mit geringerer Wahrscheinlichkeit, die in der Studie zusammen mit den D-Dimeren beurteilt wurde. Thrombosen kommen auch hier vor; es gilt Ihr lokaler TVT-Standard.',
				ar: 'مثّل المجموع 1 فأقل الفئة الأقل احتمالًا، وقيّمتها الدراسة مع دي دايمر. يحدث الخثار في هذه الفئة أيضًا، والمرجع هو البروتوكول المحلي للخثار الوريدي.',
			},
			patient: {
				en: 'A clot in a deep leg vein is less likely, but still possible. Have a painful or swollen leg checked today, and call for help at once if you have chest pain or trouble breathing.',
				de: 'Ein Gerinnsel in einer tiefen Beinvene ist weniger wahrscheinlich, aber möglich. Lassen Sie ein schmerzendes oder geschwollenes Bein heute untersuchen und rufen Sie bei Brustschmerz oder Atemnot sofort Hilfe.',
				ar: 'وجود جلطة في وريد عميق بالساق أقل احتمالًا لكنه ممكن. اعرض الساق المؤلمة أو المتورمة على طبيب اليوم، واطلب الإسعاف فورًا عند ألم الصدر أو صعوبة التنفس.',
			},
		},
		likely: {
			label: { en: 'DVT likely', de: 'TVT wahrscheinlich', ar: 'الخثار مرجّح' },
			physician: {
				en: 'A total of 2 or more was the higher-probability group, in which the study did not rely on D-dimer alone. The score does not confirm thrombosis; continue along your local DVT pathway.',
				de: 'Mindestens 2 Punkte kennzeichneten die Gruppe mit höherer Wahrscheinlichkeit, in der sich die Studie nicht allein auf D-Dimere stützte. Der Score beweist keine Thrombose; das Weitere regelt Ihr lokaler TVT-Standard.',
				ar: 'مثّل المجموع 2 فأكثر الفئة الأعلى احتمالًا، ولم تعتمد الدراسة فيها على دي دايمر وحده. لا يثبت المقياس الخثار، فتابع وفق البروتوكول المحلي للخثار الوريدي.',
			},
			patient: {
				en: 'Several findings fit a clot in a deep leg vein, which can travel to the lungs. Get medical help now.',
				de: 'Mehrere Befunde passen zu einem Gerinnsel in einer tiefen Beinvene, das in die Lunge wandern kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تتوافق عدة علامات مع جلطة في وريد عميق بالساق قد تنتقل إلى الرئتين. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
