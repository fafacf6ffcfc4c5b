export const text = {
	name: { en: '4Ts score', de: '4T-Score', ar: 'مقياس 4Ts' },
	aliases: {
		en: ['4Ts', '4T', 'four Ts', 'HIT score'],
		de: ['4T', '4Ts', 'HIT-Score'],
		ar: ['فور تي', 'مقياس التاءات الأربع'],
	},
	keywords: {
		en: [
			'heparin-induced thrombocytopenia',
			'HIT',
			'heparin',
			'platelet drop',
			'low platelets',
			'PF4 antibodies',
		],
		de: [
			'heparininduzierte Thrombozytopenie',
			'HIT',
			'Heparin',
			'Thrombozytenabfall',
			'Thrombopenie',
			'niedrige Blutplättchen',
		],
		ar: [
			'قلة الصفيحات المحدثة بالهيبارين',
			'هيبارين',
			'نقص الصفائح الدموية',
			'هبوط الصفيحات',
			'نقص الصفيحات',
			'أضداد الهيبارين',
		],
	},
	purpose: {
		en: 'Probability of heparin-induced thrombocytopenia',
		de: 'Wahrscheinlichkeit einer heparininduzierten Thrombozytopenie',
		ar: 'احتمال قلة الصفيحات المحدثة بالهيبارين',
	},
	variant: { en: 'Lo 2006', de: 'Lo 2006', ar: 'نسخة Lo 2006' },
	population: {
		en: 'Patients whose platelet count falls during or after heparin exposure.',
		de: 'Personen mit Thrombozytenabfall während oder nach einer Heparingabe.',
		ar: 'المرضى الذين تهبط صفيحاتهم أثناء التعرض للهيبارين أو بعده.',
	},
	pitfalls: [
		{
			en: 'Missing platelet counts or an unknown earlier exposure can make the total falsely low.',
			de: 'Fehlende Thrombozytenwerte oder eine unbekannte frühere Exposition können die Summe fälschlich senken.',
			ar: 'قد يخفض غياب بعض تعدادات الصفيحات أو الجهل بتعرض سابق المجموعَ زيفًا.',
		},
		{
			en: 'The relative fall counts even if the platelets stay within the normal range.',
			de: 'Der relative Abfall zählt auch dann, wenn die Thrombozyten im Normbereich bleiben.',
			ar: 'يُحتسب الهبوط النسبي ولو بقيت الصفيحات ضمن المجال الطبيعي.',
		},
	],
	inputs: {
		thrombocytopenia: {
			label: { en: 'Thrombocytopenia', de: 'Thrombozytopenie', ar: 'قلة الصفيحات' },
			hint: {
				en: 'Fall from the peak count; nadir in ×10⁹/L, which equals ×10³/µL. If two options fit, take the lower score',
				de: 'Abfall vom Höchstwert; Nadir in ×10⁹/L, entsprechend ×10³/µL. Passen zwei Antworten, gilt die niedrigere Punktzahl',
				ar: 'الهبوط من أعلى تعداد، وأدنى تعداد بوحدة ×10⁹/L المعادلة لوحدة ×10³/µL. إذا انطبق خياران فاختر الأقل نقاطًا',
			},
			options: {
				'fall-over-50-and-nadir-20-or-over': {
					label: {
						en: 'Fall above 50% and nadir 20 or more',
						de: 'Abfall über 50% und Nadir ab 20',
						ar: 'هبوط أكثر من 50% وأدنى تعداد 20 فأكثر',
					},
				},
				'fall-30-50-or-nadir-10-19': {
					label: {
						en: 'Fall of 30–50% or nadir 10–19',
						de: 'Abfall um 30–50% oder Nadir 10–19',
						ar: 'هبوط 30–50% أو أدنى تعداد 10–19',
					},
				},
				'fall-under-30-or-nadir-under-10': {
					label: {
						en: 'Fall below 30% or nadir below 10',
						de: 'Abfall unter 30% oder Nadir unter 10',
						ar: 'هبوط أقل من 30% أو أدنى تعداد أقل من 10',
					},
				},
			},
		},
		plateletFallTiming: {
			label: { en: 'Timing of the fall', de: 'Zeitpunkt des Abfalls', ar: 'توقيت الهبوط' },
			hint: {
				en: 'The first day of heparin is day 0',
				de: 'Der erste Heparintag ist Tag 0',
				ar: 'أول أيام الهيبارين هو اليوم 0',
			},
			options: {
				'clear-onset': {
					label: { en: 'Clearly on days 5–10', de: 'Eindeutig an Tag 5–10', ar: 'بوضوح في الأيام 5–10' },
					hint: {
						en: 'Or within a day of restarting, with earlier heparin in the last 30 days',
						de: 'Oder binnen eines Tages nach erneuter Gabe, bei Vorexposition in den letzten 30 Tagen',
						ar: 'أو خلال يوم من إعادة الهيبارين مع تعرض سابق له في آخر 30 يومًا',
					},
				},
				'consistent-but-unclear': {
					label: {
						en: 'Probably on days 5–10, or later',
						de: 'Vermutlich an Tag 5–10 oder später',
						ar: 'على الأرجح في الأيام 5–10، أو بعدها',
					},
					hint: {
						en: 'Counts are missing, onset is after day 10, or within a day of restarting, with earlier heparin 30–100 days ago',
						de: 'Werte fehlen, Beginn nach Tag 10 oder binnen eines Tages nach erneuter Gabe, bei Vorexposition vor 30–100 Tagen',
						ar: 'تعدادات ناقصة، أو بدء بعد اليوم 10، أو خلال يوم من إعادة الهيبارين مع تعرض سابق له قبل 30–100 يوم',
					},
				},
				'early-without-recent-exposure': {
					label: {
						en: 'Within 4 days, without recent earlier heparin',
						de: 'Binnen 4 Tagen ohne kürzliche Vorexposition',
						ar: 'خلال 4 أيام دون تعرض سابق قريب للهيبارين',
					},
				},
			},
		},
		thrombosis: {
			label: {
				en: 'Thrombosis or other sequelae',
				de: 'Thrombose oder andere Folgen',
				ar: 'الخثار أو عقابيل أخرى',
			},
			options: {
				'new-confirmed': {
					label: { en: 'New, confirmed thrombosis', de: 'Neue, gesicherte Thrombose', ar: 'خثار جديد مؤكد' },
					hint: {
						en: 'Or skin necrosis, or an acute systemic reaction to an intravenous heparin bolus',
						de: 'Oder Hautnekrose oder akute systemische Reaktion auf einen intravenösen Heparinbolus',
						ar: 'أو نخر جلدي، أو تفاعل جهازي حاد بعد دفعة هيبارين وريدية',
					},
				},
				'progressive-recurrent-or-suspected': {
					label: {
						en: 'Progressive, recurrent or suspected thrombosis',
						de: 'Progrediente, rezidivierende oder vermutete Thrombose',
						ar: 'خثار مترقٍّ أو ناكس أو مشتبه به',
					},
					hint: {
						en: 'Or red skin lesions without necrosis',
						de: 'Oder gerötete Hautläsionen ohne Nekrose',
						ar: 'أو آفات جلدية حمامية دون نخر',
					},
				},
				none: { label: { en: 'None', de: 'Keine', ar: 'لا يوجد' } },
			},
		},
		otherCauses: {
			label: {
				en: 'Other cause of the thrombocytopenia',
				de: 'Andere Ursache der Thrombozytopenie',
				ar: 'سبب آخر لقلة الصفيحات',
			},
			hint: {
				en: 'Such as sepsis, DIC, recent surgery, chemotherapy or other drugs',
				de: 'Etwa Sepsis, DIC, kürzliche Operation, Chemotherapie oder andere Arzneimittel',
				ar: 'مثل الإنتان أو التخثر المنتثر أو جراحة حديثة أو علاج كيميائي أو أدوية أخرى',
			},
			options: {
				'none-apparent': { label: { en: 'None apparent', de: 'Keine erkennbar', ar: 'لا سبب ظاهر' } },
				possible: { label: { en: 'Possible', de: 'Möglich', ar: 'ممكن' } },
				definite: { label: { en: 'Definite', de: 'Gesichert', ar: 'مؤكد' } },
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low probability', de: 'Niedrige Wahrscheinlichkeit', ar: 'احتمال منخفض' },
			physician: {
				en: 'Totals of 0 to 3 had a high negative predictive value for HIT. A further fall or a new thrombosis changes the score; your local HIT pathway says when to repeat it.',
				de: '0 bis 3 Punkte hatten einen hohen negativen Vorhersagewert für eine HIT. Weiterer Abfall oder eine neue Thrombose ändern den Score; wann er zu wiederholen ist, regelt Ihr lokaler HIT-Standard.',
				ar: 'كانت للمجموع من 0 إلى 3 قيمة تنبؤية سلبية عالية. يتغير المقياس بهبوط إضافي أو خثار جديد، ويحدد بروتوكول HIT المحلي موعد إعادته.',
			},
			patient: {
				en: 'The blood thinner heparin is unlikely to be why your platelets, the cells that help blood clot, have dropped. Report any new bleeding, limb pain or breathlessness at once.',
				de: 'Der Blutverdünner Heparin ist wahrscheinlich nicht der Grund für den Abfall Ihrer Blutplättchen. Melden Sie neue Blutungen, Schmerzen in Arm oder Bein oder Atemnot sofort.',
				ar: 'من غير المرجّح أن يكون مميع الدم هيبارين سبب هبوط صفائحك الدموية. أبلغ فورًا عن أي نزف جديد أو ألم في الأطراف أو ضيق تنفس.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate probability', de: 'Mittlere Wahrscheinlichkeit', ar: 'احتمال متوسط' },
			physician: {
				en: 'At 4 or 5 points HIT is a real possibility, although most such patients have another cause. Your local pathway for suspected HIT applies and is time-critical.',
				de: 'Bei 4 oder 5 Punkten kommt eine HIT ernsthaft in Betracht, auch wenn meist eine andere Ursache vorliegt. Es gilt Ihr lokaler, zeitkritischer Standard bei HIT-Verdacht.',
				ar: 'عند 4 أو 5 نقاط يكون HIT احتمالًا جديًا، وإن كان السبب غيره لدى معظم المرضى. ينطبق البروتوكول المحلي للاشتباه به، وعامل الوقت فيه حاسم.',
			},
			patient: {
				en: 'A reaction to the blood thinner heparin could be behind the change in your blood count. Get medical help now.',
				de: 'Hinter der Veränderung Ihres Blutbilds könnte eine Reaktion auf den Blutverdünner Heparin stecken. Holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يكون وراء تغيّر تعداد دمك تفاعل تجاه مميع الدم هيبارين. اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High probability', de: 'Hohe Wahrscheinlichkeit', ar: 'احتمال مرتفع' },
			physician: {
				en: 'Totals of 6 to 8 are the most typical of HIT, yet they do not prove it. The risk of thrombosis makes your local HIT pathway urgent.',
				de: '6 bis 8 Punkte sind am typischsten für eine HIT, beweisen sie aber nicht. Wegen des Thromboserisikos ist Ihr lokaler HIT-Standard dringlich.',
				ar: 'المجموع من 6 إلى 8 هو الأكثر توافقًا مع HIT لكنه لا يثبته. يجعل خطر الخثار تطبيق بروتوكوله المحلي عاجلًا.',
			},
			patient: {
				en: 'The pattern fits an immune reaction to heparin that can cause dangerous clots. Get medical help now.',
				de: 'Das Muster passt zu einer Abwehrreaktion auf Heparin, die gefährliche Gerinnsel auslösen kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تتوافق الصورة مع تفاعل مناعي تجاه الهيبارين قد يسبب جلطات خطيرة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
