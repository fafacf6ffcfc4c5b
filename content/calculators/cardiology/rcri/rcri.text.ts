import { commonInputText } from '../../common.text'

export const text = {
	name: {
		en: 'Revised Cardiac Risk Index',
		de: 'Revidierter kardialer Risikoindex',
		ar: 'مؤشر الخطر القلبي المنقّح',
	},
	shortName: { en: 'RCRI (Lee index)', de: 'RCRI (Lee-Index)', ar: 'مؤشر RCRI' },
	aliases: { en: ['RCRI', 'Lee index', 'Lee criteria'], de: ['RCRI', 'Lee-Index'], ar: ['مؤشر لي'] },
	keywords: {
		en: [
			'preoperative cardiac risk',
			'non-cardiac surgery',
			'perioperative',
			'pre-op assessment',
			'operation',
			'anaesthesia',
			'anesthesia',
			'surgical clearance',
		],
		de: [
			'präoperatives kardiales Risiko',
			'nichtkardiale Operation',
			'perioperativ',
			'OP-Risiko',
			'Prämedikation',
			'Narkose',
			'Operationsfähigkeit',
		],
		ar: [
			'الخطر القلبي قبل الجراحة',
			'جراحة غير قلبية',
			'تقييم قبل العملية',
			'خطر العملية',
			'تخدير',
			'مضاعفات قلبية',
		],
	},
	purpose: {
		en: 'Cardiac risk before non-cardiac surgery',
		de: 'Kardiales Risiko vor nichtkardialen Operationen',
		ar: 'الخطر القلبي قبل الجراحة غير القلبية',
	},
	variant: { en: 'Lee 1999, six items', de: 'Lee 1999, sechs Kriterien', ar: 'نسخة Lee 1999 بستة بنود' },
	population: {
		en: 'Derived in patients aged 50 or older before elective major non-cardiac surgery.',
		de: 'Entwickelt an Personen ab 50 Jahren vor großen elektiven nichtkardialen Eingriffen.',
		ar: 'اشتُق من مرضى بعمر 50 سنة فأكثر قبل جراحة كبرى اختيارية غير قلبية.',
	},
	pitfalls: [
		{
			en: 'Later studies with troponin monitoring found much higher event rates than Lee did.',
			de: 'Spätere Studien mit Troponin-Kontrollen fanden weit höhere Ereignisraten als Lee.',
			ar: 'وجدت دراسات لاحقة راقبت التروبونين معدلات حوادث أعلى بكثير مما وجده Lee.',
		},
		{
			en: 'The end point was infarction, pulmonary oedema, ventricular fibrillation, cardiac arrest or complete heart block, not death from any cause.',
			de: 'Endpunkt waren Infarkt, Lungenödem, Kammerflimmern, Herzstillstand oder totaler AV-Block, nicht die Gesamtsterblichkeit.',
			ar: 'شملت النتيجة المقيسة الاحتشاء ووذمة الرئة والرجفان البطيني وتوقف القلب والإحصار التام، لا الوفاة لأي سبب.',
		},
		{
			en: 'It underestimates risk in emergency and major vascular surgery.',
			de: 'Bei Notfalleingriffen und großen Gefäßoperationen unterschätzt der Index das Risiko.',
			ar: 'يقلل المؤشر من تقدير الخطر في الجراحة الإسعافية والجراحة الوعائية الكبرى.',
		},
		{
			en: 'Lee numbered the classes; their names, from very low to high, are a convention.',
			de: 'Lee nummerierte die Klassen; ihre Namen von sehr niedrig bis hoch sind eine Konvention.',
			ar: 'رقّم Lee الفئات، أما تسمياتها من منخفض جدًا إلى مرتفع فاصطلاحية.',
		},
	],
	inputs: {
		highRiskSurgery: {
			label: { en: 'High-risk surgery', de: 'Hochrisikoeingriff', ar: 'جراحة عالية الخطورة' },
			hint: {
				en: 'Intraperitoneal, intrathoracic or suprainguinal vascular',
				de: 'Intraperitoneal, intrathorakal oder suprainguinaler Gefäßeingriff',
				ar: 'داخل الصفاق، أو داخل الصدر، أو وعائية فوق الرباط الأربي',
			},
		},
		ischemicHeartDisease: {
			label: { en: 'Ischaemic heart disease', de: 'Koronare Herzkrankheit', ar: 'داء القلب الإقفاري' },
			hint: {
				en: 'Previous infarction, positive stress test, current angina, nitrate use or pathological Q waves',
				de: 'Früherer Infarkt, positiver Belastungstest, aktuelle Angina, Nitrattherapie oder pathologische Q-Zacken',
				ar: 'احتشاء سابق، أو اختبار جهد إيجابي، أو ذبحة حالية، أو تناول النترات، أو موجات Q مرضية',
			},
		},
		heartFailure: {
			...commonInputText.heartFailure,
			hint: {
				en: 'Includes past pulmonary oedema, paroxysmal nocturnal dyspnoea, bilateral crackles, a third heart sound or congestion on X-ray',
				de: 'Auch früheres Lungenödem, paroxysmale nächtliche Dyspnoe, beidseitige Rasselgeräusche, dritter Herzton oder Stauung im Röntgenbild',
				ar: 'يشمل وذمة رئة سابقة، أو ضيق نفس ليليًا انتيابيًا، أو خراخر في الجانبين، أو صوتًا قلبيًا ثالثًا، أو احتقانًا في صورة الصدر',
			},
		},
		cerebrovascularDisease: {
			label: {
				en: 'Previous stroke or TIA',
				de: 'Früherer Schlaganfall oder TIA',
				ar: 'سوابق سكتة دماغية أو نوبة إقفارية عابرة',
			},
		},
		insulinTreatment: {
			label: {
				en: 'Diabetes treated with insulin',
				de: 'Insulinpflichtiger Diabetes',
				ar: 'سكري معالَج بالإنسولين',
			},
		},
		elevatedCreatinine: {
			label: {
				en: 'Creatinine above 177 µmol/L (2.0 mg/dL)',
				de: 'Kreatinin über 177 µmol/L (2.0 mg/dL)',
				ar: 'الكرياتينين أعلى من 177 µmol/L (2.0 mg/dL)',
			},
		},
	},
	bands: {
		i: {
			label: { en: 'Class I: very low risk', de: 'Klasse I: sehr niedrig', ar: 'الفئة I: خطر منخفض جدًا' },
			physician: {
				en: 'Without a predictor, 0.4% of Lee’s validation cohort had a major cardiac complication. Age, valve disease and functional capacity do not score, and belong in your local preoperative assessment.',
				de: 'Ohne Prädiktor hatten 0.4% der Validierungskohorte von Lee eine schwere kardiale Komplikation. Alter, Klappenvitien und Belastbarkeit zählen nicht und gehören in Ihre lokale präoperative Evaluation.',
				ar: 'دون أي عامل تنبؤ أصيب 0.4% في مجموعة التحقق لدى Lee بمضاعفة قلبية كبرى. لا يُحتسب العمر وأمراض الصمامات والقدرة الوظيفية، ومكانها التقييم المحلي قبل الجراحة.',
			},
			patient: {
				en: 'None of the six factors linked to heart problems around an operation applies. Such problems are then rare, though no operation is free of risk.',
				de: 'Keiner der sechs Faktoren für Herzprobleme rund um eine Operation trifft zu. Solche Probleme sind dann selten, auch wenn kein Eingriff ohne Risiko ist.',
				ar: 'لا ينطبق أي من العوامل الستة المرتبطة بمشكلات القلب وقت العملية. هذه المشكلات نادرة عندئذ، وإن لم تخلُ أي عملية من الخطر.',
			},
		},
		ii: {
			label: { en: 'Class II: low risk', de: 'Klasse II: niedrig', ar: 'الفئة II: خطر منخفض' },
			physician: {
				en: 'One predictor meant a 0.9% rate of major cardiac complications in Lee’s validation cohort. Recent cohorts report more, and some perioperative guidelines already count this as raised risk.',
				de: 'Ein Prädiktor bedeutete in der Validierungskohorte von Lee 0.9% schwere kardiale Komplikationen. Neuere Kohorten berichten mehr, und manche perioperativen Leitlinien werten das bereits als erhöhtes Risiko.',
				ar: 'مع عامل تنبؤ واحد بلغت المضاعفات القلبية الكبرى 0.9% في مجموعة التحقق لدى Lee. تذكر الدراسات الأحدث معدلات أعلى، وتعدّه بعض إرشادات ما حول الجراحة خطرًا زائدًا.',
			},
			patient: {
				en: 'One factor slightly raises the chance of a heart problem around the operation. Mention it when you meet the anaesthetist.',
				de: 'Ein Faktor erhöht die Wahrscheinlichkeit von Herzproblemen rund um die Operation leicht. Erwähnen Sie ihn im Narkosegespräch.',
				ar: 'يزيد عامل واحد قليلًا احتمال حدوث مشكلة قلبية وقت العملية. اذكره عند لقاء طبيب التخدير.',
			},
		},
		iii: {
			label: { en: 'Class III: moderate risk', de: 'Klasse III: mittel', ar: 'الفئة III: خطر متوسط' },
			physician: {
				en: 'With two predictors, major cardiac complications occurred in 7% of Lee’s validation cohort. Weigh functional capacity and the urgency of surgery as your perioperative guideline describes.',
				de: 'Bei zwei Prädiktoren traten in der Validierungskohorte von Lee in 7% schwere kardiale Komplikationen auf. Berücksichtigen Sie Belastbarkeit und Dringlichkeit des Eingriffs nach Ihrer perioperativen Leitlinie.',
				ar: 'مع عاملي تنبؤ حدثت مضاعفات قلبية كبرى لدى 7% في مجموعة التحقق لدى Lee. وازن بين القدرة الوظيفية وإلحاح الجراحة وفق إرشادات ما حول الجراحة لديك.',
			},
			patient: {
				en: 'Two factors make a heart problem during or after the operation more likely. Ask the surgical team beforehand how they plan for this.',
				de: 'Zwei Faktoren machen Herzprobleme während oder nach der Operation wahrscheinlicher. Fragen Sie das OP-Team vorab, wie es sich darauf einstellt.',
				ar: 'يزيد عاملان احتمال حدوث مشكلة قلبية أثناء العملية أو بعدها. اسأل الفريق الجراحي مسبقًا عن استعداده لذلك.',
			},
		},
		iv: {
			label: { en: 'Class IV: high risk', de: 'Klasse IV: hoch', ar: 'الفئة IV: خطر مرتفع' },
			physician: {
				en: 'Three or more predictors formed the highest class, with major cardiac complications in 11% of Lee’s validation cohort. Plan by your local pathway for high-risk surgical patients.',
				de: 'Drei oder mehr Prädiktoren bildeten die höchste Klasse, mit 11% schweren kardialen Komplikationen in der Validierungskohorte von Lee. Planen Sie nach Ihrem lokalen Standard für operative Hochrisikofälle.',
				ar: 'شكّلت ثلاثة عوامل تنبؤ فأكثر أعلى الفئات، بمضاعفات قلبية كبرى لدى 11% في مجموعة التحقق لدى Lee. خطط وفق البروتوكول المحلي لمرضى الجراحة ذوي الخطر المرتفع.',
			},
			patient: {
				en: 'Several factors mean that the operation could put real strain on your heart. Go through its benefits and risks with your surgeon and anaesthetist well before the date.',
				de: 'Mehrere Faktoren sprechen dafür, dass die Operation Ihr Herz stark belasten könnte. Besprechen Sie Nutzen und Risiken rechtzeitig mit Chirurgie und Anästhesie.',
				ar: 'تعني عدة عوامل أن العملية قد تجهد قلبك فعلًا. ناقش فوائدها ومخاطرها مع الجراح وطبيب التخدير قبل موعدها بوقت كافٍ.',
			},
		},
	},
}
