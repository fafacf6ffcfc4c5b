import { commonInputText } from '../../common.text'

const never = { label: { en: 'Never', de: 'Nie', ar: 'أبدًا' } }

export const text = {
	name: { en: 'AUDIT-C', de: 'AUDIT-C', ar: 'اختبار AUDIT-C' },
	aliases: {
		en: ['AUDIT', 'Alcohol Use Disorders Identification Test'],
		de: ['AUDIT', 'AUDIT-Kurzform'],
		ar: ['AUDIT', 'أوديت', 'اختبار تحديد اضطرابات تعاطي الكحول'],
	},
	keywords: {
		en: [
			'alcohol',
			'alcohol screening',
			'drinking too much',
			'hazardous drinking',
			'binge drinking',
			'alcoholism',
			'alcohol misuse',
			'EtOH',
			'alcoholic',
		],
		de: [
			'Alkohol',
			'Alkoholkonsum',
			'riskanter Konsum',
			'Alkoholmissbrauch',
			'Rauschtrinken',
			'Alkoholsucht',
			'Trinkverhalten',
			'C2-Abusus',
			'Alkoholiker',
		],
		ar: ['كحول', 'شرب الكحول', 'إدمان الكحول', 'خمر', 'الإفراط في الشرب', 'تعاطي الكحول'],
	},
	purpose: {
		en: 'Screening for hazardous alcohol use',
		de: 'Screening auf riskanten Alkoholkonsum',
		ar: 'تحري الشرب الخطر للكحول',
	},
	variant: {
		en: 'Bush 1998; positive from 3 in women and 4 in men',
		de: 'Bush 1998; positiv ab 3 bei Frauen und 4 bei Männern',
		ar: 'نسخة Bush 1998، إيجابي من 3 للنساء ومن 4 للرجال',
	},
	population: {
		en: 'Adults in primary care, asked about their drinking in the past year.',
		de: 'Erwachsene in der hausärztlichen Versorgung, befragt zum Konsum im letzten Jahr.',
		ar: 'البالغون في الرعاية الأولية، عن شربهم خلال السنة الماضية.',
	},
	pitfalls: [
		{
			en: 'The first study included only men; the cut-offs come from later validation. UK services use 5 for everyone.',
			de: 'Die erste Studie umfasste nur Männer; die Grenzwerte stammen aus späterer Validierung. In Großbritannien gilt 5 für alle.',
			ar: 'شملت الدراسة الأولى الرجال فقط، والعتبات من تحقق لاحق. تعتمد بريطانيا العتبة 5 للجميع.',
		},
		{
			en: 'The size of a standard drink differs between countries, and one glass often holds more than one.',
			de: 'Die Größe eines Standardgetränks ist je nach Land verschieden, und ein Glas enthält oft mehr als eines.',
			ar: 'يختلف حجم المشروب المعياري بين البلدان، وكثيرًا ما تحوي الكأس أكثر من مشروب واحد.',
		},
	],
	formNote: {
		en: 'This scores a completed AUDIT-C form and names its items by topic. A drink is about a small beer, a small glass of wine or a measure of spirits.',
		de: 'Hier wird ein ausgefüllter AUDIT-C-Bogen ausgewertet; die Items sind nach Thema benannt. Ein Getränk ist etwa ein kleines Bier, ein kleines Glas Wein oder ein Glas Schnaps.',
		ar: 'تُحسب هنا نتيجة نموذج AUDIT-C مكتمل، وتُذكر بنوده بموضوعها. المشروب نحو كأس صغيرة من البيرة أو النبيذ أو جرعة من المشروبات المقطّرة.',
	},
	inputs: {
		sex: commonInputText.sex,
		drinkingFrequency: {
			label: { en: 'Frequency of drinking', de: 'Häufigkeit des Konsums', ar: 'تواتر الشرب' },
			options: {
				never,
				'monthly-or-less': {
					label: { en: 'Up to once a month', de: 'Höchstens einmal im Monat', ar: 'مرة في الشهر أو أقل' },
				},
				'2-4-times-a-month': {
					label: { en: '2–4 times a month', de: '2–4-mal im Monat', ar: '2–4 مرات في الشهر' },
				},
				'2-3-times-a-week': {
					label: { en: '2–3 times a week', de: '2–3-mal pro Woche', ar: '2–3 مرات في الأسبوع' },
				},
				'4-or-more-times-a-week': {
					label: {
						en: '4 times a week or more',
						de: 'Mindestens 4-mal pro Woche',
						ar: '4 مرات في الأسبوع فأكثر',
					},
				},
			},
		},
		drinksOnTypicalDay: {
			label: {
				en: 'Drinks on a usual drinking day',
				de: 'Getränke an einem üblichen Trinktag',
				ar: 'عدد المشروبات في يوم شرب معتاد',
			},
			options: {
				'1-2': {
					label: {
						en: '1–2 drinks, or none',
						de: '1–2 Getränke oder keines',
						ar: '1–2 من المشروبات، أو لا شيء',
					},
				},
				'3-4': { label: { en: '3–4 drinks', de: '3–4 Getränke', ar: '3–4 مشروبات' } },
				'5-6': { label: { en: '5–6 drinks', de: '5–6 Getränke', ar: '5–6 مشروبات' } },
				'7-9': { label: { en: '7–9 drinks', de: '7–9 Getränke', ar: '7–9 مشروبات' } },
				'10-or-more': { label: { en: '10 drinks or more', de: 'Ab 10 Getränken', ar: '10 مشروبات فأكثر' } },
			},
		},
		sixOrMoreDrinksFrequency: {
			label: {
				en: 'Occasions with six or more drinks',
				de: 'Anlässe mit sechs oder mehr Getränken',
				ar: 'مرات شرب ستة مشروبات فأكثر في جلسة',
			},
			options: {
				never,
				'less-than-monthly': {
					label: { en: 'Less than once a month', de: 'Seltener als monatlich', ar: 'أقل من مرة في الشهر' },
				},
				monthly: { label: { en: 'Every month', de: 'Jeden Monat', ar: 'كل شهر' } },
				weekly: { label: { en: 'Every week', de: 'Jede Woche', ar: 'كل أسبوع' } },
				'daily-or-almost-daily': {
					label: { en: 'Every day or nearly', de: 'Täglich oder fast täglich', ar: 'كل يوم أو نحو ذلك' },
				},
			},
		},
	},
	bandGroups: {
		female: { en: 'Women', de: 'Frauen', ar: 'النساء' },
		male: { en: 'Men', de: 'Männer', ar: 'الرجال' },
	},
	bands: {
		negative: {
			label: { en: 'Negative screen', de: 'Screening negativ', ar: 'تحرٍّ سلبي' },
			physician: {
				en: 'Reported drinking is below the AUDIT-C cut-off for this sex. Under-reporting is common, and any alcohol matters in pregnancy, liver disease or past dependence.',
				de: 'Der angegebene Konsum liegt unter dem AUDIT-C-Grenzwert für dieses Geschlecht. Untertreibung ist häufig, und bei Schwangerschaft, Lebererkrankung oder früherer Abhängigkeit zählt jede Menge.',
				ar: 'الشرب المصرَّح به دون عتبة AUDIT-C لهذا الجنس. التقليل من الكمية شائع، ولأي مقدار أهمية في الحمل أو مرض الكبد أو الاعتماد السابق.',
			},
			patient: {
				en: 'Your answers do not suggest risky drinking. Even small amounts can do harm in pregnancy, with liver disease or with some medicines.',
				de: 'Ihre Antworten sprechen nicht für riskantes Trinken. In der Schwangerschaft, bei Leberkrankheiten oder mit manchen Medikamenten können auch kleine Mengen schaden.',
				ar: 'لا تشير إجاباتك إلى شرب خطر. حتى الكميات الصغيرة قد تضر في الحمل أو مع مرض الكبد أو بعض الأدوية.',
			},
		},
		positive: {
			label: { en: 'Positive screen', de: 'Screening positiv', ar: 'تحرٍّ إيجابي' },
			physician: {
				en: 'The total reaches the cut-off for hazardous drinking, and higher totals make an alcohol use disorder more likely. It does not establish dependence; follow your local alcohol pathway.',
				de: 'Die Summe erreicht den Grenzwert für riskanten Konsum; mit ihr steigt die Wahrscheinlichkeit einer Alkoholkonsumstörung. Eine Abhängigkeit belegt sie nicht; folgen Sie Ihrem lokalen Standard zu Alkoholproblemen.',
				ar: 'يبلغ المجموع عتبة الشرب الخطر، وكلما ارتفع زاد احتمال اضطراب تعاطي الكحول. وهو لا يُثبت الاعتماد، فاتبع البروتوكول المحلي لمشكلات الكحول.',
			},
			patient: {
				en: 'The amount you drink may be harming your health, so talk it over with a doctor. If you drink heavily every day, stopping suddenly on your own can be dangerous.',
				de: 'Ihre Trinkmenge kann der Gesundheit schaden; besprechen Sie das ärztlich. Wenn Sie täglich viel trinken, kann plötzliches Aufhören ohne Begleitung gefährlich sein.',
				ar: 'قد تضر الكمية التي تشربها بصحتك، فناقش ذلك مع طبيب. إن كنت تشرب بكثرة كل يوم فقد يكون التوقف المفاجئ دون إشراف خطيرًا.',
			},
		},
	},
}
