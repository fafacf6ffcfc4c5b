export const text = {
	name: { en: 'PLASMIC score', de: 'PLASMIC-Score', ar: 'مقياس PLASMIC' },
	aliases: { en: ['PLASMIC', 'TTP score'], de: ['PLASMIC', 'TTP-Score'], ar: ['بلازميك', 'بلاسميك'] },
	keywords: {
		en: [
			'thrombotic thrombocytopenic purpura',
			'TTP',
			'ADAMTS13',
			'thrombotic microangiopathy',
			'TMA',
			'schistocytes',
			'low platelets',
		],
		de: [
			'thrombotisch-thrombozytopenische Purpura',
			'TTP',
			'ADAMTS13',
			'thrombotische Mikroangiopathie',
			'Fragmentozyten',
			'Moschcowitz',
			'Thrombozytopenie',
		],
		ar: [
			'فرفرية قلة الصفيحات الخثارية',
			'TTP',
			'ADAMTS13',
			'اعتلال الأوعية الدقيقة الخثاري',
			'كريات مجزأة',
			'نقص الصفائح الدموية',
		],
	},
	purpose: {
		en: 'Probability of severe ADAMTS13 deficiency in suspected TTP',
		de: 'Wahrscheinlichkeit eines schweren ADAMTS13-Mangels bei TTP-Verdacht',
		ar: 'احتمال العوز الشديد في ADAMTS13 عند الاشتباه بالفرفرية الخثارية',
	},
	variant: {
		en: 'Bendapudi 2017, seven items',
		de: 'Bendapudi 2017, sieben Kriterien',
		ar: 'نسخة Bendapudi 2017 بسبعة بنود',
	},
	population: {
		en: 'Adults with thrombotic microangiopathy: thrombocytopenia and schistocytes on the blood film.',
		de: 'Erwachsene mit thrombotischer Mikroangiopathie: Thrombozytopenie und Fragmentozyten im Ausstrich.',
		ar: 'البالغون المصابون باعتلال الأوعية الدقيقة الخثاري: قلة صفيحات مع كريات مجزأة في لطاخة الدم.',
	},
	pitfalls: [
		{
			en: 'Without microangiopathy the total is meaningless: a healthy person can score 5.',
			de: 'Ohne Mikroangiopathie ist die Summe bedeutungslos: Gesunde können 5 Punkte erreichen.',
			ar: 'لا معنى للمجموع دون اعتلال الأوعية الدقيقة، فقد يحرز السليم 5 نقاط.',
		},
		{
			en: 'Use the earliest laboratory values, since transfusion and plasma change them.',
			de: 'Verwenden Sie die frühesten Laborwerte, da Transfusionen und Plasma sie verändern.',
			ar: 'استعمل أبكر القيم المخبرية، لأن نقل الدم والبلازما يغيّرانها.',
		},
		{
			en: 'It misses TTP more often in older patients.',
			de: 'Bei älteren Menschen übersieht der Score eine TTP häufiger.',
			ar: 'يُغفل الفرفرية الخثارية بتواتر أكبر لدى كبار السن.',
		},
	],
	formNote: {
		en: 'For adults with thrombocytopenia and schistocytes. Two items score for absence: switch them on if there is no cancer or no transplant.',
		de: 'Für Erwachsene mit Thrombozytopenie und Fragmentozyten. Zwei Kriterien zählen bei Fehlen: Schalten Sie sie ein, wenn kein Tumor bzw. keine Transplantation vorliegt.',
		ar: 'للبالغين ذوي قلة الصفيحات والكريات المجزأة. يُحتسب بندان عند الغياب، ففعّلهما إذا لم يوجد سرطان أو لم يسبق زرع.',
	},
	inputs: {
		plateletCountUnder30: {
			label: {
				en: 'Platelets below 30 ×10⁹/L',
				de: 'Thrombozyten unter 30 ×10⁹/L',
				ar: 'الصفيحات أقل من 30 ×10⁹/L',
			},
			hint: { en: 'Below 30000/µL', de: 'Unter 30000/µL', ar: 'أقل من 30000/µL' },
		},
		hemolysis: {
			label: { en: 'Haemolysis', de: 'Hämolyse', ar: 'انحلال الدم' },
			hint: {
				en: 'Any of: reticulocytes above 2.5%, undetectable haptoglobin, indirect bilirubin above 2 mg/dL (34.2 µmol/L)',
				de: 'Eines genügt: Retikulozyten über 2.5%, Haptoglobin nicht nachweisbar, indirektes Bilirubin über 2 mg/dL (34.2 µmol/L)',
				ar: 'يكفي أحدها: شبكيات أعلى من 2.5%، أو هابتوغلوبين غير قابل للكشف، أو بيليروبين غير مباشر أعلى من 2 mg/dL (34.2 µmol/L)',
			},
		},
		noActiveCancer: {
			label: {
				en: 'Free of active cancer',
				de: 'Frei von aktiver Tumorerkrankung',
				ar: 'خالٍ من السرطان النشط',
			},
			hint: {
				en: 'No cancer treatment in the last year',
				de: 'Keine Tumortherapie im letzten Jahr',
				ar: 'لم يُعالج من سرطان خلال السنة الأخيرة',
			},
		},
		noTransplantHistory: {
			label: { en: 'Never had a transplant', de: 'Nie transplantiert', ar: 'لم يخضع لزرع قط' },
			hint: {
				en: 'Neither a solid organ nor stem cells',
				de: 'Weder Organ- noch Stammzelltransplantation',
				ar: 'لا عضو صلب ولا خلايا جذعية',
			},
		},
		mcvUnder90: {
			label: { en: 'MCV below 90 fL', de: 'MCV unter 90 fL', ar: 'متوسط حجم الكرية أقل من 90 fL' },
		},
		lowInr: { label: { en: 'INR below 1.5', de: 'INR unter 1.5', ar: 'قيمة INR أقل من 1.5' } },
		lowCreatinine: {
			label: {
				en: 'Creatinine below 2.0 mg/dL',
				de: 'Kreatinin unter 2.0 mg/dL',
				ar: 'الكرياتينين أقل من 2.0 mg/dL',
			},
			hint: { en: 'Below 177 µmol/L', de: 'Unter 177 µmol/L', ar: 'أقل من 177 µmol/L' },
		},
	},
	alerts: {
		cancerOrTransplantAssumed: {
			physician: {
				en: 'This total assumes active cancer or an earlier transplant. If the patient has neither, switch on both items, or the total is too low.',
				de: 'Diese Summe setzt eine aktive Tumorerkrankung oder eine frühere Transplantation voraus. Liegt beides nicht vor, schalten Sie beide Kriterien ein, sonst ist die Summe zu niedrig.',
				ar: 'يفترض هذا المجموع وجود سرطان نشط أو زرع سابق. إذا لم يوجد أي منهما ففعّل البندين، وإلا كان المجموع أقل من حقيقته.',
			},
			patient: {
				en: 'Your answers say that you have cancer or have had a transplant. If neither is true, switch on both statements, or the score is too low.',
				de: 'Nach Ihren Angaben haben Sie Krebs oder hatten eine Transplantation. Trifft beides nicht zu, schalten Sie beide Aussagen ein, sonst ist der Wert zu niedrig.',
				ar: 'تفيد إجاباتك بأنك مصاب بالسرطان أو خضعت لزرع. إذا لم يصح أي منهما ففعّل العبارتين، وإلا كانت النتيجة أقل من حقيقتها.',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low probability', de: 'Niedrige Wahrscheinlichkeit', ar: 'احتمال منخفض' },
			physician: {
				en: 'With up to 4 points, 0% to 4% of the three study cohorts had severe ADAMTS13 deficiency. Other microangiopathies are urgent too; continue along your local TMA pathway.',
				de: 'Bei bis zu 4 Punkten hatten 0% bis 4% der drei Studienkohorten einen schweren ADAMTS13-Mangel. Auch andere Mikroangiopathien sind dringlich; folgen Sie weiter Ihrem lokalen TMA-Standard.',
				ar: 'عند 4 نقاط فأقل وُجد عوز ADAMTS13 الشديد لدى 0% إلى 4% في مجموعات الدراسة الثلاث. اعتلالات الأوعية الدقيقة الأخرى عاجلة أيضًا، فتابع وفق بروتوكولها المحلي.',
			},
			patient: {
				en: 'The rare clotting disease TTP is a less likely reason for your blood results. The other possible reasons are urgent too, so unless a doctor is already dealing with this, get medical help now.',
				de: 'Die seltene Gerinnungskrankheit TTP ist als Grund für Ihre Blutwerte weniger wahrscheinlich. Auch die anderen möglichen Gründe dulden keinen Aufschub; falls Sie deswegen noch nicht betreut werden, holen Sie sofort ärztliche Hilfe.',
				ar: 'مرض التخثر النادر TTP سبب أقل احتمالًا لنتائج دمك. الأسباب الممكنة الأخرى عاجلة أيضًا، فإن لم يكن طبيب يتابع ذلك فاطلب المساعدة الطبية الآن.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate probability', de: 'Mittlere Wahrscheinlichkeit', ar: 'احتمال متوسط' },
			physician: {
				en: 'At 5 points, severe ADAMTS13 deficiency was found in 5% to 24%, depending on the cohort. TTP remains a real possibility, and your local TMA pathway is time-critical.',
				de: 'Bei 5 Punkten fand sich je nach Kohorte bei 5% bis 24% ein schwerer ADAMTS13-Mangel. Eine TTP bleibt ernsthaft möglich; Ihr lokaler TMA-Standard ist zeitkritisch.',
				ar: 'عند 5 نقاط وُجد عوز ADAMTS13 الشديد لدى 5% إلى 24% بحسب المجموعة. تبقى الفرفرية الخثارية احتمالًا جديًا، وعامل الوقت حاسم في بروتوكولها المحلي.',
			},
			patient: {
				en: 'Your results leave open whether you have TTP, a rare disease with tiny clots throughout the body. Get medical help now.',
				de: 'Ihre Werte lassen offen, ob eine TTP vorliegt, eine seltene Krankheit mit winzigen Gerinnseln im ganzen Körper. Holen Sie sofort ärztliche Hilfe.',
				ar: 'لا تحسم نتائجك الإصابة بمرض TTP، وهو مرض نادر تتكوّن فيه جلطات دقيقة في أنحاء الجسم. اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High probability', de: 'Hohe Wahrscheinlichkeit', ar: 'احتمال مرتفع' },
			physician: {
				en: 'At 6 or 7 points, 62% to 82% had an ADAMTS13 activity of 10% or less. Suspected TTP is a haematological emergency under local pathways.',
				de: 'Bei 6 oder 7 Punkten hatten 62% bis 82% eine ADAMTS13-Aktivität von höchstens 10%. Der TTP-Verdacht ist nach lokalen Standards ein hämatologischer Notfall.',
				ar: 'عند 6 أو 7 نقاط كانت فعالية ADAMTS13 تبلغ 10% فأقل لدى 62% إلى 82%. الاشتباه بالفرفرية الخثارية طارئ دموي وفق البروتوكولات المحلية.',
			},
			patient: {
				en: 'Your results fit TTP, in which tiny clots can damage the brain, heart and kidneys within hours. Get medical help now.',
				de: 'Ihre Werte passen zu einer TTP, bei der winzige Gerinnsel Gehirn, Herz und Nieren binnen Stunden schädigen können. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تتوافق نتائجك مع مرض TTP الذي قد تؤذي فيه جلطات دقيقة الدماغ والقلب والكليتين خلال ساعات. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
