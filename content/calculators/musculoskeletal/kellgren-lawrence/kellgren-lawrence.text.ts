export const text = {
	name: { en: 'Kellgren-Lawrence grade', de: 'Kellgren-Lawrence-Grad', ar: 'درجة كيلغرين ولورنس' },
	aliases: {
		en: ['Kellgren', 'KL grade', 'K-L'],
		de: ['Kellgren', 'Kellgren-Lawrence-Score', 'Arthrosegrad'],
		ar: ['كيلغرين لورنس', 'كيلجرين'],
	},
	keywords: {
		en: [
			'osteoarthritis',
			'knee arthritis',
			'OA',
			'joint space narrowing',
			'osteophytes',
			'bone spurs',
			'wear and tear',
			'knee X-ray',
			'arthrosis',
			'degenerative joint disease',
			'knee pain',
		],
		de: [
			'Arthrose',
			'Gonarthrose',
			'Kniearthrose',
			'Gelenkverschleiß',
			'Gelenkspaltverschmälerung',
			'Osteophyten',
			'Knie Röntgen',
			'Knieschmerzen',
		],
		ar: [
			'خشونة الركبة',
			'الفصال العظمي',
			'خشونة المفاصل',
			'احتكاك الركبة',
			'تضيق المسافة المفصلية',
			'نوابت عظمية',
			'تآكل الغضروف',
			'ألم الركبة',
		],
	},
	purpose: {
		en: 'Radiographic severity of osteoarthritis',
		de: 'Röntgenologischer Schweregrad der Arthrose',
		ar: 'الشدة الشعاعية للفصال العظمي',
	},
	variant: {
		en: 'Grades 0–4, original descriptions for the knee',
		de: 'Grad 0–4, ursprüngliche Beschreibung für das Knie',
		ar: 'الدرجات 0–4 بالأوصاف الأصلية للركبة',
	},
	population: {
		en: 'Adults with a plain radiograph of a joint, most often the knee. Each joint gets its own grade.',
		de: 'Erwachsene mit Röntgenbild eines Gelenks, meist des Knies. Jedes Gelenk erhält einen eigenen Grad.',
		ar: 'البالغون الذين لديهم صورة شعاعية بسيطة لمفصل، وغالبًا الركبة. لكل مفصل درجته.',
	},
	pitfalls: [
		{
			en: 'Several wordings circulate and differ most at grade 2, so compare only grades read by the same one.',
			de: 'Es kursieren mehrere Fassungen, die sich vor allem bei Grad 2 unterscheiden; vergleichen Sie nur Grade derselben Fassung.',
			ar: 'توجد صيغ عدة، وأكبر اختلاف بينها عند الدرجة 2، فلا تقارن إلا درجات قُرئت بالصيغة نفسها.',
		},
		{
			en: 'The grade correlates weakly with pain, and a knee radiograph without weight-bearing understates narrowing.',
			de: 'Der Grad korreliert schwach mit dem Schmerz, und Knieaufnahmen ohne Belastung unterschätzen die Verschmälerung.',
			ar: 'ارتباط الدرجة بالألم ضعيف، وصورة الركبة دون تحميل الوزن تُظهر تضيقًا أقل من الحقيقي.',
		},
	],
	inputs: {
		radiograph: {
			label: { en: 'Findings on the radiograph', de: 'Befund im Röntgenbild', ar: 'موجودات الصورة الشعاعية' },
			options: {
				none: {
					label: {
						en: 'No osteophytes or narrowing',
						de: 'Keine Osteophyten, keine Verschmälerung',
						ar: 'لا نوابت عظمية ولا تضيق',
					},
					hint: {
						en: 'Normal joint space and bone contour',
						de: 'Gelenkspalt und Knochenkontur normal',
						ar: 'المسافة المفصلية وحواف العظم طبيعية',
					},
				},
				doubtful: {
					label: { en: 'Possible osteophytes', de: 'Mögliche Osteophyten', ar: 'نوابت عظمية محتملة' },
					hint: {
						en: 'Doubtful narrowing of the joint space',
						de: 'Fragliche Gelenkspaltverschmälerung',
						ar: 'تضيق مشكوك فيه في المسافة المفصلية',
					},
				},
				mild: {
					label: { en: 'Definite osteophytes', de: 'Eindeutige Osteophyten', ar: 'نوابت عظمية مؤكدة' },
					hint: {
						en: 'Possible narrowing of the joint space',
						de: 'Mögliche Gelenkspaltverschmälerung',
						ar: 'تضيق محتمل في المسافة المفصلية',
					},
				},
				moderate: {
					label: {
						en: 'Multiple osteophytes, definite narrowing',
						de: 'Mehrere Osteophyten, eindeutige Verschmälerung',
						ar: 'نوابت متعددة وتضيق مؤكد',
					},
					hint: {
						en: 'Osteophytes of moderate size, some sclerosis, bone ends possibly deformed',
						de: 'Mittelgroße Osteophyten, etwas Sklerose, Knochenenden möglicherweise verformt',
						ar: 'نوابت متوسطة الحجم وبعض التصلب وتشوه محتمل في نهايات العظم',
					},
				},
				severe: {
					label: {
						en: 'Large osteophytes, marked narrowing',
						de: 'Große Osteophyten, ausgeprägte Verschmälerung',
						ar: 'نوابت كبيرة وتضيق شديد',
					},
					hint: {
						en: 'Severe sclerosis, bone ends definitely deformed',
						de: 'Starke Sklerose, Knochenenden eindeutig verformt',
						ar: 'تصلب شديد وتشوه مؤكد في نهايات العظم',
					},
				},
			},
		},
	},
	bands: {
		none: {
			label: { en: 'No changes', de: 'Keine Veränderungen', ar: 'لا تغيرات' },
			physician: {
				en: 'The radiograph shows no feature of osteoarthritis. Early cartilage and meniscal damage is invisible on plain films.',
				de: 'Das Röntgenbild zeigt keine Arthrosezeichen. Frühe Knorpel- und Meniskusschäden sind darauf nicht sichtbar.',
				ar: 'لا تُظهر الصورة أي علامة للفصال العظمي. الأذية المبكرة في الغضروف والهلالة لا تظهر في الصور البسيطة.',
			},
			patient: {
				en: 'The X-ray shows no wear in this joint. Pain can have causes that an X-ray misses, so tell your doctor if it continues.',
				de: 'Das Röntgenbild zeigt in diesem Gelenk keinen Verschleiß. Schmerzen können Ursachen haben, die es nicht erfasst; sprechen Sie anhaltende Beschwerden daher an.',
				ar: 'لا تُظهر الأشعة خشونة في هذا المفصل. قد يكون للألم أسباب لا تكشفها الأشعة، فأخبر طبيبك إذا استمر.',
			},
		},
		doubtful: {
			label: { en: 'Doubtful changes', de: 'Fragliche Veränderungen', ar: 'تغيرات مشكوك فيها' },
			physician: {
				en: 'Grade 1 lies below the usual radiographic threshold. Such joints progress to definite changes more often than those of grade 0.',
				de: 'Grad 1 liegt unter der üblichen röntgenologischen Schwelle. Solche Gelenke entwickeln häufiger eindeutige Veränderungen als solche mit Grad 0.',
				ar: 'تقع الدرجة 1 دون العتبة الشعاعية المعتادة. تتطور هذه المفاصل إلى تغيرات مؤكدة أكثر من مفاصل الدرجة 0.',
			},
			patient: {
				en: 'The X-ray hints at very early wear, too slight to be sure of. Many people without joint pain have the same finding.',
				de: 'Das Röntgenbild deutet sehr frühen Verschleiß an, zu gering für eine sichere Aussage. Viele Menschen ohne Gelenkschmerz haben denselben Befund.',
				ar: 'توحي الأشعة بخشونة مبكرة جدًا، أخف من أن تُؤكَّد. توجد النتيجة نفسها لدى كثيرين لا يشكون ألمًا في المفصل.',
			},
		},
		mild: {
			label: { en: 'Mild changes', de: 'Leichte Veränderungen', ar: 'تغيرات خفيفة' },
			physician: {
				en: 'Definite osteophytes make grade 2 the usual threshold for radiographic osteoarthritis. The joint space is still largely preserved.',
				de: 'Eindeutige Osteophyten machen Grad 2 zur üblichen Schwelle der röntgenologischen Arthrose. Der Gelenkspalt ist noch weitgehend erhalten.',
				ar: 'تجعل النوابت المؤكدة الدرجة 2 العتبة المعتادة للفصال العظمي الشعاعي. ما زالت المسافة المفصلية محفوظة إلى حد كبير.',
			},
			patient: {
				en: 'Small bony spurs show mild wear, while the gap in the joint is mostly kept. Such changes often stay the same for years.',
				de: 'Kleine Knochenanbauten zeigen leichten Verschleiß, der Spalt im Gelenk ist großteils erhalten. Solche Veränderungen bleiben oft jahrelang gleich.',
				ar: 'تدل زوائد عظمية صغيرة على خشونة خفيفة، مع بقاء معظم الفراغ داخل المفصل. كثيرًا ما تبقى هذه التغيرات على حالها سنوات.',
			},
		},
		moderate: {
			label: { en: 'Moderate changes', de: 'Mäßige Veränderungen', ar: 'تغيرات متوسطة' },
			physician: {
				en: 'Definite narrowing separates grade 3 from grade 2 and reflects loss of cartilage or meniscus. Read it with symptoms and function, as your local osteoarthritis guideline describes.',
				de: 'Die eindeutige Verschmälerung trennt Grad 3 von Grad 2 und spiegelt Knorpel- oder Meniskusverlust wider. Werten Sie sie mit Beschwerden und Funktion nach Ihrer lokalen Arthrose-Leitlinie.',
				ar: 'يميّز التضيق المؤكد الدرجة 3 عن الدرجة 2 ويعكس فقد الغضروف أو الهلالة. اقرأه مع الأعراض والوظيفة وفق الإرشادات المحلية للفصال العظمي.',
			},
			patient: {
				en: 'The gap in the joint has narrowed, a sign that its cushioning has thinned. Tell your care team which daily activities have become difficult.',
				de: 'Der Spalt im Gelenk ist schmaler geworden, ein Zeichen für dünneren Knorpel. Sagen Sie Ihrem Behandlungsteam, welche Alltagstätigkeiten schwerfallen.',
				ar: 'ضاق الفراغ داخل المفصل، وهذه علامة على ترقق الغضروف الذي يبطّنه. أخبر فريقك الطبي بالأنشطة اليومية التي صارت صعبة.',
			},
		},
		severe: {
			label: { en: 'Severe changes', de: 'Schwere Veränderungen', ar: 'تغيرات شديدة' },
			physician: {
				en: 'Grade 4 is the top of the scale, so further progression does not change it. Symptoms and function vary widely at this grade.',
				de: 'Grad 4 ist das Ende der Skala, weiteres Fortschreiten ändert ihn nicht. Beschwerden und Funktion sind bei diesem Grad sehr unterschiedlich.',
				ar: 'الدرجة 4 هي أعلى المقياس، فلا يغيّرها مزيد من التفاقم. تتفاوت الأعراض والوظيفة كثيرًا في هذه الدرجة.',
			},
			patient: {
				en: 'The X-ray shows advanced wear that has changed the shape of the bones. How you feel and move matters more than the picture when you discuss options with your doctor.',
				de: 'Das Röntgenbild zeigt fortgeschrittenen Verschleiß mit veränderter Knochenform. Im Arztgespräch über die Möglichkeiten zählen Befinden und Beweglichkeit mehr als das Bild.',
				ar: 'تُظهر الأشعة خشونة متقدمة غيّرت شكل العظام. ما تشعر به وقدرتك على الحركة أهم من الصورة عند مناقشة الخيارات مع طبيبك.',
			},
		},
	},
}
