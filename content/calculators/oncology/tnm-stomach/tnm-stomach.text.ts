import { tnmText } from '../tnm.text'

const patientText = {
	stageI: {
		en: 'The cancer has not grown beyond the muscle of the stomach wall, and few or no lymph nodes are affected. This is an early stage of stomach cancer, and your care team can go through the findings with you.',
		de: 'Der Krebs ist nicht über die Muskelschicht der Magenwand hinausgewachsen, und es sind keine oder nur wenige Lymphknoten betroffen. Das ist ein frühes Magenkrebsstadium; Ihr Behandlungsteam kann die Befunde mit Ihnen durchgehen.',
		ar: 'لم يتجاوز السرطان عضلة جدار المعدة، والعقد اللمفية سليمة أو أصيب القليل منها. هذه مرحلة مبكرة من سرطان المعدة، ويمكن لفريقك الطبي مراجعة النتائج معك.',
	},
	stageII: {
		en: 'The cancer has grown deeper into the stomach wall or reached nearby lymph nodes, with no distant spread found. Tell your care team if eating is difficult or you are losing weight.',
		de: 'Der Krebs ist tiefer in die Magenwand gewachsen oder hat nahe Lymphknoten erreicht; entfernte Absiedlungen wurden nicht gefunden. Sagen Sie Ihrem Behandlungsteam, wenn das Essen schwerfällt oder Sie abnehmen.',
		ar: 'تعمّق السرطان في جدار المعدة أو بلغ عقدًا لمفية قريبة، ولم يُرصد انتشار بعيد. أخبر فريقك الطبي إذا صعب عليك الأكل أو نقص وزنك.',
	},
	stageIII: {
		en: 'The cancer is advanced in and around the stomach or in its lymph nodes, but was not found in distant organs. Your stomach cancer team can explain the outlook and help with nutrition.',
		de: 'Der Krebs ist im und am Magen oder in dessen Lymphknoten fortgeschritten, wurde aber nicht in entfernten Organen gefunden. Ihr Magenkrebsteam kann die Aussichten erklären und bei der Ernährung helfen.',
		ar: 'السرطان متقدم في المعدة وحولها أو في عقدها اللمفية، لكنه لم يُرصد في أعضاء بعيدة. يشرح لك فريق سرطان المعدة التوقعات ويساعدك في التغذية.',
	},
	metastatic: {
		en: 'The stomach cancer has spread to the lining of the abdomen or to another part of the body. Ask your care team what this means for you and how symptoms can be eased.',
		de: 'Der Magenkrebs hat in das Bauchfell oder eine andere Körperregion gestreut. Fragen Sie Ihr Behandlungsteam, was das für Sie bedeutet und wie sich Beschwerden lindern lassen.',
		ar: 'انتشر سرطان المعدة إلى الغشاء المبطن للبطن أو إلى جزء آخر من الجسم. اسأل فريقك الطبي عما يعنيه ذلك لك وعن سبل تخفيف الأعراض.',
	},
}

