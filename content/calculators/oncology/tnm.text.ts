/** Text that every TNM tool shares. */
export const tnmText = {
	ajcc8: { en: 'AJCC TNM, 8th edition', de: 'AJCC-TNM, 8. Auflage', ar: 'نظام AJCC TNM، الإصدار 8' },
	version9Note: {
		en: 'AJCC Version 9 applies to diagnoses from 2027. Its categories can give a wrong stage here.',
		de: 'Für Diagnosen ab 2027 gilt AJCC-Version 9. Deren Kategorien können hier ein falsches Stadium ergeben.',
		ar: 'يسري الإصدار 9 من AJCC على التشخيصات بدءًا من 2027. قد تعطي فئاته مرحلة خاطئة هنا.',
	},
	tumor: { en: 'Primary tumour', de: 'Primärtumor', ar: 'الورم الأولي' },
	nodes: { en: 'Regional lymph nodes', de: 'Regionäre Lymphknoten', ar: 'العقد اللمفية الناحية' },
	metastasis: { en: 'Distant metastasis', de: 'Fernmetastasen', ar: 'النقائل البعيدة' },
	n0: {
		label: {
			en: 'No regional node involved',
			de: 'Kein regionärer Lymphknoten befallen',
			ar: 'لا إصابة في العقد الناحية',
		},
	},
	m0: { label: { en: 'No distant metastasis', de: 'Keine Fernmetastasen', ar: 'لا نقائل بعيدة' } },
	reasons: {
		noStageGroup: {
			en: 'This edition has no stage group for this combination of T, N and M. Check the tumour and node categories against the reports.',
			de: 'Diese Auflage kennt für diese Kombination aus T, N und M kein Stadium. Prüfen Sie die Tumor- und Lymphknotenkategorie anhand der Befunde.',
			ar: 'لا توجد في هذا الإصدار مرحلة لهذه التركيبة من T و N و M. راجع فئتي الورم والعقد في التقارير.',
		},
	},
	alerts: {
		noninvasiveWithSpread: {
			physician: {
				en: 'Spread from a non-invasive tumour is unusual. Check for an invasive component or another primary.',
				de: 'Die Streuung eines nicht invasiven Tumors ist ungewöhnlich. Prüfen Sie, ob ein invasiver Anteil oder ein anderer Primärtumor vorliegt.',
				ar: 'انتشار ورم غير غازٍ أمر غير معتاد. تحقق من وجود مكوّن غازٍ أو ورم أولي آخر.',
			},
			patient: {
				en: 'These findings rarely occur together. Ask your care team to check the entries.',
				de: 'Diese Befunde treten selten gemeinsam auf. Bitten Sie Ihr Behandlungsteam, die Angaben zu prüfen.',
				ar: 'نادرًا ما تجتمع هذه النتائج معًا. اطلب من فريقك الطبي التحقق من المدخلات.',
			},
		},
	},
}
