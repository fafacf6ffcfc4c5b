import { tnmText } from '../tnm.text'

const patientText = {
	stageI: {
		en: 'The melanoma is fairly thin, and no spread was found. This is an early stage; your skin team can show you how to check your skin and the scar.',
		de: 'Das Melanom ist eher dünn, und es wurde keine Streuung gefunden. Das ist ein frühes Stadium; Ihr Hautteam kann Ihnen zeigen, wie Sie Haut und Narbe selbst kontrollieren.',
		ar: 'الميلانوما رقيقة نسبيًا ولم يُرصد انتشار. هذه مرحلة مبكرة، ويمكن لفريق الجلدية أن يعلّمك فحص جلدك والندبة.',
	},
	stageII: {
		en: 'The melanoma is thicker or its surface is broken, but no spread was found. It is more likely to return than a thin one, so ask your skin team which signs to watch for.',
		de: 'Das Melanom ist dicker oder an der Oberfläche aufgebrochen, eine Streuung wurde aber nicht gefunden. Es kehrt eher zurück als ein dünnes; fragen Sie Ihr Hautteam, auf welche Zeichen Sie achten sollen.',
		ar: 'الميلانوما أسمك أو سطحها متقرح، لكن لم يُرصد انتشار. احتمال عودتها أكبر من الرقيقة، فاسأل فريق الجلدية عن العلامات التي تنتبه لها.',
	},
	stageIII: {
		en: 'Melanoma has reached nearby lymph nodes or the skin on the way to them, but was not found in distant organs. The outlook differs widely within this stage, so ask your melanoma team about your subgroup.',
		de: 'Das Melanom hat nahe Lymphknoten oder die Haut auf dem Weg dorthin erreicht, wurde aber nicht in entfernten Organen gefunden. Die Aussichten sind in diesem Stadium sehr verschieden; fragen Sie Ihr Melanomteam nach Ihrer Untergruppe.',
		ar: 'بلغت الميلانوما عقدًا لمفية قريبة أو الجلد في الطريق إليها، ولم تُرصد في أعضاء بعيدة. تتباين التوقعات كثيرًا ضمن هذه المرحلة، فاسأل فريق الميلانوما عن مجموعتك الفرعية.',
	},
}

