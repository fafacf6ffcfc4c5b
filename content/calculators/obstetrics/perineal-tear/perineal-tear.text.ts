export const text = {
	name: { en: 'Perineal tear degree', de: 'Dammriss-Grad', ar: 'درجة تمزق العجان' },
	aliases: {
		en: ['Sultan classification', 'OASIS', 'OASI'],
		de: ['Sultan-Klassifikation', 'Dammriss-Einteilung'],
		ar: ['تصنيف سلطان'],
	},
	keywords: {
		en: [
			'perineal laceration',
			'obstetric anal sphincter injury',
			'third-degree tear',
			'childbirth',
			'vaginal tear',
			'birth injury',
			'postpartum',
		],
		de: [
			'Dammriss',
			'Geburtsverletzung',
			'Sphinkterverletzung',
			'Schließmuskel',
			'Geburt',
			'Scheidenriss',
			'Wochenbett',
		],
		ar: [
			'تمزق الولادة',
			'إصابة المصرة الشرجية',
			'تمزق المهبل',
			'ولادة طبيعية',
			'العجان',
			'غرز الولادة',
			'نفاس',
		],
	},
	purpose: {
		en: 'Depth of a perineal tear after vaginal birth',
		de: 'Tiefe eines Dammrisses nach vaginaler Geburt',
		ar: 'عمق تمزق العجان بعد الولادة المهبلية',
	},
	variant: {
		en: 'Sultan classification, as in RCOG 2015',
		de: 'Sultan-Klassifikation nach RCOG 2015',
		ar: 'تصنيف سلطان كما اعتمدته RCOG عام 2015',
	},
	population: {
		en: 'Women after a vaginal birth, following vaginal and rectal examination.',
		de: 'Frauen nach vaginaler Geburt, nach vaginaler und rektaler Untersuchung.',
		ar: 'النساء بعد ولادة مهبلية، عقب الفحص المهبلي والشرجي.',
	},
	formNote: {
		en: 'A rectal buttonhole tear with intact sphincters is a separate injury, not a fourth-degree tear.',
		de: 'Ein Knopflochriss des Rektums bei intakten Sphinkteren ist eine eigene Verletzung und kein Dammriss vierten Grades.',
		ar: 'تمزق المستقيم العُروي مع سلامة المصرتين إصابة مستقلة، وليس تمزقًا من الدرجة الرابعة.',
	},
	pitfalls: [
		{
			en: 'Sphincter injuries are easily missed without a rectal examination.',
			de: 'Ohne rektale Untersuchung werden Sphinkterverletzungen leicht übersehen.',
			ar: 'يسهل إغفال إصابات المصرة دون فحص شرجي.',
		},
		{
			en: 'When in doubt between two grades of sphincter injury, the RCOG assigns the higher one.',
			de: 'Im Zweifel zwischen zwei Graden der Sphinkterverletzung gilt nach RCOG der höhere.',
			ar: 'عند التردد بين درجتين من إصابة المصرة تعتمد RCOG الدرجة الأعلى.',
		},
	],
	inputs: {
		deepestInjury: {
			label: { en: 'Deepest structure torn', de: 'Tiefste verletzte Struktur', ar: 'أعمق بنية متمزقة' },
			options: {
				first: {
					label: {
						en: 'Perineal skin or vaginal mucosa',
						de: 'Dammhaut oder Vaginalschleimhaut',
						ar: 'جلد العجان أو مخاطية المهبل',
					},
					hint: { en: 'The muscles are intact', de: 'Die Muskulatur ist intakt', ar: 'العضلات سليمة' },
				},
				second: {
					label: { en: 'Perineal muscles', de: 'Dammmuskulatur', ar: 'عضلات العجان' },
					hint: {
						en: 'The anal sphincter is intact',
						de: 'Der Analsphinkter ist intakt',
						ar: 'المصرة الشرجية سليمة',
					},
				},
				'third-a': {
					label: {
						en: 'External sphincter, less than half',
						de: 'Äußerer Sphinkter, weniger als die Hälfte',
						ar: 'المصرة الخارجية، أقل من النصف',
					},
					hint: {
						en: 'Under 50% of its thickness is torn',
						de: 'Unter 50% seiner Dicke sind gerissen',
						ar: 'تمزق أقل من 50% من سماكتها',
					},
				},
				'third-b': {
					label: {
						en: 'External sphincter, more than half',
						de: 'Äußerer Sphinkter, mehr als die Hälfte',
						ar: 'المصرة الخارجية، أكثر من النصف',
					},
					hint: {
						en: 'Over 50% of its thickness is torn; the internal sphincter is intact',
						de: 'Über 50% seiner Dicke sind gerissen; der innere Sphinkter ist intakt',
						ar: 'تمزق أكثر من 50% من سماكتها، والمصرة الداخلية سليمة',
					},
				},
				'third-c': {
					label: {
						en: 'External and internal sphincters',
						de: 'Äußerer und innerer Sphinkter',
						ar: 'المصرتان الخارجية والداخلية',
					},
					hint: {
						en: 'The anorectal mucosa is intact',
						de: 'Die anorektale Schleimhaut ist intakt',
						ar: 'المخاطية الشرجية المستقيمية سليمة',
					},
				},
				fourth: {
					label: {
						en: 'Both sphincters and anorectal mucosa',
						de: 'Beide Sphinkteren und anorektale Schleimhaut',
						ar: 'المصرتان والمخاطية الشرجية المستقيمية',
					},
					hint: {
						en: 'The tear opens into the anal canal',
						de: 'Der Riss reicht bis in den Analkanal',
						ar: 'ينفتح التمزق على القناة الشرجية',
					},
				},
			},
		},
	},
	bands: {
		first: {
			label: { en: 'Superficial tear', de: 'Oberflächlicher Riss', ar: 'تمزق سطحي' },
			physician: {
				en: 'A first-degree tear is confined to skin or vaginal epithelium. A small surface wound can overlie a deeper injury, so complete the examination that your postnatal protocol describes.',
				de: 'Ein Dammriss ersten Grades betrifft nur Haut oder Vaginalepithel. Unter einer kleinen Wunde kann eine tiefere Verletzung liegen; untersuchen Sie vollständig nach Ihrem postpartalen Standard.',
				ar: 'يقتصر تمزق الدرجة الأولى على الجلد أو ظهارة المهبل. قد يخفي الجرح السطحي الصغير إصابة أعمق، فأكمل الفحص وفق بروتوكول ما بعد الولادة لديك.',
			},
			patient: {
				en: 'Only the skin or the lining of the vagina has torn, and this usually heals quickly. Tell your midwife if the pain increases or the wound smells.',
				de: 'Nur die Haut oder die Scheidenschleimhaut ist eingerissen, was meist rasch heilt. Sagen Sie Ihrer Hebamme Bescheid, wenn die Schmerzen zunehmen oder die Wunde riecht.',
				ar: 'تمزق الجلد أو بطانة المهبل فقط، ويلتئم ذلك سريعًا في العادة. أخبري القابلة إذا ازداد الألم أو ظهرت رائحة من الجرح.',
			},
		},
		second: {
			label: {
				en: 'Muscle torn, sphincter intact',
				de: 'Muskelriss, Sphinkter intakt',
				ar: 'تمزق عضلي والمصرة سليمة',
			},
			physician: {
				en: 'A second-degree tear reaches the perineal muscles, at the depth of an episiotomy. Any torn sphincter fibres make it third degree; repair follows your unit’s protocol.',
				de: 'Ein Dammriss zweiten Grades erreicht die Dammmuskulatur und entspricht in der Tiefe einer Episiotomie. Jede gerissene Sphinkterfaser bedeutet dritten Grad; die Versorgung folgt Ihrem Klinikstandard.',
				ar: 'يبلغ تمزق الدرجة الثانية عضلات العجان بعمق يماثل بضع الفرج. أي تمزق في ألياف المصرة يجعله من الدرجة الثالثة، ويجري الإصلاح وفق بروتوكول قسمك.',
			},
			patient: {
				en: 'The tear includes muscle between the vagina and the back passage, but not the ring that controls the bowel. It mostly heals within weeks; report fever or a wound that opens.',
				de: 'Der Riss betrifft Muskeln zwischen Scheide und After, nicht aber den Schließmuskel. Er heilt meist binnen Wochen; melden Sie Fieber oder eine aufgehende Wunde.',
				ar: 'يشمل التمزق عضلات بين المهبل والشرج دون العضلة التي تتحكم في الإخراج. يلتئم غالبًا خلال أسابيع، وأبلغي عن الحمى أو انفتاح الجرح.',
			},
		},
		'third-a': {
			label: { en: 'Partial sphincter injury', de: 'Teilriss des Sphinkters', ar: 'إصابة جزئية في المصرة' },
			physician: {
				en: 'Grade 3a is the least extensive obstetric anal sphincter injury. The torn share is easy to underestimate; your sphincter injury protocol applies in full.',
				de: 'Grad 3a ist die geringste geburtsbedingte Analsphinkterverletzung. Der gerissene Anteil wird leicht unterschätzt; Ihr Standard für höhergradige Dammrisse gilt uneingeschränkt.',
				ar: 'الدرجة 3a أقل إصابات المصرة الشرجية الولادية امتدادًا. يسهل التقليل من تقدير الجزء المتمزق، وينطبق بروتوكول إصابات المصرة لديك كاملًا.',
			},
			patient: {
				en: 'A smaller part of the outer muscle ring that closes the back passage has torn. Most women recover well after repair; mention any trouble holding wind or stool at your check-up.',
				de: 'Ein kleinerer Teil des äußeren Schließmuskels ist gerissen. Die meisten Frauen erholen sich nach der Naht gut; sprechen Sie es an, wenn Sie Winde oder Stuhl schlecht halten können.',
				ar: 'تمزق جزء صغير من العضلة الخارجية التي تغلق الشرج. تتعافى معظم النساء جيدًا بعد الخياطة، واذكري عند المراجعة أي صعوبة في حبس الغازات أو البراز.',
			},
		},
		'third-b': {
			label: {
				en: 'Extensive sphincter injury',
				de: 'Ausgedehnter Sphinkterriss',
				ar: 'إصابة واسعة في المصرة',
			},
			physician: {
				en: 'Grade 3b covers most or all of the external sphincter’s thickness. Identify the internal sphincter, whose injury would make it 3c, and proceed by your sphincter injury protocol.',
				de: 'Grad 3b umfasst den größten Teil oder die ganze Dicke des äußeren Sphinkters. Stellen Sie den inneren Sphinkter dar, dessen Verletzung Grad 3c bedeuten würde, und folgen Sie Ihrem Standard für höhergradige Dammrisse.',
				ar: 'تشمل الدرجة 3b معظم سماكة المصرة الخارجية أو كلها. تحقق من المصرة الداخلية التي تجعل إصابتها الدرجة 3c، وتابع وفق بروتوكول إصابات المصرة لديك.',
			},
			patient: {
				en: 'More than half of the outer muscle ring around the back passage has torn. Keep your follow-up visits after the repair, and say so if you have to rush to the toilet or cannot hold stool.',
				de: 'Mehr als die Hälfte des äußeren Schließmuskels ist gerissen. Nehmen Sie die Nachsorge nach der Naht wahr, und sagen Sie es, wenn Sie starken Stuhldrang haben oder Stuhl nicht halten können.',
				ar: 'تمزق أكثر من نصف العضلة الخارجية المحيطة بالشرج. التزمي بالمتابعة بعد الخياطة، وأخبري الطبيب إن اضطررتِ للإسراع إلى الحمام أو تعذر عليكِ حبس البراز.',
			},
		},
		'third-c': {
			label: { en: 'Both sphincters torn', de: 'Beide Sphinkteren gerissen', ar: 'تمزق المصرتين' },
			physician: {
				en: 'In grade 3c the internal sphincter, which maintains resting continence, is torn too. Anal incontinence is more frequent than after 3a or 3b; follow-up is set by your sphincter injury protocol.',
				de: 'Bei Grad 3c ist auch der innere Sphinkter gerissen, der die Ruhekontinenz sichert. Eine anale Inkontinenz ist häufiger als nach 3a oder 3b; die Nachsorge regelt Ihr Standard für höhergradige Dammrisse.',
				ar: 'في الدرجة 3c تتمزق أيضًا المصرة الداخلية المسؤولة عن الاستمساك في الراحة. السلس الشرجي أكثر حدوثًا منه بعد 3a أو 3b، ويحدد بروتوكول إصابات المصرة لديك المتابعة.',
			},
			patient: {
				en: 'Both muscle rings that close the back passage have torn. Leaking of wind or stool can follow and can be helped, so do not hesitate to raise it with your care team.',
				de: 'Der äußere und der innere Schließmuskel sind gerissen. Danach können Winde oder Stuhl ungewollt abgehen; das ist behandelbar, sprechen Sie es also offen an.',
				ar: 'تمزقت العضلتان اللتان تغلقان الشرج. قد يتبع ذلك تسرب للغازات أو البراز ويمكن علاجه، فلا تترددي في ذكره لفريقكِ الطبي.',
			},
		},
		fourth: {
			label: {
				en: 'Tear into the anal canal',
				de: 'Riss bis in den Analkanal',
				ar: 'تمزق يبلغ القناة الشرجية',
			},
			physician: {
				en: 'A fourth-degree tear passes through the whole sphincter complex and the anorectal mucosa. It has the highest risk of incontinence and rectovaginal fistula; your protocol names who repairs it and where.',
				de: 'Ein Dammriss vierten Grades durchtrennt den gesamten Sphinkterkomplex und die anorektale Schleimhaut. Das Risiko für Inkontinenz und rektovaginale Fisteln ist am höchsten; wer ihn wo versorgt, legt Ihr Klinikstandard fest.',
				ar: 'يخترق تمزق الدرجة الرابعة كامل مركب المصرة والمخاطية الشرجية المستقيمية. وهو الأعلى خطرًا للسلس والناسور المستقيمي المهبلي، ويحدد بروتوكولك من يصلحه وأين.',
			},
			patient: {
				en: 'The tear reaches through to the lining of the back passage and needs specialist care. If stool or wind comes from the vagina, or you have a fever, get medical help now.',
				de: 'Der Riss reicht bis zur Darmschleimhaut und braucht fachärztliche Betreuung. Wenn Stuhl oder Winde aus der Scheide abgehen oder Sie Fieber haben, holen Sie sofort ärztliche Hilfe.',
				ar: 'يصل التمزق إلى بطانة الشرج ويحتاج إلى رعاية اختصاصية. إذا خرج براز أو غازات من المهبل أو أصابتكِ حمى، اطلبي المساعدة الطبية الآن.',
			},
		},
	},
}
