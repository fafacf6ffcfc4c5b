const options = {
	none: { label: { en: 'Not burned', de: 'Nicht verbrannt', ar: 'لا حرق' } },
	tenth: { label: { en: 'A tenth of the region', de: 'Ein Zehntel der Region', ar: 'عُشر المنطقة' } },
	quarter: { label: { en: 'A quarter of the region', de: 'Ein Viertel der Region', ar: 'ربع المنطقة' } },
	half: { label: { en: 'Half of the region', de: 'Die Hälfte der Region', ar: 'نصف المنطقة' } },
	'three-quarters': {
		label: { en: 'Three quarters of the region', de: 'Drei Viertel der Region', ar: 'ثلاثة أرباع المنطقة' },
	},
	all: { label: { en: 'The whole region', de: 'Die ganze Region', ar: 'المنطقة كلها' } },
}

export const text = {
	name: {
		en: 'Burn surface area (rule of nines)',
		de: 'Verbrannte Körperoberfläche (Neunerregel)',
		ar: 'مساحة الحروق (قاعدة التسعات)',
	},
	shortName: { en: 'Rule of nines', de: 'Neunerregel', ar: 'قاعدة التسعات' },
	aliases: {
		en: ['TBSA', 'Wallace rule', 'rule of 9s'],
		de: ['VKOF', 'Wallace-Regel', '9er-Regel'],
		ar: ['TBSA', 'قاعدة والاس', 'قاعدة التسعة'],
	},
	keywords: {
		en: ['burn', 'burn size', 'burn percentage', 'scald', 'thermal injury', 'fire injury'],
		de: [
			'Verbrennung',
			'Verbrennungsausmaß',
			'Verbrühung',
			'Brandwunde',
			'Brandverletzung',
			'thermische Verletzung',
		],
		ar: ['حروق', 'نسبة الحرق', 'حرق', 'سمط', 'إصابة حرارية', 'حرق بالماء الساخن', 'محروق'],
	},
	purpose: {
		en: "Share of an adult's body surface that is burned",
		de: 'Verbrannter Anteil der Körperoberfläche bei Erwachsenen',
		ar: 'النسبة المحروقة من سطح الجسم لدى البالغين',
	},
	variant: {
		en: 'Wallace 1951, adult proportions',
		de: 'Wallace 1951, Proportionen Erwachsener',
		ar: 'نسخة Wallace 1951 بنِسب البالغين',
	},
	population: {
		en: 'Adults with partial-thickness or full-thickness burns.',
		de: 'Erwachsene mit zweit- oder drittgradigen Verbrennungen.',
		ar: 'البالغون المصابون بحروق جزئية السماكة أو كاملتها.',
	},
	pitfalls: [
		{
			en: 'The rule tends to overestimate, and it fits poorly in obesity.',
			de: 'Die Regel überschätzt die Fläche oft und passt bei Adipositas schlecht.',
			ar: 'تميل القاعدة إلى المبالغة في التقدير، وتقل دقتها في السمنة.',
		},
		{
			en: "It is coarse for small or patchy burns. The patient's palm with the fingers is roughly 1% of the body surface.",
			de: 'Für kleine oder verstreute Verbrennungen ist sie grob. Die Handfläche der Person samt Fingern entspricht etwa 1% der Körperoberfläche.',
			ar: 'تقديرها تقريبي في الحروق الصغيرة أو المتفرقة. تعادل راحة المريض مع أصابعه نحو 1% من سطح الجسم.',
		},
	],
	formNote: {
		en: 'Choose how much of each region is burned. Leave out skin that is only red, without blisters.',
		de: 'Wählen Sie, wie viel jeder Region verbrannt ist. Bloße Rötung ohne Blasen zählt nicht.',
		ar: 'اختر مقدار المحروق من كل منطقة. لا تحتسب الجلد المحمرّ فقط دون فقاعات.',
	},
	sections: {
		headAndTrunk: { en: 'Head and trunk', de: 'Kopf und Rumpf', ar: 'الرأس والجذع' },
		limbs: { en: 'Limbs', de: 'Extremitäten', ar: 'الأطراف' },
	},
	inputs: {
		child: {
			label: { en: 'The patient is a child', de: 'Die Person ist ein Kind', ar: 'المريض طفل' },
			hint: {
				en: 'Not yet grown to adult proportions',
				de: 'Noch ohne die Proportionen Erwachsener',
				ar: 'لم يبلغ بعدُ نِسب جسم البالغ',
			},
		},
		headAndNeck: { label: { en: 'Head and neck', de: 'Kopf und Hals', ar: 'الرأس والعنق' }, options },
		anteriorTrunk: {
			label: { en: 'Front of the trunk', de: 'Rumpf vorn', ar: 'الجذع من الأمام' },
			hint: { en: 'Chest and abdomen', de: 'Brust und Bauch', ar: 'الصدر والبطن' },
			options,
		},
		posteriorTrunk: {
			label: { en: 'Back of the trunk', de: 'Rumpf hinten', ar: 'الجذع من الخلف' },
			hint: { en: 'Back and buttocks', de: 'Rücken und Gesäß', ar: 'الظهر والأليتان' },
			options,
		},
		perineum: {
			label: { en: 'Perineum and genitals', de: 'Damm und Genitale', ar: 'العجان والأعضاء التناسلية' },
			options,
		},
		rightArm: {
			label: { en: 'Right arm and hand', de: 'Rechter Arm mit Hand', ar: 'الذراع اليمنى مع اليد' },
			options,
		},
		leftArm: {
			label: { en: 'Left arm and hand', de: 'Linker Arm mit Hand', ar: 'الذراع اليسرى مع اليد' },
			options,
		},
		rightLeg: {
			label: { en: 'Right leg and foot', de: 'Rechtes Bein mit Fuß', ar: 'الطرف السفلي الأيمن مع القدم' },
			options,
		},
		leftLeg: {
			label: { en: 'Left leg and foot', de: 'Linkes Bein mit Fuß', ar: 'الطرف السفلي الأيسر مع القدم' },
			options,
		},
	},
	bands: {
		estimate: {
			label: { en: 'Body surface burned', de: 'Verbrannte Körperoberfläche', ar: 'المحروق من سطح الجسم' },
			physician: {
				en: 'The rule estimates extent and defines no severity bands. Depth, site, age and inhalation injury also determine severity, as your local burns pathway sets out.',
				de: 'Die Regel schätzt die Ausdehnung und definiert keine Schweregrade. Auch Tiefe, Lokalisation, Alter und Inhalationstrauma bestimmen die Schwere gemäß Ihrem lokalen Verbrennungsstandard.',
				ar: 'تقدّر القاعدة الامتداد ولا تحدد فئات للشدة. تتحدد الشدة أيضًا بالعمق والموضع والعمر والأذية الاستنشاقية وفق البروتوكول المحلي للحروق.',
			},
			patient: {
				en: 'This is a rough estimate of how much skin is burned. For a burn that is deep, larger than your hand, on the face, hands or genitals, or linked to smoke, chemicals or electricity, get medical help now.',
				de: 'Dies ist eine grobe Schätzung der verbrannten Haut. Ist die Verbrennung tief, größer als Ihre Hand, an Gesicht, Händen oder Genitalien oder waren Rauch, Chemikalien oder Strom beteiligt, holen Sie sofort ärztliche Hilfe.',
				ar: 'هذا تقدير تقريبي لمقدار الجلد المحروق. إن كان الحرق عميقًا أو أكبر من كفك، أو في الوجه أو اليدين أو الأعضاء التناسلية، أو مرتبطًا بدخان أو مواد كيميائية أو كهرباء، اطلب المساعدة الطبية الآن.',
			},
		},
	},
	reasons: {
		child: {
			en: 'The rule of nines is wrong for children, whose head is relatively larger and legs smaller. A Lund and Browder chart allows for age. For a child with a blistered or deep burn, get medical help now.',
			de: 'Die Neunerregel stimmt für Kinder nicht, da ihr Kopf relativ größer und die Beine kleiner sind. Die Lund-Browder-Tabelle berücksichtigt das Alter. Hat ein Kind Brandblasen oder eine tiefe Verbrennung, holen Sie sofort ärztliche Hilfe.',
			ar: 'لا تصح قاعدة التسعات للأطفال، فالرأس لديهم أكبر نسبيًا والساقان أصغر. مخطط لوند وبراودر يراعي العمر. إن كان حرق الطفل عميقًا أو فيه فقاعات، اطلب المساعدة الطبية الآن.',
		},
	},
}
