import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'
import { gfrLabels } from '../gfr-bands.text'

export const text = {
	name: {
		en: 'eGFR (CKD-EPI 2021, creatinine and cystatin C)',
		de: 'eGFR (CKD-EPI 2021, Kreatinin und Cystatin C)',
		ar: 'معدل الترشيح الكبيبي بالكرياتينين والسيستاتين C (CKD-EPI 2021)',
	},
	shortName: { en: 'eGFR with cystatin C', de: 'eGFR mit Cystatin C', ar: 'eGFR بالسيستاتين C' },
	aliases: {
		en: ['eGFRcr-cys', 'CKD-EPI cystatin', 'combined eGFR'],
		de: ['kombinierte eGFR', 'Cystatin-GFR'],
		ar: ['معادلة الكرياتينين والسيستاتين', 'سيستاتين سي'],
	},
	keywords: {
		en: [
			'cystatin C',
			'kidney function',
			'renal function',
			'confirm CKD',
			'chronic kidney disease',
			'low muscle mass',
		],
		de: [
			'Cystatin C',
			'Nierenfunktion',
			'Nierenwerte',
			'Niereninsuffizienz',
			'chronische Nierenkrankheit',
			'geringe Muskelmasse',
		],
		ar: ['سيستاتين', 'وظائف الكلى', 'مرض الكلى المزمن', 'قصور كلوي', 'تأكيد مرض الكلى', 'نقص الكتلة العضلية'],
	},
	purpose: {
		en: 'Kidney function in adults, from two filtration markers',
		de: 'Nierenfunktion Erwachsener aus zwei Filtrationsmarkern',
		ar: 'وظيفة الكلى لدى البالغين من واسمَين للترشيح',
	},
	variant: {
		en: 'CKD-EPI 2021 creatinine–cystatin C equation, without race',
		de: 'CKD-EPI-Kreatinin-Cystatin-C-Formel 2021, ohne Ethnie',
		ar: 'معادلة CKD-EPI 2021 للكرياتينين والسيستاتين C، دون العِرق',
	},
	population: {
		en: 'Adults aged 18 or older with stable kidney function and standardised assays for both markers.',
		de: 'Erwachsene ab 18 Jahren mit stabiler Nierenfunktion und standardisierter Messung beider Marker.',
		ar: 'البالغون بعمر 18 سنة فأكثر مع وظيفة كلوية مستقرة وقياس معاير للواسمَين.',
	},
	pitfalls: [
		{
			en: 'Glucocorticoids, thyroid disease, inflammation, obesity and smoking change cystatin C independently of filtration.',
			de: 'Glukokortikoide, Schilddrüsenerkrankungen, Entzündung, Adipositas und Rauchen verändern Cystatin C unabhängig von der Filtration.',
			ar: 'تغيّر الستيرويدات القشرية وأمراض الدرق والالتهاب والسمنة والتدخين السيستاتين C بمعزل عن الترشيح.',
		},
		{
			en: 'Both markers lag behind an acute change in kidney function.',
			de: 'Beide Marker folgen einer akuten Änderung der Nierenfunktion verzögert.',
			ar: 'يتأخر الواسمان كلاهما عن التغيّر الحاد في وظيفة الكلى.',
		},
	],
	inputs: {
		creatinine: { label: quantities.creatinine.name },
		cystatinC: { label: quantities.cystatinC.name },
		age: { label: quantities.age.name },
		sex: commonInputText.sex,
	},
	terms: { baseValue: { en: 'Base value', de: 'Basiswert', ar: 'القيمة الأساسية' } },
	reasons: {
		child: {
			en: 'The combined equation was not developed for people under 18. The bedside Schwartz equation covers children.',
			de: 'Die kombinierte Formel wurde nicht für Personen unter 18 Jahren entwickelt. Für Kinder gibt es die Schwartz-Formel.',
			ar: 'لم تُطوَّر المعادلة المشتركة لمن هم دون 18 سنة. معادلة شوارتز هي المخصصة للأطفال.',
		},
	},
	bands: {
		g1: {
			label: gfrLabels.g1,
			physician: {
				en: 'The two markers together indicate preserved filtration. Albuminuria, sediment or structural findings can still establish kidney disease.',
				de: 'Beide Marker zusammen zeigen eine erhaltene Filtration. Albuminurie, Sediment- oder Strukturbefunde können dennoch eine Nierenkrankheit belegen.',
				ar: 'يدل الواسمان معًا على ترشيح محفوظ. قد تُثبت البيلة الألبومينية أو موجودات الراسب أو البنية مرضًا كلويًا رغم ذلك.',
			},
			patient: {
				en: 'Two blood values together suggest that the kidneys clean the blood well. They do not show whether protein leaks into the urine.',
				de: 'Zwei Blutwerte sprechen gemeinsam dafür, dass die Nieren das Blut gut reinigen. Ob Eiweiß in den Urin gelangt, zeigen sie nicht.',
				ar: 'يشير تحليلان للدم معًا إلى أن الكليتين تنقّيان الدم جيدًا. لكنهما لا يبيّنان إن كان البروتين يتسرب إلى البول.',
			},
		},
		g2: {
			label: gfrLabels.g2,
			physician: {
				en: 'A combined estimate of 60 or more does not meet the KDIGO filtration criterion, even if creatinine alone did. Other markers of damage then decide.',
				de: 'Ein kombinierter Schätzwert ab 60 erfüllt das KDIGO-Filtrationskriterium nicht, selbst wenn Kreatinin allein es erfüllte. Dann entscheiden andere Schadensmarker.',
				ar: 'التقدير المشترك البالغ 60 فأكثر لا يحقق معيار الترشيح لدى KDIGO وإن حققه الكرياتينين وحده. تحسم الأمر عندئذ مؤشرات الأذية الأخرى.',
			},
			patient: {
				en: 'Taken together, both tests show slightly slower filtering. Without other findings, this is not counted as kidney disease.',
				de: 'Zusammen zeigen beide Tests eine etwas langsamere Filterleistung. Ohne weitere Befunde gilt das nicht als Nierenkrankheit.',
				ar: 'يُظهر التحليلان معًا تنقية أبطأ قليلًا. لا يُعد ذلك مرضًا كلويًا ما لم توجد نتائج أخرى.',
			},
		},
		g3a: {
			label: gfrLabels.g3a,
			physician: {
				en: 'With cystatin C included, muscle mass is a less likely explanation for this reduced value. KDIGO requires 3 months of persistence to call it chronic.',
				de: 'Mit Cystatin C ist die Muskelmasse eine weniger wahrscheinliche Erklärung für den verminderten Wert. Als chronisch gilt er nach KDIGO erst nach 3 Monaten.',
				ar: 'مع إدخال السيستاتين C يقل احتمال أن تفسّر الكتلة العضلية هذا الانخفاض. تشترط KDIGO استمراره 3 أشهر لوصفه بالمزمن.',
			},
			patient: {
				en: 'The two tests point to somewhat reduced kidney function. Your doctor can tell from repeat results whether it persists.',
				de: 'Die beiden Tests deuten auf eine etwas verminderte Nierenleistung hin. Ob sie bestehen bleibt, erkennt Ihre Arztpraxis an weiteren Werten.',
				ar: 'يشير التحليلان إلى بعض التراجع في عمل الكليتين. يستطيع طبيبك أن يعرف من النتائج المتكررة إن كان مستمرًا.',
			},
		},
		g3b: {
			label: gfrLabels.g3b,
			physician: {
				en: 'The combined estimate lies where anaemia, acidosis and mineral disorders become more frequent. Albuminuria completes the risk class for your local CKD pathway.',
				de: 'Der kombinierte Schätzwert liegt dort, wo Anämie, Azidose und Mineralstoffstörungen häufiger werden. Die Albuminurie ergänzt die Risikoklasse für Ihren lokalen CKD-Standard.',
				ar: 'يقع التقدير المشترك في مجال يزداد فيه فقر الدم والحماض واضطراب المعادن. تُكمل البيلة الألبومينية فئة الخطر اللازمة للبروتوكول المحلي.',
			},
			patient: {
				en: 'Both tests together show clearly reduced kidney function. Book an appointment to talk about the cause and about the medicines you take.',
				de: 'Beide Tests zusammen zeigen eine deutlich verminderte Nierenleistung. Besprechen Sie bei einem Termin die Ursache und Ihre Medikamente.',
				ar: 'يُظهر التحليلان معًا تراجعًا واضحًا في عمل الكليتين. احجز موعدًا لمناقشة السبب والأدوية التي تتناولها.',
			},
		},
		g4: {
			label: gfrLabels.g4,
			physician: {
				en: 'By the two markers together, filtration is one category above kidney failure. The trend and your local nephrology criteria determine the urgency.',
				de: 'Nach beiden Markern liegt die Filtration eine Kategorie über dem Nierenversagen. Verlauf und lokale nephrologische Kriterien bestimmen die Dringlichkeit.',
				ar: 'بحسب الواسمَين معًا، يعلو الترشيح على الفشل الكلوي بفئة واحدة. يحدد المسار والمعايير المحلية لطب الكلى درجة الإلحاح.',
			},
			patient: {
				en: 'By these two tests, much of the kidneys’ filtering capacity is missing. Speak to a doctor today unless this level is already being followed.',
				de: 'Nach diesen beiden Tests fehlt ein großer Teil der Filterleistung. Holen Sie noch heute ärztlichen Rat ein, sofern dieser Wert nicht schon überwacht wird.',
				ar: 'بحسب هذين التحليلين، فقدت الكليتان جزءًا كبيرًا من قدرتهما على التنقية. تحدّث إلى طبيب اليوم ما لم يكن هذا المستوى قيد المتابعة.',
			},
		},
		g5: {
			label: gfrLabels.g5,
			physician: {
				en: 'The combined estimate is in the KDIGO range of kidney failure. Uraemic symptoms, potassium and volume status matter more here than the exact number.',
				de: 'Der kombinierte Schätzwert liegt im KDIGO-Bereich des Nierenversagens. Urämiesymptome, Kalium und Volumenstatus zählen hier mehr als die genaue Zahl.',
				ar: 'يقع التقدير المشترك في مجال الفشل الكلوي لدى KDIGO. أعراض اليوريمية والبوتاسيوم وحالة السوائل أهم هنا من الرقم الدقيق.',
			},
			patient: {
				en: 'The two tests suggest that the kidneys barely clean the blood. If no kidney specialist has seen this result, get medical help now.',
				de: 'Die beiden Tests sprechen dafür, dass die Nieren das Blut kaum reinigen. Wurde dieser Wert noch nicht fachärztlich beurteilt, holen Sie sofort ärztliche Hilfe.',
				ar: 'يشير التحليلان إلى أن الكليتين بالكاد تنقّيان الدم. إن لم يطّلع اختصاصي كلى على هذه النتيجة، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
