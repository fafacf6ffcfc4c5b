import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: {
		en: 'Creatinine clearance (Cockcroft-Gault)',
		de: 'Kreatinin-Clearance (Cockcroft-Gault)',
		ar: 'تصفية الكرياتينين (كوكروفت-غولت)',
	},
	shortName: { en: 'Cockcroft-Gault', de: 'Cockcroft-Gault', ar: 'كوكروفت-غولت' },
	aliases: {
		en: ['CrCl', 'Cockcroft-Gault', 'creatinine clearance'],
		de: ['Krea-Clearance', 'Cockcroft-Gault-Formel'],
		ar: ['كوكروفت', 'كوكروفت جولت', 'استخلاص الكرياتينين'],
	},
	keywords: {
		en: [
			'renal dosing',
			'dose adjustment',
			'kidney function',
			'renal function',
			'renal impairment',
			'drug clearance',
		],
		de: [
			'Dosisanpassung',
			'Nierenfunktion',
			'Niereninsuffizienz',
			'renale Elimination',
			'Nierenleistung',
			'Nierenwerte',
		],
		ar: ['تعديل الجرعة', 'وظائف الكلى', 'قصور كلوي', 'إطراح الأدوية', 'الجرعة الكلوية', 'كفاءة الكلى'],
	},
	purpose: {
		en: 'Creatinine clearance as many drug labels define it',
		de: 'Kreatinin-Clearance, wie viele Fachinformationen sie verwenden',
		ar: 'تصفية الكرياتينين كما تعتمدها نشرات أدوية كثيرة',
	},
	variant: {
		en: 'Cockcroft-Gault 1976, weight as entered',
		de: 'Cockcroft-Gault 1976, Gewicht wie eingegeben',
		ar: 'كوكروفت-غولت 1976، بالوزن المُدخل',
	},
	population: {
		en: 'Adults whose creatinine is stable.',
		de: 'Erwachsene mit stabilem Kreatinin.',
		ar: 'البالغون ذوو الكرياتينين المستقر.',
	},
	pitfalls: [
		{
			en: 'Actual weight overestimates clearance in obesity and oedema.',
			de: 'Das tatsächliche Gewicht überschätzt die Clearance bei Adipositas und Ödemen.',
			ar: 'يبالغ الوزن الفعلي في تقدير التصفية عند السمنة والوذمة.',
		},
		{
			en: 'The formula predates standardised creatinine assays and fails while creatinine rises or falls.',
			de: 'Die Formel ist älter als die standardisierte Kreatininmessung und versagt bei steigendem oder fallendem Kreatinin.',
			ar: 'وُضعت المعادلة قبل توحيد قياس الكرياتينين، ولا تصح أثناء ارتفاعه أو انخفاضه.',
		},
	],
	inputs: {
		creatinine: { label: quantities.creatinine.name },
		age: { label: quantities.age.name },
		weight: {
			label: quantities.weight.name,
			hint: {
				en: 'Used as entered, with no change to ideal or adjusted weight',
				de: 'Gilt wie eingegeben, ohne Umrechnung auf Ideal- oder angepasstes Gewicht',
				ar: 'يُستخدم كما أُدخل، دون تحويله إلى وزن مثالي أو معدّل',
			},
		},
		sex: commonInputText.sex,
	},
	terms: {
		weightOverCreatinine: {
			en: 'Weight and creatinine',
			de: 'Gewicht und Kreatinin',
			ar: 'الوزن والكرياتينين',
		},
	},
	reasons: {
		child: {
			en: 'Cockcroft-Gault applies from age 18. Below that age, see the bedside Schwartz equation.',
			de: 'Cockcroft-Gault gilt ab 18 Jahren. Für Jüngere siehe die Schwartz-Formel.',
			ar: 'تُطبَّق معادلة كوكروفت-غولت من عمر 18 سنة. لمن هم أصغر راجع معادلة شوارتز.',
		},
	},
	bands: {
		estimate: {
			label: { en: 'Estimated clearance', de: 'Geschätzte Clearance', ar: 'التصفية المقدّرة' },
			physician: {
				en: 'This clearance is not indexed to 1.73 m², so the KDIGO GFR categories do not apply. Each product label sets its own thresholds and may specify which weight to use.',
				de: 'Diese Clearance ist nicht auf 1.73 m² normiert, die GFR-Kategorien nach KDIGO gelten daher nicht. Jede Fachinformation setzt eigene Schwellen und kann das zu verwendende Gewicht vorgeben.',
				ar: 'هذه التصفية غير منسوبة إلى 1.73 m²، فلا تنطبق عليها فئات الترشيح لدى KDIGO. تضع نشرة كل دواء عتباتها وقد تحدد الوزن المعتمد.',
			},
			patient: {
				en: 'This estimates how much blood the kidneys clear of a waste product in a given time. Do not change any medicine because of it without asking your doctor or pharmacist.',
				de: 'Der Wert schätzt, wie viel Blut die Nieren in einer bestimmten Zeit von einem Abfallstoff befreien. Ändern Sie deswegen kein Medikament ohne Rücksprache mit Arztpraxis oder Apotheke.',
				ar: 'يقدّر هذا الرقم كمية الدم التي تنقّيها الكليتان من إحدى الفضلات في زمن معيّن. لا تغيّر أي دواء بسببه دون سؤال طبيبك أو الصيدلي.',
			},
		},
	},
}
