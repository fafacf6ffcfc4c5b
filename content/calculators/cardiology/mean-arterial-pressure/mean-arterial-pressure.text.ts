import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'Mean arterial pressure', de: 'Mittlerer arterieller Druck', ar: 'متوسط الضغط الشرياني' },
	aliases: {
		en: ['MAP', 'mean blood pressure'],
		de: ['MAD', 'MAP', 'arterieller Mitteldruck'],
		ar: ['الضغط الشرياني الوسطي', 'ماب'],
	},
	keywords: {
		en: [
			'blood pressure',
			'perfusion pressure',
			'hypotension',
			'low blood pressure',
			'shock',
			'BP',
			'pulse pressure',
			'haemodynamics',
			'hemodynamics',
			'systolic and diastolic',
		],
		de: [
			'Blutdruck',
			'Perfusionsdruck',
			'Hypotonie',
			'niedriger Blutdruck',
			'Schock',
			'Kreislauf',
			'Pulsdruck',
			'Hämodynamik',
			'RR',
		],
		ar: [
			'ضغط الدم',
			'ضغط التروية',
			'هبوط الضغط',
			'انخفاض الضغط',
			'صدمة',
			'ضغط النبض',
			'الانقباضي والانبساطي',
		],
	},
	purpose: {
		en: 'Average pressure over one heartbeat',
		de: 'Durchschnittlicher Druck während eines Herzzyklus',
		ar: 'متوسط الضغط خلال دورة قلبية واحدة',
	},
	variant: {
		en: 'One third systolic, two thirds diastolic',
		de: 'Ein Drittel systolisch, zwei Drittel diastolisch',
		ar: 'ثلث الانقباضي وثلثا الانبساطي',
	},
	population: {
		en: 'Adults at a resting heart rate. The bands do not apply to children.',
		de: 'Erwachsene bei Ruhefrequenz. Die Bereiche gelten nicht für Kinder.',
		ar: 'البالغون عند معدل قلب الراحة. لا تنطبق المجالات على الأطفال.',
	},
	pitfalls: [
		{
			en: 'Tachycardia shortens diastole, so the formula then underestimates the mean.',
			de: 'Tachykardie verkürzt die Diastole, sodass die Formel den Mitteldruck dann unterschätzt.',
			ar: 'يقصّر تسرع القلب زمن الانبساط، فتعطي المعادلة عندئذ متوسطًا أقل من الحقيقي.',
		},
		{
			en: 'An arterial line or automatic cuff measures the mean directly and can show another value.',
			de: 'Arterielle Katheter und automatische Manschetten messen den Mitteldruck direkt und können abweichen.',
			ar: 'يقيس الخط الشرياني أو الكُفّة الآلية المتوسط مباشرة، وقد يُظهران قيمة مختلفة.',
		},
		{
			en: 'The bands and alert limits are common conventions, not a validated scale.',
			de: 'Die Bereiche und Warngrenzen sind gängige Konventionen, keine validierte Skala.',
			ar: 'المجالات وحدود التنبيه اصطلاحات شائعة، وليست مقياسًا مُتحقَّقًا منه.',
		},
	],
	inputs: {
		systolicBloodPressure: commonInputText.systolicBloodPressure,
		diastolicBloodPressure: commonInputText.diastolicBloodPressure,
	},
	terms: {
		systolicShare: { en: 'Systolic share', de: 'Systolischer Anteil', ar: 'حصة الانقباضي' },
		diastolicShare: { en: 'Diastolic share', de: 'Diastolischer Anteil', ar: 'حصة الانبساطي' },
		pulsePressure: { en: 'Pulse pressure', de: 'Pulsdruck', ar: 'ضغط النبض' },
	},
	reasons: {
		diastolicNotBelowSystolic: {
			en: 'The diastolic pressure must be lower than the systolic. Check whether the two are swapped.',
			de: 'Der diastolische Druck muss unter dem systolischen liegen. Prüfen Sie, ob beide vertauscht sind.',
			ar: 'يجب أن يكون الضغط الانبساطي أقل من الانقباضي. تحقق من أنك لم تعكس القيمتين.',
		},
	},
	alerts: {
		hypotension: {
			physician: {
				en: 'A systolic pressure below 90 mmHg counts as hypotension in adults, whatever the mean.',
				de: 'Ein systolischer Druck unter 90 mmHg gilt bei Erwachsenen unabhängig vom Mitteldruck als Hypotonie.',
				ar: 'يُعدّ الضغط الانقباضي الأقل من 90 mmHg هبوطًا في الضغط لدى البالغين أيًا كان المتوسط.',
			},
			patient: {
				en: 'The upper number is low, whatever the average. If that is unusual for you or you feel unwell, get medical help now.',
				de: 'Der obere Wert ist niedrig, unabhängig vom Mittelwert. Ist das für Sie ungewöhnlich oder fühlen Sie sich unwohl, holen Sie sofort ärztliche Hilfe.',
				ar: 'الرقم العلوي منخفض مهما كان المتوسط. إن لم يكن ذلك معتادًا لديك أو شعرت بتوعك، اطلب المساعدة الطبية الآن.',
			},
		},
		severeHypertension: {
			physician: {
				en: 'A systolic pressure of 180 mmHg or more, or a diastolic of 110 mmHg or more, is severely raised at any mean.',
				de: 'Ein systolischer Druck ab 180 mmHg oder ein diastolischer ab 110 mmHg ist bei jedem Mitteldruck stark erhöht.',
				ar: 'الضغط الانقباضي 180 mmHg فأكثر، أو الانبساطي 110 mmHg فأكثر، مرتفع بشدة أيًا كان المتوسط.',
			},
			patient: {
				en: 'At least one of the two numbers is very high, so speak to a doctor today. If you have symptoms or are pregnant, get medical help now.',
				de: 'Mindestens einer der beiden Werte ist sehr hoch; holen Sie noch heute ärztlichen Rat ein. Bei Beschwerden oder in der Schwangerschaft holen Sie sofort ärztliche Hilfe.',
				ar: 'أحد الرقمين على الأقل مرتفع جدًا، فاستشر طبيبًا اليوم. عند وجود أعراض أو أثناء الحمل، اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low', de: 'Niedrig', ar: 'منخفض' },
			physician: {
				en: 'The mean is under the 65 mmHg that shock guidelines use as a threshold, and below about 60 mmHg organ perfusion is at risk. Judge it by signs of hypoperfusion and your hypotension pathway.',
				de: 'Der Mitteldruck liegt unter den 65 mmHg, die Schockleitlinien als Schwelle nutzen; unter etwa 60 mmHg ist die Organperfusion gefährdet. Beurteilen Sie ihn nach Zeichen der Minderperfusion und Ihrem Hypotonie-Standard.',
				ar: 'المتوسط دون 65 mmHg، وهي العتبة المعتمدة في إرشادات الصدمة، وتتهدد تروية الأعضاء دون 60 mmHg تقريبًا. قيّمه وفق علامات نقص التروية وبروتوكول هبوط الضغط لديك.',
			},
			patient: {
				en: 'This pressure may be too low to supply the organs well. If you feel faint, confused or ill, or a second reading is as low, get medical help now.',
				de: 'Dieser Druck kann zu niedrig sein, um die Organe gut zu versorgen. Wenn Sie sich schwindlig, verwirrt oder krank fühlen oder eine zweite Messung ebenso niedrig ist, holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يكون هذا الضغط أقل من أن يغذي الأعضاء جيدًا. إذا شعرت بدوار أو تشوش أو توعك، أو جاء قياس ثانٍ منخفضًا مثله، اطلب المساعدة الطبية الآن.',
			},
		},
		borderline: {
			label: { en: 'Borderline low', de: 'Grenzwertig niedrig', ar: 'منخفض حدّيًا' },
			physician: {
				en: 'The mean reaches 65 mmHg but not the usual range from 70 mmHg. With chronic hypertension or raised intracranial pressure, local targets may be higher.',
				de: 'Der Mitteldruck erreicht 65 mmHg, nicht aber den üblichen Bereich ab 70 mmHg. Bei chronischer Hypertonie oder erhöhtem Hirndruck können lokale Zielwerte höher liegen.',
				ar: 'يبلغ المتوسط 65 mmHg لكنه دون المجال المعتاد الذي يبدأ من 70 mmHg. قد تكون الأهداف المحلية أعلى مع ارتفاع الضغط المزمن أو ارتفاع الضغط داخل القحف.',
			},
			patient: {
				en: 'Your average pressure is a little low, which is normal for some people. Contact a doctor today if it comes with dizziness or fever.',
				de: 'Ihr mittlerer Blutdruck ist etwas niedrig, was bei manchen Menschen normal ist. Kommen Schwindel oder Fieber hinzu, holen Sie noch heute ärztlichen Rat ein.',
				ar: 'متوسط ضغطك منخفض قليلًا، وهذا طبيعي لدى بعض الناس. تواصل مع طبيب اليوم إذا رافقه دوار أو حمى.',
			},
		},
		usual: {
			label: { en: 'Usual range', de: 'Üblicher Bereich', ar: 'ضمن المجال المعتاد' },
			physician: {
				en: 'A mean of 70 to 100 mmHg is the commonly quoted adult range. It can coexist with compensated shock or isolated systolic hypertension, which your local criteria define by other findings.',
				de: '70 bis 100 mmHg gelten als üblicher Bereich für Erwachsene. Ein kompensierter Schock oder eine isolierte systolische Hypertonie sind dabei möglich; Ihre lokalen Kriterien stützen sich dafür auf andere Befunde.',
				ar: 'المتوسط بين 70 و 100 mmHg هو المجال الشائع للبالغين. قد يترافق مع صدمة معاوَضة أو ارتفاع ضغط انقباضي معزول، وتحددهما معاييرك المحلية بموجودات أخرى.',
			},
			patient: {
				en: 'The average pressure in your arteries is typical of adults. The upper or lower number can still be too high or too low by itself.',
				de: 'Der mittlere Druck in Ihren Schlagadern ist typisch für Erwachsene. Der obere oder untere Wert kann für sich genommen dennoch zu hoch oder zu niedrig sein.',
				ar: 'متوسط الضغط في شرايينك معتاد لدى البالغين. ومع ذلك قد يكون الرقم العلوي أو السفلي وحده مرتفعًا أو منخفضًا.',
			},
		},
		raised: {
			label: { en: 'Above the usual range', de: 'Über dem üblichen Bereich', ar: 'أعلى من المجال المعتاد' },
			physician: {
				en: 'The mean exceeds the commonly quoted limit of 100 mmHg. Hypertension guidelines grade by systolic and diastolic values, and judge urgency by acute organ damage.',
				de: 'Der Mitteldruck liegt über der üblichen Grenze von 100 mmHg. Hypertonie-Leitlinien graduieren nach systolischem und diastolischem Wert und bemessen die Dringlichkeit am akuten Organschaden.',
				ar: 'يتجاوز المتوسط الحد الشائع البالغ 100 mmHg. تصنّف إرشادات ارتفاع الضغط وفق الانقباضي والانبساطي، وتحدد الإلحاح وفق أذية الأعضاء الحادة.',
			},
			patient: {
				en: 'Your average pressure is high, so measure again after resting and tell your doctor if it stays up. With chest pain, breathlessness or a severe headache, get medical help now.',
				de: 'Ihr mittlerer Blutdruck ist hoch; messen Sie nach einer Ruhepause erneut und melden Sie anhaltend hohe Werte Ihrer Praxis. Bei Brustschmerz, Atemnot oder starkem Kopfschmerz holen Sie sofort ärztliche Hilfe.',
				ar: 'متوسط ضغطك مرتفع، فأعد القياس بعد الراحة وأخبر طبيبك إن بقي كذلك. عند ألم الصدر أو ضيق النفس أو الصداع الشديد، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
