export const text = {
	name: { en: 'Ankle-brachial index', de: 'Knöchel-Arm-Index', ar: 'مؤشر الكاحل والعضد' },
	aliases: {
		en: ['ABI', 'ABPI', 'ankle-brachial pressure index'],
		de: ['ABI', 'KAI', 'Doppler-Index', 'Verschlussdruckindex'],
		ar: ['المؤشر الكاحلي العضدي', 'إيه بي آي'],
	},
	keywords: {
		en: [
			'peripheral artery disease',
			'PAD',
			'claudication',
			'leg circulation',
			'Doppler',
			'leg pain on walking',
			'diabetic foot',
			'PVD',
			'peripheral vascular disease',
		],
		de: [
			'pAVK',
			'periphere arterielle Verschlusskrankheit',
			'Schaufensterkrankheit',
			'Durchblutungsstörung Beine',
			'Verschlussdruck',
			'Claudicatio',
			'diabetischer Fuß',
		],
		ar: [
			'مرض الشرايين المحيطية',
			'الشرايين الطرفية',
			'العرج المتقطع',
			'تروية الساق',
			'دوبلر',
			'ضعف الدورة الدموية',
			'القدم السكرية',
		],
	},
	purpose: {
		en: 'Arterial supply of a leg, from ankle and arm pressures',
		de: 'Arterielle Beindurchblutung aus Knöchel- und Armdruck',
		ar: 'التروية الشريانية للساق من ضغطي الكاحل والعضد',
	},
	variant: {
		en: 'AHA 2012, one leg at rest',
		de: 'AHA 2012, ein Bein in Ruhe',
		ar: 'بيان AHA 2012، لساق واحدة في الراحة',
	},
	population: {
		en: 'Adults with symptoms of, or risk factors for, peripheral artery disease.',
		de: 'Erwachsene mit Symptomen oder Risikofaktoren einer pAVK.',
		ar: 'البالغون ذوو أعراض مرض الشرايين المحيطية أو عوامل خطره.',
	},
	pitfalls: [
		{
			en: 'Calcified arteries, common in diabetes and kidney failure, can give a falsely normal or high index.',
			de: 'Eine Mediasklerose, häufig bei Diabetes und Niereninsuffizienz, kann falsch normale oder hohe Werte ergeben.',
			ar: 'قد يعطي تكلس الشرايين، الشائع في السكري والفشل الكلوي، مؤشرًا طبيعيًا أو مرتفعًا زيفًا.',
		},
		{
			en: 'Both legs are divided by the same, higher arm pressure, not by the arm of their own side.',
			de: 'Für beide Beine gilt derselbe, höhere Armdruck, nicht der Arm der jeweiligen Seite.',
			ar: 'يُقسم ضغط كل ساق على الضغط الأعلى بين الذراعين، لا على ذراع الجهة نفسها.',
		},
	],
	formNote: {
		en: 'Measure by Doppler after a rest lying down, and calculate each leg separately.',
		de: 'Messen Sie per Doppler nach einer Ruhephase im Liegen und berechnen Sie jedes Bein einzeln.',
		ar: 'قِس بالدوبلر بعد راحة في وضع الاستلقاء، واحسب كل ساق على حدة.',
	},
	inputs: {
		ankleSystolicPressure: {
			label: {
				en: 'Ankle systolic pressure',
				de: 'Systolischer Knöcheldruck',
				ar: 'الضغط الانقباضي في الكاحل',
			},
			hint: {
				en: 'The higher of the dorsalis pedis and posterior tibial pressures of this leg',
				de: 'Der höhere Wert von A. dorsalis pedis und A. tibialis posterior dieses Beins',
				ar: 'الأعلى بين شريان ظهر القدم والشريان الظنبوبي الخلفي في هذه الساق',
			},
		},
		brachialSystolicPressure: {
			label: { en: 'Arm systolic pressure', de: 'Systolischer Armdruck', ar: 'الضغط الانقباضي في العضد' },
			hint: {
				en: 'The higher of the two arms',
				de: 'Der höhere Wert beider Arme',
				ar: 'الأعلى بين الذراعين',
			},
		},
	},
	terms: {
		pressureRatio: {
			en: 'Ankle pressure ÷ arm pressure',
			de: 'Knöcheldruck ÷ Armdruck',
			ar: 'ضغط الكاحل مقسومًا على ضغط العضد',
		},
	},
	alerts: {
		severeIschemia: {
			physician: {
				en: 'An index below 0.40 or an ankle pressure below 50 mmHg lies in the most severe ischaemia grade of WIfI. The limb may be threatened, even where neuropathy masks the pain.',
				de: 'Ein Index unter 0.40 oder ein Knöcheldruck unter 50 mmHg entspricht dem schwersten Ischämiegrad nach WIfI. Die Extremität kann bedroht sein, auch wenn eine Neuropathie den Schmerz verdeckt.',
				ar: 'المؤشر الأقل من 0.40 أو ضغط الكاحل الأقل من 50 mmHg يقع في أشد درجات الإقفار وفق WIfI. قد يكون الطرف مهددًا حتى لو أخفى اعتلال الأعصاب الألم.',
			},
			patient: {
				en: 'Very little blood may be reaching this foot, even if it does not hurt. Unless a doctor already knows of this reading, get medical help now.',
				de: 'In diesem Fuß kommt möglicherweise sehr wenig Blut an, auch wenn er nicht schmerzt. Wurde dieser Messwert noch nicht ärztlich beurteilt, holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يكون الدم الواصل إلى هذه القدم قليلًا جدًا حتى لو لم تؤلمك. ما لم يكن طبيب قد اطّلع على هذا القياس، اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low', de: 'Erniedrigt', ar: 'منخفض' },
			physician: {
				en: 'The AHA statement takes 0.90 or less as the threshold for peripheral artery disease and as a marker of cardiovascular risk. Symptoms and tissue loss set the urgency in your local vascular pathway.',
				de: 'Höchstens 0.90 gilt laut AHA als Schwelle für eine pAVK und als Marker des kardiovaskulären Risikos. Die Dringlichkeit im lokalen Gefäß-Standard richtet sich nach Beschwerden und Gewebeverlust.',
				ar: 'يعدّ بيان AHA القيمة 0.90 فأقل عتبة لمرض الشرايين المحيطية ودليلًا على الخطر القلبي الوعائي. تحدد الأعراض وفقد النسج درجة الاستعجال في البروتوكول الوعائي المحلي.',
			},
			patient: {
				en: 'The pressure at your ankle is low, which can mean narrowed leg arteries and needs a doctor’s review. If the foot is cold, pale, wounded or painful at rest, get medical help now.',
				de: 'Der Druck am Knöchel ist niedrig; das kann auf verengte Beinarterien hinweisen und sollte ärztlich geklärt werden. Ist der Fuß kalt, blass, wund oder schmerzt er in Ruhe, holen Sie sofort ärztliche Hilfe.',
				ar: 'الضغط في كاحلك منخفض، وقد يعني ذلك تضيق شرايين الساق ويستدعي مراجعة الطبيب. إذا كانت القدم باردة أو شاحبة أو متقرحة أو مؤلمة في الراحة فاطلب المساعدة الطبية الآن.',
			},
		},
		borderline: {
			label: { en: 'Borderline', de: 'Grenzwertig', ar: 'حدّي' },
			physician: {
				en: 'An index of 0.91 to 0.99 is borderline for cardiovascular risk. A resting value can miss disease that shows only on exertion; your local vascular pathway covers this case.',
				de: 'Ein Index von 0.91 bis 0.99 ist hinsichtlich des kardiovaskulären Risikos grenzwertig. Der Ruhewert kann eine nur unter Belastung erkennbare pAVK übersehen; hierfür gilt Ihr lokaler Gefäß-Standard.',
				ar: 'المؤشر من 0.91 إلى 0.99 حدّي من حيث الخطر القلبي الوعائي. قد يفوت قياسَ الراحة مرضٌ لا يظهر إلا بالجهد، والمرجع في ذلك البروتوكول الوعائي المحلي.',
			},
			patient: {
				en: 'The pressure at your ankle is slightly lower than expected. Tell your doctor, especially if your calves hurt when you walk.',
				de: 'Der Druck am Knöchel ist etwas niedriger als erwartet. Sprechen Sie das in der Praxis an, vor allem wenn die Waden beim Gehen schmerzen.',
				ar: 'الضغط في كاحلك أقل قليلًا من المتوقع. أخبر طبيبك، خاصة إذا كانت ربلتاك تؤلمانك عند المشي.',
			},
		},
		normal: {
			label: { en: 'Normal', de: 'Normal', ar: 'طبيعي' },
			physician: {
				en: 'The range 1.00 to 1.40 is normal at rest. With typical claudication or stiff arteries, disease remains possible.',
				de: 'Der Bereich von 1.00 bis 1.40 ist in Ruhe normal. Bei typischer Claudicatio oder steifen Arterien bleibt eine pAVK möglich.',
				ar: 'المجال من 1.00 إلى 1.40 طبيعي في الراحة. يبقى المرض ممكنًا مع العرج النموذجي أو تيبس الشرايين.',
			},
			patient: {
				en: 'The pressures at your ankle and arm match as expected. Leg pain on walking or a slow-healing wound is still worth having examined.',
				de: 'Die Drücke an Knöchel und Arm passen wie erwartet zueinander. Beinschmerzen beim Gehen oder eine schlecht heilende Wunde sollten Sie dennoch untersuchen lassen.',
				ar: 'ضغطا الكاحل والذراع لديك متناسبان كما هو متوقع. يظل ألم الساق عند المشي أو الجرح البطيء الالتئام جديرًا بالفحص.',
			},
		},
		noncompressible: {
			label: { en: 'Non-compressible', de: 'Nicht komprimierbar', ar: 'شرايين غير قابلة للانضغاط' },
			physician: {
				en: 'Above 1.40 the arteries are too stiff for the index to reflect perfusion, and cardiovascular risk is raised. Your local vascular pathway names the alternative measurements.',
				de: 'Über 1.40 sind die Arterien zu steif, als dass der Index die Durchblutung abbildet, und das kardiovaskuläre Risiko ist erhöht. Andere Messverfahren nennt Ihr lokaler Gefäß-Standard.',
				ar: 'فوق 1.40 تكون الشرايين أصلب من أن يعكس المؤشر التروية، ويرتفع الخطر القلبي الوعائي. يحدد البروتوكول الوعائي المحلي القياسات البديلة.',
			},
			patient: {
				en: 'Such a high value usually means stiff arteries, so this test cannot tell how well blood reaches the foot. Ask your doctor how else the circulation can be judged.',
				de: 'Ein so hoher Wert spricht meist für steife Arterien; der Test zeigt dann nicht, wie gut der Fuß durchblutet ist. Fragen Sie in der Praxis, wie sich die Durchblutung anders beurteilen lässt.',
				ar: 'تعني هذه القيمة المرتفعة غالبًا تيبس الشرايين، فلا يبيّن الفحص مدى وصول الدم إلى القدم. اسأل طبيبك عن طريقة أخرى لتقييم الدورة الدموية.',
			},
		},
	},
}
