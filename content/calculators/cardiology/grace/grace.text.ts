import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'
import { acuteCoronaryInputText } from '../acute-coronary-inputs.text'
import { killipClassText } from '../killip-class.text'

export const text = {
	name: {
		en: 'GRACE score (in-hospital)',
		de: 'GRACE-Score (Krankenhausletalität)',
		ar: 'مقياس GRACE (وفيات المستشفى)',
	},
	shortName: { en: 'GRACE score', de: 'GRACE-Score', ar: 'مقياس GRACE' },
	aliases: {
		en: ['GRACE', 'Global Registry of Acute Coronary Events'],
		de: ['GRACE-Risikoscore'],
		ar: ['غريس', 'جريس'],
	},
	keywords: {
		en: [
			'acute coronary syndrome',
			'ACS',
			'NSTEMI',
			'myocardial infarction',
			'heart attack',
			'unstable angina',
			'hospital mortality',
			'MI',
			'AMI',
		],
		de: [
			'akutes Koronarsyndrom',
			'ACS',
			'NSTEMI',
			'Myokardinfarkt',
			'Herzinfarkt',
			'instabile Angina',
			'Sterblichkeit',
		],
		ar: [
			'متلازمة الشريان التاجي الحادة',
			'احتشاء عضلة القلب',
			'نوبة قلبية',
			'جلطة القلب',
			'ذبحة غير مستقرة',
			'خطر الوفاة',
			'أزمة قلبية',
		],
	},
	purpose: {
		en: 'In-hospital mortality in acute coronary syndrome',
		de: 'Krankenhausletalität beim akuten Koronarsyndrom',
		ar: 'الوفيات داخل المستشفى في المتلازمة الإكليلية الحادة',
	},
	variant: {
		en: 'Granger 2003 point table, without interpolation',
		de: 'Punktetabelle nach Granger 2003, ohne Interpolation',
		ar: 'جدول نقاط Granger 2003 دون استيفاء',
	},
	population: {
		en: 'Adults admitted with an acute coronary syndrome. The risk bands are for those without ST elevation.',
		de: 'Erwachsene, die mit akutem Koronarsyndrom aufgenommen werden. Die Risikogruppen gelten nur ohne ST-Hebung.',
		ar: 'البالغون المقبولون في المستشفى بمتلازمة إكليلية حادة. فئات الخطر خاصة بالحالات دون ارتفاع ST.',
	},
	formNote: {
		en: 'Enter the findings at presentation.',
		de: 'Geben Sie die Befunde bei Aufnahme ein.',
		ar: 'أدخل الموجودات عند الوصول إلى المستشفى.',
	},
	pitfalls: [
		{
			en: 'The 6-month table and GRACE 2.0 and 3.0 use other weights and cut-offs.',
			de: 'Die 6-Monats-Tabelle sowie GRACE 2.0 und 3.0 verwenden andere Gewichte und Grenzwerte.',
			ar: 'لجدول الأشهر الـ 6 ولنسختي GRACE 2.0 و 3.0 أوزان وعتبات أخرى.',
		},
		{
			en: 'Calculators that interpolate within a range give somewhat different totals.',
			de: 'Rechner, die innerhalb eines Bereichs interpolieren, liefern etwas andere Summen.',
			ar: 'الحاسبات التي تستوفي القيم داخل كل مجال تعطي مجاميع مختلفة بعض الشيء.',
		},
		{
			en: 'The three risk groups are a later convention, not part of the 2003 point table.',
			de: 'Die drei Risikogruppen wurden später festgelegt und gehören nicht zur Punktetabelle von 2003.',
			ar: 'وُضعت فئات الخطر الثلاث لاحقًا، وليست جزءًا من جدول نقاط 2003.',
		},
	],
	sections: {
		presentation: { en: 'Presentation', de: 'Aufnahmebefund', ar: 'عند الوصول' },
		tests: { en: 'Laboratory and ECG', de: 'Labor und EKG', ar: 'المختبر وتخطيط القلب' },
	},
	inputs: {
		age: { label: quantities.age.name },
		heartRate: { label: quantities.heartRate.name },
		systolicBloodPressure: commonInputText.systolicBloodPressure,
		killipClass: killipClassText,
		cardiacArrestAtAdmission: {
			label: {
				en: 'Cardiac arrest at admission',
				de: 'Herzstillstand bei Aufnahme',
				ar: 'توقف القلب عند القبول',
			},
		},
		creatinine: { label: quantities.creatinine.name },
		...acuteCoronaryInputText,
		stElevationInfarction: {
			label: {
				en: 'ST-elevation infarction (STEMI)',
				de: 'ST-Hebungsinfarkt (STEMI)',
				ar: 'احتشاء مع ارتفاع ST',
			},
			hint: {
				en: 'Adds no points, but the risk bands then do not apply',
				de: 'Gibt keine Punkte, doch die Risikogruppen gelten dann nicht',
				ar: 'لا يضيف نقاطًا، لكن فئات الخطر لا تنطبق عندئذ',
			},
		},
	},
	reasons: {
		child: {
			en: 'The GRACE registry enrolled only adults aged 18 or older.',
			de: 'Das GRACE-Register schloss nur Erwachsene ab 18 Jahren ein.',
			ar: 'لم يشمل سجل GRACE إلا البالغين بعمر 18 سنة فأكثر.',
		},
	},
	bandGroups: {
		nonStElevation: { en: 'Without ST elevation', de: 'Ohne ST-Hebung', ar: 'دون ارتفاع ST' },
		stElevation: { en: 'With ST elevation', de: 'Mit ST-Hebung', ar: 'مع ارتفاع ST' },
	},
	alerts: {
		unstable: {
			physician: {
				en: 'Cardiac arrest, pulmonary oedema or shock marks a very high risk even when youth keeps the total low.',
				de: 'Herzstillstand, Lungenödem oder Schock bedeuten ein sehr hohes Risiko, auch wenn die Summe wegen jungen Alters niedrig bleibt.',
				ar: 'يدل توقف القلب أو وذمة الرئة أو الصدمة على خطر مرتفع جدًا، حتى لو بقي المجموع منخفضًا لصغر السن.',
			},
			patient: {
				en: 'A heart that has stopped, fluid in the lungs or failing circulation is life-threatening at any score. Get medical help now.',
				de: 'Ein Herzstillstand, Wasser in der Lunge oder ein Kreislaufversagen ist bei jedem Punktwert lebensbedrohlich. Holen Sie sofort ärztliche Hilfe.',
				ar: 'توقف القلب أو تجمع السوائل في الرئتين أو انهيار الدورة الدموية يهدد الحياة مهما كانت النتيجة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'Without ST elevation, a total of 108 or less corresponds to an in-hospital mortality below 1%. Ongoing pain or instability takes precedence over the score in local pathways.',
				de: 'Ohne ST-Hebung entsprechen höchstens 108 Punkte einer Krankenhausletalität unter 1%. Anhaltender Schmerz oder Instabilität hat in lokalen Standards Vorrang vor dem Score.',
				ar: 'دون ارتفاع ST يقابل المجموع 108 فأقل وفيات في المستشفى أقل من 1%. استمرار الألم أو عدم الاستقرار مقدَّم على المقياس في البروتوكولات المحلية.',
			},
			patient: {
				en: 'Almost everyone in this group survives the hospital stay for their heart problem. That assumes hospital care, so if you have chest pain and are not there, get medical help now.',
				de: 'Fast alle in dieser Gruppe überleben den Klinikaufenthalt wegen ihres Herzproblems. Das setzt eine Behandlung voraus: Haben Sie Brustschmerzen und sind nicht in der Klinik, holen Sie sofort ärztliche Hilfe.',
				ar: 'ينجو جميع أفراد هذه الفئة تقريبًا خلال إقامتهم في المستشفى بسبب مشكلة القلب. هذا مشروط بتلقي الرعاية، فإن كان لديك ألم في الصدر ولست في المستشفى، اطلب المساعدة الطبية الآن.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: 'Totals of 109 to 140 correspond to an in-hospital mortality of 1% to 3% in NSTE-ACS. Your local pathway combines the score with the course of troponin and ECG.',
				de: '109 bis 140 Punkte entsprechen beim NSTE-ACS einer Krankenhausletalität von 1% bis 3%. Ihr lokaler Standard verbindet den Score mit dem Verlauf von Troponin und EKG.',
				ar: 'يقابل المجموع 109 إلى 140 وفيات في المستشفى بين 1% و 3% في الحالات دون ارتفاع ST. يجمع بروتوكولك المحلي بين المقياس وتطور التروبونين وتخطيط القلب.',
			},
			patient: {
				en: 'Most people with this score come through, but the heart problem is serious. Tell the ward staff at once about new pain or breathlessness; anywhere else, get medical help now.',
				de: 'Die meisten Menschen mit diesem Wert überstehen die Erkrankung, doch das Herzproblem ist ernst. Melden Sie neue Schmerzen oder Atemnot gleich auf Station; andernorts holen Sie sofort ärztliche Hilfe.',
				ar: 'يتجاوز معظم أصحاب هذه النتيجة الأزمة، لكن مشكلة القلب جدية. أخبر طاقم القسم فورًا بأي ألم أو ضيق نفس جديد، وفي أي مكان آخر اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'Above 140 points, in-hospital mortality in NSTE-ACS exceeded 3% and rose steeply with the total. Guidelines count this as a high-risk criterion; timing follows your local pathway.',
				de: 'Über 140 Punkten lag die Krankenhausletalität beim NSTE-ACS über 3% und stieg mit der Summe steil an. Leitlinien werten das als Hochrisikokriterium; den zeitlichen Ablauf bestimmt Ihr lokaler Standard.',
				ar: 'فوق 140 نقطة تجاوزت وفيات المستشفى 3% في الحالات دون ارتفاع ST وتصاعدت بحدة مع المجموع. تعدّ الإرشادات ذلك معيار خطر مرتفع، ويُحدَّد التوقيت وفق بروتوكولك المحلي.',
			},
			patient: {
				en: 'These findings mean that the reduced blood supply to the heart could be life-threatening. Get medical help now.',
				de: 'Nach diesen Befunden kann die Durchblutungsstörung des Herzens lebensbedrohlich sein. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تعني هذه النتائج أن نقص وصول الدم إلى القلب قد يهدد الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
		stemi: {
			label: {
				en: 'STEMI: urgent at any total',
				de: 'STEMI: immer ein Notfall',
				ar: 'ارتفاع ST: طارئ عند أي مجموع',
			},
			physician: {
				en: 'Mortality rises with the total in STEMI too, but the cut-offs for NSTE-ACS do not apply. The score has no bearing on the urgency of your STEMI pathway.',
				de: 'Auch beim STEMI steigt die Letalität mit der Summe, doch die Grenzwerte für das NSTE-ACS gelten nicht. An der Dringlichkeit Ihres STEMI-Standards ändert der Score nichts.',
				ar: 'ترتفع الوفيات مع المجموع في الاحتشاء مع ارتفاع ST أيضًا، لكن عتبات الحالات الأخرى لا تنطبق عليه. لا يغيّر المقياس شيئًا من إلحاح بروتوكول STEMI لديك.',
			},
			patient: {
				en: 'With this kind of heart attack every minute counts, whatever the score. Get medical help now.',
				de: 'Bei dieser Art von Herzinfarkt zählt jede Minute, unabhängig vom Punktwert. Holen Sie sofort ärztliche Hilfe.',
				ar: 'في هذا النوع من النوبات القلبية لكل دقيقة أهميتها مهما كانت النتيجة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
