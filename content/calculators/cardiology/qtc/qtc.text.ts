import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

const formulaNames = {
	bazett: { en: 'Bazett', de: 'Bazett', ar: 'بازيت' },
	fridericia: { en: 'Fridericia', de: 'Fridericia', ar: 'فريديريشيا' },
	framingham: { en: 'Framingham', de: 'Framingham', ar: 'فرامنغهام' },
	hodges: { en: 'Hodges', de: 'Hodges', ar: 'هودجز' },
}

export const text = {
	name: { en: 'Corrected QT interval (QTc)', de: 'Korrigierte QT-Zeit (QTc)', ar: 'فترة QT المصححة (QTc)' },
	shortName: { en: 'QTc', de: 'QTc', ar: 'QTc' },
	aliases: {
		en: ['QTc', 'Bazett formula', 'Fridericia formula', 'QTcB', 'QTcF', 'Hodges formula'],
		de: ['QTc-Zeit', 'frequenzkorrigierte QT-Zeit'],
		ar: ['كيو تي المصححة', 'معادلة بازيت'],
	},
	keywords: {
		en: [
			'long QT',
			'QT prolongation',
			'ECG',
			'EKG',
			'torsades de pointes',
			'arrhythmia',
			'LQTS',
			'antipsychotics',
			'syncope',
			'Framingham correction',
		],
		de: [
			'QT-Verlängerung',
			'Long-QT-Syndrom',
			'EKG',
			'Torsade de pointes',
			'Herzrhythmusstörung',
			'Antipsychotika',
			'Synkope',
			'Framingham-Korrektur',
		],
		ar: [
			'تطاول QT',
			'متلازمة كيو تي الطويلة',
			'تخطيط القلب',
			'رسم القلب',
			'اضطراب نظم القلب',
			'تورساد',
			'إغماء',
		],
	},
	purpose: {
		en: 'QT interval adjusted for heart rate',
		de: 'An die Herzfrequenz angepasste QT-Zeit',
		ar: 'فترة QT بعد تصحيحها وفق معدل ضربات القلب',
	},
	variant: {
		en: 'Bazett, Fridericia, Framingham or Hodges',
		de: 'Bazett, Fridericia, Framingham oder Hodges',
		ar: 'بازيت أو فريديريشيا أو فرامنغهام أو هودجز',
	},
	population: {
		en: 'Adults with a regular rhythm and a narrow QRS complex.',
		de: 'Erwachsene mit regelmäßigem Rhythmus und schmalem QRS-Komplex.',
		ar: 'البالغون ذوو النظم المنتظم ومركب QRS الضيق.',
	},
	formNote: {
		en: 'No formula adjusts for a wide QRS complex or a paced rhythm.',
		de: 'Keine Formel berücksichtigt einen breiten QRS-Komplex oder Schrittmacherrhythmus.',
		ar: 'لا تصحح أي معادلة أثر مركب QRS العريض أو نظم الناظمة.',
	},
	pitfalls: [
		{
			en: 'Bazett overcorrects at fast rates and undercorrects at slow ones.',
			de: 'Bazett überkorrigiert bei hoher und unterkorrigiert bei niedriger Frequenz.',
			ar: 'تبالغ معادلة بازيت في التقدير عند تسرع القلب وتقلله عند بطئه.',
		},
		{
			en: 'Automatic readings can include a U wave, and a single beat is unreliable in atrial fibrillation.',
			de: 'Automatische Messungen können eine U-Welle einschließen, und bei Vorhofflimmern ist ein einzelner Schlag unzuverlässig.',
			ar: 'قد يشمل القياس الآلي موجة U، ولا يُعتمد على ضربة واحدة في الرجفان الأذيني.',
		},
		{
			en: 'Limits differ between sources: the AHA statement already calls 390 ms or less short.',
			de: 'Die Grenzwerte sind uneinheitlich: Laut AHA gilt bereits eine QTc von höchstens 390 ms als kurz.',
			ar: 'تختلف الحدود بين المراجع، فبيان AHA يعدّ 390 ms فأقل قصيرة.',
		},
	],
	inputs: {
		qtInterval: {
			label: { en: 'QT interval', de: 'QT-Zeit', ar: 'فترة QT' },
			hint: {
				en: 'From the start of QRS to the end of the T wave. 1 mm is 40 ms at 25 mm/s, and 20 ms at 50 mm/s.',
				de: 'Vom QRS-Beginn bis zum Ende der T-Welle. 1 mm sind 40 ms bei 25 mm/s und 20 ms bei 50 mm/s.',
				ar: 'من بداية QRS إلى نهاية موجة T. كل 1 mm يعادل 40 ms بسرعة 25 mm/s، ويعادل 20 ms بسرعة 50 mm/s.',
			},
		},
		heartRate: { label: quantities.heartRate.name },
		formula: {
			...commonInputText.formula,
			options: {
				bazett: {
					label: formulaNames.bazett,
					hint: {
						en: 'Traditional; too high at fast rates',
						de: 'Klassisch; bei hoher Frequenz zu hoch',
						ar: 'التقليدية، وتبالغ عند تسرع القلب',
					},
				},
				fridericia: {
					label: formulaNames.fridericia,
					hint: {
						en: 'Usual in drug safety studies',
						de: 'In Studien zur Arzneimittelsicherheit üblich',
						ar: 'المعتادة في دراسات سلامة الأدوية',
					},
				},
				framingham: {
					label: formulaNames.framingham,
					hint: { en: 'Linear in the RR interval', de: 'Linear im RR-Intervall', ar: 'خطية بدلالة فترة RR' },
				},
				hodges: {
					label: formulaNames.hodges,
					hint: {
						en: 'Linear in the heart rate',
						de: 'Linear in der Herzfrequenz',
						ar: 'خطية بدلالة معدل ضربات القلب',
					},
				},
			},
		},
		sex: {
			...commonInputText.sex,
			hint: {
				en: 'Selects the upper limit; the value stays the same',
				de: 'Bestimmt die Obergrenze; der Wert bleibt gleich',
				ar: 'يحدد الحد الأعلى دون أن يغيّر القيمة',
			},
		},
	},
	terms: {
		...formulaNames,
		rrInterval: { en: 'RR interval in seconds', de: 'RR-Intervall in Sekunden', ar: 'فترة RR بالثواني' },
	},
	reasons: {
		qtNotBelowRr: {
			en: 'At this heart rate, the QT interval would last until the next beat or beyond. Check both values.',
			de: 'Bei dieser Herzfrequenz würde die QT-Zeit bis zum nächsten Schlag oder darüber hinaus reichen. Prüfen Sie beide Werte.',
			ar: 'عند هذا المعدل ستمتد فترة QT إلى الضربة التالية أو تتجاوزها. تحقق من القيمتين.',
		},
		rateTooLow: {
			en: 'Rate correction breaks down at so slow a heart rate. Check the rate that you entered.',
			de: 'Bei so niedriger Herzfrequenz versagt die Frequenzkorrektur. Prüfen Sie die eingegebene Frequenz.',
			ar: 'لا يصلح التصحيح عند معدل قلب بهذا البطء. تحقق من المعدل الذي أدخلته.',
		},
	},
	bandGroups: {
		female: { en: 'Women', de: 'Frauen', ar: 'النساء' },
		male: { en: 'Men', de: 'Männer', ar: 'الرجال' },
		unspecified: { en: 'Sex not given', de: 'Ohne Geschlechtsangabe', ar: 'الجنس غير محدد' },
	},
	alerts: {
		bazettInBradycardia: {
			physician: {
				en: 'Below 60/min, Bazett gives too low a QTc and can hide a prolongation. Compare it with the other three corrections.',
				de: 'Unter 60/min ergibt Bazett eine zu niedrige QTc und kann eine Verlängerung verdecken. Vergleichen Sie mit den drei anderen Korrekturen.',
				ar: 'عند معدل أقل من 60 في الدقيقة تعطي معادلة بازيت قيمة QTc أقل من الحقيقية وقد تخفي التطاول. قارنها بالتصحيحات الثلاثة الأخرى.',
			},
			patient: {
				en: 'With a slow heartbeat, this formula can make the recharge time look shorter than it is. Ask a doctor to check the result.',
				de: 'Bei langsamem Herzschlag kann diese Formel die Erholungszeit kürzer erscheinen lassen, als sie ist. Lassen Sie das Ergebnis ärztlich prüfen.',
				ar: 'عند بطء ضربات القلب قد تُظهر هذه المعادلة زمن استعادة الجاهزية أقصر من حقيقته. اطلب من طبيب مراجعة النتيجة.',
			},
		},
	},
	bands: {
		short: {
			label: { en: 'Short', de: 'Kurz', ar: 'قصيرة' },
			physician: {
				en: 'A QTc of 360 ms or less counts towards short QT syndrome in the ESC 2022 criteria, mainly with other findings. Hypercalcaemia, digoxin or a slow rate can explain it; assess it by your arrhythmia guideline.',
				de: 'Eine QTc von höchstens 360 ms zählt nach ESC 2022 zu den Kriterien des Short-QT-Syndroms, vor allem mit weiteren Befunden. Hyperkalzämie, Digitalis oder Bradykardie können sie erklären; beurteilen Sie sie nach Ihrer Arrhythmie-Leitlinie.',
				ar: 'تدخل قيمة QTc البالغة 360 ms فأقل في معايير ESC 2022 لمتلازمة QT القصيرة، ولا سيما مع موجودات أخرى. قد يفسرها فرط الكالسيوم أو الديجوكسين أو بطء القلب، فقيّمها وفق إرشادات اضطرابات النظم لديك.',
			},
			patient: {
				en: 'The heart recharges between beats faster than usual, which can be harmless or, rarely, linked to a dangerous rhythm. Show the tracing to a doctor, above all if you have fainted or a relative died suddenly.',
				de: 'Das Herz erholt sich zwischen den Schlägen schneller als üblich, was harmlos sein kann, selten aber mit gefährlichen Rhythmusstörungen einhergeht. Lassen Sie das EKG ärztlich ansehen, vor allem nach einer Ohnmacht oder einem plötzlichen Todesfall in der Familie.',
				ar: 'يستعيد القلب جاهزيته بين الضربات أسرع من المعتاد، وقد يكون ذلك غير مؤذٍ، أو يرتبط نادرًا باضطراب خطير في الضربات. اعرض التخطيط على طبيب، خاصة إن أُغمي عليك أو توفي أحد أقاربك فجأة.',
			},
		},
		normal: {
			label: { en: 'Not prolonged', de: 'Nicht verlängert', ar: 'غير متطاولة' },
			physician: {
				en: 'The QTc is below the AHA limit of 450 ms in men and 460 ms in women. Congenital long QT syndrome can occur at such values, and drug monitoring protocols also consider the change from baseline.',
				de: 'Die QTc liegt unter der AHA-Grenze von 450 ms bei Männern und 460 ms bei Frauen. Ein angeborenes Long-QT-Syndrom ist auch dann möglich, und Überwachungsprotokolle werten zusätzlich die Änderung zum Ausgangswert.',
				ar: 'قيمة QTc دون حد AHA البالغ 450 ms للرجال و 460 ms للنساء. قد توجد متلازمة QT الطويلة الخلقية مع هذه القيم، وتراعي بروتوكولات مراقبة الأدوية أيضًا التغير عن القيمة الأساسية.',
			},
			patient: {
				en: 'The time that your heart takes to recharge between beats is in the usual range. Fainting or a racing heart should still be checked.',
				de: 'Die Zeit, die Ihr Herz zwischen den Schlägen zur Erholung braucht, liegt im üblichen Bereich. Ohnmacht oder Herzrasen sollten Sie trotzdem abklären lassen.',
				ar: 'الوقت الذي يحتاجه قلبك ليستعيد جاهزيته بين الضربات ضمن المجال المعتاد. ومع ذلك ينبغي فحص أي إغماء أو تسارع في القلب.',
			},
		},
		prolongedInMen: {
			label: { en: 'Prolonged in men only', de: 'Nur bei Männern verlängert', ar: 'متطاولة لدى الرجال فقط' },
			physician: {
				en: 'A QTc of 450 to 459 ms reaches the AHA limit for men but not that for women. Enter the sex to apply one limit; local protocols may set others.',
				de: 'Eine QTc von 450 bis 459 ms erreicht die AHA-Grenze für Männer, nicht aber die für Frauen. Geben Sie das Geschlecht an, um eine Grenze anzuwenden; lokale Protokolle können abweichen.',
				ar: 'تبلغ قيمة QTc بين 450 و 459 ms حد AHA للرجال دون حد النساء. أدخل الجنس لتطبيق الحد المناسب، وقد تعتمد البروتوكولات المحلية حدودًا أخرى.',
			},
			patient: {
				en: 'This recharge time of the heart is slightly long for a man and still usual for a woman. Mention it when a new medicine is prescribed.',
				de: 'Diese Erholungszeit des Herzens ist für einen Mann etwas lang und für eine Frau noch üblich. Erwähnen Sie sie, wenn Ihnen ein neues Medikament verordnet wird.',
				ar: 'زمن استعادة القلب لجاهزيته هنا طويل قليلًا للرجل وما زال معتادًا للمرأة. اذكر ذلك عندما يوصف لك دواء جديد.',
			},
		},
		prolonged: {
			label: { en: 'Prolonged', de: 'Verlängert', ar: 'متطاولة' },
			physician: {
				en: 'The AHA calls a QTc prolonged from 450 ms in men and 460 ms in women. Drugs and low potassium, magnesium or calcium are common causes; confirm the measurement and apply your QT protocol.',
				de: 'Nach AHA ist die QTc bei Männern ab 450 ms und bei Frauen ab 460 ms verlängert. Häufige Ursachen sind Medikamente sowie Kalium-, Magnesium- oder Kalziummangel; messen Sie nach und wenden Sie Ihr QT-Protokoll an.',
				ar: 'تعدّ AHA فترة QTc متطاولة بدءًا من 450 ms للرجال و 460 ms للنساء. من أسبابها الشائعة الأدوية ونقص البوتاسيوم أو المغنيسيوم أو الكالسيوم، فتأكد من القياس وطبّق بروتوكول QT لديك.',
			},
			patient: {
				en: 'Your heart takes longer than usual to recharge between beats, which some medicines cause. Ask a doctor to review it soon; after a faint or with a racing heart, get medical help now.',
				de: 'Ihr Herz braucht zwischen den Schlägen länger als üblich zur Erholung, was an Medikamenten liegen kann. Lassen Sie das bald prüfen; nach einer Ohnmacht oder bei Herzrasen holen Sie sofort ärztliche Hilfe.',
				ar: 'يحتاج قلبك وقتًا أطول من المعتاد ليستعيد جاهزيته بين الضربات، وقد تسبب ذلك بعض الأدوية. راجع الطبيب قريبًا، وعند الإغماء أو تسارع القلب اطلب المساعدة الطبية الآن.',
			},
		},
		marked: {
			label: { en: 'Markedly prolonged', de: 'Stark verlängert', ar: 'متطاولة بشدة' },
			physician: {
				en: 'Above 500 ms the risk of torsades de pointes is clearly raised in either sex. Unless a wide QRS explains the value, your urgent protocol for QT prolongation applies.',
				de: 'Über 500 ms ist das Risiko für Torsade de pointes bei beiden Geschlechtern deutlich erhöht. Sofern kein breiter QRS-Komplex den Wert erklärt, gilt Ihr Akutprotokoll zur QT-Verlängerung.',
				ar: 'فوق 500 ms يزداد خطر تورساد دي بوانت بوضوح لدى الجنسين. ما لم يفسر مركب QRS العريض القيمة، ينطبق بروتوكولك العاجل لتطاول QT.',
			},
			patient: {
				en: 'The heart takes so long to recharge that a dangerous rhythm could start without warning. Get medical help now.',
				de: 'Das Herz braucht so lange zur Erholung, dass ohne Vorwarnung eine gefährliche Rhythmusstörung auftreten kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يتأخر القلب في استعادة جاهزيته إلى حد قد يبدأ معه اضطراب خطير في ضرباته دون إنذار. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
