import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'Burch-Wartofsky point scale', de: 'Burch-Wartofsky-Score', ar: 'مقياس بيرش-وارتوفسكي' },
	shortName: { en: 'Burch-Wartofsky', de: 'Burch-Wartofsky', ar: 'بيرش-وارتوفسكي' },
	aliases: {
		en: ['BWPS', 'Burch-Wartofsky score'],
		de: ['BWPS', 'Burch-Wartofsky-Punkteskala'],
		ar: ['BWPS', 'Burch-Wartofsky', 'بورش وارتوفسكي'],
	},
	keywords: {
		en: [
			'thyroid storm',
			'thyrotoxicosis',
			'thyrotoxic crisis',
			'hyperthyroidism',
			'overactive thyroid',
			'Graves disease',
		],
		de: [
			'thyreotoxische Krise',
			'Thyreotoxikose',
			'Hyperthyreose',
			'Schilddrüsenüberfunktion',
			'Morbus Basedow',
			'Schilddrüse',
		],
		ar: [
			'العاصفة الدرقية',
			'التسمم الدرقي',
			'فرط نشاط الغدة الدرقية',
			'نوبة درقية',
			'داء غريفز',
			'فرط الدرقية',
		],
	},
	purpose: {
		en: 'Likelihood of thyroid storm in thyrotoxicosis',
		de: 'Wahrscheinlichkeit einer thyreotoxischen Krise',
		ar: 'احتمال العاصفة الدرقية في التسمم الدرقي',
	},
	variant: { en: 'Burch and Wartofsky 1993', de: 'Burch und Wartofsky 1993', ar: 'بيرش ووارتوفسكي 1993' },
	population: {
		en: 'Adults with known or suspected thyrotoxicosis.',
		de: 'Erwachsene mit bekannter oder vermuteter Thyreotoxikose.',
		ar: 'البالغون المصابون بتسمم درقي معروف أو مشتبه به.',
	},
	pitfalls: [
		{
			en: 'The items are not specific: sepsis can reach a high total with a normal thyroid.',
			de: 'Die Kriterien sind unspezifisch: Eine Sepsis kann bei gesunder Schilddrüse hohe Werte erreichen.',
			ar: 'البنود غير نوعية، فقد يبلغ الإنتان مجموعًا مرتفعًا مع درق سليم.',
		},
		{
			en: 'The temperature ranges were published in °F. Later tables round °C differently, and some give severe heart failure more points.',
			de: 'Die Temperaturbereiche wurden in °F veröffentlicht. Spätere Tabellen runden °C anders, und manche bewerten schwere Herzinsuffizienz höher.',
			ar: 'نُشرت مجالات الحرارة بوحدة °F. تقرّب الجداول اللاحقة قيم °C بطرق مختلفة، ويمنح بعضها قصور القلب الشديد نقاطًا أكثر.',
		},
	],
	sections: {
		systemic: { en: 'Systemic signs', de: 'Systemische Zeichen', ar: 'العلامات الجهازية' },
		cardiovascular: {
			en: 'Cardiovascular signs',
			de: 'Kardiovaskuläre Zeichen',
			ar: 'العلامات القلبية الوعائية',
		},
		history: { en: 'History', de: 'Anamnese', ar: 'القصة المرضية' },
	},
	inputs: {
		temperatureRange: {
			label: quantities.temperature.name,
			options: {
				'under-99': {
					label: { en: 'Below 37.2 °C (99 °F)', de: 'Unter 37.2 °C (99 °F)', ar: 'أقل من 37.2 °C (99 °F)' },
				},
				'99-99.9': {
					label: {
						en: '37.2–37.7 °C (99–99.9 °F)',
						de: '37.2–37.7 °C (99–99.9 °F)',
						ar: '37.2–37.7 °C (99–99.9 °F)',
					},
				},
				'100-100.9': {
					label: {
						en: '37.8–38.3 °C (100–100.9 °F)',
						de: '37.8–38.3 °C (100–100.9 °F)',
						ar: '37.8–38.3 °C (100–100.9 °F)',
					},
				},
				'101-101.9': {
					label: {
						en: '38.4–38.8 °C (101–101.9 °F)',
						de: '38.4–38.8 °C (101–101.9 °F)',
						ar: '38.4–38.8 °C (101–101.9 °F)',
					},
				},
				'102-102.9': {
					label: {
						en: '38.9–39.4 °C (102–102.9 °F)',
						de: '38.9–39.4 °C (102–102.9 °F)',
						ar: '38.9–39.4 °C (102–102.9 °F)',
					},
				},
				'103-103.9': {
					label: {
						en: '39.5–39.9 °C (103–103.9 °F)',
						de: '39.5–39.9 °C (103–103.9 °F)',
						ar: '39.5–39.9 °C (103–103.9 °F)',
					},
				},
				'104-or-over': {
					label: { en: '40 °C (104 °F) or more', de: 'Ab 40 °C (104 °F)', ar: '40 °C (104 °F) فأكثر' },
				},
			},
		},
		centralNervousSystemEffects: {
			label: { en: 'Central nervous system', de: 'Zentrales Nervensystem', ar: 'الجهاز العصبي المركزي' },
			options: {
				absent: { label: { en: 'No disturbance', de: 'Keine Störung', ar: 'لا اضطراب' } },
				mild: { label: { en: 'Agitation', de: 'Agitiertheit', ar: 'هياج' } },
				moderate: {
					label: {
						en: 'Delirium, psychosis or extreme lethargy',
						de: 'Delir, Psychose oder extreme Lethargie',
						ar: 'هذيان أو ذهان أو خمول شديد',
					},
				},
				severe: { label: { en: 'Seizure or coma', de: 'Krampfanfall oder Koma', ar: 'اختلاج أو غيبوبة' } },
			},
		},
		gastrointestinalHepaticDysfunction: {
			label: { en: 'Gut and liver', de: 'Magen-Darm-Trakt und Leber', ar: 'الجهاز الهضمي والكبد' },
			options: {
				absent: { label: { en: 'No symptoms', de: 'Keine Symptome', ar: 'لا أعراض' } },
				moderate: {
					label: {
						en: 'Diarrhoea, nausea, vomiting or abdominal pain',
						de: 'Durchfall, Übelkeit, Erbrechen oder Bauchschmerz',
						ar: 'إسهال أو غثيان أو قيء أو ألم بطني',
					},
				},
				severe: { label: { en: 'Unexplained jaundice', de: 'Ungeklärter Ikterus', ar: 'يرقان غير مفسَّر' } },
			},
		},
		heartRateRange: {
			label: quantities.heartRate.name,
			hint: { en: 'Beats per minute', de: 'Schläge pro Minute', ar: 'ضربة في الدقيقة' },
			options: {
				'under-90': { label: { en: 'Below 90', de: 'Unter 90', ar: 'أقل من 90' } },
				'90-109': { label: { en: '90–109', de: '90–109', ar: '90–109' } },
				'110-119': { label: { en: '110–119', de: '110–119', ar: '110–119' } },
				'120-129': { label: { en: '120–129', de: '120–129', ar: '120–129' } },
				'130-139': { label: { en: '130–139', de: '130–139', ar: '130–139' } },
				'140-or-over': { label: { en: '140 or more', de: 'Ab 140', ar: '140 فأكثر' } },
			},
		},
		heartFailureSeverity: {
			...commonInputText.heartFailure,
			options: {
				absent: { label: { en: 'No signs', de: 'Keine Zeichen', ar: 'لا علامات' } },
				mild: { label: { en: 'Oedema of the feet', de: 'Fußödeme', ar: 'وذمة القدمين' } },
				moderate: {
					label: {
						en: 'Crackles at both lung bases',
						de: 'Beidseits basale Rasselgeräusche',
						ar: 'خراخر في قاعدتي الرئتين',
					},
				},
				severe: { label: { en: 'Pulmonary oedema', de: 'Lungenödem', ar: 'وذمة رئوية' } },
			},
		},
		atrialFibrillation: { label: { en: 'Atrial fibrillation', de: 'Vorhofflimmern', ar: 'الرجفان الأذيني' } },
		precipitatingEvent: {
			label: { en: 'Precipitating event', de: 'Auslösendes Ereignis', ar: 'عامل محرّض' },
			hint: {
				en: 'Such as infection, surgery, trauma, childbirth, an iodine load or stopping antithyroid drugs',
				de: 'Etwa Infektion, Operation, Trauma, Entbindung, Jodexposition oder Absetzen von Thyreostatika',
				ar: 'مثل عدوى أو جراحة أو رض أو ولادة أو جرعة كبيرة من اليود أو إيقاف مضادات الدرق',
			},
		},
	},
	bands: {
		unlikely: {
			label: { en: 'Thyroid storm unlikely', de: 'Krise unwahrscheinlich', ar: 'العاصفة الدرقية غير مرجحة' },
			physician: {
				en: 'The authors considered storm unlikely below 25 points. Thyrotoxicosis can decompensate quickly, so the total holds only for the present findings.',
				de: 'Unter 25 Punkten hielten die Autoren eine Krise für unwahrscheinlich. Eine Thyreotoxikose kann rasch entgleisen; der Wert gilt daher nur für den jetzigen Befund.',
				ar: 'عدّ المؤلفان العاصفة غير مرجحة عند أقل من 25 نقطة. قد يتدهور التسمم الدرقي سريعًا، فالمجموع يصف الموجودات الحالية فقط.',
			},
			patient: {
				en: 'These signs make a thyroid crisis unlikely at present. Fever, a racing heart, breathlessness, yellow skin or confusion is serious even so: with any of these, get medical help now.',
				de: 'Nach diesen Zeichen ist eine Schilddrüsenkrise derzeit unwahrscheinlich. Fieber, Herzrasen, Luftnot, gelbe Haut oder Verwirrtheit sind dennoch ernst: Holen Sie bei jedem dieser Zeichen sofort ärztliche Hilfe.',
				ar: 'لا ترجّح هذه العلامات وجود نوبة درقية حاليًا. لكن الحمى وتسارع القلب وضيق النفس واصفرار الجلد والتشوش تبقى خطيرة، فإن كان لديك أي منها فاطلب المساعدة الطبية الآن.',
			},
		},
		impending: {
			label: { en: 'Suggests impending storm', de: 'Drohende Krise möglich', ar: 'يوحي بعاصفة وشيكة' },
			physician: {
				en: 'Totals of 25–44 suggest an impending storm on this scale. Clinical judgement decides in this range, together with your local endocrine emergency pathway.',
				de: 'Werte von 25–44 sprechen auf dieser Skala für eine drohende Krise. In diesem Bereich entscheidet das klinische Urteil zusammen mit Ihrem lokalen Standard für endokrine Notfälle.',
				ar: 'يوحي المجموع 25–44 في هذا المقياس بعاصفة وشيكة. الفيصل في هذا المجال هو الحكم السريري مع البروتوكول المحلي لطوارئ الغدد الصم.',
			},
			patient: {
				en: 'An overactive thyroid may be heading towards a dangerous crisis. Get medical help now.',
				de: 'Eine Schilddrüsenüberfunktion könnte auf eine gefährliche Krise zusteuern. Holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يكون فرط نشاط الغدة الدرقية متجهًا نحو نوبة خطيرة. اطلب المساعدة الطبية الآن.',
			},
		},
		highlySuggestive: {
			label: {
				en: 'Highly suggestive of storm',
				de: 'Starker Hinweis auf Krise',
				ar: 'يوحي بشدة بعاصفة درقية',
			},
			physician: {
				en: 'From 45 points, the findings are highly suggestive of storm in a thyrotoxic patient. This is time-critical; follow your local thyroid storm protocol.',
				de: 'Ab 45 Punkten sprechen die Befunde bei Thyreotoxikose stark für eine Krise. Die Lage ist zeitkritisch; folgen Sie Ihrem lokalen Standard zur thyreotoxischen Krise.',
				ar: 'عند 45 نقطة فأكثر توحي الموجودات بشدة بعاصفة لدى مريض التسمم الدرقي. الوقت حاسم، فاتبع البروتوكول المحلي للعاصفة الدرقية.',
			},
			patient: {
				en: 'These signs fit a thyroid crisis, which can be life-threatening. Get medical help now.',
				de: 'Diese Zeichen passen zu einer Schilddrüsenkrise, die lebensbedrohlich sein kann. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تتوافق هذه العلامات مع نوبة درقية قد تهدد الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
