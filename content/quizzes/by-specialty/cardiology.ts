import type { Quiz } from '../quiz'

export const cardiologyQuiz: Quiz = {
	id: 'cardiology',
	specialtyId: 'cardiology',
	iconCategoryId: 'cardiology',
	title: { en: 'On the chest pain unit', de: 'Auf der Chest Pain Unit', ar: 'في وحدة ألم الصدر' },
	questions: [
		{
			scenario: {
				en: 'A sweating 61-year-old has crushing chest pain. The ECG shows ST elevation in II, III and aVF. Which wall of the heart is affected?',
				de: 'Ein kaltschweißiger 61-Jähriger hat stärksten Brustschmerz. Das EKG zeigt ST-Hebungen in II, III und aVF. Welche Herzwand ist betroffen?',
				ar: 'رجل عمره 61 عامًا لديه تعرق وألم صدري ضاغط. يُظهر تخطيط القلب ارتفاع ST في الاتجاهات II وIII وaVF. أي جدار من القلب مصاب؟',
			},
			choices: [
				{ text: { en: 'The inferior wall', de: 'Die inferiore Wand', ar: 'الجدار السفلي' }, isCorrect: true },
				{ text: { en: 'The apical wall', de: 'Die apikale Wand', ar: 'الجدار القمي' } },
				{ text: { en: 'The high lateral wall', de: 'Die hochlaterale Wand', ar: 'الجدار الجانبي العلوي' } },
				{ text: { en: 'The anteroseptal wall', de: 'Die anteroseptale Wand', ar: 'الجدار الأمامي الحاجزي' } },
			],
			explanation: {
				en: 'Leads II, III and aVF look at the heart from below. The right coronary artery is usually responsible, so AV block and right ventricular infarction may accompany it.',
				de: 'II, III und aVF blicken von unten auf das Herz. Meist ist die rechte Koronararterie verschlossen, weshalb AV-Block und Rechtsherzinfarkt hinzukommen können.',
				ar: 'تنظر هذه الاتجاهات إلى القلب من الأسفل. والشريان التاجي الأيمن هو المسؤول غالبًا، لذا قد يرافقه إحصار أذيني بطيني واحتشاء البطين الأيمن.',
			},
		},
		{
			scenario: {
				en: 'A 77-year-old man with atrial fibrillation has hypertension and diabetes, and no other illness. What is his CHA₂DS₂-VASc score?',
				de: 'Ein 77-Jähriger mit Vorhofflimmern hat Hypertonie und Diabetes, sonst keine Erkrankung. Wie hoch ist sein CHA₂DS₂-VASc-Score?',
				ar: 'رجل عمره 77 عامًا مصاب برجفان أذيني وارتفاع ضغط الدم والسكري، دون أمراض أخرى. ما مجموع نقاطه على مقياس CHA₂DS₂-VASc؟',
			},
			choices: [
				{ text: { en: '3 points', de: '3 Punkte', ar: '3 نقاط' } },
				{ text: { en: '4 points', de: '4 Punkte', ar: '4 نقاط' }, isCorrect: true },
				{ text: { en: '5 points', de: '5 Punkte', ar: '5 نقاط' } },
				{ text: { en: '6 points', de: '6 Punkte', ar: '6 نقاط' } },
			],
			explanation: {
				en: 'An age of 75 or more scores two points, and hypertension and diabetes score one each. The point for age 65 to 74 is never added on top.',
				de: 'Ein Alter ab 75 zählt zwei Punkte, Hypertonie und Diabetes je einen. Der Punkt für 65 bis 74 Jahre kommt nie zusätzlich hinzu.',
				ar: 'للعمر 75 فأكثر نقطتان، ولكل من ارتفاع الضغط والسكري نقطة. ولا تُضاف إليها أبدًا نقطة العمر من 65 إلى 74.',
			},
			calculatorId: 'cha2ds2-vasc',
		},
		{
			scenario: {
				en: 'An 80-year-old fainted while climbing stairs. His pulse rises slowly, and a harsh systolic murmur radiates to the carotids. What is most likely?',
				de: 'Ein 80-Jähriger ist beim Treppensteigen synkopiert. Sein Puls steigt träge an, ein raues Systolikum strahlt in die Karotiden aus. Was ist am wahrscheinlichsten?',
				ar: 'أُغمي على رجل عمره 80 عامًا أثناء صعود الدرج. نبضه بطيء الصعود، ولديه نفخة انقباضية خشنة تنتشر إلى السباتيين. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Mitral regurgitation', de: 'Mitralinsuffizienz', ar: 'قصور الصمام التاجي' } },
				{ text: { en: 'Aortic regurgitation', de: 'Aorteninsuffizienz', ar: 'قصور الصمام الأبهري' } },
				{ text: { en: 'Tricuspid stenosis', de: 'Trikuspidalstenose', ar: 'تضيق الصمام ثلاثي الشرف' } },
				{ text: { en: 'Aortic stenosis', de: 'Aortenstenose', ar: 'تضيق الصمام الأبهري' }, isCorrect: true },
			],
			explanation: {
				en: 'Exertional syncope, a slow-rising pulse and radiation to the neck fit aortic stenosis. Mitral regurgitation radiates to the axilla, and the other two cause diastolic murmurs.',
				de: 'Belastungssynkope, träger Pulsanstieg und Fortleitung in den Hals passen zur Aortenstenose. Die Mitralinsuffizienz strahlt in die Axilla aus, die beiden anderen machen Diastolika.',
				ar: 'يتوافق الإغماء الجهدي والنبض بطيء الصعود والانتشار إلى العنق مع تضيق الصمام الأبهري. تنتشر نفخة القصور التاجي إلى الإبط، والآفتان الأخريان تسببان نفخة انبساطية.',
			},
		},
		{
			scenario: {
				en: 'A woman with heart failure is comfortable at rest but becomes breathless after 50 metres on level ground. Which NYHA class is this?',
				de: 'Eine Frau mit Herzinsuffizienz ist in Ruhe beschwerdefrei, bekommt aber nach 50 Metern in der Ebene Luftnot. Welche NYHA-Klasse liegt vor?',
				ar: 'مريضة بقصور القلب لا تشكو شيئًا أثناء الراحة، لكن نفسها يضيق بعد 50 مترًا على أرض مستوية. ما فئتها في تصنيف NYHA؟',
			},
			choices: [
				{ text: { en: 'Class I', de: 'Klasse I', ar: 'الفئة I' } },
				{ text: { en: 'Class II', de: 'Klasse II', ar: 'الفئة II' } },
				{ text: { en: 'Class III', de: 'Klasse III', ar: 'الفئة III' }, isCorrect: true },
				{ text: { en: 'Class IV', de: 'Klasse IV', ar: 'الفئة IV' } },
			],
			explanation: {
				en: 'Symptoms on less than ordinary activity, with comfort at rest, define class III. Class II means symptoms on ordinary activity, and class IV symptoms at rest or on any activity.',
				de: 'Beschwerden bei geringerer als alltäglicher Belastung, nicht aber in Ruhe, definieren Klasse III. Klasse II bedeutet Beschwerden bei Alltagsbelastung, Klasse IV in Ruhe oder bei jeder Aktivität.',
				ar: 'تعني الفئة III أعراضًا عند جهد أقل من المعتاد مع غيابها في الراحة. وتظهر في الفئة II عند الجهد المعتاد، وفي الفئة IV أثناء الراحة أو عند أي جهد.',
			},
			calculatorId: 'nyha',
		},
		{
			scenario: {
				en: 'A week after a cold, a 27-year-old has sharp chest pain that eases on leaning forward. The ECG shows widespread concave ST elevation and PR depression. What is most likely?',
				de: 'Eine Woche nach einer Erkältung hat ein 27-Jähriger stechenden Brustschmerz, der beim Vorbeugen nachlässt. Das EKG zeigt ausgedehnte konkave ST-Hebungen und PQ-Senkungen. Was ist am wahrscheinlichsten?',
				ar: 'بعد أسبوع من زكام يشكو شاب عمره 27 عامًا ألمًا صدريًا واخزًا يخف بالانحناء للأمام. في تخطيط القلب ارتفاع ST مقعر منتشر وانخفاض PR. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Anterior infarction', de: 'Vorderwandinfarkt', ar: 'احتشاء أمامي' } },
				{
					text: { en: 'Acute pericarditis', de: 'Akute Perikarditis', ar: 'التهاب التامور الحاد' },
					isCorrect: true,
				},
				{ text: { en: 'Aortic dissection', de: 'Aortendissektion', ar: 'تسلخ الأبهر' } },
				{ text: { en: 'Pulmonary embolism', de: 'Akute Lungenembolie', ar: 'انصمام رئوي' } },
			],
			explanation: {
				en: 'Positional pain, PR depression and ST elevation that follows no coronary territory are typical of pericarditis. An infarction causes regional elevation, often with reciprocal depression.',
				de: 'Lageabhängiger Schmerz, PQ-Senkung und ST-Hebungen ohne Bezug zu einem Koronargebiet sind typisch für die Perikarditis. Ein Infarkt macht regionale Hebungen, oft mit spiegelbildlichen Senkungen.',
				ar: 'الألم المتغير بالوضعية وانخفاض PR وارتفاع ST الذي لا يتبع منطقة شريان تاجي نموذجية لالتهاب التامور. أما الاحتشاء فيسبب ارتفاعًا موضعيًا، غالبًا مع انخفاض مقابل.',
			},
		},
		{
			scenario: {
				en: 'An ECG shows a QT interval of 400 ms at a heart rate of 60 per minute. How does Bazett’s QTc compare with the measured QT?',
				de: 'Ein EKG zeigt eine QT-Zeit von 400 ms bei einer Frequenz von 60 pro Minute. Wie verhält sich die QTc nach Bazett zur gemessenen QT-Zeit?',
				ar: 'يُظهر تخطيط القلب فترة QT قدرها 400 ms عند نبض 60 في الدقيقة. كيف تكون QTc بمعادلة بازيت مقارنة بالفترة المقيسة؟',
			},
			choices: [
				{ text: { en: 'It is 40 ms longer', de: 'Sie ist 40 ms länger', ar: 'أطول بمقدار 40 ms' } },
				{
					text: { en: 'It is exactly the same', de: 'Sie ist genau gleich', ar: 'مساوية لها تمامًا' },
					isCorrect: true,
				},
				{ text: { en: 'It is 40 ms shorter', de: 'Sie ist 40 ms kürzer', ar: 'أقصر بمقدار 40 ms' } },
				{ text: { en: 'It is 60 ms longer', de: 'Sie ist 60 ms länger', ar: 'أطول بمقدار 60 ms' } },
			],
			explanation: {
				en: 'Bazett divides QT by the square root of the RR interval in seconds. At 60 per minute RR is one second, so nothing changes. At fast rates the formula overcorrects.',
				de: 'Bazett teilt QT durch die Wurzel des RR-Abstands in Sekunden. Bei 60 pro Minute beträgt RR eine Sekunde, also ändert sich nichts. Bei hoher Frequenz überkorrigiert die Formel.',
				ar: 'تقسم معادلة بازيت QT على الجذر التربيعي لفترة RR بالثواني. وعند نبض 60 تساوي RR ثانية واحدة فلا يتغير شيء. وتبالغ المعادلة في التصحيح عند تسرع القلب.',
			},
			calculatorId: 'qtc',
		},
		{
			scenario: {
				en: 'On the night monitor, the PR interval lengthens from beat to beat until one P wave is not conducted. Then the cycle restarts. What is this?',
				de: 'Auf dem Monitor wird nachts die PQ-Zeit von Schlag zu Schlag länger, bis eine P-Welle nicht übergeleitet wird. Dann beginnt der Zyklus neu. Was ist das?',
				ar: 'على شاشة المراقبة ليلًا تطول فترة PR من ضربة إلى أخرى حتى لا تُنقل إحدى موجات P، ثم تتكرر الدورة. ما هذا؟',
			},
			choices: [
				{
					text: { en: 'Mobitz I block', de: 'AV-Block Typ Mobitz I', ar: 'إحصار موبيتز I' },
					isCorrect: true,
				},
				{ text: { en: 'Complete heart block', de: 'Totaler AV-Block', ar: 'إحصار تام' } },
				{ text: { en: 'First-degree block', de: 'AV-Block ersten Grades', ar: 'إحصار من الدرجة الأولى' } },
				{ text: { en: 'Mobitz II block', de: 'AV-Block Typ Mobitz II', ar: 'إحصار موبيتز II' } },
			],
			explanation: {
				en: 'Progressive lengthening before a dropped beat is the Wenckebach pattern, usually arising in the AV node. In Mobitz II the PR interval stays constant before the dropped beat.',
				de: 'Die zunehmende Verlängerung vor dem Ausfall ist die Wenckebach-Periodik und entsteht meist im AV-Knoten. Beim Typ Mobitz II bleibt die PQ-Zeit vor dem Ausfall konstant.',
				ar: 'التطاول التدريجي قبل سقوط الضربة هو نمط فينكباخ، وينشأ عادة في العقدة الأذينية البطينية. أما في موبيتز II فتبقى فترة PR ثابتة قبل السقوط.',
			},
		},
		{
			scenario: {
				en: 'Two hours after a pacemaker implantation, a patient is hypotensive with distended neck veins and quiet heart sounds. Breath sounds are normal on both sides. What do you suspect?',
				de: 'Zwei Stunden nach einer Schrittmacherimplantation ist eine Patientin hypoton, mit gestauten Halsvenen und leisen Herztönen. Das Atemgeräusch ist beidseits normal. Was vermuten Sie?',
				ar: 'بعد ساعتين من زرع منظم لضربات القلب هبط ضغط مريضة مع احتقان أوردة العنق وخفوت أصوات القلب. أصوات التنفس طبيعية في الجانبين. بماذا تشتبه؟',
			},
			choices: [
				{ text: { en: 'Haemothorax', de: 'Hämatothorax', ar: 'انصباب جنبي دموي' } },
				{ text: { en: 'Tension pneumothorax', de: 'Spannungspneumothorax', ar: 'استرواح صدر ضاغط' } },
				{ text: { en: 'Cardiac tamponade', de: 'Perikardtamponade', ar: 'اندحاس قلبي' }, isCorrect: true },
				{ text: { en: 'Vasovagal reaction', de: 'Vasovagale Reaktion', ar: 'تفاعل وعائي مبهمي' } },
			],
			explanation: {
				en: 'This is Beck’s triad, here from a lead that has perforated the heart. A tension pneumothorax would reduce breath sounds on one side, and bleeding or a faint would leave the neck veins flat.',
				de: 'Das ist die Beck-Trias, hier durch eine Sondenperforation. Ein Spannungspneumothorax würde das Atemgeräusch einseitig abschwächen, bei Blutung oder vasovagaler Reaktion wären die Halsvenen leer.',
				ar: 'هذا ثالوث بيك، وسببه هنا انثقاب القلب بسلك المنظم. يُضعف الاسترواح الضاغط أصوات التنفس في جانب واحد، ولا تحتقن أوردة العنق في النزف أو التفاعل المبهمي.',
			},
		},
	],
}
