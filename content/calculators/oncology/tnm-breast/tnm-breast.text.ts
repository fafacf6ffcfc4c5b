import { tnmText } from '../tnm.text'

const patientText = {
	stageI: {
		en: 'Any tumour in the breast is small, and the lymph nodes are clear or hold only tiny traces. This is early breast cancer; your breast team will read it together with the tests on the tissue.',
		de: 'In der Brust liegt höchstens ein kleiner Tumor vor, und die Lymphknoten sind frei oder enthalten nur winzige Spuren. Das ist früher Brustkrebs; Ihr Brustzentrum wertet ihn zusammen mit den Gewebetests.',
		ar: 'ورم الثدي صغير إن وُجد، والعقد اللمفية سليمة أو فيها آثار ضئيلة فقط. هذا سرطان ثدي مبكر، ويقرؤه فريق الثدي مع فحوص النسيج.',
	},
	stageII: {
		en: 'The breast tumour is larger, or cancer has reached a few nearby lymph nodes, with no distant spread found. Ask your breast team about the tumour type, which matters as much as the stage.',
		de: 'Der Brusttumor ist größer, oder der Krebs hat wenige nahe Lymphknoten erreicht; entfernte Absiedlungen wurden nicht gefunden. Fragen Sie im Brustzentrum nach dem Tumortyp, der ebenso wichtig ist wie das Stadium.',
		ar: 'ورم الثدي أكبر حجمًا، أو بلغ السرطان عقدًا لمفية قريبة قليلة، ولم يُرصد انتشار بعيد. يُستحسن سؤال فريق الثدي عن نوع الورم، فهو لا يقل أهمية عن المرحلة.',
	},
	stageIII: {
		en: 'The cancer is more extensive in the breast or nearby lymph nodes, but was not found in distant organs. Your breast team can explain which areas are affected and what that means for you.',
		de: 'Der Krebs ist in der Brust oder in nahen Lymphknoten weiter ausgedehnt, wurde aber nicht in entfernten Organen gefunden. Ihr Brustzentrum kann erklären, welche Bereiche betroffen sind und was das für Sie heißt.',
		ar: 'السرطان أوسع امتدادًا في الثدي أو العقد اللمفية القريبة، لكنه لم يُرصد في أعضاء بعيدة. يوضح فريق الثدي المناطق المصابة وما يعنيه ذلك لك.',
	},
}

