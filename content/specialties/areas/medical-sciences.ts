import { directPatientCareRotation } from '../rotations'
import type { Specialty } from '../specialty'

export const medicalScienceSpecialties: readonly Specialty[] = [
	{
		id: 'anatomy',
		name: { en: 'Anatomy', de: 'Anatomie', ar: 'علم التشريح' },
		workingDay: {
			en: 'In term time you guide students through the dissection room and the histology course, and examine them orally. The rest of the year belongs to microscopy and research on how tissues are built. You also look after the body donation programme.',
			de: 'Im Semester führen Sie Studierende durch Präpariersaal und Histologiekurs und nehmen Testate ab. Die übrige Zeit gehört der Mikroskopie und der Forschung zum Aufbau von Geweben. Außerdem betreuen Sie das Körperspendewesen.',
			ar: 'خلال الفصل الدراسي ترشد الطلاب في قاعة التشريح ومختبر الأنسجة وتختبرهم شفهيًا. وتخصص بقية العام للمجهر والبحث في بنية الأنسجة. كما تشرف على برنامج التبرع بالأجساد.',
		},
		trainingMonths: 48,
		rotations: [],
		regulationPage: 33,
	},
	{
		id: 'biochemistry',
		name: { en: 'Biochemistry', de: 'Biochemie', ar: 'الكيمياء الحيوية' },
		workingDay: {
			en: 'You purify a protein, tend cell cultures and discuss at the laboratory meeting why an experiment failed. Papers and grant applications take up the desk hours, and you teach metabolism to medical students. An answer can take years.',
			de: 'Sie reinigen ein Protein auf, versorgen Zellkulturen und diskutieren im Laborseminar, warum ein Versuch misslang. Am Schreibtisch entstehen Publikationen und Drittmittelanträge, im Hörsaal lehren Sie den Stoffwechsel. Eine Antwort kann Jahre dauern.',
			ar: 'تنقّي بروتينًا وتعتني بمزارع الخلايا، وتناقش في اجتماع المختبر سبب فشل تجربة. وتشغل الأوراق العلمية وطلبات التمويل ساعات المكتب، وتدرّس الاستقلاب لطلاب الطب. وقد يستغرق الوصول إلى جواب سنوات.',
		},
		trainingMonths: 48,
		rotations: [],
		regulationPage: 43,
	},
	{
		id: 'physiology',
		name: { en: 'Physiology', de: 'Physiologie', ar: 'علم وظائف الأعضاء' },
		workingDay: {
			en: 'You record currents from a single cell or measure how volunteers’ circulation responds to exercise. Building the apparatus and analysing signals take as long as the experiment. In practical classes students learn ECG and spirometry from you.',
			de: 'Sie leiten Ströme an einer einzelnen Zelle ab oder messen, wie der Kreislauf von Freiwilligen auf Belastung reagiert. Versuchsaufbau und Signalanalyse dauern so lange wie das Experiment. Im Praktikum lernen Studierende bei Ihnen EKG und Spirometrie.',
			ar: 'تسجل التيارات من خلية واحدة، أو تقيس استجابة الدورة الدموية للجهد لدى متطوعين. ويستغرق إعداد الأجهزة وتحليل الإشارات قدر ما تستغرقه التجربة. وفي الدروس العملية يتعلم منك الطلاب تخطيط القلب وقياس التنفس.',
		},
		trainingMonths: 48,
		rotations: [],
		regulationPage: 293,
	},
	{
		id: 'clinical-pharmacology',
		name: { en: 'Clinical Pharmacology', de: 'Klinische Pharmakologie', ar: 'علم الأدوية السريري' },
		workingDay: {
			en: 'A ward asks which of a patient’s fourteen medicines is harming the liver, and you work it out from timing and drug levels. You design early clinical trials and monitor the volunteers. Formulary and ethics committees rely on your reading of the evidence.',
			de: 'Eine Station fragt, welches von vierzehn Medikamenten der Leber schadet, und Sie klären es anhand von Zeitverlauf und Spiegeln. Sie planen frühe klinische Studien und überwachen die Teilnehmenden. Arzneimittel- und Ethikkommission stützen sich auf Ihre Bewertung der Evidenz.',
			ar: 'يسألك أحد الأقسام أي أدوية المريض الأربعة عشر يؤذي كبده، فتستنتج ذلك من التوقيت ومستويات الدواء. تصمم التجارب السريرية المبكرة وتراقب المتطوعين. وتعتمد لجان الأدوية والأخلاقيات على تقييمك للأدلة.',
		},
		trainingMonths: 60,
		rotations: [
			{
				en: '48 months clinical pharmacology (up to 18 may be in pharmacology and toxicology)',
				de: '48 Monate Klinische Pharmakologie (davon bis zu 18 in Pharmakologie und Toxikologie möglich)',
				ar: '48 شهرًا في علم الأدوية السريري (يجوز قضاء ما يصل إلى 18 شهرًا منها في علم الأدوية والسموم)',
			},
			directPatientCareRotation,
		],
		regulationPage: 276,
	},
	{
		id: 'pharmacology-toxicology',
		name: {
			en: 'Pharmacology and Toxicology',
			de: 'Pharmakologie und Toxikologie',
			ar: 'علم الأدوية والسموم',
		},
		workingDay: {
			en: 'You test how a substance acts on receptors, cells and organs, and at what exposure it begins to do harm. The results go into papers and risk assessments for regulators. You teach students and may advise a poisons information centre.',
			de: 'Sie prüfen, wie eine Substanz auf Rezeptoren, Zellen und Organe wirkt und ab welcher Exposition sie schadet. Die Ergebnisse fließen in Publikationen und Risikobewertungen für Behörden. Sie unterrichten Studierende und beraten mitunter den Giftnotruf.',
			ar: 'تختبر تأثير مادة في المستقبلات والخلايا والأعضاء، ومقدار التعرض الذي يبدأ عنده الضرر. وتصب النتائج في أوراق علمية وتقييمات مخاطر للجهات الرقابية. تدرّس الطلاب وقد تقدم المشورة لمركز معلومات السموم.',
		},
		trainingMonths: 60,
		rotations: [],
		regulationPage: 279,
	},
]