export const text = {
	name: { en: 'Melanoma TNM stage', de: 'Melanom: TNM-Stadium', ar: 'مرحلة TNM للميلانوما' },
	aliases: {
		en: ['TNM melanoma', 'AJCC melanoma staging'],
		de: ['TNM Melanom', 'AJCC-Stadium Melanom'],
		ar: ['تي إن إم الميلانوما', 'تصنيف الورم الميلانيني'],
	},
	keywords: {
		en: [
			'malignant melanoma',
			'skin cancer',
			'Breslow thickness',
			'sentinel node',
			'cancerous mole',
			'in-transit metastasis',
			'cancer staging',
		],
		de: [
			'malignes Melanom',
			'schwarzer Hautkrebs',
			'Breslow',
			'Tumordicke',
			'Wächterlymphknoten',
			'bösartiges Muttermal',
			'Tumorstadium',
		],
		ar: [
			'ميلانوما',
			'سرطان الجلد',
			'الورم الميلانيني',
			'سماكة بريسلو',
			'العقدة الحارسة',
			'شامة خبيثة',
			'مراحل السرطان',
		],
	},
	purpose: {
		en: 'Pathological stage of melanoma of the skin',
		de: 'Pathologisches Stadium des Melanoms der Haut',
		ar: 'المرحلة النسيجية لميلانوما الجلد',
	},
	variant: {
		en: 'AJCC TNM, 8th edition, pathological stage',
		de: 'AJCC-TNM, 8. Auflage, pathologisches Stadium',
		ar: 'نظام AJCC TNM، الإصدار 8، المرحلة النسيجية',
	},
	population: {
		en: 'Melanoma of the skin after excision and any nodal staging. Not for mucosal, conjunctival or uveal melanoma.',
		de: 'Melanome der Haut nach Exzision und gegebenenfalls Lymphknotenstaging. Nicht für Schleimhaut-, Bindehaut- oder Uveamelanome.',
		ar: 'ميلانوما الجلد بعد الاستئصال وتقييم العقد إن أُجري. لا يشمل ميلانوما الأغشية المخاطية أو الملتحمة أو العنبية.',
	},
	pitfalls: [
		{
			en: 'The clinical groups differ: T1b N0 is clinical IB, and clinical stage III has no subgroups.',
			de: 'Die klinischen Gruppen weichen ab: T1b N0 ist klinisch IB, und das klinische Stadium III hat keine Untergruppen.',
			ar: 'تختلف المجموعات السريرية: T1b N0 هي IB سريريًا، وليس للمرحلة السريرية III مجموعات فرعية.',
		},
		{
			en: 'An unknown primary (T0) has no stage group with N0, N1a, N2a or N3a.',
			de: 'Ein unbekannter Primärtumor (T0) hat mit N0, N1a, N2a oder N3a kein Stadium.',
			ar: 'لا مرحلة للورم الأولي المجهول (T0) مع N0 أو N1a أو N2a أو N3a.',
		},
	],
	inputs: {
		tumor: {
			label: tnmText.tumor,
			hint: {
				en: 'Breslow thickness, rounded to 0.1 mm, and ulceration on histology',
				de: 'Tumordicke nach Breslow, auf 0.1 mm gerundet, und histologische Ulzeration',
				ar: 'سماكة بريسلو مقرّبة إلى 0.1 mm، والتقرح نسيجيًا',
			},
			options: {
				t0: {
					label: {
						en: 'Primary unknown or fully regressed',
						de: 'Primärtumor unbekannt oder ganz zurückgebildet',
						ar: 'ورم أولي مجهول أو متراجع كليًا',
					},
				},
				tis: { label: { en: 'Melanoma in situ', de: 'Melanoma in situ', ar: 'ميلانوما لابدة' } },
				t1a: {
					label: {
						en: 'Below 0.8 mm, not ulcerated',
						de: 'Unter 0.8 mm, nicht ulzeriert',
						ar: 'أقل من 0.8 mm دون تقرح',
					},
				},
				t1b: {
					label: {
						en: '0.8–1.0 mm, or thinner and ulcerated',
						de: '0.8–1.0 mm oder dünner und ulzeriert',
						ar: '0.8–1.0 mm، أو أرق مع تقرح',
					},
				},
				t2a: {
					label: {
						en: '1.1–2.0 mm, not ulcerated',
						de: '1.1–2.0 mm, nicht ulzeriert',
						ar: '1.1–2.0 mm دون تقرح',
					},
				},
				t2b: {
					label: { en: '1.1–2.0 mm, ulcerated', de: '1.1–2.0 mm, ulzeriert', ar: '1.1–2.0 mm مع تقرح' },
				},
				t3a: {
					label: {
						en: '2.1–4.0 mm, not ulcerated',
						de: '2.1–4.0 mm, nicht ulzeriert',
						ar: '2.1–4.0 mm دون تقرح',
					},
				},
				t3b: {
					label: { en: '2.1–4.0 mm, ulcerated', de: '2.1–4.0 mm, ulzeriert', ar: '2.1–4.0 mm مع تقرح' },
				},
				t4a: {
					label: {
						en: 'Over 4.0 mm, not ulcerated',
						de: 'Über 4.0 mm, nicht ulzeriert',
						ar: 'أكثر من 4.0 mm دون تقرح',
					},
				},
				t4b: {
					label: { en: 'Over 4.0 mm, ulcerated', de: 'Über 4.0 mm, ulzeriert', ar: 'أكثر من 4.0 mm مع تقرح' },
				},
			},
		},
		nodes: {
			label: tnmText.nodes,
			hint: {
				en: 'Occult: found only by microscopy, as at sentinel biopsy. Satellites: in-transit, satellite or microsatellite metastases, which always give a c category',
				de: 'Okkult: nur mikroskopisch erkannt, etwa im Sentinel. Satelliten: In-transit-, Satelliten- oder Mikrosatellitenmetastasen; sie ergeben stets eine c-Kategorie',
				ar: 'الخفية: تُكشف مجهريًا فقط، كما في خزعة العقدة الحارسة. السواتل: نقائل على مسار النزح اللمفي أو ساتلة أو ساتلة مجهرية، وتعطي دائمًا فئة c',
			},
			options: {
				n0: {
					label: {
						en: 'No node involved, no satellites',
						de: 'Kein Lymphknotenbefall, keine Satelliten',
						ar: 'لا عقد مصابة ولا سواتل',
					},
				},
				n1a: { label: { en: 'One occult node', de: 'Ein okkulter Lymphknoten', ar: 'عقدة خفية واحدة' } },
				n1b: {
					label: {
						en: 'One clinically detected node',
						de: 'Ein klinisch erkannter Lymphknoten',
						ar: 'عقدة واحدة مكتشفة سريريًا',
					},
				},
				n1c: {
					label: {
						en: 'Satellites, no node involved',
						de: 'Satelliten ohne Lymphknotenbefall',
						ar: 'سواتل دون عقد مصابة',
					},
				},
				n2a: {
					label: {
						en: '2–3 nodes, all occult',
						de: '2–3 Lymphknoten, alle okkult',
						ar: '2–3 عقد، كلها خفية',
					},
				},
				n2b: {
					label: {
						en: '2–3 nodes, at least one clinically detected',
						de: '2–3 Lymphknoten, mindestens einer klinisch erkannt',
						ar: '2–3 عقد، إحداها على الأقل مكتشفة سريريًا',
					},
				},
				n2c: {
					label: {
						en: 'Satellites and one node',
						de: 'Satelliten und ein Lymphknoten',
						ar: 'سواتل مع عقدة واحدة',
					},
				},
				n3a: {
					label: {
						en: '4 or more nodes, all occult',
						de: 'Mindestens 4 Lymphknoten, alle okkult',
						ar: '4 عقد فأكثر، كلها خفية',
					},
				},
				n3b: {
					label: {
						en: '4 or more with any clinically detected, or matted nodes',
						de: 'Ab 4 Lymphknoten, mindestens einer klinisch erkannt, oder verbackene',
						ar: '4 عقد فأكثر بينها مكتشفة سريريًا، أو عقد متلاصقة',
					},
				},
				n3c: {
					label: {
						en: 'Satellites, and several or matted nodes',
						de: 'Satelliten und mehrere oder verbackene Lymphknoten',
						ar: 'سواتل مع أكثر من عقدة أو عقد متلاصقة',
					},
				},
			},
		},
		metastasis: {
			label: tnmText.metastasis,
			options: {
				m0: tnmText.m0,
				m1: {
					label: {
						en: 'Distant skin, soft tissue, nodes or organs',
						de: 'Fernmetastasen in Haut, Weichteilen, Lymphknoten oder Organen',
						ar: 'نقائل بعيدة في الجلد أو النسج الرخوة أو العقد أو الأعضاء',
					},
				},
			},
		},
	},
	reasons: tnmText.reasons,
	alerts: tnmText.alerts,
	bands: {
		0: {
			label: { en: 'Melanoma in situ', de: 'Melanoma in situ', ar: 'ميلانوما لابدة' },
			physician: {
				en: 'The lesion is confined to the epidermis. A partial biopsy can miss invasion, above all in lentigo maligna; your local melanoma guideline applies.',
				de: 'Die Läsion ist auf die Epidermis begrenzt. Eine Teilbiopsie kann eine Invasion verfehlen, vor allem bei Lentigo maligna; es gilt Ihre lokale Melanom-Leitlinie.',
				ar: 'الآفة محصورة في البشرة. قد تفوّت الخزعة الجزئية الغزو، وخاصة في النمشة الخبيثة، والمرجع هو الإرشادات المحلية للميلانوما.',
			},
			patient: {
				en: 'Melanoma cells were found only in the top layer of the skin. Ask your skin team whether the edges of the removed area were clear.',
				de: 'Melanomzellen wurden nur in der obersten Hautschicht gefunden. Fragen Sie Ihr Hautteam, ob die Ränder der entfernten Stelle frei waren.',
				ar: 'وُجدت خلايا الميلانوما في الطبقة السطحية من الجلد فقط. اسأل فريق الجلدية هل كانت حواف المنطقة المستأصلة سليمة.',
			},
		},
		IA: {
			label: { en: 'Thin, node-negative', de: 'Dünn, nodal negativ', ar: 'رقيقة والعقد سليمة' },
			physician: {
				en: 'Thickness is at most 1.0 mm, without regional spread. T1b counts here pathologically but as IB clinically, so check which your local guideline means.',
				de: 'Die Tumordicke beträgt höchstens 1.0 mm, ohne regionäre Streuung. T1b zählt pathologisch hierher, klinisch zu IB; prüfen Sie, was Ihre lokale Leitlinie meint.',
				ar: 'لا تتجاوز السماكة 1.0 mm، دون انتشار ناحي. تُحتسب T1b هنا نسيجيًا وفي IB سريريًا، فتحقق أيهما تقصد الإرشادات المحلية.',
			},
			patient: patientText.stageI,
		},
		IB: {
			label: { en: 'Up to 2 mm, not ulcerated', de: 'Bis 2 mm, nicht ulzeriert', ar: 'حتى 2 mm دون تقرح' },
			physician: {
				en: 'This group holds only T2a N0. It presumes pathologically negative nodes, assessed as your local sentinel node pathway describes.',
				de: 'Diese Gruppe enthält nur T2a N0. Sie setzt histologisch freie Lymphknoten voraus, beurteilt nach Ihrem lokalen Sentinel-Standard.',
				ar: 'لا تضم هذه المجموعة إلا T2a N0. وتفترض سلامة العقد نسيجيًا وفق البروتوكول المحلي للعقدة الحارسة.',
			},
			patient: patientText.stageI,
		},
		IIA: {
			label: {
				en: 'Intermediate, node-negative',
				de: 'Mitteldick, nodal negativ',
				ar: 'متوسطة السماكة والعقد سليمة',
			},
			physician: {
				en: 'This covers T2b and T3a without regional spread: ulceration weighs like one step in thickness. Local melanoma guidelines often separate it from IIB and IIC.',
				de: 'Umfasst T2b und T3a ohne regionäre Streuung: Die Ulzeration wiegt wie eine Dickenstufe. Lokale Melanom-Leitlinien trennen die Gruppe oft von IIB und IIC.',
				ar: 'تشمل T2b و T3a دون انتشار ناحي، فالتقرح يعادل درجة في السماكة. وكثيرًا ما تفصلها الإرشادات المحلية للميلانوما عن IIB و IIC.',
			},
			patient: patientText.stageII,
		},
		IIB: {
			label: { en: 'Thick or ulcerated', de: 'Dick oder ulzeriert', ar: 'سميكة أو متقرحة' },
			physician: {
				en: 'This covers T3b and T4a without regional spread. Recurrence risk is substantial despite negative nodes; follow your local pathway for high-risk primaries.',
				de: 'Umfasst T3b und T4a ohne regionäre Streuung. Das Rezidivrisiko ist trotz freier Lymphknoten erheblich; folgen Sie Ihrem lokalen Standard für Hochrisiko-Primärtumoren.',
				ar: 'تشمل T3b و T4a دون انتشار ناحي. خطر النكس كبير رغم سلامة العقد، فاتبع البروتوكول المحلي للأورام الأولية مرتفعة الخطر.',
			},
			patient: patientText.stageII,
		},
		IIC: {
			label: { en: 'Thick and ulcerated', de: 'Dick und ulzeriert', ar: 'سميكة ومتقرحة' },
			physician: {
				en: 'An ulcerated melanoma over 4.0 mm has negative nodes. Its prognosis is worse than that of IIIA, which the skin tumour board takes into account.',
				de: 'Ein ulzeriertes Melanom über 4.0 mm ist nodal negativ. Die Prognose ist schlechter als in IIIA, was die Hauttumorkonferenz berücksichtigt.',
				ar: 'ميلانوما متقرحة تتجاوز 4.0 mm والعقد سليمة. مآلها أسوأ من IIIA، وتراعي لجنة أورام الجلد ذلك.',
			},
			patient: patientText.stageII,
		},
		IIIA: {
			label: { en: 'Occult nodal spread', de: 'Okkulter Nodalbefall', ar: 'انتشار عقدي خفي' },
			physician: {
				en: 'A T1a–T2a primary has up to three occult nodes. This is the most favourable regional group, and local guidelines also weigh the size of the sentinel deposit.',
				de: 'Ein Primärtumor T1a–T2a hat bis zu drei okkulte Lymphknoten. Dies ist die günstigste regionäre Gruppe; lokale Leitlinien werten auch die Tumorlast im Sentinel.',
				ar: 'ورم أولي T1a–T2a مع ثلاث عقد خفية على الأكثر. هذه أفضل المجموعات الناحية مآلًا، وتراعي الإرشادات المحلية حجم البؤرة في العقدة الحارسة.',
			},
			patient: patientText.stageIII,
		},
		IIIB: {
			label: { en: 'Limited regional spread', de: 'Begrenzte regionäre Streuung', ar: 'انتشار ناحي محدود' },
			physician: {
				en: 'The primary is at most T3a, with up to three nodes or with satellites alone, beyond the limits of IIIA. Your local pathway for regional melanoma applies.',
				de: 'Der Primärtumor ist höchstens T3a, mit bis zu drei Lymphknoten oder allein Satelliten, jenseits der Grenzen von IIIA. Es gilt Ihr lokaler Standard für das regionär metastasierte Melanom.',
				ar: 'الورم الأولي T3a على الأكثر، مع ثلاث عقد فأقل أو سواتل وحدها، بما يتجاوز حدود IIIA. يسري البروتوكول المحلي للميلانوما الناحية.',
			},
			patient: patientText.stageIII,
		},
		IIIC: {
			label: { en: 'Advanced regional disease', de: 'Regionär fortgeschritten', ar: 'مرض ناحي متقدم' },
			physician: {
				en: 'Regional spread is N2c or N3, accompanies a T3b–T4b primary, or is N2b with an unknown primary. The group is broad, so give the skin tumour board both categories.',
				de: 'Die regionäre Streuung ist N2c oder N3, begleitet einen Primärtumor T3b–T4b oder ist N2b bei unbekanntem Primärtumor. Die Gruppe ist breit; nennen Sie der Hauttumorkonferenz beide Kategorien.',
				ar: 'الانتشار الناحي N2c أو N3، أو يرافق ورمًا أوليًا T3b–T4b، أو هو N2b مع ورم أولي مجهول. المجموعة واسعة، فاذكر الفئتين للجنة أورام الجلد.',
			},
			patient: patientText.stageIII,
		},
		IIID: {
			label: { en: 'Extensive regional disease', de: 'Regionär ausgedehnt', ar: 'مرض ناحي واسع' },
			physician: {
				en: 'A T4b primary has N3 disease. This group has the worst prognosis short of distant metastasis and is a matter for the skin tumour board.',
				de: 'Ein T4b-Primärtumor geht mit N3 einher. Diese Gruppe hat die schlechteste Prognose ohne Fernmetastasen und gehört in die Hauttumorkonferenz.',
				ar: 'ورم أولي T4b مع N3. لهذه المجموعة أسوأ مآل دون النقائل البعيدة، وتُعرض على لجنة أورام الجلد.',
			},
			patient: patientText.stageIII,
		},
		IV: {
			label: { en: 'Distant metastasis', de: 'Fernmetastasen', ar: 'نقائل بعيدة' },
			physician: {
				en: 'Any distant site gives stage IV. Site and LDH refine the M category but not the stage, and local melanoma pathways single out brain involvement.',
				de: 'Jede Fernmetastase ergibt Stadium IV. Lokalisation und LDH verfeinern die M-Kategorie, nicht das Stadium; lokale Melanomstandards behandeln Hirnmetastasen gesondert.',
				ar: 'أي موضع بعيد يعطي المرحلة IV. يفصّل الموضع و LDH فئة M دون المرحلة، وتفرد البروتوكولات المحلية للميلانوما إصابة الدماغ.',
			},
			patient: {
				en: 'The melanoma has spread to a distant part of the body. Older survival figures no longer reflect the outlook, so ask your melanoma team about your own.',
				de: 'Das Melanom hat in eine entfernte Körperregion gestreut. Ältere Überlebenszahlen geben die Aussichten nicht mehr wieder; fragen Sie Ihr Melanomteam nach Ihren eigenen.',
				ar: 'انتشرت الميلانوما إلى جزء بعيد من الجسم. لم تعد أرقام النجاة القديمة تعكس الواقع، فاسأل فريق الميلانوما عن التوقعات في حالتك.',
			},
		},
	},
}
