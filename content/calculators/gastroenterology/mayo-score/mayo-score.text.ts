export const text = {
	name: {
		en: 'Mayo score for ulcerative colitis',
		de: 'Mayo-Score bei Colitis ulcerosa',
		ar: 'مقياس مايو لالتهاب القولون التقرحي',
	},
	shortName: { en: 'Mayo score', de: 'Mayo-Score', ar: 'مقياس مايو' },
	aliases: {
		en: ['Mayo', 'Mayo Clinic score', 'full Mayo score'],
		de: ['Mayo', 'Mayo-Index'],
		ar: ['مايو', 'مؤشر مايو'],
	},
	keywords: {
		en: [
			'ulcerative colitis',
			'UC',
			'IBD',
			'inflammatory bowel disease',
			'colitis flare',
			'bloody diarrhoea',
			'bloody diarrhea',
			'rectal bleeding',
			'colonoscopy',
		],
		de: [
			'Colitis ulcerosa',
			'CED',
			'chronisch-entzündliche Darmerkrankung',
			'Kolitis',
			'Darmentzündung',
			'blutiger Durchfall',
			'Koloskopie',
		],
		ar: [
			'التهاب القولون التقرحي',
			'القولون التقرحي',
			'داء الأمعاء الالتهابي',
			'إسهال دموي',
			'نزف مستقيمي',
			'تنظير القولون',
		],
	},
	purpose: {
		en: 'Disease activity in ulcerative colitis',
		de: 'Krankheitsaktivität der Colitis ulcerosa',
		ar: 'نشاط المرض في التهاب القولون التقرحي',
	},
	variant: {
		en: 'Schroeder 1987, full score with endoscopy',
		de: 'Schroeder 1987, vollständiger Score mit Endoskopie',
		ar: 'نسخة Schroeder 1987 الكاملة مع التنظير',
	},
	population: {
		en: 'Adults with known ulcerative colitis and a recent endoscopy.',
		de: 'Erwachsene mit bekannter Colitis ulcerosa und aktueller Endoskopie.',
		ar: 'البالغون المصابون بالتهاب قولون تقرحي معروف ولديهم تنظير حديث.',
	},
	pitfalls: [
		{
			en: 'The partial score (no endoscopy) and the modified score (no physician rating) total 9 and use other bands.',
			de: 'Der partielle Score (ohne Endoskopie) und der modifizierte Score (ohne Arzturteil) reichen bis 9 und haben andere Bereiche.',
			ar: 'المقياس الجزئي (دون تنظير) والمعدل (دون تقييم الطبيب) مجموعهما 9 ولهما فئات أخرى.',
		},
		{
			en: 'The bands are a convention of later trials. They do not define acute severe colitis, which depends on systemic signs.',
			de: 'Die Bereiche sind eine Konvention späterer Studien. Die akute schwere Kolitis definieren sie nicht; dafür zählen systemische Zeichen.',
			ar: 'الفئات عُرف اعتمدته تجارب لاحقة. وهي لا تعرّف التهاب القولون الحاد الشديد الذي يعتمد على العلامات الجهازية.',
		},
	],
	inputs: {
		stoolFrequency: {
			label: { en: 'Stools per day', de: 'Stuhlgänge pro Tag', ar: 'عدد مرات التبرز يوميًا' },
			hint: {
				en: "Compared with this patient's number when well",
				de: 'Im Vergleich zur eigenen Anzahl in beschwerdefreien Zeiten',
				ar: 'مقارنة بالعدد المعتاد للمريض وهو معافى',
			},
			options: {
				normal: { label: { en: 'Usual number', de: 'Übliche Anzahl', ar: 'العدد المعتاد' } },
				'1-2-more': {
					label: { en: '1–2 more than usual', de: '1–2 mehr als üblich', ar: 'أكثر من المعتاد بمقدار 1–2' },
				},
				'3-4-more': {
					label: { en: '3–4 more than usual', de: '3–4 mehr als üblich', ar: 'أكثر من المعتاد بمقدار 3–4' },
				},
				'5-or-more': {
					label: {
						en: 'At least 5 more than usual',
						de: 'Mindestens 5 mehr als üblich',
						ar: 'أكثر من المعتاد بمقدار 5 فأكثر',
					},
				},
			},
		},
		rectalBleeding: {
			label: { en: 'Rectal bleeding', de: 'Rektale Blutung', ar: 'النزف المستقيمي' },
			hint: {
				en: 'The worst bleeding of the day',
				de: 'Die stärkste Blutung des Tages',
				ar: 'أشد نزف خلال اليوم',
			},
			options: {
				none: { label: { en: 'No blood seen', de: 'Kein Blut sichtbar', ar: 'لا دم مرئي' } },
				'streaks-less-than-half': {
					label: {
						en: 'Streaks in fewer than half of stools',
						de: 'Blutstreifen bei weniger als der Hälfte der Stühle',
						ar: 'خيوط دم في أقل من نصف المرات',
					},
				},
				'obvious-most-of-the-time': {
					label: {
						en: 'Obvious blood in most stools',
						de: 'Deutliches Blut bei den meisten Stühlen',
						ar: 'دم واضح في معظم المرات',
					},
				},
				'blood-alone': {
					label: { en: 'Blood without stool', de: 'Blutabgang ohne Stuhl', ar: 'دم دون براز' },
				},
			},
		},
		endoscopy: {
			label: { en: 'Mucosa at endoscopy', de: 'Schleimhaut in der Endoskopie', ar: 'المخاطية في التنظير' },
			options: {
				normal: {
					label: { en: 'Normal or inactive', de: 'Normal oder inaktiv', ar: 'طبيعية أو مرض غير نشط' },
				},
				mild: {
					label: { en: 'Mild inflammation', de: 'Leichte Entzündung', ar: 'التهاب خفيف' },
					hint: {
						en: 'Erythema, reduced vascular pattern, slight friability',
						de: 'Erythem, verminderte Gefäßzeichnung, leichte Vulnerabilität',
						ar: 'احمرار، نقص الارتسام الوعائي، هشاشة طفيفة',
					},
				},
				moderate: {
					label: { en: 'Moderate inflammation', de: 'Mäßige Entzündung', ar: 'التهاب متوسط' },
					hint: {
						en: 'Marked erythema, no vascular pattern, friability, erosions',
						de: 'Deutliches Erythem, aufgehobene Gefäßzeichnung, Vulnerabilität, Erosionen',
						ar: 'احمرار واضح، غياب الارتسام الوعائي، هشاشة، تآكلات',
					},
				},
				severe: {
					label: { en: 'Severe inflammation', de: 'Schwere Entzündung', ar: 'التهاب شديد' },
					hint: {
						en: 'Ulcers, spontaneous bleeding',
						de: 'Ulzera, spontane Blutung',
						ar: 'تقرحات، نزف تلقائي',
					},
				},
			},
		},
		physicianGlobalAssessment: {
			label: {
				en: "Physician's overall rating",
				de: 'Ärztliche Gesamtbeurteilung',
				ar: 'التقييم العام للطبيب',
			},
			hint: {
				en: 'Includes abdominal discomfort, well-being, examination and daily function',
				de: 'Umfasst Bauchbeschwerden, Befinden, Untersuchung und Alltagsfunktion',
				ar: 'يشمل الانزعاج البطني والحالة العامة والفحص والأداء اليومي',
			},
			options: {
				normal: { label: { en: 'No active disease', de: 'Keine Krankheitsaktivität', ar: 'لا نشاط للمرض' } },
				mild: { label: { en: 'Mild disease', de: 'Leichte Erkrankung', ar: 'مرض خفيف' } },
				moderate: { label: { en: 'Moderate disease', de: 'Mittelschwere Erkrankung', ar: 'مرض متوسط' } },
				severe: { label: { en: 'Severe disease', de: 'Schwere Erkrankung', ar: 'مرض شديد' } },
			},
		},
	},
	bandGroups: {
		lowSubscores: {
			en: 'No item above 1 point',
			de: 'Kein Einzelwert über 1 Punkt',
			ar: 'لا بند تزيد نقاطه على 1',
		},
		highSubscore: {
			en: 'An item above 1 point',
			de: 'Ein Einzelwert über 1 Punkt',
			ar: 'يوجد بند تزيد نقاطه على 1',
		},
	},
	bands: {
		remission: {
			label: { en: 'Remission', de: 'Remission', ar: 'هدأة' },
			physician: {
				en: 'Trials define remission as a total of 2 or less with no item above 1. Histological activity can persist; your local colitis guideline sets the targets.',
				de: 'Studien definieren Remission als Summe von höchstens 2 ohne Einzelwert über 1. Histologische Aktivität kann fortbestehen; die Ziele legt Ihre lokale Colitis-Leitlinie fest.',
				ar: 'تعرّف التجارب الهدأة بمجموع 2 فأقل دون بند يزيد على 1. قد يستمر النشاط النسيجي، وتحدد الإرشادات المحلية لالتهاب القولون الأهداف.',
			},
			patient: {
				en: 'Your colitis appears to be quiet at present. Talk to your bowel team before changing anything, and tell them if blood returns.',
				de: 'Ihre Colitis scheint derzeit zu ruhen. Sprechen Sie mit Ihrem Behandlungsteam, bevor Sie etwas ändern, und melden Sie erneutes Blut im Stuhl.',
				ar: 'يبدو التهاب القولون لديك هادئًا حاليًا. تحدث مع فريق الجهاز الهضمي قبل أي تغيير، وأخبره إذا عاد الدم.',
			},
		},
		remissionNotMet: {
			label: { en: 'Remission not met', de: 'Remission nicht erreicht', ar: 'لم تتحقق الهدأة' },
			physician: {
				en: 'The total is low, but one item scores 2, which the trial definition of remission does not allow. Weigh that item on its own under your local colitis guideline.',
				de: 'Die Summe ist niedrig, doch ein Einzelwert beträgt 2, was die Studiendefinition der Remission nicht zulässt. Bewerten Sie diesen Befund gesondert nach Ihrer lokalen Colitis-Leitlinie.',
				ar: 'المجموع منخفض، لكن نقاط أحد البنود 2، وهذا لا يسمح به تعريف الهدأة في التجارب. قيّم ذلك البند على حدة وفق الإرشادات المحلية لالتهاب القولون.',
			},
			patient: {
				en: 'Most signs of your colitis are quiet, but one is not. Point that one out to your bowel team.',
				de: 'Die meisten Zeichen Ihrer Colitis sind ruhig, eines jedoch nicht. Weisen Sie Ihr Behandlungsteam darauf hin.',
				ar: 'معظم علامات التهاب القولون لديك هادئة باستثناء واحدة. نبّه فريق الجهاز الهضمي إليها.',
			},
		},
		mild: {
			label: { en: 'Mild activity', de: 'Leichte Aktivität', ar: 'نشاط خفيف' },
			physician: {
				en: 'Totals of 3 to 5 count as mildly active colitis. The score ignores the extent of disease, which your local guideline also considers.',
				de: '3 bis 5 Punkte gelten als leicht aktive Colitis. Die Ausdehnung erfasst der Score nicht; Ihre lokale Leitlinie bezieht sie mit ein.',
				ar: 'يُعد المجموع من 3 إلى 5 التهاب قولون خفيف النشاط. لا يحتسب المقياس امتداد المرض، وهو ما تراعيه الإرشادات المحلية أيضًا.',
			},
			patient: {
				en: 'The lining of the large bowel appears mildly inflamed. Let your bowel team know in the next few days.',
				de: 'Die Schleimhaut des Dickdarms scheint leicht entzündet zu sein. Geben Sie Ihrem Behandlungsteam in den nächsten Tagen Bescheid.',
				ar: 'تبدو بطانة القولون ملتهبة التهابًا خفيفًا. أبلغ فريق الجهاز الهضمي خلال الأيام القليلة المقبلة.',
			},
		},
		moderate: {
			label: { en: 'Moderate activity', de: 'Mäßige Aktivität', ar: 'نشاط متوسط' },
			physician: {
				en: 'Totals of 6 to 10 count as moderately active colitis. Enteric infection can give the same picture; follow your local flare pathway.',
				de: '6 bis 10 Punkte gelten als mäßig aktive Colitis. Eine Darminfektion kann dasselbe Bild ergeben; folgen Sie Ihrem lokalen Standard für den Schub.',
				ar: 'يُعد المجموع من 6 إلى 10 التهاب قولون متوسط النشاط. قد تعطي العدوى المعوية الصورة نفسها؛ اتبع البروتوكول المحلي للهجمات.',
			},
			patient: {
				en: 'The findings fit a clear flare of your colitis. Contact your bowel team today. With fever, a racing pulse or a swollen, painful belly, get medical help now.',
				de: 'Die Befunde passen zu einem deutlichen Schub Ihrer Colitis. Melden Sie sich heute bei Ihrem Behandlungsteam. Bei Fieber, Herzrasen oder geblähtem, schmerzhaftem Bauch holen Sie sofort ärztliche Hilfe.',
				ar: 'تتوافق النتائج مع هجمة واضحة من التهاب القولون. تواصل مع فريق الجهاز الهضمي اليوم. عند الحمى أو تسارع النبض أو انتفاخ البطن المؤلم اطلب المساعدة الطبية الآن.',
			},
		},
		severe: {
			label: { en: 'Severe activity', de: 'Schwere Aktivität', ar: 'نشاط شديد' },
			physician: {
				en: 'Totals of 11 or 12 count as severely active colitis. Fever, tachycardia and anaemia are not scored; see your local pathway for acute severe colitis.',
				de: '11 oder 12 Punkte gelten als hochaktive Colitis. Fieber, Tachykardie und Anämie zählen nicht mit; siehe Ihren lokalen Standard für die akute schwere Colitis.',
				ar: 'يُعد المجموع 11 أو 12 التهاب قولون شديد النشاط. لا تُحتسب الحمى وتسرع القلب وفقر الدم؛ راجع البروتوكول المحلي لالتهاب القولون الحاد الشديد.',
			},
			patient: {
				en: 'The large bowel appears severely inflamed, which can quickly become dangerous. Get medical help now.',
				de: 'Der Dickdarm scheint schwer entzündet zu sein, was rasch gefährlich werden kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو القولون ملتهبًا بشدة، وقد يصبح ذلك خطيرًا بسرعة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
