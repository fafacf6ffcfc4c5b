import { crbInputText } from '../pneumonia.text'

export const text = {
	name: { en: 'CURB-65', de: 'CURB-65', ar: 'مقياس CURB-65' },
	aliases: { en: ['CURB score'], de: ['CURB-Index'], ar: ['كيرب'] },
	keywords: {
		en: ['pneumonia', 'CAP', 'chest infection', 'lung infection', 'cough', 'fever', 'mortality', 'LRTI'],
		de: ['Pneumonie', 'Lungenentzündung', 'Atemwegsinfekt', 'Husten', 'Fieber', 'Letalität'],
		ar: [
			'التهاب رئوي',
			'ذات الرئة',
			'التهاب الرئة',
			'عدوى صدرية',
			'سعال',
			'حمى',
			'التهاب الصدر',
			'نزلة صدرية',
		],
	},
	purpose: {
		en: 'Severity of community-acquired pneumonia',
		de: 'Schweregrad der ambulant erworbenen Pneumonie',
		ar: 'شدة الالتهاب الرئوي المكتسب من المجتمع',
	},
	variant: { en: 'Lim 2003, five items', de: 'Lim 2003, fünf Kriterien', ar: 'نسخة Lim 2003 بخمسة بنود' },
	population: {
		en: 'Adults who present to hospital with community-acquired pneumonia.',
		de: 'Erwachsene, die sich mit ambulant erworbener Pneumonie im Krankenhaus vorstellen.',
		ar: 'البالغون الذين يراجعون المستشفى بالتهاب رئوي مكتسب من المجتمع.',
	},
	pitfalls: [
		{
			en: 'Oxygenation and comorbidity do not score, so a young, hypoxaemic patient can have a low total.',
			de: 'Oxygenierung und Komorbidität zählen nicht. Junge Menschen mit Hypoxämie können daher einen niedrigen Wert haben.',
			ar: 'لا تُحتسب الأكسجة ولا الأمراض المرافقة، لذا قد يكون المجموع منخفضًا لدى شاب يعاني نقص الأكسجة.',
		},
		{
			en: 'The study excluded patients with HIV, cancer, tuberculosis or bronchiectasis.',
			de: 'Die Studie schloss Personen mit HIV, Krebs, Tuberkulose oder Bronchiektasen aus.',
			ar: 'استبعدت الدراسة المصابين بفيروس نقص المناعة أو السرطان أو السل أو توسع القصبات.',
		},
	],
	inputs: {
		...crbInputText,
		elevatedUrea: {
			label: { en: 'Urea above 7 mmol/L', de: 'Harnstoff über 7 mmol/L', ar: 'اليوريا أعلى من 7 mmol/L' },
			hint: {
				en: 'Urea above 42 mg/dL, or BUN above 19.6 mg/dL',
				de: 'Harnstoff über 42 mg/dL oder BUN über 19.6 mg/dL',
				ar: 'اليوريا أعلى من 42 mg/dL، أو BUN أعلى من 19.6 mg/dL',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low severity', de: 'Niedriger Schweregrad', ar: 'شدة منخفضة' },
			physician: {
				en: 'In the study, 30-day mortality was below 2% at 0 or 1 point. Hypoxaemia or unstable comorbidity can outweigh a low total; follow your local pneumonia pathway.',
				de: 'In der Studie lag die 30-Tage-Letalität bei 0 oder 1 Punkt unter 2%. Hypoxämie oder instabile Komorbidität können schwerer wiegen als ein niedriger Wert; maßgeblich ist Ihr lokaler Pneumonie-Standard.',
				ar: 'كانت الوفيات خلال 30 يومًا في الدراسة أقل من 2% عند المجموع 0 أو 1. قد يكون نقص الأكسجة أو عدم استقرار مرض مرافق أهم من المجموع المنخفض، فاتبع البروتوكول المحلي للالتهاب الرئوي.',
			},
			patient: {
				en: 'Few of the signs of a severe lung infection are present. It can still get worse, so seek help if breathing becomes harder or you feel more unwell. Even at this total, get medical help now if you are newly confused, faint or breathing very fast.',
				de: 'Es liegen kaum Zeichen einer schweren Lungenentzündung vor. Sie kann sich dennoch verschlimmern: Holen Sie Hilfe, wenn das Atmen schwerer fällt oder es Ihnen schlechter geht. Holen Sie auch bei diesem Punktwert sofort ärztliche Hilfe, wenn Verwirrtheit, Kreislaufschwäche oder sehr schnelle Atmung neu auftreten.',
				ar: 'علامات الالتهاب الرئوي الشديد قليلة لديك. قد تسوء الحالة رغم ذلك، فاطلب المساعدة إذا ازدادت صعوبة التنفس أو شعرت بتدهور. حتى عند هذا المجموع، اطلب المساعدة الطبية الآن إن أصابك تشوش حديث أو دوار أو تنفس سريع جدًا.',
			},
		},
		moderate: {
			label: { en: 'Moderate severity', de: 'Mittlerer Schweregrad', ar: 'شدة متوسطة' },
			physician: {
				en: 'With 2 points, patients formed the intermediate group of the study, whose 30-day mortality was 9.2%. Weigh oxygenation and comorbidity as your local pneumonia pathway describes.',
				de: 'Mit 2 Punkten ergab sich in der Studie die mittlere Gruppe, deren 30-Tage-Letalität 9.2% betrug. Berücksichtigen Sie Oxygenierung und Komorbidität nach Ihrem lokalen Pneumonie-Standard.',
				ar: 'شكّل أصحاب المجموع 2 الفئة المتوسطة في الدراسة، وبلغت وفياتهم خلال 30 يومًا 9.2%. راعِ الأكسجة والأمراض المرافقة وفق البروتوكول المحلي للالتهاب الرئوي.',
			},
			patient: {
				en: 'Some signs suggest that the lung infection is putting the body under strain. A doctor should look at this result with you today. If new confusion, faintness or very fast breathing is among the signs, get medical help now.',
				de: 'Einige Zeichen sprechen dafür, dass die Lungenentzündung den Körper belastet. Besprechen Sie dieses Ergebnis noch heute mit einer Ärztin oder einem Arzt. Gehören neue Verwirrtheit, Kreislaufschwäche oder sehr schnelle Atmung zu den Zeichen, holen Sie sofort ärztliche Hilfe.',
				ar: 'تشير بعض العلامات إلى أن التهاب الرئة يُجهد الجسم. ينبغي أن يراجع الطبيب هذه النتيجة معك اليوم. إن كان بين العلامات تشوش حديث أو دوار أو تنفس سريع جدًا، اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High severity', de: 'Hoher Schweregrad', ar: 'شدة عالية' },
			physician: {
				en: 'Totals of 3 or more defined severe pneumonia in the study, with a 30-day mortality of 22%. Follow your local pathway for severe pneumonia.',
				de: 'Ab 3 Punkten galt die Pneumonie in der Studie als schwer, bei einer 30-Tage-Letalität von 22%. Folgen Sie Ihrem lokalen Standard für die schwere Pneumonie.',
				ar: 'عرّفت الدراسة الالتهاب الرئوي الشديد بمجموع 3 فأكثر، وبلغت الوفيات خلال 30 يومًا 22%. اتبع البروتوكول المحلي للالتهاب الرئوي الشديد.',
			},
			patient: {
				en: 'Several signs point to a lung infection that can be life-threatening. Get medical help now.',
				de: 'Mehrere Zeichen sprechen für eine Lungenentzündung, die lebensbedrohlich sein kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تشير عدة علامات إلى التهاب في الرئة قد يهدد الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
