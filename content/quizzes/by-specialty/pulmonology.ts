import type { Quiz } from '../quiz'

export const pulmonologyQuiz: Quiz = {
	id: 'pulmonology',
	specialtyId: 'pulmonology',
	iconCategoryId: 'respiratory',
	title: { en: 'Short of breath', de: 'Außer Atem', ar: 'ضيق النفس' },
	questions: [
		{
			scenario: {
				en: 'A tall, slim 22-year-old has sudden right-sided chest pain. That side is hyper-resonant to percussion and its breath sounds are faint. What is most likely?',
				de: 'Ein großer, schlanker 22-Jähriger hat plötzlich rechtsseitige Brustschmerzen. Dort ist der Klopfschall hypersonor und das Atemgeräusch abgeschwächt. Was ist am wahrscheinlichsten?',
				ar: 'شاب طويل نحيل عمره 22 عامًا أصابه ألم مفاجئ في يمين الصدر، مع فرط رنين بالقرع وخفوت أصوات التنفس في ذلك الجانب. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Pneumothorax', de: 'Pneumothorax', ar: 'استرواح الصدر' }, isCorrect: true },
				{ text: { en: 'Lobar pneumonia', de: 'Lobärpneumonie', ar: 'التهاب رئوي فصي' } },
				{ text: { en: 'Pulmonary embolism', de: 'Lungenembolie', ar: 'انصمام رئوي' } },
				{ text: { en: 'Pleural effusion', de: 'Pleuraerguss', ar: 'انصباب جنبي' } },
			],
			explanation: {
				en: 'Air in the pleural space makes percussion louder and breath sounds quieter. Fluid and consolidation sound dull, and the chest is often normal on examination in an embolism.',
				de: 'Luft im Pleuraspalt macht den Klopfschall lauter und das Atemgeräusch leiser. Erguss und Infiltrat dämpfen ihn, und bei einer Embolie ist der Lungenbefund oft unauffällig.',
				ar: 'يزيد الهواء في الجنب رنين القرع ويخفت أصوات التنفس. أما السائل والتكثف فيسببان أصمية، وكثيرًا ما يكون فحص الصدر طبيعيًا في الانصمام.',
			},
		},
		{
			scenario: {
				en: 'A patient has smoked 30 cigarettes a day for 20 years. How many pack-years is that?',
				de: 'Eine Patientin hat 20 Jahre lang täglich 30 Zigaretten geraucht. Wie viele Packungsjahre sind das?',
				ar: 'دخنت مريضة 30 سيجارة يوميًا مدة 20 عامًا. كم يعادل ذلك بوحدة علبة-سنة؟',
			},
			choices: [
				{ text: { en: '20 pack-years', de: '20 Packungsjahre', ar: '20 علبة-سنة' } },
				{ text: { en: '30 pack-years', de: '30 Packungsjahre', ar: '30 علبة-سنة' }, isCorrect: true },
				{ text: { en: '45 pack-years', de: '45 Packungsjahre', ar: '45 علبة-سنة' } },
				{ text: { en: '60 pack-years', de: '60 Packungsjahre', ar: '60 علبة-سنة' } },
			],
			explanation: {
				en: 'A pack counts as 20 cigarettes, so she smoked 1.5 packs a day. Multiplied by 20 years, that gives 30.',
				de: 'Eine Packung zählt als 20 Zigaretten, sie rauchte also 1.5 Packungen am Tag. Multipliziert mit 20 Jahren ergibt das 30.',
				ar: 'تُحسب العلبة 20 سيجارة، أي أنها دخنت 1.5 علبة يوميًا. وبضرب ذلك في 20 عامًا يكون الناتج 30.',
			},
			calculatorId: 'pack-years',
		},
		{
			scenario: {
				en: 'A breathless smoker has an FEV₁/FVC of 0.58 after a bronchodilator, and an FEV₁ of 28% of predicted. What is the GOLD grade of obstruction?',
				de: 'Ein kurzatmiger Raucher hat nach Bronchodilatation eine FEV₁/FVC von 0.58 und eine FEV₁ von 28% des Solls. Welcher GOLD-Grad der Obstruktion liegt vor?',
				ar: 'مدخن يشكو ضيق النفس، نسبة FEV₁/FVC لديه 0.58 بعد موسع القصبات، وقيمة FEV₁ تبلغ 28% من المتوقع. ما درجة الانسداد وفق GOLD؟',
			},
			choices: [
				{ text: { en: 'GOLD 1', de: 'GOLD 1', ar: 'GOLD 1' } },
				{ text: { en: 'GOLD 2', de: 'GOLD 2', ar: 'GOLD 2' } },
				{ text: { en: 'GOLD 3', de: 'GOLD 3', ar: 'GOLD 3' } },
				{ text: { en: 'GOLD 4', de: 'GOLD 4', ar: 'GOLD 4' }, isCorrect: true },
			],
			explanation: {
				en: 'A ratio below 0.70 confirms obstruction, and the FEV₁ grades it. Grade 1 starts at 80% of predicted, grade 2 at 50% and grade 3 at 30%. Anything lower is grade 4.',
				de: 'Ein Quotient unter 0.70 belegt die Obstruktion, die FEV₁ bestimmt den Grad. Grad 1 gilt ab 80% des Solls, Grad 2 ab 50% und Grad 3 ab 30%. Darunter liegt Grad 4.',
				ar: 'تؤكد النسبة دون 0.70 الانسداد، وتحدد FEV₁ درجته. تبدأ الدرجة 1 من 80% من المتوقع، والدرجة 2 من 50%، والدرجة 3 من 30%، وما دون ذلك هو الدرجة 4.',
			},
			calculatorId: 'gold-copd',
		},
		{
			scenario: {
				en: 'In a pleural effusion, the fluid-to-serum ratio is 0.7 for protein and 0.5 for LDH. What do Light’s criteria say?',
				de: 'Bei einem Pleuraerguss beträgt der Quotient aus Punktat und Serum für Eiweiß 0.7 und für LDH 0.5. Was ergeben die Light-Kriterien?',
				ar: 'في انصباب جنبي تبلغ نسبة السائل إلى المصل 0.7 للبروتين و0.5 لإنزيم LDH. ماذا تقول معايير لايت؟',
			},
			choices: [
				{
					text: {
						en: 'Exudate, because of the LDH',
						de: 'Exsudat, wegen der LDH',
						ar: 'نضحة بسبب إنزيم LDH',
					},
				},
				{
					text: {
						en: 'Transudate, because of the LDH',
						de: 'Transsudat, wegen der LDH',
						ar: 'رشحة بسبب إنزيم LDH',
					},
				},
				{
					text: {
						en: 'Transudate, because of the protein',
						de: 'Transsudat, wegen des Eiweißes',
						ar: 'رشحة بسبب البروتين',
					},
				},
				{
					text: {
						en: 'Exudate, because of the protein',
						de: 'Exsudat, wegen des Eiweißes',
						ar: 'نضحة بسبب البروتين',
					},
					isCorrect: true,
				},
			],
			explanation: {
				en: 'One criterion is enough for an exudate. The protein ratio exceeds 0.5, although the LDH ratio stays below its limit of 0.6.',
				de: 'Ein Kriterium genügt für ein Exsudat. Der Eiweißquotient liegt über 0.5, auch wenn der LDH-Quotient unter seiner Grenze von 0.6 bleibt.',
				ar: 'يكفي معيار واحد لتشخيص النضحة. تتجاوز نسبة البروتين 0.5، وإن بقيت نسبة LDH دون حدها البالغ 0.6.',
			},
			calculatorId: 'light-criteria',
		},
		{
			scenario: {
				en: 'A drowsy patient is breathing slowly. His arterial pH is 7.23, PaCO₂ 64 mmHg (8.5 kPa) and bicarbonate 26 mmol/L. What is the disorder?',
				de: 'Ein schläfriger Patient atmet langsam. Arteriell betragen der pH 7.23, das PaCO₂ 64 mmHg (8.5 kPa) und das Bikarbonat 26 mmol/L. Welche Störung liegt vor?',
				ar: 'مريض لديه نعاس وبطء في التنفس. قيمة pH الشرياني 7.23، وقيمة PaCO₂ تبلغ 64 mmHg (8.5 kPa)، والبيكربونات 26 mmol/L. ما الاضطراب؟',
			},
			choices: [
				{
					text: {
						en: 'Acute respiratory alkalosis',
						de: 'Akute respiratorische Alkalose',
						ar: 'قلاء تنفسي حاد',
					},
				},
				{
					text: {
						en: 'Chronic respiratory acidosis',
						de: 'Chronische respiratorische Azidose',
						ar: 'حماض تنفسي مزمن',
					},
				},
				{
					text: {
						en: 'Acute respiratory acidosis',
						de: 'Akute respiratorische Azidose',
						ar: 'حماض تنفسي حاد',
					},
					isCorrect: true,
				},
				{
					text: { en: 'Acute metabolic acidosis', de: 'Akute metabolische Azidose', ar: 'حماض استقلابي حاد' },
				},
			],
			explanation: {
				en: 'Acutely, bicarbonate rises by about 1 mmol/L for each 10 mmHg rise in PaCO₂, as here. After days of renal compensation it would be about 34 to 36 mmol/L.',
				de: 'Akut steigt das Bikarbonat um etwa 1 mmol/L je 10 mmHg PaCO₂-Anstieg, so wie hier. Nach Tagen renaler Kompensation läge es bei etwa 34 bis 36 mmol/L.',
				ar: 'في الحالة الحادة ترتفع البيكربونات نحو 1 mmol/L لكل ارتفاع قدره 10 mmHg في PaCO₂، كما هنا. وبعد أيام من المعاوضة الكلوية تبلغ نحو 34 إلى 36 mmol/L.',
			},
			calculatorId: 'blood-gas',
		},
		{
			scenario: {
				en: 'Pulmonary embolism is clinically unlikely in a 78-year-old. Her D-dimer is 640 µg/L FEU. Which age-adjusted threshold applies?',
				de: 'Bei einer 78-Jährigen ist eine Lungenembolie klinisch unwahrscheinlich. Ihr D-Dimer beträgt 640 µg/L FEU. Welcher altersadjustierte Grenzwert gilt?',
				ar: 'الانصمام الرئوي غير مرجح سريريًا لدى امرأة عمرها 78 عامًا، وقيمة دي دايمر لديها 640 µg/L بوحدات FEU. ما العتبة المعدلة حسب العمر؟',
			},
			choices: [
				{ text: { en: '390 µg/L', de: '390 µg/L', ar: '390 µg/L' } },
				{ text: { en: '500 µg/L', de: '500 µg/L', ar: '500 µg/L' } },
				{ text: { en: '578 µg/L', de: '578 µg/L', ar: '578 µg/L' } },
				{ text: { en: '780 µg/L', de: '780 µg/L', ar: '780 µg/L' }, isCorrect: true },
			],
			explanation: {
				en: 'Above the age of 50 the threshold is the age multiplied by 10, so her result is negative. The rule does not apply when the clinical probability is high.',
				de: 'Bei über 50-Jährigen ist der Grenzwert das Alter mal 10, ihr Ergebnis ist also negativ. Bei hoher klinischer Wahrscheinlichkeit gilt die Regel nicht.',
				ar: 'بعد سن 50 تساوي العتبة العمر مضروبًا في 10، فنتيجتها سلبية. ولا تنطبق القاعدة إذا كان الاحتمال السريري مرتفعًا.',
			},
			calculatorId: 'age-adjusted-d-dimer',
		},
		{
			scenario: {
				en: 'A young woman has been struggling with a severe asthma attack for an hour. Which finding is the most alarming?',
				de: 'Eine junge Frau kämpft seit einer Stunde mit einem schweren Asthmaanfall. Welcher Befund ist am bedrohlichsten?',
				ar: 'تعاني شابة نوبة ربو شديدة منذ ساعة. أي موجودة هي الأخطر؟',
			},
			choices: [
				{
					text: {
						en: 'A slightly low PaCO₂',
						de: 'Ein leicht erniedrigtes PaCO₂',
						ar: 'انخفاض طفيف في PaCO₂',
					},
				},
				{
					text: {
						en: 'A loud expiratory wheeze',
						de: 'Lautes exspiratorisches Giemen',
						ar: 'أزيز زفيري مرتفع',
					},
				},
				{
					text: {
						en: 'A chest that has become quiet',
						de: 'Ein kaum noch hörbares Atemgeräusch',
						ar: 'خفوت أصوات الصدر حتى الصمت',
					},
					isCorrect: true,
				},
				{
					text: {
						en: 'A pulse of 108 per minute',
						de: 'Ein Puls von 108 pro Minute',
						ar: 'نبض 108 في الدقيقة',
					},
				},
			],
			explanation: {
				en: 'Wheeze needs airflow, so a silent chest means that hardly any air is moving. A low PaCO₂ is expected in an attack, whereas a normal or rising one signals exhaustion.',
				de: 'Giemen braucht Luftstrom, eine stille Lunge bedeutet also, dass kaum noch Luft bewegt wird. Ein niedriges PaCO₂ ist im Anfall zu erwarten, ein normales oder steigendes zeigt Erschöpfung an.',
				ar: 'يحتاج الأزيز إلى جريان الهواء، فالصدر الصامت يعني أن الهواء لا يكاد يتحرك. وانخفاض PaCO₂ متوقع في النوبة، أما عودته إلى الطبيعي أو ارتفاعه فينذر بالإنهاك.',
			},
		},
		{
			scenario: {
				en: 'A 70-year-old has had a dry cough and worsening breathlessness for a year. He has clubbing, fine basal crackles and small lung volumes without obstruction. What is most likely?',
				de: 'Ein 70-Jähriger hat seit einem Jahr trockenen Husten und zunehmende Luftnot. Sie finden Trommelschlägelfinger, basales Knisterrasseln und kleine Lungenvolumina ohne Obstruktion. Was ist am wahrscheinlichsten?',
				ar: 'رجل عمره 70 عامًا لديه سعال جاف وضيق نفس متزايد منذ سنة، مع تعجر الأصابع وكراكر ناعمة قاعدية ونقص حجوم الرئة دون انسداد. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Pulmonary fibrosis', de: 'Lungenfibrose', ar: 'التليف الرئوي' }, isCorrect: true },
				{ text: { en: 'Emphysema', de: 'Lungenemphysem', ar: 'النفاخ الرئوي' } },
				{ text: { en: 'Bronchiectasis', de: 'Bronchiektasen', ar: 'توسع القصبات' } },
				{ text: { en: 'Left heart failure', de: 'Linksherzinsuffizienz', ar: 'قصور القلب الأيسر' } },
			],
			explanation: {
				en: 'Fine crackles, clubbing and restriction point to fibrosis. Heart failure does not cause clubbing, emphysema causes obstruction, and bronchiectasis usually produces much sputum.',
				de: 'Knisterrasseln, Trommelschlägelfinger und Restriktion sprechen für eine Fibrose. Eine Herzinsuffizienz verursacht keine Trommelschlägelfinger, ein Emphysem führt zur Obstruktion, und Bronchiektasen gehen meist mit viel Auswurf einher.',
				ar: 'تشير الكراكر الناعمة والتعجر والنمط التقييدي إلى التليف. لا يسبب قصور القلب تعجرًا، والنفاخ مرض انسدادي، ويرافق توسعَ القصبات عادة قشع غزير.',
			},
		},
	],
}
