export const text = {
	name: { en: 'FeverPAIN score', de: 'FeverPAIN-Score', ar: 'مقياس FeverPAIN' },
	aliases: {
		en: ['FeverPAIN', 'FeverPAIN criteria'],
		de: ['FeverPAIN', 'FeverPAIN-Kriterien'],
		ar: ['فيفر بين'],
	},
	keywords: {
		en: [
			'sore throat',
			'tonsillitis',
			'strep throat',
			'pharyngitis',
			'streptococcus',
			'pus on tonsils',
			'antibiotics',
		],
		de: [
			'Halsschmerzen',
			'Mandelentzündung',
			'Tonsillitis',
			'Streptokokken',
			'Pharyngitis',
			'eitrige Mandeln',
			'Rachenentzündung',
			'Antibiotika',
			'Halsweh',
		],
		ar: [
			'التهاب الحلق',
			'التهاب اللوزتين',
			'المكورات العقدية',
			'التهاب البلعوم',
			'صديد اللوزتين',
			'احتقان الحلق',
			'مضاد حيوي',
			'التهاب الزور',
		],
	},
	purpose: {
		en: 'Likelihood of streptococci in an acute sore throat',
		de: 'Wahrscheinlichkeit von Streptokokken bei akuten Halsschmerzen',
		ar: 'احتمال العقديات في التهاب الحلق الحاد',
	},
	variant: {
		en: 'PRISM trial, Little 2013',
		de: 'PRISM-Studie, Little 2013',
		ar: 'تجربة PRISM، نسخة Little 2013',
	},
	population: {
		en: 'Primary care patients aged 3 or older with an acute sore throat.',
		de: 'Personen ab 3 Jahren mit akuten Halsschmerzen in der Primärversorgung.',
		ar: 'مراجعو الرعاية الأولية بعمر 3 سنوات فأكثر المصابون بالتهاب حلق حاد.',
	},
	pitfalls: [
		{
			en: 'It predicts streptococci of groups A, C and G, so its percentages are not comparable with those of the Centor score.',
			de: 'Der Score erfasst Streptokokken der Gruppen A, C und G; seine Prozentwerte sind mit denen des Centor-Scores nicht vergleichbar.',
			ar: 'يتنبأ بالعقديات من المجموعات A و C و G، فلا تُقارن نسبه بنسب مقياس سنتور.',
		},
		{
			en: 'It comes from UK primary care, where rheumatic fever is rare, and does not assess the airway.',
			de: 'Er stammt aus der britischen Primärversorgung, wo rheumatisches Fieber selten ist, und beurteilt die Atemwege nicht.',
			ar: 'اشتُق في الرعاية الأولية البريطانية حيث تندر الحمى الرثوية، ولا يقيّم المجرى الهوائي.',
		},
	],
	inputs: {
		feverInPast24Hours: {
			label: {
				en: 'Fever in the past 24 hours',
				de: 'Fieber in den letzten 24 Stunden',
				ar: 'حمى خلال آخر 24 ساعة',
			},
		},
		purulence: { label: { en: 'Pus on the tonsils', de: 'Eiter auf den Tonsillen', ar: 'قيح على اللوزتين' } },
		onsetWithin3Days: {
			label: {
				en: 'Seen within 3 days of onset',
				de: 'Vorstellung binnen 3 Tagen nach Beginn',
				ar: 'المراجعة خلال 3 أيام من بدء الأعراض',
			},
		},
		severelyInflamedTonsils: {
			label: {
				en: 'Severely inflamed tonsils',
				de: 'Stark entzündete Tonsillen',
				ar: 'التهاب شديد في اللوزتين',
			},
			hint: {
				en: 'Mild or moderate redness and swelling do not count',
				de: 'Leichte oder mäßige Rötung und Schwellung zählen nicht',
				ar: 'لا يُحتسب الاحمرار والتورم الخفيفان أو المتوسطان',
			},
		},
		noCoughOrCoryza: {
			label: {
				en: 'Cough and runny nose are both absent',
				de: 'Husten und Schnupfen fehlen beide',
				ar: 'غياب كلٍّ من السعال وسيلان الأنف',
			},
		},
		ageUnder3: {
			label: { en: 'Younger than 3 years', de: 'Jünger als 3 Jahre', ar: 'العمر أقل من 3 سنوات' },
		},
	},
	reasons: {
		ageUnder3: {
			en: 'FeverPAIN was not studied in children under 3 years.',
			de: 'FeverPAIN wurde bei Kindern unter 3 Jahren nicht untersucht.',
			ar: 'لم يُدرس FeverPAIN لدى الأطفال دون 3 سنوات.',
		},
	},
	bands: {
		low: {
			label: { en: 'Low likelihood', de: 'Geringe Wahrscheinlichkeit', ar: 'احتمال منخفض' },
			physician: {
				en: 'With 0 or 1 point, streptococci were isolated in 13 to 18%, close to the carriage rate. Red flags in your local guideline override the score.',
				de: 'Bei 0 oder 1 Punkt wurden in 13 bis 18% Streptokokken isoliert, nahe der Trägerrate. Warnzeichen nach Ihrer lokalen Leitlinie haben Vorrang vor dem Score.',
				ar: 'عند المجموع 0 أو 1 عُزلت العقديات في 13 إلى 18%، وهذا قريب من نسبة حاملي الجرثومة. علامات الخطر في الإرشادات المحلية مقدَّمة على المقياس.',
			},
			patient: {
				en: 'With these signs, strep bacteria are found hardly more often than in healthy throats. Seek advice if you cannot drink enough or become much more unwell. If you cannot swallow saliva or breathe freely, get medical help now.',
				de: 'Bei diesen Zeichen finden sich Streptokokken kaum häufiger als in einem gesunden Hals. Holen Sie Rat ein, wenn Sie nicht genug trinken können oder deutlich kränker werden. Wenn Sie Speichel nicht schlucken oder nicht frei atmen können, holen Sie sofort ärztliche Hilfe.',
				ar: 'مع هذه العلامات لا تكاد البكتيريا العقدية توجد أكثر مما توجد في الحلق السليم. اطلب المشورة إذا لم تستطع شرب ما يكفي أو ساءت حالتك كثيرًا. إذا تعذر عليك بلع اللعاب أو التنفس بحرية فاطلب المساعدة الطبية الآن.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate likelihood', de: 'Mittlere Wahrscheinlichkeit', ar: 'احتمال متوسط' },
			physician: {
				en: 'With 2 or 3 points, streptococci were isolated in 34 to 40%. Your local sore throat guideline describes how to follow this middle group.',
				de: 'Bei 2 oder 3 Punkten wurden in 34 bis 40% Streptokokken isoliert. Wie diese mittlere Gruppe begleitet wird, beschreibt Ihre lokale Halsschmerz-Leitlinie.',
				ar: 'عند المجموع 2 أو 3 عُزلت العقديات في 34 إلى 40%. تبيّن الإرشادات المحلية لالتهاب الحلق كيفية متابعة هذه الفئة الوسطى.',
			},
			patient: {
				en: 'Either a virus or strep bacteria could be causing the sore throat. Speak to a doctor if it worsens or does not ease within a few days. If your throat feels as if it is closing, get medical help now.',
				de: 'Die Halsschmerzen können von einem Virus oder von Streptokokken kommen. Fragen Sie ärztlich nach, wenn sie zunehmen oder in wenigen Tagen nicht nachlassen. Wenn der Hals zuzuschwellen scheint, holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يكون سبب ألم الحلق فيروسًا أو بكتيريا عقدية. تحدث مع الطبيب إذا اشتد أو لم يخفّ خلال أيام قليلة. إذا شعرت بأن حلقك يضيق فاطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High likelihood', de: 'Hohe Wahrscheinlichkeit', ar: 'احتمال مرتفع' },
			physician: {
				en: 'With 4 or 5 points, streptococci were isolated in 62 to 65%. The score does not identify a peritonsillar abscess; follow your local tonsillitis guideline.',
				de: 'Bei 4 oder 5 Punkten wurden in 62 bis 65% Streptokokken isoliert. Einen Peritonsillarabszess erkennt der Score nicht; folgen Sie Ihrer lokalen Tonsillitis-Leitlinie.',
				ar: 'عند المجموع 4 أو 5 عُزلت العقديات في 62 إلى 65%. لا يكشف المقياس الخراج حول اللوزة؛ اتبع الإرشادات المحلية لالتهاب اللوزتين.',
			},
			patient: {
				en: 'Strep bacteria are more likely than not, so have your throat checked today. With drooling, a muffled voice or noisy breathing, get medical help now.',
				de: 'Streptokokken sind eher wahrscheinlich; lassen Sie Ihren Hals heute untersuchen. Bei Speichelfluss, kloßiger Sprache oder Atemgeräuschen holen Sie sofort ärztliche Hilfe.',
				ar: 'وجود البكتيريا العقدية هو الأرجح، فاعرض حلقك للفحص اليوم. عند سيلان اللعاب أو انكتام الصوت أو التنفس بصوت مسموع، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
