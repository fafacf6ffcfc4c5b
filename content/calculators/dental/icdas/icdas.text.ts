export const text = {
	name: { en: 'ICDAS caries code', de: 'ICDAS-Kariescode', ar: 'رمز النخر ICDAS' },
	aliases: {
		en: ['ICDAS', 'ICDAS II', 'International Caries Detection and Assessment System'],
		de: ['ICDAS', 'ICDAS II'],
		ar: ['إكداس', 'النظام الدولي لكشف النخر وتقييمه'],
	},
	keywords: {
		en: [
			'dental caries',
			'tooth decay',
			'cavity',
			'white spot lesion',
			'enamel lesion',
			'dentin caries',
			'hole in tooth',
		],
		de: [
			'Karies',
			'Kariesdiagnostik',
			'Initialkaries',
			'Schmelzkaries',
			'Dentinkaries',
			'Loch im Zahn',
			'Kreidefleck',
			'Zahnfäule',
		],
		ar: [
			'تسوس الأسنان',
			'نخر الأسنان',
			'نخر الميناء',
			'نخر العاج',
			'بقعة بيضاء',
			'حفرة في السن',
			'درجات التسوس',
			'سوسة الأسنان',
		],
	},
	purpose: {
		en: 'Visual stage of caries on one tooth surface',
		de: 'Visuelles Kariesstadium einer Zahnfläche',
		ar: 'المرحلة المرئية للنخر على سطح سني واحد',
	},
	variant: {
		en: 'ICDAS II, coronal caries codes 0–6',
		de: 'ICDAS II, Codes 0–6 für Kronenkaries',
		ar: 'نظام ICDAS II، رموز النخر التاجي 0–6',
	},
	population: {
		en: 'Crown surfaces of primary and permanent teeth.',
		de: 'Kronenflächen von Milchzähnen und bleibenden Zähnen.',
		ar: 'سطوح تيجان الأسنان اللبنية والدائمة.',
	},
	pitfalls: [
		{
			en: 'The code does not say whether a lesion is active or arrested.',
			de: 'Der Code sagt nicht, ob eine Läsion aktiv oder arretiert ist.',
			ar: 'لا يبيّن الرمز هل الآفة نشطة أم متوقفة.',
		},
		{
			en: 'In the two-digit form this is the second digit; the first records a restoration or sealant.',
			de: 'In der zweistelligen Form ist dies die zweite Ziffer; die erste steht für Restauration oder Versiegelung.',
			ar: 'في الصيغة ذات الخانتين هذه هي الخانة الثانية، أما الأولى فللترميم أو المادة السادّة.',
		},
	],
	inputs: {
		appearance: {
			label: { en: 'Appearance of the surface', de: 'Aussehen der Zahnfläche', ar: 'مظهر السطح' },
			hint: {
				en: 'Clean it, look at it wet, then again after 5 seconds of air drying',
				de: 'Reinigen, feucht beurteilen und erneut nach 5 Sekunden Lufttrocknung',
				ar: 'نظّفه وافحصه رطبًا، ثم بعد تجفيفه بالهواء 5 ثوانٍ',
			},
			options: {
				'code-0': {
					label: {
						en: 'No change, even after drying',
						de: 'Keine Veränderung, auch nach Trocknung',
						ar: 'لا تغير حتى بعد التجفيف',
					},
					hint: {
						en: 'Staining, fluorosis and wear count as sound',
						de: 'Verfärbung, Fluorose und Abnutzung gelten als gesund',
						ar: 'التصبغ والتفلور والاهتراء تُعد سطحًا سليمًا',
					},
				},
				'code-1': {
					label: {
						en: 'Enamel change seen only when dry',
						de: 'Schmelzveränderung nur trocken sichtbar',
						ar: 'تغير مينائي لا يُرى إلا جافًا',
					},
					hint: {
						en: 'White or brown; also carious discoloration confined to a pit or fissure',
						de: 'Weiß oder braun; auch kariöse Verfärbung nur im Grübchen oder in der Fissur',
						ar: 'أبيض أو بني، ويشمل التلون النخري المحصور في وهدة أو شق',
					},
				},
				'code-2': {
					label: {
						en: 'Enamel change seen when wet',
						de: 'Schmelzveränderung schon feucht sichtbar',
						ar: 'تغير مينائي يُرى رطبًا',
					},
					hint: {
						en: 'White or brown, wider than the fissure, with an intact surface',
						de: 'Weiß oder braun, breiter als die Fissur, Oberfläche intakt',
						ar: 'أبيض أو بني أعرض من الشق، والسطح سليم',
					},
				},
				'code-3': {
					label: {
						en: 'Small break in the enamel',
						de: 'Kleiner Schmelzeinbruch',
						ar: 'تهدم صغير في الميناء',
					},
					hint: {
						en: 'No visible dentine and no shadow',
						de: 'Kein sichtbares Dentin, kein Schatten',
						ar: 'دون عاج ظاهر ودون ظل',
					},
				},
				'code-4': {
					label: {
						en: 'Dark shadow from the dentine',
						de: 'Dunkler Schatten aus dem Dentin',
						ar: 'ظل داكن من العاج',
					},
					hint: {
						en: 'Grey, blue or brown, with or without a small enamel break',
						de: 'Grau, blau oder braun, mit oder ohne kleinen Schmelzeinbruch',
						ar: 'رمادي أو أزرق أو بني، مع تهدم مينائي صغير أو دونه',
					},
				},
				'code-5': {
					label: {
						en: 'Cavity with visible dentine',
						de: 'Kavität mit sichtbarem Dentin',
						ar: 'حفرة مع عاج ظاهر',
					},
					hint: {
						en: 'Less than half of the surface',
						de: 'Weniger als die Hälfte der Fläche',
						ar: 'أقل من نصف السطح',
					},
				},
				'code-6': {
					label: {
						en: 'Large cavity with visible dentine',
						de: 'Große Kavität mit sichtbarem Dentin',
						ar: 'حفرة واسعة مع عاج ظاهر',
					},
					hint: {
						en: 'Half of the surface or more',
						de: 'Mindestens die Hälfte der Fläche',
						ar: 'نصف السطح فأكثر',
					},
				},
			},
		},
	},
	bands: {
		'code-0': {
			label: { en: 'Sound surface', de: 'Gesunde Fläche', ar: 'سطح سليم' },
			physician: {
				en: 'There is no visual evidence of caries after drying. Inspection alone can miss approximal lesions.',
				de: 'Nach Trocknung zeigt sich visuell keine Karies. Approximale Läsionen können der bloßen Inspektion entgehen.',
				ar: 'لا دليل مرئي على النخر بعد التجفيف. قد تفوت الآفات الملاصقة الفحص البصري وحده.',
			},
			patient: {
				en: 'No decay can be seen on this side of the tooth. Decay between teeth can be hidden, so check-ups still matter.',
				de: 'Auf dieser Zahnfläche ist keine Karies zu sehen. Zwischen den Zähnen kann sie verborgen sein, daher bleiben Kontrollen wichtig.',
				ar: 'لا يُرى تسوس على هذا الجانب من السن. قد يكون التسوس مخفيًا بين الأسنان، فتبقى الفحوص الدورية مهمة.',
			},
		},
		'code-1': {
			label: { en: 'First enamel change', de: 'Erste Schmelzveränderung', ar: 'أول تغير مينائي' },
			physician: {
				en: 'This is the earliest visible demineralisation, an initial lesion without cavitation.',
				de: 'Dies ist die früheste sichtbare Demineralisation, eine Initialläsion ohne Kavitation.',
				ar: 'هذا أبكر زوال مرئي للمعادن، وهو آفة بدئية دون تجوّف.',
			},
			patient: {
				en: 'The enamel shows the very first trace of decay, which can often still come to a halt.',
				de: 'Der Schmelz zeigt die allererste Spur von Karies, die oft noch zum Stillstand kommen kann.',
				ar: 'يُظهر الميناء أول أثر للتسوس، وكثيرًا ما يمكن أن يتوقف في هذه المرحلة.',
			},
		},
		'code-2': {
			label: { en: 'Distinct enamel change', de: 'Deutliche Schmelzveränderung', ar: 'تغير مينائي واضح' },
			physician: {
				en: 'Visibility on a wet surface indicates deeper demineralisation, still without cavitation. Local caries guidelines go by lesion activity here.',
				de: 'Sichtbarkeit auf feuchter Fläche spricht für tiefere Demineralisation, noch ohne Kavitation. Lokale Kariesleitlinien richten sich hier nach der Läsionsaktivität.',
				ar: 'ظهور الآفة على سطح رطب يدل على زوال معادن أعمق دون تجوّف بعد. تعتمد إرشادات النخر المحلية هنا على نشاط الآفة.',
			},
			patient: {
				en: 'There is a clear spot of early decay, but no hole. Ask your dentist how to keep it from growing.',
				de: 'Es gibt einen deutlichen Fleck beginnender Karies, aber kein Loch. Fragen Sie in der Zahnarztpraxis, wie er sich aufhalten lässt.',
				ar: 'توجد بقعة واضحة من تسوس مبكر دون حفرة. اسأل طبيب الأسنان كيف تمنع اتساعها.',
			},
		},
		'code-3': {
			label: { en: 'Localised enamel breakdown', de: 'Begrenzter Schmelzeinbruch', ar: 'تهدم مينائي موضّع' },
			physician: {
				en: 'Surface integrity is lost within the enamel, which makes this a moderate lesion. Demineralisation can reach the dentine although none is exposed.',
				de: 'Die Schmelzoberfläche ist eingebrochen; es liegt eine moderate Läsion vor. Die Demineralisation kann das Dentin erreichen, obwohl es nicht freiliegt.',
				ar: 'فُقدت سلامة السطح ضمن الميناء، فالآفة متوسطة. قد يبلغ زوال المعادن العاج وإن لم ينكشف.',
			},
			patient: {
				en: 'Decay has made a tiny break in the hard outer layer of the tooth. A dentist should judge how deep it goes.',
				de: 'Karies hat die harte Außenschicht des Zahns an einer kleinen Stelle aufgebrochen. Wie tief sie reicht, sollte zahnärztlich beurteilt werden.',
				ar: 'أحدث التسوس ثغرة صغيرة في الطبقة الخارجية الصلبة للسن. ينبغي أن يقدّر طبيب الأسنان عمقها.',
			},
		},
		'code-4': {
			label: { en: 'Dentine shadow', de: 'Dentinschatten', ar: 'ظل عاجي' },
			physician: {
				en: 'Discoloured dentine shows through the enamel, so the lesion can be larger than its surface suggests. Code it on the surface where it started.',
				de: 'Verfärbtes Dentin scheint durch den Schmelz; die Läsion kann größer sein, als die Oberfläche vermuten lässt. Codiert wird die Fläche, von der sie ausgeht.',
				ar: 'يشفّ العاج المتلون عبر الميناء، فقد تكون الآفة أكبر مما يوحي به سطحها. سجّلها على السطح الذي بدأت منه.',
			},
			patient: {
				en: 'A dark shadow suggests decay beneath the surface, even if nothing hurts. Book a dental visit soon.',
				de: 'Ein dunkler Schatten spricht für Karies unter der Oberfläche, auch wenn nichts wehtut. Vereinbaren Sie bald einen Zahnarzttermin.',
				ar: 'يوحي الظل الداكن بتسوس تحت السطح وإن لم تشعر بألم. احجز موعدًا قريبًا لدى طبيب الأسنان.',
			},
		},
		'code-5': {
			label: { en: 'Distinct cavity', de: 'Deutliche Kavität', ar: 'حفرة واضحة' },
			physician: {
				en: 'Cavitation exposes dentine over less than half of the surface. Your local caries guideline for cavitated lesions applies.',
				de: 'Die Kavitation legt auf weniger als der halben Fläche Dentin frei. Es gilt Ihre lokale Leitlinie für kavitierte Läsionen.',
				ar: 'يكشف التجوّف العاج في أقل من نصف السطح. تنطبق الإرشادات المحلية للآفات المتجوّفة.',
			},
			patient: {
				en: 'There is a hole that reaches the softer layer inside the tooth. It will not close by itself, so see a dentist soon.',
				de: 'Ein Loch reicht bis in die weichere Schicht im Zahninneren. Es schließt sich nicht von selbst; gehen Sie bald zur Zahnarztpraxis.',
				ar: 'توجد حفرة تبلغ الطبقة الألين داخل السن. لن تنغلق من تلقاء نفسها، فراجع طبيب الأسنان قريبًا.',
			},
		},
		'code-6': {
			label: { en: 'Extensive cavity', de: 'Ausgedehnte Kavität', ar: 'حفرة واسعة' },
			physician: {
				en: 'The cavity takes up at least half of the surface and may reach the pulp. Pulp status and restorability lie outside the code.',
				de: 'Die Kavität umfasst mindestens die halbe Fläche und kann die Pulpa erreichen. Pulpazustand und Erhaltungsfähigkeit erfasst der Code nicht.',
				ar: 'تشغل الحفرة نصف السطح على الأقل وقد تبلغ اللب. حالة اللب وقابلية الترميم خارج نطاق الرمز.',
			},
			patient: {
				en: 'The hole is large and may be close to the nerve, so see a dentist promptly. A swollen face or a fever needs care the same day.',
				de: 'Das Loch ist groß und kann nah am Nerv liegen; gehen Sie zeitnah zur Zahnarztpraxis. Eine dicke Wange oder Fieber muss am selben Tag versorgt werden.',
				ar: 'الحفرة كبيرة وقد تكون قريبة من العصب، فراجع طبيب الأسنان سريعًا. تورم الوجه أو الحمى يستدعيان الرعاية في اليوم نفسه.',
			},
		},
	},
}
