export const text = {
	name: { en: 'Schatzker classification', de: 'Schatzker-Klassifikation', ar: 'تصنيف شاتزكر' },
	aliases: {
		en: ['Schatzker', 'Schatzker type'],
		de: ['Schatzker', 'Einteilung nach Schatzker'],
		ar: ['شاتزكر', 'شاتسكر'],
	},
	keywords: {
		en: [
			'tibial plateau fracture',
			'proximal tibia',
			'knee fracture',
			'broken knee',
			'split depression',
			'bicondylar',
			'shin bone',
		],
		de: [
			'Tibiakopffraktur',
			'Tibiaplateaufraktur',
			'Schienbeinkopfbruch',
			'Kniefraktur',
			'Impressionsfraktur',
			'Spaltbruch',
			'bikondylär',
		],
		ar: [
			'كسر هضبة الظنبوب',
			'كسر أعلى القصبة',
			'كسر الركبة',
			'كسر الطبق الظنبوبي',
			'انخساف السطح المفصلي',
			'كسر اللقمتين',
		],
	},
	purpose: {
		en: 'Pattern of a tibial plateau fracture',
		de: 'Frakturmuster am Tibiakopf',
		ar: 'نمط كسر هضبة الظنبوب',
	},
	variant: {
		en: 'Schatzker 1979, types I–VI',
		de: 'Schatzker 1979, Typ I–VI',
		ar: 'نسخة Schatzker 1979، الأنماط I–VI',
	},
	population: {
		en: 'Adults with a fracture of the tibial plateau.',
		de: 'Erwachsene mit Tibiakopffraktur.',
		ar: 'البالغون المصابون بكسر في هضبة الظنبوب.',
	},
	pitfalls: [
		{
			en: 'The types were defined on AP radiographs and do not capture posterior fragments in the coronal plane.',
			de: 'Die Typen wurden am a.-p. Röntgenbild definiert und erfassen keine dorsalen Fragmente in der Frontalebene.',
			ar: 'عُرّفت الأنماط على الصور الأمامية الخلفية ولا تشمل القطع الخلفية في المستوى الإكليلي.',
		},
		{
			en: 'Meniscal, ligament and vascular injuries and compartment syndrome can accompany any type.',
			de: 'Meniskus-, Band- und Gefäßverletzungen sowie ein Kompartmentsyndrom sind bei jedem Typ möglich.',
			ar: 'قد ترافق أيَّ نمط إصاباتُ الغضاريف الهلالية والأربطة والأوعية ومتلازمة الحجرات.',
		},
	],
	inputs: {
		pattern: {
			label: { en: 'Fracture pattern', de: 'Frakturmuster', ar: 'شكل الكسر' },
			hint: {
				en: 'Right knee from the front; the lateral plateau lies above the fibula',
				de: 'Rechtes Knie von vorn; das laterale Plateau liegt über der Fibula',
				ar: 'الركبة اليمنى من الأمام، والهضبة الوحشية فوق الشظية',
			},
			options: {
				i: {
					label: {
						en: 'Lateral plateau: split only',
						de: 'Laterales Plateau: nur Spaltbruch',
						ar: 'الهضبة الوحشية: انشطار فقط',
					},
					hint: {
						en: 'A wedge breaks off; the joint surface is not depressed',
						de: 'Ein Keil bricht ab; die Gelenkfläche ist nicht imprimiert',
						ar: 'تنفصل قطعة إسفينية دون انخساف السطح المفصلي',
					},
				},
				ii: {
					label: {
						en: 'Lateral plateau: split and depression',
						de: 'Laterales Plateau: Spaltbruch und Impression',
						ar: 'الهضبة الوحشية: انشطار وانخساف',
					},
					hint: {
						en: 'The joint surface beside the wedge is pushed down',
						de: 'Die Gelenkfläche neben dem Keil ist eingesunken',
						ar: 'السطح المفصلي المجاور للإسفين مدفوع إلى الأسفل',
					},
				},
				iii: {
					label: {
						en: 'Lateral plateau: depression only',
						de: 'Laterales Plateau: nur Impression',
						ar: 'الهضبة الوحشية: انخساف فقط',
					},
					hint: {
						en: 'No wedge; the lateral cortex is intact',
						de: 'Kein Keil; die laterale Kortikalis ist intakt',
						ar: 'لا قطعة إسفينية، والقشرة الوحشية سليمة',
					},
				},
				iv: {
					label: { en: 'Medial plateau', de: 'Mediales Plateau', ar: 'الهضبة الإنسية' },
					hint: {
						en: 'Split or depressed; may include the tibial spines',
						de: 'Spaltbruch oder Impression, auch mit Eminentia',
						ar: 'انشطار أو انخساف، وقد يشمل شوكتي الظنبوب',
					},
				},
				v: {
					label: { en: 'Both plateaus', de: 'Beide Plateaus', ar: 'كلتا الهضبتين' },
					hint: {
						en: 'Metaphysis and shaft remain in continuity',
						de: 'Metaphyse und Schaft bleiben verbunden',
						ar: 'يبقى الكردوس متصلًا بجسم العظم',
					},
				},
				vi: {
					label: {
						en: 'Metaphysis separated from the shaft',
						de: 'Metaphyse vom Schaft getrennt',
						ar: 'الكردوس منفصل عن جسم العظم',
					},
					hint: {
						en: 'Whatever the pattern in the condyles',
						de: 'Unabhängig vom Muster in den Kondylen',
						ar: 'أيًا كان شكل الكسر في اللقمتين',
					},
				},
			},
		},
	},
	bands: {
		i: {
			label: { en: 'Lateral split', de: 'Lateraler Spaltbruch', ar: 'انشطار وحشي' },
			physician: {
				en: 'A pure cleavage is typical of younger patients, whose dense cancellous bone resists depression. The lateral meniscus can be torn or caught in the gap.',
				de: 'Der reine Spaltbruch ist typisch für Jüngere, deren dichte Spongiosa der Impression widersteht. Der Außenmeniskus kann gerissen oder im Spalt eingeklemmt sein.',
				ar: 'الانشطار الصرف نموذجي لدى الأصغر سنًا، إذ يقاوم عظمهم الإسفنجي الكثيف الانخساف. قد يتمزق الغضروف الهلالي الوحشي أو ينحشر في الشق.',
			},
			patient: {
				en: 'A wedge has split off the outer top of the shin bone, inside the knee. Ask your care team before you put weight on that leg.',
				de: 'Außen am Schienbeinkopf ist im Knie ein Keil abgebrochen. Fragen Sie Ihr Behandlungsteam, bevor Sie das Bein belasten.',
				ar: 'انفصلت قطعة من الجهة الخارجية لأعلى عظم الساق داخل الركبة. اسأل فريقك الطبي قبل أن تحمّل وزنك على هذه الساق.',
			},
		},
		ii: {
			label: {
				en: 'Lateral split-depression',
				de: 'Lateraler Spalt mit Impression',
				ar: 'انشطار وانخساف وحشي',
			},
			physician: {
				en: 'This is the most frequent type, caused by valgus and axial load. Residual depression and widening of the plateau bear on knee stability.',
				de: 'Dies ist der häufigste Typ, verursacht durch Valgusstress und axiale Last. Verbleibende Impression und Verbreiterung des Plateaus beeinflussen die Kniestabilität.',
				ar: 'هذا أكثر الأنماط شيوعًا، وينجم عن قوة رَوَحية مع حمل محوري. يؤثر الانخساف المتبقي واتساع الهضبة في ثبات الركبة.',
			},
			patient: {
				en: 'The outer top of the shin bone has split, and part of the knee surface has sunk. Your surgeon can explain how uneven the joint is and what that means for you.',
				de: 'Der Schienbeinkopf ist außen gespalten, und ein Teil der Kniegelenkfläche ist eingesunken. Ihr chirurgisches Team kann erklären, wie uneben das Gelenk ist und was das für Sie heißt.',
				ar: 'انشقت الجهة الخارجية لأعلى عظم الساق وهبط جزء من سطح الركبة. يستطيع جرّاحك أن يشرح مدى عدم استواء المفصل وما يعنيه لك.',
			},
		},
		iii: {
			label: { en: 'Lateral depression', de: 'Laterale Impression', ar: 'انخساف وحشي' },
			physician: {
				en: 'Pure depression usually follows low-energy trauma in osteoporotic bone. Central depressions tend to be more stable than peripheral or posterior ones.',
				de: 'Die reine Impression folgt meist einem Niedrigenergietrauma bei Osteoporose. Zentrale Impressionen sind eher stabil als randständige oder dorsale.',
				ar: 'يلي الانخساف الصرف عادة رضًا منخفض الطاقة في عظم هش. الانخساف المركزي أكثر ثباتًا في الغالب من المحيطي أو الخلفي.',
			},
			patient: {
				en: 'The outer knee surface of the shin bone has been dented without splitting. This is more common in weakened bone, so ask your doctor about your bone health.',
				de: 'Die äußere Kniegelenkfläche des Schienbeins ist eingedrückt, aber nicht gespalten. Das kommt bei geschwächtem Knochen häufiger vor; sprechen Sie daher Ihre Knochengesundheit an.',
				ar: 'انضغط سطح الركبة الخارجي في عظم الساق دون أن ينشق. يشيع ذلك في العظم الضعيف، فاسأل طبيبك عن صحة عظامك.',
			},
		},
		iv: {
			label: { en: 'Medial condyle', de: 'Medialer Kondylus', ar: 'اللقمة الإنسية' },
			physician: {
				en: 'A medial fracture can represent a fracture-dislocation of the knee. It is associated with injury to the ligaments, popliteal artery and peroneal nerve.',
				de: 'Hinter einer medialen Fraktur kann eine Luxationsfraktur des Knies stehen. Sie geht gehäuft mit Verletzungen von Bändern, A. poplitea und N. peroneus einher.',
				ar: 'قد يمثل الكسر الإنسي كسرًا خلعيًا في الركبة. وهو يرتبط بإصابة الأربطة والشريان المأبضي والعصب الشظوي.',
			},
			patient: {
				en: 'The inner top of the shin bone is broken, and nearby vessels and nerves can be hurt too. If the foot turns cold, pale or numb, get medical help now.',
				de: 'Der Schienbeinkopf ist innen gebrochen; auch nahe Gefäße und Nerven können verletzt sein. Wird der Fuß kalt, blass oder taub, holen Sie sofort ärztliche Hilfe.',
				ar: 'الجهة الداخلية لأعلى عظم الساق مكسورة، وقد تتأذى الأوعية والأعصاب القريبة. إذا أصبحت القدم باردة أو شاحبة أو خدرة، اطلب المساعدة الطبية الآن.',
			},
		},
		v: {
			label: { en: 'Bicondylar', de: 'Bikondylär', ar: 'ثنائي اللقمة' },
			physician: {
				en: 'Both condyles are fractured, usually by high energy, while the central metaphysis stays joined to the shaft. Your local pathway for high-energy knee injuries covers the soft tissues.',
				de: 'Beide Kondylen sind frakturiert, meist durch hohe Energie; die zentrale Metaphyse bleibt mit dem Schaft verbunden. Für die Weichteile gilt Ihr lokaler Standard für Hochrasanzverletzungen des Knies.',
				ar: 'اللقمتان مكسورتان، بطاقة عالية عادة، ويبقى وسط الكردوس متصلًا بجسم العظم. المرجع في الأنسجة الرخوة هو البروتوكول المحلي لإصابات الركبة عالية الطاقة.',
			},
			patient: {
				en: 'The top of the shin bone is broken on both sides of the knee. If pain keeps rising or the calf becomes tight and swollen, get medical help now.',
				de: 'Der Schienbeinkopf ist auf beiden Seiten des Knies gebrochen. Nimmt der Schmerz stetig zu oder schwillt die Wade prall an, holen Sie sofort ärztliche Hilfe.',
				ar: 'أعلى عظم الساق مكسور في جهتي الركبة. إذا استمر الألم في الازدياد أو تورمت بطة الساق واشتدت، اطلب المساعدة الطبية الآن.',
			},
		},
		vi: {
			label: { en: 'Dissociated from the shaft', de: 'Vom Schaft getrennt', ar: 'منفصل عن جسم العظم' },
			physician: {
				en: 'No part of the joint surface remains attached to the diaphysis. This type carries the greatest risk of severe soft-tissue damage and compartment syndrome.',
				de: 'Kein Teil der Gelenkfläche ist noch mit der Diaphyse verbunden. Dieser Typ trägt das größte Risiko für schweren Weichteilschaden und Kompartmentsyndrom.',
				ar: 'لا يبقى أي جزء من السطح المفصلي متصلًا بجسم العظم. يحمل هذا النمط أكبر خطر للأذية الشديدة في الأنسجة الرخوة ولمتلازمة الحجرات.',
			},
			patient: {
				en: 'The whole top of the shin bone has broken away, and swelling can cut off blood flow in the leg. For worsening pain, numbness or weak toes, get medical help now.',
				de: 'Der ganze Schienbeinkopf ist abgebrochen, und eine Schwellung kann die Durchblutung im Bein abdrücken. Bei stärkerem Schmerz, Taubheit oder schwachen Zehen holen Sie sofort ärztliche Hilfe.',
				ar: 'انفصل أعلى عظم الساق بكامله، وقد يقطع التورم جريان الدم في الساق. عند اشتداد الألم أو الخدر أو ضعف أصابع القدم، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
