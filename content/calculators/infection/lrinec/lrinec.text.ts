import * as quantities from '@/content/quantities'

export const text = {
	name: { en: 'LRINEC score', de: 'LRINEC-Score', ar: 'مقياس LRINEC' },
	aliases: {
		en: ['LRINEC', 'Laboratory Risk Indicator for Necrotizing Fasciitis'],
		de: ['LRINEC', 'LRINEC-Index'],
		ar: ['لرينك', 'مؤشر الخطر المخبري لالتهاب اللفافة الناخر'],
	},
	keywords: {
		en: [
			'necrotising fasciitis',
			'necrotizing fasciitis',
			'soft tissue infection',
			'NSTI',
			'cellulitis',
			'flesh-eating bacteria',
			'Fournier gangrene',
			'skin infection',
		],
		de: [
			'nekrotisierende Fasziitis',
			'Weichteilinfektion',
			'Weichgewebeinfektion',
			'Phlegmone',
			'Fournier-Gangrän',
			'fleischfressende Bakterien',
			'Hautinfektion',
		],
		ar: [
			'التهاب اللفافة الناخر',
			'عدوى الأنسجة الرخوة',
			'التهاب النسيج الخلوي',
			'البكتيريا آكلة اللحم',
			'غرغرينا فورنييه',
			'عدوى الجلد',
		],
	},
	purpose: {
		en: 'Laboratory risk of necrotising fasciitis',
		de: 'Risiko einer nekrotisierenden Fasziitis nach Laborwerten',
		ar: 'خطر التهاب اللفافة الناخر بحسب التحاليل',
	},
	variant: {
		en: 'Wong 2004, six laboratory values',
		de: 'Wong 2004, sechs Laborwerte',
		ar: 'نسخة Wong 2004 بست قيم مخبرية',
	},
	population: {
		en: 'Adults with a severe soft tissue infection, using blood results from admission.',
		de: 'Erwachsene mit schwerer Weichteilinfektion, anhand der Laborwerte bei Aufnahme.',
		ar: 'البالغون المصابون بعدوى شديدة في الأنسجة الرخوة، بحسب تحاليل الدخول.',
	},
	pitfalls: [
		{
			en: 'Later studies found a much lower sensitivity than the retrospective original.',
			de: 'Spätere Studien fanden eine weit geringere Sensitivität als die retrospektive Originalarbeit.',
			ar: 'وجدت دراسات لاحقة حساسية أقل بكثير مما في الدراسة الاستعادية الأصلية.',
		},
		{
			en: 'Chronic kidney disease, anaemia and diabetes add points without necrosis.',
			de: 'Chronische Nierenkrankheit, Anämie und Diabetes ergeben Punkte auch ohne Nekrose.',
			ar: 'يضيف مرض الكلى المزمن وفقر الدم والسكري نقاطًا دون وجود نخر.',
		},
	],
	formNote: {
		en: 'A low score does not exclude a necrotising infection.',
		de: 'Ein niedriger Wert schließt eine nekrotisierende Infektion nicht aus.',
		ar: 'المجموع المنخفض لا ينفي العدوى الناخرة.',
	},
	inputs: {
		elevatedCrp: {
			label: {
				en: 'CRP 150 mg/L or more',
				de: 'CRP ab 150 mg/L',
				ar: 'البروتين المتفاعل CRP بقيمة 150 mg/L فأكثر',
			},
			hint: { en: '15 mg/dL or more', de: 'Ab 15 mg/dL', ar: '15 mg/dL فأكثر' },
		},
		whiteBloodCellCountRange: {
			label: quantities.whiteBloodCellCount.name,
			hint: { en: 'In ×10⁹/L or ×10³/µL', de: 'In ×10⁹/L oder ×10³/µL', ar: 'بوحدة ×10⁹/L أو ×10³/µL' },
			options: {
				'under-15': { label: { en: 'Below 15', de: 'Unter 15', ar: 'أقل من 15' } },
				'15-25': { label: { en: '15–25', de: '15–25', ar: '15–25' } },
				'over-25': { label: { en: 'Above 25', de: 'Über 25', ar: 'أعلى من 25' } },
			},
		},
		hemoglobinRange: {
			label: quantities.hemoglobin.name,
			options: {
				'over-13.5': {
					label: {
						en: 'Above 135 g/L (13.5 g/dL)',
						de: 'Über 135 g/L (13.5 g/dL)',
						ar: 'أعلى من 135 g/L (13.5 g/dL)',
					},
				},
				'11-13.5': {
					label: {
						en: '110–135 g/L (11–13.5 g/dL)',
						de: '110–135 g/L (11–13.5 g/dL)',
						ar: '110–135 g/L (11–13.5 g/dL)',
					},
				},
				'under-11': {
					label: {
						en: 'Below 110 g/L (11 g/dL)',
						de: 'Unter 110 g/L (11 g/dL)',
						ar: 'أقل من 110 g/L (11 g/dL)',
					},
				},
			},
		},
		sodiumUnder135: {
			label: {
				en: 'Sodium below 135 mmol/L',
				de: 'Natrium unter 135 mmol/L',
				ar: 'الصوديوم أقل من 135 mmol/L',
			},
			hint: { en: 'Below 135 mEq/L', de: 'Unter 135 mEq/L', ar: 'أقل من 135 mEq/L' },
		},
		elevatedCreatinine: {
			label: {
				en: 'Creatinine above 141 µmol/L',
				de: 'Kreatinin über 141 µmol/L',
				ar: 'الكرياتينين أعلى من 141 µmol/L',
			},
			hint: { en: 'Above 1.6 mg/dL', de: 'Über 1.6 mg/dL', ar: 'أعلى من 1.6 mg/dL' },
		},
		elevatedGlucose: {
			label: {
				en: 'Glucose above 10 mmol/L',
				de: 'Glukose über 10 mmol/L',
				ar: 'الغلوكوز أعلى من 10 mmol/L',
			},
			hint: { en: 'Above 180 mg/dL', de: 'Über 180 mg/dL', ar: 'أعلى من 180 mg/dL' },
		},
	},
	bands: {
		lower: {
			label: {
				en: 'Lower risk, not excluded',
				de: 'Geringeres Risiko, kein Ausschluss',
				ar: 'خطر أقل دون استبعاد',
			},
			physician: {
				en: 'Totals of 5 or less formed the low-risk group, yet a later prospective study found over half of its cases here. Clinical suspicion takes priority under your local surgical pathway.',
				de: 'Höchstens 5 Punkte bildeten die Niedrigrisikogruppe, doch eine spätere prospektive Studie fand hier über die Hälfte ihrer Fälle. Der klinische Verdacht hat nach Ihrem lokalen chirurgischen Standard Vorrang.',
				ar: 'شكّل المجموع 5 فأقل فئة الخطر المنخفض، لكن دراسة استباقية لاحقة وجدت هنا أكثر من نصف حالاتها. الأولوية للاشتباه السريري وفق البروتوكول الجراحي المحلي.',
			},
			patient: {
				en: 'Blood tests can miss a dangerous infection deep under the skin. With severe pain, fast-spreading redness, blisters or darkening skin, get medical help now.',
				de: 'Blutwerte können eine gefährliche Infektion tief unter der Haut übersehen. Bei starken Schmerzen, rasch wachsender Rötung, Blasen oder dunkler Verfärbung holen Sie sofort ärztliche Hilfe.',
				ar: 'قد لا تكشف التحاليل عدوى خطيرة في العمق تحت الجلد. عند الألم الشديد أو الاحمرار سريع الانتشار أو الفقاعات أو اسوداد الجلد، اطلب المساعدة الطبية الآن.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: 'The cut-off of 6 had a positive predictive value of 92% in the original study, and far less in later cohorts. Follow your local urgent pathway for suspected necrotising infection.',
				de: 'Der Grenzwert 6 hatte in der Originalstudie einen positiven Vorhersagewert von 92%, in späteren Kohorten weit weniger. Folgen Sie Ihrem lokalen Akutstandard bei Verdacht auf nekrotisierende Infektion.',
				ar: 'بلغت القيمة التنبؤية الإيجابية للحد 6 في الدراسة الأصلية 92%، وكانت أقل بكثير في دراسات لاحقة. اتبع البروتوكول المحلي العاجل للاشتباه بعدوى ناخرة.',
			},
			patient: {
				en: 'The blood tests raise concern that the infection reaches deeper than the skin. Get medical help now.',
				de: 'Die Blutwerte wecken den Verdacht, dass die Infektion tiefer reicht als die Haut. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تثير التحاليل الخشية من أن تكون العدوى أعمق من الجلد. اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'Totals of 8 or more formed the group in which necrotising fasciitis was most frequent. Outcome depends on time; your local surgical emergency pathway applies.',
				de: 'Ab 8 Punkten war die nekrotisierende Fasziitis am häufigsten. Der Ausgang ist zeitabhängig; es gilt Ihr lokaler chirurgischer Notfallstandard.',
				ar: 'كان التهاب اللفافة الناخر أكثر ما يكون عند المجموع 8 فأكثر. يتوقف المآل على الوقت، والمرجع هو بروتوكول الطوارئ الجراحية المحلي.',
			},
			patient: {
				en: 'This pattern is seen with infections that destroy tissue within hours. Get medical help now.',
				de: 'Dieses Muster kommt bei Infektionen vor, die binnen Stunden Gewebe zerstören. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يُشاهد هذا النمط في عدوى تتلف الأنسجة خلال ساعات. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
