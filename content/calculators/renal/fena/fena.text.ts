import * as quantities from '@/content/quantities'

export const text = {
	name: {
		en: 'Fractional excretion of sodium',
		de: 'Fraktionelle Natriumexkretion',
		ar: 'الإطراح الجزئي للصوديوم',
	},
	shortName: { en: 'FENa', de: 'FENa', ar: 'FENa' },
	aliases: {
		en: ['FENa', 'fractional sodium excretion'],
		de: ['fraktionelle Natriumausscheidung'],
		ar: ['الإفراز الجزئي للصوديوم', 'فينا'],
	},
	keywords: {
		en: [
			'prerenal',
			'acute tubular necrosis',
			'ATN',
			'urine sodium',
			'urine electrolytes',
			'oliguria',
			'acute kidney injury',
			'azotemia',
		],
		de: [
			'prärenal',
			'akute Tubulusnekrose',
			'Urinnatrium',
			'Urinelektrolyte',
			'Oligurie',
			'akutes Nierenversagen',
		],
		ar: ['قبل كلوي', 'نخر أنبوبي حاد', 'صوديوم البول', 'شوارد البول', 'قلة البول', 'أذية كلوية حادة'],
	},
	purpose: {
		en: 'Prerenal or tubular pattern in oliguric acute kidney injury',
		de: 'Prärenales oder tubuläres Muster bei oligurischer Nierenschädigung',
		ar: 'تمييز النمط قبل الكلوي من الأنبوبي في الأذية الكلوية مع قلة البول',
	},
	variant: {
		en: 'Espinel 1976, cut-offs 1% and 3%',
		de: 'Espinel 1976, Grenzwerte 1% und 3%',
		ar: 'نسخة Espinel 1976 بالحدّين 1% و3%',
	},
	population: {
		en: 'Adults with oliguric acute kidney injury who have had no diuretic.',
		de: 'Erwachsene mit oligurischer akuter Nierenschädigung ohne Diuretikagabe.',
		ar: 'البالغون المصابون بأذية كلوية حادة مع قلة البول ولم يتلقوا مدرًا.',
	},
	pitfalls: [
		{
			en: 'Diuretics and chronic kidney disease raise the value despite underperfusion.',
			de: 'Diuretika und chronische Nierenkrankheit erhöhen den Wert trotz Minderperfusion.',
			ar: 'ترفع المدرات ومرض الكلى المزمن القيمة رغم نقص التروية.',
		},
		{
			en: 'Values below 1% also occur in health, glomerulonephritis, sepsis, rhabdomyolysis and after contrast.',
			de: 'Werte unter 1% kommen auch bei Gesunden, Glomerulonephritis, Sepsis, Rhabdomyolyse und nach Kontrastmittel vor.',
			ar: 'تُشاهد قيم أقل من 1% أيضًا لدى الأصحاء وفي التهاب الكبيبات والإنتان وانحلال الربيدات وبعد المادة الظليلة.',
		},
	],
	formNote: {
		en: 'Use blood and urine sampled at the same time.',
		de: 'Verwenden Sie gleichzeitig gewonnene Blut- und Urinproben.',
		ar: 'استخدم عينتي دم وبول أُخذتا في الوقت نفسه.',
	},
	inputs: {
		sodium: { label: { en: 'Serum sodium', de: 'Natrium im Serum', ar: 'صوديوم المصل' } },
		creatinine: { label: { en: 'Serum creatinine', de: 'Kreatinin im Serum', ar: 'كرياتينين المصل' } },
		urineSodium: { label: quantities.urineSodium.name },
		urineCreatinine: { label: quantities.urineCreatinine.name },
	},
	terms: {
		sodiumPercentage: {
			en: 'Urine sodium as a percentage of serum',
			de: 'Urinnatrium in Prozent des Serumwerts',
			ar: 'صوديوم البول كنسبة مئوية من المصل',
		},
		creatinineRatio: {
			en: 'Serum-to-urine creatinine',
			de: 'Kreatinin, Serum zu Urin',
			ar: 'كرياتينين المصل إلى البول',
		},
	},
	reasons: {
		aboveFilteredLoad: {
			en: 'These values imply that more sodium is excreted than filtered. Check the units of both creatinine values.',
			de: 'Nach diesen Werten würde mehr Natrium ausgeschieden als filtriert. Prüfen Sie die Einheiten beider Kreatininwerte.',
			ar: 'تعني هذه القيم أن الصوديوم المُطرح يفوق المرشَّح. تحقق من وحدتي الكرياتينين.',
		},
	},
	bands: {
		prerenal: {
			label: { en: 'Prerenal pattern', de: 'Prärenales Muster', ar: 'نمط قبل كلوي' },
			physician: {
				en: 'The tubules retain sodium avidly. In the study, oliguric patients with prerenal azotaemia had values below 1%.',
				de: 'Die Tubuli halten Natrium stark zurück. In der Studie lagen oligurische Personen mit prärenaler Azotämie unter 1%.',
				ar: 'تحتبس الأنابيب الصوديوم بشدة. كانت قيم مرضى الآزوتيمية قبل الكلوية مع قلة البول في الدراسة أقل من 1%.',
			},
			patient: {
				en: 'The kidneys are holding on to salt. Healthy kidneys do this too, but during a sudden kidney problem it can mean that too little blood reaches them.',
				de: 'Die Nieren halten Salz zurück. Das tun auch gesunde Nieren; bei einem plötzlichen Nierenproblem kann es aber heißen, dass sie zu wenig durchblutet sind.',
				ar: 'تحتفظ الكليتان بالملح. تفعل الكلى السليمة ذلك أيضًا، لكنه قد يعني عند مشكلة كلوية مفاجئة أن الدم الواصل إليهما قليل.',
			},
		},
		indeterminate: {
			label: { en: 'Indeterminate', de: 'Nicht eindeutig', ar: 'غير حاسم' },
			physician: {
				en: 'The value lies between the two groups of the study. Many later texts read values above 2% as tubular; sediment and course say more here.',
				de: 'Der Wert liegt zwischen den beiden Gruppen der Studie. Viele spätere Texte werten über 2% als tubulär; Sediment und Verlauf sagen hier mehr.',
				ar: 'تقع القيمة بين مجموعتي الدراسة. تعدّ مراجع لاحقة كثيرة ما يزيد على 2% أنبوبيًا، والراسب والسير أدلّ هنا.',
			},
			patient: {
				en: 'The amount of salt in the urine does not point clearly to one cause. Your care team needs other findings to explain the kidney problem.',
				de: 'Die Salzmenge im Urin weist auf keine eindeutige Ursache hin. Ihr Behandlungsteam braucht weitere Befunde, um das Nierenproblem zu erklären.',
				ar: 'لا تشير كمية الملح في البول بوضوح إلى سبب واحد. يحتاج فريقك الطبي إلى نتائج أخرى لتفسير مشكلة الكلى.',
			},
		},
		tubular: {
			label: { en: 'Tubular injury pattern', de: 'Tubuläres Muster', ar: 'نمط أذية أنبوبية' },
			physician: {
				en: 'In the study, values above 3% belonged to patients with acute tubular necrosis. Diuretics, obstruction and chronic kidney disease give the same picture.',
				de: 'In der Studie gehörten Werte über 3% zu Personen mit akuter Tubulusnekrose. Diuretika, Obstruktion und chronische Nierenkrankheit ergeben dasselbe Bild.',
				ar: 'كانت القيم الأعلى من 3% في الدراسة لمرضى النخر الأنبوبي الحاد. تعطي المدرات والانسداد ومرض الكلى المزمن الصورة نفسها.',
			},
			patient: {
				en: 'More salt than expected is passing into the urine. Kidney damage or water tablets can cause this, so go through it with your care team today.',
				de: 'Es gelangt mehr Salz in den Urin als erwartet. Ein Nierenschaden oder Wassertabletten können der Grund sein; besprechen Sie das heute mit Ihrem Behandlungsteam.',
				ar: 'يخرج في البول ملح أكثر من المتوقع. قد يكون السبب ضررًا في الكلى أو مدرات البول، فراجع ذلك مع فريقك الطبي اليوم.',
			},
		},
	},
}
