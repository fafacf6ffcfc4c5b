import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'Shock index', de: 'Schockindex', ar: 'مؤشر الصدمة' },
	aliases: {
		en: ['SI', 'Allgöwer index'],
		de: ['SI', 'Allgöwer-Index'],
		ar: ['SI', 'مشعر الصدمة', 'مؤشر ألغوفر'],
	},
	keywords: {
		en: [
			'shock',
			'haemorrhage',
			'hemorrhage',
			'blood loss',
			'hypovolaemia',
			'hypovolemia',
			'low blood pressure',
			'fast pulse',
		],
		de: [
			'Schock',
			'Blutverlust',
			'Volumenmangel',
			'Hypovolämie',
			'Blutung',
			'Kreislaufversagen',
			'schneller Puls',
		],
		ar: ['صدمة', 'نزيف', 'فقدان الدم', 'نقص الحجم', 'هبوط الضغط', 'تسارع النبض'],
	},
	purpose: {
		en: 'Circulatory compromise from pulse and systolic pressure',
		de: 'Kreislaufgefährdung aus Puls und systolischem Druck',
		ar: 'كشف اضطراب الدوران من النبض والضغط الانقباضي',
	},
	variant: {
		en: 'Allgöwer and Burri 1967, conventional adult thresholds',
		de: 'Allgöwer und Burri 1967, übliche Grenzwerte für Erwachsene',
		ar: 'ألغوفر وبوري 1967، بعتبات البالغين المتعارف عليها',
	},
	population: {
		en: 'Adults with suspected bleeding or another cause of shock.',
		de: 'Erwachsene mit Verdacht auf Blutung oder eine andere Schockursache.',
		ar: 'البالغون المشتبه بإصابتهم بنزف أو بسبب آخر للصدمة.',
	},
	pitfalls: [
		{
			en: 'Beta-blockers, pacing and chronic hypertension can mask a rise.',
			de: 'Betablocker, Schrittmacher und chronische Hypertonie können einen Anstieg verdecken.',
			ar: 'قد تخفي حاصرات بيتا وناظمة القلب وارتفاع الضغط المزمن ارتفاع المؤشر.',
		},
		{
			en: 'Studies differ in their threshold. The bands show the three usual ones: 0.7, 0.9 and 1.0.',
			de: 'Studien verwenden verschiedene Schwellen. Die Bereiche zeigen die drei üblichen: 0.7, 0.9 und 1.0.',
			ar: 'تختلف العتبة بين الدراسات. تعرض الفئات العتبات الثلاث الشائعة: 0.7 و 0.9 و 1.0.',
		},
	],
	formNote: {
		en: 'For adults. Measure pulse and pressure at the same time.',
		de: 'Für Erwachsene. Messen Sie Puls und Druck gleichzeitig.',
		ar: 'للبالغين. قِس النبض والضغط في الوقت نفسه.',
	},
	inputs: {
		heartRate: { label: quantities.heartRate.name },
		systolicBloodPressure: commonInputText.systolicBloodPressure,
		child: { label: { en: 'The patient is a child', de: 'Es handelt sich um ein Kind', ar: 'المريض طفل' } },
	},
	terms: {
		quotient: {
			en: 'Heart rate divided by systolic pressure',
			de: 'Herzfrequenz geteilt durch systolischen Druck',
			ar: 'معدل ضربات القلب مقسومًا على الضغط الانقباضي',
		},
	},
	reasons: {
		child: {
			en: 'A child’s index is normally higher and falls with age, so the adult thresholds do not apply.',
			de: 'Bei Kindern ist der Index normalerweise höher und sinkt mit dem Alter; die Grenzwerte für Erwachsene gelten daher nicht.',
			ar: 'المؤشر لدى الطفل أعلى في الحالة الطبيعية وينخفض مع العمر، فلا تنطبق عتبات البالغين.',
		},
	},
	alerts: {
		hypotension: {
			physician: {
				en: 'Systolic pressure is below 90 mmHg, the conventional limit for hypotension. This is a warning sign at any index.',
				de: 'Der systolische Druck liegt unter 90 mmHg, der üblichen Grenze zur Hypotonie. Das ist bei jedem Index ein Warnzeichen.',
				ar: 'الضغط الانقباضي أقل من 90 mmHg، وهو الحد المتعارف عليه لانخفاض الضغط. هذه علامة إنذار أيًا كانت قيمة المؤشر.',
			},
			patient: {
				en: 'Your upper blood pressure number is very low, whatever the index shows. Get medical help now.',
				de: 'Ihr oberer Blutdruckwert ist sehr niedrig, gleich was der Index zeigt. Holen Sie sofort ärztliche Hilfe.',
				ar: 'الرقم العلوي لضغط دمك منخفض جدًا مهما أظهر المؤشر. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		notRaised: {
			label: { en: 'Not raised', de: 'Nicht erhöht', ar: 'غير مرتفع' },
			physician: {
				en: 'Healthy adults usually have an index of 0.5–0.7. Shock with a slow pulse also gives a low value, so read both measurements on their own too.',
				de: 'Gesunde Erwachsene liegen meist bei 0.5–0.7. Auch ein Schock mit langsamem Puls ergibt einen niedrigen Wert; beurteilen Sie daher beide Messwerte auch einzeln.',
				ar: 'يكون المؤشر لدى البالغين الأصحاء عادةً 0.5–0.7. تعطي الصدمة مع بطء النبض قيمة منخفضة أيضًا، فاقرأ كل قياس على حدة كذلك.',
			},
			patient: {
				en: 'Your pulse is not fast in relation to your blood pressure. Bleeding, faintness or a very slow pulse still needs urgent attention.',
				de: 'Ihr Puls ist im Verhältnis zum Blutdruck nicht schnell. Blutungen, drohende Ohnmacht oder ein sehr langsamer Puls müssen dennoch dringend abgeklärt werden.',
				ar: 'نبضك ليس سريعًا قياسًا إلى ضغط دمك. يبقى النزف أو الشعور بالإغماء أو بطء النبض الشديد بحاجة إلى رعاية عاجلة.',
			},
		},
		borderline: {
			label: { en: 'Borderline', de: 'Grenzwertig', ar: 'حدّي' },
			physician: {
				en: 'The index exceeds 0.7, the lowest of the conventional thresholds. Pain or fever can cause this as well as early compensation, so the trend matters.',
				de: 'Der Index liegt über 0.7, der niedrigsten der üblichen Schwellen. Schmerz oder Fieber kommen ebenso infrage wie eine frühe Kompensation; daher zählt der Verlauf.',
				ar: 'يتجاوز المؤشر 0.7، وهي أدنى العتبات المتعارف عليها. قد يسببه الألم أو الحمى كما تسببه المعاوضة المبكرة، فالمهم اتجاه القيم.',
			},
			patient: {
				en: 'Your pulse is a little fast for your blood pressure, which often has a harmless cause. If you are injured, bleeding or feel ill, have it checked straight away.',
				de: 'Ihr Puls ist für Ihren Blutdruck etwas schnell, oft aus harmlosem Grund. Wenn Sie verletzt sind, bluten oder sich krank fühlen, lassen Sie das umgehend prüfen.',
				ar: 'نبضك سريع قليلًا قياسًا إلى ضغطك، وكثيرًا ما يكون السبب بسيطًا. إن كنت مصابًا أو تنزف أو تشعر بالمرض فاطلب الفحص فورًا.',
			},
		},
		raised: {
			label: { en: 'Raised', de: 'Erhöht', ar: 'مرتفع' },
			physician: {
				en: 'Values above 0.9 were associated with transfusion and death in trauma cohorts. Blood pressure may still look normal; your local escalation criteria apply.',
				de: 'Werte über 0.9 waren in Traumakohorten mit Transfusionen und Tod verbunden. Der Blutdruck kann noch normal wirken; es gelten Ihre lokalen Eskalationskriterien.',
				ar: 'ارتبطت القيم الأعلى من 0.9 بنقل الدم والوفاة في دراسات الرضوح. قد يظل الضغط طبيعيًا في ظاهره، والمرجع معايير التصعيد المحلية.',
			},
			patient: {
				en: 'Your heart may be working hard to keep your blood pressure up. Get medical help now.',
				de: 'Ihr Herz muss womöglich stark arbeiten, um den Blutdruck zu halten. Holen Sie sofort ärztliche Hilfe.',
				ar: 'ربما يبذل قلبك جهدًا كبيرًا للحفاظ على ضغط دمك. اطلب المساعدة الطبية الآن.',
			},
		},
		markedlyRaised: {
			label: { en: 'Markedly raised', de: 'Deutlich erhöht', ar: 'مرتفع بوضوح' },
			physician: {
				en: 'The pulse equals or exceeds the systolic pressure, the classic warning of shock. Studies link this range to massive transfusion and higher mortality; follow your local shock protocol.',
				de: 'Der Puls erreicht oder übersteigt den systolischen Druck, das klassische Warnzeichen des Schocks. Studien verbinden diesen Bereich mit Massivtransfusion und höherer Letalität; folgen Sie Ihrem lokalen Schockprotokoll.',
				ar: 'النبض يساوي الضغط الانقباضي أو يتجاوزه، وهي علامة الإنذار التقليدية بالصدمة. تربط الدراسات هذا المجال بنقل الدم الكتلي وارتفاع الوفيات، فاتبع بروتوكول الصدمة المحلي.',
			},
			patient: {
				en: 'This pulse and blood pressure can mean that too little blood is reaching your organs. Get medical help now.',
				de: 'Dieser Puls und Blutdruck können bedeuten, dass zu wenig Blut Ihre Organe erreicht. Holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يعني هذا النبض مع هذا الضغط أن الدم الواصل إلى أعضائك غير كافٍ. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
