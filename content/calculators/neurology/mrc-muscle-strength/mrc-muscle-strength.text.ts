export const text = {
	name: { en: 'MRC muscle strength grade', de: 'MRC-Kraftgrad', ar: 'درجة القوة العضلية MRC' },
	aliases: {
		en: ['MRC', 'Medical Research Council scale', 'Oxford scale'],
		de: ['MRC', 'Kraftgrade', 'BMRC'],
		ar: ['MRC', 'مقياس أكسفورد', 'إم آر سي'],
	},
	keywords: {
		en: [
			'muscle power',
			'muscle weakness',
			'paresis',
			'paralysis',
			'manual muscle testing',
			'motor examination',
			'nerve injury',
			'limb weakness',
		],
		de: [
			'Muskelkraft',
			'Muskelschwäche',
			'Parese',
			'Lähmung',
			'Kraftprüfung',
			'Paresegrad',
			'Muskelfunktionstest',
			'ähnlich der Janda-Skala',
		],
		ar: ['قوة العضلات', 'ضعف العضلات', 'خزل', 'شلل', 'فحص العضلات اليدوي', 'إصابة عصب'],
	},
	purpose: {
		en: 'Strength of one muscle group on examination',
		de: 'Kraft einer Muskelgruppe in der Untersuchung',
		ar: 'قوة مجموعة عضلية واحدة بالفحص السريري',
	},
	variant: {
		en: 'Grades 0–5 for one muscle group, 1976',
		de: 'Grade 0–5 für eine Muskelgruppe, 1976',
		ar: 'الدرجات 0–5 لمجموعة عضلية واحدة، 1976',
	},
	population: {
		en: 'Patients who can follow instructions and make a full effort.',
		de: 'Personen, die Anweisungen folgen und voll mitarbeiten können.',
		ar: 'المرضى القادرون على اتباع التعليمات وبذل جهد كامل.',
	},
	pitfalls: [
		{
			en: 'Pain, contracture and poor effort can look like weakness.',
			de: 'Schmerz, Kontraktur und mangelnde Mitarbeit können eine Parese vortäuschen.',
			ar: 'قد يبدو الألم والتقفع وقلة الجهد كأنها ضعف.',
		},
		{
			en: 'This is neither the MRC sum score (0–60) nor the MRC breathlessness scale.',
			de: 'Dies ist weder der MRC-Summenscore (0–60) noch die MRC-Dyspnoeskala.',
			ar: 'يختلف عن مجموع MRC العضلي (0–60) وعن مقياس MRC لضيق التنفس.',
		},
	],
	inputs: {
		movement: {
			label: { en: 'Best voluntary effort', de: 'Beste Willkürbewegung', ar: 'أفضل جهد إرادي' },
			options: {
				0: { label: { en: 'No contraction', de: 'Keine Kontraktion', ar: 'لا تقلص' } },
				1: {
					label: { en: 'Flicker of contraction', de: 'Spur einer Kontraktion', ar: 'أثر تقلص' },
					hint: {
						en: 'Seen or felt, without moving the joint',
						de: 'Sicht- oder tastbar, ohne Gelenkbewegung',
						ar: 'يُرى أو يُجس دون تحريك المفصل',
					},
				},
				2: {
					label: {
						en: 'Moves with gravity eliminated',
						de: 'Bewegung bei aufgehobener Schwerkraft',
						ar: 'حركة عند إلغاء الجاذبية',
					},
					hint: {
						en: 'Such as sliding across the bed',
						de: 'Etwa Gleiten über die Unterlage',
						ar: 'مثل الانزلاق على سطح السرير',
					},
				},
				3: {
					label: {
						en: 'Moves against gravity',
						de: 'Bewegung gegen die Schwerkraft',
						ar: 'حركة ضد الجاذبية',
					},
					hint: {
						en: 'But not against resistance',
						de: 'Aber nicht gegen Widerstand',
						ar: 'لكن ليس ضد المقاومة',
					},
				},
				4: {
					label: {
						en: 'Moves against some resistance',
						de: 'Bewegung gegen etwas Widerstand',
						ar: 'حركة ضد بعض المقاومة',
					},
					hint: { en: 'Weaker than normal', de: 'Schwächer als normal', ar: 'أضعف من الطبيعي' },
				},
				5: {
					label: {
						en: 'Moves against full resistance',
						de: 'Bewegung gegen vollen Widerstand',
						ar: 'حركة ضد مقاومة كاملة',
					},
				},
			},
		},
	},
	bands: {
		0: {
			label: { en: 'Complete paralysis', de: 'Plegie', ar: 'شلل تام' },
			physician: {
				en: 'No voluntary contraction can be seen or felt. The grade does not locate the lesion; new paralysis falls under your local neurological emergency pathway.',
				de: 'Eine Willkürkontraktion ist weder sicht- noch tastbar. Der Grad lokalisiert die Läsion nicht; für eine neue Plegie gilt Ihr lokaler neurologischer Notfallstandard.',
				ar: 'لا يُرى ولا يُجس أي تقلص إرادي. لا تحدد الدرجة موضع الآفة، ومرجع الشلل المستجد هو البروتوكول المحلي للطوارئ العصبية.',
			},
			patient: {
				en: 'The muscle does not respond at all when you try to use it. If this paralysis is new, get medical help now.',
				de: 'Der Muskel reagiert gar nicht, wenn Sie ihn anspannen wollen. Ist diese Lähmung neu, holen Sie sofort ärztliche Hilfe.',
				ar: 'لا تستجيب العضلة إطلاقًا عندما تحاول استخدامها. إن كان هذا الشلل جديدًا، اطلب المساعدة الطبية الآن.',
			},
		},
		1: {
			label: { en: 'Contraction only', de: 'Nur Kontraktion', ar: 'تقلص دون حركة' },
			physician: {
				en: 'The muscle contracts without moving the joint. Some innervation is present, which matters when following a nerve lesion over time.',
				de: 'Der Muskel kontrahiert ohne Bewegungseffekt. Eine Restinnervation besteht, was für den Verlauf einer Nervenläsion bedeutsam ist.',
				ar: 'تتقلص العضلة دون تحريك المفصل. يوجد بعض التعصيب، وهذا مهم في متابعة أذية العصب.',
			},
			patient: {
				en: 'The muscle twitches but is too weak to move the limb. If you have only just lost this movement, get medical help now.',
				de: 'Der Muskel zuckt, ist aber für eine Bewegung zu schwach. Haben Sie diese Bewegung gerade erst verloren, holen Sie sofort ärztliche Hilfe.',
				ar: 'تنتفض العضلة لكنها أضعف من أن تحرّك الطرف. إن كنت فقدت هذه الحركة للتو، اطلب المساعدة الطبية الآن.',
			},
		},
		2: {
			label: { en: 'Severe weakness', de: 'Hochgradige Parese', ar: 'ضعف شديد' },
			physician: {
				en: 'Active movement occurs only in the horizontal plane. Testing in the wrong position makes this look like grade 1.',
				de: 'Aktive Bewegung gelingt nur in der Horizontalen. Bei falscher Lagerung wirkt das wie Grad 1.',
				ar: 'تحدث الحركة الفاعلة في المستوى الأفقي فقط. والفحص بوضعية خاطئة يُظهرها كالدرجة 1.',
			},
			patient: {
				en: 'You can slide the limb along a surface but cannot lift it. If it has recently become this weak, get medical help now.',
				de: 'Sie können das Körperteil auf einer Unterlage bewegen, aber nicht anheben. Ist es erst seit Kurzem so schwach, holen Sie sofort ärztliche Hilfe.',
				ar: 'تستطيع تحريك الطرف على سطح لكن لا تستطيع رفعه. إن صار بهذا الضعف حديثًا، اطلب المساعدة الطبية الآن.',
			},
		},
		3: {
			label: { en: 'Marked weakness', de: 'Deutliche Parese', ar: 'ضعف واضح' },
			physician: {
				en: 'The muscle overcomes gravity but no added resistance. That is far less than three fifths of normal force, because the grades are not evenly spaced.',
				de: 'Der Muskel überwindet die Schwerkraft, aber keinen zusätzlichen Widerstand. Das ist weit weniger als drei Fünftel der Normalkraft, denn die Grade sind ungleich verteilt.',
				ar: 'تتغلب العضلة على الجاذبية دون أي مقاومة إضافية. وهذا أقل بكثير من ثلاثة أخماس القوة الطبيعية لأن الدرجات غير متساوية التباعد.',
			},
			patient: {
				en: 'You can lift the limb, but it gives way under light pressure. If the weakness came on suddenly or is spreading, get medical help now.',
				de: 'Sie können das Körperteil anheben, doch es gibt bei leichtem Druck nach. Kam die Schwäche plötzlich oder breitet sie sich aus, holen Sie sofort ärztliche Hilfe.',
				ar: 'تستطيع رفع الطرف لكنه يهبط بضغط خفيف. إن ظهر الضعف فجأة أو كان ينتشر، اطلب المساعدة الطبية الآن.',
			},
		},
		4: {
			label: { en: 'Reduced strength', de: 'Verminderte Kraft', ar: 'قوة ناقصة' },
			physician: {
				en: 'Grade 4 covers most of the range of force, so real change can hide within it. Minus and plus signs are used for slight and strong resistance.',
				de: 'Grad 4 umfasst den größten Teil des Kraftspektrums, sodass echte Veränderungen verborgen bleiben können. Minus und Plus stehen für leichten und kräftigen Widerstand.',
				ar: 'تغطي الدرجة 4 معظم مجال القوة، فقد يخفى ضمنها تغيّر حقيقي. تُستخدم إشارتا الناقص والزائد للمقاومة الخفيفة والقوية.',
			},
			patient: {
				en: 'The muscle works against pressure but is weaker than it should be, which a doctor should look into. For sudden weakness, even if slight, get medical help now.',
				de: 'Der Muskel arbeitet gegen Druck, ist aber zu schwach, was ärztlich geklärt werden sollte. Bei plötzlicher Schwäche, auch leichter, holen Sie sofort ärztliche Hilfe.',
				ar: 'تعمل العضلة ضد الضغط لكنها أضعف مما ينبغي، ويجدر أن يفحصها طبيب. عند ضعف مفاجئ ولو كان خفيفًا، اطلب المساعدة الطبية الآن.',
			},
		},
		5: {
			label: { en: 'Normal strength', de: 'Normale Kraft', ar: 'قوة طبيعية' },
			physician: {
				en: 'Power is normal for age and build. Manual testing can miss fatigability and slight weakness of the large leg muscles.',
				de: 'Die Kraft ist für Alter und Statur normal. Ermüdbarkeit und leichte Paresen großer Beinmuskeln können der manuellen Prüfung entgehen.',
				ar: 'القوة طبيعية بالنسبة للعمر والبنية. قد يفوت الفحصَ اليدوي سرعةُ التعب والضعف الطفيف في عضلات الساق الكبيرة.',
			},
			patient: {
				en: 'This muscle showed full strength in the test. Tell your doctor if it still tires quickly or lets you down in daily life.',
				de: 'Dieser Muskel zeigte im Test volle Kraft. Sprechen Sie es ärztlich an, wenn er dennoch rasch ermüdet oder im Alltag nachgibt.',
				ar: 'أظهرت هذه العضلة قوة كاملة في الفحص. أخبر طبيبك إن كانت رغم ذلك تتعب سريعًا أو تخذلك في حياتك اليومية.',
			},
		},
	},
}
