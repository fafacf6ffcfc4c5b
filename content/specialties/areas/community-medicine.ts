import {
	directPatientCareRotation,
	otherPatientCareRotation,
	pediatricIntensiveCareRotation,
	psychiatryRotation,
	psychosomaticCareCourse,
} from '../rotations'
import type { Specialty } from '../specialty'

export const communityMedicineSpecialties: readonly Specialty[] = [
	{
		id: 'general-practice',
		name: { en: 'General Practice', de: 'Allgemeinmedizin', ar: 'الطب العام وطب الأسرة' },
		workingDay: {
			en: 'A morning surgery runs from a feverish toddler to a diabetes review to a widower who cannot sleep, a few minutes each. Home and care-home visits follow at midday, then results and referrals. You know families for years and decide with few tests who needs a hospital.',
			de: 'Die Vormittagssprechstunde reicht vom fiebernden Kleinkind über die Diabeteskontrolle bis zum schlaflosen Witwer, jeweils in wenigen Minuten. Mittags folgen Haus- und Heimbesuche, danach Befunde und Überweisungen. Sie begleiten Familien über Jahre und entscheiden mit wenig Diagnostik, wer ins Krankenhaus muss.',
			ar: 'تنتقل في عيادة الصباح من طفل محموم إلى متابعة مريض سكري إلى أرمل يعاني الأرق، ولكل منهم دقائق قليلة. تلي ذلك ظهرًا زيارات المنازل ودور الرعاية، ثم النتائج والإحالات. ترافق الأسر سنوات وتقرر بفحوص قليلة من يحتاج إلى المستشفى.',
		},
		trainingMonths: 60,
		rotations: [
			{
				en: '24 months outpatient general practice',
				de: '24 Monate ambulante hausärztliche Versorgung',
				ar: '24 شهرًا في عيادات طب الأسرة',
			},
			{
				en: '12 months acute inpatient internal medicine',
				de: '12 Monate stationäre Akutversorgung in der Inneren Medizin',
				ar: '12 شهرًا في أقسام التنويم للحالات الباطنية الحادة',
			},
			{
				en: '6 months in at least one other field of direct patient care',
				de: '6 Monate in mindestens einem anderen Gebiet der unmittelbaren Patientenversorgung',
				ar: '6 أشهر في مجال آخر واحد على الأقل من مجالات الرعاية المباشرة للمرضى',
			},
			psychosomaticCareCourse,
		],
		regulationPage: 24,
	},
	{
		id: 'pediatrics',
		name: {
			en: 'Paediatrics and Adolescent Medicine',
			de: 'Kinder- und Jugendmedizin',
			ar: 'طب الأطفال والمراهقين',
		},
		workingDay: {
			en: 'You examine a wheezy infant on a parent’s lap, check a premature baby’s weight gain and talk with a teenager about her diabetes. Normal values change with every age, and much of the diagnosis comes from watching. Worried parents take as much of your time as the child.',
			de: 'Sie untersuchen einen giemenden Säugling auf dem Schoß der Eltern, prüfen die Gewichtszunahme eines Frühgeborenen und sprechen mit einer Jugendlichen über ihren Diabetes. Normwerte ändern sich mit jedem Alter, und vieles erkennen Sie durch Beobachten. Besorgte Eltern brauchen ebenso viel Zeit wie das Kind.',
			ar: 'تفحص رضيعًا لديه أزيز في حضن أمه، وتتابع وزن خديج، وتحدّث مراهقة عن إصابتها بالسكري. تتغير القيم الطبيعية مع كل عمر، ويقوم كثير من التشخيص على الملاحظة. ويحتاج الأهل القلقون من وقتك قدر ما يحتاج الطفل.',
		},
		trainingMonths: 60,
		rotations: [pediatricIntensiveCareRotation, psychosomaticCareCourse],
		regulationPage: 202,
	},
	{
		id: 'physical-rehabilitation-medicine',
		name: {
			en: 'Physical and Rehabilitation Medicine',
			de: 'Physikalische und Rehabilitative Medizin',
			ar: 'الطب الطبيعي وإعادة التأهيل',
		},
		workingDay: {
			en: 'You assess what a patient can do after a stroke, an amputation or months of back pain, and agree goals such as managing the stairs at home. You lead the meeting of physiotherapists, occupational therapists and orthotists. Progress is measured over weeks.',
			de: 'Sie erfassen, was jemand nach Schlaganfall, Amputation oder monatelangem Rückenschmerz kann, und vereinbaren Ziele wie das Treppensteigen zu Hause. Sie leiten die Besprechung mit Physiotherapie, Ergotherapie und Orthopädietechnik. Fortschritte messen Sie über Wochen.',
			ar: 'تقيّم ما يستطيعه المريض بعد سكتة دماغية أو بتر أو أشهر من ألم الظهر، وتتفق معه على أهداف مثل صعود درج بيته. تقود اجتماع اختصاصيي العلاج الطبيعي والوظيفي والأجهزة التقويمية. ويُقاس التقدم بالأسابيع.',
		},
		trainingMonths: 60,
		rotations: [
			{
				en: '12 months acute inpatient surgery and/or neurosurgery',
				de: '12 Monate stationäre Akutversorgung in Chirurgie und/oder Neurochirurgie',
				ar: '12 شهرًا في أقسام التنويم للحالات الحادة في الجراحة و/أو جراحة الأعصاب',
			},
			{
				en: '12 months acute inpatient internal medicine and/or neurology',
				de: '12 Monate stationäre Akutversorgung in Innerer Medizin und/oder Neurologie',
				ar: '12 شهرًا في أقسام التنويم للحالات الحادة في الطب الباطني و/أو طب الأعصاب',
			},
		],
		regulationPage: 288,
	},
	{
		id: 'occupational-medicine',
		name: { en: 'Occupational Medicine', de: 'Arbeitsmedizin', ar: 'الطب المهني' },
		workingDay: {
			en: 'You walk a factory floor to assess noise and solvents, then test hearing and lung function in the company clinic. In the afternoon you plan an employee’s return after a long illness. Most people you see are well, and the hours are regular.',
			de: 'Bei der Betriebsbegehung beurteilen Sie Lärm und Lösungsmittel, danach prüfen Sie in der Vorsorge Gehör und Lungenfunktion. Nachmittags planen Sie eine Wiedereingliederung nach langer Krankheit. Die meisten Menschen, die Sie sehen, sind gesund, und die Arbeitszeiten sind geregelt.',
			ar: 'تتفقد مصنعًا لتقييم الضجيج والمذيبات، ثم تفحص السمع ووظائف الرئة في عيادة المنشأة. وبعد الظهر تخطط لعودة موظف إلى عمله بعد مرض طويل. معظم من تراهم أصحاء، وساعات العمل منتظمة.',
		},
		trainingMonths: 60,
		rotations: [
			otherPatientCareRotation,
			{
				en: '360-hour course in occupational medicine',
				de: '360 Stunden Kurs in Arbeitsmedizin',
				ar: 'دورة مدتها 360 ساعة في الطب المهني',
			},
		],
		regulationPage: 35,
	},
	{
		id: 'public-health',
		name: { en: 'Public Health', de: 'Öffentliches Gesundheitswesen', ar: 'الصحة العامة' },
		workingDay: {
			en: 'A measles notification starts the day with contact tracing and a call to a school. Later come school-entry examinations, a care-home inspection and a briefing for the council. Your patient is a whole district, and your tools are data and the law.',
			de: 'Eine Masernmeldung eröffnet den Tag mit Kontaktermittlung und einem Anruf in der Schule. Später folgen Schuleingangsuntersuchungen, eine Heimbegehung und ein Bericht für den Kreistag. Sie betreuen einen ganzen Landkreis und arbeiten mit Daten und Gesetzen.',
			ar: 'يبدأ اليوم ببلاغ عن حصبة يستدعي تتبع المخالطين والاتصال بمدرسة. ثم تأتي فحوص دخول المدارس وتفتيش دار رعاية وإحاطة للمجلس المحلي. مريضك منطقة بأكملها، وأدواتك البيانات والقانون.',
		},
		trainingMonths: 60,
		rotations: [
			{
				en: '24 months in a public health institution (including 12 months in a local health authority)',
				de: '24 Monate in einer Einrichtung des öffentlichen Gesundheitswesens (davon 12 Monate in einem Gesundheitsamt)',
				ar: '24 شهرًا في مؤسسة للصحة العامة (منها 12 شهرًا في دائرة صحة محلية)',
			},
			otherPatientCareRotation,
			psychiatryRotation,
			{
				en: '6-month (720-hour) course in public health',
				de: '6 Monate (720 Stunden) Kurs für Öffentliches Gesundheitswesen',
				ar: 'دورة مدتها 6 أشهر (720 ساعة) في الصحة العامة',
			},
		],
		regulationPage: 269,
	},
	{
		id: 'hygiene-environmental-medicine',
		name: {
			en: 'Hygiene and Environmental Medicine',
			de: 'Hygiene und Umweltmedizin',
			ar: 'مكافحة العدوى وطب البيئة',
		},
		workingDay: {
			en: 'Three patients on one ward carry the same resistant organism, and you trace how it spread. You audit theatres and instrument reprocessing, assess water samples and review building plans. Much of the work is persuading colleagues to change a habit.',
			de: 'Drei Patienten einer Station tragen denselben resistenten Erreger, und Sie klären den Übertragungsweg. Sie prüfen OP-Säle und Instrumentenaufbereitung, bewerten Wasserproben und begutachten Baupläne. Oft geht es darum, Kollegen von einer neuen Gewohnheit zu überzeugen.',
			ar: 'يحمل ثلاثة مرضى في جناح واحد الجرثومة المقاومة نفسها، فتتقصى طريق انتقالها. تدقق في غرف العمليات وتعقيم الأدوات، وتقيّم عينات المياه، وتراجع مخططات البناء. وجزء كبير من عملك إقناع الزملاء بتغيير عاداتهم.',
		},
		trainingMonths: 60,
		rotations: [directPatientCareRotation],
		regulationPage: 123,
	},
]
