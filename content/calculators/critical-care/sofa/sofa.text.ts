import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'SOFA score', de: 'SOFA-Score', ar: 'مقياس SOFA' },
	aliases: {
		en: ['SOFA', 'Sequential Organ Failure Assessment', 'Sepsis-related Organ Failure Assessment'],
		de: ['SOFA', 'Sequential Organ Failure Assessment'],
		ar: ['SOFA', 'سوفا', 'التقييم المتتابع لفشل الأعضاء'],
	},
	keywords: {
		en: [
			'organ failure',
			'sepsis',
			'organ dysfunction',
			'intensive care',
			'ICU',
			'septic shock',
			'multi-organ failure',
			'MODS',
			'ITU',
		],
		de: [
			'Organversagen',
			'Sepsis',
			'Organdysfunktion',
			'Multiorganversagen',
			'Intensivstation',
			'septischer Schock',
			'Blutvergiftung',
			'MOV',
			'ITS',
		],
		ar: [
			'فشل الأعضاء',
			'الإنتان',
			'خلل وظائف الأعضاء',
			'العناية المركزة',
			'صدمة إنتانية',
			'تسمم الدم',
			'الرعاية المركزة',
		],
	},
	purpose: {
		en: 'Dysfunction of six organ systems in critical illness',
		de: 'Dysfunktion von sechs Organsystemen bei kritisch Kranken',
		ar: 'خلل وظائف ستة أجهزة لدى مرضى الحالات الحرجة',
	},
	variant: {
		en: 'Original version, Vincent 1996',
		de: 'Originalfassung, Vincent 1996',
		ar: 'النسخة الأصلية، Vincent 1996',
	},
	population: {
		en: 'Critically ill adults, with or without sepsis.',
		de: 'Kritisch kranke Erwachsene mit oder ohne Sepsis.',
		ar: 'البالغون ذوو الحالات الحرجة، مع إنتان أو دونه.',
	},
	pitfalls: [
		{
			en: 'SOFA-2 (2025) has other thresholds. Do not mix or compare the two versions.',
			de: 'SOFA-2 (2025) hat andere Grenzwerte. Mischen oder vergleichen Sie die beiden Fassungen nicht.',
			ar: 'لنسخة SOFA-2 (2025) حدود أخرى. لا تخلط بين النسختين ولا تقارن بينهما.',
		},
		{
			en: 'Sedation and chronic organ disease add points that do not reflect acute dysfunction.',
			de: 'Sedierung und chronische Organschäden ergeben Punkte, die keine akute Dysfunktion abbilden.',
			ar: 'تضيف التهدئة وأمراض الأعضاء المزمنة نقاطًا لا تعكس خللًا حادًا.',
		},
		{
			en: 'Dialysis and vasopressin have no points of their own, so the total can be too low with either.',
			de: 'Dialyse und Vasopressin erhalten keine eigenen Punkte; die Summe kann dann zu niedrig sein.',
			ar: 'ليس لغسيل الكلى ولا للفازوبريسين نقاط خاصة، فقد يأتي المجموع مع أيٍّ منهما أدنى من الحقيقة.',
		},
	],
	formNote: {
		en: 'Choose the worst value of the past 24 hours for each organ.',
		de: 'Wählen Sie für jedes Organ den schlechtesten Wert der letzten 24 Stunden.',
		ar: 'اختر لكل عضو أسوأ قيمة خلال آخر 24 ساعة.',
	},
	inputs: {
		respiration: {
			label: { en: 'Respiration: PaO₂/FiO₂', de: 'Atmung: PaO₂/FiO₂', ar: 'التنفس: PaO₂/FiO₂' },
			hint: {
				en: 'Without respiratory support, the maximum is 2 points',
				de: 'Ohne Atemunterstützung höchstens 2 Punkte',
				ar: 'دون دعم تنفسي يكون الحد الأقصى للنقاط 2',
			},
			options: {
				'400-or-over': {
					label: {
						en: '400 mmHg (53.3 kPa) or more',
						de: 'Ab 400 mmHg (53.3 kPa)',
						ar: '400 mmHg (53.3 kPa) فأكثر',
					},
				},
				'under-400': {
					label: {
						en: 'Below 400 mmHg (53.3 kPa)',
						de: 'Unter 400 mmHg (53.3 kPa)',
						ar: 'أقل من 400 mmHg (53.3 kPa)',
					},
				},
				'under-300': {
					label: {
						en: 'Below 300 mmHg (40 kPa)',
						de: 'Unter 300 mmHg (40 kPa)',
						ar: 'أقل من 300 mmHg (40 kPa)',
					},
				},
				'under-200-with-support': {
					label: {
						en: 'Below 200 mmHg (26.7 kPa), with support',
						de: 'Unter 200 mmHg (26.7 kPa), mit Atemunterstützung',
						ar: 'أقل من 200 mmHg (26.7 kPa) مع دعم تنفسي',
					},
				},
				'under-100-with-support': {
					label: {
						en: 'Below 100 mmHg (13.3 kPa), with support',
						de: 'Unter 100 mmHg (13.3 kPa), mit Atemunterstützung',
						ar: 'أقل من 100 mmHg (13.3 kPa) مع دعم تنفسي',
					},
				},
			},
		},
		coagulation: {
			label: { en: 'Coagulation: platelets', de: 'Gerinnung: Thrombozyten', ar: 'التخثر: الصفيحات' },
			hint: { en: 'In ×10⁹/L or ×10³/µL', de: 'In ×10⁹/L oder ×10³/µL', ar: 'بوحدة ×10⁹/L أو ×10³/µL' },
			options: {
				'150-or-over': { label: { en: '150 or more', de: 'Ab 150', ar: '150 فأكثر' } },
				'under-150': { label: { en: '100–149', de: '100–149', ar: '100–149' } },
				'under-100': { label: { en: '50–99', de: '50–99', ar: '50–99' } },
				'under-50': { label: { en: '20–49', de: '20–49', ar: '20–49' } },
				'under-20': { label: { en: 'Below 20', de: 'Unter 20', ar: 'أقل من 20' } },
			},
		},
		liver: {
			label: { en: 'Liver: bilirubin', de: 'Leber: Bilirubin', ar: 'الكبد: البيليروبين' },
			options: {
				'under-1.2': {
					label: {
						en: 'Below 20 µmol/L (1.2 mg/dL)',
						de: 'Unter 20 µmol/L (1.2 mg/dL)',
						ar: 'أقل من 20 µmol/L (1.2 mg/dL)',
					},
				},
				'1.2-1.9': {
					label: {
						en: '20–32 µmol/L (1.2–1.9 mg/dL)',
						de: '20–32 µmol/L (1.2–1.9 mg/dL)',
						ar: '20–32 µmol/L (1.2–1.9 mg/dL)',
					},
				},
				'2.0-5.9': {
					label: {
						en: '33–101 µmol/L (2.0–5.9 mg/dL)',
						de: '33–101 µmol/L (2.0–5.9 mg/dL)',
						ar: '33–101 µmol/L (2.0–5.9 mg/dL)',
					},
				},
				'6.0-11.9': {
					label: {
						en: '102–204 µmol/L (6.0–11.9 mg/dL)',
						de: '102–204 µmol/L (6.0–11.9 mg/dL)',
						ar: '102–204 µmol/L (6.0–11.9 mg/dL)',
					},
				},
				'12.0-or-over': {
					label: {
						en: 'Above 204 µmol/L (12.0 mg/dL or more)',
						de: 'Über 204 µmol/L (ab 12.0 mg/dL)',
						ar: 'أعلى من 204 µmol/L، أو 12.0 mg/dL فأكثر',
					},
				},
			},
		},
		cardiovascular: {
			label: { en: 'Circulation', de: 'Kreislauf', ar: 'الدوران' },
			hint: {
				en: 'Doses in µg/kg/min, given for at least one hour',
				de: 'Dosen in µg/kg/min, über mindestens eine Stunde',
				ar: 'الجرعات بوحدة µg/kg/min، لمدة ساعة على الأقل',
			},
			options: {
				'no-hypotension': {
					label: {
						en: 'Mean pressure 70 mmHg or more, no catecholamines',
						de: 'Mitteldruck ab 70 mmHg, keine Katecholamine',
						ar: 'الضغط الوسطي 70 mmHg فأكثر، دون كاتيكولامينات',
					},
				},
				'map-under-70': {
					label: {
						en: 'Mean pressure below 70 mmHg, no catecholamines',
						de: 'Mitteldruck unter 70 mmHg, keine Katecholamine',
						ar: 'الضغط الوسطي أقل من 70 mmHg، دون كاتيكولامينات',
					},
				},
				'low-dose-dopamine-or-dobutamine': {
					label: {
						en: 'Dopamine up to 5, or any dobutamine',
						de: 'Dopamin bis 5 oder Dobutamin in jeder Dosis',
						ar: 'دوبامين 5 فأقل، أو دوبوتامين بأي جرعة',
					},
				},
				'medium-dose-vasopressor': {
					label: {
						en: 'Noradrenaline or adrenaline up to 0.1, or dopamine above 5',
						de: 'Noradrenalin oder Adrenalin bis 0.1 oder Dopamin über 5',
						ar: 'نورأدرينالين أو أدرينالين 0.1 فأقل، أو دوبامين أعلى من 5',
					},
				},
				'high-dose-vasopressor': {
					label: {
						en: 'Noradrenaline or adrenaline above 0.1, or dopamine above 15',
						de: 'Noradrenalin oder Adrenalin über 0.1 oder Dopamin über 15',
						ar: 'نورأدرينالين أو أدرينالين أعلى من 0.1، أو دوبامين أعلى من 15',
					},
				},
			},
		},
		centralNervousSystem: {
			...commonInputText.gcs,
			options: {
				'gcs-15': { label: { en: '15', de: '15', ar: '15' } },
				'gcs-13-14': { label: { en: '13–14', de: '13–14', ar: '13–14' } },
				'gcs-10-12': { label: { en: '10–12', de: '10–12', ar: '10–12' } },
				'gcs-6-9': { label: { en: '6–9', de: '6–9', ar: '6–9' } },
				'gcs-under-6': { label: { en: '3–5', de: '3–5', ar: '3–5' } },
			},
		},
		renal: {
			label: {
				en: 'Kidneys: creatinine or urine output',
				de: 'Niere: Kreatinin oder Urinmenge',
				ar: 'الكلى: الكرياتينين أو كمية البول',
			},
			hint: {
				en: 'The worse of the two decides',
				de: 'Der schlechtere Befund entscheidet',
				ar: 'يُعتمد الأسوأ منهما',
			},
			options: {
				'under-1.2': {
					label: {
						en: 'Below 110 µmol/L (1.2 mg/dL)',
						de: 'Unter 110 µmol/L (1.2 mg/dL)',
						ar: 'أقل من 110 µmol/L (1.2 mg/dL)',
					},
				},
				'1.2-1.9': {
					label: {
						en: '110–170 µmol/L (1.2–1.9 mg/dL)',
						de: '110–170 µmol/L (1.2–1.9 mg/dL)',
						ar: '110–170 µmol/L (1.2–1.9 mg/dL)',
					},
				},
				'2.0-3.4': {
					label: {
						en: '171–299 µmol/L (2.0–3.4 mg/dL)',
						de: '171–299 µmol/L (2.0–3.4 mg/dL)',
						ar: '171–299 µmol/L (2.0–3.4 mg/dL)',
					},
				},
				'3.5-4.9-or-urine-under-500': {
					label: {
						en: '300–440 µmol/L (3.5–4.9 mg/dL), or urine below 500 mL a day',
						de: '300–440 µmol/L (3.5–4.9 mg/dL) oder Urin unter 500 mL am Tag',
						ar: '300–440 µmol/L (3.5–4.9 mg/dL)، أو بول أقل من 500 mL يوميًا',
					},
				},
				'5.0-or-over-or-urine-under-200': {
					label: {
						en: 'Above 440 µmol/L (5.0 mg/dL or more), or urine below 200 mL a day',
						de: 'Über 440 µmol/L (ab 5.0 mg/dL) oder Urin unter 200 mL am Tag',
						ar: 'أعلى من 440 µmol/L، أو 5.0 mg/dL فأكثر، أو بول أقل من 200 mL يوميًا',
					},
				},
			},
		},
	},
	alerts: {
		organFailure: {
			physician: {
				en: 'At least one organ scores 3 or 4, the conventional range of organ failure, whatever the total.',
				de: 'Mindestens ein Organ erreicht 3 oder 4 Punkte, was unabhängig von der Summe üblicherweise als Organversagen gilt.',
				ar: 'سجّل عضو واحد على الأقل 3 أو 4 نقاط، وهو المجال المتعارف عليه لفشل العضو أيًا كان المجموع.',
			},
			patient: {
				en: 'At least one organ is severely affected. Unless a hospital team is already treating this, get medical help now.',
				de: 'Mindestens ein Organ ist schwer beeinträchtigt. Falls das nicht schon im Krankenhaus behandelt wird, holen Sie sofort ärztliche Hilfe.',
				ar: 'هناك عضو واحد على الأقل متأثر بشدة. ما لم يكن فريق المستشفى يعالج ذلك بالفعل، اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		total: {
			label: { en: 'Organ dysfunction score', de: 'Summe der Organpunkte', ar: 'مجموع نقاط الأعضاء' },
			physician: {
				en: 'SOFA has no severity classes; mortality rises with the total and with an upward trend. Sepsis-3 uses an acute rise of 2 or more due to infection, as applied by your local sepsis pathway.',
				de: 'SOFA kennt keine Schweregrade; die Letalität steigt mit der Summe und mit ansteigendem Verlauf. Sepsis-3 verlangt einen akuten infektionsbedingten Anstieg um mindestens 2; maßgeblich ist Ihr lokaler Sepsis-Standard.',
				ar: 'ليس لمقياس SOFA فئات شدة، وتزداد الوفيات بارتفاع المجموع وتصاعده. يعتمد تعريف Sepsis-3 ارتفاعًا حادًا بمقدار 2 فأكثر بسبب العدوى، وفق ما يطبقه بروتوكول الإنتان المحلي.',
			},
			patient: {
				en: 'The number sums up how much six vital body systems are struggling, and lower is better. How it changes from day to day tells the care team more than one value.',
				de: 'Die Zahl fasst zusammen, wie stark sechs lebenswichtige Organsysteme belastet sind; niedriger ist besser. Der Verlauf von Tag zu Tag sagt dem Behandlungsteam mehr als ein Einzelwert.',
				ar: 'يلخص الرقم مدى تأثر ستة أجهزة حيوية في الجسم، وكلما انخفض كان أفضل. تغيّره من يوم لآخر يفيد الفريق الطبي أكثر من قيمة واحدة.',
			},
		},
	},
}
