const areaText = {
	hint: {
		en: 'Percentage of this region, not of the whole body',
		de: 'Prozent dieser Region, nicht des ganzen Körpers',
		ar: 'النسبة المئوية من هذه المنطقة، لا من الجسم كله',
	},
	options: {
		none: { label: { en: 'Not affected', de: 'Nicht betroffen', ar: 'غير مصابة' } },
		'under-10': {
			label: {
				en: 'Under 10%, area score 1',
				de: 'Unter 10%, Flächenwert 1',
				ar: 'أقل من 10%، درجة المساحة 1',
			},
		},
		'10-29': {
			label: { en: '10–29%, area score 2', de: '10–29%, Flächenwert 2', ar: '10–29%، درجة المساحة 2' },
		},
		'30-49': {
			label: { en: '30–49%, area score 3', de: '30–49%, Flächenwert 3', ar: '30–49%، درجة المساحة 3' },
		},
		'50-69': {
			label: { en: '50–69%, area score 4', de: '50–69%, Flächenwert 4', ar: '50–69%، درجة المساحة 4' },
		},
		'70-89': {
			label: { en: '70–89%, area score 5', de: '70–89%, Flächenwert 5', ar: '70–89%، درجة المساحة 5' },
		},
		'90-100': {
			label: { en: '90–100%, area score 6', de: '90–100%, Flächenwert 6', ar: '90–100%، درجة المساحة 6' },
		},
	},
}

const signOptions = {
	none: { label: { en: 'Absent', de: 'Keine', ar: 'لا يوجد' } },
	slight: { label: { en: 'Slight', de: 'Leicht', ar: 'خفيف' } },
	moderate: { label: { en: 'Moderate', de: 'Mäßig', ar: 'متوسط' } },
	severe: { label: { en: 'Severe', de: 'Stark', ar: 'شديد' } },
	'very-severe': { label: { en: 'Very severe', de: 'Sehr stark', ar: 'شديد جدًا' } },
}

