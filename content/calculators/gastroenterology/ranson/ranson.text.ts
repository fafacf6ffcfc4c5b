export const text = {
	name: { en: 'Ranson criteria', de: 'Ranson-Kriterien', ar: 'معايير رانسون' },
	aliases: { en: ['Ranson', 'Ranson score'], de: ['Ranson', 'Ranson-Score'], ar: ['رانسون', 'مقياس رانسون'] },
	keywords: {
		en: [
			'acute pancreatitis',
			'pancreas',
			'pancreatitis severity',
			'alcoholic pancreatitis',
			'inflamed pancreas',
			'pancreatitis prognosis',
		],
		de: [
			'akute Pankreatitis',
			'Bauchspeicheldrüsenentzündung',
			'Pankreas',
			'Bauchspeicheldrüse',
			'alkoholische Pankreatitis',
			'Pankreatitis Prognose',
		],
		ar: [
			'التهاب البنكرياس الحاد',
			'بنكرياس',
			'شدة التهاب البنكرياس',
			'التهاب المعثكلة',
			'التهاب البنكرياس الكحولي',
			'مآل التهاب البنكرياس',
		],
	},
	purpose: {
		en: 'Prognosis of acute pancreatitis over the first 48 hours',
		de: 'Prognose der akuten Pankreatitis anhand der ersten 48 Stunden',
		ar: 'مآل التهاب البنكرياس الحاد بحسب أول 48 ساعة',
	},
	variant: {
		en: 'Ranson 1974, non-gallstone pancreatitis',
		de: 'Ranson 1974, nicht biliäre Pankreatitis',
		ar: 'نسخة Ranson 1974 لالتهاب البنكرياس غير الحصوي',
	},
	population: {
		en: 'Adults in hospital with acute pancreatitis that is not caused by gallstones.',
		de: 'Stationär behandelte Erwachsene mit akuter, nicht biliärer Pankreatitis.',
		ar: 'البالغون في المستشفى المصابون بالتهاب بنكرياس حاد غير ناجم عن حصى المرارة.',
	},
	pitfalls: [
		{
			en: 'The 1982 version for gallstone pancreatitis has ten criteria with other limits.',
			de: 'Die Fassung von 1982 für die biliäre Pankreatitis hat zehn Kriterien mit anderen Grenzwerten.',
			ar: 'لنسخة 1982 الخاصة بالتهاب البنكرياس الحصوي عشرة معايير بحدود مختلفة.',
		},
		{
			en: 'The mortality figures come from series that predate modern intensive care.',
			de: 'Die Letalitätszahlen stammen aus Serien vor der modernen Intensivmedizin.',
			ar: 'أرقام الوفيات مأخوذة من سلاسل سبقت العناية المركزة الحديثة.',
		},
	],
	formNote: {
		en: 'These limits are for pancreatitis that is not caused by gallstones.',
		de: 'Diese Grenzwerte gelten für die nicht biliäre Pankreatitis.',
		ar: 'هذه الحدود لالتهاب البنكرياس غير الناجم عن حصى المرارة.',
	},
	sections: {
		admission: { en: 'At admission', de: 'Bei Aufnahme', ar: 'عند دخول المستشفى' },
		followUp: { en: 'In the first 48 hours', de: 'In den ersten 48 Stunden', ar: 'خلال أول 48 ساعة' },
	},
	inputs: {
		ageOver55: { label: { en: 'Age above 55', de: 'Alter über 55 Jahre', ar: 'العمر أكثر من 55 سنة' } },
		leukocytosis: {
			label: {
				en: 'White cells above 16 ×10⁹/L',
				de: 'Leukozyten über 16 ×10⁹/L',
				ar: 'الكريات البيض أعلى من 16 ×10⁹/L',
			},
			hint: { en: 'Above 16000/µL', de: 'Über 16000/µL', ar: 'أعلى من 16000/µL' },
		},
		elevatedGlucose: {
			label: {
				en: 'Glucose above 200 mg/dL',
				de: 'Glukose über 200 mg/dL',
				ar: 'الغلوكوز أعلى من 200 mg/dL',
			},
			hint: { en: 'Above 11.1 mmol/L', de: 'Über 11.1 mmol/L', ar: 'أعلى من 11.1 mmol/L' },
		},
		elevatedLdh: {
			label: { en: 'LDH above 350 U/L', de: 'LDH über 350 U/L', ar: 'إنزيم LDH أعلى من 350 U/L' },
			hint: { en: 'Above 5.83 µkat/L', de: 'Über 5.83 µkat/L', ar: 'أعلى من 5.83 µkat/L' },
		},
		elevatedAst: {
			label: { en: 'AST above 250 U/L', de: 'AST (GOT) über 250 U/L', ar: 'إنزيم AST أعلى من 250 U/L' },
			hint: { en: 'Above 4.17 µkat/L', de: 'Über 4.17 µkat/L', ar: 'أعلى من 4.17 µkat/L' },
		},
		hoursSinceAdmission: {
			label: { en: 'Time since admission', de: 'Zeit seit der Aufnahme', ar: 'المدة منذ دخول المستشفى' },
			options: {
				'under-48': { label: { en: 'Under 48 hours', de: 'Unter 48 Stunden', ar: 'أقل من 48 ساعة' } },
				'48-or-over': { label: { en: '48 hours or more', de: 'Ab 48 Stunden', ar: '48 ساعة فأكثر' } },
			},
		},
		hematocritFall: {
			label: { en: 'Fall in haematocrit', de: 'Abfall des Hämatokrits', ar: 'هبوط الهيماتوكريت' },
			hint: {
				en: 'By more than 10 percentage points since admission',
				de: 'Um mehr als 10 Prozentpunkte seit der Aufnahme',
				ar: 'بأكثر من 10 نقاط مئوية منذ الدخول',
			},
		},
		ureaRise: {
			label: { en: 'Rise in urea or BUN', de: 'Anstieg von Harnstoff oder BUN', ar: 'ارتفاع اليوريا أو BUN' },
			hint: {
				en: 'Since admission: BUN by more than 5 mg/dL, urea by more than 1.8 mmol/L or 10.7 mg/dL',
				de: 'Seit der Aufnahme: BUN um mehr als 5 mg/dL, Harnstoff um mehr als 1.8 mmol/L oder 10.7 mg/dL',
				ar: 'منذ الدخول: BUN بأكثر من 5 mg/dL، أو اليوريا بأكثر من 1.8 mmol/L أو 10.7 mg/dL',
			},
		},
		lowCalcium: {
			label: {
				en: 'Total calcium below 8 mg/dL',
				de: 'Gesamtcalcium unter 8 mg/dL',
				ar: 'الكالسيوم الكلي أقل من 8 mg/dL',
			},
			hint: { en: 'Below 2.0 mmol/L', de: 'Unter 2.0 mmol/L', ar: 'أقل من 2.0 mmol/L' },
		},
		hypoxemia: {
			label: {
				en: 'PaO₂ below 60 mmHg',
				de: 'PaO₂ unter 60 mmHg',
				ar: 'ضغط الأكسجين الشرياني أقل من 60 mmHg',
			},
			hint: { en: 'Below 8.0 kPa', de: 'Unter 8.0 kPa', ar: 'أقل من 8.0 kPa' },
		},
		baseDeficit: {
			label: {
				en: 'Base deficit above 4 mmol/L',
				de: 'Basendefizit über 4 mmol/L',
				ar: 'نقص القواعد أكثر من 4 mmol/L',
			},
			hint: {
				en: 'Base excess below −4 mmol/L or mEq/L',
				de: 'Basenabweichung unter −4 mmol/L oder mEq/L',
				ar: 'فائض القواعد أقل من −4 mmol/L أو mEq/L',
			},
		},
		fluidSequestration: {
			label: {
				en: 'Fluid sequestration above 6 L',
				de: 'Flüssigkeitssequestration über 6 L',
				ar: 'احتجاز السوائل أكثر من 6 L',
			},
			hint: {
				en: 'Estimated as intake minus output over the 48 hours',
				de: 'Geschätzt als Einfuhr minus Ausfuhr über die 48 Stunden',
				ar: 'يُقدَّر بالوارد ناقص الصادر خلال 48 ساعة',
			},
		},
	},
	terms: {
		admissionSubtotal: {
			en: 'Criteria met at admission',
			de: 'Erfüllte Kriterien bei Aufnahme',
			ar: 'المعايير المتحققة عند الدخول',
		},
		followUpSubtotal: {
			en: 'Further criteria by 48 hours',
			de: 'Weitere Kriterien bis 48 Stunden',
			ar: 'المعايير الإضافية خلال 48 ساعة',
		},
		incomplete: {
			en: 'Fewer than 3 criteria so far; no prognosis before 48 hours',
			de: 'Bisher weniger als 3 Kriterien; keine Prognose vor 48 Stunden',
			ar: 'أقل من 3 معايير حتى الآن؛ لا يُقدَّر المآل قبل 48 ساعة',
		},
		thresholdReachedAtAdmission: {
			en: 'Already 3 or more criteria: a severe course is predicted',
			de: 'Schon mindestens 3 Kriterien: schwerer Verlauf zu erwarten',
			ar: 'تحققت بالفعل 3 معايير فأكثر: يُتوقع سير شديد',
		},
		belowThreshold: {
			en: 'Fewer than 3 criteria in total',
			de: 'Insgesamt weniger als 3 Kriterien',
			ar: 'أقل من 3 معايير في المجموع',
		},
		thresholdReached: {
			en: '3 or more criteria in total: a severe course is predicted',
			de: 'Insgesamt mindestens 3 Kriterien: schwerer Verlauf zu erwarten',
			ar: 'المجموع 3 معايير فأكثر: يُتوقع سير شديد',
		},
	},
	reasons: {
		before48Hours: {
			en: 'Six criteria can still be met until 48 hours after admission, so there is no total yet. If three are already met, a severe course is predicted. BISAP needs only the first 24 hours.',
			de: 'Sechs Kriterien können bis 48 Stunden nach der Aufnahme noch hinzukommen, daher gibt es noch keine Summe. Sind schon drei erfüllt, ist ein schwerer Verlauf zu erwarten. BISAP benötigt nur die ersten 24 Stunden.',
			ar: 'قد تتحقق ستة معايير حتى مرور 48 ساعة على الدخول، لذا لا يوجد مجموع بعد. إذا تحققت ثلاثة معايير بالفعل فيُتوقع سير شديد. يكتفي مقياس BISAP بأول 24 ساعة.',
		},
	},
	bands: {
		low: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'With fewer than 3 criteria, death was rare in the historical series. Organ failure defines severity whatever the total; your local pancreatitis guideline applies.',
				de: 'Bei weniger als 3 Kriterien waren Todesfälle in den historischen Serien selten. Ein Organversagen bestimmt den Schweregrad unabhängig von der Summe; es gilt Ihre lokale Pankreatitis-Leitlinie.',
				ar: 'مع أقل من 3 معايير كانت الوفاة نادرة في السلاسل التاريخية. فشل الأعضاء هو ما يحدد الشدة أيًا كان المجموع، والمرجع هو الإرشادات المحلية لالتهاب البنكرياس.',
			},
			patient: {
				en: 'The first two days point to a milder inflammation of the pancreas. Problems can still arise later, so report new fever, vomiting or pain.',
				de: 'Die ersten beiden Tage sprechen für eine leichtere Entzündung der Bauchspeicheldrüse. Probleme können auch später auftreten; melden Sie neues Fieber, Erbrechen oder Schmerzen.',
				ar: 'يشير اليومان الأولان إلى التهاب أخف في البنكرياس. قد تظهر مشكلات لاحقًا، فأبلغ عن أي حمى أو قيء أو ألم جديد.',
			},
		},
		increased: {
			label: { en: 'Increased risk', de: 'Erhöhtes Risiko', ar: 'خطر زائد' },
			physician: {
				en: '3 or 4 criteria predict a severe course, with a historical mortality of about 15%. Your local pancreatitis pathway sets the level of monitoring.',
				de: '3 oder 4 Kriterien sagen einen schweren Verlauf voraus, historisch mit einer Letalität von etwa 15%. Den Umfang der Überwachung regelt Ihr lokaler Pankreatitis-Standard.',
				ar: 'تنبئ 3 أو 4 معايير بسير شديد، بوفيات تاريخية نحو 15%. يحدد البروتوكول المحلي لالتهاب البنكرياس مستوى المراقبة.',
			},
			patient: {
				en: 'The inflammation of the pancreas may take a severe course. If no hospital team is caring for you, get medical help now.',
				de: 'Die Entzündung der Bauchspeicheldrüse könnte schwer verlaufen. Wenn Sie nicht von einem Klinikteam betreut werden, holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يأخذ التهاب البنكرياس مسارًا شديدًا. إذا لم تكن تحت رعاية فريق في المستشفى، فاطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'With 5 or 6 criteria, historical mortality was about 40%. Follow your local escalation pathway for severe pancreatitis.',
				de: 'Bei 5 oder 6 Kriterien lag die Letalität historisch bei etwa 40%. Folgen Sie Ihrem lokalen Eskalationsstandard für die schwere Pankreatitis.',
				ar: 'مع 5 أو 6 معايير بلغت الوفيات التاريخية نحو 40%. اتبع بروتوكول التصعيد المحلي لالتهاب البنكرياس الشديد.',
			},
			patient: {
				en: 'Many findings point to a dangerous inflammation of the pancreas. Get medical help now.',
				de: 'Viele Befunde sprechen für eine gefährliche Entzündung der Bauchspeicheldrüse. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تشير نتائج كثيرة إلى التهاب خطير في البنكرياس. اطلب المساعدة الطبية الآن.',
			},
		},
		veryHigh: {
			label: { en: 'Very high risk', de: 'Sehr hohes Risiko', ar: 'خطر مرتفع جدًا' },
			physician: {
				en: 'With 7 or more criteria, few patients in the historical series survived. That does not predict an individual outcome today; your local critical care pathway applies.',
				de: 'Ab 7 Kriterien überlebten in den historischen Serien nur wenige. Den heutigen Einzelfall sagt das nicht voraus; es gilt Ihr lokaler intensivmedizinischer Standard.',
				ar: 'مع 7 معايير فأكثر لم ينجُ إلا قليلون في السلاسل التاريخية. لا يتنبأ ذلك بمصير مريض بعينه اليوم، والمرجع هو البروتوكول المحلي للعناية الحرجة.',
			},
			patient: {
				en: 'The inflamed pancreas appears to be straining several organs, which is a threat to life. Get medical help now.',
				de: 'Die entzündete Bauchspeicheldrüse scheint mehrere Organe zu belasten, was lebensbedrohlich ist. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو أن التهاب البنكرياس يُجهد عدة أعضاء، وهذا يهدد الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
