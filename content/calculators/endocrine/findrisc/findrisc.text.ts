import * as quantities from '@/content/quantities'

export const text = {
	name: { en: 'FINDRISC', de: 'FINDRISC', ar: 'مقياس FINDRISC' },
	aliases: {
		en: ['Finnish Diabetes Risk Score', 'FINDRISK'],
		de: ['FINDRISK', 'Finnischer Diabetes-Risiko-Score'],
		ar: ['فيندريسك', 'المقياس الفنلندي لخطر السكري'],
	},
	keywords: {
		en: [
			'diabetes risk',
			'type 2 diabetes',
			'prediabetes',
			'diabetes screening',
			'blood sugar',
			'waist circumference',
			'will I get diabetes',
			'T2DM',
		],
		de: [
			'Diabetesrisiko',
			'Typ-2-Diabetes',
			'Prädiabetes',
			'Zuckerkrankheit',
			'Alterszucker',
			'Diabetes-Test',
			'Bauchumfang',
			'Diabetes mellitus',
		],
		ar: ['خطر السكري', 'السكري من النوع الثاني', 'ما قبل السكري', 'مرض السكر', 'تحري السكري', 'محيط الخصر'],
	},
	purpose: {
		en: '10-year risk of type 2 diabetes',
		de: '10-Jahres-Risiko für Typ-2-Diabetes',
		ar: 'خطر السكري من النمط 2 خلال 10 سنوات',
	},
	variant: {
		en: 'Eight-item form with family history',
		de: 'Fassung mit acht Fragen samt Familienanamnese',
		ar: 'نموذج البنود الثمانية مع القصة العائلية',
	},
	population: {
		en: 'Adults without known diabetes.',
		de: 'Erwachsene ohne bekannten Diabetes.',
		ar: 'البالغون غير المشخّصين بالسكري.',
	},
	pitfalls: [
		{
			en: 'The risks come from Finnish cohorts and can differ in other populations.',
			de: 'Die Risiken stammen aus finnischen Kohorten und können in anderen Bevölkerungen abweichen.',
			ar: 'نسب الخطر مأخوذة من مجموعات فنلندية وقد تختلف لدى شعوب أخرى.',
		},
		{
			en: 'The seven-item model of 2003 and the German FINDRISK adaptation assign points differently.',
			de: 'Das Modell von 2003 mit sieben Fragen und die deutsche FINDRISK-Fassung vergeben die Punkte anders.',
			ar: 'يختلف توزيع النقاط في نموذج 2003 ذي البنود السبعة وفي النسخة الألمانية FINDRISK.',
		},
	],
	formNote: {
		en: 'Scores a completed FINDRISC form of an adult without known diabetes. Each item is named by its topic.',
		de: 'Wertet einen ausgefüllten FINDRISC-Bogen für Erwachsene ohne bekannten Diabetes aus. Jede Frage ist nach ihrem Thema benannt.',
		ar: 'يحسب مجموع استمارة FINDRISC مكتملة لبالغ غير مشخّص بالسكري. يُذكر كل بند بموضوعه.',
	},
	sections: {
		body: { en: 'Age and build', de: 'Alter und Körperbau', ar: 'العمر والبنية' },
		lifestyle: { en: 'Lifestyle', de: 'Lebensstil', ar: 'نمط الحياة' },
		history: { en: 'History', de: 'Vorgeschichte', ar: 'السوابق' },
	},
	inputs: {
		ageGroup: {
			label: quantities.age.name,
			options: {
				'under-45': { label: { en: 'Under 45', de: 'Unter 45', ar: 'أقل من 45' } },
				'45-54': { label: { en: '45–54', de: '45–54', ar: '45–54' } },
				'55-64': { label: { en: '55–64', de: '55–64', ar: '55–64' } },
				'65-or-over': { label: { en: '65 or older', de: 'Ab 65', ar: '65 فأكثر' } },
			},
		},
		bmiRange: {
			label: quantities.bodyMassIndex.name,
			hint: { en: 'In kg/m²', de: 'In kg/m²', ar: 'بوحدة kg/m²' },
			options: {
				'under-25': { label: { en: 'Below 25', de: 'Unter 25', ar: 'أقل من 25' } },
				'25-30': { label: { en: '25–30', de: '25–30', ar: '25–30' } },
				'over-30': { label: { en: 'Above 30', de: 'Über 30', ar: 'أعلى من 30' } },
			},
		},
		waistCircumferenceRange: {
			label: { en: 'Waist circumference', de: 'Taillenumfang', ar: 'محيط الخصر' },
			hint: {
				en: 'Below the ribs, at about navel height',
				de: 'Unterhalb der Rippen, etwa auf Nabelhöhe',
				ar: 'أسفل الأضلاع، عند مستوى السرة تقريبًا',
			},
			options: {
				low: {
					label: {
						en: 'Men below 94 cm, women below 80 cm',
						de: 'Männer unter 94 cm, Frauen unter 80 cm',
						ar: 'الرجال أقل من 94 cm، النساء أقل من 80 cm',
					},
					hint: {
						en: 'Men below 37 in, women below 31.5 in',
						de: 'Männer unter 37 in, Frauen unter 31.5 in',
						ar: 'الرجال أقل من 37 in، النساء أقل من 31.5 in',
					},
				},
				intermediate: {
					label: {
						en: 'Men 94–102 cm, women 80–88 cm',
						de: 'Männer 94–102 cm, Frauen 80–88 cm',
						ar: 'الرجال 94–102 cm، النساء 80–88 cm',
					},
					hint: {
						en: 'Men 37–40.2 in, women 31.5–34.6 in',
						de: 'Männer 37–40.2 in, Frauen 31.5–34.6 in',
						ar: 'الرجال 37–40.2 in، النساء 31.5–34.6 in',
					},
				},
				high: {
					label: {
						en: 'Men above 102 cm, women above 88 cm',
						de: 'Männer über 102 cm, Frauen über 88 cm',
						ar: 'الرجال أكثر من 102 cm، النساء أكثر من 88 cm',
					},
					hint: {
						en: 'Men above 40.2 in, women above 34.6 in',
						de: 'Männer über 40.2 in, Frauen über 34.6 in',
						ar: 'الرجال أكثر من 40.2 in، النساء أكثر من 34.6 in',
					},
				},
			},
		},
		physicallyActive: {
			label: {
				en: 'Active for 30 minutes a day or more',
				de: 'Täglich mindestens 30 Minuten Bewegung',
				ar: 'نشاط بدني 30 دقيقة فأكثر يوميًا',
			},
			hint: {
				en: 'Work, leisure and everyday activity all count',
				de: 'Beruf, Freizeit und Alltag zählen mit',
				ar: 'يُحتسب نشاط العمل والفراغ والحياة اليومية',
			},
		},
		dailyVegetablesOrFruit: {
			label: {
				en: 'Vegetables or fruit every day',
				de: 'Täglich Gemüse oder Obst',
				ar: 'خضار أو فاكهة كل يوم',
			},
		},
		bloodPressureMedication: {
			label: { en: 'Blood pressure medication', de: 'Blutdruckmedikamente', ar: 'أدوية ارتفاع ضغط الدم' },
			hint: {
				en: 'Taken regularly, now or in the past',
				de: 'Regelmäßig eingenommen, jetzt oder früher',
				ar: 'بانتظام، حاليًا أو سابقًا',
			},
		},
		historyOfHighGlucose: {
			label: {
				en: 'High blood glucose at any time',
				de: 'Jemals erhöhter Blutzucker',
				ar: 'ارتفاع سكر الدم في أي وقت سابق',
			},
			hint: {
				en: 'Also at a check-up, in illness or in pregnancy',
				de: 'Auch bei Vorsorge, Krankheit oder Schwangerschaft',
				ar: 'ولو في فحص دوري أو أثناء مرض أو حمل',
			},
		},
		familyHistoryOfDiabetes: {
			label: {
				en: 'Closest relative with diabetes',
				de: 'Nächste Verwandte mit Diabetes',
				ar: 'أقرب قريب مصاب بالسكري',
			},
			hint: { en: 'Type 1 or type 2', de: 'Typ 1 oder Typ 2', ar: 'النمط 1 أو النمط 2' },
			options: {
				none: { label: { en: 'None', de: 'Keine', ar: 'لا أحد' } },
				'second-degree': {
					label: {
						en: 'Grandparent, aunt, uncle or first cousin',
						de: 'Großeltern, Tante, Onkel, Cousine oder Cousin',
						ar: 'الأجداد أو الأعمام والعمات أو الأخوال والخالات أو أولادهم',
					},
				},
				'first-degree': {
					label: {
						en: 'Parent, sibling or child',
						de: 'Eltern, Geschwister oder Kind',
						ar: 'أحد الوالدين أو الإخوة أو الأبناء',
					},
				},
			},
		},
		knownDiabetes: {
			label: {
				en: 'Already diagnosed with diabetes',
				de: 'Selbst bereits an Diabetes erkrankt',
				ar: 'تشخيص سابق بالسكري لدى الشخص نفسه',
			},
		},
	},
	reasons: {
		knownDiabetes: {
			en: 'FINDRISC estimates the risk of developing diabetes, so it has no meaning once diabetes is diagnosed.',
			de: 'FINDRISC schätzt das Risiko, an Diabetes zu erkranken, und ist bei bekanntem Diabetes ohne Aussage.',
			ar: 'يقدّر FINDRISC خطر الإصابة بالسكري، فلا معنى له بعد تشخيصه.',
		},
	},
	bands: {
		low: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'The form estimates that 1 in 100 develop type 2 diabetes within 10 years. Symptoms of hyperglycaemia override a low total.',
				de: 'Laut Bogen erkrankt etwa 1 von 100 binnen 10 Jahren an Typ-2-Diabetes. Symptome einer Hyperglykämie wiegen schwerer als ein niedriger Wert.',
				ar: 'تقدّر الاستمارة إصابة 1 من كل 100 بالسكري من النمط 2 خلال 10 سنوات. أعراض فرط سكر الدم أهم من المجموع المنخفض.',
			},
			patient: {
				en: 'About 1 in 100 people with your answers get diabetes in the next 10 years. The chance changes with age and weight.',
				de: 'Etwa 1 von 100 Menschen mit Ihren Antworten bekommt in den nächsten 10 Jahren Diabetes. Mit Alter und Gewicht ändert sich diese Aussicht.',
				ar: 'يصاب نحو 1 من كل 100 ممن أجابوا مثلك بالسكري خلال 10 سنوات. يتغير هذا الاحتمال مع العمر والوزن.',
			},
		},
		slightlyElevated: {
			label: { en: 'Slightly raised risk', de: 'Leicht erhöhtes Risiko', ar: 'خطر مرتفع قليلًا' },
			physician: {
				en: 'The estimated 10-year incidence of diabetes is 1 in 25. The breakdown shows how much of the total is modifiable.',
				de: 'Die geschätzte 10-Jahres-Inzidenz des Diabetes beträgt 1 von 25. Die Aufschlüsselung zeigt, welcher Teil der Summe beeinflussbar ist.',
				ar: 'معدل حدوث السكري المقدّر خلال 10 سنوات هو 1 من كل 25. يبيّن التفصيل مقدار ما يمكن تعديله من المجموع.',
			},
			patient: {
				en: 'Your chance of diabetes within 10 years is a little raised, at about 1 in 25. Activity, food and weight all influence it.',
				de: 'Ihr Diabetesrisiko für die nächsten 10 Jahre ist mit etwa 1 von 25 leicht erhöht. Bewegung, Ernährung und Gewicht beeinflussen es.',
				ar: 'احتمال إصابتك بالسكري خلال 10 سنوات مرتفع قليلًا، نحو 1 من كل 25. تؤثر فيه الحركة والغذاء والوزن.',
			},
		},
		moderate: {
			label: { en: 'Moderate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: 'About 1 in 6 in this band are expected to develop diabetes within 10 years. Prevention programmes set different entry scores, so check your local one.',
				de: 'In diesem Bereich ist bei etwa 1 von 6 binnen 10 Jahren mit Diabetes zu rechnen. Präventionsprogramme setzen unterschiedliche Schwellen; prüfen Sie die lokale.',
				ar: 'يُتوقع أن يصاب نحو 1 من كل 6 في هذه الفئة بالسكري خلال 10 سنوات. تختلف عتبات برامج الوقاية، فراجع العتبة المحلية.',
			},
			patient: {
				en: 'Around 1 in 6 people with this total get diabetes within 10 years. Ask at your next check-up how you can lower that chance.',
				de: 'Rund 1 von 6 Menschen mit dieser Summe bekommt binnen 10 Jahren Diabetes. Fragen Sie bei der nächsten Vorsorge, wie Sie das Risiko senken können.',
				ar: 'يصاب قرابة 1 من كل 6 من أصحاب هذا المجموع بالسكري خلال 10 سنوات. اسأل في فحصك القادم كيف تخفض هذا الاحتمال.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'The 10-year estimate is 1 in 3, and undetected dysglycaemia is common at this level. Your local diabetes screening guideline covers glucose testing.',
				de: 'Die 10-Jahres-Schätzung liegt bei 1 von 3; unerkannte Glukosestörungen sind hier häufig. Die Glukosediagnostik regelt Ihre lokale Leitlinie zum Diabetes-Screening.',
				ar: 'التقدير خلال 10 سنوات هو 1 من كل 3، ويشيع عند هذا المستوى اضطراب السكر غير المكتشف. تتناول إرشادات تحري السكري المحلية فحص الغلوكوز.',
			},
			patient: {
				en: 'Your chance of diabetes within 10 years is high, at about 1 in 3. Make an appointment to talk about your blood sugar.',
				de: 'Ihr Risiko, binnen 10 Jahren Diabetes zu bekommen, ist mit etwa 1 von 3 hoch. Vereinbaren Sie einen Termin, um über Ihren Blutzucker zu sprechen.',
				ar: 'احتمال إصابتك بالسكري خلال 10 سنوات مرتفع، نحو 1 من كل 3. احجز موعدًا للحديث عن سكر دمك.',
			},
		},
		veryHigh: {
			label: { en: 'Very high risk', de: 'Sehr hohes Risiko', ar: 'خطر مرتفع جدًا' },
			physician: {
				en: 'In the top band, an estimated 1 in 2 develop diabetes within 10 years. It may already be present, which only your local diagnostic criteria can establish.',
				de: 'Im obersten Bereich erkrankt geschätzt 1 von 2 binnen 10 Jahren an Diabetes. Er kann bereits bestehen, was sich nur nach Ihren lokalen Diagnosekriterien klären lässt.',
				ar: 'في الفئة العليا يصاب ما يقدّر بـ 1 من كل 2 بالسكري خلال 10 سنوات. وقد يكون موجودًا بالفعل، ولا يثبت ذلك إلا بمعايير التشخيص المحلية.',
			},
			patient: {
				en: 'About half of people with this total get diabetes within 10 years, and some have it without knowing. See a doctor soon, even if you feel well.',
				de: 'Etwa die Hälfte der Menschen mit dieser Summe bekommt binnen 10 Jahren Diabetes, manche haben ihn unbemerkt schon. Gehen Sie bald in Ihre Praxis, auch wenn Sie sich wohlfühlen.',
				ar: 'يصاب نحو نصف أصحاب هذا المجموع بالسكري خلال 10 سنوات، وبعضهم مصاب دون أن يدري. راجع الطبيب قريبًا حتى لو كنت تشعر أنك بخير.',
			},
		},
	},
}
