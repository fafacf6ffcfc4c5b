import { killipClassText } from '../killip-class.text'

export const text = {
	name: { en: 'Killip class', de: 'Killip-Klasse', ar: 'تصنيف كيليب' },
	aliases: {
		en: ['Killip', 'Killip-Kimball classification'],
		de: ['Killip-Klassifikation'],
		ar: ['كيليب', 'كيليب كيمبال'],
	},
	keywords: {
		en: [
			'myocardial infarction',
			'acute heart failure',
			'cardiogenic shock',
			'pulmonary oedema',
			'pulmonary edema',
			'heart attack',
			'STEMI',
			'crackles',
			'MI',
		],
		de: [
			'Myokardinfarkt',
			'akute Herzinsuffizienz',
			'kardiogener Schock',
			'Lungenödem',
			'Herzinfarkt',
			'STEMI',
			'Lungenstauung',
		],
		ar: ['احتشاء عضلة القلب', 'قصور القلب الحاد', 'صدمة قلبية', 'وذمة الرئة', 'نوبة قلبية', 'جلطة القلب'],
	},
	purpose: {
		en: 'Severity of heart failure in acute myocardial infarction',
		de: 'Schwere der Herzinsuffizienz beim akuten Myokardinfarkt',
		ar: 'شدة قصور القلب في احتشاء عضلة القلب الحاد',
	},
	variant: { en: 'Killip and Kimball 1967', de: 'Killip und Kimball 1967', ar: 'كيليب وكيمبال 1967' },
	population: {
		en: 'Adults with acute myocardial infarction, examined at the bedside.',
		de: 'Erwachsene mit akutem Myokardinfarkt, nach klinischer Untersuchung.',
		ar: 'البالغون المصابون باحتشاء حاد في عضلة القلب، وفق الفحص السريري.',
	},
	pitfalls: [
		{
			en: 'The mortality figures of 1967 predate reperfusion and overstate the risk today.',
			de: 'Die Letalitätszahlen von 1967 stammen aus der Zeit vor der Reperfusion und überschätzen das heutige Risiko.',
			ar: 'أرقام الوفيات لعام 1967 سبقت إعادة التروية وتبالغ في تقدير الخطر اليوم.',
		},
		{
			en: 'Lung disease can mimic congestion, and right ventricular infarction can cause shock with clear lungs.',
			de: 'Lungenerkrankungen können eine Stauung vortäuschen, und ein Rechtsherzinfarkt kann einen Schock bei freier Lunge verursachen.',
			ar: 'قد تحاكي أمراض الرئة الاحتقان، وقد يسبب احتشاء البطين الأيمن صدمة مع رئتين صافيتين.',
		},
	],
	inputs: {
		findings: {
			label: { en: 'Examination findings', de: 'Untersuchungsbefund', ar: 'موجودات الفحص' },
			options: killipClassText.options,
		},
	},
	bands: {
		'class-i': {
			label: { en: 'No heart failure', de: 'Keine Herzinsuffizienz', ar: 'دون قصور قلب' },
			physician: {
				en: 'Infarction without clinical decompensation had the lowest mortality of the four classes. Congestion can appear later, so repeat the examination as your infarction pathway specifies.',
				de: 'Der Infarkt ohne klinische Dekompensation hatte die niedrigste Letalität der vier Klassen. Eine Stauung kann später auftreten; wiederholen Sie die Untersuchung nach Ihrem Infarkt-Standard.',
				ar: 'كان للاحتشاء دون انكسار معاوضة سريري أدنى وفيات بين الفئات الأربع. قد يظهر الاحتقان لاحقًا، فكرر الفحص وفق بروتوكول الاحتشاء لديك.',
			},
			patient: {
				en: 'The examination shows no sign that the heart attack has overwhelmed the heart’s pumping. A heart attack is always an emergency; if no doctor is looking after you, get medical help now.',
				de: 'Die Untersuchung zeigt keine Pumpschwäche durch den Herzinfarkt. Ein Infarkt ist immer ein Notfall; werden Sie noch nicht versorgt, holen Sie sofort ärztliche Hilfe.',
				ar: 'لا يُظهر الفحص أن النوبة القلبية أعجزت القلب عن الضخ. النوبة القلبية حالة طارئة دائمًا، فإن لم تكن تحت رعاية طبيب اطلب المساعدة الطبية الآن.',
			},
		},
		'class-ii': {
			label: { en: 'Mild to moderate failure', de: 'Leichte bis mäßige Stauung', ar: 'قصور خفيف إلى متوسط' },
			physician: {
				en: 'Even limited congestion marks a clearly higher mortality than class I. It may progress to pulmonary oedema; see your pathway for heart failure complicating infarction.',
				de: 'Schon eine begrenzte Stauung bedeutet eine deutlich höhere Letalität als Klasse I. Sie kann zum Lungenödem fortschreiten; siehe Ihren Standard zur Herzinsuffizienz beim Infarkt.',
				ar: 'حتى الاحتقان المحدود يدل على وفيات أعلى بوضوح من الفئة I. قد يتطور إلى وذمة رئة، فراجع بروتوكول قصور القلب المرافق للاحتشاء.',
			},
			patient: {
				en: 'The heart is struggling to keep up, and some fluid may be backing up into the lungs. Unless a heart team is already watching over you, get medical help now.',
				de: 'Das Herz kommt mit dem Pumpen nicht ganz nach, und Flüssigkeit kann sich in der Lunge stauen. Wenn Sie nicht schon von einem Herzteam überwacht werden, holen Sie sofort ärztliche Hilfe.',
				ar: 'يجد القلب صعوبة في الضخ، وقد تتجمع بعض السوائل في الرئتين. ما لم تكن تحت مراقبة فريق القلب، اطلب المساعدة الطبية الآن.',
			},
		},
		'class-iii': {
			label: { en: 'Severe heart failure', de: 'Schwere Herzinsuffizienz', ar: 'قصور قلب شديد' },
			physician: {
				en: 'Frank pulmonary oedema carries a high early mortality and can reflect a mechanical complication. Your emergency pathway for acute heart failure applies.',
				de: 'Das manifeste Lungenödem hat eine hohe Frühletalität und kann Ausdruck einer mechanischen Komplikation sein. Es gilt Ihr Notfallstandard für die akute Herzinsuffizienz.',
				ar: 'تترافق وذمة الرئة الصريحة بوفيات مبكرة مرتفعة وقد تعكس مضاعفة ميكانيكية. ينطبق بروتوكول الطوارئ لديك لقصور القلب الحاد.',
			},
			patient: {
				en: 'Fluid is filling the lungs because the heart cannot pump enough. Get medical help now.',
				de: 'In der Lunge sammelt sich Wasser, weil das Herz nicht genug pumpt. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تمتلئ الرئتان بالسوائل لأن القلب لا يضخ بما يكفي. اطلب المساعدة الطبية الآن.',
			},
		},
		'class-iv': {
			label: { en: 'Cardiogenic shock', de: 'Kardiogener Schock', ar: 'صدمة قلبية' },
			physician: {
				en: 'Shock had by far the highest mortality in the original series, and remains the gravest class with reperfusion. Act on your cardiogenic shock pathway without delay.',
				de: 'Der Schock hatte in der Originalserie die mit Abstand höchste Letalität und bleibt auch mit Reperfusion die ungünstigste Klasse. Handeln Sie unverzüglich nach Ihrem Standard für den kardiogenen Schock.',
				ar: 'كانت وفيات الصدمة الأعلى بفارق كبير في الدراسة الأصلية، وتبقى أخطر الفئات رغم إعادة التروية. اعمل ببروتوكول الصدمة القلبية لديك دون تأخير.',
			},
			patient: {
				en: 'The heart is pumping too little blood to supply the organs, which is life-threatening. Get medical help now.',
				de: 'Das Herz pumpt zu wenig Blut, um die Organe zu versorgen; das ist lebensbedrohlich. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يضخ القلب دمًا أقل مما تحتاجه الأعضاء، وهذا يهدد الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
