import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: {
		en: 'Ideal and adjusted body weight',
		de: 'Ideales und adjustiertes Körpergewicht',
		ar: 'وزن الجسم المثالي والمعدّل',
	},
	shortName: { en: 'Ideal body weight', de: 'Idealgewicht', ar: 'الوزن المثالي' },
	aliases: {
		en: ['IBW', 'AdjBW', 'Devine formula', 'ideal body weight'],
		de: ['IBW', 'Idealgewicht', 'Devine-Formel'],
		ar: ['IBW', 'الوزن المثالي', 'معادلة ديفاين'],
	},
	keywords: {
		en: [
			'dosing weight',
			'adjusted weight',
			'predicted body weight',
			'obesity',
			'aminoglycoside',
			'tidal volume',
		],
		de: [
			'Dosierungsgewicht',
			'angepasstes Körpergewicht',
			'Sollgewicht',
			'Adipositas',
			'Aminoglykosid',
			'Tidalvolumen',
		],
		ar: ['وزن حساب الجرعة', 'الوزن المعدل', 'الوزن المتوقع', 'سمنة', 'أمينوغليكوزيد', 'الحجم الجاري'],
	},
	purpose: {
		en: 'Reference weight from height and sex',
		de: 'Bezugsgewicht aus Größe und Geschlecht',
		ar: 'وزن مرجعي بحسب الطول والجنس',
	},
	variant: {
		en: 'Devine 1974; adjusted weight with factor 0.4',
		de: 'Devine 1974; adjustiertes Gewicht mit Faktor 0.4',
		ar: 'ديفاين 1974، والوزن المعدّل بمعامل 0.4',
	},
	population: {
		en: 'Adults who are at least 152.4 cm (60 in) tall.',
		de: 'Erwachsene ab 152.4 cm (60 in) Körpergröße.',
		ar: 'البالغون بطول 152.4 cm (60 in) فأكثر.',
	},
	pitfalls: [
		{
			en: 'The formula was made for drug dosing and is not a weight goal.',
			de: 'Die Formel entstand für die Arzneimitteldosierung und nennt kein Zielgewicht.',
			ar: 'وُضعت المعادلة لحساب جرعات الأدوية، وليست هدفًا للوزن.',
		},
		{
			en: 'Adjusted weight comes from aminoglycoside studies, not from Devine, and applies only above the ideal weight.',
			de: 'Das adjustierte Gewicht stammt aus Aminoglykosid-Studien, nicht von Devine, und gilt nur oberhalb des Idealgewichts.',
			ar: 'الوزن المعدّل مأخوذ من دراسات الأمينوغليكوزيدات لا من ديفاين، ولا ينطبق إلا فوق الوزن المثالي.',
		},
	],
	formNote: {
		en: 'For adults with a height of 152.4 cm (60 in) or more.',
		de: 'Für Erwachsene, die mindestens 152.4 cm (60 in) groß sind.',
		ar: 'للبالغين الذين لا يقل طولهم عن 152.4 cm (60 in).',
	},
	inputs: {
		sex: commonInputText.sex,
		height: { label: quantities.height.name },
		weight: {
			label: { en: 'Actual weight', de: 'Tatsächliches Gewicht', ar: 'الوزن الفعلي' },
			hint: {
				en: 'Needed only for the adjusted weight',
				de: 'Nur für das adjustierte Gewicht nötig',
				ar: 'يلزم لحساب الوزن المعدّل فقط',
			},
		},
		under18: { label: { en: 'Age under 18', de: 'Alter unter 18 Jahren', ar: 'العمر أقل من 18 سنة' } },
	},
	terms: {
		baseWeight: {
			en: 'Base weight for this sex',
			de: 'Basisgewicht für dieses Geschlecht',
			ar: 'الوزن الأساسي لهذا الجنس',
		},
		adjustedWeight: { en: 'Adjusted body weight', de: 'Adjustiertes Körpergewicht', ar: 'وزن الجسم المعدّل' },
		noAdjustment: {
			en: 'Not above the ideal weight, so there is no adjusted weight',
			de: 'Nicht über dem Idealgewicht, daher kein adjustiertes Gewicht',
			ar: 'لا يتجاوز الوزن المثالي، لذا لا يوجد وزن معدّل',
		},
	},
	reasons: {
		child: {
			en: 'The Devine formula is for adults. A child’s reference weight comes from growth charts.',
			de: 'Die Devine-Formel gilt für Erwachsene. Das Bezugsgewicht eines Kindes ergibt sich aus Perzentilenkurven.',
			ar: 'معادلة ديفاين للبالغين. يؤخذ الوزن المرجعي للطفل من مخططات النمو.',
		},
		belowBaseHeight: {
			en: 'The Devine formula is not defined below a height of 152.4 cm (60 in).',
			de: 'Unter 152.4 cm (60 in) Körpergröße ist die Devine-Formel nicht definiert.',
			ar: 'معادلة ديفاين غير معرّفة لطول أقل من 152.4 cm (60 in).',
		},
	},
	bands: {
		idealWeight: {
			label: { en: 'Ideal body weight', de: 'Ideales Körpergewicht', ar: 'وزن الجسم المثالي' },
			physician: {
				en: 'This reference weight depends on height and sex alone. The product information or your local protocol says whether ideal, adjusted or actual weight applies.',
				de: 'Dieses Bezugsgewicht hängt allein von Größe und Geschlecht ab. Ob ideales, adjustiertes oder tatsächliches Gewicht gilt, nennt die Fachinformation oder Ihr lokaler Standard.',
				ar: 'يعتمد هذا الوزن المرجعي على الطول والجنس فقط. تحدد نشرة الدواء أو البروتوكول المحلي أيّ الأوزان يُعتمد: المثالي أم المعدّل أم الفعلي.',
			},
			patient: {
				en: 'Care teams use this figure in calculations, for example for some medicines. Despite its name, it is not a weight that you need to reach.',
				de: 'Behandlungsteams rechnen mit diesem Wert, etwa bei manchen Medikamenten. Trotz des Namens ist er kein Gewicht, das Sie erreichen müssen.',
				ar: 'تستخدم الفرق الطبية هذا الرقم في حساباتها، كما في بعض الأدوية. وهو رغم اسمه ليس وزنًا عليك بلوغه.',
			},
		},
	},
}
