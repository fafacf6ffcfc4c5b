const patternOptions = {
	3: {
		label: {
			en: 'Separate, well-formed glands',
			de: 'Einzelne, gut geformte Drüsen',
			ar: 'غدد منفصلة جيدة التشكل',
		},
	},
	4: {
		label: {
			en: 'Fused, cribriform, glomeruloid or poorly formed glands',
			de: 'Fusionierte, kribriforme, glomeruloide oder schlecht geformte Drüsen',
			ar: 'غدد مندمجة أو مصفوية أو كبيبية الشكل أو سيئة التشكل',
		},
	},
	5: {
		label: {
			en: 'Sheets, cords or single cells, or comedonecrosis',
			de: 'Solide Verbände, Stränge, Einzelzellen oder Komedonekrosen',
			ar: 'صفائح أو حبال أو خلايا مفردة، أو نخر زؤاني',
		},
	},
}

export const text = {
	name: {
		en: 'Gleason score and ISUP grade group',
		de: 'Gleason-Score und ISUP-Graduierungsgruppe',
		ar: 'مقياس غليسون ومجموعة الدرجة ISUP',
	},
	shortName: { en: 'ISUP grade group', de: 'ISUP-Gruppe', ar: 'مجموعة الدرجة ISUP' },
	aliases: {
		en: ['Gleason', 'ISUP', 'Gleason grade group', 'WHO grade group'],
		de: ['Gleason', 'ISUP', 'ISUP-Grad', 'Gleason-Summe'],
		ar: ['غليسون', 'جليسون', 'ISUP'],
	},
	keywords: {
		en: [
			'prostate cancer',
			'prostate biopsy',
			'tumour grade',
			'tumor grading',
			'prostate histology',
			'cancer aggressiveness',
		],
		de: ['Prostatakrebs', 'Prostatakarzinom', 'Prostatabiopsie', 'Stanzbiopsie', 'Grading', 'Aggressivität'],
		ar: [
			'سرطان البروستاتا',
			'خزعة البروستاتا',
			'درجة الورم',
			'عينة البروستات',
			'عدوانية الورم',
			'درجة التمايز',
		],
	},
	purpose: {
		en: 'Histological grade of prostate cancer',
		de: 'Histologischer Grad des Prostatakarzinoms',
		ar: 'الدرجة النسيجية لسرطان البروستاتا',
	},
	variant: { en: 'ISUP 2014 consensus', de: 'ISUP-Konsens 2014', ar: 'توافق ISUP لعام 2014' },
	population: {
		en: 'Adenocarcinoma of the prostate in a biopsy or surgical specimen. Not for tissue altered by hormone therapy or radiotherapy.',
		de: 'Adenokarzinome der Prostata in Biopsie oder Operationspräparat. Nicht für Gewebe, das durch Hormon- oder Strahlentherapie verändert ist.',
		ar: 'سرطانة البروستاتا الغدية في خزعة أو عينة جراحية. لا يصلح لنسيج غيّره العلاج الهرموني أو الإشعاعي.',
	},
	pitfalls: [
		{
			en: 'Order matters at a score of 7: mainly pattern 3 is group 2, mainly pattern 4 is group 3.',
			de: 'Bei Score 7 zählt die Reihenfolge: Überwiegend Muster 3 ist Gruppe 2, überwiegend Muster 4 Gruppe 3.',
			ar: 'الترتيب مهم عند المجموع 7: غلبة النمط 3 تعني المجموعة 2، وغلبة النمط 4 تعني المجموعة 3.',
		},
		{
			en: 'A biopsy samples only part of the gland, so the grade can change after prostatectomy.',
			de: 'Eine Biopsie erfasst nur einen Teil der Drüse; der Grad kann sich nach Prostatektomie ändern.',
			ar: 'لا تمثل الخزعة إلا جزءًا من الغدة، فقد تتغير الدرجة بعد استئصال البروستاتا.',
		},
	],
	formNote: {
		en: 'A lower pattern in under 5% of the tumour is ignored. At prostatectomy, pattern 5 in over 5% usually counts as secondary, even if it ranks third.',
		de: 'Ein niedrigeres Muster in unter 5% des Tumors zählt nicht. Bei Prostatektomie gilt Muster 5 mit über 5% meist als sekundär, auch wenn es das dritthäufigste ist.',
		ar: 'يُهمل النمط الأدنى إذا شغل أقل من 5% من الورم. وفي عينة الاستئصال يُعدّ النمط 5 ثانويًا عادةً إذا شغل أكثر من 5%، ولو كان الثالث انتشارًا.',
	},
	inputs: {
		primaryPattern: {
			label: { en: 'Primary pattern', de: 'Primäres Muster', ar: 'النمط الأولي' },
			hint: { en: 'The most extensive pattern', de: 'Das ausgedehnteste Muster', ar: 'النمط الأوسع انتشارًا' },
			options: patternOptions,
		},
		secondaryPattern: {
			label: { en: 'Secondary pattern', de: 'Sekundäres Muster', ar: 'النمط الثانوي' },
			hint: {
				en: 'Biopsy: the highest remaining pattern. Prostatectomy: the second most extensive. With only one pattern, repeat it',
				de: 'Biopsie: das höchste übrige Muster. Prostatektomie: das zweithäufigste. Bei nur einem Muster dieses wiederholen',
				ar: 'في الخزعة: أعلى نمط متبقٍّ. في عينة الاستئصال: الثاني انتشارًا. وإن وُجد نمط واحد فكرّره',
			},
			options: patternOptions,
		},
	},
	terms: {
		gleasonScore: { en: 'Gleason score', de: 'Gleason-Score', ar: 'مجموع غليسون' },
		groupRule: {
			en: '6 is group 1; 7 is group 2, or 3 if pattern 4 leads; 8 is group 4; 9–10 is group 5',
			de: '6 ist Gruppe 1; 7 ist Gruppe 2 oder, wenn Muster 4 führt, 3; 8 ist Gruppe 4; 9–10 ist Gruppe 5',
			ar: 'المجموع 6 هو المجموعة 1؛ و 7 هو المجموعة 2، أو 3 إن غلب النمط 4؛ و 8 هو المجموعة 4؛ و 9–10 هو المجموعة 5',
		},
	},
	bands: {
		1: {
			label: { en: 'Low grade', de: 'Niedriggradig', ar: 'درجة منخفضة' },
			physician: {
				en: 'Only well-formed glands are present, and this is the lowest grade now assigned. Metastasis is very rare if sampling was representative; local risk groups add PSA and stage.',
				de: 'Es finden sich nur gut geformte Drüsen; dies ist der niedrigste heute vergebene Grad. Bei repräsentativer Probe sind Metastasen sehr selten; lokale Risikogruppen ergänzen PSA und Stadium.',
				ar: 'لا توجد إلا غدد جيدة التشكل، وهذه أدنى درجة تُعطى اليوم. النقائل نادرة جدًا إن كانت العينة ممثِّلة، وتضيف فئات الخطر المحلية PSA والمرحلة.',
			},
			patient: {
				en: 'A Gleason score of 6 is the lowest that is given, not the middle of the scale. This kind of prostate cancer usually grows very slowly, as your urologist can explain.',
				de: 'Ein Gleason-Wert von 6 ist der niedrigste, der vergeben wird, nicht die Mitte der Skala. Dieser Prostatakrebs wächst meist sehr langsam, wie Ihr urologisches Team erklären kann.',
				ar: 'مجموع غليسون 6 هو أدنى ما يُعطى، وليس منتصف المقياس. ينمو هذا النوع من سرطان البروستاتا ببطء شديد عادة، ويمكن لطبيب المسالك شرح ذلك.',
			},
		},
		2: {
			label: { en: 'Lower intermediate grade', de: 'Unterer mittlerer Grad', ar: 'درجة متوسطة دنيا' },
			physician: {
				en: 'Well-formed glands predominate over a lesser pattern 4 component. Its percentage and any cribriform growth matter in local guidelines.',
				de: 'Gut geformte Drüsen überwiegen einen kleineren Anteil von Muster 4. Dessen Prozentsatz und kribriformes Wachstum zählen in lokalen Leitlinien.',
				ar: 'تغلب الغدد جيدة التشكل على مكوّن أصغر من النمط 4. لنسبته ولوجود نمو مصفوي أهمية في الإرشادات المحلية.',
			},
			patient: {
				en: 'Most of the cancer in the sample looks slow-growing, and a smaller part looks more active. Ask your urologist how large that part is.',
				de: 'Der größte Teil des Krebses in der Probe wirkt langsam wachsend, ein kleinerer aktiver. Fragen Sie Ihr urologisches Team, wie groß dieser Teil ist.',
				ar: 'يبدو معظم السرطان في العينة بطيء النمو، وجزء أصغر منه أنشط. اسأل طبيب المسالك عن حجم هذا الجزء.',
			},
		},
		3: {
			label: { en: 'Upper intermediate grade', de: 'Oberer mittlerer Grad', ar: 'درجة متوسطة عليا' },
			physician: {
				en: 'Pattern 4 predominates, and biochemical recurrence is more frequent than in group 2 despite the same sum. Local guidelines usually class it as at least unfavourable intermediate risk.',
				de: 'Muster 4 überwiegt; biochemische Rezidive sind trotz gleicher Summe häufiger als in Gruppe 2. Lokale Leitlinien werten dies meist mindestens als ungünstiges mittleres Risiko.',
				ar: 'يغلب النمط 4، والنكس الكيميائي الحيوي أكثر منه في المجموعة 2 رغم تساوي المجموع. تصنفه الإرشادات المحلية عادة خطرًا متوسطًا غير مواتٍ على الأقل.',
			},
			patient: {
				en: 'The more active kind of cancer tissue makes up most of the sample. Your urologist will weigh this with your PSA blood test and the extent of the tumour.',
				de: 'Die aktivere Art von Krebsgewebe macht den größten Teil der Probe aus. Ihr urologisches Team wägt das mit dem PSA-Blutwert und der Tumorausdehnung ab.',
				ar: 'يشكل النوع الأنشط من النسيج السرطاني معظم العينة. سيوازن طبيب المسالك ذلك مع تحليل PSA وامتداد الورم.',
			},
		},
		4: {
			label: { en: 'High grade', de: 'Hochgradig', ar: 'درجة مرتفعة' },
			physician: {
				en: 'A score of 8 means pure pattern 4, or patterns 3 and 5 together. Report which, and follow your local pathway for high-risk prostate cancer.',
				de: 'Score 8 bedeutet reines Muster 4 oder die Muster 3 und 5 gemeinsam. Geben Sie die Zusammensetzung an und folgen Sie Ihrem lokalen Standard für Hochrisiko-Prostatakarzinome.',
				ar: 'يعني المجموع 8 النمط 4 الصرف، أو النمطين 3 و 5 معًا. اذكر التركيب، واتبع البروتوكول المحلي لسرطان البروستاتا مرتفع الخطر.',
			},
			patient: {
				en: 'The cells look clearly abnormal, and such prostate cancers tend to grow faster. The grade does not say whether it has spread, so go through the other findings with your urologist.',
				de: 'Die Zellen sind deutlich verändert, und solcher Prostatakrebs wächst eher schnell. Ob er gestreut hat, sagt der Grad nicht; besprechen Sie die übrigen Befunde mit Ihrem urologischen Team.',
				ar: 'تبدو الخلايا غير طبيعية بوضوح، ويميل سرطان البروستاتا هذا إلى نمو أسرع. لا تبيّن الدرجة هل انتشر، فراجع بقية النتائج مع طبيب المسالك.',
			},
		},
		5: {
			label: { en: 'Highest grade', de: 'Höchster Grad', ar: 'أعلى درجة' },
			physician: {
				en: 'Gland formation is lost or necrosis is present, with or without pattern 4. This group has the highest recurrence risk and is a matter for the prostate tumour board.',
				de: 'Die Drüsenbildung fehlt, oder es bestehen Nekrosen, mit oder ohne Muster 4. Diese Gruppe hat das höchste Rezidivrisiko und gehört in die Prostata-Tumorkonferenz.',
				ar: 'تشكّل الغدد مفقود أو يوجد نخر، مع النمط 4 أو دونه. لهذه المجموعة أعلى خطر نكس، وتُعرض على لجنة أورام البروستاتا.',
			},
			patient: {
				en: 'This is the highest grade of prostate cancer, the kind most likely to grow quickly. See your urologist soon to talk about what it means for you.',
				de: 'Das ist der höchste Grad von Prostatakrebs, der am ehesten schnell wächst. Sprechen Sie bald mit Ihrem urologischen Team darüber, was er für Sie bedeutet.',
				ar: 'هذه أعلى درجات سرطان البروستاتا وأكثرها ميلًا إلى النمو السريع. راجع طبيب المسالك قريبًا للحديث عما تعنيه لك.',
			},
		},
	},
}
