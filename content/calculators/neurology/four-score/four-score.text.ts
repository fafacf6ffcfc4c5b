export const text = {
	name: { en: 'FOUR score', de: 'FOUR-Score', ar: 'مقياس FOUR للغيبوبة' },
	aliases: {
		en: ['FOUR', 'Full Outline of UnResponsiveness'],
		de: ['FOUR', 'FOUR-Komaskala'],
		ar: ['FOUR', 'مقياس فور'],
	},
	keywords: {
		en: [
			'coma',
			'intubated patient',
			'brainstem reflexes',
			'consciousness',
			'unresponsive',
			'neurocritical care',
			'locked-in',
		],
		de: [
			'Koma',
			'intubiert',
			'Hirnstammreflexe',
			'Bewusstsein',
			'Komatiefe',
			'Neurointensivmedizin',
			'bewusstlos',
		],
		ar: ['غيبوبة', 'مريض منبب', 'منعكسات جذع الدماغ', 'مستوى الوعي', 'عمق الغيبوبة', 'عناية عصبية مركزة'],
	},
	purpose: {
		en: 'Depth of coma, also in intubated patients',
		de: 'Komatiefe, auch bei Intubierten',
		ar: 'عمق الغيبوبة، حتى لدى المنبَّبين',
	},
	variant: {
		en: 'Wijdicks 2005, four components',
		de: 'Wijdicks 2005, vier Komponenten',
		ar: 'نسخة Wijdicks 2005 بأربعة مكوّنات',
	},
	population: {
		en: 'Adults with impaired consciousness in intensive or emergency care.',
		de: 'Erwachsene mit Bewusstseinsstörung auf der Intensivstation oder in der Notaufnahme.',
		ar: 'البالغون المصابون باضطراب الوعي في العناية المركزة أو الطوارئ.',
	},
	pitfalls: [
		{
			en: 'An intubated patient scores at most 1 for respiration, and so at most 13 in all.',
			de: 'Intubierte erreichen bei der Atmung höchstens 1 Punkt, insgesamt also höchstens 13.',
			ar: 'لا ينال المنبَّب أكثر من 1 في التنفس، فلا يتجاوز مجموعه 13.',
		},
		{
			en: 'Sedatives and muscle relaxants lower the total. A total of 0 does not establish brain death.',
			de: 'Sedativa und Muskelrelaxanzien senken die Summe. 0 Punkte belegen keinen Hirntod.',
			ar: 'تخفض المهدئات والمرخيات العضلية المجموع. والمجموع 0 لا يُثبت موت الدماغ.',
		},
	],
	inputs: {
		eyeResponse: {
			label: { en: 'Eye response', de: 'Augenreaktion', ar: 'استجابة العينين' },
			options: {
				'tracking-or-blinking': {
					label: {
						en: 'Tracks or blinks on command',
						de: 'Blickfolge oder Blinzeln auf Aufforderung',
						ar: 'يتابع بنظره أو يرمش عند الطلب',
					},
					hint: {
						en: 'The examiner may open the lids',
						de: 'Die Lider dürfen passiv geöffnet werden',
						ar: 'يجوز أن يفتح الفاحص الجفنين',
					},
				},
				'open-not-tracking': {
					label: {
						en: 'Open, but not tracking',
						de: 'Offen, aber keine Blickfolge',
						ar: 'مفتوحتان دون متابعة',
					},
				},
				'open-to-loud-voice': {
					label: { en: 'Open to a loud voice', de: 'Öffnen auf laute Ansprache', ar: 'تُفتحان للصوت العالي' },
				},
				'open-to-pain': { label: { en: 'Open to pain', de: 'Öffnen auf Schmerzreiz', ar: 'تُفتحان للألم' } },
				'closed-with-pain': {
					label: {
						en: 'Stay closed despite pain',
						de: 'Bleiben trotz Schmerzreiz geschlossen',
						ar: 'تبقيان مغلقتين رغم الألم',
					},
				},
			},
		},
		motorResponse: {
			label: { en: 'Motor response', de: 'Motorische Reaktion', ar: 'الاستجابة الحركية' },
			hint: { en: 'Best response of the arms', de: 'Beste Reaktion der Arme', ar: 'أفضل استجابة للذراعين' },
			options: {
				'hand-sign-to-command': {
					label: {
						en: 'Makes a hand sign on command',
						de: 'Handzeichen auf Aufforderung',
						ar: 'يؤدي إشارة باليد عند الطلب',
					},
					hint: {
						en: 'Thumbs-up, fist or peace sign',
						de: 'Daumen hoch, Faust oder V-Zeichen',
						ar: 'رفع الإبهام أو القبضة أو علامة النصر',
					},
				},
				localizing: { label: { en: 'Localises pain', de: 'Gezielte Schmerzabwehr', ar: 'يحدد موضع الألم' } },
				flexion: { label: { en: 'Flexes to pain', de: 'Beugung auf Schmerzreiz', ar: 'انثناء عند الألم' } },
				extension: {
					label: { en: 'Extends to pain', de: 'Streckung auf Schmerzreiz', ar: 'انبساط عند الألم' },
				},
				'none-or-myoclonus': {
					label: {
						en: 'No response, or generalised myoclonic status',
						de: 'Keine Reaktion oder generalisierter Status myoclonicus',
						ar: 'لا استجابة، أو حالة رمع عضلي معمّم',
					},
				},
			},
		},
		brainstemReflexes: {
			label: { en: 'Brainstem reflexes', de: 'Hirnstammreflexe', ar: 'منعكسات جذع الدماغ' },
			options: {
				'pupil-and-corneal-present': {
					label: {
						en: 'Pupil and corneal reflexes present',
						de: 'Pupillen- und Kornealreflex erhalten',
						ar: 'منعكسا الحدقة والقرنية موجودان',
					},
				},
				'one-pupil-wide-and-fixed': {
					label: {
						en: 'One pupil wide and fixed',
						de: 'Eine Pupille weit und lichtstarr',
						ar: 'حدقة واحدة متسعة وثابتة',
					},
				},
				'pupil-or-corneal-absent': {
					label: {
						en: 'Either pupil or corneal reflexes absent',
						de: 'Pupillen- oder Kornealreflex fehlt',
						ar: 'غياب منعكس الحدقة أو القرنية',
					},
				},
				'pupil-and-corneal-absent': {
					label: {
						en: 'Both pupil and corneal reflexes absent',
						de: 'Pupillen- und Kornealreflex fehlen',
						ar: 'غياب منعكسي الحدقة والقرنية معًا',
					},
				},
				'pupil-corneal-and-cough-absent': {
					label: {
						en: 'Pupil, corneal and cough reflexes absent',
						de: 'Pupillen-, Korneal- und Hustenreflex fehlen',
						ar: 'غياب منعكسات الحدقة والقرنية والسعال',
					},
				},
			},
		},
		respiration: {
			label: { en: 'Respiration', de: 'Atmung', ar: 'التنفس' },
			options: {
				regular: {
					label: {
						en: 'Not intubated, regular',
						de: 'Nicht intubiert, regelmäßig',
						ar: 'غير منبَّب، تنفس منتظم',
					},
				},
				'cheyne-stokes': {
					label: {
						en: 'Not intubated, Cheyne–Stokes',
						de: 'Nicht intubiert, Cheyne-Stokes-Atmung',
						ar: 'غير منبَّب، تنفس تشاين ستوكس',
					},
				},
				irregular: {
					label: {
						en: 'Not intubated, irregular',
						de: 'Nicht intubiert, unregelmäßig',
						ar: 'غير منبَّب، تنفس غير منتظم',
					},
				},
				'above-ventilator-rate': {
					label: {
						en: 'Ventilated, breathes above the set rate',
						de: 'Beatmet, atmet über der eingestellten Frequenz',
						ar: 'على المنفسة، يتنفس فوق معدلها',
					},
				},
				'at-ventilator-rate-or-apnea': {
					label: {
						en: 'Ventilated, at the set rate or apnoeic',
						de: 'Beatmet, nur eingestellte Frequenz oder Apnoe',
						ar: 'على المنفسة، بمعدلها فقط أو منقطع النفس',
					},
				},
			},
		},
	},
	bands: {
		total: {
			label: {
				en: 'Lower means deeper coma',
				de: 'Niedriger heißt tieferes Koma',
				ar: 'الأدنى يعني غيبوبة أعمق',
			},
			physician: {
				en: 'The FOUR score has no published severity bands; in the validation study, hospital mortality rose as the total fell. Follow the four components over time under your local coma pathway.',
				de: 'Für den FOUR-Score sind keine Schweregrade publiziert; in der Validierung stieg die Krankenhausletalität mit sinkender Summe. Verfolgen Sie die vier Komponenten im Verlauf nach Ihrem lokalen Koma-Standard.',
				ar: 'لا فئات شدة منشورة لمقياس FOUR، وقد ارتفعت وفيات المستشفى في دراسة التحقق كلما انخفض المجموع. تابع المكوّنات الأربعة مع الوقت وفق البروتوكول المحلي للغيبوبة.',
			},
			patient: {
				en: 'Only a total of 16 means normal reactions and breathing in this test; the lower it is, the more they are impaired. If someone is hard to wake or breathes irregularly, get medical help now.',
				de: 'Nur 16 Punkte bedeuten in diesem Test normale Reaktionen und Atmung; je niedriger die Summe, desto stärker sind sie gestört. Ist jemand schwer zu wecken oder atmet unregelmäßig, holen Sie sofort ärztliche Hilfe.',
				ar: 'المجموع 16 وحده يعني استجابة وتنفسًا طبيعيين في هذا الفحص، وكلما انخفض زاد اضطرابهما. إذا صعب إيقاظ شخص أو اضطرب تنفسه، اطلب المساعدة الطبية الآن.',
			},
		},
	},
	alerts: {
		brainstemSign: {
			physician: {
				en: 'A brainstem reflex is abnormal. If new, this can signal herniation or brainstem injury at any total.',
				de: 'Ein Hirnstammreflex ist pathologisch. Neu aufgetreten kann das bei jeder Summe eine Einklemmung oder Hirnstammschädigung anzeigen.',
				ar: 'أحد منعكسات جذع الدماغ غير طبيعي. إن كان مستجدًا فقد يدل على انفتاق أو أذية في الجذع مهما كان المجموع.',
			},
			patient: {
				en: 'The eyes are not reacting normally, which can mean dangerous pressure on the brain. Get medical help now.',
				de: 'Die Augen reagieren nicht normal, was gefährlichen Druck auf das Gehirn bedeuten kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'لا تستجيب العينان بشكل طبيعي، وقد يعني ذلك ضغطًا خطيرًا على الدماغ. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
