import * as quantities from '@/content/quantities'
import { thrombosisLabels } from '../thrombosis.text'

export const text = {
	name: { en: 'Revised Geneva score', de: 'Revidierter Genfer Score', ar: 'مقياس جنيف المعدّل' },
	aliases: {
		en: ['Geneva', 'Geneva score', 'rGeneva'],
		de: ['Genfer Score', 'Genf-Score', 'Geneva-Score'],
		ar: ['جنيف', 'مقياس جنيف المنقح'],
	},
	keywords: {
		en: [
			'pulmonary embolism',
			'PE',
			'pretest probability',
			'blood clot in lung',
			'shortness of breath',
			'hemoptysis',
			'VTE',
		],
		de: [
			'Lungenembolie',
			'Lungenarterienembolie',
			'LAE',
			'Vortestwahrscheinlichkeit',
			'Blutgerinnsel in der Lunge',
			'Atemnot',
		],
		ar: ['الانصمام الرئوي', 'جلطة الرئة', 'جلطة رئوية', 'صمة رئوية', 'ضيق التنفس', 'نفث الدم'],
	},
	purpose: {
		en: 'Probability of pulmonary embolism from objective items',
		de: 'Wahrscheinlichkeit einer Lungenembolie nach objektiven Kriterien',
		ar: 'احتمال الانصمام الرئوي وفق بنود موضوعية',
	},
	variant: {
		en: 'Le Gal 2006, weighted version',
		de: 'Le Gal 2006, gewichtete Fassung',
		ar: 'نسخة Le Gal 2006 الموزونة',
	},
	population: {
		en: 'Adults who come to the emergency department with suspected pulmonary embolism.',
		de: 'Erwachsene, die mit Verdacht auf Lungenembolie in die Notaufnahme kommen.',
		ar: 'البالغون الذين يراجعون الطوارئ مع اشتباه بانصمام رئوي.',
	},
	pitfalls: [
		{
			en: 'The simplified Geneva score has other weights and cut-offs.',
			de: 'Der vereinfachte Genfer Score hat andere Gewichte und Grenzwerte.',
			ar: 'لمقياس جنيف المبسّط أوزان وحدود مختلفة.',
		},
		{
			en: 'A heart rate within the normal range already scores from 75/min.',
			de: 'Auch eine normale Herzfrequenz zählt bereits ab 75/min.',
			ar: 'يُحتسب النبض بدءًا من 75 في الدقيقة وإن كان ضمن المجال الطبيعي.',
		},
	],
	sections: {
		riskFactors: thrombosisLabels.riskFactors,
		findings: thrombosisLabels.findings,
	},
	inputs: {
		ageOver65: { label: { en: 'Age above 65', de: 'Alter über 65 Jahre', ar: 'العمر أكثر من 65 سنة' } },
		previousDvtOrPe: { label: thrombosisLabels.previousDvtOrPe },
		recentSurgeryOrFracture: {
			label: {
				en: 'Surgery or fracture in the last month',
				de: 'Operation oder Fraktur im letzten Monat',
				ar: 'جراحة أو كسر خلال الشهر الأخير',
			},
			hint: {
				en: 'Surgery under general anaesthesia, or a lower-limb fracture',
				de: 'Eingriff in Vollnarkose oder Fraktur der unteren Extremität',
				ar: 'جراحة بتخدير عام أو كسر في الطرف السفلي',
			},
		},
		activeCancer: {
			label: thrombosisLabels.activeCancer,
			hint: {
				en: 'Solid or haematological; also if considered cured for less than a year',
				de: 'Solide oder hämatologisch; auch wenn seit weniger als einem Jahr geheilt',
				ar: 'صلب أو دموي، ويشمل ما شُفي منذ أقل من سنة',
			},
		},
		unilateralLegPain: {
			label: { en: 'Pain in one leg', de: 'Einseitiger Beinschmerz', ar: 'ألم في ساق واحدة' },
			hint: { en: 'As reported by the patient', de: 'Anamnestisch angegeben', ar: 'بحسب شكوى المريض' },
		},
		hemoptysis: { label: thrombosisLabels.hemoptysis },
		heartRateRange: {
			label: quantities.heartRate.name,
			options: {
				'under-75': { label: { en: 'Below 75/min', de: 'Unter 75/min', ar: 'أقل من 75 في الدقيقة' } },
				'75-94': { label: { en: '75–94/min', de: '75–94/min', ar: '75–94 في الدقيقة' } },
				'95-or-over': { label: { en: '95/min or more', de: 'Ab 95/min', ar: '95 في الدقيقة فأكثر' } },
			},
		},
		painOnPalpationAndUnilateralEdema: {
			label: {
				en: 'Deep vein tenderness with oedema of one leg',
				de: 'Druckschmerz der tiefen Venen mit einseitigem Beinödem',
				ar: 'إيلام بجس الأوردة العميقة مع وذمة ساق واحدة',
			},
			hint: { en: 'Both must be present', de: 'Beides muss vorliegen', ar: 'يلزم وجودهما معًا' },
		},
	},
	bands: {
		low: {
			label: { en: 'Low probability', de: 'Niedrige Wahrscheinlichkeit', ar: 'احتمال منخفض' },
			physician: {
				en: 'In the validation cohort, 8% of patients with 0 to 3 points had an embolism. A low probability is the start of your local PE pathway, not its end.',
				de: 'In der Validierungskohorte hatten bei 0 bis 3 Punkten 8% eine Embolie. Eine niedrige Wahrscheinlichkeit ist der Anfang Ihres lokalen Algorithmus, nicht sein Ende.',
				ar: 'وُجد الانصمام لدى 8% من أصحاب المجموع من 0 إلى 3 في مجموعة التحقق. الاحتمال المنخفض بداية البروتوكول المحلي للانصمام لا نهايته.',
			},
			patient: {
				en: 'Most people with these answers had no clot in the lungs, but some did. New breathlessness or chest pain still needs a doctor straight away.',
				de: 'Die meisten Menschen mit diesen Angaben hatten kein Gerinnsel in der Lunge, einige aber doch. Neue Atemnot oder Brustschmerzen müssen trotzdem gleich ärztlich abgeklärt werden.',
				ar: 'لم تكن لدى معظم أصحاب هذه الإجابات جلطة في الرئة، لكنها وُجدت لدى بعضهم. يظل ضيق التنفس أو ألم الصدر الجديد بحاجة إلى طبيب فورًا.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate probability', de: 'Mittlere Wahrscheinlichkeit', ar: 'احتمال متوسط' },
			physician: {
				en: 'Embolism was confirmed in 28% of the validation cohort at 4 to 10 points. Use the intermediate-probability branch of your local PE pathway.',
				de: 'Bei 4 bis 10 Punkten bestätigte sich die Embolie in der Validierungskohorte bei 28%. Es gilt der Zweig Ihres lokalen Algorithmus für mittlere Emboliewahrscheinlichkeit.',
				ar: 'تأكد الانصمام لدى 28% من مجموعة التحقق عند المجموع من 4 إلى 10. اتبع مسار الاحتمال المتوسط في البروتوكول المحلي للانصمام.',
			},
			patient: {
				en: 'About one in four people with these answers had a clot in the lungs. Get medical help now.',
				de: 'Etwa jeder vierte Mensch mit diesen Angaben hatte ein Gerinnsel in der Lunge. Holen Sie sofort ärztliche Hilfe.',
				ar: 'كانت لدى نحو ربع أصحاب هذه الإجابات جلطة في الرئة. اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High probability', de: 'Hohe Wahrscheinlichkeit', ar: 'احتمال مرتفع' },
			physician: {
				en: 'From 11 points, the prevalence of embolism in the validation cohort was 74%. The urgent, high-probability branch of your local PE pathway applies.',
				de: 'Ab 11 Punkten betrug die Embolieprävalenz in der Validierungskohorte 74%. Es gilt der dringliche Zweig Ihres lokalen Algorithmus für hohe Emboliewahrscheinlichkeit.',
				ar: 'بلغ انتشار الانصمام في مجموعة التحقق 74% عند 11 نقطة فأكثر. ينطبق المسار العاجل للاحتمال المرتفع في البروتوكول المحلي للانصمام.',
			},
			patient: {
				en: 'Most people with these answers turned out to have a clot in the lungs. Get medical help now.',
				de: 'Bei den meisten Menschen mit diesen Angaben fand sich ein Gerinnsel in der Lunge. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تبيّن أن معظم أصحاب هذه الإجابات مصابون بجلطة في الرئة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
