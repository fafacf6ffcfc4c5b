import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'Body surface area', de: 'Körperoberfläche', ar: 'مساحة سطح الجسم' },
	aliases: {
		en: ['BSA', 'Mosteller', 'Du Bois', 'DuBois'],
		de: ['KOF', 'BSA', 'Mosteller', 'Du Bois'],
		ar: ['BSA', 'موستيلر', 'دو بوا'],
	},
	keywords: {
		en: [
			'chemotherapy dosing',
			'dose per square metre',
			'square meter',
			'cardiac index',
			'body size',
			'indexing',
			'm2',
		],
		de: [
			'Chemotherapie-Dosierung',
			'Dosis pro Quadratmeter',
			'Zytostatika',
			'Herzindex',
			'Körpermaße',
			'Indexierung',
			'm2',
		],
		ar: [
			'جرعة العلاج الكيميائي',
			'الجرعة لكل متر مربع',
			'المشعر القلبي',
			'حجم الجسم',
			'مساحة الجسم',
			'جرعة الكيماوي',
		],
	},
	purpose: {
		en: 'Surface area of the body from height and weight',
		de: 'Körperoberfläche aus Größe und Gewicht',
		ar: 'تقدير مساحة سطح الجسم من الطول والوزن',
	},
	variant: {
		en: 'Mosteller 1987 or Du Bois 1916',
		de: 'Mosteller 1987 oder Du Bois 1916',
		ar: 'موستيلر 1987 أو دو بوا 1916',
	},
	population: {
		en: 'Adults and children with a measured height and weight.',
		de: 'Erwachsene und Kinder mit gemessener Größe und gemessenem Gewicht.',
		ar: 'البالغون والأطفال الذين قيس طولهم ووزنهم.',
	},
	pitfalls: [
		{
			en: 'The formulas diverge in infants and in severe obesity, where Du Bois gives lower values.',
			de: 'Bei Säuglingen und schwerer Adipositas weichen die Formeln voneinander ab; Du Bois liefert dort niedrigere Werte.',
			ar: 'تتباعد المعادلتان لدى الرضع وفي السمنة الشديدة، حيث تعطي معادلة دو بوا قيمًا أدنى.',
		},
		{
			en: 'Fluid overload or an amputation distorts the estimated area.',
			de: 'Überwässerung oder eine Amputation verfälschen die geschätzte Fläche.',
			ar: 'يشوّه فرط السوائل أو البتر المساحة المقدّرة.',
		},
	],
	inputs: {
		formula: {
			...commonInputText.formula,
			hint: {
				en: 'Choose the one that your protocol names',
				de: 'Wählen Sie die in Ihrem Protokoll genannte',
				ar: 'اختر المعادلة التي ينص عليها بروتوكولك',
			},
			options: {
				mosteller: { label: { en: 'Mosteller', de: 'Mosteller', ar: 'موستيلر' } },
				'du-bois': { label: { en: 'Du Bois', de: 'Du Bois', ar: 'دو بوا' } },
			},
		},
		weight: { label: quantities.weight.name },
		height: { label: quantities.height.name },
	},
	reasons: {
		implausible: {
			en: 'The weight is too high to be possible at this height. Check whether weight and height are swapped.',
			de: 'Das Gewicht ist für diese Größe unmöglich hoch. Prüfen Sie, ob Gewicht und Größe vertauscht sind.',
			ar: 'الوزن أعلى من الممكن مع هذا الطول. تحقق من عدم التبديل بين الوزن والطول.',
		},
	},
	bands: {
		estimate: {
			label: { en: 'Estimated surface area', de: 'Geschätzte Oberfläche', ar: 'المساحة المقدّرة' },
			physician: {
				en: 'The area scales other quantities to body size and has no risk categories. Keep to the formula of your local protocol when comparing values over time.',
				de: 'Die Fläche bezieht andere Größen auf die Körpermaße und hat keine Risikoklassen. Bleiben Sie im Verlauf bei der Formel Ihres lokalen Protokolls.',
				ar: 'تُستخدم المساحة لنسبة مقادير أخرى إلى حجم الجسم، وليست لها فئات خطر. التزم بمعادلة بروتوكولك المحلي عند مقارنة القيم عبر الزمن.',
			},
			patient: {
				en: 'This is roughly the area of your skin, and it is neither good nor bad. Care teams use it to relate some medicines and test results to your size.',
				de: 'Das ist ungefähr die Fläche Ihrer Haut; der Wert ist weder gut noch schlecht. Behandlungsteams beziehen damit manche Medikamente und Messwerte auf Ihre Körpermaße.',
				ar: 'هذه مساحة جلدك تقريبًا، وهي ليست جيدة ولا سيئة. تستخدمها الفرق الطبية لمواءمة بعض الأدوية ونتائج الفحوص مع حجم جسمك.',
			},
		},
	},
}
