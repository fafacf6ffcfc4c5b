import { tnmText } from '../tnm.text'

const patientText = {
	stageII: {
		en: 'The cancer has grown through the muscle of the bowel wall, but was not found in lymph nodes or distant organs. The details of the tissue report help your care team judge what that means.',
		de: 'Der Krebs hat die Muskelschicht der Darmwand durchwachsen, wurde aber weder in Lymphknoten noch in entfernten Organen gefunden. Die Einzelheiten des Gewebebefunds helfen Ihrem Behandlungsteam bei der Einordnung.',
		ar: 'اخترق السرطان عضلة جدار الأمعاء، لكنه لم يُرصد في العقد اللمفية ولا في أعضاء بعيدة. تساعد تفاصيل تقرير الأنسجة فريقك الطبي على تقدير معنى ذلك.',
	},
	stageIII: {
		en: 'The cancer has reached lymph nodes or formed small deposits next to the bowel, with no distant spread found. Your bowel cancer team can explain the outlook, which varies widely in this stage.',
		de: 'Der Krebs hat Lymphknoten erreicht oder kleine Herde neben dem Darm gebildet; entfernte Absiedlungen wurden nicht gefunden. Ihr Darmkrebsteam kann die Aussichten erklären, die in diesem Stadium sehr verschieden sind.',
		ar: 'بلغ السرطان عقدًا لمفية أو كوّن بؤرًا صغيرة بجوار الأمعاء، ولم يُرصد انتشار بعيد. يشرح لك فريق سرطان الأمعاء التوقعات، فهي تتفاوت كثيرًا في هذه المرحلة.',
	},
	stageIV: {
		en: 'The bowel cancer has spread to another part of the body, such as the liver or lungs. Where and how much matters a great deal, so go through the findings with your care team.',
		de: 'Der Darmkrebs hat in andere Körperregionen gestreut, etwa in Leber oder Lunge. Ort und Ausmaß machen viel aus; gehen Sie die Befunde daher mit Ihrem Behandlungsteam durch.',
		ar: 'انتشر سرطان الأمعاء إلى جزء آخر من الجسم كالكبد أو الرئتين. لمكان الانتشار ومقداره أهمية كبيرة، فراجع النتائج مع فريقك الطبي.',
	},
}

