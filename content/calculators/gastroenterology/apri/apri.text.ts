import * as quantities from '@/content/quantities'
import { gastroenterologyInputText } from '../inputs.text'

export const text = {
	name: { en: 'APRI', de: 'APRI', ar: 'مؤشر APRI' },
	aliases: {
		en: ['AST to platelet ratio index'],
		de: ['APRI-Score', 'AST-Thrombozyten-Ratio-Index'],
		ar: ['أبري', 'مؤشر نسبة AST إلى الصفيحات'],
	},
	keywords: {
		en: [
			'liver fibrosis',
			'hepatitis C',
			'HCV',
			'viral hepatitis',
			'cirrhosis',
			'liver scarring',
			'liver enzymes',
		],
		de: [
			'Leberfibrose',
			'Hepatitis C',
			'HCV',
			'Virushepatitis',
			'Leberzirrhose',
			'Leberwerte',
			'Leberentzündung',
		],
		ar: ['تليف الكبد', 'التهاب الكبد سي', 'فيروس سي', 'التهاب الكبد الفيروسي', 'تشمع الكبد', 'إنزيمات الكبد'],
	},
	purpose: {
		en: 'Significant fibrosis and cirrhosis in chronic hepatitis C',
		de: 'Signifikante Fibrose und Zirrhose bei chronischer Hepatitis C',
		ar: 'التليف المهم والتشمع في التهاب الكبد C المزمن',
	},
	variant: {
		en: 'Wai 2003, bands for significant fibrosis',
		de: 'Wai 2003, Bereiche für signifikante Fibrose',
		ar: 'نسخة Wai 2003، بفئات التليف المهم',
	},
	population: {
		en: 'Adults with untreated chronic hepatitis C.',
		de: 'Erwachsene mit unbehandelter chronischer Hepatitis C.',
		ar: 'البالغون المصابون بالتهاب الكبد C المزمن غير المعالج.',
	},
	pitfalls: [
		{
			en: 'There are two pairs of cut-offs: 0.5 and 1.5 for significant fibrosis, 1.0 and 2.0 for cirrhosis.',
			de: 'Es gibt zwei Grenzwertpaare: 0.5 und 1.5 für signifikante Fibrose, 1.0 und 2.0 für Zirrhose.',
			ar: 'هناك زوجان من الحدود: 0.5 و 1.5 للتليف المهم، و 1.0 و 2.0 للتشمع.',
		},
		{
			en: 'A hepatitis flare inflates the index, and guidelines for hepatitis B use other cut-offs.',
			de: 'Ein Hepatitisschub erhöht den Index, und Leitlinien zur Hepatitis B verwenden andere Grenzwerte.',
			ar: 'ترفع هجمة التهاب الكبد المؤشر، وتستخدم إرشادات التهاب الكبد B حدودًا أخرى.',
		},
	],
	inputs: {
		ast: gastroenterologyInputText.ast,
		astUpperLimitOfNormal: {
			label: {
				en: 'Upper limit of normal for AST',
				de: 'Obere Normgrenze der AST',
				ar: 'الحد الأعلى الطبيعي لإنزيم AST',
			},
			hint: {
				en: 'From the same laboratory report, often near 40 U/L',
				de: 'Aus demselben Laborbefund, oft um 40 U/L',
				ar: 'من تقرير المختبر نفسه، وغالبًا نحو 40 U/L',
			},
		},
		plateletCount: { label: quantities.plateletCount.name },
	},
	terms: {
		astRatio: {
			en: 'AST as a multiple of its upper limit',
			de: 'AST als Vielfaches der Normgrenze',
			ar: 'نسبة AST إلى حده الأعلى',
		},
		cirrhosisUnlikely: { en: 'Cirrhosis unlikely', de: 'Zirrhose unwahrscheinlich', ar: 'التشمع غير مرجح' },
		cirrhosisIndeterminate: {
			en: 'Indeterminate for cirrhosis',
			de: 'Graubereich für Zirrhose',
			ar: 'غير حاسم بشأن التشمع',
		},
		cirrhosisSuggested: { en: 'Suggests cirrhosis', de: 'Hinweis auf Zirrhose', ar: 'يوحي بالتشمع' },
	},
	bands: {
		low: {
			label: {
				en: 'Significant fibrosis unlikely',
				de: 'Signifikante Fibrose unwahrscheinlich',
				ar: 'التليف المهم غير مرجح',
			},
			physician: {
				en: 'At 0.5 or less, most patients in the study had no significant fibrosis on biopsy. Some cases were missed, so your local hepatitis C guideline still applies.',
				de: 'Bei höchstens 0.5 zeigte die Biopsie in der Studie meist keine signifikante Fibrose. Einige Fälle wurden übersehen; Ihre lokale Hepatitis-C-Leitlinie gilt weiterhin.',
				ar: 'عند 0.5 فأقل لم تُظهر الخزعة تليفًا مهمًا لدى معظم مرضى الدراسة. فاتت بعض الحالات، لذا تبقى الإرشادات المحلية لالتهاب الكبد C هي المرجع.',
			},
			patient: {
				en: "These two blood tests suggest that the hepatitis has left little scarring so far. The infection itself still needs a doctor's attention.",
				de: 'Diese beiden Blutwerte sprechen dafür, dass die Hepatitis bisher wenig Narben hinterlassen hat. Die Infektion selbst gehört dennoch in ärztliche Betreuung.',
				ar: 'يشير هذان التحليلان إلى أن التهاب الكبد لم يترك إلا تندّبًا قليلًا حتى الآن. أما العدوى نفسها فما زالت تحتاج إلى متابعة الطبيب.',
			},
		},
		indeterminate: {
			label: { en: 'Indeterminate for fibrosis', de: 'Graubereich für Fibrose', ar: 'غير حاسم بشأن التليف' },
			physician: {
				en: 'Above 0.5 and up to 1.5, the study could not predict significant fibrosis either way. Read the cirrhosis range separately, and stage as your local guideline describes.',
				de: 'Über 0.5 bis 1.5 ließ sich eine signifikante Fibrose in der Studie weder vorhersagen noch verneinen. Lesen Sie den Zirrhosebereich getrennt ab; die Stadienbestimmung folgt Ihrer lokalen Leitlinie.',
				ar: 'عند قيمة أعلى من 0.5 وحتى 1.5 لم تستطع الدراسة ترجيح التليف المهم ولا نفيه. اقرأ مجال التشمع على حدة، وحدد المرحلة وفق الإرشادات المحلية.',
			},
			patient: {
				en: 'People with and without liver scarring can have this result. Your doctor needs more information to say which applies to you.',
				de: 'Dieses Ergebnis kommt bei Menschen mit und ohne Lebervernarbung vor. Was auf Sie zutrifft, lässt sich ärztlich erst mit weiteren Angaben sagen.',
				ar: 'قد تظهر هذه النتيجة مع تندّب الكبد أو دونه. يحتاج طبيبك إلى معلومات أخرى ليعرف أيهما ينطبق عليك.',
			},
		},
		high: {
			label: {
				en: 'Significant fibrosis likely',
				de: 'Signifikante Fibrose wahrscheinlich',
				ar: 'التليف المهم مرجح',
			},
			physician: {
				en: 'Above 1.5, most patients in the study had significant fibrosis on biopsy; the cut-off for cirrhosis is above 2.0. Follow your local pathway for hepatitis with fibrosis.',
				de: 'Über 1.5 zeigte die Biopsie in der Studie meist eine signifikante Fibrose; für eine Zirrhose sprechen Werte über 2.0. Folgen Sie Ihrem lokalen Standard für Hepatitis mit Fibrose.',
				ar: 'عند قيمة أعلى من 1.5 أظهرت الخزعة تليفًا مهمًا لدى معظم مرضى الدراسة، أما حد التشمع فهو أعلى من 2.0. اتبع البروتوكول المحلي لالتهاب الكبد المصحوب بتليف.',
			},
			patient: {
				en: 'The hepatitis may have left considerable scarring in the liver. Arrange to discuss these blood tests with a liver specialist.',
				de: 'Die Hepatitis könnte erhebliche Narben in der Leber hinterlassen haben. Besprechen Sie diese Blutwerte in einer Lebersprechstunde.',
				ar: 'ربما ترك التهاب الكبد تندّبًا كبيرًا فيه. رتّب موعدًا لمناقشة هذه التحاليل مع اختصاصي الكبد.',
			},
		},
	},
}
