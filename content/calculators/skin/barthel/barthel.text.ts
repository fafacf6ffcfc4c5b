const unable = { label: { en: 'Unable', de: 'Unmöglich', ar: 'لا يستطيع' } }
const needsHelp = { label: { en: 'With help', de: 'Mit Hilfe', ar: 'بمساعدة' } }
const independent = { label: { en: 'Unaided', de: 'Allein', ar: 'وحده' } }

const abilityOptions = { unable, 'needs-help': needsHelp, independent }
const dependenceOptions = { dependent: unable, 'needs-help': needsHelp, independent }
const washingOptions = {
	dependent: { label: { en: 'Needs help', de: 'Braucht Hilfe', ar: 'يحتاج مساعدة' } },
	independent,
}
const continenceOptions = {
	incontinent: { label: { en: 'Incontinent', de: 'Inkontinent', ar: 'سلس دائم' } },
	'occasional-accident': { label: { en: 'Occasional lapse', de: 'Teils inkontinent', ar: 'سلس أحيانًا' } },
	continent: { label: { en: 'Continent', de: 'Kontinent', ar: 'تحكم كامل' } },
}

export const text = {
	name: { en: 'Barthel index', de: 'Barthel-Index', ar: 'مؤشر بارثيل' },
	aliases: {
		en: ['Barthel', 'Barthel ADL index'],
		de: ['Barthel', 'ADL-Index'],
		ar: ['Barthel', 'بارتل', 'بارثل'],
	},
	keywords: {
		en: [
			'activities of daily living',
			'ADL',
			'independence',
			'self-care',
			'care needs',
			'rehabilitation',
			'functional status',
			'geriatric assessment',
			'mobility',
		],
		de: [
			'Aktivitäten des täglichen Lebens',
			'ADL',
			'Selbstständigkeit',
			'Pflegebedürftigkeit',
			'Selbstversorgung',
			'Reha',
			'geriatrisches Assessment',
			'Alltagskompetenz',
			'Geriatrie',
		],
		ar: [
			'أنشطة الحياة اليومية',
			'الاستقلالية',
			'العناية الذاتية',
			'الحاجة إلى الرعاية',
			'إعادة التأهيل',
			'تقييم المسنين',
		],
	},
	purpose: {
		en: 'Independence in basic activities of daily living',
		de: 'Selbstständigkeit bei grundlegenden Alltagstätigkeiten',
		ar: 'الاستقلال في أنشطة الحياة اليومية الأساسية',
	},
	variant: {
		en: 'Mahoney 1965 (0–100), with the bands of Shah 1989',
		de: 'Mahoney 1965 (0–100), Einteilung nach Shah 1989',
		ar: 'نسخة Mahoney 1965 (0–100) بفئات Shah 1989',
	},
	population: {
		en: 'Adults in rehabilitation or geriatric care, such as after a stroke.',
		de: 'Erwachsene in Rehabilitation oder Geriatrie, etwa nach Schlaganfall.',
		ar: 'البالغون في التأهيل أو رعاية المسنين، كما بعد السكتة الدماغية.',
	},
	pitfalls: [
		{
			en: 'Cognition, communication and household tasks do not score.',
			de: 'Kognition, Kommunikation und Haushaltsführung zählen nicht.',
			ar: 'لا يُحتسب الإدراك ولا التواصل ولا الأعمال المنزلية.',
		},
		{
			en: 'Totals of the 0–20 form and of the five-level modified form are not interchangeable with these.',
			de: 'Summen der Fassung mit 0–20 Punkten und der fünfstufigen Fassung sind mit diesen nicht austauschbar.',
			ar: 'مجاميع نسخة 0–20 والنسخة المعدّلة ذات المستويات الخمسة لا تُستبدل بهذه.',
		},
	],
	formNote: {
		en: 'Record what the person does, not what they could do. Aids are allowed; supervision counts as help.',
		de: 'Erfassen Sie, was die Person tut, nicht was sie könnte. Hilfsmittel sind erlaubt; Aufsicht zählt als Hilfe.',
		ar: 'سجّل ما يفعله الشخص لا ما يمكنه فعله. الأدوات المساعدة مسموحة، والإشراف يُعد مساعدة.',
	},
	sections: {
		selfCare: { en: 'Self-care', de: 'Selbstversorgung', ar: 'العناية الذاتية' },
		movement: { en: 'Getting about', de: 'Mobilität', ar: 'التنقل' },
		continence: { en: 'Continence', de: 'Kontinenz', ar: 'التحكم بالإخراج' },
	},
	inputs: {
		feeding: {
			label: { en: 'Eating', de: 'Essen', ar: 'تناول الطعام' },
			hint: {
				en: 'Having food cut up counts as help',
				de: 'Kleinschneiden durch andere zählt als Hilfe',
				ar: 'تقطيع الطعام له يُعد مساعدة',
			},
			options: abilityOptions,
		},
		grooming: {
			label: { en: 'Grooming', de: 'Körperpflege', ar: 'النظافة الشخصية' },
			hint: {
				en: 'Face, hair, teeth and shaving',
				de: 'Gesicht, Haare, Zähne und Rasur',
				ar: 'الوجه والشعر والأسنان والحلاقة',
			},
			options: washingOptions,
		},
		toiletUse: {
			label: { en: 'Using the toilet', de: 'Toilettenbenutzung', ar: 'استخدام المرحاض' },
			hint: {
				en: 'Getting on and off, clothing and wiping',
				de: 'Hinsetzen und Aufstehen, Kleidung und Reinigung',
				ar: 'الجلوس والنهوض وترتيب الملابس والتنظيف',
			},
			options: dependenceOptions,
		},
		bathing: {
			label: { en: 'Bathing or showering', de: 'Baden oder Duschen', ar: 'الاستحمام' },
			options: washingOptions,
		},
		dressing: {
			label: { en: 'Dressing', de: 'An- und Auskleiden', ar: 'ارتداء الملابس' },
			hint: {
				en: 'Including fasteners and shoes; with help means doing at least half',
				de: 'Samt Verschlüssen und Schuhen; mit Hilfe heißt mindestens zur Hälfte selbst',
				ar: 'يشمل الأزرار والحذاء، و«بمساعدة» تعني أداء النصف على الأقل',
			},
			options: dependenceOptions,
		},
		transfers: {
			label: {
				en: 'Moving between bed and chair',
				de: 'Transfer zwischen Bett und Stuhl',
				ar: 'الانتقال بين السرير والكرسي',
			},
			options: {
				unable: {
					label: {
						en: 'Unable, cannot sit up',
						de: 'Unmöglich, kann nicht sitzen',
						ar: 'لا يستطيع، ولا يقدر على الجلوس',
					},
				},
				'major-help': {
					label: {
						en: 'Sits up, but needs much help',
						de: 'Sitzt, braucht aber viel Hilfe',
						ar: 'يجلس لكنه يحتاج مساعدة كبيرة',
					},
				},
				'minor-help': {
					label: {
						en: 'A little help or supervision',
						de: 'Wenig Hilfe oder Aufsicht',
						ar: 'بمساعدة بسيطة أو إشراف',
					},
				},
				independent,
			},
		},
		mobility: {
			label: { en: 'Moving on the level', de: 'Fortbewegung in der Ebene', ar: 'التنقل على أرض مستوية' },
			hint: {
				en: 'Over at least 50 yards (46 m)',
				de: 'Über mindestens 46 m (50 Yards)',
				ar: 'لمسافة 46 مترًا (50 ياردة) على الأقل',
			},
			options: {
				immobile: unable,
				'wheelchair-independent': {
					label: {
						en: 'Cannot walk, uses a wheelchair unaided',
						de: 'Kann nicht gehen, fährt allein Rollstuhl',
						ar: 'لا يمشي ويستخدم الكرسي المتحرك وحده',
					},
				},
				'walks-with-help': {
					label: { en: 'Walks with a little help', de: 'Geht mit etwas Hilfe', ar: 'يمشي بمساعدة بسيطة' },
				},
				independent: {
					label: {
						en: 'Walks unaided, with a stick if needed',
						de: 'Geht allein, bei Bedarf mit Stock',
						ar: 'يمشي وحده، ولو بعصا',
					},
				},
			},
		},
		stairs: {
			label: { en: 'Stairs', de: 'Treppensteigen', ar: 'الدرج' },
			hint: { en: 'Up and down one flight', de: 'Ein Stockwerk hinauf und hinunter', ar: 'صعود طابق ونزوله' },
			options: abilityOptions,
		},
		bowels: {
			label: { en: 'Bowel control', de: 'Stuhlkontrolle', ar: 'التحكم بالبراز' },
			hint: {
				en: 'Choose the middle option if help with suppositories or enemas is needed',
				de: 'Bei Hilfe mit Zäpfchen oder Einläufen gilt die mittlere Stufe',
				ar: 'اختر الخيار الأوسط إن احتاج مساعدة في التحاميل أو الحقن الشرجية',
			},
			options: continenceOptions,
		},
		bladder: {
			label: { en: 'Bladder control', de: 'Harnkontrolle', ar: 'التحكم بالبول' },
			hint: {
				en: 'A catheter managed without help counts as continent',
				de: 'Ein selbst versorgter Katheter zählt als kontinent',
				ar: 'القسطرة التي يتدبرها بنفسه تُعد تحكمًا كاملًا',
			},
			options: continenceOptions,
		},
	},
	bands: {
		total: {
			label: { en: 'Total dependence', de: 'Vollständige Abhängigkeit', ar: 'اعتماد كامل' },
			physician: {
				en: 'Shah classed totals up to 20 as total dependence. The index registers little change at this level, so local nursing assessments describe care needs better.',
				de: 'Shah wertete bis 20 Punkte als vollständige Abhängigkeit. Der Index bildet hier kaum Veränderung ab; lokale Pflegeassessments beschreiben den Bedarf besser.',
				ar: 'صنّف Shah المجموع حتى 20 اعتمادًا كاملًا. يكاد المؤشر لا يرصد تغيّرًا عند هذا المستوى، فالتقييمات التمريضية المحلية أدق في وصف الحاجة.',
			},
			patient: {
				en: 'Nearly every basic daily task needs another person. The care team can explain which support is available to you and to those who look after you.',
				de: 'Fast jede grundlegende Alltagstätigkeit erfordert eine andere Person. Das Behandlungsteam kann erklären, welche Unterstützung es für Sie und Ihre Pflegenden gibt.',
				ar: 'تحتاج كل المهام اليومية الأساسية تقريبًا إلى شخص آخر. يمكن لفريقك الطبي شرح الدعم المتاح لك ولمن يعتني بك.',
			},
		},
		severe: {
			label: { en: 'Severe dependence', de: 'Schwere Abhängigkeit', ar: 'اعتماد شديد' },
			physician: {
				en: "Totals of 25 to 60 fall in Shah's band of severe dependence. Equal totals can hide very different needs, so give the items too in your local rehabilitation planning.",
				de: '25 bis 60 Punkte entsprechen nach Shah schwerer Abhängigkeit. Hinter gleichen Summen kann sehr verschiedener Bedarf stehen; nennen Sie in der lokalen Rehaplanung auch die Einzelwerte.',
				ar: 'يقع المجموع من 25 إلى 60 في فئة الاعتماد الشديد لدى Shah. قد تخفي المجاميع المتساوية حاجات مختلفة جدًا، فاذكر البنود أيضًا في خطة التأهيل المحلية.',
			},
			patient: {
				en: 'You do some things yourself but need a lot of help through the day. Tell your therapists which task you would most like to regain.',
				de: 'Manches schaffen Sie selbst, über den Tag brauchen Sie aber viel Hilfe. Sagen Sie Ihrem Therapieteam, was Sie am liebsten wieder können möchten.',
				ar: 'تؤدي بعض الأمور بنفسك لكنك تحتاج مساعدة كثيرة خلال اليوم. أخبر معالجيك بأكثر مهمة تود استعادتها.',
			},
		},
		moderate: {
			label: { en: 'Moderate dependence', de: 'Mäßige Abhängigkeit', ar: 'اعتماد متوسط' },
			physician: {
				en: "Shah's band of moderate dependence covers 65 to 90. Bathing and stairs are usually the last items regained; their weight depends on the home and on local services.",
				de: 'Shahs Bereich mäßiger Abhängigkeit umfasst 65 bis 90 Punkte. Baden und Treppensteigen kehren meist zuletzt zurück; ihr Gewicht hängt von Wohnung und lokalen Diensten ab.',
				ar: 'تشمل فئة الاعتماد المتوسط لدى Shah المجموع من 65 إلى 90. الاستحمام والدرج آخر ما يُستعاد عادة، وتتوقف أهميتهما على المنزل والخدمات المحلية.',
			},
			patient: {
				en: 'You manage much of your own care and need a hand with certain tasks. Ask whether aids or changes at home could make those easier.',
				de: 'Sie versorgen sich großenteils selbst und brauchen bei bestimmten Dingen Hilfe. Fragen Sie, ob Hilfsmittel oder Anpassungen zu Hause diese erleichtern.',
				ar: 'تتولى كثيرًا من العناية بنفسك وتحتاج عونًا في مهام معينة. اسأل هل تسهّلها أدوات مساعدة أو تعديلات في المنزل.',
			},
		},
		slight: {
			label: { en: 'Slight dependence', de: 'Geringe Abhängigkeit', ar: 'اعتماد طفيف' },
			physician: {
				en: 'At 95, a single item falls one level short of independence. The index is near its ceiling and will show little further gain.',
				de: 'Bei 95 Punkten fehlt in einem einzigen Item eine Stufe zur Selbstständigkeit. Der Index liegt nahe seiner Obergrenze und zeigt weitere Fortschritte kaum.',
				ar: 'عند 95 ينقص بند واحد مستوى واحدًا عن الاستقلال. المؤشر قريب من سقفه ولن يُظهر تحسنًا إضافيًا يُذكر.',
			},
			patient: {
				en: 'You are independent in all but one of these basic tasks. Let your care team know if the help you need for it is missing.',
				de: 'Sie sind bei allen diesen Grundtätigkeiten bis auf eine selbstständig. Sagen Sie Ihrem Behandlungsteam, wenn Ihnen die Hilfe dafür fehlt.',
				ar: 'أنت مستقل في كل هذه المهام الأساسية إلا واحدة. أخبر فريقك الطبي إن لم تتوفر لك المساعدة اللازمة فيها.',
			},
		},
		independent: {
			label: { en: 'Independent', de: 'Selbstständig', ar: 'مستقل' },
			physician: {
				en: 'No attendant is needed for any of the ten activities. The authors stressed that this does not imply being able to live alone, cook or keep house.',
				de: 'Für keine der zehn Tätigkeiten ist eine Hilfsperson nötig. Die Autorinnen betonten, dass dies nicht heißt, allein leben, kochen oder den Haushalt führen zu können.',
				ar: 'لا حاجة إلى مرافق في أي من الأنشطة العشرة. وأكدت المؤلفتان أن ذلك لا يعني القدرة على العيش منفردًا أو الطبخ أو تدبير المنزل.',
			},
			patient: {
				en: 'You do all of these basic tasks without help. Shopping, cooking and memory are not covered, so mention any trouble with those.',
				de: 'Sie erledigen alle diese Grundtätigkeiten ohne Hilfe. Einkaufen, Kochen und Gedächtnis sind nicht erfasst; sprechen Sie Probleme damit an.',
				ar: 'تؤدي كل هذه المهام الأساسية دون مساعدة. لا يشمل المؤشر التسوق والطبخ والذاكرة، فاذكر أي صعوبة فيها.',
			},
		},
	},
}
