import { oxygenationText } from '../oxygenation-formulas.text'

export const text = {
	name: {
		en: 'PaO₂/FiO₂ ratio (Horowitz)',
		de: 'Horowitz-Quotient (PaO₂/FiO₂)',
		ar: 'نسبة PaO₂/FiO₂ (هورويتز)',
	},
	shortName: { en: 'P/F ratio', de: 'Horowitz-Quotient', ar: 'نسبة P/F' },
	aliases: {
		en: ['P/F ratio', 'PF ratio', 'Horowitz index', 'Carrico index'],
		de: ['Horovitz-Index', 'Oxygenierungsindex'],
		ar: ['مؤشر هورويتز', 'نسبة الأكسجة'],
	},
	keywords: {
		en: [
			'ARDS',
			'acute respiratory distress syndrome',
			'Berlin definition',
			'oxygenation',
			'respiratory failure',
			'ventilator',
			'lung injury',
			'hypoxia',
			'mechanical ventilation',
		],
		de: [
			'ARDS',
			'Lungenversagen',
			'Berlin-Definition',
			'Oxygenierung',
			'Beatmung',
			'Atemnotsyndrom',
			'respiratorische Insuffizienz',
		],
		ar: [
			'متلازمة الضائقة التنفسية الحادة',
			'تعريف برلين',
			'أكسجة',
			'فشل تنفسي',
			'تهوية آلية',
			'جهاز التنفس',
			'تنفس صناعي',
		],
	},
	purpose: {
		en: 'Oxygenation relative to inspired oxygen, as used to grade ARDS',
		de: 'Oxygenierung im Verhältnis zur FiO₂, wie zur ARDS-Einteilung',
		ar: 'الأكسجة نسبةً إلى الأكسجين المستنشق، كما في تدريج ARDS',
	},
	variant: {
		en: 'Ranges of the Berlin definition, 2012',
		de: 'Bereiche der Berlin-Definition 2012',
		ar: 'مجالات تعريف برلين 2012',
	},
	population: {
		en: 'Adults with an arterial sample at a known FiO₂. The Berlin ranges assume a PEEP or CPAP of at least 5 cmH₂O.',
		de: 'Erwachsene mit arterieller Probe bei bekannter FiO₂. Die Berlin-Bereiche setzen PEEP oder CPAP von mindestens 5 cmH₂O voraus.',
		ar: 'البالغون مع عينة شريانية عند FiO₂ معلومة. تفترض مجالات برلين PEEP أو CPAP بمقدار 5 cmH₂O فأكثر.',
	},
	pitfalls: [
		{
			en: 'The ratio alone does not establish ARDS, which also needs acute onset and bilateral opacities not explained by heart failure.',
			de: 'Der Quotient allein belegt kein ARDS; dazu gehören akuter Beginn und beidseitige Verdichtungen, die keine Herzinsuffizienz erklärt.',
			ar: 'لا تُثبت النسبة وحدها ARDS، إذ يلزم أيضًا بدء حاد وكثافات ثنائية الجانب لا يفسّرها قصور القلب.',
		},
		{
			en: 'It changes with PEEP, FiO₂ and altitude, and FiO₂ through a nasal cannula is only an estimate.',
			de: 'Er ändert sich mit PEEP, FiO₂ und Höhe, und die FiO₂ über eine Nasenbrille ist nur geschätzt.',
			ar: 'تتغير مع PEEP وFiO₂ والارتفاع عن سطح البحر، وقيمة FiO₂ عبر القنية الأنفية تقديرية فقط.',
		},
		{
			en: 'The cut-offs of 100, 200 and 300 mmHg are 13.33, 26.67 and 40 kPa. A ratio at a cut-off belongs to the more severe range.',
			de: 'Die Grenzen 100, 200 und 300 mmHg entsprechen 13.33, 26.67 und 40 kPa. Ein Quotient genau auf einer Grenze zählt zum schwereren Bereich.',
			ar: 'الحدود 100 و200 و300 mmHg تعادل 13.33 و26.67 و40 kPa. النسبة الواقعة على الحد تتبع المجال الأشد.',
		},
	],
	inputs: { pao2: oxygenationText.inputs.pao2, fio2: oxygenationText.inputs.fio2 },
	terms: oxygenationText.terms,
	bands: {
		severe: {
			label: { en: 'Severely impaired', de: 'Schwer eingeschränkt', ar: 'خلل شديد' },
			physician: {
				en: 'A ratio of 100 mmHg or less is the oxygenation criterion of severe ARDS, the Berlin category with the highest mortality. Your local pathway for severe respiratory failure applies.',
				de: 'Ein Quotient von höchstens 100 mmHg ist das Oxygenierungskriterium des schweren ARDS, der Berlin-Kategorie mit der höchsten Letalität. Es gilt Ihr lokaler Standard für schweres Lungenversagen.',
				ar: 'النسبة 100 mmHg فأقل هي معيار الأكسجة في ARDS الشديدة، أعلى فئات برلين وفيات. المرجع هو البروتوكول المحلي للفشل التنفسي الشديد.',
			},
			patient: {
				en: 'Very little of the oxygen breathed in reaches the blood, which is life-threatening. Get medical help now.',
				de: 'Vom eingeatmeten Sauerstoff erreicht nur sehr wenig das Blut, was lebensbedrohlich ist. Holen Sie sofort ärztliche Hilfe.',
				ar: 'لا يصل إلى الدم إلا القليل جدًا من الأكسجين المستنشق، وهذا يهدد الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
		moderate: {
			label: { en: 'Moderately impaired', de: 'Mäßig eingeschränkt', ar: 'خلل متوسط' },
			physician: {
				en: 'Above 100 and up to 200 mmHg, Berlin grades ARDS as moderate if its other criteria hold. Read the value with the ventilator settings and the trend.',
				de: 'Über 100 bis 200 mmHg gilt ein ARDS nach Berlin als moderat, sofern die übrigen Kriterien erfüllt sind. Beurteilen Sie den Wert mit Beatmungseinstellung und Verlauf.',
				ar: 'فوق 100 وحتى 200 mmHg يصنّف تعريف برلين ARDS متوسطة إن تحققت معاييره الأخرى. اقرأ القيمة مع إعدادات المنفسة ومسار الحالة.',
			},
			patient: {
				en: 'The lungs have great difficulty moving oxygen into the blood. Get medical help now.',
				de: 'Die Lunge hat große Mühe, Sauerstoff ins Blut zu bringen. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تجد الرئتان صعوبة كبيرة في نقل الأكسجين إلى الدم. اطلب المساعدة الطبية الآن.',
			},
		},
		mild: {
			label: { en: 'Mildly impaired', de: 'Leicht eingeschränkt', ar: 'خلل خفيف' },
			physician: {
				en: 'Above 200 and up to 300 mmHg is the Berlin range for mild ARDS. Atelectasis, pneumonia, oedema and chronic lung disease give such values too.',
				de: 'Über 200 bis 300 mmHg ist der Berlin-Bereich des milden ARDS. Auch Atelektasen, Pneumonie, Ödem und chronische Lungenerkrankungen ergeben solche Werte.',
				ar: 'ما فوق 200 وحتى 300 mmHg هو مجال ARDS الخفيفة في تعريف برلين. يعطي الانخماص والالتهاب الرئوي والوذمة وأمراض الرئة المزمنة قيمًا مماثلة.',
			},
			patient: {
				en: 'The lungs take up less oxygen than they should. Unless a care team is already watching this, get medical help now.',
				de: 'Die Lunge nimmt weniger Sauerstoff auf, als sie sollte. Wenn das noch kein Behandlungsteam überwacht, holen Sie sofort ärztliche Hilfe.',
				ar: 'تأخذ الرئتان أكسجينًا أقل مما ينبغي. ما لم يكن فريق طبي يراقب ذلك، اطلب المساعدة الطبية الآن.',
			},
		},
		aboveThreshold: {
			label: { en: 'Above the ARDS threshold', de: 'Über der ARDS-Schwelle', ar: 'فوق عتبة ARDS' },
			physician: {
				en: 'A ratio above 300 mmHg does not meet the Berlin oxygenation criterion. Milder or evolving impairment of gas exchange is still possible.',
				de: 'Ein Quotient über 300 mmHg erfüllt das Berlin-Oxygenierungskriterium nicht. Eine leichtere oder beginnende Gasaustauschstörung bleibt möglich.',
				ar: 'النسبة الأعلى من 300 mmHg لا تحقق معيار الأكسجة في تعريف برلين. يبقى خلل أخف أو ناشئ في تبادل الغازات ممكنًا.',
			},
			patient: {
				en: 'Oxygen uptake is above the level that marks lung failure. Tell your care team if breathing feels hard in spite of this.',
				de: 'Die Sauerstoffaufnahme liegt über der Schwelle für ein Lungenversagen. Sagen Sie Ihrem Behandlungsteam, wenn das Atmen trotzdem schwerfällt.',
				ar: 'أخذ الأكسجين أعلى من الحد الدال على فشل الرئة. أخبر فريقك الطبي إن كان التنفس صعبًا رغم ذلك.',
			},
		},
	},
}
