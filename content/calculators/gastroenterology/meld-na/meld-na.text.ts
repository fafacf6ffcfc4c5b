import { meldInputText, meldLabels, meldTerms } from '../meld.text'

export const text = {
	name: { en: 'MELD-Na', de: 'MELD-Na', ar: 'مقياس MELD-Na' },
	aliases: {
		en: ['MELD', 'MELD sodium', 'Model for End-Stage Liver Disease'],
		de: ['MELD-Score', 'MELD-Natrium'],
		ar: ['ميلد', 'ميلد صوديوم', 'نموذج المرحلة النهائية لمرض الكبد'],
	},
	keywords: {
		en: [
			'liver transplant',
			'cirrhosis',
			'liver failure',
			'end-stage liver disease',
			'waiting list',
			'liver prognosis',
			'ESLD',
		],
		de: [
			'Lebertransplantation',
			'Leberzirrhose',
			'Leberversagen',
			'Leberinsuffizienz',
			'Warteliste',
			'Leberprognose',
			'LTX',
		],
		ar: ['زراعة الكبد', 'تشمع الكبد', 'تليف الكبد', 'فشل كبدي', 'قصور الكبد', 'قائمة الانتظار'],
	},
	purpose: {
		en: 'Short-term prognosis in cirrhosis, including sodium',
		de: 'Kurzfristige Prognose bei Leberzirrhose, mit Natrium',
		ar: 'المآل القريب في تشمع الكبد، مع احتساب الصوديوم',
	},
	variant: { en: 'OPTN 2016 formula', de: 'OPTN-Formel von 2016', ar: 'معادلة OPTN لعام 2016' },
	population: {
		en: 'Patients aged 12 or older with advanced chronic liver disease.',
		de: 'Personen ab 12 Jahren mit fortgeschrittener chronischer Lebererkrankung.',
		ar: 'المرضى بعمر 12 سنة فأكثر المصابون بمرض كبدي مزمن متقدم.',
	},
	pitfalls: [
		{
			en: 'OPTN replaced this formula with MELD 3.0 in 2023, and other allocation systems use other versions.',
			de: 'Das OPTN hat diese Formel 2023 durch MELD 3.0 ersetzt; andere Allokationssysteme verwenden andere Fassungen.',
			ar: 'حلّت معادلة MELD 3.0 محل هذه المعادلة لدى OPTN عام 2023، وتستخدم أنظمة توزيع الأعضاء الأخرى نسخًا مختلفة.',
		},
		{
			en: 'Marked hyperglycaemia lowers sodium; this calculation does not correct for it.',
			de: 'Eine ausgeprägte Hyperglykämie senkt das Natrium; diese Berechnung korrigiert das nicht.',
			ar: 'فرط سكر الدم الشديد يخفض الصوديوم، ولا يصحح هذا الحساب ذلك.',
		},
		{
			en: 'The bands and their mortality figures come from the original MELD, without sodium, on the US waiting list (Wiesner 2003).',
			de: 'Die Bereiche und ihre Sterblichkeitszahlen stammen vom ursprünglichen MELD ohne Natrium auf der US-Warteliste (Wiesner 2003).',
			ar: 'الفئات وأرقام الوفيات مأخوذة من MELD الأصلي دون الصوديوم في قائمة الانتظار الأمريكية (Wiesner 2003).',
		},
		{
			en: 'Anticoagulants and kidney disease of another cause raise the score without worse liver function.',
			de: 'Antikoagulanzien und Nierenkrankheiten anderer Ursache erhöhen den Score, ohne dass die Leberfunktion schlechter ist.',
			ar: 'ترفع مضادات التخثر وأمراض الكلى الناجمة عن سبب آخر النتيجة دون تدهور في وظيفة الكبد.',
		},
	],
	inputs: {
		...meldInputText,
		ageUnder12: {
			label: { en: 'Younger than 12 years', de: 'Jünger als 12 Jahre', ar: 'العمر أقل من 12 سنة' },
		},
	},
	terms: {
		...meldTerms,
		initialMeld: { en: 'MELD without sodium', de: 'MELD ohne Natrium', ar: 'MELD دون الصوديوم' },
		sodiumOmitted: {
			en: 'Sodium counts only at a MELD above 11',
			de: 'Natrium zählt erst bei einem MELD über 11',
			ar: 'لا يُحتسب الصوديوم إلا إذا كان MELD أعلى من 11',
		},
	},
	reasons: {
		child: {
			en: 'MELD-Na does not apply below 12 years. OPTN uses the PELD score at that age.',
			de: 'MELD-Na gilt nicht unter 12 Jahren. In diesem Alter verwendet das OPTN den PELD-Score.',
			ar: 'لا ينطبق MELD-Na دون عمر 12 سنة. تستخدم OPTN مقياس PELD في هذا العمر.',
		},
	},
	bands: {
		low: {
			label: meldLabels.low,
			physician: {
				en: 'With an original MELD below 10, 3-month mortality was 1.9%. Ascites, variceal bleeding and encephalopathy carry risk that the score misses; see your local cirrhosis pathway.',
				de: 'Bei einem ursprünglichen MELD unter 10 lag die 3-Monats-Sterblichkeit bei 1.9%. Das Risiko durch Aszites, Varizenblutung und Enzephalopathie erfasst der Score nicht; siehe Ihren lokalen Zirrhose-Standard.',
				ar: 'بلغت الوفيات خلال 3 أشهر 1.9% حين كان MELD الأصلي أقل من 10. لا يعكس المقياس خطر الحبن ونزف الدوالي والاعتلال الدماغي؛ راجع البروتوكول المحلي للتشمع.',
			},
			patient: {
				en: 'These blood tests are at the favourable end of the scale for long-term liver disease. Keep your liver check-ups, since some complications do not show in them.',
				de: 'Diese Blutwerte liegen am günstigen Ende der Skala für chronische Leberkrankheiten. Nehmen Sie Ihre Leberkontrollen weiter wahr, denn manche Komplikationen zeigen sich darin nicht.',
				ar: 'تقع هذه التحاليل في الطرف الأفضل من مقياس مرض الكبد المزمن. واظب على متابعة الكبد، فبعض المضاعفات لا يظهر فيها.',
			},
		},
		moderate: {
			label: meldLabels.moderate,
			physician: {
				en: 'With an original MELD of 10 to 19, 3-month mortality was 6.0%. Compare with earlier scores and with the criteria of your local transplant centre.',
				de: 'Bei einem ursprünglichen MELD von 10 bis 19 lag die 3-Monats-Sterblichkeit bei 6.0%. Vergleichen Sie mit Vorwerten und den Kriterien Ihres Transplantationszentrums.',
				ar: 'بلغت الوفيات خلال 3 أشهر 6.0% حين كان MELD الأصلي من 10 إلى 19. قارن بالنتائج السابقة وبمعايير مركز الزراعة المحلي.',
			},
			patient: {
				en: 'The blood tests suggest that the liver is working less well than it should. Ask your liver team how this compares with your earlier scores.',
				de: 'Die Blutwerte sprechen dafür, dass die Leber schlechter arbeitet, als sie sollte. Fragen Sie Ihr Behandlungsteam, wie sich der Wert gegenüber früher verändert hat.',
				ar: 'تشير التحاليل إلى أن الكبد يعمل بأقل مما ينبغي. اسأل فريق الكبد عن مقارنة هذه النتيجة بنتائجك السابقة.',
			},
		},
		high: {
			label: meldLabels.high,
			physician: {
				en: 'With an original MELD of 20 to 29, 3-month mortality was 19.6%. A rapid rise can reflect infection or kidney injury; follow your local pathway for decompensation.',
				de: 'Bei einem ursprünglichen MELD von 20 bis 29 lag die 3-Monats-Sterblichkeit bei 19.6%. Ein rascher Anstieg kann auf Infektion oder Nierenschädigung beruhen; folgen Sie Ihrem lokalen Standard bei Dekompensation.',
				ar: 'بلغت الوفيات خلال 3 أشهر 19.6% حين كان MELD الأصلي من 20 إلى 29. قد يعكس الارتفاع السريع عدوى أو أذية كلوية؛ اتبع البروتوكول المحلي لانكسار المعاوضة.',
			},
			patient: {
				en: 'The blood tests suggest that the liver is seriously weakened. Contact your liver team today unless they already know this score.',
				de: 'Die Blutwerte sprechen für eine stark geschwächte Leber. Melden Sie sich heute bei Ihrem Behandlungsteam, falls es diesen Wert noch nicht kennt.',
				ar: 'تشير التحاليل إلى ضعف شديد في الكبد. تواصل مع فريق الكبد اليوم ما لم يكن على علم بهذه النتيجة.',
			},
		},
		veryHigh: {
			label: meldLabels.veryHigh,
			physician: {
				en: 'With an original MELD of 30 to 39, 3-month mortality was 52.6%. Your local urgent pathway for advanced liver disease applies.',
				de: 'Bei einem ursprünglichen MELD von 30 bis 39 lag die 3-Monats-Sterblichkeit bei 52.6%. Es gilt Ihr lokaler Akutstandard für fortgeschrittene Lebererkrankungen.',
				ar: 'بلغت الوفيات خلال 3 أشهر 52.6% حين كان MELD الأصلي من 30 إلى 39. المرجع هو البروتوكول المحلي العاجل لمرض الكبد المتقدم.',
			},
			patient: {
				en: 'A score this high is seen when the liver is failing, which can be life-threatening. Get medical help now.',
				de: 'Ein so hoher Wert kommt vor, wenn die Leber versagt, was lebensbedrohlich sein kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تُشاهد نتيجة بهذا الارتفاع عند فشل الكبد، وقد يهدد ذلك الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
		highest: {
			label: meldLabels.highest,
			physician: {
				en: 'With an original MELD of 40 or more, 3-month mortality was 71.3%. The cap hides further deterioration; follow your local emergency pathway for liver failure.',
				de: 'Bei einem ursprünglichen MELD ab 40 lag die 3-Monats-Sterblichkeit bei 71.3%. Die Obergrenze verdeckt eine weitere Verschlechterung; folgen Sie Ihrem lokalen Notfallstandard bei Leberversagen.',
				ar: 'بلغت الوفيات خلال 3 أشهر 71.3% حين كان MELD الأصلي 40 فأكثر. يخفي الحد الأعلى أي تدهور إضافي؛ اتبع بروتوكول الطوارئ المحلي للفشل الكبدي.',
			},
			patient: {
				en: 'This is the top of the scale, and it suggests that the liver is barely working. Get medical help now.',
				de: 'Das ist der höchste Wert der Skala und spricht dafür, dass die Leber kaum noch arbeitet. Holen Sie sofort ärztliche Hilfe.',
				ar: 'هذه أعلى قيمة في المقياس، وتشير إلى أن الكبد يكاد لا يعمل. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
