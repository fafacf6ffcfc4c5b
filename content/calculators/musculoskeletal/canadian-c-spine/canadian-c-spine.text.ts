import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'Canadian C-Spine Rule', de: 'Kanadische HWS-Regel', ar: 'القاعدة الكندية للعمود الرقبي' },
	aliases: {
		en: ['CCR', 'CCSR', 'Canadian cervical spine rule'],
		de: ['CCR', 'Canadian C-Spine Rule'],
		ar: ['القاعدة الكندية للرقبة', 'كنديان سي سباين'],
	},
	keywords: {
		en: [
			'cervical spine injury',
			'neck injury',
			'whiplash',
			'c-spine clearance',
			'neck X-ray',
			'car accident',
			'cervical collar',
			'broken neck',
			'neck CT',
			'neck pain',
		],
		de: [
			'HWS-Trauma',
			'Schleudertrauma',
			'Halswirbelsäule',
			'HWS-Distorsion',
			'Auffahrunfall',
			'HWS Röntgen',
			'Nackenschmerz nach Unfall',
		],
		ar: [
			'إصابة العمود الرقبي',
			'إصابة الرقبة',
			'ألم الرقبة بعد حادث',
			'إصابة مصعية',
			'كسر الفقرات العنقية',
			'أشعة الرقبة',
			'حادث سيارة',
		],
	},
	purpose: {
		en: 'Risk of cervical spine injury in alert, stable trauma patients',
		de: 'Risiko einer HWS-Verletzung bei wachen, stabilen Verletzten',
		ar: 'خطر إصابة العمود الرقبي لدى المصابين اليقظين المستقرين',
	},
	variant: {
		en: 'Stiell 2001, three questions',
		de: 'Stiell 2001, drei Fragen',
		ar: 'نسخة Stiell 2001 بثلاثة أسئلة',
	},
	population: {
		en: 'Alert, stable patients aged 16 or older, within 48 hours of blunt trauma to the head or neck.',
		de: 'Wache, stabile Personen ab 16 Jahren binnen 48 Stunden nach stumpfem Kopf- oder Halstrauma.',
		ar: 'اليقظون المستقرون بعمر 16 سنة فأكثر، خلال 48 ساعة من رض كليل في الرأس أو الرقبة.',
	},
	pitfalls: [
		{
			en: 'The order matters: the rule tests rotation only with no high-risk factor and at least one low-risk factor.',
			de: 'Die Reihenfolge zählt: Die Regel prüft die Rotation nur ohne Hochrisikofaktor und mit mindestens einem Niedrigrisikofaktor.',
			ar: 'الترتيب مهم: لا تختبر القاعدة الدوران إلا بغياب عوامل الخطر المرتفع ووجود عامل خطر منخفض واحد على الأقل.',
		},
		{
			en: 'The outcome was clinically important injury, which leaves out minor fractures such as an isolated spinous process.',
			de: 'Endpunkt war die klinisch bedeutsame Verletzung; kleine Frakturen, etwa isoliert am Dornfortsatz, zählten nicht.',
			ar: 'كانت الحصيلة المدروسة الإصابة المهمة سريريًا، ولا تشمل الكسور الصغيرة ككسر ناتئ شوكي معزول.',
		},
	],
	formNote: {
		en: 'For alert (GCS 15), stable patients aged 16 or older after blunt trauma. Neck rotation appears only when the rule allows testing it.',
		de: 'Für wache (GCS 15), stabile Personen ab 16 Jahren nach stumpfem Trauma. Die Kopfdrehung erscheint nur, wenn die Regel ihre Prüfung erlaubt.',
		ar: 'لليقظين (GCS 15) المستقرين بعمر 16 سنة فأكثر بعد رض كليل. لا يظهر سؤال دوران الرقبة إلا إذا سمحت القاعدة باختباره.',
	},
	sections: {
		exclusions: { en: 'Exclusions', de: 'Ausschlusskriterien', ar: 'معايير الاستبعاد' },
		highRisk: { en: 'High-risk factors', de: 'Hochrisikofaktoren', ar: 'عوامل الخطر المرتفع' },
		lowRisk: { en: 'Low-risk factors', de: 'Niedrigrisikofaktoren', ar: 'عوامل الخطر المنخفض' },
		rotation: { en: 'Neck rotation', de: 'Kopfdrehung', ar: 'دوران الرقبة' },
	},
	inputs: {
		notAlertOrUnstable: {
			label: {
				en: 'Not alert, unstable or paralysed',
				de: 'Nicht wach, instabil oder gelähmt',
				ar: 'غير يقظ أو غير مستقر أو مشلول',
			},
			hint: {
				en: 'GCS below 15, abnormal vital signs or acute paralysis',
				de: 'GCS unter 15, gestörte Vitalzeichen oder akute Lähmung',
				ar: 'GCS أقل من 15، أو اضطراب العلامات الحيوية، أو شلل حاد',
			},
		},
		ageUnder16: { label: { en: 'Age below 16', de: 'Alter unter 16 Jahren', ar: 'العمر أقل من 16 سنة' } },
		otherExclusion: {
			label: { en: 'Another exclusion', de: 'Anderes Ausschlusskriterium', ar: 'سبب استبعاد آخر' },
			hint: {
				en: 'Penetrating trauma, injury over 48 hours ago, known vertebral disease, previous cervical spine surgery, or pregnancy',
				de: 'Penetrierendes Trauma, Unfall vor über 48 Stunden, bekannte Wirbelsäulenerkrankung, frühere HWS-Operation oder Schwangerschaft',
				ar: 'رض نافذ، أو إصابة منذ أكثر من 48 ساعة، أو مرض فقري معروف، أو جراحة سابقة في العمود الرقبي، أو حمل',
			},
		},
		age65OrOver: commonInputText.age65OrOver,
		dangerousMechanism: {
			label: { en: 'Dangerous mechanism', de: 'Gefährlicher Unfallmechanismus', ar: 'آلية إصابة خطرة' },
			hint: {
				en: 'Fall from at least 1 m (3 ft) or 5 stairs; axial load to the head, as in diving; crash above 100 km/h, rollover or ejection; motorised recreational vehicle; bicycle collision',
				de: 'Sturz ab 1 m (3 ft) oder 5 Stufen; axiale Stauchung, etwa Kopfsprung; Kollision über 100 km/h, Überschlag oder Herausschleudern; motorisiertes Freizeitfahrzeug; Fahrradkollision',
				ar: 'سقوط من 1 m (3 ft) أو 5 درجات سلّم فأكثر؛ حمل محوري على الرأس كالغطس؛ حادث بسرعة أعلى من 100 km/h أو انقلاب أو قذف من المركبة؛ مركبة ترفيهية آلية؛ اصطدام دراجة',
			},
		},
		limbParesthesia: {
			label: { en: 'Paraesthesia in the limbs', de: 'Parästhesien der Extremitäten', ar: 'مذل في الأطراف' },
			hint: {
				en: 'Tingling or numbness in an arm or leg',
				de: 'Kribbeln oder Taubheit in Arm oder Bein',
				ar: 'تنميل أو خدر في ذراع أو ساق',
			},
		},
		simpleRearEndCollision: {
			label: { en: 'Simple rear-end collision', de: 'Einfacher Heckaufprall', ar: 'اصطدام خلفي بسيط' },
			hint: {
				en: 'Not if pushed into oncoming traffic, rolled over, or hit by a bus, large lorry or high-speed vehicle',
				de: 'Nicht, wenn das Auto in den Gegenverkehr geschoben wurde, sich überschlug oder ein Bus, großer Lkw oder schnelles Fahrzeug auffuhr',
				ar: 'لا يشمل الدفع إلى الاتجاه المعاكس أو الانقلاب أو صدمة حافلة أو شاحنة كبيرة أو مركبة مسرعة',
			},
		},
		sittingPosition: {
			label: {
				en: 'Sitting in the emergency department',
				de: 'Sitzt in der Notaufnahme',
				ar: 'جالس في قسم الطوارئ',
			},
		},
		ambulatory: {
			label: {
				en: 'Has walked since the injury',
				de: 'Nach dem Unfall selbst gelaufen',
				ar: 'مشى في أي وقت بعد الإصابة',
			},
		},
		delayedNeckPain: {
			label: { en: 'Delayed onset of neck pain', de: 'Verzögerter Nackenschmerz', ar: 'تأخر بدء ألم الرقبة' },
			hint: {
				en: 'Not immediately after the injury',
				de: 'Nicht unmittelbar nach dem Unfall',
				ar: 'لم يبدأ فور الإصابة',
			},
		},
		midlineTendernessAbsent: {
			label: {
				en: 'Midline is free of tenderness',
				de: 'Mittellinie frei von Druckschmerz',
				ar: 'الخط الناصف خالٍ من الإيلام',
			},
			hint: {
				en: 'Switch on if palpating the cervical spinous processes is painless',
				de: 'Einschalten, wenn das Abtasten der HWS-Dornfortsätze schmerzfrei ist',
				ar: 'فعّله إذا كان جس النواتئ الشوكية الرقبية غير مؤلم',
			},
		},
		neckRotation: {
			label: {
				en: 'Rotates 45° to both sides',
				de: 'Drehung um 45° zu beiden Seiten',
				ar: 'الدوران 45 درجة إلى الجهتين',
			},
			hint: {
				en: 'Active movement by the patient, never by the examiner',
				de: 'Aktiv durch die verletzte Person, nie passiv geführt',
				ar: 'حركة فاعلة يؤديها المريض بنفسه، لا الفاحص',
			},
			options: {
				able: { label: { en: 'Able', de: 'Möglich', ar: 'يستطيع' } },
				unable: { label: { en: 'Unable', de: 'Nicht möglich', ar: 'لا يستطيع' } },
			},
		},
	},
	terms: {
		anyHighRiskFactor: {
			en: 'Any high-risk factor',
			de: 'Mindestens ein Hochrisikofaktor',
			ar: 'أي عامل خطر مرتفع',
		},
		highRiskEffect: {
			en: 'One is enough for high risk and ends the rule',
			de: 'Einer genügt für hohes Risiko und beendet die Regel',
			ar: 'يكفي عامل واحد للخطر المرتفع وتنتهي به القاعدة',
		},
		anyLowRiskFactor: {
			en: 'Any low-risk factor',
			de: 'Mindestens ein Niedrigrisikofaktor',
			ar: 'أي عامل خطر منخفض',
		},
		lowRiskEffect: {
			en: 'One is needed before rotation is tested',
			de: 'Einer ist nötig, bevor die Drehung geprüft wird',
			ar: 'يلزم عامل واحد قبل اختبار الدوران',
		},
		rotationEffect: {
			en: 'The last condition for low risk',
			de: 'Die letzte Bedingung für niedriges Risiko',
			ar: 'الشرط الأخير للخطر المنخفض',
		},
	},
	reasons: {
		notAlertOrUnstable: {
			en: 'The rule does not apply with reduced consciousness, unstable vital signs or paralysis. Each is an emergency in itself. Get medical help now.',
			de: 'Die Regel gilt nicht bei Bewusstseinsminderung, instabilen Vitalzeichen oder Lähmung. Jedes davon ist für sich ein Notfall. Holen Sie sofort ärztliche Hilfe.',
			ar: 'لا تنطبق القاعدة مع نقص الوعي أو عدم استقرار العلامات الحيوية أو الشلل. كلٌّ منها حالة طارئة بذاته. اطلب المساعدة الطبية الآن.',
		},
		ageUnder16: {
			en: 'The study enrolled no one younger than 16, so the rule gives no result for a child. For neck pain, numbness or weakness after an injury, get medical help now.',
			de: 'Die Studie schloss niemanden unter 16 Jahren ein, daher liefert die Regel für Kinder kein Ergebnis. Bei Nackenschmerz, Taubheit oder Schwäche nach einem Unfall holen Sie sofort ärztliche Hilfe.',
			ar: 'لم تشمل الدراسة من هم دون 16 سنة، لذا لا تعطي القاعدة نتيجة للأطفال. عند ألم الرقبة أو الخدر أو الضعف بعد إصابة، اطلب المساعدة الطبية الآن.',
		},
		otherExclusion: {
			en: 'The study left out such patients, so the rule cannot estimate their risk of a neck injury. For neck pain, numbness or weakness after an injury, get medical help now.',
			de: 'Die Studie schloss solche Personen aus, daher kann die Regel ihr Risiko einer HWS-Verletzung nicht einschätzen. Bei Nackenschmerz, Taubheit oder Schwäche nach einem Unfall holen Sie sofort ärztliche Hilfe.',
			ar: 'استبعدت الدراسة هؤلاء المرضى، فلا تستطيع القاعدة تقدير خطر إصابة الرقبة لديهم. عند ألم الرقبة أو الخدر أو الضعف بعد إصابة، اطلب المساعدة الطبية الآن.',
		},
	},
	bands: {
		'low-risk': {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'All three questions point to low risk. Sensitivity for clinically important injury was 100% in the derivation and 99.4% in a later validation; your local clearance pathway applies.',
				de: 'Alle drei Fragen sprechen für ein niedriges Risiko. Die Sensitivität für klinisch bedeutsame Verletzungen betrug 100% in der Ableitung und 99.4% in einer späteren Validierung; es gilt Ihr lokaler Standard zur HWS-Freigabe.',
				ar: 'تشير الأسئلة الثلاثة إلى خطر منخفض. بلغت الحساسية للإصابة المهمة سريريًا 100% في الاشتقاق و99.4% في دراسة تحقق لاحقة، والمرجع هو البروتوكول المحلي لتقييم سلامة الرقبة.',
			},
			patient: {
				en: 'The accident and the way you can turn your head make a serious neck injury unlikely. Should an arm or leg become numb or weak, get medical help now.',
				de: 'Unfallhergang und Beweglichkeit des Kopfes machen eine ernste Halsverletzung unwahrscheinlich. Wird ein Arm oder Bein taub oder schwach, holen Sie sofort ärztliche Hilfe.',
				ar: 'طبيعة الحادث وقدرتك على إدارة رأسك تجعلان الإصابة الخطيرة في الرقبة غير مرجحة. إذا أصاب ذراعك أو ساقك خدر أو ضعف، اطلب المساعدة الطبية الآن.',
			},
		},
		'limited-rotation': {
			label: {
				en: 'Not low risk: rotation limited',
				de: 'Regel positiv: Drehung begrenzt',
				ar: 'الخطر غير منخفض: دوران محدود',
			},
			physician: {
				en: 'A low-risk factor allowed testing, but active rotation fell short of 45° on at least one side. The rule is positive at its third question; continue by your local cervical trauma pathway.',
				de: 'Ein Niedrigrisikofaktor erlaubte die Prüfung, doch die aktive Rotation blieb auf mindestens einer Seite unter 45°. Die Regel ist in der dritten Frage positiv; verfahren Sie nach Ihrem lokalen HWS-Trauma-Standard.',
				ar: 'سمح عامل خطر منخفض بالاختبار، لكن الدوران الفاعل لم يبلغ 45 درجة في جهة واحدة على الأقل. القاعدة إيجابية عند سؤالها الثالث، فتابع وفق البروتوكول المحلي لرضوض الرقبة.',
			},
			patient: {
				en: 'The head does not turn far enough for this check to be reassuring. Do not force the movement. Get medical help now.',
				de: 'Der Kopf lässt sich nicht weit genug drehen, um Entwarnung zu geben. Erzwingen Sie die Bewegung nicht. Holen Sie sofort ärztliche Hilfe.',
				ar: 'لا يدور الرأس بما يكفي ليكون هذا الفحص مطمئنًا. لا تُجبر رقبتك على الحركة. اطلب المساعدة الطبية الآن.',
			},
		},
		'no-low-risk-factor': {
			label: {
				en: 'Not low risk: unsafe to test',
				de: 'Regel positiv: nicht prüfbar',
				ar: 'الخطر غير منخفض: الاختبار غير آمن',
			},
			physician: {
				en: 'None of the factors that made testing rotation safe in the study is present. The rule is therefore positive at its second question, even without a high-risk factor.',
				de: 'Keiner der Faktoren liegt vor, die in der Studie eine sichere Rotationsprüfung erlaubten. Die Regel ist damit in der zweiten Frage positiv, auch ohne Hochrisikofaktor.',
				ar: 'لا يوجد أي من العوامل التي جعلت اختبار الدوران آمنًا في الدراسة. لذا فالقاعدة إيجابية عند سؤالها الثاني، حتى دون عامل خطر مرتفع.',
			},
			patient: {
				en: 'None of the reassuring signs after a neck injury applies. Do not try out turning your head. Get medical help now.',
				de: 'Keines der beruhigenden Zeichen nach einer Halsverletzung trifft zu. Probieren Sie nicht aus, den Kopf zu drehen. Holen Sie sofort ärztliche Hilfe.',
				ar: 'لا تنطبق أي من العلامات المطمئنة بعد إصابة الرقبة. لا تجرّب إدارة رأسك. اطلب المساعدة الطبية الآن.',
			},
		},
		'high-risk': {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'A high-risk factor makes the rule positive at its first question, and rotation is not tested. The rule’s specificity was 42.5%; follow your local pathway for suspected cervical injury.',
				de: 'Ein Hochrisikofaktor macht die Regel in der ersten Frage positiv; die Rotation wird nicht geprüft. Die Spezifität der Regel betrug 42.5%; folgen Sie Ihrem lokalen Standard bei Verdacht auf HWS-Verletzung.',
				ar: 'يجعل عامل الخطر المرتفع القاعدة إيجابية عند سؤالها الأول، ولا يُختبر الدوران. بلغت نوعية القاعدة 42.5%، فاتبع البروتوكول المحلي للاشتباه بإصابة رقبية.',
			},
			patient: {
				en: 'Your age, the kind of accident or tingling in a limb raises the chance of a serious neck injury. Move as little as you can. Get medical help now.',
				de: 'Ihr Alter, die Art des Unfalls oder Kribbeln in Arm oder Bein erhöht die Gefahr einer ernsten Halsverletzung. Bewegen Sie sich möglichst wenig. Holen Sie sofort ärztliche Hilfe.',
				ar: 'عمرك أو نوع الحادث أو التنميل في أحد الأطراف يزيد احتمال إصابة خطيرة في الرقبة. قلّل حركتك قدر الإمكان. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
