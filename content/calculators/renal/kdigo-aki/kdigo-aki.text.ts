export const text = {
	name: { en: 'KDIGO AKI stage', de: 'AKI-Stadium nach KDIGO', ar: 'مرحلة الأذية الكلوية الحادة (KDIGO)' },
	shortName: { en: 'KDIGO AKI', de: 'KDIGO-AKI', ar: 'الأذية الكلوية الحادة' },
	aliases: {
		en: ['AKI', 'AKI staging', 'KDIGO criteria'],
		de: ['ANV', 'AKI-Stadien'],
		ar: ['كيديغو', 'مراحل الأذية الكلوية الحادة'],
	},
	keywords: {
		en: [
			'acute kidney injury',
			'acute renal failure',
			'creatinine rise',
			'oliguria',
			'anuria',
			'low urine output',
			'ARF',
		],
		de: [
			'akute Nierenschädigung',
			'akutes Nierenversagen',
			'Kreatininanstieg',
			'Oligurie',
			'Anurie',
			'wenig Urin',
		],
		ar: [
			'أذية كلوية حادة',
			'فشل كلوي حاد',
			'قصور كلوي حاد',
			'ارتفاع الكرياتينين',
			'قلة البول',
			'انقطاع البول',
		],
	},
	purpose: {
		en: 'Stage of acute kidney injury by creatinine and urine output',
		de: 'Stadium der akuten Nierenschädigung nach Kreatinin und Diurese',
		ar: 'مرحلة الأذية الكلوية الحادة بحسب الكرياتينين وإدرار البول',
	},
	variant: { en: 'KDIGO 2012', de: 'KDIGO 2012', ar: 'إرشادات KDIGO 2012' },
	population: {
		en: 'Adults and children with a suspected acute fall in kidney function.',
		de: 'Erwachsene und Kinder mit Verdacht auf akuten Nierenfunktionsverlust.',
		ar: 'البالغون والأطفال عند الاشتباه بتراجع حاد في وظيفة الكلى.',
	},
	pitfalls: [
		{
			en: 'Creatinine lags behind the injury, and fluid overload or low muscle mass can hide a rise.',
			de: 'Kreatinin folgt der Schädigung verzögert; Überwässerung oder geringe Muskelmasse können einen Anstieg verdecken.',
			ar: 'يتأخر الكرياتينين عن الأذية، وقد يخفي فرط السوائل أو نقص الكتلة العضلية ارتفاعه.',
		},
		{
			en: 'Diuretics, obesity and a blocked catheter distort the urine criterion.',
			de: 'Diuretika, Adipositas und ein verlegter Katheter verfälschen das Urinkriterium.',
			ar: 'تشوّه المدرات والسمنة وانسداد القثطار معيار البول.',
		},
	],
	formNote: {
		en: 'Enter both creatinine values, the urine output, or all three. The highest stage reached counts.',
		de: 'Geben Sie beide Kreatininwerte, die Diurese oder alles ein. Es zählt das höchste erreichte Stadium.',
		ar: 'أدخل قيمتي الكرياتينين أو إدرار البول أو جميعها. تُعتمد أعلى مرحلة متحققة.',
	},
	inputs: {
		baselineCreatinine: {
			label: { en: 'Baseline creatinine', de: 'Ausgangskreatinin', ar: 'الكرياتينين القاعدي' },
			hint: { en: 'The value before the rise', de: 'Der Wert vor dem Anstieg', ar: 'القيمة قبل الارتفاع' },
		},
		creatinine: { label: { en: 'Current creatinine', de: 'Aktuelles Kreatinin', ar: 'الكرياتينين الحالي' } },
		interval: {
			label: { en: 'Time over which it changed', de: 'Zeitraum der Änderung', ar: 'مدة حدوث التغيّر' },
			options: {
				'within-48-hours': {
					label: { en: 'Within 48 hours', de: 'Innerhalb von 48 Stunden', ar: 'خلال 48 ساعة' },
				},
				'within-7-days': {
					label: {
						en: 'Over 48 hours, up to 7 days',
						de: 'Über 48 Stunden, bis 7 Tage',
						ar: 'أكثر من 48 ساعة وحتى 7 أيام',
					},
					hint: { en: 'Known or presumed', de: 'Bekannt oder anzunehmen', ar: 'معلوم أو مفترض' },
				},
				'over-7-days-after-acute-onset': {
					label: {
						en: 'More than 7 days, after an acute start',
						de: 'Mehr als 7 Tage, nach akutem Beginn',
						ar: 'أكثر من 7 أيام، بعد بدء حاد',
					},
					hint: {
						en: 'The AKI definition was met earlier in this episode',
						de: 'Die AKI-Definition war in dieser Episode bereits erfüllt',
						ar: 'تحقق تعريف الأذية الحادة سابقًا في هذه النوبة',
					},
				},
				'over-7-days': {
					label: {
						en: 'More than 7 days, gradually',
						de: 'Mehr als 7 Tage, allmählich',
						ar: 'أكثر من 7 أيام، تدريجيًا',
					},
				},
			},
		},
		urineOutput: {
			label: { en: 'Urine output', de: 'Diurese', ar: 'إدرار البول' },
			hint: {
				en: 'Choose the most severe that applies',
				de: 'Wählen Sie den schwersten zutreffenden Befund',
				ar: 'اختر أشد ما ينطبق',
			},
			options: {
				'not-measured': { label: { en: 'Not measured', de: 'Nicht gemessen', ar: 'لم يُقَس' } },
				'no-oliguria': {
					label: { en: '0.5 mL/kg/h or more', de: 'Ab 0.5 mL/kg/h', ar: '0.5 mL/kg/h فأكثر' },
					hint: {
						en: 'Or lower for less than 6 hours',
						de: 'Oder darunter, aber kürzer als 6 Stunden',
						ar: 'أو أدنى من ذلك لأقل من 6 ساعات',
					},
				},
				'oliguria-6-hours': {
					label: {
						en: 'Below 0.5 mL/kg/h for 6 to under 12 hours',
						de: 'Unter 0.5 mL/kg/h für 6 bis unter 12 Stunden',
						ar: 'أقل من 0.5 mL/kg/h من 6 ساعات إلى أقل من 12',
					},
				},
				'oliguria-12-hours': {
					label: {
						en: 'Below 0.5 mL/kg/h for 12 hours or more',
						de: 'Unter 0.5 mL/kg/h für mindestens 12 Stunden',
						ar: 'أقل من 0.5 mL/kg/h لمدة 12 ساعة فأكثر',
					},
				},
				'severe-oliguria-24-hours': {
					label: {
						en: 'Below 0.3 mL/kg/h for 24 hours or more',
						de: 'Unter 0.3 mL/kg/h für mindestens 24 Stunden',
						ar: 'أقل من 0.3 mL/kg/h لمدة 24 ساعة فأكثر',
					},
				},
				'anuria-12-hours': {
					label: {
						en: 'Anuria for 12 hours or more',
						de: 'Anurie für mindestens 12 Stunden',
						ar: 'انقطاع البول لمدة 12 ساعة فأكثر',
					},
				},
			},
		},
		renalReplacementTherapy: {
			label: {
				en: 'Renal replacement therapy started',
				de: 'Nierenersatztherapie begonnen',
				ar: 'بدء المعالجة الكلوية البديلة',
			},
			hint: {
				en: 'For this episode, not long-term dialysis',
				de: 'In dieser Episode, keine Dauerdialyse',
				ar: 'لهذه النوبة، لا غسيل الكلى الدائم',
			},
		},
		pediatricEgfrUnder35: {
			label: {
				en: 'Under 18 years with eGFR fallen below 35',
				de: 'Unter 18 Jahren mit eGFR-Abfall unter 35',
				ar: 'دون 18 سنة مع هبوط eGFR إلى أقل من 35',
			},
			hint: { en: 'In mL/min/1.73 m²', de: 'In mL/min/1.73 m²', ar: 'بوحدة mL/min/1.73 m²' },
		},
	},
	terms: {
		change: { en: 'Change in creatinine', de: 'Kreatininänderung', ar: 'تغيّر الكرياتينين' },
		riseCriterion: {
			en: 'Rise of at least 26.5 µmol/L (0.3 mg/dL) within 48 hours',
			de: 'Anstieg um mindestens 26.5 µmol/L (0.3 mg/dL) in 48 Stunden',
			ar: 'ارتفاع بمقدار 26.5 µmol/L (0.3 mg/dL) فأكثر خلال 48 ساعة',
		},
		ratio: {
			en: 'Multiple of baseline',
			de: 'Vielfaches des Ausgangswerts',
			ar: 'النسبة إلى القيمة القاعدية',
		},
		ratioCriterion: {
			en: 'At least 1.5 times baseline within 7 days',
			de: 'Mindestens das 1.5-Fache des Ausgangswerts in 7 Tagen',
			ar: '1.5 ضعف القيمة القاعدية فأكثر خلال 7 أيام',
		},
		ratioStages: {
			en: 'Stage 2 from 2 times, stage 3 from 3 times',
			de: 'Stadium 2 ab dem 2-Fachen, Stadium 3 ab dem 3-Fachen',
			ar: 'المرحلة 2 من النسبة 2، والمرحلة 3 من النسبة 3',
		},
		timeWindows: {
			en: 'The time limits define AKI. Once it is present, the whole rise counts for the stage.',
			de: 'Die Zeitgrenzen definieren die akute Nierenschädigung. Liegt sie vor, zählt der gesamte Anstieg für das Stadium.',
			ar: 'الحدود الزمنية تخص تعريف الأذية الحادة. متى تحققت الأذية احتُسب الارتفاع كله في المرحلة.',
		},
		urineStages: {
			en: 'Below 0.5 mL/kg/h: stage 1 from 6 hours, stage 2 from 12. Stage 3: below 0.3 for 24 hours, or anuria for 12.',
			de: 'Unter 0.5 mL/kg/h: Stadium 1 ab 6 Stunden, Stadium 2 ab 12. Stadium 3: unter 0.3 für 24 Stunden oder Anurie für 12.',
			ar: 'أقل من 0.5 mL/kg/h: المرحلة 1 من 6 ساعات، والمرحلة 2 من 12. المرحلة 3: أقل من 0.3 لمدة 24 ساعة، أو انقطاع البول 12 ساعة.',
		},
		levelCriterion: {
			en: 'Rise to 353.6 µmol/L (4.0 mg/dL) or more',
			de: 'Anstieg auf mindestens 353.6 µmol/L (4.0 mg/dL)',
			ar: 'ارتفاع إلى 353.6 µmol/L (4.0 mg/dL) فأكثر',
		},
		stage3WithDefinition: {
			en: 'Stage 3, but only with an acute rise or a urine criterion',
			de: 'Stadium 3, aber nur mit akutem Anstieg oder Urinkriterium',
			ar: 'المرحلة 3، بشرط تحقق ارتفاع حاد أو معيار البول',
		},
		alwaysStage3: {
			en: 'Stage 3 at any creatinine',
			de: 'Stadium 3 bei jedem Kreatinin',
			ar: 'المرحلة 3 أيًا كان الكرياتينين',
		},
	},
	reasons: {
		unpairedCreatinine: {
			en: 'A change needs two values. Enter the baseline and the current creatinine, or leave both empty to stage by urine output.',
			de: 'Eine Änderung braucht zwei Werte. Geben Sie Ausgangswert und aktuelles Kreatinin ein oder lassen Sie beide leer, um nach der Diurese einzustufen.',
			ar: 'يحتاج التغيّر إلى قيمتين. أدخل الكرياتينين القاعدي والحالي، أو اتركهما فارغين للتصنيف بإدرار البول.',
		},
		noMeasurement: {
			en: 'There is nothing to stage yet. Enter two creatinine values or a measured urine output.',
			de: 'Für ein Stadium fehlen Messwerte. Geben Sie zwei Kreatininwerte oder eine gemessene Diurese ein.',
			ar: 'لا توجد قياسات لتحديد المرحلة. أدخل قيمتين للكرياتينين أو إدرار بول مقيسًا.',
		},
	},
	alerts: {
		severeImpairment: {
			physician: {
				en: 'These values would be stage 3 if the onset were acute. The absence of a stage does not make the impairment mild.',
				de: 'Bei akutem Beginn entsprächen diese Werte Stadium 3. Dass kein Stadium vorliegt, macht die Einschränkung nicht leicht.',
				ar: 'لو كان البدء حادًا لوافقت هذه القيم المرحلة 3. غياب المرحلة لا يعني أن القصور خفيف.',
			},
			patient: {
				en: 'The kidneys appear to work poorly, even without a sudden change. If no doctor knows of these kidney values yet, get medical help now.',
				de: 'Die Nieren scheinen schlecht zu arbeiten, auch ohne plötzliche Änderung. Sind diese Nierenwerte noch nicht ärztlich bekannt, holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو عمل الكليتين ضعيفًا حتى دون تغيّر مفاجئ. إن لم يعلم طبيب بقيم الكلى هذه بعد، اطلب المساعدة الطبية الآن.',
			},
		},
		riseOutsideWindow: {
			physician: {
				en: 'Creatinine has risen, but too slowly to count for the stage. Subacute kidney disease or a missed acute rise remains possible.',
				de: 'Das Kreatinin ist gestiegen, aber zu langsam, um für das Stadium zu zählen. Eine subakute Nierenerkrankung oder ein übersehener akuter Anstieg bleibt möglich.',
				ar: 'ارتفع الكرياتينين لكن أبطأ من أن يُحتسب في المرحلة. يبقى المرض الكلوي تحت الحاد أو ارتفاع حاد لم يُرصد ممكنًا.',
			},
			patient: {
				en: 'The kidney value has worsened, although not suddenly. Tell your doctor about this change without delay.',
				de: 'Der Nierenwert hat sich verschlechtert, wenn auch nicht plötzlich. Informieren Sie umgehend Ihre Arztpraxis über diese Änderung.',
				ar: 'ساءت قيمة الكلى وإن لم يكن ذلك فجأة. أخبر طبيبك بهذا التغيّر دون تأخير.',
			},
		},
	},
	bands: {
		'0': {
			label: { en: 'AKI criteria not met', de: 'AKI-Kriterien nicht erfüllt', ar: 'المعايير غير متحققة' },
			physician: {
				en: 'The entered values meet no KDIGO criterion. Early injury, or a criterion that was not measured, can be missed.',
				de: 'Die Eingaben erfüllen kein KDIGO-Kriterium. Eine frühe Schädigung oder ein nicht gemessenes Kriterium kann unerkannt bleiben.',
				ar: 'لا تحقق القيم المُدخلة أي معيار من معايير KDIGO. قد تفوت أذية مبكرة أو معيار لم يُقَس.',
			},
			patient: {
				en: 'These values do not show a sudden drop in kidney function, though tests can lag behind. Seek help if you pass much less urine than usual.',
				de: 'Diese Werte zeigen keinen plötzlichen Abfall der Nierenleistung, können aber hinterherhinken. Holen Sie Hilfe, wenn Sie viel weniger Urin ausscheiden als sonst.',
				ar: 'لا تُظهر هذه القيم تراجعًا مفاجئًا في عمل الكليتين، لكن التحاليل قد تتأخر. اطلب المساعدة إذا قلّ بولك كثيرًا عن المعتاد.',
			},
		},
		'1': {
			label: { en: 'Mildest AKI stage', de: 'Leichtestes AKI-Stadium', ar: 'أخف مراحل الأذية' },
			physician: {
				en: 'The KDIGO definition is met at its lowest stage. Even changes this small were associated with higher mortality; your local AKI pathway applies.',
				de: 'Die KDIGO-Definition ist im niedrigsten Stadium erfüllt. Schon so kleine Änderungen gingen mit höherer Sterblichkeit einher; es gilt Ihr lokaler AKI-Standard.',
				ar: 'يتحقق تعريف KDIGO في أدنى مراحله. ارتبطت حتى هذه التغيّرات الصغيرة بوفيات أعلى، والمرجع هو البروتوكول المحلي للأذية الكلوية الحادة.',
			},
			patient: {
				en: 'The kidneys seem to have slowed down within a short time. A doctor should look for the reason today.',
				de: 'Die Nieren scheinen binnen kurzer Zeit nachgelassen zu haben. Der Grund sollte noch heute ärztlich geklärt werden.',
				ar: 'يبدو أن عمل الكليتين تباطأ خلال وقت قصير. ينبغي أن يبحث طبيب عن السبب اليوم.',
			},
		},
		'2': {
			label: { en: 'Intermediate AKI stage', de: 'Mittleres AKI-Stadium', ar: 'المرحلة المتوسطة للأذية' },
			physician: {
				en: 'Creatinine has at least doubled, or oliguria has lasted 12 hours. The risks of death and of needing dialysis rise with each stage; see your local escalation criteria.',
				de: 'Das Kreatinin hat sich mindestens verdoppelt, oder die Oligurie besteht seit 12 Stunden. Sterbe- und Dialyserisiko steigen mit jedem Stadium; siehe Ihre lokalen Eskalationskriterien.',
				ar: 'تضاعف الكرياتينين على الأقل أو استمرت قلة البول 12 ساعة. يزداد خطر الوفاة والحاجة إلى غسيل الكلى مع كل مرحلة؛ راجع معايير التصعيد المحلية.',
			},
			patient: {
				en: 'Kidney function appears to have dropped markedly and quickly. Get medical help now.',
				de: 'Die Nierenleistung scheint rasch und deutlich gefallen zu sein. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو أن عمل الكليتين تراجع بوضوح وبسرعة. اطلب المساعدة الطبية الآن.',
			},
		},
		'3': {
			label: { en: 'Most severe AKI stage', de: 'Schwerstes AKI-Stadium', ar: 'أشد مراحل الأذية' },
			physician: {
				en: 'A criterion of the highest KDIGO stage is met. Potassium, acidosis, fluid overload and uraemia determine the urgency under your local pathway.',
				de: 'Ein Kriterium des höchsten KDIGO-Stadiums ist erfüllt. Kalium, Azidose, Überwässerung und Urämie bestimmen die Dringlichkeit nach Ihrem lokalen Standard.',
				ar: 'تحقق أحد معايير أعلى مراحل KDIGO. يحدد البوتاسيوم والحماض وفرط السوائل واليوريمية درجة الإلحاح وفق البروتوكول المحلي.',
			},
			patient: {
				en: 'The kidneys may have largely stopped working, so water and salts can build up dangerously. Get medical help now.',
				de: 'Die Nieren arbeiten möglicherweise kaum noch, sodass sich Wasser und Salze gefährlich ansammeln können. Holen Sie sofort ärztliche Hilfe.',
				ar: 'ربما توقفت الكليتان عن معظم عملهما، فقد يتراكم الماء والأملاح على نحو خطير. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
