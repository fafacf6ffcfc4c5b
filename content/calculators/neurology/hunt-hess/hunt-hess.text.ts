import { subarachnoidHemorrhageKeywords } from '../subarachnoid-hemorrhage.text'

export const text = {
	name: { en: 'Hunt and Hess grade', de: 'Grad nach Hunt und Hess', ar: 'تصنيف هانت وهيس' },
	aliases: { en: ['Hunt-Hess', 'Hunt & Hess scale'], de: ['Hunt-Hess'], ar: ['Hunt-Hess', 'هنت هس'] },
	keywords: subarachnoidHemorrhageKeywords,
	purpose: {
		en: 'Clinical severity of subarachnoid haemorrhage',
		de: 'Klinischer Schweregrad der Subarachnoidalblutung',
		ar: 'الشدة السريرية للنزف تحت العنكبوتية',
	},
	variant: {
		en: '1968 grades, with the modifier for systemic disease or vasospasm',
		de: 'Grade von 1968, mit Höherstufung bei Systemerkrankung oder Vasospasmus',
		ar: 'درجات 1968 مع تعديل المرض الجهازي أو التشنج الوعائي',
	},
	population: {
		en: 'Adults with subarachnoid haemorrhage from a ruptured aneurysm.',
		de: 'Erwachsene mit Subarachnoidalblutung aus einem rupturierten Aneurysma.',
		ar: 'البالغون المصابون بنزف تحت العنكبوتية من أم دم متمزقة.',
	},
	pitfalls: [
		{
			en: 'Many centres omit the modifier; leave its switch off to grade as they do. Grades 0 and Ia of 1974 are not included.',
			de: 'Viele Zentren verzichten auf die Höherstufung; lassen Sie den Schalter dann aus. Die Grade 0 und Ia von 1974 sind nicht enthalten.',
			ar: 'تُغفل مراكز كثيرة التعديل، فاترك مفتاحه مطفأً لتصنّف مثلها. لا يشمل التصنيف الدرجتين 0 و Ia المضافتين عام 1974.',
		},
		{
			en: 'Hydrocephalus, a seizure or sedation can worsen the grade reversibly.',
			de: 'Hydrozephalus, ein Anfall oder Sedierung können den Grad reversibel verschlechtern.',
			ar: 'قد تسوء الدرجة مؤقتًا بسبب استسقاء الدماغ أو نوبة اختلاج أو التركين.',
		},
	],
	inputs: {
		presentation: {
			label: { en: 'Clinical picture', de: 'Klinisches Bild', ar: 'الصورة السريرية' },
			hint: {
				en: 'Choose the worst that applies',
				de: 'Wählen Sie das schwerste zutreffende Bild',
				ar: 'اختر أسوأ ما ينطبق',
			},
			options: {
				i: {
					label: {
						en: 'No symptoms or slight headache',
						de: 'Keine Symptome oder leichter Kopfschmerz',
						ar: 'لا أعراض أو صداع طفيف',
					},
					hint: {
						en: 'Slight neck stiffness at most',
						de: 'Höchstens leichter Meningismus',
						ar: 'صلابة نقرة طفيفة على الأكثر',
					},
				},
				ii: {
					label: {
						en: 'Moderate to severe headache, stiff neck',
						de: 'Mäßiger bis schwerer Kopfschmerz, Meningismus',
						ar: 'صداع متوسط إلى شديد مع صلابة نقرة',
					},
					hint: {
						en: 'No deficit apart from a cranial nerve palsy',
						de: 'Keine Ausfälle außer Hirnnervenparesen',
						ar: 'لا عجز سوى شلل عصب قحفي',
					},
				},
				iii: {
					label: {
						en: 'Drowsy, confused or mild focal deficit',
						de: 'Somnolenz, Verwirrtheit oder leichtes fokales Defizit',
						ar: 'نعاس أو تخليط أو عجز بؤري خفيف',
					},
				},
				iv: {
					label: {
						en: 'Stupor, moderate to severe hemiparesis',
						de: 'Sopor, mäßige bis schwere Hemiparese',
						ar: 'ذهول وخزل شقي متوسط إلى شديد',
					},
					hint: {
						en: 'Early decerebrate rigidity and autonomic disturbance are possible',
						de: 'Beginnende Dezerebration und vegetative Störungen möglich',
						ar: 'قد يوجد صمل فصل المخ المبكر واضطراب عصبي ذاتي',
					},
				},
				v: {
					label: {
						en: 'Deep coma, decerebrate rigidity',
						de: 'Tiefes Koma, Dezerebrationsstarre',
						ar: 'غيبوبة عميقة وصمل فصل المخ',
					},
					hint: { en: 'Appears moribund', de: 'Moribunder Zustand', ar: 'يبدو محتضرًا' },
				},
			},
		},
		systemicDiseaseOrVasospasm: {
			label: {
				en: 'Serious systemic disease or severe vasospasm',
				de: 'Schwere Systemerkrankung oder schwerer Vasospasmus',
				ar: 'مرض جهازي خطير أو تشنج وعائي شديد',
			},
			hint: {
				en: 'Such as hypertension, diabetes, severe arteriosclerosis or chronic lung disease; vasospasm on angiography',
				de: 'Etwa Hypertonie, Diabetes, schwere Arteriosklerose oder chronische Lungenerkrankung; Vasospasmus in der Angiografie',
				ar: 'مثل ارتفاع الضغط أو السكري أو تصلب الشرايين الشديد أو مرض رئوي مزمن، أو تشنج يُظهره تصوير الأوعية',
			},
		},
	},
	terms: {
		modifierEffect: {
			en: 'If present, the grade is one worse, up to V',
			de: 'Falls vorhanden, einen Grad höher, höchstens V',
			ar: 'عند وجوده تسوء الدرجة درجة واحدة، وأقصاها V',
		},
	},
	bands: {
		i: {
			label: { en: 'Minimal symptoms', de: 'Minimale Symptome', ar: 'أعراض طفيفة' },
			physician: {
				en: 'This grade had the lowest operative mortality in the original series. Rebleeding remains possible, so your local neurosurgical emergency pathway applies.',
				de: 'Dieser Grad hatte in der Originalserie die niedrigste Operationsletalität. Eine Nachblutung bleibt möglich; es gilt Ihr lokaler neurochirurgischer Notfallstandard.',
				ar: 'كانت الوفيات الجراحية في هذه الدرجة الأدنى في السلسلة الأصلية. يبقى عود النزف ممكنًا، فاتبع البروتوكول المحلي لطوارئ الجراحة العصبية.',
			},
			patient: {
				en: 'The bleed around the brain is causing few symptoms, but it can start again. Get medical help now.',
				de: 'Die Blutung um das Gehirn macht wenig Beschwerden, kann aber erneut auftreten. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يسبب النزف حول الدماغ أعراضًا قليلة، لكنه قد يتكرر. اطلب المساعدة الطبية الآن.',
			},
		},
		ii: {
			label: { en: 'Milder grade', de: 'Leichterer Grad', ar: 'درجة أخف' },
			physician: {
				en: 'The authors counted grade II, like grade I, as a good surgical risk. New drowsiness marks a worse grade and falls under your local pathway for deterioration after SAH.',
				de: 'Die Autoren werteten Grad II wie Grad I als günstiges Operationsrisiko. Neue Somnolenz bedeutet einen höheren Grad und fällt unter Ihren lokalen Standard zur Verschlechterung nach SAB.',
				ar: 'عدّ المؤلفان الدرجة II كالدرجة I ذات خطر جراحي مقبول. النعاس المستجد يعني درجة أسوأ، ومرجعه البروتوكول المحلي للتدهور بعد النزف تحت العنكبوتية.',
			},
			patient: {
				en: 'This is one of the milder grades, but any bleed around the brain is an emergency. Get medical help now.',
				de: 'Dies ist einer der leichteren Grade, doch jede Blutung um das Gehirn ist ein Notfall. Holen Sie sofort ärztliche Hilfe.',
				ar: 'هذه من الدرجات الأخف، لكن أي نزف حول الدماغ حالة طارئة. اطلب المساعدة الطبية الآن.',
			},
		},
		iii: {
			label: { en: 'Intermediate grade', de: 'Mittlerer Grad', ar: 'درجة متوسطة' },
			physician: {
				en: 'Outcome in grade III lies between that of the good and the poor grades. Observers often disagree here, so give the GCS too when you follow your local SAH pathway.',
				de: 'Das Ergebnis bei Grad III liegt zwischen dem der günstigen und der ungünstigen Grade. Die Einstufung schwankt hier oft; nennen Sie im lokalen SAB-Ablauf daher auch den GCS-Wert.',
				ar: 'تقع حصيلة الدرجة III بين الدرجات الجيدة والسيئة. كثيرًا ما يختلف الفاحصون هنا، فاذكر GCS أيضًا عند اتباع البروتوكول المحلي.',
			},
			patient: {
				en: 'The bleed is affecting how the brain works, or another illness is adding to its danger. Get medical help now.',
				de: 'Die Blutung beeinträchtigt das Gehirn, oder eine weitere Krankheit macht sie gefährlicher. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يؤثر النزف في عمل الدماغ، أو يزيد مرض آخر من خطورته. اطلب المساعدة الطبية الآن.',
			},
		},
		iv: {
			label: { en: 'Poor grade', de: 'Ungünstiger Grad', ar: 'درجة سيئة' },
			physician: {
				en: 'Mortality in grade IV was high in the 1968 series, which predates modern aneurysm care. Your local pathway for poor-grade SAH applies.',
				de: 'Bei Grad IV war die Letalität in der Serie von 1968 hoch, also vor der modernen Aneurysmaversorgung. Es gilt Ihr lokaler Standard für die schwere SAB.',
				ar: 'كانت وفيات الدرجة IV مرتفعة في سلسلة 1968 السابقة للتدبير الحديث لأمهات الدم. المرجع هو البروتوكول المحلي للنزف تحت العنكبوتية الشديد.',
			},
			patient: {
				en: 'The bleed around the brain has made the person seriously ill. Get medical help now.',
				de: 'Durch die Blutung um das Gehirn ist die Person schwer krank. Holen Sie sofort ärztliche Hilfe.',
				ar: 'جعل النزف حول الدماغ حالة الشخص خطيرة. اطلب المساعدة الطبية الآن.',
			},
		},
		v: {
			label: { en: 'Poorest grade', de: 'Ungünstigster Grad', ar: 'أسوأ الدرجات' },
			physician: {
				en: 'Grade V had the worst outcome in the original series. Some patients improve after resuscitation, so prognosis is a matter for your local neurocritical care team.',
				de: 'Grad V hatte in der Originalserie das schlechteste Ergebnis. Manche bessern sich nach Stabilisierung; die Prognose ist daher Sache Ihres lokalen Neurointensivteams.',
				ar: 'كانت حصيلة الدرجة V الأسوأ في السلسلة الأصلية. يتحسن بعض المرضى بعد الإنعاش، فتقدير المآل لفريق العناية العصبية المركزة المحلي.',
			},
			patient: {
				en: 'This is the most serious grade of a bleed around the brain, and life is in danger. Get medical help now.',
				de: 'Dies ist der schwerste Grad einer Blutung um das Gehirn, und es besteht Lebensgefahr. Holen Sie sofort ärztliche Hilfe.',
				ar: 'هذه أخطر درجات النزف حول الدماغ، والحياة مهددة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
