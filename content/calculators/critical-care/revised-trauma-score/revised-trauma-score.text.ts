import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'Revised Trauma Score', de: 'Revised Trauma Score', ar: 'مقياس الرضوح المنقّح' },
	aliases: {
		en: ['RTS', 'T-RTS', 'Champion score'],
		de: ['RTS', 'T-RTS', 'Revidierter Trauma-Score'],
		ar: ['RTS', 'مقياس الإصابات المعدل', 'آر تي إس'],
	},
	keywords: {
		en: [
			'trauma',
			'triage',
			'injury',
			'accident',
			'prehospital',
			'polytrauma',
			'survival',
			'road traffic accident',
			'RTA',
			'MVC',
		],
		de: [
			'Trauma',
			'Triage',
			'Sichtung',
			'Unfall',
			'Polytrauma',
			'Schockraum',
			'Rettungsdienst',
			'Verkehrsunfall',
		],
		ar: ['رضوح', 'إصابات', 'فرز المصابين', 'حادث', 'إسعاف', 'إصابات متعددة', 'حوادث الطرق'],
	},
	purpose: {
		en: 'Physiological severity after injury',
		de: 'Physiologischer Schweregrad nach Trauma',
		ar: 'شدة الاضطراب الفيزيولوجي بعد الإصابة',
	},
	variant: {
		en: 'Champion 1989, weighted score',
		de: 'Champion 1989, gewichteter Score',
		ar: 'المقياس الموزون، Champion 1989',
	},
	population: {
		en: 'Injured adults at their first assessment.',
		de: 'Verletzte Erwachsene bei der Erstbeurteilung.',
		ar: 'البالغون المصابون عند تقييمهم الأول.',
	},
	pitfalls: [
		{
			en: 'Intubation, sedation and intoxication distort the GCS and respiratory rate.',
			de: 'Intubation, Sedierung und Intoxikation verfälschen GCS und Atemfrequenz.',
			ar: 'يشوّه التنبيب والتهدئة والتسمم قيمة غلاسكو ومعدل التنفس.',
		},
		{
			en: 'The weighted score (0–7.8408) and the unweighted triage sum (0–12) have different cut-offs.',
			de: 'Der gewichtete Score (0–7.8408) und die ungewichtete Triage-Summe (0–12) haben verschiedene Grenzwerte.',
			ar: 'للمقياس الموزون (0–7.8408) ولمجموع الفرز غير الموزون (0–12) حدود مختلفة.',
		},
	],
	formNote: {
		en: 'For adults. Enter the first values after the injury. Each is coded from 0 to 4 and weighted; a higher score is better.',
		de: 'Für Erwachsene. Geben Sie die ersten Werte nach dem Trauma ein. Jeder wird mit 0 bis 4 codiert und gewichtet; ein höherer Score ist günstiger.',
		ar: 'للبالغين. أدخل أولى القيم بعد الإصابة. تُرمَّز كل قيمة من 0 إلى 4 ثم توزن، والنتيجة الأعلى أفضل.',
	},
	inputs: {
		gcs: { ...commonInputText.gcs, hint: { en: 'Total, 3–15', de: 'Summe, 3–15', ar: 'المجموع، 3–15' } },
		systolicBloodPressure: {
			...commonInputText.systolicBloodPressure,
			hint: { en: '0 if there is no pulse', de: '0 bei Pulslosigkeit', ar: '0 عند غياب النبض' },
		},
		respiratoryRate: {
			label: quantities.respiratoryRate.name,
			hint: {
				en: 'Spontaneous breaths; 0 in apnoea',
				de: 'Spontanatmung; 0 bei Apnoe',
				ar: 'التنفس التلقائي، و 0 عند انقطاع النفس',
			},
		},
	},
	terms: {
		triageScore: {
			en: 'Triage RTS (unweighted, 0–12)',
			de: 'Triage-RTS (ungewichtet, 0–12)',
			ar: 'مجموع الفرز (غير موزون، 0–12)',
		},
	},
	alerts: {
		unscoredGcsDeficit: {
			physician: {
				en: 'A GCS of 13 or 14 has the top code, so the score does not show this impairment of consciousness.',
				de: 'Ein GCS von 13 oder 14 erhält den höchsten Code; der Score zeigt diese Bewusstseinsstörung daher nicht.',
				ar: 'تنال قيمة غلاسكو 13 أو 14 أعلى رمز، فلا تُظهر النتيجة هذا الاضطراب في الوعي.',
			},
			patient: {
				en: 'Being drowsy or confused after an injury is a warning sign, even with a good score. Get medical help now.',
				de: 'Schläfrigkeit oder Verwirrtheit nach einer Verletzung ist auch bei gutem Punktwert ein Warnzeichen. Holen Sie sofort ärztliche Hilfe.',
				ar: 'النعاس أو التشوش بعد الإصابة علامة إنذار حتى مع نتيجة جيدة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		severelyImpaired: {
			label: { en: 'Severely impaired', de: 'Schwer beeinträchtigt', ar: 'اضطراب شديد' },
			physician: {
				en: 'The score is below 4, a conventional threshold, and survival falls steeply in this range. Follow your local trauma resuscitation protocol.',
				de: 'Der Score liegt unter 4, einer gebräuchlichen Schwelle; das Überleben sinkt in diesem Bereich steil. Folgen Sie Ihrem lokalen Schockraumprotokoll.',
				ar: 'النتيجة أقل من 4، وهي عتبة متعارف عليها، وتنخفض البقيا بحدة في هذا المجال. اتبع البروتوكول المحلي لإنعاش المصابين.',
			},
			patient: {
				en: 'The injury is disturbing vital body functions to a life-threatening degree. Get medical help now.',
				de: 'Die Verletzung stört lebenswichtige Körperfunktionen in bedrohlichem Ausmaß. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تخلّ الإصابة بوظائف الجسم الحيوية إلى حد يهدد الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
		impaired: {
			label: { en: 'Impaired vital functions', de: 'Vitalfunktionen gestört', ar: 'اضطراب الوظائف الحيوية' },
			physician: {
				en: 'At least one value is coded below 4, which meets the criterion of the triage version. This range includes critically injured patients; your local trauma triage rules apply.',
				de: 'Mindestens ein Wert ist unter 4 codiert, womit das Kriterium der Triage-Fassung erfüllt ist. Der Bereich umfasst auch lebensbedrohlich Verletzte; es gelten Ihre lokalen Schockraumkriterien.',
				ar: 'رمز قيمة واحدة على الأقل أدنى من 4، وهذا يحقق معيار نسخة الفرز. يشمل هذا المجال مصابين بحالة حرجة، وتنطبق قواعد فرز الرضوح المحلية.',
			},
			patient: {
				en: 'Alertness, blood pressure or breathing is clearly abnormal after the injury. Get medical help now.',
				de: 'Wachheit, Blutdruck oder Atmung sind nach der Verletzung deutlich gestört. Holen Sie sofort ärztliche Hilfe.',
				ar: 'الوعي أو ضغط الدم أو التنفس غير طبيعي بوضوح بعد الإصابة. اطلب المساعدة الطبية الآن.',
			},
		},
		maximum: {
			label: { en: 'Best possible score', de: 'Bestmöglicher Wert', ar: 'أفضل نتيجة ممكنة' },
			physician: {
				en: 'All three values have the top code. Compensated bleeding or a head injury with GCS 13 can score the same, so local anatomical and mechanism criteria still count.',
				de: 'Alle drei Werte haben den höchsten Code. Eine kompensierte Blutung oder ein Schädel-Hirn-Trauma mit GCS 13 kann dasselbe ergeben; lokale Kriterien zu Verletzungsmuster und Unfallhergang zählen daher weiter.',
				ar: 'نالت القيم الثلاث أعلى رمز. قد يعطي نزف معاوَض أو إصابة رأس مع غلاسكو 13 النتيجة نفسها، فتبقى المعايير المحلية للإصابة التشريحية وآليتها مهمة.',
			},
			patient: {
				en: 'Alertness, blood pressure and breathing show no major disturbance. Serious injuries can still be hidden, so be examined after any significant accident.',
				de: 'Wachheit, Blutdruck und Atmung zeigen keine grobe Störung. Schwere Verletzungen können dennoch verborgen sein; lassen Sie sich nach jedem ernsteren Unfall untersuchen.',
				ar: 'لا يُظهر الوعي والضغط والتنفس اضطرابًا كبيرًا. قد تبقى إصابات خطيرة خفية، فاطلب الفحص بعد أي حادث مهم.',
			},
		},
	},
}
