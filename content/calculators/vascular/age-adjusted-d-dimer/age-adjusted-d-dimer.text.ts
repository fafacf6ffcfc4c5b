import * as quantities from '@/content/quantities'

export const text = {
	name: {
		en: 'Age-adjusted D-dimer threshold',
		de: 'Altersadjustierter D-Dimer-Grenzwert',
		ar: 'عتبة دي دايمر المعدّلة حسب العمر',
	},
	shortName: { en: 'Age-adjusted D-dimer', de: 'D-Dimer nach Alter', ar: 'دي دايمر حسب العمر' },
	aliases: {
		en: ['D-dimer', 'D-dimer cut-off', 'ADJUST-PE'],
		de: ['D-Dimer', 'D-Dimere', 'altersadaptierte D-Dimere'],
		ar: ['دي دايمر', 'د-دايمر', 'دي ديمر'],
	},
	keywords: {
		en: ['raised D-dimer', 'pulmonary embolism', 'clot blood test', 'VTE', 'elderly', 'FEU', 'DDU'],
		de: [
			'erhöhte D-Dimere',
			'Lungenembolie',
			'Thrombosewert',
			'Fibrinspaltprodukte',
			'Thromboembolie',
			'ältere Patienten',
		],
		ar: [
			'ارتفاع دي دايمر',
			'تحليل الجلطة',
			'الانصمام الرئوي',
			'جلطة الرئة',
			'نواتج تحلل الفيبرين',
			'كبار السن',
		],
	},
	purpose: {
		en: 'D-dimer cut-off by age in suspected pulmonary embolism',
		de: 'D-Dimer-Grenzwert nach Alter bei Verdacht auf Lungenembolie',
		ar: 'حد دي دايمر بحسب العمر عند الاشتباه بانصمام رئوي',
	},
	variant: { en: 'ADJUST-PE, Righini 2014', de: 'ADJUST-PE, Righini 2014', ar: 'دراسة ADJUST-PE لعام 2014' },
	population: {
		en: 'Adult outpatients with suspected pulmonary embolism whose clinical probability is not high.',
		de: 'Ambulante Erwachsene mit Verdacht auf Lungenembolie und nicht hoher klinischer Wahrscheinlichkeit.',
		ar: 'البالغون غير المنوَّمين المشتبه بإصابتهم بانصمام رئوي باحتمال سريري غير مرتفع.',
	},
	pitfalls: [
		{
			en: 'Check the unit on the report: a value in DDU is about half that in FEU, and 1 mg/L is 1000 µg/L.',
			de: 'Prüfen Sie die Einheit im Befund: Ein Wert in DDU ist etwa halb so hoch wie in FEU, und 1 mg/L sind 1000 µg/L.',
			ar: 'تحقق من وحدة التقرير: القيمة بوحدة DDU نحو نصفها بوحدة FEU، وكل 1 mg/L يساوي 1000 µg/L.',
		},
		{
			en: 'The study used highly sensitive assays with a standard cut-off of 500 µg/L FEU. It does not cover pregnancy or anticoagulated patients.',
			de: 'Die Studie nutzte hochsensitive Tests mit einem Standardgrenzwert von 500 µg/L FEU. Für Schwangere und Antikoagulierte gilt sie nicht.',
			ar: 'استعملت الدراسة مقايسات عالية الحساسية حدّها المعياري 500 µg/L FEU. وهي لا تشمل الحوامل ولا من يتلقون مضادات التخثر.',
		},
	],
	inputs: {
		age: { label: quantities.age.name },
		dDimer: {
			label: { en: 'Measured D-dimer', de: 'Gemessene D-Dimere', ar: 'قيمة دي دايمر المقيسة' },
			hint: {
				en: 'Check whether the report uses FEU or DDU; ng/mL equals µg/L',
				de: 'Prüfen Sie, ob der Befund FEU oder DDU nennt; ng/mL entspricht µg/L',
				ar: 'تحقق هل التقرير بوحدة FEU أم DDU، علمًا أن ng/mL تعادل µg/L',
			},
		},
		highPretestProbability: {
			label: {
				en: 'High clinical probability',
				de: 'Hohe klinische Wahrscheinlichkeit',
				ar: 'احتمال سريري مرتفع',
			},
			hint: {
				en: 'Wells score for PE above 4, or revised Geneva 11 or more',
				de: 'Wells-Score für Lungenembolie über 4 oder revidierter Genfer Score ab 11',
				ar: 'ويلز للانصمام الرئوي أعلى من 4، أو جنيف المعدّل 11 فأكثر',
			},
		},
	},
	terms: {
		standardThreshold: { en: 'Standard threshold', de: 'Standardgrenzwert', ar: 'العتبة المعيارية' },
		higherValueApplies: {
			en: 'The higher of the two applies',
			de: 'Der höhere der beiden Werte gilt',
			ar: 'تُعتمد القيمة الأعلى منهما',
		},
		measuredBelow: {
			en: 'Measured: below the threshold',
			de: 'Messwert: unter dem Grenzwert',
			ar: 'القيمة المقيسة: دون العتبة',
		},
		measuredAtOrAbove: {
			en: 'Measured: at or above the threshold',
			de: 'Messwert: Grenzwert erreicht oder überschritten',
			ar: 'القيمة المقيسة: عند العتبة أو فوقها',
		},
	},
	bands: {
		standard: {
			label: { en: 'Standard threshold', de: 'Standardgrenzwert', ar: 'العتبة المعيارية' },
			physician: {
				en: 'Up to age 50 the study kept the conventional cut-off, and only a value strictly below it counted as negative. Read it with the clinical probability, as your local pathway describes.',
				de: 'Bis 50 Jahre behielt die Studie den üblichen Grenzwert bei; nur ein Wert darunter galt als negativ. Bewerten Sie ihn nach lokalem Standard zusammen mit der klinischen Wahrscheinlichkeit.',
				ar: 'أبقت الدراسة الحد المعتاد حتى عمر 50 سنة، ولم تعدّ سلبيًا إلا ما كان دونه. فسّره مع الاحتمال السريري وفق البروتوكول المحلي.',
			},
			patient: {
				en: 'At your age the usual limit applies to this blood test for clots. The number shown is that limit, not your test result. A clot is possible even below it, so with breathlessness or chest pain, get medical help now.',
				de: 'In Ihrem Alter gilt für diesen Bluttest auf Gerinnsel die übliche Grenze. Die angezeigte Zahl ist diese Grenze, nicht Ihr Messwert. Auch darunter ist ein Gerinnsel möglich; bei Atemnot oder Brustschmerz holen Sie sofort ärztliche Hilfe.',
				ar: 'ينطبق في عمرك الحد المعتاد لتحليل الجلطات هذا. الرقم المعروض هو ذلك الحد وليس نتيجة تحليلك. تبقى الجلطة ممكنة حتى مع قيمة أقل منه، فعند ضيق التنفس أو ألم الصدر اطلب المساعدة الطبية الآن.',
			},
		},
		adjusted: {
			label: { en: 'Age-adjusted threshold', de: 'Altersadjustierter Grenzwert', ar: 'عتبة معدّلة حسب العمر' },
			physician: {
				en: 'Of 331 untreated patients with a value between 500 µg/L FEU and their adjusted cut-off, 1 (0.3%) had thromboembolism within 3 months. Check that your laboratory and local pathway accept the adjustment.',
				de: 'Von 331 Unbehandelten mit einem Wert zwischen 500 µg/L FEU und ihrem adjustierten Grenzwert erlitt 1 Person (0.3%) binnen 3 Monaten eine Thromboembolie. Prüfen Sie, ob Labor und lokaler Standard die Anpassung vorsehen.',
				ar: 'من بين 331 مريضًا غير معالج تراوحت قيمهم بين 500 µg/L FEU وحدّهم المعدّل، أصيب 1 (0.3%) بانصمام خثاري خلال 3 أشهر. تحقق من اعتماد المختبر والبروتوكول المحلي لهذا التعديل.',
			},
			patient: {
				en: 'This blood test for clots rises naturally with age, so a higher limit can be used for you. The number shown is the limit with which a doctor compares your test. A lower value alone is no all-clear: if you are breathless or have chest pain, get medical help now.',
				de: 'Dieser Blutwert für Gerinnsel steigt mit dem Alter von selbst, daher kann für Sie eine höhere Grenze gelten. Angezeigt ist die Grenze, mit der Ihr Messwert ärztlich verglichen wird. Ein niedrigerer Wert allein ist keine Entwarnung: Bei Atemnot oder Brustschmerz holen Sie sofort ärztliche Hilfe.',
				ar: 'ترتفع قيمة تحليل الجلطات هذا طبيعيًا مع العمر، لذا يمكن اعتماد حد أعلى لك. الرقم المعروض هو الحد الذي يقارن به الطبيب تحليلك. القيمة الأقل لا تكفي وحدها للاطمئنان، فإن شعرت بضيق تنفس أو ألم في الصدر اطلب المساعدة الطبية الآن.',
			},
		},
	},
	alerts: {
		thresholdReached: {
			physician: {
				en: 'The measured D-dimer is not below the threshold and counted as positive in the study. Infection, cancer and recent surgery raise it too.',
				de: 'Die gemessenen D-Dimere liegen nicht unter dem Grenzwert und galten in der Studie als positiv. Auch Infekte, Tumoren und kürzliche Operationen erhöhen sie.',
				ar: 'قيمة دي دايمر المقيسة ليست دون العتبة وتُعد إيجابية وفق الدراسة. ترفعها أيضًا العدوى والسرطان والجراحة الحديثة.',
			},
			patient: {
				en: 'Your test has reached the limit, which has many possible causes, including a clot. If you have breathlessness, chest pain or a swollen leg, get medical help now.',
				de: 'Ihr Messwert erreicht die Grenze; das kann viele Ursachen haben, auch ein Gerinnsel. Holen Sie bei Atemnot, Brustschmerz oder einem geschwollenen Bein sofort ärztliche Hilfe.',
				ar: 'بلغ تحليلك الحد، ولذلك أسباب كثيرة منها الجلطة. عند ضيق التنفس أو ألم الصدر أو تورم الساق اطلب المساعدة الطبية الآن.',
			},
		},
	},
	reasons: {
		child: {
			en: 'This D-dimer threshold was not studied below age 18.',
			de: 'Unter 18 Jahren wurde dieser D-Dimer-Grenzwert nicht untersucht.',
			ar: 'لم تُدرس عتبة دي دايمر هذه دون عمر 18 سنة.',
		},
		highPretestProbability: {
			en: 'At a high clinical probability the study used no D-dimer threshold, since a low value is not reassuring there.',
			de: 'Bei hoher klinischer Wahrscheinlichkeit nutzte die Studie keinen D-Dimer-Grenzwert, da ein niedriger Wert dort keine Entwarnung gibt.',
			ar: 'لم تستعمل الدراسة عتبة لدي دايمر عند الاحتمال السريري المرتفع، لأن القيمة المنخفضة لا تطمئن حينها.',
		},
	},
}
