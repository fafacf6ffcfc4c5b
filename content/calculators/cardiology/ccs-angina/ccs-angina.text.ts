export const text = {
	name: { en: 'CCS angina grade', de: 'CCS-Grad der Angina', ar: 'تصنيف CCS للذبحة الصدرية' },
	aliases: {
		en: ['CCS', 'Canadian Cardiovascular Society classification'],
		de: ['CCS-Klassifikation', 'CCS-Stadium'],
		ar: ['تصنيف الجمعية الكندية للقلب', 'سي سي إس'],
	},
	keywords: {
		en: [
			'stable angina',
			'angina pectoris',
			'exertional chest pain',
			'coronary artery disease',
			'chronic coronary syndrome',
			'CAD',
			'chest tightness',
			'ischaemic heart disease',
			'IHD',
		],
		de: [
			'stabile Angina pectoris',
			'koronare Herzkrankheit',
			'KHK',
			'Belastungsangina',
			'Brustenge',
			'chronisches Koronarsyndrom',
			'Brustschmerz bei Belastung',
			'Stenokardie',
			'Herzkranzgefäße',
			'AP-Symptomatik',
			'pektanginöse Beschwerden',
		],
		ar: [
			'ذبحة صدرية',
			'ذبحة مستقرة',
			'خناق الصدر',
			'ألم الصدر عند الجهد',
			'مرض الشريان التاجي',
			'نقص تروية القلب',
		],
	},
	purpose: {
		en: 'How far angina limits activity',
		de: 'Einschränkung der Belastbarkeit durch Angina pectoris',
		ar: 'مدى تقييد الذبحة الصدرية للنشاط',
	},
	variant: {
		en: 'Campeau 1976, grades I to IV',
		de: 'Campeau 1976, Grad I bis IV',
		ar: 'نسخة Campeau 1976، الدرجات I إلى IV',
	},
	population: {
		en: 'Adults with angina on exertion.',
		de: 'Erwachsene mit belastungsabhängiger Angina pectoris.',
		ar: 'البالغون المصابون بذبحة جهدية.',
	},
	pitfalls: [
		{
			en: 'The grade describes symptoms and correlates poorly with the extent of coronary disease.',
			de: 'Der Grad beschreibt Beschwerden und korreliert nur schwach mit dem Ausmaß der KHK.',
			ar: 'تصف الدرجة الأعراض، وارتباطها بامتداد الداء الإكليلي ضعيف.',
		},
		{
			en: 'New or rapidly worsening angina may be unstable at any grade.',
			de: 'Eine neue oder rasch zunehmende Angina kann bei jedem Grad instabil sein.',
			ar: 'قد تكون الذبحة الحديثة أو المتفاقمة بسرعة غير مستقرة عند أي درجة.',
		},
		{
			en: 'Grade 0 and grades IVa to IVc are later additions.',
			de: 'Grad 0 und die Grade IVa bis IVc sind spätere Ergänzungen.',
			ar: 'الدرجة 0 والدرجات IVa إلى IVc إضافات لاحقة.',
		},
	],
	inputs: {
		trigger: {
			label: { en: 'What brings on angina?', de: 'Was löst die Angina aus?', ar: 'ما الذي يثير الذبحة؟' },
			options: {
				i: {
					label: {
						en: 'Only hard, fast or prolonged effort',
						de: 'Nur schwere, schnelle oder lange Belastung',
						ar: 'الجهد الشديد أو السريع أو المطوّل فقط',
					},
					hint: {
						en: 'Ordinary walking and stairs cause none',
						de: 'Normales Gehen und Treppensteigen sind beschwerdefrei',
						ar: 'لا يثيرها المشي العادي ولا صعود الدرج',
					},
				},
				ii: {
					label: {
						en: 'Brisk or demanding everyday effort',
						de: 'Stärkere Alltagsbelastung',
						ar: 'الجهد اليومي السريع أو المتعب',
					},
					hint: {
						en: 'Hurrying, hills, effort after meals, in cold or under stress; or more than two street blocks or one flight of stairs',
						de: 'Eile, Steigungen, Belastung nach dem Essen, bei Kälte oder Stress; oder mehr als zwei Häuserblocks oder eine Etage',
						ar: 'الإسراع أو المرتفعات أو الجهد بعد الطعام أو في البرد أو مع التوتر، أو تجاوز مربعين سكنيين أو طابق واحد',
					},
				},
				iii: {
					label: { en: 'Light everyday effort', de: 'Leichte Alltagsbelastung', ar: 'الجهد اليومي الخفيف' },
					hint: {
						en: 'One or two level street blocks, or one flight of stairs, at a normal pace',
						de: 'Ein bis zwei Häuserblocks in der Ebene oder eine Etage in normalem Tempo',
						ar: 'مشي مربع سكني أو اثنين على أرض مستوية، أو صعود طابق واحد، بسرعة عادية',
					},
				},
				iv: {
					label: {
						en: 'Any activity, or rest',
						de: 'Jede Belastung oder schon Ruhe',
						ar: 'أي نشاط، أو حتى الراحة',
					},
					hint: {
						en: 'Even dressing or a few steps cause discomfort',
						de: 'Schon Ankleiden oder wenige Schritte machen Beschwerden',
						ar: 'حتى ارتداء الملابس أو بضع خطوات يسبب الانزعاج',
					},
				},
			},
		},
	},
	bands: {
		i: {
			label: {
				en: 'Daily life unrestricted',
				de: 'Alltag nicht eingeschränkt',
				ar: 'الحياة اليومية غير مقيّدة',
			},
			physician: {
				en: 'The anginal threshold lies above ordinary activity. A sedentary life or diabetes can mask ischaemia, so judge risk separately under your coronary guideline.',
				de: 'Die Anginaschwelle liegt oberhalb der Alltagsbelastung. Bewegungsarmut oder Diabetes können eine Ischämie verdecken; beurteilen Sie das Risiko gesondert nach Ihrer KHK-Leitlinie.',
				ar: 'عتبة الذبحة أعلى من النشاط المعتاد. قد يخفي الخمول أو السكري نقص التروية، فقيّم الخطر على حدة وفق إرشادات الداء الإكليلي لديك.',
			},
			patient: {
				en: 'Chest tightness comes only when you push yourself hard. Let your doctor know if less effort begins to bring it on.',
				de: 'Die Brustenge tritt nur auf, wenn Sie sich stark anstrengen. Geben Sie in Ihrer Praxis Bescheid, wenn schon weniger Anstrengung sie auslöst.',
				ar: 'لا يأتي ضيق الصدر إلا حين تجهد نفسك كثيرًا. أخبر طبيبك إذا بدأ جهد أقل يثيره.',
			},
		},
		ii: {
			label: { en: 'Slight limitation', de: 'Leichte Einschränkung', ar: 'تقيّد طفيف' },
			physician: {
				en: 'Angina appears when everyday effort is faster, longer or made under adverse conditions. Record the triggers as a baseline for follow-up under your coronary guideline.',
				de: 'Die Angina tritt auf, wenn Alltagsbelastung schneller, länger oder unter erschwerten Bedingungen erfolgt. Halten Sie die Auslöser als Ausgangsbefund für die Verlaufskontrolle nach Ihrer KHK-Leitlinie fest.',
				ar: 'تظهر الذبحة حين يكون الجهد اليومي أسرع أو أطول أو في ظروف غير مواتية. سجّل المثيرات أساسًا للمتابعة وفق إرشادات الداء الإكليلي لديك.',
			},
			patient: {
				en: 'You manage most of the day, but hurrying, hills or cold can bring on chest tightness. A diary of the attacks helps your doctor to see any change.',
				de: 'Den Alltag schaffen Sie weitgehend, doch Eile, Steigungen oder Kälte können Brustenge auslösen. Ein Tagebuch der Anfälle hilft Ihrer Praxis, Veränderungen zu erkennen.',
				ar: 'تؤدي معظم أعمال يومك، لكن الإسراع أو المرتفعات أو البرد قد تثير ضيق الصدر. تدوين النوبات يساعد طبيبك على ملاحظة أي تغيّر.',
			},
		},
		iii: {
			label: { en: 'Marked limitation', de: 'Deutliche Einschränkung', ar: 'تقيّد واضح' },
			physician: {
				en: 'Angina limits short walks or a single flight at normal pace. Recent onset at, or progression to, this grade raises the question of unstable angina in acute pathways.',
				de: 'Die Angina begrenzt kurze Gehstrecken oder eine Etage in normalem Tempo. Ein Neuauftreten in diesem Grad oder eine Zunahme bis dahin wirft nach Akutstandards die Frage einer instabilen Angina auf.',
				ar: 'تقيّد الذبحة المشي القصير أو صعود طابق واحد بسرعة عادية. ظهورها حديثًا بهذه الدرجة أو تفاقمها إليها يطرح احتمال الذبحة غير المستقرة في بروتوكولات الحالات الحادة.',
			},
			patient: {
				en: 'A short walk or one flight of stairs is enough to cause chest tightness. If that has started or worsened lately, have it checked today.',
				de: 'Ein kurzer Weg oder eine Treppe genügt, um Brustenge auszulösen. Ist das erst seit Kurzem so oder schlimmer geworden, lassen Sie es noch heute untersuchen.',
				ar: 'يكفي مشي قصير أو صعود طابق واحد لإثارة ضيق الصدر. إذا بدأ ذلك أو ازداد مؤخرًا فاعرض نفسك على الطبيب اليوم.',
			},
		},
		iv: {
			label: { en: 'No activity without angina', de: 'Keine Belastung ohne Angina', ar: 'لا نشاط دون ذبحة' },
			physician: {
				en: 'Angina accompanies minimal effort and may occur at rest. The grade does not separate chronic refractory angina from an acute coronary syndrome; your chest pain pathway does.',
				de: 'Die Angina begleitet geringste Belastung und kann in Ruhe auftreten. Der Grad trennt die chronisch refraktäre Angina nicht vom akuten Koronarsyndrom; dazu dient Ihr Brustschmerz-Standard.',
				ar: 'ترافق الذبحة أدنى جهد وقد تحدث في الراحة. لا تميّز الدرجة بين الذبحة المزمنة المعنّدة والمتلازمة الإكليلية الحادة، فذلك دور بروتوكول ألم الصدر لديك.',
			},
			patient: {
				en: 'Chest pain with the slightest effort or at rest can be the warning of a heart attack. Get medical help now.',
				de: 'Brustschmerzen bei kleinster Anstrengung oder in Ruhe können einen Herzinfarkt ankündigen. Holen Sie sofort ärztliche Hilfe.',
				ar: 'ألم الصدر مع أقل جهد أو في الراحة قد ينذر بنوبة قلبية. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
