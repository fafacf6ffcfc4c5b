const eyeOpeningHint = {
	en: 'Opening the eyes counts as movement',
	de: 'Augenöffnen zählt als Bewegung',
	ar: 'يُعدّ فتح العينين حركة',
}

export const text = {
	name: {
		en: 'Richmond Agitation-Sedation Scale',
		de: 'Richmond-Agitations-Sedierungs-Skala',
		ar: 'مقياس ريتشموند للهياج والتهدئة',
	},
	shortName: { en: 'RASS', de: 'RASS', ar: 'مقياس RASS' },
	aliases: {
		en: ['RASS', 'Richmond scale'],
		de: ['RASS', 'Richmond-Skala'],
		ar: ['RASS', 'راس', 'ريتشموند'],
	},
	keywords: {
		en: [
			'sedation',
			'agitation',
			'depth of sedation',
			'ventilated',
			'arousal',
			'delirium',
			'ICU',
			'drowsy',
			'restlessness',
		],
		de: [
			'Sedierung',
			'Sedierungstiefe',
			'Agitation',
			'Unruhe',
			'Analgosedierung',
			'Beatmung',
			'Delir',
			'künstliches Koma',
			'sediert',
			'agitiert',
		],
		ar: ['التهدئة', 'التركين', 'هياج', 'عمق التهدئة', 'تهوية آلية', 'هذيان', 'نعاس', 'مهدئات'],
	},
	purpose: {
		en: 'Level of agitation or sedation',
		de: 'Grad der Agitation oder Sedierung',
		ar: 'درجة الهياج أو التهدئة',
	},
	variant: {
		en: 'Sessler 2002, ten levels',
		de: 'Sessler 2002, zehn Stufen',
		ar: 'نسخة Sessler 2002 بعشر درجات',
	},
	population: {
		en: 'Adults in intensive care, whether ventilated or not.',
		de: 'Erwachsene auf der Intensivstation, mit oder ohne Beatmung.',
		ar: 'البالغون في العناية المركزة، مع تهوية آلية أو دونها.',
	},
	pitfalls: [
		{
			en: 'It cannot be rated under neuromuscular blockade, and severe hearing or visual loss distorts it.',
			de: 'Unter Muskelrelaxierung ist die Skala nicht erhebbar; schwere Hör- oder Sehstörungen verfälschen sie.',
			ar: 'لا يمكن تقييمه تحت الإرخاء العضلي، ويشوّهه ضعف السمع أو البصر الشديد.',
		},
		{
			en: 'It measures arousal, not pain or delirium.',
			de: 'Sie misst Wachheit, nicht Schmerz oder Delir.',
			ar: 'يقيس اليقظة، لا الألم ولا الهذيان.',
		},
	],
	inputs: {
		behavior: {
			label: { en: 'Behaviour and response', de: 'Verhalten und Reaktion', ar: 'السلوك والاستجابة' },
			hint: {
				en: 'Observe first. If not alert, call the name and ask for eye contact. Without a response, shake the shoulder, then rub the sternum.',
				de: 'Zuerst beobachten. Falls nicht wach, mit Namen ansprechen und zum Blickkontakt auffordern. Ohne Reaktion an der Schulter rütteln, dann über das Sternum reiben.',
				ar: 'راقب أولًا. إن لم يكن يقظًا فناده باسمه واطلب أن ينظر إليك. إن لم يستجب فهزّ كتفه ثم افرك عظم القص.',
			},
			options: {
				'plus-4': {
					label: {
						en: 'Violent, endangering staff',
						de: 'Gewalttätig, gefährdet das Personal',
						ar: 'عنيف ويعرّض الطاقم للخطر',
					},
				},
				'plus-3': {
					label: {
						en: 'Aggressive, or pulling at tubes or lines',
						de: 'Aggressiv oder zieht an Schläuchen und Kathetern',
						ar: 'عدواني أو يشد الأنابيب والقثاطر',
					},
				},
				'plus-2': {
					label: {
						en: 'Often moving aimlessly, or fighting the ventilator',
						de: 'Häufig ungezielte Bewegungen oder atmet gegen das Gerät',
						ar: 'حركات متكررة بلا هدف أو يقاوم جهاز التنفس',
					},
				},
				'plus-1': {
					label: {
						en: 'Uneasy, without forceful or aggressive movement',
						de: 'Ängstlich, ohne heftige oder aggressive Bewegungen',
						ar: 'قلق دون حركات عنيفة أو عدوانية',
					},
				},
				zero: {
					label: {
						en: 'Awake, attentive and settled',
						de: 'Wach, aufmerksam und entspannt',
						ar: 'مستيقظ ومنتبه وساكن',
					},
				},
				'minus-1': {
					label: {
						en: 'Wakes to voice, eye contact for over 10 seconds',
						de: 'Erwacht auf Ansprache, Blickkontakt über 10 Sekunden',
						ar: 'يستيقظ للصوت مع تواصل بصري أكثر من 10 ثوانٍ',
					},
				},
				'minus-2': {
					label: {
						en: 'Wakes to voice, eye contact for under 10 seconds',
						de: 'Erwacht auf Ansprache, Blickkontakt unter 10 Sekunden',
						ar: 'يستيقظ للصوت مع تواصل بصري أقل من 10 ثوانٍ',
					},
				},
				'minus-3': {
					label: {
						en: 'Moves to voice, without eye contact',
						de: 'Bewegung auf Ansprache, ohne Blickkontakt',
						ar: 'يتحرك للصوت دون تواصل بصري',
					},
					hint: eyeOpeningHint,
				},
				'minus-4': {
					label: {
						en: 'Moves only to a physical stimulus',
						de: 'Bewegung nur auf körperlichen Reiz',
						ar: 'يتحرك للتنبيه الجسدي فقط',
					},
					hint: eyeOpeningHint,
				},
				'minus-5': {
					label: {
						en: 'Reacts neither to voice nor to a physical stimulus',
						de: 'Reagiert weder auf Ansprache noch auf körperlichen Reiz',
						ar: 'لا يستجيب للصوت ولا للتنبيه الجسدي',
					},
				},
			},
		},
	},
	bands: {
		'plus-4': {
			label: { en: 'Combative', de: 'Wehrhaft, streitlustig', ar: 'عدواني عنيف' },
			physician: {
				en: 'This is the highest level of agitation, with immediate danger to staff and patient. Follow your local procedure for violent behaviour.',
				de: 'Dies ist die höchste Agitationsstufe mit unmittelbarer Gefahr für Personal und Betroffene. Folgen Sie Ihrem lokalen Vorgehen bei gewalttätigem Verhalten.',
				ar: 'هذه أعلى درجات الهياج، وفيها خطر مباشر على الطاقم والمريض. اتبع الإجراء المحلي للسلوك العنيف.',
			},
			patient: {
				en: 'The person is lashing out and could hurt themselves or others. Get medical help now.',
				de: 'Die Person schlägt um sich und könnte sich oder andere verletzen. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يتصرف الشخص بعنف وقد يؤذي نفسه أو غيره. اطلب المساعدة الطبية الآن.',
			},
		},
		'plus-3': {
			label: { en: 'Very agitated', de: 'Sehr agitiert', ar: 'هياج شديد' },
			physician: {
				en: 'Agitation at this level threatens the airway device and lines. Your local protocol for severe agitation applies.',
				de: 'Agitation dieser Stufe gefährdet Tubus und Zugänge. Es gilt Ihr lokaler Standard für schwere Agitation.',
				ar: 'يهدد الهياج في هذه الدرجة أنبوب التنفس والقثاطر. ينطبق البروتوكول المحلي للهياج الشديد.',
			},
			patient: {
				en: 'The person is very distressed and could pull out tubes that they need. Get medical help now.',
				de: 'Die Person ist sehr aufgewühlt und könnte wichtige Schläuche herausziehen. Holen Sie sofort ärztliche Hilfe.',
				ar: 'الشخص مضطرب جدًا وقد ينزع أنابيب يحتاج إليها. اطلب المساعدة الطبية الآن.',
			},
		},
		'plus-2': {
			label: { en: 'Agitated', de: 'Agitiert', ar: 'هياج' },
			physician: {
				en: 'There is motor agitation or ventilator dyssynchrony without aggression. Pain, hypoxia, delirium and withdrawal are common causes that local protocols address.',
				de: 'Es besteht motorische Unruhe oder Asynchronie mit dem Respirator ohne Aggression. Schmerz, Hypoxie, Delir und Entzug sind häufige Ursachen, auf die lokale Standards eingehen.',
				ar: 'يوجد هياج حركي أو عدم تزامن مع جهاز التنفس دون عدوانية. الألم ونقص الأكسجة والهذيان وأعراض الانسحاب أسباب شائعة تتناولها البروتوكولات المحلية.',
			},
			patient: {
				en: 'The person is moving a lot or struggling with the breathing machine. This can be a sign of pain or breathlessness, so call the nurse.',
				de: 'Die Person bewegt sich viel oder kämpft gegen das Beatmungsgerät. Das kann auf Schmerzen oder Luftnot hinweisen; rufen Sie daher die Pflegekraft.',
				ar: 'يتحرك الشخص كثيرًا أو يقاوم جهاز التنفس. قد يدل ذلك على ألم أو ضيق نفس، فنادِ الممرض.',
			},
		},
		'plus-1': {
			label: { en: 'Restless', de: 'Unruhig', ar: 'تململ' },
			physician: {
				en: 'This is the mildest level of agitation. It can be an early sign of pain or delirium, which your local screening tools assess separately.',
				de: 'Dies ist die leichteste Agitationsstufe. Sie kann früh auf Schmerz oder Delir hinweisen, die Ihre lokalen Screenings gesondert erfassen.',
				ar: 'هذه أخف درجات الهياج. قد تكون علامة مبكرة على الألم أو الهذيان، وتقيّمهما أدوات التحري المحلية على حدة.',
			},
			patient: {
				en: 'The person seems anxious or fidgety. A calm, familiar voice may help, and the nurse should know.',
				de: 'Die Person wirkt ängstlich oder unruhig. Eine ruhige, vertraute Stimme kann helfen, und die Pflegekraft sollte Bescheid wissen.',
				ar: 'يبدو الشخص قلقًا أو متململًا. قد يفيده صوت هادئ مألوف، وينبغي إعلام الممرض.',
			},
		},
		zero: {
			label: { en: 'Alert and calm', de: 'Wach und ruhig', ar: 'يقظ وهادئ' },
			physician: {
				en: 'There is neither agitation nor sedation. Delirium can be present despite normal arousal.',
				de: 'Es besteht weder Agitation noch Sedierung. Ein Delir ist trotz normaler Wachheit möglich.',
				ar: 'لا هياج ولا تهدئة. قد يوجد الهذيان رغم اليقظة الطبيعية.',
			},
			patient: {
				en: 'The person is awake and at ease, and notices what is going on around them.',
				de: 'Die Person ist wach und gelassen und nimmt ihre Umgebung wahr.',
				ar: 'الشخص مستيقظ ومرتاح ويدرك ما يجري حوله.',
			},
		},
		'minus-1': {
			label: { en: 'Drowsy', de: 'Schläfrig', ar: 'نعاس' },
			physician: {
				en: 'Voice produces sustained awakening. Many protocols count this as light sedation; compare it with the locally prescribed target.',
				de: 'Ansprache führt zu anhaltendem Erwachen. Viele Standards werten das als leichte Sedierung; vergleichen Sie mit dem lokal angeordneten Ziel.',
				ar: 'يؤدي الصوت إلى استيقاظ مستمر. تعدّه بروتوكولات كثيرة تهدئة خفيفة، فقارنه بالهدف الموصوف محليًا.',
			},
			patient: {
				en: 'The person is sleepy, but wakes and keeps looking at you when you speak.',
				de: 'Die Person ist schläfrig, wird aber wach und sieht Sie weiter an, wenn Sie sprechen.',
				ar: 'الشخص نعسان، لكنه يستيقظ ويواصل النظر إليك حين تكلمه.',
			},
		},
		'minus-2': {
			label: { en: 'Light sedation', de: 'Leichte Sedierung', ar: 'تهدئة خفيفة' },
			physician: {
				en: 'Eye contact is made but not sustained. This is commonly the lower end of a light sedation target in local protocols.',
				de: 'Blickkontakt entsteht, hält aber nicht an. In lokalen Standards ist dies häufig die Untergrenze eines leichten Sedierungsziels.',
				ar: 'يحدث التواصل البصري لكنه لا يدوم. هذا غالبًا الحد الأدنى لهدف التهدئة الخفيفة في البروتوكولات المحلية.',
			},
			patient: {
				en: 'The person wakes briefly to your voice and drifts off again. Calming medicines often do this; without them, tell a nurse or doctor at once.',
				de: 'Die Person wird auf Ihre Stimme kurz wach und schläft wieder ein. Beruhigungsmittel bewirken das oft; wurden keine gegeben, sagen Sie umgehend dem Personal Bescheid.',
				ar: 'يستيقظ الشخص لحظات على صوتك ثم يغفو. كثيرًا ما تسبب المهدئات ذلك، فإن لم يُعطَها فأخبر الممرض أو الطبيب فورًا.',
			},
		},
		'minus-3': {
			label: { en: 'Moderate sedation', de: 'Mäßige Sedierung', ar: 'تهدئة متوسطة' },
			physician: {
				en: 'This is the deepest level with any response to voice. Whether it is intended depends on the target under your local sedation protocol.',
				de: 'Dies ist die tiefste Stufe mit einer Reaktion auf Ansprache. Ob sie gewollt ist, ergibt sich aus dem Ziel nach Ihrem lokalen Sedierungsstandard.',
				ar: 'هذه أعمق درجة تبقى فيها استجابة للصوت. يتوقف كونها مقصودة على الهدف المحدد في بروتوكول التهدئة المحلي.',
			},
			patient: {
				en: 'The person stirs at your voice but does not look at you. If the care team did not plan this, get medical help now.',
				de: 'Die Person regt sich auf Ihre Stimme, sieht Sie aber nicht an. Ist das vom Behandlungsteam nicht so geplant, holen Sie sofort ärztliche Hilfe.',
				ar: 'يتحرك الشخص عند سماع صوتك لكنه لا ينظر إليك. إن لم يكن الفريق الطبي قد خطط لذلك، اطلب المساعدة الطبية الآن.',
			},
		},
		'minus-4': {
			label: { en: 'Deep sedation', de: 'Tiefe Sedierung', ar: 'تهدئة عميقة' },
			physician: {
				en: 'Only a physical stimulus produces movement, so delirium cannot be assessed. Local protocols usually reserve this depth for specific indications.',
				de: 'Nur ein körperlicher Reiz löst Bewegung aus; ein Delir ist daher nicht beurteilbar. Lokale Standards behalten diese Tiefe meist besonderen Indikationen vor.',
				ar: 'لا تحدث الحركة إلا بالتنبيه الجسدي، فلا يمكن تقييم الهذيان. تقصر البروتوكولات المحلية هذا العمق عادةً على استطبابات محددة.',
			},
			patient: {
				en: 'The person reacts to firm touch but not to speech. Unless the care team is keeping them asleep, get medical help now.',
				de: 'Die Person reagiert auf kräftige Berührung, nicht aber auf Ansprache. Wird sie nicht vom Behandlungsteam im Schlaf gehalten, holen Sie sofort ärztliche Hilfe.',
				ar: 'يستجيب الشخص للمس القوي لا للكلام. ما لم يكن الفريق الطبي يبقيه نائمًا، اطلب المساعدة الطبية الآن.',
			},
		},
		'minus-5': {
			label: { en: 'Unarousable', de: 'Nicht erweckbar', ar: 'لا يمكن إيقاظه' },
			physician: {
				en: 'No stimulus produces a response. The scale does not separate drug effect from coma of another cause; if unexpected, follow your local coma pathway.',
				de: 'Kein Reiz löst eine Reaktion aus. Die Skala trennt Medikamentenwirkung nicht von einem Koma anderer Ursache; folgen Sie bei unerwartetem Befund Ihrem lokalen Koma-Standard.',
				ar: 'لا يثير أي تنبيه استجابة. لا يميّز المقياس أثر الدواء من غيبوبة بسبب آخر، فإن لم يكن ذلك متوقعًا فاتبع بروتوكول الغيبوبة المحلي.',
			},
			patient: {
				en: 'The person cannot be woken. Unless this is a planned deep sleep in intensive care, get medical help now.',
				de: 'Die Person lässt sich nicht wecken. Ist das kein geplanter Tiefschlaf auf der Intensivstation, holen Sie sofort ärztliche Hilfe.',
				ar: 'لا يمكن إيقاظ الشخص. ما لم يكن ذلك تنويمًا عميقًا مقصودًا في العناية المركزة، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
