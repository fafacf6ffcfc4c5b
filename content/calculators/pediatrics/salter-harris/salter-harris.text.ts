export const text = {
	name: { en: 'Salter-Harris classification', de: 'Salter-Harris-Klassifikation', ar: 'تصنيف سالتر وهاريس' },
	shortName: { en: 'Salter-Harris', de: 'Salter-Harris', ar: 'سالتر وهاريس' },
	aliases: {
		en: ['Salter', 'Salter-Harris type'],
		de: ['Salter', 'Einteilung nach Salter und Harris'],
		ar: ['سالتر هاريس', 'سولتر'],
	},
	keywords: {
		en: [
			'growth plate fracture',
			'physeal injury',
			'physis',
			'epiphyseal fracture',
			'child broken bone',
			'paediatric fracture',
			'pediatric fracture',
		],
		de: [
			'Wachstumsfuge',
			'Epiphysenfraktur',
			'Fugenverletzung',
			'Epiphysenlösung',
			'Epiphysenfuge',
			'Knochenbruch Kind',
			'Aitken',
		],
		ar: [
			'كسر صفيحة النمو',
			'غضروف النمو',
			'كسور الأطفال',
			'كسر المشاشة',
			'انفصال المشاشة',
			'إصابة مركز النمو',
		],
	},
	purpose: {
		en: 'Type of a growth plate fracture',
		de: 'Typ einer Wachstumsfugenverletzung',
		ar: 'نمط كسر صفيحة النمو',
	},
	variant: {
		en: 'Original types I–V, 1963',
		de: 'Ursprüngliche Typen I–V, 1963',
		ar: 'الأنماط الأصلية I–V لعام 1963',
	},
	population: {
		en: 'Children and adolescents with a fracture that involves an open growth plate.',
		de: 'Kinder und Jugendliche mit einer Fraktur, die eine offene Wachstumsfuge betrifft.',
		ar: 'الأطفال والمراهقون المصابون بكسر يشمل صفيحة نمو مفتوحة.',
	},
	pitfalls: [
		{
			en: 'Types I and V can look normal on the first radiograph.',
			de: 'Typ I und V können im ersten Röntgenbild unauffällig sein.',
			ar: 'قد يبدو النمطان I و V طبيعيين في الصورة الأولى.',
		},
		{
			en: 'Site and remaining growth matter too: at the distal femur, even types I and II often disturb growth.',
			de: 'Auch Lokalisation und Restwachstum zählen: Am distalen Femur stören selbst Typ I und II oft das Wachstum.',
			ar: 'للموضع والنمو المتبقي أهمية أيضًا: في أسفل الفخذ كثيرًا ما يضطرب النمو حتى مع النمطين I و II.',
		},
		{
			en: 'Types VI–IX are later additions and are not included.',
			de: 'Die Typen VI–IX sind spätere Ergänzungen und hier nicht enthalten.',
			ar: 'الأنماط VI–IX إضافات لاحقة وغير مشمولة هنا.',
		},
	],
	inputs: {
		fracturePath: {
			label: { en: 'Path of the fracture', de: 'Verlauf der Fraktur', ar: 'مسار الكسر' },
			hint: {
				en: 'The coloured band is the growth plate, with the metaphysis above it and the epiphysis below',
				de: 'Das farbige Band ist die Wachstumsfuge, darüber liegt die Metaphyse, darunter die Epiphyse',
				ar: 'الشريط الملوّن هو صفيحة النمو، وفوقه الكردوس وتحته المشاشة',
			},
			options: {
				i: {
					label: { en: 'Growth plate only', de: 'Nur Wachstumsfuge', ar: 'صفيحة النمو فقط' },
					hint: {
						en: 'The epiphysis separates without a bony fragment',
						de: 'Die Epiphyse löst sich ohne Knochenfragment',
						ar: 'تنفصل المشاشة دون قطعة عظمية',
					},
				},
				ii: {
					label: {
						en: 'Growth plate and metaphysis',
						de: 'Wachstumsfuge und Metaphyse',
						ar: 'صفيحة النمو والكردوس',
					},
					hint: {
						en: 'The line exits away from the joint',
						de: 'Die Linie läuft vom Gelenk weg aus',
						ar: 'يخرج الخط بعيدًا عن المفصل',
					},
				},
				iii: {
					label: {
						en: 'Growth plate and epiphysis',
						de: 'Wachstumsfuge und Epiphyse',
						ar: 'صفيحة النمو والمشاشة',
					},
					hint: {
						en: 'The line exits into the joint',
						de: 'Die Linie läuft ins Gelenk aus',
						ar: 'يخرج الخط إلى المفصل',
					},
				},
				iv: {
					label: {
						en: 'Metaphysis, growth plate and epiphysis',
						de: 'Metaphyse, Wachstumsfuge und Epiphyse',
						ar: 'الكردوس وصفيحة النمو والمشاشة',
					},
					hint: {
						en: 'The line crosses the plate and enters the joint',
						de: 'Die Linie kreuzt die Fuge und reicht ins Gelenk',
						ar: 'يقطع الخط الصفيحة ويدخل المفصل',
					},
				},
				v: {
					label: { en: 'Growth plate crushed', de: 'Wachstumsfuge gestaucht', ar: 'انسحاق صفيحة النمو' },
					hint: {
						en: 'Axial compression without a visible fracture line',
						de: 'Axiale Kompression ohne sichtbare Frakturlinie',
						ar: 'انضغاط محوري دون خط كسر ظاهر',
					},
				},
			},
		},
	},
	bands: {
		i: {
			label: { en: 'Physeal separation', de: 'Reine Epiphysenlösung', ar: 'انفصال عبر صفيحة النمو' },
			physician: {
				en: 'The germinal cells stay with the epiphysis, so growth usually continues. The exception is a site where separation interrupts the epiphyseal blood supply.',
				de: 'Die Keimzellschicht bleibt an der Epiphyse, sodass das Wachstum meist weitergeht. Ausnahmen sind Orte, an denen die Lösung die Blutversorgung der Epiphyse unterbricht.',
				ar: 'تبقى الخلايا المولّدة مع المشاشة، فيستمر النمو عادة. يُستثنى الموضع الذي يقطع فيه الانفصال تروية المشاشة.',
			},
			patient: {
				en: 'The end of the bone has loosened along its soft growth zone. It usually goes on growing normally; the care team will tell you how to protect it.',
				de: 'Das Knochenende hat sich entlang der weichen Wachstumszone gelöst. Meist wächst es normal weiter; das Behandlungsteam erklärt Ihnen, wie es geschont wird.',
				ar: 'انفصلت نهاية العظم على طول منطقة النمو اللينة. يواصل العظم نموه طبيعيًا في العادة، وسيشرح لك الفريق الطبي كيفية حمايته.',
			},
		},
		ii: {
			label: { en: 'With a metaphyseal wedge', de: 'Mit metaphysärem Keil', ar: 'مع إسفين كردوسي' },
			physician: {
				en: 'This is the most common physeal injury, marked by the Thurston Holland fragment. The joint surface is spared, and growth disturbance is uncommon at most sites.',
				de: 'Dies ist die häufigste Fugenverletzung, erkennbar am Thurston-Holland-Fragment. Die Gelenkfläche bleibt verschont, und Wachstumsstörungen sind an den meisten Orten selten.',
				ar: 'هذه أشيع إصابات صفيحة النمو، وتميّزها قطعة ثورستون هولاند. يسلم السطح المفصلي، ويقل اضطراب النمو في معظم المواضع.',
			},
			patient: {
				en: 'The break runs along the growth zone and takes a corner of bone with it, away from the joint. This common kind generally heals well with proper care.',
				de: 'Der Bruch verläuft entlang der Wachstumszone und nimmt abseits des Gelenks eine Knochenecke mit. Diese häufige Form heilt richtig versorgt meist gut.',
				ar: 'يمتد الكسر على طول منطقة النمو ويأخذ معه زاوية من العظم بعيدًا عن المفصل. يلتئم هذا النوع الشائع جيدًا في الغالب مع الرعاية المناسبة.',
			},
		},
		iii: {
			label: { en: 'Epiphyseal fracture', de: 'Epiphysäre Fraktur', ar: 'كسر مشاشي' },
			physician: {
				en: 'The fracture is intra-articular and typical of a partly closed physis, as at the distal tibia. Joint congruity governs the outcome; your local paediatric fracture pathway applies.',
				de: 'Die Fraktur ist intraartikulär und typisch für eine teils geschlossene Fuge, etwa an der distalen Tibia. Die Gelenkkongruenz bestimmt das Ergebnis; es gilt Ihr lokaler kindertraumatologischer Standard.',
				ar: 'الكسر داخل المفصل ونموذجي للصفيحة المنغلقة جزئيًا كما في أسفل الظنبوب. يحدد تطابق المفصل النتيجة، والمرجع هو البروتوكول المحلي لكسور الأطفال.',
			},
			patient: {
				en: 'The break passes from the growth zone into the joint, so the pieces need to sit exactly. A bone specialist should see the child today if none has yet.',
				de: 'Der Bruch zieht von der Wachstumszone ins Gelenk, daher müssen die Teile genau stehen. Falls noch nicht geschehen, sollte das Kind heute unfallchirurgisch untersucht werden.',
				ar: 'يمر الكسر من منطقة النمو إلى المفصل، لذا يجب أن تكون القطع في موضعها بدقة. ينبغي عرض الطفل على طبيب عظام اليوم إن لم يحدث ذلك بعد.',
			},
		},
		iv: {
			label: { en: 'Crosses the growth plate', de: 'Epimetaphysäre Fraktur', ar: 'كسر عابر لصفيحة النمو' },
			physician: {
				en: 'The line crosses every layer of the physis and the joint surface. Any offset can heal as a bony bridge, with partial arrest and angular deformity.',
				de: 'Die Linie kreuzt alle Schichten der Fuge und die Gelenkfläche. Jeder Versatz kann als Knochenbrücke ausheilen, mit partiellem Wachstumsstopp und Achsfehler.',
				ar: 'يقطع الخط كل طبقات الصفيحة والسطح المفصلي. قد يلتئم أي انزياح بجسر عظمي، مع توقف جزئي للنمو وتشوه زاوي.',
			},
			patient: {
				en: 'The break cuts across the growth zone and into the joint, and the bone could later grow crooked. The child needs a bone specialist without delay, and check-ups while growing.',
				de: 'Der Bruch kreuzt die Wachstumszone bis ins Gelenk, und der Knochen könnte später schief wachsen. Das Kind braucht unverzüglich fachärztliche Betreuung und Kontrollen im Wachstum.',
				ar: 'يقطع الكسر منطقة النمو ويصل إلى المفصل، وقد ينمو العظم معوجًا لاحقًا. يحتاج الطفل إلى طبيب عظام دون تأخير وإلى متابعة أثناء نموه.',
			},
		},
		v: {
			label: { en: 'Physeal crush', de: 'Stauchung der Fuge', ar: 'إصابة هرسية للصفيحة' },
			physician: {
				en: 'This rare type has the poorest prognosis for growth. It is often recognised only in retrospect, when premature closure appears.',
				de: 'Dieser seltene Typ hat die schlechteste Wachstumsprognose. Er wird oft erst rückblickend am vorzeitigen Fugenschluss erkannt.',
				ar: 'لهذا النمط النادر أسوأ مآل للنمو. كثيرًا ما لا يُعرف إلا لاحقًا حين يظهر الانغلاق المبكر.',
			},
			patient: {
				en: 'The growth zone has been squashed and may stop growing early. Keep all follow-up visits, since a difference in length or shape can take months to show.',
				de: 'Die Wachstumszone wurde gequetscht und kann vorzeitig aufhören zu wachsen. Nehmen Sie alle Kontrollen wahr, denn Längen- oder Formunterschiede zeigen sich oft erst nach Monaten.',
				ar: 'انضغطت منطقة النمو وقد تتوقف عن النمو مبكرًا. التزم بكل مواعيد المتابعة، فقد لا يظهر اختلاف الطول أو الشكل إلا بعد أشهر.',
			},
		},
	},
}
