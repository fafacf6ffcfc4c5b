import type { Quiz } from '../quiz'

export const nephrologyQuiz: Quiz = {
	id: 'nephrology',
	specialtyId: 'nephrology',
	iconCategoryId: 'renal',
	title: {
		en: 'Salt, water and creatinine',
		de: 'Salz, Wasser und Kreatinin',
		ar: 'الملح والماء والكرياتينين',
	},
	questions: [
		{
			scenario: {
				en: 'Three days after surgery, a patient’s creatinine has risen from 80 to 176 µmol/L. Urine output is normal. What is the KDIGO stage of acute kidney injury?',
				de: 'Drei Tage nach einer Operation ist das Kreatinin von 80 auf 176 µmol/L gestiegen. Die Ausscheidung ist normal. Welches KDIGO-Stadium der akuten Nierenschädigung liegt vor?',
				ar: 'بعد ثلاثة أيام من جراحة ارتفع الكرياتينين من 80 إلى 176 µmol/L، وإدرار البول طبيعي. ما مرحلة الأذية الكلوية الحادة وفق KDIGO؟',
			},
			choices: [
				{ text: { en: 'Criteria not met', de: 'Kriterien nicht erfüllt', ar: 'المعايير غير مستوفاة' } },
				{ text: { en: 'Stage 1', de: 'Stadium 1', ar: 'المرحلة 1' } },
				{ text: { en: 'Stage 2', de: 'Stadium 2', ar: 'المرحلة 2' }, isCorrect: true },
				{ text: { en: 'Stage 3', de: 'Stadium 3', ar: 'المرحلة 3' } },
			],
			explanation: {
				en: 'Creatinine is 2.2 times its baseline, and stage 2 covers 2.0 to 2.9 times. The worse of the creatinine and urine criteria decides.',
				de: 'Das Kreatinin beträgt das 2.2-Fache des Ausgangswerts, und Stadium 2 reicht vom 2.0- bis zum 2.9-Fachen. Es zählt das schlechtere von Kreatinin- und Urinkriterium.',
				ar: 'بلغ الكرياتينين 2.2 ضعف قيمته الأساسية، وتشمل المرحلة 2 ما بين 2.0 و2.9 ضعف. ويُعتمد الأسوأ من معياري الكرياتينين والبول.',
			},
			calculatorId: 'kdigo-aki',
		},
		{
			scenario: {
				en: 'After days of diarrhoea, a man who takes no diuretics passes little urine and his creatinine has doubled. The sediment is bland and fractional sodium excretion is 0.3%. What fits best?',
				de: 'Nach tagelangem Durchfall scheidet ein Mann ohne Diuretika wenig aus, sein Kreatinin hat sich verdoppelt. Das Sediment ist unauffällig, die fraktionelle Natriumexkretion beträgt 0.3%. Was passt am besten?',
				ar: 'بعد أيام من الإسهال قل بول رجل لا يتناول مدرات وتضاعف الكرياتينين لديه. راسب البول طبيعي والإطراح الجزئي للصوديوم 0.3%. ما الأنسب؟',
			},
			choices: [
				{ text: { en: 'Glomerulonephritis', de: 'Glomerulonephritis', ar: 'التهاب كبيبات الكلى' } },
				{ text: { en: 'Acute tubular necrosis', de: 'Akute Tubulusnekrose', ar: 'نخر أنبوبي حاد' } },
				{
					text: { en: 'Interstitial nephritis', de: 'Interstitielle Nephritis', ar: 'التهاب الكلية الخلالي' },
				},
				{
					text: {
						en: 'Reduced kidney perfusion',
						de: 'Verminderte Nierendurchblutung',
						ar: 'نقص تروية الكليتين',
					},
					isCorrect: true,
				},
			],
			explanation: {
				en: 'Intact tubules retain sodium when perfusion falls, so less than 1% is excreted. Damaged tubules typically lose more than 3% and shed granular casts.',
				de: 'Intakte Tubuli halten bei Minderdurchblutung Natrium zurück, sodass weniger als 1% ausgeschieden wird. Geschädigte Tubuli verlieren typischerweise über 3%, und es finden sich granulierte Zylinder.',
				ar: 'تحتفظ الأنابيب السليمة بالصوديوم عند نقص التروية، فيُطرح أقل من 1%. أما المتأذية فتفقد عادة أكثر من 3% وتظهر معها أسطوانات حبيبية.',
			},
			calculatorId: 'fena',
		},
		{
			scenario: {
				en: 'A patient has missed two dialysis sessions and feels weak. Her ECG shows tall, peaked T waves, flat P waves and a widening QRS. What do you suspect?',
				de: 'Eine Patientin hat zwei Dialysen versäumt und fühlt sich schwach. Das EKG zeigt hohe, spitze T-Wellen, flache P-Wellen und einen breiter werdenden QRS-Komplex. Was vermuten Sie?',
				ar: 'تغيبت مريضة عن جلستي غسيل كلى وتشعر بالوهن. في تخطيط قلبها موجات T عالية مدببة وموجات P مسطحة واتساع في QRS. بماذا تشتبه؟',
			},
			choices: [
				{ text: { en: 'Hypokalaemia', de: 'Hypokaliämie', ar: 'نقص بوتاسيوم الدم' } },
				{ text: { en: 'Hyponatraemia', de: 'Hyponatriämie', ar: 'نقص صوديوم الدم' } },
				{ text: { en: 'Hyperkalaemia', de: 'Hyperkaliämie', ar: 'فرط بوتاسيوم الدم' }, isCorrect: true },
				{ text: { en: 'Hypercalcaemia', de: 'Hyperkalzämie', ar: 'فرط كالسيوم الدم' } },
			],
			explanation: {
				en: 'These changes are typical of a high potassium and can precede cardiac arrest. A low potassium flattens T waves, and a high calcium shortens the QT interval.',
				de: 'Diese Veränderungen sind typisch für ein hohes Kalium und können einem Herzstillstand vorausgehen. Ein niedriges Kalium flacht die T-Welle ab, ein hohes Kalzium verkürzt die QT-Zeit.',
				ar: 'هذه التغيرات نموذجية لارتفاع البوتاسيوم وقد تسبق توقف القلب. أما نقصه فيسطّح موجات T، وارتفاع الكالسيوم يقصّر فترة QT.',
			},
		},
		{
			scenario: {
				en: 'A patient with metabolic acidosis has sodium 138, chloride 114 and bicarbonate 14 mmol/L. Albumin is normal. Which cause fits these values?',
				de: 'Bei einer metabolischen Azidose betragen Natrium 138, Chlorid 114 und Bikarbonat 14 mmol/L. Das Albumin ist normal. Welche Ursache passt zu diesen Werten?',
				ar: 'لدى مريض بحماض استقلابي صوديوم 138 وكلوريد 114 وبيكربونات 14 mmol/L، والألبومين طبيعي. أي سبب يوافق هذه القيم؟',
			},
			choices: [
				{ text: { en: 'Lactic acidosis', de: 'Laktatazidose', ar: 'حماض لبني' } },
				{
					text: { en: 'Prolonged diarrhoea', de: 'Anhaltender Durchfall', ar: 'إسهال مطول' },
					isCorrect: true,
				},
				{ text: { en: 'Ketoacidosis', de: 'Ketoazidose', ar: 'حماض كيتوني' } },
				{ text: { en: 'Methanol poisoning', de: 'Methanolvergiftung', ar: 'تسمم بالميثانول' } },
			],
			explanation: {
				en: 'Sodium minus chloride and bicarbonate gives a normal anion gap of 10, so bicarbonate has been lost and replaced by chloride. The other causes add acids that widen the gap.',
				de: 'Natrium minus Chlorid und Bikarbonat ergibt eine normale Anionenlücke von 10: Bikarbonat ging verloren und wurde durch Chlorid ersetzt. Bei den anderen Ursachen vergrößern Säuren die Lücke.',
				ar: 'طرح الكلوريد والبيكربونات من الصوديوم يعطي فجوة أنيونية طبيعية قدرها 10، أي أن البيكربونات فُقدت وحل محلها الكلوريد. أما الأسباب الأخرى فتضيف أحماضًا توسّع الفجوة.',
			},
			calculatorId: 'anion-gap',
		},
		{
			scenario: {
				en: 'A man has new hypertension, a rising creatinine and blood in his urine. Which sediment finding places the bleeding in the glomeruli?',
				de: 'Ein Mann hat eine neue Hypertonie, ein steigendes Kreatinin und Blut im Urin. Welcher Sedimentbefund spricht für eine glomeruläre Blutungsquelle?',
				ar: 'لدى رجل ارتفاع ضغط حديث وكرياتينين متصاعد ودم في البول. أي موجودة في الراسب تدل على أن مصدر الدم هو الكبيبات؟',
			},
			choices: [
				{ text: { en: 'Small blood clots', de: 'Kleine Blutkoagel', ar: 'خثرات دموية صغيرة' } },
				{ text: { en: 'Uniform red cells', de: 'Eumorphe Erythrozyten', ar: 'كريات حمر سليمة الشكل' } },
				{
					text: { en: 'Red cell casts', de: 'Erythrozytenzylinder', ar: 'أسطوانات الكريات الحمر' },
					isCorrect: true,
				},
				{ text: { en: 'Hyaline casts', de: 'Hyaline Zylinder', ar: 'أسطوانات زجاجية' } },
			],
			explanation: {
				en: 'Casts form in the tubules, so red cells inside them come from the nephron. Uniform cells and clots suggest bleeding from the urinary tract, and hyaline casts are non-specific.',
				de: 'Zylinder entstehen in den Tubuli, darin eingeschlossene Erythrozyten stammen also aus dem Nephron. Eumorphe Zellen und Koagel sprechen für die Harnwege, hyaline Zylinder sind unspezifisch.',
				ar: 'تتشكل الأسطوانات في الأنابيب، فالكريات التي بداخلها آتية من النفرون. وتوحي الكريات السليمة والخثرات بنزف من المسالك، أما الأسطوانات الزجاجية فغير نوعية.',
			},
		},
		{
			scenario: {
				en: 'For a year, a woman with diabetes has had an eGFR near 50 mL/min/1.73 m² and a urine albumin-to-creatinine ratio near 100 mg/g. How is her kidney disease classified?',
				de: 'Eine Frau mit Diabetes hat seit einem Jahr eine eGFR um 50 mL/min/1.73 m² und einen Albumin-Kreatinin-Quotienten im Urin um 100 mg/g. Wie wird ihre Nierenkrankheit eingeteilt?',
				ar: 'لدى مريضة سكري منذ سنة معدل ترشيح كبيبي يقارب 50 mL/min/1.73 m² ونسبة ألبومين إلى كرياتينين في البول تقارب 100 mg/g. كيف يُصنف مرضها الكلوي؟',
			},
			choices: [
				{ text: { en: 'G3a A2', de: 'G3a A2', ar: 'G3a A2' }, isCorrect: true },
				{ text: { en: 'G3a A3', de: 'G3a A3', ar: 'G3a A3' } },
				{ text: { en: 'G3b A2', de: 'G3b A2', ar: 'G3b A2' } },
				{ text: { en: 'G3b A3', de: 'G3b A3', ar: 'G3b A3' } },
			],
			explanation: {
				en: 'G3a covers an eGFR of 45 to 59, and A2 a ratio of 30 to 300 mg/g. Both are reported because each predicts progression independently.',
				de: 'G3a umfasst eine eGFR von 45 bis 59, A2 einen Quotienten von 30 bis 300 mg/g. Beides wird angegeben, weil jedes für sich die Progression vorhersagt.',
				ar: 'تشمل G3a معدل ترشيح من 45 إلى 59، وتشمل A2 نسبة من 30 إلى 300 mg/g. ويُذكر الاثنان لأن كلًا منهما يتنبأ بتفاقم المرض بمعزل عن الآخر.',
			},
			calculatorId: 'kdigo-ckd',
		},
		{
			scenario: {
				en: 'A bedbound woman with severe muscle wasting has a creatinine at the low end of normal. How is her creatinine-based eGFR likely to relate to her true GFR?',
				de: 'Eine bettlägerige Frau mit starkem Muskelschwund hat ein niedrig normales Kreatinin. Wie verhält sich ihre kreatininbasierte eGFR wahrscheinlich zur wahren GFR?',
				ar: 'امرأة طريحة الفراش لديها ضمور عضلي شديد وكرياتينين عند الحد الأدنى الطبيعي. كيف يكون معدل الترشيح المقدّر بالكرياتينين مقارنة بالحقيقي على الأرجح؟',
			},
			choices: [
				{ text: { en: 'It varies at random', de: 'Sie streut zufällig', ar: 'متفاوتًا عشوائيًا' } },
				{ text: { en: 'It underestimates it', de: 'Sie fällt zu niedrig aus', ar: 'أدنى من الحقيقي' } },
				{ text: { en: 'It matches it closely', de: 'Sie stimmt gut überein', ar: 'مطابقًا له' } },
				{
					text: { en: 'It overestimates it', de: 'Sie fällt zu hoch aus', ar: 'أعلى من الحقيقي' },
					isCorrect: true,
				},
			],
			explanation: {
				en: 'Little muscle produces little creatinine, so the level stays low even when filtration is poor. Cystatin C depends much less on muscle mass.',
				de: 'Wenig Muskulatur bildet wenig Kreatinin, der Wert bleibt also auch bei schlechter Filtration niedrig. Cystatin C hängt viel weniger von der Muskelmasse ab.',
				ar: 'تنتج الكتلة العضلية القليلة كرياتينين قليلًا، فيبقى مستواه منخفضًا حتى مع ضعف الترشيح. أما السيستاتين C فأقل تأثرًا بالكتلة العضلية بكثير.',
			},
			calculatorId: 'ckd-epi-creatinine-cystatin',
		},
		{
			scenario: {
				en: 'A smoker with a lung mass has a sodium of 123 mmol/L, low serum osmolality and concentrated, sodium-rich urine. He is euvolaemic, takes no medicines and has normal thyroid and adrenal function. What fits best?',
				de: 'Ein Raucher mit Lungentumor hat ein Natrium von 123 mmol/L, eine niedrige Serumosmolalität und konzentrierten, natriumreichen Urin. Er ist euvolämisch und ohne Medikamente, Schilddrüse und Nebennieren arbeiten normal. Was passt am besten?',
				ar: 'مدخن لديه كتلة رئوية وصوديوم 123 mmol/L مع انخفاض أسمولالية المصل وبول مركّز غني بالصوديوم. حجم سوائله طبيعي، ولا يتناول أدوية، ووظائف الدرق والكظر سليمة. ما الأنسب؟',
			},
			choices: [
				{ text: { en: 'Primary polydipsia', de: 'Primäre Polydipsie', ar: 'العطاش الأولي' } },
				{
					text: {
						en: 'Inappropriate ADH secretion',
						de: 'Inadäquate ADH-Sekretion',
						ar: 'الإفراز غير الملائم لهرمون ADH',
					},
					isCorrect: true,
				},
				{ text: { en: 'Pseudohyponatraemia', de: 'Pseudohyponatriämie', ar: 'نقص صوديوم الدم الكاذب' } },
				{
					text: {
						en: 'Central diabetes insipidus',
						de: 'Zentraler Diabetes insipidus',
						ar: 'البيلة التفهة المركزية',
					},
				},
			],
			explanation: {
				en: 'Dilute plasma should switch off ADH and produce dilute urine, as it does in polydipsia. Concentrated urine shows that ADH is still acting, here probably from a small cell carcinoma.',
				de: 'Verdünntes Plasma sollte ADH abschalten und den Urin verdünnen, wie bei der Polydipsie. Konzentrierter Urin zeigt, dass ADH weiter wirkt, hier wohl aus einem kleinzelligen Karzinom.',
				ar: 'يُفترض أن توقف البلازما المخففة إفراز ADH فيصبح البول مخففًا كما في العطاش. ويدل البول المركّز على استمرار تأثيره، ومصدره هنا غالبًا سرطان صغير الخلايا.',
			},
		},
	],
}
