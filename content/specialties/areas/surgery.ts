import {
	emergencyDepartmentRotation,
	intensiveCareRotation,
	pediatricIntensiveCareRotation,
	psychosomaticCareCourse,
} from '../rotations'
import type { Specialty } from '../specialty'

export const surgicalSpecialties: readonly Specialty[] = [
	{
		id: 'general-surgery',
		name: { en: 'General Surgery', de: 'Allgemeinchirurgie', ar: 'الجراحة العامة' },
		workingDay: {
			en: 'After an early ward round you repair hernias and remove gallbladders. Between cases the emergency department calls about an abscess, a broken wrist or a painful abdomen. In a smaller hospital you are often the first to decide who needs an operation tonight.',
			de: 'Nach der frühen Visite versorgen Sie Hernien und entfernen Gallenblasen. Zwischen den Eingriffen ruft die Notaufnahme wegen eines Abszesses, eines gebrochenen Handgelenks oder akuter Bauchschmerzen an. In kleineren Häusern entscheiden oft Sie zuerst, wer noch heute Nacht operiert werden muss.',
			ar: 'بعد جولة مبكرة على المرضى تُصلح الفتوق وتستأصل المرارة. وبين العمليات يستدعيك قسم الطوارئ لخراج أو كسر في الرسغ أو ألم في البطن. وفي المستشفيات الصغيرة تكون غالبًا أول من يقرر من يحتاج إلى جراحة الليلة.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '18 months orthopaedics and trauma surgery',
				de: '18 Monate Orthopädie und Unfallchirurgie',
				ar: '18 شهرًا في جراحة العظام والإصابات',
			},
			{ en: '18 months visceral surgery', de: '18 Monate Viszeralchirurgie', ar: '18 شهرًا في جراحة الأحشاء' },
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 45,
	},
	{
		id: 'vascular-surgery',
		name: { en: 'Vascular Surgery', de: 'Gefäßchirurgie', ar: 'جراحة الأوعية الدموية' },
		workingDay: {
			en: 'You sew a leg bypass under loupes in the morning and place an aortic stent graft under X-ray in the afternoon. The ward round is about foot pulses and slow-healing wounds. A ruptured aneurysm or a cold leg overturns the list at any hour.',
			de: 'Vormittags nähen Sie mit der Lupenbrille einen Beinbypass, nachmittags setzen Sie unter Durchleuchtung eine Aortenstentprothese. Bei der Visite geht es um Fußpulse und schlecht heilende Wunden. Ein rupturiertes Aneurysma oder ein kaltes Bein wirft den Plan jederzeit um.',
			ar: 'تخيط صباحًا مجازة في الساق بالعدسات المكبرة، وتضع بعد الظهر دعامة مغطاة في الأبهر تحت التنظير الشعاعي. وتدور جولتك حول نبض القدمين والجروح بطيئة الالتئام. وقد يقلب تمزق أم دم أو نقص تروية حاد في الساق جدولك في أي ساعة.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '48 months vascular surgery',
				de: '48 Monate Gefäßchirurgie',
				ar: '48 شهرًا في جراحة الأوعية الدموية',
			},
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 49,
	},
	{
		id: 'cardiac-surgery',
		name: { en: 'Cardiac Surgery', de: 'Herzchirurgie', ar: 'جراحة القلب' },
		workingDay: {
			en: 'One or two long operations fill the day: bypass grafts or a valve, often on a still heart while a machine runs the circulation. Afterwards you watch drains and pressures in intensive care. An aortic dissection can keep you in theatre all night.',
			de: 'Ein oder zwei lange Operationen füllen den Tag: Bypässe oder eine Klappe, oft am stillgelegten Herzen mit der Herz-Lungen-Maschine. Danach überwachen Sie Drainagen und Drücke auf der Intensivstation. Eine Aortendissektion kann Sie die ganze Nacht im OP halten.',
			ar: 'تملأ يومك عملية طويلة أو اثنتان: مجازات تاجية أو صمام، غالبًا على قلب متوقف تنوب عنه آلة القلب والرئة. ثم تراقب أنابيب النزح والضغوط في العناية المركزة. وقد يبقيك تسلخ الأبهر في غرفة العمليات طوال الليل.',
		},
		trainingMonths: 72,
		rotations: [
			{ en: '48 months cardiac surgery', de: '48 Monate Herzchirurgie', ar: '48 شهرًا في جراحة القلب' },
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 54,
	},
	{
		id: 'pediatric-surgery',
		name: {
			en: 'Paediatric and Adolescent Surgery',
			de: 'Kinder- und Jugendchirurgie',
			ar: 'جراحة الأطفال والمراهقين',
		},
		workingDay: {
			en: 'The list holds an infant’s hernia, an undescended testis and a schoolchild’s broken forearm. Now and then you correct a malformation in a newborn who weighs less than two kilograms. Every operation is explained twice, to the child and to the parents.',
			de: 'Auf dem OP-Plan stehen der Leistenbruch eines Säuglings, ein Hodenhochstand und der Unterarmbruch eines Schulkinds. Hin und wieder korrigieren Sie eine Fehlbildung bei einem Neugeborenen unter zwei Kilogramm. Jeden Eingriff erklären Sie zweimal, dem Kind und den Eltern.',
			ar: 'في جدول عملياتك فتق لدى رضيع وخصية معلقة وكسر ساعد لدى تلميذ. وبين حين وآخر تصحح تشوهًا خلقيًا لدى وليد يزن أقل من كيلوغرامين. وتشرح كل عملية مرتين: للطفل ولوالديه.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '48 months paediatric and adolescent surgery',
				de: '48 Monate Kinder- und Jugendchirurgie',
				ar: '48 شهرًا في جراحة الأطفال والمراهقين',
			},
			emergencyDepartmentRotation,
			pediatricIntensiveCareRotation,
		],
		regulationPage: 59,
	},
	{
		id: 'orthopedics-trauma-surgery',
		name: {
			en: 'Orthopaedics and Trauma Surgery',
			de: 'Orthopädie und Unfallchirurgie',
			ar: 'جراحة العظام والإصابات',
		},
		workingDay: {
			en: 'The day opens with the night’s X-rays, then you nail a hip fracture or replace a worn knee. In clinic you test ligaments and check how bones are healing. The work is physical, and a trauma call can interrupt it at any moment.',
			de: 'Der Tag beginnt mit den Röntgenbildern der Nacht, dann nageln Sie eine hüftnahe Fraktur oder ersetzen ein verschlissenes Knie. In der Sprechstunde prüfen Sie Bänder und die Knochenheilung. Die Arbeit ist körperlich fordernd, und ein Schockraumalarm kann sie jederzeit unterbrechen.',
			ar: 'يبدأ اليوم بمراجعة صور الليلة الماضية، ثم تثبّت كسر ورك بمسمار أو تستبدل ركبة متآكلة. وفي العيادة تفحص الأربطة وتتابع التئام العظام. العمل مجهد بدنيًا، وقد يقطعه نداء فريق الإصابات في أي لحظة.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '48 months orthopaedics and trauma surgery',
				de: '48 Monate Orthopädie und Unfallchirurgie',
				ar: '48 شهرًا في جراحة العظام والإصابات',
			},
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 65,
	},
	{
		id: 'plastic-surgery',
		name: {
			en: 'Plastic, Reconstructive and Aesthetic Surgery',
			de: 'Plastische, Rekonstruktive und Ästhetische Chirurgie',
			ar: 'جراحة التجميل والترميم',
		},
		workingDay: {
			en: 'You mark out a flap on the skin, then spend hours joining its vessels under the microscope to rebuild a breast or cover a wound. Cut tendons and burns arrive as emergencies. In clinic you discuss scars, appearance and what surgery can realistically achieve.',
			de: 'Sie zeichnen einen Lappen an und verbinden dann stundenlang seine Gefäße unter dem Mikroskop, um eine Brust aufzubauen oder einen Defekt zu decken. Sehnenverletzungen und Verbrennungen kommen als Notfälle. In der Sprechstunde geht es um Narben, Aussehen und realistische Erwartungen.',
			ar: 'ترسم سديلة على الجلد، ثم تمضي ساعات في وصل أوعيتها تحت المجهر لترميم ثدي أو تغطية جرح. وتصلك الأوتار المقطوعة والحروق حالاتٍ طارئة. وفي العيادة تناقش الندبات والمظهر وما يمكن للجراحة تحقيقه واقعيًا.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '48 months plastic, reconstructive and aesthetic surgery',
				de: '48 Monate Plastische, Rekonstruktive und Ästhetische Chirurgie',
				ar: '48 شهرًا في جراحة التجميل والترميم',
			},
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 79,
	},
	{
		id: 'thoracic-surgery',
		name: { en: 'Thoracic Surgery', de: 'Thoraxchirurgie', ar: 'جراحة الصدر' },
		workingDay: {
			en: 'You remove a lung lobe through small incisions, guided by a camera. On the ward you check chest drains for air leaks and get patients walking. At the tumour board you weigh scans against lung function to decide who can tolerate a resection.',
			de: 'Sie entfernen kameragestützt über kleine Schnitte einen Lungenlappen. Auf Station prüfen Sie Thoraxdrainagen auf Luftlecks und bringen die Operierten auf die Beine. Im Tumorboard wägen Sie Bildgebung und Lungenfunktion ab und klären, wer eine Resektion verkraftet.',
			ar: 'تستأصل فصًا رئويًا عبر شقوق صغيرة بالمنظار. وفي الجناح تتحقق من تسرب الهواء في أنابيب الصدر وتشجع المرضى على المشي. وفي مجلس الأورام توازن بين الصور ووظائف الرئة لتقرر من يتحمل الاستئصال.',
		},
		trainingMonths: 72,
		rotations: [
			{ en: '48 months thoracic surgery', de: '48 Monate Thoraxchirurgie', ar: '48 شهرًا في جراحة الصدر' },
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 84,
	},
	{
		id: 'visceral-surgery',
		name: { en: 'Visceral Surgery', de: 'Viszeralchirurgie', ar: 'جراحة الأحشاء' },
		workingDay: {
			en: 'A bowel, liver or pancreatic resection can take most of the day, whether open, laparoscopic or robotic. On the round you look for the first signs of a leaking anastomosis. Nights bring appendicitis, obstruction and perforation.',
			de: 'Eine Darm-, Leber- oder Pankreasresektion kann fast den ganzen Tag dauern, ob offen, laparoskopisch oder robotisch. Bei der Visite achten Sie auf erste Zeichen einer Anastomoseninsuffizienz. Die Nächte bringen Appendizitis, Ileus und Perforation.',
			ar: 'قد يستغرق استئصال جزء من الأمعاء أو الكبد أو البنكرياس معظم اليوم، بالجراحة المفتوحة أو بالمنظار أو بالروبوت. وفي جولتك تبحث عن أولى علامات تسرب المفاغرة. أما الليل فيأتي بالتهاب الزائدة والانسداد والانثقاب.',
		},
		trainingMonths: 72,
		rotations: [
			{ en: '48 months visceral surgery', de: '48 Monate Viszeralchirurgie', ar: '48 شهرًا في جراحة الأحشاء' },
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 88,
	},
	{
		id: 'neurosurgery',
		name: { en: 'Neurosurgery', de: 'Neurochirurgie', ar: 'جراحة المخ والأعصاب' },
		workingDay: {
			en: 'You plan a route to a brain tumour on the MRI and follow it millimetre by millimetre under the microscope. Slipped discs and narrow spinal canals make up much of the list. On call, a widening pupil leaves you minutes to act.',
			de: 'Sie planen am MRT den Zugang zu einem Hirntumor und folgen ihm unter dem Mikroskop Millimeter für Millimeter. Bandscheibenvorfälle und Spinalkanalstenosen füllen einen großen Teil des OP-Plans. Im Dienst lässt Ihnen eine weit werdende Pupille nur Minuten.',
			ar: 'تخطط على صور الرنين مسارًا إلى ورم دماغي، ثم تتبعه تحت المجهر مليمترًا بعد مليمتر. ويشغل الانزلاق الغضروفي وتضيق القناة الشوكية جزءًا كبيرًا من جدولك. وفي المناوبة لا يترك لك اتساع الحدقة سوى دقائق.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '6 months neurosurgical intensive care',
				de: '6 Monate neurochirurgische Intensivmedizin',
				ar: '6 أشهر في العناية المركزة لجراحة الأعصاب',
			},
		],
		regulationPage: 251,
	},
	{
		id: 'anesthesiology',
		name: { en: 'Anaesthesiology', de: 'Anästhesiologie', ar: 'التخدير' },
		workingDay: {
			en: 'You check the machine, reassure a nervous patient and take over their breathing a few minutes later. During surgery you steer circulation and pain from beat to beat. Other days are spent in intensive care, on the labour ward or with the resuscitation team.',
			de: 'Sie prüfen das Narkosegerät, beruhigen einen nervösen Patienten und übernehmen wenige Minuten später seine Atmung. Während der Operation steuern Sie laufend Kreislauf und Schmerzausschaltung. Andere Tage verbringen Sie auf der Intensivstation, im Kreißsaal oder im Reanimationsteam.',
			ar: 'تفحص جهاز التخدير وتطمئن مريضًا قلقًا، ثم تتولى تنفسه بعد دقائق. وخلال الجراحة تضبط الدورة الدموية والتسكين لحظة بلحظة. وتقضي أيامًا أخرى في العناية المركزة أو غرفة الولادة أو مع فريق الإنعاش.',
		},
		trainingMonths: 60,
		rotations: [
			{ en: '12 months intensive care', de: '12 Monate Intensivmedizin', ar: '12 شهرًا في العناية المركزة' },
		],
		regulationPage: 29,
	},
	{
		id: 'gynecology-obstetrics',
		name: {
			en: 'Gynaecology and Obstetrics',
			de: 'Frauenheilkunde und Geburtshilfe',
			ar: 'أمراض النساء والتوليد',
		},
		workingDay: {
			en: 'You scan a pregnancy, remove an ovarian cyst by laparoscopy and keep an eye on the fetal heart traces. A calm birth can become an emergency caesarean within minutes. Clinics range from contraception and infertility to breast cancer.',
			de: 'Sie schallen eine Schwangere, entfernen laparoskopisch eine Ovarialzyste und behalten die CTG-Kurven im Blick. Aus einer ruhigen Geburt kann binnen Minuten eine Notsectio werden. Die Sprechstunde reicht von Verhütung und Kinderwunsch bis zum Brustkrebs.',
			ar: 'تفحص حاملًا بالموجات فوق الصوتية، وتستأصل كيس مبيض بالمنظار، وعينك على تخطيط قلب الجنين. وقد تتحول ولادة هادئة إلى قيصرية طارئة خلال دقائق. وتمتد العيادات من منع الحمل والعقم إلى سرطان الثدي.',
		},
		trainingMonths: 60,
		rotations: [psychosomaticCareCourse],
		regulationPage: 94,
	},
	{
		id: 'urology',
		name: { en: 'Urology', de: 'Urologie', ar: 'جراحة المسالك البولية' },
		workingDay: {
			en: 'You break up a ureteric stone with a laser, resect a bladder tumour through an endoscope and remove a prostate at the robot’s console. In clinic you do your own ultrasound and cystoscopy. Continence and sexual function are everyday conversation.',
			de: 'Sie zertrümmern einen Harnleiterstein mit dem Laser, resezieren endoskopisch einen Blasentumor und entfernen an der Roboterkonsole eine Prostata. In der Sprechstunde sonografieren und zystoskopieren Sie selbst. Kontinenz und Sexualität sind alltägliche Gesprächsthemen.',
			ar: 'تفتت حصاة في الحالب بالليزر، وتستأصل ورم مثانة بالمنظار، وتزيل البروستاتا بالروبوت. وفي العيادة تجري بنفسك التصوير بالموجات فوق الصوتية وتنظير المثانة. والحديث عن التحكم في البول والوظيفة الجنسية جزء من يومك.',
		},
		trainingMonths: 60,
		rotations: [],
		regulationPage: 334,
	},
]
