import { text as gcsText } from '../../neurology/gcs/gcs.text'

const { eyeOpening, verbalResponse, motorResponse } = gcsText.inputs

export const text = {
	name: {
		en: 'Paediatric Glasgow Coma Scale',
		de: 'Pädiatrische Glasgow-Koma-Skala',
		ar: 'مقياس غلاسكو للغيبوبة لدى الأطفال',
	},
	shortName: { en: 'Paediatric GCS', de: 'Pädiatrische GCS', ar: 'غلاسكو للأطفال' },
	aliases: {
		en: ['pGCS', 'Pediatric Glasgow Coma Scale', 'pediatric GCS', 'infant GCS'],
		de: ['pGCS', 'Kinder-GCS', 'GCS für Säuglinge'],
		ar: ['غلاسكو للرضع', 'جلاسكو للأطفال'],
	},
	keywords: {
		en: [
			'infant consciousness',
			'baby head injury',
			'child coma',
			'unresponsive baby',
			'drowsy toddler',
			'preverbal',
		],
		de: [
			'Bewusstsein Säugling',
			'Kopfverletzung Baby',
			'Koma Kind',
			'Vigilanz Kleinkind',
			'Schädel-Hirn-Trauma',
			'Baby bewusstlos',
		],
		ar: [
			'وعي الرضيع',
			'إصابة رأس الرضيع',
			'غيبوبة الطفل',
			'طفل لا يستجيب',
			'خمول الرضيع',
			'مستوى الوعي عند الأطفال',
		],
	},
	purpose: {
		en: 'Level of consciousness in a child too young to talk',
		de: 'Bewusstseinslage bei Kindern, die noch nicht sprechen',
		ar: 'مستوى الوعي لدى طفل لم يتكلم بعد',
	},
	variant: {
		en: 'James 1986, infant descriptors, 3–15',
		de: 'James 1986, Säuglingskriterien, 3–15',
		ar: 'نسخة James 1986 بأوصاف الرضع، 3–15',
	},
	population: {
		en: 'Preverbal children, up to about two years of age.',
		de: 'Kinder vor dem Spracherwerb, bis etwa zwei Jahre.',
		ar: 'الأطفال قبل سن الكلام، حتى عمر السنتين تقريبًا.',
	},
	pitfalls: [
		{
			en: 'The Adelaide scale is a different tool, whose maximum depends on age.',
			de: 'Die Adelaide-Skala ist ein anderes Instrument mit altersabhängigem Höchstwert.',
			ar: 'مقياس أديلايد أداة مختلفة يعتمد حدها الأقصى على العمر.',
		},
		{
			en: 'Fear, hunger or pain can lower the verbal score of a fully conscious infant.',
			de: 'Angst, Hunger oder Schmerz können den verbalen Wert eines ganz wachen Säuglings senken.',
			ar: 'قد يخفض الخوف أو الجوع أو الألم الدرجة اللفظية لدى رضيع تام الوعي.',
		},
	],
	formNote: {
		en: 'For children under about two years. Once a child talks, use the standard scale.',
		de: 'Für Kinder unter etwa zwei Jahren. Sobald ein Kind spricht, gilt die übliche Skala.',
		ar: 'للأطفال دون السنتين تقريبًا. متى تكلم الطفل فاستخدم المقياس المعتاد.',
	},
	inputs: {
		eyeOpening,
		verbalResponse: {
			label: verbalResponse.label,
			options: {
				'coos-or-babbles': {
					label: { en: 'Coos or babbles', de: 'Gurrt oder plappert', ar: 'يناغي أو يصدر مقاطع صوتية' },
				},
				'irritable-cry': { label: { en: 'Irritable, cries', de: 'Reizbar, schreit', ar: 'متهيج يبكي' } },
				'cries-to-pain': {
					label: { en: 'Cries only to pain', de: 'Schreit nur auf Schmerzreiz', ar: 'يبكي عند الألم فقط' },
				},
				'moans-to-pain': {
					label: { en: 'Moans to pain', de: 'Stöhnt auf Schmerzreiz', ar: 'يئن عند الألم' },
				},
				none: verbalResponse.options.none,
				'not-testable': verbalResponse.options['not-testable'],
			},
		},
		motorResponse: {
			...motorResponse,
			options: {
				spontaneous: {
					label: {
						en: 'Normal spontaneous movement',
						de: 'Normale Spontanbewegungen',
						ar: 'حركة تلقائية طبيعية',
					},
				},
				'withdraws-to-touch': {
					label: { en: 'Withdraws from touch', de: 'Zieht auf Berührung zurück', ar: 'يسحب الطرف عند اللمس' },
				},
				'withdraws-to-pain': motorResponse.options['withdraws-to-pain'],
				'abnormal-flexion': motorResponse.options['abnormal-flexion'],
				extension: motorResponse.options.extension,
				none: motorResponse.options.none,
				'not-testable': motorResponse.options['not-testable'],
			},
		},
	},
	reasons: gcsText.reasons,
	bands: {
		severe: {
			label: gcsText.bands.severe.label,
			physician: {
				en: 'As on the adult scale, 8 or less is taken as coma. Infants lose airway tone and oxygen reserve quickly; follow your local paediatric resuscitation pathway.',
				de: 'Wie bei Erwachsenen gelten höchstens 8 Punkte als Koma. Säuglinge verlieren rasch Atemwegstonus und Sauerstoffreserve; folgen Sie Ihrem lokalen Kindernotfall-Standard.',
				ar: 'كما في مقياس البالغين، يُعدّ المجموع 8 فأقل غيبوبة. يفقد الرضع مقوية مجرى الهواء واحتياطي الأكسجين سريعًا، فاتبع البروتوكول المحلي لإنعاش الأطفال.',
			},
			patient: {
				en: 'The child hardly responds or cannot be woken, which is life-threatening. Get medical help now.',
				de: 'Das Kind reagiert kaum oder ist nicht weckbar, was lebensbedrohlich ist. Holen Sie sofort ärztliche Hilfe.',
				ar: 'الطفل بالكاد يستجيب أو لا يمكن إيقاظه، وهذا يهدد حياته. اطلب المساعدة الطبية الآن.',
			},
		},
		moderate: {
			label: gcsText.bands.moderate.label,
			physician: {
				en: 'The range of 9 to 12 is borrowed from adult head injury grading. In an infant, infection, hypoglycaemia, seizures and unreported trauma can all produce it; your local pathway applies.',
				de: 'Der Bereich 9 bis 12 ist aus der SHT-Einteilung Erwachsener übernommen. Beim Säugling können auch Infektion, Hypoglykämie, Anfälle oder ein nicht berichtetes Trauma dahinterstehen; es gilt Ihr lokaler Standard.',
				ar: 'المجال من 9 إلى 12 مأخوذ من تصنيف إصابات الرأس لدى البالغين. قد ينجم لدى الرضيع عن عدوى أو نقص سكر أو اختلاجات أو رض لم يُذكر، والمرجع هو البروتوكول المحلي.',
			},
			patient: {
				en: 'The child responds much less than a healthy baby, and small children can get worse fast. Get medical help now.',
				de: 'Das Kind reagiert viel weniger als ein gesundes Baby, und bei kleinen Kindern kann sich das schnell verschlimmern. Holen Sie sofort ärztliche Hilfe.',
				ar: 'استجابة الطفل أقل بكثير من استجابة رضيع سليم، وقد تتدهور حالة الصغار سريعًا. اطلب المساعدة الطبية الآن.',
			},
		},
		mild: {
			label: gcsText.bands.mild.label,
			physician: {
				en: 'A total of 13 or 14 that persists after comforting counts as altered mental status in an infant. Your local pathway for a child with reduced consciousness applies.',
				de: 'Bleibt es auch nach dem Trösten bei 13 oder 14 Punkten, gilt das beim Säugling als Bewusstseinsveränderung. Es gilt Ihr lokaler Standard für das bewusstseinsgestörte Kind.',
				ar: 'بقاء المجموع 13 أو 14 بعد تهدئة الرضيع يُعدّ تبدّلًا في حالته الذهنية. المرجع هو البروتوكول المحلي لنقص الوعي لدى الأطفال.',
			},
			patient: {
				en: 'The child is not reacting as a fully awake baby would. If this follows a fall, comes with an illness or does not pass with comforting, get medical help now.',
				de: 'Das Kind reagiert nicht wie ein ganz waches Baby. Tritt das nach einem Sturz oder bei einer Erkrankung auf oder hilft Trösten nicht, holen Sie sofort ärztliche Hilfe.',
				ar: 'لا يستجيب الطفل كما يستجيب رضيع تام اليقظة. إذا حدث ذلك بعد سقوط أو أثناء مرض أو لم يزُل بالتهدئة، اطلب المساعدة الطبية الآن.',
			},
		},
		normal: {
			label: gcsText.bands.normal.label,
			physician: {
				en: 'An infant with open sutures can score 15 despite an intracranial injury. Serial scores and the parents’ view of behaviour add to one total, as do your local head injury criteria.',
				de: 'Ein Säugling mit offenen Schädelnähten kann trotz intrakranieller Verletzung 15 Punkte erreichen. Verlaufswerte, das Urteil der Eltern und Ihre lokalen SHT-Kriterien ergänzen die einzelne Summe.',
				ar: 'قد ينال رضيع مفتوح الدروز 15 نقطة رغم وجود أذية داخل القحف. يكمّل المجموعَ الواحد تكرارُ التقييم ورأي الوالدين في سلوكه والمعايير المحلية لإصابات الرأس.',
			},
			patient: {
				en: 'The child reacts normally at present. If they become floppy, unusually sleepy or refuse to feed, get medical help now.',
				de: 'Das Kind reagiert derzeit normal. Wird es schlaff oder ungewöhnlich schläfrig oder trinkt es nicht mehr, holen Sie sofort ärztliche Hilfe.',
				ar: 'يستجيب الطفل بشكل طبيعي حاليًا. إذا أصبح رخوًا أو كثير النعاس على غير عادته أو رفض الرضاعة، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
