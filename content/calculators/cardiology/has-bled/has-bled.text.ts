export const text = {
	name: { en: 'HAS-BLED', de: 'HAS-BLED', ar: 'مقياس HAS-BLED' },
	aliases: { en: ['HASBLED score'], de: ['HASBLED-Score'], ar: ['هاس بليد'] },
	keywords: {
		en: [
			'bleeding risk',
			'anticoagulation',
			'atrial fibrillation',
			'warfarin',
			'blood thinner',
			'major haemorrhage',
			'hemorrhage',
			'DOAC',
			'AF',
			'NOAC',
			'Coumadin',
		],
		de: [
			'Blutungsrisiko',
			'Antikoagulation',
			'Vorhofflimmern',
			'Marcumar',
			'Phenprocoumon',
			'Blutverdünner',
			'schwere Blutung',
			'DOAK',
			'OAK',
			'NOAK',
		],
		ar: [
			'خطر النزف',
			'نزيف',
			'مضادات التخثر',
			'الرجفان الأذيني',
			'وارفارين',
			'مميع الدم',
			'سيولة الدم',
			'ماريفان',
		],
	},
	purpose: {
		en: 'Bleeding risk on anticoagulation for atrial fibrillation',
		de: 'Blutungsrisiko unter Antikoagulation bei Vorhofflimmern',
		ar: 'خطر النزف مع مضادات التخثر في الرجفان الأذيني',
	},
	variant: {
		en: 'Pisters 2010, nine items',
		de: 'Pisters 2010, neun Kriterien',
		ar: 'نسخة Pisters 2010 بتسعة بنود',
	},
	population: {
		en: 'Adults with atrial fibrillation who take, or are being assessed for, an anticoagulant.',
		de: 'Erwachsene mit Vorhofflimmern, die ein Antikoagulans erhalten oder dafür infrage kommen.',
		ar: 'البالغون المصابون بالرجفان الأذيني ممن يتناولون مضاد تخثر أو يُقيَّمون لوصفه.',
	},
	pitfalls: [
		{
			en: 'Controlled hypertension and an age of exactly 65 score nothing.',
			de: 'Eine eingestellte Hypertonie und ein Alter von genau 65 Jahren ergeben keinen Punkt.',
			ar: 'لا نقاط لارتفاع الضغط المضبوط ولا لعمر 65 سنة بالضبط.',
		},
		{
			en: 'Several items also raise stroke risk, so the total alone says nothing about net benefit.',
			de: 'Mehrere Kriterien erhöhen auch das Schlaganfallrisiko; die Summe allein sagt daher nichts über den Nettonutzen.',
			ar: 'ترفع عدة بنود خطر السكتة أيضًا، فلا يدل المجموع وحده على صافي الفائدة.',
		},
		{
			en: 'The cohort predates direct oral anticoagulants.',
			de: 'Die Kohorte stammt aus der Zeit vor den direkten oralen Antikoagulanzien.',
			ar: 'سبقت الدراسة ظهور مضادات التخثر الفموية المباشرة.',
		},
		{
			en: 'High risk from 3 points is a guideline convention; bleeding risk rises gradually.',
			de: 'Hohes Risiko ab 3 Punkten ist eine Konvention der Leitlinien; das Blutungsrisiko steigt fließend.',
			ar: 'عدّ الخطر مرتفعًا عند 3 نقاط فأكثر اصطلاح في الإرشادات، أما خطر النزف فيزداد تدريجيًا.',
		},
	],
	sections: {
		patient: { en: 'Conditions and age', de: 'Erkrankungen und Alter', ar: 'الأمراض والعمر' },
		exposure: { en: 'Medication and alcohol', de: 'Medikation und Alkohol', ar: 'الأدوية والكحول' },
	},
	inputs: {
		uncontrolledHypertension: {
			label: {
				en: 'Uncontrolled hypertension',
				de: 'Unkontrollierte Hypertonie',
				ar: 'ارتفاع ضغط غير مضبوط',
			},
			hint: {
				en: 'Systolic above 160 mmHg',
				de: 'Systolisch über 160 mmHg',
				ar: 'الانقباضي أعلى من 160 mmHg',
			},
		},
		abnormalRenalFunction: {
			label: { en: 'Abnormal kidney function', de: 'Nierenfunktionsstörung', ar: 'خلل وظيفة الكلى' },
			hint: {
				en: 'Long-term dialysis, kidney transplant, or creatinine 200 µmol/L (2.26 mg/dL) or more',
				de: 'Dauerdialyse, Nierentransplantation oder Kreatinin ab 200 µmol/L (2.26 mg/dL)',
				ar: 'غسيل كلى مزمن، أو زرع كلية، أو كرياتينين 200 µmol/L (2.26 mg/dL) فأكثر',
			},
		},
		abnormalLiverFunction: {
			label: { en: 'Abnormal liver function', de: 'Leberfunktionsstörung', ar: 'خلل وظيفة الكبد' },
			hint: {
				en: 'Chronic liver disease such as cirrhosis, or bilirubin above twice the upper limit with AST, ALT or ALP above three times',
				de: 'Chronische Lebererkrankung wie Leberzirrhose oder Bilirubin über dem Doppelten mit AST, ALT oder AP über dem Dreifachen der Obergrenze',
				ar: 'مرض كبدي مزمن مثل تشمع الكبد، أو بيليروبين أعلى من ضعفي الحد الأعلى مع AST أو ALT أو ALP أعلى من ثلاثة أضعافه',
			},
		},
		stroke: { label: { en: 'Previous stroke', de: 'Früherer Schlaganfall', ar: 'سكتة دماغية سابقة' } },
		bleedingHistory: {
			label: {
				en: 'Bleeding history or tendency',
				de: 'Frühere Blutung oder Blutungsneigung',
				ar: 'نزف سابق أو استعداد للنزف',
			},
			hint: {
				en: 'Major bleeding, a bleeding disorder or anaemia',
				de: 'Schwere Blutung, hämorrhagische Diathese oder Anämie',
				ar: 'نزف كبير، أو اضطراب نزفي، أو فقر دم',
			},
		},
		ageOver65: { label: { en: 'Age over 65', de: 'Alter über 65 Jahre', ar: 'العمر أكثر من 65 سنة' } },
		labileInr: {
			label: { en: 'Labile INR', de: 'Labile INR-Werte', ar: 'عدم استقرار INR' },
			hint: {
				en: 'Only on a vitamin K antagonist: in range less than 60% of the time',
				de: 'Nur unter Vitamin-K-Antagonisten: weniger als 60% der Zeit im Zielbereich',
				ar: 'مع مضادات فيتامين K فقط: ضمن المجال العلاجي أقل من 60% من الوقت',
			},
		},
		antiplateletOrNsaid: {
			label: {
				en: 'Antiplatelet drug or NSAID',
				de: 'Plättchenhemmer oder NSAR',
				ar: 'مضاد صفيحات أو مضاد التهاب غير ستيرويدي',
			},
			hint: {
				en: 'Such as aspirin, clopidogrel or ibuprofen',
				de: 'Etwa ASS, Clopidogrel oder Ibuprofen',
				ar: 'مثل الأسبرين أو كلوبيدوغريل أو إيبوبروفين',
			},
		},
		alcoholExcess: {
			label: { en: 'Excess alcohol', de: 'Hoher Alkoholkonsum', ar: 'الإفراط في الكحول' },
			hint: {
				en: '8 or more drinks a week',
				de: 'Mindestens 8 alkoholische Getränke pro Woche',
				ar: '8 مشروبات كحولية فأكثر في الأسبوع',
			},
		},
	},
	bands: {
		lowToModerate: {
			label: { en: 'Low to moderate risk', de: 'Niedriges bis mittleres Risiko', ar: 'خطر منخفض إلى متوسط' },
			physician: {
				en: 'Totals of 0 to 2 had 1.02 to 1.88 major bleeds per 100 patient-years in the Euro Heart Survey. Blood pressure, co-medication and organ function change, so reassess at the intervals of your anticoagulation service.',
				de: 'Bei 0 bis 2 Punkten traten im Euro Heart Survey 1.02 bis 1.88 schwere Blutungen je 100 Patientenjahre auf. Blutdruck, Begleitmedikation und Organfunktion ändern sich; prüfen Sie den Score in den lokal üblichen Abständen.',
				ar: 'سُجّل عند المجموع 0 إلى 2 ما بين 1.02 و 1.88 نزف كبير لكل 100 سنة-مريض في المسح الأوروبي للقلب. يتغير الضغط والأدوية المرافقة ووظائف الأعضاء، فأعد التقييم وفق مواعيد عيادة مضادات التخثر.',
			},
			patient: {
				en: 'You have few or none of the factors that make serious bleeding more likely on a blood thinner. Bleeding can still happen, so report black stools or unusual bruising straight away.',
				de: 'Sie haben wenige oder keine Faktoren, die unter Blutverdünnern schwere Blutungen begünstigen. Blutungen bleiben möglich: Melden Sie schwarzen Stuhl oder ungewöhnliche Blutergüsse umgehend.',
				ar: 'العوامل التي تزيد احتمال النزيف الخطير مع مميعات الدم قليلة أو غائبة لديك. يبقى النزيف ممكنًا، فأبلغ فورًا عن البراز الأسود أو الكدمات غير المعتادة.',
			},
		},
		high: {
			label: { en: 'High bleeding risk', de: 'Hohes Blutungsrisiko', ar: 'خطر نزف مرتفع' },
			physician: {
				en: 'The Euro Heart Survey recorded 3.74 major bleeds per 100 patient-years at 3 points and 8.7 at 4, with few patients above that. The score points to modifiable factors; it does not decide on anticoagulation, which your local guideline covers.',
				de: 'Im Euro Heart Survey traten bei 3 Punkten 3.74 und bei 4 Punkten 8.7 schwere Blutungen je 100 Patientenjahre auf; höhere Werte waren selten. Der Score zeigt beeinflussbare Faktoren; über die Antikoagulation wird nach lokaler Leitlinie entschieden.',
				ar: 'سجّل المسح الأوروبي للقلب 3.74 نزف كبير لكل 100 سنة-مريض عند 3 نقاط و 8.7 عند 4، وقلّ من تجاوز ذلك. ينبّه المقياس إلى عوامل قابلة للتعديل، أما قرار مضادات التخثر فمرجعه الإرشادات المحلية.',
			},
			patient: {
				en: 'Several factors make serious bleeding more likely, and some of them can be changed. Ask your doctor to review them before you alter any medicine. For bleeding that does not stop, get medical help now.',
				de: 'Mehrere Faktoren machen eine schwere Blutung wahrscheinlicher, und manche davon sind beeinflussbar. Lassen Sie sie ärztlich prüfen, bevor Sie an Medikamenten etwas ändern. Hört eine Blutung nicht auf, holen Sie sofort ärztliche Hilfe.',
				ar: 'تزيد عدة عوامل احتمال النزيف الخطير، وبعضها قابل للتغيير. اطلب من طبيبك مراجعتها قبل أن تغيّر أي دواء. عند نزيف لا يتوقف، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
