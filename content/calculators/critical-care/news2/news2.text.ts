import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'NEWS2', de: 'NEWS2', ar: 'مقياس NEWS2' },
	aliases: {
		en: ['NEWS', 'NEWS 2', 'National Early Warning Score', 'EWS'],
		de: ['NEWS', 'NEWS 2', 'National Early Warning Score', 'Frühwarnscore'],
		ar: ['NEWS', 'نيوز', 'مقياس الإنذار المبكر الوطني'],
	},
	keywords: {
		en: [
			'deteriorating patient',
			'early warning',
			'vital signs',
			'observations',
			'sepsis',
			'escalation',
			'rapid response',
			'vitals',
			'obs',
		],
		de: [
			'Verschlechterung',
			'Frühwarnsystem',
			'Vitalzeichen',
			'Vitalparameter',
			'Sepsis',
			'Notfallteam',
			'Überwachung',
		],
		ar: [
			'تدهور المريض',
			'الإنذار المبكر',
			'العلامات الحيوية',
			'الإنتان',
			'الاستجابة السريعة',
			'مراقبة المريض',
		],
	},
	purpose: {
		en: 'Early warning of deterioration from vital signs',
		de: 'Frühwarnung vor Verschlechterung anhand der Vitalzeichen',
		ar: 'الإنذار المبكر بالتدهور من العلامات الحيوية',
	},
	variant: {
		en: 'Royal College of Physicians, 2017',
		de: 'Royal College of Physicians, 2017',
		ar: 'الكلية الملكية للأطباء، 2017',
	},
	population: {
		en: 'Acutely ill or hospitalised people aged 16 or older who are not pregnant.',
		de: 'Akut erkrankte oder stationär behandelte Personen ab 16 Jahren, die nicht schwanger sind.',
		ar: 'المصابون بمرض حاد أو المنوّمون بعمر 16 سنة فأكثر من غير الحوامل.',
	},
	pitfalls: [
		{
			en: 'COPD alone is no reason for SpO₂ scale 2, which can hide hypoxaemia in other patients.',
			de: 'COPD allein begründet nicht die SpO₂-Skala 2, die bei anderen Personen eine Hypoxämie verdecken kann.',
			ar: 'الداء الرئوي الانسدادي المزمن وحده لا يبرر سلّم SpO₂ رقم 2، فقد يخفي نقص الأكسجة لدى غير من وُضع لهم.',
		},
		{
			en: 'The score can be unreliable after spinal cord injury.',
			de: 'Nach einer Rückenmarkverletzung kann der Score unzuverlässig sein.',
			ar: 'قد لا يكون المقياس موثوقًا بعد إصابة النخاع الشوكي.',
		},
		{
			en: 'NEWS2 © Royal College of Physicians 2017. The College has not reviewed this wording or its translations.',
			de: 'NEWS2 © Royal College of Physicians 2017. Das College hat diesen Wortlaut und seine Übersetzungen nicht geprüft.',
			ar: 'حقوق NEWS2 للكلية الملكية للأطباء 2017. لم تراجع الكلية هذه الصياغة ولا ترجماتها.',
		},
	],
	formNote: {
		en: 'Use one set of observations. Not for children under 16 or in pregnancy.',
		de: 'Verwenden Sie gleichzeitig erhobene Werte. Nicht für Kinder unter 16 Jahren oder Schwangere.',
		ar: 'استخدم قياسات أُخذت في وقت واحد. ليس لمن عمره أقل من 16 سنة ولا للحوامل.',
	},
	sections: {
		breathing: { en: 'Breathing', de: 'Atmung', ar: 'التنفس' },
		circulation: { en: 'Circulation', de: 'Kreislauf', ar: 'الدوران' },
		general: { en: 'General condition', de: 'Allgemeinzustand', ar: 'الحالة العامة' },
	},
	inputs: {
		respiratoryRate: { label: quantities.respiratoryRate.name },
		spo2Scale: {
			label: { en: 'SpO₂ scale', de: 'SpO₂-Skala', ar: 'سلّم SpO₂' },
			hint: {
				en: 'Scale 2 only in confirmed hypercapnic respiratory failure with a prescribed target of 88–92%',
				de: 'Skala 2 nur bei gesichertem hyperkapnischem Atemversagen mit angeordnetem Ziel von 88–92%',
				ar: 'السلّم 2 فقط لفشل تنفسي مؤكد مع فرط ثاني أكسيد الكربون وهدف موصوف 88–92%',
			},
			options: {
				'scale-1': { label: { en: 'Scale 1: standard', de: 'Skala 1: Standard', ar: 'السلّم 1: المعتاد' } },
				'scale-2': {
					label: { en: 'Scale 2: hypercapnia', de: 'Skala 2: Hyperkapnie', ar: 'السلّم 2: فرط CO₂' },
				},
			},
		},
		spo2: { label: quantities.oxygenSaturation.name },
		supplementalOxygen: { label: { en: 'Supplemental oxygen', de: 'Sauerstoffgabe', ar: 'أكسجين إضافي' } },
		systolicBloodPressure: commonInputText.systolicBloodPressure,
		heartRate: { label: quantities.heartRate.name },
		consciousness: {
			label: { en: 'Consciousness', de: 'Bewusstsein', ar: 'الوعي' },
			options: {
				alert: { label: { en: 'Alert', de: 'Wach', ar: 'يقظ' } },
				cvpu: {
					label: {
						en: 'Newly confused or not alert',
						de: 'Neu verwirrt oder nicht wach',
						ar: 'تخليط حديث أو غير يقظ',
					},
					hint: {
						en: 'New confusion, response only to voice or pain, or no response',
						de: 'Neue Verwirrtheit, Reaktion nur auf Ansprache oder Schmerz oder keine Reaktion',
						ar: 'تخليط ذهني حديث، أو استجابة للصوت أو الألم فقط، أو لا استجابة',
					},
				},
			},
		},
		temperature: { label: quantities.temperature.name },
		under16OrPregnant: {
			label: {
				en: 'Under 16 or pregnant',
				de: 'Unter 16 Jahren oder schwanger',
				ar: 'العمر أقل من 16 سنة أو وجود حمل',
			},
		},
	},
	reasons: {
		childOrPregnancy: {
			en: 'Normal vital signs differ in children and in pregnancy. Use a paediatric or maternity early warning score.',
			de: 'Bei Kindern und Schwangeren gelten andere Normwerte. Verwenden Sie einen pädiatrischen oder geburtshilflichen Frühwarnscore.',
			ar: 'تختلف العلامات الحيوية الطبيعية لدى الأطفال والحوامل. استخدم مقياس إنذار مبكر خاصًا بالأطفال أو بالحوامل.',
		},
	},
	alerts: {
		redScore: {
			physician: {
				en: 'A single parameter scores 3. This red score is an urgent trigger at any total.',
				de: 'Ein Einzelparameter erreicht 3 Punkte. Dieser rote Wert ist bei jeder Summe ein dringliches Alarmkriterium.',
				ar: 'سجّل أحد المعايير منفردًا 3 نقاط. هذه القيمة الحمراء إنذار عاجل أيًا كان المجموع.',
			},
			patient: {
				en: 'At least one measurement is far from normal, whatever the total. Get medical help now.',
				de: 'Mindestens ein Messwert weicht stark ab, unabhängig von der Summe. Holen Sie sofort ärztliche Hilfe.',
				ar: 'أحد القياسات على الأقل بعيد جدًا عن الطبيعي مهما كان المجموع. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bandGroups: {
		noRedScore: {
			en: 'No parameter scores 3',
			de: 'Kein Parameter mit 3 Punkten',
			ar: 'لا معيار يسجّل 3 نقاط',
		},
		redScore: {
			en: 'A parameter scores 3',
			de: 'Ein Parameter mit 3 Punkten',
			ar: 'أحد المعايير يسجّل 3 نقاط',
		},
	},
	bands: {
		low: {
			label: { en: 'Low clinical risk', de: 'Niedriges Risiko', ar: 'خطر سريري منخفض' },
			physician: {
				en: 'A total of 0–4 without a red score is below the urgent triggers. A rising trend or clinical concern overrides it; your local policy sets the observation interval.',
				de: 'Eine Summe von 0–4 ohne roten Wert liegt unter den dringlichen Schwellen. Ein steigender Verlauf oder klinische Sorge haben Vorrang; das Messintervall legt Ihr lokaler Standard fest.',
				ar: 'المجموع 0–4 دون قيمة حمراء أدنى من عتبات الاستجابة العاجلة. تصاعد القيم أو القلق السريري مقدَّم عليه، وتحدد السياسة المحلية تواتر المراقبة.',
			},
			patient: {
				en: 'Taken together, these measurements are below the warning level. Speak up if you feel worse, even while the number stays low.',
				de: 'Zusammen liegen diese Messwerte unter der Warnschwelle. Melden Sie sich, wenn es Ihnen schlechter geht, auch wenn die Zahl niedrig bleibt.',
				ar: 'هذه القياسات بمجموعها دون مستوى الإنذار. أخبر من يرعاك إذا شعرت بتدهور حتى لو بقي الرقم منخفضًا.',
			},
		},
		lowMedium: {
			label: { en: 'Low to medium risk', de: 'Niedriges bis mittleres Risiko', ar: 'خطر منخفض إلى متوسط' },
			physician: {
				en: 'The total is below 5, but one parameter is extreme. The report places this at the level of an urgent ward-based response, which your local escalation policy defines.',
				de: 'Die Summe liegt unter 5, doch ein Parameter ist extrem. Der Bericht ordnet dem eine dringliche Reaktion auf Station zu, die Ihr lokaler Eskalationsplan festlegt.',
				ar: 'المجموع أقل من 5 لكن أحد المعايير شديد الاضطراب. يضع التقرير ذلك في مستوى الاستجابة العاجلة داخل القسم، وتحددها سياسة التصعيد المحلية.',
			},
			patient: {
				en: 'The total is low, but one finding is a warning sign by itself. Get medical help now.',
				de: 'Die Summe ist niedrig, aber ein Befund ist für sich allein ein Warnzeichen. Holen Sie sofort ärztliche Hilfe.',
				ar: 'المجموع منخفض، لكن إحدى النتائج علامة إنذار بحد ذاتها. اطلب المساعدة الطبية الآن.',
			},
		},
		medium: {
			label: { en: 'Medium clinical risk', de: 'Mittleres Risiko', ar: 'خطر سريري متوسط' },
			physician: {
				en: 'A total of 5–6 reaches the key threshold for an urgent response under your local escalation policy. With signs of infection, the report raises the question of sepsis here.',
				de: 'Eine Summe von 5–6 erreicht die zentrale Schwelle für eine dringliche Reaktion nach Ihrem lokalen Eskalationsplan. Bei Infektzeichen stellt der Bericht hier die Frage nach einer Sepsis.',
				ar: 'يبلغ المجموع 5–6 العتبة الرئيسية للاستجابة العاجلة وفق سياسة التصعيد المحلية. ومع علامات العدوى يطرح التقرير هنا احتمال الإنتان.',
			},
			patient: {
				en: 'Several measurements suggest that you may be becoming seriously unwell. Get medical help now.',
				de: 'Mehrere Messwerte deuten darauf hin, dass sich eine ernste Erkrankung entwickeln könnte. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تشير عدة قياسات إلى أن حالتك قد تتجه نحو الخطورة. اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High clinical risk', de: 'Hohes Risiko', ar: 'خطر سريري مرتفع' },
			physician: {
				en: 'A total of 7 or more is the report’s threshold for an emergency response with critical care skills. Follow your local emergency call procedure.',
				de: 'Ab 7 Punkten sieht der Bericht eine Notfallreaktion mit intensivmedizinischer Kompetenz vor. Folgen Sie Ihrer lokalen Notfallalarmierung.',
				ar: 'المجموع 7 فأكثر هو عتبة التقرير لاستجابة طارئة بمهارات العناية الحرجة. اتبع إجراء نداء الطوارئ المحلي.',
			},
			patient: {
				en: 'These measurements show a body under severe strain, and this is an emergency. Get medical help now.',
				de: 'Diese Messwerte zeigen eine schwere Belastung des Körpers; das ist ein Notfall. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تُظهر هذه القياسات أن الجسم تحت إجهاد شديد، وهذه حالة طارئة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
