import { commonInputText } from '../common.text'

/** The clinical items of Lim 2003. */
export const crbInputText = {
	confusion: {
		label: { en: 'Confusion', de: 'Verwirrtheit', ar: 'تخليط ذهني' },
		hint: {
			en: 'New disorientation to person, place or time, or an Abbreviated Mental Test of 8 or less',
			de: 'Neue Desorientierung zu Person, Ort oder Zeit oder höchstens 8 Punkte im AMT',
			ar: 'توهان حديث تجاه الأشخاص أو المكان أو الزمان، أو 8 فأقل في الاختبار الذهني المختصر',
		},
	},
	respiratoryRate30OrOver: {
		label: {
			en: 'Respiratory rate 30/min or more',
			de: 'Atemfrequenz ab 30/min',
			ar: 'معدل التنفس 30 في الدقيقة فأكثر',
		},
	},
	lowBloodPressure: {
		label: { en: 'Low blood pressure', de: 'Niedriger Blutdruck', ar: 'انخفاض ضغط الدم' },
		hint: {
			en: 'Systolic below 90 mmHg, or diastolic 60 mmHg or less',
			de: 'Systolisch unter 90 mmHg oder diastolisch höchstens 60 mmHg',
			ar: 'الانقباضي أقل من 90 mmHg، أو الانبساطي 60 mmHg فأقل',
		},
	},
	age65OrOver: commonInputText.age65OrOver,
}
