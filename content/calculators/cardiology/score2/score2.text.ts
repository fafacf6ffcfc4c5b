import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'
import { riskModelText } from '../risk-model.text'

export const text = {
	name: { en: 'SCORE2 and SCORE2-OP', de: 'SCORE2 und SCORE2-OP', ar: 'مقياس SCORE2 و SCORE2-OP' },
	aliases: {
		en: ['SCORE2', 'SCORE2-OP', 'Systematic Coronary Risk Evaluation', 'ESC SCORE'],
		de: ['ESC-Score'],
		ar: ['سكور 2'],
	},
	keywords: {
		en: [
			'cardiovascular risk',
			'10-year risk',
			'primary prevention',
			'cholesterol',
			'heart attack risk',
			'statin',
			'CVD',
			'smoking',
			'Europe',
			'atherosclerosis',
		],
		de: [
			'kardiovaskuläres Risiko',
			'Herz-Kreislauf-Risiko',
			'10-Jahres-Risiko',
			'Primärprävention',
			'Cholesterin',
			'Herzinfarktrisiko',
			'Statin',
			'Check-up',
			'Arteriosklerose',
		],
		ar: [
			'الخطر القلبي الوعائي',
			'خطر أمراض القلب',
			'الوقاية الأولية',
			'كوليسترول',
			'خطر الجلطة',
			'ستاتين',
			'تصلب الشرايين',
		],
	},
	purpose: {
		en: '10-year cardiovascular risk in the ESC regions',
		de: 'Kardiovaskuläres 10-Jahres-Risiko in den ESC-Regionen',
		ar: 'الخطر القلبي الوعائي خلال 10 سنوات في مناطق ESC',
	},
	variant: {
		en: '2021 equations, ESC 2021 categories',
		de: 'Gleichungen von 2021, ESC-Kategorien von 2021',
		ar: 'معادلات 2021 وفئات ESC لعام 2021',
	},
	population: {
		en: 'People aged 40 to 89 without cardiovascular disease or diabetes. SCORE2-OP applies from age 70.',
		de: 'Personen von 40 bis 89 Jahren ohne Herz-Kreislauf-Erkrankung oder Diabetes. Ab 70 Jahren gilt SCORE2-OP.',
		ar: 'من أعمارهم 40 إلى 89 سنة دون مرض قلبي وعائي أو سكري. يُطبَّق SCORE2-OP من عمر 70.',
	},
	formNote: {
		en: 'For ages 40 to 89. Not for chronic kidney disease, familial hypercholesterolaemia or pregnancy.',
		de: 'Für 40 bis 89 Jahre. Nicht bei chronischer Nierenkrankheit, familiärer Hypercholesterinämie oder Schwangerschaft.',
		ar: 'للأعمار 40 إلى 89. لا يُستخدم في مرض الكلى المزمن أو فرط الكوليسترول العائلي أو الحمل.',
	},
	pitfalls: [
		{
			en: 'The printed charts use non-HDL cholesterol in steps, so their values differ slightly.',
			de: 'Die gedruckten Tafeln verwenden Non-HDL-Cholesterin in Stufen und weichen daher leicht ab.',
			ar: 'تستخدم الجداول المطبوعة الكوليسترول غير HDL على درجات، فتختلف قيمها قليلًا.',
		},
		{
			en: 'The estimate can step up or down at age 70, where the model changes.',
			de: 'Mit 70 Jahren wechselt das Modell, wodurch die Schätzung nach oben oder unten springen kann.',
			ar: 'قد يقفز التقدير صعودًا أو هبوطًا عند عمر 70 حيث يتغير النموذج.',
		},
		{
			en: 'Newer guidelines on lipids and blood pressure use thresholds that do not depend on age.',
			de: 'Neuere Lipid- und Blutdruckleitlinien verwenden altersunabhängige Schwellen.',
			ar: 'تستخدم إرشادات الشحوم وضغط الدم الأحدث عتبات لا تتعلق بالعمر.',
		},
	],
	sections: riskModelText.sections,
	inputs: {
		...riskModelText.inputs,
		age: { label: quantities.age.name },
		sex: commonInputText.sex,
		riskRegion: {
			label: { en: 'Risk region', de: 'Risikoregion', ar: 'منطقة الخطر' },
			hint: {
				en: 'By country of residence. The model is not calibrated for other countries.',
				de: 'Nach Wohnsitzland. Für andere Länder ist das Modell nicht kalibriert.',
				ar: 'حسب بلد الإقامة. النموذج غير معاير للبلدان الأخرى.',
			},
			options: {
				low: {
					label: { en: 'Low', de: 'Niedrig', ar: 'منخفضة الخطر' },
					hint: {
						en: 'Belgium, Denmark, France, Israel, Luxembourg, Netherlands, Norway, Spain, Switzerland, United Kingdom',
						de: 'Belgien, Dänemark, Frankreich, Israel, Luxemburg, Niederlande, Norwegen, Schweiz, Spanien, Vereinigtes Königreich',
						ar: 'إسبانيا، إسرائيل، بلجيكا، الدنمارك، سويسرا، فرنسا، لوكسمبورغ، المملكة المتحدة، النرويج، هولندا',
					},
				},
				moderate: {
					label: { en: 'Moderate', de: 'Mittel', ar: 'متوسطة الخطر' },
					hint: {
						en: 'Austria, Cyprus, Finland, Germany, Greece, Iceland, Ireland, Italy, Malta, Portugal, San Marino, Slovenia, Sweden',
						de: 'Deutschland, Finnland, Griechenland, Irland, Island, Italien, Malta, Österreich, Portugal, San Marino, Schweden, Slowenien, Zypern',
						ar: 'ألمانيا، أيرلندا، آيسلندا، إيطاليا، البرتغال، سان مارينو، سلوفينيا، السويد، فنلندا، قبرص، مالطا، النمسا، اليونان',
					},
				},
				high: {
					label: { en: 'High', de: 'Hoch', ar: 'مرتفعة الخطر' },
					hint: {
						en: 'Albania, Bosnia and Herzegovina, Croatia, Czechia, Estonia, Hungary, Kazakhstan, Poland, Slovakia, Türkiye',
						de: 'Albanien, Bosnien und Herzegowina, Estland, Kasachstan, Kroatien, Polen, Slowakei, Tschechien, Türkei, Ungarn',
						ar: 'إستونيا، ألبانيا، البوسنة والهرسك، بولندا، تركيا، التشيك، سلوفاكيا، كازاخستان، كرواتيا، المجر',
					},
				},
				'very-high': {
					label: { en: 'Very high', de: 'Sehr hoch', ar: 'مرتفعة الخطر جدًا' },
					hint: {
						en: 'Algeria, Armenia, Azerbaijan, Belarus, Bulgaria, Egypt, Georgia, Kyrgyzstan, Latvia, Lebanon, Libya, Lithuania, Moldova, Montenegro, Morocco, North Macedonia, Romania, Russia, Serbia, Syria, Tunisia, Ukraine, Uzbekistan',
						de: 'Ägypten, Algerien, Armenien, Aserbaidschan, Belarus, Bulgarien, Georgien, Kirgisistan, Lettland, Libanon, Libyen, Litauen, Marokko, Moldau, Montenegro, Nordmazedonien, Rumänien, Russland, Serbien, Syrien, Tunesien, Ukraine, Usbekistan',
						ar: 'أذربيجان، أرمينيا، أوزبكستان، أوكرانيا، بلغاريا، بيلاروس، تونس، الجبل الأسود، الجزائر، جورجيا، روسيا، رومانيا، سوريا، صربيا، قيرغيزستان، لاتفيا، لبنان، ليبيا، ليتوانيا، مصر، المغرب، مقدونيا الشمالية، مولدوفا',
					},
				},
			},
		},
		diabetes: commonInputText.diabetes,
		systolicBloodPressure: commonInputText.systolicBloodPressure,
		totalCholesterol: commonInputText.totalCholesterol,
		hdlCholesterol: commonInputText.hdlCholesterol,
	},
	terms: {
		...riskModelText.terms,
		currentSmoker: riskModelText.inputs.currentSmoker.label,
		systolicBloodPressure: commonInputText.systolicBloodPressure.label,
		totalCholesterol: {
			en: 'Total cholesterol in mmol/L',
			de: 'Gesamtcholesterin in mmol/L',
			ar: 'الكوليسترول الكلي بوحدة mmol/L',
		},
		hdlCholesterol: {
			en: 'HDL cholesterol in mmol/L',
			de: 'HDL-Cholesterin in mmol/L',
			ar: 'كوليسترول HDL بوحدة mmol/L',
		},
		uncalibratedRisk: {
			en: 'Risk before regional calibration',
			de: 'Risiko vor regionaler Kalibrierung',
			ar: 'الخطر قبل المعايرة حسب المنطقة',
		},
	},
	reasons: {
		...riskModelText.reasons,
		diabetes: {
			en: 'These equations would understate the risk in diabetes. For type 2 diabetes the ESC has a separate model, SCORE2-Diabetes.',
			de: 'Diese Gleichungen würden das Risiko bei Diabetes unterschätzen. Für Typ-2-Diabetes gibt es das eigene ESC-Modell SCORE2-Diabetes.',
			ar: 'تعطي هذه المعادلات تقديرًا أقل من الحقيقي في السكري. لدى ESC نموذج مستقل للسكري من النمط 2 هو SCORE2-Diabetes.',
		},
		ageOutOfRange: {
			en: 'SCORE2 and SCORE2-OP cover ages 40 to 89 only.',
			de: 'SCORE2 und SCORE2-OP gelten nur von 40 bis 89 Jahren.',
			ar: 'يغطي SCORE2 و SCORE2-OP الأعمار من 40 إلى 89 فقط.',
		},
		hdlNotBelowTotal: {
			en: 'HDL is part of total cholesterol and must be lower. Check both values and their units.',
			de: 'HDL ist Teil des Gesamtcholesterins und muss darunter liegen. Prüfen Sie beide Werte und ihre Einheiten.',
			ar: 'كوليسترول HDL جزء من الكوليسترول الكلي ويجب أن يكون أقل منه. تحقق من القيمتين ووحدتيهما.',
		},
	},
	alerts: {
		markedRiskFactor: {
			physician: {
				en: 'A systolic pressure of 180 mmHg or more, or total cholesterol above 8 mmol/L (about 310 mg/dL), means at least high risk in the ESC lipid guideline, whatever the estimate.',
				de: 'Ein systolischer Druck ab 180 mmHg oder ein Gesamtcholesterin über 8 mmol/L (etwa 310 mg/dL) bedeutet laut ESC-Lipidleitlinie unabhängig von der Schätzung ein mindestens hohes Risiko.',
				ar: 'الضغط الانقباضي 180 mmHg فأكثر، أو الكوليسترول الكلي الأعلى من 8 mmol/L (نحو 310 mg/dL)، يعني خطرًا مرتفعًا على الأقل وفق إرشادات ESC للشحوم أيًا كان التقدير.',
			},
			patient: {
				en: 'Your blood pressure or cholesterol is so high that it needs a doctor’s attention promptly, whatever this percentage says.',
				de: 'Ihr Blutdruck oder Cholesterin ist so hoch, dass es rasch ärztlich beurteilt werden sollte, unabhängig von dieser Prozentzahl.',
				ar: 'ضغط دمك أو الكوليسترول لديك مرتفع إلى حد يستدعي مراجعة الطبيب سريعًا، مهما كانت هذه النسبة.',
			},
		},
	},
	bandGroups: {
		under50: { en: 'Age 40 to 49', de: '40 bis 49 Jahre', ar: 'العمر 40 إلى 49' },
		from50To69: { en: 'Age 50 to 69', de: '50 bis 69 Jahre', ar: 'العمر 50 إلى 69' },
		from70: { en: 'Age 70 to 89', de: '70 bis 89 Jahre', ar: 'العمر 70 إلى 89' },
	},
	bands: {
		lowToModerate: {
			label: { en: 'Low to moderate risk', de: 'Niedriges bis mittleres Risiko', ar: 'خطر منخفض إلى متوسط' },
			physician: {
				en: 'The 10-year risk of infarction, stroke or cardiovascular death is below the ESC 2021 high-risk threshold for this age. Lifetime risk can still be high; your prevention guideline lists the risk modifiers.',
				de: 'Das 10-Jahres-Risiko für Infarkt, Schlaganfall oder kardiovaskulären Tod liegt unter der Hochrisikoschwelle der ESC 2021 für dieses Alter. Das Lebenszeitrisiko kann dennoch hoch sein; Risikomodifikatoren nennt Ihre Präventionsleitlinie.',
				ar: 'خطر الاحتشاء أو السكتة أو الوفاة القلبية الوعائية خلال 10 سنوات دون عتبة الخطر المرتفع لهذا العمر وفق ESC 2021. قد يبقى الخطر مدى الحياة مرتفعًا، وتذكر إرشادات الوقاية لديك معدِّلات الخطر.',
			},
			patient: {
				en: 'Out of 100 people like you, about this many would have a heart attack or stroke, or die of heart or artery disease, within 10 years. That is the lowest of the three groups for your age.',
				de: 'Von 100 Menschen wie Ihnen erleiden etwa so viele binnen 10 Jahren einen Herzinfarkt oder Schlaganfall oder sterben an einer Herz-Kreislauf-Erkrankung. Das ist die niedrigste der drei Gruppen für Ihr Alter.',
				ar: 'من كل 100 شخص مثلك، يصاب نحو هذا العدد بنوبة قلبية أو سكتة أو يتوفى بمرض في القلب أو الشرايين خلال 10 سنوات. وهذه أدنى الفئات الثلاث لعمرك.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'For this age, the ESC 2021 guideline classes this 10-year risk of fatal and non-fatal events as high. Family history, lipoprotein(a) and frailty are not in the model; weigh them by your prevention guideline.',
				de: 'Für dieses Alter stuft die ESC-Leitlinie 2021 dieses 10-Jahres-Risiko tödlicher und nichttödlicher Ereignisse als hoch ein. Familienanamnese, Lipoprotein(a) und Gebrechlichkeit fehlen im Modell; gewichten Sie sie nach Ihrer Präventionsleitlinie.',
				ar: 'تصنّف إرشادات ESC 2021 هذا الخطر للحوادث المميتة وغير المميتة خلال 10 سنوات مرتفعًا لهذا العمر. لا يشمل النموذج القصة العائلية والبروتين الشحمي (a) ووهن الشيخوخة، فراعِها وفق إرشادات الوقاية لديك.',
			},
			patient: {
				en: 'This chance of a heart attack or stroke within 10 years counts as high at your age. It is an estimate that can change, so ask your doctor which of your values matter most.',
				de: 'Diese Wahrscheinlichkeit für Herzinfarkt oder Schlaganfall binnen 10 Jahren gilt in Ihrem Alter als hoch. Sie ist eine Schätzung und veränderbar; fragen Sie in Ihrer Praxis, welche Ihrer Werte am meisten zählen.',
				ar: 'يُعدّ هذا الاحتمال للإصابة بنوبة قلبية أو سكتة خلال 10 سنوات مرتفعًا في عمرك. وهو تقدير قابل للتغيير، فاسأل طبيبك أي قيمك أكثر أهمية.',
			},
		},
		veryHigh: {
			label: { en: 'Very high risk', de: 'Sehr hohes Risiko', ar: 'خطر مرتفع جدًا' },
			physician: {
				en: 'The 10-year estimate lies in the highest ESC 2021 category for this age. In older people age drives much of it, so read it with comorbidity, preferences and your prevention guideline.',
				de: 'Die 10-Jahres-Schätzung liegt in der höchsten Kategorie der ESC 2021 für dieses Alter. Bei Älteren geht sie großenteils auf das Alter zurück; werten Sie sie mit Komorbidität, Präferenzen und Ihrer Präventionsleitlinie.',
				ar: 'يقع تقدير السنوات الـ 10 في أعلى فئات ESC 2021 لهذا العمر. يعود جزء كبير منه إلى العمر لدى المسنين، فاقرأه مع الأمراض المرافقة وتفضيلات المريض وإرشادات الوقاية لديك.',
			},
			patient: {
				en: 'Your estimated chance of a heart attack or stroke within 10 years is in the highest group. Book an appointment soon to talk about what could bring it down.',
				de: 'Ihre geschätzte Wahrscheinlichkeit für Herzinfarkt oder Schlaganfall binnen 10 Jahren liegt in der höchsten Gruppe. Vereinbaren Sie bald einen Termin, um zu besprechen, was sie senken könnte.',
				ar: 'احتمال إصابتك المقدّر بنوبة قلبية أو سكتة خلال 10 سنوات يقع في أعلى الفئات. احجز موعدًا قريبًا لمناقشة ما يمكن أن يخفضه.',
			},
		},
	},
}
