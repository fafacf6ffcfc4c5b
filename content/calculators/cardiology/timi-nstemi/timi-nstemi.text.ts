import { commonInputText } from '../../common.text'
import { acuteCoronaryInputText } from '../acute-coronary-inputs.text'

export const text = {
	name: {
		en: 'TIMI score for UA/NSTEMI',
		de: 'TIMI-Score bei NSTE-ACS',
		ar: 'مقياس TIMI للذبحة غير المستقرة و NSTEMI',
	},
	shortName: { en: 'TIMI (UA/NSTEMI)', de: 'TIMI (NSTE-ACS)', ar: 'مقياس TIMI' },
	aliases: {
		en: ['TIMI', 'Thrombolysis in Myocardial Infarction risk score'],
		de: ['TIMI-Risikoscore'],
		ar: ['تيمي'],
	},
	keywords: {
		en: [
			'NSTEMI',
			'unstable angina',
			'acute coronary syndrome',
			'ACS',
			'heart attack',
			'myocardial infarction',
			'chest pain',
			'MI',
		],
		de: [
			'NSTEMI',
			'instabile Angina pectoris',
			'akutes Koronarsyndrom',
			'Nicht-ST-Hebungsinfarkt',
			'Herzinfarkt',
			'Brustschmerz',
			'Myokardinfarkt',
		],
		ar: [
			'ذبحة غير مستقرة',
			'احتشاء دون ارتفاع ST',
			'متلازمة الشريان التاجي الحادة',
			'نوبة قلبية',
			'جلطة القلب',
			'ألم الصدر',
		],
	},
	purpose: {
		en: 'Short-term risk in unstable angina and NSTEMI',
		de: 'Kurzzeitrisiko bei instabiler Angina und NSTEMI',
		ar: 'الخطر القريب في الذبحة غير المستقرة والاحتشاء دون ارتفاع ST',
	},
	variant: {
		en: 'Antman 2000, seven items',
		de: 'Antman 2000, sieben Kriterien',
		ar: 'نسخة Antman 2000 بسبعة بنود',
	},
	population: {
		en: 'Adults with unstable angina or non-ST-elevation myocardial infarction.',
		de: 'Erwachsene mit instabiler Angina pectoris oder Nicht-ST-Hebungsinfarkt.',
		ar: 'البالغون المصابون بذبحة غير مستقرة أو باحتشاء عضلة القلب دون ارتفاع ST.',
	},
	pitfalls: [
		{
			en: 'The TIMI score for STEMI is a different tool.',
			de: 'Der TIMI-Score für den STEMI ist ein anderes Instrument.',
			ar: 'مقياس TIMI للاحتشاء مع ارتفاع ST أداة مختلفة.',
		},
		{
			en: 'The rates come from a trial of 1996 to 1998, and do not apply to undifferentiated chest pain.',
			de: 'Die Raten stammen aus einer Studie von 1996 bis 1998 und gelten nicht für ungeklärten Brustschmerz.',
			ar: 'المعدلات مأخوذة من تجربة أُجريت بين 1996 و 1998، ولا تنطبق على ألم الصدر غير المشخَّص.',
		},
		{
			en: 'The three risk groups are a later convention, and some sources count 5 points as intermediate.',
			de: 'Die drei Risikogruppen sind eine spätere Konvention; manche Quellen werten 5 Punkte als mittleres Risiko.',
			ar: 'فئات الخطر الثلاث اصطلاح لاحق، وتعدّ بعض المراجع 5 نقاط خطرًا متوسطًا.',
		},
	],
	inputs: {
		age65OrOver: commonInputText.age65OrOver,
		threeOrMoreRiskFactors: {
			label: {
				en: '3 or more coronary risk factors',
				de: 'Mindestens 3 koronare Risikofaktoren',
				ar: '3 عوامل خطر إكليلية فأكثر',
			},
			hint: {
				en: 'Family history, hypertension, high cholesterol, diabetes, current smoking',
				de: 'Familienanamnese, Hypertonie, Hypercholesterinämie, Diabetes, aktuelles Rauchen',
				ar: 'قصة عائلية، ارتفاع الضغط، ارتفاع الكوليسترول، السكري، تدخين حالي',
			},
		},
		knownCoronaryStenosis: {
			label: {
				en: 'Known coronary stenosis of 50% or more',
				de: 'Bekannte Koronarstenose ab 50%',
				ar: 'تضيق إكليلي معروف بنسبة 50% فأكثر',
			},
		},
		stDeviation: {
			...acuteCoronaryInputText.stDeviation,
			label: {
				en: 'ST deviation of 0.5 mm or more',
				de: 'ST-Abweichung ab 0.5 mm',
				ar: 'انحراف ST بمقدار 0.5 mm فأكثر',
			},
		},
		severeAngina: {
			label: { en: 'Severe angina', de: 'Schwere Angina pectoris', ar: 'ذبحة شديدة' },
			hint: {
				en: '2 or more episodes in the past 24 hours',
				de: 'Mindestens 2 Episoden in den letzten 24 Stunden',
				ar: 'عدد النوبات 2 فأكثر خلال آخر 24 ساعة',
			},
		},
		aspirinInPast7Days: {
			label: {
				en: 'Aspirin in the past 7 days',
				de: 'ASS in den letzten 7 Tagen',
				ar: 'تناول الأسبرين خلال آخر 7 أيام',
			},
		},
		elevatedCardiacMarkers: acuteCoronaryInputText.elevatedCardiacMarkers,
	},
	terms: {
		eventRate: {
			en: 'Events by day 14 in TIMI 11B',
			de: 'Ereignisse bis Tag 14 in TIMI 11B',
			ar: 'الحوادث حتى اليوم 14 في تجربة TIMI 11B',
		},
	},
	bands: {
		low: {
			label: { en: 'Lower risk', de: 'Niedrigeres Risiko', ar: 'خطر أدنى' },
			physician: {
				en: 'Death, infarction or urgent revascularisation occurred by day 14 in 4.7% at 0 or 1 point and in 8.3% at 2. A raised troponin keeps its weight in your NSTE-ACS pathway even at this total.',
				de: 'Tod, Infarkt oder dringliche Revaskularisation traten bis Tag 14 bei 0 oder 1 Punkt in 4.7% und bei 2 Punkten in 8.3% auf. Ein erhöhtes Troponin behält auch bei dieser Summe sein Gewicht in Ihrem NSTE-ACS-Standard.',
				ar: 'حدثت وفاة أو احتشاء أو إعادة توعية عاجلة حتى اليوم 14 لدى 4.7% عند المجموع 0 أو 1 ولدى 8.3% عند 2. يحتفظ ارتفاع التروبونين بأهميته في بروتوكولك المحلي حتى عند هذا المجموع.',
			},
			patient: {
				en: 'Among people whose heart is suddenly short of blood, this is the group with the fewest complications. The condition is still an emergency: outside hospital, get medical help now.',
				de: 'Unter den Menschen mit akuter Durchblutungsstörung des Herzens hat diese Gruppe die wenigsten Komplikationen. Ein Notfall bleibt es dennoch: Außerhalb einer Klinik holen Sie sofort ärztliche Hilfe.',
				ar: 'هذه أقل الفئات مضاعفات بين من نقصت تروية قلبهم فجأة. تبقى الحالة طارئة، فإن كنت خارج المستشفى اطلب المساعدة الطبية الآن.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: 'By day 14, 13.2% of patients with 3 points and 19.9% with 4 had died, had an infarction or needed urgent revascularisation. Set this beside the risk criteria of your NSTE-ACS pathway.',
				de: 'Bis Tag 14 kam es bei 3 Punkten in 13.2% und bei 4 Punkten in 19.9% zu Tod, Infarkt oder dringlicher Revaskularisation. Gleichen Sie das mit den Risikokriterien Ihres NSTE-ACS-Standards ab.',
				ar: 'حتى اليوم 14 توفي أو أصيب باحتشاء أو احتاج إعادة توعية عاجلة 13.2% عند 3 نقاط و 19.9% عند 4. قارن ذلك بمعايير الخطر في بروتوكول المتلازمة الإكليلية الحادة لديك.',
			},
			patient: {
				en: 'Further heart trouble in the next two weeks is clearly more likely at this score. Unless a hospital team is already treating you, get medical help now.',
				de: 'Weitere Herzprobleme in den nächsten zwei Wochen sind bei diesem Wert deutlich wahrscheinlicher. Wenn Sie nicht bereits in einer Klinik behandelt werden, holen Sie sofort ärztliche Hilfe.',
				ar: 'يزداد بوضوح عند هذه النتيجة احتمال حدوث مشكلات قلبية أخرى خلال الأسبوعين القادمين. ما لم تكن تُعالج في المستشفى، اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'The 14-day rate of death, infarction or urgent revascularisation was 26.2% at 5 points and 40.9% at 6 or 7. Turn to the high-risk arm of your NSTE-ACS pathway.',
				de: 'Die 14-Tage-Rate für Tod, Infarkt oder dringliche Revaskularisation betrug 26.2% bei 5 Punkten und 40.9% bei 6 oder 7. Maßgeblich ist der Hochrisikopfad Ihres NSTE-ACS-Standards.',
				ar: 'بلغ معدل الوفاة أو الاحتشاء أو إعادة التوعية العاجلة خلال 14 يومًا 26.2% عند 5 نقاط و 40.9% عند 6 أو 7. ارجع إلى مسار الخطر المرتفع في بروتوكول المتلازمة الإكليلية الحادة لديك.',
			},
			patient: {
				en: 'The danger of a heart attack or a life-threatening complication in the coming days is high. Get medical help now.',
				de: 'Die Gefahr eines Herzinfarkts oder einer lebensbedrohlichen Komplikation in den nächsten Tagen ist hoch. Holen Sie sofort ärztliche Hilfe.',
				ar: 'خطر حدوث نوبة قلبية أو مضاعفة مهددة للحياة في الأيام القادمة مرتفع. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
