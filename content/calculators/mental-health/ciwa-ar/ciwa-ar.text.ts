const absent = { label: { en: 'Absent', de: 'Nicht vorhanden', ar: 'لا يوجد' } }

/** The form describes only ratings 0, 1, 4 and 7 of its first five items. */
const anchoredOptions = {
	0: absent,
	1: { label: { en: 'Mild', de: 'Leicht', ar: 'خفيف' } },
	2: { label: { en: 'More than mild', de: 'Mehr als leicht', ar: 'أكثر من خفيف' } },
	3: { label: { en: 'Almost moderate', de: 'Fast mäßig', ar: 'قريب من المتوسط' } },
	4: { label: { en: 'Moderate', de: 'Mäßig', ar: 'متوسط' } },
	5: { label: { en: 'More than moderate', de: 'Mehr als mäßig', ar: 'أكثر من متوسط' } },
	6: { label: { en: 'Almost severe', de: 'Fast schwer', ar: 'قريب من الشديد' } },
	7: { label: { en: 'Severe', de: 'Schwer', ar: 'شديد' } },
}

const lowRatingOptions = {
	0: absent,
	1: { label: { en: 'Very mild', de: 'Sehr leicht', ar: 'خفيف جدًا' } },
	2: { label: { en: 'Mild', de: 'Leicht', ar: 'خفيف' } },
	3: { label: { en: 'Moderate', de: 'Mäßig', ar: 'متوسط' } },
}

const perceptionOptions = {
	...lowRatingOptions,
	4: {
		label: {
			en: 'Moderately severe hallucinations',
			de: 'Mäßig schwere Halluzinationen',
			ar: 'هلاوس متوسطة إلى شديدة',
		},
	},
	5: { label: { en: 'Severe hallucinations', de: 'Schwere Halluzinationen', ar: 'هلاوس شديدة' } },
	6: {
		label: {
			en: 'Extremely severe hallucinations',
			de: 'Schwerste Halluzinationen',
			ar: 'هلاوس بالغة الشدة',
		},
	},
	7: { label: { en: 'Continuous hallucinations', de: 'Anhaltende Halluzinationen', ar: 'هلاوس مستمرة' } },
}

