export const text = {
	name: { en: 'ASA physical status', de: 'ASA-Klassifikation', ar: 'تصنيف ASA للحالة البدنية' },
	aliases: {
		en: ['ASA', 'ASA-PS', 'ASA class', 'ASA grade', 'American Society of Anesthesiologists'],
		de: ['ASA', 'ASA-PS', 'ASA-Score', 'ASA-Status'],
		ar: ['ASA', 'آسا', 'تصنيف الجمعية الأمريكية لأطباء التخدير'],
	},
	keywords: {
		en: [
			'preoperative assessment',
			'anaesthesia',
			'anesthesia',
			'fitness for surgery',
			'pre-op',
			'comorbidity',
			'operation',
			'anaesthetic assessment',
			'anesthetic assessment',
			'surgical risk',
		],
		de: [
			'Prämedikation',
			'Narkosefähigkeit',
			'Narkoserisiko',
			'präoperativ',
			'Anästhesie',
			'Operation',
			'Vorerkrankungen',
			'OP-Risiko',
		],
		ar: [
			'تقييم ما قبل الجراحة',
			'تخدير',
			'اللياقة للجراحة',
			'بنج',
			'عملية جراحية',
			'أمراض مرافقة',
			'مخاطر التخدير',
		],
	},
	purpose: {
		en: 'Overall health before anaesthesia',
		de: 'Körperlicher Zustand vor einer Anästhesie',
		ar: 'الحالة الصحية العامة قبل التخدير',
	},
	variant: {
		en: 'Classes I–VI with the emergency suffix E',
		de: 'Klassen I–VI mit dem Notfallzusatz E',
		ar: 'الفئات I–VI مع لاحقة الطوارئ E',
	},
	population: {
		en: 'Patients who are assessed before anaesthesia or sedation.',
		de: 'Personen, die vor einer Anästhesie oder Sedierung beurteilt werden.',
		ar: 'المرضى الذين يُقيَّمون قبل التخدير أو التهدئة.',
	},
	pitfalls: [
		{
			en: 'The class alone does not predict operative risk; the procedure and frailty also count.',
			de: 'Die Klasse allein sagt das Operationsrisiko nicht voraus; auch Eingriff und Gebrechlichkeit zählen.',
			ar: 'لا تتنبأ الفئة وحدها بخطر الجراحة، فلنوع الإجراء والوهن دور أيضًا.',
		},
		{
			en: 'The classes are paraphrased here. The ASA statement, amended in 2025, has the official definitions and examples.',
			de: 'Die Klassen sind hier sinngemäß wiedergegeben. Die offiziellen Definitionen und Beispiele stehen in der 2025 geänderten Stellungnahme der ASA.',
			ar: 'الفئات مذكورة هنا بالمعنى. التعريفات والأمثلة الرسمية في بيان ASA المعدّل عام 2025.',
		},
	],
	inputs: {
		physicalStatus: {
			label: {
				en: 'Health before the procedure',
				de: 'Zustand vor dem Eingriff',
				ar: 'الحالة الصحية قبل الإجراء',
			},
			options: {
				i: {
					label: { en: 'No disease', de: 'Keine Erkrankung', ar: 'لا مرض' },
					hint: { en: 'Fit, and does not smoke', de: 'Gesund und raucht nicht', ar: 'سليم ولا يدخن' },
				},
				ii: {
					label: {
						en: 'Mild disease that hardly limits daily life',
						de: 'Leichte Erkrankung, die den Alltag kaum einschränkt',
						ar: 'مرض خفيف لا يكاد يقيّد الحياة اليومية',
					},
					hint: {
						en: 'Such as hypertension at its treatment goal; smoking, pregnancy and obesity also count',
						de: 'Etwa gut eingestellte Hypertonie; auch Rauchen, Schwangerschaft und Adipositas zählen',
						ar: 'مثل ارتفاع ضغط مضبوط بالعلاج، ويُحتسب أيضًا التدخين والحمل والسمنة',
					},
				},
				iii: {
					label: {
						en: 'Serious disease that clearly limits daily life',
						de: 'Schwere Erkrankung, die den Alltag deutlich einschränkt',
						ar: 'مرض شديد يقيّد الحياة اليومية بوضوح',
					},
					hint: {
						en: 'Such as diabetes that remains out of control, regular dialysis or a BMI of 40 or more',
						de: 'Etwa ein anhaltend schlecht eingestellter Diabetes, regelmäßige Dialyse oder ein BMI ab 40',
						ar: 'مثل سكري يبقى غير مضبوط، أو غسيل كلى منتظم، أو مؤشر كتلة جسم 40 فأكثر',
					},
				},
				iv: {
					label: {
						en: 'Serious disease that keeps life in danger',
						de: 'Schwere Erkrankung mit anhaltender Lebensgefahr',
						ar: 'مرض شديد يُبقي الحياة في خطر',
					},
					hint: {
						en: 'Such as active myocardial ischaemia, a recent infarction or stroke, or sepsis',
						de: 'Etwa fortbestehende Myokardischämie, kürzlicher Infarkt oder Schlaganfall oder Sepsis',
						ar: 'مثل إقفار قلبي مستمر، أو احتشاء حديث أو سكتة دماغية حديثة، أو إنتان',
					},
				},
				v: {
					label: {
						en: 'Likely to die unless operated on',
						de: 'Ohne Operation ist der Tod zu erwarten',
						ar: 'الوفاة مرجحة ما لم تُجرَ الجراحة',
					},
					hint: { en: 'Such as aortic rupture', de: 'Etwa bei Aortenruptur', ar: 'مثل تمزق الأبهر' },
				},
				vi: {
					label: {
						en: 'Organ donation after confirmed brain death',
						de: 'Organspende nach festgestelltem Hirntod',
						ar: 'تبرع بالأعضاء بعد ثبوت الموت الدماغي',
					},
				},
			},
		},
		emergency: {
			label: { en: 'Emergency procedure', de: 'Notfalleingriff', ar: 'إجراء طارئ' },
			hint: {
				en: 'Waiting would markedly raise the danger to life, a limb or an organ',
				de: 'Abwarten würde die Gefahr für Leben, Gliedmaße oder Organ deutlich erhöhen',
				ar: 'الانتظار يزيد بوضوح الخطر على الحياة أو على طرف أو عضو',
			},
		},
	},
	alerts: {
		emergency: {
			physician: {
				en: 'The suffix E records that the procedure cannot wait. It does not change the class.',
				de: 'Der Zusatz E hält fest, dass der Eingriff keinen Aufschub duldet. Die Klasse ändert er nicht.',
				ar: 'تسجّل اللاحقة E أن الإجراء لا يحتمل التأجيل. وهي لا تغيّر الفئة.',
			},
			patient: {
				en: 'The letter E means that the operation cannot wait. If you are not already in hospital, get medical help now.',
				de: 'Der Buchstabe E bedeutet, dass die Operation nicht warten kann. Wenn Sie noch nicht im Krankenhaus sind, holen Sie sofort ärztliche Hilfe.',
				ar: 'يعني الحرف E أن العملية لا تحتمل الانتظار. إن لم تكن في المستشفى بالفعل، اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		i: {
			label: { en: 'Healthy', de: 'Gesund', ar: 'سليم' },
			physician: {
				en: 'No comorbidity is recorded. Airway findings and the risk of the procedure lie outside this class and belong to your local preoperative assessment.',
				de: 'Es ist keine Begleiterkrankung erfasst. Atemwegsbefund und Eingriffsrisiko bildet die Klasse nicht ab; sie gehören in Ihre lokale präoperative Evaluation.',
				ar: 'لم يُسجَّل مرض مرافق. لا تشمل الفئة موجودات المسلك الهوائي ولا خطر الإجراء، ومكانهما التقييم المحلي قبل الجراحة.',
			},
			patient: {
				en: 'You are going into the procedure in good general health. Your anaesthetist will still explain the risks of the procedure itself.',
				de: 'Sie gehen in gutem Allgemeinzustand in den Eingriff. Über dessen eigene Risiken werden Sie im Narkosegespräch dennoch aufgeklärt.',
				ar: 'تدخل الإجراء بصحة عامة جيدة. سيشرح لك طبيب التخدير مع ذلك مخاطر الإجراء نفسه.',
			},
		},
		ii: {
			label: { en: 'Mild systemic disease', de: 'Leichte Allgemeinerkrankung', ar: 'مرض جهازي خفيف' },
			physician: {
				en: 'Comorbidity is present, with function preserved. Raters often differ at the border with class III, so your department’s examples apply.',
				de: 'Es besteht eine Begleiterkrankung bei erhaltener Leistungsfähigkeit. An der Grenze zu Klasse III gehen Einschätzungen oft auseinander; maßgeblich sind die Beispiele Ihrer Abteilung.',
				ar: 'يوجد مرض مرافق مع وظيفة محفوظة. كثيرًا ما يختلف المقيّمون عند الحد مع الفئة III، فالمرجع أمثلة قسمك.',
			},
			patient: {
				en: 'You have a mild condition or health risk that barely affects daily life. Bring a list of your medicines when you meet the anaesthetist.',
				de: 'Sie haben eine leichte Erkrankung oder einen Risikofaktor, der den Alltag kaum berührt. Bringen Sie Ihre Medikamentenliste zum Narkosegespräch mit.',
				ar: 'لديك حالة خفيفة أو عامل خطر لا يكاد يؤثر في حياتك اليومية. أحضر قائمة أدويتك عند مقابلة طبيب التخدير.',
			},
		},
		iii: {
			label: { en: 'Severe systemic disease', de: 'Schwere Allgemeinerkrankung', ar: 'مرض جهازي شديد' },
			physician: {
				en: 'Disease limits function substantially without a constant threat to life. Many local pathways tie the setting and depth of assessment to this class.',
				de: 'Die Erkrankung schränkt die Leistungsfähigkeit erheblich ein, ohne ständig das Leben zu bedrohen. Viele lokale Standards knüpfen Versorgungsrahmen und Umfang der Evaluation an diese Klasse.',
				ar: 'يقيّد المرض الوظيفة تقييدًا كبيرًا دون تهديد دائم للحياة. تربط بروتوكولات محلية كثيرة مكان الإجراء وعمق التقييم بهذه الفئة.',
			},
			patient: {
				en: 'You have a serious condition that matters for the anaesthetic. Expect the team to plan your procedure in more detail.',
				de: 'Sie haben eine ernste Erkrankung, die für die Narkose wichtig ist. Rechnen Sie damit, dass das Team Ihren Eingriff ausführlicher plant.',
				ar: 'لديك مرض جدي له أثر في التخدير. توقّع أن يخطط الفريق لإجرائك بتفصيل أكبر.',
			},
		},
		iv: {
			label: { en: 'Life-threatening disease', de: 'Lebensbedrohliche Erkrankung', ar: 'مرض مهدد للحياة' },
			physician: {
				en: 'The disease endangers life independently of surgery. Benefit and timing are weighed under your local pathway for high-risk patients.',
				de: 'Die Erkrankung gefährdet das Leben unabhängig von der Operation. Nutzen und Zeitpunkt werden nach Ihrem lokalen Hochrisiko-Standard abgewogen.',
				ar: 'يهدد المرض الحياة بمعزل عن الجراحة. تُوازَن الفائدة والتوقيت وفق البروتوكول المحلي للمرضى مرتفعي الخطورة.',
			},
			patient: {
				en: 'Your illness is dangerous in itself, so any operation needs careful discussion. If no doctor is treating it yet, get medical help now.',
				de: 'Ihre Erkrankung ist an sich gefährlich; jede Operation muss daher sorgfältig besprochen werden. Wird sie noch nicht behandelt, holen Sie sofort ärztliche Hilfe.',
				ar: 'مرضك خطير بحد ذاته، لذا تحتاج أي عملية إلى نقاش متأنٍّ. إن لم يكن طبيب يعالجه بعد، اطلب المساعدة الطبية الآن.',
			},
		},
		v: {
			label: { en: 'Moribund', de: 'Moribund', ar: 'مشرف على الموت' },
			physician: {
				en: 'Survival without the operation is not expected. The class is no judgement of futility; your local emergency surgery pathway applies.',
				de: 'Ein Überleben ohne die Operation ist nicht zu erwarten. Die Klasse ist kein Urteil über Aussichtslosigkeit; es gilt Ihr lokaler Standard für Notfalloperationen.',
				ar: 'لا يُتوقع البقاء دون العملية. الفئة ليست حكمًا بعدم الجدوى، وينطبق البروتوكول المحلي للجراحة الطارئة.',
			},
			patient: {
				en: 'This class describes someone whose life is in immediate danger. Get medical help now.',
				de: 'Diese Klasse beschreibt einen Menschen in unmittelbarer Lebensgefahr. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تصف هذه الفئة شخصًا حياته في خطر مباشر. اطلب المساعدة الطبية الآن.',
			},
		},
		vi: {
			label: { en: 'Brain-dead organ donor', de: 'Organspende nach Hirntod', ar: 'متبرع متوفى دماغيًا' },
			physician: {
				en: 'This class identifies organ retrieval after brain death and grades no risk. National law and your local donation protocol govern the procedure.',
				de: 'Diese Klasse kennzeichnet die Organentnahme nach Hirntod und stuft kein Risiko ein. Den Ablauf regeln nationales Recht und Ihr lokales Spendeprotokoll.',
				ar: 'تدل هذه الفئة على استئصال الأعضاء بعد الموت الدماغي ولا تدرّج خطرًا. يحكم الإجراءَ القانون الوطني وبروتوكول التبرع المحلي.',
			},
			patient: {
				en: 'This class is used for a person who has died and whose organs are being donated. The donation team can answer the family’s questions.',
				de: 'Diese Klasse gilt für Verstorbene, deren Organe gespendet werden. Das Spendeteam beantwortet die Fragen der Angehörigen.',
				ar: 'تُستخدم هذه الفئة لشخص توفي ويجري التبرع بأعضائه. يستطيع فريق التبرع الإجابة عن أسئلة العائلة.',
			},
		},
	},
}
