import { tnmText } from '../tnm.text'

const patientText = {
	stageII: {
		en: 'The cancer was found only in the prostate, but its extent, the PSA blood test or the look of the cells puts it above the lowest stage. Your urology team can explain how quickly it is likely to grow.',
		de: 'Der Krebs wurde nur in der Prostata gefunden, liegt aber wegen seiner Ausdehnung, des PSA-Blutwerts oder des Zellbilds über dem niedrigsten Stadium. Ihr urologisches Team kann erklären, wie schnell er voraussichtlich wächst.',
		ar: 'لم يُرصد السرطان إلا في البروستاتا، لكن امتداده أو تحليل PSA أو شكل الخلايا يضعه فوق أدنى مرحلة. يشرح لك فريق المسالك البولية سرعة نموه المتوقعة.',
	},
}

export const text = {
	name: {
		en: 'Prostate cancer TNM stage',
		de: 'Prostatakarzinom: TNM-Stadium',
		ar: 'مرحلة TNM لسرطان البروستاتا',
	},
	shortName: { en: 'Prostate TNM', de: 'TNM Prostata', ar: 'TNM للبروستاتا' },
	aliases: {
		en: ['TNM prostate', 'AJCC prostate prognostic stage group'],
		de: ['TNM Prostata', 'PCa-Stadium'],
		ar: ['تي إن إم البروستاتا', 'تصنيف سرطان البروستاتا'],
	},
	keywords: {
		en: [
			'prostate cancer',
			'PSA',
			'prostatic adenocarcinoma',
			'prostate tumor',
			'prostatectomy',
			'cancer staging',
		],
		de: ['Prostatakrebs', 'Prostatakarzinom', 'PSA', 'Vorsteherdrüse', 'Prostatektomie', 'Tumorstadium'],
		ar: ['سرطان البروستاتا', 'سرطان البروستات', 'ورم البروستاتا', 'سرطان الموثة', 'PSA', 'مراحل السرطان'],
	},
	purpose: {
		en: 'Prostate cancer stage from extent, PSA and grade',
		de: 'Stadium des Prostatakarzinoms aus Ausdehnung, PSA und Grad',
		ar: 'مرحلة سرطان البروستاتا من الامتداد و PSA والدرجة',
	},
	variant: {
		en: 'AJCC TNM, 8th edition, prognostic stage',
		de: 'AJCC-TNM, 8. Auflage, prognostisches Stadium',
		ar: 'نظام AJCC TNM، الإصدار 8، المرحلة الإنذارية',
	},
	population: {
		en: 'Adenocarcinoma of the prostate at diagnosis or after prostatectomy. Not for urothelial carcinoma or sarcoma.',
		de: 'Adenokarzinome der Prostata bei Diagnose oder nach Prostatektomie. Nicht für Urothelkarzinome oder Sarkome.',
		ar: 'سرطانة البروستاتا الغدية عند التشخيص أو بعد استئصال البروستاتا. لا يشمل سرطانة الظهارة البولية ولا الساركوما.',
	},
	pitfalls: [
		{
			en: 'These groups include PSA and grade. They are neither purely anatomical stages nor the NCCN or EAU risk groups.',
			de: 'Diese Gruppen beziehen PSA und Grad ein. Sie sind weder rein anatomische Stadien noch die Risikogruppen von NCCN oder EAU.',
			ar: 'تدخل PSA والدرجة في هذه المجموعات. فهي ليست مراحل تشريحية صرفة ولا فئات الخطر لدى NCCN أو EAU.',
		},
		{
			en: 'There is no pT1, and pT2 has no subgroups. In grade group 1 with PSA below 10 ng/mL, cT2b–cT2c is IIA but pT2 is I.',
			de: 'Es gibt kein pT1, und pT2 hat keine Untergruppen. In Graduierungsgruppe 1 mit PSA unter 10 ng/mL ist cT2b–cT2c Stadium IIA, pT2 aber I.',
			ar: 'لا توجد pT1، وليس للفئة pT2 فروع. في مجموعة الدرجة 1 مع PSA أقل من 10 ng/mL تكون cT2b–cT2c في IIA، أما pT2 ففي I.',
		},
	],
	inputs: {
		tumor: {
			label: tnmText.tumor,
			hint: {
				en: 'The clinical category rests on rectal examination, not on imaging',
				de: 'Die klinische Kategorie beruht auf dem Tastbefund, nicht auf der Bildgebung',
				ar: 'تعتمد الفئة السريرية على المس الشرجي لا على التصوير',
			},
			options: {
				t1: {
					label: { en: 'Not palpable', de: 'Nicht tastbar', ar: 'غير مجسوس' },
					hint: {
						en: 'Found by needle biopsy or incidentally in resected tissue',
						de: 'Durch Stanzbiopsie oder zufällig im Resektat entdeckt',
						ar: 'كُشف بخزعة الإبرة أو عرضًا في نسيج مستأصل',
					},
				},
				t2a: {
					label: {
						en: 'Palpable, up to half of one side',
						de: 'Tastbar, höchstens die Hälfte einer Seite',
						ar: 'مجسوس، حتى نصف جانب واحد',
					},
				},
				t2b: {
					label: {
						en: 'Palpable, more than half of one side',
						de: 'Tastbar, mehr als die Hälfte einer Seite',
						ar: 'مجسوس، أكثر من نصف جانب واحد',
					},
				},
				t2c: {
					label: {
						en: 'Palpable on both sides, within the prostate',
						de: 'Beidseits tastbar, auf die Prostata begrenzt',
						ar: 'مجسوس في الجانبين، ضمن البروستاتا',
					},
				},
				pt2: {
					label: {
						en: 'Organ-confined at prostatectomy',
						de: 'Organbegrenzt im Prostatektomiepräparat',
						ar: 'محصور في العضو في عينة الاستئصال',
					},
				},
				t3: {
					label: {
						en: 'Extends outside the prostate',
						de: 'Wächst über die Prostata hinaus',
						ar: 'يمتد خارج البروستاتا',
					},
					hint: {
						en: 'Includes seminal vesicle or microscopic bladder neck invasion',
						de: 'Auch Samenblasenbefall oder mikroskopische Blasenhalsinfiltration',
						ar: 'يشمل غزو الحويصلة المنوية أو الغزو المجهري لعنق المثانة',
					},
				},
				t4: {
					label: {
						en: 'Fixed, or invades other structures',
						de: 'Fixiert oder infiltriert andere Strukturen',
						ar: 'ثابت أو يغزو بنى أخرى',
					},
					hint: {
						en: 'External sphincter, rectum, bladder, levator muscles or pelvic wall',
						de: 'Sphincter externus, Rektum, Blase, Levatormuskulatur oder Beckenwand',
						ar: 'المصرة الخارجية أو المستقيم أو المثانة أو العضلات الرافعة أو جدار الحوض',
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
						en: 'One or more pelvic nodes',
						de: 'Mindestens ein Beckenlymphknoten',
						ar: 'عقدة حوضية واحدة فأكثر',
					},
					hint: {
						en: 'Below the bifurcation of the common iliac arteries',
						de: 'Unterhalb der Gabelung der Aa. iliacae communes',
						ar: 'تحت تفرع الشريانين الحرقفيين الأصليين',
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
						en: 'Non-regional nodes, bone or other organs',
						de: 'Nicht regionäre Lymphknoten, Knochen oder andere Organe',
						ar: 'عقد غير ناحية أو العظام أو أعضاء أخرى',
					},
				},
			},
		},
		psa: {
			label: { en: 'PSA', de: 'PSA', ar: 'مستضد البروستاتا النوعي (PSA)' },
			hint: {
				en: 'At diagnosis, before any treatment',
				de: 'Bei Diagnose, vor jeder Behandlung',
				ar: 'عند التشخيص وقبل أي علاج',
			},
		},
		gradeGroup: {
			label: { en: 'ISUP grade group', de: 'ISUP-Graduierungsgruppe', ar: 'مجموعة الدرجة حسب ISUP' },
			options: {
				1: { label: { en: 'Gleason 6 or less', de: 'Gleason höchstens 6', ar: 'غليسون 6 فأقل' } },
				2: { label: { en: 'Gleason 3+4', de: 'Gleason 3+4', ar: 'غليسون 3+4' } },
				3: { label: { en: 'Gleason 4+3', de: 'Gleason 4+3', ar: 'غليسون 4+3' } },
				4: { label: { en: 'Gleason 8', de: 'Gleason 8', ar: 'غليسون 8' } },
				5: { label: { en: 'Gleason 9 or 10', de: 'Gleason 9 oder 10', ar: 'غليسون 9 أو 10' } },
			},
		},
	},
	reasons: tnmText.reasons,
	alerts: tnmText.alerts,
	bands: {
		I: {
			label: {
				en: 'Confined, low grade and PSA',
				de: 'Begrenzt, Grad und PSA niedrig',
				ar: 'محصور، بدرجة و PSA منخفضين',
			},
			physician: {
				en: 'The tumour is cT1–cT2a or pT2, in grade group 1, with PSA below 10 ng/mL. The course is usually slow, and local guidelines also weigh life expectancy.',
				de: 'Der Tumor ist cT1–cT2a oder pT2, in Graduierungsgruppe 1, mit PSA unter 10 ng/mL. Der Verlauf ist meist langsam; lokale Leitlinien berücksichtigen auch die Lebenserwartung.',
				ar: 'الورم cT1–cT2a أو pT2، من مجموعة الدرجة 1، مع PSA أقل من 10 ng/mL. المسار بطيء عادة، وتراعي الإرشادات المحلية العمر المتوقع أيضًا.',
			},
			patient: {
				en: 'The cancer was found only in the prostate, and both the cells and the PSA blood test suggest slow growth. There is usually time to talk it over calmly with your urology team.',
				de: 'Der Krebs wurde nur in der Prostata gefunden, und Zellbild wie PSA-Blutwert sprechen für langsames Wachstum. Meist bleibt Zeit, alles in Ruhe mit Ihrem urologischen Team zu besprechen.',
				ar: 'لم يُرصد السرطان إلا في البروستاتا، ويشير شكل الخلايا وتحليل PSA إلى نمو بطيء. يتسع الوقت عادة لمناقشة الأمر بهدوء مع فريق المسالك البولية.',
			},
		},
		IIA: {
			label: { en: 'Confined, grade group 1', de: 'Organbegrenzt, ISUP 1', ar: 'محصور، مجموعة الدرجة 1' },
			physician: {
				en: 'A low-grade tumour is cT2b–cT2c or has a PSA from 10 to below 20 ng/mL. Benign enlargement also raises PSA; read it as your local prostate guideline describes.',
				de: 'Ein niedriggradiger Tumor ist cT2b–cT2c oder hat ein PSA von 10 bis unter 20 ng/mL. Auch eine gutartige Vergrößerung erhöht das PSA; werten Sie es nach Ihrer lokalen Prostata-Leitlinie.',
				ar: 'ورم منخفض الدرجة من الفئة cT2b–cT2c، أو مع PSA من 10 إلى أقل من 20 ng/mL. يرفع التضخم الحميد PSA أيضًا، فاقرأه وفق الإرشادات المحلية للبروستاتا.',
			},
			patient: patientText.stageII,
		},
		IIB: {
			label: { en: 'Confined, grade group 2', de: 'Organbegrenzt, ISUP 2', ar: 'محصور، مجموعة الدرجة 2' },
			physician: {
				en: 'An organ-confined Gleason 3+4 tumour has a PSA below 20 ng/mL. Local risk groups also consider the share of pattern 4 and of positive cores.',
				de: 'Ein organbegrenzter Tumor mit Gleason 3+4 hat ein PSA unter 20 ng/mL. Lokale Risikogruppen beachten auch den Anteil von Muster 4 und positiven Stanzen.',
				ar: 'ورم محصور في العضو بدرجة غليسون 3+4 مع PSA أقل من 20 ng/mL. تراعي فئات الخطر المحلية أيضًا نسبة النمط 4 والعينات الإيجابية.',
			},
			patient: patientText.stageII,
		},
		IIC: {
			label: {
				en: 'Confined, grade group 3–4',
				de: 'Organbegrenzt, ISUP 3–4',
				ar: 'محصور، مجموعة الدرجة 3–4',
			},
			physician: {
				en: 'An organ-confined tumour is Gleason 4+3 or 8, with PSA below 20 ng/mL. Local guidelines usually class the latter as high risk despite stage II.',
				de: 'Ein organbegrenzter Tumor hat Gleason 4+3 oder 8, mit PSA unter 20 ng/mL. Letzteres stufen lokale Leitlinien trotz Stadium II meist als Hochrisiko ein.',
				ar: 'ورم محصور في العضو بدرجة غليسون 4+3 أو 8، مع PSA أقل من 20 ng/mL. تصنف الإرشادات المحلية الأخيرة عادة مرتفعة الخطر رغم المرحلة II.',
			},
			patient: patientText.stageII,
		},
		IIIA: {
			label: { en: 'Confined, high PSA', de: 'Organbegrenzt, PSA hoch', ar: 'محصور مع PSA مرتفع' },
			physician: {
				en: 'A PSA of 20 ng/mL or more raises an organ-confined tumour of grade group 1–4 to stage III. Prostatitis or retention can inflate the value; your local high-risk pathway applies.',
				de: 'Ein PSA ab 20 ng/mL hebt einen organbegrenzten Tumor der Gruppen 1–4 in Stadium III. Prostatitis oder Harnverhalt können den Wert erhöhen; es gilt Ihr lokaler Hochrisiko-Standard.',
				ar: 'يرفع PSA البالغ 20 ng/mL فأكثر ورمًا محصورًا من المجموعات 1–4 إلى المرحلة III. قد يزيد التهاب البروستاتا أو احتباس البول القيمة، ويسري البروتوكول المحلي للخطر المرتفع.',
			},
			patient: {
				en: 'The cancer was found only in the prostate, but the PSA blood test is high. That alone sets this stage, and your urology team can explain what it means for you.',
				de: 'Der Krebs wurde nur in der Prostata gefunden, doch der PSA-Blutwert ist hoch. Das allein bestimmt dieses Stadium; Ihr urologisches Team kann erklären, was es für Sie bedeutet.',
				ar: 'لم يُرصد السرطان إلا في البروستاتا، لكن تحليل PSA مرتفع. هذا وحده يحدد المرحلة، ويشرح لك فريق المسالك البولية ما يعنيه.',
			},
		},
		IIIB: {
			label: { en: 'Beyond the prostate', de: 'Organüberschreitend', ar: 'يتجاوز البروستاتا' },
			physician: {
				en: 'A node-negative T3 or T4 tumour is in grade group 1–4, at any PSA. Follow your local pathway for locally advanced prostate cancer.',
				de: 'Ein nodal negativer T3- oder T4-Tumor gehört zu den Gruppen 1–4, bei jedem PSA. Folgen Sie Ihrem lokalen Standard für das lokal fortgeschrittene Prostatakarzinom.',
				ar: 'ورم T3 أو T4 سلبي العقد من المجموعات 1–4، بأي قيمة PSA. اتبع البروتوكول المحلي لسرطان البروستاتا المتقدم موضعيًا.',
			},
			patient: {
				en: 'The cancer has grown out of the prostate into the tissue next to it, but was not found in lymph nodes or distant organs. Ask your urology team how far it reaches.',
				de: 'Der Krebs ist aus der Prostata in angrenzendes Gewebe gewachsen, wurde aber nicht in Lymphknoten oder entfernten Organen gefunden. Fragen Sie Ihr urologisches Team, wie weit er reicht.',
				ar: 'خرج السرطان من البروستاتا إلى النسيج المجاور، لكنه لم يُرصد في العقد اللمفية ولا في أعضاء بعيدة. اسأل فريق المسالك البولية عن مدى امتداده.',
			},
		},
		IIIC: {
			label: {
				en: 'Grade group 5, no metastasis',
				de: 'ISUP 5 ohne Metastasen',
				ar: 'مجموعة الدرجة 5 دون نقائل',
			},
			physician: {
				en: 'Gleason 9–10 sets this group at any T and PSA. Such tumours can produce little PSA, so the prostate tumour board gives a low value little weight.',
				de: 'Gleason 9–10 bestimmt diese Gruppe bei jedem T und PSA. Solche Tumoren können wenig PSA bilden; ein niedriger Wert wiegt in der Prostata-Tumorkonferenz daher wenig.',
				ar: 'تحدد درجة غليسون 9–10 هذه المجموعة أيًا كانت T و PSA. قد تفرز هذه الأورام القليل من PSA، فلا تعوّل لجنة أورام البروستاتا على انخفاضه.',
			},
			patient: {
				en: 'The prostate cancer cells are of the fastest-growing kind, though none were found in lymph nodes or distant organs. Ask your urology team for an early appointment to go through this.',
				de: 'Die Prostatakrebszellen gehören zur am schnellsten wachsenden Art, wurden aber nicht in Lymphknoten oder entfernten Organen gefunden. Bitten Sie Ihr urologisches Team um einen baldigen Besprechungstermin.',
				ar: 'خلايا سرطان البروستاتا من النوع الأسرع نموًا، وإن لم تُرصد في العقد اللمفية ولا في أعضاء بعيدة. اطلب من فريق المسالك البولية موعدًا قريبًا لمراجعة ذلك.',
			},
		},
		IVA: {
			label: { en: 'Pelvic nodes involved', de: 'Beckenlymphknoten befallen', ar: 'إصابة العقد الحوضية' },
			physician: {
				en: 'Regional nodes give stage IV without distant metastasis, at any PSA and grade. Local prostate pathways distinguish nodes seen on imaging from those found at surgery.',
				de: 'Regionäre Lymphknoten ergeben Stadium IV auch ohne Fernmetastasen, bei jedem PSA und Grad. Lokale Prostatastandards trennen bildgebend erkannten von operativ gefundenem Befall.',
				ar: 'تعطي العقد الناحية المرحلة IV دون نقائل بعيدة، أيًا كانت PSA والدرجة. تفرّق البروتوكولات المحلية للبروستاتا بين العقد المكتشفة بالتصوير والمكتشفة بالجراحة.',
			},
			patient: {
				en: 'The prostate cancer has reached lymph nodes in the pelvis. Although this is called stage IV, no spread to bones or other organs was found; your care team can explain the difference.',
				de: 'Der Prostatakrebs hat Lymphknoten im Becken erreicht. Obwohl das Stadium IV heißt, wurde keine Streuung in Knochen oder andere Organe gefunden; Ihr Behandlungsteam kann den Unterschied erklären.',
				ar: 'بلغ سرطان البروستاتا عقدًا لمفية في الحوض. ومع أنها تسمى المرحلة IV، لم يُرصد انتشار إلى العظام أو أعضاء أخرى، ويشرح لك فريقك الطبي الفرق.',
			},
		},
		IVB: {
			label: { en: 'Distant metastasis', de: 'Fernmetastasen', ar: 'نقائل بعيدة' },
			physician: {
				en: 'Spread involves non-regional nodes, bone or viscera. Metastatic volume and hormone sensitivity lie outside the stage; see your local prostate guideline.',
				de: 'Befallen sind nicht regionäre Lymphknoten, Knochen oder Viszera. Metastasenlast und Hormonsensitivität gehen nicht ins Stadium ein; siehe Ihre lokale Prostata-Leitlinie.',
				ar: 'يشمل الانتشار عقدًا غير ناحية أو العظام أو الأحشاء. لا يدخل حجم النقائل والحساسية الهرمونية في المرحلة، فراجع الإرشادات المحلية للبروستاتا.',
			},
			patient: {
				en: 'The prostate cancer has spread further, most often to the bones, and your care team can explain where. If you have new severe back pain, weak legs or loss of bladder control, get medical help now.',
				de: 'Der Prostatakrebs hat weiter gestreut, meist in die Knochen; Ihr Behandlungsteam kann erklären, wohin. Bei neuen starken Rückenschmerzen, Beinschwäche oder Verlust der Blasenkontrolle holen Sie sofort ärztliche Hilfe.',
				ar: 'انتشر سرطان البروستاتا أبعد، وغالبًا إلى العظام، ويوضح لك فريقك الطبي أين. إذا أصابك ألم ظهر شديد جديد أو ضعف في الساقين أو فقدان التحكم بالبول، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
