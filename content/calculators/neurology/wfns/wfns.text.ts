import { commonInputText } from '../../common.text'
import { subarachnoidHemorrhageKeywords } from '../subarachnoid-hemorrhage.text'

export const text = {
	name: { en: 'WFNS grade', de: 'WFNS-Grad', ar: 'تصنيف WFNS' },
	aliases: {
		en: ['WFNS', 'World Federation of Neurosurgical Societies scale'],
		de: ['WFNS', 'WFNS-Skala'],
		ar: ['WFNS', 'مقياس الاتحاد العالمي لجمعيات جراحة الأعصاب', 'دبليو إف إن إس'],
	},
	keywords: subarachnoidHemorrhageKeywords,
	purpose: {
		en: 'Grade of subarachnoid haemorrhage from GCS and motor deficit',
		de: 'Grad der Subarachnoidalblutung nach GCS und motorischem Defizit',
		ar: 'درجة النزف تحت العنكبوتية بحسب GCS والعجز الحركي',
	},
	variant: { en: 'Original scale of 1988', de: 'Originalskala von 1988', ar: 'المقياس الأصلي لعام 1988' },
	population: {
		en: 'Adults with aneurysmal subarachnoid haemorrhage whose GCS can be tested.',
		de: 'Erwachsene mit aneurysmatischer Subarachnoidalblutung und prüfbarer GCS.',
		ar: 'البالغون المصابون بنزف تحت العنكبوتية من أم دم، ممن يمكن فحص GCS لديهم.',
	},
	pitfalls: [
		{
			en: 'The grade can change with resuscitation or relief of hydrocephalus, so state when it was taken.',
			de: 'Der Grad kann sich nach Stabilisierung oder Entlastung eines Hydrozephalus ändern; nennen Sie daher den Zeitpunkt.',
			ar: 'قد تتغير الدرجة بعد الإنعاش أو تصريف استسقاء الدماغ، فاذكر وقت تقييمها.',
		},
		{
			en: 'The original table has no grade for GCS 15 with a deficit.',
			de: 'Für GCS 15 mit Defizit nennt die Originaltabelle keinen Grad.',
			ar: 'لا درجة في الجدول الأصلي لحالة GCS 15 مع عجز.',
		},
	],
	inputs: {
		gcsRange: {
			...commonInputText.gcs,
			options: {
				15: { label: { en: 'GCS 15', de: 'GCS 15', ar: 'GCS 15' } },
				'13-14': { label: { en: 'GCS 13–14', de: 'GCS 13–14', ar: 'GCS 13–14' } },
				'7-12': { label: { en: 'GCS 7–12', de: 'GCS 7–12', ar: 'GCS 7–12' } },
				'3-6': { label: { en: 'GCS 3–6', de: 'GCS 3–6', ar: 'GCS 3–6' } },
			},
		},
		motorDeficit: {
			label: { en: 'Major focal deficit', de: 'Relevantes fokales Defizit', ar: 'عجز بؤري كبير' },
			hint: {
				en: 'Hemiparesis, hemiplegia or aphasia; a cranial nerve palsy does not count',
				de: 'Hemiparese, Hemiplegie oder Aphasie; Hirnnervenparesen zählen nicht',
				ar: 'خزل شقي أو شلل شقي أو حبسة، ولا يُحتسب شلل الأعصاب القحفية',
			},
		},
	},
	terms: {
		i: {
			en: 'Grade I: GCS 15, no deficit',
			de: 'Grad I: GCS 15, kein Defizit',
			ar: 'الدرجة I عند GCS 15 دون عجز',
		},
		ii: {
			en: 'Grade II: GCS 13–14, no deficit',
			de: 'Grad II: GCS 13–14, kein Defizit',
			ar: 'الدرجة II عند GCS 13–14 دون عجز',
		},
		iii: {
			en: 'Grade III: GCS 13–14 with a deficit',
			de: 'Grad III: GCS 13–14 mit Defizit',
			ar: 'الدرجة III عند GCS 13–14 مع عجز',
		},
		iv: {
			en: 'Grade IV: GCS 7–12, whatever the deficit',
			de: 'Grad IV: GCS 7–12, mit oder ohne Defizit',
			ar: 'الدرجة IV عند GCS 7–12 مع عجز أو دونه',
		},
		v: {
			en: 'Grade V: GCS 3–6, whatever the deficit',
			de: 'Grad V: GCS 3–6, mit oder ohne Defizit',
			ar: 'الدرجة V عند GCS 3–6 مع عجز أو دونه',
		},
	},
	bands: {
		i: {
			label: { en: 'Alert, no deficit', de: 'Wach, kein Defizit', ar: 'يقظ دون عجز' },
			physician: {
				en: 'Full consciousness without a focal deficit has the best outlook on the WFNS scale. The grade does not reflect blood load or rebleeding risk; your local SAH pathway applies in full.',
				de: 'Volles Bewusstsein ohne fokales Defizit hat auf der WFNS-Skala die beste Prognose. Blutmenge und Nachblutungsrisiko bildet der Grad nicht ab; Ihr lokaler SAB-Standard gilt uneingeschränkt.',
				ar: 'للوعي التام دون عجز بؤري أفضل مآل على مقياس WFNS. لا تعكس الدرجة كمية الدم ولا خطر عود النزف، فيُطبَّق البروتوكول المحلي كاملًا.',
			},
			patient: {
				en: 'Being fully awake after a bleed around the brain is a good sign, but the danger has not passed. Get medical help now.',
				de: 'Nach einer Blutung um das Gehirn ganz wach zu sein, ist ein gutes Zeichen, doch die Gefahr ist nicht vorbei. Holen Sie sofort ärztliche Hilfe.',
				ar: 'اليقظة التامة بعد نزف حول الدماغ علامة جيدة، لكن الخطر لم يزُل. اطلب المساعدة الطبية الآن.',
			},
		},
		ii: {
			label: {
				en: 'Mildly impaired, no deficit',
				de: 'Leicht getrübt, kein Defizit',
				ar: 'تدنٍّ خفيف للوعي دون عجز',
			},
			physician: {
				en: 'Consciousness is slightly reduced, with no hemiparesis or aphasia. This still counts as good-grade SAH; a further fall in GCS is covered by your local escalation pathway.',
				de: 'Das Bewusstsein ist leicht gemindert, ohne Hemiparese oder Aphasie. Das zählt noch als günstiger SAB-Grad; bei weiterem GCS-Abfall gilt Ihr lokaler Eskalationsstandard.',
				ar: 'الوعي متدنٍّ قليلًا دون خزل شقي أو حبسة. ما زالت هذه من الدرجات الجيدة، وعند أي هبوط إضافي في GCS يُطبَّق بروتوكول التصعيد المحلي.',
			},
			patient: {
				en: 'The bleed has left the person a little drowsy or confused, without paralysis. Get medical help now.',
				de: 'Die Blutung macht die Person etwas schläfrig oder verwirrt, ohne Lähmung. Holen Sie sofort ärztliche Hilfe.',
				ar: 'سبّب النزف للشخص بعض النعاس أو التشوش دون شلل. اطلب المساعدة الطبية الآن.',
			},
		},
		iii: {
			label: {
				en: 'Mildly impaired, with deficit',
				de: 'Leicht getrübt, mit Defizit',
				ar: 'تدنٍّ خفيف للوعي مع عجز',
			},
			physician: {
				en: 'Only the focal deficit separates this from grade II. Studies differ on whether grade III is good or poor, so name the deficit when you follow your local neurosurgical pathway.',
				de: 'Nur das fokale Defizit trennt diesen Grad von Grad II. Studien werten Grad III teils als günstig, teils als ungünstig; benennen Sie im lokalen neurochirurgischen Ablauf daher das Defizit.',
				ar: 'العجز البؤري وحده يفصل هذه الدرجة عن الدرجة II. تختلف الدراسات في عدّ الدرجة III جيدة أو سيئة، فحدّد العجز عند اتباع البروتوكول المحلي للجراحة العصبية.',
			},
			patient: {
				en: 'The bleed is affecting alertness and also movement or speech. Get medical help now.',
				de: 'Die Blutung beeinträchtigt die Wachheit und zudem Bewegung oder Sprache. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يؤثر النزف في اليقظة وكذلك في الحركة أو الكلام. اطلب المساعدة الطبية الآن.',
			},
		},
		iv: {
			label: { en: 'Markedly impaired', de: 'Deutlich getrübt', ar: 'تدنٍّ واضح للوعي' },
			physician: {
				en: 'A GCS of 7 to 12 is poor-grade SAH with or without a deficit. Outcomes vary widely within this broad grade; follow your local neurocritical care pathway.',
				de: 'Eine GCS von 7 bis 12 bedeutet mit oder ohne Defizit eine schwere SAB. Die Ergebnisse streuen in diesem breiten Grad stark; folgen Sie Ihrem lokalen Neurointensivstandard.',
				ar: 'قيمة GCS من 7 إلى 12 تعني درجة سيئة مع العجز أو دونه. تتفاوت الحصائل كثيرًا ضمن هذه الدرجة الواسعة، فاتبع البروتوكول المحلي للعناية العصبية المركزة.',
			},
			patient: {
				en: 'The person is hard to wake because of a serious bleed around the brain. Get medical help now.',
				de: 'Die Person ist wegen einer schweren Blutung um das Gehirn kaum zu wecken. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يصعب إيقاظ الشخص بسبب نزف خطير حول الدماغ. اطلب المساعدة الطبية الآن.',
			},
		},
		v: {
			label: { en: 'Deep coma', de: 'Tiefes Koma', ar: 'غيبوبة عميقة' },
			physician: {
				en: 'A GCS of 3 to 6 has the highest mortality on the WFNS scale. Sedation and hydrocephalus can mimic it, so an early grade alone is no basis for prognosis.',
				de: 'Eine GCS von 3 bis 6 hat auf der WFNS-Skala die höchste Letalität. Sedierung und Hydrozephalus können dieses Bild vortäuschen; ein früher Grad allein trägt keine Prognose.',
				ar: 'لقيمة GCS من 3 إلى 6 أعلى وفيات على مقياس WFNS. قد يحاكيها التركين واستسقاء الدماغ، فلا يُبنى المآل على درجة مبكرة وحدها.',
			},
			patient: {
				en: 'The bleed has caused deep unconsciousness and threatens life. Get medical help now.',
				de: 'Die Blutung hat zu tiefer Bewusstlosigkeit geführt und bedroht das Leben. Holen Sie sofort ärztliche Hilfe.',
				ar: 'سبّب النزف فقدانًا عميقًا للوعي وهو يهدد الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	reasons: {
		deficitAtGcs15: {
			en: 'The 1988 scale has no grade for GCS 15 with a focal deficit. Record both findings instead; the haemorrhage is still an emergency. Get medical help now.',
			de: 'Die Skala von 1988 hat keinen Grad für GCS 15 mit fokalem Defizit. Dokumentieren Sie stattdessen beide Befunde; die Blutung bleibt ein Notfall. Holen Sie sofort ärztliche Hilfe.',
			ar: 'لا درجة في مقياس 1988 لحالة GCS 15 مع عجز بؤري. سجّل النتيجتين بدلًا من ذلك، ويبقى النزف حالة طارئة. اطلب المساعدة الطبية الآن.',
		},
	},
}
