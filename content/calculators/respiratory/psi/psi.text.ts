import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'
import { crbInputText } from '../pneumonia.text'

export const text = {
	name: {
		en: 'Pneumonia Severity Index',
		de: 'Pneumonie-Schweregrad-Index (PSI)',
		ar: 'مؤشر شدة الالتهاب الرئوي',
	},
	shortName: { en: 'PSI', de: 'PSI', ar: 'مؤشر PSI' },
	aliases: {
		en: ['PSI', 'PORT score', 'Fine score'],
		de: ['Fine-Score', 'PORT-Score'],
		ar: ['مقياس فاين', 'مقياس بورت'],
	},
	keywords: {
		en: [
			'pneumonia',
			'CAP',
			'community-acquired pneumonia',
			'pneumonia mortality',
			'chest infection',
			'lung infection',
		],
		de: [
			'Pneumonie',
			'Lungenentzündung',
			'ambulant erworbene Pneumonie',
			'Pneumonie-Letalität',
			'Risikoklasse',
			'Atemwegsinfekt',
		],
		ar: [
			'التهاب رئوي',
			'ذات الرئة',
			'التهاب رئوي مكتسب من المجتمع',
			'وفيات الالتهاب الرئوي',
			'عدوى صدرية',
			'التهاب الرئة',
		],
	},
	purpose: {
		en: 'Mortality risk class in community-acquired pneumonia',
		de: 'Letalitäts-Risikoklasse bei ambulant erworbener Pneumonie',
		ar: 'فئة خطر الوفاة في الالتهاب الرئوي المكتسب من المجتمع',
	},
	variant: { en: 'Fine 1997, both steps', de: 'Fine 1997, beide Schritte', ar: 'نسخة Fine 1997 بخطوتيها' },
	population: {
		en: 'Adults with community-acquired pneumonia. People with HIV were not studied.',
		de: 'Erwachsene mit ambulant erworbener Pneumonie. Menschen mit HIV wurden nicht untersucht.',
		ar: 'البالغون المصابون بالتهاب رئوي مكتسب من المجتمع. لم تشمل الدراسة المصابين بفيروس نقص المناعة.',
	},
	pitfalls: [
		{
			en: 'Age dominates the total, so severe illness in a young adult can fall in a low class.',
			de: 'Das Alter prägt die Summe, sodass schwer kranke junge Erwachsene in eine niedrige Klasse fallen können.',
			ar: 'يطغى العمر على المجموع، فقد يقع شاب شديد المرض في فئة منخفضة.',
		},
		{
			en: 'A test that was not done scores as normal and can lower the class.',
			de: 'Eine nicht durchgeführte Untersuchung zählt als normal und kann die Klasse senken.',
			ar: 'يُحتسب الفحص غير المُجرى طبيعيًا وقد يخفض الفئة.',
		},
	],
	sections: {
		demographics: { en: 'Patient', de: 'Person', ar: 'المريض' },
		comorbidity: { en: 'Coexisting illness', de: 'Begleiterkrankungen', ar: 'الأمراض المرافقة' },
		examination: { en: 'Examination', de: 'Untersuchung', ar: 'الفحص السريري' },
		investigations: { en: 'Laboratory and X-ray', de: 'Labor und Röntgen', ar: 'المختبر والأشعة' },
	},
	inputs: {
		age: {
			label: quantities.age.name,
			hint: {
				en: 'One point for each completed year',
				de: 'Ein Punkt je vollendetem Lebensjahr',
				ar: 'نقطة لكل سنة مكتملة',
			},
		},
		sex: commonInputText.sex,
		nursingHomeResident: {
			label: { en: 'Lives in a nursing home', de: 'Lebt im Pflegeheim', ar: 'يقيم في دار رعاية' },
		},
		neoplasticDisease: {
			label: { en: 'Cancer', de: 'Krebserkrankung', ar: 'سرطان' },
			hint: {
				en: 'Active or diagnosed within a year, except basal or squamous skin cancer',
				de: 'Aktiv oder im letzten Jahr diagnostiziert, außer Basalzell- oder Plattenepithelkarzinom der Haut',
				ar: 'نشط أو شُخّص خلال سنة، عدا سرطان الجلد القاعدي أو الحرشفي',
			},
		},
		liverDisease: {
			...commonInputText.liverDisease,
			hint: {
				en: 'Cirrhosis or another chronic liver disease',
				de: 'Leberzirrhose oder andere chronische Lebererkrankung',
				ar: 'تشمع الكبد أو مرض كبدي مزمن آخر',
			},
		},
		heartFailure: {
			...commonInputText.heartFailure,
			hint: {
				en: 'Documented systolic or diastolic dysfunction',
				de: 'Dokumentierte systolische oder diastolische Dysfunktion',
				ar: 'خلل انقباضي أو انبساطي موثّق',
			},
		},
		cerebrovascularDisease: {
			label: { en: 'Cerebrovascular disease', de: 'Zerebrovaskuläre Erkrankung', ar: 'مرض وعائي دماغي' },
			hint: { en: 'Stroke or TIA', de: 'Schlaganfall oder TIA', ar: 'سكتة دماغية أو نوبة إقفارية عابرة' },
		},
		renalDisease: {
			label: { en: 'Kidney disease', de: 'Nierenerkrankung', ar: 'مرض كلوي' },
			hint: {
				en: 'Chronic disease, or abnormal urea and creatinine on record',
				de: 'Chronische Erkrankung oder dokumentierte auffällige Harnstoff- und Kreatininwerte',
				ar: 'مرض مزمن، أو قيم يوريا وكرياتينين غير طبيعية في السجل',
			},
		},
		alteredMentalStatus: {
			...commonInputText.alteredMentalStatus,
			hint: {
				en: 'New disorientation, stupor or coma',
				de: 'Neue Desorientierung, Sopor oder Koma',
				ar: 'توهان حديث أو ذهول أو غيبوبة',
			},
		},
		respiratoryRate30OrOver: crbInputText.respiratoryRate30OrOver,
		systolicBloodPressureUnder90: {
			label: {
				en: 'Systolic pressure below 90 mmHg',
				de: 'Systolischer Druck unter 90 mmHg',
				ar: 'الضغط الانقباضي أقل من 90 mmHg',
			},
		},
		abnormalTemperature: {
			label: {
				en: 'Very low or high temperature',
				de: 'Sehr niedrige oder hohe Temperatur',
				ar: 'حرارة شديدة الانخفاض أو الارتفاع',
			},
			hint: {
				en: 'Below 35 °C (95 °F), or 40 °C (104 °F) or more',
				de: 'Unter 35 °C (95 °F) oder ab 40 °C (104 °F)',
				ar: 'أقل من 35 °C (95 °F)، أو 40 °C (104 °F) فأكثر',
			},
		},
		heartRate125OrOver: {
			label: { en: 'Pulse 125/min or more', de: 'Puls ab 125/min', ar: 'النبض 125 في الدقيقة فأكثر' },
		},
		lowPh: {
			label: { en: 'Arterial pH below 7.35', de: 'Arterieller pH unter 7.35', ar: 'pH الشرياني أقل من 7.35' },
		},
		elevatedUrea: {
			label: { en: 'Urea 11 mmol/L or more', de: 'Harnstoff ab 11 mmol/L', ar: 'اليوريا 11 mmol/L فأكثر' },
			hint: {
				en: 'BUN 30 mg/dL or more, or urea 64 mg/dL or more',
				de: 'BUN ab 30 mg/dL oder Harnstoff ab 64 mg/dL',
				ar: 'BUN بمقدار 30 mg/dL فأكثر، أو اليوريا 64 mg/dL فأكثر',
			},
		},
		sodiumUnder130: {
			label: {
				en: 'Sodium below 130 mmol/L (mEq/L)',
				de: 'Natrium unter 130 mmol/L (mEq/L)',
				ar: 'الصوديوم أقل من 130 mmol/L (mEq/L)',
			},
		},
		elevatedGlucose: {
			label: {
				en: 'Glucose 14 mmol/L (250 mg/dL) or more',
				de: 'Glukose ab 14 mmol/L (250 mg/dL)',
				ar: 'الغلوكوز 14 mmol/L (250 mg/dL) فأكثر',
			},
		},
		hematocritUnder30: {
			label: { en: 'Haematocrit below 30%', de: 'Hämatokrit unter 30%', ar: 'الهيماتوكريت أقل من 30%' },
		},
		hypoxemia: {
			label: { en: 'Hypoxaemia', de: 'Hypoxämie', ar: 'نقص الأكسجة' },
			hint: {
				en: 'PaO₂ below 60 mmHg (8 kPa), or saturation below 90%',
				de: 'PaO₂ unter 60 mmHg (8 kPa) oder Sättigung unter 90%',
				ar: 'PaO₂ أقل من 60 mmHg (8 kPa)، أو التشبع أقل من 90%',
			},
		},
		pleuralEffusion: commonInputText.pleuralEffusion,
	},
	terms: {
		classIRule: {
			en: 'Class I rule: age 50 or less, no listed illness or examination finding',
			de: 'Regel für Klasse I: höchstens 50 Jahre, keine der Begleiterkrankungen oder Untersuchungsbefunde',
			ar: 'قاعدة الفئة I: العمر 50 فأقل، دون أي من الأمراض أو موجودات الفحص المذكورة',
		},
	},
	reasons: {
		child: {
			en: 'The index was derived in people aged 18 or older and has no classes for childhood pneumonia.',
			de: 'Der Index wurde an Personen ab 18 Jahren entwickelt und hat keine Klassen für die Pneumonie im Kindesalter.',
			ar: 'وُضع المؤشر لمن أعمارهم 18 سنة فأكثر، وليست فيه فئات للالتهاب الرئوي لدى الأطفال.',
		},
	},
	alerts: {
		unstableSigns: {
			physician: {
				en: 'Altered mental status, marked tachypnoea, hypotension, acidaemia or hypoxaemia can mean severe pneumonia in any class.',
				de: 'Bewusstseinsstörung, ausgeprägte Tachypnoe, Hypotonie, Azidämie oder Hypoxämie können in jeder Klasse eine schwere Pneumonie anzeigen.',
				ar: 'قد يعني تغيّر الوعي أو تسرّع التنفس الشديد أو هبوط الضغط أو احمضاض الدم أو نقص الأكسجة التهابًا رئويًا شديدًا في أي فئة.',
			},
			patient: {
				en: 'At least one of your findings can be dangerous with pneumonia, whatever the class. Get medical help now.',
				de: 'Mindestens einer Ihrer Befunde kann bei einer Lungenentzündung gefährlich sein, unabhängig von der Klasse. Holen Sie sofort ärztliche Hilfe.',
				ar: 'إحدى نتائجك على الأقل قد تكون خطيرة مع الالتهاب الرئوي، أيًا كانت الفئة. اطلب المساعدة الطبية الآن.',
			},
		},
		abnormalInvestigations: {
			physician: {
				en: 'Class I is assigned before laboratory and X-ray findings, so it ignores the abnormal ones entered here and may understate the risk.',
				de: 'Klasse I wird vor Labor und Röntgen vergeben; sie übergeht daher die eingegebenen auffälligen Befunde und kann das Risiko unterschätzen.',
				ar: 'تُحدَّد الفئة I قبل نتائج المختبر والأشعة، فهي تتجاهل النتائج غير الطبيعية المُدخلة وقد تقلل تقدير الخطر.',
			},
			patient: {
				en: 'This class leaves out your abnormal test results. Have a doctor look at them straight away.',
				de: 'Diese Klasse lässt Ihre auffälligen Befunde außer Acht. Lassen Sie diese Befunde umgehend ärztlich ansehen.',
				ar: 'لا تراعي هذه الفئة نتائج فحوصك غير الطبيعية. اعرض تلك الفحوص على طبيب فورًا.',
			},
		},
	},
	bandGroups: {
		step1: { en: 'Class I rule met', de: 'Regel für Klasse I erfüllt', ar: 'قاعدة الفئة I متحققة' },
		step2: { en: 'Otherwise, by points', de: 'Sonst nach Punkten', ar: 'وإلا فبحسب النقاط' },
	},
	bands: {
		i: {
			label: { en: 'Class I · Lowest risk', de: 'Klasse I · Geringstes Risiko', ar: 'الفئة I · أدنى خطر' },
			physician: {
				en: 'Class I follows from age, history and examination, not from the points. Its 30-day mortality was 0.1% to 0.4% across the three study cohorts.',
				de: 'Klasse I ergibt sich aus Alter, Anamnese und Untersuchung, nicht aus den Punkten. Ihre 30-Tage-Letalität betrug in den drei Studienkohorten 0.1% bis 0.4%.',
				ar: 'تُستمد الفئة I من العمر والقصة والفحص لا من النقاط. تراوحت وفياتها خلال 30 يومًا بين 0.1% و0.4% في مجموعات الدراسة الثلاث.',
			},
			patient: {
				en: 'Your age, history and examination place you in the group that does best with pneumonia. Still seek help if your breathing worsens.',
				de: 'Nach Alter, Vorgeschichte und Untersuchung gehören Sie zur Gruppe mit dem günstigsten Verlauf einer Lungenentzündung. Holen Sie dennoch Hilfe, wenn die Atmung schlechter wird.',
				ar: 'يضعك عمرك وتاريخك المرضي وفحصك في المجموعة الأفضل تعافيًا من الالتهاب الرئوي. اطلب المساعدة مع ذلك إن ساء تنفسك.',
			},
		},
		ii: {
			label: { en: 'Class II · Low risk', de: 'Klasse II · Niedriges Risiko', ar: 'الفئة II · خطر منخفض' },
			physician: {
				en: 'In class II, 0.6% to 0.7% of patients died within 30 days. Hypoxaemia adds few points, and oral intake and social circumstances add none.',
				de: 'In Klasse II starben 0.6% bis 0.7% binnen 30 Tagen. Hypoxämie ergibt nur wenige Punkte, orale Aufnahme und soziale Umstände gar keine.',
				ar: 'توفي من مرضى الفئة II ما بين 0.6% و0.7% خلال 30 يومًا. لا يضيف نقص الأكسجة إلا نقاطًا قليلة، ولا يُحتسب التناول الفموي ولا الظروف الاجتماعية.',
			},
			patient: {
				en: 'Nearly everyone with this result recovers from pneumonia. Contact your doctor if you cannot drink, get more breathless or stay feverish.',
				de: 'Fast alle mit diesem Ergebnis überstehen die Lungenentzündung. Melden Sie sich in Ihrer Arztpraxis, wenn Sie nicht trinken können, kurzatmiger werden oder weiter fiebern.',
				ar: 'يتعافى من الالتهاب الرئوي كل أصحاب هذه النتيجة تقريبًا. تواصل مع طبيبك إن عجزت عن الشرب أو ازداد ضيق نفسك أو استمرت الحمى.',
			},
		},
		iii: {
			label: {
				en: 'Class III · Fairly low risk',
				de: 'Klasse III · Eher niedriges Risiko',
				ar: 'الفئة III · خطر منخفض نسبيًا',
			},
			physician: {
				en: 'This is the highest of the study’s three low-risk classes, with a 30-day mortality of 0.9% to 2.8%. See your local pneumonia pathway for this class.',
				de: 'Dies ist die höchste der drei Niedrigrisikoklassen der Studie, mit einer 30-Tage-Letalität von 0.9% bis 2.8%. Maßgeblich für diese Klasse ist Ihr lokaler Pneumonie-Standard.',
				ar: 'هذه أعلى فئات الخطر المنخفض الثلاث في الدراسة، بوفيات خلال 30 يومًا بين 0.9% و2.8%. راجع البروتوكول المحلي للالتهاب الرئوي بشأن هذه الفئة.',
			},
			patient: {
				en: 'Most people in this group recover, but age or other findings add some risk. Agree with a doctor today how your pneumonia will be watched.',
				de: 'Die meisten in dieser Gruppe werden gesund, doch Alter oder andere Befunde erhöhen das Risiko etwas. Klären Sie heute ärztlich, wie Ihre Lungenentzündung überwacht wird.',
				ar: 'يتعافى معظم أفراد هذه المجموعة، لكن العمر أو نتائج أخرى تزيد الخطر قليلًا. اتفق مع طبيب اليوم على طريقة متابعة الالتهاب الرئوي.',
			},
		},
		iv: {
			label: { en: 'Class IV · Raised risk', de: 'Klasse IV · Erhöhtes Risiko', ar: 'الفئة IV · خطر زائد' },
			physician: {
				en: 'Class IV had a 30-day mortality of 9.3% in the PORT validation cohort. It is outside the low-risk group that the rule was built to find.',
				de: 'Klasse IV hatte in der PORT-Validierungskohorte eine 30-Tage-Letalität von 9.3%. Sie liegt außerhalb der Niedrigrisikogruppe, die die Regel erkennen soll.',
				ar: 'بلغت وفيات الفئة IV خلال 30 يومًا 9.3% في مجموعة التحقق PORT. وهي خارج مجموعة الخطر المنخفض التي وُضعت القاعدة لتحديدها.',
			},
			patient: {
				en: 'With these findings, pneumonia can take a serious course. If a doctor has not yet assessed you for it, get medical help now.',
				de: 'Mit diesen Befunden kann eine Lungenentzündung schwer verlaufen. Wenn Sie deswegen noch nicht untersucht wurden, holen Sie sofort ärztliche Hilfe.',
				ar: 'مع هذه النتائج قد يأخذ الالتهاب الرئوي مسارًا خطيرًا. إن لم يفحصك طبيب بسببه بعد، اطلب المساعدة الطبية الآن.',
			},
		},
		v: {
			label: { en: 'Class V · Highest risk', de: 'Klasse V · Höchstes Risiko', ar: 'الفئة V · أعلى خطر' },
			physician: {
				en: 'Above 130 points, 27% of the PORT cohort died within 30 days. The index does not measure the need for organ support, for which your local criteria apply.',
				de: 'Über 130 Punkten starben 27% der PORT-Kohorte binnen 30 Tagen. Den Bedarf an Organunterstützung misst der Index nicht; dafür gelten Ihre lokalen Kriterien.',
				ar: 'فوق 130 نقطة توفي 27% من مجموعة PORT خلال 30 يومًا. لا يقيس المؤشر الحاجة إلى دعم الأعضاء، والمرجع فيها معاييرك المحلية.',
			},
			patient: {
				en: 'This is the group in which pneumonia is most often life-threatening. Get medical help now.',
				de: 'In dieser Gruppe ist eine Lungenentzündung am häufigsten lebensbedrohlich. Holen Sie sofort ärztliche Hilfe.',
				ar: 'هذه هي المجموعة التي يهدد فيها الالتهاب الرئوي الحياة أكثر من غيرها. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
