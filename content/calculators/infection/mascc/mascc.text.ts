export const text = {
	name: { en: 'MASCC risk index', de: 'MASCC-Risikoindex', ar: 'مؤشر الخطر MASCC' },
	aliases: { en: ['MASCC', 'MASCC score'], de: ['MASCC', 'MASCC-Score'], ar: ['ماسك', 'مقياس ماسك'] },
	keywords: {
		en: [
			'febrile neutropenia',
			'neutropenic fever',
			'neutropenic sepsis',
			'chemotherapy',
			'fever after chemo',
			'low white cells',
		],
		de: [
			'febrile Neutropenie',
			'neutropenisches Fieber',
			'Fieber in der Neutropenie',
			'Chemotherapie',
			'Fieber nach Chemo',
			'Aplasie',
		],
		ar: [
			'حمى نقص العدلات',
			'قلة العدلات الحموية',
			'نقص العدلات',
			'العلاج الكيميائي',
			'حمى بعد الكيماوي',
			'نقص الكريات البيض',
		],
	},
	purpose: {
		en: 'Risk of complications in febrile neutropenia',
		de: 'Komplikationsrisiko bei febriler Neutropenie',
		ar: 'خطر المضاعفات في حمى قلة العدلات',
	},
	variant: {
		en: 'Klastersky 2000, seven items',
		de: 'Klastersky 2000, sieben Kriterien',
		ar: 'نسخة Klastersky 2000 بسبعة بنود',
	},
	population: {
		en: 'Adults with cancer, at the onset of fever during neutropenia from chemotherapy.',
		de: 'Erwachsene mit Krebs bei Fieberbeginn in einer Neutropenie nach Chemotherapie.',
		ar: 'البالغون المصابون بالسرطان عند بدء الحمى أثناء قلة العدلات الناجمة عن العلاج الكيميائي.',
	},
	pitfalls: [
		{
			en: 'The depth and expected duration of neutropenia do not score.',
			de: 'Tiefe und erwartete Dauer der Neutropenie zählen nicht.',
			ar: 'لا تُحتسب شدة قلة العدلات ولا مدتها المتوقعة.',
		},
		{
			en: 'The symptom burden is a subjective rating and can decide the band.',
			de: 'Die Symptomlast wird subjektiv eingeschätzt und kann über die Risikogruppe entscheiden.',
			ar: 'عبء الأعراض تقدير شخصي وقد يحسم فئة الخطر.',
		},
	],
	formNote: {
		en: 'For adults. Favourable findings score, so switch on each statement that is true.',
		de: 'Für Erwachsene. Günstige Befunde geben Punkte; schalten Sie jede zutreffende Aussage ein.',
		ar: 'للبالغين. تُمنح النقاط للموجودات المطمئنة، ففعّل كل عبارة صحيحة.',
	},
	inputs: {
		burdenOfIllness: {
			label: { en: 'Symptom burden', de: 'Symptomlast', ar: 'عبء الأعراض' },
			hint: {
				en: 'How ill this febrile episode makes the patient',
				de: 'Wie krank diese Fieberepisode die Person macht',
				ar: 'مدى تأثر المريض بنوبة الحمى هذه',
			},
			options: {
				'none-or-mild': {
					label: {
						en: 'No or mild symptoms',
						de: 'Keine oder leichte Symptome',
						ar: 'لا أعراض أو أعراض خفيفة',
					},
				},
				moderate: { label: { en: 'Moderate symptoms', de: 'Mäßige Symptome', ar: 'أعراض متوسطة' } },
				severe: {
					label: {
						en: 'Severe symptoms, or moribund',
						de: 'Schwere Symptome oder moribund',
						ar: 'أعراض شديدة أو احتضار',
					},
				},
			},
		},
		noHypotension: {
			label: {
				en: 'Systolic pressure above 90 mmHg',
				de: 'Systolischer Blutdruck über 90 mmHg',
				ar: 'الضغط الانقباضي أعلى من 90 mmHg',
			},
		},
		noCopd: {
			label: { en: 'Free of COPD', de: 'Frei von COPD', ar: 'غياب الداء الرئوي الانسدادي المزمن' },
			hint: {
				en: 'No active chronic bronchitis or emphysema',
				de: 'Weder aktive chronische Bronchitis noch Emphysem',
				ar: 'لا التهاب قصبات مزمن نشط ولا نفاخ رئوي',
			},
		},
		solidTumorOrNoPreviousFungalInfection: {
			label: {
				en: 'Solid tumour, or blood cancer without earlier fungal infection',
				de: 'Solider Tumor oder hämatologische Neoplasie ohne frühere Pilzinfektion',
				ar: 'ورم صلب، أو ورم دموي خبيث دون عدوى فطرية سابقة',
			},
			hint: {
				en: 'A suspected fungal infection that was treated counts as an infection',
				de: 'Eine behandelte vermutete Pilzinfektion zählt als Infektion',
				ar: 'العدوى الفطرية المشتبه بها التي عولجت تُعد عدوى سابقة',
			},
		},
		noDehydration: {
			label: { en: 'Free of dehydration', de: 'Frei von Dehydratation', ar: 'غياب التجفاف' },
			hint: {
				en: 'No need for intravenous fluids',
				de: 'Kein Bedarf an intravenöser Flüssigkeit',
				ar: 'لا حاجة إلى سوائل وريدية',
			},
		},
		outpatient: {
			label: {
				en: 'Outpatient when the fever began',
				de: 'Ambulant bei Fieberbeginn',
				ar: 'خارج المستشفى عند بدء الحمى',
			},
		},
		ageUnder60: { label: { en: 'Age below 60', de: 'Alter unter 60 Jahren', ar: 'العمر أقل من 60 سنة' } },
	},
	bands: {
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'Below 21 points, serious complications and death were markedly more frequent. Follow your local emergency pathway for high-risk febrile neutropenia.',
				de: 'Unter 21 Punkten waren schwere Komplikationen und Todesfälle deutlich häufiger. Folgen Sie Ihrem lokalen Notfallstandard für die febrile Neutropenie mit hohem Risiko.',
				ar: 'عند أقل من 21 نقطة كانت المضاعفات الخطيرة والوفيات أكثر بوضوح. اتبع بروتوكول الطوارئ المحلي لحمى قلة العدلات عالية الخطر.',
			},
			patient: {
				en: 'With so few defence cells in the blood, this fever carries a high risk of serious complications. Get medical help now.',
				de: 'Bei so wenigen Abwehrzellen im Blut birgt dieses Fieber ein hohes Risiko schwerer Komplikationen. Holen Sie sofort ärztliche Hilfe.',
				ar: 'مع هذا النقص في خلايا الدفاع في الدم، تحمل هذه الحمى خطرًا مرتفعًا لمضاعفات خطيرة. اطلب المساعدة الطبية الآن.',
			},
		},
		low: {
			label: { en: 'Lower risk', de: 'Niedrigeres Risiko', ar: 'خطر أقل' },
			physician: {
				en: 'With 21 or more points, 91% of patients in the validation set had no serious complication. Febrile neutropenia is time-critical at any total; your local pathway applies.',
				de: 'Ab 21 Punkten blieben in der Validierung 91% ohne schwere Komplikation. Die febrile Neutropenie ist bei jeder Summe zeitkritisch; es gilt Ihr lokaler Standard.',
				ar: 'عند 21 نقطة فأكثر لم تحدث مضاعفة خطيرة لدى 91% من مرضى مجموعة التحقق. حمى قلة العدلات حالة عاجلة عند أي مجموع، والمرجع هو البروتوكول المحلي.',
			},
			patient: {
				en: 'Complications are less likely at this score, but fever during chemotherapy is always an emergency. Unless your cancer team has already assessed this fever, get medical help now.',
				de: 'Komplikationen sind bei diesem Wert seltener, doch Fieber unter Chemotherapie ist immer ein Notfall. Falls Ihr onkologisches Team dieses Fieber noch nicht beurteilt hat, holen Sie sofort ärztliche Hilfe.',
				ar: 'المضاعفات أقل احتمالًا عند هذه النتيجة، لكن الحمى أثناء العلاج الكيميائي حالة طارئة دائمًا. ما لم يكن فريق الأورام قد قيّم هذه الحمى، فاطلب المساعدة الطبية الآن.',
			},
		},
	},
}
