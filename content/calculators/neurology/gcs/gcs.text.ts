import { commonInputText } from '../../common.text'

const notTestable = { en: 'Not testable', de: 'Nicht prüfbar', ar: 'غير قابل للفحص' }

export const text = {
	name: commonInputText.gcs.label,
	aliases: {
		en: ['GCS', 'Glasgow coma score', 'EVM'],
		de: ['GCS', 'Glasgow Coma Scale'],
		ar: ['GCS', 'غلاسكو', 'جلاسكو', 'جلاسجو'],
	},
	keywords: {
		en: [
			'consciousness',
			'coma',
			'head injury',
			'unconscious',
			'traumatic brain injury',
			'TBI',
			'unresponsive',
			'drowsy',
			'altered mental status',
			'LOC',
			'eye verbal motor',
		],
		de: [
			'Bewusstsein',
			'Koma',
			'Schädel-Hirn-Trauma',
			'SHT',
			'bewusstlos',
			'Vigilanz',
			'Bewusstseinsstörung',
			'Kopfverletzung',
			'Somnolenz',
			'Sopor',
		],
		ar: ['مستوى الوعي', 'غيبوبة', 'إصابة الرأس', 'فقدان الوعي', 'إصابة دماغية رضية', 'سبات', 'كوما'],
	},
	purpose: {
		en: 'Level of consciousness from eye, verbal and motor responses',
		de: 'Bewusstseinslage nach Augenöffnen, Sprache und Motorik',
		ar: 'مستوى الوعي من استجابة العينين والكلام والحركة',
	},
	variant: {
		en: '15-point scale, six motor levels',
		de: '15-Punkte-Skala, sechs motorische Stufen',
		ar: 'مقياس من 15 نقطة بستة مستويات حركية',
	},
	population: {
		en: 'Adults, and children old enough to talk, with a head injury or another acute disturbance of consciousness.',
		de: 'Erwachsene und sprechfähige Kinder mit Kopfverletzung oder anderer akuter Bewusstseinsstörung.',
		ar: 'البالغون والأطفال القادرون على الكلام، عند إصابة الرأس أو أي اضطراب حاد آخر في الوعي.',
	},
	pitfalls: [
		{
			en: 'A component that cannot be tested is recorded as NT, never as 1, and there is no total.',
			de: 'Eine nicht prüfbare Komponente wird als NT dokumentiert, nie als 1; die Summe entfällt.',
			ar: 'يُسجَّل المكوّن غير القابل للفحص NT ولا يُعطى 1 أبدًا، ولا يُحسب مجموع.',
		},
		{
			en: 'Sedation, alcohol, hypoglycaemia, hypoxia and aphasia all lower the total.',
			de: 'Sedierung, Alkohol, Hypoglykämie, Hypoxie und Aphasie senken die Summe.',
			ar: 'ينخفض المجموع بالتركين والكحول ونقص السكر ونقص الأكسجة والحبسة.',
		},
	],
	inputs: {
		eyeOpening: {
			label: { en: 'Eye opening', de: 'Augenöffnen', ar: 'فتح العينين' },
			options: {
				spontaneous: { label: { en: 'Spontaneous', de: 'Spontan', ar: 'تلقائيًا' } },
				'to-speech': { label: { en: 'To speech', de: 'Auf Ansprache', ar: 'عند النداء' } },
				'to-pain': {
					label: { en: 'To pain', de: 'Auf Schmerzreiz', ar: 'عند الألم' },
					hint: {
						en: 'Pressure on a fingertip',
						de: 'Druck auf eine Fingerspitze',
						ar: 'بالضغط على طرف الإصبع',
					},
				},
				none: {
					label: { en: 'Eyes stay closed', de: 'Augen bleiben geschlossen', ar: 'تبقى العينان مغلقتين' },
				},
				'not-testable': {
					label: notTestable,
					hint: {
						en: 'Such as eyelids swollen shut',
						de: 'Etwa bei zugeschwollenen Lidern',
						ar: 'مثل انغلاق الجفنين بالتورم',
					},
				},
			},
		},
		verbalResponse: {
			label: { en: 'Verbal response', de: 'Verbale Antwort', ar: 'الاستجابة اللفظية' },
			options: {
				oriented: {
					label: { en: 'Oriented', de: 'Orientiert', ar: 'متوجّه' },
					hint: {
						en: 'Knows name, place and date',
						de: 'Nennt Name, Ort und Datum',
						ar: 'يعرف اسمه والمكان والتاريخ',
					},
				},
				confused: {
					label: { en: 'Confused', de: 'Desorientiert', ar: 'مشوّش' },
					hint: {
						en: 'Converses, but is disoriented',
						de: 'Gespräch möglich, aber verwirrt',
						ar: 'يحاور لكنه غير متوجّه',
					},
				},
				'inappropriate-words': {
					label: {
						en: 'Single or inappropriate words',
						de: 'Einzelne oder unpassende Wörter',
						ar: 'كلمات مفردة أو غير مناسبة',
					},
				},
				'incomprehensible-sounds': {
					label: { en: 'Only sounds', de: 'Unverständliche Laute', ar: 'أصوات غير مفهومة' },
				},
				none: { label: { en: 'No sound', de: 'Keine Lautäußerung', ar: 'لا يصدر صوتًا' } },
				'not-testable': {
					label: notTestable,
					hint: {
						en: 'Such as intubation or tracheostomy',
						de: 'Etwa bei Intubation oder Tracheostoma',
						ar: 'مثل التنبيب أو فغر الرغامى',
					},
				},
			},
		},
		motorResponse: {
			label: { en: 'Motor response', de: 'Motorische Antwort', ar: 'الاستجابة الحركية' },
			hint: { en: 'Score the better arm', de: 'Der bessere Arm zählt', ar: 'تُحتسب الذراع الأفضل' },
			options: {
				'obeys-commands': {
					label: { en: 'Obeys commands', de: 'Befolgt Aufforderungen', ar: 'ينفّذ الأوامر' },
				},
				'localizes-pain': {
					label: { en: 'Localises pain', de: 'Gezielte Schmerzabwehr', ar: 'يحدد موضع الألم' },
					hint: {
						en: 'Hand rises above the clavicle towards a stimulus on the head or neck',
						de: 'Hand geht über die Klavikula zum Reiz an Kopf oder Hals',
						ar: 'ترتفع اليد فوق الترقوة نحو منبّه في الرأس أو العنق',
					},
				},
				'withdraws-to-pain': {
					label: { en: 'Withdraws from pain', de: 'Ungezielte Schmerzabwehr', ar: 'يسحب الطرف عند الألم' },
					hint: {
						en: 'Quick, normal flexion of the elbow',
						de: 'Rasche, normale Beugung im Ellenbogen',
						ar: 'ثني سريع وطبيعي للمرفق',
					},
				},
				'abnormal-flexion': {
					label: { en: 'Abnormal flexion', de: 'Beugesynergismen', ar: 'انثناء غير طبيعي' },
					hint: {
						en: 'Slow and stereotyped (decorticate)',
						de: 'Langsam und stereotyp (Dekortikation)',
						ar: 'بطيء ونمطي (وضعية فصل القشرة)',
					},
				},
				extension: {
					label: { en: 'Extension', de: 'Strecksynergismen', ar: 'انبساط' },
					hint: {
						en: 'The elbow straightens (decerebrate)',
						de: 'Streckung im Ellenbogen (Dezerebration)',
						ar: 'بسط المرفق (وضعية فصل المخ)',
					},
				},
				none: { label: { en: 'No movement', de: 'Keine Bewegung', ar: 'لا حركة' } },
				'not-testable': {
					label: notTestable,
					hint: {
						en: 'Such as neuromuscular blockade',
						de: 'Etwa unter Muskelrelaxation',
						ar: 'مثل تأثير المرخيات العضلية',
					},
				},
			},
		},
	},
	bands: {
		severe: {
			label: { en: 'Severe impairment', de: 'Schwere Störung', ar: 'اضطراب شديد في الوعي' },
			physician: {
				en: 'A total of 3 to 8 is conventionally called coma and, after trauma, severe head injury. Airway reflexes may be lost; your local emergency pathway for coma applies.',
				de: '3 bis 8 Punkte gelten üblicherweise als Koma, nach Trauma als schweres Schädel-Hirn-Trauma. Die Schutzreflexe können fehlen; es gilt Ihr lokaler Notfallstandard für das Koma.',
				ar: 'يُعد المجموع من 3 إلى 8 غيبوبة اصطلاحًا، وإصابة رأس شديدة بعد الرض. قد تغيب منعكسات حماية مجرى الهواء، فاتبع بروتوكول الطوارئ المحلي للغيبوبة.',
			},
			patient: {
				en: 'The person is unconscious or barely reacts, and breathing may be at risk. Get medical help now.',
				de: 'Die Person ist bewusstlos oder reagiert kaum, und die Atmung kann gefährdet sein. Holen Sie sofort ärztliche Hilfe.',
				ar: 'الشخص فاقد للوعي أو يكاد لا يستجيب، وقد يكون تنفسه في خطر. اطلب المساعدة الطبية الآن.',
			},
		},
		moderate: {
			label: { en: 'Moderate impairment', de: 'Mittelschwere Störung', ar: 'اضطراب متوسط في الوعي' },
			physician: {
				en: 'After trauma, 9 to 12 is the conventional range of moderate head injury. The trend and the motor score say more than one total; follow your local pathway for impaired consciousness.',
				de: 'Nach Trauma entsprechen 9 bis 12 Punkte dem mittelschweren Schädel-Hirn-Trauma. Verlauf und Motorik sagen mehr als eine einzelne Summe; folgen Sie Ihrem lokalen Standard für Bewusstseinsstörungen.',
				ar: 'المجموع من 9 إلى 12 بعد الرض هو مجال إصابة الرأس المتوسطة. مسار القيم والدرجة الحركية أدلّ من مجموع واحد، فاتبع البروتوكول المحلي لاضطراب الوعي.',
			},
			patient: {
				en: 'The person is clearly less awake than normal, and this can worsen quickly. Get medical help now.',
				de: 'Die Person ist deutlich weniger wach als normal, und das kann sich rasch verschlechtern. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يقظة الشخص أقل من الطبيعي بوضوح، وقد تسوء بسرعة. اطلب المساعدة الطبية الآن.',
			},
		},
		mild: {
			label: { en: 'Mild impairment', de: 'Leichte Störung', ar: 'اضطراب خفيف في الوعي' },
			physician: {
				en: 'A total of 13 or 14 is abnormal, although after trauma it lies in the conventional range of mild head injury. Your local pathway for altered consciousness applies.',
				de: '13 oder 14 Punkte sind pathologisch, auch wenn sie nach Trauma üblicherweise zum leichten Schädel-Hirn-Trauma zählen. Es gilt Ihr lokaler Standard bei verändertem Bewusstsein.',
				ar: 'المجموع 13 أو 14 غير طبيعي، وإن عُدّ بعد الرض ضمن إصابة الرأس الخفيفة اصطلاحًا. المرجع هو البروتوكول المحلي لتبدّل الوعي.',
			},
			patient: {
				en: 'The person is not responding normally. Unless this is their usual state, get medical help now.',
				de: 'Die Person reagiert nicht normal. Ist das nicht ihr gewohnter Zustand, holen Sie sofort ärztliche Hilfe.',
				ar: 'الشخص لا يستجيب بشكل طبيعي. إن لم تكن هذه حالته المعتادة، اطلب المساعدة الطبية الآن.',
			},
		},
		normal: {
			label: { en: 'Fully conscious', de: 'Bewusstseinsklar', ar: 'وعي تام' },
			physician: {
				en: 'All three responses are normal; after trauma, 15 conventionally counts as mild head injury. Intracranial injury occurs even at this total, so your local head injury pathway still applies.',
				de: 'Alle drei Reaktionen sind normal; nach Trauma zählen 15 Punkte üblicherweise zum leichten Schädel-Hirn-Trauma. Intrakranielle Verletzungen kommen auch bei dieser Summe vor; Ihr lokaler SHT-Standard gilt weiterhin.',
				ar: 'الاستجابات الثلاث طبيعية، ويُعدّ المجموع 15 بعد الرض إصابة رأس خفيفة اصطلاحًا. قد توجد أذية داخل القحف حتى عند هذا المجموع، فيبقى البروتوكول المحلي لإصابات الرأس ساريًا.',
			},
			patient: {
				en: 'The person is fully awake and aware at present. If they become confused or drowsy, or vomit after a blow to the head, get medical help now.',
				de: 'Die Person ist derzeit ganz wach und orientiert. Wird sie verwirrt oder schläfrig oder erbricht sie nach einem Schlag auf den Kopf, holen Sie sofort ärztliche Hilfe.',
				ar: 'الشخص تام اليقظة والإدراك حاليًا. إذا ظهر عليه تشوش أو نعاس، أو تقيأ بعد ضربة على الرأس، اطلب المساعدة الطبية الآن.',
			},
		},
	},
	reasons: {
		notTestable: {
			en: 'There is no total when a component cannot be tested. Record each component separately, with NT for the untestable one.',
			de: 'Ist eine Komponente nicht prüfbar, gibt es keine Summe. Dokumentieren Sie die Komponenten einzeln, die nicht prüfbare als NT.',
			ar: 'لا يُحسب مجموع إذا تعذّر فحص أحد المكوّنات. سجّل كل مكوّن على حدة، واكتب NT لما تعذّر فحصه.',
		},
	},
}
