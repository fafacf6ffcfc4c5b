import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: {
		en: 'LDL cholesterol (Friedewald)',
		de: 'LDL-Cholesterin (Friedewald)',
		ar: 'كوليسترول LDL (فريدوالد)',
	},
	shortName: { en: 'LDL (Friedewald)', de: 'LDL (Friedewald)', ar: 'LDL (فريدوالد)' },
	aliases: {
		en: ['LDL', 'LDL-C', 'Friedewald equation'],
		de: ['LDL', 'LDL-C', 'Friedewald-Formel'],
		ar: ['LDL', 'معادلة فريدوالد'],
	},
	keywords: {
		en: [
			'bad cholesterol',
			'lipid panel',
			'triglycerides',
			'hyperlipidaemia',
			'hyperlipidemia',
			'non-HDL',
			'blood fats',
			'dyslipidemia',
		],
		de: [
			'schlechtes Cholesterin',
			'Blutfette',
			'Lipidprofil',
			'Triglyzeride',
			'Hypercholesterinämie',
			'Fettstoffwechselstörung',
			'Non-HDL',
			'Dyslipidämie',
		],
		ar: [
			'الكوليسترول الضار',
			'دهون الدم',
			'تحليل الدهون',
			'الدهون الثلاثية',
			'فرط شحميات الدم',
			'ارتفاع الكولسترول',
		],
	},
	purpose: {
		en: 'LDL cholesterol from a standard lipid panel',
		de: 'LDL-Cholesterin aus dem Standard-Lipidprofil',
		ar: 'حساب كوليسترول LDL من تحليل الدهون المعتاد',
	},
	variant: {
		en: 'Friedewald 1972, computed in mg/dL',
		de: 'Friedewald 1972, berechnet in mg/dL',
		ar: 'فريدوالد 1972، والحساب بوحدة mg/dL',
	},
	population: {
		en: 'People with a fasting lipid panel and triglycerides of 400 mg/dL (about 4.5 mmol/L) or less.',
		de: 'Personen mit Nüchtern-Lipidprofil und Triglyzeriden von höchstens 400 mg/dL (etwa 4.5 mmol/L).',
		ar: 'من لديهم تحليل دهون صيامي ودهون ثلاثية 400 mg/dL (نحو 4.5 mmol/L) فأقل.',
	},
	pitfalls: [
		{
			en: 'The equation underestimates a low LDL, especially when triglycerides are raised.',
			de: 'Die Formel unterschätzt ein niedriges LDL, besonders bei erhöhten Triglyzeriden.',
			ar: 'تقلل المعادلة من تقدير LDL المنخفض، ولا سيما عند ارتفاع الدهون الثلاثية.',
		},
		{
			en: 'It is invalid with chylomicrons or type III hyperlipoproteinaemia.',
			de: 'Bei Chylomikronen oder Hyperlipoproteinämie Typ III ist sie ungültig.',
			ar: 'لا تصلح بوجود الكيلومكرونات أو فرط البروتينات الشحمية من النمط III.',
		},
	],
	inputs: {
		totalCholesterol: commonInputText.totalCholesterol,
		hdlCholesterol: commonInputText.hdlCholesterol,
		triglycerides: {
			label: quantities.triglycerides.name,
			hint: {
				en: 'Fasting; at most 400 mg/dL (about 4.5 mmol/L)',
				de: 'Nüchtern; höchstens 400 mg/dL (etwa 4.5 mmol/L)',
				ar: 'بعد صيام، وبحد أقصى 400 mg/dL (نحو 4.5 mmol/L)',
			},
		},
	},
	terms: {
		vldl: {
			en: 'VLDL cholesterol, estimated from triglycerides',
			de: 'VLDL-Cholesterin, aus den Triglyzeriden geschätzt',
			ar: 'كوليسترول VLDL مقدّرًا من الدهون الثلاثية',
		},
		ldl: {
			en: 'Total minus HDL minus VLDL',
			de: 'Gesamt minus HDL minus VLDL',
			ar: 'الكلي ناقص HDL ناقص VLDL',
		},
		nonHdl: { en: 'Non-HDL cholesterol', de: 'Non-HDL-Cholesterin', ar: 'الكوليسترول غير HDL' },
	},
	reasons: {
		hdlNotBelowTotal: {
			en: 'HDL is part of total cholesterol and must be lower than it. Check whether the two are swapped.',
			de: 'HDL ist Teil des Gesamtcholesterins und muss niedriger sein. Prüfen Sie, ob beide vertauscht sind.',
			ar: 'HDL جزء من الكوليسترول الكلي ويجب أن يكون أقل منه. تحقق من عدم تبديل القيمتين.',
		},
		highTriglycerides: {
			en: 'Above 400 mg/dL (about 4.5 mmol/L), triglycerides no longer predict VLDL cholesterol, so the equation is not valid.',
			de: 'Über 400 mg/dL (etwa 4.5 mmol/L) lässt sich VLDL-Cholesterin nicht mehr aus den Triglyzeriden schätzen; die Formel gilt dann nicht.',
			ar: 'عندما تكون الدهون الثلاثية أعلى من 400 mg/dL (نحو 4.5 mmol/L) لا يمكن تقدير كوليسترول VLDL منها، فلا تصلح المعادلة.',
		},
		notPositive: {
			en: 'These values give an LDL of zero or less. Either an entry is wrong or LDL is too low for this equation.',
			de: 'Diese Werte ergeben ein LDL von null oder weniger. Entweder ist eine Eingabe falsch oder das LDL für diese Formel zu niedrig.',
			ar: 'تعطي هذه القيم LDL يساوي الصفر أو أقل. إما أن أحد المدخلات خاطئ أو أن LDL أدنى من أن تقدّره المعادلة.',
		},
	},
	bands: {
		estimate: {
			label: {
				en: 'Calculated LDL cholesterol',
				de: 'Berechnetes LDL-Cholesterin',
				ar: 'كوليسترول LDL المحسوب',
			},
			physician: {
				en: 'This LDL is calculated, and can read too low near strict targets. The goal depends on overall cardiovascular risk, as set out in your local lipid guideline.',
				de: 'Dieses LDL ist berechnet und kann im Bereich strenger Zielwerte zu niedrig ausfallen. Das Ziel richtet sich nach dem kardiovaskulären Gesamtrisiko gemäß Ihrer lokalen Lipid-Leitlinie.',
				ar: 'قيمة LDL هذه محسوبة، وقد تأتي أدنى من الحقيقة قرب الأهداف الصارمة. يتوقف الهدف على الخطر القلبي الوعائي الكلي وفق إرشادات الشحميات المحلية.',
			},
			patient: {
				en: 'LDL is the cholesterol that can build up in blood vessels. The right level for you depends on your other heart risks, so go through it with your doctor.',
				de: 'LDL ist das Cholesterin, das sich in Gefäßen ablagern kann. Welcher Wert für Sie passt, hängt von Ihren übrigen Herzrisiken ab; gehen Sie ihn daher in Ihrer Praxis durch.',
				ar: 'LDL هو الكوليسترول الذي قد يتراكم في الأوعية الدموية. يتوقف المستوى المناسب لك على عوامل الخطر القلبية الأخرى، فراجعه مع طبيبك.',
			},
		},
	},
}
