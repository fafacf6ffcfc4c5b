import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'Alvarado score', de: 'Alvarado-Score', ar: 'مقياس ألفارادو' },
	aliases: { en: ['Alvarado', 'MANTRELS'], de: ['Alvarado', 'MANTRELS-Score'], ar: ['ألفارادو', 'الفرادو'] },
	keywords: {
		en: [
			'appendicitis',
			'appendix',
			'right lower quadrant pain',
			'right iliac fossa',
			'abdominal pain',
			'acute abdomen',
			'belly pain',
			'McBurney',
			'RLQ',
			'RIF',
		],
		de: [
			'Appendizitis',
			'Blinddarmentzündung',
			'Blinddarm',
			'Unterbauchschmerz rechts',
			'Bauchschmerzen',
			'akutes Abdomen',
			'McBurney',
		],
		ar: [
			'التهاب الزائدة الدودية',
			'الزائدة',
			'ألم البطن',
			'الحفرة الحرقفية اليمنى',
			'بطن حاد',
			'المصران الأعور',
			'آلام البطن',
		],
	},
	purpose: {
		en: 'Likelihood of acute appendicitis',
		de: 'Wahrscheinlichkeit einer akuten Appendizitis',
		ar: 'احتمال التهاب الزائدة الدودية الحاد',
	},
	variant: {
		en: 'Alvarado 1986, 10 points',
		de: 'Alvarado 1986, 10 Punkte',
		ar: 'نسخة Alvarado 1986 من 10 نقاط',
	},
	population: {
		en: 'Patients with abdominal pain that suggests appendicitis.',
		de: 'Personen mit Bauchschmerzen und Verdacht auf Appendizitis.',
		ar: 'المرضى المصابون بألم بطني يوحي بالتهاب الزائدة.',
	},
	pitfalls: [
		{
			en: 'It overpredicts appendicitis in women, and is less reliable in children, pregnancy and old age.',
			de: 'Bei Frauen überschätzt der Score die Appendizitis; bei Kindern, Schwangeren und im Alter ist er weniger verlässlich.',
			ar: 'يبالغ في ترجيح التهاب الزائدة لدى النساء، وتقل موثوقيته لدى الأطفال والحوامل والمسنين.',
		},
		{
			en: 'The modified 9-point version omits the left shift, so its totals are not comparable.',
			de: 'Die modifizierte Fassung mit 9 Punkten lässt die Linksverschiebung weg; ihre Summen sind nicht vergleichbar.',
			ar: 'تحذف النسخة المعدلة ذات 9 نقاط الانزياح نحو اليسار، فلا تصح مقارنة مجموعها.',
		},
	],
	sections: {
		symptoms: { en: 'Symptoms', de: 'Symptome', ar: 'الأعراض' },
		signs: { en: 'Signs', de: 'Befunde', ar: 'العلامات' },
		laboratory: { en: 'Blood count', de: 'Blutbild', ar: 'تعداد الدم' },
	},
	inputs: {
		migrationOfPain: {
			label: {
				en: 'Pain moved to the right lower quadrant',
				de: 'Schmerzwanderung in den rechten Unterbauch',
				ar: 'انتقال الألم إلى الربع السفلي الأيمن',
			},
		},
		anorexia: {
			label: { en: 'Loss of appetite', de: 'Appetitlosigkeit', ar: 'فقدان الشهية' },
			hint: { en: 'Or ketones in the urine', de: 'Oder Ketone im Urin', ar: 'أو وجود كيتونات في البول' },
		},
		nauseaOrVomiting: commonInputText.nauseaOrVomiting,
		rightLowerQuadrantTenderness: {
			label: {
				en: 'Right lower quadrant tenderness',
				de: 'Druckschmerz im rechten Unterbauch',
				ar: 'إيلام بالجس في الربع السفلي الأيمن',
			},
		},
		reboundTenderness: {
			label: { en: 'Rebound tenderness', de: 'Loslassschmerz', ar: 'إيلام مرتد' },
			hint: {
				en: 'Pain when pressure is suddenly released',
				de: 'Schmerz beim plötzlichen Nachlassen des Drucks',
				ar: 'ألم عند رفع الضغط فجأة',
			},
		},
		elevatedTemperature: {
			label: { en: 'Raised temperature', de: 'Erhöhte Temperatur', ar: 'ارتفاع الحرارة' },
			hint: { en: '37.3 °C (99.1 °F) or more', de: 'Ab 37.3 °C (99.1 °F)', ar: '37.3 °C (99.1 °F) فأكثر' },
		},
		leukocytosis: {
			label: {
				en: 'White cells above 10 ×10⁹/L',
				de: 'Leukozyten über 10 ×10⁹/L',
				ar: 'الكريات البيض أعلى من 10 ×10⁹/L',
			},
			hint: { en: 'Above 10000/µL', de: 'Über 10000/µL', ar: 'أعلى من 10000/µL' },
		},
		leftShift: {
			label: { en: 'Left shift', de: 'Linksverschiebung', ar: 'انزياح نحو اليسار' },
			hint: { en: 'Neutrophils above 75%', de: 'Neutrophile über 75%', ar: 'العدلات أكثر من 75%' },
		},
	},
	bands: {
		unlikely: {
			label: {
				en: 'Appendicitis unlikely',
				de: 'Appendizitis unwahrscheinlich',
				ar: 'التهاب الزائدة غير مرجح',
			},
			physician: {
				en: 'Appendicitis is uncommon below 5 points, though early or atypical cases can score low. Your local pathway for abdominal pain covers the other causes.',
				de: 'Unter 5 Punkten ist eine Appendizitis selten, doch frühe oder atypische Fälle können niedrig liegen. Für andere Ursachen gilt Ihr lokaler Standard bei Bauchschmerzen.',
				ar: 'التهاب الزائدة غير شائع عند أقل من 5 نقاط، لكن مجموع الحالات المبكرة أو اللانمطية قد يكون منخفضًا. يتناول البروتوكول المحلي لألم البطن الأسباب الأخرى.',
			},
			patient: {
				en: 'Few typical signs of an inflamed appendix are present, but it can be too early to tell. See a doctor promptly if the belly pain lasts, worsens or moves.',
				de: 'Es gibt nur wenige typische Zeichen einer Blinddarmentzündung, doch es kann dafür noch zu früh sein. Gehen Sie rasch zum Arzt, wenn der Bauchschmerz anhält, zunimmt oder wandert.',
				ar: 'العلامات المعتادة لالتهاب الزائدة قليلة، لكن ربما كان الوقت مبكرًا للحكم. راجع الطبيب سريعًا إذا استمر ألم البطن أو اشتد أو تغير مكانه.',
			},
		},
		possible: {
			label: { en: 'Appendicitis possible', de: 'Appendizitis möglich', ar: 'التهاب الزائدة ممكن' },
			physician: {
				en: 'Alvarado called 5 or 6 points compatible with appendicitis. The score discriminates least here; follow your local pathway for equivocal cases.',
				de: 'Alvarado wertete 5 oder 6 Punkte als mit einer Appendizitis vereinbar. Hier trennt der Score am schlechtesten; folgen Sie Ihrem lokalen Standard für unklare Fälle.',
				ar: 'عدّ ألفارادو المجموع 5 أو 6 متوافقًا مع التهاب الزائدة. قدرة المقياس على التمييز أضعف ما تكون هنا؛ اتبع البروتوكول المحلي للحالات الملتبسة.',
			},
			patient: {
				en: 'The signs could come from the appendix or from something else. Have a doctor examine your belly within the next few hours.',
				de: 'Die Zeichen können vom Blinddarm oder von etwas anderem kommen. Lassen Sie Ihren Bauch in den nächsten Stunden ärztlich untersuchen.',
				ar: 'قد يكون مصدر العلامات الزائدة أو سببًا آخر. اعرض نفسك على طبيب لفحص البطن خلال الساعات القليلة المقبلة.',
			},
		},
		probable: {
			label: { en: 'Appendicitis probable', de: 'Appendizitis wahrscheinlich', ar: 'التهاب الزائدة مرجح' },
			physician: {
				en: 'Alvarado rated 7 or 8 points as probable appendicitis. Gynaecological and urinary conditions can score the same; follow your local surgical pathway.',
				de: 'Alvarado wertete 7 oder 8 Punkte als wahrscheinliche Appendizitis. Gynäkologische und urologische Erkrankungen können ebenso punkten; folgen Sie Ihrem lokalen chirurgischen Standard.',
				ar: 'عدّ ألفارادو المجموع 7 أو 8 التهاب زائدة مرجحًا. قد تعطي الحالات النسائية والبولية المجموع نفسه؛ اتبع البروتوكول الجراحي المحلي.',
			},
			patient: {
				en: 'Many signs fit an inflamed appendix, which should not wait. Get medical help now.',
				de: 'Viele Zeichen passen zu einer Blinddarmentzündung, die keinen Aufschub duldet. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تتوافق علامات كثيرة مع التهاب الزائدة، وهو لا يحتمل الانتظار. اطلب المساعدة الطبية الآن.',
			},
		},
		veryProbable: {
			label: {
				en: 'Appendicitis very probable',
				de: 'Appendizitis sehr wahrscheinlich',
				ar: 'التهاب الزائدة مرجح جدًا',
			},
			physician: {
				en: 'Alvarado rated 9 or 10 points as very probable appendicitis. The total does not show whether it has perforated; your local acute abdomen pathway applies.',
				de: 'Alvarado wertete 9 oder 10 Punkte als sehr wahrscheinliche Appendizitis. Ob sie perforiert ist, zeigt die Summe nicht; es gilt Ihr lokaler Standard zum akuten Abdomen.',
				ar: 'عدّ ألفارادو المجموع 9 أو 10 التهاب زائدة مرجحًا جدًا. لا يبيّن المجموع حدوث الانثقاب، والمرجع هو البروتوكول المحلي للبطن الحاد.',
			},
			patient: {
				en: 'Nearly all the signs fit an inflamed appendix, which can burst. Get medical help now.',
				de: 'Fast alle Zeichen passen zu einer Blinddarmentzündung, bei der es zum Durchbruch kommen kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تتوافق العلامات كلها تقريبًا مع التهاب الزائدة، وقد تنفجر الزائدة الملتهبة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
