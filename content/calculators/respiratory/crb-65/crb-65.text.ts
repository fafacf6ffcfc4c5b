import { crbInputText } from '../pneumonia.text'

export const text = {
	name: { en: 'CRB-65', de: 'CRB-65', ar: 'مقياس CRB-65' },
	aliases: { en: ['CRB score'], de: ['CRB-Index'], ar: ['سي آر بي'] },
	keywords: {
		en: [
			'pneumonia',
			'CAP',
			'primary care',
			'chest infection',
			'lung infection',
			'pneumonia without blood test',
		],
		de: [
			'Pneumonie',
			'Lungenentzündung',
			'ambulant erworben',
			'Hausarztpraxis',
			'Atemwegsinfekt',
			'ohne Labor',
		],
		ar: ['التهاب رئوي', 'ذات الرئة', 'رعاية أولية', 'عدوى صدرية', 'التهاب الرئة', 'دون تحاليل'],
	},
	purpose: {
		en: 'Severity of pneumonia without a blood test',
		de: 'Schweregrad der Pneumonie ohne Laborwerte',
		ar: 'شدة الالتهاب الرئوي دون تحليل دم',
	},
	variant: {
		en: 'Lim 2003, four clinical items',
		de: 'Lim 2003, vier klinische Kriterien',
		ar: 'نسخة Lim 2003 بأربعة بنود سريرية',
	},
	population: {
		en: 'Adults with community-acquired pneumonia when urea is not at hand, as in primary care.',
		de: 'Erwachsene mit ambulant erworbener Pneumonie ohne verfügbaren Harnstoffwert, etwa in der Hausarztpraxis.',
		ar: 'البالغون المصابون بالتهاب رئوي مكتسب من المجتمع حين لا تتوفر اليوريا، كما في الرعاية الأولية.',
	},
	pitfalls: [
		{
			en: 'Oxygen saturation, frailty and decompensated comorbidity are not part of the score.',
			de: 'Sauerstoffsättigung, Gebrechlichkeit und dekompensierte Komorbidität gehen nicht in den Score ein.',
			ar: 'لا يشمل المقياس تشبع الأكسجين ولا الهشاشة ولا الأمراض المرافقة غير المعاوَضة.',
		},
		{
			en: 'The mortality figures come from hospital patients and tend to be lower in the community.',
			de: 'Die Letalitätszahlen stammen aus dem Krankenhaus und liegen ambulant meist niedriger.',
			ar: 'أرقام الوفيات مأخوذة من مرضى المستشفيات، وتميل إلى أن تكون أدنى خارجها.',
		},
	],
	inputs: crbInputText,
	bands: {
		low: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'With none of the four criteria, 30-day mortality in the study was 1.2%. Local pneumonia guidelines add saturation, comorbidity and support at home to the score.',
				de: 'Ohne eines der vier Kriterien betrug die 30-Tage-Letalität in der Studie 1.2%. Lokale Pneumonie-Leitlinien ergänzen Sättigung, Komorbidität und häusliche Versorgung.',
				ar: 'عند غياب المعايير الأربعة بلغت الوفيات خلال 30 يومًا في الدراسة 1.2%. تضيف الإرشادات المحلية إلى المقياس التشبع والأمراض المرافقة والدعم المنزلي.',
			},
			patient: {
				en: 'None of these four warning signs of serious pneumonia applies. Seek help quickly if you become breathless or muddled, or do not improve.',
				de: 'Keines dieser vier Warnzeichen einer schweren Lungenentzündung trifft zu. Holen Sie rasch Hilfe, wenn Sie kurzatmig oder verwirrt werden oder keine Besserung eintritt.',
				ar: 'لا تنطبق أي من هذه العلامات الأربع المنذرة بالتهاب رئوي خطير. اطلب المساعدة سريعًا إن أصابك ضيق نفس أو تشوش أو لم تتحسن.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: 'At 1 or 2 points, 30-day mortality in the study was 8.2%. A point for age alone weighs differently from an acute sign in many local pathways.',
				de: 'Bei 1 oder 2 Punkten lag die 30-Tage-Letalität in der Studie bei 8.2%. Ein Punkt allein für das Alter wiegt in vielen lokalen Standards anders als ein akutes Zeichen.',
				ar: 'عند المجموع 1 أو 2 بلغت الوفيات خلال 30 يومًا في الدراسة 8.2%. تختلف دلالة نقطة العمر وحدها عن العلامة الحادة في بروتوكولات محلية كثيرة.',
			},
			patient: {
				en: 'Your age or current signs make a serious course of pneumonia more likely, so a doctor should assess you today. With confusion, faintness or very fast breathing, get medical help now.',
				de: 'Ihr Alter oder aktuelle Zeichen machen einen schweren Verlauf wahrscheinlicher; lassen Sie sich heute ärztlich untersuchen. Bei Verwirrtheit, Kreislaufschwäche oder sehr schneller Atmung holen Sie sofort ärztliche Hilfe.',
				ar: 'يزيد عمرك أو علاماتك الحالية احتمال اشتداد الالتهاب الرئوي، فينبغي أن يفحصك طبيب اليوم. عند التشوش أو الدوار أو التنفس السريع جدًا، اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'Of the study patients with 3 or 4 points, 31% died within 30 days. Your local emergency pathway for pneumonia applies.',
				de: 'Von den Personen mit 3 oder 4 Punkten starben in der Studie 31% binnen 30 Tagen. Es gilt Ihr lokaler Notfallstandard für die Pneumonie.',
				ar: 'توفي خلال 30 يومًا 31% من مرضى الدراسة ذوي المجموع 3 أو 4. المرجع هو بروتوكول الطوارئ المحلي للالتهاب الرئوي.',
			},
			patient: {
				en: 'Most of the warning signs of dangerous pneumonia are present. Get medical help now.',
				de: 'Die meisten Warnzeichen einer gefährlichen Lungenentzündung liegen vor. Holen Sie sofort ärztliche Hilfe.',
				ar: 'معظم العلامات المنذرة بالتهاب رئوي خطير موجودة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
