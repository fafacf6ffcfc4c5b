import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'APACHE II', de: 'APACHE II', ar: 'مقياس APACHE II' },
	aliases: {
		en: ['APACHE', 'APACHE 2', 'Acute Physiology and Chronic Health Evaluation'],
		de: ['APACHE', 'APACHE 2', 'APACHE-II-Score'],
		ar: ['APACHE', 'أباتشي', 'تقييم الفيزيولوجيا الحادة والصحة المزمنة'],
	},
	keywords: {
		en: [
			'ICU mortality',
			'intensive care',
			'severity of illness',
			'critically ill',
			'ICU admission',
			'prognosis',
			'ITU',
		],
		de: [
			'Intensivstation',
			'Krankheitsschwere',
			'Intensivmedizin',
			'Letalität',
			'kritisch krank',
			'Prognose',
			'ITS',
		],
		ar: [
			'العناية المركزة',
			'شدة المرض',
			'وفيات العناية المركزة',
			'حالة حرجة',
			'العناية المشددة',
			'المآل',
			'الرعاية المركزة',
			'العناية الفائقة',
		],
	},
	purpose: {
		en: 'Severity of illness on admission to intensive care',
		de: 'Krankheitsschwere bei Aufnahme auf die Intensivstation',
		ar: 'شدة المرض عند دخول العناية المركزة',
	},
	variant: {
		en: 'Knaus 1985, total score',
		de: 'Knaus 1985, Gesamtpunktwert',
		ar: 'المجموع الكلي، Knaus 1985',
	},
	population: {
		en: 'Patients aged 16 or older in their first 24 hours of intensive care.',
		de: 'Personen ab 16 Jahren in den ersten 24 Stunden der Intensivtherapie.',
		ar: 'المرضى بعمر 16 سنة فأكثر خلال أول 24 ساعة في العناية المركزة.',
	},
	pitfalls: [
		{
			en: 'It was not developed for burns or after coronary bypass surgery.',
			de: 'Für Verbrennungen und nach koronarer Bypassoperation wurde der Score nicht entwickelt.',
			ar: 'لم يُطوَّر لمرضى الحروق ولا لما بعد جراحة المجازة التاجية.',
		},
		{
			en: 'Stabilisation before admission lowers the total, and a GCS taken under sedation raises it.',
			de: 'Eine Stabilisierung vor der Aufnahme senkt die Summe, ein unter Sedierung erhobener GCS erhöht sie.',
			ar: 'يخفض تثبيت الحالة قبل الدخول المجموعَ، ويرفعه تقييم غلاسكو تحت التهدئة.',
		},
		{
			en: 'This form needs an arterial blood gas; it does not use the paper’s substitute of venous bicarbonate.',
			de: 'Dieses Formular setzt eine arterielle Blutgasanalyse voraus; das venöse Bikarbonat als Ersatzwert der Publikation nutzt es nicht.',
			ar: 'يتطلب هذا النموذج غازات دم شريانية، ولا يستخدم البيكربونات الوريدية التي تذكرها الدراسة بديلًا.',
		},
	],
	formNote: {
		en: 'Enter the most abnormal value of the first 24 hours in intensive care.',
		de: 'Geben Sie jeweils den am stärksten abweichenden Wert der ersten 24 Stunden auf der Intensivstation ein.',
		ar: 'أدخل أشد القيم اضطرابًا خلال أول 24 ساعة في العناية المركزة.',
	},
	sections: {
		vitalSigns: { en: 'Vital signs', de: 'Vitalzeichen', ar: 'العلامات الحيوية' },
		bloodGas: { en: 'Arterial blood gas', de: 'Arterielle Blutgase', ar: 'غازات الدم الشرياني' },
		laboratory: { en: 'Laboratory values', de: 'Laborwerte', ar: 'القيم المخبرية' },
		background: {
			en: 'Age and chronic health',
			de: 'Alter und Vorerkrankungen',
			ar: 'العمر والأمراض المزمنة',
		},
	},
	inputs: {
		temperature: { label: { en: 'Core temperature', de: 'Kerntemperatur', ar: 'الحرارة المركزية' } },
		meanArterialPressure: {
			label: { en: 'Mean arterial pressure', de: 'Arterieller Mitteldruck', ar: 'الضغط الشرياني الوسطي' },
		},
		heartRate: { label: quantities.heartRate.name },
		respiratoryRate: {
			label: quantities.respiratoryRate.name,
			hint: { en: 'Spontaneous or ventilated', de: 'Spontan oder beatmet', ar: 'تلقائيًا أو بالتهوية الآلية' },
		},
		gcs: { ...commonInputText.gcs, hint: { en: 'Total, 3–15', de: 'Summe, 3–15', ar: 'المجموع، 3–15' } },
		fio2: {
			label: quantities.inspiredOxygen.name,
			hint: {
				en: 'Room air is 21%. From 50%, the A–a gradient replaces PaO₂.',
				de: 'Raumluft hat 21%. Ab 50% ersetzt die AaDO₂ den PaO₂.',
				ar: 'هواء الغرفة 21%. عند 50% فأكثر يحل المدروج السنخي الشرياني محل PaO₂.',
			},
		},
		pao2: commonInputText.pao2,
		aaGradient: {
			label: {
				en: 'A–a oxygen gradient',
				de: 'Alveoloarterielle Differenz (AaDO₂)',
				ar: 'مدروج الأكسجين السنخي الشرياني',
			},
			hint: {
				en: 'Alveolar minus arterial oxygen pressure',
				de: 'Alveolärer minus arterieller Sauerstoffpartialdruck',
				ar: 'ضغط الأكسجين السنخي ناقص الشرياني',
			},
		},
		ph: { label: quantities.ph.name },
		sodium: { label: quantities.sodium.name },
		potassium: { label: quantities.potassium.name },
		creatinine: { label: quantities.creatinine.name },
		acuteRenalFailure: {
			label: { en: 'Acute renal failure', de: 'Akutes Nierenversagen', ar: 'فشل كلوي حاد' },
			hint: {
				en: 'Doubles the points for creatinine',
				de: 'Verdoppelt die Punkte für Kreatinin',
				ar: 'يضاعف نقاط الكرياتينين',
			},
		},
		hematocrit: { label: quantities.hematocrit.name },
		whiteBloodCellCount: { label: quantities.whiteBloodCellCount.name },
		age: { label: quantities.age.name },
		chronicHealth: {
			label: {
				en: 'Severe organ insufficiency or immunocompromise',
				de: 'Schwere Organinsuffizienz oder Immunschwäche',
				ar: 'قصور عضوي شديد أو ضعف مناعة',
			},
			hint: {
				en: 'Before this admission: cirrhosis with portal hypertension, past liver failure, NYHA IV, severely limiting lung disease, chronic hypoxia or hypercapnia, chronic dialysis, or immunosuppression by disease or therapy',
				de: 'Vor dieser Aufnahme: Zirrhose mit portaler Hypertension, früheres Leberversagen, NYHA IV, stark einschränkende Lungenerkrankung, chronische Hypoxie oder Hyperkapnie, Dauerdialyse oder Immunsuppression durch Krankheit oder Therapie',
				ar: 'قبل هذا الدخول: تشمع مع فرط ضغط بابي، أو فشل كبدي سابق، أو NYHA IV، أو مرض رئوي يحدّ من النشاط بشدة، أو نقص أكسجة أو فرط ثاني أكسيد الكربون المزمن، أو غسيل كلى مزمن، أو تثبيط مناعي بمرض أو علاج',
			},
			options: {
				none: { label: { en: 'None', de: 'Keine', ar: 'لا يوجد' } },
				'nonoperative-or-emergency-postoperative': {
					label: {
						en: 'Yes, non-surgical or after emergency surgery',
						de: 'Ja, nicht operiert oder nach Notfalloperation',
						ar: 'نعم، دون جراحة أو بعد جراحة طارئة',
					},
				},
				'elective-postoperative': {
					label: {
						en: 'Yes, after elective surgery',
						de: 'Ja, nach elektiver Operation',
						ar: 'نعم، بعد جراحة اختيارية',
					},
				},
			},
		},
	},
	terms: {
		acutePhysiologyScore: {
			en: 'Acute physiology score',
			de: 'Punkte für akute Physiologie',
			ar: 'نقاط الفيزيولوجيا الحادة',
		},
	},
	reasons: {
		child: {
			en: 'APACHE II uses adult normal ranges and does not apply below the age of 16.',
			de: 'APACHE II beruht auf Normbereichen Erwachsener und gilt nicht unter 16 Jahren.',
			ar: 'يعتمد APACHE II المجالات الطبيعية للبالغين، ولا ينطبق على من عمره أقل من 16 سنة.',
		},
	},
	bands: {
		total: {
			label: { en: 'Severity of illness score', de: 'Maß der Krankheitsschwere', ar: 'مجموع نقاط شدة المرض' },
			physician: {
				en: 'Hospital mortality rose steadily with the total in the study, but differed widely between diagnoses at the same total. A predicted mortality needs the diagnosis weights and calibration against your local outcomes.',
				de: 'In der Studie stieg die Krankenhausletalität stetig mit der Summe, unterschied sich bei gleicher Summe aber stark nach Diagnose. Eine Letalitätsprognose braucht die Diagnosegewichte und einen Abgleich mit Ihren lokalen Ergebnissen.',
				ar: 'ارتفعت وفيات المستشفى في الدراسة باطراد مع المجموع، لكنها تباينت كثيرًا بين التشخيصات عند المجموع نفسه. يتطلب توقع الوفيات أوزان التشخيص ومعايرةً بالنتائج المحلية.',
			},
			patient: {
				en: 'A higher number means a more serious illness on the first day in intensive care. It cannot foretell one person’s recovery; the intensive care team can explain the outlook.',
				de: 'Eine höhere Zahl steht für eine schwerere Erkrankung am ersten Tag auf der Intensivstation. Den Verlauf im Einzelfall sagt sie nicht voraus; die Aussichten kann das Intensivteam erklären.',
				ar: 'يعني الرقم الأعلى مرضًا أشد في اليوم الأول بالعناية المركزة. لا يتنبأ بتعافي شخص بعينه، ويستطيع فريق العناية المركزة شرح التوقعات.',
			},
		},
	},
}
