import { tnmText } from '../tnm.text'

const patientText = {
	stageI: {
		en: 'The tumour in the pancreas measures no more than 4 cm and was not found in lymph nodes or distant organs. Your care team can explain how its position matters as well as its size.',
		de: 'Der Tumor der Bauchspeicheldrüse misst höchstens 4 cm und wurde weder in Lymphknoten noch in entfernten Organen gefunden. Ihr Behandlungsteam kann erklären, warum neben der Größe auch die Lage zählt.',
		ar: 'لا يتجاوز ورم البنكرياس 4 cm، ولم يُرصد في العقد اللمفية ولا في أعضاء بعيدة. يشرح لك فريقك الطبي أهمية موضعه إلى جانب حجمه.',
	},
}

export const text = {
	name: {
		en: 'Pancreatic cancer TNM stage',
		de: 'Pankreaskarzinom: TNM-Stadium',
		ar: 'مرحلة TNM لسرطان البنكرياس',
	},
	shortName: { en: 'Pancreas TNM', de: 'TNM Pankreas', ar: 'TNM للبنكرياس' },
	aliases: {
		en: ['TNM pancreas', 'AJCC exocrine pancreas'],
		de: ['TNM Pankreas', 'Pankreas-Ca-Stadium'],
		ar: ['تي إن إم البنكرياس', 'تصنيف سرطان البنكرياس'],
	},
	keywords: {
		en: [
			'pancreatic cancer',
			'PDAC',
			'ductal adenocarcinoma',
			'pancreas tumor',
			'pancreatic head mass',
			'cancer staging',
		],
		de: [
			'Bauchspeicheldrüsenkrebs',
			'Pankreaskarzinom',
			'PDAC',
			'Pankreaskopfkarzinom',
			'Pankreastumor',
			'Tumorstadium',
		],
		ar: [
			'سرطان البنكرياس',
			'ورم البنكرياس',
			'سرطان المعثكلة',
			'رأس البنكرياس',
			'سرطانة غدية قنوية',
			'مراحل السرطان',
		],
	},
	purpose: {
		en: 'Anatomical stage of exocrine pancreatic cancer',
		de: 'Anatomisches Stadium des exokrinen Pankreaskarzinoms',
		ar: 'المرحلة التشريحية لسرطان البنكرياس خارجي الإفراز',
	},
	variant: tnmText.ajcc8,
	population: {
		en: 'Carcinoma of the exocrine pancreas, staged clinically or pathologically. Not for ampullary or well-differentiated neuroendocrine tumours.',
		de: 'Karzinome des exokrinen Pankreas, klinisch oder pathologisch eingestuft. Nicht für Papillentumoren oder gut differenzierte neuroendokrine Tumoren.',
		ar: 'سرطانة البنكرياس خارجي الإفراز، بتصنيف سريري أو نسيجي. لا يشمل أورام الأمبولة ولا الأورام العصبية الصماوية جيدة التمايز.',
	},
	pitfalls: [
		{
			en: 'T1 to T3 depend on size alone. Growth beyond the pancreas or into a vein does not raise the category.',
			de: 'T1 bis T3 hängen allein von der Größe ab. Wachstum über das Pankreas hinaus oder in eine Vene erhöht die Kategorie nicht.',
			ar: 'تعتمد الفئات من T1 إلى T3 على الحجم وحده. ولا يرفع الفئةَ الامتدادُ خارج البنكرياس أو إلى وريد.',
		},
		{
			en: 'The stage is not a resectability class: resectable, borderline and locally advanced are defined separately.',
			de: 'Das Stadium ist keine Resektabilitätsklasse: Resektabel, grenzwertig resektabel und lokal fortgeschritten sind gesondert definiert.',
			ar: 'المرحلة ليست تصنيفًا لقابلية الاستئصال، فللورم القابل للاستئصال والحدّي والمتقدم موضعيًا تعريفات مستقلة.',
		},
	],
	inputs: {
		tumor: {
			label: tnmText.tumor,
			options: {
				tis: {
					label: { en: 'Carcinoma in situ', de: 'Carcinoma in situ', ar: 'سرطانة لابدة' },
					hint: {
						en: 'PanIN-3, or an intraductal or mucinous cystic neoplasm with high-grade dysplasia',
						de: 'PanIN-3 oder intraduktale oder muzinös-zystische Neoplasie mit hochgradiger Dysplasie',
						ar: 'PanIN-3، أو ورم داخل القناة أو كيسي مخاطي مع خلل تنسج عالي الدرجة',
					},
				},
				t1: { label: { en: 'Up to 2 cm', de: 'Bis 2 cm', ar: 'حتى 2 cm' } },
				t2: { label: { en: 'Over 2 to 4 cm', de: 'Über 2 bis 4 cm', ar: 'أكبر من 2 وحتى 4 cm' } },
				t3: { label: { en: 'Over 4 cm', de: 'Über 4 cm', ar: 'أكبر من 4 cm' } },
				t4: {
					label: {
						en: 'Involves a major artery, at any size',
						de: 'Befall einer großen Arterie, bei jeder Größe',
						ar: 'يصيب شريانًا رئيسيًا، بأي حجم',
					},
					hint: {
						en: 'Coeliac axis, superior mesenteric or common hepatic artery',
						de: 'Truncus coeliacus, A. mesenterica superior oder A. hepatica communis',
						ar: 'الجذع البطني أو الشريان المساريقي العلوي أو الكبدي الأصلي',
					},
				},
			},
		},
		nodes: {
			label: tnmText.nodes,
			options: {
				n0: tnmText.n0,
				n1: { label: { en: '1–3 nodes', de: '1–3 Lymphknoten', ar: '1–3 عقد' } },
				n2: { label: { en: '4 or more nodes', de: 'Mindestens 4 Lymphknoten', ar: '4 عقد فأكثر' } },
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
				},
			},
		},
	},
	reasons: tnmText.reasons,
	alerts: tnmText.alerts,
	bands: {
		0: {
			label: { en: 'Carcinoma in situ', de: 'Carcinoma in situ', ar: 'سرطانة لابدة' },
			physician: {
				en: 'A high-grade precursor shows no invasion. Intraductal lesions can be multifocal, so your local guideline for the remaining pancreas applies.',
				de: 'Eine hochgradige Vorläuferläsion zeigt keine Invasion. Intraduktale Läsionen können multifokal sein; für das Restpankreas gilt Ihre lokale Leitlinie.',
				ar: 'آفة سليفة عالية الدرجة دون غزو. قد تتعدد بؤر الآفات داخل القناة، فتسري الإرشادات المحلية على ما تبقى من البنكرياس.',
			},
			patient: {
				en: 'Abnormal cells line a duct or cyst of the pancreas without growing into the gland. Ask your care team what follow-up they have in mind.',
				de: 'Veränderte Zellen kleiden einen Gang oder eine Zyste der Bauchspeicheldrüse aus, ohne in die Drüse einzuwachsen. Fragen Sie Ihr Behandlungsteam, welche Nachsorge es vorsieht.',
				ar: 'تبطن خلايا غير طبيعية قناة أو كيسًا في البنكرياس دون أن تنمو داخل الغدة. اسأل فريقك الطبي عن المتابعة التي يراها.',
			},
		},
		IA: {
			label: { en: 'Up to 2 cm, node-negative', de: 'Bis 2 cm, nodal negativ', ar: 'حتى 2 cm والعقد سليمة' },
			physician: {
				en: 'This is the smallest invasive category, with the best prognosis in the pancreas. Recurrence is still common; your local pancreatic pathway applies.',
				de: 'Dies ist die kleinste invasive Kategorie mit der besten Prognose im Pankreas. Rezidive sind dennoch häufig; es gilt Ihr lokaler Pankreasstandard.',
				ar: 'هذه أصغر الفئات الغازية وأفضلها مآلًا في البنكرياس. يبقى النكس شائعًا، ويسري البروتوكول المحلي للبنكرياس.',
			},
			patient: patientText.stageI,
		},
		IB: {
			label: { en: 'Up to 4 cm, node-negative', de: 'Bis 4 cm, nodal negativ', ar: 'حتى 4 cm والعقد سليمة' },
			physician: {
				en: 'The tumour exceeds 2 cm and spares the major arteries and nodes. Imaging often misses nodal spread, so tell the tumour board whether N0 is clinical.',
				de: 'Der Tumor ist größer als 2 cm und spart große Arterien und Lymphknoten aus. Die Bildgebung übersieht Nodalbefall oft; nennen Sie der Tumorkonferenz, ob N0 klinisch ist.',
				ar: 'يتجاوز الورم 2 cm ولا يصيب الشرايين الرئيسية ولا العقد. كثيرًا ما يفوّت التصوير إصابة العقد، فبيّن للجنة الأورام هل N0 سريرية.',
			},
			patient: patientText.stageI,
		},
		IIA: {
			label: { en: 'Over 4 cm, node-negative', de: 'Über 4 cm, nodal negativ', ar: 'فوق 4 cm والعقد سليمة' },
			physician: {
				en: 'Size alone places this node-negative tumour in stage II. Venous contact is not captured, and the pancreatic tumour board assesses it separately.',
				de: 'Allein die Größe führt diesen nodal negativen Tumor in Stadium II. Venenkontakt wird nicht erfasst; ihn beurteilt die Pankreas-Tumorkonferenz gesondert.',
				ar: 'الحجم وحده يضع هذا الورم سلبي العقد في المرحلة II. لا تشمل المرحلة التماس الوريدي، وتقيّمه لجنة أورام البنكرياس على حدة.',
			},
			patient: {
				en: 'The tumour in the pancreas is larger than 4 cm, but was not found in the main arteries, lymph nodes or distant organs. Your care team can show you how it lies next to nearby veins.',
				de: 'Der Tumor der Bauchspeicheldrüse ist größer als 4 cm, wurde aber nicht an großen Schlagadern, in Lymphknoten oder entfernten Organen gefunden. Ihr Behandlungsteam kann Ihnen seine Lage zu den nahen Venen zeigen.',
				ar: 'ورم البنكرياس أكبر من 4 cm، لكنه لم يُرصد في الشرايين الرئيسية ولا العقد اللمفية ولا الأعضاء البعيدة. يوضح لك فريقك الطبي موضعه من الأوردة القريبة.',
			},
		},
		IIB: {
			label: { en: 'Limited nodal spread', de: 'Begrenzter Nodalbefall', ar: 'انتشار عقدي محدود' },
			physician: {
				en: 'Up to three nodes are involved, and the major arteries are free. The count depends on how many were examined; read it with the margin status and your local guideline.',
				de: 'Bis zu drei Lymphknoten sind befallen, die großen Arterien frei. Die Zahl hängt davon ab, wie viele untersucht wurden; werten Sie sie mit dem R-Status und Ihrer lokalen Leitlinie.',
				ar: 'ثلاث عقد مصابة على الأكثر، والشرايين الرئيسية سليمة. يتأثر العدد بعدد العقد المفحوصة، فاقرأه مع حالة الحواف والإرشادات المحلية.',
			},
			patient: {
				en: 'The cancer has reached up to three lymph nodes near the pancreas, with no distant spread found. Go through the full report with your pancreas team.',
				de: 'Der Krebs hat bis zu drei Lymphknoten nahe der Bauchspeicheldrüse erreicht; entfernte Absiedlungen wurden nicht gefunden. Gehen Sie den ganzen Befund mit Ihrem Pankreasteam durch.',
				ar: 'بلغ السرطان ثلاث عقد لمفية على الأكثر قرب البنكرياس، ولم يُرصد انتشار بعيد. راجع التقرير كاملًا مع فريق البنكرياس.',
			},
		},
		III: {
			label: {
				en: 'Artery or many nodes',
				de: 'Arterie oder viele LK',
				ar: 'إصابة شريان أو عقد كثيرة',
			},
			physician: {
				en: 'Either a major artery (T4) or at least four nodes (N2) are involved. The two differ in resectability, so tell the tumour board which applies.',
				de: 'Befallen ist eine große Arterie (T4), oder es sind mindestens vier Lymphknoten (N2). Beides unterscheidet sich in der Resektabilität; nennen Sie der Tumorkonferenz den Grund.',
				ar: 'أصيب شريان رئيسي (T4) أو أربع عقد على الأقل (N2). تختلف الحالتان في قابلية الاستئصال، فبيّن للجنة الأورام أيهما ينطبق.',
			},
			patient: {
				en: 'The cancer involves a large artery near the pancreas or at least four lymph nodes, but was not found in distant organs. Ask your pancreas team which of these applies to you.',
				de: 'Der Krebs betrifft eine große Schlagader nahe der Bauchspeicheldrüse oder mindestens vier Lymphknoten, wurde aber nicht in entfernten Organen gefunden. Fragen Sie Ihr Pankreasteam, was davon bei Ihnen zutrifft.',
				ar: 'يصيب السرطان شريانًا كبيرًا قرب البنكرياس أو أربع عقد لمفية على الأقل، لكنه لم يُرصد في أعضاء بعيدة. اسأل فريق البنكرياس أي ذلك ينطبق عليك.',
			},
		},
		IV: {
			label: { en: 'Distant metastasis', de: 'Fernmetastasen', ar: 'نقائل بعيدة' },
			physician: {
				en: 'Spread is distant, most often to the liver, peritoneum or lung. Performance status and nutrition weigh heavily in local pancreatic pathways.',
				de: 'Es bestehen Fernmetastasen, meist in Leber, Peritoneum oder Lunge. Allgemein- und Ernährungszustand wiegen in lokalen Pankreasstandards schwer.',
				ar: 'الانتشار بعيد، وأكثره إلى الكبد أو الصفاق أو الرئة. لحالة الأداء والتغذية وزن كبير في البروتوكولات المحلية للبنكرياس.',
			},
			patient: {
				en: 'The cancer has spread from the pancreas to another part of the body. Tell your care team about pain, weight loss or yellow skin, and about what matters most to you.',
				de: 'Der Krebs hat von der Bauchspeicheldrüse in andere Körperregionen gestreut. Berichten Sie Ihrem Behandlungsteam von Schmerzen, Gewichtsverlust oder gelber Haut und davon, was Ihnen am wichtigsten ist.',
				ar: 'انتشر السرطان من البنكرياس إلى جزء آخر من الجسم. أخبر فريقك الطبي بأي ألم أو نقص وزن أو اصفرار في الجلد، وبما يهمك أكثر.',
			},
		},
	},
}
