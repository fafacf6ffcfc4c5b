import { symptomFrequencyText } from '../symptom-frequency.text'

const { formNote, sections, options } = symptomFrequencyText

export const text = {
	name: { en: 'GAD-7', de: 'GAD-7', ar: 'مقياس GAD-7' },
	aliases: {
		en: ['GAD', 'Generalised Anxiety Disorder scale', 'Generalized Anxiety Disorder scale'],
		de: ['GAD', 'Fragebogen zur generalisierten Angststörung'],
		ar: ['GAD', 'مقياس اضطراب القلق العام', 'جاد'],
	},
	keywords: {
		en: ['anxiety', 'worry', 'anxiety screening', 'anxious', 'nervousness', 'panic', 'tension', 'stress'],
		de: ['Angst', 'Angststörung', 'Sorgen', 'Ängstlichkeit', 'Nervosität', 'Panik', 'Anspannung', 'Stress'],
		ar: ['قلق', 'القلق المعمم', 'توتر', 'خوف', 'هلع', 'عصبية', 'هموم'],
	},
	purpose: { en: 'Severity of anxiety symptoms', de: 'Schwere von Angstsymptomen', ar: 'شدة أعراض القلق' },
	variant: {
		en: 'Spitzer 2006, seven items',
		de: 'Spitzer 2006, sieben Items',
		ar: 'نسخة Spitzer 2006 بسبعة بنود',
	},
	population: {
		en: 'Adults in primary care, for screening and follow-up of generalised anxiety.',
		de: 'Erwachsene in der hausärztlichen Versorgung, zu Screening und Verlauf generalisierter Angst.',
		ar: 'البالغون في الرعاية الأولية، لتحري القلق المعمم ومتابعته.',
	},
	pitfalls: [
		{
			en: 'Other anxiety disorders, depression, hyperthyroidism and stimulants also raise the total.',
			de: 'Auch andere Angststörungen, Depression, Hyperthyreose und Stimulanzien erhöhen die Summe.',
			ar: 'يرتفع المجموع أيضًا باضطرابات القلق الأخرى والاكتئاب وفرط الدرق والمنبهات.',
		},
		{
			en: 'It covers two weeks, whereas the diagnosis needs months of symptoms. The question on difficulty in daily life adds no points.',
			de: 'Erfasst werden zwei Wochen, die Diagnose verlangt aber Symptome über Monate. Die Frage zur Alltagsbeeinträchtigung gibt keine Punkte.',
			ar: 'يغطي أسبوعين، بينما يتطلب التشخيص أشهرًا من الأعراض. ولا يضيف سؤال صعوبة الحياة اليومية نقاطًا.',
		},
	],
	formNote,
	sections,
	inputs: {
		nervousness: { label: { en: 'Nervousness', de: 'Nervosität', ar: 'التوتر' }, options },
		uncontrollableWorry: {
			label: { en: 'Uncontrollable worry', de: 'Unkontrollierbare Sorgen', ar: 'قلق خارج عن السيطرة' },
			options,
		},
		excessiveWorry: {
			label: { en: 'Worry about many things', de: 'Sorgen um vieles', ar: 'القلق بشأن أمور كثيرة' },
			options,
		},
		troubleRelaxing: {
			label: { en: 'Difficulty unwinding', de: 'Fehlende Entspannung', ar: 'صعوبة الاسترخاء' },
			options,
		},
		restlessness: { label: { en: 'Restlessness', de: 'Rastlosigkeit', ar: 'التململ' }, options },
		irritability: { label: { en: 'Irritability', de: 'Reizbarkeit', ar: 'سرعة الانفعال' }, options },
		feelingAfraid: { label: { en: 'Sense of dread', de: 'Schlimme Vorahnungen', ar: 'توقّع السوء' }, options },
	},
	bands: {
		minimal: {
			label: { en: 'Minimal anxiety', de: 'Minimale Angst', ar: 'قلق ضئيل' },
			physician: {
				en: 'Generalised anxiety disorder was uncommon at 0 to 4 points in the study. Phobias and panic attacks between calm periods can still score low.',
				de: 'Bei 0 bis 4 Punkten war eine generalisierte Angststörung in der Studie selten. Auch Phobien und Panikattacken mit ruhigen Intervallen können niedrige Werte ergeben.',
				ar: 'كان اضطراب القلق المعمم قليلًا في الدراسة عند 0 إلى 4 نقاط. وقد يبقى المجموع منخفضًا في الرهاب ونوبات الهلع المتباعدة.',
			},
			patient: {
				en: 'Worry has troubled you little in the past two weeks. If particular fears make you avoid things, mention them to a doctor anyway.',
				de: 'Sorgen haben Sie in den letzten zwei Wochen wenig belastet. Wenn Sie aus bestimmten Ängsten etwas meiden, sprechen Sie das dennoch ärztlich an.',
				ar: 'لم يزعجك القلق إلا قليلًا في الأسبوعين الماضيين. إن دفعتك مخاوف معينة إلى تجنب أمور ما، فاذكرها للطبيب رغم ذلك.',
			},
		},
		mild: {
			label: { en: 'Mild anxiety', de: 'Leichte Angst', ar: 'قلق خفيف' },
			physician: {
				en: "Totals of 5 to 9 lie below the study's screening cut-off. Some services use 8 to screen for any anxiety disorder, so check your local threshold.",
				de: '5 bis 9 Punkte liegen unter dem Screening-Grenzwert der Studie. Manche Einrichtungen nutzen 8 für Angststörungen insgesamt; prüfen Sie Ihren lokalen Grenzwert.',
				ar: 'يقع المجموع من 5 إلى 9 دون عتبة التحري في الدراسة. تعتمد بعض المراكز 8 لتحري اضطرابات القلق عمومًا، فتحقق من العتبة المحلية.',
			},
			patient: {
				en: 'You have felt some anxiety, as many people do in stressful times. Seek advice if it does not settle or starts to disturb your sleep or work.',
				de: 'Sie haben etwas Angst erlebt, wie viele Menschen in belastenden Zeiten. Holen Sie Rat, wenn sie nicht nachlässt oder Schlaf oder Arbeit stört.',
				ar: 'شعرت ببعض القلق كما يحدث لكثيرين في أوقات الضغط. اطلب المشورة إن لم يهدأ أو بدأ يعكّر نومك أو عملك.',
			},
		},
		moderate: {
			label: { en: 'Moderate anxiety', de: 'Mittelgradige Angst', ar: 'قلق متوسط' },
			physician: {
				en: 'The cut-off of 10 was 89% sensitive and 82% specific for generalised anxiety disorder in the study. Many positive screens have another explanation; follow your local anxiety guideline.',
				de: 'Der Grenzwert 10 war in der Studie zu 89% sensitiv und zu 82% spezifisch für die generalisierte Angststörung. Viele positive Ergebnisse haben andere Gründe; folgen Sie Ihrer lokalen Angst-Leitlinie.',
				ar: 'بلغت حساسية العتبة 10 لاضطراب القلق المعمم في الدراسة 89% ونوعيتها 82%. لكثير من النتائج الإيجابية تفسير آخر، فاتبع الإرشادات المحلية للقلق.',
			},
			patient: {
				en: 'Anxiety has been with you often enough to deserve a closer look. A doctor or therapist can work out with you what lies behind it.',
				de: 'Angst begleitet Sie so oft, dass sich ein genauerer Blick lohnt. In einem ärztlichen oder psychotherapeutischen Gespräch lässt sich klären, was dahintersteckt.',
				ar: 'يلازمك القلق بما يستحق نظرة أدق. يمكن لطبيب أو معالج نفسي أن يبحث معك عن سببه.',
			},
		},
		severe: {
			label: { en: 'Severe anxiety', de: 'Schwere Angst', ar: 'قلق شديد' },
			physician: {
				en: 'From 15 points, study patients reported the most disability days and the poorest functioning. Depression often coexists; your local pathway for severe anxiety applies.',
				de: 'Ab 15 Punkten wurden in der Studie die meisten Ausfalltage und die geringste Funktionsfähigkeit berichtet. Oft besteht zugleich eine Depression; es gilt Ihr lokaler Standard für schwere Angst.',
				ar: 'أبلغ أصحاب 15 نقطة فأكثر في الدراسة عن أكثر أيام التعطل وأسوأ أداء. كثيرًا ما يرافقه اكتئاب، فاتبع البروتوكول المحلي للقلق الشديد.',
			},
			patient: {
				en: 'Anxiety is burdening you on most days, and it can get better with help. Speak to a doctor or therapist this week, or today if you cannot cope.',
				de: 'Angst belastet Sie an den meisten Tagen, und mit Hilfe kann das besser werden. Suchen Sie diese Woche ärztlichen oder psychotherapeutischen Rat, oder heute, wenn es nicht mehr geht.',
				ar: 'يثقل عليك القلق في معظم الأيام، ويمكن أن يتحسن بالمساعدة. تحدث إلى طبيب أو معالج نفسي هذا الأسبوع، أو اليوم إن لم تعد تحتمل.',
			},
		},
	},
}
