import { commonInputText } from '../../common.text'

export const text = {
	name: {
		en: 'Nutritional Risk Screening 2002',
		de: 'Screening auf Mangelernährung (NRS 2002)',
		ar: 'تحري الخطر التغذوي 2002',
	},
	shortName: { en: 'NRS 2002', de: 'NRS 2002', ar: 'NRS 2002' },
	aliases: {
		en: ['NRS 2002', 'NRS', 'Kondrup score'],
		de: ['NRS 2002', 'NRS', 'Kondrup-Score'],
		ar: ['NRS 2002', 'NRS', 'مقياس كوندروب'],
	},
	keywords: {
		en: [
			'malnutrition',
			'undernutrition',
			'nutrition screening',
			'weight loss',
			'poor appetite',
			'not eating',
			'cachexia',
			'malnourished',
			'undernourished',
		],
		de: [
			'Mangelernährung',
			'Unterernährung',
			'Ernährungsrisiko',
			'Ernährungszustand',
			'Gewichtsverlust',
			'Appetitlosigkeit',
			'Kachexie',
			'unterernährt',
		],
		ar: ['سوء التغذية', 'نقص التغذية', 'الحالة التغذوية', 'فقدان الوزن', 'ضعف الشهية', 'هزال'],
	},
	purpose: {
		en: 'Risk of malnutrition in hospital',
		de: 'Risiko einer Mangelernährung im Krankenhaus',
		ar: 'خطر سوء التغذية في المستشفى',
	},
	variant: {
		en: 'Kondrup 2003, final screening',
		de: 'Kondrup 2003, Hauptscreening',
		ar: 'التحري النهائي، Kondrup 2003',
	},
	population: {
		en: 'Adult inpatients who are screened for nutritional risk.',
		de: 'Stationär behandelte Erwachsene beim Ernährungsscreening.',
		ar: 'البالغون المنوّمون الذين يُتحرّى لديهم الخطر التغذوي.',
	},
	pitfalls: [
		{
			en: 'Fluid retention can mask weight loss and a low BMI.',
			de: 'Wassereinlagerungen können Gewichtsverlust und niedrigen BMI verdecken.',
			ar: 'قد يخفي احتباس السوائل فقدان الوزن وانخفاض مؤشر كتلة الجسم.',
		},
		{
			en: 'The listed diagnoses are examples; grade other diseases by how much they raise nutritional needs.',
			de: 'Die genannten Diagnosen sind Beispiele; stufen Sie andere Erkrankungen nach dem Mehrbedarf an Nährstoffen ein.',
			ar: 'التشخيصات المذكورة أمثلة، وتُدرَّج الأمراض الأخرى بقدر ما ترفع الاحتياج الغذائي.',
		},
	],
	formNote: {
		en: 'Follows a positive prescreening: BMI below 20.5, recent weight loss, reduced intake or severe illness. The prescreening adds no points.',
		de: 'Folgt auf ein positives Vorscreening: BMI unter 20.5, kürzlicher Gewichtsverlust, verminderte Zufuhr oder schwere Erkrankung. Das Vorscreening gibt keine Punkte.',
		ar: 'يلي تحريًا أوليًا إيجابيًا: مؤشر كتلة جسم أقل من 20.5، أو فقدان وزن حديث، أو نقص المدخول، أو مرض شديد. لا يضيف التحري الأولي نقاطًا.',
	},
	inputs: {
		nutritionalImpairment: {
			label: { en: 'Nutritional status', de: 'Ernährungszustand', ar: 'الحالة التغذوية' },
			hint: {
				en: 'The worst criterion decides. Intake is last week’s, as a share of needs.',
				de: 'Das schlechteste Kriterium entscheidet. Zufuhr meint die der letzten Woche im Verhältnis zum Bedarf.',
				ar: 'يُعتمد أسوأ معيار. المقصود بالمدخول مدخول الأسبوع الماضي نسبةً إلى الاحتياج.',
			},
			options: {
				absent: { label: { en: 'Normal', de: 'Normal', ar: 'طبيعية' } },
				mild: {
					label: { en: 'Mildly impaired', de: 'Leicht beeinträchtigt', ar: 'تدهور خفيف' },
					hint: {
						en: 'Weight loss above 5% in three months, or intake 50–75%',
						de: 'Gewichtsverlust über 5% in drei Monaten oder Zufuhr 50–75%',
						ar: 'فقدان أكثر من 5% من الوزن في ثلاثة أشهر، أو مدخول 50–75%',
					},
				},
				moderate: {
					label: { en: 'Moderately impaired', de: 'Mäßig beeinträchtigt', ar: 'تدهور متوسط' },
					hint: {
						en: 'Weight loss above 5% in two months, BMI 18.5–20.5 with poor general condition, or intake 25–50%',
						de: 'Gewichtsverlust über 5% in zwei Monaten, BMI 18.5–20.5 bei reduziertem Allgemeinzustand oder Zufuhr 25–50%',
						ar: 'فقدان أكثر من 5% من الوزن في شهرين، أو مؤشر كتلة 18.5–20.5 مع تراجع الحالة العامة، أو مدخول 25–50%',
					},
				},
				severe: {
					label: { en: 'Severely impaired', de: 'Schwer beeinträchtigt', ar: 'تدهور شديد' },
					hint: {
						en: 'Weight loss above 5% in one month or 15% in three, BMI below 18.5 with poor general condition, or intake 0–25%',
						de: 'Gewichtsverlust über 5% in einem Monat oder 15% in drei, BMI unter 18.5 bei reduziertem Allgemeinzustand oder Zufuhr 0–25%',
						ar: 'فقدان أكثر من 5% من الوزن في شهر أو 15% في ثلاثة أشهر، أو مؤشر كتلة أقل من 18.5 مع تراجع الحالة العامة، أو مدخول 0–25%',
					},
				},
			},
		},
		diseaseSeverity: {
			label: { en: 'Severity of disease', de: 'Krankheitsschwere', ar: 'شدة المرض' },
			options: {
				absent: {
					label: { en: 'Normal nutritional needs', de: 'Normaler Nährstoffbedarf', ar: 'احتياج غذائي طبيعي' },
				},
				mild: {
					label: { en: 'Mildly raised needs', de: 'Leicht erhöhter Bedarf', ar: 'زيادة خفيفة في الاحتياج' },
					hint: {
						en: 'Hip fracture, or chronic disease, especially with complications: cirrhosis, COPD, haemodialysis, diabetes, cancer',
						de: 'Hüftfraktur oder chronische Erkrankung, besonders mit Komplikationen: Leberzirrhose, COPD, Hämodialyse, Diabetes, Krebs',
						ar: 'كسر الورك، أو مرض مزمن خاصةً مع مضاعفات: تشمع الكبد، الداء الرئوي الانسدادي المزمن، غسيل الكلى، السكري، السرطان',
					},
				},
				moderate: {
					label: {
						en: 'Moderately raised needs',
						de: 'Mäßig erhöhter Bedarf',
						ar: 'زيادة متوسطة في الاحتياج',
					},
					hint: {
						en: 'Major abdominal surgery, stroke, severe pneumonia or blood cancer',
						de: 'Große Bauchoperation, Schlaganfall, schwere Pneumonie oder hämatologische Neoplasie',
						ar: 'جراحة بطنية كبرى أو سكتة دماغية أو التهاب رئوي شديد أو سرطان دموي',
					},
				},
				severe: {
					label: { en: 'Greatly raised needs', de: 'Stark erhöhter Bedarf', ar: 'زيادة كبيرة في الاحتياج' },
					hint: {
						en: 'Head injury, bone marrow transplant, or intensive care with APACHE II above 10',
						de: 'Kopfverletzung, Knochenmarktransplantation oder Intensivtherapie mit APACHE II über 10',
						ar: 'إصابة الرأس أو زرع نقي العظم أو عناية مركزة مع APACHE II أعلى من 10',
					},
				},
			},
		},
		age70OrOver: commonInputText.age70OrOver,
	},
	bands: {
		belowThreshold: {
			label: { en: 'Below the risk threshold', de: 'Unter der Risikoschwelle', ar: 'دون عتبة الخطر' },
			physician: {
				en: 'A total below 3 does not meet the definition of nutritional risk. Status often declines during a stay or after major surgery; your local standard sets the rescreening interval.',
				de: 'Eine Summe unter 3 erfüllt die Definition eines Ernährungsrisikos nicht. Der Zustand verschlechtert sich oft im Aufenthalt oder nach großen Eingriffen; das Wiederholungsintervall legt Ihr lokaler Standard fest.',
				ar: 'المجموع الأقل من 3 لا يحقق تعريف الخطر التغذوي. كثيرًا ما تتراجع الحالة أثناء التنويم أو بعد جراحة كبرى، ويحدد البروتوكول المحلي موعد إعادة التحري.',
			},
			patient: {
				en: 'This check does not show a raised risk of undernourishment at present. Tell the ward staff if you start eating less or losing weight.',
				de: 'Dieser Test zeigt derzeit kein erhöhtes Risiko für Mangelernährung. Sagen Sie auf der Station Bescheid, wenn Sie weniger essen oder abnehmen.',
				ar: 'لا يُظهر هذا الفحص حاليًا زيادة في خطر سوء التغذية. أخبر طاقم القسم إذا قلّ أكلك أو نقص وزنك.',
			},
		},
		atRisk: {
			label: { en: 'At nutritional risk', de: 'Ernährungsrisiko', ar: 'يوجد خطر تغذوي' },
			physician: {
				en: 'A total of 3 or more defines nutritional risk; trials in such patients more often showed a benefit of nutritional support. Your local nutrition pathway describes the full assessment.',
				de: 'Ab 3 Punkten besteht ein Ernährungsrisiko; Studien an solchen Personen zeigten häufiger einen Nutzen der Ernährungstherapie. Das ausführliche Assessment beschreibt Ihr lokaler Ernährungsstandard.',
				ar: 'يعرّف المجموع 3 فأكثر الخطر التغذوي، وكانت فائدة الدعم التغذوي أكثر ظهورًا في التجارب على هؤلاء المرضى. يصف بروتوكول التغذية المحلي التقييم الكامل.',
			},
			patient: {
				en: 'Your body may be getting less nourishment than it needs to recover. Raise this with your care team or a dietitian soon.',
				de: 'Ihr Körper bekommt womöglich weniger Nährstoffe, als er zur Erholung braucht. Sprechen Sie das bald beim Behandlungsteam oder in der Ernährungsberatung an.',
				ar: 'ربما يحصل جسمك على غذاء أقل مما يحتاجه للتعافي. اطرح الأمر قريبًا على فريقك الطبي أو اختصاصي التغذية.',
			},
		},
	},
}
