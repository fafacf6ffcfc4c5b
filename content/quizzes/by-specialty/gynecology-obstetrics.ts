import type { Quiz } from '../quiz'

export const gynecologyObstetricsQuiz: Quiz = {
	id: 'gynecology-obstetrics',
	specialtyId: 'gynecology-obstetrics',
	iconCategoryId: 'obstetrics',
	title: { en: 'Clinic and labour ward', de: 'Ambulanz und Kreißsaal', ar: 'بين العيادة وغرفة الولادة' },
	questions: [
		{
			scenario: {
				en: 'Seven weeks after her last period, a woman has one-sided pelvic pain, spotting and dizziness. Her pregnancy test is positive, and ultrasound shows an empty uterus and free fluid. What must you assume?',
				de: 'Sieben Wochen nach der letzten Periode hat eine Frau einseitige Unterbauchschmerzen, Schmierblutung und Schwindel. Der Schwangerschaftstest ist positiv, der Ultraschall zeigt ein leeres Kavum und freie Flüssigkeit. Wovon müssen Sie ausgehen?',
				ar: 'بعد سبعة أسابيع من آخر دورة تشكو امرأة ألمًا حوضيًا في جانب واحد وتبقيعًا دمويًا ودوخة. اختبار الحمل إيجابي، ويُظهر التصوير بالموجات فوق الصوتية رحمًا فارغًا وسائلًا حرًا. ما الذي يجب أن تفترضه؟',
			},
			choices: [
				{
					text: { en: 'Ectopic pregnancy', de: 'Extrauteringravidität', ar: 'حمل خارج الرحم' },
					isCorrect: true,
				},
				{ text: { en: 'Molar pregnancy', de: 'Blasenmole', ar: 'حمل عنقودي' } },
				{ text: { en: 'Normal early pregnancy', de: 'Intakte Frühschwangerschaft', ar: 'حمل مبكر طبيعي' } },
				{ text: { en: 'Complete miscarriage', de: 'Vollständiger Abort', ar: 'إجهاض كامل' } },
			],
			explanation: {
				en: 'A positive test with an empty uterus is ectopic until proved otherwise. Free fluid and dizziness suggest that it is already bleeding into the abdomen.',
				de: 'Ein positiver Test bei leerem Kavum gilt bis zum Gegenbeweis als Extrauteringravidität. Freie Flüssigkeit und Schwindel sprechen dafür, dass es bereits in den Bauchraum blutet.',
				ar: 'الاختبار الإيجابي مع رحم فارغ حمل خارج الرحم حتى يثبت العكس. ويوحي السائل الحر والدوخة بأن النزف داخل البطن قد بدأ.',
			},
		},
		{
			scenario: {
				en: 'At 34 weeks, a previously healthy woman has a headache and flickering vision. Her blood pressure is 162/108 mmHg and she has new proteinuria. What is the diagnosis?',
				de: 'In der 34. Woche hat eine bisher gesunde Frau Kopfschmerzen und Augenflimmern. Der Blutdruck beträgt 162/108 mmHg, eine Proteinurie ist neu. Wie lautet die Diagnose?',
				ar: 'حامل في الأسبوع 34 كانت سليمة، تشكو صداعًا وومضات بصرية. ضغطها 162/108 mmHg ولديها بيلة بروتينية حديثة. ما التشخيص؟',
			},
			choices: [
				{ text: { en: 'Gestational hypertension', de: 'Gestationshypertonie', ar: 'ارتفاع الضغط الحملي' } },
				{ text: { en: 'Eclampsia', de: 'Eklampsie', ar: 'الارتعاج' } },
				{ text: { en: 'Pre-eclampsia', de: 'Präeklampsie', ar: 'مقدمات الارتعاج' }, isCorrect: true },
				{ text: { en: 'Chronic hypertension', de: 'Chronische Hypertonie', ar: 'ارتفاع الضغط المزمن' } },
			],
			explanation: {
				en: 'New hypertension after 20 weeks with proteinuria or other organ involvement is pre-eclampsia. Her symptoms mark it as severe. Eclampsia means that a seizure has occurred.',
				de: 'Eine neue Hypertonie nach der 20. Woche mit Proteinurie oder anderer Organbeteiligung ist eine Präeklampsie, hier mit Zeichen eines schweren Verlaufs. Eklampsie setzt einen Krampfanfall voraus.',
				ar: 'ارتفاع الضغط الحديث بعد الأسبوع 20 مع بيلة بروتينية أو إصابة عضو آخر هو مقدمات الارتعاج، وأعراضها هنا تدل على الشدة. أما الارتعاج فيعني حدوث اختلاج.',
			},
		},
		{
			scenario: {
				en: 'At 36 weeks, a woman has sudden, constant abdominal pain and a little dark bleeding. Her uterus is hard and tender and does not relax. What is most likely?',
				de: 'In der 36. Woche hat eine Frau plötzlich anhaltende Bauchschmerzen und eine geringe dunkle Blutung. Der Uterus ist dauerhaft hart und druckschmerzhaft. Was ist am wahrscheinlichsten?',
				ar: 'حامل في الأسبوع 36 أصابها ألم بطني مفاجئ مستمر مع نزف داكن قليل. الرحم قاسٍ ومؤلم ولا يرتخي. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Placenta praevia', de: 'Placenta praevia', ar: 'المشيمة المنزاحة' } },
				{ text: { en: 'Vasa praevia', de: 'Vasa praevia', ar: 'الأوعية المتقدمة' } },
				{
					text: { en: 'Placental abruption', de: 'Vorzeitige Plazentalösung', ar: 'انفصال المشيمة المبكر' },
					isCorrect: true,
				},
				{ text: { en: 'Preterm labour', de: 'Vorzeitige Wehen', ar: 'المخاض المبكر' } },
			],
			explanation: {
				en: 'Pain with a woody uterus is typical of abruption, and much of the blood can stay hidden. Placenta praevia and vasa praevia bleed painlessly, and in labour the uterus relaxes between contractions.',
				de: 'Schmerz und ein brettharter Uterus sind typisch für die Plazentalösung, und viel Blut kann verborgen bleiben. Placenta praevia und Vasa praevia bluten schmerzlos, und zwischen Wehen entspannt sich der Uterus.',
				ar: 'الألم مع رحم متخشب نموذجي للانفصال، وقد يبقى كثير من الدم خفيًا. نزف المشيمة المنزاحة والأوعية المتقدمة غير مؤلم، وفي المخاض يرتخي الرحم بين التقلصات.',
			},
		},
		{
			scenario: {
				en: 'After the long birth of a large baby, a woman bleeds heavily. The placenta is complete, and the uterus feels soft and reaches above the navel. What is the most likely cause?',
				de: 'Nach der langen Geburt eines großen Kindes blutet eine Frau stark. Die Plazenta ist vollständig, der Uterus weich und über Nabelhöhe tastbar. Was ist die wahrscheinlichste Ursache?',
				ar: 'بعد ولادة مطولة لطفل كبير تنزف امرأة بغزارة. المشيمة كاملة، والرحم لين ويعلو السرة. ما السبب الأرجح؟',
			},
			choices: [
				{ text: { en: 'A cervical tear', de: 'Zervixriss', ar: 'تمزق عنق الرحم' } },
				{ text: { en: 'A clotting disorder', de: 'Gerinnungsstörung', ar: 'اضطراب التخثر' } },
				{ text: { en: 'Uterine inversion', de: 'Uterusinversion', ar: 'انقلاب الرحم' } },
				{ text: { en: 'Uterine atony', de: 'Uterusatonie', ar: 'وهن الرحم' }, isCorrect: true },
			],
			explanation: {
				en: 'An overstretched, tired uterus fails to contract around its vessels. Atony is the commonest cause of postpartum haemorrhage. With a tear alone, the uterus would feel firm.',
				de: 'Ein überdehnter, erschöpfter Uterus komprimiert seine Gefäße nicht. Die Atonie ist die häufigste Ursache der postpartalen Blutung. Bei einem Riss allein wäre der Uterus fest.',
				ar: 'يعجز الرحم المتمدد المنهك عن الانقباض حول أوعيته، وهذا أشيع أسباب النزف بعد الولادة. ولو كان السبب تمزقًا فقط لكان الرحم صلبًا.',
			},
		},
		{
			scenario: {
				en: 'After a birth you find a tear through about a third of the external anal sphincter’s thickness. The internal sphincter is intact. Which grade is this?',
				de: 'Nach einer Geburt ist der äußere Analsphinkter zu etwa einem Drittel seiner Dicke gerissen. Der innere Sphinkter ist intakt. Welcher Grad liegt vor?',
				ar: 'تجد بعد الولادة تمزقًا يشمل نحو ثلث سماكة المصرة الشرجية الخارجية، والمصرة الداخلية سليمة. ما درجته؟',
			},
			choices: [
				{ text: { en: 'Grade 3a', de: 'Grad 3a', ar: 'الدرجة 3a' }, isCorrect: true },
				{ text: { en: 'Grade 3b', de: 'Grad 3b', ar: 'الدرجة 3b' } },
				{ text: { en: 'Grade 3c', de: 'Grad 3c', ar: 'الدرجة 3c' } },
				{ text: { en: 'Grade 4', de: 'Grad 4', ar: 'الدرجة 4' } },
			],
			explanation: {
				en: 'Less than half of the external sphincter is 3a, and more than half is 3b. Grade 3c includes the internal sphincter, and grade 4 the anorectal mucosa.',
				de: 'Weniger als die Hälfte des äußeren Sphinkters ist 3a, mehr als die Hälfte 3b. Grad 3c schließt den inneren Sphinkter ein, Grad 4 die anorektale Schleimhaut.',
				ar: 'تمزق أقل من نصف المصرة الخارجية هو 3a، وأكثر من نصفها 3b. وتشمل الدرجة 3c المصرة الداخلية، والدرجة 4 مخاطية الشرج والمستقيم.',
			},
			calculatorId: 'perineal-tear',
		},
		{
			scenario: {
				en: 'A woman with irregular cycles is roughly 11 weeks pregnant. What dates the pregnancy most accurately?',
				de: 'Eine Frau mit unregelmäßigem Zyklus ist ungefähr in der 11. Woche schwanger. Was bestimmt das Gestationsalter am genauesten?',
				ar: 'امرأة دورتها غير منتظمة حامل في الأسبوع 11 تقريبًا. ما الأدق في تحديد عمر الحمل؟',
			},
			choices: [
				{ text: { en: 'The serum hCG level', de: 'Der hCG-Wert im Serum', ar: 'مستوى هرمون الحمل في الدم' } },
				{
					text: {
						en: 'The last menstrual period',
						de: 'Die letzte Regelblutung',
						ar: 'تاريخ آخر دورة شهرية',
					},
				},
				{ text: { en: 'The gestational sac size', de: 'Der Fruchthöhlendurchmesser', ar: 'قطر كيس الحمل' } },
				{
					text: { en: 'The crown–rump length', de: 'Die Scheitel-Steiß-Länge', ar: 'الطول التاجي المقعدي' },
					isCorrect: true,
				},
			],
			explanation: {
				en: 'Early growth varies little, so the crown–rump length dates a pregnancy to within about five days. Dating by the last period assumes ovulation on day 14.',
				de: 'Das frühe Wachstum variiert kaum, daher ist die Scheitel-Steiß-Länge auf etwa fünf Tage genau. Die Rechnung nach der letzten Regel setzt einen Eisprung an Tag 14 voraus.',
				ar: 'لا يتفاوت النمو المبكر إلا قليلًا، فيحدد الطول التاجي المقعدي عمر الحمل بهامش خمسة أيام تقريبًا. أما الحساب من آخر دورة فيفترض الإباضة في اليوم 14.',
			},
			calculatorId: 'gestational-age-crl',
		},
		{
			scenario: {
				en: 'A 29-year-old has had worsening period pain for years, deep pain during sex and painful bowel movements during her periods. She has been unable to conceive. What is most likely?',
				de: 'Eine 29-Jährige hat seit Jahren zunehmende Regelschmerzen, tiefe Schmerzen beim Sex und während der Periode Schmerzen beim Stuhlgang. Ihr Kinderwunsch ist unerfüllt. Was ist am wahrscheinlichsten?',
				ar: 'امرأة عمرها 29 عامًا تعاني منذ سنوات عسر طمث متزايدًا وألمًا عميقًا عند الجماع وألمًا عند التبرز أثناء الدورة، مع تأخر الحمل. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'An endometrial polyp', de: 'Endometriumpolyp', ar: 'سليلة في بطانة الرحم' } },
				{ text: { en: 'Polycystic ovaries', de: 'Polyzystische Ovarien', ar: 'تكيس المبايض' } },
				{ text: { en: 'Primary dysmenorrhoea', de: 'Primäre Dysmenorrhö', ar: 'عسر الطمث الأولي' } },
				{ text: { en: 'Endometriosis', de: 'Endometriose', ar: 'بطانة الرحم المهاجرة' }, isCorrect: true },
			],
			explanation: {
				en: 'Cyclical pain that involves neighbouring organs, together with infertility, is typical of endometriosis. A normal ultrasound does not exclude it, and the diagnosis is often delayed by years.',
				de: 'Zyklische Schmerzen mit Beteiligung von Nachbarorganen und Sterilität sind typisch für die Endometriose. Ein normaler Ultraschall schließt sie nicht aus, und die Diagnose verzögert sich oft um Jahre.',
				ar: 'الألم الدوري الذي يشمل الأعضاء المجاورة مع تأخر الحمل نموذجي لبطانة الرحم المهاجرة. ولا ينفيها تصوير طبيعي بالموجات فوق الصوتية، وكثيرًا ما يتأخر تشخيصها سنوات.',
			},
		},
		{
			scenario: {
				en: 'A 64-year-old with obesity has light, painless vaginal bleeding twelve years after her menopause. Which cause is the most important to exclude?',
				de: 'Eine 64-Jährige mit Adipositas hat zwölf Jahre nach der Menopause eine leichte, schmerzlose vaginale Blutung. Welche Ursache müssen Sie vor allem ausschließen?',
				ar: 'امرأة عمرها 64 عامًا لديها سمنة، تشكو نزفًا مهبليًا خفيفًا غير مؤلم بعد اثني عشر عامًا من انقطاع الطمث. ما أهم سبب يجب نفيه؟',
			},
			choices: [
				{ text: { en: 'A cervical polyp', de: 'Zervixpolyp', ar: 'سليلة في عنق الرحم' } },
				{
					text: { en: 'Endometrial carcinoma', de: 'Endometriumkarzinom', ar: 'سرطان بطانة الرحم' },
					isCorrect: true,
				},
				{ text: { en: 'A uterine fibroid', de: 'Uterusmyom', ar: 'ورم ليفي رحمي' } },
				{ text: { en: 'Vaginal atrophy', de: 'Vaginale Atrophie', ar: 'ضمور المهبل' } },
			],
			explanation: {
				en: 'Atrophy is commoner, but nearly one in ten women with postmenopausal bleeding has endometrial cancer. Obesity raises the risk because fat tissue produces oestrogen.',
				de: 'Die Atrophie ist häufiger, doch fast jede zehnte Frau mit Postmenopausenblutung hat ein Endometriumkarzinom. Adipositas erhöht das Risiko, weil Fettgewebe Östrogen bildet.',
				ar: 'الضمور أشيع، لكن نحو واحدة من كل عشر نساء ينزفن بعد انقطاع الطمث لديها سرطان بطانة الرحم. وتزيد السمنة الخطر لأن النسيج الدهني ينتج الإستروجين.',
			},
		},
	],
}
