const patientText = {
	confined: {
		en: 'The cancer was found only inside one or both ovaries or fallopian tubes. This is the earliest stage, and your gynaecology team will read it together with the tissue type.',
		de: 'Der Krebs wurde nur im Inneren eines oder beider Eierstöcke oder Eileiter gefunden. Das ist das früheste Stadium; Ihr gynäkologisches Team wertet es zusammen mit dem Gewebetyp.',
		ar: 'لم يُرصد السرطان إلا داخل المبيض أو قناة فالوب في جهة أو جهتين. هذه أبكر مرحلة، ويقرؤها فريق النسائية مع نوع النسيج.',
	},
	stageIC: {
		en: 'The tumour is limited to the ovaries or fallopian tubes, but cells may have escaped into the abdomen. It is still an early stage; ask your gynaecology team how this affects the chance of it returning.',
		de: 'Der Tumor ist auf Eierstöcke oder Eileiter begrenzt, doch Zellen können in den Bauchraum gelangt sein. Es bleibt ein frühes Stadium; fragen Sie Ihr gynäkologisches Team, was das für das Rückfallrisiko heißt.',
		ar: 'الورم محصور في المبيضين أو قناتي فالوب، لكن ربما تسربت خلايا إلى البطن. تبقى المرحلة مبكرة، فاسألي فريق النسائية عن أثر ذلك في احتمال عودته.',
	},
	stageII: {
		en: 'The cancer involves other tissue in the pelvis, such as the womb or the surface of the bladder or bowel. It was not found higher in the abdomen, and your gynaecology team can explain the report.',
		de: 'Der Krebs betrifft weiteres Gewebe im Becken, etwa die Gebärmutter oder die Oberfläche von Blase oder Darm. Weiter oben im Bauch wurde er nicht gefunden; Ihr gynäkologisches Team kann den Befund erklären.',
		ar: 'يصيب السرطان أنسجة أخرى في الحوض كالرحم أو سطح المثانة أو الأمعاء. لم يُرصد في أعلى البطن، ويمكن لفريق النسائية شرح التقرير لكِ.',
	},
	nodal: {
		en: 'The cancer has reached lymph nodes in the pelvis or at the back of the abdomen. It was not found on the lining of the upper abdomen, and your gynaecology team can explain why that matters.',
		de: 'Der Krebs hat Lymphknoten im Becken oder im hinteren Bauchraum erreicht. Am Bauchfell oberhalb des Beckens wurde er nicht gefunden; Ihr gynäkologisches Team kann erklären, warum das wichtig ist.',
		ar: 'بلغ السرطان عقدًا لمفية في الحوض أو خلف البطن. لم يُرصد على بطانة أعلى البطن، ويشرح لكِ فريق النسائية أهمية ذلك.',
	},
	peritoneal: {
		en: 'The cancer has spread to the lining of the abdomen above the pelvis, which is how ovarian cancer is often first found. Tell your care team about a swelling belly, vomiting or trouble eating.',
		de: 'Der Krebs hat sich auf das Bauchfell oberhalb des Beckens ausgebreitet; so wird Eierstockkrebs oft erst entdeckt. Berichten Sie Ihrem Behandlungsteam von zunehmendem Bauchumfang, Erbrechen oder Problemen beim Essen.',
		ar: 'انتشر السرطان إلى بطانة البطن فوق الحوض، وكثيرًا ما يُكتشف سرطان المبيض هكذا. أخبري فريقك الطبي بأي انتفاخ في البطن أو قيء أو صعوبة في الأكل.',
	},
}

