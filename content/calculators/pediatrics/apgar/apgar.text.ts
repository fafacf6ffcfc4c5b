import * as quantities from '@/content/quantities'

const timeSinceBirth = { en: 'Time since birth', de: 'Zeit seit der Geburt', ar: 'الوقت منذ الولادة' }

export const text = {
	name: { en: 'Apgar score', de: 'Apgar-Score', ar: 'مقياس أبغار' },
	aliases: {
		en: ['Apgar', 'Apgar test'],
		de: ['Apgar', 'Apgar-Index', 'Apgar-Wert'],
		ar: ['أبغار', 'أبجار', 'حرز أبغار'],
	},
	keywords: {
		en: [
			'newborn',
			'birth',
			'neonate',
			'baby after delivery',
			'neonatal resuscitation',
			'delivery room',
			'floppy baby',
		],
		de: [
			'Neugeborenes',
			'Geburt',
			'Kreißsaal',
			'postnatale Adaptation',
			'Erstversorgung',
			'Baby',
			'U1',
			'Entbindung',
		],
		ar: ['حديث الولادة', 'مولود', 'تقييم الوليد', 'بعد الولادة', 'إنعاش الوليد', 'غرفة الولادة', 'مواليد'],
	},
	purpose: {
		en: 'Condition of a newborn in the first minutes',
		de: 'Zustand des Neugeborenen in den ersten Minuten',
		ar: 'حالة المولود في الدقائق الأولى',
	},
	variant: {
		en: 'Apgar 1953, with the later five-minute bands',
		de: 'Apgar 1953, mit den späteren Fünf-Minuten-Bereichen',
		ar: 'نسخة Apgar 1953 مع فئات الدقيقة الخامسة اللاحقة',
	},
	population: {
		en: 'Newborns. The bands were defined for term and late-preterm infants.',
		de: 'Neugeborene. Die Bereiche wurden für Reifgeborene und späte Frühgeborene festgelegt.',
		ar: 'حديثو الولادة. وُضعت الفئات لمكتملي الحمل والخدّج المتأخرين.',
	},
	pitfalls: [
		{
			en: 'The score neither establishes asphyxia nor predicts an individual child’s outcome.',
			de: 'Der Score belegt weder eine Asphyxie, noch sagt er die Entwicklung des einzelnen Kindes voraus.',
			ar: 'لا يثبت المقياس الاختناق ولا يتنبأ بمآل طفل بعينه.',
		},
		{
			en: 'Prematurity, maternal medication and ongoing resuscitation alter it, and colour is unreliable in darker skin.',
			de: 'Unreife, Medikamente der Mutter und laufende Reanimation verändern ihn; die Hautfarbe ist bei dunkler Haut unzuverlässig.',
			ar: 'يتأثر بالخداج وأدوية الأم والإنعاش الجاري، وتقدير اللون غير موثوق في البشرة الداكنة.',
		},
	],
	formNote: {
		en: 'Scored 1 and 5 minutes after birth, and often at 10. Resuscitation never waits for the score.',
		de: 'Erhoben 1 und 5 Minuten nach der Geburt, oft auch nach 10. Eine Reanimation wartet nie auf den Score.',
		ar: 'يُقيَّم عند الدقيقة 1 والدقيقة 5 بعد الولادة، وغالبًا عند الدقيقة 10. لا يؤجَّل الإنعاش من أجل المقياس أبدًا.',
	},
	inputs: {
		heartRateRange: {
			label: quantities.heartRate.name,
			options: {
				absent: { label: { en: 'Absent', de: 'Fehlt', ar: 'غائب' } },
				'under-100': { label: { en: 'Below 100/min', de: 'Unter 100/min', ar: 'أقل من 100 في الدقيقة' } },
				'100-or-over': { label: { en: '100/min or more', de: 'Ab 100/min', ar: '100 في الدقيقة فأكثر' } },
			},
		},
		respiratoryEffort: {
			label: { en: 'Breathing', de: 'Atmung', ar: 'التنفس' },
			options: {
				absent: { label: { en: 'Absent', de: 'Fehlt', ar: 'غائب' } },
				'weak-or-irregular': {
					label: { en: 'Weak or irregular', de: 'Schwach oder unregelmäßig', ar: 'ضعيف أو غير منتظم' },
				},
				good: {
					label: { en: 'Regular, strong cry', de: 'Regelmäßig, schreit kräftig', ar: 'منتظم مع بكاء قوي' },
				},
			},
		},
		reflexIrritability: {
			label: { en: 'Reflex response', de: 'Reflexe', ar: 'الاستجابة الانعكاسية' },
			hint: {
				en: 'To stimulation, such as drying or suction',
				de: 'Auf Reize wie Abtrocknen oder Absaugen',
				ar: 'عند التنبيه، كالتجفيف أو الشفط',
			},
			options: {
				none: { label: { en: 'None', de: 'Keine', ar: 'لا استجابة' } },
				grimace: { label: { en: 'Grimace', de: 'Grimassieren', ar: 'تكشير' } },
				'cry-cough-or-sneeze': {
					label: {
						en: 'Cry, cough or sneeze',
						de: 'Schreien, Husten oder Niesen',
						ar: 'بكاء أو سعال أو عطاس',
					},
				},
			},
		},
		muscleTone: {
			label: { en: 'Muscle tone', de: 'Muskeltonus', ar: 'المقوية العضلية' },
			options: {
				limp: { label: { en: 'Limp', de: 'Schlaff', ar: 'رخو' } },
				'some-flexion': { label: { en: 'Some flexion', de: 'Leichte Beugung', ar: 'بعض الانثناء' } },
				active: { label: { en: 'Active movement', de: 'Aktive Bewegung', ar: 'حركة نشطة' } },
			},
		},
		skinColor: {
			label: { en: 'Skin colour', de: 'Hautfarbe', ar: 'لون الجلد' },
			options: {
				'blue-or-pale': {
					label: { en: 'Blue or pale all over', de: 'Überall blau oder blass', ar: 'أزرق أو شاحب بالكامل' },
				},
				'blue-extremities': {
					label: {
						en: 'Body pink, hands and feet blue',
						de: 'Stamm rosig, Hände und Füße blau',
						ar: 'الجذع وردي والأطراف زرقاء',
					},
				},
				pink: { label: { en: 'Pink all over', de: 'Überall rosig', ar: 'وردي بالكامل' } },
			},
		},
		timeSinceBirth: {
			label: timeSinceBirth,
			hint: {
				en: 'Recorded with the result; it does not change the score',
				de: 'Wird mit dem Ergebnis festgehalten und ändert den Punktwert nicht',
				ar: 'يُسجَّل مع النتيجة ولا يغيّر المجموع',
			},
		},
	},
	terms: { timeSinceBirth },
	bandGroups: {
		bradycardiaOrApnea: {
			en: 'With a heart rate below 100/min or no breathing',
			de: 'Mit Herzfrequenz unter 100/min oder fehlender Atmung',
			ar: 'مع نبض أقل من 100 في الدقيقة أو غياب التنفس',
		},
	},
	bands: {
		low: {
			label: { en: 'Severely abnormal', de: 'Stark auffällig', ar: 'اضطراب شديد' },
			physician: {
				en: 'At 5 minutes, 0 to 3 is a non-specific sign of serious illness that correlates with neonatal mortality in populations. Your local newborn life support algorithm applies.',
				de: 'Nach 5 Minuten sind 0 bis 3 Punkte ein unspezifisches Zeichen schwerer Beeinträchtigung, das statistisch mit der Neugeborenensterblichkeit korreliert. Es gilt Ihr lokaler Algorithmus zur Neugeborenenreanimation.',
				ar: 'المجموع من 0 إلى 3 عند الدقيقة 5 علامة غير نوعية على اعتلال خطير ترتبط إحصائيًا بوفيات الولدان. المرجع هو الخوارزمية المحلية لإنعاش الوليد.',
			},
			patient: {
				en: 'The baby is having serious trouble adjusting after birth. If this is the baby’s state at the moment, get medical help now. A past score alone does not tell how a child will develop.',
				de: 'Dem Baby fällt die Umstellung nach der Geburt sehr schwer. Ist das sein aktueller Zustand, holen Sie sofort ärztliche Hilfe. Ein früherer Wert allein sagt nicht, wie sich ein Kind entwickelt.',
				ar: 'يواجه المولود صعوبة شديدة في التكيف بعد الولادة. إن كانت هذه حالته حاليًا، اطلب المساعدة الطبية الآن. النتيجة السابقة وحدها لا تدل على كيفية نمو الطفل.',
			},
		},
		'moderately-abnormal': {
			label: { en: 'Moderately abnormal', de: 'Mäßig auffällig', ar: 'اضطراب متوسط' },
			physician: {
				en: 'A total of 4 to 6 reflects an incomplete transition. By convention, a five-minute score below 7 is repeated every 5 minutes up to 20 minutes.',
				de: '4 bis 6 Punkte spiegeln eine unvollständige Adaptation wider. Ein Fünf-Minuten-Wert unter 7 wird üblicherweise alle 5 Minuten bis Minute 20 wiederholt.',
				ar: 'يعكس المجموع من 4 إلى 6 تكيفًا غير مكتمل. جرى العرف على إعادة التقييم كل 5 دقائق حتى الدقيقة 20 إذا كانت نتيجة الدقيقة الخامسة أقل من 7.',
			},
			patient: {
				en: 'The baby is slow to adjust and may need help with breathing. If the birth has just happened and no midwife or doctor is there, get medical help now.',
				de: 'Das Baby stellt sich nur langsam um und braucht vielleicht Hilfe beim Atmen. Ist es gerade geboren und keine Hebamme oder Ärztin dabei, holen Sie sofort ärztliche Hilfe.',
				ar: 'يتكيف المولود ببطء وقد يحتاج إلى مساعدة في التنفس. إن كانت الولادة قد حدثت للتو ولا توجد قابلة أو طبيب، اطلب المساعدة الطبية الآن.',
			},
		},
		'abnormal-vital-sign': {
			label: {
				en: 'Pulse or breathing abnormal',
				de: 'Puls oder Atmung auffällig',
				ar: 'النبض أو التنفس غير طبيعي',
			},
			physician: {
				en: 'A total of 7 or more is not reassuring with apnoea or a heart rate below 100/min. Your local newborn life support algorithm depends on these two signs, not on the total.',
				de: 'Bei Apnoe oder einer Herzfrequenz unter 100/min geben auch Summen ab 7 keine Entwarnung. Ihr lokaler Algorithmus zur Neugeborenenreanimation richtet sich nach diesen beiden Zeichen, nicht nach der Summe.',
				ar: 'المجموع 7 فأكثر غير مطمئن مع انقطاع النفس أو نبض أقل من 100 في الدقيقة. تعتمد الخوارزمية المحلية لإنعاش الوليد على هاتين العلامتين لا على المجموع.',
			},
			patient: {
				en: 'Despite the high total, the baby’s heartbeat or breathing is not normal. If that is still so, get medical help now.',
				de: 'Trotz der hohen Summe ist der Herzschlag oder die Atmung des Babys nicht normal. Ist das noch immer so, holen Sie sofort ärztliche Hilfe.',
				ar: 'نبض المولود أو تنفسه غير طبيعي رغم ارتفاع المجموع. إن كان ذلك مستمرًا، اطلب المساعدة الطبية الآن.',
			},
		},
		reassuring: {
			label: { en: 'Reassuring', de: 'Gute Anpassung', ar: 'مطمئن' },
			physician: {
				en: 'A five-minute total of 7 to 10 counts as reassuring. It describes one moment and does not replace observation under your local postnatal routine.',
				de: 'Ein Fünf-Minuten-Wert von 7 bis 10 gilt als unauffällig. Er ist eine Momentaufnahme und ersetzt nicht die Beobachtung nach Ihrem lokalen postnatalen Standard.',
				ar: 'يُعدّ مجموع الدقيقة الخامسة من 7 إلى 10 مطمئنًا. وهو يصف لحظة واحدة ولا يغني عن المراقبة وفق النظام المحلي لما بعد الولادة.',
			},
			patient: {
				en: 'The baby was adjusting well at this moment. Full marks are not needed, because bluish hands and feet are usual just after birth.',
				de: 'Das Baby hat sich zu diesem Zeitpunkt gut angepasst. Die volle Punktzahl ist nicht nötig, denn bläuliche Hände und Füße sind kurz nach der Geburt üblich.',
				ar: 'كان المولود يتكيف جيدًا في تلك اللحظة. الدرجة الكاملة ليست ضرورية، فازرقاق اليدين والقدمين معتاد بعد الولادة مباشرة.',
			},
		},
	},
}
