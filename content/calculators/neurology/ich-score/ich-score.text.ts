import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'ICH score', de: 'ICH-Score', ar: 'مقياس ICH للنزف الدماغي' },
	aliases: { en: ['ICH', 'Hemphill score'], de: ['ICH', 'ICB-Score', 'Hemphill'], ar: ['ICH', 'هيمفيل'] },
	keywords: {
		en: [
			'intracerebral haemorrhage',
			'intracerebral hemorrhage',
			'brain bleed',
			'haemorrhagic stroke',
			'hemorrhagic stroke',
			'cerebral haematoma',
			'intracranial bleed',
		],
		de: [
			'intrazerebrale Blutung',
			'Hirnblutung',
			'ICB',
			'hämorrhagischer Schlaganfall',
			'Ventrikeleinbruch',
			'Hirnmassenblutung',
			'intrakranielle Blutung',
		],
		ar: ['نزف داخل المخ', 'نزيف الدماغ', 'نزيف المخ', 'سكتة نزفية', 'ورم دموي دماغي', 'نزف داخل البطينات'],
	},
	purpose: {
		en: '30-day mortality after spontaneous intracerebral haemorrhage',
		de: '30-Tage-Letalität nach spontaner intrazerebraler Blutung',
		ar: 'الوفيات خلال 30 يومًا بعد النزف العفوي داخل المخ',
	},
	variant: {
		en: 'Original score, Hemphill 2001',
		de: 'Originalscore, Hemphill 2001',
		ar: 'المقياس الأصلي، Hemphill 2001',
	},
	population: {
		en: 'Adults at presentation with spontaneous, non-traumatic intracerebral haemorrhage.',
		de: 'Erwachsene bei Aufnahme mit spontaner, nicht traumatischer intrazerebraler Blutung.',
		ar: 'البالغون عند حضورهم بنزف عفوي غير رضي داخل المخ.',
	},
	pitfalls: [
		{
			en: 'The figures come from 152 patients in one city. Early limits on care can make a poor prediction fulfil itself.',
			de: 'Die Zahlen stammen von 152 Personen aus einer Stadt. Frühe Therapiebegrenzung kann eine schlechte Prognose selbst herbeiführen.',
			ar: 'الأرقام من 152 مريضًا في مدينة واحدة. وقد يؤدي تقييد الرعاية مبكرًا إلى تحقق التوقع السيئ.',
		},
		{
			en: 'Anticoagulation and growth of the haematoma do not score.',
			de: 'Antikoagulation und Hämatomwachstum zählen nicht.',
			ar: 'لا تُحتسب مضادات التخثر ولا توسع الورم الدموي.',
		},
	],
	inputs: {
		gcsRange: {
			...commonInputText.gcs,
			hint: {
				en: 'At presentation, or after resuscitation',
				de: 'Bei Aufnahme oder nach Stabilisierung',
				ar: 'عند الحضور أو بعد الإنعاش',
			},
			options: {
				'3-4': { label: { en: '3–4', de: '3–4', ar: '3–4' } },
				'5-12': { label: { en: '5–12', de: '5–12', ar: '5–12' } },
				'13-15': { label: { en: '13–15', de: '13–15', ar: '13–15' } },
			},
		},
		volume30MlOrOver: {
			label: {
				en: 'Haematoma of 30 mL or more',
				de: 'Blutungsvolumen ab 30 mL',
				ar: 'حجم الورم الدموي 30 mL فأكثر',
			},
			hint: {
				en: 'On the first CT, by ABC/2: half the product of the three diameters in cm',
				de: 'Im ersten CT nach ABC/2: halbes Produkt der drei Durchmesser in cm',
				ar: 'في أول تصوير مقطعي بطريقة ABC/2: نصف جداء الأقطار الثلاثة بوحدة cm',
			},
		},
		intraventricularHemorrhage: {
			label: { en: 'Intraventricular haemorrhage', de: 'Ventrikeleinbruch', ar: 'نزف داخل البطينات' },
			hint: {
				en: 'Any blood in the ventricles on the first CT',
				de: 'Jedes Blut in den Ventrikeln im ersten CT',
				ar: 'أي دم في البطينات في أول تصوير مقطعي',
			},
		},
		infratentorialOrigin: {
			label: { en: 'Infratentorial origin', de: 'Infratentorieller Ursprung', ar: 'منشأ تحت الخيمة' },
			hint: { en: 'Brainstem or cerebellum', de: 'Hirnstamm oder Kleinhirn', ar: 'جذع الدماغ أو المخيخ' },
		},
		age80OrOver: { label: { en: 'Age 80 or older', de: 'Alter ab 80 Jahren', ar: 'العمر 80 سنة فأكثر' } },
	},
	bands: {
		'score-0': {
			label: { en: 'Study mortality 0%', de: 'Studienletalität 0%', ar: 'وفيات الدراسة 0%' },
			physician: {
				en: 'All 26 patients who scored 0 in the study were alive at 30 days. The haematoma can still grow in the first hours, so your local ICH pathway applies.',
				de: 'Alle 26 Personen der Studie mit 0 Punkten lebten nach 30 Tagen. Das Hämatom kann in den ersten Stunden dennoch wachsen; es gilt Ihr lokaler ICB-Standard.',
				ar: 'بقي جميع أصحاب المجموع 0 في الدراسة، وعددهم 26، أحياء بعد 30 يومًا. قد يتوسع الورم الدموي في الساعات الأولى، فاتبع البروتوكول المحلي للنزف الدماغي.',
			},
			patient: {
				en: 'None of the five unfavourable signs is present, but a bleed in the brain is always an emergency. Get medical help now.',
				de: 'Keines der fünf ungünstigen Zeichen liegt vor, doch eine Hirnblutung ist immer ein Notfall. Holen Sie sofort ärztliche Hilfe.',
				ar: 'لا توجد أي من العلامات الخمس غير المواتية، لكن نزف الدماغ حالة طارئة دائمًا. اطلب المساعدة الطبية الآن.',
			},
		},
		'score-1': {
			label: { en: 'Study mortality 13%', de: 'Studienletalität 13%', ar: 'وفيات الدراسة 13%' },
			physician: {
				en: 'With a single adverse factor, 13% of the cohort died within 30 days. Survival does not imply independence; follow your local pathway for haemorrhagic stroke.',
				de: 'Mit einem einzigen ungünstigen Faktor starben 13% der Kohorte binnen 30 Tagen. Überleben bedeutet nicht Selbstständigkeit; folgen Sie Ihrem lokalen Standard für den hämorrhagischen Schlaganfall.',
				ar: 'بوجود عامل سيئ واحد توفي 13% من المرضى خلال 30 يومًا. البقاء حيًا لا يعني الاستغناء عن المساعدة، فاتبع البروتوكول المحلي للسكتة النزفية.',
			},
			patient: {
				en: 'Most people with this result survived the first month after their brain bleed, with hospital care. Get medical help now.',
				de: 'Die meisten Menschen mit diesem Ergebnis überlebten, im Krankenhaus versorgt, den ersten Monat nach der Hirnblutung. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تجاوز معظم أصحاب هذه النتيجة الشهر الأول بعد نزف الدماغ مع الرعاية في المستشفى. اطلب المساعدة الطبية الآن.',
			},
		},
		'score-2': {
			label: { en: 'Study mortality 26%', de: 'Studienletalität 26%', ar: 'وفيات الدراسة 26%' },
			physician: {
				en: 'At an ICH score of 2, mortality by day 30 was 26%. It reflects the state on arrival only; later deterioration falls under your local ICH pathway.',
				de: 'Bei einem ICH-Score von 2 betrug die Letalität bis Tag 30 insgesamt 26%. Er zeigt nur den Aufnahmezustand; für spätere Verschlechterungen gilt Ihr lokaler ICB-Standard.',
				ar: 'عند المجموع 2 بلغت الوفيات حتى اليوم 30 نسبة 26%. يعكس المقياس حالة الوصول فقط، ومرجع التدهور اللاحق هو البروتوكول المحلي للنزف الدماغي.',
			},
			patient: {
				en: 'The bleed in the brain is serious, although about three in four people with this result survived the first month. Get medical help now.',
				de: 'Die Hirnblutung ist ernst, auch wenn etwa drei von vier Menschen mit diesem Ergebnis den ersten Monat überlebten. Holen Sie sofort ärztliche Hilfe.',
				ar: 'نزف الدماغ خطير، وإن تجاوز الشهر الأول نحو ثلاثة من كل أربعة من أصحاب هذه النتيجة. اطلب المساعدة الطبية الآن.',
			},
		},
		'score-3': {
			label: { en: 'Study mortality 72%', de: 'Studienletalität 72%', ar: 'وفيات الدراسة 72%' },
			physician: {
				en: 'Mortality at 30 days rose steeply to 72% at 3 points. The score grades severity and was not meant to limit care; your local neurocritical pathway applies.',
				de: 'Bei 3 Punkten stieg die 30-Tage-Letalität steil auf 72%. Der Score beschreibt die Schwere und ist nicht zur Therapiebegrenzung gedacht; es gilt Ihr lokaler Neurointensivstandard.',
				ar: 'قفزت الوفيات خلال 30 يومًا إلى 72% عند 3 نقاط. يصف المقياس الشدة ولم يوضع لتقييد الرعاية، فاتبع البروتوكول المحلي للعناية العصبية المركزة.',
			},
			patient: {
				en: 'Several findings show that this bleed in the brain threatens life. Get medical help now.',
				de: 'Mehrere Befunde zeigen, dass diese Hirnblutung das Leben bedroht. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تدل عدة موجودات على أن هذا النزف في الدماغ يهدد الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
		'score-4': {
			label: { en: 'Study mortality 97%', de: 'Studienletalität 97%', ar: 'وفيات الدراسة 97%' },
			physician: {
				en: "Of the study's patients with 4 points, 97% died within 30 days. A historical group figure is no individual prognosis, which rests with your local stroke and neurosurgical teams.",
				de: 'Bei 4 Punkten starben in der Studie 97% binnen 30 Tagen. Ein historischer Gruppenwert ist keine Einzelprognose; diese stellen Neurologie und Neurochirurgie vor Ort.',
				ar: 'توفي 97% من مرضى الدراسة ذوي 4 نقاط خلال 30 يومًا. الرقم التاريخي لمجموعة ليس مآلًا فرديًا، وتقديره لفريقي السكتة والجراحة العصبية المحليين.',
			},
			patient: {
				en: 'The bleed in the brain is very severe, and only the treating doctors can judge the outlook. Get medical help now.',
				de: 'Die Hirnblutung ist sehr schwer, und nur das Behandlungsteam kann die Aussichten beurteilen. Holen Sie sofort ärztliche Hilfe.',
				ar: 'نزف الدماغ شديد جدًا، ولا يقدّر مآله إلا الأطباء المعالجون. اطلب المساعدة الطبية الآن.',
			},
		},
		'score-5': {
			label: { en: 'Study mortality 100%', de: 'Studienletalität 100%', ar: 'وفيات الدراسة 100%' },
			physician: {
				en: 'All 6 patients who scored 5 in the study died within 30 days. So small a group leaves wide uncertainty; follow your local guidance on prognosis after ICH.',
				de: 'Alle 6 Personen der Studie mit 5 Punkten starben binnen 30 Tagen. Eine so kleine Gruppe lässt große Unsicherheit; folgen Sie Ihrer lokalen Leitlinie zur Prognose nach ICB.',
				ar: 'توفي جميع أصحاب المجموع 5 في الدراسة، وعددهم 6، خلال 30 يومًا. صغر المجموعة يترك شكًا واسعًا، فاتبع الإرشادات المحلية لتقدير المآل بعد النزف الدماغي.',
			},
			patient: {
				en: 'This bleed in the brain is extremely dangerous, though the figure comes from very few people. Get medical help now.',
				de: 'Diese Hirnblutung ist äußerst gefährlich, auch wenn die Zahl von sehr wenigen Menschen stammt. Holen Sie sofort ärztliche Hilfe.',
				ar: 'هذا النزف في الدماغ بالغ الخطورة، وإن كان الرقم مأخوذًا من عدد قليل جدًا من الناس. اطلب المساعدة الطبية الآن.',
			},
		},
		'score-6': {
			label: { en: 'Maximum, no study data', de: 'Höchstwert, keine Daten', ar: 'الحد الأقصى، دون بيانات' },
			physician: {
				en: 'No patient in the cohort scored 6, so there is no observed mortality. The authors expected it to be very high.',
				de: 'In der Kohorte erreichte niemand 6 Punkte, sodass keine beobachtete Letalität vorliegt. Die Autoren erwarteten eine sehr hohe.',
				ar: 'لم يبلغ أي مريض في الدراسة المجموع 6، فلا توجد نسبة وفيات مرصودة. وتوقع المؤلفون أن تكون مرتفعة جدًا.',
			},
			patient: {
				en: 'Every unfavourable sign of a brain bleed is present, and life is in immediate danger. Get medical help now.',
				de: 'Alle ungünstigen Zeichen einer Hirnblutung liegen vor, und es besteht akute Lebensgefahr. Holen Sie sofort ärztliche Hilfe.',
				ar: 'كل العلامات غير المواتية لنزف الدماغ موجودة، والحياة في خطر مباشر. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
