export const text = {
	name: { en: 'Light’s criteria', de: 'Light-Kriterien', ar: 'معايير لايت' },
	aliases: { en: ['Light criteria', 'Lights criteria'], de: ['Kriterien nach Light'], ar: ['لايت'] },
	keywords: {
		en: [
			'pleural effusion',
			'exudate',
			'transudate',
			'pleural fluid',
			'thoracentesis',
			'fluid around the lung',
			'pleural tap',
		],
		de: ['Pleuraerguss', 'Exsudat', 'Transsudat', 'Pleurapunktion', 'Pleurapunktat', 'Wasser um die Lunge'],
		ar: ['انصباب جنبي', 'نضحة', 'رشحة', 'سائل الجنب', 'بزل الصدر', 'ماء على الرئة', 'ارتشاح بلوري'],
	},
	purpose: {
		en: 'Exudate or transudate in a pleural effusion',
		de: 'Exsudat oder Transsudat bei Pleuraerguss',
		ar: 'تمييز النضحة من الرشحة في الانصباب الجنبي',
	},
	variant: {
		en: 'Light 1972, with the laboratory’s own LDH limit',
		de: 'Light 1972, mit der LDH-Obergrenze des Labors',
		ar: 'نسخة Light 1972 مع حد LDH الخاص بالمختبر',
	},
	population: {
		en: 'Adults with a pleural effusion and paired fluid and serum samples.',
		de: 'Erwachsene mit Pleuraerguss und zeitnah gewonnener Punktat- und Serumprobe.',
		ar: 'البالغون المصابون بانصباب جنبي مع عينتين متزامنتين من السائل والمصل.',
	},
	pitfalls: [
		{
			en: 'Diuretics concentrate the fluid, so a transudate can meet the criteria.',
			de: 'Diuretika konzentrieren den Erguss, sodass ein Transsudat die Kriterien erfüllen kann.',
			ar: 'تركّز المدرات السائل، فقد تحقق الرشحة المعايير.',
		},
		{
			en: 'Blood in the fluid or a haemolysed sample raises LDH.',
			de: 'Blut im Punktat oder eine hämolytische Probe erhöht die LDH.',
			ar: 'يرفع وجود دم في السائل أو انحلال العينة قيمة LDH.',
		},
	],
	inputs: {
		pleuralProtein: {
			label: { en: 'Pleural fluid protein', de: 'Eiweiß im Punktat', ar: 'بروتين سائل الجنب' },
		},
		serumProtein: {
			label: { en: 'Serum total protein', de: 'Gesamteiweiß im Serum', ar: 'البروتين الكلي في المصل' },
		},
		pleuralLdh: { label: { en: 'Pleural fluid LDH', de: 'LDH im Punktat', ar: 'LDH في سائل الجنب' } },
		serumLdh: { label: { en: 'Serum LDH', de: 'LDH im Serum', ar: 'LDH في المصل' } },
		serumLdhUpperLimit: {
			label: {
				en: 'Upper normal limit of serum LDH',
				de: 'Obere Normgrenze der Serum-LDH',
				ar: 'الحد الطبيعي الأعلى لإنزيم LDH في المصل',
			},
			hint: {
				en: 'As printed on the laboratory report',
				de: 'Wie auf dem Laborbefund angegeben',
				ar: 'كما ورد في تقرير المختبر',
			},
		},
	},
	terms: {
		proteinRatio: {
			en: 'Fluid-to-serum protein above 0.5',
			de: 'Eiweiß, Punktat zu Serum, über 0.5',
			ar: 'نسبة بروتين السائل إلى المصل أعلى من 0.5',
		},
		ldhRatio: {
			en: 'Fluid-to-serum LDH above 0.6',
			de: 'LDH, Punktat zu Serum, über 0.6',
			ar: 'نسبة LDH السائل إلى المصل أعلى من 0.6',
		},
		ldhLimitRatio: {
			en: 'Fluid LDH above two-thirds of the serum limit',
			de: 'Punktat-LDH über zwei Dritteln der Serumgrenze',
			ar: 'LDH السائل أعلى من ثلثي حد المصل',
		},
	},
	bands: {
		transudate: {
			label: { en: 'Transudate', de: 'Transsudat', ar: 'رشحة' },
			physician: {
				en: 'None of the three criteria is met; any one would define an exudate. This pattern is typical of heart failure, cirrhosis and nephrotic syndrome, but does not exclude a malignant effusion.',
				de: 'Keines der drei Kriterien ist erfüllt; schon eines ergäbe ein Exsudat. Das Muster ist typisch für Herzinsuffizienz, Leberzirrhose und nephrotisches Syndrom, schließt einen malignen Erguss aber nicht aus.',
				ar: 'لم يتحقق أي من المعايير الثلاثة، ويكفي واحد لتعريف النضحة. هذا النمط معتاد في قصور القلب وتشمع الكبد والمتلازمة الكلائية، لكنه لا ينفي الانصباب الخبيث.',
			},
			patient: {
				en: 'The fluid around the lung is of the watery kind, often linked to the heart, liver or kidneys. Your doctor can explain which cause fits you.',
				de: 'Die Flüssigkeit um die Lunge ist von der wässrigen Art, die oft mit Herz, Leber oder Nieren zusammenhängt. Welche Ursache bei Ihnen passt, erklärt Ihnen Ihr Behandlungsteam.',
				ar: 'السائل حول الرئة من النوع المائي الذي يرتبط غالبًا بالقلب أو الكبد أو الكلى. يستطيع طبيبك أن يشرح أي سبب ينطبق عليك.',
			},
		},
		exudate: {
			label: { en: 'Exudate', de: 'Exsudat', ar: 'نضحة' },
			physician: {
				en: 'One criterion suffices for an exudate, as seen in infection, malignancy and embolism. The rule is sensitive but less specific, especially near a cut-off.',
				de: 'Ein Kriterium genügt für ein Exsudat, wie bei Infektion, Malignom und Embolie. Die Regel ist sensitiv, aber weniger spezifisch, vor allem nahe einem Grenzwert.',
				ar: 'يكفي معيار واحد للنضحة، كما في العدوى والخباثة والانصمام. القاعدة حساسة لكنها أقل نوعية، ولا سيما قرب الحدود.',
			},
			patient: {
				en: 'The fluid around the lung is of the kind that forms when its lining is irritated. This has many possible causes, so ask your doctor soon about the next step.',
				de: 'Die Flüssigkeit um die Lunge ist von der Art, die bei gereiztem Rippenfell entsteht. Dafür gibt es viele Ursachen; fragen Sie Ihr Behandlungsteam bald nach dem nächsten Schritt.',
				ar: 'السائل حول الرئة من النوع الذي يتكوّن عند تهيّج غشائها. أسبابه المحتملة كثيرة، فاسأل طبيبك قريبًا عن الخطوة التالية.',
			},
		},
	},
}
