export const text = {
	name: { en: 'Kocher criteria', de: 'Kocher-Kriterien', ar: 'معايير كوخر' },
	aliases: { en: ['Kocher', 'Kocher score'], de: ['Kocher', 'Kocher-Score'], ar: ['كوخر', 'كوكر', 'كوشر'] },
	keywords: {
		en: [
			'septic arthritis',
			'septic hip',
			'limping child',
			'transient synovitis',
			'irritable hip',
			'hip pain',
			'joint infection',
		],
		de: [
			'septische Arthritis',
			'septische Koxitis',
			'Coxitis fugax',
			'Hüftschnupfen',
			'hinkendes Kind',
			'Hüftschmerz',
			'Gelenkinfektion',
		],
		ar: [
			'التهاب المفصل الإنتاني',
			'التهاب الورك القيحي',
			'عرج الطفل',
			'التهاب الغشاء الزليلي العابر',
			'ألم الورك',
			'عدوى المفصل',
		],
	},
	purpose: {
		en: 'Septic arthritis or transient synovitis in a child’s hip',
		de: 'Septische Koxitis oder Coxitis fugax beim Kind',
		ar: 'التهاب إنتاني أم التهاب زليلي عابر في ورك الطفل',
	},
	variant: {
		en: 'Kocher 1999, four predictors, without CRP',
		de: 'Kocher 1999, vier Prädiktoren, ohne CRP',
		ar: 'نسخة Kocher 1999 بأربعة منبئات، دون CRP',
	},
	population: {
		en: 'Children with an acutely irritable hip.',
		de: 'Kinder mit akut schmerzhafter Hüfte.',
		ar: 'الأطفال المصابون بألم حاد في الورك.',
	},
	pitfalls: [
		{
			en: 'Probabilities vary between cohorts: one external validation found only 59% with all four predictors.',
			de: 'Die Wahrscheinlichkeiten schwanken je nach Kohorte: Eine externe Validierung fand bei allen vier Prädiktoren nur 59%.',
			ar: 'تتفاوت الاحتمالات بين المجموعات، فقد وجدت دراسة تحقق خارجية 59% فقط مع المنبئات الأربعة.',
		},
		{
			en: 'CRP belongs to Caird’s later version and does not score here.',
			de: 'CRP gehört zur späteren Fassung von Caird und zählt hier nicht.',
			ar: 'ينتمي CRP إلى نسخة Caird اللاحقة ولا يُحتسب هنا.',
		},
		{
			en: 'Neonates and children with Kingella infection often meet few predictors.',
			de: 'Neugeborene und Kinder mit Kingella-Infektion erfüllen oft nur wenige Prädiktoren.',
			ar: 'كثيرًا ما تقل المنبئات لدى حديثي الولادة والمصابين بعدوى الكينغيلا.',
		},
	],
	formNote: {
		en: 'For the hip in children only, not for other joints or adults.',
		de: 'Nur für die kindliche Hüfte, nicht für andere Gelenke oder Erwachsene.',
		ar: 'لمفصل الورك لدى الأطفال فقط، لا للمفاصل الأخرى ولا للبالغين.',
	},
	inputs: {
		fever: {
			label: { en: 'History of fever', de: 'Fieber in der Anamnese', ar: 'سوابق حمى' },
			hint: {
				en: 'Above 38.5 °C (101.3 °F) in the past week',
				de: 'Über 38.5 °C (101.3 °F) in der letzten Woche',
				ar: 'أعلى من 38.5 °C (101.3 °F) خلال الأسبوع الماضي',
			},
		},
		nonWeightBearing: {
			label: { en: 'Does not bear weight', de: 'Belastet das Bein nicht', ar: 'لا يحمّل وزنه على الساق' },
			hint: {
				en: 'Cannot or will not, even with support',
				de: 'Kann oder will es auch mit Unterstützung nicht',
				ar: 'يعجز عن ذلك أو يرفضه حتى مع المساندة',
			},
		},
		elevatedEsr: {
			label: { en: 'ESR 40 mm/h or more', de: 'BSG ab 40 mm/h', ar: 'سرعة التثفل 40 mm/h فأكثر' },
		},
		leukocytosis: {
			label: {
				en: 'White cells above 12 ×10⁹/L',
				de: 'Leukozyten über 12 ×10⁹/L',
				ar: 'الكريات البيض أعلى من 12 ×10⁹/L',
			},
			hint: { en: 'Above 12000/µL in blood', de: 'Über 12000/µL im Blut', ar: 'أعلى من 12000/µL في الدم' },
		},
	},
	bands: {
		'very-low': {
			label: { en: 'Very low probability', de: 'Sehr unwahrscheinlich', ar: 'احتمال منخفض جدًا' },
			physician: {
				en: 'Without a predictor, the probability of septic arthritis was below 0.2% in the derivation and 2% in Kocher’s validation. Your local pathway for the limping child covers other causes.',
				de: 'Ohne Prädiktor lag die Wahrscheinlichkeit einer septischen Arthritis in der Ableitung unter 0.2%, in Kochers Validierung bei 2%. Für andere Ursachen gilt Ihr lokaler Standard zum hinkenden Kind.',
				ar: 'دون أي منبئ كان احتمال التهاب المفصل الإنتاني أقل من 0.2% في الاشتقاق و2% في تحقق كوخر. يشمل البروتوكول المحلي لعرج الأطفال الأسباب الأخرى.',
			},
			patient: {
				en: 'None of the four signs of a hip infection is present. Go back to the doctor the same day if the child gets a fever or stops walking.',
				de: 'Keines der vier Zeichen einer Hüftinfektion liegt vor. Stellen Sie das Kind noch am selben Tag wieder vor, wenn es Fieber bekommt oder nicht mehr läuft.',
				ar: 'لا توجد أي من العلامات الأربع لعدوى الورك. عد إلى الطبيب في اليوم نفسه إذا أصابت الطفل حمى أو توقف عن المشي.',
			},
		},
		low: {
			label: { en: 'Low probability', de: 'Geringe Wahrscheinlichkeit', ar: 'احتمال منخفض' },
			physician: {
				en: 'One predictor corresponded to septic arthritis in 3% in the derivation and 9.5% in Kocher’s validation. ESR can lag early in the illness.',
				de: 'Ein Prädiktor entsprach in der Ableitung zu 3% und in Kochers Validierung zu 9.5% einer septischen Arthritis. Die BSG kann anfangs noch niedrig sein.',
				ar: 'قابل المنبئ الواحد احتمالًا لالتهاب المفصل الإنتاني قدره 3% في الاشتقاق و9.5% في تحقق كوخر. قد تتأخر سرعة التثفل في بداية المرض.',
			},
			patient: {
				en: 'One sign is present, so an infection in the hip is unlikely but possible. Have a doctor review the child today.',
				de: 'Ein Zeichen liegt vor; eine Infektion der Hüfte ist daher unwahrscheinlich, aber möglich. Lassen Sie das Kind noch heute ärztlich beurteilen.',
				ar: 'توجد علامة واحدة، فعدوى الورك غير مرجحة لكنها ممكنة. اعرض الطفل على طبيب اليوم.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate probability', de: 'Mittlere Wahrscheinlichkeit', ar: 'احتمال متوسط' },
			physician: {
				en: 'Two predictors do not separate septic arthritis from transient synovitis: the probability was 40% originally and 35% on validation. Work up as your local septic hip pathway describes.',
				de: 'Zwei Prädiktoren trennen die septische Arthritis nicht von der Coxitis fugax: Die Wahrscheinlichkeit betrug ursprünglich 40%, in der Validierung 35%. Klären Sie nach Ihrem lokalen Koxitis-Standard ab.',
				ar: 'لا يفصل منبئان بين الالتهاب الإنتاني والزليلي العابر، إذ كان الاحتمال 40% أصلًا و35% في التحقق. استقصِ وفق البروتوكول المحلي لإنتان الورك.',
			},
			patient: {
				en: 'These signs cannot tell a passing irritation of the hip from an infection. Unless the child is already being assessed in hospital, get medical help now.',
				de: 'Diese Zeichen unterscheiden einen harmlosen Hüftschnupfen nicht von einer Infektion. Wird das Kind nicht schon in der Klinik untersucht, holen Sie sofort ärztliche Hilfe.',
				ar: 'لا تميّز هذه العلامات التهيج العابر في الورك عن العدوى. ما لم يكن الطفل قيد التقييم في المستشفى، اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High probability', de: 'Hohe Wahrscheinlichkeit', ar: 'احتمال مرتفع' },
			physician: {
				en: 'With three predictors, septic arthritis was the likelier cause: 93.1% in the first cohort and 72.8% in Kocher’s second. Your local paediatric orthopaedic emergency pathway applies.',
				de: 'Bei drei Prädiktoren war die septische Arthritis die wahrscheinlichere Ursache: 93.1% in Kochers erster und 72.8% in der zweiten Kohorte. Es gilt Ihr lokaler kinderorthopädischer Notfallstandard.',
				ar: 'مع ثلاثة منبئات كان الالتهاب الإنتاني السبب الأرجح: 93.1% في مجموعة كوخر الأولى و72.8% في الثانية. المرجع هو البروتوكول المحلي لطوارئ عظام الأطفال.',
			},
			patient: {
				en: 'Most of the signs point to an infection in the hip, which can damage the joint quickly. Get medical help now.',
				de: 'Die meisten Zeichen sprechen für eine Infektion der Hüfte, die das Gelenk rasch schädigen kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تشير معظم العلامات إلى عدوى في الورك قد تتلف المفصل بسرعة. اطلب المساعدة الطبية الآن.',
			},
		},
		'very-high': {
			label: { en: 'Very high probability', de: 'Sehr wahrscheinlich', ar: 'احتمال مرتفع جدًا' },
			physician: {
				en: 'All four predictors gave a 99.6% probability of septic arthritis in the derivation, and 93% and 59% in later cohorts. Cartilage damage is time-dependent; act by your local septic joint pathway.',
				de: 'Alle vier Prädiktoren ergaben in der Ableitung eine Wahrscheinlichkeit der septischen Arthritis von 99.6%, in späteren Kohorten 93% und 59%. Der Knorpelschaden ist zeitabhängig; handeln Sie nach Ihrem lokalen Standard für Gelenkinfekte.',
				ar: 'أعطت المنبئات الأربعة احتمالًا للالتهاب الإنتاني قدره 99.6% في الاشتقاق، و93% و59% في مجموعات لاحقة. يزداد تلف الغضروف مع الوقت، فتصرّف وفق البروتوكول المحلي لإنتان المفاصل.',
			},
			patient: {
				en: 'All four signs of a hip infection are present, and every hour counts for the joint. Get medical help now.',
				de: 'Alle vier Zeichen einer Hüftinfektion liegen vor, und für das Gelenk zählt jede Stunde. Holen Sie sofort ärztliche Hilfe.',
				ar: 'علامات عدوى الورك الأربع موجودة كلها، وكل ساعة مهمة لسلامة المفصل. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
