import { commonInputText } from '../../common.text'
import { thrombosisLabels } from '../thrombosis.text'

export const text = {
	name: { en: 'Caprini score', de: 'Caprini-Score', ar: 'مقياس كابريني' },
	aliases: {
		en: ['Caprini', 'Caprini risk assessment model', 'Caprini RAM'],
		de: ['Caprini', 'Caprini-Risikomodell'],
		ar: ['كابريني', 'نموذج كابريني'],
	},
	keywords: {
		en: [
			'surgical VTE risk',
			'thromboprophylaxis',
			'postoperative thrombosis',
			'DVT prophylaxis',
			'blood clot after surgery',
			'venous thromboembolism',
			'LMWH',
		],
		de: [
			'Thromboserisiko',
			'Thromboseprophylaxe',
			'postoperative Thrombose',
			'Thrombose nach Operation',
			'Chirurgie',
			'VTE',
			'NMH',
		],
		ar: [
			'جلطة بعد العملية',
			'الوقاية من الخثار',
			'خطر الجلطات',
			'مرضى الجراحة',
			'الانصمام الخثاري الوريدي',
			'الوقاية من الجلطات',
		],
	},
	purpose: {
		en: 'Risk of venous thromboembolism around surgery',
		de: 'Perioperatives Risiko venöser Thromboembolien',
		ar: 'خطر الانصمام الخثاري الوريدي في فترة الجراحة',
	},
	variant: {
		en: 'Caprini 2005, with its original risk levels',
		de: 'Caprini 2005 mit den ursprünglichen Risikostufen',
		ar: 'نسخة Caprini 2005 بمستويات الخطر الأصلية',
	},
	population: {
		en: 'Adults in hospital, chiefly those who are having surgery.',
		de: 'Erwachsene im Krankenhaus, vor allem bei operativen Eingriffen.',
		ar: 'البالغون في المستشفى، ولا سيما من يخضعون لجراحة.',
	},
	pitfalls: [
		{
			en: 'Later versions weight BMI, length of surgery and cancer differently.',
			de: 'Spätere Fassungen gewichten BMI, Operationsdauer und Tumorerkrankung anders.',
			ar: 'تعطي النسخ اللاحقة أوزانًا مختلفة لكتلة الجسم ومدة الجراحة والسرطان.',
		},
		{
			en: 'The ACCP 2012 guideline groups the totals differently: 0, 1–2, 3–4, and 5 or more.',
			de: 'Die ACCP-Leitlinie 2012 gruppiert die Summen anders: 0, 1–2, 3–4 und ab 5.',
			ar: 'تقسّم إرشادات ACCP 2012 المجاميع على نحو آخر: 0، ثم 1–2، ثم 3–4، ثم 5 فأكثر.',
		},
	],
	sections: {
		general: { en: 'Patient and procedure', de: 'Person und Eingriff', ar: 'المريض والإجراء' },
		conditions: { en: 'Findings and conditions', de: 'Befunde und Erkrankungen', ar: 'الموجودات والأمراض' },
		lastMonth: { en: 'In the last month', de: 'Im letzten Monat', ar: 'خلال الشهر الأخير' },
		thrombophilia: {
			en: 'Thrombosis and thrombophilia',
			de: 'Thrombosen und Thrombophilie',
			ar: 'الخثار وأهبة التخثر',
		},
		women: { en: 'Women only', de: 'Nur bei Frauen', ar: 'للنساء فقط' },
	},
	inputs: {
		ageGroup: {
			label: { en: 'Age in years', de: 'Alter in Jahren', ar: 'العمر بالسنوات' },
			options: {
				'under-41': { label: { en: 'Up to 40', de: 'Bis 40', ar: '40 فأقل' } },
				'41-60': { label: { en: '41–60', de: '41–60', ar: '41–60' } },
				'61-74': { label: { en: '61–74', de: '61–74', ar: '61–74' } },
				'75-or-over': { label: { en: '75 or older', de: 'Ab 75', ar: '75 فأكثر' } },
			},
		},
		surgery: {
			label: { en: 'Planned surgery', de: 'Geplanter Eingriff', ar: 'الجراحة المقررة' },
			options: {
				none: { label: { en: 'None', de: 'Keiner', ar: 'لا توجد' } },
				minor: {
					label: { en: 'Minor surgery', de: 'Kleiner Eingriff', ar: 'جراحة صغرى' },
					hint: { en: 'Up to 45 minutes', de: 'Bis 45 Minuten', ar: '45 دقيقة فأقل' },
				},
				arthroscopic: { label: { en: 'Arthroscopy', de: 'Arthroskopie', ar: 'تنظير مفصل' } },
				major: {
					label: { en: 'Major surgery', de: 'Großer Eingriff', ar: 'جراحة كبرى' },
					hint: { en: 'Longer than 45 minutes', de: 'Länger als 45 Minuten', ar: 'أكثر من 45 دقيقة' },
				},
				laparoscopic: {
					label: { en: 'Laparoscopy', de: 'Laparoskopie', ar: 'تنظير البطن' },
					hint: { en: 'Longer than 45 minutes', de: 'Länger als 45 Minuten', ar: 'أكثر من 45 دقيقة' },
				},
				'lower-extremity-arthroplasty': {
					label: {
						en: 'Elective hip or knee replacement',
						de: 'Elektiver Hüft- oder Kniegelenkersatz',
						ar: 'استبدال اختياري للورك أو الركبة',
					},
				},
			},
		},
		mobility: {
			label: { en: 'Mobility', de: 'Mobilität', ar: 'الحركة' },
			options: {
				ambulatory: { label: { en: 'Up and walking', de: 'Gehfähig', ar: 'يمشي' } },
				'medical-bed-rest': {
					label: {
						en: 'Medical patient on bed rest',
						de: 'Bettruhe bei internistischer Erkrankung',
						ar: 'مريض باطني يلزم الفراش',
					},
				},
				'confined-to-bed-over-72-hours': {
					label: {
						en: 'In bed for over 72 hours',
						de: 'Über 72 Stunden bettlägerig',
						ar: 'ملازم للفراش أكثر من 72 ساعة',
					},
				},
			},
		},
		bmiOver25: {
			label: { en: 'BMI above 25 kg/m²', de: 'BMI über 25 kg/m²', ar: 'مؤشر كتلة الجسم أعلى من 25 kg/m²' },
		},
		swollenLegs: {
			label: { en: 'Legs currently swollen', de: 'Aktuelle Beinschwellung', ar: 'تورم حالي في الساقين' },
		},
		varicoseVeins: { label: { en: 'Varicose veins', de: 'Varikose', ar: 'دوالي الساقين' } },
		inflammatoryBowelDisease: {
			label: {
				en: 'Inflammatory bowel disease',
				de: 'Chronisch-entzündliche Darmerkrankung',
				ar: 'داء الأمعاء الالتهابي',
			},
		},
		acuteMyocardialInfarction: {
			label: {
				en: 'Acute myocardial infarction',
				de: 'Akuter Myokardinfarkt',
				ar: 'احتشاء حاد في عضلة القلب',
			},
		},
		copd: {
			label: {
				en: 'COPD or impaired lung function',
				de: 'COPD oder gestörte Lungenfunktion',
				ar: 'داء رئوي انسدادي مزمن أو خلل وظيفة الرئة',
			},
		},
		malignancy: {
			label: {
				en: 'Cancer, current or previous',
				de: 'Aktuelles oder früheres Malignom',
				ar: 'سرطان حالي أو سابق',
			},
		},
		centralVenousAccess: {
			label: {
				en: 'Central venous line or port',
				de: 'Zentraler Venenkatheter oder Port',
				ar: 'قثطار أو منفذ وريدي مركزي',
			},
		},
		recentMajorSurgery: {
			label: { en: 'Earlier major surgery', de: 'Vorangegangene große Operation', ar: 'جراحة كبرى سابقة' },
		},
		heartFailure: commonInputText.heartFailure,
		sepsis: { label: { en: 'Sepsis', de: 'Sepsis', ar: 'الإنتان' } },
		seriousLungDisease: {
			label: {
				en: 'Pneumonia or other serious lung disease',
				de: 'Pneumonie oder andere schwere Lungenerkrankung',
				ar: 'التهاب رئوي أو مرض رئوي شديد آخر',
			},
		},
		plasterCast: { label: { en: 'Immobilising cast', de: 'Ruhigstellung im Gips', ar: 'تثبيت بالجبس' } },
		hipPelvisOrLegFracture: {
			label: {
				en: 'Hip, pelvic or leg fracture',
				de: 'Hüft-, Becken- oder Beinfraktur',
				ar: 'كسر الورك أو الحوض أو الساق',
			},
		},
		stroke: { label: { en: 'Stroke', de: 'Schlaganfall', ar: 'سكتة دماغية' } },
		multipleTrauma: { label: { en: 'Multiple trauma', de: 'Polytrauma', ar: 'رضوح متعددة' } },
		spinalCordInjury: {
			label: {
				en: 'Spinal cord injury with paralysis',
				de: 'Rückenmarkverletzung mit Lähmung',
				ar: 'إصابة الحبل الشوكي مع شلل',
			},
		},
		previousDvtOrPe: { label: thrombosisLabels.previousDvtOrPe },
		familyHistoryOfThrombosis: {
			label: { en: 'Thrombosis in the family', de: 'Thrombosen in der Familie', ar: 'سوابق عائلية للخثار' },
		},
		factorVLeiden: { label: { en: 'Factor V Leiden', de: 'Faktor-V-Leiden', ar: 'العامل الخامس لايدن' } },
		prothrombinMutation: {
			label: {
				en: 'Prothrombin G20210A',
				de: 'Prothrombinmutation G20210A',
				ar: 'طفرة البروثرومبين G20210A',
			},
		},
		elevatedHomocysteine: {
			label: { en: 'Raised homocysteine', de: 'Erhöhtes Homocystein', ar: 'ارتفاع الهوموسيستين' },
		},
		lupusAnticoagulant: {
			label: { en: 'Lupus anticoagulant', de: 'Lupus-Antikoagulans', ar: 'مضاد التخثر الذئبي' },
		},
		anticardiolipinAntibodies: {
			label: {
				en: 'Raised anticardiolipin antibodies',
				de: 'Erhöhte Cardiolipin-Antikörper',
				ar: 'ارتفاع أضداد الكارديوليبين',
			},
		},
		heparinInducedThrombocytopenia: {
			label: {
				en: 'Heparin-induced thrombocytopenia',
				de: 'Heparininduzierte Thrombozytopenie',
				ar: 'قلة الصفيحات المحدثة بالهيبارين',
			},
		},
		otherThrombophilia: {
			label: { en: 'Other thrombophilia', de: 'Andere Thrombophilie', ar: 'أهبة تخثر أخرى' },
			hint: { en: 'Inherited or acquired', de: 'Angeboren oder erworben', ar: 'وراثية أو مكتسبة' },
		},
		hormoneUse: {
			label: {
				en: 'Oral contraceptive or hormone replacement',
				de: 'Orale Kontrazeption oder Hormonersatz',
				ar: 'حبوب منع الحمل أو معالجة هرمونية بديلة',
			},
		},
		pregnancyOrPostpartum: {
			label: {
				en: 'Pregnant, or gave birth in the last month',
				de: 'Schwanger oder Geburt im letzten Monat',
				ar: 'حمل أو ولادة خلال الشهر الأخير',
			},
		},
		adversePregnancyHistory: {
			label: {
				en: 'Previous pregnancy complication',
				de: 'Frühere Schwangerschaftskomplikation',
				ar: 'مضاعفات حمل سابقة',
			},
			hint: {
				en: 'Unexplained stillbirth, 3 or more miscarriages, or preterm birth with pre-eclampsia or growth restriction',
				de: 'Ungeklärte Totgeburt, mindestens 3 Fehlgeburten oder Frühgeburt mit Präeklampsie oder Wachstumsrestriktion',
				ar: 'إملاص غير مفسَّر، أو 3 إجهاضات تلقائية فأكثر، أو ولادة مبكرة مع مقدمات الارتعاج أو تقييد نمو الجنين',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'A total of 0 or 1 is the lowest of the four levels of 2005. Complications or unplanned bed rest add points, so score again as your local surgical VTE policy requires.',
				de: '0 oder 1 Punkt ist die niedrigste der vier Stufen von 2005. Komplikationen oder ungeplante Bettruhe erhöhen die Summe; erheben Sie sie nach lokalem Standard erneut.',
				ar: 'المجموع 0 أو 1 هو أدنى المستويات الأربعة في نسخة 2005. تضيف المضاعفات أو ملازمة الفراش الطارئة نقاطًا، فأعد الحساب وفق البروتوكول الجراحي المحلي.',
			},
			patient: {
				en: 'You have hardly any of the factors that favour blood clots around an operation. Clots can still form, so report a painful calf or breathlessness at once.',
				de: 'Sie haben kaum Faktoren, die Blutgerinnsel rund um eine Operation begünstigen. Sie können trotzdem entstehen; melden Sie Wadenschmerz oder Atemnot daher sofort.',
				ar: 'لا تكاد توجد لديك عوامل تهيئ للجلطات في فترة العملية. قد تتكوّن الجلطات رغم ذلك، فأبلغ فورًا عن ألم الربلة أو ضيق التنفس.',
			},
		},
		moderate: {
			label: { en: 'Moderate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: 'The 2005 model calls 2 points moderate, whereas ACCP 2012 groups them with 1 point. Check which grouping your local VTE policy uses.',
				de: 'Das Modell von 2005 nennt 2 Punkte ein mittleres Risiko, ACCP 2012 fasst sie mit 1 Punkt zusammen. Prüfen Sie, welche Einteilung Ihr lokaler VTE-Standard nutzt.',
				ar: 'يعدّ نموذج 2005 المجموع 2 خطرًا متوسطًا، بينما تضمه إرشادات ACCP 2012 إلى المجموع 1. تحقق من التقسيم المعتمد في البروتوكول المحلي للخثار.',
			},
			patient: {
				en: 'Your chance of a blood clot around an operation is somewhat raised. Mention it when the procedure is being planned.',
				de: 'Ihr Risiko für ein Blutgerinnsel rund um eine Operation ist etwas erhöht. Sprechen Sie es bei der Planung des Eingriffs an.',
				ar: 'احتمال إصابتك بجلطة في فترة العملية مرتفع قليلًا. اذكر ذلك عند التخطيط للإجراء.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'Totals of 3 and 4 form the second-highest level of 2005. Absolute rates differ by type of surgery, so use the VTE policy of the operating specialty.',
				de: '3 und 4 Punkte bilden die zweithöchste Stufe von 2005. Die absoluten Raten hängen vom Eingriff ab; maßgeblich ist der VTE-Standard des operierenden Fachs.',
				ar: 'يشكّل المجموعان 3 و4 ثاني أعلى مستوى في نسخة 2005. تختلف المعدلات المطلقة بنوع الجراحة، فاعتمد بروتوكول الخثار لدى التخصص الجراحي المعني.',
			},
			patient: {
				en: 'Your answers point to a clearly raised chance of a clot in the legs or lungs. Make sure that the surgical team knows every factor listed here.',
				de: 'Ihre Angaben sprechen für ein deutlich erhöhtes Risiko eines Gerinnsels in Bein oder Lunge. Das Operationsteam sollte jeden hier genannten Faktor kennen.',
				ar: 'تشير إجاباتك إلى ارتفاع واضح في احتمال جلطة الساق أو الرئة. تأكد من أن الفريق الجراحي يعرف كل عامل مذكور هنا.',
			},
		},
		highest: {
			label: { en: 'Highest risk', de: 'Höchstes Risiko', ar: 'أعلى درجات الخطر' },
			physician: {
				en: 'From 5 points the patient is in the top level, within which risk keeps rising with the total. The model does not score bleeding risk; your local VTE policy balances the two.',
				de: 'Ab 5 Punkten ist die oberste Stufe erreicht, in der das Risiko mit der Summe weiter steigt. Das Blutungsrisiko zählt das Modell nicht; beides wägt Ihr lokaler VTE-Standard ab.',
				ar: 'عند 5 نقاط فأكثر يبلغ المريض المستوى الأعلى، ويواصل الخطر فيه الارتفاع مع المجموع. لا يحتسب النموذج خطر النزف، والموازنة بينهما للبروتوكول المحلي.',
			},
			patient: {
				en: 'You are in the group most prone to blood clots, and that can last for weeks after leaving hospital. Discuss it with your care team, and treat leg swelling or sudden breathlessness as an emergency.',
				de: 'Sie gehören zur Gruppe mit der größten Neigung zu Blutgerinnseln, auch noch Wochen nach der Entlassung. Besprechen Sie das mit Ihrem Behandlungsteam; Beinschwellung oder plötzliche Atemnot sind ein Notfall.',
				ar: 'أنت في الفئة الأكثر عرضة للجلطات، وقد يستمر ذلك أسابيع بعد مغادرة المستشفى. ناقش الأمر مع فريقك الطبي، وعامل تورم الساق أو ضيق التنفس المفاجئ كحالة طارئة.',
			},
		},
	},
}
