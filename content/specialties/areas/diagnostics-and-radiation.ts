import { inpatientCareRotation, psychiatryRotation } from '../rotations'
import type { Specialty } from '../specialty'

export const diagnosticsAndRadiationSpecialties: readonly Specialty[] = [
	{
		id: 'radiology',
		name: { en: 'Radiology', de: 'Radiologie', ar: 'الأشعة' },
		workingDay: {
			en: 'In a dimmed room you report CT, MRI and X-ray studies from head to toe, interrupted by urgent calls. You present findings to surgeons and oncologists at their meetings. On intervention days you take biopsies and stop bleeding through a catheter.',
			de: 'Im abgedunkelten Raum befunden Sie CT, MRT und Röntgen von Kopf bis Fuß, unterbrochen von dringenden Anrufen. In chirurgischen und onkologischen Konferenzen stellen Sie die Befunde vor. An Interventionstagen biopsieren Sie und stillen Blutungen über den Katheter.',
			ar: 'في غرفة خافتة الإضاءة تكتب تقارير التصوير المقطعي والرنين والأشعة السينية من الرأس إلى القدم، وتقاطعك اتصالات عاجلة. وتعرض النتائج على الجراحين وأطباء الأورام في اجتماعاتهم. وفي أيام الأشعة التداخلية تأخذ الخزعات وتوقف النزف بالقسطرة.',
		},
		trainingMonths: 60,
		rotations: [],
		regulationPage: 310,
	},
	{
		id: 'nuclear-medicine',
		name: { en: 'Nuclear Medicine', de: 'Nuklearmedizin', ar: 'الطب النووي' },
		workingDay: {
			en: 'Tracers decay by the hour, so the day follows a strict timetable. You read PET, bone and heart scans that show function rather than shape, and run a thyroid clinic. On a shielded ward you look after patients receiving radionuclide therapy.',
			de: 'Tracer zerfallen binnen Stunden, deshalb folgt der Tag einem strengen Zeitplan. Sie befunden PET, Skelett- und Myokardszintigrafien, die Funktion statt Form zeigen, und führen die Schilddrüsensprechstunde. Auf einer abgeschirmten Station betreuen Sie Radionuklidtherapien.',
			ar: 'تضمحل المواد المشعة خلال ساعات، فيسير اليوم وفق جدول صارم. تقرأ التصوير البوزيتروني ومسح العظام والقلب، وهي فحوص تُظهر الوظيفة لا الشكل، وتدير عيادة للغدة الدرقية. وفي جناح معزول إشعاعيًا ترعى من يتلقون العلاج بالنظائر.',
		},
		trainingMonths: 60,
		rotations: [],
		regulationPage: 264,
	},
	{
		id: 'radiation-oncology',
		name: { en: 'Radiation Oncology', de: 'Strahlentherapie', ar: 'علاج الأورام بالأشعة' },
		workingDay: {
			en: 'You outline a tumour and the organs to be spared on CT, slice by slice, then refine the plan with physicists. New patients get a long consultation, and you see them weekly throughout their course. Most of the work is scheduled, whether the aim is cure or relief.',
			de: 'Sie konturieren im CT Schicht für Schicht Tumor und Risikoorgane und optimieren den Plan mit der Medizinphysik. Auf ein langes Erstgespräch folgen wöchentliche Kontrollen während der Bestrahlungsserie. Die Arbeit ist meist planbar, ob das Ziel Heilung oder Linderung ist.',
			ar: 'ترسم حدود الورم والأعضاء الواجب حمايتها على التصوير المقطعي شريحة شريحة، ثم تضبط الخطة مع الفيزيائيين. تخصص للمريض الجديد استشارة طويلة وتراه أسبوعيًا طوال العلاج. معظم العمل مجدول، سواء كان الهدف الشفاء أو التلطيف.',
		},
		trainingMonths: 60,
		rotations: [],
		regulationPage: 324,
	},
	{
		id: 'pathology',
		name: { en: 'Pathology', de: 'Pathologie', ar: 'علم الأمراض' },
		workingDay: {
			en: 'You cut up surgical specimens in the morning and spend the rest of the day with slides, stains and molecular results. A frozen section needs an answer while the surgeon waits. You rarely meet patients, yet your report decides their cancer diagnosis.',
			de: 'Morgens schneiden Sie Operationspräparate zu, den übrigen Tag verbringen Sie mit Schnitten, Färbungen und molekularen Befunden. Ein Schnellschnitt verlangt eine Antwort, während das OP-Team wartet. Patienten treffen Sie selten, doch Ihr Befund entscheidet über ihre Krebsdiagnose.',
			ar: 'تقطّع العينات الجراحية صباحًا، وتمضي بقية اليوم مع الشرائح والصبغات والنتائج الجزيئية. ويتطلب المقطع المجمد جوابًا بينما ينتظر الجراح. نادرًا ما تلتقي المرضى، لكن تقريرك هو الذي يحسم تشخيص السرطان.',
		},
		trainingMonths: 72,
		rotations: [],
		regulationPage: 274,
	},
	{
		id: 'neuropathology',
		name: { en: 'Neuropathology', de: 'Neuropathologie', ar: 'الباثولوجيا العصبية' },
		workingDay: {
			en: 'A neurosurgeon sends a fragment of tumour and waits for your first assessment. You then classify it by histology and methylation profile, and report muscle biopsies and spinal fluid. Brain dissection and research on dementia fill the quieter hours.',
			de: 'Die Neurochirurgie schickt ein Stück Tumor und wartet auf Ihre erste Einschätzung. Danach klassifizieren Sie es nach Histologie und Methylierungsprofil und befunden Muskelbiopsien und Liquor. Hirnsektionen und Demenzforschung füllen die ruhigeren Stunden.',
			ar: 'يرسل جراح الأعصاب قطعة من ورم وينتظر تقييمك الأولي. ثم تصنفها بالفحص النسيجي ونمط المثيلة، وتفحص خزعات العضلات والسائل الدماغي الشوكي. ويملأ تشريح الدماغ وأبحاث الخرف الساعات الأهدأ.',
		},
		trainingMonths: 72,
		rotations: [],
		regulationPage: 272,
	},
	{
		id: 'forensic-medicine',
		name: { en: 'Forensic Medicine', de: 'Rechtsmedizin', ar: 'الطب الشرعي' },
		workingDay: {
			en: 'You perform autopsies for the prosecutor and document the injuries of living victims of violence. The police may call you to a scene at night to estimate the time of death. In court you defend every sentence of your report in plain words.',
			de: 'Sie obduzieren im Auftrag der Staatsanwaltschaft und dokumentieren Verletzungen lebender Gewaltopfer. Nachts kann die Polizei Sie zur Todeszeitschätzung an einen Fundort rufen. Vor Gericht vertreten Sie jeden Satz Ihres Gutachtens in verständlichen Worten.',
			ar: 'تشرّح الجثث بتكليف من النيابة، وتوثق إصابات ضحايا العنف الأحياء. وقد تستدعيك الشرطة ليلًا إلى مكان الواقعة لتقدير وقت الوفاة. وفي المحكمة تدافع عن كل جملة في تقريرك بكلام واضح.',
		},
		trainingMonths: 60,
		rotations: [
			{ en: '6 months pathology', de: '6 Monate Pathologie', ar: '6 أشهر في علم الأمراض' },
			psychiatryRotation,
		],
		regulationPage: 320,
	},
	{
		id: 'laboratory-medicine',
		name: { en: 'Laboratory Medicine', de: 'Laboratoriumsmedizin', ar: 'الطب المخبري' },
		workingDay: {
			en: 'Thousands of samples pass through the analysers, and you examine the results that do not fit. You telephone critical values, review blood films and advise colleagues on which test to order. Quality control and validating new methods take the rest of the day.',
			de: 'Tausende Proben laufen durch die Analysegeräte, und Sie prüfen die Ergebnisse, die nicht passen. Sie melden kritische Werte, beurteilen Blutausstriche und beraten zur sinnvollen Stufendiagnostik. Qualitätskontrolle und die Validierung neuer Methoden füllen den übrigen Tag.',
			ar: 'تمر آلاف العينات بأجهزة التحليل، وتدقق أنت في النتائج غير المتسقة. تبلغ هاتفيًا عن القيم الحرجة، وتراجع لطاخات الدم، وترشد الزملاء إلى الفحص المناسب. ويشغل ضبط الجودة واعتماد الطرق الجديدة بقية اليوم.',
		},
		trainingMonths: 60,
		rotations: [
			{
				en: '30 months clinical chemistry and immunology, haematology, haemostasis and molecular genetics laboratories',
				de: '30 Monate in Laboren für klinische Chemie und Immunologie, Hämatologie, Hämostaseologie und Molekulargenetik',
				ar: '30 شهرًا في مختبرات الكيمياء السريرية والمناعة وأمراض الدم والتخثر والوراثة الجزيئية',
			},
			{
				en: '12 months microbiology laboratory',
				de: '12 Monate mikrobiologisches Labor',
				ar: '12 شهرًا في مختبر الأحياء الدقيقة',
			},
			{
				en: '6 months immunohaematology laboratory',
				de: '6 Monate immunhämatologisches Labor',
				ar: '6 أشهر في مختبر مناعيات الدم',
			},
			inpatientCareRotation,
		],
		regulationPage: 236,
	},
	{
		id: 'microbiology-virology',
		name: {
			en: 'Microbiology, Virology and Infection Epidemiology',
			de: 'Mikrobiologie, Virologie und Infektionsepidemiologie',
			ar: 'الأحياء الدقيقة والفيروسات ووبائيات العدوى',
		},
		workingDay: {
			en: 'You read the overnight culture plates and ring the ward as soon as a blood culture shows organisms. Resistance patterns and PCR results need your judgement on what is infection and what is contamination. You are often the first to notice an outbreak.',
			de: 'Sie lesen die über Nacht bebrüteten Platten ab und rufen die Station an, sobald eine Blutkultur Erreger zeigt. Bei Resistenzmustern und PCR-Befunden beurteilen Sie, was Infektion und was Kontamination ist. Einen Ausbruch bemerken Sie oft zuerst.',
			ar: 'تقرأ أطباق الزرع المحضونة ليلًا، وتتصل بالجناح فور ظهور جراثيم في مزرعة دم. وتفسر أنماط المقاومة ونتائج PCR لتميز العدوى من التلوث. وكثيرًا ما تكون أول من يلاحظ التفشي.',
		},
		trainingMonths: 60,
		rotations: [inpatientCareRotation],
		regulationPage: 241,
	},
	{
		id: 'transfusion-medicine',
		name: { en: 'Transfusion Medicine', de: 'Transfusionsmedizin', ar: 'طب نقل الدم' },
		workingDay: {
			en: 'You assess donors, supervise stem cell collections and release blood products. A patient with a rare antibody sends you searching for compatible units. When someone bleeds heavily in theatre, you advise the team and keep the supply moving.',
			de: 'Sie untersuchen Spendewillige, überwachen Stammzellapheresen und geben Blutprodukte frei. Bei einem seltenen Antikörper suchen Sie nach verträglichen Konserven. Blutet jemand im OP massiv, beraten Sie das Team und sichern den Nachschub.',
			ar: 'تقيّم المتبرعين، وتشرف على جمع الخلايا الجذعية، وتجيز صرف مشتقات الدم. ويدفعك جسم مضاد نادر لدى مريض إلى البحث عن وحدات متوافقة. وعند نزف غزير في غرفة العمليات تقدم المشورة للفريق وتضمن استمرار الإمداد.',
		},
		trainingMonths: 60,
		rotations: [
			{
				en: '18 months in other fields of direct patient care that involve haemotherapy',
				de: '18 Monate in anderen Gebieten der unmittelbaren Patientenversorgung mit Bezug zur Hämotherapie',
				ar: '18 شهرًا في مجالات أخرى من الرعاية المباشرة للمرضى تشمل العلاج بالدم ومشتقاته',
			},
		],
		regulationPage: 328,
	},
	{
		id: 'human-genetics',
		name: { en: 'Human Genetics', de: 'Humangenetik', ar: 'الوراثة البشرية' },
		workingDay: {
			en: 'You spend an hour with one family, drawing their pedigree and examining a child who has no diagnosis yet. At your desk you judge whether a variant in the genome explains the illness. Then you explain what the result means for siblings and future children.',
			de: 'Sie nehmen sich eine Stunde für eine Familie, zeichnen den Stammbaum und untersuchen ein Kind, das noch keine Diagnose hat. Am Schreibtisch bewerten Sie, ob eine Variante im Genom die Erkrankung erklärt. Dann erläutern Sie, was das Ergebnis für Geschwister und künftige Kinder bedeutet.',
			ar: 'تمضي ساعة مع أسرة واحدة، ترسم شجرة عائلتها وتفحص طفلًا لم يُشخَّص بعد. وفي مكتبك تقيّم إن كان متغير في الجينوم يفسر المرض. ثم تشرح ما تعنيه النتيجة للإخوة وللأطفال في المستقبل.',
		},
		trainingMonths: 60,
		rotations: [
			{
				en: '30 months patient care in human genetics',
				de: '30 Monate humangenetische Patientenversorgung',
				ar: '30 شهرًا في رعاية المرضى في مجال الوراثة البشرية',
			},
			{
				en: '12 months in other fields of direct patient care',
				de: '12 Monate in anderen Gebieten der unmittelbaren Patientenversorgung',
				ar: '12 شهرًا في مجالات أخرى من الرعاية المباشرة للمرضى',
			},
			{
				en: '12 months molecular genetics laboratory',
				de: '12 Monate molekulargenetisches Labor',
				ar: '12 شهرًا في مختبر الوراثة الجزيئية',
			},
			{
				en: '6 months cytogenetics laboratory',
				de: '6 Monate zytogenetisches Labor',
				ar: '6 أشهر في مختبر الوراثة الخلوية',
			},
		],
		regulationPage: 118,
	},
]
