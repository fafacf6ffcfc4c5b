export const text = {
	name: { en: 'Cormack-Lehane grade', de: 'Cormack-Lehane-Grad', ar: 'درجة كورماك-ليهان' },
	aliases: {
		en: ['Cormack', 'Cormack-Lehane classification', 'CL grade'],
		de: ['Cormack', 'Cormack-Lehane-Klassifikation', 'CL-Grad'],
		ar: ['كورماك', 'ليهان', 'Cormack-Lehane'],
	},
	keywords: {
		en: [
			'laryngoscopy',
			'intubation',
			'difficult airway',
			'glottic view',
			'vocal cords',
			'epiglottis',
			'breathing tube',
		],
		de: [
			'Laryngoskopie',
			'Intubation',
			'schwieriger Atemweg',
			'Glottis',
			'Stimmbänder',
			'Kehldeckel',
			'Kehlkopf',
		],
		ar: [
			'تنظير الحنجرة',
			'تنبيب',
			'مجرى الهواء الصعب',
			'المزمار',
			'الحبال الصوتية',
			'لسان المزمار',
			'أنبوبة حنجرية',
		],
	},
	purpose: {
		en: 'View of the larynx at direct laryngoscopy',
		de: 'Sicht auf den Kehlkopf bei direkter Laryngoskopie',
		ar: 'مدى رؤية الحنجرة بالتنظير المباشر',
	},
	variant: {
		en: 'Original four grades, 1984',
		de: 'Ursprüngliche vier Grade, 1984',
		ar: 'الدرجات الأربع الأصلية، 1984',
	},
	population: {
		en: 'Patients undergoing direct laryngoscopy.',
		de: 'Personen, bei denen direkt laryngoskopiert wird.',
		ar: 'المرضى الذين يُجرى لهم تنظير حنجرة مباشر.',
	},
	pitfalls: [
		{
			en: 'The grade depends on blade, position and external pressure. A good video view does not mean easy tube passage.',
			de: 'Der Grad hängt von Spatel, Lagerung und äußerem Druck ab. Gute Videosicht bedeutet keine leichte Tubuspassage.',
			ar: 'تتأثر الدرجة بالنصل والوضعية والضغط الخارجي. الرؤية الجيدة بالفيديو لا تعني سهولة تمرير الأنبوب.',
		},
		{
			en: 'The subgrades 2a, 2b, 3a and 3b are later modifications.',
			de: 'Die Untergrade 2a, 2b, 3a und 3b sind spätere Abwandlungen.',
			ar: 'الدرجات الفرعية 2a و 2b و 3a و 3b تعديلات لاحقة.',
		},
	],
	inputs: {
		laryngealView: {
			label: { en: 'Best view obtained', de: 'Beste erreichte Sicht', ar: 'أفضل رؤية أمكن بلوغها' },
			hint: {
				en: 'In the drawings, the vocal cords are red and the epiglottis teal',
				de: 'In den Zeichnungen sind die Stimmlippen rot und die Epiglottis blaugrün',
				ar: 'في الرسوم يظهر الحبلان الصوتيان بالأحمر ولسان المزمار بالأزرق المخضر',
			},
			options: {
				'grade-1': {
					label: {
						en: 'Most or all of the glottis',
						de: 'Glottis ganz oder größtenteils',
						ar: 'المزمار كله أو معظمه',
					},
				},
				'grade-2': {
					label: {
						en: 'Only the posterior glottis or arytenoids',
						de: 'Nur hintere Glottis oder Aryknorpel',
						ar: 'مؤخر المزمار أو الغضروفان الطرجهاليان فقط',
					},
				},
				'grade-3': { label: { en: 'Only the epiglottis', de: 'Nur die Epiglottis', ar: 'لسان المزمار فقط' } },
				'grade-4': {
					label: {
						en: 'Neither glottis nor epiglottis',
						de: 'Weder Glottis noch Epiglottis',
						ar: 'لا المزمار ولا لسان المزمار',
					},
				},
			},
		},
	},
	bands: {
		'grade-1': {
			label: { en: 'Full glottic view', de: 'Freie Sicht auf die Glottis', ar: 'رؤية كاملة للمزمار' },
			physician: {
				en: 'Intubation is rarely difficult with this view. The grade describes one attempt, so local airway records usually add the device and position.',
				de: 'Bei dieser Sicht ist die Intubation selten schwierig. Der Grad beschreibt einen Versuch; lokale Atemwegsprotokolle ergänzen daher meist Gerät und Lagerung.',
				ar: 'نادرًا ما يصعب التنبيب مع هذه الرؤية. وتصف الدرجة محاولة واحدة، لذا تضيف السجلات المحلية عادةً الأداة والوضعية.',
			},
			patient: {
				en: 'The opening of your windpipe was clearly seen. A breathing tube is usually easy to place with this view.',
				de: 'Der Eingang Ihrer Luftröhre war gut zu sehen. Bei dieser Sicht lässt sich ein Beatmungsschlauch meist leicht einführen.',
				ar: 'شوهدت فتحة القصبة الهوائية بوضوح. يسهل عادةً وضع أنبوب التنفس مع هذه الرؤية.',
			},
		},
		'grade-2': {
			label: { en: 'Partial glottic view', de: 'Teilsicht auf die Glottis', ar: 'رؤية جزئية للمزمار' },
			physician: {
				en: 'Intubation is sometimes difficult with this view. The grade is broad: tube placement is much harder when only the arytenoids show.',
				de: 'Bei dieser Sicht ist die Intubation mitunter schwierig. Der Grad ist weit gefasst: Sind nur die Aryknorpel sichtbar, ist sie deutlich schwieriger.',
				ar: 'يصعب التنبيب أحيانًا مع هذه الرؤية. والدرجة واسعة، فالتنبيب أصعب بكثير حين لا يظهر إلا الغضروفان الطرجهاليان.',
			},
			patient: {
				en: 'Part of the opening of your windpipe was seen. That is common and usually enough to place a breathing tube.',
				de: 'Der Eingang Ihrer Luftröhre war teilweise zu sehen. Das ist häufig und genügt meist, um einen Beatmungsschlauch einzuführen.',
				ar: 'شوهد جزء من فتحة القصبة الهوائية. هذا شائع ويكفي عادةً لوضع أنبوب التنفس.',
			},
		},
		'grade-3': {
			label: { en: 'Glottis not visible', de: 'Glottis nicht sichtbar', ar: 'المزمار غير مرئي' },
			physician: {
				en: 'With no part of the glottis in view, this counts as difficult laryngoscopy. Your local difficult airway algorithm and its documentation apply.',
				de: 'Ohne jede Sicht auf die Glottis gilt die Laryngoskopie als schwierig. Es gelten Ihr lokaler Algorithmus für den schwierigen Atemweg und dessen Dokumentation.',
				ar: 'مع غياب أي جزء من المزمار عن الرؤية يُعد التنظير صعبًا. تنطبق الخوارزمية المحلية للمسلك الهوائي الصعب وتوثيقها.',
			},
			patient: {
				en: 'The opening of your windpipe was hidden, which makes a breathing tube harder to place. Tell the anaesthetist before any future operation.',
				de: 'Der Eingang Ihrer Luftröhre war verdeckt, was das Einführen eines Beatmungsschlauchs erschwert. Sagen Sie das dem Narkoseteam vor jeder künftigen Operation.',
				ar: 'كانت فتحة القصبة الهوائية محجوبة، مما يصعّب وضع أنبوب التنفس. أخبر طبيب التخدير قبل أي عملية قادمة.',
			},
		},
		'grade-4': {
			label: { en: 'Larynx not visible', de: 'Kehlkopf nicht sichtbar', ar: 'الحنجرة غير مرئية' },
			physician: {
				en: 'No laryngeal landmark is visible, and intubation by direct laryngoscopy may be impossible. Follow your local algorithm for failed laryngoscopy and its airway alert process.',
				de: 'Keine Kehlkopfstruktur ist sichtbar; die Intubation per direkter Laryngoskopie kann unmöglich sein. Folgen Sie Ihrem lokalen Algorithmus bei misslungener Laryngoskopie samt Warnvermerk.',
				ar: 'لا يظهر أي معلم حنجري، وقد يتعذر التنبيب بالتنظير المباشر. اتبع الخوارزمية المحلية لفشل التنظير وإجراء التنبيه الخاص بها.',
			},
			patient: {
				en: 'Your voice box could not be seen with the standard instrument. Ask for this in writing, and show it before every anaesthetic.',
				de: 'Ihr Kehlkopf war mit dem üblichen Instrument nicht zu sehen. Lassen Sie sich einen Anästhesieausweis geben und zeigen Sie ihn vor jeder Narkose.',
				ar: 'تعذرت رؤية حنجرتك بالأداة المعتادة. اطلب تقريرًا مكتوبًا بذلك وأبرزه قبل كل تخدير.',
			},
		},
	},
}
