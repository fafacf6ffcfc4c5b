import type { Quiz } from '../quiz'

export const anesthesiologyQuiz: Quiz = {
	id: 'anesthesiology',
	specialtyId: 'anesthesiology',
	iconCategoryId: 'critical-care',
	title: {
		en: 'From assessment to recovery',
		de: 'Von der Prämedikation zum Aufwachraum',
		ar: 'من التقييم إلى الإفاقة',
	},
	questions: [
		{
			scenario: {
				en: 'A slim, active 52-year-old is booked for a hernia repair. His only illness is well-controlled hypertension. What is his ASA physical status?',
				de: 'Ein schlanker, aktiver 52-Jähriger kommt zur geplanten Hernienoperation. Er hat nur eine gut eingestellte Hypertonie. Welche ASA-Klasse hat er?',
				ar: 'رجل نشيط سليم الوزن عمره 52 عامًا سيخضع لإصلاح فتق. مرضه الوحيد ارتفاع ضغط مضبوط جيدًا. ما فئته في تصنيف ASA؟',
			},
			choices: [
				{ text: { en: 'ASA I', de: 'ASA I', ar: 'ASA I' } },
				{ text: { en: 'ASA II', de: 'ASA II', ar: 'ASA II' }, isCorrect: true },
				{ text: { en: 'ASA III', de: 'ASA III', ar: 'ASA III' } },
				{ text: { en: 'ASA IV', de: 'ASA IV', ar: 'ASA IV' } },
			],
			explanation: {
				en: 'A mild systemic disease without substantial functional limitation is class II, even when it is well controlled. Class I is a healthy patient, and class III has severe systemic disease.',
				de: 'Eine leichte Allgemeinerkrankung ohne wesentliche Einschränkung ist Klasse II, auch wenn sie gut eingestellt ist. Klasse I steht für Gesunde, Klasse III für eine schwere Allgemeinerkrankung.',
				ar: 'المرض الجهازي الخفيف دون تحدد وظيفي مهم يقع في الفئة II وإن كان مضبوطًا. الفئة I للأصحاء، والفئة III للمرض الجهازي الشديد.',
			},
			calculatorId: 'asa-physical-status',
		},
		{
			scenario: {
				en: 'A seated patient opens her mouth wide and puts out her tongue. You can see only the hard palate. Which Mallampati class is this?',
				de: 'Eine sitzende Patientin öffnet den Mund weit und streckt die Zunge heraus. Sie sehen nur den harten Gaumen. Welche Mallampati-Klasse ist das?',
				ar: 'تفتح مريضة جالسة فمها كاملًا وتخرج لسانها، فلا ترى سوى الحنك الصلب. ما فئتها في تصنيف مالامباتي؟',
			},
			choices: [
				{ text: { en: 'Class I', de: 'Klasse I', ar: 'الفئة I' } },
				{ text: { en: 'Class II', de: 'Klasse II', ar: 'الفئة II' } },
				{ text: { en: 'Class III', de: 'Klasse III', ar: 'الفئة III' } },
				{ text: { en: 'Class IV', de: 'Klasse IV', ar: 'الفئة IV' }, isCorrect: true },
			],
			explanation: {
				en: 'In class IV the tongue hides the whole soft palate, which is still visible in class III. A difficult airway is more likely, though no single test predicts it reliably.',
				de: 'In Klasse IV verdeckt die Zunge den ganzen weichen Gaumen, der in Klasse III noch sichtbar ist. Ein schwieriger Atemweg ist wahrscheinlicher, doch kein Einzeltest sagt ihn sicher voraus.',
				ar: 'في الفئة IV يحجب اللسان الحنك الرخو كله، بينما يبقى مرئيًا في الفئة III. ويزيد ذلك احتمال صعوبة مجرى الهواء، وإن كان لا يتنبأ بها اختبار واحد بدقة.',
			},
			calculatorId: 'mallampati',
		},
		{
			scenario: {
				en: 'You have just intubated a patient. Which observation shows most reliably that the tube is not in the oesophagus?',
				de: 'Sie haben gerade intubiert. Welche Beobachtung zeigt am zuverlässigsten, dass der Tubus nicht im Ösophagus liegt?',
				ar: 'أتممت للتو تنبيب مريض. أي ملاحظة هي الأوثق في إثبات أن الأنبوب ليس في المريء؟',
			},
			choices: [
				{
					text: {
						en: 'Misting inside the tube',
						de: 'Ein beschlagener Tubus',
						ar: 'تكاثف البخار داخل الأنبوب',
					},
				},
				{
					text: {
						en: 'A sustained capnography trace',
						de: 'Eine anhaltende Kapnografiekurve',
						ar: 'موجة مستمرة لثاني أكسيد الكربون',
					},
					isCorrect: true,
				},
				{
					text: {
						en: 'Visible movement of the chest wall',
						de: 'Sichtbare Thoraxbewegungen',
						ar: 'حركة مرئية في جدار الصدر',
					},
				},
				{
					text: {
						en: 'A normal oxygen saturation',
						de: 'Eine normale Sauerstoffsättigung',
						ar: 'تشبع طبيعي بالأكسجين',
					},
				},
			],
			explanation: {
				en: 'Only the lungs return carbon dioxide breath after breath. Misting and chest movement can mislead, and after preoxygenation the saturation may stay normal for minutes.',
				de: 'Nur die Lunge liefert Atemzug für Atemzug Kohlendioxid. Beschlagen und Thoraxbewegung können täuschen, und nach Präoxygenierung bleibt die Sättigung mitunter minutenlang normal.',
				ar: 'الرئتان وحدهما تطرحان ثاني أكسيد الكربون مع كل نفس. وقد يخدع التكاثف وحركة الصدر، وقد يبقى التشبع طبيعيًا دقائق بعد الأكسجة المسبقة.',
			},
		},
		{
			scenario: {
				en: 'After a patient is repositioned, the tube sits 4 cm deeper. Airway pressure rises, saturation falls and the left chest is silent. Blood pressure is stable. What is most likely?',
				de: 'Nach dem Umlagern liegt der Tubus 4 cm tiefer. Der Beatmungsdruck steigt, die Sättigung fällt, links fehlt das Atemgeräusch. Der Blutdruck ist stabil. Was ist am wahrscheinlichsten?',
				ar: 'بعد تغيير وضعية المريض صار الأنبوب أعمق بمقدار 4 cm. ارتفع ضغط مجرى الهواء وانخفض التشبع وغابت أصوات التنفس يسارًا، وضغط الدم مستقر. ما السبب الأرجح؟',
			},
			choices: [
				{ text: { en: 'A leak around the cuff', de: 'Ein undichter Cuff', ar: 'تسرب حول بالون الأنبوب' } },
				{ text: { en: 'Severe bronchospasm', de: 'Schwerer Bronchospasmus', ar: 'تشنج قصبي شديد' } },
				{ text: { en: 'Tension pneumothorax', de: 'Spannungspneumothorax', ar: 'استرواح صدر ضاغط' } },
				{
					text: { en: 'Bronchial intubation', de: 'Einseitige Intubation', ar: 'تنبيب قصبي' },
					isCorrect: true,
				},
			],
			explanation: {
				en: 'A tube that slips deeper usually enters the steeper right main bronchus. Bronchospasm affects both sides, and a tension pneumothorax under ventilation soon lowers the blood pressure.',
				de: 'Ein zu tiefer Tubus gerät meist in den steileren rechten Hauptbronchus. Ein Bronchospasmus betrifft beide Seiten, und ein Spannungspneumothorax senkt unter Beatmung rasch den Blutdruck.',
				ar: 'يدخل الأنبوب المنزلق عادة القصبة الرئيسية اليمنى لأنها أكثر استقامة. يصيب التشنج القصبي الجانبين، ويخفض الاسترواح الضاغط ضغط الدم سريعًا أثناء التهوية الآلية.',
			},
		},
		{
			scenario: {
				en: 'A woman who smokes gets travel-sick and is expected to need opioids after surgery. Which of these does not add a point to her Apfel score?',
				de: 'Eine Raucherin mit Reisekrankheit wird nach der Operation voraussichtlich Opioide brauchen. Was davon gibt keinen Punkt im Apfel-Score?',
				ar: 'امرأة مدخنة تصاب بدوار الحركة، ويُتوقع أن تحتاج إلى أفيونيات بعد الجراحة. أي مما يلي لا يضيف نقطة إلى مقياس أبفل؟',
			},
			choices: [
				{ text: { en: 'Her travel sickness', de: 'Die Reisekrankheit', ar: 'إصابتها بدوار الحركة' } },
				{ text: { en: 'Her female sex', de: 'Das weibliche Geschlecht', ar: 'كونها أنثى' } },
				{ text: { en: 'Her smoking habit', de: 'Das Rauchen', ar: 'كونها مدخنة' }, isCorrect: true },
				{ text: { en: 'The expected opioids', de: 'Die erwarteten Opioide', ar: 'الأفيونيات المتوقعة' } },
			],
			explanation: {
				en: 'It is being a non-smoker that scores. Her other three factors give 3 points, which corresponds to a risk of postoperative nausea and vomiting of about 61%.',
				de: 'Den Punkt gibt es für das Nichtrauchen. Ihre drei anderen Faktoren ergeben 3 Punkte, entsprechend einem Risiko von etwa 61% für postoperative Übelkeit und Erbrechen.',
				ar: 'النقطة تُحتسب لعدم التدخين. وتعطي عواملها الثلاثة الأخرى 3 نقاط، أي خطرًا يقارب 61% للغثيان والقيء بعد الجراحة.',
			},
			calculatorId: 'apfel',
		},
		{
			scenario: {
				en: 'During a volatile anaesthetic, a young man’s end-tidal CO₂ keeps rising despite more ventilation. He is tachycardic and his muscles are rigid. What do you suspect?',
				de: 'Während einer Inhalationsnarkose steigt bei einem jungen Mann das endtidale CO₂ trotz gesteigerter Beatmung. Er ist tachykard, die Muskulatur rigide. Was vermuten Sie?',
				ar: 'أثناء تخدير استنشاقي يواصل ثاني أكسيد الكربون الزفيري ارتفاعه لدى شاب رغم زيادة التهوية، مع تسرع القلب وتصلب العضلات. بماذا تشتبه؟',
			},
			choices: [
				{
					text: {
						en: 'Exhausted CO₂ absorber',
						de: 'Erschöpfter Atemkalk',
						ar: 'نفاد ماص ثاني أكسيد الكربون',
					},
				},
				{ text: { en: 'Too light an anaesthetic', de: 'Zu flache Narkose', ar: 'تخدير سطحي' } },
				{
					text: { en: 'Malignant hyperthermia', de: 'Maligne Hyperthermie', ar: 'فرط الحرارة الخبيث' },
					isCorrect: true,
				},
				{ text: { en: 'Thyrotoxic crisis', de: 'Thyreotoxische Krise', ar: 'عاصفة درقية' } },
			],
			explanation: {
				en: 'Uncontrolled calcium release in muscle causes rigidity and a surge in CO₂ production. Fever may come later. The alternatives do not explain rigidity and rising CO₂ together.',
				de: 'Eine unkontrollierte Kalziumfreisetzung im Muskel führt zu Rigor und stark erhöhter CO₂-Produktion. Fieber kann erst später folgen. Die Alternativen erklären nicht Rigor und CO₂-Anstieg zugleich.',
				ar: 'يسبب تحرر الكالسيوم غير المنضبط في العضلات تصلبًا وزيادة كبيرة في إنتاج ثاني أكسيد الكربون، وقد تتأخر الحمى. ولا تفسر البدائل اجتماع العلامتين.',
			},
		},
		{
			scenario: {
				en: 'After induction, the blood pressure is 90/45 mmHg. What is the estimated mean arterial pressure?',
				de: 'Nach der Einleitung beträgt der Blutdruck 90/45 mmHg. Wie hoch ist der geschätzte arterielle Mitteldruck?',
				ar: 'بعد بدء التخدير بلغ ضغط الدم 90/45 mmHg. كم يُقدَّر متوسط الضغط الشرياني؟',
			},
			choices: [
				{ text: { en: '60 mmHg', de: '60 mmHg', ar: '60 mmHg' }, isCorrect: true },
				{ text: { en: '68 mmHg', de: '68 mmHg', ar: '68 mmHg' } },
				{ text: { en: '75 mmHg', de: '75 mmHg', ar: '75 mmHg' } },
				{ text: { en: '80 mmHg', de: '80 mmHg', ar: '80 mmHg' } },
			],
			explanation: {
				en: 'Diastole lasts about twice as long as systole, so the diastolic pressure counts twice. The sum of 90, 45 and 45 is 180, and a third of that is 60.',
				de: 'Die Diastole dauert etwa doppelt so lange wie die Systole, daher zählt der diastolische Druck doppelt. Die Summe aus 90, 45 und 45 ist 180, ein Drittel davon 60.',
				ar: 'يدوم الانبساط نحو ضعف مدة الانقباض، فيُحتسب الضغط الانبساطي مرتين. مجموع 90 و45 و45 هو 180، وثلثه 60.',
			},
			calculatorId: 'mean-arterial-pressure',
		},
		{
			scenario: {
				en: 'Minutes after an antibiotic is given, and before the incision, a ventilated patient’s blood pressure collapses. She is tachycardic and wheezes on both sides. What is most likely?',
				de: 'Minuten nach der Antibiotikagabe, noch vor dem Schnitt, bricht bei einer beatmeten Patientin der Blutdruck ein. Sie ist tachykard und giemt beidseits. Was ist am wahrscheinlichsten?',
				ar: 'بعد دقائق من إعطاء مضاد حيوي وقبل الشق الجراحي انهار ضغط مريضة على التهوية الآلية، مع تسرع القلب وأزيز في الجانبين. ما السبب الأرجح؟',
			},
			choices: [
				{ text: { en: 'Vagal reflex', de: 'Vagaler Reflex', ar: 'منعكس مبهمي' } },
				{ text: { en: 'Fat embolism', de: 'Fettembolie', ar: 'انصمام دهني' } },
				{ text: { en: 'Anaphylaxis', de: 'Anaphylaxie', ar: 'تأق' }, isCorrect: true },
				{ text: { en: 'Occult bleeding', de: 'Okkulte Blutung', ar: 'نزف خفي' } },
			],
			explanation: {
				en: 'Sudden hypotension with bronchospasm just after a drug is anaphylaxis until proved otherwise. Skin signs may be absent or hidden under the drapes.',
				de: 'Plötzliche Hypotonie mit Bronchospasmus kurz nach einem Medikament gilt bis zum Gegenbeweis als Anaphylaxie. Hautzeichen können fehlen oder unter den Tüchern verborgen sein.',
				ar: 'هبوط الضغط المفاجئ مع تشنج قصبي عقب دواء هو تأق حتى يثبت العكس. وقد تغيب العلامات الجلدية أو تخفيها الأغطية الجراحية.',
			},
		},
	],
}
