export const text = {
	name: { en: 'Bishop score', de: 'Bishop-Score', ar: 'مقياس بيشوب' },
	aliases: {
		en: ['Bishop', 'pelvic score', 'cervix score'],
		de: ['Zervixscore'],
		ar: ['بيشوب', 'حرز بيشوب'],
	},
	keywords: {
		en: [
			'induction of labour',
			'labor induction',
			'cervical ripening',
			'cervix',
			'childbirth',
			'pregnancy',
			'overdue',
			'vaginal examination',
			'IOL',
			'dilation and effacement',
			'favourable cervix',
		],
		de: [
			'Geburtseinleitung',
			'Zervixreife',
			'Muttermund',
			'Geburt',
			'Schwangerschaft',
			'Terminüberschreitung',
			'Wehen',
			'Portio',
			'Einleitung',
		],
		ar: ['تحريض المخاض', 'الطلق الصناعي', 'نضج عنق الرحم', 'ولادة', 'حمل', 'توسع عنق الرحم', 'تأخر الولادة'],
	},
	purpose: {
		en: 'Ripeness of the cervix before induction of labour',
		de: 'Zervixreife vor der Geburtseinleitung',
		ar: 'نضج عنق الرحم قبل تحريض المخاض',
	},
	variant: {
		en: 'Bishop 1964, original five items',
		de: 'Bishop 1964, ursprüngliche fünf Kriterien',
		ar: 'نسخة بيشوب 1964 الأصلية بخمسة بنود',
	},
	population: {
		en: 'Pregnant women at or near term with a cephalic presentation. Derived in multiparous women.',
		de: 'Schwangere am oder nahe am Termin mit Schädellage. Entwickelt an Mehrgebärenden.',
		ar: 'الحوامل في تمام الحمل أو قربه مع مجيء رأسي. اشتُق من متعددات الولادة.',
	},
	pitfalls: [
		{
			en: 'Modified versions use cervical length or add points for parity, and their totals differ.',
			de: 'Modifizierte Fassungen verwenden die Zervixlänge oder Zusatzpunkte für die Parität und ergeben andere Summen.',
			ar: 'تستخدم النسخ المعدلة طول عنق الرحم أو تضيف نقاطًا لعدد الولادات، فتختلف مجاميعها.',
		},
		{
			en: 'Examiners often disagree, and the total predicts the mode of birth only weakly.',
			de: 'Die Tastbefunde weichen oft voneinander ab, und die Summe sagt den Geburtsmodus nur schwach voraus.',
			ar: 'كثيرًا ما يختلف الفاحصون، وقدرة المجموع على التنبؤ بطريقة الولادة ضعيفة.',
		},
		{
			en: 'Only the threshold of 9 is Bishop’s; the cut-off at 6 is a later convention.',
			de: 'Nur die Schwelle von 9 stammt von Bishop; die Grenze bei 6 ist eine spätere Konvention.',
			ar: 'العتبة 9 وحدها من وضع بيشوب، أما الحد 6 فاصطلاح لاحق.',
		},
	],
	inputs: {
		dilation: {
			label: { en: 'Dilation', de: 'Muttermundweite', ar: 'اتساع عنق الرحم' },
			options: {
				closed: { label: { en: 'Closed', de: 'Geschlossen', ar: 'مغلق' } },
				'1-2': { label: { en: '1 to 2 cm', de: '1 bis 2 cm', ar: '1 إلى 2 cm' } },
				'3-4': { label: { en: '3 to 4 cm', de: '3 bis 4 cm', ar: '3 إلى 4 cm' } },
				'5-or-over': { label: { en: '5 cm or more', de: 'Ab 5 cm', ar: '5 cm فأكثر' } },
			},
		},
		effacement: {
			label: { en: 'Effacement', de: 'Zervixverkürzung', ar: 'امّحاء عنق الرحم' },
			hint: {
				en: 'Shortening of the cervix, to the nearest 10%',
				de: 'Verstrichener Anteil, auf 10% gerundet',
				ar: 'مقدار قِصَر العنق، مقرّبًا إلى أقرب 10%',
			},
			options: {
				'0-30': { label: { en: '0 to 30%', de: '0 bis 30%', ar: '0 إلى 30%' } },
				'40-50': { label: { en: '40 to 50%', de: '40 bis 50%', ar: '40 إلى 50%' } },
				'60-70': { label: { en: '60 to 70%', de: '60 bis 70%', ar: '60 إلى 70%' } },
				'80-or-over': { label: { en: '80% or more', de: 'Ab 80%', ar: '80% فأكثر' } },
			},
		},
		station: {
			label: { en: 'Station of the head', de: 'Höhenstand des Kopfes', ar: 'مستوى نزول الرأس' },
			hint: {
				en: 'On the scale from −3 to +3, with 0 at the ischial spines',
				de: 'Auf der Skala von −3 bis +3, mit 0 in der Interspinalebene',
				ar: 'على سلّم من −3 إلى +3، حيث 0 عند الشوكتين الإسكيتين',
			},
			options: {
				'minus-3': { label: { en: 'High, at −3', de: 'Hoch, bei −3', ar: 'مرتفع، عند −3' } },
				'minus-2': {
					label: { en: 'Above the spines, at −2', de: 'Über den Spinae, bei −2', ar: 'فوق الشوكتين، عند −2' },
				},
				'minus-1-or-0': {
					label: {
						en: 'Near the spines, at −1 or 0',
						de: 'Nahe den Spinae, bei −1 oder 0',
						ar: 'قرب الشوكتين، عند −1 أو 0',
					},
				},
				'plus-1-or-plus-2': {
					label: {
						en: 'Below the spines, at +1 or +2',
						de: 'Unter den Spinae, bei +1 oder +2',
						ar: 'تحت الشوكتين، عند +1 أو +2',
					},
				},
			},
		},
		cervicalConsistency: {
			label: { en: 'Consistency of the cervix', de: 'Konsistenz der Portio', ar: 'قوام عنق الرحم' },
			options: {
				firm: { label: { en: 'Firm', de: 'Derb', ar: 'صلب' } },
				medium: { label: { en: 'Medium', de: 'Mittel', ar: 'متوسط' } },
				soft: { label: { en: 'Soft', de: 'Weich', ar: 'ليّن' } },
			},
		},
		cervicalPosition: {
			label: { en: 'Position of the cervix', de: 'Stellung der Portio', ar: 'وضعية عنق الرحم' },
			options: {
				posterior: { label: { en: 'Posterior', de: 'Sakral', ar: 'خلفي' } },
				mid: { label: { en: 'Mid', de: 'Mediosakral', ar: 'متوسط' } },
				anterior: { label: { en: 'Anterior', de: 'Zentriert', ar: 'أمامي' } },
			},
		},
	},
	bands: {
		unfavorable: {
			label: { en: 'Unfavourable cervix', de: 'Unreife Zervix', ar: 'عنق رحم غير ناضج' },
			physician: {
				en: 'A total of 6 or less is the usual definition of an unfavourable cervix, with longer inductions that fail more often. Your induction protocol gives the cut-off and methods used locally.',
				de: 'Höchstens 6 Punkte gelten meist als unreife Zervix; Einleitungen dauern dann länger und bleiben öfter erfolglos. Grenzwert und Methoden nennt Ihr Einleitungsprotokoll.',
				ar: 'المجموع 6 فأقل هو التعريف المعتاد لعنق الرحم غير الناضج، ويطول معه التحريض ويكثر فشله. يحدد بروتوكول التحريض لديك العتبة والطرائق المعتمدة محليًا.',
			},
			patient: {
				en: 'The neck of the womb is not yet ready for labour, so an induction may take longer. This can change within days and does not mean that anything is wrong.',
				de: 'Der Muttermund ist noch nicht geburtsbereit, daher kann eine Einleitung länger dauern. Das kann sich binnen Tagen ändern und heißt nicht, dass etwas nicht stimmt.',
				ar: 'عنق الرحم غير جاهز للمخاض بعد، لذا قد يستغرق تحريض الولادة وقتًا أطول. قد يتغير ذلك خلال أيام ولا يعني وجود مشكلة.',
			},
		},
		intermediate: {
			label: { en: 'Partly ripe cervix', de: 'Teilweise reife Zervix', ar: 'عنق رحم ناضج جزئيًا' },
			physician: {
				en: 'Totals of 7 and 8 fall short of Bishop’s original threshold of 9. Many induction protocols already count them as favourable, so check the cut-off in yours.',
				de: '7 und 8 Punkte liegen unter Bishops ursprünglicher Schwelle von 9. Viele Einleitungsprotokolle werten sie bereits als reif; prüfen Sie den Grenzwert in Ihrem.',
				ar: 'المجموعان 7 و 8 دون عتبة بيشوب الأصلية البالغة 9. تعدّهما بروتوكولات تحريض كثيرة ملائمين، فتحقق من العتبة في بروتوكولك.',
			},
			patient: {
				en: 'The neck of the womb has begun to get ready for birth. Your midwife or doctor can explain what that means if labour is to be started.',
				de: 'Der Muttermund hat begonnen, sich auf die Geburt vorzubereiten. Was das für eine Einleitung bedeutet, erklärt Ihnen Ihre Hebamme oder Ihr ärztliches Team.',
				ar: 'بدأ عنق الرحم يتهيأ للولادة. تستطيع القابلة أو الطبيب شرح ما يعنيه ذلك إذا تقرر تحريض المخاض.',
			},
		},
		favorable: {
			label: { en: 'Favourable cervix', de: 'Reife Zervix', ar: 'عنق رحم ناضج' },
			physician: {
				en: 'From 9 points, induction reliably succeeded in Bishop’s multiparous women. Ripeness is not itself an indication, which your obstetric guideline defines.',
				de: 'Ab 9 Punkten gelang die Einleitung bei Bishops Mehrgebärenden zuverlässig. Die Reife allein ist keine Indikation; diese bestimmt Ihre geburtshilfliche Leitlinie.',
				ar: 'عند 9 نقاط فأكثر نجح التحريض باطّراد لدى متعددات الولادة في دراسة بيشوب. النضج وحده ليس استطبابًا، فذلك تحدده إرشادات التوليد لديك.',
			},
			patient: {
				en: 'The neck of the womb appears ready for labour. If labour is started now, the chance of a vaginal birth is good.',
				de: 'Der Muttermund wirkt geburtsbereit. Wird die Geburt jetzt eingeleitet, stehen die Chancen auf eine vaginale Geburt gut.',
				ar: 'يبدو عنق الرحم جاهزًا للمخاض. إذا جرى التحريض الآن ففرصة الولادة الطبيعية جيدة.',
			},
		},
	},
}
