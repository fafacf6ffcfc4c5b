export const text = {
	name: { en: 'Risk of Malignancy Index', de: 'Malignitätsrisiko-Index (RMI)', ar: 'مؤشر خطر الخباثة (RMI)' },
	shortName: { en: 'RMI (ovary)', de: 'RMI (Ovar)', ar: 'مؤشر RMI للمبيض' },
	aliases: { en: ['RMI', 'RMI I', 'Jacobs index'], de: ['Jacobs-Index'], ar: ['مؤشر جاكوبس', 'آر إم آي'] },
	keywords: {
		en: [
			'ovarian mass',
			'ovarian cancer',
			'ovarian cyst',
			'adnexal mass',
			'CA-125',
			'pelvic mass',
			'gynaecology',
			'gynecology',
		],
		de: [
			'Ovarialtumor',
			'Ovarialkarzinom',
			'Eierstockkrebs',
			'Eierstockzyste',
			'Adnextumor',
			'CA-125',
			'Gynäkologie',
			'ovariale Zyste',
		],
		ar: [
			'كتلة مبيضية',
			'سرطان المبيض',
			'كيس المبيض',
			'كتلة الملحقات',
			'ورم المبيض',
			'CA-125',
			'أمراض النساء',
		],
	},
	purpose: {
		en: 'Likelihood that an ovarian mass is malignant',
		de: 'Malignitätsrisiko eines Ovarialtumors',
		ar: 'احتمال خباثة الكتلة المبيضية',
	},
	variant: { en: 'RMI I, Jacobs 1990', de: 'RMI I, Jacobs 1990', ar: 'النسخة RMI I، جاكوبس 1990' },
	population: {
		en: 'Women with an adnexal mass, before surgery. It is not a screening test.',
		de: 'Frauen mit Adnextumor vor einer Operation. Der Index ist kein Screeningtest.',
		ar: 'النساء المصابات بكتلة في الملحقات قبل الجراحة. وهو ليس اختبار تحرٍّ.',
	},
	pitfalls: [
		{
			en: 'Endometriosis, fibroids, infection and pregnancy raise CA-125, so the index is less specific before the menopause.',
			de: 'Endometriose, Myome, Infektionen und Schwangerschaft erhöhen CA-125; vor der Menopause ist der Index daher weniger spezifisch.',
			ar: 'يرتفع CA-125 مع الانتباذ البطاني الرحمي والأورام الليفية والعدوى والحمل، فتقل نوعية المؤشر قبل انقطاع الطمث.',
		},
		{
			en: 'It often misses borderline, early and non-epithelial tumours.',
			de: 'Borderline-, Früh- und nichtepitheliale Tumoren werden oft übersehen.',
			ar: 'كثيرًا ما تفوته الأورام الحدّية والمبكرة وغير الظهارية.',
		},
		{
			en: 'Some guidelines use a threshold of 250, and RMI II to IV have other weights.',
			de: 'Manche Leitlinien verwenden die Schwelle 250, und RMI II bis IV gewichten anders.',
			ar: 'تعتمد بعض الإرشادات العتبة 250، وللنسخ RMI II إلى IV أوزان أخرى.',
		},
	],
	sections: {
		ultrasound: { en: 'Ultrasound', de: 'Sonografie', ar: 'الأمواج فوق الصوتية' },
		patient: {
			en: 'Menopause and tumour marker',
			de: 'Menopause und Tumormarker',
			ar: 'انقطاع الطمث والواسم الورمي',
		},
	},
	inputs: {
		multilocularCyst: {
			label: { en: 'Multilocular cyst', de: 'Mehrkammerige Zyste', ar: 'كيسة متعددة الحجرات' },
			hint: {
				en: 'Divided by at least one septum',
				de: 'Durch mindestens ein Septum unterteilt',
				ar: 'يقسمها حاجز واحد على الأقل',
			},
		},
		solidAreas: { label: { en: 'Solid areas', de: 'Solide Anteile', ar: 'مناطق صلبة' } },
		metastases: {
			label: {
				en: 'Signs of intra-abdominal metastases',
				de: 'Hinweis auf intraabdominale Metastasen',
				ar: 'علامات نقائل داخل البطن',
			},
		},
		ascites: { label: { en: 'Ascites', de: 'Aszites', ar: 'استسقاء البطن' } },
		bilateralLesions: {
			label: { en: 'Lesions on both sides', de: 'Beidseitiger Befund', ar: 'آفات في الجانبين' },
		},
		postmenopausal: {
			label: { en: 'Postmenopausal', de: 'Postmenopausal', ar: 'بعد انقطاع الطمث' },
			hint: {
				en: 'No period for more than a year, or age over 50 after a hysterectomy',
				de: 'Seit über einem Jahr keine Blutung oder, nach Hysterektomie, Alter über 50 Jahre',
				ar: 'لا طمث منذ أكثر من سنة، أو العمر أكثر من 50 بعد استئصال الرحم',
			},
		},
		ca125: {
			label: { en: 'Serum CA-125', de: 'CA-125 im Serum', ar: 'CA-125 في المصل' },
			hint: {
				en: 'U/mL and kU/L are the same',
				de: 'U/mL und kU/L sind gleichwertig',
				ar: 'الوحدتان U/mL و kU/L متساويتان',
			},
		},
	},
	terms: {
		ultrasoundScore: { en: 'Ultrasound score', de: 'Ultraschall-Score', ar: 'درجة التصوير' },
		ultrasoundRule: {
			en: '0 for no feature, 1 for one, 3 for two or more',
			de: '0 ohne Merkmal, 1 bei einem, 3 ab zwei Merkmalen',
			ar: '0 دون أي علامة، و 1 لعلامة واحدة، و 3 لعلامتين فأكثر',
		},
	},
	alerts: {
		noFeature: {
			physician: {
				en: 'Without an ultrasound feature the index is 0 at any CA-125, so judge the marker separately.',
				de: 'Ohne Ultraschallmerkmal ist der Index bei jedem CA-125 gleich 0; beurteilen Sie den Marker daher gesondert.',
				ar: 'دون أي علامة بالتصوير يساوي المؤشر 0 مهما بلغ CA-125، فقيّم الواسم على حدة.',
			},
			patient: {
				en: 'With none of these scan findings the result is always zero, even if the blood test is high. Ask your doctor about the blood value itself.',
				de: 'Ohne diese Ultraschallbefunde ist das Ergebnis immer null, selbst bei hohem Blutwert. Fragen Sie in Ihrer Praxis nach dem Blutwert selbst.',
				ar: 'عند غياب هذه العلامات في التصوير تكون النتيجة صفرًا دائمًا حتى لو كان تحليل الدم مرتفعًا. اسألي طبيبكِ عن قيمة التحليل نفسها.',
			},
		},
		metastases: {
			physician: {
				en: 'Suspected metastases count as only one feature, and outweigh a low index.',
				de: 'Ein Metastasenverdacht zählt nur als ein Merkmal und wiegt schwerer als ein niedriger Index.',
				ar: 'لا يُحتسب الاشتباه بالنقائل إلا علامة واحدة، وهو أهم من انخفاض المؤشر.',
			},
			patient: {
				en: 'Possible spread seen on the scan needs prompt review by a specialist, however low the number is.',
				de: 'Mögliche Absiedlungen im Ultraschall sollten rasch fachärztlich beurteilt werden, auch bei niedrigem Wert.',
				ar: 'الاشتباه بانتشار في التصوير يستدعي مراجعة سريعة لدى اختصاصي مهما كان الرقم منخفضًا.',
			},
		},
	},
	bands: {
		lower: {
			label: { en: 'Lower risk of malignancy', de: 'Geringeres Malignitätsrisiko', ar: 'خطر خباثة أدنى' },
			physician: {
				en: 'Women who did not exceed the cut-off of 200 had 0.15 times the background risk of cancer in Jacobs’s series. With a sensitivity of 85% some cancers fall here; follow-up is set by your adnexal mass guideline.',
				de: 'Frauen, die den Grenzwert 200 nicht überschritten, hatten bei Jacobs das 0.15-Fache des Ausgangsrisikos für ein Karzinom. Bei 85% Sensitivität liegen einige Karzinome in diesem Bereich; die Kontrolle richtet sich nach Ihrer Leitlinie zu Adnextumoren.',
				ar: 'كان خطر السرطان لدى من لم يتجاوزن العتبة 200 يعادل 0.15 من الخطر الأساسي في دراسة جاكوبس. ومع حساسية 85% تقع بعض السرطانات هنا، وتحدد إرشادات كتل الملحقات لديك المتابعة.',
			},
			patient: {
				en: 'Most growths on the ovary with this result are not cancer. The index can miss some, so keep the check-ups that your gynaecologist suggests.',
				de: 'Die meisten Veränderungen am Eierstock mit diesem Ergebnis sind kein Krebs. Der Index kann manches übersehen; nehmen Sie daher die empfohlenen frauenärztlichen Kontrollen wahr.',
				ar: 'معظم كتل المبيض مع هذه النتيجة ليست سرطانًا. قد تفوت المؤشر بعض الحالات، فالتزمي بالمتابعة التي يقترحها طبيب النساء.',
			},
		},
		high: {
			label: { en: 'High risk of malignancy', de: 'Hohes Malignitätsrisiko', ar: 'خطر خباثة مرتفع' },
			physician: {
				en: 'An index above 200 had a sensitivity of 85% and a specificity of 97% for ovarian cancer in Jacobs’s series. Only histology confirms it; your gynaecological oncology pathway sets the referral threshold.',
				de: 'Ein Index über 200 hatte bei Jacobs 85% Sensitivität und 97% Spezifität für ein Ovarialkarzinom. Beweisend ist nur die Histologie; die Zuweisungsschwelle legt Ihr gynäkoonkologischer Standard fest.',
				ar: 'بلغت حساسية المؤشر الأعلى من 200 لسرطان المبيض 85% ونوعيته 97% في دراسة جاكوبس. لا يؤكد التشخيص إلا الفحص النسيجي، ويحدد بروتوكول الأورام النسائية لديك عتبة الإحالة.',
			},
			patient: {
				en: 'These findings make it more likely that the growth is cancer, but they are not a diagnosis. Contact your gynaecologist in the next few days to agree on what happens next.',
				de: 'Diese Befunde machen Krebs wahrscheinlicher, sind aber keine Diagnose. Wenden Sie sich in den nächsten Tagen an Ihre Frauenarztpraxis, um das weitere Vorgehen zu klären.',
				ar: 'تزيد هذه النتائج احتمال أن تكون الكتلة سرطانية، لكنها ليست تشخيصًا. تواصلي مع طبيب النساء خلال الأيام القليلة القادمة للاتفاق على الخطوة التالية.',
			},
		},
	},
}
