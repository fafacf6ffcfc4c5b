import * as quantities from '@/content/quantities'

export const text = {
	name: {
		en: 'ISTH overt DIC score',
		de: 'ISTH-Score für manifeste DIC',
		ar: 'مقياس ISTH للتخثر المنتثر الصريح',
	},
	shortName: { en: 'ISTH DIC score', de: 'ISTH-DIC-Score', ar: 'مقياس ISTH DIC' },
	aliases: {
		en: ['DIC score', 'ISTH', 'ISTH DIC'],
		de: ['DIC-Score', 'ISTH', 'DIG-Score'],
		ar: ['مقياس DIC', 'دي آي سي'],
	},
	keywords: {
		en: [
			'disseminated intravascular coagulation',
			'DIC',
			'consumptive coagulopathy',
			'sepsis coagulopathy',
			'low fibrinogen',
			'clotting disorder',
		],
		de: [
			'disseminierte intravasale Gerinnung',
			'Verbrauchskoagulopathie',
			'DIC',
			'Gerinnungsstörung',
			'septische Koagulopathie',
			'Fibrinogenmangel',
		],
		ar: [
			'التخثر المنتثر داخل الأوعية',
			'التخثر المنتشر',
			'اعتلال التخثر الاستهلاكي',
			'اضطراب التخثر',
			'اعتلال التخثر الإنتاني',
			'نقص الفيبرينوجين',
		],
	},
	purpose: {
		en: 'Laboratory evidence of overt disseminated intravascular coagulation',
		de: 'Laborzeichen einer manifesten disseminierten intravasalen Gerinnung',
		ar: 'الدلائل المخبرية على التخثر المنتثر الصريح داخل الأوعية',
	},
	variant: { en: 'ISTH 2025 update', de: 'ISTH-Fassung von 2025', ar: 'تحديث ISTH لعام 2025' },
	population: {
		en: 'Patients with a disorder that is known to cause DIC.',
		de: 'Personen mit einer Grunderkrankung, die eine DIC auslösen kann.',
		ar: 'المرضى المصابون باضطراب معروف بإحداث التخثر المنتثر.',
	},
	pitfalls: [
		{
			en: 'Liver disease, anticoagulants and pregnancy shift these tests independently of DIC.',
			de: 'Lebererkrankungen, Antikoagulanzien und Schwangerschaft verändern diese Werte unabhängig von einer DIC.',
			ar: 'تغيّر أمراض الكبد ومضادات التخثر والحمل هذه الفحوص بمعزل عن التخثر المنتثر.',
		},
		{
			en: 'The 2001 score gave no numbers for the fibrin marker, so older totals may rest on other D-dimer limits.',
			de: 'Der Score von 2001 nannte keine Zahlen für den Fibrinmarker; ältere Summen können auf anderen D-Dimer-Grenzen beruhen.',
			ar: 'لم يحدد مقياس 2001 أرقامًا لواسم الفيبرين، فقد تستند المجاميع الأقدم إلى حدود أخرى لدي دايمر.',
		},
	],
	formNote: {
		en: 'Requires a disorder that can cause DIC, such as sepsis, trauma, cancer or an obstetric emergency.',
		de: 'Setzt eine mögliche DIC-Ursache voraus, etwa Sepsis, Trauma, Malignom oder einen geburtshilflichen Notfall.',
		ar: 'يشترط وجود سبب ممكن للتخثر المنتثر، كالإنتان أو الرض أو السرطان أو طارئ توليدي.',
	},
	inputs: {
		noPredisposingDisorder: {
			label: { en: 'No underlying disorder', de: 'Keine Grunderkrankung', ar: 'لا يوجد مرض مسبب' },
			hint: {
				en: 'Switch on only if no possible cause of DIC is present',
				de: 'Nur einschalten, wenn keine mögliche DIC-Ursache vorliegt',
				ar: 'فعّله فقط عند غياب أي سبب ممكن للتخثر المنتثر',
			},
		},
		plateletCountRange: {
			label: quantities.plateletCount.name,
			hint: {
				en: 'In ×10⁹/L, which equals ×10³/µL',
				de: 'In ×10⁹/L, entsprechend ×10³/µL',
				ar: 'بوحدة ×10⁹/L المعادلة لوحدة ×10³/µL',
			},
			options: {
				'100-or-over': { label: { en: '100 or more', de: 'Ab 100', ar: '100 فأكثر' } },
				'50-99': { label: { en: '50–99', de: '50–99', ar: '50–99' } },
				'under-50': { label: { en: 'Below 50', de: 'Unter 50', ar: 'أقل من 50' } },
			},
		},
		fibrinMarker: {
			label: quantities.dDimer.name,
			hint: {
				en: 'Against the upper limit of normal of your laboratory',
				de: 'Bezogen auf die obere Normgrenze Ihres Labors',
				ar: 'نسبةً إلى الحد الأعلى الطبيعي في مختبرك',
			},
			options: {
				'no-increase': {
					label: { en: 'Up to 3 times the limit', de: 'Bis zum 3-Fachen der Norm', ar: 'حتى 3 أضعاف الحد' },
				},
				'moderate-increase': {
					label: {
						en: 'Above 3, up to 7 times the limit',
						de: 'Über dem 3- bis zum 7-Fachen der Norm',
						ar: 'أكثر من 3 وحتى 7 أضعاف الحد',
					},
				},
				'strong-increase': {
					label: {
						en: 'Above 7 times the limit',
						de: 'Über dem 7-Fachen der Norm',
						ar: 'أكثر من 7 أضعاف الحد',
					},
				},
			},
		},
		prothrombinTimeProlongation: {
			label: {
				en: 'Prolongation of prothrombin time',
				de: 'Verlängerung der Prothrombinzeit',
				ar: 'تطاول زمن البروثرومبين',
			},
			hint: {
				en: 'Seconds beyond normal, not the INR or a percentage',
				de: 'Sekunden über der Norm, nicht INR oder Quick-Wert',
				ar: 'بالثواني فوق الطبيعي، لا بقيمة INR ولا بالنسبة المئوية',
			},
			options: {
				'under-3': { label: { en: 'Below 3 s', de: 'Unter 3 s', ar: 'أقل من 3 ثوانٍ' } },
				'3-to-under-6': {
					label: { en: '3 to below 6 s', de: '3 bis unter 6 s', ar: 'من 3 إلى أقل من 6 ثوانٍ' },
				},
				'6-or-over': { label: { en: '6 s or more', de: 'Ab 6 s', ar: '6 ثوانٍ فأكثر' } },
			},
		},
		lowFibrinogen: {
			label: { en: 'Fibrinogen below 1 g/L', de: 'Fibrinogen unter 1 g/L', ar: 'الفيبرينوجين أقل من 1 g/L' },
			hint: { en: 'Below 100 mg/dL', de: 'Unter 100 mg/dL', ar: 'أقل من 100 mg/dL' },
		},
	},
	bands: {
		belowThreshold: {
			label: {
				en: 'Below the overt threshold',
				de: 'Unter der Schwelle zur manifesten DIC',
				ar: 'دون عتبة التخثر المنتثر الصريح',
			},
			physician: {
				en: 'Fewer than 5 points do not meet the ISTH criteria for overt DIC, but an early phase remains possible. The trend matters; your local pathway sets the interval for rescoring.',
				de: 'Weniger als 5 Punkte erfüllen die ISTH-Kriterien der manifesten DIC nicht, eine Frühphase bleibt aber möglich. Entscheidend ist der Verlauf; das Kontrollintervall nennt Ihr lokaler Standard.',
				ar: 'أقل من 5 نقاط لا يستوفي معايير ISTH للتخثر المنتثر الصريح، لكن الطور المبكر يبقى ممكنًا. المسار هو المهم، ويحدد البروتوكول المحلي فاصل إعادة الحساب.',
			},
			patient: {
				en: 'These blood tests do not show a fully developed clotting disorder at present. That can change quickly in serious illness, so report any bleeding or new bruises at once.',
				de: 'Diese Blutwerte zeigen derzeit keine voll ausgeprägte Gerinnungsstörung. Bei schwerer Krankheit kann sich das rasch ändern; melden Sie Blutungen oder neue blaue Flecken sofort.',
				ar: 'لا تُظهر هذه التحاليل حاليًا اضطراب تخثر مكتملًا. قد يتغير ذلك سريعًا في المرض الشديد، فأبلغ فورًا عن أي نزف أو كدمات جديدة.',
			},
		},
		overt: {
			label: {
				en: 'Compatible with overt DIC',
				de: 'Passend zu manifester DIC',
				ar: 'يتوافق مع تخثر منتثر صريح',
			},
			physician: {
				en: 'With a predisposing disorder, 5 points or more meet the ISTH criteria for overt DIC, which can bring both bleeding and organ failure. Follow your local coagulopathy pathway urgently.',
				de: 'Bei passender Grunderkrankung erfüllen mindestens 5 Punkte die ISTH-Kriterien der manifesten DIC, bei der Blutungen und Organversagen drohen. Folgen Sie umgehend Ihrem lokalen Gerinnungsstandard.',
				ar: 'مع وجود مرض مسبب تستوفي 5 نقاط فأكثر معايير ISTH للتخثر المنتثر الصريح، وقد يؤدي إلى النزف وفشل الأعضاء معًا. اتبع عاجلًا البروتوكول المحلي لاعتلال التخثر.',
			},
			patient: {
				en: 'The blood tests fit a serious disorder in which clots and bleeding can occur at the same time. Get medical help now.',
				de: 'Die Blutwerte passen zu einer schweren Störung, bei der Gerinnsel und Blutungen gleichzeitig auftreten können. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تتوافق التحاليل مع اضطراب خطير قد تحدث فيه الجلطات والنزف في آن واحد. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	reasons: {
		noPredisposingDisorder: {
			en: 'The ISTH score applies only with a disorder that can cause DIC, since each of its findings has other causes.',
			de: 'Der ISTH-Score gilt nur bei einer möglichen DIC-Ursache, da jeder seiner Befunde auch andere Gründe haben kann.',
			ar: 'لا ينطبق مقياس ISTH إلا مع سبب ممكن للتخثر المنتثر، لأن لكل من موجوداته أسبابًا أخرى.',
		},
	},
}
