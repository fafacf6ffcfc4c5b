import type { Quiz } from '../quiz'

export const pediatricsQuiz: Quiz = {
	id: 'pediatrics',
	specialtyId: 'pediatrics',
	iconCategoryId: 'pediatrics',
	title: {
		en: 'From newborn to teenager',
		de: 'Vom Neugeborenen zum Teenager',
		ar: 'من الولادة إلى المراهقة',
	},
	questions: [
		{
			scenario: {
				en: 'At one minute a newborn has a heart rate of 130, cries strongly, moves actively and sneezes on stimulation. The trunk is pink, and the hands and feet are blue. What is the Apgar score?',
				de: 'Nach einer Minute hat ein Neugeborenes eine Herzfrequenz von 130, schreit kräftig, bewegt sich aktiv und niest bei Stimulation. Der Stamm ist rosig, Hände und Füße sind blau. Wie hoch ist der Apgar-Wert?',
				ar: 'في الدقيقة الأولى نبض الوليد 130، ويبكي بقوة ويتحرك بنشاط ويعطس عند التنبيه. جذعه وردي مع زرقة في اليدين والقدمين. ما مجموع نقاطه على مقياس أبغار؟',
			},
			choices: [
				{ text: { en: '6 points', de: '6 Punkte', ar: '6 نقاط' } },
				{ text: { en: '7 points', de: '7 Punkte', ar: '7 نقاط' } },
				{ text: { en: '8 points', de: '8 Punkte', ar: '8 نقاط' } },
				{ text: { en: '9 points', de: '9 Punkte', ar: '9 نقاط' }, isCorrect: true },
			],
			explanation: {
				en: 'Heart rate, breathing, tone and reflexes score two points each, and colour scores one. Blue hands and feet are normal just after birth.',
				de: 'Herzfrequenz, Atmung, Tonus und Reflexe zählen je zwei Punkte, die Hautfarbe einen. Blaue Hände und Füße sind kurz nach der Geburt normal.',
				ar: 'لكل من النبض والتنفس والتوتر العضلي والمنعكسات نقطتان، وللون نقطة. وزرقة اليدين والقدمين طبيعية بُعيد الولادة.',
			},
			calculatorId: 'apgar',
		},
		{
			scenario: {
				en: 'A two-year-old with a cold wakes at night with a barking cough, hoarseness and stridor when upset. He drinks well and is not drooling. What is most likely?',
				de: 'Ein erkälteter Zweijähriger wacht nachts mit bellendem Husten, Heiserkeit und Stridor bei Aufregung auf. Er trinkt gut und speichelt nicht. Was ist am wahrscheinlichsten?',
				ar: 'طفل عمره سنتان مصاب بزكام استيقظ ليلًا بسعال نباحي وبحة وصرير عند البكاء. يشرب جيدًا ولا يسيل لعابه. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Asthma attack', de: 'Asthmaanfall', ar: 'نوبة ربو' } },
				{ text: { en: 'Bronchiolitis', de: 'Bronchiolitis', ar: 'التهاب القصيبات' } },
				{ text: { en: 'Epiglottitis', de: 'Epiglottitis', ar: 'التهاب لسان المزمار' } },
				{ text: { en: 'Viral croup', de: 'Pseudokrupp', ar: 'الخانوق' }, isCorrect: true },
			],
			explanation: {
				en: 'Barking cough and hoarseness come from swelling at and below the vocal cords. A child with epiglottitis looks very ill, drools and hardly coughs. Bronchiolitis and asthma cause wheeze.',
				de: 'Bellender Husten und Heiserkeit entstehen durch Schwellung an und unter den Stimmlippen. Ein Kind mit Epiglottitis wirkt schwer krank, speichelt und hustet kaum. Bronchiolitis und Asthma machen Giemen.',
				ar: 'ينجم السعال النباحي والبحة عن وذمة عند الحبلين الصوتيين وتحتهما. في التهاب لسان المزمار يبدو الطفل شديد المرض ويسيل لعابه ولا يكاد يسعل. أما التهاب القصيبات والربو فيسببان أزيزًا.',
			},
			calculatorId: 'westley-croup',
		},
		{
			scenario: {
				en: 'A five-week-old boy vomits forcefully after every feed. The vomit is never green, and he is hungry again at once but losing weight. What is most likely?',
				de: 'Ein fünf Wochen alter Junge erbricht nach jeder Mahlzeit im Schwall, nie grün. Er ist sofort wieder hungrig, nimmt aber ab. Was ist am wahrscheinlichsten?',
				ar: 'رضيع عمره خمسة أسابيع يتقيأ قيئًا قذفيًا غير أخضر بعد كل رضعة. يجوع فورًا من جديد، لكن وزنه ينقص. ما التشخيص الأرجح؟',
			},
			choices: [
				{
					text: { en: 'Pyloric stenosis', de: 'Hypertrophe Pylorusstenose', ar: 'تضيق البواب الضخامي' },
					isCorrect: true,
				},
				{
					text: {
						en: 'Malrotation with volvulus',
						de: 'Malrotation mit Volvulus',
						ar: 'سوء دوران مع انفتال',
					},
				},
				{ text: { en: 'Duodenal atresia', de: 'Duodenalatresie', ar: 'رتق الاثني عشر' } },
				{ text: { en: 'Physiological reflux', de: 'Physiologischer Reflux', ar: 'ارتجاع فيزيولوجي' } },
			],
			explanation: {
				en: 'The obstruction lies above the opening of the bile duct, so the vomit has no bile. Green vomit suggests volvulus, atresia shows in the first days, and babies with simple reflux thrive.',
				de: 'Das Hindernis liegt vor der Gallengangsmündung, daher fehlt Galle. Grünes Erbrechen spricht für einen Volvulus, eine Atresie zeigt sich in den ersten Tagen, und Kinder mit einfachem Reflux gedeihen.',
				ar: 'يقع الانسداد قبل مصب القناة الصفراوية فيخلو القيء من الصفراء. يوحي القيء الأخضر بالانفتال، ويظهر الرتق في الأيام الأولى، وينمو الرضيع جيدًا في الارتجاع البسيط.',
			},
		},
		{
			scenario: {
				en: 'A feverish four-year-old is drowsy and has cold hands. Purple spots are spreading on her legs and do not fade under pressure. What must you assume?',
				de: 'Eine fiebernde Vierjährige ist schläfrig und hat kalte Hände. An den Beinen breiten sich violette, nicht wegdrückbare Flecken aus. Wovon müssen Sie ausgehen?',
				ar: 'طفلة محمومة في الرابعة لديها نعاس وبرودة في اليدين، وتنتشر على ساقيها بقع أرجوانية لا تزول بالضغط. ما الذي يجب أن تفترضه؟',
			},
			choices: [
				{ text: { en: 'Scarlet fever', de: 'Scharlach', ar: 'الحمى القرمزية' } },
				{ text: { en: 'IgA vasculitis', de: 'IgA-Vaskulitis', ar: 'فرفرية هينوخ شونلاين' } },
				{
					text: { en: 'Meningococcal sepsis', de: 'Meningokokkensepsis', ar: 'إنتان بالمكورات السحائية' },
					isCorrect: true,
				},
				{ text: { en: 'Immune thrombocytopenia', de: 'Immunthrombozytopenie', ar: 'نقص الصفيحات المناعي' } },
			],
			explanation: {
				en: 'Fever, poor perfusion and spreading purpura mean sepsis until proved otherwise. Children with IgA vasculitis or immune thrombocytopenia also have purpura, but are usually alert and well perfused.',
				de: 'Fieber, schlechte Durchblutung und zunehmende Purpura gelten bis zum Gegenbeweis als Sepsis. Kinder mit IgA-Vaskulitis oder Immunthrombozytopenie haben auch Purpura, sind aber meist wach und kreislaufstabil.',
				ar: 'الحمى وضعف التروية والفرفرية المنتشرة إنتان حتى يثبت العكس. تظهر الفرفرية أيضًا في هينوخ شونلاين ونقص الصفيحات المناعي، لكن الطفل يكون عادة يقظًا جيد التروية.',
			},
		},
		{
			scenario: {
				en: 'A five-year-old has a painful hip, and you wonder about septic arthritis. Which finding is one of the four Kocher criteria?',
				de: 'Ein Fünfjähriger hat Hüftschmerzen, und Sie denken an eine septische Arthritis. Welcher Befund gehört zu den vier Kocher-Kriterien?',
				ar: 'طفل في الخامسة لديه ألم في الورك، وتفكر في التهاب مفصل إنتاني. أي مما يلي من معايير كوخر الأربعة؟',
			},
			choices: [
				{
					text: {
						en: 'A recent respiratory infection',
						de: 'Vorangegangener Atemwegsinfekt',
						ar: 'عدوى تنفسية حديثة',
					},
				},
				{
					text: { en: 'Inability to bear weight', de: 'Belastungsunfähigkeit', ar: 'العجز عن تحميل الوزن' },
					isCorrect: true,
				},
				{
					text: {
						en: 'Limited internal rotation',
						de: 'Eingeschränkte Innenrotation',
						ar: 'تحدد الدوران الداخلي',
					},
				},
				{
					text: {
						en: 'An effusion on ultrasound',
						de: 'Erguss im Ultraschall',
						ar: 'انصباب بالموجات فوق الصوتية',
					},
				},
			],
			explanation: {
				en: 'The criteria are not bearing weight, fever above 38.5 °C, a raised ESR and a raised white cell count. An effusion and limited rotation also occur in transient synovitis.',
				de: 'Die Kriterien sind Belastungsunfähigkeit, Fieber über 38.5 °C, erhöhte BSG und Leukozytose. Erguss und eingeschränkte Rotation gibt es auch bei der Coxitis fugax.',
				ar: 'المعايير هي العجز عن تحميل الوزن، وحمى فوق 38.5 °C، وارتفاع سرعة الترسيب، وارتفاع الكريات البيض. ويحدث الانصباب وتحدد الدوران في التهاب الزليل العابر أيضًا.',
			},
			calculatorId: 'kocher',
		},
		{
			scenario: {
				en: 'A three-year-old has had fever for six days, with red eyes without discharge, cracked lips, a rash and swollen hands. What is most likely?',
				de: 'Ein Dreijähriger fiebert seit sechs Tagen und hat gerötete Augen ohne Sekret, rissige Lippen, ein Exanthem und geschwollene Hände. Was ist am wahrscheinlichsten?',
				ar: 'طفل في الثالثة لديه حمى منذ ستة أيام، مع احمرار العينين دون إفرازات وتشقق الشفتين وطفح وتورم اليدين. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Kawasaki disease', de: 'Kawasaki-Syndrom', ar: 'داء كاواساكي' }, isCorrect: true },
				{ text: { en: 'Scarlet fever', de: 'Scharlach', ar: 'الحمى القرمزية' } },
				{ text: { en: 'Roseola', de: 'Dreitagefieber', ar: 'الطفح الوردي' } },
				{ text: { en: 'Measles', de: 'Masern', ar: 'الحصبة' } },
			],
			explanation: {
				en: 'Fever for at least five days with four of the five main signs defines classic Kawasaki disease. The fifth is a swollen neck node. Recognising it matters because coronary aneurysms can develop.',
				de: 'Fieber über mindestens fünf Tage mit vier der fünf Hauptzeichen definiert das klassische Kawasaki-Syndrom. Das fünfte ist ein vergrößerter Halslymphknoten. Unerkannt drohen Koronaraneurysmen.',
				ar: 'يُعرَّف داء كاواساكي النموذجي بحمى لخمسة أيام على الأقل مع أربع من العلامات الرئيسية الخمس، وخامستها تضخم عقدة رقبية. وتكمن أهمية كشفه في خطر أمهات الدم التاجية.',
			},
		},
		{
			scenario: {
				en: 'You see four children, all born at term, for routine checks. Which observation is a developmental warning sign?',
				de: 'Sie sehen vier reif geborene Kinder zur Vorsorge. Welche Beobachtung ist ein Warnzeichen für die Entwicklung?',
				ar: 'تفحص أربعة أطفال وُلدوا في تمام الحمل فحصًا دوريًا. أي ملاحظة تُعد علامة إنذار في التطور؟',
			},
			choices: [
				{
					text: {
						en: 'Not walking alone at 13 months',
						de: 'Kein freies Laufen mit 13 Monaten',
						ar: 'عدم المشي وحده بعمر 13 شهرًا',
					},
				},
				{
					text: {
						en: 'Wetting the bed at 3 years',
						de: 'Nächtliches Einnässen mit 3 Jahren',
						ar: 'التبول في الفراش بعمر 3 سنوات',
					},
				},
				{
					text: {
						en: 'Fear of strangers at 9 months',
						de: 'Fremdeln mit 9 Monaten',
						ar: 'الخوف من الغرباء بعمر 9 أشهر',
					},
				},
				{
					text: {
						en: 'Losing learnt words at 20 months',
						de: 'Verlust erlernter Wörter mit 20 Monaten',
						ar: 'فقدان كلمات مكتسبة بعمر 20 شهرًا',
					},
					isCorrect: true,
				},
			],
			explanation: {
				en: 'Losing an acquired skill is abnormal at any age. Walking may start as late as 18 months, and the other two observations are normal for their age.',
				de: 'Der Verlust erworbener Fähigkeiten ist in jedem Alter auffällig. Freies Laufen darf bis zum 18. Monat auf sich warten lassen, und die beiden anderen Beobachtungen sind altersgerecht.',
				ar: 'فقدان مهارة مكتسبة غير طبيعي في أي عمر. وقد يتأخر المشي طبيعيًا حتى 18 شهرًا، والملاحظتان الأخريان طبيعيتان في عمريهما.',
			},
		},
		{
			scenario: {
				en: 'A 13-year-old has been thirsty and losing weight for weeks. Today she has abdominal pain and breathes deeply and fast, though her lungs are clear. What explains her breathing?',
				de: 'Eine 13-Jährige hat seit Wochen Durst und nimmt ab. Heute hat sie Bauchschmerzen und atmet tief und schnell, die Lunge ist frei. Was erklärt ihre Atmung?',
				ar: 'فتاة عمرها 13 عامًا تعاني العطش ونقص الوزن منذ أسابيع. لديها اليوم ألم بطني وتنفس عميق سريع مع رئتين سليمتين. ما تفسير تنفسها؟',
			},
			choices: [
				{ text: { en: 'A panic attack', de: 'Eine Panikattacke', ar: 'نوبة هلع' } },
				{ text: { en: 'Early pneumonia', de: 'Beginnende Pneumonie', ar: 'التهاب رئوي مبكر' } },
				{
					text: { en: 'Metabolic acidosis', de: 'Metabolische Azidose', ar: 'حماض استقلابي' },
					isCorrect: true,
				},
				{ text: { en: 'Metabolic alkalosis', de: 'Metabolische Alkalose', ar: 'قلاء استقلابي' } },
			],
			explanation: {
				en: 'Kussmaul breathing removes carbon dioxide to offset an acidosis. With thirst and weight loss it points to diabetic ketoacidosis, in which ketones widen the anion gap.',
				de: 'Mit der Kussmaul-Atmung wird Kohlendioxid abgeatmet, um eine Azidose auszugleichen. Mit Durst und Gewichtsverlust spricht sie für eine diabetische Ketoazidose, bei der Ketone die Anionenlücke vergrößern.',
				ar: 'يطرح تنفس كوسماول ثاني أكسيد الكربون لمعاوضة الحماض. ومع العطش ونقص الوزن يشير إلى الحماض الكيتوني السكري، حيث توسّع الكيتونات الفجوة الأنيونية.',
			},
			calculatorId: 'anion-gap',
		},
	],
}
