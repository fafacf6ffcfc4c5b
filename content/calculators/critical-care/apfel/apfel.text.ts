import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'Apfel score', de: 'Apfel-Score', ar: 'مقياس أبفل' },
	aliases: { en: ['Apfel', 'PONV score'], de: ['Apfel', 'PONV-Score'], ar: ['أبفل', 'Apfel', 'PONV'] },
	keywords: {
		en: [
			'PONV',
			'postoperative nausea',
			'vomiting',
			'sick after surgery',
			'antiemetic prophylaxis',
			'anaesthesia',
			'anesthesia',
		],
		de: ['PONV', 'postoperative Übelkeit', 'Erbrechen', 'Übelkeit nach Narkose', 'Antiemetika', 'Narkose'],
		ar: ['غثيان بعد العملية', 'قيء بعد الجراحة', 'استفراغ', 'مضادات القيء', 'غثيان بعد البنج', 'تخدير'],
	},
	purpose: {
		en: 'Risk of nausea and vomiting after surgery',
		de: 'Risiko für Übelkeit und Erbrechen nach Operationen',
		ar: 'خطر الغثيان والقيء بعد الجراحة',
	},
	variant: {
		en: 'Simplified score, Apfel 1999',
		de: 'Vereinfachter Score, Apfel 1999',
		ar: 'المقياس المبسّط، Apfel 1999',
	},
	population: {
		en: 'Adults having inhalational anaesthesia without antiemetic prophylaxis.',
		de: 'Erwachsene mit Inhalationsanästhesie ohne antiemetische Prophylaxe.',
		ar: 'البالغون الخاضعون لتخدير استنشاقي دون وقاية بمضادات القيء.',
	},
	pitfalls: [
		{
			en: 'The percentages overstate the risk with prophylaxis, or with intravenous or regional anaesthesia.',
			de: 'Mit Prophylaxe sowie bei intravenöser oder Regionalanästhesie überschätzen die Prozentwerte das Risiko.',
			ar: 'تبالغ النسب في تقدير الخطر مع الوقاية أو مع التخدير الوريدي أو الناحي.',
		},
		{
			en: 'The type and length of surgery do not score.',
			de: 'Art und Dauer der Operation gehen nicht ein.',
			ar: 'لا يُحتسب نوع الجراحة ولا مدتها.',
		},
	],
	formNote: {
		en: 'For adults before general anaesthesia.',
		de: 'Für Erwachsene vor einer Allgemeinanästhesie.',
		ar: 'للبالغين قبل التخدير العام.',
	},
	inputs: {
		sex: commonInputText.sex,
		historyOfPonvOrMotionSickness: {
			label: {
				en: 'Previous PONV or motion sickness',
				de: 'Frühere PONV oder Reisekrankheit',
				ar: 'سوابق غثيان أو قيء بعد جراحة أو دوار الحركة',
			},
			hint: {
				en: 'Nausea or vomiting after an earlier operation, or when travelling',
				de: 'Übelkeit oder Erbrechen nach einer früheren Operation oder auf Reisen',
				ar: 'غثيان أو قيء بعد عملية سابقة أو أثناء السفر',
			},
		},
		nonsmoker: { label: { en: 'Non-smoker', de: 'Nichtraucherin oder Nichtraucher', ar: 'غير مدخن' } },
		postoperativeOpioids: {
			label: {
				en: 'Opioids expected after surgery',
				de: 'Postoperative Opioide zu erwarten',
				ar: 'يُتوقع إعطاء أفيونيات بعد الجراحة',
			},
		},
		child: { label: { en: 'The patient is a child', de: 'Es handelt sich um ein Kind', ar: 'المريض طفل' } },
	},
	reasons: {
		child: {
			en: 'The Apfel score was derived in adults. Children have other risk factors for postoperative vomiting.',
			de: 'Der Apfel-Score wurde an Erwachsenen entwickelt. Kinder haben andere Risikofaktoren für postoperatives Erbrechen.',
			ar: 'اشتُق مقياس أبفل من بيانات البالغين. للأطفال عوامل خطر أخرى للقيء بعد الجراحة.',
		},
	},
	bands: {
		noFactor: {
			label: { en: 'Risk about 10%', de: 'Risiko etwa 10%', ar: 'الخطر نحو 10%' },
			physician: {
				en: 'Without any of the four factors, 10% still had nausea or vomiting within 24 hours. Some local PONV protocols therefore cover every patient.',
				de: 'Ohne einen der vier Faktoren hatten dennoch 10% binnen 24 Stunden Übelkeit oder Erbrechen. Manche lokale PONV-Standards schließen daher alle ein.',
				ar: 'دون أي من العوامل الأربعة أصيب 10% مع ذلك بغثيان أو قيء خلال 24 ساعة. لذا تشمل بعض البروتوكولات المحلية جميع المرضى.',
			},
			patient: {
				en: 'About 1 in 10 people like you feel sick after a general anaesthetic. That is the lowest chance this score gives.',
				de: 'Etwa 1 von 10 Menschen wie Ihnen wird nach einer Vollnarkose übel. Das ist der niedrigste Wert dieses Tests.',
				ar: 'يشعر نحو 1 من كل 10 من أمثالك بالغثيان بعد التخدير العام. وهذا أدنى احتمال يعطيه المقياس.',
			},
		},
		oneFactor: {
			label: { en: 'Risk about 21%', de: 'Risiko etwa 21%', ar: 'الخطر نحو 21%' },
			physician: {
				en: 'One factor doubled the incidence in the study, to 21%. Local PONV protocols usually still class this as low risk.',
				de: 'Ein Faktor verdoppelte die Inzidenz in der Studie auf 21%. Lokale PONV-Standards werten das meist noch als niedriges Risiko.',
				ar: 'ضاعف عامل واحد معدل الحدوث في الدراسة إلى 21%. تصنّفه البروتوكولات المحلية عادةً خطرًا منخفضًا مع ذلك.',
			},
			patient: {
				en: 'Roughly 2 in 10 people with your answers feel sick after their operation. Tell the recovery staff if it happens to you.',
				de: 'Rund 2 von 10 Menschen mit Ihren Antworten wird nach der Operation übel. Sagen Sie im Aufwachraum Bescheid, falls es Sie betrifft.',
				ar: 'يشعر قرابة 2 من كل 10 ممن أجابوا مثلك بالغثيان بعد العملية. أخبر طاقم الإفاقة إن حدث لك ذلك.',
			},
		},
		twoFactors: {
			label: { en: 'Risk about 39%', de: 'Risiko etwa 39%', ar: 'الخطر نحو 39%' },
			physician: {
				en: 'With two factors, 39% had PONV without prophylaxis. This is the middle tier of most risk-adapted local protocols.',
				de: 'Mit zwei Faktoren hatten 39% ohne Prophylaxe PONV. Das ist die mittlere Stufe der meisten risikoadaptierten lokalen Standards.',
				ar: 'مع عاملين أصيب 39% بالغثيان أو القيء دون وقاية. وهذا هو المستوى الأوسط في معظم البروتوكولات المحلية القائمة على الخطر.',
			},
			patient: {
				en: 'Without prevention, about 4 in 10 people in your position feel sick or vomit after surgery. Ask your anaesthetist what can be done about it.',
				de: 'Ohne Vorbeugung haben etwa 4 von 10 Menschen in Ihrer Lage nach der Operation Übelkeit oder Erbrechen. Fragen Sie im Narkosegespräch, was sich dagegen tun lässt.',
				ar: 'دون وقاية يصاب نحو 4 من كل 10 في مثل وضعك بغثيان أو قيء بعد الجراحة. اسأل طبيب التخدير عما يمكن فعله.',
			},
		},
		threeFactors: {
			label: { en: 'Risk about 61%', de: 'Risiko etwa 61%', ar: 'الخطر نحو 61%' },
			physician: {
				en: 'Three factors made PONV more likely than not, at 61%. The high-risk arm of your local PONV protocol applies.',
				de: 'Bei drei Faktoren trat PONV mit 61% mehrheitlich auf. Es gilt der Hochrisikozweig Ihres lokalen PONV-Standards.',
				ar: 'مع ثلاثة عوامل أصيبت الأغلبية بالغثيان أو القيء، بنسبة 61%. ينطبق مسار الخطر المرتفع في بروتوكولك المحلي للغثيان بعد الجراحة.',
			},
			patient: {
				en: 'Sickness after the anaesthetic is likely without prevention, affecting about 6 in 10. Raise it with your anaesthetist beforehand.',
				de: 'Ohne Vorbeugung ist Übelkeit nach der Narkose wahrscheinlich; sie trifft etwa 6 von 10. Sprechen Sie das vorher beim Narkoseteam an.',
				ar: 'الغثيان بعد التخدير مرجح دون وقاية، إذ يصيب نحو 6 من كل 10. اطرح الأمر على طبيب التخدير مسبقًا.',
			},
		},
		fourFactors: {
			label: { en: 'Risk about 79%', de: 'Risiko etwa 79%', ar: 'الخطر نحو 79%' },
			physician: {
				en: 'All four factors are present, and 79% of this group had PONV. The risk that remains depends on the technique and prophylaxis in your local protocol.',
				de: 'Alle vier Faktoren liegen vor; in dieser Gruppe hatten 79% PONV. Das verbleibende Risiko hängt von Verfahren und Prophylaxe nach Ihrem lokalen Standard ab.',
				ar: 'العوامل الأربعة كلها موجودة، وقد أصيب 79% من هذه الفئة بالغثيان أو القيء. يتوقف الخطر المتبقي على طريقة التخدير والوقاية في بروتوكولك المحلي.',
			},
			patient: {
				en: 'About 8 in 10 people with all these factors feel sick after surgery unless it is prevented. Make sure your anaesthetist knows, as the chance can be lowered a lot.',
				de: 'Etwa 8 von 10 Menschen mit all diesen Faktoren wird ohne Vorbeugung nach der Operation übel. Informieren Sie unbedingt das Narkoseteam, denn das Risiko lässt sich deutlich senken.',
				ar: 'يشعر نحو 8 من كل 10 ممن لديهم كل هذه العوامل بالغثيان بعد الجراحة ما لم تُتخذ وقاية. احرص على إعلام طبيب التخدير، فالاحتمال يمكن خفضه كثيرًا.',
			},
		},
	},
}
