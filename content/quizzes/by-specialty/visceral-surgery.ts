import type { Quiz } from '../quiz'

export const visceralSurgeryQuiz: Quiz = {
	id: 'visceral-surgery',
	specialtyId: 'visceral-surgery',
	iconCategoryId: 'gastroenterology',
	title: { en: 'The acute abdomen', de: 'Das akute Abdomen', ar: 'البطن الحاد' },
	questions: [
		{
			scenario: {
				en: 'A 19-year-old’s pain has moved from the navel to the right lower abdomen. Besides tenderness there, which finding scores two points in the Alvarado score?',
				de: 'Bei einem 19-Jährigen ist der Schmerz vom Nabel in den rechten Unterbauch gewandert. Welcher Befund zählt neben dem dortigen Druckschmerz im Alvarado-Score zwei Punkte?',
				ar: 'انتقل ألم شاب عمره 19 عامًا من السرة إلى أسفل البطن الأيمن. إلى جانب الإيلام هناك، أي موجودة تنال نقطتين في مقياس ألفارادو؟',
			},
			choices: [
				{ text: { en: 'Migration of the pain', de: 'Schmerzwanderung', ar: 'انتقال الألم' } },
				{ text: { en: 'Rebound tenderness', de: 'Loslassschmerz', ar: 'الإيلام الارتدادي' } },
				{ text: { en: 'Loss of appetite', de: 'Appetitlosigkeit', ar: 'فقدان الشهية' } },
				{ text: { en: 'Leucocytosis', de: 'Leukozytose', ar: 'كثرة الكريات البيض' }, isCorrect: true },
			],
			explanation: {
				en: 'Right lower quadrant tenderness and leucocytosis score two points each. The other six items score one each, for a maximum of 10.',
				de: 'Druckschmerz im rechten Unterbauch und Leukozytose zählen je zwei Punkte. Die übrigen sechs Kriterien zählen je einen, das Maximum ist 10.',
				ar: 'لكل من الإيلام في الربع السفلي الأيمن وكثرة الكريات البيض نقطتان، ولكل من البنود الستة الأخرى نقطة، والحد الأقصى 10.',
			},
			calculatorId: 'alvarado',
		},
		{
			scenario: {
				en: 'A 66-year-old with known gallstones has right upper abdominal pain, fever with rigors and marked jaundice. What is most likely?',
				de: 'Eine 66-Jährige mit bekannten Gallensteinen hat rechtsseitige Oberbauchschmerzen, Fieber mit Schüttelfrost und einen deutlichen Ikterus. Was ist am wahrscheinlichsten?',
				ar: 'امرأة عمرها 66 عامًا لديها حصى مرارية معروفة، تشكو ألمًا أعلى البطن الأيمن وحمى مع قشعريرة ويرقانًا واضحًا. ما التشخيص الأرجح؟',
			},
			choices: [
				{
					text: {
						en: 'Ascending cholangitis',
						de: 'Aszendierende Cholangitis',
						ar: 'التهاب أقنية صفراوية صاعد',
					},
					isCorrect: true,
				},
				{ text: { en: 'Gallstone ileus', de: 'Gallensteinileus', ar: 'انسداد الأمعاء بحصاة مرارية' } },
				{ text: { en: 'Biliary colic', de: 'Gallenkolik', ar: 'مغص مراري' } },
				{ text: { en: 'Acute cholecystitis', de: 'Akute Cholezystitis', ar: 'التهاب المرارة الحاد' } },
			],
			explanation: {
				en: 'Pain, fever and jaundice form Charcot’s triad, the sign of a blocked and infected bile duct. Cholecystitis alone seldom causes marked jaundice, and colic causes no fever.',
				de: 'Schmerz, Fieber und Ikterus bilden die Charcot-Trias, das Zeichen eines gestauten, infizierten Gallengangs. Eine Cholezystitis allein macht selten deutlichen Ikterus, eine Kolik kein Fieber.',
				ar: 'يشكل الألم والحمى واليرقان ثالوث شاركو الدال على انسداد القناة الصفراوية وإنتانها. ونادرًا ما يسبب التهاب المرارة وحده يرقانًا واضحًا، ولا يسبب المغص حمى.',
			},
		},
		{
			scenario: {
				en: 'Ten years after a laparotomy, a woman has colicky pain, vomiting and dilated loops of small bowel. You find no hernia. What is the most likely cause?',
				de: 'Zehn Jahre nach einer Laparotomie hat eine Frau Koliken, Erbrechen und erweiterte Dünndarmschlingen. Eine Hernie finden Sie nicht. Was ist die wahrscheinlichste Ursache?',
				ar: 'بعد عشر سنوات من فتح البطن تشكو امرأة مغصًا وقيئًا مع توسع عرى الأمعاء الدقيقة، ولا تجد فتقًا. ما السبب الأرجح؟',
			},
			choices: [
				{ text: { en: 'Intussusception', de: 'Invagination', ar: 'انغلاف معوي' } },
				{ text: { en: 'Adhesions', de: 'Verwachsungen', ar: 'التصاقات' }, isCorrect: true },
				{ text: { en: 'Crohn’s stricture', de: 'Crohn-Stenose', ar: 'تضيق بداء كرون' } },
				{ text: { en: 'Caecal cancer', de: 'Zökumkarzinom', ar: 'سرطان الأعور' } },
			],
			explanation: {
				en: 'Adhesions are the commonest cause of small bowel obstruction, even decades after surgery. Constant pain and guarding suggest that the bowel has lost its blood supply.',
				de: 'Verwachsungen sind die häufigste Ursache des Dünndarmileus, auch Jahrzehnte nach einer Operation. Dauerschmerz und Abwehrspannung sprechen für eine Strangulation.',
				ar: 'الالتصاقات أشيع أسباب انسداد الأمعاء الدقيقة، حتى بعد عقود من الجراحة. ويوحي الألم المستمر والدفاع العضلي باختناق الأمعاء.',
			},
		},
		{
			scenario: {
				en: 'A man who takes anti-inflammatory painkillers daily has sudden epigastric pain and a rigid abdomen. An upright X-ray shows air under the diaphragm. What is most likely?',
				de: 'Ein Mann, der täglich NSAR einnimmt, hat plötzliche Oberbauchschmerzen und einen brettharten Bauch. Das Röntgenbild im Stehen zeigt Luft unter dem Zwerchfell. Was ist am wahrscheinlichsten?',
				ar: 'رجل يتناول مضادات الالتهاب غير الستيرويدية يوميًا أصابه ألم شرسوفي مفاجئ مع بطن متخشب. تُظهر الصورة بوضع الوقوف هواءً تحت الحجاب الحاجز. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Acute pancreatitis', de: 'Akute Pankreatitis', ar: 'التهاب البنكرياس الحاد' } },
				{
					text: {
						en: 'Perforated peptic ulcer',
						de: 'Perforiertes peptisches Ulkus',
						ar: 'قرحة هضمية منثقبة',
					},
					isCorrect: true,
				},
				{
					text: {
						en: 'Ruptured aneurysm',
						de: 'Rupturiertes Aortenaneurysma',
						ar: 'تمزق أم دم الأبهر البطني',
					},
				},
				{ text: { en: 'Erosive gastritis', de: 'Erosive Gastritis', ar: 'التهاب المعدة التآكلي' } },
			],
			explanation: {
				en: 'Free air means that a hollow organ has perforated, and these drugs promote ulcers. An X-ray without free air does not exclude a perforation.',
				de: 'Freie Luft bedeutet die Perforation eines Hohlorgans, und NSAR begünstigen Ulzera. Ein Röntgenbild ohne freie Luft schließt eine Perforation nicht aus.',
				ar: 'يعني الهواء الحر انثقاب عضو أجوف، وهذه الأدوية تهيئ للقرحة. وغياب الهواء الحر في الصورة لا ينفي الانثقاب.',
			},
		},
		{
			scenario: {
				en: 'An 81-year-old with atrial fibrillation has sudden, agonising pain around the navel. Her abdomen is soft and barely tender. What must you suspect first?',
				de: 'Eine 81-Jährige mit Vorhofflimmern hat plötzlich stärkste Schmerzen um den Nabel. Der Bauch ist weich und kaum druckschmerzhaft. Was müssen Sie zuerst vermuten?',
				ar: 'امرأة عمرها 81 عامًا مصابة برجفان أذيني أصابها ألم مفاجئ مبرح حول السرة. بطنها لين ولا يكاد يؤلم بالجس. بماذا يجب أن تشتبه أولًا؟',
			},
			choices: [
				{
					text: {
						en: 'Viral gastroenteritis',
						de: 'Virale Gastroenteritis',
						ar: 'التهاب معدة وأمعاء فيروسي',
					},
				},
				{
					text: { en: 'Sigmoid diverticulitis', de: 'Sigmadivertikulitis', ar: 'التهاب رتوج القولون السيني' },
				},
				{ text: { en: 'Faecal impaction', de: 'Koprostase', ar: 'انحشار البراز' } },
				{
					text: { en: 'Mesenteric ischaemia', de: 'Mesenterialischämie', ar: 'نقص التروية المساريقية' },
					isCorrect: true,
				},
			],
			explanation: {
				en: 'Pain out of proportion to the examination, with a source of emboli, is the classic early picture. Guarding and a raised lactate often appear only once the bowel is dying.',
				de: 'Ein Missverhältnis zwischen Schmerz und Tastbefund bei vorhandener Emboliequelle ist das klassische Frühbild. Abwehrspannung und Laktatanstieg zeigen sich oft erst bei Darmnekrose.',
				ar: 'الألم غير المتناسب مع الفحص مع وجود مصدر للصمات هو الصورة المبكرة التقليدية. وكثيرًا ما يتأخر الدفاع العضلي وارتفاع اللاكتات حتى تتنخر الأمعاء.',
			},
		},
		{
			scenario: {
				en: 'After a weekend of heavy drinking, a 44-year-old has severe epigastric pain that radiates to the back. Which blood test best supports your suspicion?',
				de: 'Nach einem Wochenende mit viel Alkohol hat ein 44-Jähriger starke, in den Rücken ausstrahlende Oberbauchschmerzen. Welcher Laborwert stützt Ihren Verdacht am besten?',
				ar: 'بعد إفراط في الكحول يشكو رجل عمره 44 عامًا ألمًا شرسوفيًا شديدًا ينتشر إلى الظهر. أي تحليل دم يدعم اشتباهك أكثر؟',
			},
			choices: [
				{ text: { en: 'Lipase', de: 'Lipase', ar: 'الليباز' }, isCorrect: true },
				{ text: { en: 'Bilirubin', de: 'Bilirubin', ar: 'البيليروبين' } },
				{ text: { en: 'Gamma-GT', de: 'Gamma-GT', ar: 'ناقلة غاما غلوتاميل' } },
				{ text: { en: 'Procalcitonin', de: 'Procalcitonin', ar: 'البروكالسيتونين' } },
			],
			explanation: {
				en: 'Acute pancreatitis needs two of three: typical pain, lipase at least three times the upper limit, and typical imaging. The lipase level does not show severity, which scores such as BISAP estimate.',
				de: 'Die akute Pankreatitis verlangt zwei von drei Kriterien: typischer Schmerz, Lipase ab dem Dreifachen der oberen Norm, typische Bildgebung. Die Höhe der Lipase sagt nichts über die Schwere aus. Diese schätzen Scores wie BISAP ab.',
				ar: 'يتطلب تشخيص التهاب البنكرياس الحاد اثنين من ثلاثة: ألم نموذجي، وليباز يبلغ ثلاثة أضعاف الحد الأعلى فأكثر، وتصوير نموذجي. ولا يدل الليباز على الشدة، بل تقدّرها مقاييس مثل BISAP.',
			},
			calculatorId: 'bisap',
		},
		{
			scenario: {
				en: 'Five days after a rectal resection, a recovering patient develops fever, a fast pulse and increasing abdominal pain with guarding. What must you exclude first?',
				de: 'Fünf Tage nach einer Rektumresektion bekommt ein Patient Fieber, Tachykardie und zunehmende Bauchschmerzen mit Abwehrspannung. Was müssen Sie zuerst ausschließen?',
				ar: 'بعد خمسة أيام من استئصال المستقيم ظهرت لدى مريض حمى وتسرع نبض وألم بطني متزايد مع دفاع عضلي. ما الذي يجب نفيه أولًا؟',
			},
			choices: [
				{ text: { en: 'Urinary infection', de: 'Harnwegsinfektion', ar: 'عدوى المسالك البولية' } },
				{ text: { en: 'Seroma of the wound', de: 'Serom der Wunde', ar: 'تجمع مصلي في الجرح' } },
				{
					text: { en: 'Anastomotic leak', de: 'Anastomoseninsuffizienz', ar: 'تسرب من المفاغرة' },
					isCorrect: true,
				},
				{ text: { en: 'Basal atelectasis', de: 'Basale Atelektase', ar: 'انخماص قاعدتي الرئتين' } },
			],
			explanation: {
				en: 'Any deterioration in the days after a bowel anastomosis counts as a leak until that is excluded. The other complications do not explain guarding.',
				de: 'Jede Verschlechterung in den Tagen nach einer Darmanastomose gilt bis zum Ausschluss als Insuffizienz. Die anderen Komplikationen erklären keine Abwehrspannung.',
				ar: 'يُعد كل تدهور في الأيام التالية لمفاغرة معوية تسربًا حتى يثبت العكس. ولا تفسر المضاعفات الأخرى الدفاع العضلي.',
			},
		},
		{
			scenario: {
				en: 'A thin 79-year-old is vomiting. She has a tender lump below the inguinal ligament, medial to the femoral pulse, that cannot be pushed back. What is it most likely to be?',
				de: 'Eine schlanke 79-Jährige erbricht. Unterhalb des Leistenbands, medial des Femoralispulses, tasten Sie eine schmerzhafte, nicht reponierbare Schwellung. Was ist das am ehesten?',
				ar: 'امرأة نحيلة عمرها 79 عامًا تتقيأ، ولديها كتلة مؤلمة لا يمكن ردها تحت الرباط الأربي وإنسي النبض الفخذي. ما هي على الأرجح؟',
			},
			choices: [
				{ text: { en: 'A femoral hernia', de: 'Eine Schenkelhernie', ar: 'فتق فخذي' }, isCorrect: true },
				{ text: { en: 'A reactive lymph node', de: 'Ein reaktiver Lymphknoten', ar: 'عقدة لمفية ارتكاسية' } },
				{
					text: {
						en: 'A saphenous varix',
						de: 'Ein Varixknoten der V. saphena',
						ar: 'دالية في الوريد الصافن',
					},
				},
				{ text: { en: 'A direct inguinal hernia', de: 'Eine direkte Leistenhernie', ar: 'فتق أربي مباشر' } },
			],
			explanation: {
				en: 'Femoral hernias emerge below the inguinal ligament, and their narrow neck readily traps bowel. Examine the groins of every patient with signs of obstruction.',
				de: 'Schenkelhernien treten unter dem Leistenband aus, und in ihrer engen Pforte klemmt leicht Darm ein. Untersuchen Sie bei Ileuszeichen immer die Leisten.',
				ar: 'يبرز الفتق الفخذي تحت الرباط الأربي، ويحبس عنقه الضيق الأمعاء بسهولة. افحص المنطقة الأربية لدى كل مريض لديه علامات انسداد.',
			},
		},
	],
}
