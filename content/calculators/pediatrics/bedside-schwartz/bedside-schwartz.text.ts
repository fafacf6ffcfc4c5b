import * as quantities from '@/content/quantities'
import { gfrLabels } from '../../renal/gfr-bands.text'

export const text = {
	name: {
		en: 'eGFR in children (bedside Schwartz)',
		de: 'eGFR bei Kindern (Schwartz-Formel)',
		ar: 'معدل الترشيح الكبيبي للأطفال (شوارتز)',
	},
	shortName: { en: 'eGFR (Schwartz)', de: 'eGFR (Schwartz)', ar: 'معادلة شوارتز' },
	aliases: {
		en: ['Schwartz', 'revised Schwartz equation', 'CKiD bedside'],
		de: ['Schwartz', 'Bedside-Schwartz-Formel'],
		ar: ['شوارتز', 'شفارتز'],
	},
	keywords: {
		en: [
			'paediatric GFR',
			'pediatric GFR',
			'child kidney function',
			'renal function',
			'creatinine',
			'chronic kidney disease',
			'CKD',
		],
		de: [
			'GFR Kinder',
			'Nierenfunktion Kind',
			'Nierenwerte',
			'Kreatinin',
			'Niereninsuffizienz',
			'Kindernephrologie',
		],
		ar: [
			'وظائف الكلى للأطفال',
			'الترشيح الكبيبي',
			'كرياتينين الطفل',
			'قصور كلوي',
			'مرض الكلى المزمن',
			'كلى الأطفال',
		],
	},
	purpose: {
		en: 'Kidney function in children, from height and creatinine',
		de: 'Nierenfunktion von Kindern aus Körpergröße und Kreatinin',
		ar: 'وظيفة الكلى لدى الأطفال من الطول والكرياتينين',
	},
	variant: {
		en: 'Bedside equation of 2009, constant 0.413',
		de: 'Bedside-Formel von 2009, Konstante 0.413',
		ar: 'المعادلة السريرية لعام 2009، الثابت 0.413',
	},
	population: {
		en: 'Children with a stable, IDMS-traceable creatinine. Derived in chronic kidney disease at ages 1–16.',
		de: 'Kinder mit stabilem, IDMS-rückführbarem Kreatinin. Entwickelt bei chronischer Nierenkrankheit im Alter von 1–16 Jahren.',
		ar: 'الأطفال ذوو كرياتينين مستقر ومعاير وفق IDMS. اشتُقت لدى مصابين بمرض الكلى المزمن بعمر 1–16 سنة.',
	},
	pitfalls: [
		{
			en: 'The older constants 0.45, 0.55 and 0.70 overestimate GFR with current creatinine assays.',
			de: 'Die älteren Konstanten 0.45, 0.55 und 0.70 überschätzen die GFR bei heutiger Kreatininmessung.',
			ar: 'الثوابت الأقدم 0.45 و0.55 و0.70 تبالغ في تقدير الترشيح مع طرق قياس الكرياتينين الحالية.',
		},
		{
			en: 'It is less accurate in adolescents, at normal GFR and with unusual muscle mass. CKiD U25 (2021) is newer.',
			de: 'Bei Jugendlichen, normaler GFR und ungewöhnlicher Muskelmasse ist sie ungenauer. CKiD U25 (2021) ist neuer.',
			ar: 'تقل دقتها لدى المراهقين وعند الترشيح الطبيعي ومع كتلة عضلية غير معتادة. معادلة CKiD U25 (2021) أحدث منها.',
		},
	],
	formNote: {
		en: 'For children with a stable creatinine. Below two years of age, normal GFR is lower and the G categories do not apply.',
		de: 'Für Kinder mit stabilem Kreatinin. Unter zwei Jahren ist die normale GFR niedriger, und die G-Kategorien gelten nicht.',
		ar: 'للأطفال ذوي الكرياتينين المستقر. دون عمر السنتين يكون الترشيح الطبيعي أدنى ولا تنطبق فئات G.',
	},
	inputs: {
		height: {
			label: quantities.height.name,
			hint: { en: 'A current measurement', de: 'Aktuell gemessen', ar: 'قياس حديث' },
		},
		creatinine: {
			label: quantities.creatinine.name,
			hint: {
				en: 'In serum, by an IDMS-traceable assay',
				de: 'Im Serum, IDMS-rückführbar gemessen',
				ar: 'في المصل، بطريقة معايرة وفق IDMS',
			},
		},
		infant: { label: { en: 'Younger than one year', de: 'Jünger als ein Jahr', ar: 'العمر أقل من سنة' } },
		adult: { label: { en: 'Age 18 or older', de: 'Alter ab 18 Jahren', ar: 'العمر 18 سنة فأكثر' } },
	},
	terms: {
		heightToCreatinine: {
			en: 'Height divided by creatinine',
			de: 'Körpergröße geteilt durch Kreatinin',
			ar: 'الطول مقسومًا على الكرياتينين',
		},
		coefficient: { en: 'Schwartz constant', de: 'Schwartz-Konstante', ar: 'ثابت شوارتز' },
	},
	reasons: {
		infant: {
			en: 'The equation was not derived in infants, whose kidneys are still maturing.',
			de: 'Die Formel wurde nicht an Säuglingen entwickelt, deren Nieren noch reifen.',
			ar: 'لم تُشتق المعادلة لدى الرضع الذين ما زالت كلاهم في طور النضج.',
		},
		adult: {
			en: 'This equation is for children. From age 18, use CKD-EPI.',
			de: 'Diese Formel gilt für Kinder. Verwenden Sie ab 18 Jahren CKD-EPI.',
			ar: 'هذه المعادلة للأطفال. من عمر 18 سنة استخدم CKD-EPI.',
		},
	},
	bands: {
		g1: {
			label: gfrLabels.g1,
			physician: {
				en: 'Few children in the derivation cohort had a GFR this high, so the estimate is imprecise here. Proteinuria or a urinary tract anomaly can coexist with it.',
				de: 'Nur wenige Kinder der Ableitungskohorte hatten eine so hohe GFR, die Schätzung ist hier daher ungenau. Proteinurie oder eine Harntraktfehlbildung kann dennoch bestehen.',
				ar: 'قلّ في مجموعة الاشتقاق من كان ترشيحه بهذا الارتفاع، فالتقدير هنا غير دقيق. قد توجد معه بيلة بروتينية أو تشوه في السبيل البولي.',
			},
			patient: {
				en: 'For the child’s height, this blood result suggests that the kidneys clean the blood at a usual rate. It cannot show every kind of kidney problem.',
				de: 'Gemessen an der Größe des Kindes spricht der Blutwert dafür, dass die Nieren das Blut wie üblich reinigen. Er zeigt aber nicht jede Art von Nierenproblem.',
				ar: 'قياسًا إلى طول الطفل، يشير التحليل إلى أن الكليتين تنقّيان الدم بالمعدل المعتاد. لكنه لا يكشف كل أنواع مشكلات الكلى.',
			},
		},
		g2: {
			label: gfrLabels.g2,
			physician: {
				en: 'The equation often places healthy adolescents in this range, and it can be physiological before age two. Compare with age norms and your local paediatric guideline.',
				de: 'Die Formel ordnet gesunde Jugendliche oft hier ein, und vor dem zweiten Geburtstag kann der Bereich physiologisch sein. Vergleichen Sie mit Altersnormen und Ihrer lokalen pädiatrischen Leitlinie.',
				ar: 'كثيرًا ما تضع المعادلة المراهقين الأصحاء في هذا المجال، وقد يكون فيزيولوجيًا قبل عمر السنتين. قارن بالقيم الطبيعية للعمر وبالإرشادات المحلية لطب الأطفال.',
			},
			patient: {
				en: 'The estimate is a little below the usual range, as is also seen in healthy toddlers and teenagers. The child’s doctor can say whether it matters.',
				de: 'Der Schätzwert liegt etwas unter dem üblichen Bereich, was auch bei gesunden Kleinkindern und Jugendlichen vorkommt. Die Kinderarztpraxis kann sagen, ob das etwas bedeutet.',
				ar: 'التقدير أدنى قليلًا من المجال المعتاد، وهذا يُرى أيضًا لدى الصغار والمراهقين الأصحاء. يستطيع طبيب الطفل أن يحدد أهميته.',
			},
		},
		g3a: {
			label: gfrLabels.g3a,
			physician: {
				en: 'After age two, filtration below 60 is clearly reduced for a child. One value does not separate an acute from a chronic cause; your local paediatric kidney pathway applies.',
				de: 'Nach dem zweiten Geburtstag ist eine Filtration unter 60 für ein Kind eindeutig vermindert. Ein Einzelwert trennt nicht akut von chronisch; es gilt Ihr lokaler kindernephrologischer Standard.',
				ar: 'بعد عمر السنتين يكون الترشيح الأقل من 60 منخفضًا بوضوح لدى الطفل. لا تميّز قيمة واحدة السبب الحاد من المزمن، والمرجع هو البروتوكول المحلي لكلى الأطفال.',
			},
			patient: {
				en: 'The child’s kidneys seem to work more slowly than expected. An illness or lack of fluid can cause this for a while, so contact the child’s doctor soon.',
				de: 'Die Nieren des Kindes scheinen langsamer zu arbeiten als erwartet. Ein Infekt oder Flüssigkeitsmangel kann das vorübergehend bewirken; melden Sie sich bald in der Kinderarztpraxis.',
				ar: 'يبدو أن كليتي الطفل تعملان أبطأ من المتوقع. قد يسبب ذلك مؤقتًا مرضٌ عارض أو نقص السوائل، فتواصل مع طبيب الطفل قريبًا.',
			},
		},
		g3b: {
			label: gfrLabels.g3b,
			physician: {
				en: 'This range is typical of the CKiD cohort in which the equation was derived. When it persists, anaemia, hypertension and slow growth become more frequent.',
				de: 'Dieser Bereich ist typisch für die CKiD-Kohorte, an der die Formel entwickelt wurde. Hält er an, werden Anämie, Hypertonie und Wachstumsverzögerung häufiger.',
				ar: 'هذا المجال نموذجي لمجموعة CKiD التي اشتُقت منها المعادلة. إذا استمر ازداد حدوث فقر الدم وارتفاع الضغط وبطء النمو.',
			},
			patient: {
				en: 'The child’s kidneys seem to do less than half their usual work, which over time can affect growth. Go through the result with the child’s doctor promptly.',
				de: 'Die Nieren des Kindes scheinen weniger als die Hälfte des Üblichen zu leisten, was auf Dauer das Wachstum beeinträchtigen kann. Besprechen Sie den Wert zeitnah in der Kinderarztpraxis.',
				ar: 'يبدو أن كليتي الطفل تؤديان أقل من نصف عملهما المعتاد، وقد يؤثر ذلك في النمو مع الوقت. راجع النتيجة مع طبيب الطفل دون تأخير.',
			},
		},
		g4: {
			label: gfrLabels.g4,
			physician: {
				en: 'Acidosis, mineral bone disorder and growth failure are common in children at this level. Low muscle mass can make true GFR lower still; follow your local paediatric nephrology pathway.',
				de: 'Azidose, Knochenstoffwechselstörung und Kleinwuchs sind bei Kindern in diesem Bereich häufig. Bei geringer Muskelmasse kann die wahre GFR noch niedriger sein; folgen Sie Ihrem lokalen kindernephrologischen Standard.',
				ar: 'يشيع لدى الأطفال في هذا المستوى الحماض واضطراب العظم والمعادن وفشل النمو. قد يكون الترشيح الحقيقي أدنى مع نقص الكتلة العضلية، فاتبع البروتوكول المحلي لأمراض كلى الأطفال.',
			},
			patient: {
				en: 'The child’s kidney function appears greatly reduced. If a children’s kidney team has not seen this result, speak to a doctor today.',
				de: 'Die Nierenleistung des Kindes scheint stark vermindert. Kennt kein Kindernierenteam diesen Wert, holen Sie noch heute ärztlichen Rat ein.',
				ar: 'تبدو وظيفة كليتي الطفل منخفضة كثيرًا. إن لم يطّلع فريق كلى الأطفال على هذه النتيجة فتحدث إلى طبيب اليوم.',
			},
		},
		g5: {
			label: gfrLabels.g5,
			physician: {
				en: 'The estimate is in the kidney failure category, below the range in which the equation was fitted. In a child, a new value this low is urgent under any local pathway.',
				de: 'Der Schätzwert liegt in der Kategorie Nierenversagen, unterhalb des Bereichs, für den die Formel entwickelt wurde. Ein neuer, so niedriger Wert ist beim Kind nach jedem lokalen Standard dringlich.',
				ar: 'يقع التقدير في فئة الفشل الكلوي، دون المجال الذي بُنيت عليه المعادلة. القيمة الجديدة بهذا الانخفاض لدى طفل حالة عاجلة في أي بروتوكول محلي.',
			},
			patient: {
				en: 'The child’s kidneys seem to be barely working, so fluid and salts can build up dangerously. If the child is not already under specialist care for this, get medical help now.',
				de: 'Die Nieren des Kindes scheinen kaum zu arbeiten, sodass sich Wasser und Salze gefährlich ansammeln können. Wird es deswegen noch nicht fachärztlich betreut, holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو أن كليتي الطفل بالكاد تعملان، فقد تتراكم السوائل والأملاح بشكل خطير. إن لم يكن الطفل تحت رعاية مختص لهذا السبب، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
