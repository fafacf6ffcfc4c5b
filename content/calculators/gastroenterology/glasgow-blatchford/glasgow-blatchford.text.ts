import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'Glasgow-Blatchford score', de: 'Glasgow-Blatchford-Score', ar: 'مقياس غلاسكو-بلاتشفورد' },
	aliases: {
		en: ['GBS', 'Blatchford'],
		de: ['GBS', 'Blatchford-Score'],
		ar: ['بلاتشفورد', 'جلاسكو بلاتشفورد'],
	},
	keywords: {
		en: [
			'upper GI bleed',
			'gastrointestinal bleeding',
			'UGIB',
			'haematemesis',
			'hematemesis',
			'melaena',
			'melena',
			'vomiting blood',
			'black stool',
			'stomach bleeding',
			'GIB',
			'coffee-ground vomit',
		],
		de: [
			'obere gastrointestinale Blutung',
			'GI-Blutung',
			'OGIB',
			'Magenblutung',
			'Hämatemesis',
			'Meläna',
			'Teerstuhl',
			'Bluterbrechen',
			'schwarzer Stuhl',
			'Kaffeesatzerbrechen',
		],
		ar: [
			'نزف هضمي علوي',
			'نزيف الجهاز الهضمي',
			'نزيف المعدة',
			'قيء دموي',
			'تغوط زفتي',
			'براز أسود',
			'استفراغ دم',
		],
	},
	purpose: {
		en: 'Need for intervention in upper gastrointestinal bleeding',
		de: 'Interventionsbedarf bei oberer gastrointestinaler Blutung',
		ar: 'الحاجة إلى التدخل في النزف الهضمي العلوي',
	},
	variant: {
		en: 'Blatchford 2000, full score',
		de: 'Blatchford 2000, vollständiger Score',
		ar: 'نسخة Blatchford 2000 الكاملة',
	},
	population: {
		en: 'Adults who present with acute upper gastrointestinal bleeding, before endoscopy.',
		de: 'Erwachsene mit akuter oberer gastrointestinaler Blutung, vor der Endoskopie.',
		ar: 'البالغون الذين يراجعون بنزف هضمي علوي حاد، قبل التنظير.',
	},
	pitfalls: [
		{
			en: 'Urea in mg/dL is not BUN. Check which of the two the laboratory reports.',
			de: 'Harnstoff in mg/dL ist nicht Harnstoff-Stickstoff (BUN). Prüfen Sie, welchen der beiden Werte das Labor angibt.',
			ar: 'اليوريا بوحدة mg/dL تختلف عن BUN. تحقق أيهما يورده المختبر.',
		},
		{
			en: 'Haemoglobin can still be normal early in a major bleed.',
			de: 'Zu Beginn einer schweren Blutung kann das Hämoglobin noch normal sein.',
			ar: 'قد يبقى الهيموغلوبين طبيعيًا في بداية النزف الغزير.',
		},
		{
			en: 'The original low-risk group scored 0; current guidelines also include 1.',
			de: 'Ursprünglich galt nur 0 als niedriges Risiko; aktuelle Leitlinien schließen 1 ein.',
			ar: 'اقتصر الخطر المنخفض في الأصل على المجموع 0، وتضم إليه الإرشادات الحالية المجموع 1.',
		},
		{
			en: 'The high-risk band from 6 points is a convention, and studies use different limits.',
			de: 'Der Hochrisikobereich ab 6 Punkten ist eine Konvention; Studien verwenden unterschiedliche Grenzen.',
			ar: 'فئة الخطر المرتفع عند 6 نقاط فأكثر اصطلاحية، وتستخدم الدراسات حدودًا مختلفة.',
		},
	],
	sections: {
		history: { en: 'History', de: 'Anamnese', ar: 'القصة المرضية' },
		measurements: { en: 'Values at presentation', de: 'Werte bei Vorstellung', ar: 'القياسات عند المراجعة' },
	},
	inputs: {
		sex: commonInputText.sex,
		melena: {
			label: { en: 'Melaena', de: 'Meläna', ar: 'تغوط زفتي' },
			hint: {
				en: 'Black, tarry stool in this episode',
				de: 'Teerstuhl in dieser Episode',
				ar: 'براز أسود كالقطران في هذه النوبة',
			},
		},
		syncope: {
			label: { en: 'Syncope', de: 'Synkope', ar: 'إغماء' },
			hint: {
				en: 'Brief loss of consciousness in this episode',
				de: 'Kurze Bewusstlosigkeit in dieser Episode',
				ar: 'فقدان وعي عابر في هذه النوبة',
			},
		},
		liverDisease: {
			...commonInputText.liverDisease,
			hint: {
				en: 'Acute or chronic: known, or shown by clinical and laboratory findings',
				de: 'Akut oder chronisch: bekannt oder klinisch und laborchemisch belegt',
				ar: 'حاد أو مزمن: معروف سابقًا أو مثبت سريريًا ومخبريًا',
			},
		},
		heartFailure: {
			...commonInputText.heartFailure,
			hint: {
				en: 'Known, or shown by clinical findings and echocardiography',
				de: 'Bekannt oder klinisch und echokardiografisch belegt',
				ar: 'معروف سابقًا أو مثبت سريريًا وبتخطيط صدى القلب',
			},
		},
		heartRate100OrOver: {
			label: { en: 'Pulse 100/min or more', de: 'Puls ab 100/min', ar: 'النبض 100 في الدقيقة فأكثر' },
		},
		systolicBloodPressure: commonInputText.systolicBloodPressure,
		urea: { label: quantities.urea.name },
		hemoglobin: { label: quantities.hemoglobin.name },
	},
	bands: {
		low: {
			label: { en: 'Very low risk', de: 'Sehr niedriges Risiko', ar: 'خطر منخفض جدًا' },
			physician: {
				en: 'Guidelines class 0 or 1 as very low risk of transfusion, haemostatic intervention or death. The source of bleeding remains unknown; your local bleeding pathway applies.',
				de: 'Leitlinien werten 0 oder 1 als sehr niedriges Risiko für Transfusion, Blutstillung oder Tod. Die Blutungsquelle bleibt offen; es gilt Ihr lokaler Blutungsstandard.',
				ar: 'تعدّ الإرشادات المجموع 0 أو 1 خطرًا منخفضًا جدًا لنقل الدم أو الإرقاء أو الوفاة. يبقى مصدر النزف مجهولًا، والمرجع هو البروتوكول المحلي للنزف.',
			},
			patient: {
				en: 'These values show little sign of major blood loss, but a doctor still needs to assess the bleeding today. If you vomit blood, pass black stool or feel faint, get medical help now.',
				de: 'Die Werte sprechen kaum für einen großen Blutverlust, dennoch muss die Blutung heute ärztlich beurteilt werden. Bei Bluterbrechen, schwarzem Stuhl oder Schwindel holen Sie sofort ärztliche Hilfe.',
				ar: 'لا تُظهر هذه القيم دلائل تُذكر على فقد دم كبير، لكن يلزم أن يقيّم الطبيب النزف اليوم. إذا تقيأت دمًا أو كان برازك أسود أو شعرت بدوار، فاطلب المساعدة الطبية الآن.',
			},
		},
		increased: {
			label: { en: 'Increased risk', de: 'Erhöhtes Risiko', ar: 'خطر زائد' },
			physician: {
				en: 'From 2 points, the patient is outside the very low-risk group, and the need for intervention rises with the total. Follow your local pathway for upper gastrointestinal bleeding.',
				de: 'Ab 2 Punkten ist das Risiko nicht mehr sehr niedrig, und der Interventionsbedarf steigt mit der Summe. Folgen Sie Ihrem lokalen Standard für die obere gastrointestinale Blutung.',
				ar: 'عند المجموع 2 فأكثر يخرج المريض من فئة الخطر المنخفض جدًا، وتزداد الحاجة إلى التدخل بازدياد المجموع. اتبع البروتوكول المحلي للنزف الهضمي العلوي.',
			},
			patient: {
				en: 'Some findings suggest bleeding from the stomach or gut that may not stop by itself. Get medical help now.',
				de: 'Einige Befunde sprechen für eine Blutung aus Magen oder Darm, die vielleicht nicht von selbst aufhört. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تشير بعض النتائج إلى نزف من المعدة أو الأمعاء قد لا يتوقف من تلقاء نفسه. اطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'With 6 or more points, the risk of needing an intervention is commonly given as more than 50%. Your local emergency pathway for gastrointestinal bleeding applies.',
				de: 'Ab 6 Punkten wird das Risiko, eine Intervention zu benötigen, meist mit über 50% angegeben. Es gilt Ihr lokaler Notfallstandard für gastrointestinale Blutungen.',
				ar: 'عند المجموع 6 فأكثر يُقدَّر خطر الحاجة إلى تدخل عادةً بأكثر من 50%. المرجع هو بروتوكول الطوارئ المحلي للنزف الهضمي.',
			},
			patient: {
				en: 'The findings suggest serious blood loss from the stomach or gut. Get medical help now.',
				de: 'Die Befunde sprechen für einen ernsten Blutverlust aus Magen oder Darm. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تشير النتائج إلى فقد دم خطير من المعدة أو الأمعاء. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
