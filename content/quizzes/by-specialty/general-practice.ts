import type { Quiz } from '../quiz'

export const generalPracticeQuiz: Quiz = {
	id: 'general-practice',
	specialtyId: 'general-practice',
	iconCategoryId: 'infection',
	title: {
		en: 'A morning in the surgery',
		de: 'Ein Vormittag in der Hausarztpraxis',
		ar: 'صباح في عيادة طب الأسرة',
	},
	questions: [
		{
			scenario: {
				en: 'A 24-year-old has a sore throat, a temperature of 38.6 °C, tonsillar exudate and tender anterior neck nodes. She has no cough. What is her McIsaac score?',
				de: 'Eine 24-Jährige hat Halsschmerzen, 38.6 °C Fieber, Tonsillenbeläge und druckschmerzhafte vordere Halslymphknoten. Sie hustet nicht. Wie hoch ist ihr McIsaac-Score?',
				ar: 'شابة عمرها 24 عامًا لديها ألم في الحلق وحرارة 38.6 °C ونضحة على اللوزتين وعقد رقبية أمامية مؤلمة، دون سعال. ما مجموع نقاطها على مقياس ماك آيزاك؟',
			},
			choices: [
				{ text: { en: '2 points', de: '2 Punkte', ar: 'المجموع 2' } },
				{ text: { en: '3 points', de: '3 Punkte', ar: 'المجموع 3' } },
				{ text: { en: '4 points', de: '4 Punkte', ar: 'المجموع 4' }, isCorrect: true },
				{ text: { en: '5 points', de: '5 Punkte', ar: 'المجموع 5' } },
			],
			explanation: {
				en: 'Fever, exudate, tender nodes and the absence of cough score one point each. An age of 15 to 44 adds nothing. Even at 4 points, only about half of patients have streptococci.',
				de: 'Fieber, Beläge, schmerzhafte Lymphknoten und fehlender Husten zählen je einen Punkt, das Alter von 15 bis 44 keinen. Selbst bei 4 Punkten hat nur etwa die Hälfte Streptokokken.',
				ar: 'تُحتسب نقطة لكل من الحمى والنضحة والعقد المؤلمة وغياب السعال، ولا يضيف العمر من 15 إلى 44 شيئًا. وحتى عند 4 نقاط لا توجد العقديات إلا لدى نحو نصف المرضى.',
			},
			calculatorId: 'centor-mcisaac',
		},
		{
			scenario: {
				en: 'A 45-year-old has had low back pain since lifting a box. Which further complaint signals an emergency?',
				de: 'Ein 45-Jähriger hat Kreuzschmerzen, seit er eine Kiste gehoben hat. Welche weitere Angabe weist auf einen Notfall hin?',
				ar: 'رجل عمره 45 عامًا يشكو ألمًا أسفل الظهر منذ أن رفع صندوقًا. أي شكوى إضافية تدل على حالة طارئة؟',
			},
			choices: [
				{ text: { en: 'Stiffness after sitting', de: 'Steifigkeit nach dem Sitzen', ar: 'تيبس بعد الجلوس' } },
				{
					text: {
						en: 'Numbness around the perineum',
						de: 'Taubheit im Dammbereich',
						ar: 'خدر في منطقة العجان',
					},
					isCorrect: true,
				},
				{
					text: {
						en: 'Spasm of the back muscles',
						de: 'Verspannte Rückenmuskeln',
						ar: 'تشنج في عضلات الظهر',
					},
				},
				{
					text: {
						en: 'Pain that spreads to one buttock',
						de: 'Ausstrahlung in eine Gesäßhälfte',
						ar: 'ألم يمتد إلى إحدى الأليتين',
					},
				},
			],
			explanation: {
				en: 'Saddle numbness, urinary retention and weakness of both legs point to cauda equina syndrome. The other complaints are common in non-specific back pain.',
				de: 'Reithosenanästhesie, Harnverhalt und eine Schwäche beider Beine sprechen für ein Kaudasyndrom. Die anderen Beschwerden sind bei unspezifischem Kreuzschmerz häufig.',
				ar: 'يشير الخدر السرجي واحتباس البول وضعف الساقين إلى متلازمة ذيل الفرس. أما الشكاوى الأخرى فشائعة في ألم الظهر غير النوعي.',
			},
		},
		{
			scenario: {
				en: 'On a home visit, a 58-year-old with pneumonia is fully orientated. Temperature is 39.2 °C, pulse 108, respiratory rate 24 and blood pressure 105/58 mmHg. Which finding scores in CRB-65?',
				de: 'Beim Hausbesuch ist ein 58-Jähriger mit Pneumonie voll orientiert: Temperatur 39.2 °C, Puls 108, Atemfrequenz 24, Blutdruck 105/58 mmHg. Welcher Befund zählt im CRB-65?',
				ar: 'في زيارة منزلية تجد مريض التهاب رئوي عمره 58 عامًا سليم الإدراك. حرارته 39.2 °C ونبضه 108 وتنفسه 24 وضغطه 105/58 mmHg. أي موجودة تُحتسب في CRB-65؟',
			},
			choices: [
				{
					text: { en: 'The diastolic pressure', de: 'Der diastolische Druck', ar: 'الضغط الانبساطي' },
					isCorrect: true,
				},
				{ text: { en: 'The heart rate', de: 'Die Herzfrequenz', ar: 'معدل ضربات القلب' } },
				{ text: { en: 'The respiratory rate', de: 'Die Atemfrequenz', ar: 'معدل التنفس' } },
				{ text: { en: 'The temperature', de: 'Die Temperatur', ar: 'درجة حرارة الجسم' } },
			],
			explanation: {
				en: 'The pressure point is given for systolic below 90 or diastolic of 60 or less. The respiratory rate scores from 30. Pulse and temperature are not items.',
				de: 'Den Blutdruckpunkt gibt es bei systolisch unter 90 oder diastolisch höchstens 60. Die Atemfrequenz zählt ab 30. Puls und Temperatur gehören nicht zum Score.',
				ar: 'تُمنح نقطة الضغط إذا كان الانقباضي أقل من 90 أو الانبساطي 60 فأقل. ويُحتسب معدل التنفس ابتداءً من 30. أما النبض والحرارة فليسا من البنود.',
			},
			calculatorId: 'crb-65',
		},
		{
			scenario: {
				en: 'A woman who takes no medicines repeatedly measures about 155/95 mmHg in your surgery. Her 24-hour average is 120/74 mmHg. What is this called?',
				de: 'Eine Frau ohne Medikamente hat in Ihrer Praxis wiederholt Werte um 155/95 mmHg. Ihr 24-Stunden-Mittel beträgt 120/74 mmHg. Wie heißt dieser Befund?',
				ar: 'امرأة لا تتناول أدوية يبلغ ضغطها في عيادتك مرارًا نحو 155/95 mmHg، ومتوسطه خلال 24 ساعة 120/74 mmHg. ماذا تسمى هذه الحالة؟',
			},
			choices: [
				{ text: { en: 'Resistant hypertension', de: 'Resistente Hypertonie', ar: 'ارتفاع الضغط المقاوم' } },
				{ text: { en: 'Masked hypertension', de: 'Maskierte Hypertonie', ar: 'ارتفاع الضغط المقنّع' } },
				{ text: { en: 'Sustained hypertension', de: 'Manifeste Hypertonie', ar: 'ارتفاع الضغط المستمر' } },
				{
					text: { en: 'White-coat hypertension', de: 'Weißkittelhypertonie', ar: 'ارتفاع ضغط المعطف الأبيض' },
					isCorrect: true,
				},
			],
			explanation: {
				en: 'The pressure is raised only in the surgery. Masked hypertension is the reverse: normal in the surgery and raised in daily life.',
				de: 'Der Druck ist nur in der Praxis erhöht. Bei der maskierten Hypertonie ist es umgekehrt: in der Praxis normal, im Alltag erhöht.',
				ar: 'الضغط مرتفع في العيادة فقط. أما الارتفاع المقنّع فعكس ذلك: طبيعي في العيادة ومرتفع في الحياة اليومية.',
			},
		},
		{
			scenario: {
				en: 'A 62-year-old feels the room spin for 20 seconds whenever she turns over in bed. Her hearing is normal and she is well in between. What is most likely?',
				de: 'Bei einer 62-Jährigen dreht sich für 20 Sekunden alles, sobald sie sich im Bett umdreht. Sie hört normal und ist dazwischen beschwerdefrei. Was ist am wahrscheinlichsten?',
				ar: 'امرأة عمرها 62 عامًا تشعر بدوران الغرفة 20 ثانية كلما تقلبت في فراشها. سمعها طبيعي ولا أعراض بين النوبات. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Ménière’s disease', de: 'Morbus Menière', ar: 'داء منيير' } },
				{ text: { en: 'Vestibular neuritis', de: 'Neuritis vestibularis', ar: 'التهاب العصب الدهليزي' } },
				{
					text: { en: 'Orthostatic hypotension', de: 'Orthostatische Hypotonie', ar: 'هبوط الضغط الانتصابي' },
				},
				{
					text: {
						en: 'Benign positional vertigo',
						de: 'Gutartiger Lagerungsschwindel',
						ar: 'دوار الوضعة الحميد',
					},
					isCorrect: true,
				},
			],
			explanation: {
				en: 'Brief attacks triggered by head position come from displaced otoconia. Neuritis lasts days, and Ménière’s attacks last at least 20 minutes and affect hearing.',
				de: 'Kurze, durch die Kopflage ausgelöste Attacken entstehen durch verlagerte Otokonien. Eine Neuritis dauert Tage, eine Menière-Attacke mindestens 20 Minuten und betrifft das Gehör.',
				ar: 'تنجم النوبات القصيرة المرتبطة بوضع الرأس عن انزياح البلورات الأذنية. أما التهاب العصب فيدوم أيامًا، ونوبة منيير تدوم 20 دقيقة على الأقل وتؤثر في السمع.',
			},
		},
		{
			scenario: {
				en: 'A tired 34-year-old has a mild anaemia with small red cells. Ferritin and transferrin saturation are both low. What explains this best?',
				de: 'Eine müde 34-Jährige hat eine leichte mikrozytäre Anämie. Ferritin und Transferrinsättigung sind erniedrigt. Was erklärt das am besten?',
				ar: 'امرأة عمرها 34 عامًا تشكو التعب ولديها فقر دم خفيف صغير الكريات، مع انخفاض الفيريتين وتشبع الترانسفيرين. ما أفضل تفسير؟',
			},
			choices: [
				{ text: { en: 'Iron deficiency', de: 'Eisenmangel', ar: 'نقص الحديد' }, isCorrect: true },
				{ text: { en: 'Chronic inflammation', de: 'Chronische Entzündung', ar: 'التهاب مزمن' } },
				{ text: { en: 'Thalassaemia trait', de: 'Thalassaemia minor', ar: 'سمة الثلاسيميا' } },
				{ text: { en: 'Folate deficiency', de: 'Folsäuremangel', ar: 'نقص الفولات' } },
			],
			explanation: {
				en: 'A low ferritin means empty iron stores, and the next question is why. Ferritin is normal or high in thalassaemia trait and inflammation. Folate deficiency makes red cells large.',
				de: 'Ein niedriges Ferritin bedeutet leere Eisenspeicher, und die nächste Frage ist die nach der Ursache. Bei Thalassämie und Entzündung ist es normal oder hoch. Folsäuremangel macht die Zellen groß.',
				ar: 'انخفاض الفيريتين يعني نفاد مخزون الحديد، والسؤال التالي هو عن السبب. ويكون طبيعيًا أو مرتفعًا في الثلاسيميا والالتهاب، أما نقص الفولات فيكبّر الكريات.',
			},
			calculatorId: 'transferrin-saturation',
		},
		{
			scenario: {
				en: 'You assess a swollen calf with the Wells score for deep vein thrombosis. Which finding subtracts points?',
				de: 'Sie beurteilen eine geschwollene Wade mit dem Wells-Score für die tiefe Venenthrombose. Welcher Befund führt zum Punktabzug?',
				ar: 'تقيّم ربلة متورمة بمقياس ويلز لخثار الأوردة العميقة. أي مما يلي يُنقص النقاط؟',
			},
			choices: [
				{
					text: {
						en: 'No pain on dorsiflexion of the foot',
						de: 'Kein Schmerz bei Dorsalflexion des Fußes',
						ar: 'غياب الألم عند ثني القدم للأعلى',
					},
				},
				{
					text: {
						en: 'An equally likely other diagnosis',
						de: 'Ebenso wahrscheinliche andere Diagnose',
						ar: 'تشخيص بديل بالاحتمال نفسه',
					},
					isCorrect: true,
				},
				{
					text: {
						en: 'No thrombosis in the family',
						de: 'Keine Thrombosen in der Familie',
						ar: 'غياب الخثار في العائلة',
					},
				},
				{
					text: {
						en: 'Palpable pulses in both feet',
						de: 'Beidseits tastbare Fußpulse',
						ar: 'نبض مجسوس في القدمين',
					},
				},
			],
			explanation: {
				en: 'An alternative diagnosis that is at least as likely, such as a ruptured Baker’s cyst, subtracts two points. It is the only negative item. The other findings are not in the score.',
				de: 'Eine mindestens ebenso wahrscheinliche andere Diagnose, etwa eine rupturierte Baker-Zyste, zieht zwei Punkte ab. Sie ist das einzige negative Kriterium. Die übrigen Befunde gehören nicht zum Score.',
				ar: 'يُنقص التشخيص البديل المساوي في الاحتمال أو الأرجح، كتمزق كيسة بيكر، نقطتين، وهو البند السالب الوحيد. أما الموجودات الأخرى فليست من المقياس.',
			},
			calculatorId: 'wells-dvt',
		},
		{
			scenario: {
				en: 'A 74-year-old has a new temporal headache, aching shoulders and jaw pain that builds up as she chews. Which diagnosis must you think of first?',
				de: 'Eine 74-Jährige hat neue Schläfenkopfschmerzen, schmerzende Schultern und beim Kauen zunehmende Kieferschmerzen. Woran müssen Sie zuerst denken?',
				ar: 'امرأة عمرها 74 عامًا لديها صداع صدغي حديث وألم في الكتفين وألم في الفك يتزايد مع المضغ. في أي تشخيص يجب أن تفكر أولًا؟',
			},
			choices: [
				{
					text: {
						en: 'Giant cell arteritis',
						de: 'Riesenzellarteriitis',
						ar: 'التهاب الشريان ذو الخلايا العملاقة',
					},
					isCorrect: true,
				},
				{ text: { en: 'Trigeminal neuralgia', de: 'Trigeminusneuralgie', ar: 'ألم العصب ثلاثي التوائم' } },
				{ text: { en: 'Tension headache', de: 'Spannungskopfschmerz', ar: 'صداع التوتر' } },
				{
					text: {
						en: 'Jaw joint osteoarthritis',
						de: 'Arthrose des Kiefergelenks',
						ar: 'خشونة المفصل الصدغي الفكي',
					},
				},
			],
			explanation: {
				en: 'New headache after 50 with jaw claudication and polymyalgia is typical of giant cell arteritis. It is an emergency because sight can be lost for good.',
				de: 'Neuer Kopfschmerz nach dem 50. Lebensjahr mit Kauschmerz und Polymyalgie ist typisch für die Riesenzellarteriitis. Sie ist ein Notfall, weil bleibende Erblindung droht.',
				ar: 'الصداع الحديث بعد سن 50 مع عرج الفك وألم العضلات الروماتيزمي نموذجي لهذا الالتهاب الشرياني. وهو حالة طارئة لأن البصر قد يُفقد نهائيًا.',
			},
		},
	],
}
