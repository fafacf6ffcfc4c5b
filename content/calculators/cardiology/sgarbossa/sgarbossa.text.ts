export const text = {
	name: { en: 'Sgarbossa criteria', de: 'Sgarbossa-Kriterien', ar: 'معايير سغاربوسا' },
	aliases: { en: ['Sgarbossa', 'Sgarbossa score'], de: ['Sgarbossa-Score'], ar: ['سغاربوسا', 'سجاربوسا'] },
	keywords: {
		en: [
			'left bundle branch block',
			'LBBB',
			'STEMI',
			'myocardial infarction',
			'ECG',
			'EKG',
			'ST elevation',
			'heart attack',
		],
		de: ['Linksschenkelblock', 'LSB', 'STEMI', 'Myokardinfarkt', 'EKG', 'ST-Hebung', 'Herzinfarkt'],
		ar: [
			'إحصار الحزيمة اليسرى',
			'حصار الغصن الأيسر',
			'احتشاء عضلة القلب',
			'تخطيط القلب',
			'رسم القلب',
			'ارتفاع ST',
			'نوبة قلبية',
		],
	},
	purpose: {
		en: 'ECG signs of infarction in left bundle branch block',
		de: 'Infarktzeichen im EKG bei Linksschenkelblock',
		ar: 'علامات الاحتشاء في التخطيط مع إحصار الحزيمة اليسرى',
	},
	variant: {
		en: 'Original weighted criteria, 1996',
		de: 'Gewichtete Originalkriterien von 1996',
		ar: 'المعايير الأصلية الموزونة لعام 1996',
	},
	population: {
		en: 'Adults with left bundle branch block and suspected acute myocardial infarction.',
		de: 'Erwachsene mit Linksschenkelblock und Verdacht auf akuten Myokardinfarkt.',
		ar: 'البالغون المصابون بإحصار الحزيمة اليسرى مع اشتباه باحتشاء حاد في عضلة القلب.',
	},
	formNote: {
		en: 'Measure at the J point, with standard calibration (1 mm is 0.1 mV).',
		de: 'Messen Sie am J-Punkt bei Standardeichung (1 mm entspricht 0.1 mV).',
		ar: 'قِس عند النقطة J بالمعايرة القياسية (1 mm يعادل 0.1 mV).',
	},
	pitfalls: [
		{
			en: 'The criteria are specific but insensitive, and miss many infarctions.',
			de: 'Die Kriterien sind spezifisch, aber wenig sensitiv und übersehen viele Infarkte.',
			ar: 'المعايير نوعية لكنها ضعيفة الحساسية، وتفوتها احتشاءات كثيرة.',
		},
		{
			en: 'Smith’s modification uses the ST/S ratio and has no points; do not mix the two.',
			de: 'Die Modifikation nach Smith nutzt das ST/S-Verhältnis und kennt keine Punkte; vermischen Sie beide nicht.',
			ar: 'يستخدم تعديل سميث نسبة ST/S دون نقاط، فلا تخلط بين الطريقتين.',
		},
	],
	inputs: {
		concordantStElevation: {
			label: {
				en: 'Concordant ST elevation of 1 mm or more',
				de: 'Konkordante ST-Hebung ab 1 mm',
				ar: 'ارتفاع ST متوافق بمقدار 1 mm فأكثر',
			},
			hint: {
				en: 'In any lead with a positive QRS complex',
				de: 'In einer Ableitung mit positivem QRS-Komplex',
				ar: 'في أي مسرى من مساري التخطيط يكون فيه مركب QRS موجبًا',
			},
		},
		stDepressionV1ToV3: {
			label: {
				en: 'ST depression of 1 mm or more',
				de: 'ST-Senkung ab 1 mm',
				ar: 'انخفاض ST بمقدار 1 mm فأكثر',
			},
			hint: { en: 'In V1, V2 or V3', de: 'In V1, V2 oder V3', ar: 'في V1 أو V2 أو V3' },
		},
		discordantStElevation: {
			label: {
				en: 'Discordant ST elevation of 5 mm or more',
				de: 'Diskordante ST-Hebung ab 5 mm',
				ar: 'ارتفاع ST معاكس بمقدار 5 mm فأكثر',
			},
			hint: {
				en: 'In any lead with a negative QRS complex',
				de: 'In einer Ableitung mit negativem QRS-Komplex',
				ar: 'في أي مسرى من مساري التخطيط يكون فيه مركب QRS سالبًا',
			},
		},
	},
	bands: {
		notMet: {
			label: { en: 'Threshold not reached', de: 'Schwelle nicht erreicht', ar: 'دون العتبة' },
			physician: {
				en: 'A total below 3 does not exclude infarction, and discordant elevation alone was inconclusive in the study. With ischaemic symptoms, continue on your acute coronary pathway.',
				de: 'Weniger als 3 Punkte schließen einen Infarkt nicht aus; die diskordante Hebung allein war in der Studie nicht beweisend. Folgen Sie bei ischämischen Beschwerden weiter Ihrem ACS-Standard.',
				ar: 'المجموع الأقل من 3 لا ينفي الاحتشاء، ولم يكن الارتفاع المعاكس وحده حاسمًا في الدراسة. عند وجود أعراض إقفارية واصل بروتوكول المتلازمة الإكليلية الحادة لديك.',
			},
			patient: {
				en: 'The tracing shows no clear heart attack pattern, but this kind of tracing often hides one. With chest pain or breathlessness, get medical help now.',
				de: 'Das EKG zeigt kein eindeutiges Infarktmuster, doch ein solches EKG verbirgt einen Infarkt oft. Bei Brustschmerz oder Atemnot holen Sie sofort ärztliche Hilfe.',
				ar: 'لا يُظهر التخطيط نمطًا واضحًا لنوبة قلبية، لكن هذا النوع من التخطيط كثيرًا ما يخفيها. عند ألم الصدر أو ضيق النفس، اطلب المساعدة الطبية الآن.',
			},
		},
		met: {
			label: { en: 'Suggests acute infarction', de: 'Spricht für akuten Infarkt', ar: 'يرجّح احتشاءً حادًا' },
			physician: {
				en: 'A total of 3 or more was highly specific for acute infarction in left bundle branch block. Your emergency pathway for suspected coronary occlusion applies.',
				de: 'Ab 3 Punkten war der Befund bei Linksschenkelblock hochspezifisch für einen akuten Infarkt. Es gilt Ihr Notfallstandard bei Verdacht auf Koronarverschluss.',
				ar: 'كان المجموع 3 فأكثر عالي النوعية للاحتشاء الحاد مع إحصار الحزيمة اليسرى. ينطبق بروتوكول الطوارئ لديك للاشتباه بانسداد إكليلي.',
			},
			patient: {
				en: 'The heart tracing has changes that often mean a heart attack is under way. Get medical help now.',
				de: 'Das EKG zeigt Veränderungen, hinter denen oft ein akuter Herzinfarkt steckt. Holen Sie sofort ärztliche Hilfe.',
				ar: 'في تخطيط القلب تغيرات تعني غالبًا أن نوبة قلبية تحدث حاليًا. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
