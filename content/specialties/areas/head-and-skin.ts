import type { Specialty } from '../specialty'

export const headAndSkinSpecialties: readonly Specialty[] = [
	{
		id: 'ophthalmology',
		name: { en: 'Ophthalmology', de: 'Augenheilkunde', ar: 'طب العيون' },
		workingDay: {
			en: 'You see dozens of patients at the slit lamp and usually look straight at the diagnosis. Retinal scans, pressure checks and laser sessions fill the clinic. On theatre days you replace one clouded lens after another under the microscope.',
			de: 'An der Spaltlampe sehen Sie Dutzende Menschen und haben die Diagnose meist direkt vor Augen. Netzhautscans, Druckmessungen und Lasertermine füllen die Sprechstunde. An OP-Tagen ersetzen Sie unter dem Mikroskop eine getrübte Linse nach der anderen.',
			ar: 'تفحص عشرات المرضى بالمصباح الشقي، وغالبًا ما ترى التشخيص مباشرة. وتمتلئ العيادة بتصوير الشبكية وقياس ضغط العين وجلسات الليزر. وفي أيام العمليات تستبدل تحت المجهر عدسة معتمة تلو أخرى.',
		},
		trainingMonths: 60,
		rotations: [],
		regulationPage: 39,
	},
	{
		id: 'otorhinolaryngology',
		name: {
			en: 'Otorhinolaryngology (ENT)',
			de: 'Hals-Nasen-Ohrenheilkunde',
			ar: 'طب الأنف والأذن والحنجرة',
		},
		workingDay: {
			en: 'With microscope and endoscope you work through hearing loss, vertigo and blocked noses in patients of every age. Operations range from a ten-minute grommet to a day-long neck tumour resection. On call you deal with nosebleeds, abscesses and threatened airways.',
			de: 'Mit Mikroskop und Endoskop klären Sie Hörverlust, Schwindel und verstopfte Nasen in jedem Lebensalter ab. Die Eingriffe reichen vom Paukenröhrchen in zehn Minuten bis zur ganztägigen Tumoroperation am Hals. Im Dienst kommen Nasenbluten, Abszesse und bedrohte Atemwege.',
			ar: 'تستقصي بالمجهر والمنظار نقص السمع والدوار وانسداد الأنف لدى مرضى من كل الأعمار. وتتراوح العمليات بين أنبوب تهوية في عشر دقائق واستئصال ورم في العنق يستغرق يومًا. وفي المناوبة تواجه الرعاف والخراجات وانسداد مجرى الهواء.',
		},
		trainingMonths: 60,
		rotations: [],
		regulationPage: 105,
	},
	{
		id: 'phoniatrics-pediatric-audiology',
		name: {
			en: 'Phoniatrics and Paediatric Audiology',
			de: 'Phoniatrie und Pädaudiologie',
			ar: 'أمراض التخاطب وسمعيات الأطفال',
		},
		workingDay: {
			en: 'You test the hearing of a baby who did not pass newborn screening and assess a three-year-old who barely speaks. Later you film a teacher’s vocal folds and watch a stroke patient swallow through an endoscope. Speech therapists and audiologists work beside you.',
			de: 'Sie prüfen das Gehör eines Babys mit auffälligem Hörscreening und untersuchen ein dreijähriges Kind, das kaum spricht. Später filmen Sie die Stimmlippen einer Lehrerin und beurteilen endoskopisch das Schlucken nach einem Schlaganfall. Logopädie und Audiologie arbeiten Tür an Tür mit Ihnen.',
			ar: 'تختبر سمع رضيع لم يجتز مسح حديثي الولادة، وتقيّم طفلًا في الثالثة لا يكاد يتكلم. ثم تصوّر الحبلين الصوتيين لمعلمة وتفحص البلع بالمنظار بعد سكتة دماغية. ويعمل إلى جانبك اختصاصيو النطق والسمعيات.',
		},
		trainingMonths: 60,
		rotations: [],
		regulationPage: 282,
	},
	{
		id: 'oral-maxillofacial-surgery',
		name: {
			en: 'Oral and Maxillofacial Surgery',
			de: 'Mund-Kiefer-Gesichtschirurgie',
			ar: 'جراحة الفم والوجه والفكين',
		},
		workingDay: {
			en: 'You plate a broken jaw so that the teeth meet exactly again, and remove impacted wisdom teeth between larger cases. Jaw corrections and tumour reconstructions are planned on 3D models. Each case draws on both medicine and dentistry.',
			de: 'Sie verplatten einen Kieferbruch so, dass der Biss wieder genau stimmt, und entfernen zwischen größeren Eingriffen verlagerte Weisheitszähne. Kieferumstellungen und Tumorrekonstruktionen planen Sie am 3D-Modell. Jeder Fall verlangt Medizin und Zahnmedizin zugleich.',
			ar: 'تثبّت فكًا مكسورًا بالصفائح حتى يعود الإطباق دقيقًا، وتقلع أضراس العقل المنطمرة بين العمليات الكبرى. وتخطط لتقويم الفكين والترميم بعد الأورام على نماذج ثلاثية الأبعاد. وكل حالة تستدعي الطب وطب الأسنان معًا.',
		},
		trainingMonths: 60,
		rotations: [
			{
				en: 'State examination in dentistry also required',
				de: 'Zusätzlich ist das zahnärztliche Staatsexamen erforderlich',
				ar: 'يُشترط أيضًا اجتياز امتحان الدولة في طب الأسنان',
			},
		],
		regulationPage: 245,
	},
	{
		id: 'dermatology',
		name: {
			en: 'Dermatology and Venereology',
			de: 'Haut- und Geschlechtskrankheiten',
			ar: 'الأمراض الجلدية والتناسلية',
		},
		workingDay: {
			en: 'Appointments are short and visual: eczema, acne, a mole under the dermatoscope. In between you excise skin tumours under local anaesthetic, read allergy tests and advise on sexually transmitted infections. Now and then a rash reveals an internal disease.',
			de: 'Die Termine sind kurz, und vieles ist eine Blickdiagnose: Ekzem, Akne, ein Muttermal unter dem Dermatoskop. Dazwischen entfernen Sie Hauttumoren in Lokalanästhesie, lesen Allergietests ab und beraten zu sexuell übertragbaren Infektionen. Manchmal verrät ein Ausschlag eine innere Erkrankung.',
			ar: 'المواعيد قصيرة وتعتمد على النظر: إكزيما، وحب شباب، وشامة تحت منظار الجلد. وبينها تستأصل أورامًا جلدية بتخدير موضعي، وتقرأ اختبارات الحساسية، وتقدم المشورة في الأمراض المنقولة جنسيًا. وأحيانًا يكشف الطفح مرضًا باطنيًا.',
		},
		trainingMonths: 60,
		rotations: [],
		regulationPage: 111,
	},
]
