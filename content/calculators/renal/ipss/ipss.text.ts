const frequencyOptions = {
	'not-at-all': { label: { en: 'Never', de: 'Nie', ar: 'أبدًا' } },
	'less-than-1-in-5': {
		label: {
			en: 'Under a fifth of occasions',
			de: 'In unter einem Fünftel der Fälle',
			ar: 'في أقل من خُمس المرات',
		},
	},
	'less-than-half': {
		label: { en: 'Under half of occasions', de: 'In unter der Hälfte der Fälle', ar: 'في أقل من نصف المرات' },
	},
	'about-half': {
		label: { en: 'Roughly every other occasion', de: 'Etwa jedes zweite Mal', ar: 'في نحو نصف المرات' },
	},
	'more-than-half': {
		label: { en: 'Over half of occasions', de: 'In über der Hälfte der Fälle', ar: 'في أكثر من نصف المرات' },
	},
	'almost-always': { label: { en: 'Nearly every occasion', de: 'Fast jedes Mal', ar: 'في كل مرة تقريبًا' } },
}

export const text = {
	name: {
		en: 'International Prostate Symptom Score',
		de: 'Internationaler Prostata-Symptom-Score',
		ar: 'المقياس الدولي لأعراض البروستاتا',
	},
	shortName: { en: 'IPSS', de: 'IPSS', ar: 'مقياس IPSS' },
	aliases: {
		en: ['IPSS', 'AUA symptom index', 'AUA-SI'],
		de: ['Prostata-Fragebogen'],
		ar: ['آي بي إس إس', 'استبيان البروستاتا'],
	},
	keywords: {
		en: [
			'BPH',
			'enlarged prostate',
			'benign prostatic hyperplasia',
			'LUTS',
			'urinary symptoms',
			'nocturia',
			'weak stream',
			'trouble peeing',
			'frequent urination',
		],
		de: [
			'Prostatavergrößerung',
			'benignes Prostatasyndrom',
			'Prostatahyperplasie',
			'Miktionsbeschwerden',
			'Wasserlassen',
			'Nykturie',
			'Harndrang',
			'schwacher Harnstrahl',
		],
		ar: [
			'تضخم البروستاتا',
			'ضخامة الموثة',
			'البروستات',
			'أعراض بولية',
			'صعوبة التبول',
			'تبول ليلي',
			'كثرة التبول',
			'ضعف تدفق البول',
		],
	},
	purpose: {
		en: 'Severity of lower urinary tract symptoms in men',
		de: 'Schwere von Miktionsbeschwerden bei Männern',
		ar: 'شدة أعراض السبيل البولي السفلي لدى الرجال',
	},
	variant: {
		en: 'Barry 1992, seven symptom items',
		de: 'Barry 1992, sieben Symptomfragen',
		ar: 'نسخة Barry 1992 بسبعة بنود للأعراض',
	},
	population: {
		en: 'Men with lower urinary tract symptoms who have completed the questionnaire.',
		de: 'Männer mit Symptomen des unteren Harntrakts, die den Fragebogen ausgefüllt haben.',
		ar: 'الرجال ذوو أعراض السبيل البولي السفلي ممن أكملوا الاستبيان.',
	},
	pitfalls: [
		{
			en: 'The score measures symptoms, not prostate size, obstruction or cancer risk.',
			de: 'Der Score misst Beschwerden, nicht Prostatagröße, Obstruktion oder Krebsrisiko.',
			ar: 'يقيس المقياس الأعراض، لا حجم البروستاتا ولا الانسداد ولا خطر السرطان.',
		},
		{
			en: 'Incontinence, pain and haematuria are not covered.',
			de: 'Inkontinenz, Schmerz und Hämaturie werden nicht erfasst.',
			ar: 'لا يشمل السلس ولا الألم ولا البيلة الدموية.',
		},
	],
	formNote: {
		en: 'Scores a completed IPSS form about the past month, with items named by topic. The first six run from 0 (never) to 5 (nearly every occasion).',
		de: 'Wertet einen ausgefüllten IPSS-Bogen zum letzten Monat aus; die Fragen sind nach Thema benannt. Die ersten sechs reichen von 0 (nie) bis 5 (fast jedes Mal).',
		ar: 'يحسب نتيجة استبيان IPSS مكتمل عن الشهر الماضي، والبنود مسماة بموضوعها. تتدرج الستة الأولى من 0 (أبدًا) إلى 5 (في كل مرة تقريبًا).',
	},
	sections: {
		symptoms: { en: 'Symptoms', de: 'Beschwerden', ar: 'الأعراض' },
		unscored: { en: 'Not part of the total', de: 'Nicht Teil der Summe', ar: 'خارج المجموع' },
	},
	inputs: {
		incompleteEmptying: {
			label: { en: 'Incomplete emptying', de: 'Restharngefühl', ar: 'عدم اكتمال الإفراغ' },
			options: frequencyOptions,
		},
		urinaryFrequency: {
			label: {
				en: 'Voiding again within two hours',
				de: 'Erneute Miktion binnen zwei Stunden',
				ar: 'تكرار التبول خلال أقل من ساعتين',
			},
			options: frequencyOptions,
		},
		intermittency: {
			label: { en: 'Interrupted stream', de: 'Unterbrochener Harnstrahl', ar: 'تقطّع البول' },
			options: frequencyOptions,
		},
		urgency: {
			label: { en: 'Urgency', de: 'Imperativer Harndrang', ar: 'الإلحاح البولي' },
			options: frequencyOptions,
		},
		weakStream: {
			label: { en: 'Weak stream', de: 'Schwacher Harnstrahl', ar: 'ضعف تدفق البول' },
			options: frequencyOptions,
		},
		straining: {
			label: { en: 'Straining to start', de: 'Pressen zu Miktionsbeginn', ar: 'الحزق لبدء التبول' },
			options: frequencyOptions,
		},
		nocturia: {
			label: { en: 'Nocturia', de: 'Nykturie', ar: 'التبول الليلي' },
			hint: {
				en: 'Voids in a typical night',
				de: 'Miktionen in einer typischen Nacht',
				ar: 'عدد مرات التبول في ليلة معتادة',
			},
			options: {
				none: { label: { en: 'None', de: 'Keine', ar: 'ولا مرة' } },
				once: { label: { en: 'Once', de: 'Einmal', ar: 'مرة واحدة' } },
				twice: { label: { en: 'Twice', de: 'Zweimal', ar: 'مرتان' } },
				'three-times': { label: { en: 'Three times', de: 'Dreimal', ar: 'ثلاث مرات' } },
				'four-times': { label: { en: 'Four times', de: 'Viermal', ar: 'أربع مرات' } },
				'five-or-more-times': {
					label: { en: 'Five times or more', de: 'Fünfmal oder öfter', ar: 'خمس مرات فأكثر' },
				},
			},
		},
		qualityOfLife: {
			label: { en: 'Quality of life', de: 'Lebensqualität', ar: 'جودة الحياة' },
			hint: {
				en: 'From 0 (very content) to 6 (very troubled)',
				de: 'Von 0 (sehr zufrieden) bis 6 (sehr belastet)',
				ar: 'من 0 (راضٍ جدًا) إلى 6 (منزعج جدًا)',
			},
			options: {
				'very-content': { label: { en: 'Very content', de: 'Sehr zufrieden', ar: 'راضٍ جدًا' } },
				content: { label: { en: 'Content', de: 'Zufrieden', ar: 'راضٍ' } },
				'fairly-content': { label: { en: 'Fairly content', de: 'Eher zufrieden', ar: 'راضٍ إلى حد ما' } },
				undecided: { label: { en: 'Undecided', de: 'Unentschieden', ar: 'بين الرضا والانزعاج' } },
				'fairly-troubled': { label: { en: 'Fairly troubled', de: 'Eher belastet', ar: 'منزعج إلى حد ما' } },
				troubled: { label: { en: 'Troubled', de: 'Belastet', ar: 'منزعج' } },
				'very-troubled': { label: { en: 'Very troubled', de: 'Sehr belastet', ar: 'منزعج جدًا' } },
			},
		},
	},
	bands: {
		mild: {
			label: { en: 'No or mild symptoms', de: 'Keine oder leichte Symptome', ar: 'أعراض خفيفة أو غائبة' },
			physician: {
				en: 'Totals up to 7 form the mild category of the index. Chronic retention can exist with few symptoms.',
				de: 'Summen bis 7 bilden die leichte Kategorie des Index. Ein chronischer Harnverhalt kann auch mit wenigen Beschwerden bestehen.',
				ar: 'تشكّل المجاميع حتى 7 الفئة الخفيفة في المؤشر. قد يوجد احتباس بولي مزمن مع أعراض قليلة.',
			},
			patient: {
				en: 'You report little or no trouble passing urine. See a doctor all the same if you notice blood in the urine or pain.',
				de: 'Sie berichten kaum oder keine Probleme beim Wasserlassen. Gehen Sie trotzdem in die Arztpraxis, wenn Sie Blut im Urin oder Schmerzen bemerken.',
				ar: 'تشير إجاباتك إلى صعوبة قليلة أو معدومة في التبول. راجع الطبيب مع ذلك إن لاحظت دمًا في البول أو ألمًا.',
			},
		},
		moderate: {
			label: { en: 'Moderate symptoms', de: 'Mittelschwere Symptome', ar: 'أعراض متوسطة' },
			physician: {
				en: 'Totals of 8 to 19 count as moderate urinary symptoms. Local guidelines weigh them together with how much they bother the patient.',
				de: 'Summen von 8 bis 19 gelten als mittelschwere Miktionsbeschwerden. Lokale Leitlinien gewichten sie zusammen mit dem Leidensdruck.',
				ar: 'تُعد المجاميع من 8 إلى 19 أعراضًا بولية متوسطة. توازنها الإرشادات المحلية مع مقدار انزعاج المريض.',
			},
			patient: {
				en: 'You have noticeable trouble passing urine. It has several possible causes, which a doctor can sort out with you.',
				de: 'Sie haben spürbare Probleme beim Wasserlassen. Dafür gibt es mehrere mögliche Ursachen, die sich ärztlich klären lassen.',
				ar: 'لديك صعوبة ملحوظة في التبول. لها أسباب محتملة عدة يمكن للطبيب أن يبحثها معك.',
			},
		},
		severe: {
			label: { en: 'Severe symptoms', de: 'Schwere Symptome', ar: 'أعراض شديدة' },
			physician: {
				en: 'From 20 points the symptom burden is severe. The total does not show whether there is retention, infection or renal impairment; see your local urology pathway.',
				de: 'Ab 20 Punkten ist die Symptomlast schwer. Ob Harnverhalt, Infektion oder Nierenschaden vorliegen, zeigt die Summe nicht; siehe Ihren lokalen urologischen Standard.',
				ar: 'من 20 نقطة يكون عبء الأعراض شديدًا. لا يبيّن المجموع وجود احتباس أو عدوى أو قصور كلوي؛ راجع البروتوكول المحلي للمسالك البولية.',
			},
			patient: {
				en: 'Your urinary symptoms are marked, so arrange a doctor’s appointment soon. If you cannot pass urine at all, get medical help now.',
				de: 'Ihre Beschwerden beim Wasserlassen sind ausgeprägt; vereinbaren Sie bald einen Arzttermin. Wenn Sie gar kein Wasser lassen können, holen Sie sofort ärztliche Hilfe.',
				ar: 'أعراضك البولية شديدة، فحدّد موعدًا قريبًا مع الطبيب. إن عجزت عن التبول تمامًا، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
