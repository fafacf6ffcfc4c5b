import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'
import { riskModelText } from '../risk-model.text'

const outcomeNames = {
	'total-cvd': {
		en: 'Total cardiovascular disease',
		de: 'Kardiovaskuläre Erkrankung gesamt',
		ar: 'المرض القلبي الوعائي الكلي',
	},
	ascvd: {
		en: 'Atherosclerotic disease (ASCVD)',
		de: 'Atherosklerotische Erkrankung (ASCVD)',
		ar: 'المرض العصيدي (ASCVD)',
	},
	'heart-failure': commonInputText.heartFailure.label,
}
const antihypertensiveUse = {
	en: 'Blood pressure medication',
	de: 'Antihypertensive Therapie',
	ar: 'تناول خافضات الضغط',
}
const statinUse = { en: 'Statin treatment', de: 'Statintherapie', ar: 'تناول الستاتين' }

export const text = {
	name: { en: 'PREVENT 10-year risk', de: 'PREVENT-10-Jahres-Risiko', ar: 'خطر PREVENT خلال 10 سنوات' },
	aliases: { en: ['PREVENT', 'AHA PREVENT equations'], de: ['PREVENT-Score'], ar: ['بريفنت'] },
	keywords: {
		en: [
			'cardiovascular risk',
			'ASCVD',
			'primary prevention',
			'heart attack risk',
			'heart failure risk',
			'statin',
			'cholesterol',
			'CVD',
			'hypertension',
			'high blood pressure',
		],
		de: [
			'kardiovaskuläres Risiko',
			'ASCVD',
			'Primärprävention',
			'Herzinfarktrisiko',
			'Herzinsuffizienzrisiko',
			'Statin',
			'Cholesterin',
			'Bluthochdruck',
			'Hypertonie',
			'hoher Blutdruck',
		],
		ar: [
			'الخطر القلبي الوعائي',
			'خطر أمراض القلب',
			'الوقاية الأولية',
			'خطر قصور القلب',
			'ستاتين',
			'كوليسترول',
			'ارتفاع ضغط الدم',
		],
	},
	purpose: {
		en: 'Risk of a first cardiovascular event, from US data',
		de: 'Risiko eines kardiovaskulären Erstereignisses nach US-Daten',
		ar: 'خطر أول حادث قلبي وعائي وفق بيانات أمريكية',
	},
	variant: {
		en: 'Base 10-year model, Khan 2024',
		de: '10-Jahres-Basismodell, Khan 2024',
		ar: 'النموذج الأساسي لـ 10 سنوات، Khan 2024',
	},
	population: {
		en: 'People aged 30 to 79 without cardiovascular disease. Derived and validated in the United States.',
		de: 'Personen von 30 bis 79 Jahren ohne Herz-Kreislauf-Erkrankung. In den USA entwickelt und validiert.',
		ar: 'من أعمارهم 30 إلى 79 سنة دون مرض قلبي وعائي. اشتُق وتُحقّق منه في الولايات المتحدة.',
	},
	formNote: {
		en: 'For ages 30 to 79. The form asks only for what the chosen outcome uses.',
		de: 'Für 30 bis 79 Jahre. Abgefragt wird nur, was in den gewählten Endpunkt eingeht.',
		ar: 'للأعمار 30 إلى 79. تُطلب فقط البيانات اللازمة للخطر المختار.',
	},
	pitfalls: [
		{
			en: 'The three outcomes are separate models and do not add up.',
			de: 'Die drei Endpunkte sind eigene Modelle und lassen sich nicht addieren.',
			ar: 'لكل من النتائج الثلاث نموذج مستقل، فلا تُجمع معًا.',
		},
		{
			en: 'Estimates are lower than those of the Pooled Cohort Equations, whose thresholds do not carry over.',
			de: 'Die Schätzungen liegen unter denen der Pooled Cohort Equations, deren Schwellen nicht übertragbar sind.',
			ar: 'التقديرات أدنى من تقديرات معادلات الأتراب المجمّعة (PCE)، ولا تنطبق عتباتها هنا.',
		},
		{
			en: 'The base model omits albuminuria, HbA1c and social deprivation.',
			de: 'Das Basismodell enthält weder Albuminurie noch HbA1c oder soziale Benachteiligung.',
			ar: 'لا يشمل النموذج الأساسي البيلة الألبومينية ولا HbA1c ولا الحرمان الاجتماعي.',
		},
	],
	sections: riskModelText.sections,
	inputs: {
		...riskModelText.inputs,
		outcome: {
			label: { en: 'Risk to estimate', de: 'Zu schätzendes Risiko', ar: 'الخطر المراد تقديره' },
			options: {
				'total-cvd': {
					label: outcomeNames['total-cvd'],
					hint: {
						en: 'Atherosclerotic disease or heart failure',
						de: 'Atherosklerotische Erkrankung oder Herzinsuffizienz',
						ar: 'المرض العصيدي أو قصور القلب',
					},
				},
				ascvd: {
					label: outcomeNames.ascvd,
					hint: {
						en: 'Myocardial infarction, coronary death or stroke',
						de: 'Myokardinfarkt, koronarer Tod oder Schlaganfall',
						ar: 'احتشاء عضلة القلب أو الوفاة الإكليلية أو السكتة الدماغية',
					},
				},
				'heart-failure': {
					label: outcomeNames['heart-failure'],
					hint: {
						en: 'Uses BMI instead of cholesterol',
						de: 'Nutzt den BMI statt des Cholesterins',
						ar: 'يستخدم مؤشر كتلة الجسم بدل الكوليسترول',
					},
				},
			},
		},
		age: { label: quantities.age.name },
		sex: commonInputText.sex,
		diabetes: commonInputText.diabetes,
		antihypertensiveUse: { label: antihypertensiveUse },
		statinUse: { label: statinUse },
		systolicBloodPressure: commonInputText.systolicBloodPressure,
		totalCholesterol: commonInputText.totalCholesterol,
		hdlCholesterol: commonInputText.hdlCholesterol,
		bmi: { label: quantities.bodyMassIndex.name },
		egfr: {
			label: quantities.egfr.name,
			hint: {
				en: 'By the CKD-EPI 2021 creatinine equation',
				de: 'Nach der CKD-EPI-Kreatininformel 2021',
				ar: 'وفق معادلة CKD-EPI 2021 للكرياتينين',
			},
		},
	},
	terms: {
		...riskModelText.terms,
		intercept: { en: 'Constant of the equation', de: 'Konstante der Gleichung', ar: 'ثابت المعادلة' },
		nonHdl: { en: 'Non-HDL in mmol/L', de: 'Non-HDL in mmol/L', ar: 'الكوليسترول غير HDL بوحدة mmol/L' },
		hdl: { en: 'HDL in mmol/L', de: 'HDL in mmol/L', ar: 'HDL بوحدة mmol/L' },
		sbpLow: {
			en: 'Systolic pressure, part up to 110',
			de: 'Systolischer Druck, Anteil bis 110',
			ar: 'الضغط الانقباضي، الجزء حتى 110',
		},
		sbpHigh: {
			en: 'Systolic pressure, part from 110',
			de: 'Systolischer Druck, Anteil ab 110',
			ar: 'الضغط الانقباضي، الجزء من 110',
		},
		bmiLow: { en: 'BMI, part up to 30', de: 'BMI, Anteil bis 30', ar: 'مؤشر كتلة الجسم، الجزء حتى 30' },
		bmiHigh: { en: 'BMI, part from 30', de: 'BMI, Anteil ab 30', ar: 'مؤشر كتلة الجسم، الجزء من 30' },
		egfrLow: { en: 'eGFR, part up to 60', de: 'eGFR, Anteil bis 60', ar: 'معدل الترشيح، الجزء حتى 60' },
		egfrHigh: { en: 'eGFR, part from 60', de: 'eGFR, Anteil ab 60', ar: 'معدل الترشيح، الجزء من 60' },
		diabetes: commonInputText.diabetes.label,
		currentSmoker: riskModelText.inputs.currentSmoker.label,
		antihypertensiveUse,
		statinUse,
		treatedSbpHigh: {
			en: 'Systolic pressure on medication',
			de: 'Systolischer Druck unter Therapie',
			ar: 'الضغط الانقباضي مع العلاج',
		},
		treatedNonHdl: {
			en: 'Non-HDL on a statin',
			de: 'Non-HDL unter Statin',
			ar: 'الكوليسترول غير HDL مع الستاتين',
		},
	},
	reasons: {
		...riskModelText.reasons,
		ageOutOfRange: {
			en: 'PREVENT covers ages 30 to 79 only.',
			de: 'PREVENT gilt nur von 30 bis 79 Jahren.',
			ar: 'يغطي PREVENT الأعمار من 30 إلى 79 فقط.',
		},
		systolicBloodPressureOutOfRange: {
			en: 'PREVENT covers systolic pressures of 90 to 200 mmHg. A true reading outside this range needs prompt medical attention.',
			de: 'PREVENT gilt für systolische Werte von 90 bis 200 mmHg. Ein echter Wert außerhalb davon sollte rasch ärztlich beurteilt werden.',
			ar: 'يغطي PREVENT الضغط الانقباضي من 90 إلى 200 mmHg. القراءة الصحيحة خارج هذا المجال تستدعي مراجعة طبية سريعة.',
		},
		totalCholesterolOutOfRange: {
			en: 'PREVENT covers total cholesterol of 3.36 to 8.28 mmol/L (130 to 320 mg/dL) only.',
			de: 'PREVENT gilt nur für ein Gesamtcholesterin von 3.36 bis 8.28 mmol/L (130 bis 320 mg/dL).',
			ar: 'يغطي PREVENT الكوليسترول الكلي من 3.36 إلى 8.28 mmol/L (من 130 إلى 320 mg/dL) فقط.',
		},
		hdlCholesterolOutOfRange: {
			en: 'PREVENT covers HDL cholesterol of 0.52 to 2.59 mmol/L (20 to 100 mg/dL) only.',
			de: 'PREVENT gilt nur für ein HDL-Cholesterin von 0.52 bis 2.59 mmol/L (20 bis 100 mg/dL).',
			ar: 'يغطي PREVENT كوليسترول HDL من 0.52 إلى 2.59 mmol/L (من 20 إلى 100 mg/dL) فقط.',
		},
		bmiOutOfRange: {
			en: 'The heart failure model covers a BMI of 18.5 to 39.9 kg/m² only.',
			de: 'Das Herzinsuffizienz-Modell gilt nur für einen BMI von 18.5 bis 39.9 kg/m².',
			ar: 'يغطي نموذج قصور القلب مؤشر كتلة الجسم من 18.5 إلى 39.9 kg/m² فقط.',
		},
		egfrOutOfRange: {
			en: 'PREVENT covers an eGFR of 15 to 140 mL/min/1.73 m² only.',
			de: 'PREVENT gilt nur für eine eGFR von 15 bis 140 mL/min/1.73 m².',
			ar: 'يغطي PREVENT معدل الترشيح من 15 إلى 140 mL/min/1.73 m² فقط.',
		},
	},
	bandGroups: outcomeNames,
	alerts: {
		severeHypertension: {
			physician: {
				en: 'A systolic pressure of 180 mmHg or more matters in itself, even if young age keeps the 10-year estimate low.',
				de: 'Ein systolischer Druck ab 180 mmHg ist für sich bedeutsam, auch wenn die 10-Jahres-Schätzung wegen jungen Alters niedrig bleibt.',
				ar: 'الضغط الانقباضي 180 mmHg فأكثر مهم بذاته، حتى لو بقي تقدير السنوات الـ 10 منخفضًا لصغر السن.',
			},
			patient: {
				en: 'A blood pressure this high is a reason to contact a doctor today, however small the percentage. If you also feel unwell, get medical help now.',
				de: 'Bei so hohem Blutdruck sollten Sie noch heute ärztlichen Rat einholen, auch wenn die Prozentzahl klein ist. Fühlen Sie sich zudem unwohl, holen Sie sofort ärztliche Hilfe.',
				ar: 'ضغط دم بهذا الارتفاع يستدعي التواصل مع طبيب اليوم مهما صغرت النسبة. وإن شعرت بتوعك أيضًا، اطلب المساعدة الطبية الآن.',
			},
		},
		diabetesOrReducedEgfr: {
			physician: {
				en: 'Guidelines regard diabetes and chronic kidney disease as risk conditions of their own, apart from these categories.',
				de: 'Leitlinien werten Diabetes und chronische Nierenkrankheit unabhängig von diesen Kategorien als eigenständige Risikoerkrankungen.',
				ar: 'تعدّ الإرشادات السكري ومرض الكلى المزمن حالتي خطر قائمتين بذاتهما، بمعزل عن هذه الفئات.',
			},
			patient: {
				en: 'Diabetes or reduced kidney function puts strain on the heart and arteries even when this figure is small. Go through that with your doctor.',
				de: 'Diabetes oder eine verminderte Nierenfunktion belasten Herz und Gefäße auch dann, wenn diese Zahl klein ist. Sprechen Sie das in Ihrer Arztpraxis an.',
				ar: 'يُجهد السكري أو ضعف وظيفة الكلى القلب والشرايين حتى لو كان هذا الرقم صغيرًا. راجع ذلك مع طبيبك.',
			},
		},
	},
	bands: {
		notIncreased: {
			label: { en: 'Lower total CVD risk', de: 'Niedrigeres Gesamtrisiko', ar: 'خطر كلي أدنى' },
			physician: {
				en: 'The 10-year risk of ASCVD or heart failure is below the 7.5% that the 2025 AHA/ACC blood pressure guideline calls increased. Young adults can have a high long-term risk despite this; your national guideline may set another threshold.',
				de: 'Das 10-Jahres-Risiko für ASCVD oder Herzinsuffizienz liegt unter den 7.5%, ab denen die AHA/ACC-Blutdruckleitlinie 2025 es erhöht nennt. Jüngere können dennoch ein hohes Langzeitrisiko haben; Ihre nationale Leitlinie kann eine andere Schwelle setzen.',
				ar: 'خطر المرض العصيدي أو قصور القلب خلال 10 سنوات دون 7.5%، وهي عتبة الخطر الزائد في إرشادات AHA/ACC لضغط الدم لعام 2025. قد يكون الخطر البعيد مرتفعًا لدى الشباب رغم ذلك، وقد تعتمد إرشاداتك الوطنية عتبة أخرى.',
			},
			patient: {
				en: 'This is your estimated chance of a heart attack, stroke or weak heart within 10 years. US guidance does not count it as raised, though blood pressure and smoking still matter over a lifetime.',
				de: 'Das ist Ihre geschätzte Wahrscheinlichkeit für Herzinfarkt, Schlaganfall oder Herzschwäche binnen 10 Jahren. Nach US-Empfehlung gilt sie nicht als erhöht; Blutdruck und Rauchen zählen auf lange Sicht trotzdem.',
				ar: 'هذا احتمالك المقدّر للإصابة بنوبة قلبية أو سكتة أو ضعف في القلب خلال 10 سنوات. لا تعدّه الإرشادات الأمريكية زائدًا، لكن ضغط الدم والتدخين يبقيان مهمين على مدى العمر.',
			},
		},
		increased: {
			label: { en: 'Increased total CVD risk', de: 'Erhöhtes Gesamtrisiko', ar: 'خطر كلي زائد' },
			physician: {
				en: 'A 10-year risk of ASCVD or heart failure of 7.5% or more counts as increased in the 2025 AHA/ACC blood pressure guideline. Calibration outside the United States is uncertain, so check which model your guideline names.',
				de: 'Ein 10-Jahres-Risiko für ASCVD oder Herzinsuffizienz ab 7.5% gilt nach der AHA/ACC-Blutdruckleitlinie 2025 als erhöht. Die Kalibrierung außerhalb der USA ist unsicher; prüfen Sie, welches Modell Ihre Leitlinie nennt.',
				ar: 'يُعدّ خطر المرض العصيدي أو قصور القلب البالغ 7.5% فأكثر خلال 10 سنوات زائدًا وفق إرشادات AHA/ACC لضغط الدم لعام 2025. المعايرة خارج الولايات المتحدة غير مؤكدة، فتحقق من النموذج الذي تعتمده إرشاداتك.',
			},
			patient: {
				en: 'Your estimated chance of a heart attack, stroke or weak heart within 10 years is raised. Several of its causes can be changed, so bring this result to your next appointment.',
				de: 'Ihre geschätzte Wahrscheinlichkeit für Herzinfarkt, Schlaganfall oder Herzschwäche binnen 10 Jahren ist erhöht. Mehrere Ursachen sind beeinflussbar; nehmen Sie das Ergebnis zum nächsten Arzttermin mit.',
				ar: 'احتمالك المقدّر للإصابة بنوبة قلبية أو سكتة أو ضعف في القلب خلال 10 سنوات زائد. يمكن تغيير عدد من أسبابه، فخذ هذه النتيجة إلى موعدك القادم.',
			},
		},
		low: {
			label: { en: 'Low ASCVD risk', de: 'Niedriges ASCVD-Risiko', ar: 'خطر عصيدي منخفض' },
			physician: {
				en: 'The 2026 ACC/AHA lipid guideline classes a 10-year ASCVD risk below 3% as low. Markedly raised LDL cholesterol is judged apart from the estimate in lipid guidelines.',
				de: 'Die ACC/AHA-Lipidleitlinie 2026 stuft ein 10-Jahres-ASCVD-Risiko unter 3% als niedrig ein. Ein stark erhöhtes LDL-Cholesterin bewerten Lipidleitlinien unabhängig von der Schätzung.',
				ar: 'تصنّف إرشادات ACC/AHA للشحوم لعام 2026 الخطر العصيدي الأقل من 3% خلال 10 سنوات منخفضًا. وتقيّم إرشادات الشحوم الارتفاع الشديد في كوليسترول LDL بمعزل عن هذا التقدير.',
			},
			patient: {
				en: 'Fewer than 3 in 100 people with your values would have a heart attack or stroke within 10 years. The figure rises with age, so it is worth repeating in a few years.',
				de: 'Weniger als 3 von 100 Menschen mit Ihren Werten erleiden binnen 10 Jahren einen Herzinfarkt oder Schlaganfall. Die Zahl steigt mit dem Alter; eine neue Berechnung in einigen Jahren lohnt sich.',
				ar: 'يصاب أقل من 3 من كل 100 شخص لديهم قيمك بنوبة قلبية أو سكتة خلال 10 سنوات. يرتفع الرقم مع العمر، فيجدر تكرار الحساب بعد بضع سنوات.',
			},
		},
		borderline: {
			label: { en: 'Borderline ASCVD risk', de: 'Grenzwertiges ASCVD-Risiko', ar: 'خطر عصيدي حدّي' },
			physician: {
				en: 'A 10-year ASCVD risk from 3% to below 5% is borderline in the 2026 ACC/AHA lipid guideline. Risk enhancers outside the model, as listed in your guideline, carry much weight here.',
				de: 'Ein 10-Jahres-ASCVD-Risiko von 3% bis unter 5% ist nach der ACC/AHA-Lipidleitlinie 2026 grenzwertig. Risikoverstärker außerhalb des Modells, wie Ihre Leitlinie sie nennt, wiegen hier schwer.',
				ar: 'الخطر العصيدي من 3% إلى أقل من 5% خلال 10 سنوات حدّي وفق إرشادات ACC/AHA للشحوم لعام 2026. لمعززات الخطر غير المشمولة بالنموذج، كما تذكرها إرشاداتك، وزن كبير هنا.',
			},
			patient: {
				en: 'About 3 to 5 in 100 people with your values would have a heart attack or stroke within 10 years. Tell your doctor if close relatives had heart disease early, since that can tip the balance.',
				de: 'Etwa 3 bis 5 von 100 Menschen mit Ihren Werten erleiden binnen 10 Jahren einen Herzinfarkt oder Schlaganfall. Erwähnen Sie frühe Herzerkrankungen naher Verwandter, denn sie können den Ausschlag geben.',
				ar: 'يصاب نحو 3 إلى 5 من كل 100 شخص لديهم قيمك بنوبة قلبية أو سكتة خلال 10 سنوات. أخبر طبيبك إن أصيب أقاربك بمرض قلبي في سن مبكرة، فقد يغيّر ذلك التقييم.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate ASCVD risk', de: 'Mittleres ASCVD-Risiko', ar: 'خطر عصيدي متوسط' },
			physician: {
				en: 'From 5% to below 10% over 10 years, the 2026 ACC/AHA lipid guideline speaks of intermediate ASCVD risk. The figure informs a shared decision under your prevention guideline.',
				de: 'Bei 5% bis unter 10% in 10 Jahren spricht die ACC/AHA-Lipidleitlinie 2026 von mittlerem ASCVD-Risiko. Die Zahl dient der gemeinsamen Entscheidung nach Ihrer Präventionsleitlinie.',
				ar: 'من 5% إلى أقل من 10% خلال 10 سنوات يُعدّ الخطر العصيدي متوسطًا في إرشادات ACC/AHA للشحوم لعام 2026. يفيد الرقم في اتخاذ قرار مشترك وفق إرشادات الوقاية لديك.',
			},
			patient: {
				en: 'About 5 to 10 in 100 people with your values would have a heart attack or stroke within 10 years. That is enough to make a talk with your doctor about prevention worthwhile.',
				de: 'Etwa 5 bis 10 von 100 Menschen mit Ihren Werten erleiden binnen 10 Jahren einen Herzinfarkt oder Schlaganfall. Das ist Grund genug für ein ärztliches Gespräch über Vorbeugung.',
				ar: 'يصاب نحو 5 إلى 10 من كل 100 شخص لديهم قيمك بنوبة قلبية أو سكتة خلال 10 سنوات. وهذا سبب كافٍ للحديث مع طبيبك عن الوقاية.',
			},
		},
		high: {
			label: { en: 'High ASCVD risk', de: 'Hohes ASCVD-Risiko', ar: 'خطر عصيدي مرتفع' },
			physician: {
				en: 'At 10% or more over 10 years, ASCVD risk is in the top category of the 2026 ACC/AHA lipid guideline. Changing an input does not model a treatment effect; for that, turn to your guideline.',
				de: 'Ab 10% in 10 Jahren liegt das ASCVD-Risiko in der obersten Kategorie der ACC/AHA-Lipidleitlinie 2026. Das Ändern einer Eingabe bildet keinen Therapieeffekt ab; ziehen Sie dafür Ihre Leitlinie heran.',
				ar: 'عند 10% فأكثر خلال 10 سنوات يقع الخطر العصيدي في أعلى فئات إرشادات ACC/AHA للشحوم لعام 2026. تغيير أحد المدخلات لا يحاكي أثر العلاج، فارجع في ذلك إلى إرشاداتك.',
			},
			patient: {
				en: 'At least 10 in 100 people with your values would have a heart attack or stroke within 10 years. See your doctor soon to plan how to reduce that chance.',
				de: 'Mindestens 10 von 100 Menschen mit Ihren Werten erleiden binnen 10 Jahren einen Herzinfarkt oder Schlaganfall. Planen Sie bald mit Ihrer Arztpraxis, wie sich das verringern lässt.',
				ar: 'يصاب 10 على الأقل من كل 100 شخص لديهم قيمك بنوبة قلبية أو سكتة خلال 10 سنوات. راجع طبيبك قريبًا لوضع خطة تقلل هذا الاحتمال.',
			},
		},
		heartFailureRisk: {
			label: { en: 'Risk of heart failure', de: 'Herzinsuffizienzrisiko', ar: 'خطر قصور القلب' },
			physician: {
				en: 'This is the 10-year risk of incident heart failure, with non-cardiovascular death as a competing risk. The paper defines no categories for it; use any that your heart failure guideline sets.',
				de: 'Dies ist das 10-Jahres-Risiko einer neu auftretenden Herzinsuffizienz, mit nichtkardiovaskulärem Tod als konkurrierendem Risiko. Die Publikation definiert dafür keine Kategorien; nutzen Sie gegebenenfalls die Ihrer Herzinsuffizienz-Leitlinie.',
				ar: 'هذا خطر حدوث قصور القلب خلال 10 سنوات، مع احتساب الوفاة غير القلبية الوعائية خطرًا منافسًا. لا تحدد الدراسة فئات له، فاستخدم ما تضعه إرشادات قصور القلب لديك.',
			},
			patient: {
				en: 'Out of 100 people with your values, about this many would develop a heart that pumps too weakly within 10 years. Breathlessness or swollen ankles now are a reason to see a doctor at any percentage.',
				de: 'Von 100 Menschen mit Ihren Werten entwickeln etwa so viele binnen 10 Jahren eine Herzschwäche. Atemnot oder geschwollene Knöchel sind bei jeder Prozentzahl ein Grund für einen Arztbesuch.',
				ar: 'من كل 100 شخص لديهم قيمك، يصاب نحو هذا العدد بضعف في ضخ القلب خلال 10 سنوات. ضيق النفس أو تورم الكاحلين سبب لمراجعة الطبيب مهما كانت النسبة.',
			},
		},
	},
}
