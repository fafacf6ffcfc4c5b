export const text = {
	name: {
		en: 'Revised ISS for myeloma',
		de: 'Revidiertes ISS beim Myelom',
		ar: 'نظام ISS المنقّح للورم النقوي',
	},
	shortName: { en: 'R-ISS', de: 'R-ISS', ar: 'نظام R-ISS' },
	aliases: {
		en: ['R-ISS', 'RISS', 'Revised International Staging System'],
		de: ['R-ISS', 'RISS', 'Internationales Staging-System'],
		ar: ['آر آي إس إس', 'نظام المراحل الدولي المنقح'],
	},
	keywords: {
		en: [
			'multiple myeloma',
			'plasma cell myeloma',
			'beta-2 microglobulin',
			'bone marrow cancer',
			'myeloma prognosis',
			'FISH cytogenetics',
			'MM',
		],
		de: [
			'multiples Myelom',
			'Plasmozytom',
			'Beta-2-Mikroglobulin',
			'Knochenmarkkrebs',
			'Morbus Kahler',
			'Zytogenetik',
		],
		ar: [
			'الورم النقوي المتعدد',
			'المايلوما',
			'سرطان نخاع العظم',
			'الخلايا البلازمية',
			'بيتا 2 ميكروغلوبولين',
			'الميلوما المتعددة',
		],
	},
	purpose: {
		en: 'Prognostic stage of newly diagnosed multiple myeloma',
		de: 'Prognostisches Stadium des neu diagnostizierten multiplen Myeloms',
		ar: 'المرحلة الإنذارية للورم النقوي المتعدد المشخّص حديثًا',
	},
	variant: { en: 'IMWG R-ISS, 2015', de: 'R-ISS der IMWG, 2015', ar: 'نظام R-ISS من IMWG لعام 2015' },
	population: {
		en: 'Adults with newly diagnosed multiple myeloma, before treatment. Not for MGUS or smouldering myeloma.',
		de: 'Erwachsene mit neu diagnostiziertem multiplem Myelom vor Therapiebeginn. Nicht für MGUS oder schwelendes Myelom.',
		ar: 'البالغون المشخّصون حديثًا بالورم النقوي المتعدد قبل العلاج. لا يشمل MGUS ولا الورم النقوي الكامن.',
	},
	pitfalls: [
		{
			en: 'Without FISH or LDH results the stage can be too low: an untested item is not a negative one.',
			de: 'Ohne FISH- oder LDH-Ergebnis kann das Stadium zu niedrig sein: Nicht untersucht heißt nicht negativ.',
			ar: 'قد تكون المرحلة أدنى من الحقيقية دون نتيجة FISH أو LDH، فالبند غير المفحوص ليس سلبيًا.',
		},
		{
			en: 'Gain of 1q counts only in the separate R2-ISS of 2022.',
			de: 'Ein Zugewinn von 1q zählt nur im gesonderten R2-ISS von 2022.',
			ar: 'لا تُحتسب زيادة 1q إلا في نظام R2-ISS المستقل لعام 2022.',
		},
		{
			en: 'Renal impairment raises β₂-microglobulin regardless of tumour burden.',
			de: 'Eine Nierenfunktionsstörung erhöht β₂-Mikroglobulin unabhängig von der Tumorlast.',
			ar: 'يرفع القصور الكلوي الميكروغلوبولين β₂ بصرف النظر عن العبء الورمي.',
		},
	],
	formNote: {
		en: 'Needs FISH and LDH results. A switch left at No counts as a normal result.',
		de: 'FISH- und LDH-Ergebnis müssen vorliegen. Ein Schalter auf Nein zählt als Normalbefund.',
		ar: 'يتطلب نتيجتي FISH و LDH. ترك الإجابة على «لا» يُحتسب نتيجة طبيعية.',
	},
	inputs: {
		beta2MicroglobulinRange: {
			label: {
				en: 'Serum β₂-microglobulin',
				de: 'β₂-Mikroglobulin im Serum',
				ar: 'الميكروغلوبولين β₂ في المصل',
			},
			hint: {
				en: 'Values in mg/L and µg/mL are the same',
				de: 'Werte in mg/L und µg/mL sind gleich',
				ar: 'القيم بوحدتي mg/L و µg/mL متساوية',
			},
			options: {
				'under-3.5': { label: { en: 'Below 3.5 mg/L', de: 'Unter 3.5 mg/L', ar: 'أقل من 3.5 mg/L' } },
				'3.5-5.4': {
					label: {
						en: '3.5 to below 5.5 mg/L',
						de: '3.5 bis unter 5.5 mg/L',
						ar: 'من 3.5 إلى أقل من 5.5 mg/L',
					},
				},
				'5.5-or-over': { label: { en: '5.5 mg/L or more', de: 'Ab 5.5 mg/L', ar: '5.5 mg/L فأكثر' } },
			},
		},
		lowAlbumin: {
			label: {
				en: 'Albumin below 35 g/L (3.5 g/dL)',
				de: 'Albumin unter 35 g/L (3.5 g/dL)',
				ar: 'الألبومين أقل من 35 g/L (3.5 g/dL)',
			},
		},
		highRiskCytogenetics: {
			label: { en: 'High-risk cytogenetics', de: 'Hochrisiko-Zytogenetik', ar: 'شذوذات صبغية مرتفعة الخطر' },
			hint: {
				en: 'del(17p), t(4;14) or t(14;16) on interphase FISH',
				de: 'del(17p), t(4;14) oder t(14;16) in der Interphase-FISH',
				ar: 'وجود del(17p) أو t(4;14) أو t(14;16) بفحص FISH',
			},
		},
		elevatedLdh: {
			label: { en: 'Raised LDH', de: 'LDH erhöht', ar: 'ارتفاع LDH' },
			hint: {
				en: 'Above the laboratory’s upper limit of normal',
				de: 'Über der oberen Normgrenze des Labors',
				ar: 'أعلى من الحد الطبيعي الأعلى للمختبر',
			},
		},
	},
	terms: {
		issStage: {
			en: 'ISS stage from these two values',
			de: 'ISS-Stadium aus diesen beiden Werten',
			ar: 'مرحلة ISS من هاتين القيمتين',
		},
		revisionRule: {
			en: 'R-ISS I needs ISS I and neither factor below; R-ISS III needs ISS III and at least one',
			de: 'R-ISS I verlangt ISS I und keinen der folgenden Faktoren, R-ISS III verlangt ISS III und mindestens einen',
			ar: 'تتطلب R-ISS I المرحلة ISS I دون العاملين التاليين، وتتطلب R-ISS III المرحلة ISS III مع أحدهما على الأقل',
		},
	},
	bands: {
		I: {
			label: { en: 'Lower risk', de: 'Niedrigeres Risiko', ar: 'خطر أدنى' },
			physician: {
				en: 'In the pooled trials, 5-year overall survival in this group was 82% and progression-free survival 55%. Other adverse lesions are not captured; see your local myeloma guideline.',
				de: 'In den gepoolten Studien lag das 5-Jahres-Gesamtüberleben dieser Gruppe bei 82%, das progressionsfreie bei 55%. Weitere ungünstige Aberrationen sind nicht erfasst; siehe Ihre lokale Myelom-Leitlinie.',
				ar: 'في التجارب المجمّعة بلغت البقيا الكلية لهذه الفئة بعد 5 سنوات 82% والبقيا دون ترقٍّ 55%. لا يشمل النظام الشذوذات السيئة الأخرى، فراجع الإرشادات المحلية للورم النقوي.',
			},
			patient: {
				en: 'Your blood and bone marrow tests fall in the most favourable of the three myeloma groups. Your blood specialist will read this together with your symptoms.',
				de: 'Ihre Blut- und Knochenmarkbefunde fallen in die günstigste der drei Myelomgruppen. Ihr hämatologisches Team wertet das zusammen mit Ihren Beschwerden.',
				ar: 'تقع فحوص دمك ونخاع عظمك في أفضل فئات المايلوما الثلاث. سيقرأ طبيب الدم ذلك مع أعراضك.',
			},
		},
		II: {
			label: { en: 'Intermediate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: 'Patients who met neither stage I nor III had a 5-year overall survival of 62% and progression-free survival of 36%. The group is large and mixed, and local protocols may subdivide it.',
				de: 'Wer weder Stadium I noch III erfüllte, hatte ein 5-Jahres-Gesamtüberleben von 62% und ein progressionsfreies von 36%. Die Gruppe ist groß und heterogen; lokale Protokolle können sie unterteilen.',
				ar: 'من لم يستوفِ المرحلة I ولا III بلغت بقياه الكلية بعد 5 سنوات 62% ودون ترقٍّ 36%. الفئة كبيرة ومتباينة، وقد تقسّمها البروتوكولات المحلية.',
			},
			patient: {
				en: 'Your results fall in the middle group, like those of most people with myeloma. The course varies a lot in this group, so ask your blood specialist about your own findings.',
				de: 'Ihre Werte fallen wie bei den meisten Menschen mit Myelom in die mittlere Gruppe. Der Verlauf ist darin sehr verschieden; fragen Sie Ihr hämatologisches Team nach Ihren Befunden.',
				ar: 'تقع نتائجك في الفئة الوسطى كمعظم المصابين بالمايلوما. يتفاوت المسار كثيرًا فيها، فاسأل طبيب الدم عن نتائجك أنت.',
			},
		},
		III: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'ISS III with raised LDH or high-risk cytogenetics had a 5-year overall survival of 40% and progression-free survival of 24%. The trials predate current therapy; your local high-risk myeloma protocol applies.',
				de: 'ISS III mit erhöhter LDH oder Hochrisiko-Zytogenetik hatte ein 5-Jahres-Gesamtüberleben von 40% und ein progressionsfreies von 24%. Die Studien sind älter als heutige Therapien; es gilt Ihr lokales Protokoll für Hochrisiko-Myelome.',
				ar: 'مع ISS III وارتفاع LDH أو شذوذات مرتفعة الخطر بلغت البقيا الكلية بعد 5 سنوات 40% ودون ترقٍّ 24%. التجارب أقدم من العلاجات الحالية، ويسري البروتوكول المحلي للورم النقوي مرتفع الخطر.',
			},
			patient: {
				en: 'Your results suggest a more active form of myeloma. The groups come from older studies and cannot predict your own course, which your blood specialist can discuss with you.',
				de: 'Ihre Werte sprechen für eine aktivere Form des Myeloms. Die Gruppen stammen aus älteren Studien und sagen Ihren eigenen Verlauf nicht voraus; darüber kann Ihr hämatologisches Team mit Ihnen sprechen.',
				ar: 'تشير نتائجك إلى شكل أنشط من المايلوما. الفئات مستمدة من دراسات أقدم ولا تتنبأ بمسار حالتك، ويمكن لطبيب الدم مناقشته معك.',
			},
		},
	},
}