export const text = {
	name: { en: 'PASI', de: 'PASI', ar: 'مؤشر PASI' },
	aliases: {
		en: ['Psoriasis Area and Severity Index'],
		de: ['Psoriasis-Index', 'PASI-Score'],
		ar: ['PASI', 'باسي', 'مؤشر مساحة الصدفية وشدتها'],
	},
	keywords: {
		en: ['psoriasis', 'plaque psoriasis', 'psoriasis severity', 'scaly skin', 'skin plaques', 'dermatology'],
		de: [
			'Psoriasis',
			'Schuppenflechte',
			'Psoriasis vulgaris',
			'schuppende Haut',
			'Hautplaques',
			'Dermatologie',
		],
		ar: ['صدفية', 'الصداف', 'الصدفية اللويحية', 'قشور الجلد', 'لويحات جلدية', 'أمراض جلدية'],
	},
	purpose: {
		en: 'Extent and severity of plaque psoriasis',
		de: 'Ausdehnung und Schwere der Plaque-Psoriasis',
		ar: 'امتداد الصدفية اللويحية وشدتها',
	},
	variant: {
		en: 'Fredriksson 1978 (0–72), with the European cut-off of 2011',
		de: 'Fredriksson 1978 (0–72), mit dem europäischen Grenzwert von 2011',
		ar: 'نسخة Fredriksson 1978 (0–72) بالعتبة الأوروبية لعام 2011',
	},
	population: {
		en: 'Adults with chronic plaque psoriasis.',
		de: 'Erwachsene mit chronischer Plaque-Psoriasis.',
		ar: 'البالغون المصابون بالصدفية اللويحية المزمنة.',
	},
	pitfalls: [
		{
			en: 'It is insensitive at small areas, and it ignores nails, joints and quality of life.',
			de: 'Bei kleinen Flächen ist der Index wenig sensitiv; Nägel, Gelenke und Lebensqualität erfasst er nicht.',
			ar: 'حساسيته ضعيفة في المساحات الصغيرة، ولا يراعي الأظافر والمفاصل وجودة الحياة.',
		},
		{
			en: 'Erythema is easily underrated in darker skin.',
			de: 'Auf dunkler Haut wird das Erythem leicht unterschätzt.',
			ar: 'يسهل التقليل من تقدير الاحمرار في البشرة الداكنة.',
		},
	],
	formNote: {
		en: 'Rate the average plaque of each region.\n0 absent · 1 slight · 2 moderate · 3 severe · 4 very severe',
		de: 'Bewerten Sie je Region die durchschnittliche Plaque.\n0 keine · 1 leicht · 2 mäßig · 3 stark · 4 sehr stark',
		ar: 'قيّم متوسط اللويحات في كل منطقة.\n0 لا يوجد · 1 خفيف · 2 متوسط · 3 شديد · 4 شديد جدًا',
	},
	sections: {
		head: { en: 'Head and neck', de: 'Kopf und Hals', ar: 'الرأس والعنق' },
		upperLimbs: { en: 'Arms and hands', de: 'Arme und Hände', ar: 'الذراعان واليدان' },
		trunk: {
			en: 'Trunk, with armpits and groin',
			de: 'Rumpf mit Achseln und Leisten',
			ar: 'الجذع مع الإبطين والمغبنين',
		},
		lowerLimbs: {
			en: 'Legs, with buttocks and feet',
			de: 'Beine mit Gesäß und Füßen',
			ar: 'الساقان مع الأليتين والقدمين',
		},
	},
	inputs: {
		headArea: { label: { en: 'Head: area', de: 'Kopf: Fläche', ar: 'الرأس: المساحة' }, ...areaText },
		headErythema: {
			label: { en: 'Head: redness', de: 'Kopf: Rötung', ar: 'الرأس: الاحمرار' },
			options: signOptions,
		},
		headInduration: {
			label: { en: 'Head: thickness', de: 'Kopf: Infiltration', ar: 'الرأس: التسمّك' },
			options: signOptions,
		},
		headDesquamation: {
			label: { en: 'Head: scaling', de: 'Kopf: Schuppung', ar: 'الرأس: التقشر' },
			options: signOptions,
		},
		upperLimbsArea: { label: { en: 'Arms: area', de: 'Arme: Fläche', ar: 'الذراعان: المساحة' }, ...areaText },
		upperLimbsErythema: {
			label: { en: 'Arms: redness', de: 'Arme: Rötung', ar: 'الذراعان: الاحمرار' },
			options: signOptions,
		},
		upperLimbsInduration: {
			label: { en: 'Arms: thickness', de: 'Arme: Infiltration', ar: 'الذراعان: التسمّك' },
			options: signOptions,
		},
		upperLimbsDesquamation: {
			label: { en: 'Arms: scaling', de: 'Arme: Schuppung', ar: 'الذراعان: التقشر' },
			options: signOptions,
		},
		trunkArea: { label: { en: 'Trunk: area', de: 'Rumpf: Fläche', ar: 'الجذع: المساحة' }, ...areaText },
		trunkErythema: {
			label: { en: 'Trunk: redness', de: 'Rumpf: Rötung', ar: 'الجذع: الاحمرار' },
			options: signOptions,
		},
		trunkInduration: {
			label: { en: 'Trunk: thickness', de: 'Rumpf: Infiltration', ar: 'الجذع: التسمّك' },
			options: signOptions,
		},
		trunkDesquamation: {
			label: { en: 'Trunk: scaling', de: 'Rumpf: Schuppung', ar: 'الجذع: التقشر' },
			options: signOptions,
		},
		lowerLimbsArea: { label: { en: 'Legs: area', de: 'Beine: Fläche', ar: 'الساقان: المساحة' }, ...areaText },
		lowerLimbsErythema: {
			label: { en: 'Legs: redness', de: 'Beine: Rötung', ar: 'الساقان: الاحمرار' },
			options: signOptions,
		},
		lowerLimbsInduration: {
			label: { en: 'Legs: thickness', de: 'Beine: Infiltration', ar: 'الساقان: التسمّك' },
			options: signOptions,
		},
		lowerLimbsDesquamation: {
			label: { en: 'Legs: scaling', de: 'Beine: Schuppung', ar: 'الساقان: التقشر' },
			options: signOptions,
		},
	},
	terms: {
		head: { en: 'Head', de: 'Kopf', ar: 'الرأس' },
		upperLimbs: { en: 'Arms', de: 'Arme', ar: 'الذراعان' },
		trunk: { en: 'Trunk', de: 'Rumpf', ar: 'الجذع' },
		lowerLimbs: { en: 'Legs', de: 'Beine', ar: 'الساقان' },
		regionFormula: {
			en: 'Weight × area score × sum of signs',
			de: 'Gewichtung × Flächenwert × Summe der Zeichen',
			ar: 'معامل المنطقة × درجة المساحة × مجموع العلامات',
		},
	},
	bands: {
		mild: {
			label: { en: 'Clear or mild range', de: 'Erscheinungsfrei bis leicht', ar: 'جلد صافٍ أو إصابة خفيفة' },
			physician: {
				en: 'The European consensus calls psoriasis mild when PASI, body surface percentage and DLQI are all 10 or less. Visible sites or severe nail disease can upgrade it under your local psoriasis guideline.',
				de: 'Der europäische Konsens nennt eine Psoriasis leicht, wenn PASI, Körperoberfläche in Prozent und DLQI je höchstens 10 betragen. Sichtbare Areale oder schwerer Nagelbefall können sie nach Ihrer lokalen Leitlinie höherstufen.',
				ar: 'يعد التوافق الأوروبي الصدفية خفيفة إذا كان كل من PASI ونسبة سطح الجسم و DLQI يساوي 10 فأقل. وقد ترفع التصنيفَ المواضعُ الظاهرة أو إصابة الأظافر الشديدة وفق الإرشادات المحلية.',
			},
			patient: {
				en: 'By this measure your psoriasis is limited, but the number does not show how much it bothers you. Tell your doctor about itching, sore joints or effects on daily life.',
				de: 'Nach diesem Maß ist Ihre Schuppenflechte begrenzt, doch die Zahl zeigt nicht, wie sehr sie Sie belastet. Sprechen Sie Juckreiz, Gelenkschmerzen oder Folgen im Alltag ärztlich an.',
				ar: 'صدفيتك محدودة بحسب هذا المؤشر، لكن الرقم لا يبيّن مدى إزعاجها لك. أخبر طبيبك عن الحكة أو ألم المفاصل أو تأثر حياتك اليومية.',
			},
		},
		'moderate-to-severe': {
			label: { en: 'Moderate to severe range', de: 'Mittelschwer bis schwer', ar: 'إصابة متوسطة إلى شديدة' },
			physician: {
				en: 'A PASI above 10 meets the skin criterion of the European consensus for moderate to severe psoriasis, which also asks for a DLQI above 10. Your local psoriasis guideline applies.',
				de: 'Ein PASI über 10 erfüllt das Hautkriterium des europäischen Konsenses für die mittelschwere bis schwere Psoriasis, der zudem einen DLQI über 10 verlangt. Es gilt Ihre lokale Psoriasis-Leitlinie.',
				ar: 'قيمة PASI الأعلى من 10 تحقق المعيار الجلدي للصدفية المتوسطة إلى الشديدة في التوافق الأوروبي، الذي يشترط أيضًا DLQI أعلى من 10. المرجع هو الإرشادات المحلية للصدفية.',
			},
			patient: {
				en: 'Your psoriasis is widespread or strongly inflamed, which is worth discussing with a skin doctor soon. If most of your skin turns red, or you have pus spots with fever, get medical help now.',
				de: 'Ihre Schuppenflechte ist ausgedehnt oder stark entzündet; besprechen Sie das bald in einer Hautarztpraxis. Rötet sich fast die ganze Haut oder treten Eiterbläschen mit Fieber auf, holen Sie sofort ärztliche Hilfe.',
				ar: 'صدفيتك واسعة أو شديدة الالتهاب، ويجدر بك مناقشتها قريبًا مع طبيب جلدية. إذا احمرّ معظم جلدك أو ظهرت بثور قيحية مع حمى، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
