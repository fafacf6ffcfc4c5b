export const text = {
	name: { en: 'NYHA class', de: 'NYHA-Klasse', ar: 'تصنيف NYHA' },
	aliases: {
		en: ['NYHA', 'New York Heart Association functional classification'],
		de: ['NYHA-Stadium'],
		ar: ['تصنيف جمعية نيويورك للقلب'],
	},
	keywords: {
		en: [
			'heart failure',
			'CHF',
			'dyspnoea',
			'shortness of breath',
			'exercise tolerance',
			'weak heart',
			'HF',
			'HFrEF',
			'cardiomyopathy',
		],
		de: [
			'Herzinsuffizienz',
			'Herzschwäche',
			'Dyspnoe',
			'Atemnot',
			'Luftnot',
			'Belastbarkeit',
			'Kardiomyopathie',
			'kardiale Dekompensation',
		],
		ar: ['قصور القلب', 'فشل القلب', 'هبوط القلب', 'ضيق التنفس', 'تحمل الجهد', 'اعتلال عضلة القلب'],
	},
	purpose: {
		en: 'Limits on activity in heart failure',
		de: 'Belastbarkeit bei Herzinsuffizienz',
		ar: 'مدى تقيّد النشاط في قصور القلب',
	},
	variant: {
		en: 'Functional classes, 1994 revision',
		de: 'Funktionelle Klassen, Fassung von 1994',
		ar: 'الفئات الوظيفية، مراجعة 1994',
	},
	population: {
		en: 'Adults with known heart disease.',
		de: 'Erwachsene mit bekannter Herzerkrankung.',
		ar: 'البالغون المصابون بمرض قلبي معروف.',
	},
	pitfalls: [
		{
			en: 'The class rests on the history, and observers often disagree between II and III.',
			de: 'Die Klasse beruht auf der Anamnese; zwischen II und III weichen die Einschätzungen oft voneinander ab.',
			ar: 'تعتمد الفئة على القصة المرضية، وكثيرًا ما يختلف الفاحصون بين II و III.',
		},
		{
			en: 'It is distinct from the objective assessment A–D and from the ACC/AHA stages.',
			de: 'Sie ist weder die objektive Beurteilung A–D noch das ACC/AHA-Stadium.',
			ar: 'يختلف عن التقييم الموضوعي A–D وعن مراحل ACC/AHA.',
		},
	],
	inputs: {
		limitation: {
			label: { en: 'When do symptoms occur?', de: 'Wann treten Beschwerden auf?', ar: 'متى تظهر الأعراض؟' },
			hint: {
				en: 'Fatigue, palpitations, dyspnoea or angina',
				de: 'Erschöpfung, Palpitationen, Dyspnoe oder Angina pectoris',
				ar: 'تعب أو خفقان أو ضيق تنفس أو ذبحة صدرية',
			},
			options: {
				i: {
					label: {
						en: 'Not with ordinary activity',
						de: 'Nicht bei alltäglicher Belastung',
						ar: 'لا تظهر مع النشاط المعتاد',
					},
					hint: {
						en: 'Heart disease that does not limit activity',
						de: 'Herzerkrankung ohne körperliche Einschränkung',
						ar: 'مرض قلبي لا يقيّد النشاط',
					},
				},
				ii: {
					label: { en: 'With ordinary activity', de: 'Bei alltäglicher Belastung', ar: 'مع النشاط المعتاد' },
					hint: {
						en: 'Such as climbing stairs; comfortable at rest',
						de: 'Etwa beim Treppensteigen; in Ruhe beschwerdefrei',
						ar: 'مثل صعود الدرج، دون أعراض في الراحة',
					},
				},
				iii: {
					label: {
						en: 'With less than ordinary activity',
						de: 'Schon bei geringer Belastung',
						ar: 'مع نشاط أقل من المعتاد',
					},
					hint: {
						en: 'Such as a short walk on the level; comfortable at rest',
						de: 'Etwa bei kurzem Gehen in der Ebene; in Ruhe beschwerdefrei',
						ar: 'مثل مشي قصير على أرض مستوية، دون أعراض في الراحة',
					},
				},
				iv: {
					label: {
						en: 'With any activity, or at rest',
						de: 'Bei jeder Belastung oder in Ruhe',
						ar: 'مع أي نشاط أو في الراحة',
					},
					hint: {
						en: 'No activity is possible without discomfort',
						de: 'Keine Tätigkeit ist ohne Beschwerden möglich',
						ar: 'لا يمكن القيام بأي نشاط دون انزعاج',
					},
				},
			},
		},
	},
	bands: {
		i: {
			label: { en: 'No limitation', de: 'Keine Einschränkung', ar: 'لا تقيّد' },
			physician: {
				en: 'Heart disease is not limiting ordinary activity. Ventricular function can be markedly impaired in class I, so read it with the objective findings and your local guideline.',
				de: 'Die Herzerkrankung schränkt den Alltag nicht ein. Die Ventrikelfunktion kann auch in Klasse I deutlich vermindert sein; werten Sie die Klasse zusammen mit den objektiven Befunden und Ihrer lokalen Leitlinie.',
				ar: 'لا يقيّد المرض القلبي النشاط المعتاد. قد تكون وظيفة البطين ضعيفة بوضوح في الفئة I، فاقرأها مع الموجودات الموضوعية والإرشادات المحلية.',
			},
			patient: {
				en: 'Your heart condition does not hold you back in daily life. Tell your care team if everyday effort starts to leave you breathless or tired.',
				de: 'Ihre Herzerkrankung bremst Sie im Alltag nicht. Sagen Sie Ihrem Behandlungsteam, wenn gewohnte Anstrengung Sie kurzatmig oder müde macht.',
				ar: 'حالة قلبك لا تعيقك في حياتك اليومية. أخبر فريقك الطبي إذا بدأ الجهد اليومي يسبب لك ضيق نفس أو تعبًا.',
			},
		},
		ii: {
			label: { en: 'Slight limitation', de: 'Leichte Einschränkung', ar: 'تقيّد طفيف' },
			physician: {
				en: 'Ordinary effort causes symptoms, lighter effort does not. Patients who avoid exertion can seem less limited than they are; your local heart failure guideline applies.',
				de: 'Alltägliche Belastung löst Beschwerden aus, geringere nicht. Wer Anstrengung meidet, kann belastbarer wirken, als er ist; es gilt Ihre lokale Herzinsuffizienz-Leitlinie.',
				ar: 'الجهد المعتاد يثير الأعراض، أما الأخف منه فلا. قد يبدو من يتجنب الجهد أقل تقيّدًا مما هو عليه، والمرجع هو الإرشادات المحلية لقصور القلب.',
			},
			patient: {
				en: 'You feel well at rest, but everyday effort such as stairs brings on symptoms. Note which activities do this, and mention them at your next visit.',
				de: 'In Ruhe geht es Ihnen gut, aber Alltägliches wie Treppensteigen löst Beschwerden aus. Notieren Sie, wobei das passiert, und sprechen Sie es beim nächsten Termin an.',
				ar: 'تشعر بأنك بخير في الراحة، لكن الجهد اليومي كصعود الدرج يثير الأعراض. دوّن الأنشطة التي تسبب ذلك واذكرها في زيارتك القادمة.',
			},
		},
		iii: {
			label: { en: 'Marked limitation', de: 'Deutliche Einschränkung', ar: 'تقيّد واضح' },
			physician: {
				en: 'Light effort causes symptoms, rest does not. The prognosis is worse than in classes I and II; assess a recent change of class by your local heart failure pathway.',
				de: 'Schon leichte Belastung löst Beschwerden aus, in Ruhe bestehen keine. Die Prognose ist schlechter als in Klasse I und II; beurteilen Sie einen kürzlichen Klassenwechsel nach Ihrem lokalen Herzinsuffizienz-Standard.',
				ar: 'الجهد الخفيف يثير الأعراض، ولا تظهر في الراحة. المآل أسوأ منه في الفئتين I و II، فقيّم أي تغيّر حديث في الفئة وفق البروتوكول المحلي لقصور القلب.',
			},
			patient: {
				en: 'Even light effort brings on symptoms, although rest is comfortable. If this is new or getting worse, contact your heart team today.',
				de: 'Schon leichte Anstrengung löst Beschwerden aus, auch wenn es Ihnen in Ruhe gut geht. Ist das neu oder nimmt es zu, melden Sie sich noch heute bei Ihrem Behandlungsteam.',
				ar: 'حتى الجهد الخفيف يثير الأعراض، مع أنك مرتاح عند السكون. إذا كان ذلك جديدًا أو يزداد فتواصل مع فريق القلب اليوم.',
			},
		},
		iv: {
			label: { en: 'Severe limitation', de: 'Schwere Einschränkung', ar: 'تقيّد شديد' },
			physician: {
				en: 'No effort is free of symptoms, and they may be present at rest. This class has the worst prognosis; for new symptoms at rest, follow your local acute pathway.',
				de: 'Keine Belastung ist beschwerdefrei möglich, und Beschwerden können auch in Ruhe bestehen. Diese Klasse hat die schlechteste Prognose; folgen Sie bei neuen Ruhebeschwerden Ihrem lokalen Akutstandard.',
				ar: 'لا يخلو أي جهد من الأعراض، وقد توجد في الراحة. لهذه الفئة أسوأ مآل، وعند ظهور أعراض جديدة في الراحة اتبع البروتوكول المحلي للحالات الحادة.',
			},
			patient: {
				en: 'Symptoms come with any effort, or even at rest. If you are breathless or have chest pain while resting, get medical help now.',
				de: 'Beschwerden treten bei jeder Anstrengung oder sogar in Ruhe auf. Wenn Sie in Ruhe Atemnot oder Brustschmerzen haben, holen Sie sofort ärztliche Hilfe.',
				ar: 'تظهر الأعراض مع أي جهد أو حتى في الراحة. إذا شعرت بضيق نفس أو ألم في الصدر أثناء الراحة، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
