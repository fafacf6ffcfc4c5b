import { tnmText } from '../tnm.text'

const patientText = {
	stageI: {
		en: 'The tumour is fairly small, and no spread beyond the lung was found. This is an early stage of lung cancer; your care team will look at it together with how well your lungs work.',
		de: 'Der Tumor ist eher klein, und außerhalb der Lunge wurde keine Ausbreitung gefunden. Das ist ein frühes Lungenkrebsstadium; Ihr Behandlungsteam betrachtet es zusammen mit Ihrer Lungenfunktion.',
		ar: 'الورم صغير نسبيًا ولم يُرصد انتشار خارج الرئة. هذه مرحلة مبكرة من سرطان الرئة، وسينظر فيها فريقك الطبي مع كفاءة رئتيك.',
	},
	stageII: {
		en: 'The lung tumour is larger, or has reached tissue or lymph nodes close by. No distant spread was found, and your lung team can explain which finding applies to you.',
		de: 'Der Lungentumor ist größer oder hat nahes Gewebe oder nahe Lymphknoten erreicht. Entfernte Absiedlungen wurden nicht gefunden; Ihr Lungenteam kann erklären, welcher Befund bei Ihnen vorliegt.',
		ar: 'ورم الرئة أكبر حجمًا، أو بلغ نسيجًا أو عقدًا لمفية قريبة. لم يُرصد انتشار بعيد، ويوضح لك فريق الرئة أي ذلك ينطبق عليك.',
	},
	stageIII: {
		en: 'The lung cancer is advanced within the chest or in nearby lymph nodes, but was not found in distant organs. This stage covers very different situations, so several specialists usually review it together.',
		de: 'Der Lungenkrebs ist im Brustkorb oder in nahen Lymphknoten fortgeschritten, wurde aber nicht in entfernten Organen gefunden. Das Stadium umfasst sehr verschiedene Situationen, daher beraten meist mehrere Fachrichtungen gemeinsam.',
		ar: 'سرطان الرئة متقدم داخل الصدر أو في العقد اللمفية القريبة، لكنه لم يُرصد في أعضاء بعيدة. تضم هذه المرحلة حالات شديدة التباين، لذا يراجعها عادة عدة اختصاصيين معًا.',
	},
	stageIV: {
		en: 'The cancer has reached the other lung, the lining of the lung or heart, or another part of the body. The outlook depends greatly on the type of lung cancer, which your care team can explain.',
		de: 'Der Krebs hat den anderen Lungenflügel, das Brustfell, den Herzbeutel oder eine andere Körperregion erreicht. Die Aussichten hängen stark von der Art des Lungenkrebses ab, die Ihr Behandlungsteam erklären kann.',
		ar: 'بلغ السرطان الرئة الأخرى أو غشاء الرئة أو غشاء القلب أو جزءًا آخر من الجسم. تعتمد التوقعات كثيرًا على نوع سرطان الرئة، ويمكن لفريقك الطبي شرحه.',
	},
}

