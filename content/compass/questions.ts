import type { Translated } from '@/lib/language/language'

import type { DimensionId } from './dimensions'

export interface Question<Id extends string = QuestionId> {
	readonly id: Id
	readonly dimension: DimensionId
	/** True if agreement means less of `dimension`. */
	readonly reversed?: boolean
	/** Rated from 1 (strongly disagree) to 5 (strongly agree). */
	readonly statement: Translated
	/** A noun phrase without commas, for a comma-separated list after a colon. */
	readonly topic: Translated
}

export type QuestionId = (typeof QUESTION_DEFINITIONS)[number]['id']

const QUESTION_DEFINITIONS = [
	{
		id: 'patientsAllDay',
		dimension: 'patientContact',
		statement: {
			en: 'A day spent face to face with patients gives me energy.',
			de: 'Ein Tag im direkten Kontakt mit Patientinnen und Patienten gibt mir Energie.',
			ar: 'قضاء يومي وجهًا لوجه مع المرضى يمنحني طاقة.',
		},
		topic: { en: 'constant patient contact', de: 'viel Patientenkontakt', ar: 'التواصل الدائم مع المرضى' },
	},
	{
		id: 'longOperations',
		dimension: 'procedures',
		statement: {
			en: 'I would happily stand at the operating table for five hours.',
			de: 'Ich würde gern fünf Stunden am OP-Tisch stehen.',
			ar: 'يسعدني أن أقف خمس ساعات أمام طاولة العمليات.',
		},
		topic: { en: 'operating for hours', de: 'stundenlanges Operieren', ar: 'العمليات الجراحية الطويلة' },
	},
	{
		id: 'puzzlingCases',
		dimension: 'diagnostics',
		statement: {
			en: 'I enjoy puzzling over an unexplained case for days.',
			de: 'Ich tüftle gern tagelang an einem ungeklärten Fall.',
			ar: 'أستمتع بالتفكير أيامًا في حالة غامضة حتى أحلّها.',
		},
		topic: { en: 'puzzling cases', de: 'knifflige Fälle', ar: 'الحالات الغامضة' },
	},
	{
		id: 'quickDecisions',
		dimension: 'acuteCare',
		statement: {
			en: 'I like making a decision in seconds, even before all the facts are in.',
			de: 'Ich entscheide gern in Sekunden, auch wenn noch nicht alle Befunde vorliegen.',
			ar: 'أحب اتخاذ القرار في ثوانٍ، حتى قبل اكتمال المعلومات.',
		},
		topic: { en: 'quick decisions', de: 'schnelle Entscheidungen', ar: 'القرارات السريعة' },
	},
	{
		id: 'experiments',
		dimension: 'science',
		statement: {
			en: 'I want to run laboratory experiments, even if most of them fail.',
			de: 'Ich möchte im Labor experimentieren, auch wenn die meisten Versuche scheitern.',
			ar: 'أريد إجراء تجارب في المختبر، حتى لو فشل معظمها.',
		},
		topic: { en: 'laboratory experiments', de: 'Laborexperimente', ar: 'التجارب المخبرية' },
	},
	{
		id: 'longConversations',
		dimension: 'psychosocial',
		statement: {
			en: 'I would gladly spend 50 minutes listening to one person’s story.',
			de: 'Ich nehme mir gern 50 Minuten Zeit, um einem einzigen Menschen zuzuhören.',
			ar: 'يسعدني أن أقضي 50 دقيقة في الإصغاء إلى قصة شخص واحد.',
		},
		topic: { en: 'long conversations', de: 'lange Gespräche', ar: 'المحادثات المطوّلة' },
	},
	{
		id: 'complexEquipment',
		dimension: 'technology',
		statement: {
			en: 'I enjoy mastering complex machines and all their settings.',
			de: 'Es macht mir Spaß, komplexe Geräte mit all ihren Einstellungen zu beherrschen.',
			ar: 'أستمتع بإتقان الأجهزة المعقدة بكل إعداداتها.',
		},
		topic: { en: 'complex equipment', de: 'komplexe Geräte', ar: 'الأجهزة المعقدة' },
	},
	{
		id: 'regularHours',
		dimension: 'structure',
		statement: {
			en: 'In the morning, I want to know what time I will get home.',
			de: 'Ich möchte morgens wissen, wann ich Feierabend habe.',
			ar: 'أريد أن أعرف منذ الصباح متى سأعود إلى البيت.',
		},
		topic: { en: 'predictable hours', de: 'planbare Arbeitszeiten', ar: 'ساعات العمل المنتظمة' },
	},
	{
		id: 'longTermCare',
		dimension: 'patientContact',
		statement: {
			en: 'I want to look after the same people for many years.',
			de: 'Ich möchte dieselben Menschen über viele Jahre begleiten.',
			ar: 'أريد أن أتابع المرضى أنفسهم لسنوات طويلة.',
		},
		topic: { en: 'continuity of care', de: 'langjährige Betreuung', ar: 'المتابعة طويلة الأمد' },
	},
	{
		id: 'fineMotorWork',
		dimension: 'procedures',
		statement: {
			en: 'I enjoy working with my hands where every millimetre counts.',
			de: 'Ich arbeite gern mit den Händen, wenn es auf jeden Millimeter ankommt.',
			ar: 'أستمتع بالعمل اليدوي الذي يُحسب فيه كل مليمتر.',
		},
		topic: { en: 'delicate manual work', de: 'feinmotorisches Arbeiten', ar: 'العمل اليدوي الدقيق' },
	},
	{
		id: 'physicalExamination',
		dimension: 'diagnostics',
		statement: {
			en: 'I like reaching a diagnosis at the bedside by looking, listening and feeling.',
			de: 'Ich stelle Diagnosen gern am Krankenbett durch Hinsehen, Abhören und Abtasten.',
			ar: 'أحب الوصول إلى التشخيص بالمعاينة والتسمّع والجسّ.',
		},
		topic: { en: 'physical examination', de: 'körperliche Untersuchung', ar: 'الفحص السريري' },
	},
	{
		id: 'resuscitation',
		dimension: 'acuteCare',
		statement: {
			en: 'When the cardiac arrest alarm sounds, I want to be the one who is called.',
			de: 'Beim Reanimationsalarm möchte ich die Person sein, die gerufen wird.',
			ar: 'عندما ينطلق نداء الإنعاش، أريد أن أكون أول من يُستدعى.',
		},
		topic: { en: 'resuscitation', de: 'Reanimationen', ar: 'الإنعاش' },
	},
	{
		id: 'clinicalTrials',
		dimension: 'science',
		statement: {
			en: 'I would like to test new treatments in clinical trials.',
			de: 'Ich würde gern neue Therapien in klinischen Studien prüfen.',
			ar: 'أود أن أختبر علاجات جديدة في دراسات سريرية.',
		},
		topic: { en: 'clinical trials', de: 'klinische Studien', ar: 'الدراسات السريرية' },
	},
	{
		id: 'mentalCrises',
		dimension: 'psychosocial',
		statement: {
			en: 'I want to be there for people who are in despair, panicking or losing touch with reality.',
			de: 'Ich möchte für Menschen da sein, die verzweifelt sind, Panik haben oder den Bezug zur Realität verlieren.',
			ar: 'أريد أن أساند من يعانون اليأس أو الهلع أو فقدان الصلة بالواقع.',
		},
		topic: {
			en: 'help in mental crises',
			de: 'Hilfe in seelischen Krisen',
			ar: 'المساندة في الأزمات النفسية',
		},
	},
	{
		id: 'ultrasound',
		dimension: 'technology',
		statement: {
			en: 'I want to pick up an ultrasound probe several times a day.',
			de: 'Ich möchte mehrmals am Tag zum Schallkopf greifen.',
			ar: 'أريد أن أستخدم جهاز الموجات فوق الصوتية عدة مرات في اليوم.',
		},
		topic: { en: 'ultrasound', de: 'Ultraschall', ar: 'الموجات فوق الصوتية' },
	},
	{
		id: 'ownPractice',
		dimension: 'structure',
		statement: {
			en: 'I would like to run my own practice, including its staff and finances.',
			de: 'Ich würde gern eine eigene Praxis führen, samt Personal und Finanzen.',
			ar: 'أود أن أدير عيادتي الخاصة، بموظفيها وشؤونها المالية.',
		},
		topic: { en: 'running a practice', de: 'eigene Praxis', ar: 'إدارة عيادة خاصة' },
	},
	{
		id: 'children',
		dimension: 'patientContact',
		statement: {
			en: 'I enjoy winning the trust of a frightened child and their parents.',
			de: 'Es macht mir Freude, das Vertrauen eines ängstlichen Kindes und seiner Eltern zu gewinnen.',
			ar: 'يسعدني أن أكسب ثقة طفل خائف وثقة والديه.',
		},
		topic: { en: 'working with children', de: 'Arbeit mit Kindern', ar: 'العمل مع الأطفال' },
	},
	{
		id: 'minorProcedures',
		dimension: 'procedures',
		statement: {
			en: 'I want to do small procedures every day, such as suturing, injections or biopsies.',
			de: 'Ich möchte täglich kleine Eingriffe machen, etwa Nähte, Injektionen oder Biopsien.',
			ar: 'أريد أن أقوم يوميًا بإجراءات صغيرة، كخياطة الجروح والحقن وأخذ الخزعات.',
		},
		topic: { en: 'small procedures', de: 'kleine Eingriffe', ar: 'الإجراءات الصغيرة' },
	},
	{
		id: 'laboratoryResults',
		dimension: 'diagnostics',
		statement: {
			en: 'I enjoy finding the pattern in a page of laboratory results.',
			de: 'Ich suche gern das Muster in einer Seite voller Laborwerte.',
			ar: 'أستمتع باكتشاف الرابط بين الأرقام في صفحة من نتائج التحاليل.',
		},
		topic: {
			en: 'interpreting laboratory results',
			de: 'Deuten von Laborwerten',
			ar: 'تفسير نتائج التحاليل',
		},
	},
	{
		id: 'intensiveCare',
		dimension: 'acuteCare',
		statement: {
			en: 'I would like to look after critically ill patients hour by hour in intensive care.',
			de: 'Ich würde gern Schwerstkranke Stunde für Stunde auf der Intensivstation betreuen.',
			ar: 'أود أن أتابع الحالات الحرجة ساعة بساعة في العناية المركزة.',
		},
		topic: { en: 'critically ill patients', de: 'Betreuung Schwerstkranker', ar: 'رعاية الحالات الحرجة' },
	},
	{
		id: 'statistics',
		dimension: 'science',
		statement: {
			en: 'I enjoy an afternoon of analysing data and statistics.',
			de: 'Ein Nachmittag mit Datenanalyse und Statistik macht mir Spaß.',
			ar: 'أستمتع بقضاء ساعات في تحليل البيانات والإحصاءات.',
		},
		topic: { en: 'data and statistics', de: 'Daten und Statistik', ar: 'البيانات والإحصاء' },
	},
	{
		id: 'seriousDiagnoses',
		dimension: 'psychosocial',
		statement: {
			en: 'I want to be the one who explains a serious diagnosis and supports the family afterwards.',
			de: 'Ich möchte eine schwere Diagnose selbst erklären und der Familie danach beistehen.',
			ar: 'أريد أن أتولى بنفسي شرح التشخيص الخطير ومساندة الأسرة بعده.',
		},
		topic: {
			en: 'support in serious illness',
			de: 'Beistand bei schwerer Krankheit',
			ar: 'المساندة في الأمراض الخطيرة',
		},
	},
	{
		id: 'functionTests',
		dimension: 'technology',
		statement: {
			en: 'I like reading traces, such as an ECG, an EEG or a hearing test.',
			de: 'Ich werte gern Kurven aus, etwa ein EKG, ein EEG oder einen Hörtest.',
			ar: 'أحب قراءة المخططات، كتخطيط القلب أو الدماغ أو السمع.',
		},
		topic: {
			en: 'traces and function tests',
			de: 'Kurven und Funktionstests',
			ar: 'المخططات والاختبارات الوظيفية',
		},
	},
	{
		id: 'expertReports',
		dimension: 'structure',
		statement: {
			en: 'I like writing precise reports that a court or an insurer can rely on.',
			de: 'Ich schreibe gern präzise Gutachten, auf die sich Gerichte oder Versicherungen verlassen können.',
			ar: 'أحب كتابة تقارير دقيقة تعتمد عليها المحاكم أو شركات التأمين.',
		},
		topic: { en: 'expert reports', de: 'Gutachten', ar: 'تقارير الخبرة' },
	},
	{
		id: 'olderPatients',
		dimension: 'patientContact',
		statement: {
			en: 'I like caring for older people who have several illnesses at once.',
			de: 'Ich kümmere mich gern um ältere Menschen mit mehreren Erkrankungen.',
			ar: 'أحب رعاية كبار السن المصابين بعدة أمراض معًا.',
		},
		topic: { en: 'caring for older people', de: 'Betreuung älterer Menschen', ar: 'رعاية كبار السن' },
	},
	{
		id: 'physicalWork',
		dimension: 'procedures',
		statement: {
			en: 'I like work that takes physical strength and keeps me on my feet.',
			de: 'Ich mag Arbeit, die Kraft verlangt und bei der ich viel auf den Beinen bin.',
			ar: 'أحب العمل الذي يتطلب قوة بدنية وحركة دائمة.',
		},
		topic: { en: 'physical work', de: 'körperliche Arbeit', ar: 'الجهد البدني' },
	},
	{
		id: 'readingScans',
		dimension: 'diagnostics',
		statement: {
			en: 'I could spend hours searching CT and MRI scans for the decisive detail.',
			de: 'Ich könnte stundenlang in CT- und MRT-Bildern nach dem entscheidenden Detail suchen.',
			ar: 'يمكنني قضاء ساعات في البحث عن تفصيل حاسم في صور الأشعة المقطعية والرنين المغناطيسي.',
		},
		topic: { en: 'reading scans', de: 'Befunden von Schnittbildern', ar: 'قراءة صور الأشعة' },
	},
	{
		id: 'nightShifts',
		dimension: 'acuteCare',
		statement: {
			en: 'I can see myself still working nights and weekends at 50.',
			de: 'Ich kann mir vorstellen, auch mit 50 noch nachts und am Wochenende zu arbeiten.',
			ar: 'لا أمانع المناوبة ليلًا وفي عطلة نهاية الأسبوع حتى في سن 50.',
		},
		topic: { en: 'nights and weekends', de: 'Nacht- und Wochenenddienste', ar: 'مناوبات الليل والعطلات' },
	},
	{
		id: 'teaching',
		dimension: 'science',
		statement: {
			en: 'I want to teach students or train staff every week.',
			de: 'Ich möchte jede Woche Studierende unterrichten oder Personal schulen.',
			ar: 'أريد أن أدرّس الطلاب أو أدرّب العاملين كل أسبوع.',
		},
		topic: { en: 'teaching', de: 'Unterrichten', ar: 'التدريس' },
	},
	{
		id: 'prevention',
		dimension: 'psychosocial',
		statement: {
			en: 'I enjoy helping someone to change their habits before they become ill.',
			de: 'Ich helfe Menschen gern, ihre Gewohnheiten zu ändern, bevor sie krank werden.',
			ar: 'أستمتع بمساعدة الناس على تغيير عاداتهم قبل أن يمرضوا.',
		},
		topic: { en: 'advice on prevention', de: 'Beratung zur Vorsorge', ar: 'الإرشاد الوقائي' },
	},
	{
		id: 'implants',
		dimension: 'technology',
		statement: {
			en: 'I would like to restore body functions with implants, prostheses or pacemakers.',
			de: 'Ich würde gern Körperfunktionen mit Implantaten, Prothesen oder Schrittmachern wiederherstellen.',
			ar: 'أود أن أعيد للجسم وظائفه بالغرسات أو الأجهزة التعويضية أو منظمات ضربات القلب.',
		},
		topic: {
			en: 'implants and prostheses',
			de: 'Implantate und Prothesen',
			ar: 'الغرسات والأجهزة التعويضية',
		},
	},
	{
		id: 'qualityStandards',
		dimension: 'structure',
		statement: {
			en: 'I enjoy drawing up standard procedures and checking that they are followed.',
			de: 'Ich lege gern Standards für Abläufe fest und prüfe, ob sie eingehalten werden.',
			ar: 'أستمتع بوضع إجراءات عمل موحدة والتحقق من الالتزام بها.',
		},
		topic: { en: 'quality assurance', de: 'Qualitätssicherung', ar: 'ضمان الجودة' },
	},
	{
		id: 'busyClinic',
		dimension: 'patientContact',
		statement: {
			en: 'A clinic with a new patient every ten minutes would suit me.',
			de: 'Eine Sprechstunde im Zehn-Minuten-Takt würde mir liegen.',
			ar: 'تناسبني عيادة أستقبل فيها مريضًا جديدًا كل عشر دقائق.',
		},
		topic: { en: 'busy clinics', de: 'volle Sprechstunden', ar: 'العيادات المزدحمة' },
	},
	{
		id: 'cathetersAndEndoscopes',
		dimension: 'procedures',
		statement: {
			en: 'I would like to steer a catheter or an endoscope through the body.',
			de: 'Ich würde gern einen Katheter oder ein Endoskop durch den Körper steuern.',
			ar: 'أود أن أوجّه قسطرة أو منظارًا داخل الجسم.',
		},
		topic: { en: 'catheters and endoscopes', de: 'Katheter und Endoskope', ar: 'القسطرة والتنظير' },
	},
	{
		id: 'microscopy',
		dimension: 'diagnostics',
		statement: {
			en: 'I would look forward to a morning at the microscope.',
			de: 'Auf einen Vormittag am Mikroskop würde ich mich freuen.',
			ar: 'يسرّني أن أقضي صباحًا كاملًا أمام المجهر.',
		},
		topic: { en: 'microscopy', de: 'Mikroskopieren', ar: 'الفحص المجهري' },
	},
	{
		id: 'teamUnderPressure',
		dimension: 'acuteCare',
		statement: {
			en: 'When things get hectic, I like to take charge of the team.',
			de: 'Wenn es hektisch wird, übernehme ich gern die Führung im Team.',
			ar: 'عندما يشتد الضغط، أحب أن أتولى قيادة الفريق.',
		},
		topic: { en: 'leading under pressure', de: 'Führen unter Druck', ar: 'القيادة تحت الضغط' },
	},
	{
		id: 'molecularCauses',
		dimension: 'science',
		statement: {
			en: 'I like tracing an illness back to a single gene or molecule.',
			de: 'Ich verfolge eine Krankheit gern bis zum einzelnen Gen oder Molekül zurück.',
			ar: 'أحب تتبّع المرض حتى أصل إلى الجين أو الجزيء المسبب له.',
		},
		topic: {
			en: 'molecular causes of disease',
			de: 'molekulare Krankheitsursachen',
			ar: 'الأسباب الجزيئية للأمراض',
		},
	},
	{
		id: 'socialContext',
		dimension: 'psychosocial',
		statement: {
			en: 'I like finding solutions together with relatives, schools or employers.',
			de: 'Ich suche gern gemeinsam mit Angehörigen, Schulen oder Arbeitgebern nach Lösungen.',
			ar: 'أحب البحث عن حلول بالتعاون مع الأسرة أو المدرسة أو جهة العمل.',
		},
		topic: {
			en: 'patients’ social circumstances',
			de: 'Arbeit mit dem sozialen Umfeld',
			ar: 'ظروف المرضى الاجتماعية',
		},
	},
	{
		id: 'radiation',
		dimension: 'technology',
		statement: {
			en: 'I would like to use X-rays or radioactive tracers as everyday tools.',
			de: 'Ich würde gern täglich mit Röntgenstrahlen oder radioaktiven Tracern arbeiten.',
			ar: 'أود أن تكون الأشعة السينية أو النظائر المشعة من أدوات عملي اليومية.',
		},
		topic: { en: 'working with radiation', de: 'Arbeit mit Strahlung', ar: 'العمل بالإشعاع' },
	},
	{
		id: 'quietConcentration',
		dimension: 'structure',
		statement: {
			en: 'I work best alone, taking one case after another without interruption.',
			de: 'Am besten arbeite ich allein und ungestört, einen Fall nach dem anderen.',
			ar: 'أقدّم أفضل ما لديّ حين أعمل وحدي، حالة بعد أخرى، دون مقاطعة.',
		},
		topic: { en: 'working undisturbed', de: 'ungestörtes Arbeiten', ar: 'العمل دون مقاطعة' },
	},
	{
		id: 'wardRounds',
		dimension: 'patientContact',
		statement: {
			en: 'I want to run a ward and see my patients on rounds until they go home.',
			de: 'Ich möchte eine Station führen und meine Patientinnen und Patienten bis zur Entlassung bei der Visite sehen.',
			ar: 'أريد أن أدير جناحًا في المستشفى وأمرّ على مرضاي يوميًا حتى خروجهم.',
		},
		topic: { en: 'ward rounds', de: 'Visiten auf Station', ar: 'الجولات على المرضى في الأجنحة' },
	},
	{
		id: 'immediateResults',
		dimension: 'procedures',
		statement: {
			en: 'By the evening, I want to see what my treatment has achieved.',
			de: 'Ich möchte schon am Abend sehen, was meine Behandlung bewirkt hat.',
			ar: 'أريد أن أرى نتيجة علاجي قبل نهاية اليوم.',
		},
		topic: { en: 'immediate results', de: 'sofort sichtbare Erfolge', ar: 'النتائج الفورية' },
	},
	{
		id: 'medicationReview',
		dimension: 'diagnostics',
		statement: {
			en: 'I like working out which of ten medicines is helping and which is doing harm.',
			de: 'Ich finde gern heraus, welches von zehn Medikamenten hilft und welches schadet.',
			ar: 'أحب أن أكتشف أي دواء من بين عشرة أدوية ينفع وأيها يضر.',
		},
		topic: { en: 'fine-tuning medication', de: 'Feinabstimmung von Medikamenten', ar: 'ضبط الأدوية' },
	},
	{
		id: 'highRiskTreatment',
		dimension: 'acuteCare',
		statement: {
			en: 'I am drawn to treatments in which a complication can become life-threatening at once.',
			de: 'Mich reizen Behandlungen, bei denen eine Komplikation sofort lebensbedrohlich werden kann.',
			ar: 'تجذبني العلاجات التي قد تهدد مضاعفاتها الحياة في لحظات.',
		},
		topic: { en: 'high-risk treatment', de: 'risikoreiche Behandlungen', ar: 'العلاجات عالية الخطورة' },
	},
	{
		id: 'populationHealth',
		dimension: 'science',
		statement: {
			en: 'I would like to find out why people in one town or company are falling ill.',
			de: 'Ich würde gern herausfinden, warum sich in einer Stadt oder einem Betrieb Erkrankungen häufen.',
			ar: 'أود أن أكتشف سبب انتشار مرض في مدينة أو منشأة.',
		},
		topic: {
			en: 'the health of whole populations',
			de: 'Gesundheit ganzer Bevölkerungsgruppen',
			ar: 'صحة المجتمعات',
		},
	},
	{
		id: 'gradualProgress',
		dimension: 'psychosocial',
		statement: {
			en: 'Working with therapists for months towards small improvements would satisfy me.',
			de: 'Es würde mich erfüllen, mit einem Therapieteam monatelang auf kleine Fortschritte hinzuarbeiten.',
			ar: 'يرضيني أن أعمل أشهرًا مع فريق من المعالجين لتحقيق تحسن تدريجي.',
		},
		topic: { en: 'progress in small steps', de: 'Fortschritte in kleinen Schritten', ar: 'التحسن التدريجي' },
	},
	{
		id: 'screenWork',
		dimension: 'technology',
		statement: {
			en: 'I would be happy to spend most of the day at a screen with specialist software.',
			de: 'Ich verbringe gern den Großteil des Tages am Bildschirm mit Fachsoftware.',
			ar: 'يناسبني قضاء معظم اليوم أمام الشاشة مع برامج متخصصة.',
		},
		topic: { en: 'working at a screen', de: 'Bildschirmarbeit', ar: 'العمل أمام الشاشة' },
	},
	{
		id: 'siteInspections',
		dimension: 'structure',
		statement: {
			en: 'I would like to inspect factories, kitchens or hospitals for health risks.',
			de: 'Ich würde gern Betriebe, Küchen oder Kliniken vor Ort auf Gesundheitsrisiken prüfen.',
			ar: 'أود أن أتفقد المصانع أو المطابخ أو المستشفيات بحثًا عن المخاطر الصحية.',
		},
		topic: { en: 'site inspections', de: 'Begehungen vor Ort', ar: 'التفتيش الميداني' },
	},
	{
		id: 'advisingColleagues',
		dimension: 'patientContact',
		reversed: true,
		statement: {
			en: 'I would rather advise other doctors behind the scenes than have patients of my own.',
			de: 'Ich berate lieber im Hintergrund andere Ärztinnen und Ärzte, als selbst zu behandeln.',
			ar: 'أفضّل تقديم المشورة للأطباء الآخرين على أن أعالج المرضى بنفسي.',
		},
		topic: { en: 'advising behind the scenes', de: 'Beraten im Hintergrund', ar: 'تقديم المشورة للأطباء' },
	},
	{
		id: 'dissection',
		dimension: 'procedures',
		statement: {
			en: 'I would like to dissect organs or examine the bodies of people who have died.',
			de: 'Ich würde gern Organe präparieren oder Verstorbene untersuchen.',
			ar: 'أود أن أشرّح الأعضاء أو أفحص جثامين المتوفين.',
		},
		topic: {
			en: 'dissection and autopsies',
			de: 'Präparieren und Obduzieren',
			ar: 'تشريح الأعضاء والجثامين',
		},
	},
	{
		id: 'broadRange',
		dimension: 'diagnostics',
		statement: {
			en: 'I would rather deal with every organ system in one day than know one in every detail.',
			de: 'Ich befasse mich lieber an einem Tag mit allen Organsystemen, als eines bis ins Detail zu kennen.',
			ar: 'أفضّل التعامل مع كل أجهزة الجسم في يوم واحد على التعمق في جهاز واحد.',
		},
		topic: { en: 'a broad range of cases', de: 'breites Fallspektrum', ar: 'تنوع الحالات' },
	},
	{
		id: 'scientificWriting',
		dimension: 'science',
		statement: {
			en: 'I want reading and writing scientific papers to be part of my working day.',
			de: 'Fachartikel zu lesen und zu schreiben soll zu meinem Arbeitstag gehören.',
			ar: 'أريد أن تكون قراءة الأبحاث العلمية وكتابتها جزءًا من يوم عملي.',
		},
		topic: { en: 'scientific writing', de: 'wissenschaftliches Schreiben', ar: 'الكتابة العلمية' },
	},
] as const satisfies readonly Question<string>[]

/** In display order. Consecutive questions belong to different dimensions. */
export const QUESTIONS: readonly Question[] = QUESTION_DEFINITIONS
