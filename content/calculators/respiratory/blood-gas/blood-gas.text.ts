import * as quantities from '@/content/quantities'
import { gapText } from '../../renal/anion-gap-formulas.text'
import { oxygenationText } from '../oxygenation-formulas.text'

const disorders = {
	metabolicAcidosis: { en: 'Metabolic acidosis', de: 'Metabolische Azidose', ar: 'حماض استقلابي' },
	highGapAcidosis: {
		en: 'High-gap metabolic acidosis',
		de: 'Azidose mit großer Anionenlücke',
		ar: 'حماض استقلابي مرتفع الفجوة',
	},
	normalGapAcidosis: {
		en: 'Normal-gap metabolic acidosis',
		de: 'Azidose mit normaler Anionenlücke',
		ar: 'حماض استقلابي طبيعي الفجوة',
	},
	metabolicAlkalosis: { en: 'Metabolic alkalosis', de: 'Metabolische Alkalose', ar: 'قلاء استقلابي' },
	respiratoryAcidosis: { en: 'Respiratory acidosis', de: 'Respiratorische Azidose', ar: 'حماض تنفسي' },
	respiratoryAlkalosis: { en: 'Respiratory alkalosis', de: 'Respiratorische Alkalose', ar: 'قلاء تنفسي' },
}

