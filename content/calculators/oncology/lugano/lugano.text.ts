const patientText = {
	bulky: {
		en: 'The lymphoma lies either above or below the breathing muscle and includes one large mass, which your care team can show you. If your face swells or you struggle to breathe, get medical help now.',
		de: 'Das Lymphom liegt entweder ober- oder unterhalb des Zwerchfells und umfasst einen großen Herd, den Ihr Behandlungsteam Ihnen zeigen kann. Wenn Ihr Gesicht anschwillt oder Sie schwer Luft bekommen, holen Sie sofort ärztliche Hilfe.',
		ar: 'تقع اللمفوما فوق الحجاب الحاجز أو تحته، وفيها كتلة كبيرة يمكن لفريقك الطبي أن يريك إياها. إذا تورم وجهك أو صعب عليك التنفس، اطلب المساعدة الطبية الآن.',
	},
}

export const text = {
	name: { en: 'Lugano stage of lymphoma', de: 'Lugano-Stadium bei Lymphom', ar: 'مرحلة لوغانو للمفوما' },
	aliases: {
		en: ['Lugano', 'Lugano classification', 'Modified Ann Arbor staging'],
		de: ['Lugano', 'Lugano-Klassifikation', 'Ann-Arbor-Stadium'],
		ar: ['لوغانو', 'لوجانو', 'آن أربور'],
	},
	keywords: {
		en: [
			'lymphoma',
			'Hodgkin',
			'non-Hodgkin',
			'NHL',
			'DLBCL',
			'B symptoms',
			'lymph node cancer',
			'bulky disease',
		],
		de: ['Lymphom', 'Lymphdrüsenkrebs', 'Morbus Hodgkin', 'Non-Hodgkin', 'NHL', 'DLBCL', 'B-Symptomatik'],
		ar: ['لمفوما', 'سرطان الغدد الليمفاوية', 'هودجكين', 'لاهودجكين', 'ليمفوما', 'ورم لمفي', 'أعراض B'],
	},
	purpose: {
		en: 'Extent of Hodgkin and non-Hodgkin lymphoma',
		de: 'Ausbreitung von Hodgkin- und Non-Hodgkin-Lymphomen',
		ar: 'مدى انتشار لمفوما هودجكين واللاهودجكينية',
	},
	variant: {
		en: 'Lugano 2014, as in AJCC 8th edition',
		de: 'Lugano 2014, nach AJCC, 8. Auflage',
		ar: 'لوغانو 2014، وفق الإصدار 8 من AJCC',
	},
	population: {
		en: 'Adults with newly diagnosed Hodgkin or non-Hodgkin lymphoma. Not for CLL, or for primary cutaneous or CNS lymphoma.',
		de: 'Erwachsene mit neu diagnostiziertem Hodgkin- oder Non-Hodgkin-Lymphom. Nicht für CLL, primär kutane oder ZNS-Lymphome.',
		ar: 'البالغون المشخّصون حديثًا بلمفوما هودجكين أو اللاهودجكينية. لا يشمل الابيضاض اللمفاوي المزمن ولا لمفوما الجلد أو الجهاز العصبي المركزي الأولية.',
	},
	pitfalls: [
		{
			en: 'The suffix E applies only to stages I and II. Extranodal disease with nodes on both sides of the diaphragm is stage IV.',
			de: 'Der Zusatz E gilt nur für die Stadien I und II. Extranodaler Befall mit Lymphknoten beidseits des Zwerchfells ist Stadium IV.',
			ar: 'تُستخدم اللاحقة E في المرحلتين I و II فقط. الإصابة خارج العقد مع عقد على جانبي الحجاب الحاجز هي المرحلة IV.',
		},
		{
			en: 'The suffixes A and B apply only to Hodgkin lymphoma.',
			de: 'Die Zusätze A und B gelten nur für das Hodgkin-Lymphom.',
			ar: 'تُستخدم اللاحقتان A و B في لمفوما هودجكين فقط.',
		},
	],
	inputs: {
		lymphomaType: {
			label: { en: 'Type of lymphoma', de: 'Art des Lymphoms', ar: 'نوع اللمفوما' },
			options: {
				hodgkin: { label: { en: 'Hodgkin', de: 'Hodgkin', ar: 'هودجكين' } },
				'non-hodgkin': { label: { en: 'Non-Hodgkin', de: 'Non-Hodgkin', ar: 'لاهودجكينية' } },
			},
		},
		nodalExtent: {
			label: { en: 'Nodal involvement', de: 'Nodaler Befall', ar: 'الإصابة العقدية' },
			hint: {
				en: 'Spleen, thymus and Waldeyer ring count as nodal',
				de: 'Milz, Thymus und Waldeyer-Rachenring zählen als nodal',
				ar: 'يُعدّ الطحال والتوتة وحلقة فالداير مواضع عقدية',
			},
			options: {
				none: { label: { en: 'No nodal region', de: 'Keine Lymphknotenregion', ar: 'لا منطقة عقدية' } },
				'one-region': {
					label: { en: 'One nodal region', de: 'Eine Lymphknotenregion', ar: 'منطقة عقدية واحدة' },
				},
				'one-side': {
					label: {
						en: 'Several regions on one side of the diaphragm',
						de: 'Mehrere Regionen auf einer Seite des Zwerchfells',
						ar: 'أكثر من منطقة في جانب واحد من الحجاب الحاجز',
					},
				},
				'both-sides': {
					label: {
						en: 'Regions on both sides of the diaphragm',
						de: 'Regionen beidseits des Zwerchfells',
						ar: 'مناطق على جانبي الحجاب الحاجز',
					},
					hint: {
						en: 'Includes nodes above the diaphragm with the spleen',
						de: 'Auch Lymphknoten oberhalb des Zwerchfells mit Milzbefall',
						ar: 'تشمل عقدًا فوق الحجاب الحاجز مع الطحال',
					},
				},
			},
		},
		extranodalExtent: {
			label: { en: 'Extranodal involvement', de: 'Extranodaler Befall', ar: 'الإصابة خارج العقد' },
			options: {
				none: { label: { en: 'No extranodal site', de: 'Kein extranodaler Herd', ar: 'لا موضع خارج العقد' } },
				contiguous: {
					label: {
						en: 'Direct extension from a nodal site',
						de: 'Direktes Übergreifen von einem nodalen Herd',
						ar: 'امتداد مباشر من موضع عقدي',
					},
					hint: {
						en: 'Also one localised organ lesion with that organ’s regional nodes',
						de: 'Auch ein umschriebener Organherd mit den regionären Lymphknoten dieses Organs',
						ar: 'وكذلك آفة محدودة في عضو واحد مع عقده الناحية',
					},
				},
				'separate-site': {
					label: {
						en: 'One localised site, not contiguous with nodes',
						de: 'Ein umschriebener Herd ohne Kontakt zu Lymphknoten',
						ar: 'موضع محدود واحد غير متصل بالعقد',
					},
				},
				disseminated: {
					label: {
						en: 'Diffuse, or several sites',
						de: 'Diffus oder mehrere Herde',
						ar: 'منتشرة أو في عدة مواضع',
					},
					hint: {
						en: 'Also any marrow, liver or CSF involvement, or several lung lesions',
						de: 'Auch jeder Befall von Knochenmark, Leber oder Liquor sowie mehrere Lungenherde',
						ar: 'وكذلك أي إصابة للنقي أو الكبد أو السائل الدماغي الشوكي، أو آفات رئوية متعددة',
					},
				},
			},
		},
		bulkyDisease: {
			label: { en: 'Bulky disease', de: 'Bulk-Befall', ar: 'كتلة ضخمة' },
			hint: {
				en: 'Changes stage II only. Hodgkin: over 10 cm or a third of the chest width. Suggested: 6 cm in follicular lymphoma, 10 cm in DLBCL',
				de: 'Ändert nur Stadium II. Hodgkin: über 10 cm oder ein Drittel der Thoraxbreite. Vorgeschlagen: 6 cm beim follikulären Lymphom, 10 cm beim DLBCL',
				ar: 'تغيّر المرحلة II فقط. هودجكين: أكبر من 10 cm أو من ثلث عرض الصدر. المقترح: 6 cm في اللمفوما الجريبية و 10 cm في DLBCL',
			},
		},
		bSymptoms: {
			label: { en: 'B symptoms', de: 'B-Symptome', ar: 'أعراض B' },
			hint: {
				en: 'Unexplained fever above 38 °C (100.4 °F), drenching night sweats, or loss of over 10% of body weight in 6 months',
				de: 'Unerklärtes Fieber über 38 °C (100.4 °F), durchnässender Nachtschweiß oder Gewichtsverlust über 10% in 6 Monaten',
				ar: 'حمى غير مفسرة أعلى من 38 °C (100.4 °F)، أو تعرق ليلي غزير، أو فقد أكثر من 10% من الوزن خلال 6 أشهر',
			},
		},
	},
	reasons: {
		noInvolvement: {
			en: 'A stage needs at least one involved site. Choose a nodal or an extranodal finding.',
			de: 'Ein Stadium setzt mindestens einen Befall voraus. Wählen Sie einen nodalen oder extranodalen Befund.',
			ar: 'تتطلب المرحلة موضعًا مصابًا واحدًا على الأقل. اختر إصابة عقدية أو خارج العقد.',
		},
		extensionWithoutNodes: {
			en: 'Direct extension starts from a nodal site. Choose that region, or choose one localised extranodal site.',
			de: 'Ein direktes Übergreifen geht von einem nodalen Herd aus. Wählen Sie diese Region oder einen umschriebenen extranodalen Herd.',
			ar: 'ينشأ الامتداد المباشر من موضع عقدي. اختر تلك المنطقة، أو اختر موضعًا محدودًا واحدًا خارج العقد.',
		},
	},
	alerts: {
		possibleExtranodalPrimary: {
			physician: {
				en: 'A lymphoma that arises in one organ and involves only its regional nodes is usually staged IIE instead.',
				de: 'Ein Lymphom, das in einem Organ entsteht und nur dessen regionäre Lymphknoten befällt, wird stattdessen meist als IIE eingestuft.',
				ar: 'اللمفوما التي تنشأ في عضو واحد ولا تصيب إلا عقده الناحية تُصنَّف عادة IIE بدلًا من ذلك.',
			},
			patient: {
				en: 'The stage may be lower if the affected lymph nodes belong to the organ where the lymphoma began. Your care team can tell you.',
				de: 'Das Stadium kann niedriger sein, wenn die betroffenen Lymphknoten zu dem Organ gehören, in dem das Lymphom begann. Ihr Behandlungsteam kann es Ihnen sagen.',
				ar: 'قد تكون المرحلة أدنى إذا كانت العقد المصابة تابعة للعضو الذي بدأت فيه اللمفوما. يمكن لفريقك الطبي تحديد ذلك.',
			},
		},
	},
	bands: {
		I: {
			label: { en: 'Limited, one region', de: 'Begrenzt, eine Region', ar: 'محدودة، منطقة واحدة' },
			physician: {
				en: 'A single lymphatic site is involved. Histology and prognostic factors weigh more than the stage in local lymphoma protocols.',
				de: 'Eine einzelne lymphatische Region ist befallen. Histologie und Prognosefaktoren wiegen in lokalen Lymphomprotokollen schwerer als das Stadium.',
				ar: 'موضع لمفي واحد مصاب. للنمط النسيجي والعوامل الإنذارية وزن أكبر من المرحلة في البروتوكولات المحلية للمفوما.',
			},
			patient: {
				en: 'The lymphoma was found in only one group of lymph nodes or one lymph organ. Ask your care team about the exact type, which matters more than the stage.',
				de: 'Das Lymphom wurde nur in einer Lymphknotengruppe oder einem Lymphorgan gefunden. Fragen Sie Ihr Behandlungsteam nach der genauen Art, die wichtiger ist als das Stadium.',
				ar: 'وُجدت اللمفوما في مجموعة واحدة من العقد أو في عضو لمفي واحد. اسأل فريقك الطبي عن نوعها الدقيق، فهو أهم من المرحلة.',
			},
		},
		IE: {
			label: {
				en: 'Limited, one extranodal site',
				de: 'Begrenzt, rein extranodal',
				ar: 'محدودة، موضع خارج العقد',
			},
			physician: {
				en: 'One extranodal site is involved without nodes, which is rare in Hodgkin lymphoma. Sites such as the stomach or testis have local pathways of their own.',
				de: 'Ein extranodaler Herd besteht ohne Lymphknotenbefall, was beim Hodgkin-Lymphom selten ist. Für Orte wie Magen oder Hoden gelten eigene lokale Standards.',
				ar: 'موضع واحد خارج العقد مصاب دون عقد، وهذا نادر في لمفوما هودجكين. لمواضع كالمعدة والخصية بروتوكولات محلية خاصة.',
			},
			patient: {
				en: 'The lymphoma was found in one place outside the lymph nodes, and nowhere else. Your lymphoma team can explain what it means in that organ.',
				de: 'Das Lymphom wurde an einer Stelle außerhalb der Lymphknoten gefunden und sonst nirgends. Ihr Lymphomteam kann erklären, was es in diesem Organ bedeutet.',
				ar: 'وُجدت اللمفوما في مكان واحد خارج العقد اللمفية دون غيره. يشرح لك فريق اللمفوما ما تعنيه في ذلك العضو.',
			},
		},
		II: {
			label: { en: 'Limited, several regions', de: 'Begrenzt, mehrere Regionen', ar: 'محدودة، عدة مناطق' },
			physician: {
				en: 'Two or more nodal regions lie on one side of the diaphragm, without bulk. Their number counts towards the risk group in many local protocols.',
				de: 'Mindestens zwei nodale Regionen liegen auf einer Seite des Zwerchfells, ohne Bulk. Ihre Zahl geht in vielen lokalen Protokollen in die Risikogruppe ein.',
				ar: 'منطقتان عقديتان أو أكثر في جانب واحد من الحجاب الحاجز، دون كتلة ضخمة. يدخل عددها في فئة الخطر في كثير من البروتوكولات المحلية.',
			},
			patient: {
				en: 'Several groups of lymph nodes are affected, all either above or below the breathing muscle. This counts as a limited stage, which your lymphoma team can explain.',
				de: 'Mehrere Lymphknotengruppen sind betroffen, alle entweder ober- oder unterhalb des Zwerchfells. Das gilt als begrenztes Stadium, das Ihr Lymphomteam erklären kann.',
				ar: 'أصيبت عدة مجموعات من العقد اللمفية، كلها فوق الحجاب الحاجز أو كلها تحته. تُعدّ هذه مرحلة محدودة، ويمكن لفريق اللمفوما شرحها.',
			},
		},
		IIE: {
			label: {
				en: 'Limited, direct extension',
				de: 'Begrenzt, per continuitatem',
				ar: 'محدودة، امتداد مباشر',
			},
			physician: {
				en: 'Nodal disease on one side of the diaphragm extends directly into adjacent tissue, or one organ lesion involves its regional nodes. Only this relation separates it from stage IV, so agree it at the lymphoma board.',
				de: 'Ein nodaler Befall auf einer Zwerchfellseite greift direkt auf Nachbargewebe über, oder ein Organherd geht mit Befall seiner regionären Lymphknoten einher. Nur diese Lagebeziehung grenzt das von Stadium IV ab; stimmen Sie sie in der Lymphomkonferenz ab.',
				ar: 'إصابة عقدية في جانب واحد من الحجاب الحاجز تمتد مباشرة إلى نسيج مجاور، أو آفة في عضو واحد مع إصابة عقده الناحية. هذا الارتباط وحده يفصلها عن المرحلة IV، فأكّده في لجنة اللمفوما.',
			},
			patient: {
				en: 'The lymphoma involves lymph nodes and an organ or tissue right beside them. It still counts as a limited stage, and your lymphoma team can show you the area.',
				de: 'Das Lymphom betrifft Lymphknoten und ein unmittelbar benachbartes Organ oder Gewebe. Es gilt weiter als begrenztes Stadium; Ihr Lymphomteam kann Ihnen den Bereich zeigen.',
				ar: 'تصيب اللمفوما عقدًا لمفية وعضوًا أو نسيجًا مجاورًا لها مباشرة. تبقى المرحلة محدودة، ويمكن لفريق اللمفوما أن يريك المنطقة.',
			},
		},
		'II-bulky': {
			label: { en: 'Bulky', de: 'Mit Bulk', ar: 'مع كتلة ضخمة' },
			physician: {
				en: 'Stage II with bulk can count as limited or advanced, depending on histology and prognostic factors. Your local lymphoma protocol decides which.',
				de: 'Stadium II mit Bulk kann je nach Histologie und Prognosefaktoren als begrenzt oder fortgeschritten gelten. Darüber entscheidet Ihr lokales Lymphomprotokoll.',
				ar: 'قد تُعدّ المرحلة II مع كتلة ضخمة محدودة أو متقدمة بحسب النمط النسيجي والعوامل الإنذارية. ويحسم ذلك البروتوكول المحلي للمفوما.',
			},
			patient: patientText.bulky,
		},
		'IIE-bulky': {
			label: {
				en: 'Bulky, direct extension',
				de: 'Mit Bulk, per continuitatem',
				ar: 'كتلة ضخمة وامتداد مباشر',
			},
			physician: {
				en: 'Bulk and contiguous extranodal extension occur together on one side of the diaphragm. Record the largest diameter, since local protocols may class this as advanced.',
				de: 'Bulk und direktes extranodales Übergreifen bestehen gemeinsam auf einer Zwerchfellseite. Dokumentieren Sie den größten Durchmesser, da lokale Protokolle dies als fortgeschritten werten können.',
				ar: 'تجتمع كتلة ضخمة وامتداد مباشر خارج العقد في جانب واحد من الحجاب الحاجز. دوّن أكبر قطر، فقد تصنفها البروتوكولات المحلية متقدمة.',
			},
			patient: patientText.bulky,
		},
		III: {
			label: { en: 'Advanced, nodal', de: 'Fortgeschritten, nodal', ar: 'متقدمة، عقدية' },
			physician: {
				en: 'Lymphatic sites on both sides of the diaphragm are involved, and no other organ. Local protocols usually group it with stage IV and add a prognostic index.',
				de: 'Lymphatische Regionen beidseits des Zwerchfells sind befallen, andere Organe nicht. Lokale Protokolle fassen dies meist mit Stadium IV zusammen und ergänzen einen Prognoseindex.',
				ar: 'مواضع لمفية على جانبي الحجاب الحاجز مصابة دون أعضاء أخرى. تضمها البروتوكولات المحلية عادة إلى المرحلة IV وتضيف مؤشرًا إنذاريًا.',
			},
			patient: {
				en: 'Lymph tissue both above and below the breathing muscle is affected. That is common in lymphoma, and your care team can explain the outlook for your type.',
				de: 'Lymphgewebe ober- und unterhalb des Zwerchfells ist betroffen. Das ist bei Lymphomen häufig; Ihr Behandlungsteam kann die Aussichten für Ihre Lymphomart erklären.',
				ar: 'أصيب النسيج اللمفي فوق الحجاب الحاجز وتحته. هذا شائع في اللمفوما، ويشرح لك فريقك الطبي التوقعات لنوعها لديك.',
			},
		},
		IV: {
			label: { en: 'Advanced, extranodal', de: 'Fortgeschritten, extranodal', ar: 'متقدمة، خارج العقد' },
			physician: {
				en: 'Extranodal disease is diffuse or non-contiguous, or accompanies nodes on both sides of the diaphragm. List the sites for the lymphoma board, since prognostic indices count them.',
				de: 'Der extranodale Befall ist diffus, diskontinuierlich oder begleitet Lymphknoten beidseits des Zwerchfells. Nennen Sie der Lymphomkonferenz die Orte, da Prognoseindizes sie zählen.',
				ar: 'الإصابة خارج العقد منتشرة أو غير متصلة، أو ترافق عقدًا على جانبي الحجاب الحاجز. عدّد المواضع للجنة اللمفوما، فالمؤشرات الإنذارية تحتسبها.',
			},
			patient: {
				en: 'The lymphoma involves an organ outside the lymph nodes, such as the bone marrow or liver. Stage IV often has a better outlook in lymphoma than in other cancers, so ask your care team about your type.',
				de: 'Das Lymphom betrifft ein Organ außerhalb der Lymphknoten, etwa Knochenmark oder Leber. Stadium IV hat bei Lymphomen oft bessere Aussichten als bei anderen Krebsarten; fragen Sie Ihr Behandlungsteam nach Ihrer Lymphomart.',
				ar: 'تصيب اللمفوما عضوًا خارج العقد كنخاع العظم أو الكبد. كثيرًا ما تكون توقعات المرحلة IV في اللمفوما أفضل منها في سرطانات أخرى، فاسأل فريقك الطبي عن نوعها لديك.',
			},
		},
	},
}
