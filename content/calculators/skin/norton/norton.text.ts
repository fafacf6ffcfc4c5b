export const text = {
	name: { en: 'Norton scale', de: 'Norton-Skala', ar: 'مقياس نورتون' },
	aliases: { en: ['Norton', 'Norton score'], de: ['Norton', 'Norton-Score'], ar: ['Norton', 'نورتن'] },
	keywords: {
		en: [
			'pressure ulcer risk',
			'bedsore risk',
			'pressure sore prevention',
			'decubitus',
			'bedridden',
			'immobility',
			'nursing assessment',
			'alternative to Braden',
		],
		de: [
			'Dekubitusrisiko',
			'Dekubitusprophylaxe',
			'Wundliegen',
			'Druckgeschwür',
			'bettlägerig',
			'Immobilität',
			'Pflegeassessment',
			'Alternative zu Braden',
		],
		ar: [
			'خطر قرحة الفراش',
			'الوقاية من قرح الضغط',
			'تقرحات السرير',
			'طريح الفراش',
			'قلة الحركة',
			'تقييم تمريضي',
			'بديل برادن',
		],
	},
	purpose: {
		en: 'Risk of developing a pressure injury',
		de: 'Risiko, einen Dekubitus zu entwickeln',
		ar: 'خطر الإصابة بقرحة الضغط',
	},
	variant: {
		en: 'Original five items, 1962',
		de: 'Fünf Originalkriterien, 1962',
		ar: 'البنود الخمسة الأصلية، 1962',
	},
	population: {
		en: 'Older adults in hospital or long-term care.',
		de: 'Ältere Menschen im Krankenhaus oder in der Langzeitpflege.',
		ar: 'كبار السن في المستشفى أو في الرعاية الطويلة الأمد.',
	},
	pitfalls: [
		{
			en: 'Nutrition, perfusion, shear and existing skin damage do not score.',
			de: 'Ernährung, Durchblutung, Scherkräfte und bestehende Hautschäden zählen nicht.',
			ar: 'لا تُحتسب التغذية ولا التروية ولا قوى القص ولا أذية الجلد القائمة.',
		},
		{
			en: 'The modified Norton scale and Norton Plus have other items and cut-offs.',
			de: 'Die modifizierte Norton-Skala und Norton Plus haben andere Kriterien und Grenzwerte.',
			ar: 'لمقياس نورتون المعدّل ولنورتون بلس بنود وعتبات مختلفة.',
		},
	],
	inputs: {
		physicalCondition: {
			label: { en: 'Physical condition', de: 'Körperlicher Zustand', ar: 'الحالة الجسدية' },
			hint: {
				en: 'Overall impression of present health',
				de: 'Gesamteindruck des aktuellen Gesundheitszustands',
				ar: 'الانطباع العام عن الصحة حاليًا',
			},
			options: {
				good: { label: { en: 'Good', de: 'Gut', ar: 'جيدة' } },
				fair: { label: { en: 'Fair', de: 'Leidlich', ar: 'مقبولة' } },
				poor: { label: { en: 'Poor', de: 'Schlecht', ar: 'سيئة' } },
				'very-bad': { label: { en: 'Very poor', de: 'Sehr schlecht', ar: 'سيئة جدًا' } },
			},
		},
		mentalCondition: {
			label: { en: 'Mental state', de: 'Geistiger Zustand', ar: 'الحالة الذهنية' },
			options: {
				alert: { label: { en: 'Alert and oriented', de: 'Klar und orientiert', ar: 'يقظ ومتوجّه' } },
				apathetic: {
					label: { en: 'Apathetic, passive', de: 'Apathisch, teilnahmslos', ar: 'خامل غير مبالٍ' },
				},
				confused: { label: { en: 'Confused', de: 'Verwirrt', ar: 'مشوّش' } },
				stuporous: {
					label: {
						en: 'Stuporous, barely responds',
						de: 'Stuporös, reagiert kaum',
						ar: 'في ذهول ويكاد لا يستجيب',
					},
				},
			},
		},
		activity: {
			label: { en: 'Activity', de: 'Aktivität', ar: 'النشاط' },
			options: {
				ambulant: { label: { en: 'Walks alone', de: 'Geht allein', ar: 'يمشي وحده' } },
				'walks-with-help': { label: { en: 'Walks with help', de: 'Geht mit Hilfe', ar: 'يمشي بمساعدة' } },
				chairbound: {
					label: { en: 'Confined to a chair', de: 'Auf Stuhl oder Rollstuhl angewiesen', ar: 'يلازم الكرسي' },
				},
				bedbound: { label: { en: 'Confined to bed', de: 'Bettlägerig', ar: 'يلازم الفراش' } },
			},
		},
		mobility: {
			label: { en: 'Mobility', de: 'Beweglichkeit', ar: 'القدرة على الحركة' },
			hint: {
				en: 'Ability to move the limbs and change position',
				de: 'Fähigkeit, Glieder zu bewegen und die Lage zu wechseln',
				ar: 'القدرة على تحريك الأطراف وتغيير الوضعية',
			},
			options: {
				full: { label: { en: 'Unrestricted', de: 'Uneingeschränkt', ar: 'كاملة' } },
				'slightly-limited': {
					label: { en: 'Slightly restricted', de: 'Wenig eingeschränkt', ar: 'محدودة قليلًا' },
				},
				'very-limited': { label: { en: 'Very restricted', de: 'Stark eingeschränkt', ar: 'محدودة جدًا' } },
				immobile: { label: { en: 'Cannot move', de: 'Unbeweglich', ar: 'معدومة' } },
			},
		},
		incontinence: {
			label: { en: 'Incontinence', de: 'Inkontinenz', ar: 'السلس' },
			options: {
				none: { label: { en: 'Continent', de: 'Kontinent', ar: 'لا سلس' } },
				occasional: { label: { en: 'Now and then', de: 'Gelegentlich', ar: 'أحيانًا' } },
				'usually-urine': {
					label: { en: 'Urine, most of the time', de: 'Meistens Urin', ar: 'سلس بول في معظم الأوقات' },
				},
				'urine-and-feces': { label: { en: 'Urine and faeces', de: 'Urin und Stuhl', ar: 'سلس بول وبراز' } },
			},
		},
	},
	bands: {
		'at-risk': {
			label: { en: 'At risk', de: 'Dekubitusgefährdet', ar: 'معرّض للخطر' },
			physician: {
				en: 'Norton found patients with 14 points or fewer liable to pressure sores, the more so as the total fell. The lowest items show where the risk arises; your local prevention standard applies.',
				de: 'Nach Norton besteht bei höchstens 14 Punkten Dekubitusgefahr, umso mehr, je niedriger die Summe. Die niedrigsten Einzelwerte zeigen, woher das Risiko kommt; es gilt Ihr lokaler Prophylaxestandard.',
				ar: 'وجدت نورتون أن أصحاب 14 نقطة فأقل معرّضون لقرح الضغط، ويزداد ذلك كلما انخفض المجموع. تدل أدنى البنود على مصدر الخطر، فاتبع معيار الوقاية المحلي.',
			},
			patient: {
				en: 'The skin is at risk of sores from lying or sitting, especially at the heels, hips and tailbone. Ask the nursing team how to protect it, and report red or painful spots straight away.',
				de: 'Die Haut kann durch Liegen oder Sitzen wund werden, besonders an Fersen, Hüften und Steiß. Fragen Sie das Pflegeteam nach Schutz und melden Sie rote oder schmerzende Stellen gleich.',
				ar: 'الجلد معرّض للتقرح من الاستلقاء أو الجلوس، خاصة عند العقبين والوركين والعصعص. اسأل فريق التمريض عن حمايته، وأبلغ فورًا عن أي موضع محمرّ أو مؤلم.',
			},
		},
		'lower-risk': {
			label: { en: 'Lower risk', de: 'Geringeres Risiko', ar: 'خطر أدنى' },
			physician: {
				en: "Totals of 15 to 20 lie above Norton's risk threshold. Pressure injuries still occur, as after surgery or under devices; your local standard sets when to reassess.",
				de: '15 bis 20 Punkte liegen über Nortons Risikoschwelle. Ein Dekubitus kommt dennoch vor, etwa nach Operationen oder unter Medizinprodukten; wann neu einzuschätzen ist, regelt Ihr lokaler Standard.',
				ar: 'يقع المجموع من 15 إلى 20 فوق عتبة الخطر لدى نورتون. قد تحدث قرح الضغط رغم ذلك، كما بعد الجراحة أو تحت الأجهزة، ويحدد المعيار المحلي موعد إعادة التقييم.',
			},
			patient: {
				en: 'Pressure sores are less likely at present. That can change quickly if illness keeps you in a bed or chair for longer.',
				de: 'Druckgeschwüre sind derzeit weniger wahrscheinlich. Das kann sich rasch ändern, wenn Sie wegen einer Krankheit länger liegen oder sitzen.',
				ar: 'قرح الفراش أقل احتمالًا حاليًا. وقد يتغير ذلك سريعًا إن ألزمك المرض السرير أو الكرسي مدة أطول.',
			},
		},
	},
}