export const text = {
	name: {
		en: 'Ovarian cancer FIGO stage',
		de: 'Ovarialkarzinom: FIGO-Stadium',
		ar: 'مرحلة FIGO لسرطان المبيض',
	},
	shortName: { en: 'FIGO ovary', de: 'FIGO Ovar', ar: 'FIGO للمبيض' },
	aliases: { en: ['FIGO ovary', 'FIGO 2014'], de: ['FIGO Ovar', 'FIGO 2014'], ar: ['فيغو المبيض', 'فيجو'] },
	keywords: {
		en: [
			'ovarian cancer',
			'fallopian tube cancer',
			'primary peritoneal cancer',
			'ovarian tumor',
			'peritoneal carcinomatosis',
			'gynecologic oncology',
			'cancer staging',
		],
		de: [
			'Eierstockkrebs',
			'Ovarialkarzinom',
			'Tubenkarzinom',
			'Peritonealkarzinom',
			'Bauchfellkrebs',
			'gynäkologische Onkologie',
			'Tumorstadium',
		],
		ar: ['سرطان المبيض', 'ورم المبيض', 'سرطان قناة فالوب', 'سرطان الصفاق', 'أورام نسائية', 'مراحل السرطان'],
	},
	purpose: {
		en: 'Stage of ovarian, tubal and peritoneal cancer',
		de: 'Stadium von Ovarial-, Tuben- und Peritonealkarzinomen',
		ar: 'مرحلة سرطان المبيض والبوق والصفاق',
	},
	variant: {
		en: 'FIGO 2014, surgical and pathological',
		de: 'FIGO 2014, chirurgisch-pathologisch',
		ar: 'نظام FIGO 2014 الجراحي النسيجي',
	},
	population: {
		en: 'Cancer of the ovary, fallopian tube or peritoneum, staged from surgery, histology and cytology.',
		de: 'Karzinome von Ovar, Tube oder Peritoneum, eingestuft nach Operation, Histologie und Zytologie.',
		ar: 'سرطان المبيض أو البوق أو الصفاق، مصنّفًا بحسب الجراحة والفحص النسيجي والخلوي.',
	},
	pitfalls: [
		{
			en: 'Tumour on the capsule of the liver or spleen is IIIC. A metastasis in their parenchyma is IVB.',
			de: 'Tumor auf der Leber- oder Milzkapsel ist IIIC. Eine Metastase in deren Parenchym ist IVB.',
			ar: 'الورم على محفظة الكبد أو الطحال هو IIIC. أما النقيلة في متنهما فهي IVB.',
		},
		{
			en: 'There is no stage IIC, and primary peritoneal cancer has no stage I.',
			de: 'Es gibt kein Stadium IIC, und das primäre Peritonealkarzinom hat kein Stadium I.',
			ar: 'لا توجد مرحلة IIC، وليس لسرطان الصفاق الأولي مرحلة I.',
		},
	],
	inputs: {
		pelvicExtent: {
			label: { en: 'Extent in the pelvis', de: 'Ausdehnung im Becken', ar: 'الامتداد في الحوض' },
			options: {
				'one-side': {
					label: { en: 'One ovary or tube', de: 'Ein Ovar oder eine Tube', ar: 'مبيض واحد أو بوق واحد' },
				},
				'both-sides': {
					label: {
						en: 'Both ovaries or tubes',
						de: 'Beide Ovarien oder Tuben',
						ar: 'كلا المبيضين أو البوقين',
					},
				},
				'uterus-or-adnexa': {
					label: {
						en: 'Extension or implants on uterus, tubes or ovaries',
						de: 'Ausbreitung oder Implantate auf Uterus, Tuben oder Ovarien',
						ar: 'امتداد أو انزراعات على الرحم أو البوقين أو المبيضين',
					},
				},
				'other-pelvic-tissue': {
					label: {
						en: 'Other intraperitoneal pelvic tissue',
						de: 'Anderes intraperitoneales Beckengewebe',
						ar: 'أنسجة حوضية أخرى داخل الصفاق',
					},
					hint: {
						en: 'Also choose this for primary peritoneal cancer',
						de: 'Auch beim primären Peritonealkarzinom wählen',
						ar: 'اختره أيضًا لسرطان الصفاق الأولي',
					},
				},
			},
		},
		surgicalSpill: {
			label: {
				en: 'Capsule ruptured during surgery',
				de: 'Intraoperative Kapselruptur',
				ar: 'تمزق المحفظة أثناء الجراحة',
			},
		},
		ruptureOrSurfaceTumor: {
			label: {
				en: 'Rupture before surgery, or surface tumour',
				de: 'Präoperative Ruptur oder Tumor an der Oberfläche',
				ar: 'تمزق قبل الجراحة أو ورم على السطح',
			},
			hint: {
				en: 'On the surface of an ovary or tube',
				de: 'An der Oberfläche von Ovar oder Tube',
				ar: 'على سطح المبيض أو البوق',
			},
		},
		positivePeritonealCytology: {
			label: {
				en: 'Malignant cells in ascites or washings',
				de: 'Maligne Zellen in Aszites oder Spülflüssigkeit',
				ar: 'خلايا خبيثة في الحبن أو الغسالة',
			},
		},
		retroperitonealNodes: {
			label: {
				en: 'Retroperitoneal node metastasis',
				de: 'Retroperitoneale Lymphknotenmetastasen',
				ar: 'نقائل العقد خلف الصفاق',
			},
			hint: {
				en: 'Proven by cytology or histology; measure the metastasis, not the node',
				de: 'Zytologisch oder histologisch gesichert; es zählt die Größe der Metastase, nicht des Knotens',
				ar: 'مثبتة خلويًا أو نسيجيًا؛ وتُقاس النقيلة لا العقدة',
			},
			options: {
				none: { label: { en: 'No node involved', de: 'Kein Lymphknoten befallen', ar: 'لا عقد مصابة' } },
				'up-to-10-mm': {
					label: {
						en: 'Node metastasis up to 10 mm',
						de: 'Lymphknotenmetastase bis 10 mm',
						ar: 'نقيلة عقدية حتى 10 mm',
					},
				},
				'over-10-mm': {
					label: {
						en: 'Node metastasis over 10 mm',
						de: 'Lymphknotenmetastase über 10 mm',
						ar: 'نقيلة عقدية أكبر من 10 mm',
					},
				},
			},
		},
		extrapelvicPeritoneum: {
			label: {
				en: 'Peritoneum above the pelvic brim',
				de: 'Peritoneum außerhalb des Beckens',
				ar: 'الصفاق فوق حافة الحوض',
			},
			hint: { en: 'Includes the omentum', de: 'Einschließlich des Omentums', ar: 'يشمل الثرب' },
			options: {
				none: {
					label: {
						en: 'No deposits above the pelvis',
						de: 'Keine Herde außerhalb des Beckens',
						ar: 'لا بؤر فوق الحوض',
					},
				},
				microscopic: {
					label: {
						en: 'Microscopic deposits above the pelvis',
						de: 'Mikroskopische Herde außerhalb des Beckens',
						ar: 'بؤر مجهرية فوق الحوض',
					},
				},
				'up-to-2-cm': {
					label: {
						en: 'Visible deposits up to 2 cm',
						de: 'Sichtbare Herde bis 2 cm',
						ar: 'بؤر مرئية حتى 2 cm',
					},
				},
				'over-2-cm': {
					label: {
						en: 'Deposits over 2 cm, or on the liver or spleen capsule',
						de: 'Herde über 2 cm oder auf Leber- oder Milzkapsel',
						ar: 'بؤر أكبر من 2 cm، أو على محفظة الكبد أو الطحال',
					},
				},
			},
		},
		distantSpread: {
			label: { en: 'Distant spread', de: 'Fernmetastasierung', ar: 'الانتشار البعيد' },
			options: {
				none: { label: { en: 'No distant spread', de: 'Keine Fernmetastasen', ar: 'لا انتشار بعيد' } },
				'pleural-cytology': {
					label: {
						en: 'Only a pleural effusion with positive cytology',
						de: 'Nur Pleuraerguss mit positiver Zytologie',
						ar: 'انصباب جنبي إيجابي الخلايا فقط',
					},
				},
				metastasis: {
					label: {
						en: 'Parenchymal or extra-abdominal metastasis',
						de: 'Parenchymatöse oder extraabdominale Metastasen',
						ar: 'نقائل متنية أو خارج البطن',
					},
					hint: {
						en: 'Includes liver or spleen parenchyma, transmural bowel invasion and inguinal nodes',
						de: 'Auch Leber- oder Milzparenchym, transmuraler Darmbefall und Leistenlymphknoten',
						ar: 'تشمل متن الكبد أو الطحال وغزو كامل جدار الأمعاء والعقد الأربية',
					},
				},
			},
		},
	},
	bands: {
		IA: {
			label: {
				en: 'One side, capsule intact',
				de: 'Einseitig, Kapsel intakt',
				ar: 'جهة واحدة والمحفظة سليمة',
			},
			physician: {
				en: 'One ovary or tube is involved, with a clear surface and negative cytology. The stage is reliable only after complete surgical staging as your local guideline defines it.',
				de: 'Ein Ovar oder eine Tube ist befallen, bei freier Oberfläche und negativer Zytologie. Verlässlich ist das Stadium nur nach vollständigem operativem Staging gemäß Ihrer lokalen Leitlinie.',
				ar: 'مبيض أو بوق واحد مصاب، مع سطح سليم وفحص خلوي سلبي. لا يُعوَّل على المرحلة إلا بعد تقييم جراحي كامل وفق الإرشادات المحلية.',
			},
			patient: patientText.confined,
		},
		IB: {
			label: {
				en: 'Both sides, capsules intact',
				de: 'Beidseitig, Kapseln intakt',
				ar: 'الجهتان والمحفظتان سليمتان',
			},
			physician: {
				en: 'Bilateral disease without rupture, surface tumour or positive cytology is uncommon. Metastases to the ovaries can look alike, so confirm the origin with pathology.',
				de: 'Ein beidseitiger Befall ohne Ruptur, Oberflächentumor oder positive Zytologie ist selten. Ovarialmetastasen können ähnlich aussehen; sichern Sie den Ursprung mit der Pathologie.',
				ar: 'الإصابة الثنائية دون تمزق أو ورم سطحي أو خلايا إيجابية غير شائعة. قد تشبهها النقائل إلى المبيضين، فأكّد المنشأ مع التشريح المرضي.',
			},
			patient: patientText.confined,
		},
		IC1: {
			label: { en: 'Surgical spill', de: 'Intraoperative Ruptur', ar: 'انسكاب أثناء الجراحة' },
			physician: {
				en: 'An otherwise confined tumour ruptured during the operation, with negative cytology. Its weight depends on histological type and grade in local guidelines.',
				de: 'Ein sonst begrenzter Tumor ist während der Operation rupturiert, bei negativer Zytologie. Das Gewicht hängt in lokalen Leitlinien von Histotyp und Grading ab.',
				ar: 'تمزق ورم محصور أثناء العملية، والفحص الخلوي سلبي. تعتمد أهميته في الإرشادات المحلية على النمط النسيجي والدرجة.',
			},
			patient: patientText.stageIC,
		},
		IC2: {
			label: {
				en: 'Rupture or surface tumour',
				de: 'Ruptur oder Oberflächenbefall',
				ar: 'تمزق سابق أو ورم سطحي',
			},
			physician: {
				en: 'The capsule ruptured before surgery, or tumour lies on the ovarian or tubal surface. The timing comes from the operative note, which the tumour board needs beside the histology.',
				de: 'Die Kapsel ist vor der Operation rupturiert, oder Tumor liegt auf der Ovar- oder Tubenoberfläche. Den Zeitpunkt nennt der Operationsbericht, den die Tumorkonferenz neben der Histologie braucht.',
				ar: 'تمزقت المحفظة قبل الجراحة، أو يوجد ورم على سطح المبيض أو البوق. يُعرف التوقيت من تقرير العملية الذي تحتاجه لجنة الأورام مع الفحص النسيجي.',
			},
			patient: patientText.stageIC,
		},
		IC3: {
			label: {
				en: 'Positive peritoneal cytology',
				de: 'Positive Peritonealzytologie',
				ar: 'فحص خلوي صفاقي إيجابي',
			},
			physician: {
				en: 'Ascites or washings hold malignant cells, but no implants were found. This outranks rupture within stage I; your local pathway for early ovarian cancer applies.',
				de: 'Aszites oder Spülflüssigkeit enthalten maligne Zellen, Implantate fanden sich nicht. Das geht im Stadium I der Ruptur vor; es gilt Ihr lokaler Standard für das frühe Ovarialkarzinom.',
				ar: 'في الحبن أو الغسالة خلايا خبيثة، ولم توجد انزراعات. يتقدم ذلك على التمزق ضمن المرحلة I، ويسري البروتوكول المحلي لسرطان المبيض المبكر.',
			},
			patient: patientText.stageIC,
		},
		IIA: {
			label: {
				en: 'Uterus or adnexa involved',
				de: 'Uterus oder Adnexe befallen',
				ar: 'إصابة الرحم أو الملحقات',
			},
			physician: {
				en: 'Spread is limited to the internal genital organs. Cytology no longer changes the stage from here on, but still belongs in the tumour board report.',
				de: 'Die Ausbreitung beschränkt sich auf das innere Genitale. Die Zytologie ändert das Stadium ab hier nicht mehr, gehört aber in den Bericht für die Tumorkonferenz.',
				ar: 'يقتصر الانتشار على الأعضاء التناسلية الباطنة. لا يغيّر الفحص الخلوي المرحلة من هنا فصاعدًا، لكنه يُذكر في تقرير لجنة الأورام.',
			},
			patient: patientText.stageII,
		},
		IIB: {
			label: {
				en: 'Other pelvic tissue involved',
				de: 'Weiteres Beckengewebe befallen',
				ar: 'إصابة أنسجة حوضية أخرى',
			},
			physician: {
				en: 'Other intraperitoneal tissue below the pelvic brim is involved, such as bladder or sigmoid serosa. Check whether your local guideline counts this as advanced ovarian cancer.',
				de: 'Weiteres intraperitoneales Gewebe im kleinen Becken ist befallen, etwa Blasen- oder Sigmaserosa. Prüfen Sie, ob Ihre lokale Leitlinie dies zum fortgeschrittenen Ovarialkarzinom zählt.',
				ar: 'أصيبت أنسجة أخرى داخل الصفاق تحت حافة الحوض، كمصلية المثانة أو السين. تحقق هل تعدّ الإرشادات المحلية ذلك سرطان مبيض متقدمًا.',
			},
			patient: patientText.stageII,
		},
		'IIIA1(i)': {
			label: { en: 'Nodes only, up to 10 mm', de: 'Nur nodal, bis 10 mm', ar: 'عقد فقط، حتى 10 mm' },
			physician: {
				en: 'Small retroperitoneal node metastases occur without extrapelvic peritoneal spread. Before 2014 this was IIIC, so check the FIGO version behind your local protocol.',
				de: 'Kleine retroperitoneale Lymphknotenmetastasen bestehen ohne extrapelvinen Peritonealbefall. Vor 2014 war dies IIIC; prüfen Sie die FIGO-Fassung Ihres lokalen Protokolls.',
				ar: 'نقائل صغيرة في العقد خلف الصفاق دون انتشار صفاقي خارج الحوض. كانت تُصنَّف IIIC قبل 2014، فتحقق من نسخة FIGO في البروتوكول المحلي.',
			},
			patient: patientText.nodal,
		},
		'IIIA1(ii)': {
			label: { en: 'Nodes only, over 10 mm', de: 'Nur nodal, über 10 mm', ar: 'عقد فقط، أكبر من 10 mm' },
			physician: {
				en: 'A larger nodal metastasis occurs with a clear extrapelvic peritoneum. Node-only spread has a better prognosis than bulky peritoneal disease; your local stage III ovarian pathway applies.',
				de: 'Eine größere Lymphknotenmetastase besteht bei freiem extrapelvinem Peritoneum. Rein nodaler Befall ist günstiger als ausgedehnter peritonealer; es gilt Ihr lokaler Ovarialstandard für Stadium III.',
				ar: 'نقيلة عقدية أكبر مع سلامة الصفاق خارج الحوض. مآل الانتشار العقدي وحده أفضل من المرض الصفاقي الضخم، ويسري البروتوكول المحلي للمرحلة III من سرطان المبيض.',
			},
			patient: patientText.nodal,
		},
		IIIA2: {
			label: {
				en: 'Microscopic peritoneal spread',
				de: 'Mikroskopisch peritoneal',
				ar: 'انتشار صفاقي مجهري',
			},
			physician: {
				en: 'Histology shows tumour in normal-looking peritoneum or omentum above the pelvis, with or without nodes. It upstages apparently early disease, so update the tumour board.',
				de: 'Die Histologie zeigt Tumor in unauffälligem Peritoneum oder Omentum außerhalb des Beckens, mit oder ohne Lymphknoten. Das stuft scheinbar frühe Fälle höher ein; informieren Sie die Tumorkonferenz.',
				ar: 'يُظهر الفحص النسيجي ورمًا في صفاق أو ثرب سليم المظهر فوق الحوض، مع عقد أو دونها. يرفع ذلك مرحلة مرض بدا مبكرًا، فأبلغ لجنة الأورام.',
			},
			patient: patientText.peritoneal,
		},
		IIIB: {
			label: { en: 'Peritoneal, up to 2 cm', de: 'Peritoneal, bis 2 cm', ar: 'صفاقي، حتى 2 cm' },
			physician: {
				en: 'Small visible deposits lie beyond the pelvis, with or without nodes. The stage ignores their number and distribution, which the gynaecological tumour board needs.',
				de: 'Kleine sichtbare Herde liegen außerhalb des Beckens, mit oder ohne Lymphknoten. Zahl und Verteilung erfasst das Stadium nicht; die gynäkologische Tumorkonferenz braucht beides.',
				ar: 'بؤر مرئية صغيرة خارج الحوض، مع عقد أو دونها. لا تبيّن المرحلة عددها وتوزعها، وتحتاج إليهما لجنة الأورام النسائية.',
			},
			patient: patientText.peritoneal,
		},
		IIIC: {
			label: { en: 'Extensive peritoneal spread', de: 'Ausgedehnt peritoneal', ar: 'انتشار صفاقي واسع' },
			physician: {
				en: 'Extrapelvic deposits exceed 2 cm or reach the liver or spleen capsule. Residual disease after surgery is a major prognostic factor outside the stage; see your local ovarian guideline.',
				de: 'Extrapelvine Herde sind größer als 2 cm oder erreichen die Leber- oder Milzkapsel. Der postoperative Tumorrest ist ein wichtiger Prognosefaktor außerhalb des Stadiums; siehe Ihre lokale Ovarial-Leitlinie.',
				ar: 'تتجاوز البؤر خارج الحوض 2 cm أو تبلغ محفظة الكبد أو الطحال. الورم المتبقي بعد الجراحة عامل إنذاري مهم خارج المرحلة، فراجع الإرشادات المحلية للمبيض.',
			},
			patient: patientText.peritoneal,
		},
		IVA: {
			label: { en: 'Malignant pleural effusion', de: 'Maligner Pleuraerguss', ar: 'انصباب جنبي خبيث' },
			physician: {
				en: 'Pleural fluid holds malignant cells, with no other distant spread. An effusion without positive cytology does not qualify, so confirm the result for the tumour board.',
				de: 'Die Pleuraflüssigkeit enthält maligne Zellen, ohne weitere Fernmetastasen. Ein Erguss ohne positive Zytologie genügt nicht; sichern Sie den Befund für die Tumorkonferenz.',
				ar: 'في السائل الجنبي خلايا خبيثة دون انتشار بعيد آخر. لا يكفي انصباب دون فحص خلوي إيجابي، فأكّد النتيجة للجنة الأورام.',
			},
			patient: {
				en: 'Cancer cells were found in fluid around the lung, which your care team can explain. If breathing becomes difficult, get medical help now.',
				de: 'In Flüssigkeit um die Lunge wurden Krebszellen gefunden, was Ihr Behandlungsteam erklären kann. Wenn das Atmen schwerfällt, holen Sie sofort ärztliche Hilfe.',
				ar: 'وُجدت خلايا سرطانية في سائل حول الرئة، ويمكن لفريقك الطبي شرح ذلك. إذا صعب عليكِ التنفس، اطلبي المساعدة الطبية الآن.',
			},
		},
		IVB: {
			label: { en: 'Distant metastasis', de: 'Fernmetastasen', ar: 'نقائل بعيدة' },
			physician: {
				en: 'Metastases are parenchymal or extra-abdominal, and an inguinal node is enough. The group is diverse, so name the sites for the gynaecological tumour board.',
				de: 'Die Metastasen sind parenchymatös oder extraabdominal; ein Leistenlymphknoten genügt. Die Gruppe ist uneinheitlich; nennen Sie der gynäkologischen Tumorkonferenz die Lokalisationen.',
				ar: 'النقائل متنية أو خارج البطن، وتكفي عقدة أربية. المجموعة متباينة، فسمِّ المواضع للجنة الأورام النسائية.',
			},
			patient: {
				en: 'The cancer has spread into an organ such as the liver, or to places outside the abdomen. Ask your gynaecology team where it was found and what support you can have.',
				de: 'Der Krebs hat in ein Organ wie die Leber oder an Stellen außerhalb des Bauchraums gestreut. Fragen Sie Ihr gynäkologisches Team, wo er gefunden wurde und welche Unterstützung Sie bekommen können.',
				ar: 'انتشر السرطان إلى داخل عضو كالكبد أو إلى أماكن خارج البطن. اسألي فريق النسائية أين وُجد وما الدعم الذي يمكنكِ الحصول عليه.',
			},
		},
	},
}
