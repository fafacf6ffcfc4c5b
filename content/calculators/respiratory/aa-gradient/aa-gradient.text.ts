import * as quantities from '@/content/quantities'
import { oxygenationText } from '../oxygenation-formulas.text'

export const text = {
	name: {
		en: 'Alveolar-arterial oxygen gradient',
		de: 'Alveoloarterielle Sauerstoffdifferenz',
		ar: 'مدروج الأكسجين السنخي الشرياني',
	},
	shortName: { en: 'A–a gradient', de: 'AaDO₂', ar: 'المدروج السنخي الشرياني' },
	aliases: {
		en: ['A-a gradient', 'AaDO2', 'alveolar gas equation'],
		de: ['Aa-Gradient', 'Alveolargasgleichung'],
		ar: ['الفرق السنخي الشرياني', 'معادلة الغاز السنخي'],
	},
	keywords: {
		en: [
			'hypoxaemia',
			'hypoxemia',
			'cause of low oxygen',
			'V/Q mismatch',
			'shunt',
			'hypoventilation',
			'gas exchange',
			'hypoxia',
		],
		de: [
			'Hypoxämie',
			'Sauerstoffmangel',
			'Gasaustauschstörung',
			'Diffusionsstörung',
			'Shunt',
			'Hypoventilation',
			'Hypoxie',
		],
		ar: [
			'نقص الأكسجة',
			'سبب نقص الأكسجين',
			'تبادل الغازات',
			'تحويلة رئوية',
			'نقص التهوية',
			'خلل التهوية والتروية',
		],
	},
	purpose: {
		en: 'Whether impaired gas exchange explains a low PaO₂',
		de: 'Ob ein gestörter Gasaustausch einen niedrigen PaO₂ erklärt',
		ar: 'هل يفسّر خلل تبادل الغازات انخفاض PaO₂',
	},
	variant: {
		en: 'Alveolar gas equation, respiratory quotient 0.8, 37 °C',
		de: 'Alveolargasgleichung, respiratorischer Quotient 0.8, 37 °C',
		ar: 'معادلة الغاز السنخي، الحاصل التنفسي 0.8، عند 37 °C',
	},
	population: {
		en: 'Adults with an arterial sample taken at a known, steady FiO₂.',
		de: 'Erwachsene mit arterieller Probe bei bekannter, stabiler FiO₂.',
		ar: 'البالغون الذين أُخذت منهم عينة شريانية عند FiO₂ معلومة وثابتة.',
	},
	pitfalls: [
		{
			en: 'The expected value for age is a bedside convention for room air, not the regression of the cited paper.',
			de: 'Der Alterssollwert ist eine Faustregel für Raumluft, nicht die Regression der zitierten Arbeit.',
			ar: 'القيمة المتوقعة للعمر قاعدة سريرية تقريبية لهواء الغرفة، وليست معادلة الدراسة المذكورة.',
		},
		{
			en: 'At altitude, leaving the pressure at sea level overstates the gradient.',
			de: 'In der Höhe ergibt der Luftdruck auf Meereshöhe eine zu große Differenz.',
			ar: 'في المرتفعات يؤدي ترك الضغط عند مستوى البحر إلى المبالغة في المدروج.',
		},
	],
	inputs: { ...oxygenationText.inputs, age: { label: quantities.age.name } },
	terms: oxygenationText.terms,
	reasons: {
		...oxygenationText.reasons,
		child: {
			en: 'The gradient expected for age applies from 18 years and would misclassify a child.',
			de: 'Der Alterssollwert der Differenz gilt ab 18 Jahren und würde ein Kind falsch einstufen.',
			ar: 'ينطبق المدروج المتوقع للعمر من 18 سنة، وسيخطئ في تصنيف الطفل.',
		},
	},
	bandGroups: {
		negative: { en: 'Below 0', de: 'Unter 0', ar: 'أقل من 0' },
		expected: {
			en: 'Room air, up to the value for age',
			de: 'Raumluft, bis zum Alterswert',
			ar: 'هواء الغرفة، حتى قيمة العمر',
		},
		raised: {
			en: 'Room air, above the value for age',
			de: 'Raumluft, über dem Alterswert',
			ar: 'هواء الغرفة، فوق قيمة العمر',
		},
		onOxygen: { en: 'FiO₂ above 21%', de: 'FiO₂ über 21%', ar: 'FiO₂ أعلى من 21%' },
	},
	alerts: {
		impairedOxygenation: {
			physician: {
				en: 'Whatever the gradient, this PaO₂ is low for the inspired oxygen: their ratio is 300 mmHg (40 kPa) or less.',
				de: 'Unabhängig von der Differenz ist dieser PaO₂ für den eingeatmeten Sauerstoff niedrig: Der Quotient beträgt höchstens 300 mmHg (40 kPa).',
				ar: 'أيًا كان المدروج، فإن PaO₂ منخفض قياسًا بالأكسجين المستنشق: نسبتهما 300 mmHg (40 kPa) فأقل.',
			},
			patient: {
				en: 'The blood holds too little oxygen for the amount breathed in. Get medical help now.',
				de: 'Das Blut enthält für die eingeatmete Menge zu wenig Sauerstoff. Holen Sie sofort ärztliche Hilfe.',
				ar: 'أكسجين الدم أقل من اللازم قياسًا بالكمية المستنشقة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		negative: {
			label: { en: 'Negative gradient', de: 'Negative Differenz', ar: 'مدروج سالب' },
			physician: {
				en: 'Arterial oxygen cannot exceed alveolar oxygen. A small negative value comes from the assumed respiratory quotient; a larger one suggests a wrong FiO₂ or air in the sample.',
				de: 'Der arterielle Sauerstoff kann den alveolären nicht übersteigen. Ein leicht negativer Wert entsteht durch den angenommenen respiratorischen Quotienten, ein größerer eher durch eine falsche FiO₂ oder Luft in der Probe.',
				ar: 'لا يمكن أن يفوق الأكسجين الشرياني السنخي. تنتج القيمة السالبة الصغيرة عن الحاصل التنفسي المفترض، وتوحي الأكبر بخطأ في FiO₂ أو بهواء في العينة.',
			},
			patient: {
				en: 'The oxygen values do not quite fit together, so this number says little about your lungs. Ask your care team to check the blood gas values.',
				de: 'Die Sauerstoffwerte passen nicht ganz zusammen, daher sagt diese Zahl wenig über Ihre Lunge. Bitten Sie Ihr Behandlungsteam, die Blutgaswerte zu prüfen.',
				ar: 'قيم الأكسجين غير متوافقة تمامًا، فلا يدل هذا الرقم كثيرًا على حال رئتيك. اطلب من فريقك الطبي مراجعة قيم غازات الدم.',
			},
		},
		expected: {
			label: { en: 'As expected for age', de: 'Altersentsprechend', ar: 'ضمن المتوقع للعمر' },
			physician: {
				en: 'Hypoxaemia with this gradient points to hypoventilation or altitude. A normal gradient does not exclude pulmonary embolism.',
				de: 'Eine Hypoxämie bei dieser Differenz spricht für Hypoventilation oder Höhenaufenthalt. Eine normale Differenz schließt eine Lungenembolie nicht aus.',
				ar: 'يشير نقص الأكسجة مع هذا المدروج إلى نقص التهوية أو الارتفاع عن سطح البحر. لا ينفي المدروج الطبيعي الانصمام الرئوي.',
			},
			patient: {
				en: 'Oxygen passes from the lungs into the blood as expected at your age. The oxygen level itself can still be low, so do not ignore breathlessness.',
				de: 'Sauerstoff gelangt so aus der Lunge ins Blut, wie es in Ihrem Alter zu erwarten ist. Der Sauerstoffwert selbst kann dennoch niedrig sein; nehmen Sie Atemnot daher ernst.',
				ar: 'ينتقل الأكسجين من الرئتين إلى الدم كما يُتوقع في عمرك. قد يبقى مستوى الأكسجين نفسه منخفضًا، فلا تهمل ضيق النفس.',
			},
		},
		raised: {
			label: { en: 'Raised for age', de: 'Für das Alter erhöht', ar: 'مرتفع بالنسبة للعمر' },
			physician: {
				en: 'The gradient exceeds the room-air estimate for this age. Ventilation–perfusion mismatch, shunt and impaired diffusion widen it.',
				de: 'Die Differenz übersteigt den Raumluft-Schätzwert für dieses Alter. Verteilungsstörung, Shunt und Diffusionsstörung vergrößern sie.',
				ar: 'يتجاوز المدروج التقدير المتوقع لهذا العمر في هواء الغرفة. يوسّعه خلل التهوية والتروية والتحويلة وضعف الانتشار.',
			},
			patient: {
				en: 'Oxygen seems to pass from the lungs into the blood less easily than expected, which a doctor should review. If you are short of breath, get medical help now.',
				de: 'Sauerstoff scheint schlechter als erwartet aus der Lunge ins Blut zu gelangen, was ärztlich geprüft werden sollte. Bei Atemnot holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو أن الأكسجين ينتقل من الرئتين إلى الدم بصعوبة أكبر من المتوقع، وينبغي أن يراجع طبيب ذلك. إن كنت تعاني ضيق النفس، اطلب المساعدة الطبية الآن.',
			},
		},
		onOxygen: {
			label: {
				en: 'No reference on oxygen',
				de: 'Kein Sollwert unter Sauerstoff',
				ar: 'لا قيمة مرجعية مع الأكسجين',
			},
			physician: {
				en: 'The gradient widens with FiO₂ even in healthy lungs, so the age estimate does not apply. Compare serial values at the same FiO₂, or see the PaO₂/FiO₂ ratio.',
				de: 'Die Differenz wächst auch bei gesunder Lunge mit der FiO₂, der Alterswert gilt daher nicht. Vergleichen Sie Verlaufswerte bei gleicher FiO₂ oder den Horowitz-Quotienten.',
				ar: 'يتسع المدروج مع ارتفاع FiO₂ حتى في الرئة السليمة، فلا ينطبق تقدير العمر. قارن قيمًا متتابعة عند FiO₂ نفسها، أو راجع نسبة PaO₂/FiO₂.',
			},
			patient: {
				en: 'Extra oxygen makes this number larger even when the lungs are healthy. Your care team reads it alongside your earlier results.',
				de: 'Zusätzlicher Sauerstoff vergrößert diese Zahl auch bei gesunder Lunge. Ihr Behandlungsteam beurteilt sie im Vergleich mit Ihren früheren Blutgasen.',
				ar: 'يزيد الأكسجين الإضافي هذا الرقم حتى مع سلامة الرئتين. يقرؤه فريقك الطبي مقارنةً بتحاليل الغازات السابقة.',
			},
		},
	},
}
