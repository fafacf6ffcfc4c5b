const normal = { label: { en: 'Normal', de: 'Normal', ar: 'طبيعي' } }

const untestableLimb = {
	label: {
		en: 'Untestable: amputation or joint fusion',
		de: 'Nicht prüfbar: Amputation oder Gelenkversteifung',
		ar: 'غير قابل للفحص: بتر أو إيثاق مفصل',
	},
}

const limbOptions = {
	'no-drift': { label: { en: 'No drift', de: 'Kein Absinken', ar: 'لا هبوط' } },
	drift: {
		label: {
			en: 'Drifts without touching the bed',
			de: 'Sinkt ab, ohne die Unterlage zu berühren',
			ar: 'يهبط دون أن يلمس السرير',
		},
	},
	'some-effort-against-gravity': {
		label: {
			en: 'Sinks to the bed despite effort',
			de: 'Sinkt trotz Anstrengung auf die Unterlage',
			ar: 'يهبط إلى السرير رغم المقاومة',
		},
	},
	'no-effort-against-gravity': {
		label: {
			en: 'No effort against gravity',
			de: 'Kein Anheben gegen die Schwerkraft',
			ar: 'لا مقاومة للجاذبية',
		},
	},
	'no-movement': { label: { en: 'No movement', de: 'Keine Bewegung', ar: 'لا حركة' } },
	untestable: untestableLimb,
}

const armText = {
	hint: {
		en: 'Hold for 10 seconds at 90° (45° if supine). 0 holds · 1 drifts · 2 sinks to the bed · 3 falls at once · 4 no movement',
		de: '10 Sekunden bei 90° halten (liegend 45°). 0 hält · 1 sinkt ab · 2 sinkt auf die Unterlage · 3 fällt sofort · 4 keine Bewegung',
		ar: 'تُرفع 10 ثوانٍ بزاوية 90° (أو 45° عند الاستلقاء). 0 تثبت · 1 تهبط قليلًا · 2 تهبط إلى السرير · 3 تسقط فورًا · 4 لا حركة',
	},
	options: limbOptions,
}

const legText = {
	hint: {
		en: 'Hold for 5 seconds at 30°, supine. 0 holds · 1 drifts · 2 sinks to the bed · 3 falls at once · 4 no movement',
		de: 'Liegend 5 Sekunden bei 30° halten. 0 hält · 1 sinkt ab · 2 sinkt auf die Unterlage · 3 fällt sofort · 4 keine Bewegung',
		ar: 'تُرفع 5 ثوانٍ بزاوية 30° في وضع الاستلقاء. 0 تثبت · 1 تهبط قليلًا · 2 تهبط إلى السرير · 3 تسقط فورًا · 4 لا حركة',
	},
	options: limbOptions,
}

