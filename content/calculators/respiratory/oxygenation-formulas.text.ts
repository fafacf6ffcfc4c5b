import * as quantities from '@/content/quantities'
import { commonInputText } from '../common.text'

export const oxygenationText = {
	inputs: {
		pao2: commonInputText.pao2,
		paco2: {
			label: {
				en: 'Arterial carbon dioxide (PaCO₂)',
				de: 'Kohlendioxidpartialdruck (PaCO₂)',
				ar: 'ضغط ثاني أكسيد الكربون الشرياني (PaCO₂)',
			},
		},
		fio2: {
			label: quantities.inspiredOxygen.name,
			hint: {
				en: 'At the time of the sample; room air is 21%',
				de: 'Zum Zeitpunkt der Probe; Raumluft hat 21%',
				ar: 'وقت أخذ العينة؛ هواء الغرفة 21%',
			},
		},
		atmosphericPressure: {
			label: { en: 'Atmospheric pressure', de: 'Luftdruck', ar: 'الضغط الجوي' },
			hint: {
				en: 'If empty, sea level: 101.3 kPa (760 mmHg)',
				de: 'Ohne Angabe Meereshöhe: 101.3 kPa (760 mmHg)',
				ar: 'إن تُرك فارغًا فمستوى البحر: 101.3 kPa (760 mmHg)',
			},
		},
	},
	terms: {
		pfRatio: { en: 'PaO₂/FiO₂ ratio', de: 'PaO₂/FiO₂-Quotient', ar: 'نسبة PaO₂/FiO₂' },
		alveolarOxygen: {
			en: 'Alveolar oxygen (PAO₂)',
			de: 'Alveolärer Sauerstoff (PAO₂)',
			ar: 'الأكسجين السنخي (PAO₂)',
		},
		aaGradient: { en: 'A–a gradient', de: 'Alveoloarterielle Differenz', ar: 'المدروج السنخي الشرياني' },
		expectedGradient: {
			en: 'Gradient expected for age',
			de: 'Altersentsprechende Differenz',
			ar: 'المدروج المتوقع للعمر',
		},
	},
	reasons: {
		impossibleOxygen: {
			en: 'These gas pressures are not possible with the inspired oxygen that was entered. Check FiO₂ and whether the values are in kPa or mmHg.',
			de: 'Diese Partialdrücke sind mit dem eingegebenen inspiratorischen Sauerstoff nicht möglich. Prüfen Sie die FiO₂ und ob die Werte in kPa oder mmHg vorliegen.',
			ar: 'ضغوط الغازات هذه غير ممكنة مع الأكسجين المستنشق المُدخل. تحقق من FiO₂ ومن أن القيم بوحدة kPa أو mmHg.',
		},
	},
}