export const text = {
	name: { en: 'CIWA-Ar', de: 'CIWA-Ar', ar: 'مقياس CIWA-Ar' },
	aliases: {
		en: ['CIWA', 'Clinical Institute Withdrawal Assessment for Alcohol'],
		de: ['CIWA', 'Alkoholentzugsskala'],
		ar: ['CIWA', 'سيوا', 'مقياس انسحاب الكحول'],
	},
	keywords: {
		en: [
			'alcohol withdrawal',
			'delirium tremens',
			'DTs',
			'alcohol detox',
			'the shakes',
			'stopping drinking',
			'AWS',
			'EtOH',
		],
		de: [
			'Alkoholentzug',
			'Entzugssyndrom',
			'Delirium tremens',
			'Entgiftung',
			'Entzugserscheinungen',
			'Entzugsdelir',
			'C2-Entzug',
		],
		ar: [
			'انسحاب الكحول',
			'أعراض الانسحاب',
			'الهذيان الارتعاشي',
			'سحب الكحول',
			'التوقف عن الشرب',
			'ترك الخمر',
		],
	},
	purpose: {
		en: 'Severity of alcohol withdrawal',
		de: 'Schwere des Alkoholentzugs',
		ar: 'شدة انسحاب الكحول',
	},
	variant: {
		en: 'Sullivan 1989, with the ASAM 2020 bands',
		de: 'Sullivan 1989, Schweregrade nach ASAM 2020',
		ar: 'نسخة Sullivan 1989 بفئات ASAM 2020',
	},
	population: {
		en: 'Adults with established alcohol withdrawal who can communicate.',
		de: 'Kommunikationsfähige Erwachsene mit gesichertem Alkoholentzug.',
		ar: 'البالغون المصابون بانسحاب كحولي مثبت والقادرون على التواصل.',
	},
	pitfalls: [
		{
			en: 'It is unreliable in delirium or sedation. Sepsis, head injury and other withdrawal states also score.',
			de: 'Im Delir oder unter Sedierung ist die Skala unzuverlässig. Auch Sepsis, Kopfverletzung und andere Entzüge ergeben Punkte.',
			ar: 'لا يُعتمد عليه في الهذيان أو التركين. ويرتفع أيضًا بالإنتان وإصابة الرأس وحالات الانسحاب الأخرى.',
		},
		{
			en: 'Protocols differ in their cut-offs; many use 8 and 15. Seizures and vital signs do not score.',
			de: 'Die Grenzwerte unterscheiden sich je nach Protokoll; viele nutzen 8 und 15. Anfälle und Vitalzeichen zählen nicht.',
			ar: 'تختلف العتبات بين البروتوكولات، وكثير منها يعتمد 8 و 15. لا تُحتسب الاختلاجات ولا العلامات الحيوية.',
		},
	],
	formNote: {
		en: 'The patient must be able to answer questions. Ratings between the described ones are valid.',
		de: 'Die Person muss Fragen beantworten können. Auch Werte zwischen den beschriebenen sind gültig.',
		ar: 'يجب أن يكون المريض قادرًا على الإجابة. الدرجات الواقعة بين الدرجات الموصوفة صالحة أيضًا.',
	},
	sections: {
		autonomic: { en: 'Physical signs', de: 'Körperliche Zeichen', ar: 'العلامات الجسدية' },
		behavior: { en: 'Mood and behaviour', de: 'Affekt und Verhalten', ar: 'المزاج والسلوك' },
		perception: { en: 'Perception', de: 'Wahrnehmung', ar: 'الإدراك الحسي' },
		headacheAndOrientation: {
			en: 'Headache and orientation',
			de: 'Kopfschmerz und Orientierung',
			ar: 'الصداع والتوجّه',
		},
	},
	inputs: {
		nauseaAndVomiting: {
			label: { en: 'Nausea and vomiting', de: 'Übelkeit und Erbrechen', ar: 'الغثيان والقيء' },
			hint: {
				en: '1 slight nausea · 4 bouts of nausea with retching · 7 constant nausea, frequent retching and vomiting',
				de: '1 leichte Übelkeit · 4 zeitweise Übelkeit mit Würgen · 7 ständige Übelkeit, häufiges Würgen und Erbrechen',
				ar: '1 غثيان خفيف · 4 غثيان متقطع مع تهوّع · 7 غثيان دائم مع تهوّع وقيء متكررين',
			},
			options: anchoredOptions,
		},
		tremor: {
			label: { en: 'Tremor', de: 'Tremor', ar: 'الرعاش' },
			hint: {
				en: '1 only felt at the fingertips · 4 moderate with the arms held out · 7 severe even with the arms down',
				de: '1 nur an den Fingerspitzen fühlbar · 4 mäßig beim Armvorhalten · 7 schwer auch ohne Armvorhalten',
				ar: '1 يُحس بأطراف الأصابع فقط · 4 متوسط عند مد الذراعين · 7 شديد حتى دون مدّهما',
			},
			options: anchoredOptions,
		},
		paroxysmalSweats: {
			label: { en: 'Bouts of sweating', de: 'Schweißausbrüche', ar: 'نوبات التعرق' },
			hint: {
				en: '1 moist palms · 4 beads of sweat on the forehead · 7 drenched',
				de: '1 feuchte Handflächen · 4 Schweißperlen auf der Stirn · 7 schweißgebadet',
				ar: '1 رطوبة الراحتين · 4 قطرات عرق على الجبهة · 7 تعرق غزير',
			},
			options: anchoredOptions,
		},
		anxiety: {
			label: { en: 'Anxiety', de: 'Angst', ar: 'القلق' },
			hint: {
				en: '1 slightly anxious · 4 moderately anxious or guarded · 7 as in acute panic',
				de: '1 leicht ängstlich · 4 mäßig ängstlich oder misstrauisch · 7 wie in akuter Panik',
				ar: '1 قلق خفيف · 4 قلق متوسط أو توجّس · 7 كما في الهلع الحاد',
			},
			options: anchoredOptions,
		},
		agitation: {
			label: { en: 'Agitation', de: 'Unruhe', ar: 'الهياج' },
			hint: {
				en: '1 a little overactive · 4 fidgety and restless · 7 paces or thrashes most of the time',
				de: '1 etwas gesteigerte Aktivität · 4 zappelig und ruhelos · 7 läuft fast ständig umher oder schlägt um sich',
				ar: '1 نشاط زائد قليلًا · 4 تململ وعدم استقرار · 7 يذرع المكان أو يتخبط معظم الوقت',
			},
			options: anchoredOptions,
		},
		tactileDisturbances: {
			label: { en: 'Tactile disturbances', de: 'Taktile Störungen', ar: 'اضطرابات اللمس' },
			hint: {
				en: '1–3 itching, tingling, burning or numbness · 4–6 hallucinations, such as crawling insects · 7 continuous hallucinations',
				de: '1–3 Jucken, Kribbeln, Brennen oder Taubheit · 4–6 Halluzinationen, etwa krabbelnde Insekten · 7 anhaltende Halluzinationen',
				ar: '1–3 حكة أو وخز أو حرقة أو خدر · 4–6 هلاوس مثل دبيب الحشرات · 7 هلاوس مستمرة',
			},
			options: perceptionOptions,
		},
		auditoryDisturbances: {
			label: { en: 'Auditory disturbances', de: 'Akustische Störungen', ar: 'اضطرابات السمع' },
			hint: {
				en: '1–3 sounds seem harsh or frightening · 4–6 hears things that are not there · 7 does so continuously',
				de: '1–3 Geräusche wirken schrill oder beängstigend · 4–6 hört Dinge, die nicht da sind · 7 hört sie ununterbrochen',
				ar: '1–3 تبدو الأصوات حادة أو مخيفة · 4–6 يسمع ما لا وجود له · 7 يسمعه باستمرار',
			},
			options: perceptionOptions,
		},
		visualDisturbances: {
			label: { en: 'Visual disturbances', de: 'Visuelle Störungen', ar: 'اضطرابات البصر' },
			hint: {
				en: '1–3 sensitive to light · 4–6 sees things that are not there · 7 does so continuously',
				de: '1–3 lichtempfindlich · 4–6 sieht Dinge, die nicht da sind · 7 sieht sie ununterbrochen',
				ar: '1–3 حساسية للضوء · 4–6 يرى ما لا وجود له · 7 يراه باستمرار',
			},
			options: perceptionOptions,
		},
		headache: {
			label: {
				en: 'Headache or pressure in the head',
				de: 'Kopfschmerz oder Kopfdruck',
				ar: 'صداع أو امتلاء في الرأس',
			},
			hint: {
				en: 'Dizziness does not count. 1 very mild · 3 moderate · 5 severe · 7 extremely severe',
				de: 'Schwindel zählt nicht. 1 sehr leicht · 3 mäßig · 5 schwer · 7 äußerst schwer',
				ar: 'لا تُحتسب الدوخة. 1 خفيف جدًا · 3 متوسط · 5 شديد · 7 بالغ الشدة',
			},
			options: {
				...lowRatingOptions,
				4: { label: { en: 'Moderately severe', de: 'Mäßig bis schwer', ar: 'متوسط إلى شديد' } },
				5: { label: { en: 'Severe', de: 'Schwer', ar: 'شديد' } },
				6: { label: { en: 'Very severe', de: 'Sehr schwer', ar: 'شديد جدًا' } },
				7: { label: { en: 'Extremely severe', de: 'Äußerst schwer', ar: 'بالغ الشدة' } },
			},
		},
		orientation: {
			label: { en: 'Orientation', de: 'Orientierung', ar: 'التوجّه' },
			hint: {
				en: '1 unsure of the date or cannot add serially · 2 date out by up to two days · 3 by more · 4 disoriented to place or person',
				de: '1 Datum unsicher oder kein fortlaufendes Addieren · 2 Datum um bis zu zwei Tage verfehlt · 3 um mehr · 4 zu Ort oder Person desorientiert',
				ar: '1 غير متأكد من التاريخ أو يعجز عن الجمع المتسلسل · 2 خطأ في التاريخ حتى يومين · 3 أكثر من ذلك · 4 توهان عن المكان أو الأشخاص',
			},
			options: {
				0: {
					label: {
						en: 'Oriented, can add serially',
						de: 'Orientiert, kann fortlaufend addieren',
						ar: 'متوجّه ويستطيع الجمع المتسلسل',
					},
				},
				1: {
					label: {
						en: 'Unsure of the date or cannot add',
						de: 'Datum unsicher oder kann nicht addieren',
						ar: 'غير متأكد من التاريخ أو يعجز عن الجمع',
					},
				},
				2: {
					label: {
						en: 'Date out by up to two days',
						de: 'Datum um bis zu zwei Tage verfehlt',
						ar: 'خطأ في التاريخ حتى يومين',
					},
				},
				3: {
					label: {
						en: 'Date out by more than two days',
						de: 'Datum um mehr als zwei Tage verfehlt',
						ar: 'خطأ في التاريخ بأكثر من يومين',
					},
				},
				4: {
					label: {
						en: 'Disoriented to place or person',
						de: 'Zu Ort oder Person desorientiert',
						ar: 'توهان عن المكان أو الأشخاص',
					},
				},
			},
		},
	},
	bandGroups: {
		complicatedWithdrawal: {
			en: 'With hallucinations or disorientation',
			de: 'Mit Halluzinationen oder Desorientierung',
			ar: 'مع هلاوس أو توهان',
		},
	},
	bands: {
		mild: {
			label: { en: 'Mild or no withdrawal', de: 'Leichter oder kein Entzug', ar: 'انسحاب خفيف أو معدوم' },
			physician: {
				en: 'ASAM classes totals below 10 as mild withdrawal. An early low total does not predict the course, especially after past seizures or delirium; your local withdrawal protocol sets the reassessment interval.',
				de: 'Die ASAM wertet unter 10 Punkten als leichten Entzug. Ein früher niedriger Wert sagt den Verlauf nicht voraus, besonders nach früheren Anfällen oder Delirien; das Kontrollintervall regelt Ihr lokales Entzugsprotokoll.',
				ar: 'تصنّف ASAM المجموع الأقل من 10 انسحابًا خفيفًا. لا ينبئ مجموع مبكر منخفض بالسير، خاصة مع سوابق اختلاج أو هذيان، ويحدد البروتوكول المحلي فترات إعادة التقييم.',
			},
			patient: {
				en: 'There are few signs of alcohol withdrawal at present, but they can build over the first days, so stay in touch with a doctor. For a seizure, confusion or strong shaking, get medical help now.',
				de: 'Derzeit gibt es wenige Entzugszeichen, sie können aber in den ersten Tagen zunehmen; bleiben Sie daher in ärztlichem Kontakt. Bei Krampfanfall, Verwirrtheit oder starkem Zittern holen Sie sofort ärztliche Hilfe.',
				ar: 'علامات انسحاب الكحول قليلة حاليًا، لكنها قد تشتد في الأيام الأولى، فابقَ على تواصل مع طبيب. عند التشنج أو التشوش أو الرجفة الشديدة، اطلب المساعدة الطبية الآن.',
			},
		},
		moderate: {
			label: { en: 'Moderate withdrawal', de: 'Mittelschwerer Entzug', ar: 'انسحاب متوسط' },
			physician: {
				en: 'ASAM associates totals of 10 to 18 with moderate anxiety, sweating and mild tremor. Action thresholds vary, so use those of your local withdrawal protocol.',
				de: 'Die ASAM ordnet 10 bis 18 Punkten mäßige Angst, Schwitzen und leichten Tremor zu. Die Handlungsschwellen variieren; nutzen Sie die Ihres lokalen Entzugsprotokolls.',
				ar: 'تربط ASAM المجموع من 10 إلى 18 بقلق متوسط وتعرق ورعاش خفيف. تختلف عتبات التدخل، فاعتمد ما في البروتوكول المحلي للانسحاب.',
			},
			patient: {
				en: 'Your body is clearly reacting to the lack of alcohol, and this can turn dangerous. Unless you are already being monitored, get medical help now.',
				de: 'Ihr Körper reagiert deutlich auf den fehlenden Alkohol, und das kann gefährlich werden. Werden Sie noch nicht überwacht, holen Sie sofort ärztliche Hilfe.',
				ar: 'يتفاعل جسمك بوضوح مع غياب الكحول، وقد يصبح ذلك خطيرًا. إن لم تكن تحت المراقبة بعد، اطلب المساعدة الطبية الآن.',
			},
		},
		severe: {
			label: { en: 'Severe withdrawal', de: 'Schwerer Entzug', ar: 'انسحاب شديد' },
			physician: {
				en: 'From 19 points, ASAM speaks of severe withdrawal, with a raised risk of seizures and delirium. Your local emergency protocol for alcohol withdrawal applies.',
				de: 'Ab 19 Punkten spricht die ASAM von schwerem Entzug mit erhöhtem Anfalls- und Delirrisiko. Es gilt Ihr lokales Notfallprotokoll für den Alkoholentzug.',
				ar: 'تعد ASAM المجموع 19 فأكثر انسحابًا شديدًا يرتفع معه خطر الاختلاج والهذيان. المرجع هو بروتوكول الطوارئ المحلي لانسحاب الكحول.',
			},
			patient: {
				en: 'Withdrawal this strong can cause seizures and endanger your life. Get medical help now.',
				de: 'Ein so starker Entzug kann Krampfanfälle auslösen und Ihr Leben gefährden. Holen Sie sofort ärztliche Hilfe.',
				ar: 'انسحاب بهذه الشدة قد يسبب تشنجات ويعرّض حياتك للخطر. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	alerts: {
		complicatedWithdrawal: {
			physician: {
				en: 'Hallucinations or disorientation were recorded. At any total they can indicate complicated withdrawal or another cause of delirium.',
				de: 'Halluzinationen oder Desorientierung wurden erfasst. Sie können bei jeder Summe einen komplizierten Entzug oder ein Delir anderer Ursache anzeigen.',
				ar: 'سُجّلت هلاوس أو توهان. وقد يدل ذلك، مهما كان المجموع، على انسحاب ذي مضاعفات أو هذيان لسبب آخر.',
			},
			patient: {
				en: 'Confusion, or sensing things that are not there, is a danger sign after stopping alcohol. Get medical help now.',
				de: 'Verwirrtheit oder das Wahrnehmen von Dingen, die nicht da sind, ist nach dem Absetzen von Alkohol ein Alarmzeichen. Holen Sie sofort ärztliche Hilfe.',
				ar: 'التشوش أو الإحساس بأشياء لا وجود لها علامة خطر بعد ترك الكحول. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
