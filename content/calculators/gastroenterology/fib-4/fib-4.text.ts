import * as quantities from '@/content/quantities'
import { gastroenterologyInputText } from '../inputs.text'

export const text = {
	name: { en: 'FIB-4 index', de: 'FIB-4-Index', ar: 'مؤشر FIB-4' },
	aliases: {
		en: ['FIB-4', 'Fibrosis-4'],
		de: ['FIB-4-Score', 'Fibrose-4-Index'],
		ar: ['فيب 4', 'مؤشر التليف 4'],
	},
	keywords: {
		en: [
			'liver fibrosis',
			'fatty liver',
			'MASLD',
			'NAFLD',
			'NASH',
			'hepatitis C',
			'liver scarring',
			'liver enzymes',
			'cirrhosis',
			'steatosis',
			'LFTs',
		],
		de: [
			'Leberfibrose',
			'Fettleber',
			'MASLD',
			'NAFLD',
			'Steatose',
			'Hepatitis C',
			'Leberwerte',
			'Leberzirrhose',
			'Transaminasen',
		],
		ar: ['تليف الكبد', 'الكبد الدهني', 'دهون الكبد', 'تشحم الكبد', 'التهاب الكبد سي', 'إنزيمات الكبد'],
	},
	purpose: {
		en: 'Likelihood of advanced liver fibrosis',
		de: 'Wahrscheinlichkeit einer fortgeschrittenen Leberfibrose',
		ar: 'احتمال التليف الكبدي المتقدم',
	},
	variant: {
		en: 'Sterling 2006, with cut-offs by cause and age',
		de: 'Sterling 2006, Grenzwerte nach Ursache und Alter',
		ar: 'نسخة Sterling 2006، بحدود بحسب السبب والعمر',
	},
	population: {
		en: 'Adults with chronic viral hepatitis or steatotic liver disease; derived in HIV and hepatitis C coinfection.',
		de: 'Erwachsene mit chronischer Virushepatitis oder steatotischer Lebererkrankung; entwickelt bei HIV-HCV-Koinfektion.',
		ar: 'البالغون المصابون بالتهاب كبد فيروسي مزمن أو بمرض الكبد الدهني؛ اشتُق في العدوى المشتركة بفيروسي HIV و HCV.',
	},
	pitfalls: [
		{
			en: 'Unreliable below 35 years and in acute hepatitis.',
			de: 'Unzuverlässig unter 35 Jahren und bei akuter Hepatitis.',
			ar: 'غير موثوق دون عمر 35 سنة وفي التهاب الكبد الحاد.',
		},
		{
			en: 'Alcohol, muscle injury and thrombocytopenia of another cause raise the index without fibrosis.',
			de: 'Alkohol, Muskelschäden und eine Thrombozytopenie anderer Ursache erhöhen den Index auch ohne Fibrose.',
			ar: 'الكحول وأذية العضلات ونقص الصفيحات لسبب آخر ترفع المؤشر دون وجود تليف.',
		},
		{
			en: 'The cut-offs for steatotic liver disease come from later studies, not from Sterling 2006.',
			de: 'Die Grenzwerte bei Fettleber stammen aus späteren Studien, nicht von Sterling 2006.',
			ar: 'حدود مرض الكبد الدهني مأخوذة من دراسات لاحقة، لا من دراسة Sterling 2006.',
		},
	],
	inputs: {
		age: { label: quantities.age.name },
		ast: gastroenterologyInputText.ast,
		alt: { label: { en: 'ALT', de: 'ALT (GPT)', ar: 'إنزيم ALT' } },
		plateletCount: { label: quantities.plateletCount.name },
		steatoticLiverDisease: {
			label: {
				en: 'Steatotic (fatty) liver disease',
				de: 'Steatotische Lebererkrankung (Fettleber)',
				ar: 'مرض الكبد الدهني',
			},
			hint: {
				en: 'Known or suspected. Changes the cut-offs, not the index',
				de: 'Bekannt oder vermutet. Ändert die Grenzwerte, nicht den Index',
				ar: 'معروف أو مشتبه به. يغيّر الحدود ولا يغيّر قيمة المؤشر',
			},
		},
	},
	terms: {
		numerator: { en: 'Age × AST', de: 'Alter × AST', ar: 'العمر × AST' },
		denominator: {
			en: 'Divided by platelets × √ALT',
			de: 'Geteilt durch Thrombozyten × √ALT',
			ar: 'مقسومًا على الصفيحات × جذر ALT',
		},
	},
	reasons: {
		child: {
			en: 'FIB-4 and its cut-offs apply to adults aged 18 or older.',
			de: 'FIB-4 und seine Grenzwerte gelten für Erwachsene ab 18 Jahren.',
			ar: 'ينطبق FIB-4 وحدوده على البالغين بعمر 18 سنة فأكثر.',
		},
	},
	alerts: {
		youngAdult: {
			physician: {
				en: 'Below 35 years, FIB-4 often misses advanced fibrosis.',
				de: 'Unter 35 Jahren übersieht FIB-4 eine fortgeschrittene Fibrose häufig.',
				ar: 'دون عمر 35 سنة كثيرًا ما يُغفل FIB-4 التليف المتقدم.',
			},
			patient: {
				en: 'In people younger than 35, this index can look reassuring even when the liver is scarred.',
				de: 'Bei Menschen unter 35 kann dieser Index unauffällig sein, obwohl die Leber vernarbt ist.',
				ar: 'لدى من هم دون 35 سنة قد يبدو هذا المؤشر مطمئنًا رغم وجود تندّب في الكبد.',
			},
		},
	},
	bandGroups: {
		sterling: {
			en: 'Cut-offs for HIV and hepatitis C',
			de: 'Grenzwerte bei HIV und Hepatitis C',
			ar: 'حدود عدوى HIV والتهاب الكبد C',
		},
		steatoticUnder65: {
			en: 'Steatotic liver disease, below 65 years',
			de: 'Fettleber, unter 65 Jahren',
			ar: 'الكبد الدهني، دون 65 سنة',
		},
		steatotic65OrOver: {
			en: 'Steatotic liver disease, 65 years or older',
			de: 'Fettleber, ab 65 Jahren',
			ar: 'الكبد الدهني، 65 سنة فأكثر',
		},
	},
	bands: {
		low: {
			label: { en: 'Low likelihood', de: 'Geringe Wahrscheinlichkeit', ar: 'احتمال منخفض' },
			physician: {
				en: 'Below 1.45, the negative predictive value for advanced fibrosis was 90% in the validation set. Milder fibrosis is not assessed; see your local hepatitis guideline.',
				de: 'Unter 1.45 betrug der negative Vorhersagewert für eine fortgeschrittene Fibrose in der Validierung 90%. Leichtere Fibrose wird nicht erfasst; siehe Ihre lokale Hepatitis-Leitlinie.',
				ar: 'عند قيمة أقل من 1.45 بلغت القيمة التنبؤية السلبية للتليف المتقدم 90% في مجموعة التحقق. لا يُقيَّم التليف الأخف؛ راجع الإرشادات المحلية لالتهاب الكبد.',
			},
			patient: {
				en: 'Severe scarring of the liver is unlikely at this value, though not impossible. Your doctor can tell you when it should be checked again.',
				de: 'Eine starke Vernarbung der Leber ist bei diesem Wert unwahrscheinlich, aber möglich. Ihre Arztpraxis sagt Ihnen, wann die Leber erneut kontrolliert werden sollte.',
				ar: 'التندّب الشديد في الكبد غير مرجح عند هذه القيمة، لكنه ممكن. يخبرك طبيبك بموعد إعادة فحص الكبد.',
			},
		},
		steatoticLow: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'The index is below the lower cut-off for steatotic liver disease at this age, so advanced fibrosis is unlikely. Fibrosis can progress; your local pathway sets the interval for reassessment.',
				de: 'Der Index liegt unter dem unteren Grenzwert für die Fettleber in diesem Alter; eine fortgeschrittene Fibrose ist unwahrscheinlich. Fibrose kann fortschreiten; das Kontrollintervall regelt Ihr lokaler Standard.',
				ar: 'المؤشر دون الحد الأدنى لمرض الكبد الدهني في هذا العمر، فالتليف المتقدم غير مرجح. قد يترقى التليف، ويحدد البروتوكول المحلي موعد إعادة التقييم.',
			},
			patient: {
				en: 'Fat in the liver has probably not caused severe scarring. That can change over the years, so keep up your check-ups.',
				de: 'Das Fett in der Leber hat wahrscheinlich keine starke Vernarbung verursacht. Das kann sich über die Jahre ändern; bleiben Sie daher bei Ihren Kontrollen.',
				ar: 'الأرجح أن دهون الكبد لم تسبب تندّبًا شديدًا. قد يتغير ذلك مع السنين، فواظب على المتابعة.',
			},
		},
		indeterminate: {
			label: { en: 'Indeterminate', de: 'Graubereich', ar: 'غير حاسم' },
			physician: {
				en: 'Between the cut-offs, the index does not separate advanced from milder fibrosis. Your local fibrosis pathway defines the second step.',
				de: 'Zwischen den Grenzwerten trennt der Index fortgeschrittene nicht von leichterer Fibrose. Den zweiten Schritt legt Ihr lokaler Fibrose-Standard fest.',
				ar: 'بين الحدين لا يميّز المؤشر التليف المتقدم من الأخف. يحدد البروتوكول المحلي للتليف الخطوة الثانية.',
			},
			patient: {
				en: 'This value cannot tell whether the liver is badly scarred. Ask your doctor how that can be clarified.',
				de: 'Dieser Wert lässt offen, ob die Leber stark vernarbt ist. Fragen Sie in Ihrer Arztpraxis, wie sich das klären lässt.',
				ar: 'لا تكفي هذه القيمة لمعرفة ما إذا كان الكبد متندّبًا بشدة. اسأل طبيبك عن طريقة استيضاح ذلك.',
			},
		},
		high: {
			label: { en: 'High likelihood', de: 'Hohe Wahrscheinlichkeit', ar: 'احتمال مرتفع' },
			physician: {
				en: 'Above 3.25, specificity for advanced fibrosis was 97% and the positive predictive value 65%. The index does not stage the liver by itself; follow your local hepatitis pathway.',
				de: 'Über 3.25 lag die Spezifität für eine fortgeschrittene Fibrose bei 97% und der positive Vorhersagewert bei 65%. Der Index allein bestimmt kein Stadium; folgen Sie Ihrem lokalen Hepatitis-Standard.',
				ar: 'عند قيمة أعلى من 3.25 بلغت النوعية للتليف المتقدم 97% والقيمة التنبؤية الإيجابية 65%. لا يحدد المؤشر وحده المرحلة؛ اتبع البروتوكول المحلي لالتهاب الكبد.',
			},
			patient: {
				en: 'Many people with this value have marked scarring of the liver, but other things can raise it too. Book an appointment soon to have your liver assessed.',
				de: 'Viele Menschen mit diesem Wert haben eine deutlich vernarbte Leber, doch auch anderes kann ihn erhöhen. Vereinbaren Sie bald einen Termin zur Beurteilung der Leber.',
				ar: 'لدى كثير من أصحاب هذه القيمة تندّب واضح في الكبد، لكن قد ترفعها أسباب أخرى. احجز موعدًا قريبًا لتقييم الكبد.',
			},
		},
		steatoticHigh: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'In steatotic liver disease, an index above 2.67 marks a high risk of advanced fibrosis. Follow your local hepatology pathway for this group.',
				de: 'Bei Fettleber zeigt ein Index über 2.67 ein hohes Risiko für eine fortgeschrittene Fibrose an. Folgen Sie Ihrem lokalen hepatologischen Standard für diese Gruppe.',
				ar: 'في مرض الكبد الدهني يدل المؤشر الأعلى من 2.67 على خطر مرتفع للتليف المتقدم. اتبع البروتوكول المحلي لأمراض الكبد في هذه الفئة.',
			},
			patient: {
				en: 'Fat in the liver may have led to marked scarring. This number alone does not prove it, so discuss it with your doctor soon.',
				de: 'Das Fett in der Leber könnte zu deutlicher Vernarbung geführt haben. Die Zahl allein beweist das nicht; besprechen Sie sie bald ärztlich.',
				ar: 'ربما أدت دهون الكبد إلى تندّب واضح. هذا الرقم وحده لا يثبت ذلك، فناقشه مع طبيبك قريبًا.',
			},
		},
	},
}