export const text = {
	name: { en: 'NIH Stroke Scale', de: 'NIH-Schlaganfallskala', ar: 'مقياس NIH للسكتة الدماغية' },
	aliases: {
		en: ['NIHSS', 'National Institutes of Health Stroke Scale'],
		de: ['NIHSS', 'NIH Stroke Scale'],
		ar: ['NIHSS', 'مقياس المعاهد الوطنية للصحة', 'إن آي إتش'],
	},
	keywords: {
		en: [
			'stroke',
			'stroke severity',
			'CVA',
			'cerebral infarction',
			'thrombolysis',
			'hemiparesis',
			'aphasia',
			'facial droop',
			'slurred speech',
			'tPA',
			'thrombectomy',
			'ischaemic stroke',
			'ischemic stroke',
			'hemiplegia',
		],
		de: [
			'Schlaganfall',
			'Apoplex',
			'Hirninfarkt',
			'Insult',
			'Lyse',
			'Hemiparese',
			'Aphasie',
			'Halbseitenlähmung',
			'Thrombektomie',
		],
		ar: [
			'سكتة دماغية',
			'جلطة دماغية',
			'جلطة المخ',
			'احتشاء دماغي',
			'شلل نصفي',
			'حبسة',
			'فالج',
			'مذيب الجلطة',
		],
	},
	purpose: {
		en: 'Severity of the neurological deficit in acute stroke',
		de: 'Schwere des neurologischen Defizits beim akuten Schlaganfall',
		ar: 'شدة العجز العصبي في السكتة الدماغية الحادة',
	},
	variant: {
		en: '15-item form (Lyden 1994)',
		de: 'Fassung mit 15 Items (Lyden 1994)',
		ar: 'نسخة من 15 بندًا (Lyden 1994)',
	},
	population: {
		en: 'Adults with suspected or confirmed acute stroke, examined by a trained rater.',
		de: 'Erwachsene mit vermutetem oder gesichertem akutem Schlaganfall, untersucht von geschultem Personal.',
		ar: 'البالغون المصابون بسكتة حادة مشتبهة أو مؤكدة، بفحص يجريه مقيّم مدرَّب.',
	},
	pitfalls: [
		{
			en: 'Posterior circulation and right hemisphere strokes can score low despite a disabling deficit.',
			de: 'Infarkte im hinteren Stromgebiet oder rechtshemisphärisch können trotz behindernder Ausfälle wenige Punkte ergeben.',
			ar: 'قد يكون المجموع منخفضًا في سكتات الدوران الخلفي ونصف الكرة الأيمن رغم عجز مُعيق.',
		},
		{
			en: 'The severity bands are a later convention, and their limits differ between studies.',
			de: 'Die Schweregrade sind eine spätere Konvention, deren Grenzen je nach Studie abweichen.',
			ar: 'فئات الشدة اصطلاح لاحق تختلف حدوده بين الدراسات.',
		},
	],
	formNote: {
		en: 'Score the first attempt, without coaching. UN (untestable) adds nothing and is only for amputation, joint fusion or a physical barrier to speech.',
		de: 'Werten Sie den ersten Versuch, ohne zu helfen. UN (nicht prüfbar) zählt nicht und gilt nur bei Amputation, Gelenkversteifung oder mechanischem Sprechhindernis.',
		ar: 'قيّم المحاولة الأولى دون تلقين. الخيار UN (غير قابل للفحص) لا يضيف نقاطًا، ويقتصر على البتر أو إيثاق المفصل أو عائق مادي للكلام.',
	},
	sections: {
		consciousness: { en: 'Consciousness', de: 'Bewusstsein', ar: 'الوعي' },
		eyesAndFace: { en: 'Eyes and face', de: 'Augen und Gesicht', ar: 'العينان والوجه' },
		limbs: { en: 'Movement and sensation', de: 'Motorik und Sensibilität', ar: 'الحركة والإحساس' },
		speechAndAttention: {
			en: 'Speech and attention',
			de: 'Sprache und Aufmerksamkeit',
			ar: 'الكلام والانتباه',
		},
	},
	inputs: {
		levelOfConsciousness: {
			label: { en: 'Level of consciousness', de: 'Vigilanz', ar: 'مستوى الوعي' },
			hint: {
				en: '0 alert · 1 roused by a minor stimulus · 2 needs repeated or painful stimuli · 3 reflexes at most',
				de: '0 wach · 1 durch geringen Reiz weckbar · 2 nur durch wiederholte oder schmerzhafte Reize · 3 höchstens Reflexe',
				ar: '0 يقظ · 1 يصحو بمنبّه خفيف · 2 يحتاج تنبيهًا متكررًا أو مؤلمًا · 3 منعكسات على الأكثر',
			},
			options: {
				alert: { label: { en: 'Alert', de: 'Wach', ar: 'يقظ' } },
				drowsy: { label: { en: 'Drowsy', de: 'Somnolent', ar: 'نعسان' } },
				obtunded: { label: { en: 'Obtunded', de: 'Soporös', ar: 'متبلّد الوعي' } },
				unresponsive: { label: { en: 'Unresponsive', de: 'Komatös', ar: 'لا يستجيب' } },
			},
		},
		consciousnessQuestions: {
			label: {
				en: 'Questions: month and age',
				de: 'Orientierung: Monat und Alter',
				ar: 'السؤالان: الشهر والعمر',
			},
			hint: {
				en: '0 both correct · 1 one correct, or unable to speak (tube, severe dysarthria, language barrier) · 2 neither, also through aphasia or stupor',
				de: '0 beide richtig · 1 eine richtig oder Sprechen unmöglich (Tubus, schwere Dysarthrie, Sprachbarriere) · 2 keine, auch durch Aphasie oder Sopor',
				ar: '0 كلاهما صحيح · 1 أحدهما صحيح أو تعذّر الكلام (تنبيب، رتة شديدة، حاجز لغوي) · 2 لا جواب صحيح، ولو بسبب حبسة أو ذهول',
			},
			options: {
				'both-correct': {
					label: { en: 'Both answers correct', de: 'Beide Antworten richtig', ar: 'الجوابان صحيحان' },
				},
				'one-correct': {
					label: {
						en: 'One correct, or unable to speak',
						de: 'Eine richtig oder Sprechen unmöglich',
						ar: 'جواب صحيح أو تعذّر الكلام',
					},
				},
				'neither-correct': {
					label: { en: 'Neither answer correct', de: 'Keine Antwort richtig', ar: 'لا جواب صحيح' },
				},
			},
		},
		consciousnessCommands: {
			label: { en: 'Commands', de: 'Aufforderungen', ar: 'تنفيذ الأوامر' },
			hint: {
				en: 'Open and close the eyes, then the unaffected hand. 0 both · 1 one · 2 neither',
				de: 'Augen, dann die nicht betroffene Hand öffnen und schließen. 0 beide · 1 eine · 2 keine',
				ar: 'فتح العينين وإغلاقهما، ثم قبض اليد السليمة وبسطها. 0 كلاهما · 1 أحدهما · 2 لا شيء',
			},
			options: {
				'both-correct': { label: { en: 'Performs both', de: 'Befolgt beide', ar: 'ينفّذ الأمرين' } },
				'one-correct': { label: { en: 'Performs one', de: 'Befolgt eine', ar: 'ينفّذ أحدهما' } },
				'neither-correct': {
					label: { en: 'Performs neither', de: 'Befolgt keine', ar: 'لا ينفّذ أيًّا منهما' },
				},
			},
		},
		bestGaze: {
			label: { en: 'Horizontal gaze', de: 'Horizontale Blickbewegung', ar: 'الحملقة الأفقية' },
			hint: {
				en: '0 normal · 1 partial palsy · 2 deviation or total palsy that the oculocephalic manoeuvre does not overcome',
				de: '0 normal · 1 partielle Parese · 2 Deviation oder komplette Parese, okulozephal nicht überwindbar',
				ar: '0 طبيعية · 1 شلل جزئي · 2 انحراف أو شلل تام لا يزول بالمناورة العينية الرأسية',
			},
			options: {
				normal,
				'partial-gaze-palsy': {
					label: { en: 'Partial gaze palsy', de: 'Partielle Blickparese', ar: 'شلل حملقة جزئي' },
				},
				'forced-deviation': {
					label: {
						en: 'Forced deviation or total palsy',
						de: 'Forcierte Deviation oder komplette Parese',
						ar: 'انحراف قسري أو شلل تام',
					},
				},
			},
		},
		visualFields: {
			label: { en: 'Visual fields', de: 'Gesichtsfeld', ar: 'الساحة البصرية' },
			hint: {
				en: '0 full · 1 partial hemianopia or visual extinction · 2 complete hemianopia · 3 bilateral, or blind',
				de: '0 intakt · 1 partielle Hemianopsie oder visuelle Auslöschung · 2 komplette Hemianopsie · 3 beidseitig oder blind',
				ar: '0 سليمة · 1 عمى شقي جزئي أو انطفاء بصري · 2 عمى شقي تام · 3 في الجانبين أو عمى كامل',
			},
			options: {
				'no-loss': { label: { en: 'No loss', de: 'Kein Ausfall', ar: 'لا نقص' } },
				'partial-hemianopia': {
					label: { en: 'Partial hemianopia', de: 'Partielle Hemianopsie', ar: 'عمى شقي جزئي' },
				},
				'complete-hemianopia': {
					label: { en: 'Complete hemianopia', de: 'Komplette Hemianopsie', ar: 'عمى شقي تام' },
				},
				'bilateral-hemianopia': {
					label: {
						en: 'Bilateral hemianopia or blindness',
						de: 'Bilaterale Hemianopsie oder Blindheit',
						ar: 'عمى شقي في الجانبين أو عمى كامل',
					},
				},
			},
		},
		facialPalsy: {
			label: { en: 'Facial palsy', de: 'Fazialisparese', ar: 'شلل الوجه' },
			hint: {
				en: '0 symmetrical · 1 flat nasolabial fold or uneven smile · 2 lower face paralysed · 3 upper and lower face',
				de: '0 symmetrisch · 1 Nasolabialfalte verstrichen oder Lächeln asymmetrisch · 2 untere Gesichtshälfte gelähmt · 3 obere und untere',
				ar: '0 متناظر · 1 انمحاء الطية الأنفية الشفوية أو ابتسامة غير متناظرة · 2 شلل أسفل الوجه · 3 أعلاه وأسفله',
			},
			options: {
				normal,
				minor: { label: { en: 'Minor palsy', de: 'Geringe Parese', ar: 'شلل طفيف' } },
				partial: { label: { en: 'Partial palsy', de: 'Partielle Parese', ar: 'شلل جزئي' } },
				complete: {
					label: {
						en: 'Complete on one or both sides',
						de: 'Komplett, ein- oder beidseitig',
						ar: 'شلل تام في جانب أو في الجانبين',
					},
				},
			},
		},
		leftArmMotor: { label: { en: 'Left arm', de: 'Linker Arm', ar: 'الذراع اليسرى' }, ...armText },
		rightArmMotor: { label: { en: 'Right arm', de: 'Rechter Arm', ar: 'الذراع اليمنى' }, ...armText },
		leftLegMotor: { label: { en: 'Left leg', de: 'Linkes Bein', ar: 'الساق اليسرى' }, ...legText },
		rightLegMotor: { label: { en: 'Right leg', de: 'Rechtes Bein', ar: 'الساق اليمنى' }, ...legText },
		limbAtaxia: {
			label: { en: 'Limb ataxia', de: 'Extremitätenataxie', ar: 'رنح الأطراف' },
			hint: {
				en: 'Finger–nose and heel–shin, beyond any weakness. 0 absent, paralysed or does not understand · 1 one limb · 2 two limbs',
				de: 'Finger-Nase- und Knie-Hacke-Versuch, über eine Parese hinaus. 0 keine, gelähmt oder versteht nicht · 1 eine Extremität · 2 zwei',
				ar: 'اختبارا الإصبع–الأنف والعقب–الساق، بما يتجاوز الضعف. 0 غائب أو مشلول أو لا يفهم · 1 طرف واحد · 2 طرفان',
			},
			options: {
				absent: { label: { en: 'Absent', de: 'Keine', ar: 'غائب' } },
				'one-limb': { label: { en: 'In one limb', de: 'In einer Extremität', ar: 'في طرف واحد' } },
				'two-limbs': { label: { en: 'In two limbs', de: 'In zwei Extremitäten', ar: 'في طرفين' } },
				untestable: untestableLimb,
			},
		},
		sensory: {
			label: { en: 'Sensation', de: 'Sensibilität', ar: 'الإحساس' },
			hint: {
				en: 'Pinprick. 0 normal · 1 dull, but felt · 2 touch not felt, bilateral loss or coma',
				de: 'Nadelreiz. 0 normal · 1 stumpf, aber gespürt · 2 Berührung nicht gespürt, beidseitiger Ausfall oder Koma',
				ar: 'وخز الدبوس. 0 طبيعي · 1 ضعيف لكنه محسوس · 2 لا يشعر باللمس، أو فقد في الجانبين، أو غيبوبة',
			},
			options: {
				normal,
				'mild-to-moderate-loss': {
					label: {
						en: 'Mild to moderate loss',
						de: 'Leichter bis mäßiger Ausfall',
						ar: 'نقص خفيف إلى متوسط',
					},
				},
				'severe-to-total-loss': {
					label: {
						en: 'Severe or total loss',
						de: 'Schwerer oder vollständiger Ausfall',
						ar: 'فقد شديد أو تام',
					},
				},
			},
		},
		bestLanguage: {
			label: { en: 'Language', de: 'Sprache', ar: 'اللغة' },
			hint: {
				en: 'Describing, naming and reading. 0 normal · 1 impaired, but conveys ideas · 2 only fragments · 3 no speech or comprehension, or coma',
				de: 'Beschreiben, Benennen, Lesen. 0 normal · 1 gestört, Inhalte erkennbar · 2 nur Bruchstücke · 3 weder Sprache noch Verständnis oder Koma',
				ar: 'الوصف والتسمية والقراءة. 0 طبيعية · 1 متأثرة لكنه يوصل أفكاره · 2 عبارات مبتورة · 3 لا كلام ولا فهم، أو غيبوبة',
			},
			options: {
				'no-aphasia': { label: { en: 'No aphasia', de: 'Keine Aphasie', ar: 'لا حبسة' } },
				'mild-to-moderate-aphasia': {
					label: {
						en: 'Mild to moderate aphasia',
						de: 'Leichte bis mäßige Aphasie',
						ar: 'حبسة خفيفة إلى متوسطة',
					},
				},
				'severe-aphasia': { label: { en: 'Severe aphasia', de: 'Schwere Aphasie', ar: 'حبسة شديدة' } },
				'mute-or-global-aphasia': {
					label: { en: 'Mute or global aphasia', de: 'Stumm oder globale Aphasie', ar: 'بكم أو حبسة شاملة' },
				},
			},
		},
		dysarthria: {
			label: { en: 'Dysarthria', de: 'Dysarthrie', ar: 'الرتة (عسر التلفظ)' },
			hint: {
				en: '0 clear · 1 slurred, but intelligible · 2 unintelligible or mute · UN intubated',
				de: '0 deutlich · 1 verwaschen, aber verständlich · 2 unverständlich oder stumm · UN intubiert',
				ar: '0 واضح · 1 متداخل لكنه مفهوم · 2 غير مفهوم أو أبكم · UN منبَّب',
			},
			options: {
				normal,
				'mild-to-moderate': {
					label: { en: 'Mild to moderate', de: 'Leicht bis mäßig', ar: 'خفيفة إلى متوسطة' },
				},
				severe: {
					label: { en: 'Severe or anarthric', de: 'Schwer oder Anarthrie', ar: 'شديدة أو فقد التلفظ' },
				},
				untestable: {
					label: {
						en: 'Untestable: tube or other physical barrier',
						de: 'Nicht prüfbar: Tubus oder anderes Hindernis',
						ar: 'غير قابل للفحص: أنبوب أو عائق مادي آخر',
					},
				},
			},
		},
		extinctionAndInattention: {
			label: { en: 'Extinction and inattention', de: 'Auslöschung und Neglect', ar: 'الانطفاء والإهمال' },
			hint: {
				en: 'Stimulate both sides at once. 0 none · 1 in one modality · 2 in several, or ignores own hand or one side of space',
				de: 'Beide Seiten zugleich reizen. 0 keine · 1 in einer Modalität · 2 in mehreren oder eigene Hand oder Raumhälfte unbeachtet',
				ar: 'نبّه الجانبين معًا. 0 لا يوجد · 1 في حاسة واحدة · 2 في عدة حواس، أو يتجاهل يده أو نصف المحيط',
			},
			options: {
				none: { label: { en: 'No neglect', de: 'Kein Neglect', ar: 'لا إهمال' } },
				'one-modality': { label: { en: 'In one modality', de: 'In einer Modalität', ar: 'في حاسة واحدة' } },
				profound: { label: { en: 'Profound neglect', de: 'Schwerer Neglect', ar: 'إهمال شديد' } },
			},
		},
	},
	bands: {
		none: {
			label: { en: 'No measurable deficit', de: 'Kein messbares Defizit', ar: 'لا عجز قابل للقياس' },
			physician: {
				en: 'No item scored, which does not exclude stroke. Gait ataxia, vertigo and hand weakness escape the scale, so your local stroke pathway still applies.',
				de: 'Kein Item war auffällig, was einen Schlaganfall nicht ausschließt. Gangataxie, Schwindel und Handparese entgehen der Skala; Ihr lokaler Schlaganfall-Standard gilt weiterhin.',
				ar: 'لم يسجّل أي بند نقاطًا، وهذا لا ينفي السكتة. لا يرصد المقياس رنح المشية والدوار وضعف اليد، فيبقى البروتوكول المحلي للسكتة ساريًا.',
			},
			patient: {
				en: 'This examination found no signs of a stroke, but it can miss some. For sudden weakness or trouble with speech, sight or balance, even if it has passed, get medical help now.',
				de: 'Diese Untersuchung fand keine Schlaganfallzeichen, kann aber manche übersehen. Bei plötzlicher Schwäche oder Sprach-, Seh- oder Gleichgewichtsstörung, auch vorübergehend, holen Sie sofort ärztliche Hilfe.',
				ar: 'لم يُظهر هذا الفحص علامات سكتة، لكنه قد يغفل بعضها. عند ضعف مفاجئ أو اضطراب في الكلام أو النظر أو التوازن، ولو زال، اطلب المساعدة الطبية الآن.',
			},
		},
		minor: {
			label: { en: 'Minor deficit', de: 'Leichtes Defizit', ar: 'عجز خفيف' },
			physician: {
				en: 'Totals of 1 to 4 are conventionally called minor stroke. Isolated aphasia or hemianopia can still be disabling; judge this by your local stroke pathway.',
				de: '1 bis 4 Punkte gelten üblicherweise als leichter Schlaganfall. Eine isolierte Aphasie oder Hemianopsie kann dennoch behindernd sein; beurteilen Sie das nach Ihrem lokalen Schlaganfall-Standard.',
				ar: 'يُسمّى المجموع من 1 إلى 4 سكتة خفيفة اصطلاحًا. قد تكون الحبسة أو العمى الشقي وحدهما مُعيقين، فقدّر ذلك وفق البروتوكول المحلي للسكتة.',
			},
			patient: {
				en: 'There are a few signs that can come from a stroke. If they are new, even mild ones are an emergency: get medical help now.',
				de: 'Es gibt einzelne Zeichen, die von einem Schlaganfall stammen können. Sind sie neu, ist auch das ein Notfall: Holen Sie sofort ärztliche Hilfe.',
				ar: 'توجد علامات قليلة قد تنجم عن سكتة دماغية. إن كانت جديدة فهي حالة طارئة ولو كانت خفيفة: اطلب المساعدة الطبية الآن.',
			},
		},
		moderate: {
			label: { en: 'Moderate deficit', de: 'Mittelschweres Defizit', ar: 'عجز متوسط' },
			physician: {
				en: 'Totals of 5 to 15 are conventionally called moderate stroke. Record the time last seen well with the total, since local acute stroke pathways depend on both.',
				de: '5 bis 15 Punkte gelten üblicherweise als mittelschwerer Schlaganfall. Dokumentieren Sie dazu den letzten symptomfreien Zeitpunkt, da lokale Akutstandards auf beidem beruhen.',
				ar: 'يُسمّى المجموع من 5 إلى 15 سكتة متوسطة اصطلاحًا. سجّل معه آخر وقت شوهد فيه المريض سليمًا، فالبروتوكولات المحلية للسكتة الحادة تعتمد على كليهما.',
			},
			patient: {
				en: 'Abilities such as movement, speech or sight are clearly affected. If this is new, note when it began and get medical help now.',
				de: 'Fähigkeiten wie Bewegen, Sprechen oder Sehen sind deutlich betroffen. Ist das neu, merken Sie sich den Beginn und holen Sie sofort ärztliche Hilfe.',
				ar: 'تأثرت بوضوح قدرات مثل الحركة أو الكلام أو النظر. إن كان ذلك جديدًا فاحفظ وقت بدايته واطلب المساعدة الطبية الآن.',
			},
		},
		'moderate-to-severe': {
			label: { en: 'Moderate to severe deficit', de: 'Mittelschwer bis schwer', ar: 'عجز متوسط إلى شديد' },
			physician: {
				en: 'Totals of 16 to 20 reflect deficits in several domains. In ischaemic stroke they often accompany a large vessel occlusion; your local hyperacute pathway applies.',
				de: '16 bis 20 Punkte zeigen Ausfälle in mehreren Bereichen. Beim ischämischen Schlaganfall liegt dann oft der Verschluss eines großen Gefäßes vor; es gilt Ihr lokaler Standard für die Akutphase.',
				ar: 'يعكس المجموع من 16 إلى 20 عجزًا في عدة مجالات. كثيرًا ما يرافقه انسداد وعاء كبير في السكتة الإقفارية، فاتبع البروتوكول المحلي للطور فوق الحاد.',
			},
			patient: {
				en: 'Several brain functions are seriously affected, as in a large stroke. Get medical help now.',
				de: 'Mehrere Hirnfunktionen sind ernsthaft betroffen, wie bei einem großen Schlaganfall. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تأثرت عدة وظائف للدماغ تأثرًا خطيرًا كما في السكتة الكبيرة. اطلب المساعدة الطبية الآن.',
			},
		},
		severe: {
			label: { en: 'Severe deficit', de: 'Schweres Defizit', ar: 'عجز شديد' },
			physician: {
				en: 'Totals of 21 or more carry the highest risk of death or dependence after stroke. They do not settle an individual prognosis; follow your local pathway for severe stroke.',
				de: 'Ab 21 Punkten ist das Risiko für Tod oder Pflegebedürftigkeit nach Schlaganfall am höchsten. Die Prognose im Einzelfall steht damit nicht fest; folgen Sie Ihrem lokalen Standard für den schweren Schlaganfall.',
				ar: 'يحمل المجموع 21 فأكثر أعلى خطر للوفاة أو الاعتماد على الغير بعد السكتة. وهو لا يحسم مآل الفرد، فاتبع البروتوكول المحلي للسكتة الشديدة.',
			},
			patient: {
				en: 'Many brain functions are severely affected, which can be life-threatening. Get medical help now.',
				de: 'Viele Hirnfunktionen sind schwer betroffen, was lebensbedrohlich sein kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تأثر كثير من وظائف الدماغ بشدة، وقد يهدد ذلك الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	alerts: {
		untestableItem: {
			physician: {
				en: 'Untestable items add 0, so the total may understate the deficit. Record the reason for each UN.',
				de: 'Nicht prüfbare Items zählen 0; die Summe kann das Defizit daher unterschätzen. Dokumentieren Sie den Grund für jedes UN.',
				ar: 'تُحتسب البنود غير القابلة للفحص 0، فقد يقلّل المجموع من تقدير العجز. سجّل سبب كل UN.',
			},
			patient: {
				en: 'Part of the examination was not possible, so the effects may be greater than the total shows.',
				de: 'Ein Teil der Untersuchung war nicht möglich. Die Ausfälle können daher größer sein, als die Summe zeigt.',
				ar: 'تعذّر جزء من الفحص، فقد يكون التأثر أكبر مما يُظهره المجموع.',
			},
		},
	},
}