export const text = {
	name: {
		en: 'Colorectal cancer TNM stage (8th edition)',
		de: 'Kolorektales Karzinom: TNM-Stadium (8. Auflage)',
		ar: 'مرحلة TNM لسرطان القولون والمستقيم (الإصدار 8)',
	},
	shortName: { en: 'Colorectal TNM (8th ed.)', de: 'TNM Darm (8. Aufl.)', ar: 'TNM للقولون (الإصدار 8)' },
	aliases: {
		en: ['TNM colorectal', 'CRC staging', 'AJCC colon and rectum'],
		de: ['TNM Kolon', 'TNM Rektum', 'KRK-Stadium'],
		ar: ['تي إن إم القولون', 'تصنيف سرطان القولون والمستقيم'],
	},
	keywords: {
		en: [
			'colon cancer',
			'rectal cancer',
			'bowel cancer',
			'colorectal carcinoma',
			'CRC',
			'sigmoid tumor',
			'cancer staging',
		],
		de: [
			'Darmkrebs',
			'Kolonkarzinom',
			'Rektumkarzinom',
			'Dickdarmkrebs',
			'Enddarmkrebs',
			'Sigmakarzinom',
			'Tumorstadium',
			'Kolon-Ca',
		],
		ar: [
			'سرطان القولون',
			'سرطان المستقيم',
			'سرطان الأمعاء',
			'ورم القولون',
			'الأمعاء الغليظة',
			'مراحل السرطان',
		],
	},
	purpose: {
		en: 'Anatomical stage of colon and rectal cancer',
		de: 'Anatomisches Stadium von Kolon- und Rektumkarzinomen',
		ar: 'المرحلة التشريحية لسرطان القولون والمستقيم',
	},
	variant: tnmText.ajcc8,
	population: {
		en: 'Carcinoma of the colon or rectum, staged clinically or pathologically. Not for the appendix, the anal canal or well-differentiated neuroendocrine tumours.',
		de: 'Karzinome von Kolon oder Rektum, klinisch oder pathologisch eingestuft. Nicht für Appendix, Analkanal oder gut differenzierte neuroendokrine Tumoren.',
		ar: 'سرطانة القولون أو المستقيم، بتصنيف سريري أو نسيجي. لا يشمل الزائدة ولا القناة الشرجية ولا الأورام العصبية الصماوية جيدة التمايز.',
	},
	pitfalls: [
		{
			en: 'Tumour deposits give N1c only if every node is negative, and are not added to the node count.',
			de: 'Tumordeposits ergeben nur dann N1c, wenn alle Lymphknoten frei sind, und zählen nicht zur Lymphknotenzahl.',
			ar: 'تُصنَّف الترسبات الورمية N1c فقط إذا كانت كل العقد سليمة، ولا تُضاف إلى عدد العقد.',
		},
		{
			en: 'Version 9 redefines the N categories of the colon. Choose by the finding, not by the code in a report.',
			de: 'Version 9 definiert die N-Kategorien des Kolons neu. Wählen Sie nach dem Befund, nicht nach dem Kürzel im Bericht.',
			ar: 'يعيد الإصدار 9 تعريف فئات N للقولون. اختر بحسب الموجودات لا بحسب الرمز الوارد في التقرير.',
		},
	],
	formNote: tnmText.version9Note,
	inputs: {
		tumor: {
			label: tnmText.tumor,
			options: {
				tis: {
					label: { en: 'Confined to the mucosa', de: 'Auf die Mukosa begrenzt', ar: 'محصور في المخاطية' },
					hint: {
						en: 'Not through the muscularis mucosae',
						de: 'Muscularis mucosae nicht durchbrochen',
						ar: 'لا يخترق العضلية المخاطية',
					},
				},
				t1: { label: { en: 'Into the submucosa', de: 'Bis in die Submukosa', ar: 'يغزو تحت المخاطية' } },
				t2: {
					label: {
						en: 'Into the muscularis propria',
						de: 'Bis in die Muscularis propria',
						ar: 'يغزو الطبقة العضلية',
					},
				},
				t3: {
					label: {
						en: 'Beyond the muscularis propria',
						de: 'Über die Muscularis propria hinaus',
						ar: 'يتجاوز الطبقة العضلية',
					},
					hint: {
						en: 'Into the subserosa or the fat around the colon or rectum',
						de: 'In die Subserosa oder das perikolische oder perirektale Fett',
						ar: 'إلى تحت المصلية أو الشحم حول القولون أو المستقيم',
					},
				},
				t4a: {
					label: {
						en: 'Through the visceral peritoneum',
						de: 'Durchbricht das viszerale Peritoneum',
						ar: 'يخترق الصفاق الحشوي',
					},
				},
				t4b: {
					label: {
						en: 'Into adjacent organs or structures',
						de: 'Infiltriert Nachbarorgane oder -strukturen',
						ar: 'يغزو أعضاء أو بنى مجاورة',
					},
				},
			},
		},
		nodes: {
			label: tnmText.nodes,
			options: {
				n0: tnmText.n0,
				n1a: { label: { en: 'One node', de: 'Ein Lymphknoten', ar: 'عقدة واحدة' } },
				n1b: { label: { en: '2–3 nodes', de: '2–3 Lymphknoten', ar: '2–3 عقد' } },
				n1c: {
					label: { en: 'Tumour deposits only', de: 'Nur Tumordeposits', ar: 'ترسبات ورمية فقط' },
					hint: {
						en: 'In the subserosa, mesentery or surrounding fat, with all nodes negative',
						de: 'In Subserosa, Mesenterium oder umgebendem Fett, bei freien Lymphknoten',
						ar: 'في تحت المصلية أو المساريق أو الشحم المحيط، مع سلامة كل العقد',
					},
				},
				n2a: { label: { en: '4–6 nodes', de: '4–6 Lymphknoten', ar: '4–6 عقد' } },
				n2b: { label: { en: '7 or more nodes', de: 'Mindestens 7 Lymphknoten', ar: '7 عقد فأكثر' } },
			},
		},
		metastasis: {
			label: tnmText.metastasis,
			options: {
				m0: tnmText.m0,
				m1a: {
					label: {
						en: 'One distant organ or site',
						de: 'Ein Organ oder Ort mit Fernmetastasen',
						ar: 'عضو أو موضع بعيد واحد',
					},
					hint: { en: 'Peritoneum not involved', de: 'Peritoneum nicht befallen', ar: 'دون إصابة الصفاق' },
				},
				m1b: {
					label: {
						en: 'Several distant organs or sites',
						de: 'Mehrere Organe oder Orte mit Fernmetastasen',
						ar: 'أكثر من عضو أو موضع بعيد',
					},
					hint: { en: 'Peritoneum not involved', de: 'Peritoneum nicht befallen', ar: 'دون إصابة الصفاق' },
				},
				m1c: {
					label: { en: 'Peritoneal metastasis', de: 'Peritonealmetastasen', ar: 'نقائل صفاقية' },
					hint: {
						en: 'With or without other sites',
						de: 'Mit oder ohne weitere Lokalisationen',
						ar: 'مع مواضع أخرى أو دونها',
					},
				},
			},
		},
	},
	reasons: tnmText.reasons,
	alerts: tnmText.alerts,
	bands: {
		0: {
			label: { en: 'Intramucosal carcinoma', de: 'Intramukosales Karzinom', ar: 'سرطانة داخل المخاطية' },
			physician: {
				en: 'Unlike elsewhere in the gut, invasion of the lamina propria still counts as in situ. Read it with the resection margin and your local polyp guideline.',
				de: 'Anders als im übrigen Verdauungstrakt gilt die Infiltration der Lamina propria noch als in situ. Werten Sie dies mit dem Resektionsrand und Ihrer lokalen Polypen-Leitlinie.',
				ar: 'خلافًا لبقية السبيل الهضمي، يبقى غزو الصفيحة المخصوصة سرطانة لابدة. اقرأ ذلك مع حافة الاستئصال والإرشادات المحلية للسلائل.',
			},
			patient: {
				en: 'The abnormal cells lie only in the inner lining of the bowel. Ask your care team whether the area was removed completely.',
				de: 'Die veränderten Zellen liegen nur in der Darmschleimhaut. Fragen Sie Ihr Behandlungsteam, ob die Stelle vollständig entfernt wurde.',
				ar: 'توجد الخلايا غير الطبيعية في بطانة الأمعاء فقط. اسأل فريقك الطبي هل أُزيلت المنطقة بالكامل.',
			},
		},
		I: {
			label: { en: 'Within the bowel wall', de: 'Auf die Darmwand begrenzt', ar: 'ضمن جدار الأمعاء' },
			physician: {
				en: 'Invasion ends in the submucosa or muscularis propria, with negative nodes. In a malignant polyp, local guidelines also weigh grade, margin and lymphovascular invasion.',
				de: 'Die Infiltration endet in Submukosa oder Muscularis propria, die Lymphknoten sind frei. Beim malignen Polypen werten lokale Leitlinien auch Grading, Resektionsrand und lymphovaskuläre Invasion.',
				ar: 'يتوقف الغزو عند تحت المخاطية أو الطبقة العضلية، والعقد سليمة. في السليلة الخبيثة تراعي الإرشادات المحلية أيضًا الدرجة والحافة والغزو اللمفي الوعائي.',
			},
			patient: {
				en: 'The cancer is limited to the bowel wall and was not found in lymph nodes. This is an early stage of bowel cancer, which your care team can talk through with you.',
				de: 'Der Krebs ist auf die Darmwand begrenzt und wurde nicht in Lymphknoten gefunden. Das ist ein frühes Darmkrebsstadium, das Ihr Behandlungsteam mit Ihnen besprechen kann.',
				ar: 'السرطان محصور في جدار الأمعاء ولم يُرصد في العقد اللمفية. هذه مرحلة مبكرة من سرطان الأمعاء يمكنك مناقشتها مع فريقك الطبي.',
			},
		},
		IIA: {
			label: { en: 'Beyond the muscle layer', de: 'Jenseits der Muskelschicht', ar: 'يتجاوز الطبقة العضلية' },
			physician: {
				en: 'A node-negative tumour reaches the pericolic or perirectal tissue. A low node yield can conceal stage III, so check the risk features in your local guideline.',
				de: 'Ein nodal negativer Tumor erreicht das perikolische oder perirektale Gewebe. Wenige untersuchte Lymphknoten können ein Stadium III verdecken; prüfen Sie die Risikomerkmale Ihrer lokalen Leitlinie.',
				ar: 'ورم سلبي العقد يبلغ النسيج حول القولون أو المستقيم. قد تخفي قلة العقد المفحوصة المرحلة III، فراجع عوامل الخطر في الإرشادات المحلية.',
			},
			patient: patientText.stageII,
		},
		IIB: {
			label: { en: 'Peritoneum breached', de: 'Peritoneum durchbrochen', ar: 'اختراق الصفاق' },
			physician: {
				en: 'The tumour reaches the free peritoneal surface, with negative nodes. That raises the risk of peritoneal recurrence, which the tumour board weighs.',
				de: 'Der Tumor erreicht die freie Peritonealoberfläche, die Lymphknoten sind frei. Das erhöht das Risiko eines peritonealen Rezidivs, das die Tumorkonferenz abwägt.',
				ar: 'يبلغ الورم سطح الصفاق الحر، والعقد سليمة. يرفع ذلك خطر النكس الصفاقي، وتقديره يعود إلى لجنة الأورام.',
			},
			patient: patientText.stageII,
		},
		IIC: {
			label: { en: 'Into adjacent organs', de: 'Nachbarorgane infiltriert', ar: 'غزو الأعضاء المجاورة' },
			physician: {
				en: 'Other organs or structures are invaded directly, with negative nodes. An adhesion that proves tumour-free is not pT4b, so confirm the category with pathology.',
				de: 'Andere Organe oder Strukturen sind direkt infiltriert, die Lymphknoten sind frei. Eine histologisch tumorfreie Adhäsion ist kein pT4b; stimmen Sie die Kategorie mit der Pathologie ab.',
				ar: 'غزو مباشر لأعضاء أو بنى أخرى مع سلامة العقد. الالتصاق الخالي من الورم نسيجيًا ليس pT4b، فتحقق من الفئة مع قسم التشريح المرضي.',
			},
			patient: {
				en: 'The cancer has grown from the bowel into a neighbouring organ, but was not found in lymph nodes or far away. Your care team can show you which organ is affected.',
				de: 'Der Krebs ist vom Darm in ein Nachbarorgan eingewachsen, wurde aber weder in Lymphknoten noch weiter entfernt gefunden. Ihr Behandlungsteam kann Ihnen zeigen, welches Organ betroffen ist.',
				ar: 'امتد السرطان من الأمعاء إلى عضو مجاور، لكنه لم يُرصد في العقد اللمفية ولا في مكان بعيد. يوضح لك فريقك الطبي أي عضو أصيب.',
			},
		},
		IIIA: {
			label: { en: 'Node-positive, shallow', de: 'Nodal positiv, geringe Tiefe', ar: 'عقد مصابة وغزو محدود' },
			physician: {
				en: 'This covers T1–T2 with N1, and T1 with N2a. It is the most favourable node-positive group in the colon and rectum; your local stage III pathway applies.',
				de: 'Umfasst T1–T2 mit N1 sowie T1 mit N2a. Es ist die günstigste nodal positive Gruppe in Kolon und Rektum; es gilt Ihr lokaler Standard für Stadium III.',
				ar: 'تشمل T1–T2 مع N1، و T1 مع N2a. وهي أفضل مجموعات العقد المصابة مآلًا في القولون والمستقيم، ويسري عليها البروتوكول المحلي للمرحلة III.',
			},
			patient: patientText.stageIII,
		},
		IIIB: {
			label: {
				en: 'Node-positive, intermediate',
				de: 'Nodal positiv, intermediär',
				ar: 'عقد مصابة وامتداد متوسط',
			},
			physician: {
				en: 'This covers T3–T4a with N1, T2–T3 with N2a, and T1–T2 with N2b. The group is broad, and local guidelines often treat T4 or N2 as higher risk.',
				de: 'Umfasst T3–T4a mit N1, T2–T3 mit N2a und T1–T2 mit N2b. Die Gruppe ist breit; lokale Leitlinien werten T4 oder N2 oft als höheres Risiko.',
				ar: 'تشمل T3–T4a مع N1، و T2–T3 مع N2a، و T1–T2 مع N2b. المجموعة واسعة، وكثيرًا ما تعدّ الإرشادات المحلية T4 أو N2 أعلى خطرًا.',
			},
			patient: patientText.stageIII,
		},
		IIIC: {
			label: {
				en: 'Node-positive, extensive',
				de: 'Nodal positiv, ausgedehnt',
				ar: 'عقد مصابة وامتداد واسع',
			},
			physician: {
				en: 'This covers T4a with N2a, T3–T4a with N2b, and any node-positive T4b. Recurrence risk is the highest among M0 groups, a matter for the colorectal tumour board.',
				de: 'Umfasst T4a mit N2a, T3–T4a mit N2b und jedes nodal positive T4b. Das Rezidivrisiko ist das höchste der M0-Gruppen und Thema der kolorektalen Tumorkonferenz.',
				ar: 'تشمل T4a مع N2a، و T3–T4a مع N2b، وكل T4b بعقد مصابة. خطر النكس هو الأعلى بين مجموعات M0، ويُناقش في لجنة أورام القولون والمستقيم.',
			},
			patient: patientText.stageIII,
		},
		IVA: {
			label: { en: 'One distant site', de: 'Ein Metastasierungsort', ar: 'موضع بعيد واحد' },
			physician: {
				en: 'Metastases are limited to one organ or site, however many it holds, and spare the peritoneum. The stage does not describe their resectability, which the tumour board judges.',
				de: 'Die Metastasen beschränken sich unabhängig von ihrer Zahl auf ein Organ oder einen Ort, ohne Peritonealbefall. Ihre Resektabilität beschreibt das Stadium nicht; sie beurteilt die Tumorkonferenz.',
				ar: 'النقائل محصورة في عضو أو موضع واحد مهما كان عددها، دون إصابة الصفاق. لا تصف المرحلة قابليتها للاستئصال، فذلك تقدّره لجنة الأورام.',
			},
			patient: patientText.stageIV,
		},
		IVB: {
			label: { en: 'Several distant sites', de: 'Mehrere Metastasierungsorte', ar: 'عدة مواضع بعيدة' },
			physician: {
				en: 'More than one distant organ or site is involved, without peritoneal spread. RAS, BRAF and mismatch repair status lie outside the stage; see your local guideline for them.',
				de: 'Fernmetastasen bestehen in mehreren Organen oder Regionen, ohne Peritonealaussaat. RAS-, BRAF- und Mismatch-Reparatur-Status gehen nicht ins Stadium ein; dazu gilt Ihre lokale Leitlinie.',
				ar: 'أكثر من عضو أو موضع بعيد مصاب، دون انتشار صفاقي. لا تدخل حالة RAS و BRAF و MMR في المرحلة، ومرجعها الإرشادات المحلية.',
			},
			patient: patientText.stageIV,
		},
		IVC: {
			label: { en: 'Peritoneal metastasis', de: 'Peritonealmetastasen', ar: 'نقائل صفاقية' },
			physician: {
				en: 'Peritoneal spread sets this group whatever other sites are involved, because its prognosis is worse. Its extent is graded separately for the tumour board.',
				de: 'Ein Peritonealbefall bestimmt wegen der schlechteren Prognose diese Gruppe, unabhängig von weiteren Metastasen. Sein Ausmaß wird für die Tumorkonferenz gesondert erfasst.',
				ar: 'يحدد الانتشار الصفاقي هذه المجموعة أيًا كانت المواضع الأخرى، لأن مآله أسوأ. ويُقدَّر مداه على حدة للعرض على لجنة الأورام.',
			},
			patient: {
				en: 'The bowel cancer has spread to the lining of the abdomen. Your care team can explain how much of it is affected and what support is available.',
				de: 'Der Darmkrebs hat in das Bauchfell gestreut. Ihr Behandlungsteam kann erklären, wie viel davon betroffen ist und welche Unterstützung es gibt.',
				ar: 'انتشر سرطان الأمعاء إلى الغشاء المبطن للبطن. يشرح لك فريقك الطبي مقدار إصابته والدعم المتاح لك.',
			},
		},
	},
}