export const text = {
	name: { en: 'Lung cancer TNM stage', de: 'Lungenkarzinom: TNM-Stadium', ar: 'مرحلة TNM لسرطان الرئة' },
	aliases: {
		en: ['TNM lung', 'IASLC staging', 'TNM 9'],
		de: ['TNM Lunge', 'IASLC-Stadium', 'TNM 9'],
		ar: ['تي إن إم الرئة', 'تصنيف IASLC'],
	},
	keywords: {
		en: [
			'lung cancer',
			'NSCLC',
			'non-small cell',
			'SCLC',
			'bronchial carcinoma',
			'lung tumor',
			'mediastinal nodes',
			'cancer staging',
		],
		de: [
			'Lungenkrebs',
			'Bronchialkarzinom',
			'NSCLC',
			'nichtkleinzellig',
			'SCLC',
			'Lungentumor',
			'mediastinale Lymphknoten',
			'Tumorstadium',
			'Lungen-Ca',
		],
		ar: [
			'سرطان الرئة',
			'ورم الرئة',
			'سرطان القصبات',
			'غير صغير الخلايا',
			'صغير الخلايا',
			'عقد المنصف',
			'مراحل السرطان',
		],
	},
	purpose: {
		en: 'Anatomical stage of lung cancer',
		de: 'Anatomisches Stadium des Lungenkarzinoms',
		ar: 'المرحلة التشريحية لسرطان الرئة',
	},
	variant: {
		en: 'TNM, 9th edition (AJCC Version 9)',
		de: 'TNM, 9. Auflage (AJCC-Version 9)',
		ar: 'نظام TNM، الإصدار 9 (AJCC 9)',
	},
	population: {
		en: 'Non-small cell and small cell lung cancer and bronchopulmonary carcinoids diagnosed from 2025, staged clinically or pathologically.',
		de: 'Nichtkleinzellige und kleinzellige Lungenkarzinome sowie bronchopulmonale Karzinoide mit Diagnose ab 2025, klinisch oder pathologisch eingestuft.',
		ar: 'سرطان الرئة غير صغير الخلايا وصغير الخلايا والأورام السرطاوية القصبية الرئوية المشخّصة بدءًا من 2025، بتصنيف سريري أو نسيجي.',
	},
	pitfalls: [
		{
			en: 'Four groups differ from the 8th edition: T1 N1 is IIA, T1 N2a is IIB, T3 N2a is IIIA and T2 N2b is IIIB.',
			de: 'Vier Gruppen weichen von der 8. Auflage ab: T1 N1 ist IIA, T1 N2a ist IIB, T3 N2a ist IIIA und T2 N2b ist IIIB.',
			ar: 'تختلف أربع مجموعات عن الإصدار 8: أصبحت T1 N1 في IIA، و T1 N2a في IIB، و T3 N2a في IIIA، و T2 N2b في IIIB.',
		},
		{
			en: 'N2a and N2b count stations, not nodes. In a part-solid tumour, measure the solid or invasive part.',
			de: 'N2a und N2b zählen Stationen, nicht Lymphknoten. Messen Sie bei teilsoliden Tumoren den soliden oder invasiven Anteil.',
			ar: 'تُعدّ المحطات لا العقد في N2a و N2b. وفي الورم الصلب جزئيًا يُقاس الجزء الصلب أو الغازي.',
		},
	],
	inputs: {
		tumor: {
			label: tnmText.tumor,
			hint: {
				en: 'Choose the highest category that size or invasion reaches',
				de: 'Höchste Kategorie wählen, die Größe oder Infiltration erreicht',
				ar: 'اختر أعلى فئة يبلغها الحجم أو الغزو',
			},
			options: {
				tx: {
					label: {
						en: 'Not located or not assessable',
						de: 'Nicht lokalisiert oder nicht beurteilbar',
						ar: 'غير محدد الموضع أو يتعذر تقييمه',
					},
					hint: {
						en: 'Includes malignant cells in sputum or washings only',
						de: 'Auch maligne Zellen nur in Sputum oder Lavage',
						ar: 'يشمل وجود خلايا خبيثة في القشع أو الغسالة فقط',
					},
				},
				tis: {
					label: { en: 'Carcinoma in situ', de: 'Carcinoma in situ', ar: 'سرطانة لابدة' },
					hint: {
						en: 'Squamous, or a purely lepidic adenocarcinoma up to 3 cm',
						de: 'Plattenepithelial oder rein lepidisches Adenokarzinom bis 3 cm',
						ar: 'حرشفية، أو غدية بنمو سنخي سطحي صرف حتى 3 cm',
					},
				},
				t1mi: {
					label: {
						en: 'Minimally invasive adenocarcinoma',
						de: 'Minimalinvasives Adenokarzinom',
						ar: 'سرطانة غدية طفيفة الغزو',
					},
					hint: {
						en: 'Mainly lepidic, up to 3 cm, with invasion up to 5 mm',
						de: 'Überwiegend lepidisch, bis 3 cm, mit Invasion bis 5 mm',
						ar: 'نمو سنخي سطحي غالب، حتى 3 cm، مع غزو حتى 5 mm',
					},
				},
				t1a: { label: { en: 'Up to 1 cm', de: 'Bis 1 cm', ar: 'حتى 1 cm' } },
				t1b: { label: { en: 'Over 1 to 2 cm', de: 'Über 1 bis 2 cm', ar: 'أكبر من 1 وحتى 2 cm' } },
				t1c: { label: { en: 'Over 2 to 3 cm', de: 'Über 2 bis 3 cm', ar: 'أكبر من 2 وحتى 3 cm' } },
				t2a: {
					label: {
						en: 'Over 3 to 4 cm, or limited invasion',
						de: 'Über 3 bis 4 cm oder begrenzte Infiltration',
						ar: 'أكبر من 3 وحتى 4 cm، أو غزو محدود',
					},
					hint: {
						en: 'Main bronchus, visceral pleura or adjacent lobe; or atelectasis or obstructive pneumonitis reaching the hilum',
						de: 'Hauptbronchus, viszerale Pleura oder Nachbarlappen; oder Atelektase oder obstruktive Pneumonitis bis zum Hilus',
						ar: 'القصبة الرئيسية أو الجنبة الحشوية أو فص مجاور؛ أو انخماص أو التهاب رئة انسدادي يبلغ النقير',
					},
				},
				t2b: { label: { en: 'Over 4 to 5 cm', de: 'Über 4 bis 5 cm', ar: 'أكبر من 4 وحتى 5 cm' } },
				t3: {
					label: {
						en: 'Over 5 to 7 cm, local invasion or a nodule in the same lobe',
						de: 'Über 5 bis 7 cm, lokale Infiltration oder Herd im selben Lappen',
						ar: 'أكبر من 5 وحتى 7 cm، أو غزو موضعي، أو عقيدة في الفص نفسه',
					},
					hint: {
						en: 'Invades parietal pleura, chest wall, parietal pericardium, phrenic nerve, azygos vein, thoracic nerve roots or stellate ganglion',
						de: 'Infiltriert parietale Pleura, Brustwand, parietales Perikard, N. phrenicus, V. azygos, thorakale Nervenwurzeln oder Ganglion stellatum',
						ar: 'يغزو الجنبة الجدارية أو جدار الصدر أو التامور الجداري أو العصب الحجابي أو الوريد الفرد أو الجذور العصبية الصدرية أو العقدة النجمية',
					},
				},
				t4: {
					label: {
						en: 'Over 7 cm, extensive invasion or a nodule in another ipsilateral lobe',
						de: 'Über 7 cm, ausgedehnte Infiltration oder Herd in anderem ipsilateralem Lappen',
						ar: 'أكبر من 7 cm، أو غزو واسع، أو عقيدة في فص آخر بالجهة نفسها',
					},
					hint: {
						en: 'Invades mediastinum, thymus, diaphragm, heart, great or subclavian vessels, trachea, carina, oesophagus, vagus or recurrent nerve, spine or brachial plexus',
						de: 'Infiltriert Mediastinum, Thymus, Zwerchfell, Herz, große oder Subklaviagefäße, Trachea, Karina, Ösophagus, N. vagus oder recurrens, Wirbelsäule oder Plexus brachialis',
						ar: 'يغزو المنصف أو التوتة أو الحجاب الحاجز أو القلب أو الأوعية الكبيرة أو تحت الترقوة أو الرغامى أو الجؤجؤ أو المريء أو العصب المبهم أو الراجع أو الفقرات أو الضفيرة العضدية',
					},
				},
			},
		},
		nodes: {
			label: tnmText.nodes,
			options: {
				n0: tnmText.n0,
				n1: {
					label: {
						en: 'Ipsilateral hilar or intrapulmonary nodes',
						de: 'Ipsilaterale hiläre oder intrapulmonale Lymphknoten',
						ar: 'عقد نقيرية أو داخل الرئة بالجهة نفسها',
					},
					hint: { en: 'Stations 10–14', de: 'Stationen 10–14', ar: 'المحطات 10–14' },
				},
				n2a: {
					label: { en: 'One mediastinal station', de: 'Eine mediastinale Station', ar: 'محطة منصفية واحدة' },
					hint: {
						en: 'Ipsilateral or subcarinal',
						de: 'Ipsilateral oder subkarinal',
						ar: 'بالجهة نفسها أو تحت الجؤجؤ',
					},
				},
				n2b: {
					label: {
						en: 'Several mediastinal stations',
						de: 'Mehrere mediastinale Stationen',
						ar: 'أكثر من محطة منصفية',
					},
					hint: {
						en: 'Ipsilateral or subcarinal',
						de: 'Ipsilateral oder subkarinal',
						ar: 'بالجهة نفسها أو تحت الجؤجؤ',
					},
				},
				n3: {
					label: {
						en: 'Contralateral, scalene or supraclavicular',
						de: 'Kontralateral, Skalenus oder supraklavikulär',
						ar: 'بالجهة المقابلة أو أخمعية أو فوق الترقوة',
					},
					hint: {
						en: 'Contralateral hilum or mediastinum; scalene or supraclavicular on either side',
						de: 'Hilus oder Mediastinum der Gegenseite; Skalenus- oder supraklavikuläre Lymphknoten gleich welcher Seite',
						ar: 'النقير أو المنصف المقابل؛ والأخمعية أو فوق الترقوة في أي جهة',
					},
				},
			},
		},
		metastasis: {
			label: tnmText.metastasis,
			options: {
				m0: tnmText.m0,
				m1a: {
					label: {
						en: 'Other lung, pleura or pericardium',
						de: 'Kontralaterale Lunge, Pleura oder Perikard',
						ar: 'الرئة الأخرى أو الجنبة أو التامور',
					},
					hint: {
						en: 'Tumour nodules or a malignant effusion',
						de: 'Tumorherde oder maligner Erguss',
						ar: 'عقيدات ورمية أو انصباب خبيث',
					},
				},
				m1b: {
					label: {
						en: 'One metastasis outside the chest',
						de: 'Eine extrathorakale Metastase',
						ar: 'نقيلة واحدة خارج الصدر',
					},
				},
				m1c1: {
					label: {
						en: 'Several outside the chest, in one organ system',
						de: 'Mehrere extrathorakale in einem Organsystem',
						ar: 'عدة نقائل خارج الصدر في جهاز واحد',
					},
				},
				m1c2: {
					label: {
						en: 'Outside the chest, in several organ systems',
						de: 'Extrathorakal in mehreren Organsystemen',
						ar: 'نقائل خارج الصدر في أكثر من جهاز',
					},
				},
			},
		},
	},
	reasons: tnmText.reasons,
	alerts: tnmText.alerts,
	bands: {
		occult: {
			label: { en: 'Occult carcinoma', de: 'Okkultes Karzinom', ar: 'سرطانة خفية' },
			physician: {
				en: 'This group means malignant cytology with no tumour on imaging or bronchoscopy. A tumour that has merely not been assessed has no stage yet; your local lung pathway applies.',
				de: 'Diese Gruppe bedeutet eine maligne Zytologie ohne Tumornachweis in Bildgebung oder Bronchoskopie. Ein lediglich nicht beurteilter Tumor hat noch kein Stadium; es gilt Ihr lokaler Lungenstandard.',
				ar: 'تعني هذه المجموعة وجود خلايا خبيثة دون ورم ظاهر بالتصوير أو تنظير القصبات. أما الورم الذي لم يُقيَّم فلا مرحلة له بعد، والمرجع هو البروتوكول المحلي للرئة.',
			},
			patient: {
				en: 'This term applies only if cancer cells were seen in mucus or fluid from the airways, but no tumour could be located. Ask your lung team how they plan to find the source.',
				de: 'Der Begriff gilt nur, wenn in Schleim oder Flüssigkeit aus den Atemwegen Krebszellen gesehen wurden, sich aber kein Tumor finden ließ. Fragen Sie Ihr Lungenteam, wie es nach dem Ursprung suchen will.',
				ar: 'لا ينطبق هذا الوصف إلا إذا شوهدت خلايا سرطانية في البلغم أو سوائل الطرق التنفسية وتعذر تحديد مكان ورم. اسأل فريق الرئة كيف سيبحث عن مصدرها.',
			},
		},
		0: {
			label: { en: 'Carcinoma in situ', de: 'Carcinoma in situ', ar: 'سرطانة لابدة' },
			physician: {
				en: 'The squamous or lepidic lesion shows no invasion. A small biopsy cannot establish adenocarcinoma in situ, so confirm the basis with pathology.',
				de: 'Die plattenepitheliale oder lepidische Läsion zeigt keine Invasion. Eine kleine Biopsie kann ein Adenocarcinoma in situ nicht sichern; klären Sie die Grundlage mit der Pathologie.',
				ar: 'لا تُظهر الآفة الحرشفية أو السنخية السطحية غزوًا. لا تكفي خزعة صغيرة لإثبات سرطانة غدية لابدة، فتحقق من أساس التصنيف مع التشريح المرضي.',
			},
			patient: {
				en: 'Abnormal cells line part of an airway or the air sacs without growing deeper. Your lung team can explain this very early finding.',
				de: 'Veränderte Zellen kleiden einen Teil der Atemwege oder Lungenbläschen aus, ohne tiefer zu wachsen. Ihr Lungenteam kann diesen sehr frühen Befund erklären.',
				ar: 'تبطن خلايا غير طبيعية جزءًا من مجرى الهواء أو الحويصلات دون أن تنمو أعمق. يشرح لك فريق الرئة هذه النتيجة المبكرة جدًا.',
			},
		},
		IA1: {
			label: { en: 'Invasive size up to 1 cm', de: 'Invasiver Anteil bis 1 cm', ar: 'جزء غازٍ حتى 1 cm' },
			physician: {
				en: 'The tumour is minimally invasive or at most 1 cm, and node-negative. This is the most favourable invasive lung group; your local early-stage pathway applies.',
				de: 'Der Tumor ist minimalinvasiv oder höchstens 1 cm groß und nodal negativ. Dies ist die günstigste invasive Gruppe der Lunge; es gilt Ihr lokaler Standard für Frühstadien.',
				ar: 'الورم طفيف الغزو أو لا يتجاوز 1 cm، والعقد سليمة. هذه أفضل مجموعات الرئة الغازية مآلًا، ويسري عليها البروتوكول المحلي للمراحل المبكرة.',
			},
			patient: patientText.stageI,
		},
		IA2: {
			label: {
				en: 'Localised, over 1 to 2 cm',
				de: 'Lokalisiert, über 1 bis 2 cm',
				ar: 'موضعي، فوق 1 وحتى 2 cm',
			},
			physician: {
				en: 'A node-negative tumour of at most 2 cm spares the main bronchus and pleura. The thoracic tumour board also weighs its position and lung function.',
				de: 'Ein nodal negativer Tumor bis 2 cm spart Hauptbronchus und Pleura aus. Die Thorax-Tumorkonferenz berücksichtigt auch Lage und Lungenfunktion.',
				ar: 'ورم سلبي العقد لا يتجاوز 2 cm ولا يصيب القصبة الرئيسية ولا الجنبة. تراعي لجنة أورام الصدر موضعه ووظيفة الرئة أيضًا.',
			},
			patient: patientText.stageI,
		},
		IA3: {
			label: {
				en: 'Localised, over 2 to 3 cm',
				de: 'Lokalisiert, über 2 bis 3 cm',
				ar: 'موضعي، فوق 2 وحتى 3 cm',
			},
			physician: {
				en: 'This is the largest node-negative T1 tumour. Visceral pleural invasion in the pathology report would move it to IB.',
				de: 'Dies ist der größte nodal negative T1-Tumor. Eine Infiltration der viszeralen Pleura im Pathologiebefund ergäbe IB.',
				ar: 'هذا أكبر أورام T1 سلبية العقد. وينقله غزو الجنبة الحشوية في تقرير التشريح المرضي إلى IB.',
			},
			patient: patientText.stageI,
		},
		IB: {
			label: { en: 'Localised, up to 4 cm', de: 'Lokalisiert, bis 4 cm', ar: 'موضعي، حتى 4 cm' },
			physician: {
				en: 'A node-negative tumour is T2a by size or by a feature such as pleural invasion. Record which, since local guidelines can treat them differently.',
				de: 'Ein nodal negativer Tumor ist durch seine Größe oder ein Merkmal wie die Pleurainfiltration T2a. Halten Sie den Grund fest, da lokale Leitlinien hier unterscheiden können.',
				ar: 'ورم سلبي العقد يُصنَّف T2a لحجمه أو لسمة مثل غزو الجنبة. دوّن السبب، فقد تفرّق الإرشادات المحلية بينهما.',
			},
			patient: patientText.stageI,
		},
		IIA: {
			label: { en: 'Larger, or hilar nodes', de: 'Größer oder Hilusbefall', ar: 'ورم أكبر أو عقد نقيرية' },
			physician: {
				en: 'This covers T2b N0 and T1 N1. The latter was IIB in the 8th edition, so check which edition your local guideline uses.',
				de: 'Umfasst T2b N0 und T1 N1. Letzteres war in der 8. Auflage IIB; prüfen Sie, welche Auflage Ihre lokale Leitlinie verwendet.',
				ar: 'تشمل T2b N0 و T1 N1. كانت الأخيرة IIB في الإصدار 8، فتحقق من الإصدار الذي تعتمده الإرشادات المحلية.',
			},
			patient: patientText.stageII,
		},
		IIB: {
			label: { en: 'Limited regional spread', de: 'Begrenzt lokoregionär', ar: 'امتداد ناحي محدود' },
			physician: {
				en: 'This covers T3 N0, T2 N1 and T1 N2a. Stage II now includes some mediastinal disease, so give the tumour board the N category too.',
				de: 'Umfasst T3 N0, T2 N1 und T1 N2a. Stadium II schließt nun auch Mediastinalbefall ein; nennen Sie der Tumorkonferenz daher die N-Kategorie.',
				ar: 'تشمل T3 N0 و T2 N1 و T1 N2a. صارت المرحلة II تضم بعض إصابات المنصف، فاذكر فئة N للجنة الأورام أيضًا.',
			},
			patient: patientText.stageII,
		},
		IIIA: {
			label: { en: 'Locally advanced', de: 'Lokal fortgeschritten', ar: 'متقدم موضعيًا' },
			physician: {
				en: 'This covers T4 N0, T3–T4 N1, T2–T3 N2a and T1 N2b. Resectability varies across the group and is for the thoracic tumour board to judge.',
				de: 'Umfasst T4 N0, T3–T4 N1, T2–T3 N2a und T1 N2b. Die Resektabilität ist uneinheitlich und wird in der Thorax-Tumorkonferenz beurteilt.',
				ar: 'تشمل T4 N0 و T3–T4 N1 و T2–T3 N2a و T1 N2b. تتفاوت قابلية الاستئصال ضمن المجموعة، وتقدّرها لجنة أورام الصدر.',
			},
			patient: patientText.stageIII,
		},
		IIIB: {
			label: { en: 'Advanced nodal spread', de: 'Nodal fortgeschritten', ar: 'انتشار عقدي متقدم' },
			physician: {
				en: 'This covers T4 N2a, T2–T4 N2b and T1–T2 N3. The group rests on the nodal map, so note whether it was confirmed as your local pathway requires.',
				de: 'Umfasst T4 N2a, T2–T4 N2b und T1–T2 N3. Die Gruppe beruht auf den befallenen Stationen; vermerken Sie, ob diese nach lokalem Standard gesichert sind.',
				ar: 'تشمل T4 N2a و T2–T4 N2b و T1–T2 N3. تقوم المجموعة على المحطات المصابة، فدوّن هل أُثبتت إصابتها وفق البروتوكول المحلي.',
			},
			patient: patientText.stageIII,
		},
		IIIC: {
			label: {
				en: 'Extensive tumour and nodes',
				de: 'Lokal und nodal ausgedehnt',
				ar: 'امتداد ورمي وعقدي واسع',
			},
			physician: {
				en: 'A T3 or T4 tumour has N3 nodes. This is the most advanced lung group without distant metastasis; follow your local stage III lung pathway.',
				de: 'Ein T3- oder T4-Tumor hat N3-Lymphknoten. Dies ist die höchste Gruppe der Lunge ohne Fernmetastasen; folgen Sie Ihrem lokalen Lungenstandard für Stadium III.',
				ar: 'ورم T3 أو T4 مع عقد N3. هذه أكثر مجموعات الرئة تقدمًا دون نقائل بعيدة، فاتبع البروتوكول المحلي للمرحلة III من سرطان الرئة.',
			},
			patient: patientText.stageIII,
		},
		IVA: {
			label: {
				en: 'Chest or single metastasis',
				de: 'Thorakal oder solitär gestreut',
				ar: 'نقائل صدرية أو نقيلة وحيدة',
			},
			physician: {
				en: 'Metastasis is intrathoracic, or there is a single lesion outside the chest. The two share a group but not always a local pathway, so report M1a or M1b.',
				de: 'Die Metastasierung ist intrathorakal, oder es besteht ein einzelner extrathorakaler Herd. Beide teilen die Gruppe, nicht immer den lokalen Standard; geben Sie M1a oder M1b an.',
				ar: 'النقائل داخل الصدر، أو توجد آفة وحيدة خارجه. تشترك الحالتان في المجموعة وقد تختلفان في البروتوكول المحلي، فاذكر M1a أو M1b.',
			},
			patient: patientText.stageIV,
		},
		IVB: {
			label: { en: 'Multiple distant metastases', de: 'Multiple Fernmetastasen', ar: 'نقائل بعيدة متعددة' },
			physician: {
				en: 'There are several extrathoracic metastases, with a worse prognosis in M1c2 than in M1c1. Histology, driver mutations and PD-L1 lie outside the stage; see your local lung guideline.',
				de: 'Es bestehen mehrere extrathorakale Metastasen, bei M1c2 mit schlechterer Prognose als bei M1c1. Histologie, Treibermutationen und PD-L1 gehen nicht ins Stadium ein; siehe Ihre lokale Lungenleitlinie.',
				ar: 'توجد عدة نقائل خارج الصدر، والمآل في M1c2 أسوأ منه في M1c1. لا يدخل النمط النسيجي والطفرات المحرّكة و PD-L1 في المرحلة، فراجع الإرشادات المحلية للرئة.',
			},
			patient: patientText.stageIV,
		},
	},
}
