export const text = {
	name: {
		en: 'Modified Mallampati class',
		de: 'Modifizierte Mallampati-Klasse',
		ar: 'تصنيف مالامباتي المعدّل',
	},
	shortName: { en: 'Mallampati', de: 'Mallampati', ar: 'مالامباتي' },
	aliases: {
		en: ['Mallampati', 'Mallampati score', 'Samsoon-Young'],
		de: ['Mallampati', 'Mallampati-Score', 'Samsoon-Young'],
		ar: ['مالامباتي', 'ملمباتي', 'Mallampati'],
	},
	keywords: {
		en: [
			'difficult airway',
			'difficult intubation',
			'airway assessment',
			'uvula',
			'soft palate',
			'anaesthesia',
			'anesthesia',
		],
		de: [
			'schwieriger Atemweg',
			'schwierige Intubation',
			'Atemwegsbeurteilung',
			'Gaumenzäpfchen',
			'Uvula',
			'Narkose',
			'Prämedikation',
		],
		ar: [
			'تنبيب صعب',
			'مجرى الهواء الصعب',
			'تقييم المسلك الهوائي',
			'اللهاة',
			'الحنك الرخو',
			'تخدير',
			'أنبوبة حنجرية',
		],
	},
	purpose: {
		en: 'View of the pharynx as a predictor of difficult intubation',
		de: 'Racheneinsicht als Hinweis auf eine schwierige Intubation',
		ar: 'رؤية البلعوم للتنبؤ بصعوبة التنبيب',
	},
	variant: {
		en: 'Samsoon and Young 1987, four classes',
		de: 'Samsoon und Young 1987, vier Klassen',
		ar: 'سامسون ويونغ 1987، أربع فئات',
	},
	population: {
		en: 'Awake, cooperative adults before airway management.',
		de: 'Wache, kooperative Erwachsene vor einer Atemwegssicherung.',
		ar: 'البالغون اليقظون المتعاونون قبل تدبير المسلك الهوائي.',
	},
	pitfalls: [
		{
			en: 'Phonation and posture change the view, and with it the class.',
			de: 'Phonation und Körperhaltung verändern die Einsicht und damit die Klasse.',
			ar: 'يغيّر التصويت ووضعية الجسم الرؤية، ومعها الفئة.',
		},
		{
			en: 'Mallampati’s original had three classes, and class 0 is a later addition.',
			de: 'Mallampatis Original hatte drei Klassen; Klasse 0 kam später hinzu.',
			ar: 'ضم تصنيف مالامباتي الأصلي ثلاث فئات، والفئة 0 إضافة لاحقة.',
		},
	],
	formNote: {
		en: 'Examine the patient sitting, with the mouth wide open and the tongue out, without phonation.',
		de: 'Untersuchen Sie im Sitzen, bei weit geöffnetem Mund und herausgestreckter Zunge, ohne Phonation.',
		ar: 'افحص المريض جالسًا، وفمه مفتوح تمامًا ولسانه ممدود، دون تصويت.',
	},
	inputs: {
		visibleStructures: {
			label: { en: 'What is visible?', de: 'Was ist sichtbar?', ar: 'ما الذي يظهر؟' },
			hint: {
				en: 'In the drawings, the tongue is red and the soft palate teal',
				de: 'In den Zeichnungen ist die Zunge rot und der weiche Gaumen blaugrün',
				ar: 'في الرسوم يظهر اللسان بالأحمر والحنك الرخو بالأزرق المخضر',
			},
			options: {
				i: {
					label: {
						en: 'Soft palate, fauces, uvula and pillars',
						de: 'Weicher Gaumen, Schlundenge, Uvula und Gaumenbögen',
						ar: 'الحنك الرخو والحلق واللهاة وسويقات اللوزتين',
					},
				},
				ii: {
					label: {
						en: 'Soft palate, fauces and uvula',
						de: 'Weicher Gaumen, Schlundenge und Uvula',
						ar: 'الحنك الرخو والحلق واللهاة',
					},
				},
				iii: {
					label: {
						en: 'Soft palate and base of the uvula',
						de: 'Weicher Gaumen und Uvulabasis',
						ar: 'الحنك الرخو وقاعدة اللهاة',
					},
				},
				iv: { label: { en: 'Hard palate only', de: 'Nur harter Gaumen', ar: 'الحنك الصلب فقط' } },
			},
		},
	},
	bands: {
		i: {
			label: { en: 'Full view of the pharynx', de: 'Rachen voll einsehbar', ar: 'رؤية كاملة للبلعوم' },
			physician: {
				en: 'This class is least often followed by difficult laryngoscopy. The test misses many difficult airways, so the rest of your local airway assessment still counts.',
				de: 'Auf diese Klasse folgt am seltensten eine schwierige Laryngoskopie. Der Test übersieht viele schwierige Atemwege; Ihre übrige lokale Atemwegsbeurteilung zählt daher weiter.',
				ar: 'هذه أقل الفئات اقترانًا بصعوبة تنظير الحنجرة. يفوّت الاختبار كثيرًا من المسالك الصعبة، فتبقى بقية التقييم المحلي للمسلك الهوائي مهمة.',
			},
			patient: {
				en: 'The back of your throat is easy to see. That is one good sign for placing a breathing tube during an anaesthetic.',
				de: 'Ihr Rachen ist gut einsehbar. Das ist ein günstiges Zeichen für das Einführen eines Beatmungsschlauchs in Narkose.',
				ar: 'تسهل رؤية مؤخرة حلقك. وهذه علامة جيدة لوضع أنبوب التنفس أثناء التخدير.',
			},
		},
		ii: {
			label: { en: 'Pillars hidden', de: 'Gaumenbögen verdeckt', ar: 'السويقات محجوبة' },
			physician: {
				en: 'The tongue hides the pillars, which still counts as a negative test. Mouth opening, neck movement and the airway history can change that expectation.',
				de: 'Die Zunge verdeckt die Gaumenbögen, was noch als unauffälliger Test gilt. Mundöffnung, Halsbeweglichkeit und Atemwegsanamnese können diese Erwartung ändern.',
				ar: 'يحجب اللسان السويقات، ويبقى الاختبار مع ذلك سلبيًا. قد تغيّر فتحة الفم وحركة العنق وسوابق التنبيب هذا التوقع.',
			},
			patient: {
				en: 'Most of the back of your throat can be seen. This is common and by itself rarely makes a breathing tube hard to place.',
				de: 'Ihr Rachen ist größtenteils einsehbar. Das ist häufig und erschwert für sich allein das Einführen eines Beatmungsschlauchs selten.',
				ar: 'يمكن رؤية معظم مؤخرة حلقك. هذا شائع، ونادرًا ما يصعّب وحده وضع أنبوب التنفس.',
			},
		},
		iii: {
			label: { en: 'Uvula mostly hidden', de: 'Uvula weitgehend verdeckt', ar: 'معظم اللهاة محجوب' },
			physician: {
				en: 'Class III counts as a predictor of difficult intubation, although most such patients are intubated without trouble. Combine it with the other predictors in your local airway guideline.',
				de: 'Klasse III gilt als Prädiktor einer schwierigen Intubation, auch wenn diese meist problemlos gelingt. Werten Sie sie mit den übrigen Prädiktoren Ihrer lokalen Atemwegsleitlinie.',
				ar: 'تُعد الفئة III منبئة بصعوبة التنبيب، وإن كان معظم أصحابها يُنبَّبون بلا مشكلة. اجمعها مع المنبئات الأخرى في الإرشادات المحلية للمسلك الهوائي.',
			},
			patient: {
				en: 'Your tongue covers much of the back of your throat. A breathing tube may be harder to place, and the anaesthetist can prepare for that.',
				de: 'Ihre Zunge verdeckt einen großen Teil des Rachens. Ein Beatmungsschlauch lässt sich womöglich schwerer einführen; darauf kann sich das Narkoseteam einstellen.',
				ar: 'يغطي لسانك جزءًا كبيرًا من مؤخرة الحلق. قد يكون وضع أنبوب التنفس أصعب، ويستطيع طبيب التخدير الاستعداد لذلك.',
			},
		},
		iv: {
			label: { en: 'Soft palate hidden', de: 'Weicher Gaumen verdeckt', ar: 'الحنك الرخو محجوب' },
			physician: {
				en: 'Samsoon and Young added this class in their study of failed intubations. Your local guideline for the anticipated difficult airway applies.',
				de: 'Samsoon und Young ergänzten diese Klasse in ihrer Studie zu misslungenen Intubationen. Es gilt Ihre lokale Leitlinie zum erwartet schwierigen Atemweg.',
				ar: 'أضاف سامسون ويونغ هذه الفئة في دراستهما لحالات فشل التنبيب. تنطبق الإرشادات المحلية للمسلك الهوائي المتوقع صعوبته.',
			},
			patient: {
				en: 'Your tongue hides the back of your throat completely, which is a body feature and not an illness. Mention it before any anaesthetic, because a breathing tube can be hard to place.',
				de: 'Ihre Zunge verdeckt den Rachen ganz; das ist ein Körpermerkmal und keine Krankheit. Erwähnen Sie es vor jeder Narkose, denn ein Beatmungsschlauch kann schwer einzuführen sein.',
				ar: 'يحجب لسانك مؤخرة الحلق تمامًا، وهذه سمة جسدية لا مرض. اذكر ذلك قبل أي تخدير لأن وضع أنبوب التنفس قد يصعب.',
			},
		},
	},
}
