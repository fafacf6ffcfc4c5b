import * as quantities from '@/content/quantities'

export const text = {
	name: {
		en: 'Estimated average glucose from HbA1c',
		de: 'Geschätzte mittlere Glukose aus dem HbA1c',
		ar: 'متوسط الغلوكوز المقدّر من HbA1c',
	},
	shortName: { en: 'Average glucose (eAG)', de: 'Mittlere Glukose (eAG)', ar: 'متوسط الغلوكوز (eAG)' },
	aliases: {
		en: ['eAG', 'ADAG', 'A1c to glucose'],
		de: ['eAG', 'ADAG', 'HbA1c-Umrechnung'],
		ar: ['eAG', 'ADAG', 'تحويل السكر التراكمي'],
	},
	keywords: {
		en: [
			'HbA1c',
			'A1c',
			'average blood sugar',
			'diabetes',
			'glycated haemoglobin',
			'glycated hemoglobin',
			'glycaemic control',
			'diabetic',
			'DM',
		],
		de: [
			'HbA1c',
			'Langzeitzucker',
			'mittlerer Blutzucker',
			'Diabetes',
			'Zuckerkrankheit',
			'Blutzuckereinstellung',
			'Diabetiker',
		],
		ar: [
			'السكر التراكمي',
			'HbA1c',
			'معدل السكر',
			'السكري',
			'الهيموغلوبين السكري',
			'الخضاب السكري',
			'ضبط السكر',
		],
	},
	purpose: {
		en: 'HbA1c expressed as a mean glucose level',
		de: 'HbA1c als mittlerer Glukosewert',
		ar: 'التعبير عن HbA1c بمتوسط مستوى الغلوكوز',
	},
	variant: { en: 'ADAG study, Nathan 2008', de: 'ADAG-Studie, Nathan 2008', ar: 'دراسة ADAG، Nathan 2008' },
	population: {
		en: 'Adults with or without diabetes whose glucose control is stable.',
		de: 'Erwachsene mit oder ohne Diabetes bei stabiler Stoffwechsellage.',
		ar: 'البالغون المصابون بالسكري وغير المصابين ممن مستوى السكر لديهم مستقر.',
	},
	pitfalls: [
		{
			en: 'Haemolysis, blood loss, transfusion, iron deficiency and advanced kidney disease shift HbA1c independently of glucose.',
			de: 'Hämolyse, Blutverlust, Transfusion, Eisenmangel und fortgeschrittene Nierenkrankheit verschieben das HbA1c unabhängig von der Glukose.',
			ar: 'يغيّر انحلال الدم والنزف ونقل الدم وعوز الحديد ومرض الكلى المتقدم قيمة HbA1c بمعزل عن الغلوكوز.',
		},
		{
			en: 'The estimate is a mean over day and night, not a fasting glucose.',
			de: 'Der Schätzwert ist ein Mittel über Tag und Nacht, keine Nüchternglukose.',
			ar: 'التقدير متوسط لليل والنهار، وليس قيمة الغلوكوز الصيامي.',
		},
	],
	formNote: {
		en: 'Unreliable in pregnancy, with a haemoglobinopathy or with altered red-cell turnover.',
		de: 'Unzuverlässig in der Schwangerschaft, bei Hämoglobinopathie oder verändertem Erythrozytenumsatz.',
		ar: 'غير موثوق في الحمل أو اعتلالات الهيموغلوبين أو تبدّل عمر الكريات الحمر.',
	},
	inputs: { hba1c: { label: quantities.hba1c.name } },
	terms: {
		hba1cPercent: {
			en: 'HbA1c in percent (NGSP)',
			de: 'HbA1c in Prozent (NGSP)',
			ar: 'HbA1c بالنسبة المئوية (NGSP)',
		},
		regression: { en: 'ADAG regression equation', de: 'ADAG-Regressionsgleichung', ar: 'معادلة انحدار ADAG' },
	},
	bands: {
		average: {
			label: {
				en: 'Estimated average glucose',
				de: 'Geschätzte mittlere Glukose',
				ar: 'متوسط الغلوكوز المقدّر',
			},
			physician: {
				en: 'In the ADAG study, this HbA1c corresponded to this mean glucose over three months. Individual means scatter around it and hide hypoglycaemia; targets come from your local diabetes guideline.',
				de: 'In der ADAG-Studie entsprach dieses HbA1c dieser mittleren Glukose über drei Monate. Individuelle Mittel streuen darum und verdecken Hypoglykämien; Zielwerte nennt Ihre lokale Diabetes-Leitlinie.',
				ar: 'قابلت قيمة HbA1c هذه في دراسة ADAG هذا المتوسط للغلوكوز خلال ثلاثة أشهر. تتفاوت المتوسطات الفردية حوله وتخفي نوبات نقص السكر، وتحدد إرشادات السكري المحلية الأهداف.',
			},
			patient: {
				en: 'This is roughly your average blood sugar over the past three months. It does not show highs and lows. Compare it with the goal agreed with your care team.',
				de: 'So hoch war Ihr Blutzucker ungefähr im Schnitt der letzten drei Monate. Spitzen und Tiefs zeigt der Wert nicht; vergleichen Sie ihn mit dem Ziel, das Sie mit Ihrem Behandlungsteam vereinbart haben.',
				ar: 'هذا متوسط سكر دمك تقريبًا خلال الأشهر الثلاثة الماضية. لا يُظهر الارتفاعات والانخفاضات، فقارنه بالهدف المتفق عليه مع فريقك الطبي.',
			},
		},
	},
}
