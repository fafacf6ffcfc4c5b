import * as quantities from '@/content/quantities'

export const text = {
	name: {
		en: 'Reticulocyte production index',
		de: 'Retikulozytenproduktionsindex',
		ar: 'مؤشر إنتاج الخلايا الشبكية',
	},
	shortName: { en: 'Reticulocyte index (RPI)', de: 'Retikulozytenindex (RPI)', ar: 'مؤشر الشبكيات (RPI)' },
	aliases: {
		en: ['RPI', 'reticulocyte index', 'corrected reticulocyte count'],
		de: ['RPI', 'Retikulozytenindex', 'korrigierte Retikulozytenzahl'],
		ar: ['مؤشر الشبكيات', 'آر بي آي', 'الشبكيات المصححة'],
	},
	keywords: {
		en: [
			'anaemia',
			'anemia',
			'reticulocytes',
			'retic count',
			'bone marrow response',
			'haemolysis',
			'hypoproliferative',
			'hemolysis',
			'low hemoglobin',
		],
		de: [
			'Anämie',
			'Blutarmut',
			'Retikulozyten',
			'Erythropoese',
			'Knochenmark',
			'Hämolyse',
			'hyporegenerativ',
			'niedriger Hb',
		],
		ar: [
			'فقر الدم',
			'أنيميا',
			'الخلايا الشبكية',
			'استجابة نخاع العظم',
			'انحلال الدم',
			'إنتاج الكريات الحمر',
			'تكسر الدم',
			'نقص الهيموغلوبين',
		],
	},
	purpose: {
		en: 'Marrow response to anaemia',
		de: 'Antwort des Knochenmarks auf eine Anämie',
		ar: 'استجابة نخاع العظم لفقر الدم',
	},
	variant: {
		en: 'After Hillman 1969, with steps at haematocrit 20, 30 and 40%',
		de: 'Nach Hillman 1969, mit Stufen bei Hämatokrit 20, 30 und 40%',
		ar: 'وفق Hillman 1969، بحدود عند هيماتوكريت 20 و30 و40%',
	},
	population: {
		en: 'Adults with anaemia.',
		de: 'Erwachsene mit Anämie.',
		ar: 'البالغون المصابون بفقر الدم.',
	},
	pitfalls: [
		{
			en: 'Tables place the steps of the maturation factor differently, so a laboratory may report another index.',
			de: 'Tabellen setzen die Stufen des Reifungsfaktors unterschiedlich; ein Labor kann daher einen anderen Index angeben.',
			ar: 'تختلف الجداول في حدود عامل النضج، فقد يذكر المختبر مؤشرًا مختلفًا.',
		},
		{
			en: 'The marrow needs several days to respond to acute blood loss, and a transfusion distorts both inputs.',
			de: 'Auf einen akuten Blutverlust reagiert das Mark erst nach Tagen, und eine Transfusion verfälscht beide Werte.',
			ar: 'يحتاج النخاع أيامًا ليستجيب للنزف الحاد، ونقل الدم يشوّه القيمتين.',
		},
		{
			en: 'The limits of 2 and 3 are a textbook convention.',
			de: 'Die Grenzen 2 und 3 sind eine Lehrbuchkonvention.',
			ar: 'الحدّان 2 و3 اصطلاح متّبع في الكتب المرجعية.',
		},
	],
	formNote: {
		en: 'Only for patients with anaemia. Without it, an index near 1 is normal.',
		de: 'Nur bei Anämie aussagekräftig. Ohne sie ist ein Index um 1 normal.',
		ar: 'للمصابين بفقر الدم فقط. من دونه يكون المؤشر القريب من 1 طبيعيًا.',
	},
	inputs: {
		reticulocytePercent: {
			label: { en: 'Reticulocytes', de: 'Retikulozyten', ar: 'الخلايا الشبكية' },
			hint: {
				en: 'As a share of red cells, not the absolute count',
				de: 'Als Anteil der Erythrozyten, nicht als absolute Zahl',
				ar: 'نسبتها من الكريات الحمر، لا عددها المطلق',
			},
		},
		hematocrit: { label: quantities.hematocrit.name },
	},
	terms: {
		correctedPercent: {
			en: 'Reticulocytes corrected for haematocrit',
			de: 'Hämatokritkorrigierte Retikulozyten',
			ar: 'الشبكيات المصححة بالهيماتوكريت',
		},
		maturationFactor: { en: 'Maturation factor', de: 'Reifungsfaktor', ar: 'عامل النضج' },
		maturationCorrection: {
			en: 'Divided by the maturation factor',
			de: 'Geteilt durch den Reifungsfaktor',
			ar: 'بعد القسمة على عامل النضج',
		},
	},
	alerts: {
		possiblyNotAnemic: {
			physician: {
				en: 'A haematocrit of 36% (0.36 L/L) or more can be normal. Without anaemia, an index near 1 is expected and the bands do not apply.',
				de: 'Ein Hämatokrit ab 36% (0.36 L/L) kann normal sein. Ohne Anämie ist ein Index um 1 zu erwarten, und die Bereiche gelten nicht.',
				ar: 'قد يكون الهيماتوكريت البالغ 36% (0.36 L/L) فأكثر طبيعيًا. في غياب فقر الدم يُتوقع مؤشر قريب من 1 ولا تنطبق الفئات.',
			},
			patient: {
				en: 'Your share of red cells may be normal. If you are not short of red cells, a low index does not mean that your bone marrow is weak.',
				de: 'Ihr Anteil roter Blutkörperchen kann normal sein. Ohne Blutarmut bedeutet ein niedriger Index nicht, dass Ihr Knochenmark zu wenig leistet.',
				ar: 'قد تكون نسبة كرياتك الحمراء طبيعية. إذا لم يكن لديك فقر دم فلا يعني انخفاض المؤشر ضعف نخاع العظم.',
			},
		},
	},
	bands: {
		inadequate: {
			label: { en: 'Inadequate response', de: 'Unzureichende Regeneration', ar: 'استجابة غير كافية' },
			physician: {
				en: 'In anaemia, an index below 2 points to reduced or ineffective erythropoiesis. It does not name the cause; your local anaemia guideline continues from here.',
				de: 'Bei Anämie spricht ein Index unter 2 für eine verminderte oder ineffektive Erythropoese. Die Ursache nennt er nicht; hier setzt Ihre lokale Anämie-Leitlinie an.',
				ar: 'يشير المؤشر الأقل من 2 في فقر الدم إلى نقص تكوّن الكريات الحمر أو عدم فعاليته. وهو لا يحدد السبب، فتابع وفق الإرشادات المحلية لفقر الدم.',
			},
			patient: {
				en: 'Your bone marrow seems to make fewer new red cells than a low blood count calls for. There are many possible reasons, which your doctor can look into.',
				de: 'Ihr Knochenmark scheint weniger neue rote Blutkörperchen zu bilden, als bei Blutarmut nötig wäre. Die vielen möglichen Gründe dafür lassen sich ärztlich klären.',
				ar: 'يبدو أن نخاع عظمك ينتج كريات حمراء جديدة أقل مما يتطلبه فقر الدم. لذلك أسباب محتملة كثيرة يستطيع طبيبك تقصّيها.',
			},
		},
		borderline: {
			label: { en: 'Borderline response', de: 'Grenzwertige Regeneration', ar: 'استجابة حدّية' },
			physician: {
				en: 'From 2 to 3, production is raised, and sources differ on whether it is adequate. An early response or a mixed cause can give this picture.',
				de: 'Von 2 bis 3 ist die Produktion gesteigert; ob ausreichend, bewerten die Quellen verschieden. Eine beginnende Regeneration oder gemischte Ursachen können so aussehen.',
				ar: 'من 2 إلى 3 يكون الإنتاج زائدًا، وتختلف المصادر في كفايته. قد تنتج هذه الصورة عن استجابة مبكرة أو أسباب مختلطة.',
			},
			patient: {
				en: 'Your bone marrow has stepped up its output of red cells, though perhaps not fully. The course over the next blood tests tells your doctor more.',
				de: 'Ihr Knochenmark bildet mehr rote Blutkörperchen, aber vielleicht noch nicht genug. Mehr zeigt der Verlauf der nächsten Blutbilder.',
				ar: 'زاد نخاع عظمك إنتاج الكريات الحمراء، وربما ليس بالقدر الكامل. يوضح مسار التحاليل القادمة لطبيبك المزيد.',
			},
		},
		increased: {
			label: { en: 'Adequate response', de: 'Adäquate Regeneration', ar: 'استجابة كافية' },
			physician: {
				en: 'An index above 3 shows a brisk marrow response, as in haemolysis, blood loss or recovery from a deficiency. Telling these apart follows your local anaemia guideline.',
				de: 'Ein Index über 3 zeigt eine kräftige Markantwort wie bei Hämolyse, Blutverlust oder nach Ausgleich eines Mangels. Die Unterscheidung folgt Ihrer lokalen Anämie-Leitlinie.',
				ar: 'يدل المؤشر الأعلى من 3 على استجابة نخاعية نشطة كما في الانحلال أو النزف أو التعافي من عوز. يُفرَّق بينها وفق الإرشادات المحلية لفقر الدم.',
			},
			patient: {
				en: 'Your bone marrow is working hard to replace red cells. Ask your doctor promptly whether cells are being lost or you are recovering.',
				de: 'Ihr Knochenmark arbeitet kräftig, um rote Blutkörperchen zu ersetzen. Lassen Sie zeitnah klären, ob Zellen verloren gehen oder Sie sich gerade erholen.',
				ar: 'يعمل نخاع عظمك بنشاط لتعويض الكريات الحمراء. اسأل طبيبك سريعًا هل تفقد كريات أم أنك في طور التعافي.',
			},
		},
	},
	reasons: {
		notAnemic: {
			en: 'The index corrects for anaemia and has no meaning at a haematocrit above 45% (0.45 L/L).',
			de: 'Der Index korrigiert für eine Anämie und ist bei einem Hämatokrit über 45% (0.45 L/L) ohne Aussage.',
			ar: 'يصحح المؤشر أثر فقر الدم، ولا معنى له عند هيماتوكريت أعلى من 45% (0.45 L/L).',
		},
	},
}
