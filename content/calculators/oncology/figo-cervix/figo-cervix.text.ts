const patientText = {
	stageIA: {
		en: 'The cancer in the cervix is so small that it can be seen only under a microscope. This is the earliest stage; tell your gynaecology team if you hope to become pregnant in future.',
		de: 'Der Krebs am Gebärmutterhals ist so klein, dass er nur unter dem Mikroskop zu sehen ist. Das ist das früheste Stadium; sagen Sie Ihrem gynäkologischen Team, wenn Sie einen Kinderwunsch haben.',
		ar: 'السرطان في عنق الرحم صغير جدًا ولا يُرى إلا بالمجهر. هذه أبكر مرحلة، فأخبري فريق النسائية إن كنتِ ترغبين في الحمل مستقبلًا.',
	},
	stageIB: {
		en: 'The cancer has grown into the cervix but was not found outside the womb. Its size sets the subgroup, which your gynaecology team can explain.',
		de: 'Der Krebs ist in den Gebärmutterhals eingewachsen, wurde aber nicht außerhalb der Gebärmutter gefunden. Seine Größe bestimmt die Untergruppe, die Ihr gynäkologisches Team erklären kann.',
		ar: 'نما السرطان داخل عنق الرحم ولم يُرصد خارج الرحم. يحدد حجمه المجموعة الفرعية، ويمكن لفريق النسائية شرحها لكِ.',
	},
	stageII: {
		en: 'The cancer has grown from the cervix into the upper vagina or the tissue beside the womb. It was not found in lymph nodes or distant organs, and your gynaecology team can show you how far it reaches.',
		de: 'Der Krebs ist vom Gebärmutterhals in die obere Scheide oder das Gewebe neben der Gebärmutter gewachsen. In Lymphknoten oder entfernten Organen wurde er nicht gefunden; Ihr gynäkologisches Team kann zeigen, wie weit er reicht.',
		ar: 'امتد السرطان من عنق الرحم إلى أعلى المهبل أو النسيج المجاور للرحم. لم يُرصد في العقد اللمفية ولا في أعضاء بعيدة، ويوضح لكِ فريق النسائية مداه.',
	},
	stageIIIC: {
		en: 'Cervical cancer was found in lymph nodes in the pelvis or along the main artery of the abdomen. The outlook also depends on the size of the tumour itself, so ask your gynaecology team about both.',
		de: 'Gebärmutterhalskrebs wurde in Lymphknoten im Becken oder entlang der Bauchschlagader gefunden. Die Aussichten hängen auch von der Größe des Tumors selbst ab; fragen Sie Ihr gynäkologisches Team nach beidem.',
		ar: 'وُجد سرطان عنق الرحم في عقد لمفية في الحوض أو بمحاذاة الشريان الرئيسي للبطن. تعتمد التوقعات أيضًا على حجم الورم نفسه، فاسألي فريق النسائية عن الأمرين.',
	},
}

