import {
	emergencyDepartmentRotation,
	intensiveCareRotation,
	otherInternalMedicineRotation,
} from '../rotations'
import type { Specialty } from '../specialty'

export const internalMedicineSpecialties: readonly Specialty[] = [
	{
		id: 'internal-medicine',
		name: { en: 'Internal Medicine', de: 'Innere Medizin', ar: 'الطب الباطني' },
		workingDay: {
			en: 'On the ward round you see patients who have heart failure, diabetes and pneumonia all at once. You work up unexplained weight loss, scan an abdomen and prune long medication lists. Afternoons go to admissions, relatives and discharge letters.',
			de: 'Bei der Visite sehen Sie Menschen, die Herzinsuffizienz, Diabetes und Pneumonie zugleich haben. Sie klären einen unklaren Gewichtsverlust ab, schallen ein Abdomen und kürzen lange Medikationspläne. Der Nachmittag gehört Aufnahmen, Angehörigen und Arztbriefen.',
			ar: 'ترى في جولتك مرضى يجتمع لديهم قصور القلب والسكري والالتهاب الرئوي. تستقصي نقص وزن غير مفسر، وتفحص البطن بالموجات فوق الصوتية، وتختصر قوائم الأدوية الطويلة. وتخصص ما بعد الظهر لحالات الدخول والأهل وتقارير الخروج.',
		},
		trainingMonths: 60,
		rotations: [
			{
				en: '48 months general internal medicine or at least two internal medicine specialties (including 30 months inpatient care)',
				de: '48 Monate allgemeine Innere Medizin oder mindestens zwei internistische Facharztkompetenzen (davon 30 Monate stationär)',
				ar: '48 شهرًا في الطب الباطني العام أو في تخصصين باطنيين على الأقل (منها 30 شهرًا في أقسام التنويم)',
			},
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 129,
	},
	{
		id: 'angiology',
		name: {
			en: 'Internal Medicine and Angiology',
			de: 'Innere Medizin und Angiologie',
			ar: 'الطب الباطني وأمراض الأوعية الدموية',
		},
		workingDay: {
			en: 'You spend much of the day with a duplex probe, following narrowed arteries and clotted veins. Ankle pressures and a treadmill test show how well a leg is perfused. In the catheter laboratory you reopen leg arteries with wires and balloons.',
			de: 'Einen großen Teil des Tages verfolgen Sie mit der Duplexsonde verengte Arterien und thrombosierte Venen. Mit Knöcheldrücken und Laufband messen Sie Durchblutung und Gehstrecke. Im Katheterlabor eröffnen Sie Beinarterien mit Draht und Ballon.',
			ar: 'تمضي جزءًا كبيرًا من يومك مع مسبار الدوبلر تتبع الشرايين المتضيقة والأوردة المتخثرة. وتبيّن ضغوط الكاحل واختبار المشي مدى كفاية التروية. وفي مختبر القسطرة تعيد فتح شرايين الساق بالأسلاك والبالونات.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '36 months angiology (including 24 months inpatient care)',
				de: '36 Monate Angiologie (davon 24 Monate stationär)',
				ar: '36 شهرًا في أمراض الأوعية الدموية (منها 24 شهرًا في أقسام التنويم)',
			},
			otherInternalMedicineRotation,
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 135,
	},
	{
		id: 'endocrinology-diabetology',
		name: {
			en: 'Internal Medicine, Endocrinology and Diabetology',
			de: 'Innere Medizin und Endokrinologie und Diabetologie',
			ar: 'الطب الباطني والغدد الصماء والسكري',
		},
		workingDay: {
			en: 'In clinic you read glucose sensor curves with patients and scan thyroid nodules. Vague tiredness or stubborn hypertension becomes a puzzle that you solve with timed hormone tests. Emergencies are few, and many patients stay with you for decades.',
			de: 'In der Ambulanz besprechen Sie Glukosesensorkurven und schallen Schilddrüsenknoten. Unklare Müdigkeit oder hartnäckiger Bluthochdruck wird zum Rätsel, das Sie mit Hormonfunktionstests lösen. Notfälle sind selten, und viele Menschen betreuen Sie über Jahrzehnte.',
			ar: 'تراجع في العيادة منحنيات حساس السكر مع المرضى وتصوّر عقد الغدة الدرقية. ويصبح التعب المبهم أو ارتفاع الضغط المقاوم لغزًا تحله باختبارات هرمونية موقوتة. الطوارئ قليلة، ويبقى كثير من المرضى معك عقودًا.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '36 months endocrinology and diabetology (including 24 months inpatient care)',
				de: '36 Monate Endokrinologie und Diabetologie (davon 24 Monate stationär)',
				ar: '36 شهرًا في الغدد الصماء والسكري (منها 24 شهرًا في أقسام التنويم)',
			},
			otherInternalMedicineRotation,
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 141,
	},
	{
		id: 'gastroenterology',
		name: {
			en: 'Internal Medicine and Gastroenterology',
			de: 'Innere Medizin und Gastroenterologie',
			ar: 'الطب الباطني وأمراض الجهاز الهضمي',
		},
		workingDay: {
			en: 'Mornings belong to endoscopy, where you remove polyps and clear stones from the bile duct. Later you see patients with cirrhosis on the ward and young adults with Crohn’s disease in clinic. On call you come in to stop a bleeding ulcer.',
			de: 'Der Vormittag gehört der Endoskopie, wo Sie Polypen abtragen und Steine aus dem Gallengang holen. Später sehen Sie Menschen mit Leberzirrhose auf Station und junge Erwachsene mit Morbus Crohn in der Ambulanz. In der Rufbereitschaft stillen Sie Ulkusblutungen.',
			ar: 'الصباح لوحدة التنظير، حيث تستأصل السلائل وتستخرج الحصى من القناة الصفراوية. ثم ترى مرضى تشمع الكبد في الجناح وشبابًا مصابين بداء كرون في العيادة. وفي المناوبة تُستدعى لإيقاف نزف قرحة.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '36 months gastroenterology (including 24 months inpatient care)',
				de: '36 Monate Gastroenterologie (davon 24 Monate stationär)',
				ar: '36 شهرًا في أمراض الجهاز الهضمي (منها 24 شهرًا في أقسام التنويم)',
			},
			otherInternalMedicineRotation,
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 148,
	},
	{
		id: 'hematology-oncology',
		name: {
			en: 'Internal Medicine, Haematology and Oncology',
			de: 'Innere Medizin und Hämatologie und Onkologie',
			ar: 'الطب الباطني وأمراض الدم والأورام',
		},
		workingDay: {
			en: 'You check blood counts before the day unit starts its infusions, take a bone marrow sample and examine it under the microscope. The tumour board matches molecular findings to therapies and trials. Conversations about prognosis and dying are part of most days.',
			de: 'Sie prüfen Blutbilder, bevor in der Tagesklinik die Infusionen starten, punktieren Knochenmark und mikroskopieren es selbst. Im Tumorboard werden molekulare Befunde Therapien und Studien zugeordnet. Gespräche über Prognose und Sterben gehören zu den meisten Tagen.',
			ar: 'تراجع تعداد الدم قبل بدء الجلسات في وحدة العلاج النهاري، وتأخذ عينة من نخاع العظم وتفحصها بالمجهر. وفي مجلس الأورام تُربط النتائج الجزيئية بالعلاجات والتجارب السريرية. ولا يكاد يخلو يوم من حديث عن مآل المرض ونهاية الحياة.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '36 months haematology and oncology (including 24 months inpatient care)',
				de: '36 Monate Hämatologie und Onkologie (davon 24 Monate stationär)',
				ar: '36 شهرًا في أمراض الدم والأورام (منها 24 شهرًا في أقسام التنويم)',
			},
			otherInternalMedicineRotation,
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 156,
	},
	{
		id: 'infectious-diseases',
		name: {
			en: 'Internal Medicine and Infectious Diseases',
			de: 'Innere Medizin und Infektiologie',
			ar: 'الطب الباطني والأمراض المعدية',
		},
		workingDay: {
			en: 'You cross the whole hospital to see positive blood cultures, infected implants and unexplained fevers. Your histories cover travel, animals and sexual contacts. Between consultations you review antibiotic use and run the HIV and tuberculosis clinic.',
			de: 'Ihre Konsile führen Sie durchs ganze Haus zu positiven Blutkulturen, infizierten Implantaten und unklarem Fieber. Ihre Anamnese umfasst Reisen, Tiere und Sexualkontakte. Dazwischen prüfen Sie den Antibiotikaeinsatz und betreuen die HIV- und Tuberkuloseambulanz.',
			ar: 'تجوب أقسام المستشفى لاستشارات عن مزارع دم إيجابية وغرسات مصابة بالعدوى وحمى مجهولة السبب. وتسأل مرضاك عن السفر والحيوانات والعلاقات الجنسية. وبين الاستشارات تراجع استخدام المضادات الحيوية وتدير عيادة فيروس نقص المناعة البشري والسل.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '36 months infectious diseases (including 24 months inpatient care)',
				de: '36 Monate Infektiologie (davon 24 Monate stationär)',
				ar: '36 شهرًا في الأمراض المعدية (منها 24 شهرًا في أقسام التنويم)',
			},
			otherInternalMedicineRotation,
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 163,
	},
	{
		id: 'cardiology',
		name: {
			en: 'Internal Medicine and Cardiology',
			de: 'Innere Medizin und Kardiologie',
			ar: 'الطب الباطني وأمراض القلب',
		},
		workingDay: {
			en: 'You move between ECGs, the echo room and the catheter laboratory, where you stent arteries or implant pacemakers. The ward is full of heart failure and atrial fibrillation. When a heart attack is announced, day or night, everything else waits.',
			de: 'Sie wechseln zwischen EKG, Echo und Herzkatheterlabor, wo Sie Stents setzen oder Schrittmacher implantieren. Auf Station überwiegen Herzinsuffizienz und Vorhofflimmern. Wird ein Herzinfarkt angekündigt, ob tags oder nachts, wartet alles andere.',
			ar: 'تتنقل بين تخطيط القلب وغرفة الإيكو ومختبر القسطرة، حيث تضع الدعامات أو تزرع منظمات ضربات القلب. ويغلب على الجناح قصور القلب والرجفان الأذيني. وحين يُبلَّغ عن قدوم مصاب باحتشاء عضلة القلب، ليلًا أو نهارًا، ينتظر كل ما عداه.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '36 months cardiology (including 24 months inpatient care)',
				de: '36 Monate Kardiologie (davon 24 Monate stationär)',
				ar: '36 شهرًا في أمراض القلب (منها 24 شهرًا في أقسام التنويم)',
			},
			otherInternalMedicineRotation,
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 172,
	},
	{
		id: 'nephrology',
		name: {
			en: 'Internal Medicine and Nephrology',
			de: 'Innere Medizin und Nephrologie',
			ar: 'الطب الباطني وأمراض الكلى',
		},
		workingDay: {
			en: 'On the dialysis round you meet the same patients three times a week. Other wards call about a rising creatinine or a puzzling sodium, and you examine the urine sediment yourself. You also biopsy kidneys and follow transplant recipients for years.',
			de: 'Bei der Dialysevisite treffen Sie dieselben Menschen dreimal pro Woche. Andere Stationen rufen wegen eines steigenden Kreatinins oder eines rätselhaften Natriums an, und Sie mikroskopieren das Urinsediment selbst. Außerdem biopsieren Sie Nieren und begleiten Transplantierte über Jahre.',
			ar: 'تلتقي في وحدة غسيل الكلى المرضى أنفسهم ثلاث مرات في الأسبوع. وتستشيرك الأقسام في ارتفاع الكرياتينين أو اضطراب محيّر في الصوديوم، فتفحص راسب البول بنفسك. كما تأخذ خزعات الكلى وتتابع متلقي الزرع سنوات.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '36 months nephrology (including 24 months inpatient care and 6 months dialysis)',
				de: '36 Monate Nephrologie (davon 24 Monate stationär und 6 Monate Dialyse)',
				ar: '36 شهرًا في أمراض الكلى (منها 24 شهرًا في أقسام التنويم و6 أشهر في غسيل الكلى)',
			},
			otherInternalMedicineRotation,
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 180,
	},
	{
		id: 'pulmonology',
		name: {
			en: 'Internal Medicine and Pulmonology',
			de: 'Innere Medizin und Pneumologie',
			ar: 'الطب الباطني والأمراض الصدرية',
		},
		workingDay: {
			en: 'You sample lymph nodes at bronchoscopy, drain a pleural effusion and interpret lung function curves. Clinics bring asthma, COPD, fibrosis and shadows that may be cancer. You also read sleep studies and wean patients from the ventilator.',
			de: 'Sie punktieren bronchoskopisch Lymphknoten, entlasten einen Pleuraerguss und befunden Lungenfunktionskurven. In der Ambulanz sehen Sie Asthma, COPD, Fibrose und krebsverdächtige Rundherde. Dazu werten Sie Messungen aus dem Schlaflabor aus und entwöhnen Menschen von der Beatmung.',
			ar: 'تأخذ عينات من العقد اللمفية بتنظير القصبات، وتبزل انصبابًا جنبيًا، وتفسر منحنيات وظائف الرئة. وترى في العيادة الربو والداء الرئوي الانسدادي المزمن والتليف وعقيدات قد تكون سرطانية. كما تقرأ دراسات النوم وتفطم المرضى عن جهاز التنفس.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '36 months pulmonology (including 24 months inpatient care)',
				de: '36 Monate Pneumologie (davon 24 Monate stationär)',
				ar: '36 شهرًا في الأمراض الصدرية (منها 24 شهرًا في أقسام التنويم)',
			},
			otherInternalMedicineRotation,
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 187,
	},
	{
		id: 'rheumatology',
		name: {
			en: 'Internal Medicine and Rheumatology',
			de: 'Innere Medizin und Rheumatologie',
			ar: 'الطب الباطني وأمراض الروماتيزم',
		},
		workingDay: {
			en: 'You examine hands joint by joint, look for synovitis with ultrasound and search joint fluid for crystals. A rash, an antibody and an abnormal urine test may add up to one systemic disease. Most work is in clinic, with patients you follow for years.',
			de: 'Sie untersuchen Hände Gelenk für Gelenk, suchen im Ultraschall nach Synovitis und im Punktat nach Kristallen. Ein Ausschlag, ein Antikörper und ein auffälliger Urin können sich zu einer Systemerkrankung fügen. Meist arbeiten Sie ambulant und begleiten Menschen über Jahre.',
			ar: 'تفحص اليدين مفصلًا مفصلًا، وتبحث عن التهاب الغشاء الزليلي بالموجات فوق الصوتية وعن البلورات في سائل المفصل. وقد يجتمع طفح وجسم مضاد وتحليل بول غير طبيعي في مرض جهازي واحد. معظم عملك في العيادة مع مرضى تتابعهم سنوات.',
		},
		trainingMonths: 72,
		rotations: [
			{
				en: '36 months rheumatology (including 24 months inpatient care)',
				de: '36 Monate Rheumatologie (davon 24 Monate stationär)',
				ar: '36 شهرًا في أمراض الروماتيزم (منها 24 شهرًا في أقسام التنويم)',
			},
			otherInternalMedicineRotation,
			emergencyDepartmentRotation,
			intensiveCareRotation,
		],
		regulationPage: 195,
	},
]
