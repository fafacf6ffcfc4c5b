export const text = {
	name: { en: 'West Haven grade', de: 'West-Haven-Grad', ar: 'تصنيف ويست هيفن' },
	aliases: {
		en: ['West Haven', 'West Haven criteria', 'Conn score'],
		de: ['West-Haven-Kriterien', 'West-Haven-Klassifikation'],
		ar: ['ويست هيفن', 'وست هافن'],
	},
	keywords: {
		en: [
			'hepatic encephalopathy',
			'liver confusion',
			'asterixis',
			'flapping tremor',
			'hepatic coma',
			'cirrhosis',
			'ammonia',
			'HE',
		],
		de: [
			'hepatische Enzephalopathie',
			'Leberkoma',
			'Asterixis',
			'Flattertremor',
			'Verwirrtheit',
			'Leberzirrhose',
			'Ammoniak',
			'HE',
		],
		ar: ['الاعتلال الدماغي الكبدي', 'غيبوبة كبدية', 'سبات كبدي', 'رعاش خافق', 'تشمع الكبد', 'أمونيا'],
	},
	purpose: {
		en: 'Severity of hepatic encephalopathy',
		de: 'Schweregrad der hepatischen Enzephalopathie',
		ar: 'شدة الاعتلال الدماغي الكبدي',
	},
	variant: {
		en: 'AASLD/EASL guideline 2014',
		de: 'AASLD/EASL-Leitlinie 2014',
		ar: 'إرشادات AASLD/EASL لعام 2014',
	},
	population: {
		en: 'Adults with chronic liver disease or a portosystemic shunt.',
		de: 'Erwachsene mit chronischer Lebererkrankung oder portosystemischem Shunt.',
		ar: 'البالغون المصابون بمرض كبدي مزمن أو لديهم تحويلة بابية جهازية.',
	},
	pitfalls: [
		{
			en: 'The grade does not establish the cause: sedatives, alcohol, hypoglycaemia and intracranial bleeding can look the same.',
			de: 'Der Grad belegt keine Ursache: Sedativa, Alkohol, Hypoglykämie und Hirnblutungen können gleich aussehen.',
			ar: 'لا تثبت الدرجة السبب، فقد تعطي المهدئات والكحول ونقص سكر الدم والنزف داخل القحف الصورة نفسها.',
		},
		{
			en: "Grade I is poorly reproducible and depends on knowing the patient's usual state.",
			de: 'Grad I ist schlecht reproduzierbar und setzt voraus, dass der übliche Zustand bekannt ist.',
			ar: 'يختلف الفاحصون كثيرًا في الدرجة I، وهي تتطلب معرفة حالة المريض المعتادة.',
		},
	],
	inputs: {
		mentalState: {
			label: { en: 'Mental state', de: 'Bewusstsein und Verhalten', ar: 'الحالة الذهنية' },
			hint: {
				en: 'Choose the most severe description that fits',
				de: 'Wählen Sie die schwerste zutreffende Beschreibung',
				ar: 'اختر أشد وصف ينطبق',
			},
			options: {
				unimpaired: {
					label: { en: 'Unimpaired', de: 'Unbeeinträchtigt', ar: 'سليمة' },
					hint: {
						en: 'Normal examination and tests, no earlier episode',
						de: 'Untersuchung und Tests unauffällig, keine frühere Episode',
						ar: 'الفحص والاختبارات طبيعية، دون نوبة سابقة',
					},
				},
				minimal: {
					label: {
						en: 'Abnormal only on testing',
						de: 'Nur in Tests auffällig',
						ar: 'خلل في الاختبارات فقط',
					},
					hint: {
						en: 'Psychometric or neurophysiological changes without clinical signs',
						de: 'Psychometrische oder neurophysiologische Auffälligkeiten ohne klinische Zeichen',
						ar: 'تبدلات في الاختبارات النفسية القياسية أو الفيزيولوجية العصبية دون علامات سريرية',
					},
				},
				i: {
					label: {
						en: 'Subtly changed, but oriented',
						de: 'Leicht verändert, aber orientiert',
						ar: 'تبدّل طفيف دون توهان',
					},
					hint: {
						en: 'Short attention span, euphoria or anxiety, errors in simple sums, shifted sleep rhythm',
						de: 'Kurze Aufmerksamkeit, Euphorie oder Angst, Rechenfehler, verschobener Schlafrhythmus',
						ar: 'قصر الانتباه، نشوة أو قلق، أخطاء في الحساب البسيط، اضطراب نظم النوم',
					},
				},
				ii: {
					label: { en: 'Disoriented to time', de: 'Zeitlich desorientiert', ar: 'توهان في الزمان' },
					hint: {
						en: 'Lethargy or apathy, asterixis, dyspraxia, clear personality change, inappropriate behaviour',
						de: 'Lethargie oder Apathie, Asterixis, Dyspraxie, deutliche Wesensänderung, unangemessenes Verhalten',
						ar: 'خمول أو لامبالاة، رعاش خافق، خلل الأداء الحركي، تغير واضح في الشخصية، سلوك غير ملائم',
					},
				},
				iii: {
					label: {
						en: 'Disoriented to place, or somnolent',
						de: 'Örtlich desorientiert oder somnolent',
						ar: 'توهان في المكان أو نعاس شديد',
					},
					hint: {
						en: 'Responds to stimuli; marked confusion, bizarre behaviour',
						de: 'Reagiert auf Reize; ausgeprägte Verwirrtheit, bizarres Verhalten',
						ar: 'يستجيب للمنبهات، مع تخليط واضح وسلوك غريب',
					},
				},
				iv: {
					label: { en: 'Coma', de: 'Koma', ar: 'غيبوبة' },
					hint: {
						en: 'No response even to pain',
						de: 'Keine Reaktion, auch nicht auf Schmerz',
						ar: 'لا استجابة حتى للألم',
					},
				},
			},
		},
	},
	bands: {
		unimpaired: {
			label: {
				en: 'No encephalopathy found',
				de: 'Keine Enzephalopathie erkennbar',
				ar: 'لم يُكشف اعتلال دماغي',
			},
			physician: {
				en: 'The guideline reserves this category for patients with normal tests and no earlier episode. Without testing, minimal encephalopathy remains possible; local practice determines who is tested.',
				de: 'Die Leitlinie behält diese Kategorie Personen mit normalen Tests und ohne frühere Episode vor. Ohne Testung bleibt eine minimale Enzephalopathie möglich; wer getestet wird, regelt Ihr lokaler Standard.',
				ar: 'تقصر الإرشادات هذه الفئة على من كانت اختباراتهم طبيعية ولم تسبق لهم نوبة. دون اختبار يبقى الاعتلال الأدنى ممكنًا، ويحدد البروتوكول المحلي من يُختبر.',
			},
			patient: {
				en: 'There is no sign at present that the liver is affecting your thinking. Ask those close to you to mention changes in your sleep or behaviour.',
				de: 'Derzeit deutet nichts darauf hin, dass die Leber Ihr Denken beeinträchtigt. Bitten Sie Angehörige, Veränderungen von Schlaf oder Verhalten anzusprechen.',
				ar: 'لا توجد حاليًا علامة على أن الكبد يؤثر في تفكيرك. اطلب من المقربين تنبيهك إلى أي تغير في نومك أو سلوكك.',
			},
		},
		minimal: {
			label: { en: 'Covert, minimal', de: 'Verdeckt, minimal', ar: 'خفي، بالحد الأدنى' },
			physician: {
				en: 'Deficits appear only on specialised tests, yet they can affect driving and precede overt episodes. See your local guideline on covert encephalopathy.',
				de: 'Die Defizite zeigen sich nur in Spezialtests, können aber die Fahreignung mindern und manifesten Episoden vorausgehen. Siehe Ihre lokale Leitlinie zur verdeckten Enzephalopathie.',
				ar: 'لا يظهر الخلل إلا في اختبارات متخصصة، لكنه قد يؤثر في القيادة ويسبق النوبات الصريحة. راجع الإرشادات المحلية للاعتلال الدماغي الخفي.',
			},
			patient: {
				en: 'Tests show a slight slowing of thinking that you may not notice. Ask your liver team whether driving and using machines are safe for you.',
				de: 'Tests zeigen eine leichte Verlangsamung des Denkens, die Sie vielleicht nicht bemerken. Fragen Sie Ihr Behandlungsteam, ob Autofahren und Maschinenarbeit für Sie sicher sind.',
				ar: 'تُظهر الاختبارات بطئًا طفيفًا في التفكير قد لا تلاحظه. اسأل فريق الكبد هل القيادة وتشغيل الآلات آمنان لك.',
			},
		},
		i: {
			label: { en: 'Covert, mild', de: 'Verdeckt, leicht', ar: 'خفي، خفيف' },
			physician: {
				en: "Cognition or behaviour differs from the patient's norm, but orientation is intact. Disorientation or asterixis would make it overt; your local encephalopathy pathway applies.",
				de: 'Kognition oder Verhalten weichen vom Üblichen ab, die Orientierung ist erhalten. Mit Desorientierung oder Asterixis wäre sie manifest; es gilt Ihr lokaler Enzephalopathie-Standard.',
				ar: 'يختلف الإدراك أو السلوك عن المعتاد للمريض مع سلامة التوجه. ظهور التوهان أو الرعاش الخافق يجعله صريحًا، والمرجع هو البروتوكول المحلي للاعتلال الدماغي.',
			},
			patient: {
				en: 'Changes in attention, mood or sleep can be an early sign that the liver is affecting the brain. Tell your liver team about them today.',
				de: 'Veränderungen von Aufmerksamkeit, Stimmung oder Schlaf können früh anzeigen, dass die Leber das Gehirn beeinträchtigt. Berichten Sie Ihrem Behandlungsteam noch heute davon.',
				ar: 'قد يكون تغير الانتباه أو المزاج أو النوم علامة مبكرة على تأثير الكبد في الدماغ. أخبر فريق الكبد بذلك اليوم.',
			},
		},
		ii: {
			label: { en: 'Overt, moderate', de: 'Manifest, mittelschwer', ar: 'صريح، متوسط' },
			physician: {
				en: 'Disorientation to time or asterixis marks the start of overt encephalopathy. Most episodes have a precipitant, such as infection or bleeding; follow your local acute pathway.',
				de: 'Zeitliche Desorientierung oder Asterixis markieren den Beginn der manifesten Enzephalopathie. Meist gibt es einen Auslöser wie Infektion oder Blutung; folgen Sie Ihrem lokalen Akutstandard.',
				ar: 'يمثل التوهان في الزمان أو الرعاش الخافق بداية الاعتلال الصريح. لمعظم النوبات عامل محرّض كالعدوى أو النزف؛ اتبع البروتوكول المحلي للحالات الحادة.',
			},
			patient: {
				en: 'Losing track of time or acting out of character can worsen quickly in liver disease. Get medical help now.',
				de: 'Zeitliche Verwirrung oder ungewohntes Verhalten können sich bei Leberkrankheit rasch verschlimmern. Holen Sie sofort ärztliche Hilfe.',
				ar: 'فقدان الإحساس بالوقت أو التصرف على غير العادة قد يتفاقم بسرعة في مرض الكبد. اطلب المساعدة الطبية الآن.',
			},
		},
		iii: {
			label: { en: 'Overt, severe', de: 'Manifest, schwer', ar: 'صريح، شديد' },
			physician: {
				en: 'The patient is grossly disoriented or somnolent but can be roused. Airway reflexes may be failing; follow your local emergency pathway for encephalopathy.',
				de: 'Die Person ist schwer desorientiert oder somnolent, aber erweckbar. Die Schutzreflexe können nachlassen; folgen Sie Ihrem lokalen Notfallstandard bei Enzephalopathie.',
				ar: 'المريض شديد التوهان أو النعاس لكن يمكن إيقاظه. قد تضعف منعكسات حماية المجرى الهوائي؛ اتبع بروتوكول الطوارئ المحلي للاعتلال الدماغي.',
			},
			patient: {
				en: 'Someone with liver disease who is this drowsy or confused must not be left alone. Get medical help now.',
				de: 'Wer leberkrank und so schläfrig oder verwirrt ist, darf nicht allein bleiben. Holen Sie sofort ärztliche Hilfe.',
				ar: 'لا يجوز ترك مريض الكبد وحده وهو بهذا القدر من النعاس أو التشوش. اطلب المساعدة الطبية الآن.',
			},
		},
		iv: {
			label: { en: 'Overt, coma', de: 'Manifest, Koma', ar: 'صريح، غيبوبة' },
			physician: {
				en: 'This is the highest grade; the Glasgow Coma Scale describes its depth further. Other causes can coexist, and your local coma pathway applies.',
				de: 'Dies ist der höchste Grad; die Glasgow-Koma-Skala beschreibt die Tiefe genauer. Weitere Ursachen können zugleich bestehen, und es gilt Ihr lokaler Koma-Standard.',
				ar: 'هذه أعلى درجة، ويصف مقياس غلاسكو عمق الغيبوبة بدقة أكبر. قد توجد أسباب أخرى مرافقة، والمرجع هو البروتوكول المحلي للغيبوبة.',
			},
			patient: {
				en: 'A person with liver disease who cannot be woken needs an ambulance. Get medical help now.',
				de: 'Ein leberkranker Mensch, der sich nicht wecken lässt, braucht den Rettungsdienst. Holen Sie sofort ärztliche Hilfe.',
				ar: 'مريض الكبد الذي لا يمكن إيقاظه يحتاج إلى الإسعاف. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