export const text = {
	name: {
		en: 'Cervical cancer FIGO stage',
		de: 'Zervixkarzinom: FIGO-Stadium',
		ar: 'مرحلة FIGO لسرطان عنق الرحم',
	},
	shortName: { en: 'FIGO cervix', de: 'FIGO Zervix', ar: 'FIGO لعنق الرحم' },
	aliases: {
		en: ['FIGO cervix', 'FIGO 2018'],
		de: ['FIGO Zervix', 'FIGO 2018'],
		ar: ['فيغو عنق الرحم', 'فيجو'],
	},
	keywords: {
		en: [
			'cervical cancer',
			'cervix carcinoma',
			'neck of the womb',
			'parametrium',
			'HPV cancer',
			'gynecologic oncology',
			'cancer staging',
		],
		de: [
			'Gebärmutterhalskrebs',
			'Zervixkarzinom',
			'Kollumkarzinom',
			'Parametrien',
			'HPV',
			'gynäkologische Onkologie',
			'Tumorstadium',
		],
		ar: [
			'سرطان عنق الرحم',
			'ورم عنق الرحم',
			'مجاورات الرحم',
			'فيروس الورم الحليمي',
			'أورام نسائية',
			'مراحل السرطان',
		],
	},
	purpose: {
		en: 'Stage of cervical cancer from its findings',
		de: 'Stadium des Zervixkarzinoms aus den Befunden',
		ar: 'مرحلة سرطان عنق الرحم بحسب الموجودات',
	},
	variant: {
		en: 'FIGO 2018, with corrected boundaries',
		de: 'FIGO 2018, mit korrigierten Grenzen',
		ar: 'نظام FIGO 2018 بحدوده المصححة',
	},
	population: {
		en: 'Invasive carcinoma of the uterine cervix at diagnosis. Examination and imaging count, and pathology overrides both.',
		de: 'Invasives Karzinom der Cervix uteri bei Diagnose. Untersuchung und Bildgebung zählen; die Pathologie hat Vorrang vor beiden.',
		ar: 'سرطانة عنق الرحم الغازية عند التشخيص. يُعتدّ بالفحص السريري والتصوير، ويُقدَّم التشريح المرضي عليهما.',
	},
	pitfalls: [
		{
			en: 'Exactly 3 mm, 5 mm, 2 cm or 4 cm belongs to the lower stage. The original abstract, since corrected, says the opposite.',
			de: 'Genau 3 mm, 5 mm, 2 cm oder 4 cm gehören zum niedrigeren Stadium. Das ursprüngliche, später korrigierte Abstract sagt das Gegenteil.',
			ar: 'القياس البالغ تمامًا 3 mm أو 5 mm أو 2 cm أو 4 cm يتبع المرحلة الأدنى. يذكر الملخص الأصلي العكس، وقد صُحح لاحقًا.',
		},
		{
			en: 'Horizontal spread, lymphovascular invasion and extension to the uterine body do not change the stage.',
			de: 'Horizontale Ausdehnung, lymphovaskuläre Invasion und Übergreifen auf das Corpus uteri ändern das Stadium nicht.',
			ar: 'لا يغيّر المرحلةَ الامتدادُ الأفقي ولا الغزو اللمفي الوعائي ولا الامتداد إلى جسم الرحم.',
		},
	],
	inputs: {
		localExtent: {
			label: { en: 'Local extent', de: 'Lokale Ausdehnung', ar: 'الامتداد الموضعي' },
			hint: {
				en: 'If several apply, choose the last',
				de: 'Trifft mehreres zu, das Letzte wählen',
				ar: 'إذا انطبق أكثر من خيار فاختر آخرها',
			},
			options: {
				cervix: {
					label: {
						en: 'Confined to the cervix or uterus',
						de: 'Auf Zervix oder Uterus begrenzt',
						ar: 'محصور في عنق الرحم أو الرحم',
					},
				},
				'upper-vagina': {
					label: {
						en: 'Upper two thirds of the vagina',
						de: 'Obere zwei Drittel der Vagina',
						ar: 'الثلثان العلويان من المهبل',
					},
				},
				parametrium: {
					label: {
						en: 'Parametrium, short of the pelvic wall',
						de: 'Parametrium, nicht bis zur Beckenwand',
						ar: 'مجاورات الرحم دون بلوغ جدار الحوض',
					},
				},
				'lower-vagina': {
					label: {
						en: 'Lower third of the vagina',
						de: 'Unteres Drittel der Vagina',
						ar: 'الثلث السفلي من المهبل',
					},
				},
				'pelvic-wall': { label: { en: 'Pelvic wall', de: 'Beckenwand', ar: 'جدار الحوض' } },
				'bladder-or-rectum': {
					label: {
						en: 'Mucosa of the bladder or rectum',
						de: 'Schleimhaut von Blase oder Rektum',
						ar: 'مخاطية المثانة أو المستقيم',
					},
					hint: {
						en: 'Proven by biopsy; bullous oedema is not enough',
						de: 'Bioptisch gesichert; ein bullöses Ödem genügt nicht',
						ar: 'مثبت بالخزعة؛ ولا تكفي الوذمة الفقاعية',
					},
				},
			},
		},
		invasionDepth: {
			label: { en: 'Depth of stromal invasion', de: 'Tiefe der Stromainvasion', ar: 'عمق غزو السدى' },
			options: {
				'up-to-3-mm': {
					label: {
						en: 'Microscopic only, up to 3 mm',
						de: 'Nur mikroskopisch, bis 3 mm',
						ar: 'مجهري فقط، حتى 3 mm',
					},
				},
				'up-to-5-mm': {
					label: {
						en: 'Microscopic only, over 3 to 5 mm',
						de: 'Nur mikroskopisch, über 3 bis 5 mm',
						ar: 'مجهري فقط، أكثر من 3 وحتى 5 mm',
					},
				},
				'over-5-mm': {
					label: {
						en: 'Over 5 mm, or a visible tumour',
						de: 'Über 5 mm oder sichtbarer Tumor',
						ar: 'أكثر من 5 mm، أو ورم مرئي',
					},
				},
			},
		},
		tumorSize: {
			label: { en: 'Largest tumour diameter', de: 'Größter Tumordurchmesser', ar: 'أكبر قطر للورم' },
			options: {
				'up-to-2-cm': { label: { en: 'Up to 2 cm', de: 'Bis 2 cm', ar: 'حتى 2 cm' } },
				'up-to-4-cm': { label: { en: 'Over 2 to 4 cm', de: 'Über 2 bis 4 cm', ar: 'أكبر من 2 وحتى 4 cm' } },
				'over-4-cm': { label: { en: 'Over 4 cm', de: 'Über 4 cm', ar: 'أكبر من 4 cm' } },
			},
		},
		hydronephrosis: {
			label: {
				en: 'Hydronephrosis or non-functioning kidney',
				de: 'Hydronephrose oder stumme Niere',
				ar: 'موه الكلية أو كلية غير عاملة',
			},
			hint: {
				en: 'Unless another cause is known',
				de: 'Sofern keine andere Ursache bekannt ist',
				ar: 'ما لم يُعرف سبب آخر',
			},
		},
		nodes: {
			label: { en: 'Lymph node metastasis', de: 'Lymphknotenmetastasen', ar: 'نقائل العقد اللمفية' },
			hint: {
				en: 'Micrometastases count; isolated tumour cells do not',
				de: 'Mikrometastasen zählen, isolierte Tumorzellen nicht',
				ar: 'تُحتسب النقائل المجهرية دون الخلايا الورمية المعزولة',
			},
			options: {
				none: { label: { en: 'No node involved', de: 'Kein Lymphknoten befallen', ar: 'لا عقد مصابة' } },
				pelvic: { label: { en: 'Pelvic nodes only', de: 'Nur pelvine Lymphknoten', ar: 'عقد حوضية فقط' } },
				'para-aortic': {
					label: { en: 'Para-aortic nodes', de: 'Paraaortale Lymphknoten', ar: 'عقد حول الأبهر' },
				},
			},
		},
		nodeEvidence: {
			label: { en: 'Nodes shown by', de: 'Lymphknotenbefall belegt durch', ar: 'وسيلة إثبات إصابة العقد' },
			options: {
				imaging: { label: { en: 'Imaging', de: 'Bildgebung', ar: 'التصوير' } },
				pathology: { label: { en: 'Pathology', de: 'Pathologie', ar: 'التشريح المرضي' } },
			},
		},
		distantMetastasis: {
			label: { en: 'Distant metastasis', de: 'Fernmetastasen', ar: 'نقائل بعيدة' },
			hint: {
				en: 'Includes nodes beyond the pelvic and para-aortic groups',
				de: 'Auch Lymphknoten jenseits der pelvinen und paraaortalen',
				ar: 'تشمل العقد خارج المجموعتين الحوضية وحول الأبهر',
			},
		},
	},
	bands: {
		IA1: {
			label: { en: 'Microscopic, up to 3 mm', de: 'Mikroskopisch, bis 3 mm', ar: 'مجهري، حتى 3 mm' },
			physician: {
				en: 'Stromal invasion is minimal, and nodal spread is rare. Local guidelines also weigh the cone margins and lymphovascular invasion.',
				de: 'Die Stromainvasion ist minimal, Lymphknotenbefall selten. Lokale Leitlinien werten auch Konusränder und lymphovaskuläre Invasion.',
				ar: 'غزو السدى ضئيل وإصابة العقد نادرة. تراعي الإرشادات المحلية أيضًا حواف الخزعة المخروطية والغزو اللمفي الوعائي.',
			},
			patient: patientText.stageIA,
		},
		IA2: {
			label: { en: 'Microscopic, up to 5 mm', de: 'Mikroskopisch, bis 5 mm', ar: 'مجهري، حتى 5 mm' },
			physician: {
				en: 'Invasion exceeds 3 mm in a lesion seen only by microscopy, whatever its width. Confirm with pathology that the specimen holds the whole lesion.',
				de: 'Die Invasion übersteigt 3 mm bei einer nur mikroskopisch erkennbaren Läsion jeder Breite. Klären Sie mit der Pathologie, ob das Präparat die ganze Läsion enthält.',
				ar: 'يتجاوز الغزو 3 mm في آفة لا تُرى إلا مجهريًا، أيًا كان عرضها. تحقق مع التشريح المرضي من أن العينة تضم الآفة كلها.',
			},
			patient: patientText.stageIA,
		},
		IB1: {
			label: { en: 'Confined, up to 2 cm', de: 'Organbegrenzt, bis 2 cm', ar: 'محصور، حتى 2 cm' },
			physician: {
				en: 'The tumour is beyond microinvasion but small and confined. Before 2018 this code reached to 4 cm, so check which FIGO version your local guideline uses.',
				de: 'Der Tumor ist mehr als mikroinvasiv, aber klein und organbegrenzt. Vor 2018 reichte dieses Kürzel bis 4 cm; prüfen Sie die FIGO-Fassung Ihrer lokalen Leitlinie.',
				ar: 'تجاوز الورم الغزو المجهري لكنه صغير ومحصور. كان هذا الرمز قبل 2018 يمتد حتى 4 cm، فتحقق من نسخة FIGO في الإرشادات المحلية.',
			},
			patient: patientText.stageIB,
		},
		IB2: {
			label: {
				en: 'Confined, over 2 to 4 cm',
				de: 'Organbegrenzt, über 2 bis 4 cm',
				ar: 'محصور، فوق 2 وحتى 4 cm',
			},
			physician: {
				en: 'This size was split from IB1 because recurrence is more frequent above 2 cm. Depth and lymphovascular invasion add to it at the gynaecological tumour board.',
				de: 'Diese Größe wurde von IB1 abgetrennt, weil Rezidive über 2 cm häufiger sind. In der gynäkologischen Tumorkonferenz zählen zudem Tiefe und lymphovaskuläre Invasion.',
				ar: 'فُصل هذا الحجم عن IB1 لأن النكس أكثر شيوعًا فوق 2 cm. ويُضاف إليه العمق والغزو اللمفي الوعائي في لجنة الأورام النسائية.',
			},
			patient: patientText.stageIB,
		},
		IB3: {
			label: { en: 'Confined, over 4 cm', de: 'Organbegrenzt, über 4 cm', ar: 'محصور، أكبر من 4 cm' },
			physician: {
				en: 'This bulky, confined tumour was called IB2 before 2018. Local guidelines often group it with locally advanced cervical cancer.',
				de: 'Dieser große, organbegrenzte Tumor hieß vor 2018 IB2. Lokale Leitlinien zählen ihn oft zum lokal fortgeschrittenen Zervixkarzinom.',
				ar: 'كان هذا الورم الضخم المحصور يسمى IB2 قبل 2018. وكثيرًا ما تضمه الإرشادات المحلية إلى سرطان عنق الرحم المتقدم موضعيًا.',
			},
			patient: patientText.stageIB,
		},
		IIA1: {
			label: { en: 'Upper vagina, up to 4 cm', de: 'Obere Vagina, bis 4 cm', ar: 'أعلى المهبل، حتى 4 cm' },
			physician: {
				en: 'The upper vagina is involved and the parametria are free. Give the gynaecological tumour board the length of vaginal spread, which the stage omits.',
				de: 'Die obere Vagina ist befallen, die Parametrien sind frei. Nennen Sie der gynäkologischen Tumorkonferenz die Länge des Vaginalbefalls, die das Stadium nicht erfasst.',
				ar: 'أعلى المهبل مصاب ومجاورات الرحم سليمة. اذكر للجنة الأورام النسائية طول الامتداد المهبلي، فالمرحلة لا تبيّنه.',
			},
			patient: patientText.stageII,
		},
		IIA2: {
			label: {
				en: 'Upper vagina, over 4 cm',
				de: 'Obere Vagina, über 4 cm',
				ar: 'أعلى المهبل، أكبر من 4 cm',
			},
			physician: {
				en: 'A bulky tumour involves the upper vagina without parametrial invasion. Bulk makes the parametria hard to judge, so review that finding at the tumour board.',
				de: 'Ein großer Tumor erfasst die obere Vagina ohne Parametrieninfiltration. Die Größe erschwert die Beurteilung der Parametrien; prüfen Sie diesen Befund in der Tumorkonferenz.',
				ar: 'ورم ضخم يصيب أعلى المهبل دون غزو مجاورات الرحم. تصعّب الضخامة تقييم المجاورات، فراجع ذلك في لجنة الأورام.',
			},
			patient: patientText.stageII,
		},
		IIB: {
			label: { en: 'Parametrial invasion', de: 'Parametrien infiltriert', ar: 'غزو مجاورات الرحم' },
			physician: {
				en: 'Parametrial spread short of the pelvic wall sets this stage at any size. Follow your local pathway for locally advanced cervical cancer.',
				de: 'Ein Parametrienbefall ohne Erreichen der Beckenwand bestimmt dieses Stadium bei jeder Größe. Folgen Sie Ihrem lokalen Standard für das lokal fortgeschrittene Zervixkarzinom.',
				ar: 'يحدد الامتداد إلى مجاورات الرحم دون جدار الحوض هذه المرحلة بأي حجم. اتبع البروتوكول المحلي لسرطان عنق الرحم المتقدم موضعيًا.',
			},
			patient: patientText.stageII,
		},
		IIIA: {
			label: { en: 'Lower vagina involved', de: 'Untere Vagina befallen', ar: 'إصابة أسفل المهبل' },
			physician: {
				en: 'The tumour reaches the lower third of the vagina but not the pelvic wall. That part drains to the groin, which local cervical pathways take into account.',
				de: 'Der Tumor erreicht das untere Vaginaldrittel, nicht aber die Beckenwand. Dieser Abschnitt drainiert in die Leiste, was lokale Zervixstandards berücksichtigen.',
				ar: 'يبلغ الورم الثلث السفلي من المهبل دون جدار الحوض. ينزح لمف هذا الجزء إلى المغبن، وتراعي البروتوكولات المحلية لعنق الرحم ذلك.',
			},
			patient: {
				en: 'The cancer has grown from the cervix down to the lower part of the vagina, with no distant spread found. Tell your gynaecology team about any bleeding or pain.',
				de: 'Der Krebs ist vom Gebärmutterhals bis in den unteren Teil der Scheide gewachsen; entfernte Absiedlungen wurden nicht gefunden. Berichten Sie Ihrem gynäkologischen Team von Blutungen oder Schmerzen.',
				ar: 'امتد السرطان من عنق الرحم إلى الجزء السفلي من المهبل، ولم يُرصد انتشار بعيد. أخبري فريق النسائية بأي نزف أو ألم.',
			},
		},
		IIIB: {
			label: {
				en: 'Pelvic wall or ureter',
				de: 'Beckenwand oder Harnstau',
				ar: 'جدار الحوض أو انسداد الحالب',
			},
			physician: {
				en: 'The tumour reaches the pelvic wall or obstructs a ureter. Obstruction threatens renal function; assess its urgency by your local pathway.',
				de: 'Der Tumor erreicht die Beckenwand oder verlegt einen Harnleiter. Ein Harnstau gefährdet die Nierenfunktion; beurteilen Sie die Dringlichkeit nach lokalem Standard.',
				ar: 'يبلغ الورم جدار الحوض أو يسد حالبًا. يهدد الانسداد وظيفة الكلى، فقدّر مدى إلحاحه وفق البروتوكول المحلي.',
			},
			patient: {
				en: 'The cancer has reached the side of the pelvis or blocks the flow of urine from a kidney. If you pass very little urine, or have fever with pain in your side, get medical help now.',
				de: 'Der Krebs hat die Beckenwand erreicht oder behindert den Harnabfluss aus einer Niere. Wenn Sie kaum Wasser lassen oder Fieber mit Flankenschmerz haben, holen Sie sofort ärztliche Hilfe.',
				ar: 'بلغ السرطان جانب الحوض أو يعيق جريان البول من إحدى الكليتين. إذا قلّ البول كثيرًا أو أصابتكِ حمى مع ألم في الخاصرة، اطلبي المساعدة الطبية الآن.',
			},
		},
		IIIC1: {
			label: { en: 'Pelvic nodes involved', de: 'Pelvine Lymphknoten befallen', ar: 'إصابة العقد الحوضية' },
			physician: {
				en: 'Pelvic nodes set this stage whatever the tumour size. The prognosis varies widely with local extent, so give the gynaecological tumour board that too.',
				de: 'Pelvine Lymphknoten bestimmen dieses Stadium unabhängig von der Tumorgröße. Die Prognose hängt stark von der lokalen Ausdehnung ab; nennen Sie der gynäkologischen Tumorkonferenz auch diese.',
				ar: 'تحدد العقد الحوضية هذه المرحلة أيًا كان حجم الورم. يتفاوت المآل كثيرًا بحسب الامتداد الموضعي، فاذكره أيضًا للجنة الأورام النسائية.',
			},
			patient: patientText.stageIIIC,
		},
		IIIC2: {
			label: {
				en: 'Para-aortic nodes involved',
				de: 'Paraaortaler Nodalbefall',
				ar: 'إصابة العقد حول الأبهر',
			},
			physician: {
				en: 'Para-aortic nodes count as regional, with or without pelvic nodes, and carry a worse prognosis than IIIC1. Record the method that showed them for the tumour board.',
				de: 'Paraaortale Lymphknoten gelten mit oder ohne pelvine als regionär und haben eine schlechtere Prognose als IIIC1. Dokumentieren Sie die Nachweismethode für die Tumorkonferenz.',
				ar: 'تُعدّ العقد حول الأبهر ناحية، مع عقد حوضية أو دونها، ومآلها أسوأ من IIIC1. دوّن وسيلة كشفها للجنة الأورام.',
			},
			patient: patientText.stageIIIC,
		},
		IVA: {
			label: {
				en: 'Bladder or rectum invaded',
				de: 'Blase oder Rektum infiltriert',
				ar: 'غزو المثانة أو المستقيم',
			},
			physician: {
				en: 'The mucosa of an adjacent pelvic organ is invaded, without distant spread. Fistula is a recognised risk, which the gynaecological tumour board weighs.',
				de: 'Die Schleimhaut eines benachbarten Beckenorgans ist infiltriert, ohne Fernmetastasen. Fisteln sind ein bekanntes Risiko, das die gynäkologische Tumorkonferenz abwägt.',
				ar: 'مخاطية عضو حوضي مجاور مصابة، دون انتشار بعيد. الناسور خطر معروف تقدّره لجنة الأورام النسائية.',
			},
			patient: {
				en: 'The cancer has grown from the cervix into the bladder or the lowest part of the bowel. Tell your care team promptly if urine or stool leaks through the vagina.',
				de: 'Der Krebs ist vom Gebärmutterhals in die Blase oder den Enddarm eingewachsen. Sagen Sie Ihrem Behandlungsteam rasch Bescheid, wenn Urin oder Stuhl über die Scheide abgeht.',
				ar: 'امتد السرطان من عنق الرحم إلى المثانة أو آخر الأمعاء. أخبري فريقك الطبي سريعًا إذا تسرب بول أو براز عبر المهبل.',
			},
		},
		IVB: {
			label: { en: 'Distant metastasis', de: 'Fernmetastasen', ar: 'نقائل بعيدة' },
			physician: {
				en: 'Spread to distant organs or non-regional nodes overrides every pelvic finding. Your local guideline for metastatic cervical cancer applies.',
				de: 'Metastasen in entfernten Organen oder nicht regionären Lymphknoten gehen jedem Beckenbefund vor. Es gilt Ihre lokale Leitlinie zum metastasierten Zervixkarzinom.',
				ar: 'يتقدم الانتشار إلى أعضاء بعيدة أو عقد غير ناحية على كل موجودات الحوض. تسري الإرشادات المحلية لسرطان عنق الرحم النقيلي.',
			},
			patient: {
				en: 'The cervical cancer has spread to a distant part of the body, such as the lungs or bones. Your care team can talk with you about what lies ahead and who can support you.',
				de: 'Der Gebärmutterhalskrebs hat in eine entfernte Körperregion gestreut, etwa in Lunge oder Knochen. Ihr Behandlungsteam kann mit Ihnen besprechen, was auf Sie zukommt und wer Sie unterstützt.',
				ar: 'انتشر سرطان عنق الرحم إلى جزء بعيد من الجسم كالرئتين أو العظام. يمكن لفريقك الطبي أن يحدثكِ عما هو قادم وعمّن يساندكِ.',
			},
		},
	},
}
