import * as quantities from '@/content/quantities'

export const text = {
	name: { en: 'Body mass index', de: 'Body-Mass-Index', ar: 'مؤشر كتلة الجسم' },
	aliases: {
		en: ['BMI', 'Quetelet index'],
		de: ['BMI', 'Körpermasseindex'],
		ar: ['BMI', 'معامل كتلة الجسم', 'بي إم آي'],
	},
	keywords: {
		en: [
			'obesity',
			'overweight',
			'underweight',
			'healthy weight',
			'weight for height',
			'too fat',
			'too thin',
			'morbidly obese',
		],
		de: [
			'Adipositas',
			'Übergewicht',
			'Untergewicht',
			'Normalgewicht',
			'Fettleibigkeit',
			'zu dick',
			'zu dünn',
			'Fettsucht',
			'adipös',
		],
		ar: ['سمنة', 'زيادة الوزن', 'نحافة', 'بدانة', 'وزن صحي', 'الوزن والطول', 'تخن'],
	},
	purpose: {
		en: 'Weight category from height and weight',
		de: 'Gewichtsklasse aus Größe und Gewicht',
		ar: 'فئة الوزن بحسب الطول والوزن',
	},
	variant: {
		en: 'WHO 2000, adult categories',
		de: 'WHO 2000, Einteilung für Erwachsene',
		ar: 'فئات البالغين لمنظمة الصحة العالمية 2000',
	},
	population: {
		en: 'Adults who are not pregnant.',
		de: 'Erwachsene außerhalb der Schwangerschaft.',
		ar: 'البالغون من غير الحوامل.',
	},
	pitfalls: [
		{
			en: 'Muscle, oedema and ascites raise the index just as fat does.',
			de: 'Muskelmasse, Ödeme und Aszites erhöhen den Index ebenso wie Fett.',
			ar: 'ترفع العضلات والوذمات والحبن المؤشر كما ترفعه الدهون.',
		},
		{
			en: 'Lower cut-offs are used for some Asian populations.',
			de: 'Für einige asiatische Bevölkerungsgruppen gelten niedrigere Grenzwerte.',
			ar: 'تُستخدم حدود أدنى لبعض الشعوب الآسيوية.',
		},
	],
	formNote: {
		en: 'The categories apply to adults outside pregnancy.',
		de: 'Die Einteilung gilt für Erwachsene, die nicht schwanger sind.',
		ar: 'تنطبق الفئات على البالغين في غير فترة الحمل.',
	},
	inputs: {
		weight: { label: quantities.weight.name },
		height: { label: quantities.height.name },
		under18OrPregnant: {
			label: {
				en: 'Under 18 or pregnant',
				de: 'Unter 18 Jahren oder schwanger',
				ar: 'العمر أقل من 18 سنة أو وجود حمل',
			},
		},
	},
	terms: {
		weightPerHeightSquared: {
			en: 'Weight divided by height squared',
			de: 'Gewicht geteilt durch Größe zum Quadrat',
			ar: 'الوزن مقسومًا على مربع الطول',
		},
	},
	reasons: {
		childOrPregnancy: {
			en: 'The adult categories do not apply. Children are assessed on BMI-for-age charts, and pregnant women by their weight before pregnancy.',
			de: 'Die Einteilung für Erwachsene gilt hier nicht. Bei Kindern zählen BMI-Perzentilen, bei Schwangeren das Gewicht vor der Schwangerschaft.',
			ar: 'لا تنطبق فئات البالغين هنا. يُقيَّم الأطفال بمخططات المؤشر حسب العمر، والحوامل بوزنهن قبل الحمل.',
		},
		implausible: {
			en: 'This weight is not possible at this height. Check both values and their units.',
			de: 'Dieses Gewicht ist bei dieser Größe nicht möglich. Prüfen Sie beide Werte und ihre Einheiten.',
			ar: 'هذا الوزن غير ممكن مع هذا الطول. تحقق من القيمتين ووحدتيهما.',
		},
	},
	bands: {
		severeUnderweight: {
			label: { en: 'Severely underweight', de: 'Starkes Untergewicht', ar: 'نقص شديد في الوزن' },
			physician: {
				en: 'WHO calls a BMI below 16 severe thinness and links it to a markedly raised risk of illness and death. Your local pathway for severe undernutrition applies.',
				de: 'Die WHO wertet einen BMI unter 16 als starkes Untergewicht mit deutlich erhöhtem Krankheits- und Sterberisiko. Es gilt Ihr lokaler Standard für schwere Unterernährung.',
				ar: 'تسمي منظمة الصحة العالمية المؤشر الأقل من 16 نحافة شديدة، وتربطه بزيادة واضحة في خطر المرض والوفاة. ينطبق البروتوكول المحلي لنقص التغذية الشديد.',
			},
			patient: {
				en: 'Your weight is so low for your height that it can be dangerous, so contact a doctor today. If you feel faint or very weak, or your heartbeat is irregular, get medical help now.',
				de: 'Ihr Gewicht ist für Ihre Größe so niedrig, dass es gefährlich sein kann; wenden Sie sich noch heute an eine Arztpraxis. Bei drohender Ohnmacht, großer Schwäche oder unregelmäßigem Herzschlag holen Sie sofort ärztliche Hilfe.',
				ar: 'وزنك منخفض قياسًا إلى طولك إلى حد قد يكون خطيرًا، فتواصل مع طبيب اليوم. إذا شعرت بقرب الإغماء أو بضعف شديد أو باضطراب في ضربات القلب، اطلب المساعدة الطبية الآن.',
			},
		},
		underweight: {
			label: { en: 'Underweight', de: 'Untergewicht', ar: 'نقص الوزن' },
			physician: {
				en: 'WHO classes a BMI below 18.5 as underweight. Recent weight loss and intake matter more than one value; your local nutrition screening covers both.',
				de: 'Die WHO wertet einen BMI unter 18.5 als Untergewicht. Gewichtsverlauf und Nahrungszufuhr sagen mehr als ein Einzelwert; beides erfasst Ihr lokales Ernährungsscreening.',
				ar: 'تصنّف منظمة الصحة العالمية المؤشر الأقل من 18.5 نقصًا في الوزن. فقدان الوزن الحديث والمدخول الغذائي أهم من قيمة واحدة، ويشملهما التحري التغذوي المحلي.',
			},
			patient: {
				en: 'You weigh less than is usual for your height. See a doctor, and soon if you feel weak or keep losing weight.',
				de: 'Sie wiegen weniger als für Ihre Größe üblich. Lassen Sie das ärztlich ansehen, bei Schwäche oder weiterer Abnahme bald.',
				ar: 'وزنك أقل من المعتاد لطولك. راجع الطبيب، وعجّل بذلك إن شعرت بضعف أو استمر نزول وزنك.',
			},
		},
		normal: {
			label: { en: 'Normal weight', de: 'Normalgewicht', ar: 'وزن طبيعي' },
			physician: {
				en: 'This is the WHO reference range, with an average risk of comorbidity. Central adiposity or low muscle mass can still be present.',
				de: 'Dies ist der Referenzbereich der WHO mit durchschnittlichem Risiko für Begleiterkrankungen. Viszerale Adipositas oder geringe Muskelmasse sind dennoch möglich.',
				ar: 'هذا هو المجال المرجعي لمنظمة الصحة العالمية، وخطر الأمراض المرافقة فيه اعتيادي. تبقى السمنة المركزية أو قلة الكتلة العضلية ممكنة.',
			},
			patient: {
				en: 'Your weight is in the range considered healthy for your height. Waist size and fitness also matter for your health.',
				de: 'Ihr Gewicht liegt in dem Bereich, der für Ihre Größe als gesund gilt. Auch Bauchumfang und Fitness zählen für Ihre Gesundheit.',
				ar: 'وزنك ضمن المجال الذي يُعد صحيًا لطولك. لمحيط الخصر واللياقة أثر في صحتك أيضًا.',
			},
		},
		overweight: {
			label: { en: 'Overweight', de: 'Übergewicht', ar: 'زيادة الوزن' },
			physician: {
				en: 'WHO calls this range pre-obesity and links it to an increased risk of comorbidity. Waist circumference helps to tell fat from muscle.',
				de: 'Die WHO nennt diesen Bereich Präadipositas und verbindet ihn mit erhöhtem Risiko für Begleiterkrankungen. Der Taillenumfang hilft, Fett von Muskelmasse zu unterscheiden.',
				ar: 'تسمي منظمة الصحة العالمية هذا المجال ما قبل السمنة وتربطه بزيادة خطر الأمراض المرافقة. يساعد محيط الخصر على تمييز الدهون من العضلات.',
			},
			patient: {
				en: 'You weigh somewhat more than the healthy range for your height. In very muscular people this need not mean extra fat.',
				de: 'Ihr Gewicht liegt etwas über dem gesunden Bereich für Ihre Größe. Bei sehr muskulösen Menschen muss das kein überschüssiges Fett bedeuten.',
				ar: 'وزنك أعلى بعض الشيء من المجال الصحي لطولك. لا يعني ذلك بالضرورة دهونًا زائدة لدى أصحاب العضلات الكبيرة.',
			},
		},
		obesityClass1: {
			label: { en: 'Obesity class I', de: 'Adipositas Grad I', ar: 'سمنة من الدرجة I' },
			physician: {
				en: 'WHO rates the risk of comorbidity in class I as moderate. Fat distribution and metabolic findings refine this under your local obesity guideline.',
				de: 'Die WHO stuft das Risiko für Begleiterkrankungen bei Grad I als mäßig ein. Fettverteilung und Stoffwechselbefunde präzisieren dies gemäß Ihrer lokalen Adipositas-Leitlinie.',
				ar: 'تعدّ منظمة الصحة العالمية خطر الأمراض المرافقة في الدرجة I متوسطًا. يزيد توزع الدهون والموجودات الاستقلابية التقدير دقةً وفق إرشادات السمنة المحلية.',
			},
			patient: {
				en: 'At this weight, diabetes and high blood pressure become more likely. Your doctor can tell you what it means in your case.',
				de: 'Bei diesem Gewicht werden Diabetes und Bluthochdruck wahrscheinlicher. Ihre Hausarztpraxis kann einordnen, was das für Sie heißt.',
				ar: 'يزداد مع هذا الوزن احتمال السكري وارتفاع ضغط الدم. يستطيع طبيبك أن يوضح ما يعنيه ذلك في حالتك.',
			},
		},
		obesityClass2: {
			label: { en: 'Obesity class II', de: 'Adipositas Grad II', ar: 'سمنة من الدرجة II' },
			physician: {
				en: 'Class II carries a severe risk of comorbidity in the WHO report. Local guidelines usually weigh it together with existing weight-related disease.',
				de: 'Grad II geht im WHO-Bericht mit hohem Risiko für Begleiterkrankungen einher. Lokale Leitlinien werten ihn meist zusammen mit bestehenden Folgeerkrankungen.',
				ar: 'تحمل الدرجة II خطرًا شديدًا للأمراض المرافقة في تقرير منظمة الصحة العالمية. تقيّمها الإرشادات المحلية عادةً مع الأمراض القائمة المرتبطة بالوزن.',
			},
			patient: {
				en: 'Your weight is well above the healthy range and can strain the heart and joints. It is worth making an appointment to talk about it.',
				de: 'Ihr Gewicht liegt deutlich über dem gesunden Bereich und kann Herz und Gelenke belasten. Es lohnt sich, dafür einen Arzttermin zu vereinbaren.',
				ar: 'وزنك أعلى بوضوح من المجال الصحي وقد يُجهد القلب والمفاصل. يجدر بك حجز موعد طبي للحديث عنه.',
			},
		},
		obesityClass3: {
			label: { en: 'Obesity class III', de: 'Adipositas Grad III', ar: 'سمنة من الدرجة III' },
			physician: {
				en: 'This is the highest WHO class, with a very severe risk of comorbidity. Your local pathway for severe obesity sets out the assessment.',
				de: 'Dies ist der höchste WHO-Grad mit sehr hohem Risiko für Begleiterkrankungen. Die Abklärung regelt Ihr lokaler Standard für schwere Adipositas.',
				ar: 'هذه أعلى درجات منظمة الصحة العالمية، وخطر الأمراض المرافقة فيها شديد جدًا. يحدد البروتوكول المحلي للسمنة المفرطة خطوات التقييم.',
			},
			patient: {
				en: 'Weight in this range often affects health, including breathing during sleep. Ask your doctor what support is available to you.',
				de: 'Ein Gewicht in diesem Bereich beeinträchtigt oft die Gesundheit, auch die Atmung im Schlaf. Fragen Sie in Ihrer Praxis, welche Unterstützung es für Sie gibt.',
				ar: 'كثيرًا ما يؤثر الوزن في هذا المجال في الصحة، ومنها التنفس أثناء النوم. اسأل طبيبك عن الدعم المتاح لك.',
			},
		},
	},
}