export const text = {
	name: { en: 'Blood gas interpretation', de: 'Blutgasanalyse', ar: 'تفسير غازات الدم' },
	shortName: { en: 'Blood gas', de: 'Blutgasanalyse', ar: 'غازات الدم' },
	aliases: {
		en: ['ABG', 'arterial blood gas', 'Winters formula'],
		de: ['BGA', 'Astrup', 'Winters-Formel'],
		ar: ['غازات الدم الشرياني', 'تحليل غازات الدم', 'معادلة وينترز'],
	},
	keywords: {
		en: [
			'acid-base',
			'acidosis',
			'alkalosis',
			'compensation',
			'pH',
			'hypercapnia',
			'CO2 retention',
			'bicarbonate',
			'pCO2',
			'respiratory acidosis',
			'metabolic alkalosis',
		],
		de: [
			'Säure-Basen-Haushalt',
			'Azidose',
			'Alkalose',
			'Kompensation',
			'pH-Wert',
			'Hyperkapnie',
			'Übersäuerung',
			'Blutgase',
			'pCO2',
			'respiratorische Azidose',
		],
		ar: [
			'التوازن الحمضي القاعدي',
			'حماض',
			'قلاء',
			'معاوضة',
			'حموضة الدم',
			'احتباس ثاني أكسيد الكربون',
			'بيكربونات',
			'حماض تنفسي',
			'قلوية الدم',
		],
	},
	purpose: {
		en: 'Acid–base status and oxygenation, step by step',
		de: 'Säure-Basen-Status und Oxygenierung, Schritt für Schritt',
		ar: 'الحالة الحمضية القاعدية والأكسجة خطوة بخطوة',
	},
	variant: {
		en: 'Physiological approach, compensation after Berend 2014',
		de: 'Physiologischer Ansatz, Kompensation nach Berend 2014',
		ar: 'النهج الفيزيولوجي، والمعاوضة وفق Berend 2014',
	},
	population: {
		en: 'Adults with an arterial blood gas. The ranges do not apply to venous samples or in pregnancy.',
		de: 'Erwachsene mit arterieller Blutgasanalyse. Die Bereiche gelten nicht für venöse Proben oder in der Schwangerschaft.',
		ar: 'البالغون مع تحليل غازات دم شرياني. لا تنطبق المجالات على العينات الوريدية ولا في الحمل.',
	},
	pitfalls: [
		{
			en: 'Different disorders can give the same numbers; only the history shows whether a process is acute or chronic.',
			de: 'Verschiedene Störungen können dieselben Zahlen ergeben; ob ein Prozess akut oder chronisch ist, zeigt nur die Anamnese.',
			ar: 'قد تعطي اضطرابات مختلفة الأرقام نفسها، والقصة المرضية وحدها تبيّن إن كان الاضطراب حادًا أو مزمنًا.',
		},
		{
			en: 'Compensation takes hours to days, so a value just outside the expected range is weak evidence of a second disorder.',
			de: 'Die Kompensation braucht Stunden bis Tage; ein Wert knapp außerhalb des Erwartungsbereichs belegt eine zweite Störung daher nur schwach.',
			ar: 'تستغرق المعاوضة ساعات إلى أيام، فالقيمة الخارجة قليلًا عن المتوقع دليل ضعيف على اضطراب ثانٍ.',
		},
		{
			en: 'Normal here means pH 7.35 to 7.45, PaCO₂ 35 to 45 mmHg (4.7 to 6.0 kPa) and bicarbonate 22 to 26 mmol/L.',
			de: 'Als normal gelten hier pH 7.35 bis 7.45, PaCO₂ 35 bis 45 mmHg (4.7 bis 6.0 kPa) und Bikarbonat 22 bis 26 mmol/L.',
			ar: 'الطبيعي هنا: pH من 7.35 إلى 7.45، وPaCO₂ من 35 إلى 45 mmHg (من 4.7 إلى 6.0 kPa)، والبيكربونات من 22 إلى 26 mmol/L.',
		},
		{
			en: 'An anion gap above 16 mmol/L always counts as raised, and one above 12 only in metabolic acidosis. Your analyser’s limit may be lower.',
			de: 'Eine Anionenlücke über 16 mmol/L zählt immer als vergrößert, eine über 12 nur bei metabolischer Azidose. Die Grenze Ihres Geräts kann niedriger liegen.',
			ar: 'تُعد الفجوة الأعلى من 16 mmol/L مرتفعة دائمًا، والأعلى من 12 عند الحماض الاستقلابي فقط. قد يكون حد جهازك أدنى.',
		},
		{
			en: 'The margin of 2 mmol/L around the expected bicarbonate and the delta ratio bands are conventions, not from the cited papers.',
			de: 'Die Spanne von 2 mmol/L um das erwartete Bikarbonat und die Bereiche der Delta-Ratio sind Konventionen und stammen nicht aus den zitierten Arbeiten.',
			ar: 'هامش 2 mmol/L حول البيكربونات المتوقعة وفئات نسبة دلتا أعراف متبعة، وليست من المراجع المذكورة.',
		},
	],
	sections: {
		sample: { en: 'Arterial sample', de: 'Arterielle Probe', ar: 'العينة الشريانية' },
		pattern: { en: 'Primary pattern', de: 'Primäre Störung', ar: 'الاضطراب الأولي' },
		compensation: { en: 'Compensation', de: 'Kompensation', ar: 'المعاوضة' },
		anionGap: quantities.anionGap.name,
		delta: { en: 'Delta ratio', de: 'Delta-Ratio', ar: 'نسبة دلتا' },
		oxygenation: { en: 'Oxygenation', de: 'Oxygenierung', ar: 'الأكسجة' },
	},
	inputs: {
		...gapText.inputs,
		...oxygenationText.inputs,
		ph: { label: quantities.ph.name },
		bicarbonate: {
			label: quantities.bicarbonate.name,
			hint: {
				en: 'The actual value of the same sample, not standard bicarbonate',
				de: 'Aktueller Wert derselben Probe, nicht Standardbikarbonat',
				ar: 'القيمة الفعلية من العينة نفسها، لا البيكربونات المعيارية',
			},
		},
		age: {
			label: quantities.age.name,
			hint: {
				en: 'For the expected A–a gradient on room air',
				de: 'Für die erwartete AaDO₂ bei Raumluft',
				ar: 'لحساب المدروج المتوقع في هواء الغرفة',
			},
		},
	},
	terms: {
		...disorders,
		...gapText.terms,
		...oxygenationText.terms,
		calculatedPh: {
			en: 'pH by Henderson-Hasselbalch',
			de: 'pH nach Henderson-Hasselbalch',
			ar: 'pH وفق هندرسون-هاسلبالخ',
		},
		consistent: {
			en: 'The three values agree',
			de: 'Die drei Werte sind stimmig',
			ar: 'القيم الثلاث متوافقة',
		},
		nearlyConsistent: {
			en: 'The values agree only roughly; check the entries',
			de: 'Die Werte stimmen nur grob überein; prüfen Sie die Eingaben',
			ar: 'القيم متوافقة تقريبًا فقط؛ راجع المدخلات',
		},
		low: { en: 'Below the reference range', de: 'Unter dem Referenzbereich', ar: 'دون المجال المرجعي' },
		normal: { en: 'Within the reference range', de: 'Im Referenzbereich', ar: 'ضمن المجال المرجعي' },
		high: { en: 'Above the reference range', de: 'Über dem Referenzbereich', ar: 'فوق المجال المرجعي' },
		noPattern: {
			en: 'pH, PaCO₂ and bicarbonate are normal',
			de: 'pH, PaCO₂ und Bikarbonat sind normal',
			ar: 'قيم pH وPaCO₂ والبيكربونات طبيعية',
		},
		nothingToCompensate: {
			en: 'No compensation is expected',
			de: 'Keine Kompensation zu erwarten',
			ar: 'لا تُتوقع معاوضة',
		},
		expectedPaco2: { en: 'Expected PaCO₂', de: 'Erwarteter PaCO₂', ar: 'PaCO₂ المتوقع' },
		acuteBicarbonate: {
			en: 'Expected bicarbonate if acute',
			de: 'Erwartetes Bikarbonat, akut',
			ar: 'البيكربونات المتوقعة في الحالة الحادة',
		},
		chronicBicarbonate: {
			en: 'Expected bicarbonate if chronic',
			de: 'Erwartetes Bikarbonat, chronisch',
			ar: 'البيكربونات المتوقعة في الحالة المزمنة',
		},
		expectedCompensation: {
			en: 'Respiratory compensation as expected',
			de: 'Respiratorische Kompensation wie erwartet',
			ar: 'معاوضة تنفسية كما هو متوقع',
		},
		acute: { en: 'Fits an acute disorder', de: 'Passt zu einer akuten Störung', ar: 'يتوافق مع اضطراب حاد' },
		chronic: {
			en: 'Fits a chronic disorder',
			de: 'Passt zu einer chronischen Störung',
			ar: 'يتوافق مع اضطراب مزمن',
		},
		acuteOrChronic: {
			en: 'Fits an acute or a chronic disorder',
			de: 'Passt zu einer akuten oder chronischen Störung',
			ar: 'يتوافق مع اضطراب حاد أو مزمن',
		},
		betweenAcuteAndChronic: {
			en: 'Acute on chronic, or partly compensated',
			de: 'Akut auf chronisch oder teilkompensiert',
			ar: 'حاد على مزمن، أو معاوَض جزئيًا',
		},
		additionalMetabolicAcidosis: {
			en: 'Additional metabolic acidosis',
			de: 'Zusätzliche metabolische Azidose',
			ar: 'حماض استقلابي إضافي',
		},
		additionalMetabolicAlkalosis: {
			en: 'Additional metabolic alkalosis',
			de: 'Zusätzliche metabolische Alkalose',
			ar: 'قلاء استقلابي إضافي',
		},
		additionalRespiratoryAcidosis: {
			en: 'Additional respiratory acidosis',
			de: 'Zusätzliche respiratorische Azidose',
			ar: 'حماض تنفسي إضافي',
		},
		additionalRespiratoryAlkalosis: {
			en: 'Additional respiratory alkalosis',
			de: 'Zusätzliche respiratorische Alkalose',
			ar: 'قلاء تنفسي إضافي',
		},
		gapLow: {
			en: 'Anion gap below the classic range',
			de: 'Anionenlücke unter dem klassischen Bereich',
			ar: 'الفجوة الأنيونية دون المجال التقليدي',
		},
		gapNormal: {
			en: 'Anion gap not raised',
			de: 'Anionenlücke nicht vergrößert',
			ar: 'الفجوة الأنيونية غير مرتفعة',
		},
		gapBorderline: { en: 'Borderline anion gap', de: 'Grenzwertige Anionenlücke', ar: 'فجوة أنيونية حدّية' },
		gapHigh: { en: 'Raised anion gap', de: 'Vergrößerte Anionenlücke', ar: 'فجوة أنيونية مرتفعة' },
		deltaRatio: { en: 'Delta ratio', de: 'Delta-Ratio', ar: 'نسبة دلتا' },
		correctedBicarbonate: {
			en: 'Corrected bicarbonate',
			de: 'Korrigiertes Bikarbonat',
			ar: 'البيكربونات المصححة',
		},
		replacesDeltaRatio: {
			en: 'Replaces the ratio when bicarbonate is not low or the primary disorder is respiratory',
			de: 'Ersetzt den Quotienten, wenn das Bikarbonat nicht erniedrigt oder die primäre Störung respiratorisch ist',
			ar: 'تحل محل النسبة إذا لم تكن البيكربونات منخفضة أو كان الاضطراب الأولي تنفسيًا',
		},
		normalGap: {
			en: 'Mainly normal-gap acidosis',
			de: 'Vorwiegend Azidose mit normaler Lücke',
			ar: 'حماض طبيعي الفجوة في معظمه',
		},
		combined: {
			en: 'High-gap and normal-gap acidosis',
			de: 'Azidose mit großer und mit normaler Lücke',
			ar: 'حماض مرتفع الفجوة مع حماض طبيعي الفجوة',
		},
		highGap: {
			en: 'High-gap acidosis, no second metabolic disorder',
			de: 'Azidose mit großer Lücke, keine zweite metabolische Störung',
			ar: 'حماض مرتفع الفجوة دون اضطراب استقلابي ثانٍ',
		},
		withAlkalosis: {
			en: 'High-gap acidosis with metabolic alkalosis',
			de: 'Azidose mit großer Lücke und metabolische Alkalose',
			ar: 'حماض مرتفع الفجوة مع قلاء استقلابي',
		},
		hypoxemia: {
			en: 'Hypoxaemia: PaO₂ below 60 mmHg (8 kPa)',
			de: 'Hypoxämie: PaO₂ unter 60 mmHg (8 kPa)',
			ar: 'نقص أكسجة: PaO₂ أقل من 60 mmHg (8 kPa)',
		},
		lowPfRatio: {
			en: 'Impaired: PaO₂/FiO₂ of 300 mmHg (40 kPa) or less',
			de: 'Eingeschränkt: PaO₂/FiO₂ höchstens 300 mmHg (40 kPa)',
			ar: 'خلل في الأكسجة: النسبة 300 mmHg (40 kPa) فأقل',
		},
		raisedGradient: {
			en: 'A–a gradient raised for age',
			de: 'AaDO₂ für das Alter erhöht',
			ar: 'المدروج مرتفع بالنسبة للعمر',
		},
		noOxygenationFailure: {
			en: 'No marked impairment of oxygenation',
			de: 'Keine ausgeprägte Oxygenierungsstörung',
			ar: 'لا خلل كبير في الأكسجة',
		},
	},
	reasons: {
		...oxygenationText.reasons,
		inconsistent: {
			en: 'This pH does not follow from the PaCO₂ and bicarbonate. Check for a typing error, kPa in place of mmHg, standard bicarbonate, or values from different samples.',
			de: 'Dieser pH passt nicht zu PaCO₂ und Bikarbonat. Prüfen Sie auf Tippfehler, kPa statt mmHg, Standardbikarbonat oder Werte aus verschiedenen Proben.',
			ar: 'لا تتوافق قيمة pH هذه مع PaCO₂ والبيكربونات. تحقق من خطأ في الكتابة، أو kPa بدل mmHg، أو بيكربونات معيارية، أو قيم من عينات مختلفة.',
		},
	},
	alerts: {
		borderlineGap: {
			physician: {
				en: 'The anion gap is borderline, so a mild high-gap acidosis is possible although the result does not name it.',
				de: 'Die Anionenlücke ist grenzwertig; eine leichte Azidose mit großer Lücke ist daher möglich, obwohl das Ergebnis sie nicht nennt.',
				ar: 'الفجوة الأنيونية حدّية، فقد يوجد حماض خفيف مرتفع الفجوة وإن لم تذكره النتيجة.',
			},
			patient: {
				en: 'The blood salts leave open whether a little extra acid is present. Ask the doctor who reviews this blood gas about it.',
				de: 'Die Blutsalze lassen offen, ob etwas zusätzliche Säure vorliegt. Sprechen Sie das an, wenn diese Blutgase mit Ihnen besprochen werden.',
				ar: 'لا تحسم أملاح الدم وجود قدر قليل من الحمض الزائد. اسأل عن ذلك الطبيب الذي يراجع تحليل الغازات هذا.',
			},
		},
		severeAcidemia: {
			physician: {
				en: 'A pH below 7.20 is severe acidaemia and is urgent whatever the pattern.',
				de: 'Ein pH unter 7.20 ist eine schwere Azidämie und bei jedem Muster dringlich.',
				ar: 'قيمة pH الأقل من 7.20 احمضاض دم شديد، وهي عاجلة أيًا كان النمط.',
			},
			patient: {
				en: 'The blood is dangerously acidic. Get medical help now.',
				de: 'Das Blut ist gefährlich übersäuert. Holen Sie sofort ärztliche Hilfe.',
				ar: 'حموضة الدم مرتفعة إلى حد خطير. اطلب المساعدة الطبية الآن.',
			},
		},
		severeAlkalemia: {
			physician: {
				en: 'A pH above 7.60 is severe alkalaemia, with a risk of arrhythmia and seizures.',
				de: 'Ein pH über 7.60 ist eine schwere Alkaliämie mit der Gefahr von Arrhythmien und Krampfanfällen.',
				ar: 'قيمة pH الأعلى من 7.60 قلوية دم شديدة مع خطر اضطراب النظم والاختلاج.',
			},
			patient: {
				en: 'The blood is dangerously alkaline. Get medical help now.',
				de: 'Das Blut ist gefährlich basisch. Holen Sie sofort ärztliche Hilfe.',
				ar: 'قلوية الدم مرتفعة إلى حد خطير. اطلب المساعدة الطبية الآن.',
			},
		},
		impairedOxygenation: {
			physician: {
				en: 'Oxygenation is impaired: PaO₂ is below 60 mmHg (8 kPa), or PaO₂/FiO₂ is 300 mmHg (40 kPa) or less.',
				de: 'Die Oxygenierung ist gestört: PaO₂ unter 60 mmHg (8 kPa) oder PaO₂/FiO₂ höchstens 300 mmHg (40 kPa).',
				ar: 'الأكسجة مختلة: PaO₂ أقل من 60 mmHg (8 kPa)، أو نسبة PaO₂/FiO₂ تبلغ 300 mmHg (40 kPa) فأقل.',
			},
			patient: {
				en: 'Too little oxygen passes from the lungs into the blood. Get medical help now.',
				de: 'Aus der Lunge gelangt zu wenig Sauerstoff ins Blut. Holen Sie sofort ärztliche Hilfe.',
				ar: 'ينتقل من الرئتين إلى الدم أكسجين أقل من اللازم. اطلب المساعدة الطبية الآن.',
			},
		},
		gapSkipped: {
			physician: {
				en: 'The anion gap was skipped, so a masked high-gap acidosis would be missed.',
				de: 'Die Anionenlücke wurde übersprungen; eine verdeckte Azidose mit großer Lücke bliebe unerkannt.',
				ar: 'تم تخطي الفجوة الأنيونية، فقد يفوت حماض خفي مرتفع الفجوة.',
			},
			patient: {
				en: 'Without the blood salts, this check can miss hidden acids.',
				de: 'Ohne die Blutsalze kann diese Auswertung verborgene Säuren übersehen.',
				ar: 'من دون أملاح الدم قد لا يكشف هذا التقييم أحماضًا خفية.',
			},
		},
	},
	bands: {
		none: {
			label: {
				en: 'No acid–base disorder found',
				de: 'Säure-Basen-Status unauffällig',
				ar: 'لم يظهر اضطراب حمضي قاعدي',
			},
			physician: {
				en: 'The pH, PaCO₂ and bicarbonate lie in their reference ranges. Opposing metabolic disorders can cancel out, and a normal PaCO₂ in respiratory distress can mean exhaustion.',
				de: 'Die Werte für pH, PaCO₂ und Bikarbonat liegen im Referenzbereich. Gegenläufige metabolische Störungen können sich aufheben, und ein normaler PaCO₂ bei Atemnot kann Erschöpfung bedeuten.',
				ar: 'تقع قيم pH وPaCO₂ والبيكربونات ضمن مجالاتها المرجعية. قد تتعادل اضطرابات استقلابية متعاكسة، وقد يعني PaCO₂ الطبيعي مع الضائقة التنفسية إنهاكًا.',
			},
			patient: {
				en: 'The balance of acids in the blood looks as usual. That does not explain symptoms you may have, so tell your care team about them.',
				de: 'Der Säurehaushalt des Blutes sieht aus wie üblich. Mögliche Beschwerden erklärt das nicht; berichten Sie Ihrem Behandlungsteam davon.',
				ar: 'يبدو توازن الأحماض في الدم كالمعتاد. لا يفسّر ذلك ما قد تشعر به من أعراض، فأخبر فريقك الطبي بها.',
			},
		},
		metabolicAcidosis: {
			label: disorders.metabolicAcidosis,
			physician: {
				en: 'Bicarbonate has fallen, and PaCO₂ matches the Winters formula. Sodium and chloride would separate acid gain from bicarbonate loss.',
				de: 'Das Bikarbonat ist gefallen, und der PaCO₂ entspricht der Winters-Formel. Natrium und Chlorid würden Säureanhäufung von Bikarbonatverlust trennen.',
				ar: 'انخفضت البيكربونات، ويطابق PaCO₂ معادلة وينترز. يفرّق الصوديوم والكلوريد بين اكتساب الحمض وفقد البيكربونات.',
			},
			patient: {
				en: 'The body appears to carry too much acid and to breathe more to offset it. Contact a doctor straight away to find the cause.',
				de: 'Der Körper scheint zu viel Säure zu haben und das durch stärkeres Atmen auszugleichen. Lassen Sie die Ursache der Übersäuerung umgehend ärztlich klären.',
				ar: 'يبدو أن في الجسم حمضًا زائدًا يعوّضه بزيادة التنفس. تواصل مع طبيب فورًا لمعرفة سبب الحموضة.',
			},
		},
		highGapAcidosis: {
			label: disorders.highGapAcidosis,
			physician: {
				en: 'The pattern fits an accumulation of acid, such as lactate, ketones, uraemic acids or a toxin. Several of these causes are time-critical under local pathways.',
				de: 'Das Muster passt zu einer Säureanhäufung, etwa von Laktat, Ketonen, urämischen Säuren oder einem Toxin. Mehrere dieser Ursachen sind nach lokalen Standards zeitkritisch.',
				ar: 'يتوافق النمط مع تراكم حمض، كاللاكتات أو الكيتونات أو أحماض اليوريمية أو أحد السموم. عدد من هذه الأسباب لا يحتمل التأخير وفق البروتوكولات المحلية.',
			},
			patient: {
				en: 'Acids seem to be collecting in the blood, as can happen with diabetes, serious infection or poisoning. Get medical help now.',
				de: 'Im Blut scheinen sich Säuren anzusammeln, wie es bei Diabetes, schwerer Infektion oder Vergiftung vorkommt. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو أن أحماضًا تتجمع في الدم، كما قد يحدث في السكري أو العدوى الشديدة أو التسمم. اطلب المساعدة الطبية الآن.',
			},
		},
		normalGapAcidosis: {
			label: disorders.normalGapAcidosis,
			physician: {
				en: 'Chloride has largely replaced the lost bicarbonate, and the respiratory response is as expected. Typical settings are diarrhoea, saline loading and renal tubular acidosis.',
				de: 'Chlorid hat das verlorene Bikarbonat weitgehend ersetzt, und die Atemantwort ist wie erwartet. Typisch sind Diarrhö, Kochsalzbelastung und renal-tubuläre Azidose.',
				ar: 'حلّ الكلوريد محل معظم البيكربونات المفقودة، والاستجابة التنفسية كما هو متوقع. من السياقات المعتادة الإسهال والتحميل الملحي والحماض الأنبوبي الكلوي.',
			},
			patient: {
				en: 'The blood has too little of the substance that neutralises acid, for example after diarrhoea. A doctor should go through this blood gas with you today.',
				de: 'Das Blut hat zu wenig von dem Stoff, der Säure neutralisiert, etwa nach Durchfall. Diese Blutgase sollten noch heute ärztlich mit Ihnen besprochen werden.',
				ar: 'في الدم نقص في المادة التي تعادل الحمض، كما يحدث بعد الإسهال. ينبغي أن يراجع طبيب تحليل الغازات هذا معك اليوم.',
			},
		},
		metabolicAlkalosis: {
			label: disorders.metabolicAlkalosis,
			physician: {
				en: 'Bicarbonate has risen, with the expected hypoventilation. Vomiting, diuretics and mineralocorticoid excess are common settings, often with a low potassium.',
				de: 'Das Bikarbonat ist gestiegen, mit der erwarteten Hypoventilation. Häufig liegen Erbrechen, Diuretika oder Mineralokortikoidexzess zugrunde, oft mit niedrigem Kalium.',
				ar: 'ارتفعت البيكربونات مع نقص التهوية المتوقع. من السياقات الشائعة القيء والمدرات وفرط القشرانيات المعدنية، وغالبًا مع نقص البوتاسيوم.',
			},
			patient: {
				en: 'The blood tends to the alkaline side, as it can after vomiting or with water tablets. Ask a doctor today what is behind it.',
				de: 'Das Blut neigt zur basischen Seite, wie es nach Erbrechen oder mit Wassertabletten vorkommt. Fragen Sie heute in Ihrer Arztpraxis, was dahintersteckt.',
				ar: 'يميل الدم إلى القلوية، كما قد يحدث بعد القيء أو مع مدرات البول. اسأل طبيبًا اليوم عما وراء ذلك.',
			},
		},
		respiratoryAcidosis: {
			label: disorders.respiratoryAcidosis,
			physician: {
				en: 'PaCO₂ indicates hypoventilation, and bicarbonate lies within the span from acute to chronic compensation. With acidaemia or drowsiness, your local pathway for ventilatory failure applies.',
				de: 'Der PaCO₂ zeigt eine Hypoventilation, und das Bikarbonat liegt zwischen akuter und chronischer Kompensation. Bei Azidämie oder Somnolenz gilt Ihr lokaler Standard für ventilatorisches Versagen.',
				ar: 'يدل PaCO₂ على نقص التهوية، والبيكربونات ضمن المدى بين المعاوضة الحادة والمزمنة. عند احمضاض الدم أو النعاس يُطبَّق البروتوكول المحلي لفشل التهوية.',
			},
			patient: {
				en: 'Breathing is not clearing enough carbon dioxide from the blood. If this is new, or you are sleepy, confused or breathless, get medical help now.',
				de: 'Die Atmung entfernt nicht genug Kohlendioxid aus dem Blut. Wenn das neu ist oder Sie schläfrig, verwirrt oder kurzatmig sind, holen Sie sofort ärztliche Hilfe.',
				ar: 'لا يطرح التنفس ما يكفي من ثاني أكسيد الكربون. إن كان ذلك جديدًا أو شعرت بنعاس أو تشوش أو ضيق نفس، اطلب المساعدة الطبية الآن.',
			},
		},
		respiratoryAlkalosis: {
			label: disorders.respiratoryAlkalosis,
			physician: {
				en: 'PaCO₂ indicates hyperventilation, with a bicarbonate that compensation explains. Hypoxaemia, embolism, sepsis and salicylate cause this as well as pain or anxiety.',
				de: 'Der PaCO₂ zeigt eine Hyperventilation, und die Kompensation erklärt das Bikarbonat. Neben Schmerz oder Angst kommen Hypoxämie, Embolie, Sepsis und Salicylat infrage.',
				ar: 'يدل PaCO₂ على فرط التهوية، وتفسّر المعاوضة قيمة البيكربونات. يسببه نقص الأكسجة والانصمام والإنتان والساليسيلات، كما يسببه الألم أو القلق.',
			},
			patient: {
				en: 'Fast or deep breathing has lowered the carbon dioxide in the blood, and a doctor should look for the reason today. With chest pain, fever or breathlessness, get medical help now.',
				de: 'Schnelles oder tiefes Atmen hat das Kohlendioxid im Blut gesenkt; der Grund sollte heute ärztlich gesucht werden. Bei Brustschmerz, Fieber oder Atemnot holen Sie sofort ärztliche Hilfe.',
				ar: 'خفّض التنفس السريع أو العميق ثاني أكسيد الكربون في الدم، وينبغي أن يبحث طبيب عن السبب اليوم. عند ألم الصدر أو الحمى أو ضيق النفس، اطلب المساعدة الطبية الآن.',
			},
		},
		mixed: {
			label: {
				en: 'Mixed acid–base disorder',
				de: 'Gemischte Säure-Basen-Störung',
				ar: 'اضطراب حمضي قاعدي مختلط',
			},
			physician: {
				en: 'One disorder and its compensation do not explain these values. Each listed process can have its own cause, and a near-normal pH does not mean that they are mild.',
				de: 'Eine einzelne Störung mit ihrer Kompensation erklärt diese Werte nicht. Jeder genannte Prozess kann eine eigene Ursache haben, und ein fast normaler pH heißt nicht, dass sie leicht sind.',
				ar: 'لا يفسّر اضطراب واحد مع معاوضته هذه القيم. قد يكون لكل اضطراب مذكور سببه، ولا تعني قيمة pH القريبة من الطبيعي أنها خفيفة.',
			},
			patient: {
				en: 'More than one thing seems to be disturbing the blood’s acid balance. Unless a doctor has already seen these values, get medical help now.',
				de: 'Mehr als eine Ursache scheint den Säurehaushalt des Blutes zu stören. Wenn diese Blutgase noch nicht ärztlich beurteilt wurden, holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو أن أكثر من سبب يخلّ بتوازن الأحماض في الدم. ما لم يكن طبيب قد اطّلع على هذه القيم، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
