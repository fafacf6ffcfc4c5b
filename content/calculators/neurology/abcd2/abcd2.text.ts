import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'ABCD² score', de: 'ABCD²-Score', ar: 'مقياس ABCD²' },
	aliases: { en: ['ABCD2'], de: ['ABCD2'], ar: ['ABCD2', 'إيه بي سي دي'] },
	keywords: {
		en: [
			'TIA',
			'transient ischaemic attack',
			'transient ischemic attack',
			'mini stroke',
			'stroke risk after TIA',
			'warning stroke',
		],
		de: [
			'TIA',
			'transitorische ischämische Attacke',
			'Mini-Schlaganfall',
			'Schlaganfallrisiko nach TIA',
			'Streifung',
			'Schlägle',
		],
		ar: [
			'نوبة إقفارية عابرة',
			'TIA',
			'جلطة عابرة',
			'سكتة صغرى',
			'نقص تروية عابر',
			'خطر السكتة بعد النوبة العابرة',
		],
	},
	purpose: {
		en: 'Early stroke risk after a transient ischaemic attack',
		de: 'Frühes Schlaganfallrisiko nach einer TIA',
		ar: 'خطر السكتة المبكرة بعد نوبة إقفارية عابرة',
	},
	variant: {
		en: 'Johnston 2007, without imaging',
		de: 'Johnston 2007, ohne Bildgebung',
		ar: 'نسخة Johnston 2007 دون تصوير',
	},
	population: {
		en: 'Adults with a clinical diagnosis of TIA whose symptoms have fully resolved.',
		de: 'Erwachsene mit klinisch diagnostizierter TIA, deren Symptome vollständig abgeklungen sind.',
		ar: 'البالغون المشخَّصون سريريًا بنوبة إقفارية عابرة زالت أعراضها تمامًا.',
	},
	pitfalls: [
		{
			en: 'Since 2019, NICE has advised against using it to decide the urgency of referral.',
			de: 'Seit 2019 rät NICE davon ab, die Dringlichkeit der Abklärung danach zu bemessen.',
			ar: 'توصي NICE منذ 2019 بعدم استخدامه لتحديد مدى استعجال الإحالة.',
		},
		{
			en: 'Carotid stenosis, atrial fibrillation and repeated attacks do not score. It does not tell a TIA from a mimic.',
			de: 'Karotisstenose, Vorhofflimmern und wiederholte Attacken zählen nicht. Der Score trennt eine TIA nicht von ihren Differenzialdiagnosen.',
			ar: 'لا يُحتسب تضيق السباتي ولا الرجفان الأذيني ولا تكرر النوبات. ولا يميّز المقياس النوبة الإقفارية مما يشبهها.',
		},
	],
	inputs: {
		age60OrOver: { label: { en: 'Age 60 or older', de: 'Alter ab 60 Jahren', ar: 'العمر 60 سنة فأكثر' } },
		elevatedBloodPressure: {
			label: { en: 'Raised blood pressure', de: 'Erhöhter Blutdruck', ar: 'ارتفاع ضغط الدم' },
			hint: {
				en: 'First reading: systolic 140 mmHg or more, or diastolic 90 mmHg or more',
				de: 'Erste Messung: systolisch ab 140 mmHg oder diastolisch ab 90 mmHg',
				ar: 'في القياس الأول: الانقباضي 140 mmHg فأكثر، أو الانبساطي 90 mmHg فأكثر',
			},
		},
		clinicalFeatures: {
			label: { en: 'Clinical features', de: 'Symptomatik', ar: 'المظاهر السريرية' },
			options: {
				'unilateral-weakness': {
					label: { en: 'Weakness on one side', de: 'Einseitige Schwäche', ar: 'ضعف في جانب واحد' },
				},
				'speech-impairment-without-weakness': {
					label: {
						en: 'Speech impairment without weakness',
						de: 'Sprach- oder Sprechstörung ohne Schwäche',
						ar: 'اضطراب الكلام دون ضعف',
					},
				},
				other: { label: { en: 'Other symptoms only', de: 'Nur andere Symptome', ar: 'أعراض أخرى فقط' } },
			},
		},
		symptomDuration: {
			label: { en: 'Duration of symptoms', de: 'Symptomdauer', ar: 'مدة الأعراض' },
			options: {
				'60-minutes-or-over': {
					label: { en: '60 minutes or more', de: 'Ab 60 Minuten', ar: '60 دقيقة فأكثر' },
				},
				'10-59-minutes': { label: { en: '10–59 minutes', de: '10–59 Minuten', ar: '10–59 دقيقة' } },
				'under-10-minutes': {
					label: { en: 'Under 10 minutes', de: 'Unter 10 Minuten', ar: 'أقل من 10 دقائق' },
				},
			},
		},
		diabetes: commonInputText.diabetes,
	},
	bands: {
		low: {
			label: { en: 'Lower risk', de: 'Niedrigeres Risiko', ar: 'خطر أدنى' },
			physician: {
				en: 'In the study, stroke followed in 1.0% within two days and 3.1% within 90 days. A low total does not make a TIA less urgent; your local TIA pathway applies.',
				de: 'In der Studie folgte ein Schlaganfall bei 1.0% binnen zwei Tagen und bei 3.1% binnen 90 Tagen. Ein niedriger Wert macht eine TIA nicht weniger dringlich; es gilt Ihr lokaler TIA-Standard.',
				ar: 'حدثت سكتة في الدراسة لدى 1.0% خلال يومين ولدى 3.1% خلال 90 يومًا. المجموع المنخفض لا يقلّل استعجال الحالة، فاتبع البروتوكول المحلي للنوبة الإقفارية العابرة.',
			},
			patient: {
				en: 'Few people with this result had a stroke in the following days, but some did. If no doctor has seen you since the attack, or the symptoms return, get medical help now.',
				de: 'Wenige Menschen mit diesem Ergebnis erlitten in den Tagen danach einen Schlaganfall, einige aber doch. Wurden Sie seit der Attacke nicht untersucht oder kehren die Beschwerden zurück, holen Sie sofort ärztliche Hilfe.',
				ar: 'قلّة من أصحاب هذه النتيجة أصيبوا بسكتة في الأيام التالية، لكنها تحدث. إن لم يفحصك طبيب منذ النوبة أو عادت الأعراض، اطلب المساعدة الطبية الآن.',
			},
		},
		moderate: {
			label: { en: 'Moderate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: "At 4 or 5 points, 4.1% of the study's patients had a stroke within two days and 9.8% within 90 days. The cause of the attack refines this risk, as set out in your local TIA pathway.",
				de: 'Bei 4 oder 5 Punkten erlitten in der Studie 4.1% binnen zwei Tagen und 9.8% binnen 90 Tagen einen Schlaganfall. Die Ursache der Attacke präzisiert dieses Risiko gemäß Ihrem lokalen TIA-Standard.',
				ar: 'عند المجموع 4 أو 5 أصيب 4.1% من مرضى الدراسة بسكتة خلال يومين و 9.8% خلال 90 يومًا. يتحدد الخطر بدقة أكبر بمعرفة سبب النوبة وفق البروتوكول المحلي.',
			},
			patient: {
				en: 'The attack is a warning that a stroke could follow within days. Unless a stroke team is already looking after you, get medical help now.',
				de: 'Die Attacke ist eine Warnung, dass binnen Tagen ein Schlaganfall folgen kann. Betreut Sie noch kein Schlaganfallteam, holen Sie sofort ärztliche Hilfe.',
				ar: 'النوبة إنذار بأن سكتة قد تحدث خلال أيام. إن لم تكن تحت رعاية فريق السكتة بعد، اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: "The study's highest group had a stroke risk of 8.1% at two days and about 18% at 90 days. Nearly half of these strokes came in the first two days; follow your local emergency pathway for TIA.",
				de: 'Die höchste Gruppe der Studie hatte ein Schlaganfallrisiko von 8.1% nach zwei Tagen und etwa 18% nach 90 Tagen. Fast die Hälfte dieser Schlaganfälle trat in den ersten zwei Tagen auf; folgen Sie Ihrem lokalen Notfallstandard für die TIA.',
				ar: 'بلغ خطر السكتة في أعلى فئات الدراسة 8.1% خلال يومين ونحو 18% خلال 90 يومًا. وقع قرابة نصف هذه السكتات في اليومين الأولين، فاتبع بروتوكول الطوارئ المحلي للنوبة الإقفارية العابرة.',
			},
			patient: {
				en: 'The risk of a stroke in the next few days is high, even if you feel well again. Get medical help now.',
				de: 'Das Risiko eines Schlaganfalls in den nächsten Tagen ist hoch, auch wenn es Ihnen wieder gut geht. Holen Sie sofort ärztliche Hilfe.',
				ar: 'خطر السكتة في الأيام القليلة القادمة مرتفع حتى لو شعرت بالتحسن. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
