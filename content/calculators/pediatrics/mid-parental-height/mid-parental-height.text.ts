import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'Mid-parental target height', de: 'Genetische Zielgröße', ar: 'الطول المستهدف بحسب الوالدين' },
	aliases: {
		en: ['MPH', 'midparental height', 'Tanner target height'],
		de: ['Zielgröße nach Tanner', 'mittlere Elterngröße'],
		ar: ['معادلة تانر', 'متوسط طول الوالدين'],
	},
	keywords: {
		en: [
			'adult height prediction',
			'how tall will my child be',
			'short stature',
			'growth',
			'height potential',
			'tall stature',
			'parents height',
		],
		de: [
			'Endgröße',
			'wie groß wird mein Kind',
			'Kleinwuchs',
			'Wachstum',
			'Größenprognose',
			'Hochwuchs',
			'Erwachsenengröße',
		],
		ar: [
			'طول الطفل المتوقع',
			'كم سيكون طول طفلي',
			'قصر القامة',
			'نمو الطفل',
			'الطول النهائي',
			'الطول الوراثي',
		],
	},
	purpose: {
		en: 'A child’s expected adult height, from the parents’ heights',
		de: 'Erwartete Endgröße eines Kindes aus der Größe der Eltern',
		ar: 'طول الطفل المتوقع عند اكتمال النمو من طول والديه',
	},
	variant: {
		en: 'Tanner 1970, range ±8.5 cm',
		de: 'Tanner 1970, Bereich ±8.5 cm',
		ar: 'نسخة Tanner 1970، المجال ±8.5 cm',
	},
	population: {
		en: 'Children whose biological parents’ adult heights are known.',
		de: 'Kinder, bei denen die Endgröße der leiblichen Eltern bekannt ist.',
		ar: 'الأطفال الذين يُعرف طول والديهم البيولوجيين.',
	},
	pitfalls: [
		{
			en: 'Children of very short or very tall parents tend to end up nearer the average than this target.',
			de: 'Kinder sehr kleiner oder sehr großer Eltern liegen am Ende meist näher am Durchschnitt als diese Zielgröße.',
			ar: 'يميل أبناء الوالدين الشديدي القصر أو الطول إلى أن يكونوا أقرب إلى المتوسط من هذا الهدف.',
		},
		{
			en: 'Reported heights are often too high; measure both parents if possible.',
			de: 'Selbst angegebene Größen sind oft zu hoch; messen Sie möglichst beide Eltern.',
			ar: 'الأطوال المذكورة شفهيًا مبالغ فيها غالبًا، فقِس طول الوالدين إن أمكن.',
		},
		{
			en: 'Some guidelines use a range of ±10 cm.',
			de: 'Manche Leitlinien verwenden einen Bereich von ±10 cm.',
			ar: 'تعتمد بعض الإرشادات مجال ±10 cm.',
		},
	],
	inputs: {
		sex: {
			label: { en: 'Child’s sex', de: 'Geschlecht des Kindes', ar: 'جنس الطفل' },
			options: commonInputText.sex.options,
		},
		motherHeight: {
			label: { en: 'Mother’s height', de: 'Größe der Mutter', ar: 'طول الأم' },
			hint: {
				en: 'Biological mother, without shoes',
				de: 'Leibliche Mutter, ohne Schuhe',
				ar: 'الأم البيولوجية، دون حذاء',
			},
		},
		fatherHeight: {
			label: { en: 'Father’s height', de: 'Größe des Vaters', ar: 'طول الأب' },
			hint: {
				en: 'Biological father, without shoes',
				de: 'Leiblicher Vater, ohne Schuhe',
				ar: 'الأب البيولوجي، دون حذاء',
			},
		},
	},
	terms: {
		parentalMean: {
			en: 'Mean of the parents’ heights',
			de: 'Mittlere Elterngröße',
			ar: 'متوسط طول الوالدين',
		},
		sexAdjustment: {
			en: 'Half the 13 cm difference between men and women: added for a boy, subtracted for a girl',
			de: 'Die Hälfte der 13 cm Unterschied zwischen Männern und Frauen: bei Jungen addiert, bei Mädchen abgezogen',
			ar: 'نصف فارق 13 cm بين الرجال والنساء: يُضاف للولد ويُطرح للبنت',
		},
		lowerLimit: {
			en: 'Lower end of the range',
			de: 'Untergrenze des Zielbereichs',
			ar: 'الحد الأدنى للمجال',
		},
		upperLimit: { en: 'Upper end of the range', de: 'Obergrenze des Zielbereichs', ar: 'الحد الأعلى للمجال' },
	},
	bands: {
		target: {
			label: { en: 'Target adult height', de: 'Zielgröße als Erwachsener', ar: 'الطول النهائي المستهدف' },
			physician: {
				en: 'Tanner expected most healthy children to finish within 8.5 cm of this target. Compare the range with the child’s projected centile on your local growth chart; bone age and puberty do not enter it.',
				de: 'Nach Tanner erreichen die meisten gesunden Kinder eine Endgröße innerhalb von 8.5 cm um diesen Wert. Vergleichen Sie den Bereich mit der Perzentile des Kindes auf Ihrer lokalen Wachstumskurve; Knochenalter und Pubertät gehen nicht ein.',
				ar: 'توقع تانر أن ينتهي طول معظم الأطفال الأصحاء ضمن 8.5 cm من هذا الهدف. قارن المجال بمئين الطفل المتوقع على مخطط النمو المحلي، فالعمر العظمي والبلوغ لا يدخلان فيه.',
			},
			patient: {
				en: 'This is a rough guide to how tall the child may become, and anywhere in the range is usual for the family. Talk to the child’s doctor if growth slows or seems far from it.',
				de: 'Das ist ein grober Anhalt dafür, wie groß das Kind werden kann; der ganze Bereich ist für die Familie üblich. Fragen Sie in der Kinderarztpraxis nach, wenn das Wachstum stockt oder stark abweicht.',
				ar: 'هذا دليل تقريبي للطول الذي قد يبلغه الطفل، وأي طول ضمن المجال معتاد للأسرة. تحدث إلى طبيب الطفل إذا تباطأ النمو أو بدا بعيدًا عنه.',
			},
		},
	},
}
