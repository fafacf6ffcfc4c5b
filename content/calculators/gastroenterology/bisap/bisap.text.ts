import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'BISAP score', de: 'BISAP-Score', ar: 'مقياس BISAP' },
	aliases: {
		en: ['BISAP', 'Bedside Index for Severity in Acute Pancreatitis'],
		de: ['BISAP', 'BISAP-Index'],
		ar: ['بيساب', 'بايساب'],
	},
	keywords: {
		en: [
			'acute pancreatitis',
			'pancreas',
			'severe pancreatitis',
			'inflamed pancreas',
			'pancreatitis mortality',
			'epigastric pain',
		],
		de: [
			'akute Pankreatitis',
			'Bauchspeicheldrüsenentzündung',
			'Pankreas',
			'Bauchspeicheldrüse',
			'schwere Pankreatitis',
			'Oberbauchschmerz',
		],
		ar: [
			'التهاب البنكرياس الحاد',
			'بنكرياس',
			'التهاب المعثكلة',
			'التهاب البنكرياس الشديد',
			'ألم شرسوفي',
			'ألم أعلى البطن',
		],
	},
	purpose: {
		en: 'Early mortality estimate in acute pancreatitis',
		de: 'Frühe Einschätzung der Letalität bei akuter Pankreatitis',
		ar: 'تقدير مبكر لخطر الوفاة في التهاب البنكرياس الحاد',
	},
	variant: { en: 'Wu 2008, five items', de: 'Wu 2008, fünf Kriterien', ar: 'نسخة Wu 2008 بخمسة بنود' },
	population: {
		en: 'Adults admitted to hospital with acute pancreatitis.',
		de: 'Erwachsene, die mit akuter Pankreatitis stationär aufgenommen wurden.',
		ar: 'البالغون المقبولون في المستشفى بالتهاب بنكرياس حاد.',
	},
	pitfalls: [
		{
			en: 'It was built to predict death in hospital, and misses many patients who develop organ failure or necrosis.',
			de: 'Der Score wurde für die Krankenhausletalität entwickelt und übersieht viele Verläufe mit Organversagen oder Nekrosen.',
			ar: 'صُمم للتنبؤ بالوفاة في المستشفى، ويُغفل كثيرًا ممن يحدث لديهم فشل أعضاء أو نخر.',
		},
		{
			en: 'SIRS gives one point in total, however many of its criteria are met.',
			de: 'SIRS ergibt insgesamt einen Punkt, gleich wie viele seiner Kriterien erfüllt sind.',
			ar: 'تمنح SIRS نقطة واحدة فقط مهما بلغ عدد معاييرها المتحققة.',
		},
		{
			en: 'The split at 3 points is a convention; mortality already rises below it.',
			de: 'Die Grenze bei 3 Punkten ist eine Konvention; die Letalität steigt schon darunter.',
			ar: 'الحد عند 3 نقاط اصطلاحي، وتبدأ الوفيات بالارتفاع قبله.',
		},
	],
	formNote: {
		en: 'Use findings from the first 24 hours in hospital.',
		de: 'Verwenden Sie Befunde aus den ersten 24 Stunden im Krankenhaus.',
		ar: 'استخدم موجودات أول 24 ساعة في المستشفى.',
	},
	inputs: {
		elevatedUrea: {
			label: {
				en: 'BUN above 25 mg/dL',
				de: 'Harnstoff-Stickstoff (BUN) über 25 mg/dL',
				ar: 'نيتروجين اليوريا (BUN) أعلى من 25 mg/dL',
			},
			hint: {
				en: 'Urea above 8.9 mmol/L or 53.6 mg/dL',
				de: 'Harnstoff über 8.9 mmol/L oder 53.6 mg/dL',
				ar: 'اليوريا أعلى من 8.9 mmol/L أو 53.6 mg/dL',
			},
		},
		alteredMentalStatus: {
			...commonInputText.alteredMentalStatus,
			hint: {
				en: 'Disorientation, lethargy, somnolence, stupor or coma',
				de: 'Desorientierung, Lethargie, Somnolenz, Sopor oder Koma',
				ar: 'توهان أو خمول أو نعاس أو ذهول أو غيبوبة',
			},
		},
		sirs: {
			label: {
				en: 'Two or more SIRS criteria',
				de: 'Mindestens zwei SIRS-Kriterien',
				ar: 'معياران أو أكثر من معايير SIRS',
			},
			hint: {
				en: 'Temperature above 38 or below 36 °C (100.4, 96.8 °F); pulse above 90/min; breathing above 20/min or PaCO₂ below 32 mmHg (4.3 kPa); white cells above 12 or below 4 ×10⁹/L, or bands above 10%',
				de: 'Temperatur über 38 oder unter 36 °C (100.4, 96.8 °F); Puls über 90/min; Atmung über 20/min oder PaCO₂ unter 32 mmHg (4.3 kPa); Leukozyten über 12 oder unter 4 ×10⁹/L oder Stabkernige über 10%',
				ar: 'الحرارة أعلى من 38 °C (100.4 °F) أو أقل من 36 °C (96.8 °F)؛ النبض أعلى من 90؛ التنفس أعلى من 20 أو PaCO₂ أقل من 32 mmHg (4.3 kPa)؛ الكريات البيض أعلى من 12 أو أقل من 4 ×10⁹/L، أو العدلات الشريطية أكثر من 10%',
			},
		},
		ageOver60: { label: { en: 'Age above 60', de: 'Alter über 60 Jahre', ar: 'العمر أكثر من 60 سنة' } },
		pleuralEffusion: {
			...commonInputText.pleuralEffusion,
			hint: {
				en: 'On a chest radiograph or CT',
				de: 'Im Röntgenthorax oder CT',
				ar: 'في صورة الصدر الشعاعية أو التصوير المقطعي',
			},
		},
	},
	bands: {
		lower: {
			label: { en: 'Lower risk', de: 'Niedrigeres Risiko', ar: 'خطر أقل' },
			physician: {
				en: 'Hospital mortality was below 1% in the lowest group of the study and rose with each point. Pancreatitis can still turn severe over the next days; reassess by your local pathway.',
				de: 'Die Krankenhausletalität lag in der niedrigsten Gruppe der Studie unter 1% und stieg mit jedem Punkt. Die Pankreatitis kann in den nächsten Tagen noch schwer werden; beurteilen Sie nach lokalem Standard erneut.',
				ar: 'كانت وفيات المستشفى أقل من 1% في أدنى فئات الدراسة وازدادت مع كل نقطة. قد يشتد التهاب البنكرياس في الأيام التالية؛ أعد التقييم وفق البروتوكول المحلي.',
			},
			patient: {
				en: 'Few early warning signs are present, and most such attacks of pancreas inflammation settle. Tell staff at once if the pain grows or breathing gets harder.',
				de: 'Es gibt nur wenige frühe Warnzeichen, und meist klingt eine solche Entzündung der Bauchspeicheldrüse ab. Sagen Sie dem Personal gleich Bescheid, wenn Schmerzen oder Atemnot zunehmen.',
				ar: 'علامات الإنذار المبكرة قليلة، ومعظم نوبات التهاب البنكرياس المماثلة تهدأ. أخبر الطاقم فورًا إذا اشتد الألم أو صعب التنفس.',
			},
		},
		higher: {
			label: { en: 'Higher risk', de: 'Höheres Risiko', ar: 'خطر أعلى' },
			physician: {
				en: 'From 3 points, hospital mortality is markedly raised; it exceeded 20% in the highest group of the study. Follow your local pathway for predicted severe pancreatitis.',
				de: 'Ab 3 Punkten ist die Krankenhausletalität deutlich erhöht; in der höchsten Gruppe der Studie lag sie über 20%. Folgen Sie Ihrem lokalen Standard bei erwarteter schwerer Pankreatitis.',
				ar: 'عند المجموع 3 فأكثر ترتفع وفيات المستشفى بوضوح، وقد تجاوزت 20% في أعلى فئات الدراسة. اتبع البروتوكول المحلي لالتهاب البنكرياس المتوقع أن يكون شديدًا.',
			},
			patient: {
				en: 'Several early signs suggest that the inflamed pancreas is affecting the whole body. Get medical help now.',
				de: 'Mehrere frühe Zeichen sprechen dafür, dass die entzündete Bauchspeicheldrüse den ganzen Körper belastet. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تشير عدة علامات مبكرة إلى أن التهاب البنكرياس يؤثر في الجسم كله. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
