import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'
import { gfrLabels } from '../gfr-bands.text'

export const text = {
	name: {
		en: 'eGFR (CKD-EPI 2021, creatinine)',
		de: 'eGFR (CKD-EPI 2021, Kreatinin)',
		ar: 'معدل الترشيح الكبيبي بالكرياتينين (CKD-EPI 2021)',
	},
	shortName: { en: 'eGFR (CKD-EPI 2021)', de: 'eGFR (CKD-EPI 2021)', ar: 'eGFR (CKD-EPI 2021)' },
	aliases: {
		en: ['eGFR', 'GFR', 'CKD-EPI', 'estimated glomerular filtration rate'],
		de: ['geschätzte glomeruläre Filtrationsrate'],
		ar: ['معدل الترشيح الكبيبي المقدر', 'معدل الرشح الكبيبي'],
	},
	keywords: {
		en: [
			'kidney function',
			'renal function',
			'chronic kidney disease',
			'CKD',
			'kidney failure',
			'renal impairment',
			'kidney',
			'successor of MDRD',
		],
		de: [
			'Niere',
			'Nierenfunktion',
			'Nierenwerte',
			'Niereninsuffizienz',
			'chronische Nierenkrankheit',
			'Nierenschwäche',
			'Retentionswerte',
			'CNI',
			'Nachfolger der MDRD-Formel',
		],
		ar: ['وظائف الكلى', 'كلية', 'مرض الكلى المزمن', 'قصور كلوي', 'فشل كلوي', 'الكلى'],
	},
	purpose: {
		en: 'Kidney function in adults, from serum creatinine',
		de: 'Nierenfunktion Erwachsener aus dem Serumkreatinin',
		ar: 'وظيفة الكلى لدى البالغين من كرياتينين المصل',
	},
	variant: {
		en: 'CKD-EPI 2021 creatinine equation, without race',
		de: 'CKD-EPI-Kreatininformel 2021, ohne Ethnie',
		ar: 'معادلة CKD-EPI 2021 للكرياتينين، دون العِرق',
	},
	population: {
		en: 'Adults aged 18 or older with a stable, IDMS-standardised creatinine.',
		de: 'Erwachsene ab 18 Jahren mit stabilem, IDMS-standardisiertem Kreatinin.',
		ar: 'البالغون بعمر 18 سنة فأكثر مع كرياتينين مستقر ومعاير وفق IDMS.',
	},
	pitfalls: [
		{
			en: 'Not valid while creatinine is changing, as in acute kidney injury, or in pregnancy.',
			de: 'Nicht gültig bei sich änderndem Kreatinin, etwa bei akuter Nierenschädigung, oder in der Schwangerschaft.',
			ar: 'لا تصلح أثناء تغيّر الكرياتينين، كما في الأذية الكلوية الحادة، ولا في الحمل.',
		},
		{
			en: 'Low muscle mass makes the estimate too high; high muscle mass or a meat-rich meal makes it too low.',
			de: 'Geringe Muskelmasse führt zu einem zu hohen Schätzwert, große Muskelmasse oder eine fleischreiche Mahlzeit zu einem zu niedrigen.',
			ar: 'نقص الكتلة العضلية يرفع التقدير زيفًا، وزيادتها أو الوجبة الغنية باللحوم تخفضه.',
		},
	],
	inputs: {
		creatinine: { label: quantities.creatinine.name },
		age: { label: quantities.age.name },
		sex: commonInputText.sex,
	},
	terms: { baseValue: { en: 'Base value', de: 'Basiswert', ar: 'القيمة الأساسية' } },
	reasons: {
		child: {
			en: 'This equation is for adults aged 18 or older. For a child, use the bedside Schwartz equation.',
			de: 'Diese Formel gilt für Erwachsene ab 18 Jahren. Verwenden Sie für Kinder die Schwartz-Formel.',
			ar: 'هذه المعادلة للبالغين بعمر 18 سنة فأكثر. للأطفال استخدم معادلة شوارتز.',
		},
	},
	bands: {
		g1: {
			label: gfrLabels.g1,
			physician: {
				en: 'The estimate is in the normal or high range. It does not exclude kidney disease, which albuminuria or structural damage can define at any GFR.',
				de: 'Der Schätzwert ist normal oder hoch. Das schließt eine Nierenkrankheit nicht aus, denn Albuminurie oder Strukturschäden können sie bei jeder GFR begründen.',
				ar: 'التقدير ضمن المجال الطبيعي أو المرتفع. لا ينفي ذلك مرض الكلى، إذ قد تحدده البيلة الألبومينية أو الأذية البنيوية عند أي معدل ترشيح.',
			},
			patient: {
				en: 'By this blood test, the kidneys filter at a usual rate. A urine test can show problems that this number misses.',
				de: 'Nach diesem Blutwert filtern die Nieren wie üblich. Ein Urintest kann Probleme zeigen, die diese Zahl nicht erfasst.',
				ar: 'بحسب تحليل الدم هذا، تنقّي الكليتان الدم بالمعدل المعتاد. قد يكشف تحليل البول مشكلات لا يُظهرها هذا الرقم.',
			},
		},
		g2: {
			label: gfrLabels.g2,
			physician: {
				en: 'Filtration is mildly below that of a young adult. KDIGO counts this as chronic kidney disease only with another marker of damage; see your local guideline.',
				de: 'Die Filtration liegt leicht unter der junger Erwachsener. Nach KDIGO gilt das nur mit einem weiteren Schadensmarker als chronische Nierenkrankheit; siehe Ihre lokale Leitlinie.',
				ar: 'الترشيح أقل قليلًا مما هو لدى الشباب البالغين. لا تعدّه KDIGO مرضًا كلويًا مزمنًا إلا مع مؤشر آخر للأذية؛ راجع الإرشادات المحلية.',
			},
			patient: {
				en: 'The kidneys filter a little more slowly than in a young adult. That is common with age and, on its own, does not mean kidney disease.',
				de: 'Die Nieren filtern etwas langsamer als bei jungen Erwachsenen. Das ist mit dem Alter häufig und bedeutet allein keine Nierenkrankheit.',
				ar: 'تنقّي الكليتان الدم أبطأ قليلًا مما لدى الشباب. هذا شائع مع التقدم في العمر ولا يعني وحده وجود مرض في الكلى.',
			},
		},
		g3a: {
			label: gfrLabels.g3a,
			physician: {
				en: 'An eGFR below 60 meets the KDIGO filtration criterion if it lasts at least 3 months. Creatinine alone can misclassify in this range; your local guideline says when the value counts as confirmed.',
				de: 'Eine eGFR unter 60 erfüllt das KDIGO-Filtrationskriterium, wenn sie mindestens 3 Monate besteht. Kreatinin allein kann in diesem Bereich falsch einstufen; wann der Wert als bestätigt gilt, regelt Ihre lokale Leitlinie.',
				ar: 'يحقق المعدل الأقل من 60 معيار الترشيح لدى KDIGO إذا استمر 3 أشهر على الأقل. قد يخطئ الكرياتينين وحده في التصنيف ضمن هذا المجال، وتحدد الإرشادات المحلية متى تُعد القيمة مؤكدة.',
			},
			patient: {
				en: 'This estimate suggests that the kidneys filter more slowly than usual. One test cannot show whether that lasts, so ask your care team what it means for you.',
				de: 'Der Schätzwert spricht dafür, dass die Nieren langsamer filtern als üblich. Ein einzelner Test zeigt nicht, ob das anhält; fragen Sie Ihr Behandlungsteam, was es für Sie bedeutet.',
				ar: 'يشير هذا التقدير إلى أن الكليتين تنقّيان الدم أبطأ من المعتاد. لا يبيّن تحليل واحد إن كان ذلك سيستمر، فاسأل فريقك الطبي عما يعنيه لك.',
			},
		},
		g3b: {
			label: gfrLabels.g3b,
			physician: {
				en: 'If this level persists, KDIGO rates the risk of kidney and cardiovascular events as high even without albuminuria. Compare with earlier values and follow your local kidney pathway.',
				de: 'Bleibt dieser Wert bestehen, ist das renale und kardiovaskuläre Risiko nach KDIGO auch ohne Albuminurie hoch. Vergleichen Sie mit Vorwerten und folgen Sie Ihrem lokalen nephrologischen Standard.',
				ar: 'إذا استمر هذا المستوى، تعدّ KDIGO خطر الحوادث الكلوية والقلبية الوعائية مرتفعًا حتى دون بيلة ألبومينية. قارن بالقيم السابقة واتبع البروتوكول المحلي لأمراض الكلى.',
			},
			patient: {
				en: 'The kidneys appear to filter clearly more slowly than usual. Arrange to go through this and your earlier results with your doctor.',
				de: 'Die Nieren scheinen deutlich langsamer zu filtern als üblich. Vereinbaren Sie einen Arzttermin, um diesen und frühere Werte zu besprechen.',
				ar: 'يبدو أن الكليتين تنقّيان الدم أبطأ من المعتاد بوضوح. حدّد موعدًا لمراجعة هذه النتيجة ونتائجك السابقة مع طبيبك.',
			},
		},
		g4: {
			label: gfrLabels.g4,
			physician: {
				en: 'A lasting eGFR in this range is in the very high KDIGO risk class at any albuminuria. An acute rise in creatinine invalidates the estimate; your local kidney pathway applies.',
				de: 'Eine anhaltende eGFR in diesem Bereich gehört bei jeder Albuminurie zur sehr hohen KDIGO-Risikoklasse. Ein akuter Kreatininanstieg macht die Schätzung ungültig; es gilt Ihr lokaler nephrologischer Standard.',
				ar: 'استمرار المعدل في هذا المجال يقع في فئة الخطر المرتفع جدًا لدى KDIGO أيًا كانت البيلة الألبومينية. الارتفاع الحاد في الكرياتينين يُبطل التقدير، والمرجع هو البروتوكول المحلي لأمراض الكلى.',
			},
			patient: {
				en: 'The kidneys appear to do only a small part of their usual filtering. If this result is new to you, contact your doctor today.',
				de: 'Die Nieren scheinen nur noch einen kleinen Teil ihrer üblichen Filterarbeit zu leisten. Wenn dieser Befund für Sie neu ist, wenden Sie sich noch heute an Ihre Arztpraxis.',
				ar: 'يبدو أن الكليتين تؤديان جزءًا صغيرًا فقط من عملهما المعتاد. إذا كانت هذه النتيجة جديدة عليك فتواصل مع طبيبك اليوم.',
			},
		},
		g5: {
			label: gfrLabels.g5,
			physician: {
				en: 'KDIGO names an eGFR below 15 kidney failure. The estimate is not valid on dialysis; judge urgency by symptoms, electrolytes and your local pathway.',
				de: 'KDIGO bezeichnet eine eGFR unter 15 als Nierenversagen. Unter Dialyse gilt die Schätzung nicht; die Dringlichkeit richtet sich nach Symptomen, Elektrolyten und Ihrem lokalen Standard.',
				ar: 'تسمّي KDIGO المعدل الأقل من 15 فشلًا كلويًا. لا يصح التقدير أثناء غسيل الكلى، وتُحدَّد درجة الإلحاح بالأعراض والكهارل والبروتوكول المحلي.',
			},
			patient: {
				en: 'The kidneys appear to filter very little, which can be dangerous. Unless a kidney team already knows of this result, get medical help now.',
				de: 'Die Nieren scheinen kaum noch zu filtern, was gefährlich sein kann. Wenn Ihr Nierenteam diesen Wert noch nicht kennt, holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو أن الكليتين لا تنقّيان إلا القليل جدًا، وقد يكون ذلك خطيرًا. ما لم يكن فريق الكلى على علم بهذه النتيجة، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
