export const text = {
	name: {
		en: 'Aortic dissection type (DeBakey and Stanford)',
		de: 'Aortendissektion (DeBakey und Stanford)',
		ar: 'نمط تسلخ الأبهر (ديبيكي وستانفورد)',
	},
	shortName: { en: 'Aortic dissection', de: 'Aortendissektion', ar: 'تسلخ الأبهر' },
	aliases: {
		en: ['DeBakey', 'Stanford', 'Stanford classification'],
		de: ['DeBakey', 'Stanford', 'Stanford-Klassifikation'],
		ar: ['ديبيكي', 'دبغي', 'ستانفورد'],
	},
	keywords: {
		en: [
			'aortic dissection',
			'type A dissection',
			'type B dissection',
			'acute aortic syndrome',
			'torn aorta',
			'false lumen',
			'dissecting aneurysm',
		],
		de: [
			'Aortendissektion',
			'Typ-A-Dissektion',
			'Typ-B-Dissektion',
			'akutes Aortensyndrom',
			'Riss der Hauptschlagader',
			'falsches Lumen',
			'Aneurysma dissecans',
		],
		ar: [
			'تسلخ الأبهر',
			'تسلخ الأورطي',
			'تمزق الشريان الأورطي',
			'المتلازمة الأبهرية الحادة',
			'اللمعة الكاذبة',
			'أم الدم المسلخة',
		],
	},
	purpose: {
		en: 'Anatomical type of an aortic dissection',
		de: 'Anatomischer Typ einer Aortendissektion',
		ar: 'النمط التشريحي لتسلخ الأبهر',
	},
	variant: {
		en: 'DeBakey 1965, with the Stanford type of 1970',
		de: 'DeBakey 1965 mit dem Stanford-Typ von 1970',
		ar: 'تصنيف ديبيكي 1965 مع نمط ستانفورد 1970',
	},
	population: {
		en: 'Patients with an aortic dissection shown on imaging.',
		de: 'Personen mit bildgebend nachgewiesener Aortendissektion.',
		ar: 'المرضى الذين أثبت التصوير إصابتهم بتسلخ الأبهر.',
	},
	pitfalls: [
		{
			en: 'Any involvement of the ascending aorta is Stanford A, even if it spreads backwards from a tear in the descending aorta.',
			de: 'Jede Beteiligung der Aorta ascendens ist Stanford A, auch bei retrograder Ausbreitung von einem Entry der Aorta descendens.',
			ar: 'كل إصابة للأبهر الصاعد هي ستانفورد A، ولو امتدت رجوعًا من تمزق في الأبهر النازل.',
		},
		{
			en: 'An arch dissection that spares the ascending aorta (non-A non-B) fits neither scheme cleanly.',
			de: 'Eine Bogendissektion ohne Beteiligung der Aorta ascendens (Non-A-Non-B) passt in keines der Schemata eindeutig.',
			ar: 'تسلخ القوس الذي لا يشمل الأبهر الصاعد (لا A ولا B) لا يندرج بوضوح في أي من التصنيفين.',
		},
	],
	formNote: {
		en: 'If the ascending aorta is involved, the type is Stanford A, wherever the tear lies.',
		de: 'Ist die Aorta ascendens beteiligt, liegt unabhängig vom Entry Stanford A vor.',
		ar: 'إذا أصيب الأبهر الصاعد فالنمط ستانفورد A أينما كان التمزق.',
	},
	inputs: {
		extent: {
			label: { en: 'Extent of the dissection', de: 'Ausdehnung der Dissektion', ar: 'امتداد التسلخ' },
			hint: {
				en: 'The highlighted area is the false lumen, the arrow marks the entry tear, and the curved band is the diaphragm',
				de: 'Hervorgehoben ist das falsche Lumen, der Pfeil zeigt das Entry, das gebogene Band das Zwerchfell',
				ar: 'المنطقة المميزة هي اللمعة الكاذبة، والسهم موضع التمزق، والشريط المنحني هو الحجاب الحاجز',
			},
			options: {
				'debakey-i': {
					label: {
						en: 'Ascending aorta and beyond',
						de: 'Aorta ascendens und darüber hinaus',
						ar: 'الأبهر الصاعد وما بعده',
					},
					hint: {
						en: 'Reaches at least the arch, usually the descending aorta too',
						de: 'Reicht mindestens in den Bogen, meist auch in die Aorta descendens',
						ar: 'يبلغ القوس على الأقل، وغالبًا الأبهر النازل أيضًا',
					},
				},
				'debakey-ii': {
					label: { en: 'Ascending aorta only', de: 'Nur Aorta ascendens', ar: 'الأبهر الصاعد فقط' },
					hint: {
						en: 'Ends before the brachiocephalic trunk',
						de: 'Endet vor dem Truncus brachiocephalicus',
						ar: 'ينتهي قبل الجذع العضدي الرأسي',
					},
				},
				'debakey-iiia': {
					label: {
						en: 'Descending aorta, above the diaphragm',
						de: 'Aorta descendens oberhalb des Zwerchfells',
						ar: 'الأبهر النازل فوق الحجاب الحاجز',
					},
					hint: {
						en: 'Starts beyond the left subclavian artery and stays in the chest',
						de: 'Beginnt distal der linken A. subclavia und bleibt thorakal',
						ar: 'يبدأ بعد الشريان تحت الترقوة الأيسر ويبقى في الصدر',
					},
				},
				'debakey-iiib': {
					label: {
						en: 'Descending aorta, into the abdomen',
						de: 'Aorta descendens bis ins Abdomen',
						ar: 'الأبهر النازل ممتدًا إلى البطن',
					},
					hint: {
						en: 'Starts beyond the left subclavian artery and passes the diaphragm',
						de: 'Beginnt distal der linken A. subclavia und überschreitet das Zwerchfell',
						ar: 'يبدأ بعد الشريان تحت الترقوة الأيسر ويتجاوز الحجاب الحاجز',
					},
				},
			},
		},
	},
	terms: { stanfordType: { en: 'Stanford type', de: 'Stanford-Typ', ar: 'نمط ستانفورد' } },
	bands: {
		'debakey-i': {
			label: { en: 'Ascending and beyond', de: 'Ascendens und weiter distal', ar: 'الصاعد وما بعده' },
			physician: {
				en: 'DeBakey I is Stanford A, since it involves the ascending aorta. It can compromise the aortic valve, the pericardium and branches along the whole aorta.',
				de: 'DeBakey I betrifft die Aorta ascendens und ist damit Stanford A. Aortenklappe, Perikard und Abgänge der gesamten Aorta können betroffen sein.',
				ar: 'ديبيكي I هو ستانفورد A لأنه يشمل الأبهر الصاعد. قد يصيب الصمام الأبهري والتامور والفروع على طول الأبهر.',
			},
			patient: {
				en: 'The wall of the main artery has split from near the heart to the bend in the chest or further.',
				de: 'Die Wand der Hauptschlagader ist vom Herzen aus bis in ihren Bogen oder weiter aufgespalten.',
				ar: 'انفصلت طبقات جدار الشريان الرئيسي من قرب القلب إلى قوسه في الصدر أو أبعد.',
			},
		},
		'debakey-ii': {
			label: { en: 'Ascending only', de: 'Nur Ascendens', ar: 'الصاعد فقط' },
			physician: {
				en: 'DeBakey II is Stanford A despite its short extent. Tamponade, aortic regurgitation and coronary malperfusion are its characteristic dangers.',
				de: 'DeBakey II ist trotz der kurzen Strecke Stanford A. Typische Gefahren sind Tamponade, Aorteninsuffizienz und koronare Malperfusion.',
				ar: 'ديبيكي II هو ستانفورد A رغم قصر امتداده. أخطاره المميزة الاندحاس القلبي والقلس الأبهري وسوء التروية الإكليلية.',
			},
			patient: {
				en: 'The split in the wall lies only in the first part of the main artery, right next to the heart.',
				de: 'Die Aufspaltung der Wand betrifft nur den ersten Abschnitt der Hauptschlagader direkt am Herzen.',
				ar: 'يقتصر انفصال الجدار على الجزء الأول من الشريان الرئيسي الملاصق للقلب.',
			},
		},
		'debakey-iiia': {
			label: { en: 'Descending thoracic', de: 'Thorakale Descendens', ar: 'النازل الصدري' },
			physician: {
				en: 'DeBakey IIIa is Stanford B, confined to the descending thoracic aorta. The type does not say whether the course is complicated.',
				de: 'DeBakey IIIa ist Stanford B und auf die thorakale Aorta descendens begrenzt. Ob der Verlauf kompliziert ist, sagt der Typ nicht.',
				ar: 'ديبيكي IIIa هو ستانفورد B ويقتصر على الأبهر الصدري النازل. لا يبيّن النمط هل للتسلخ مضاعفات.',
			},
			patient: {
				en: 'The split lies in the part of the main artery that runs down through the chest, away from the heart.',
				de: 'Die Aufspaltung liegt in dem herzfernen Teil der Hauptschlagader, der durch den Brustkorb abwärts zieht.',
				ar: 'يقع الانفصال في جزء الشريان الرئيسي النازل عبر الصدر بعيدًا عن القلب.',
			},
		},
		'debakey-iiib': {
			label: { en: 'Thoracoabdominal', de: 'Thorakoabdominal', ar: 'الصدري البطني' },
			physician: {
				en: 'DeBakey IIIb is Stanford B with extension below the diaphragm. The visceral, renal, spinal and leg arteries can be malperfused.',
				de: 'DeBakey IIIb ist Stanford B mit Ausdehnung unter das Zwerchfell. Eine viszerale, renale, spinale oder periphere Malperfusion ist möglich.',
				ar: 'ديبيكي IIIb هو ستانفورد B مع امتداد تحت الحجاب الحاجز. قد تسوء تروية الأحشاء والكليتين والحبل الشوكي والساقين.',
			},
			patient: {
				en: 'The split runs from the chest into the belly, where the main artery supplies the gut, kidneys and legs.',
				de: 'Die Aufspaltung reicht vom Brustkorb bis in den Bauch, wo die Hauptschlagader Darm, Nieren und Beine versorgt.',
				ar: 'يمتد الانفصال من الصدر إلى البطن حيث يغذي الشريان الرئيسي الأمعاء والكليتين والساقين.',
			},
		},
	},
	alerts: {
		emergency: {
			physician: {
				en: 'An acute dissection of any type is an emergency; follow your local aortic pathway.',
				de: 'Eine akute Dissektion jedes Typs ist ein Notfall; folgen Sie Ihrem lokalen Aorten-Standard.',
				ar: 'التسلخ الحاد حالة طارئة أيًا كان نمطه، فاتبع البروتوكول المحلي للأبهر.',
			},
			patient: {
				en: 'A new split in the main artery is life-threatening. If it is not yet being treated, or you have sudden chest, back or belly pain, get medical help now.',
				de: 'Ein frischer Einriss der Hauptschlagader ist lebensbedrohlich. Wird er noch nicht behandelt oder haben Sie plötzlich Brust-, Rücken- oder Bauchschmerzen, holen Sie sofort ärztliche Hilfe.',
				ar: 'التمزق الحديث في الشريان الرئيسي يهدد الحياة. إن لم يكن قيد العلاج، أو شعرت بألم مفاجئ في الصدر أو الظهر أو البطن، فاطلب المساعدة الطبية الآن.',
			},
		},
	},
}
