import { gastroenterologyInputText } from '../inputs.text'

export const text = {
	name: { en: 'Maddrey discriminant function', de: 'Maddrey-Score', ar: 'دالة مادري التمييزية' },
	shortName: { en: 'Maddrey score', de: 'Maddrey-Score', ar: 'دالة مادري' },
	aliases: {
		en: ['Maddrey', 'mDF', 'modified discriminant function'],
		de: ['Maddrey', 'Maddrey-Diskriminanzfunktion'],
		ar: ['مادري', 'مقياس مادري'],
	},
	keywords: {
		en: [
			'alcoholic hepatitis',
			'alcohol-associated hepatitis',
			'alcoholic liver disease',
			'jaundice',
			'liver inflammation',
			'prothrombin time',
		],
		de: [
			'Alkoholhepatitis',
			'alkoholische Steatohepatitis',
			'ASH',
			'alkoholischer Leberschaden',
			'Ikterus',
			'Gelbsucht',
		],
		ar: ['التهاب الكبد الكحولي', 'مرض الكبد الكحولي', 'يرقان', 'اصفرار', 'أذية الكبد', 'زمن البروثرومبين'],
	},
	purpose: {
		en: 'Severity of alcohol-associated hepatitis',
		de: 'Schweregrad der Alkoholhepatitis',
		ar: 'شدة التهاب الكبد الكحولي',
	},
	variant: {
		en: 'Modified function, Carithers 1989',
		de: 'Modifizierte Funktion, Carithers 1989',
		ar: 'الدالة المعدلة، Carithers 1989',
	},
	population: {
		en: 'Adults with a clinical diagnosis of alcohol-associated hepatitis.',
		de: 'Erwachsene mit klinisch diagnostizierter Alkoholhepatitis.',
		ar: 'البالغون المشخصون سريريًا بالتهاب الكبد الكحولي.',
	},
	pitfalls: [
		{
			en: 'The prothrombin time depends on the reagent, so results differ between laboratories.',
			de: 'Die Prothrombinzeit hängt vom Reagenz ab, daher unterscheiden sich die Ergebnisse zwischen Laboren.',
			ar: 'يعتمد زمن البروثرومبين على الكاشف، لذا تختلف النتائج بين المختبرات.',
		},
		{
			en: 'Anticoagulants and vitamin K deficiency raise the result; kidney function is not part of it.',
			de: 'Antikoagulanzien und Vitamin-K-Mangel erhöhen das Ergebnis; die Nierenfunktion geht nicht ein.',
			ar: 'ترفع مضادات التخثر وعوز فيتامين K النتيجة، ولا تدخل فيها وظيفة الكلى.',
		},
	],
	inputs: {
		prothrombinTime: {
			label: { en: 'Prothrombin time', de: 'Prothrombinzeit', ar: 'زمن البروثرومبين' },
			hint: {
				en: 'In seconds, not the INR or a percentage',
				de: 'In Sekunden, nicht INR oder Quick-Wert',
				ar: 'بالثواني، وليس INR أو النسبة المئوية',
			},
		},
		controlProthrombinTime: {
			label: {
				en: 'Control prothrombin time',
				de: 'Prothrombinzeit der Kontrolle',
				ar: 'زمن البروثرومبين الشاهد',
			},
			hint: {
				en: 'The normal value of the same laboratory',
				de: 'Der Normalwert desselben Labors',
				ar: 'القيمة الطبيعية في المختبر نفسه',
			},
		},
		bilirubin: gastroenterologyInputText.bilirubin,
	},
	bands: {
		belowThreshold: {
			label: { en: 'Below the severe range', de: 'Unter dem Schwellenwert', ar: 'دون عتبة الشدة' },
			physician: {
				en: 'Below 32, short-term mortality is lower but not negligible. Encephalopathy marks severe disease at any value; see your local pathway for alcohol-associated hepatitis.',
				de: 'Unter 32 ist die Kurzzeitsterblichkeit geringer, aber nicht zu vernachlässigen. Eine Enzephalopathie zeigt bei jedem Wert einen schweren Verlauf an; siehe Ihren lokalen Standard zur Alkoholhepatitis.',
				ar: 'عند قيمة أقل من 32 تكون الوفيات قصيرة الأمد أقل لكن لا يُستهان بها. يدل الاعتلال الدماغي على مرض شديد عند أي قيمة؛ راجع البروتوكول المحلي لالتهاب الكبد الكحولي.',
			},
			patient: {
				en: 'The result is below the level of severe liver inflammation from alcohol, but the illness still needs medical care. If you become drowsy, confused or more yellow, get medical help now.',
				de: 'Der Wert liegt unter der Grenze einer schweren Leberentzündung durch Alkohol, doch die Erkrankung braucht ärztliche Betreuung. Bei Schläfrigkeit, Verwirrtheit oder zunehmender Gelbfärbung holen Sie sofort ärztliche Hilfe.',
				ar: 'النتيجة دون مستوى التهاب الكبد الشديد الناجم عن الكحول، لكن المرض يحتاج إلى رعاية طبية. إذا ازداد الاصفرار أو ظهر نعاس أو تشوش، فاطلب المساعدة الطبية الآن.',
			},
		},
		severe: {
			label: { en: 'Severe range', de: 'Schwerer Verlauf', ar: 'ضمن المجال الشديد' },
			physician: {
				en: 'A value of 32 or more defines severe alcohol-associated hepatitis, which has a high mortality in the first month. Follow your local pathway for this group without delay.',
				de: 'Ab 32 gilt die Alkoholhepatitis als schwer, mit hoher Sterblichkeit im ersten Monat. Folgen Sie ohne Verzug Ihrem lokalen Standard für diese Gruppe.',
				ar: 'تعرّف القيمة 32 فأكثر التهاب الكبد الكحولي الشديد، ووفياته مرتفعة في الشهر الأول. اتبع البروتوكول المحلي لهذه الفئة دون تأخير.',
			},
			patient: {
				en: 'The blood tests suggest an inflammation of the liver that can be life-threatening. Get medical help now.',
				de: 'Die Blutwerte sprechen für eine Leberentzündung, die lebensbedrohlich sein kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تشير التحاليل إلى التهاب في الكبد قد يهدد الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
