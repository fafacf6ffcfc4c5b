const aisOptions = {
	'0': { label: { en: 'No injury', de: 'Keine Verletzung', ar: 'لا إصابة' } },
	'1': { label: { en: 'Minor', de: 'Gering', ar: 'طفيفة' } },
	'2': { label: { en: 'Moderate', de: 'Mäßig', ar: 'متوسطة' } },
	'3': { label: { en: 'Serious', de: 'Ernst', ar: 'خطيرة' } },
	'4': { label: { en: 'Severe', de: 'Schwer', ar: 'شديدة' } },
	'5': { label: { en: 'Critical', de: 'Kritisch', ar: 'حرجة' } },
	'6': {
		label: {
			en: 'Maximal, currently untreatable',
			de: 'Maximal, derzeit nicht behandelbar',
			ar: 'قصوى، لا علاج لها حاليًا',
		},
	},
}

export const text = {
	name: { en: 'Injury Severity Score', de: 'Injury Severity Score', ar: 'مقياس شدة الإصابة' },
	aliases: {
		en: ['ISS', 'Baker score'],
		de: ['ISS', 'Verletzungsschwere-Score'],
		ar: ['ISS', 'آي إس إس', 'مقياس بيكر'],
	},
	keywords: {
		en: [
			'major trauma',
			'polytrauma',
			'multiple injuries',
			'AIS',
			'Abbreviated Injury Scale',
			'trauma registry',
			'accident',
		],
		de: [
			'Polytrauma',
			'Verletzungsschwere',
			'Schwerverletzte',
			'Mehrfachverletzung',
			'AIS',
			'Traumaregister',
			'Unfall',
		],
		ar: ['إصابات متعددة', 'رضوح كبرى', 'شدة الإصابات', 'AIS', 'سجل الإصابات', 'حادث'],
	},
	purpose: {
		en: 'Anatomical severity of multiple injuries',
		de: 'Anatomischer Schweregrad bei Mehrfachverletzung',
		ar: 'الشدة التشريحية للإصابات المتعددة',
	},
	variant: {
		en: 'Baker 1974, with AIS 6 scored as 75',
		de: 'Baker 1974, AIS 6 zählt als 75',
		ar: 'نسخة Baker 1974، مع احتساب AIS 6 بمجموع 75',
	},
	population: {
		en: 'Injured patients whose injuries have been graded with the AIS.',
		de: 'Verletzte, deren Verletzungen nach AIS eingestuft wurden.',
		ar: 'المصابون الذين دُرِّجت إصاباتهم وفق AIS.',
	},
	pitfalls: [
		{
			en: 'Only one injury per region counts. Taking the three worst regardless of region gives the NISS instead.',
			de: 'Je Region zählt nur eine Verletzung. Die drei schwersten unabhängig von der Region ergeben stattdessen den NISS.',
			ar: 'تُحتسب إصابة واحدة لكل منطقة. أخذ أسوأ ثلاث إصابات بصرف النظر عن المنطقة يعطي مقياس NISS.',
		},
		{
			en: 'It needs the complete list of injuries, so it is no tool for initial triage.',
			de: 'Der Score setzt das vollständige Verletzungsbild voraus und eignet sich daher nicht zur ersten Triage.',
			ar: 'يتطلب حصرًا كاملًا للإصابات، فلا يصلح للفرز الأولي.',
		},
	],
	formNote: {
		en: 'Choose each region’s highest grade from the Abbreviated Injury Scale (AIS): 0 no injury, 1 minor, 2 moderate, 3 serious, 4 severe, 5 critical, 6 maximal.',
		de: 'Wählen Sie je Region den höchsten Grad der Abbreviated Injury Scale (AIS): 0 unverletzt, 1 gering, 2 mäßig, 3 ernst, 4 schwer, 5 kritisch, 6 maximal.',
		ar: 'اختر لكل منطقة أعلى درجة في مقياس الإصابات المختصر (AIS): 0 لا إصابة، 1 طفيفة، 2 متوسطة، 3 خطيرة، 4 شديدة، 5 حرجة، 6 قصوى.',
	},
	inputs: {
		headOrNeck: {
			label: { en: 'Head or neck', de: 'Kopf oder Hals', ar: 'الرأس أو العنق' },
			hint: {
				en: 'Includes brain, skull and cervical spine',
				de: 'Mit Gehirn, Schädel und Halswirbelsäule',
				ar: 'يشمل الدماغ والجمجمة والعمود الرقبي',
			},
			options: aisOptions,
		},
		face: {
			label: { en: 'Face', de: 'Gesicht', ar: 'الوجه' },
			hint: {
				en: 'Facial bones, eyes, ears, nose and mouth',
				de: 'Gesichtsschädel, Augen, Ohren, Nase und Mund',
				ar: 'عظام الوجه والعينان والأذنان والأنف والفم',
			},
			options: aisOptions,
		},
		chest: {
			label: { en: 'Chest', de: 'Thorax', ar: 'الصدر' },
			hint: {
				en: 'Includes ribs, diaphragm and thoracic spine',
				de: 'Mit Rippen, Zwerchfell und Brustwirbelsäule',
				ar: 'يشمل الأضلاع والحجاب الحاجز والعمود الصدري',
			},
			options: aisOptions,
		},
		abdomen: {
			label: { en: 'Abdomen or pelvic organs', de: 'Abdomen oder Beckenorgane', ar: 'البطن أو أعضاء الحوض' },
			hint: { en: 'Includes the lumbar spine', de: 'Mit Lendenwirbelsäule', ar: 'يشمل العمود القطني' },
			options: aisOptions,
		},
		extremities: {
			label: {
				en: 'Limbs or pelvic girdle',
				de: 'Extremitäten oder Beckengürtel',
				ar: 'الأطراف أو الحزام الحوضي',
			},
			hint: {
				en: 'Sprains, fractures, dislocations and amputations',
				de: 'Distorsionen, Frakturen, Luxationen und Amputationen',
				ar: 'الالتواءات والكسور والخلوع والبتر',
			},
			options: aisOptions,
		},
		external: {
			label: { en: 'Body surface', de: 'Körperoberfläche', ar: 'سطح الجسم' },
			hint: {
				en: 'Lacerations, bruises, abrasions and burns at any site',
				de: 'Wunden, Prellungen, Schürfungen und Verbrennungen jeder Lokalisation',
				ar: 'الجروح والكدمات والسحجات والحروق في أي موضع',
			},
			options: aisOptions,
		},
	},
	terms: {
		maximalInjury: {
			en: 'An AIS grade of 6 sets the total to 75',
			de: 'Ein AIS-Grad von 6 setzt die Summe auf 75',
			ar: 'الدرجة 6 في AIS تجعل المجموع 75',
		},
		notCounted: {
			en: 'Only the three worst regions count',
			de: 'Nur die drei schwersten Regionen zählen',
			ar: 'تُحتسب أسوأ ثلاث مناطق فقط',
		},
	},
	bands: {
		belowMajorTrauma: {
			label: {
				en: 'Below major trauma threshold',
				de: 'Unter der Schwelle zum schweren Trauma',
				ar: 'دون عتبة الرضوح الكبرى',
			},
			physician: {
				en: 'The total does not exceed 15, the conventional limit for major trauma. Several injuries in one region, or frailty, can make it understate the danger.',
				de: 'Die Summe übersteigt 15 nicht, die übliche Grenze zum schweren Trauma. Bei mehreren Verletzungen einer Region oder Gebrechlichkeit kann sie die Gefahr unterschätzen.',
				ar: 'لا يتجاوز المجموع 15، وهو الحد المتعارف عليه للرضوح الكبرى. قد يقلل من تقدير الخطر عند تعدد الإصابات في منطقة واحدة أو مع الوهن.',
			},
			patient: {
				en: 'Together, the injuries are below the level that hospitals call major trauma. A single injury can still be serious and need prompt care.',
				de: 'Zusammen liegen die Verletzungen unter der Grenze, ab der Kliniken von Schwerverletzten sprechen. Eine einzelne kann dennoch ernst sein und rasche Versorgung brauchen.',
				ar: 'الإصابات بمجموعها دون المستوى الذي تسميه المستشفيات إصابة كبرى. قد تكون إصابة واحدة خطيرة مع ذلك وتحتاج إلى رعاية سريعة.',
			},
		},
		majorTrauma: {
			label: { en: 'Major trauma', de: 'Schweres Trauma', ar: 'رضوح كبرى' },
			physician: {
				en: 'A total above 15 conventionally defines major trauma, and mortality rises with the score and with age. The standards of your local trauma network apply.',
				de: 'Eine Summe über 15 definiert üblicherweise das schwere Trauma; die Letalität steigt mit Punktwert und Alter. Es gelten die Standards Ihres lokalen Traumanetzwerks.',
				ar: 'يعرّف المجموع الأعلى من 15 الرضوح الكبرى عرفًا، وتزداد الوفيات مع المجموع والعمر. تنطبق معايير شبكة الرضوح المحلية.',
			},
			patient: {
				en: 'These injuries are severe and can endanger life. If they are not yet being treated in hospital, get medical help now.',
				de: 'Diese Verletzungen sind schwer und können das Leben gefährden. Werden sie noch nicht im Krankenhaus behandelt, holen Sie sofort ärztliche Hilfe.',
				ar: 'هذه الإصابات شديدة وقد تهدد الحياة. إن لم تكن تُعالج في المستشفى بعد، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
