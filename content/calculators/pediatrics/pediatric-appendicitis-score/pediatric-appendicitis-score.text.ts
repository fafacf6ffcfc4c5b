import { commonInputText } from '../../common.text'

export const text = {
	name: {
		en: 'Paediatric Appendicitis Score',
		de: 'Pädiatrischer Appendizitis-Score',
		ar: 'مقياس التهاب الزائدة لدى الأطفال',
	},
	shortName: { en: 'Appendicitis score (PAS)', de: 'Appendizitis-Score (PAS)', ar: 'مقياس PAS للزائدة' },
	aliases: {
		en: ['PAS', 'Pediatric Appendicitis Score', 'Samuel score'],
		de: ['PAS', 'Samuel-Score'],
		ar: ['مقياس صموئيل', 'سامويل'],
	},
	keywords: {
		en: [
			'child appendicitis',
			'appendix',
			'abdominal pain',
			'tummy ache',
			'right lower quadrant',
			'right iliac fossa',
			'acute abdomen',
			'RLQ',
			'RIF',
		],
		de: [
			'Appendizitis Kind',
			'Blinddarmentzündung',
			'Blinddarm',
			'Bauchschmerzen',
			'Bauchweh',
			'rechter Unterbauch',
			'akutes Abdomen',
		],
		ar: [
			'التهاب الزائدة الدودية',
			'الزائدة عند الأطفال',
			'ألم بطن الطفل',
			'المصران الأعور',
			'الحفرة الحرقفية اليمنى',
			'بطن حاد',
		],
	},
	purpose: {
		en: 'Likelihood of appendicitis in a child',
		de: 'Wahrscheinlichkeit einer Appendizitis beim Kind',
		ar: 'احتمال التهاب الزائدة الدودية لدى الطفل',
	},
	variant: {
		en: 'Samuel 2002, with the later three bands',
		de: 'Samuel 2002, mit den späteren drei Bereichen',
		ar: 'نسخة Samuel 2002 مع الفئات الثلاث اللاحقة',
	},
	population: {
		en: 'Children with acute abdominal pain that suggests appendicitis. Derived at ages 4–15.',
		de: 'Kinder mit akuten Bauchschmerzen und Appendizitisverdacht. Entwickelt im Alter von 4–15 Jahren.',
		ar: 'الأطفال المصابون بألم بطني حاد يوحي بالتهاب الزائدة. اشتُق لأعمار 4–15 سنة.',
	},
	pitfalls: [
		{
			en: 'Unlike in the Alvarado score, leucocytosis gives only one point.',
			de: 'Anders als im Alvarado-Score ergibt die Leukozytose nur einen Punkt.',
			ar: 'بخلاف مقياس ألفارادو، تنال كثرة الكريات البيض نقطة واحدة فقط.',
		},
		{
			en: 'The cut-offs for fever and the blood count follow Goldman’s validation of 2008. Other studies differ; some use a neutrophil share of 75%.',
			de: 'Die Grenzwerte für Fieber und Blutbild folgen Goldmans Validierung von 2008. Andere Studien weichen ab; manche verwenden einen Neutrophilenanteil von 75%.',
			ar: 'تتبع حدود الحمى وتعداد الدم دراسة تحقق Goldman لعام 2008. تختلف عنها دراسات أخرى، ويعتمد بعضها نسبة عدلات 75%.',
		},
		{
			en: 'It is less accurate in preschool children and adolescent girls, and does not cover ovarian or testicular torsion.',
			de: 'Bei Vorschulkindern und jugendlichen Mädchen ist er ungenauer; Ovarial- und Hodentorsion erfasst er nicht.',
			ar: 'تقل دقته قبل سن المدرسة ولدى المراهقات، ولا يشمل انفتال المبيض أو الخصية.',
		},
	],
	formNote: {
		en: 'Derived in children aged 4–15 with suspected appendicitis.',
		de: 'Entwickelt an Kindern von 4–15 Jahren mit Appendizitisverdacht.',
		ar: 'اشتُق لدى أطفال بعمر 4–15 سنة يُشتبه بإصابتهم بالتهاب الزائدة.',
	},
	sections: {
		history: { en: 'History', de: 'Anamnese', ar: 'القصة المرضية' },
		examination: { en: 'Examination', de: 'Untersuchung', ar: 'الفحص' },
		bloodCount: { en: 'Blood count', de: 'Blutbild', ar: 'تعداد الدم' },
	},
	inputs: {
		migrationOfPain: {
			label: { en: 'Migration of pain', de: 'Schmerzwanderung', ar: 'انتقال الألم' },
			hint: {
				en: 'From the navel or upper abdomen to the right lower quadrant',
				de: 'Vom Nabel oder Oberbauch in den rechten Unterbauch',
				ar: 'من السرة أو أعلى البطن إلى الربع السفلي الأيمن',
			},
		},
		anorexia: { label: { en: 'Loss of appetite', de: 'Appetitlosigkeit', ar: 'فقدان الشهية' } },
		nauseaOrVomiting: commonInputText.nauseaOrVomiting,
		rightLowerQuadrantTenderness: {
			label: {
				en: 'Right lower quadrant tenderness',
				de: 'Druckschmerz im rechten Unterbauch',
				ar: 'إيلام بجس الربع السفلي الأيمن',
			},
		},
		coughPercussionOrHoppingTenderness: {
			label: {
				en: 'Pain on coughing, percussion or hopping',
				de: 'Schmerz bei Husten, Beklopfen oder Hüpfen',
				ar: 'ألم عند السعال أو القرع أو القفز',
			},
			hint: {
				en: 'Felt in the right lower quadrant',
				de: 'Im rechten Unterbauch empfunden',
				ar: 'يُحسّ في الربع السفلي الأيمن',
			},
		},
		fever: {
			label: { en: 'Fever', de: 'Fieber', ar: 'حمى' },
			hint: { en: 'Above 38 °C (100.4 °F)', de: 'Über 38 °C (100.4 °F)', ar: 'أعلى من 38 °C (100.4 °F)' },
		},
		leukocytosis: {
			label: { en: 'Leucocytosis', de: 'Leukozytose', ar: 'كثرة الكريات البيض' },
			hint: {
				en: 'White cells above 10 ×10⁹/L (10000/µL)',
				de: 'Leukozyten über 10 ×10⁹/L (10000/µL)',
				ar: 'الكريات البيض أعلى من 10 ×10⁹/L (10000/µL)',
			},
		},
		neutrophilia: {
			label: { en: 'Neutrophilia', de: 'Neutrophilie', ar: 'كثرة العدلات' },
			hint: {
				en: 'Neutrophils above 7.5 ×10⁹/L (7500/µL)',
				de: 'Neutrophile über 7.5 ×10⁹/L (7500/µL)',
				ar: 'العدلات أعلى من 7.5 ×10⁹/L (7500/µL)',
			},
		},
	},
	terms: {
		originalThreshold: {
			en: 'Samuel’s threshold of 6 points',
			de: 'Samuels Schwelle von 6 Punkten',
			ar: 'عتبة صموئيل البالغة 6 نقاط',
		},
	},
	bands: {
		low: {
			label: { en: 'Low likelihood', de: 'Geringe Wahrscheinlichkeit', ar: 'احتمال منخفض' },
			physician: {
				en: 'The limit of 3 points is a later convention; in Goldman’s validation, 2.4% of children with appendicitis scored 2 or less. A child seen early can score higher within hours; reassess as your local pathway describes.',
				de: 'Die Grenze von 3 Punkten ist eine spätere Konvention; in Goldmans Validierung hatten 2.4% der Kinder mit Appendizitis höchstens 2 Punkte. Früh untersuchte Kinder können binnen Stunden höhere Werte erreichen; kontrollieren Sie nach Ihrem lokalen Standard.',
				ar: 'حدّ 3 نقاط اصطلاح لاحق، وفي دراسة تحقق Goldman كان المجموع 2 فأقل لدى 2.4% من الأطفال المصابين بالتهاب الزائدة. قد يرتفع مجموع الطفل المفحوص مبكرًا خلال ساعات، فأعد التقييم وفق البروتوكول المحلي.',
			},
			patient: {
				en: 'The child has few signs of an inflamed appendix at present. See a doctor promptly if the pain lasts, grows or moves to the lower right of the tummy.',
				de: 'Das Kind hat derzeit wenige Zeichen einer Blinddarmentzündung. Gehen Sie rasch in die Praxis, wenn der Schmerz anhält, zunimmt oder nach rechts unten wandert.',
				ar: 'علامات التهاب الزائدة لدى الطفل قليلة حاليًا. راجع الطبيب سريعًا إذا استمر الألم أو اشتد أو انتقل إلى أسفل يمين البطن.',
			},
		},
		equivocal: {
			label: { en: 'Equivocal', de: 'Unklarer Bereich', ar: 'غير حاسم' },
			physician: {
				en: 'From 4 to 6 points, later studies could not separate children with and without appendicitis. Samuel’s original cut-off already counted 6 as positive; your local pathway sets the work-up.',
				de: 'Bei 4 bis 6 Punkten ließen sich Kinder mit und ohne Appendizitis in späteren Studien nicht trennen. Samuel wertete bereits 6 als positiv; die Abklärung folgt Ihrem lokalen Standard.',
				ar: 'من 4 إلى 6 نقاط لم تستطع الدراسات اللاحقة التمييز بين المصابين وغيرهم. عدّ حدّ صموئيل الأصلي المجموع 6 إيجابيًا، ويحدد البروتوكول المحلي الاستقصاءات.',
			},
			patient: {
				en: 'These signs could come from the appendix or from something harmless. A doctor should examine the child today.',
				de: 'Diese Zeichen können vom Blinddarm oder von etwas Harmlosem kommen. Das Kind sollte noch heute ärztlich untersucht werden.',
				ar: 'قد تكون هذه العلامات من الزائدة أو من سبب بسيط. ينبغي عرض الطفل على طبيب اليوم.',
			},
		},
		high: {
			label: { en: 'High likelihood', de: 'Hohe Wahrscheinlichkeit', ar: 'احتمال مرتفع' },
			physician: {
				en: 'Most children with 7 points or more had appendicitis in validation studies, though the score alone gave false positives. Follow your local paediatric surgical pathway.',
				de: 'Ab 7 Punkten hatten in Validierungsstudien die meisten Kinder eine Appendizitis, doch der Score allein ergab auch falsch positive Befunde. Folgen Sie Ihrem lokalen kinderchirurgischen Standard.',
				ar: 'كان معظم الأطفال ذوي 7 نقاط فأكثر مصابين بالتهاب الزائدة في دراسات التحقق، مع وجود نتائج إيجابية كاذبة. اتبع البروتوكول المحلي لجراحة الأطفال.',
			},
			patient: {
				en: 'The child has many signs of an inflamed appendix, which can burst if care is delayed. Get medical help now.',
				de: 'Das Kind hat viele Zeichen einer Blinddarmentzündung, die bei Verzögerung durchbrechen kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'لدى الطفل علامات كثيرة لالتهاب الزائدة، وقد تنفجر إذا تأخرت الرعاية. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