export const text = {
	name: { en: 'Gastric cancer TNM stage', de: 'Magenkarzinom: TNM-Stadium', ar: 'مرحلة TNM لسرطان المعدة' },
	aliases: {
		en: ['TNM stomach', 'AJCC gastric staging'],
		de: ['TNM Magen', 'Magen-Ca-Stadium'],
		ar: ['تي إن إم المعدة', 'تصنيف سرطان المعدة'],
	},
	keywords: {
		en: [
			'stomach cancer',
			'gastric carcinoma',
			'gastric adenocarcinoma',
			'stomach tumor',
			'gastrectomy',
			'cancer staging',
		],
		de: ['Magenkrebs', 'Magenkarzinom', 'Magentumor', 'Magenfrühkarzinom', 'Gastrektomie', 'Tumorstadium'],
		ar: [
			'سرطان المعدة',
			'ورم المعدة',
			'سرطانة المعدة الغدية',
			'استئصال المعدة',
			'سرطان المعدة المبكر',
			'مراحل السرطان',
		],
	},
	purpose: {
		en: 'Clinical or pathological stage of stomach cancer',
		de: 'Klinisches oder pathologisches Stadium des Magenkarzinoms',
		ar: 'المرحلة السريرية أو النسيجية لسرطان المعدة',
	},
	variant: tnmText.ajcc8,
	population: {
		en: 'Carcinoma of the stomach. Not for GIST, lymphoma or well-differentiated neuroendocrine tumours.',
		de: 'Karzinome des Magens. Nicht für GIST, Lymphome oder gut differenzierte neuroendokrine Tumoren.',
		ar: 'سرطانة المعدة. لا يشمل GIST ولا اللمفوما ولا الأورام العصبية الصماوية جيدة التمايز.',
	},
	pitfalls: [
		{
			en: 'A tumour that involves the oesophagogastric junction and is centred within 2 cm into the stomach is staged as oesophageal.',
			de: 'Ein Tumor, der den ösophagogastralen Übergang erfasst und dessen Zentrum höchstens 2 cm im Magen liegt, wird als Ösophaguskarzinom eingestuft.',
			ar: 'الورم الذي يصيب الوصل المريئي المعدي ويقع مركزه ضمن 2 cm داخل المعدة يُصنَّف ورمًا مريئيًا.',
		},
		{
			en: 'The same categories can give different clinical and pathological stages. Always state the basis.',
			de: 'Dieselben Kategorien können klinisch und pathologisch verschiedene Stadien ergeben. Geben Sie stets die Grundlage an.',
			ar: 'قد تعطي الفئات نفسها مرحلة سريرية تختلف عن النسيجية. اذكر أساس التصنيف دائمًا.',
		},
	],
	formNote: {
		en: 'Not for use after neoadjuvant therapy (ypTNM), which has its own table.',
		de: 'Nicht nach neoadjuvanter Therapie (ypTNM) verwenden; dafür gilt eine eigene Tabelle.',
		ar: 'لا يُستخدم بعد العلاج السابق للجراحة (ypTNM)، فله جدول خاص.',
	},
	inputs: {
		stagingBasis: {
			label: { en: 'Basis of staging', de: 'Grundlage der Einstufung', ar: 'أساس التصنيف' },
			hint: {
				en: 'Clinical before treatment, pathological after primary resection',
				de: 'Klinisch vor der Behandlung, pathologisch nach primärer Resektion',
				ar: 'سريري قبل العلاج، ونسيجي بعد الاستئصال الأولي',
			},
			options: {
				clinical: { label: { en: 'Clinical', de: 'Klinisch', ar: 'سريري' } },
				pathological: { label: { en: 'Pathological', de: 'Pathologisch', ar: 'نسيجي' } },
			},
		},
		tumor: {
			label: tnmText.tumor,
			options: {
				tis: {
					label: { en: 'Within the epithelium', de: 'Auf das Epithel begrenzt', ar: 'محصور في الظهارة' },
					hint: {
						en: 'High-grade dysplasia; lamina propria not invaded',
						de: 'Hochgradige Dysplasie; Lamina propria nicht infiltriert',
						ar: 'خلل تنسج عالي الدرجة دون غزو الصفيحة المخصوصة',
					},
				},
				t1: {
					label: {
						en: 'Into the mucosa or submucosa',
						de: 'Infiltriert Mukosa oder Submukosa',
						ar: 'يغزو المخاطية أو تحت المخاطية',
					},
				},
				t2: {
					label: {
						en: 'Into the muscularis propria',
						de: 'Bis in die Muscularis propria',
						ar: 'يغزو الطبقة العضلية',
					},
				},
				t3: { label: { en: 'Into the subserosa', de: 'Bis in die Subserosa', ar: 'يغزو تحت المصلية' } },
				t4a: { label: { en: 'Through the serosa', de: 'Durchbricht die Serosa', ar: 'يخترق المصلية' } },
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
				n1: { label: { en: '1–2 nodes', de: '1–2 Lymphknoten', ar: '1–2 من العقد' } },
				n2: { label: { en: '3–6 nodes', de: '3–6 Lymphknoten', ar: '3–6 عقد' } },
				n3a: { label: { en: '7–15 nodes', de: '7–15 Lymphknoten', ar: '7–15 عقدة' } },
				n3b: { label: { en: '16 or more nodes', de: 'Mindestens 16 Lymphknoten', ar: '16 عقدة فأكثر' } },
			},
		},
		metastasis: {
			label: tnmText.metastasis,
			options: {
				m0: tnmText.m0,
				m1: {
					label: {
						en: 'Distant organs, peritoneum or non-regional nodes',
						de: 'Entfernte Organe, Peritoneum oder nicht regionäre Lymphknoten',
						ar: 'أعضاء بعيدة أو الصفاق أو عقد غير ناحية',
					},
					hint: {
						en: 'Includes positive peritoneal cytology',
						de: 'Auch positive Peritonealzytologie',
						ar: 'يشمل إيجابية الفحص الخلوي الصفاقي',
					},
				},
			},
		},
		afterNeoadjuvantTherapy: {
			label: {
				en: 'Findings after neoadjuvant therapy',
				de: 'Befunde nach neoadjuvanter Therapie',
				ar: 'موجودات بعد علاج سابق للجراحة',
			},
			hint: {
				en: 'Obtained after preoperative chemotherapy or radiotherapy',
				de: 'Nach präoperativer Chemo- oder Strahlentherapie erhoben',
				ar: 'أُخذت بعد علاج كيميائي أو إشعاعي أُعطي قبل الجراحة',
			},
		},
	},
	reasons: {
		...tnmText.reasons,
		afterNeoadjuvantTherapy: {
			en: 'After neoadjuvant therapy, stomach cancer has other stage groups (ypTNM), which this tool does not include.',
			de: 'Nach neoadjuvanter Therapie gelten beim Magenkarzinom andere Stadiengruppen (ypTNM), die dieser Rechner nicht enthält.',
			ar: 'لسرطان المعدة بعد العلاج السابق للجراحة مجموعات مراحل أخرى (ypTNM) لا تتضمنها هذه الأداة.',
		},
	},
	alerts: tnmText.alerts,
	bandGroups: {
		clinical: { en: 'Clinical stage', de: 'Klinisches Stadium', ar: 'المرحلة السريرية' },
		pathological: { en: 'Pathological stage', de: 'Pathologisches Stadium', ar: 'المرحلة النسيجية' },
	},
	bands: {
		0: {
			label: { en: 'Carcinoma in situ', de: 'Carcinoma in situ', ar: 'سرطانة لابدة' },
			physician: {
				en: 'The neoplasia is intraepithelial; in the stomach, invasion of the lamina propria is already T1. Biopsies can undercall it, and your local endoscopy guideline applies.',
				de: 'Die Neoplasie ist intraepithelial; im Magen ist die Infiltration der Lamina propria bereits T1. Biopsien können sie unterschätzen; es gilt Ihre lokale Endoskopie-Leitlinie.',
				ar: 'التنشؤ داخل الظهارة، وغزو الصفيحة المخصوصة في المعدة يُعدّ T1. قد تقلل الخزعات من تقديره، والمرجع هو الإرشادات المحلية للتنظير.',
			},
			patient: {
				en: 'Abnormal cells were found only on the surface of the stomach lining. Your care team can explain this very early change and how it is followed up.',
				de: 'Veränderte Zellen wurden nur an der Oberfläche der Magenschleimhaut gefunden. Ihr Behandlungsteam kann diese sehr frühe Veränderung und ihre Nachsorge erklären.',
				ar: 'وُجدت خلايا غير طبيعية على سطح بطانة المعدة فقط. يشرح لك فريقك الطبي هذا التغير المبكر جدًا وطريقة متابعته.',
			},
		},
		I: {
			label: {
				en: 'Shallow, node-negative',
				de: 'Geringe Tiefe, nodal negativ',
				ar: 'غزو محدود والعقد سليمة',
			},
			physician: {
				en: 'Clinical stage I is cT1–cT2 without suspicious nodes. Local gastric guidelines separate the two depths, so state the T category.',
				de: 'Das klinische Stadium I ist cT1–cT2 ohne suspekte Lymphknoten. Lokale Magen-Leitlinien trennen beide Tiefen; geben Sie die T-Kategorie an.',
				ar: 'المرحلة السريرية I هي cT1–cT2 دون عقد مشتبهة. تفرّق الإرشادات المحلية للمعدة بين العمقين، فاذكر فئة T.',
			},
			patient: patientText.stageI,
		},
		IA: {
			label: { en: 'Early, node-negative', de: 'Frühkarzinom, nodal negativ', ar: 'مبكر والعقد سليمة' },
			physician: {
				en: 'The specimen shows mucosal or submucosal cancer with negative nodes. It is the most favourable invasive gastric group; follow-up is set by your local guideline.',
				de: 'Das Präparat zeigt ein Mukosa- oder Submukosakarzinom mit freien Lymphknoten. Es ist die günstigste invasive Gruppe des Magens; die Nachsorge regelt Ihre lokale Leitlinie.',
				ar: 'تُظهر العينة سرطانًا في المخاطية أو تحتها مع سلامة العقد. وهي أفضل مجموعات المعدة الغازية مآلًا، وتحدد الإرشادات المحلية متابعتها.',
			},
			patient: patientText.stageI,
		},
		IB: {
			label: {
				en: 'Muscle layer, or few nodes',
				de: 'Muskularis oder wenige LK',
				ar: 'الطبقة العضلية أو عقد قليلة',
			},
			physician: {
				en: 'This pathological group covers T1 N1 and T2 N0. Read it with the number of nodes examined, as your local gastric guideline describes.',
				de: 'Diese pathologische Gruppe umfasst T1 N1 und T2 N0. Werten Sie sie nach Ihrer lokalen Magen-Leitlinie zusammen mit der Zahl untersuchter Lymphknoten.',
				ar: 'تشمل هذه المجموعة النسيجية T1 N1 و T2 N0. اقرأها مع عدد العقد المفحوصة وفق الإرشادات المحلية للمعدة.',
			},
			patient: patientText.stageI,
		},
		IIA: {
			label: { en: 'Limited regional disease', de: 'Begrenzt lokoregionär', ar: 'مرض ناحي محدود' },
			physician: {
				en: 'Clinically this is node-positive T1–T2; pathologically it is T1 N2, T2 N1 or T3 N0. Tell the upper GI tumour board which basis applies.',
				de: 'Klinisch ist dies nodal positives T1–T2, pathologisch T1 N2, T2 N1 oder T3 N0. Nennen Sie der viszeralonkologischen Konferenz die Grundlage.',
				ar: 'سريريًا هي T1–T2 بعقد مصابة، ونسيجيًا هي T1 N2 أو T2 N1 أو T3 N0. بيّن أساس التصنيف للجنة أورام الجهاز الهضمي العلوي.',
			},
			patient: patientText.stageII,
		},
		IIB: {
			label: { en: 'Deeper, or more nodes', de: 'Tiefer oder mehr Lymphknoten', ar: 'غزو أعمق أو عقد أكثر' },
			physician: {
				en: 'Clinically this is T3–T4a N0; pathologically it is T1 N3a, T2 N2, T3 N1 or T4a N0. Your local pathway for non-metastatic gastric cancer applies.',
				de: 'Klinisch ist dies T3–T4a N0, pathologisch T1 N3a, T2 N2, T3 N1 oder T4a N0. Es gilt Ihr lokaler Standard für das nicht metastasierte Magenkarzinom.',
				ar: 'سريريًا هي T3–T4a N0، ونسيجيًا هي T1 N3a أو T2 N2 أو T3 N1 أو T4a N0. يسري البروتوكول المحلي لسرطان المعدة غير النقيلي.',
			},
			patient: patientText.stageII,
		},
		III: {
			label: { en: 'Deep and node-positive', de: 'Tief und nodal positiv', ar: 'غزو عميق وعقد مصابة' },
			physician: {
				en: 'Clinical stage III is cT3–cT4a with any number of suspicious nodes. CT often misses small peritoneal deposits, which local staging pathways take into account.',
				de: 'Das klinische Stadium III ist cT3–cT4a mit suspekten Lymphknoten jeder Zahl. Die CT übersieht kleine Peritonealherde oft, was lokale Staging-Standards berücksichtigen.',
				ar: 'المرحلة السريرية III هي cT3–cT4a مع أي عدد من العقد المشتبهة. كثيرًا ما يفوّت التصوير المقطعي البؤر الصفاقية الصغيرة، وتراعي البروتوكولات المحلية ذلك.',
			},
			patient: patientText.stageIII,
		},
		IIIA: {
			label: { en: 'Locally advanced', de: 'Lokal fortgeschritten', ar: 'متقدم موضعيًا' },
			physician: {
				en: 'This pathological group covers T2 N3a, T3 N2, T4a N1–N2 and T4b N0. The resection margin is not part of it and goes to the tumour board separately.',
				de: 'Diese pathologische Gruppe umfasst T2 N3a, T3 N2, T4a N1–N2 und T4b N0. Der R-Status gehört nicht dazu und wird der Tumorkonferenz gesondert genannt.',
				ar: 'تشمل هذه المجموعة النسيجية T2 N3a و T3 N2 و T4a N1–N2 و T4b N0. لا تدخل فيها حافة الاستئصال، وتُعرض على لجنة الأورام على حدة.',
			},
			patient: patientText.stageIII,
		},
		IIIB: {
			label: {
				en: 'Many nodes, or organ invasion',
				de: 'Viele LK oder Organbefall',
				ar: 'عقد كثيرة أو غزو عضو مجاور',
			},
			physician: {
				en: 'This pathological group covers T1–T2 N3b, T3–T4a N3a and T4b N1–N2. Nodal burden can outweigh shallow invasion; follow your local pathway after gastrectomy.',
				de: 'Diese pathologische Gruppe umfasst T1–T2 N3b, T3–T4a N3a und T4b N1–N2. Die Lymphknotenlast kann eine geringe Tiefe überwiegen; folgen Sie Ihrem lokalen Standard nach Gastrektomie.',
				ar: 'تشمل هذه المجموعة النسيجية T1–T2 N3b و T3–T4a N3a و T4b N1–N2. قد يغلب العبء العقدي على سطحية الغزو، فاتبع البروتوكول المحلي بعد استئصال المعدة.',
			},
			patient: patientText.stageIII,
		},
		IIIC: {
			label: { en: 'Deep, with many nodes', de: 'Tief, viele Lymphknoten', ar: 'غزو عميق وعقد كثيرة' },
			physician: {
				en: 'This pathological group covers T3–T4a N3b and T4b N3. It carries the highest recurrence risk after gastric resection, a matter for the upper GI tumour board.',
				de: 'Diese pathologische Gruppe umfasst T3–T4a N3b und T4b N3. Sie hat das höchste Rezidivrisiko nach Magenresektion und gehört in die viszeralonkologische Konferenz.',
				ar: 'تشمل هذه المجموعة النسيجية T3–T4a N3b و T4b N3. ولها أعلى خطر نكس بعد استئصال المعدة، وتُناقش في لجنة أورام الجهاز الهضمي العلوي.',
			},
			patient: patientText.stageIII,
		},
		IV: {
			label: { en: 'Distant metastasis', de: 'Fernmetastasen', ar: 'نقائل بعيدة' },
			physician: {
				en: 'In the pathological table only M1 gives stage IV, which has no subgroups. Positive peritoneal cytology is enough, so tell the tumour board what M1 rests on.',
				de: 'In der pathologischen Tabelle ergibt nur M1 das Stadium IV, das keine Untergruppen hat. Eine positive Peritonealzytologie genügt; nennen Sie der Tumorkonferenz, worauf M1 beruht.',
				ar: 'في الجدول النسيجي لا تعطي المرحلةَ IV إلا M1، وليس لها فروع. تكفي إيجابية الفحص الخلوي الصفاقي، فبيّن للجنة الأورام مستند M1.',
			},
			patient: patientText.metastatic,
		},
		IVA: {
			label: { en: 'Into adjacent organs', de: 'Nachbarorgane infiltriert', ar: 'غزو الأعضاء المجاورة' },
			physician: {
				en: 'Clinical T4b is stage IVA with any nodes, although M0. Inflammation can mimic invasion on imaging, and resectability is for the upper GI tumour board to judge.',
				de: 'Klinisches T4b ist bei jedem N Stadium IVA, obwohl M0 vorliegt. Eine Entzündung kann bildgebend eine Infiltration vortäuschen; die Resektabilität beurteilt die viszeralonkologische Konferenz.',
				ar: 'تقع T4b السريرية في المرحلة IVA أيًا كانت العقد، مع أنها M0. قد يحاكي الالتهاب الغزو في التصوير، وتقدّر لجنة أورام الجهاز الهضمي العلوي قابلية الاستئصال.',
			},
			patient: {
				en: 'The tests suggest that the cancer has grown from the stomach into a neighbouring organ. Despite the name of the stage, no distant spread was found; your care team can explain more.',
				de: 'Die Untersuchungen sprechen dafür, dass der Krebs vom Magen in ein Nachbarorgan eingewachsen ist. Trotz der Stadienbezeichnung wurden keine entfernten Absiedlungen gefunden; Ihr Behandlungsteam kann mehr dazu sagen.',
				ar: 'تشير الفحوص إلى أن السرطان امتد من المعدة إلى عضو مجاور. ورغم اسم المرحلة لم يُرصد انتشار بعيد، ويمكن لفريقك الطبي أن يشرح المزيد.',
			},
		},
		IVB: {
			label: { en: 'Distant metastasis', de: 'Fernmetastasen', ar: 'نقائل بعيدة' },
			physician: {
				en: 'Clinical M1 is stage IVB at any T and N. Biomarkers such as HER2 and PD-L1 lie outside the stage; see your local guideline for advanced gastric cancer.',
				de: 'Klinisches M1 ist bei jedem T und N Stadium IVB. Biomarker wie HER2 und PD-L1 gehen nicht ins Stadium ein; siehe Ihre lokale Leitlinie zum fortgeschrittenen Magenkarzinom.',
				ar: 'تقع M1 السريرية في المرحلة IVB أيًا كانت T و N. لا تدخل واسمات مثل HER2 و PD-L1 في المرحلة، فراجع الإرشادات المحلية لسرطان المعدة المتقدم.',
			},
			patient: patientText.metastatic,
		},
	},
}