export const text = {
	name: {
		en: 'Breast cancer TNM stage (8th edition)',
		de: 'Mammakarzinom: TNM-Stadium (8. Auflage)',
		ar: 'مرحلة TNM لسرطان الثدي (الإصدار 8)',
	},
	shortName: { en: 'Breast TNM (8th ed.)', de: 'TNM Mamma (8. Aufl.)', ar: 'TNM للثدي (الإصدار 8)' },
	aliases: {
		en: ['TNM breast', 'AJCC breast anatomic stage'],
		de: ['TNM Mamma', 'TNM Brust'],
		ar: ['تي إن إم الثدي', 'تصنيف سرطان الثدي'],
	},
	keywords: {
		en: [
			'breast cancer',
			'breast carcinoma',
			'breast tumor',
			'DCIS',
			'axillary nodes',
			'breast lump',
			'cancer staging',
		],
		de: [
			'Brustkrebs',
			'Mammakarzinom',
			'Mamma-Ca',
			'DCIS',
			'Achsellymphknoten',
			'Knoten in der Brust',
			'Tumorstadium',
		],
		ar: ['سرطان الثدي', 'ورم الثدي', 'كتلة الثدي', 'سرطانة قنوية', 'عقد الإبط', 'مراحل السرطان'],
	},
	purpose: {
		en: 'Anatomical stage of breast cancer',
		de: 'Anatomisches Stadium des Mammakarzinoms',
		ar: 'المرحلة التشريحية لسرطان الثدي',
	},
	variant: {
		en: 'AJCC TNM, 8th edition, anatomic stage',
		de: 'AJCC-TNM, 8. Auflage, anatomisches Stadium',
		ar: 'نظام AJCC TNM، الإصدار 8، المرحلة التشريحية',
	},
	population: {
		en: 'Invasive carcinoma or ductal carcinoma in situ of the breast, in any sex. Not for phyllodes tumours, sarcoma or lymphoma.',
		de: 'Invasives Karzinom oder duktales Carcinoma in situ der Brust, bei jedem Geschlecht. Nicht für Phylloidestumoren, Sarkome oder Lymphome.',
		ar: 'سرطانة الثدي الغازية أو القنوية اللابدة لدى الجنسين. لا يشمل الأورام الورقية ولا الساركوما ولا اللمفوما.',
	},
	pitfalls: [
		{
			en: 'The AJCC prognostic stage adds grade, ER, PR and HER2, and often differs from this anatomic stage.',
			de: 'Das prognostische AJCC-Stadium bezieht Grading, ER, PR und HER2 ein und weicht oft von diesem anatomischen ab.',
			ar: 'تضيف المرحلة الإنذارية في AJCC الدرجة و ER و PR و HER2، وكثيرًا ما تختلف عن هذه المرحلة التشريحية.',
		},
		{
			en: 'Micrometastases give IB only with T0 or T1. With a larger tumour they count as N1.',
			de: 'Mikrometastasen ergeben nur mit T0 oder T1 Stadium IB. Bei größeren Tumoren zählen sie als N1.',
			ar: 'تعطي النقائل المجهرية المرحلة IB مع T0 أو T1 فقط. وتُحتسب N1 مع الأورام الأكبر.',
		},
	],
	formNote: tnmText.version9Note,
	inputs: {
		tumor: {
			label: tnmText.tumor,
			options: {
				t0: {
					label: {
						en: 'No tumour found in the breast',
						de: 'Kein Tumor in der Brust nachweisbar',
						ar: 'لا دليل على ورم في الثدي',
					},
				},
				tis: {
					label: {
						en: 'Ductal carcinoma in situ',
						de: 'Duktales Carcinoma in situ',
						ar: 'سرطانة قنوية لابدة',
					},
					hint: {
						en: 'Or Paget disease of the nipple alone; LCIS does not count',
						de: 'Oder alleiniger Morbus Paget der Mamille; LCIS zählt nicht',
						ar: 'أو داء باجيت في الحلمة وحده؛ ولا تُحتسب LCIS',
					},
				},
				t1: { label: { en: 'Up to 20 mm', de: 'Bis 20 mm', ar: 'حتى 20 mm' } },
				t2: { label: { en: 'Over 20 to 50 mm', de: 'Über 20 bis 50 mm', ar: 'أكبر من 20 وحتى 50 mm' } },
				t3: { label: { en: 'Over 50 mm', de: 'Über 50 mm', ar: 'أكبر من 50 mm' } },
				t4: {
					label: {
						en: 'Chest wall or skin involved, or inflammatory',
						de: 'Brustwand- oder Hautbefall oder inflammatorisch',
						ar: 'إصابة جدار الصدر أو الجلد، أو سرطان التهابي',
					},
					hint: {
						en: 'Skin: ulceration, satellite nodules or oedema. Dermis or pectoral muscle alone does not count',
						de: 'Haut: Ulzeration, Satellitenknötchen oder Ödem. Dermis oder Pektoralmuskel allein zählt nicht',
						ar: 'الجلد: تقرح أو عقيدات ساتلة أو وذمة. لا يُحتسب غزو الأدمة أو العضلة الصدرية وحده',
					},
				},
			},
		},
		nodes: {
			label: tnmText.nodes,
			hint: {
				en: 'Ipsilateral nodes; use the pathological definition after surgery',
				de: 'Ipsilaterale Lymphknoten; nach Operation gilt die pathologische Definition',
				ar: 'عقد الجهة نفسها؛ ويُعتمد التعريف النسيجي بعد الجراحة',
			},
			options: {
				n0: {
					...tnmText.n0,
					hint: {
						en: 'Or only isolated tumour cells, up to 0.2 mm and 200 cells',
						de: 'Oder nur isolierte Tumorzellen, bis 0.2 mm und 200 Zellen',
						ar: 'أو خلايا ورمية معزولة فقط، حتى 0.2 mm و 200 خلية',
					},
				},
				n1mi: {
					label: { en: 'Micrometastases only', de: 'Nur Mikrometastasen', ar: 'نقائل مجهرية فقط' },
					hint: {
						en: 'Over 0.2 mm or over 200 cells, none over 2 mm',
						de: 'Über 0.2 mm oder über 200 Zellen, keine über 2 mm',
						ar: 'أكبر من 0.2 mm أو أكثر من 200 خلية، ولا يتجاوز أي منها 2 mm',
					},
				},
				n1: {
					label: {
						en: 'Mobile axillary nodes, or 1–3 on pathology',
						de: 'Bewegliche axilläre oder histologisch 1–3',
						ar: 'عقد إبطية متحركة، أو 1–3 نسيجيًا',
					},
					hint: {
						en: 'Also internal mammary nodes found only by sentinel biopsy',
						de: 'Auch Mammaria-interna-Befall, der nur in der Sentinelbiopsie auffällt',
						ar: 'وكذلك عقد ثديية باطنة كُشفت بخزعة العقدة الحارسة فقط',
					},
				},
				n2: {
					label: {
						en: 'Fixed or matted axillary nodes, or 4–9 on pathology',
						de: 'Fixierte oder verbackene axilläre oder histologisch 4–9',
						ar: 'عقد إبطية ثابتة أو متلاصقة، أو 4–9 نسيجيًا',
					},
					hint: {
						en: 'Or clinically detected internal mammary nodes with a negative axilla',
						de: 'Oder klinisch erkannter Mammaria-interna-Befall bei freier Axilla',
						ar: 'أو عقد ثديية باطنة مكتشفة سريريًا مع سلامة الإبط',
					},
				},
				n3: {
					label: {
						en: 'Infra- or supraclavicular, or 10 or more axillary',
						de: 'Infra- oder supraklavikulär oder mindestens 10 axilläre',
						ar: 'تحت الترقوة أو فوقها، أو 10 عقد إبطية فأكثر',
					},
					hint: {
						en: 'Or internal mammary nodes: clinically detected with any axillary node, or by sentinel biopsy with 4 or more',
						de: 'Oder Mammaria-interna-Befall: klinisch erkannt mit axillärem Befall oder in der Sentinelbiopsie mit mindestens 4 axillären',
						ar: 'أو عقد ثديية باطنة: مكتشفة سريريًا مع أي عقدة إبطية، أو بخزعة الحارسة مع 4 عقد إبطية فأكثر',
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
						en: 'Distant organs or non-regional nodes',
						de: 'Entfernte Organe oder nicht regionäre Lymphknoten',
						ar: 'أعضاء بعيدة أو عقد غير ناحية',
					},
					hint: {
						en: 'Found clinically or on imaging, or over 0.2 mm on histology',
						de: 'Klinisch oder bildgebend erkannt oder histologisch über 0.2 mm',
						ar: 'مكتشفة سريريًا أو بالتصوير، أو أكبر من 0.2 mm نسيجيًا',
					},
				},
			},
		},
	},
	reasons: {
		noStageGroup: {
			en: 'No stage is given without a tumour or involved nodes, or for in situ disease with involved nodes. In the latter case, check the report for an invasive component.',
			de: 'Ohne Tumor und Lymphknotenbefall wird kein Stadium angegeben, ebenso wenig bei In-situ-Befund mit befallenen Lymphknoten. Prüfen Sie im zweiten Fall den Befund auf einen invasiven Anteil.',
			ar: 'لا تُعطى مرحلة إذا لم يوجد ورم ولا عقد مصابة، ولا لسرطانة لابدة مع عقد مصابة. في الحالة الثانية ابحث في التقرير عن مكوّن غازٍ.',
		},
	},
	alerts: tnmText.alerts,
	bands: {
		0: {
			label: { en: 'Carcinoma in situ', de: 'Carcinoma in situ', ar: 'سرطانة لابدة' },
			physician: {
				en: 'There is DCIS or Paget disease without invasion. A core biopsy can miss an invasive focus; your local DCIS guideline applies.',
				de: 'Es liegt ein DCIS oder Morbus Paget ohne Invasion vor. Eine Stanzbiopsie kann einen invasiven Herd verfehlen; es gilt Ihre lokale DCIS-Leitlinie.',
				ar: 'توجد سرطانة قنوية لابدة أو داء باجيت دون غزو. قد تفوّت الخزعة بالإبرة بؤرة غازية، والمرجع هو الإرشادات المحلية للسرطانة القنوية اللابدة.',
			},
			patient: {
				en: 'The abnormal cells are inside the milk ducts or the skin of the nipple and have not been seen to grow further. Your breast team can explain how this differs from invasive cancer.',
				de: 'Die veränderten Zellen liegen in den Milchgängen oder der Haut der Brustwarze; ein Wachstum darüber hinaus wurde nicht gesehen. Ihr Brustzentrum kann den Unterschied zu einwachsendem Krebs erklären.',
				ar: 'الخلايا غير الطبيعية داخل قنوات الحليب أو جلد الحلمة، ولم يُشاهد نموها خارجها. يشرح فريق الثدي الفرق بين ذلك والسرطان الذي يغزو الأنسجة.',
			},
		},
		IA: {
			label: { en: 'Small, node-negative', de: 'Klein, nodal negativ', ar: 'صغير والعقد سليمة' },
			physician: {
				en: 'An invasive tumour of at most 20 mm has negative nodes. Subtype can outweigh size, so read it with receptors and grade as your local guideline describes.',
				de: 'Ein invasiver Tumor bis 20 mm ist nodal negativ. Der Subtyp kann schwerer wiegen als die Größe; werten Sie Rezeptoren und Grading nach Ihrer lokalen Leitlinie mit.',
				ar: 'ورم غازٍ لا يتجاوز 20 mm والعقد سليمة. قد يكون النمط الفرعي أهم من الحجم، فاقرأه مع المستقبلات والدرجة وفق الإرشادات المحلية.',
			},
			patient: patientText.stageI,
		},
		IB: {
			label: { en: 'Nodal micrometastases', de: 'Nodale Mikrometastasen', ar: 'نقائل عقدية مجهرية' },
			physician: {
				en: 'T0 or T1 comes with nodal deposits of at most 2 mm. The prognosis is close to that of IA; your local axillary pathway applies.',
				de: 'T0 oder T1 geht mit Lymphknotenherden bis 2 mm einher. Die Prognose liegt nahe an IA; es gilt Ihr lokaler Standard für die Axilla.',
				ar: 'يترافق T0 أو T1 مع بؤر عقدية لا تتجاوز 2 mm. المآل قريب من IA، ويسري البروتوكول المحلي للإبط.',
			},
			patient: patientText.stageI,
		},
		IIA: {
			label: {
				en: 'Mid-sized, or few nodes',
				de: 'Mittelgroß oder nodal positiv',
				ar: 'متوسط الحجم أو عقد قليلة',
			},
			physician: {
				en: 'This covers T0–T1 N1 and T2 N0. It mixes node-positive and node-negative disease, which local breast guidelines keep apart.',
				de: 'Umfasst T0–T1 N1 und T2 N0. Die Gruppe mischt nodal positive und negative Fälle, die lokale Mamma-Leitlinien trennen.',
				ar: 'تشمل T0–T1 N1 و T2 N0. وتجمع حالات إيجابية العقد وسلبيتها، وهي حالات تفصل بينها الإرشادات المحلية للثدي.',
			},
			patient: patientText.stageII,
		},
		IIB: {
			label: {
				en: 'Large, or mid-sized with nodes',
				de: 'Groß oder mittelgroß mit LK',
				ar: 'كبير، أو متوسط مع عقد مصابة',
			},
			physician: {
				en: 'This covers T2 N1, including micrometastases, and T3 N0. Biomarkers can move the prognostic stage either way, so give the breast tumour board both.',
				de: 'Umfasst T2 N1, auch mit Mikrometastasen, und T3 N0. Biomarker können das prognostische Stadium in beide Richtungen verschieben; nennen Sie der Brust-Tumorkonferenz beides.',
				ar: 'تشمل T2 N1 بما فيها النقائل المجهرية، و T3 N0. قد ترفع الواسمات الحيوية المرحلة الإنذارية أو تخفضها، فاعرض الاثنتين على لجنة أورام الثدي.',
			},
			patient: patientText.stageII,
		},
		IIIA: {
			label: { en: 'Locally advanced', de: 'Lokal fortgeschritten', ar: 'متقدم موضعيًا' },
			physician: {
				en: 'This covers T0–T3 N2 and T3 N1, with skin and chest wall spared. Follow your local pathway for locally advanced breast cancer.',
				de: 'Umfasst T0–T3 N2 und T3 N1, ohne Befall von Haut oder Brustwand. Folgen Sie Ihrem lokalen Standard für das lokal fortgeschrittene Mammakarzinom.',
				ar: 'تشمل T0–T3 N2 و T3 N1، مع سلامة الجلد وجدار الصدر. اتبع البروتوكول المحلي لسرطان الثدي المتقدم موضعيًا.',
			},
			patient: patientText.stageIII,
		},
		IIIB: {
			label: {
				en: 'Skin or chest wall involved',
				de: 'Haut oder Brustwand befallen',
				ar: 'إصابة الجلد أو جدار الصدر',
			},
			physician: {
				en: 'A T4 tumour of any size has nodes up to N2. Inflammatory carcinoma is at least this stage and usually has a local pathway of its own.',
				de: 'Ein T4-Tumor jeder Größe hat höchstens N2. Das inflammatorische Karzinom hat mindestens dieses Stadium und meist einen eigenen lokalen Standard.',
				ar: 'ورم T4 بأي حجم مع عقد لا تتجاوز N2. لا تقل السرطانة الالتهابية عن هذه المرحلة، ولها عادة بروتوكول محلي خاص.',
			},
			patient: patientText.stageIII,
		},
		IIIC: {
			label: { en: 'Extensive nodal spread', de: 'Ausgedehnter Nodalbefall', ar: 'انتشار عقدي واسع' },
			physician: {
				en: 'N3 sets this group whatever the tumour size. Ipsilateral supraclavicular nodes are still regional, so present them to the tumour board as M0.',
				de: 'N3 bestimmt diese Gruppe unabhängig von der Tumorgröße. Ipsilaterale supraklavikuläre Lymphknoten sind noch regionär; stellen Sie sie in der Tumorkonferenz als M0 vor.',
				ar: 'تحدد N3 هذه المجموعة أيًا كان حجم الورم. تبقى العقد فوق الترقوة بالجهة نفسها ناحية، فاعرضها على لجنة الأورام بوصفها M0.',
			},
			patient: patientText.stageIII,
		},
		IV: {
			label: { en: 'Distant metastasis', de: 'Fernmetastasen', ar: 'نقائل بعيدة' },
			physician: {
				en: 'Distant spread includes cervical and contralateral nodes. The course varies widely by receptor subtype and site; your local guideline for metastatic breast cancer applies.',
				de: 'Als Fernmetastasen zählen auch zervikale und kontralaterale Lymphknoten. Der Verlauf hängt stark von Subtyp und Lokalisation ab; es gilt Ihre lokale Leitlinie zum metastasierten Mammakarzinom.',
				ar: 'يشمل الانتشار البعيد العقد الرقبية وعقد الجهة المقابلة. يتفاوت المسار كثيرًا بحسب نمط المستقبلات والموضع، وتسري الإرشادات المحلية لسرطان الثدي النقيلي.',
			},
			patient: {
				en: 'The breast cancer has spread to another part of the body, such as the bones or liver. Its course differs greatly between people, and your breast team can tell you about your own situation and the support available.',
				de: 'Der Brustkrebs hat in andere Körperregionen gestreut, etwa in Knochen oder Leber. Der Verlauf ist sehr verschieden; Ihr Brustzentrum kann mit Ihnen über Ihre Lage und mögliche Unterstützung sprechen.',
				ar: 'انتشر سرطان الثدي إلى جزء آخر من الجسم كالعظام أو الكبد. يختلف مساره كثيرًا بين الأشخاص، ويوضح فريق الثدي حالتك والدعم المتاح.',
			},
		},
	},
}
