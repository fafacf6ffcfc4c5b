export const text = {
	name: { en: 'Pauwels classification', de: 'Pauwels-Klassifikation', ar: 'تصنيف باولز' },
	aliases: {
		en: ['Pauwels', 'Pauwels angle'],
		de: ['Pauwels', 'Pauwels-Winkel'],
		ar: ['باولز', 'زاوية باولز', 'باويلز'],
	},
	keywords: {
		en: [
			'femoral neck fracture',
			'fracture angle',
			'hip fracture',
			'vertical shear',
			'broken hip',
			'neck of femur',
			'non-union',
		],
		de: [
			'Schenkelhalsfraktur',
			'Frakturwinkel',
			'Oberschenkelhalsbruch',
			'Scherkraft',
			'Hüftfraktur',
			'SHF',
			'Pseudarthrose',
		],
		ar: ['كسر عنق الفخذ', 'زاوية الكسر', 'كسر الورك', 'قوى القص', 'كسر عمودي', 'عدم الالتحام'],
	},
	purpose: {
		en: 'Steepness and shear of a femoral neck fracture',
		de: 'Steilheit und Scherbelastung der Schenkelhalsfraktur',
		ar: 'ميل كسر عنق الفخذ وقوى القص فيه',
	},
	variant: {
		en: 'Pauwels 1935, boundaries at 30° and 50°',
		de: 'Pauwels 1935, Grenzen bei 30° und 50°',
		ar: 'نسخة Pauwels 1935، الحدّان 30 و50 درجة',
	},
	population: {
		en: 'Adults with a femoral neck fracture, especially younger patients after high-energy trauma.',
		de: 'Erwachsene mit Schenkelhalsfraktur, besonders jüngere nach Hochrasanztrauma.',
		ar: 'البالغون المصابون بكسر عنق الفخذ، وخاصة الأصغر سنًا بعد رض عالي الطاقة.',
	},
	pitfalls: [
		{
			en: 'The often-quoted boundary of 70° for type III is not the original definition.',
			de: 'Die oft zitierte Grenze von 70° für Typ III entspricht nicht der Originaldefinition.',
			ar: 'حدّ 70 درجة الذي يُنقل كثيرًا للنمط III ليس التعريف الأصلي.',
		},
		{
			en: 'Rotation of the leg and displacement change the angle that the radiograph shows.',
			de: 'Beinrotation und Dislokation verändern den im Röntgenbild gemessenen Winkel.',
			ar: 'دوران الطرف والانزياح يغيّران الزاوية الظاهرة في الصورة.',
		},
	],
	inputs: {
		fractureAngle: {
			label: { en: 'Angle of the fracture line', de: 'Neigung der Frakturlinie', ar: 'زاوية خط الكسر' },
			hint: {
				en: 'Measured to the horizontal on the AP radiograph, as the dashed lines show',
				de: 'Im a.-p. Röntgenbild zur Horizontalen gemessen, wie die gestrichelten Linien zeigen',
				ar: 'تُقاس مع الخط الأفقي في الصورة الأمامية الخلفية كما تبيّن الخطوط المتقطعة',
			},
			options: {
				i: {
					label: { en: 'Up to 30°', de: 'Bis 30°', ar: '30 درجة فأقل' },
					hint: { en: 'Shallow line', de: 'Flacher Verlauf', ar: 'خط قليل الميل' },
				},
				ii: {
					label: { en: 'Above 30°, up to 50°', de: 'Über 30° bis 50°', ar: 'أكثر من 30 وحتى 50 درجة' },
					hint: { en: 'Oblique line', de: 'Schräger Verlauf', ar: 'خط مائل' },
				},
				iii: {
					label: { en: 'Above 50°', de: 'Über 50°', ar: 'أكثر من 50 درجة' },
					hint: { en: 'Steep line', de: 'Steiler Verlauf', ar: 'خط شديد الميل' },
				},
			},
		},
	},
	bands: {
		i: {
			label: { en: 'Mainly compression', de: 'Vorwiegend Druckkräfte', ar: 'قوى الضغط غالبة' },
			physician: {
				en: 'Load presses the fragments together, the most favourable mechanics for union in Pauwels’ analysis. The angle says nothing about perfusion of the head.',
				de: 'Die Belastung presst die Fragmente aufeinander, nach Pauwels die günstigste Mechanik für die Heilung. Über die Kopfdurchblutung sagt der Winkel nichts aus.',
				ar: 'يضغط الحمل القطعتين إحداهما على الأخرى، وهو الوضع الميكانيكي الأفضل للالتحام في تحليل باولز. لا تدل الزاوية على حال تروية الرأس.',
			},
			patient: {
				en: 'The break near the hip runs almost level, which tends to keep the pieces together. It is still a broken hip: if it is untreated, get medical help now.',
				de: 'Der Bruch an der Hüfte verläuft fast waagerecht, was die Teile eher zusammenhält. Es bleibt ein Hüftbruch: Ist er unbehandelt, holen Sie sofort ärztliche Hilfe.',
				ar: 'يمتد الكسر قرب الورك أفقيًا تقريبًا، مما يساعد على بقاء القطعتين معًا. لكنه يبقى كسرًا في الورك: إن لم يُعالج، اطلب المساعدة الطبية الآن.',
			},
		},
		ii: {
			label: { en: 'Compression and shear', de: 'Druck- und Scherkräfte', ar: 'قوى ضغط وقص' },
			physician: {
				en: 'Shear acts alongside compression and can disturb union. Read the angle together with displacement, as your local femoral neck pathway describes.',
				de: 'Neben dem Druck wirken Scherkräfte, die die Heilung stören können. Werten Sie den Winkel zusammen mit der Dislokation nach Ihrem lokalen Schenkelhals-Standard.',
				ar: 'تعمل قوى القص إلى جانب الضغط وقد تعيق الالتحام. اقرأ الزاوية مع درجة الانزياح وفق البروتوكول المحلي لكسور عنق الفخذ.',
			},
			patient: {
				en: 'The break near the hip runs at a slant, so weight on the leg can make the pieces slide. If no surgeon has seen it yet, get medical help now.',
				de: 'Der Bruch an der Hüfte verläuft schräg, sodass die Teile bei Belastung gleiten können. Wurde er noch nicht chirurgisch beurteilt, holen Sie sofort ärztliche Hilfe.',
				ar: 'يمتد الكسر قرب الورك مائلًا، لذا قد تنزلق القطعتان عند التحميل على الساق. إن لم يره جرّاح بعد، اطلب المساعدة الطبية الآن.',
			},
		},
		iii: {
			label: { en: 'Mainly shear', de: 'Vorwiegend Scherkräfte', ar: 'قوى القص غالبة' },
			physician: {
				en: 'Shear and a varus moment dominate. Of the three types, this one is most prone to loss of reduction and non-union.',
				de: 'Scherkräfte und ein Varusmoment überwiegen. Von den drei Typen neigt dieser am stärksten zu Repositionsverlust und Pseudarthrose.',
				ar: 'تغلب قوى القص وعزم الفَحَج. هذا أكثر الأنماط الثلاثة عرضة لفقدان الرد وعدم الالتحام.',
			},
			patient: {
				en: 'The break near the hip is steep, so the pieces slip easily and knit less readily. Unless a hospital is already treating it, get medical help now.',
				de: 'Der Bruch an der Hüfte verläuft steil; die Teile rutschen leicht ab und wachsen schwerer zusammen. Behandelt ihn noch keine Klinik, holen Sie sofort ärztliche Hilfe.',
				ar: 'الكسر قرب الورك شديد الميل، فتنزلق القطعتان بسهولة ويصعب التئامهما. ما لم يكن المستشفى يعالجه، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
