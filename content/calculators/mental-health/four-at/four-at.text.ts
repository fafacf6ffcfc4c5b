export const text = {
	name: { en: '4AT delirium screen', de: '4AT-Delirscreening', ar: 'اختبار 4AT للهذيان' },
	aliases: { en: ['4AT', "4 A's test"], de: ['4AT', '4-A-Test'], ar: ['4AT', 'فور إيه تي'] },
	keywords: {
		en: [
			'delirium',
			'acute confusion',
			'confused elderly',
			'cognitive screening',
			'inattention',
			'disorientation',
			'postoperative confusion',
			'altered mental status',
			'AMS',
		],
		de: [
			'Delir',
			'akute Verwirrtheit',
			'Durchgangssyndrom',
			'Verwirrtheit im Alter',
			'kognitives Screening',
			'Desorientierung',
			'postoperatives Delir',
			'verwirrt',
			'desorientiert',
		],
		ar: [
			'هذيان',
			'تخليط ذهني حاد',
			'تشوش عند المسنين',
			'تحري الإدراك',
			'ضعف الانتباه',
			'توهان',
			'ارتباك',
			'لخبطة',
		],
	},
	purpose: {
		en: 'Rapid screening for delirium and cognitive impairment',
		de: 'Schnelltest auf Delir und kognitive Störung',
		ar: 'تحرٍّ سريع للهذيان والضعف المعرفي',
	},
	variant: {
		en: 'MacLullich, Ryan and Cash; validated by Bellelli 2014',
		de: 'MacLullich, Ryan und Cash; validiert von Bellelli 2014',
		ar: 'وضعه MacLullich و Ryan و Cash، وتحقق منه Bellelli 2014',
	},
	population: {
		en: 'Mainly older adults in hospital outside intensive care, including those too drowsy for cognitive tests.',
		de: 'Vor allem ältere Erwachsene im Krankenhaus außerhalb der Intensivstation, auch wenn sie für Tests zu schläfrig sind.',
		ar: 'كبار السن خاصة في المستشفى خارج العناية المركزة، بمن فيهم من يمنعهم النعاس من الاختبارات المعرفية.',
	},
	pitfalls: [
		{
			en: 'Being untestable is a finding that scores, not a missing answer.',
			de: 'Nicht testbar zu sein ist ein Befund, der Punkte gibt, und keine fehlende Antwort.',
			ar: 'تعذّر الاختبار نتيجة تُحتسب لها نقاط، وليس جوابًا ناقصًا.',
		},
		{
			en: 'Dementia, deafness, aphasia and language barriers can raise the total.',
			de: 'Demenz, Schwerhörigkeit, Aphasie und Sprachbarrieren können die Summe erhöhen.',
			ar: 'قد يرتفع المجموع بالخرف وضعف السمع والحبسة وحاجز اللغة.',
		},
	],
	inputs: {
		alertness: {
			label: { en: 'Alertness', de: 'Wachheit', ar: 'اليقظة' },
			hint: {
				en: 'If asleep, wake by voice or a gentle touch',
				de: 'Schlafende durch Ansprache oder sanfte Berührung wecken',
				ar: 'إن كان نائمًا فأيقظه بالنداء أو بلمسة خفيفة',
			},
			options: {
				normal: { label: { en: 'Fully alert and calm', de: 'Ganz wach und ruhig', ar: 'يقظ تمامًا وهادئ' } },
				'mild-sleepiness': {
					label: {
						en: 'Briefly sleepy, then normal',
						de: 'Kurz schläfrig, dann normal',
						ar: 'نعاس وجيز ثم طبيعي',
					},
					hint: {
						en: 'For under 10 seconds after waking',
						de: 'Unter 10 Sekunden nach dem Wecken',
						ar: 'أقل من 10 ثوانٍ بعد الإيقاظ',
					},
				},
				'clearly-abnormal': {
					label: {
						en: 'Clearly drowsy or agitated',
						de: 'Deutlich schläfrig oder agitiert',
						ar: 'نعاس أو هياج واضح',
					},
				},
			},
		},
		amt4: {
			label: { en: 'Orientation (AMT4)', de: 'Orientierung (AMT4)', ar: 'التوجّه (AMT4)' },
			hint: {
				en: 'Ask for age, date of birth, present place and current year',
				de: 'Nach Alter, Geburtsdatum, Aufenthaltsort und aktuellem Jahr fragen',
				ar: 'اسأل عن العمر وتاريخ الميلاد والمكان الحالي والسنة الحالية',
			},
			options: {
				'no-mistakes': { label: { en: 'No mistakes', de: 'Kein Fehler', ar: 'دون أخطاء' } },
				'one-mistake': { label: { en: 'One mistake', de: 'Ein Fehler', ar: 'خطأ واحد' } },
				'two-or-more-mistakes-or-untestable': {
					label: {
						en: 'Two or more mistakes, or untestable',
						de: 'Ab zwei Fehlern oder nicht testbar',
						ar: 'خطآن فأكثر، أو تعذّر الاختبار',
					},
				},
			},
		},
		attention: {
			label: { en: 'Attention', de: 'Aufmerksamkeit', ar: 'الانتباه' },
			hint: {
				en: 'Ask for the months backwards, starting with December',
				de: 'Die Monate rückwärts aufsagen lassen, ab Dezember',
				ar: 'اطلب ذكر الأشهر بالعكس بدءًا من ديسمبر',
			},
			options: {
				'seven-or-more-months': {
					label: {
						en: '7 or more months correct',
						de: 'Mindestens 7 Monate richtig',
						ar: '7 أشهر صحيحة فأكثر',
					},
				},
				'under-seven-months-or-refuses': {
					label: {
						en: 'Fewer than 7, or refuses to start',
						de: 'Weniger als 7 oder lehnt ab',
						ar: 'أقل من 7، أو يرفض البدء',
					},
				},
				untestable: {
					label: { en: 'Cannot start', de: 'Kann nicht beginnen', ar: 'لا يستطيع البدء' },
					hint: {
						en: 'Too unwell, drowsy or inattentive',
						de: 'Zu krank, schläfrig oder unaufmerksam',
						ar: 'بسبب شدة المرض أو النعاس أو التشتت',
					},
				},
			},
		},
		acuteChangeOrFluctuation: {
			label: {
				en: 'Acute change or fluctuating course',
				de: 'Akute Veränderung oder fluktuierender Verlauf',
				ar: 'تغيّر حاد أو سير متقلب',
			},
			hint: {
				en: 'In alertness, cognition or another mental function; began in the past two weeks and still seen in the past 24 hours',
				de: 'Von Wachheit, Kognition oder anderen psychischen Funktionen; Beginn in den letzten zwei Wochen, in den letzten 24 Stunden noch vorhanden',
				ar: 'في اليقظة أو الإدراك أو وظيفة ذهنية أخرى، بدأ خلال الأسبوعين الماضيين وما زال ظاهرًا في آخر 24 ساعة',
			},
		},
	},
	bands: {
		unlikely: {
			label: { en: 'Delirium unlikely', de: 'Delir unwahrscheinlich', ar: 'الهذيان غير مرجّح' },
			physician: {
				en: "A total of 0 makes delirium or severe cognitive impairment unlikely. Delirium fluctuates and remains possible, above all without an informant's history.",
				de: 'Bei 0 Punkten sind ein Delir und eine schwere kognitive Störung unwahrscheinlich. Ein Delir fluktuiert und bleibt möglich, vor allem ohne Fremdanamnese.',
				ar: 'المجموع 0 يجعل الهذيان والضعف المعرفي الشديد غير مرجّحين. الهذيان متقلب ويبقى ممكنًا، خاصة دون قصة من مرافق.',
			},
			patient: {
				en: 'This short test found no sign of sudden confusion. Confusion can come and go, so tell the staff if the person seems unlike themselves.',
				de: 'Dieser kurze Test fand kein Zeichen plötzlicher Verwirrtheit. Sie kann kommen und gehen; sagen Sie dem Personal, wenn die Person anders wirkt als sonst.',
				ar: 'لم يجد هذا الاختبار القصير علامة على تشوش مفاجئ. قد يأتي التشوش ويذهب، فأخبر الطاقم إن بدا الشخص على غير عادته.',
			},
		},
		'possible-cognitive-impairment': {
			label: { en: 'Possible cognitive impairment', de: 'Kognitive Störung möglich', ar: 'ضعف معرفي محتمل' },
			physician: {
				en: 'Totals of 1 to 3 come from the cognitive items alone and suggest impairment without a known acute change. The 4AT cannot give its cause; follow your local pathway for cognitive assessment.',
				de: '1 bis 3 Punkte stammen allein aus den kognitiven Items und sprechen für eine Störung ohne bekannte akute Veränderung. Die Ursache nennt der 4AT nicht; folgen Sie Ihrem lokalen Standard zur kognitiven Abklärung.',
				ar: 'يأتي المجموع من 1 إلى 3 من البندين المعرفيين فقط، ويوحي بضعف دون تغيّر حاد معروف. لا يحدد 4AT السبب، فاتبع البروتوكول المحلي للتقييم المعرفي.',
			},
			patient: {
				en: 'Some questions on memory or attention were difficult, which has many possible reasons. Tell a doctor whether this is new or has been so for a while.',
				de: 'Einige Fragen zu Gedächtnis oder Aufmerksamkeit fielen schwer, was viele Gründe haben kann. Sagen Sie der Ärztin oder dem Arzt, ob das neu ist oder schon länger besteht.',
				ar: 'صعبت بعض أسئلة الذاكرة أو الانتباه، ولذلك أسباب كثيرة ممكنة. أخبر الطبيب هل هذا جديد أم موجود منذ مدة.',
			},
		},
		'possible-delirium': {
			label: { en: 'Possible delirium', de: 'Delir möglich', ar: 'هذيان محتمل' },
			physician: {
				en: 'A total of 4 or more suggests delirium, with or without underlying cognitive impairment. The diagnosis is clinical; your local delirium pathway applies.',
				de: 'Ab 4 Punkten ist ein Delir möglich, mit oder ohne vorbestehende kognitive Störung. Die Diagnose wird klinisch gestellt; es gilt Ihr lokaler Delir-Standard.',
				ar: 'يوحي المجموع 4 فأكثر بهذيان مع ضعف معرفي كامن أو دونه. التشخيص سريري، فاتبع البروتوكول المحلي للهذيان.',
			},
			patient: {
				en: 'The person may have sudden confusion, which often has a physical cause such as an infection or a medicine. Get medical help now.',
				de: 'Die Person ist möglicherweise akut verwirrt, was oft eine körperliche Ursache wie einen Infekt oder ein Medikament hat. Holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يكون لدى الشخص تشوش مفاجئ، وكثيرًا ما يكون سببه جسديًا كعدوى أو دواء. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
