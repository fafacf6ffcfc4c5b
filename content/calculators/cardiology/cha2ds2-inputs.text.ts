import * as quantities from '@/content/quantities'
import { commonInputText } from '../common.text'

/** Omits vascular disease, which the two scores define differently. */
export const cha2ds2InputText = {
	heartFailure: {
		...commonInputText.heartFailure,
		hint: {
			en: 'Clinical heart failure, or an ejection fraction of 40% or less',
			de: 'Klinische Herzinsuffizienz oder Ejektionsfraktion von höchstens 40%',
			ar: 'قصور قلب سريري، أو كسر قذفي 40% فأقل',
		},
	},
	hypertension: {
		label: { en: 'Hypertension', de: 'Arterielle Hypertonie', ar: 'ارتفاع ضغط الدم' },
		hint: {
			en: 'Treated, or repeatedly above 140/90 mmHg at rest',
			de: 'Behandelt oder in Ruhe wiederholt über 140/90 mmHg',
			ar: 'معالَج، أو أعلى من 140/90 mmHg في قياسات متكررة أثناء الراحة',
		},
	},
	ageGroup: {
		label: quantities.age.name,
		options: {
			'under-65': { label: { en: 'Under 65', de: 'Unter 65', ar: 'أقل من 65' } },
			'65-74': { label: { en: '65 to 74', de: '65 bis 74', ar: '65 إلى 74' } },
			'75-or-over': { label: { en: '75 or older', de: 'Ab 75', ar: '75 فأكثر' } },
		},
	},
	diabetes: {
		...commonInputText.diabetes,
		hint: {
			en: 'Type 1 or 2, with or without medication',
			de: 'Typ 1 oder 2, mit oder ohne Medikation',
			ar: 'النمط 1 أو 2، مع علاج دوائي أو دونه',
		},
	},
	strokeTiaOrThromboembolism: {
		label: {
			en: 'Stroke, TIA or thromboembolism',
			de: 'Schlaganfall, TIA oder Thromboembolie',
			ar: 'سكتة دماغية أو نوبة إقفارية عابرة أو انصمام خثاري',
		},
		hint: {
			en: 'At any time in the past; usually read as arterial embolism, not venous thrombosis',
			de: 'Jemals in der Vorgeschichte; gemeint ist üblicherweise die arterielle Embolie, nicht die Venenthrombose',
			ar: 'في أي وقت سابق، ويُقصد عادةً الانصمام الشرياني لا الخثار الوريدي',
		},
	},
}

export const vascularDiseaseLabel = { en: 'Vascular disease', de: 'Gefäßerkrankung', ar: 'مرض وعائي' }
