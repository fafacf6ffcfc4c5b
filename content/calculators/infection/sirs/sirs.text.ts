export const text = {
	name: { en: 'SIRS criteria', de: 'SIRS-Kriterien', ar: 'معايير SIRS' },
	aliases: {
		en: ['SIRS', 'systemic inflammatory response syndrome'],
		de: ['SIRS', 'systemisches inflammatorisches Response-Syndrom'],
		ar: ['سيرس', 'متلازمة الاستجابة الالتهابية الجهازية'],
	},
	keywords: {
		en: ['sepsis', 'systemic inflammation', 'infection', 'fever', 'leukocytosis', 'blood poisoning', 'WBC'],
		de: ['Sepsis', 'Entzündungsreaktion', 'Infektion', 'Fieber', 'Leukozytose', 'Blutvergiftung'],
		ar: ['الإنتان', 'التهاب جهازي', 'عدوى', 'حمى', 'ارتفاع الكريات البيض', 'تسمم الدم'],
	},
	purpose: {
		en: 'Signs of a systemic inflammatory response',
		de: 'Zeichen einer systemischen Entzündungsreaktion',
		ar: 'علامات الاستجابة الالتهابية الجهازية',
	},
	variant: {
		en: 'ACCP/SCCM consensus, Bone 1992',
		de: 'ACCP/SCCM-Konsens, Bone 1992',
		ar: 'إجماع ACCP/SCCM، نسخة Bone 1992',
	},
	population: {
		en: 'Acutely ill adults, with or without infection.',
		de: 'Akut erkrankte Erwachsene mit oder ohne Infektion.',
		ar: 'البالغون المصابون بمرض حاد، مع عدوى أو دونها.',
	},
	pitfalls: [
		{
			en: 'SIRS has not been part of the definition of sepsis since 2016.',
			de: 'SIRS gehört seit 2016 nicht mehr zur Definition der Sepsis.',
			ar: 'لم تعد SIRS جزءًا من تعريف الإنتان منذ 2016.',
		},
		{
			en: 'Old age, immunosuppression, beta blockers and antipyretics can hide the response.',
			de: 'Hohes Alter, Immunsuppression, Betablocker und Antipyretika können die Reaktion verdecken.',
			ar: 'قد يخفي الاستجابةَ تقدمُ العمر وكبت المناعة وحاصرات بيتا وخافضات الحرارة.',
		},
	],
	formNote: {
		en: 'These limits are for adults; children have SIRS limits by age.',
		de: 'Diese Grenzen gelten für Erwachsene; für Kinder gibt es altersabhängige SIRS-Grenzen.',
		ar: 'هذه الحدود للبالغين، وللأطفال حدود SIRS بحسب العمر.',
	},
	inputs: {
		abnormalTemperature: {
			label: { en: 'Fever or hypothermia', de: 'Fieber oder Hypothermie', ar: 'حمى أو انخفاض الحرارة' },
			hint: {
				en: 'Above 38 °C (100.4 °F) or below 36 °C (96.8 °F)',
				de: 'Über 38 °C (100.4 °F) oder unter 36 °C (96.8 °F)',
				ar: 'أعلى من 38 °C (100.4 °F) أو أقل من 36 °C (96.8 °F)',
			},
		},
		heartRateOver90: {
			label: {
				en: 'Heart rate above 90/min',
				de: 'Herzfrequenz über 90/min',
				ar: 'معدل ضربات القلب أعلى من 90 في الدقيقة',
			},
		},
		tachypneaOrHypocapnia: {
			label: {
				en: 'Tachypnoea or hypocapnia',
				de: 'Tachypnoe oder Hypokapnie',
				ar: 'تسرع التنفس أو نقص ثاني أكسيد الكربون',
			},
			hint: {
				en: 'Respiratory rate above 20/min, or PaCO₂ below 32 mmHg (4.3 kPa)',
				de: 'Atemfrequenz über 20/min oder PaCO₂ unter 32 mmHg (4.3 kPa)',
				ar: 'معدل التنفس أعلى من 20 في الدقيقة، أو PaCO₂ أقل من 32 mmHg (4.3 kPa)',
			},
		},
		abnormalWhiteBloodCellCount: {
			label: { en: 'Abnormal white cells', de: 'Auffällige Leukozyten', ar: 'شذوذ الكريات البيض' },
			hint: {
				en: 'Above 12 ×10⁹/L (12000/µL), below 4 ×10⁹/L (4000/µL), or more than 10% band forms',
				de: 'Über 12 ×10⁹/L (12000/µL), unter 4 ×10⁹/L (4000/µL) oder mehr als 10% Stabkernige',
				ar: 'أعلى من 12 ×10⁹/L (12000/µL)، أو أقل من 4 ×10⁹/L (4000/µL)، أو العدلات الشريطية أكثر من 10%',
			},
		},
	},
	bands: {
		notMet: {
			label: { en: 'Criteria not met', de: 'Kriterien nicht erfüllt', ar: 'المعايير غير متحققة' },
			physician: {
				en: 'The consensus requires 2 of the 4 criteria. Infection with organ dysfunction also occurs without them, so your local sepsis pathway still applies on suspicion.',
				de: 'Der Konsens verlangt 2 der 4 Kriterien. Infektionen mit Organdysfunktion kommen auch ohne sie vor; bei Verdacht gilt weiterhin Ihr lokaler Sepsis-Standard.',
				ar: 'يشترط الإجماع تحقق 2 من 4 معايير. قد تحدث عدوى مع خلل الأعضاء دونها، لذا يبقى البروتوكول المحلي للإنتان مرجعًا عند الاشتباه.',
			},
			patient: {
				en: 'These measurements do not show an inflammatory reaction of the whole body. You can be seriously ill without one, so if you feel very unwell, get medical help now.',
				de: 'Diese Messwerte zeigen keine Entzündungsreaktion des ganzen Körpers. Man kann auch ohne sie ernsthaft krank sein; wenn es Ihnen sehr schlecht geht, holen Sie sofort ärztliche Hilfe.',
				ar: 'لا تُظهر هذه القياسات تفاعلًا التهابيًا في الجسم كله. قد يكون المرض خطيرًا دونه، فإذا شعرت بتوعك شديد فاطلب المساعدة الطبية الآن.',
			},
		},
		met: {
			label: { en: 'Criteria met', de: 'Kriterien erfüllt', ar: 'المعايير متحققة' },
			physician: {
				en: '2 or more criteria meet the consensus definition of SIRS. Infection, trauma, surgery and pancreatitis all cause it; assess the cause and organ function by your local pathway.',
				de: 'Ab 2 Kriterien ist die Konsensdefinition des SIRS erfüllt. Infektion, Trauma, Operation und Pankreatitis lösen es aus; beurteilen Sie Ursache und Organfunktion nach Ihrem lokalen Standard.',
				ar: 'تحقق 2 من المعايير فأكثر يستوفي تعريف SIRS. تسببها العدوى والرضوض والجراحة والتهاب البنكرياس؛ قيّم السبب ووظائف الأعضاء وفق البروتوكول المحلي.',
			},
			patient: {
				en: 'The whole body is reacting to something, such as an infection or an injury. If you feel ill and no clinician has seen these values, get medical help now.',
				de: 'Der ganze Körper reagiert auf etwas, etwa eine Infektion oder Verletzung. Wenn Sie sich krank fühlen und noch niemand diese Werte beurteilt hat, holen Sie sofort ärztliche Hilfe.',
				ar: 'يتفاعل الجسم كله مع سبب ما، كعدوى أو إصابة. إذا كنت تشعر بالمرض ولم يطّلع طبيب على هذه القيم، فاطلب المساعدة الطبية الآن.',
			},
		},
	},
}
