import type { Specialty } from '../specialty'

export const neurologyAndPsychiatrySpecialties: readonly Specialty[] = [
	{
		id: 'neurology',
		name: { en: 'Neurology', de: 'Neurologie', ar: 'طب الأعصاب' },
		workingDay: {
			en: 'With a careful history and a reflex hammer you locate a lesion before the scan shows it. Stroke calls interrupt the round and demand decisions within minutes. Later you read EEGs, perform lumbar punctures and follow patients with multiple sclerosis or Parkinson’s disease.',
			de: 'Mit genauer Anamnese und Reflexhammer orten Sie eine Läsion, bevor das Bild sie zeigt. Schlaganfallalarme unterbrechen die Visite und verlangen Entscheidungen in Minuten. Später befunden Sie EEGs, führen Lumbalpunktionen durch und betreuen Menschen mit Multipler Sklerose oder Parkinson.',
			ar: 'بقصة مرضية دقيقة ومطرقة منعكسات تحدد موضع الآفة قبل أن يظهرها التصوير. وتقطع نداءات السكتة الدماغية جولتك وتتطلب قرارات خلال دقائق. ثم تقرأ تخطيط الدماغ وتجري البزل القطني وتتابع مرضى التصلب المتعدد وباركنسون.',
		},
		trainingMonths: 60,
		rotations: [
			{
				en: '6 months neurological intensive care',
				de: '6 Monate neurologische Intensivmedizin',
				ar: '6 أشهر في العناية المركزة العصبية',
			},
			{
				en: '12 months psychiatry and psychotherapy',
				de: '12 Monate Psychiatrie und Psychotherapie',
				ar: '12 شهرًا في الطب النفسي والعلاج النفسي',
			},
		],
		regulationPage: 256,
	},
	{
		id: 'psychiatry-psychotherapy',
		name: {
			en: 'Psychiatry and Psychotherapy',
			de: 'Psychiatrie und Psychotherapie',
			ar: 'الطب النفسي والعلاج النفسي',
		},
		workingDay: {
			en: 'Conversation is your main examination, with people in psychosis, depression or withdrawal. You plan care with nurses, psychologists and social workers and hold therapy sessions of your own. On call you assess suicide risk and weigh safety against a person’s liberty.',
			de: 'Das Gespräch ist Ihre wichtigste Untersuchung, bei Menschen in Psychose, Depression oder Entzug. Sie planen die Behandlung mit Pflege, Psychologie und Sozialdienst und führen eigene Therapiesitzungen. Im Dienst schätzen Sie Suizidalität ein und wägen Schutz gegen Freiheit ab.',
			ar: 'الحوار أداة فحصك الأولى مع من يمرون بذهان أو اكتئاب أو أعراض انسحاب. تخطط للرعاية مع التمريض والاختصاصيين النفسيين والاجتماعيين، وتعقد جلسات علاجية بنفسك. وفي المناوبة تقيّم خطر الانتحار وتوازن بين سلامة الشخص وحريته.',
		},
		trainingMonths: 60,
		rotations: [
			{ en: '12 months neurology', de: '12 Monate Neurologie', ar: '12 شهرًا في طب الأعصاب' },
			{
				en: '24 months inpatient care',
				de: '24 Monate stationäre Patientenversorgung',
				ar: '24 شهرًا في أقسام التنويم',
			},
		],
		regulationPage: 295,
	},
	{
		id: 'child-adolescent-psychiatry',
		name: {
			en: 'Child and Adolescent Psychiatry and Psychotherapy',
			de: 'Kinder- und Jugendpsychiatrie und -psychotherapie',
			ar: 'الطب النفسي والعلاج النفسي للأطفال والمراهقين',
		},
		workingDay: {
			en: 'You get to know a restless seven-year-old through play and sit down with the family of a teenager who has anorexia. Calls to schools and youth services are part of every case. Admissions last weeks, while self-harm crises arrive without notice.',
			de: 'Einen unruhigen Siebenjährigen lernen Sie im Spiel kennen, danach sprechen Sie mit der Familie einer Jugendlichen mit Anorexie. Telefonate mit Schule und Jugendamt gehören dazu. Aufenthalte dauern Wochen, während Krisen mit Selbstverletzung unangekündigt kommen.',
			ar: 'تتعرف باللعب إلى طفل كثير الحركة في السابعة، وتجلس مع أسرة مراهقة مصابة بفقدان الشهية العصبي. والتواصل مع المدارس وخدمات رعاية الطفولة جزء من كل حالة. تدوم الإقامة أسابيع، أما أزمات إيذاء النفس فتأتي بلا إنذار.',
		},
		trainingMonths: 60,
		rotations: [],
		regulationPage: 232,
	},
	{
		id: 'psychosomatic-medicine',
		name: {
			en: 'Psychosomatic Medicine and Psychotherapy',
			de: 'Psychosomatische Medizin und Psychotherapie',
			ar: 'الطب النفسي الجسدي والعلاج النفسي',
		},
		workingDay: {
			en: 'Your day is divided into individual and group therapy sessions for people with chronic pain, eating disorders or persistent physical symptoms. You visit cancer and cardiac wards to help patients cope with illness. Supervision gives you time to reflect on your own reactions.',
			de: 'Ihr Tag gliedert sich in Einzel- und Gruppentherapien für Menschen mit chronischem Schmerz, Essstörungen oder anhaltenden Körperbeschwerden. In Onkologie und Kardiologie unterstützen Sie konsiliarisch die Krankheitsbewältigung. In der Supervision reflektieren Sie Ihre eigenen Reaktionen.',
			ar: 'يتوزع يومك على جلسات علاج فردية وجماعية لمصابين بألم مزمن أو اضطرابات أكل أو أعراض جسدية مستمرة. وتزور أجنحة الأورام والقلب لمساعدة المرضى على التكيف مع المرض. وتتيح لك جلسات الإشراف تأمل ردود أفعالك.',
		},
		trainingMonths: 60,
		rotations: [
			{
				en: '12 months in other fields of somatic patient care',
				de: '12 Monate in anderen Gebieten der somatischen Patientenversorgung',
				ar: '12 شهرًا في مجالات أخرى من رعاية المصابين بأمراض جسدية',
			},
		],
		regulationPage: 304,
	},
]
