export const text = {
	name: { en: 'Centor score (McIsaac)', de: 'Centor-Score (McIsaac)', ar: 'مقياس سنتور (ماك آيزاك)' },
	aliases: {
		en: ['Centor', 'McIsaac', 'modified Centor criteria'],
		de: ['Centor', 'McIsaac-Score', 'modifizierter Centor-Score'],
		ar: ['سنتور', 'سينتور', 'ماك آيزاك'],
	},
	keywords: {
		en: [
			'sore throat',
			'strep throat',
			'pharyngitis',
			'tonsillitis',
			'group A streptococcus',
			'throat infection',
			'antibiotics',
		],
		de: [
			'Halsschmerzen',
			'Streptokokken',
			'Pharyngitis',
			'Tonsillitis',
			'Mandelentzündung',
			'Angina tonsillaris',
			'Halsweh',
			'Antibiotika',
			'Rachenentzündung',
		],
		ar: [
			'التهاب الحلق',
			'التهاب اللوزتين',
			'التهاب البلعوم',
			'المكورات العقدية',
			'ألم الحلق',
			'اللوز',
			'مضاد حيوي',
			'التهاب الزور',
		],
	},
	purpose: {
		en: 'Likelihood of group A streptococcus in a sore throat',
		de: 'Wahrscheinlichkeit von A-Streptokokken bei Halsschmerzen',
		ar: 'احتمال العقديات من المجموعة A في التهاب الحلق',
	},
	variant: { en: 'McIsaac 1998, with age', de: 'McIsaac 1998, mit Alter', ar: 'نسخة McIsaac 1998 مع العمر' },
	population: {
		en: 'Adults and children aged 3 or older with an acute sore throat.',
		de: 'Erwachsene und Kinder ab 3 Jahren mit akuten Halsschmerzen.',
		ar: 'البالغون والأطفال بعمر 3 سنوات فأكثر المصابون بالتهاب حلق حاد.',
	},
	pitfalls: [
		{
			en: 'It does not detect peritonsillar abscess, epiglottitis or glandular fever.',
			de: 'Peritonsillarabszess, Epiglottitis und Mononukleose erkennt der Score nicht.',
			ar: 'لا يكشف الخراج حول اللوزة ولا التهاب لسان المزمار ولا داء كثرة الوحيدات.',
		},
		{
			en: 'The percentages come from a validation in US retail clinics (Fine 2012) and vary with local prevalence and carriage.',
			de: 'Die Prozentwerte stammen aus einer Validierung in US-Ambulanzen (Fine 2012) und schwanken mit Prävalenz und Trägerrate.',
			ar: 'النسب مأخوذة من دراسة تحقق في عيادات أمريكية (Fine 2012)، وتتغير بحسب الانتشار المحلي ونسبة حاملي الجرثومة.',
		},
	],
	inputs: {
		ageGroup: {
			label: { en: 'Age in years', de: 'Alter in Jahren', ar: 'العمر بالسنوات' },
			options: {
				'under-3': { label: { en: 'Under 3', de: 'Unter 3', ar: 'أقل من 3' } },
				'3-14': { label: { en: '3–14', de: '3–14', ar: '3–14' } },
				'15-44': { label: { en: '15–44', de: '15–44', ar: '15–44' } },
				'45-or-over': { label: { en: '45 or older', de: 'Ab 45', ar: '45 فأكثر' } },
			},
		},
		temperatureOver38: {
			label: {
				en: 'Temperature above 38 °C (100.4 °F)',
				de: 'Temperatur über 38 °C (100.4 °F)',
				ar: 'الحرارة أعلى من 38 °C (100.4 °F)',
			},
			hint: {
				en: 'Measured now or reported in this illness',
				de: 'Jetzt gemessen oder in dieser Erkrankung berichtet',
				ar: 'مقيسة الآن أو مذكورة خلال هذا المرض',
			},
		},
		coughAbsent: { label: { en: 'Cough is absent', de: 'Husten fehlt', ar: 'غياب السعال' } },
		tenderAnteriorCervicalNodes: {
			label: {
				en: 'Tender, swollen anterior neck nodes',
				de: 'Druckschmerzhafte, geschwollene vordere Halslymphknoten',
				ar: 'عقد رقبية أمامية متضخمة ومؤلمة بالجس',
			},
		},
		tonsillarSwellingOrExudate: {
			label: {
				en: 'Tonsillar swelling or exudate',
				de: 'Geschwollene oder belegte Tonsillen',
				ar: 'تورم اللوزتين أو نضحة عليهما',
			},
		},
	},
	reasons: {
		ageUnder3: {
			en: 'The McIsaac study included no children under 3 years, so the score does not apply.',
			de: 'Die McIsaac-Studie schloss keine Kinder unter 3 Jahren ein, daher gilt der Score nicht.',
			ar: 'لم تشمل دراسة McIsaac أطفالًا دون 3 سنوات، لذا لا ينطبق المقياس.',
		},
	},
	bands: {
		veryLow: {
			label: { en: 'Lowest likelihood', de: 'Geringste Wahrscheinlichkeit', ar: 'الاحتمال الأدنى' },
			physician: {
				en: 'At 0 points or fewer, 8% had group A streptococcus. Your local guideline may differ for people at risk of rheumatic fever.',
				de: 'Bei höchstens 0 Punkten hatten 8% A-Streptokokken. Bei Risiko für rheumatisches Fieber kann Ihre lokale Leitlinie abweichen.',
				ar: 'عند المجموع 0 فأقل وُجدت العقديات A لدى 8%. قد تختلف الإرشادات المحلية للمعرضين للحمى الرثوية.',
			},
			patient: {
				en: 'Strep bacteria are rarely behind a sore throat like this. If you struggle to breathe or to swallow saliva, get medical help now.',
				de: 'Hinter solchen Halsschmerzen stecken selten Streptokokken. Wenn Atmen oder das Schlucken von Speichel schwerfällt, holen Sie sofort ärztliche Hilfe.',
				ar: 'نادرًا ما تكون البكتيريا العقدية سبب التهاب حلق كهذا. إذا صعب عليك التنفس أو بلع اللعاب، فاطلب المساعدة الطبية الآن.',
			},
		},
		low: {
			label: { en: 'Low likelihood', de: 'Geringe Wahrscheinlichkeit', ar: 'احتمال منخفض' },
			physician: {
				en: 'At 1 point, 14% had group A streptococcus. Close contact with a case is not scored; see your local sore throat guideline.',
				de: 'Bei 1 Punkt hatten 14% A-Streptokokken. Enger Kontakt zu Erkrankten zählt nicht mit; siehe Ihre lokale Halsschmerz-Leitlinie.',
				ar: 'عند المجموع 1 وُجدت العقديات A لدى 14%. لا تُحتسب مخالطة المصابين؛ راجع الإرشادات المحلية لالتهاب الحلق.',
			},
			patient: {
				en: 'A virus is a much more common cause of these signs than strep bacteria. See a doctor if the throat gets worse or is no better after a week. If it becomes hard to breathe or swallow, get medical help now.',
				de: 'Ein Virus ist bei diesen Zeichen viel häufiger die Ursache als Streptokokken. Gehen Sie zum Arzt, wenn der Hals schlimmer oder nach einer Woche nicht besser wird. Wird das Atmen oder Schlucken schwer, holen Sie sofort ärztliche Hilfe.',
				ar: 'الفيروسات سبب أشيع بكثير لهذه العلامات من البكتيريا العقدية. راجع الطبيب إذا ساء الحلق أو لم يتحسن بعد أسبوع. إذا أصبح التنفس أو البلع صعبًا فاطلب المساعدة الطبية الآن.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate likelihood', de: 'Mittlere Wahrscheinlichkeit', ar: 'احتمال متوسط' },
			physician: {
				en: 'At 2 points, 23% had group A streptococcus. Guidelines disagree on testing at this total, so your local one applies.',
				de: 'Bei 2 Punkten hatten 23% A-Streptokokken. Ob bei dieser Summe getestet wird, sehen Leitlinien verschieden; es gilt Ihre lokale.',
				ar: 'عند المجموع 2 وُجدت العقديات A لدى 23%. تختلف الإرشادات في إجراء الاختبار عند هذا المجموع، فالمرجع إرشاداتك المحلية.',
			},
			patient: {
				en: 'Strep bacteria are possible, although most people with these signs do not have them. A doctor or pharmacist can advise you about your throat. If you are drooling or short of breath, get medical help now.',
				de: 'Streptokokken sind möglich, auch wenn die meisten Menschen mit diesen Zeichen keine haben. Arztpraxis oder Apotheke können Sie zu den Halsschmerzen beraten. Bei Speichelfluss oder Atemnot holen Sie sofort ärztliche Hilfe.',
				ar: 'البكتيريا العقدية محتملة، مع أنها لا توجد لدى معظم أصحاب هذه العلامات. يمكن للطبيب أو الصيدلي أن ينصحك بشأن حلقك. عند سيلان اللعاب أو ضيق النفس اطلب المساعدة الطبية الآن.',
			},
		},
		increased: {
			label: { en: 'Increased likelihood', de: 'Erhöhte Wahrscheinlichkeit', ar: 'احتمال زائد' },
			physician: {
				en: 'At 3 points, 37% had group A streptococcus. Signs alone cannot settle the cause; follow your local pharyngitis guideline.',
				de: 'Bei 3 Punkten hatten 37% A-Streptokokken. Die Zeichen allein klären die Ursache nicht; folgen Sie Ihrer lokalen Pharyngitis-Leitlinie.',
				ar: 'عند المجموع 3 وُجدت العقديات A لدى 37%. لا تحسم العلامات وحدها السبب؛ اتبع الإرشادات المحلية لالتهاب البلعوم.',
			},
			patient: {
				en: 'About one in three people with these signs has strep bacteria. It is worth having a doctor look at your throat. If swelling hinders breathing or swallowing, get medical help now.',
				de: 'Etwa ein Drittel der Menschen mit diesen Zeichen hat Streptokokken. Es lohnt sich, den Hals ärztlich ansehen zu lassen. Behindert eine Schwellung das Atmen oder Schlucken, holen Sie sofort ärztliche Hilfe.',
				ar: 'توجد البكتيريا العقدية لدى نحو ثلث أصحاب هذه العلامات. يجدر أن يفحص الطبيب حلقك. إذا أعاق التورم التنفس أو البلع فاطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'Highest likelihood', de: 'Höchste Wahrscheinlichkeit', ar: 'الاحتمال الأعلى' },
			physician: {
				en: 'At 4 points or more, 55% had group A streptococcus, so nearly half did not. Your local guideline says whether confirmation is needed.',
				de: 'Ab 4 Punkten hatten 55% A-Streptokokken, fast die Hälfte also nicht. Ob ein Erregernachweis nötig ist, regelt Ihre lokale Leitlinie.',
				ar: 'عند المجموع 4 فأكثر وُجدت العقديات A لدى 55%، أي أنها غابت لدى قرابة النصف. تحدد الإرشادات المحلية الحاجة إلى التأكيد المخبري.',
			},
			patient: {
				en: 'About half of people with these signs have strep bacteria, so contact a doctor today. If you cannot open your mouth, swallow or breathe easily, get medical help now.',
				de: 'Etwa die Hälfte der Menschen mit diesen Zeichen hat Streptokokken; wenden Sie sich heute an eine Arztpraxis. Wenn Mundöffnen, Schlucken oder Atmen kaum gelingt, holen Sie sofort ärztliche Hilfe.',
				ar: 'توجد البكتيريا العقدية لدى نحو نصف أصحاب هذه العلامات، فتواصل مع طبيب اليوم. إذا تعذر عليك فتح الفم أو البلع أو التنفس بسهولة، فاطلب المساعدة الطبية الآن.',
			},
		},
	},
}
