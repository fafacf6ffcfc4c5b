export const text = {
	name: { en: 'ECOG performance status', de: 'ECOG-Leistungsstatus', ar: 'حالة الأداء ECOG' },
	aliases: {
		en: ['ECOG', 'ECOG PS', 'WHO performance status', 'Zubrod scale'],
		de: ['ECOG', 'ECOG-Status', 'WHO-Performance-Status', 'Zubrod-Index'],
		ar: ['إيكوغ', 'إيكوج', 'مقياس زوبرود'],
	},
	keywords: {
		en: [
			'performance status',
			'functional status',
			'fitness for chemotherapy',
			'cancer',
			'self-care',
			'bedridden',
			'Karnofsky',
			'KPS',
		],
		de: [
			'Allgemeinzustand',
			'Leistungsfähigkeit',
			'Chemotherapiefähigkeit',
			'Krebs',
			'Selbstversorgung',
			'bettlägerig',
			'Karnofsky',
			'AZ',
		],
		ar: [
			'حالة الأداء',
			'الحالة الوظيفية',
			'تحمل العلاج الكيميائي',
			'مريض السرطان',
			'العناية بالنفس',
			'طريح الفراش',
			'كارنوفسكي',
		],
	},
	purpose: {
		en: 'How far cancer limits daily activity',
		de: 'Einschränkung des Alltags bei Krebs',
		ar: 'مدى تقييد السرطان للنشاط اليومي',
	},
	variant: {
		en: 'ECOG-ACRIN scale, Oken 1982',
		de: 'ECOG-ACRIN-Skala, Oken 1982',
		ar: 'مقياس ECOG-ACRIN، نسخة Oken 1982',
	},
	population: {
		en: 'Adults with cancer, at diagnosis and during follow-up.',
		de: 'Erwachsene mit Krebs, bei Diagnose und im Verlauf.',
		ar: 'البالغون المصابون بالسرطان، عند التشخيص وأثناء المتابعة.',
	},
	pitfalls: [
		{
			en: 'Clinicians often rate function better than patients do. Ask how much of the day is spent resting.',
			de: 'Behandelnde schätzen die Funktion oft besser ein als Betroffene. Fragen Sie, wie viel des Tages geruht wird.',
			ar: 'كثيرًا ما يقدّر الأطباء الأداء أفضل مما يقدّره المرضى. اسأل عن مقدار ما يُقضى من اليوم في الراحة.',
		},
		{
			en: 'The grade does not separate the effects of cancer from long-standing disability or a passing illness.',
			de: 'Der Grad trennt Folgen der Krebserkrankung nicht von vorbestehender Behinderung oder einer vorübergehenden Erkrankung.',
			ar: 'لا تفصل الدرجة أثر السرطان عن إعاقة قديمة أو مرض عابر.',
		},
	],
	inputs: {
		activity: {
			label: { en: 'Level of activity', de: 'Aktivitätsniveau', ar: 'مستوى النشاط' },
			options: {
				0: {
					label: {
						en: 'As active as before the illness',
						de: 'So aktiv wie vor der Erkrankung',
						ar: 'نشاط كما كان قبل المرض',
					},
				},
				1: {
					label: {
						en: 'Light work, but nothing strenuous',
						de: 'Leichte Arbeit, aber nichts Anstrengendes',
						ar: 'عمل خفيف دون جهد شاق',
					},
					hint: {
						en: 'Walks about and manages light housework or desk work',
						de: 'Gehfähig; leichte Haus- oder Büroarbeit ist möglich',
						ar: 'يمشي ويؤدي أعمالًا منزلية خفيفة أو مكتبية',
					},
				},
				2: {
					label: {
						en: 'Full self-care, but no work',
						de: 'Volle Selbstversorgung, aber keine Arbeit',
						ar: 'عناية كاملة بالنفس دون قدرة على العمل',
					},
					hint: {
						en: 'Up for more than half of waking hours',
						de: 'Mehr als die Hälfte der Wachzeit auf den Beinen',
						ar: 'يتحرك أكثر من نصف ساعات اليقظة',
					},
				},
				3: {
					label: {
						en: 'Only partial self-care',
						de: 'Nur teilweise Selbstversorgung',
						ar: 'عناية جزئية بالنفس فقط',
					},
					hint: {
						en: 'In bed or a chair for more than half of waking hours',
						de: 'Mehr als die Hälfte der Wachzeit in Bett oder Stuhl',
						ar: 'في السرير أو الكرسي أكثر من نصف ساعات اليقظة',
					},
				},
				4: {
					label: { en: 'No self-care', de: 'Keine Selbstversorgung', ar: 'لا قدرة على العناية بالنفس' },
					hint: {
						en: 'In bed or a chair all the time',
						de: 'Ständig in Bett oder Stuhl',
						ar: 'في السرير أو الكرسي طوال الوقت',
					},
				},
				5: { label: { en: 'Has died', de: 'Verstorben', ar: 'متوفى' } },
			},
		},
	},
	bands: {
		0: {
			label: { en: 'Fully active', de: 'Voll aktiv', ar: 'نشاط كامل' },
			physician: {
				en: 'The illness restricts no activity, including strenuous effort. Record it as the baseline that your local oncology protocol compares later visits with.',
				de: 'Die Erkrankung schränkt keine Tätigkeit ein, auch keine anstrengende. Dokumentieren Sie dies als Ausgangswert, mit dem Ihr lokales onkologisches Protokoll spätere Termine vergleicht.',
				ar: 'لا يقيّد المرض أي نشاط، حتى الشاق منه. سجّل ذلك قيمة أساسية تُقارن بها الزيارات اللاحقة وفق البروتوكول المحلي للأورام.',
			},
			patient: {
				en: 'You can do everything you did before the illness. Let your cancer team know if your energy starts to drop.',
				de: 'Sie können alles tun, was Sie vor der Erkrankung getan haben. Geben Sie Ihrem onkologischen Team Bescheid, wenn Ihre Kraft nachlässt.',
				ar: 'تستطيع فعل كل ما كنت تفعله قبل المرض. أبلغ فريق الأورام إذا بدأت طاقتك تتراجع.',
			},
		},
		1: {
			label: {
				en: 'Strenuous activity limited',
				de: 'Bei Anstrengung eingeschränkt',
				ar: 'تقيّد في الجهد الشاق',
			},
			physician: {
				en: 'Only strenuous activity is restricted; the ability to do light work separates this from grade 2. Most trials behind local protocols enrolled grades 0 and 1.',
				de: 'Nur anstrengende Tätigkeit ist eingeschränkt; die Fähigkeit zu leichter Arbeit grenzt dies von Grad 2 ab. Die meisten Studien hinter lokalen Protokollen schlossen Grad 0 und 1 ein.',
				ar: 'لا يتقيد إلا النشاط الشاق، والقدرة على العمل الخفيف تفصله عن الدرجة 2. شملت معظم التجارب التي تستند إليها البروتوكولات المحلية الدرجتين 0 و 1.',
			},
			patient: {
				en: 'Heavy effort is too much at present, but you manage light tasks. Tell your cancer team which activities you have had to give up.',
				de: 'Schwere Anstrengung ist derzeit zu viel, leichte Aufgaben schaffen Sie aber. Sagen Sie Ihrem onkologischen Team, welche Tätigkeiten Sie aufgeben mussten.',
				ar: 'الجهد الشديد يفوق طاقتك حاليًا، لكنك تؤدي المهام الخفيفة. أخبر فريق الأورام بالأنشطة التي اضطررت إلى تركها.',
			},
		},
		2: {
			label: {
				en: 'Independent, unable to work',
				de: 'Selbstständig, arbeitsunfähig',
				ar: 'مستقل وغير قادر على العمل',
			},
			physician: {
				en: 'Self-care is intact and most of the day is spent up, but no work is possible. Trials include few such patients, and local protocols often address them separately.',
				de: 'Die Selbstversorgung ist erhalten und der Tag überwiegend mobil, Arbeit aber nicht möglich. Studien enthalten wenige solche Personen; lokale Protokolle behandeln sie oft gesondert.',
				ar: 'العناية بالنفس محفوظة ومعظم اليوم في حركة، لكن العمل متعذر. تضم التجارب قلة من هؤلاء المرضى، وكثيرًا ما تفردهم البروتوكولات المحلية.',
			},
			patient: {
				en: 'You look after yourself and are up for most of the day, but work is too tiring. Ask your cancer team about help with tiredness and household tasks.',
				de: 'Sie versorgen sich selbst und sind den größten Teil des Tages auf, doch Arbeit ist zu anstrengend. Fragen Sie Ihr onkologisches Team nach Hilfe bei Erschöpfung und im Haushalt.',
				ar: 'تعتني بنفسك وتتحرك معظم اليوم، لكن العمل يرهقك. اسأل فريق الأورام عن المساعدة في التعب وأعمال المنزل.',
			},
		},
		3: {
			label: {
				en: 'Mostly in bed or chair',
				de: 'Meist in Bett oder Stuhl',
				ar: 'غالبًا في السرير أو الكرسي',
			},
			physician: {
				en: 'Self-care is limited and rest fills most of the day. This predicts poorer treatment tolerance and survival; weigh reversible causes as your local pathway describes.',
				de: 'Die Selbstversorgung ist begrenzt, Ruhe füllt den größten Teil des Tages. Das spricht für schlechtere Therapietoleranz und kürzeres Überleben; bedenken Sie reversible Ursachen nach lokalem Standard.',
				ar: 'العناية بالنفس محدودة والراحة تشغل معظم اليوم. ينبئ ذلك بتحمل أضعف للعلاج وبقيا أقصر، فراعِ الأسباب القابلة للعكس وفق البروتوكول المحلي.',
			},
			patient: {
				en: 'You rest for most of the day and need some help with washing or dressing. Tell your cancer team, today if this is new, so that they can look for causes and arrange support.',
				de: 'Sie ruhen den größten Teil des Tages und brauchen etwas Hilfe beim Waschen oder Anziehen. Sagen Sie es Ihrem onkologischen Team, damit es nach Ursachen suchen und Unterstützung organisieren kann. Ist die Schwäche neu, melden Sie sich noch heute.',
				ar: 'تستريح معظم اليوم وتحتاج إلى بعض العون في الاغتسال أو اللبس. أخبر فريق الأورام ليبحث عن الأسباب ويرتب الدعم. وإن كان هذا الضعف جديدًا فأخبره اليوم.',
			},
		},
		4: {
			label: { en: 'Fully dependent', de: 'Vollständig pflegebedürftig', ar: 'اعتماد كامل على الآخرين' },
			physician: {
				en: 'The patient is confined to bed or chair and depends on others for all care. In advanced cancer this often signals short survival; your local supportive care pathway applies.',
				de: 'Die Person ist an Bett oder Stuhl gebunden und ganz auf Pflege angewiesen. Bei fortgeschrittenem Krebs zeigt das oft eine kurze Lebenszeit an; es gilt Ihr lokaler Standard zur supportiven Versorgung.',
				ar: 'المريض ملازم للسرير أو الكرسي ويعتمد على غيره في كل رعايته. كثيرًا ما يدل ذلك في السرطان المتقدم على بقيا قصيرة، ويسري البروتوكول المحلي للرعاية الداعمة.',
			},
			patient: {
				en: 'You need help with all daily care, and your cancer team can arrange support for you and those who look after you. If this weakness came on suddenly, get medical help now.',
				de: 'Sie brauchen bei der gesamten täglichen Pflege Hilfe; Ihr onkologisches Team kann Unterstützung für Sie und Ihre Pflegenden organisieren. Kam diese Schwäche plötzlich, holen Sie sofort ärztliche Hilfe.',
				ar: 'تحتاج إلى العون في كل شؤونك اليومية، ويمكن لفريق الأورام ترتيب الدعم لك ولمن يرعاك. إذا ظهر هذا الضعف فجأة، اطلب المساعدة الطبية الآن.',
			},
		},
		5: {
			label: { en: 'Deceased', de: 'Verstorben', ar: 'وفاة' },
			physician: {
				en: 'This grade records death in trial and registry data. It does not imply that the cancer was the cause.',
				de: 'Dieser Grad erfasst den Tod in Studien- und Registerdaten. Er besagt nicht, dass der Krebs die Ursache war.',
				ar: 'تسجّل هذه الدرجة الوفاة في بيانات التجارب والسجلات. ولا تعني أن السرطان كان السبب.',
			},
			patient: {
				en: 'In medical records this grade means that the person has died. Relatives can turn to the care team with questions and for support in their grief.',
				de: 'In medizinischen Unterlagen bedeutet dieser Grad, dass die Person verstorben ist. Angehörige können sich mit Fragen und für Beistand in der Trauer an das Behandlungsteam wenden.',
				ar: 'تعني هذه الدرجة في السجلات الطبية أن الشخص قد توفي. يمكن للأقارب التوجه إلى الفريق الطبي بأسئلتهم وطلب المساندة في حزنهم.',
			},
		},
	},
}
