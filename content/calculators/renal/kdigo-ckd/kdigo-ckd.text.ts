export const text = {
	name: { en: 'KDIGO CKD category', de: 'CKD-Stadium nach KDIGO', ar: 'فئة مرض الكلى المزمن (KDIGO)' },
	shortName: { en: 'KDIGO CKD', de: 'KDIGO-CKD', ar: 'مرض الكلى المزمن KDIGO' },
	aliases: {
		en: ['CKD stage', 'KDIGO heat map', 'CGA staging', 'CKD'],
		de: ['CKD-Klassifikation', 'KDIGO-Risikotafel'],
		ar: ['كيديغو', 'مراحل مرض الكلى المزمن'],
	},
	keywords: {
		en: [
			'chronic kidney disease',
			'albuminuria',
			'ACR',
			'proteinuria',
			'protein in urine',
			'diabetic nephropathy',
			'kidney disease stage',
			'ESRD',
			'microalbuminuria',
		],
		de: [
			'chronische Nierenkrankheit',
			'chronische Niereninsuffizienz',
			'Albuminurie',
			'Proteinurie',
			'Eiweiß im Urin',
			'diabetische Nephropathie',
			'CNI',
		],
		ar: [
			'مرض الكلى المزمن',
			'قصور كلوي مزمن',
			'بيلة ألبومينية',
			'زلال البول',
			'بروتين في البول',
			'اعتلال الكلية السكري',
		],
	},
	purpose: {
		en: 'Prognosis of chronic kidney disease by GFR and albuminuria',
		de: 'Prognose der chronischen Nierenkrankheit nach GFR und Albuminurie',
		ar: 'مآل مرض الكلى المزمن بحسب الترشيح والبيلة الألبومينية',
	},
	variant: { en: 'KDIGO 2024 risk grid', de: 'Risikotafel nach KDIGO 2024', ar: 'جدول الخطر وفق KDIGO 2024' },
	population: {
		en: 'People whose kidney findings have lasted at least 3 months.',
		de: 'Personen, deren Nierenbefunde seit mindestens 3 Monaten bestehen.',
		ar: 'من استمرت لديهم الموجودات الكلوية 3 أشهر على الأقل.',
	},
	pitfalls: [
		{
			en: 'Exercise, fever, urinary infection and menstruation raise urine albumin for a short time.',
			de: 'Sport, Fieber, Harnwegsinfekt und Menstruation erhöhen das Urinalbumin vorübergehend.',
			ar: 'يرفع الجهد والحمى وعدوى البول والحيض ألبومين البول مؤقتًا.',
		},
		{
			en: 'A single result, or one taken during acute illness, does not show chronicity.',
			de: 'Ein Einzelwert oder ein Wert aus einer akuten Erkrankung belegt keine Chronizität.',
			ar: 'لا تُثبت الإزمانَ نتيجة واحدة ولا نتيجة أُخذت أثناء مرض حاد.',
		},
	],
	formNote: {
		en: 'Choose values that have persisted for at least 3 months.',
		de: 'Wählen Sie Werte, die seit mindestens 3 Monaten bestehen.',
		ar: 'اختر القيم التي استمرت 3 أشهر على الأقل.',
	},
	inputs: {
		gfrCategory: {
			label: { en: 'GFR', de: 'GFR', ar: 'معدل الترشيح الكبيبي' },
			hint: { en: 'In mL/min/1.73 m²', de: 'In mL/min/1.73 m²', ar: 'بوحدة mL/min/1.73 m²' },
			options: {
				g1: { label: { en: '90 or more', de: 'Ab 90', ar: '90 فأكثر' } },
				g2: { label: { en: '60 to 89', de: '60 bis 89', ar: 'من 60 إلى 89' } },
				g3a: { label: { en: '45 to 59', de: '45 bis 59', ar: 'من 45 إلى 59' } },
				g3b: { label: { en: '30 to 44', de: '30 bis 44', ar: 'من 30 إلى 44' } },
				g4: { label: { en: '15 to 29', de: '15 bis 29', ar: 'من 15 إلى 29' } },
				g5: { label: { en: 'Below 15', de: 'Unter 15', ar: 'أقل من 15' } },
			},
		},
		albuminuriaCategory: {
			label: {
				en: 'Urine albumin-to-creatinine ratio',
				de: 'Albumin-Kreatinin-Quotient im Urin',
				ar: 'نسبة الألبومين إلى الكرياتينين في البول',
			},
			hint: {
				en: 'Choose by the unit of the report, without converting',
				de: 'Nach der Einheit des Befunds wählen, ohne umzurechnen',
				ar: 'اختر بحسب وحدة التقرير دون تحويل',
			},
			options: {
				a1: {
					label: {
						en: 'Below 30 mg/g (3 mg/mmol)',
						de: 'Unter 30 mg/g (3 mg/mmol)',
						ar: 'أقل من 30 mg/g (3 mg/mmol)',
					},
				},
				a2: {
					label: {
						en: '30–300 mg/g (3–30 mg/mmol)',
						de: '30–300 mg/g (3–30 mg/mmol)',
						ar: '30–300 mg/g (3–30 mg/mmol)',
					},
				},
				a3: {
					label: {
						en: 'Above 300 mg/g (30 mg/mmol)',
						de: 'Über 300 mg/g (30 mg/mmol)',
						ar: 'أعلى من 300 mg/g (30 mg/mmol)',
					},
				},
			},
		},
	},
	terms: {
		gridCells: {
			en: 'Combinations in this risk class',
			de: 'Kombinationen dieser Risikoklasse',
			ar: 'التوليفات في فئة الخطر هذه',
		},
		low: { en: 'G1 or G2 with A1', de: 'G1 oder G2 mit A1', ar: 'G1 أو G2 مع A1' },
		'moderately-increased': {
			en: 'G1 or G2 with A2; G3a with A1',
			de: 'G1 oder G2 mit A2; G3a mit A1',
			ar: 'G1 أو G2 مع A2؛ وG3a مع A1',
		},
		high: {
			en: 'G1 or G2 with A3; G3a with A2; G3b with A1',
			de: 'G1 oder G2 mit A3; G3a mit A2; G3b mit A1',
			ar: 'G1 أو G2 مع A3؛ وG3a مع A2؛ وG3b مع A1',
		},
		'very-high': {
			en: 'G3a with A3; G3b with A2 or A3; any G4 or G5',
			de: 'G3a mit A3; G3b mit A2 oder A3; jedes G4 oder G5',
			ar: 'G3a مع A3؛ وG3b مع A2 أو A3؛ وكل G4 أو G5',
		},
	},
	alerts: {
		kidneyFailure: {
			physician: {
				en: 'G5 is kidney failure, although the grid gives it the same risk class as G4.',
				de: 'G5 bedeutet Nierenversagen, auch wenn die Tafel dieselbe Risikoklasse wie für G4 vergibt.',
				ar: 'تعني G5 فشلًا كلويًا وإن وضعها الجدول في فئة خطر G4 نفسها.',
			},
			patient: {
				en: 'Filtering this low can be dangerous. If you are not yet under the care of a kidney team, get medical help now.',
				de: 'Eine so geringe Filterleistung kann gefährlich sein. Wenn Sie noch kein Nierenteam betreut, holen Sie sofort ärztliche Hilfe.',
				ar: 'قد تكون التنقية بهذا الضعف خطيرة. إن لم تكن تحت رعاية فريق للكلى بعد، اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'This is the reference class of the grid. It counts as CKD only with another marker of damage, such as abnormal sediment, histology or structure.',
				de: 'Dies ist die Referenzklasse der Tafel. Als CKD gilt sie nur mit einem weiteren Schadensmarker, etwa in Sediment, Histologie oder Struktur.',
				ar: 'هذه هي الفئة المرجعية في الجدول. لا تُعد مرضًا كلويًا مزمنًا إلا مع مؤشر آخر للأذية في الراسب أو النسيج أو البنية.',
			},
			patient: {
				en: 'These blood and urine results alone do not point to long-term kidney disease. Other findings, such as blood in the urine, can still matter.',
				de: 'Diese Blut- und Urinwerte allein sprechen nicht für eine dauerhafte Nierenkrankheit. Andere Befunde wie Blut im Urin können trotzdem wichtig sein.',
				ar: 'لا تشير نتائج الدم والبول هذه وحدها إلى مرض كلوي طويل الأمد. قد تبقى لنتائج أخرى، كالدم في البول، أهميتها.',
			},
		},
		'moderately-increased': {
			label: { en: 'Moderately increased risk', de: 'Mäßig erhöhtes Risiko', ar: 'زيادة متوسطة في الخطر' },
			physician: {
				en: 'Either GFR or albuminuria has crossed the KDIGO threshold for CKD. Progression and cardiovascular events are more frequent than in the reference class; your local guideline sets the monitoring interval.',
				de: 'GFR oder Albuminurie hat die KDIGO-Schwelle zur CKD überschritten. Progression und kardiovaskuläre Ereignisse sind häufiger als in der Referenzklasse; das Kontrollintervall regelt Ihre lokale Leitlinie.',
				ar: 'تجاوز الترشيح أو البيلة الألبومينية عتبة KDIGO للمرض المزمن. الترقّي والحوادث القلبية الوعائية أكثر مما في الفئة المرجعية، وتحدد الإرشادات المحلية فترة المتابعة.',
			},
			patient: {
				en: 'One of the two kidney results is outside the usual range. Ask your doctor how often it should be checked.',
				de: 'Einer der beiden Nierenwerte liegt außerhalb des üblichen Bereichs. Fragen Sie in Ihrer Arztpraxis, wie oft er kontrolliert werden sollte.',
				ar: 'إحدى نتيجتي الكلى خارج المجال المعتاد. اسأل طبيبك كم مرة ينبغي فحصها.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'KDIGO links this combination to a high risk of progression, acute kidney injury and cardiovascular death. The cause of the disease modifies that risk.',
				de: 'KDIGO verbindet diese Kombination mit einem hohen Risiko für Progression, akute Nierenschädigung und kardiovaskulären Tod. Die Ursache der Erkrankung beeinflusst dieses Risiko.',
				ar: 'تربط KDIGO هذه التوليفة بخطر مرتفع للترقّي والأذية الكلوية الحادة والوفاة القلبية الوعائية. يؤثر سبب المرض في هذا الخطر.',
			},
			patient: {
				en: 'With these results, kidney and heart problems become more likely over the years. Make an appointment to discuss how to protect both.',
				de: 'Mit diesen Werten werden Nieren- und Herzprobleme über die Jahre wahrscheinlicher. Besprechen Sie bei einem Termin, wie sich beide Organe schützen lassen.',
				ar: 'مع هذه النتائج يزداد احتمال مشكلات الكلى والقلب على مر السنين. حدّد موعدًا لمناقشة سبل حمايتهما.',
			},
		},
		'very-high': {
			label: { en: 'Very high risk', de: 'Sehr hohes Risiko', ar: 'خطر مرتفع جدًا' },
			physician: {
				en: 'This class has the highest rates of kidney failure and death in the grid, and risk varies widely within it. Compare with your local criteria for specialist kidney care.',
				de: 'Diese Klasse hat die höchsten Raten an Nierenversagen und Tod, bei großer Spanne innerhalb der Klasse. Gleichen Sie mit Ihren lokalen Kriterien für die nephrologische Mitbetreuung ab.',
				ar: 'لهذه الفئة أعلى معدلات الفشل الكلوي والوفاة في الجدول، مع تفاوت واسع داخلها. قارن بالمعايير المحلية للرعاية الكلوية التخصصية.',
			},
			patient: {
				en: 'These results carry a considerable chance that the kidneys will weaken further. Contact your doctor in the next few days if you have not discussed them yet.',
				de: 'Bei diesen Werten ist die Gefahr erheblich, dass die Nieren weiter nachlassen. Melden Sie sich in den nächsten Tagen in Ihrer Arztpraxis, falls sie noch nicht besprochen wurden.',
				ar: 'تحمل هذه النتائج احتمالًا كبيرًا لازدياد ضعف الكليتين. تواصل مع طبيبك خلال الأيام القليلة المقبلة إن لم تناقشها بعد.',
			},
		},
	},
}
