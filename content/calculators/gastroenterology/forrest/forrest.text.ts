export const text = {
	name: { en: 'Forrest classification', de: 'Forrest-Klassifikation', ar: 'تصنيف فورست' },
	aliases: { en: ['Forrest', 'Forrest class'], de: ['Forrest', 'Forrest-Stadium'], ar: ['فورست', 'فوريست'] },
	keywords: {
		en: [
			'peptic ulcer',
			'ulcer bleeding',
			'stomach ulcer',
			'duodenal ulcer',
			'rebleeding',
			'upper GI bleed',
			'endoscopy',
			'visible vessel',
			'PUD',
			'OGD',
			'EGD',
		],
		de: [
			'Ulkusblutung',
			'Magengeschwür',
			'Ulcus ventriculi',
			'Ulcus duodeni',
			'Rezidivblutung',
			'Magenblutung',
			'Gastroskopie',
			'Gefäßstumpf',
			'ÖGD',
			'Zwölffingerdarmgeschwür',
		],
		ar: [
			'قرحة هضمية',
			'قرحة نازفة',
			'قرحة المعدة',
			'قرحة الاثني عشر',
			'عودة النزف',
			'نزف هضمي علوي',
			'تنظير',
		],
	},
	purpose: {
		en: 'Rebleeding risk of a peptic ulcer at endoscopy',
		de: 'Rezidivblutungsrisiko eines peptischen Ulkus in der Endoskopie',
		ar: 'خطر عودة النزف من القرحة الهضمية بحسب التنظير',
	},
	variant: {
		en: 'Forrest 1974, current six classes',
		de: 'Forrest 1974, heutige sechs Klassen',
		ar: 'نسخة Forrest 1974 بالفئات الست الحالية',
	},
	population: {
		en: 'Patients with a gastric or duodenal ulcer at endoscopy for bleeding.',
		de: 'Personen mit Magen- oder Duodenalulkus in der Endoskopie wegen einer Blutung.',
		ar: 'المرضى الذين تُكشف لديهم قرحة معدية أو اثنا عشرية عند التنظير بسبب النزف.',
	},
	pitfalls: [
		{
			en: 'It applies to peptic ulcers only, not to varices or tumours.',
			de: 'Sie gilt nur für peptische Ulzera, nicht für Varizen oder Tumoren.',
			ar: 'ينطبق على القرحات الهضمية فقط، لا على الدوالي أو الأورام.',
		},
		{
			en: 'The rebleeding rates come from later series without endoscopic therapy, not from the 1974 paper.',
			de: 'Die Rezidivraten stammen aus späteren Serien ohne endoskopische Therapie, nicht aus der Arbeit von 1974.',
			ar: 'معدلات عودة النزف مأخوذة من سلاسل لاحقة دون علاج تنظيري، لا من بحث 1974.',
		},
	],
	inputs: {
		ulcerAppearance: {
			label: { en: 'Appearance of the ulcer', de: 'Befund am Ulkus', ar: 'مظهر القرحة' },
			hint: {
				en: 'After irrigation; the first description that fits',
				de: 'Nach Spülung; die erste zutreffende Beschreibung',
				ar: 'بعد الغسل؛ اختر أول وصف ينطبق',
			},
			options: {
				ia: {
					label: { en: 'Spurting bleeding', de: 'Spritzende Blutung', ar: 'نزف نافث' },
					hint: {
						en: 'Pulsatile arterial jet',
						de: 'Pulsierender arterieller Strahl',
						ar: 'دفق شرياني نابض',
					},
				},
				ib: {
					label: { en: 'Oozing bleeding', de: 'Sickerblutung', ar: 'نزف نازّ' },
					hint: {
						en: 'Continuous flow without a jet',
						de: 'Anhaltender Blutaustritt ohne Strahl',
						ar: 'سيلان مستمر دون دفق',
					},
				},
				iia: {
					label: {
						en: 'Visible vessel, not bleeding',
						de: 'Sichtbarer Gefäßstumpf ohne Blutung',
						ar: 'وعاء مرئي غير نازف',
					},
					hint: {
						en: 'Raised protuberance in the ulcer base',
						de: 'Erhabene Vorwölbung im Ulkusgrund',
						ar: 'بروز مرتفع في قاع القرحة',
					},
				},
				iib: {
					label: { en: 'Adherent clot', de: 'Anhaftendes Koagel', ar: 'خثرة ملتصقة' },
					hint: { en: 'Does not wash off', de: 'Lässt sich nicht abspülen', ar: 'لا تزول بالغسل' },
				},
				iic: {
					label: { en: 'Flat pigmented spot', de: 'Flacher Hämatinbelag', ar: 'بقعة مصطبغة مسطحة' },
					hint: {
						en: 'Dark and level with the ulcer base',
						de: 'Dunkel und im Niveau des Ulkusgrunds',
						ar: 'داكنة وفي مستوى قاع القرحة',
					},
				},
				iii: {
					label: { en: 'Clean base', de: 'Sauberer Ulkusgrund', ar: 'قاع نظيف' },
					hint: {
						en: 'Fibrin only, no stigmata of bleeding',
						de: 'Nur Fibrin, keine Blutungszeichen',
						ar: 'فيبرين فقط، دون علامات نزف',
					},
				},
			},
		},
	},
	bands: {
		ia: {
			label: { en: 'Active, spurting', de: 'Aktiv, spritzend', ar: 'نزف نشط نافث' },
			physician: {
				en: 'Arterial spurting carries the highest risk of continued or recurrent bleeding of all classes. Your local emergency standard for ulcer bleeding applies.',
				de: 'Die spritzende arterielle Blutung hat von allen Klassen das höchste Risiko, anzuhalten oder wiederzukehren. Es gilt Ihr lokaler Notfallstandard zur Ulkusblutung.',
				ar: 'يحمل النزف الشرياني النافث أعلى خطر لاستمرار النزف أو عودته بين الفئات. المرجع هو بروتوكول الطوارئ المحلي لنزف القرحة.',
			},
			patient: {
				en: 'An artery in the ulcer was bleeding heavily during the camera test. Unless this has already been dealt with in hospital, get medical help now.',
				de: 'Bei der Spiegelung blutete eine Schlagader im Geschwür stark. Falls das nicht schon im Krankenhaus versorgt wurde, holen Sie sofort ärztliche Hilfe.',
				ar: 'كان شريان في القرحة ينزف بغزارة أثناء المنظار. ما لم يكن ذلك قد عولج في المستشفى، فاطلب المساعدة الطبية الآن.',
			},
		},
		ib: {
			label: { en: 'Active, oozing', de: 'Aktiv, sickernd', ar: 'نزف نشط نازّ' },
			physician: {
				en: 'Oozing counts as a high-risk finding, although reported rebleeding rates vary widely. Follow your local standard for active ulcer bleeding.',
				de: 'Die Sickerblutung gilt als Hochrisikobefund, auch wenn die berichteten Rezidivraten stark streuen. Folgen Sie Ihrem lokalen Standard zur aktiven Ulkusblutung.',
				ar: 'يُعد النزّ من الموجودات عالية الخطر، وإن تباينت معدلات عودة النزف المنشورة كثيرًا. اتبع البروتوكول المحلي لنزف القرحة النشط.',
			},
			patient: {
				en: 'Blood was still seeping from the ulcer when it was examined. If no hospital team is looking after this, get medical help now.',
				de: 'Bei der Untersuchung sickerte noch Blut aus dem Geschwür. Wenn sich kein Klinikteam darum kümmert, holen Sie sofort ärztliche Hilfe.',
				ar: 'كان الدم ما زال يرشح من القرحة عند فحصها. إذا لم يكن فريق في المستشفى يتابع ذلك، فاطلب المساعدة الطبية الآن.',
			},
		},
		iia: {
			label: { en: 'Visible vessel', de: 'Sichtbarer Gefäßstumpf', ar: 'وعاء مرئي' },
			physician: {
				en: 'Without endoscopic therapy, about 40 to 50% of ulcers with a visible vessel bled again. Your local standard for high-risk stigmata applies.',
				de: 'Ohne endoskopische Therapie bluteten etwa 40 bis 50% der Ulzera mit Gefäßstumpf erneut. Es gilt Ihr lokaler Standard für Hochrisikostigmata.',
				ar: 'دون علاج تنظيري عاد النزف في نحو 40 إلى 50% من القرحات ذات الوعاء المرئي. المرجع هو البروتوكول المحلي للعلامات عالية الخطر.',
			},
			patient: {
				en: 'The bleeding had paused, but an exposed blood vessel can easily open again. If you are outside hospital and it has not been treated, get medical help now.',
				de: 'Die Blutung stand, doch ein freiliegendes Gefäß kann leicht wieder aufgehen. Wenn es unversorgt ist und Sie nicht im Krankenhaus sind, holen Sie sofort ärztliche Hilfe.',
				ar: 'توقف النزف، لكن الوعاء الدموي المكشوف قد ينفتح مجددًا بسهولة. إذا كنت خارج المستشفى ولم يُعالج الوعاء، فاطلب المساعدة الطبية الآن.',
			},
		},
		iib: {
			label: { en: 'Adherent clot', de: 'Anhaftendes Koagel', ar: 'خثرة ملتصقة' },
			physician: {
				en: 'Without endoscopic therapy, about 20 to 30% of ulcers with a clot bled again. The clot may hide a vessel, and practice varies; see your local endoscopy standard.',
				de: 'Ohne endoskopische Therapie bluteten etwa 20 bis 30% der Ulzera mit Koagel erneut. Das Koagel kann ein Gefäß verdecken, und das Vorgehen ist uneinheitlich; siehe Ihren lokalen Endoskopiestandard.',
				ar: 'دون علاج تنظيري عاد النزف في نحو 20 إلى 30% من القرحات ذات الخثرة. قد تخفي الخثرة وعاءً وتختلف الممارسات؛ راجع البروتوكول المحلي للتنظير.',
			},
			patient: {
				en: 'A clot covers the ulcer, and bleeding can restart if it comes off. With dizziness, bloody vomit or fresh black stool, get medical help now.',
				de: 'Ein Gerinnsel bedeckt das Geschwür; löst es sich, kann es wieder bluten. Bei Schwindel, blutigem Erbrechen oder neuem schwarzem Stuhl holen Sie sofort ärztliche Hilfe.',
				ar: 'تغطي القرحةَ جلطة، وقد يعود النزف إذا انفصلت. عند الدوار أو القيء الدموي أو ظهور براز أسود جديد، اطلب المساعدة الطبية الآن.',
			},
		},
		iic: {
			label: { en: 'Pigmented spot', de: 'Hämatinbelag', ar: 'بقعة مصطبغة' },
			physician: {
				en: 'A flat spot shows recent bleeding, which recurred in about 7 to 10%. Your local standard for low-risk stigmata applies.',
				de: 'Ein flacher Hämatinbelag zeigt eine kürzliche Blutung an, die bei etwa 7 bis 10% wiederkehrte. Es gilt Ihr lokaler Standard für Niedrigrisikostigmata.',
				ar: 'تدل البقعة المسطحة على نزف حديث، وقد عاد في نحو 7 إلى 10%. المرجع هو البروتوكول المحلي للعلامات منخفضة الخطر.',
			},
			patient: {
				en: 'The ulcer shows only a trace of earlier bleeding and usually does not bleed again. If you vomit blood or pass new black stool, get medical help now.',
				de: 'Das Geschwür zeigt nur eine Spur der früheren Blutung und blutet meist nicht erneut. Wenn Sie Blut erbrechen oder erneut schwarzen Stuhl haben, holen Sie sofort ärztliche Hilfe.',
				ar: 'لا يظهر في القرحة إلا أثر لنزف سابق، وهي لا تنزف مجددًا في العادة. إذا تقيأت دمًا أو ظهر براز أسود جديد فاطلب المساعدة الطبية الآن.',
			},
		},
		iii: {
			label: { en: 'No stigmata of bleeding', de: 'Keine Blutungszeichen', ar: 'لا علامات نزف' },
			physician: {
				en: 'Ulcers with a clean base bled again least often, in about 3 to 5%. The class says nothing about the cause of the ulcer; see your local ulcer guideline.',
				de: 'Ulzera mit sauberem Grund bluteten mit etwa 3 bis 5% am seltensten erneut. Über die Ursache des Ulkus sagt die Klasse nichts aus; siehe Ihre lokale Ulkus-Leitlinie.',
				ar: 'كانت القرحات نظيفة القاع الأقل عودة للنزف، بنحو 3 إلى 5%. لا تدل الفئة على سبب القرحة؛ راجع الإرشادات المحلية للقرحة.',
			},
			patient: {
				en: 'The ulcer showed no sign of bleeding, and a new bleed is uncommon. Ask your doctor what caused it and how its healing will be followed. If signs of bleeding return, get medical help now.',
				de: 'Das Geschwür zeigte keine Blutungszeichen, und eine neue Blutung ist selten. Fragen Sie nach seiner Ursache und danach, wie die Heilung kontrolliert wird. Kehren Blutungszeichen zurück, holen Sie sofort ärztliche Hilfe.',
				ar: 'لم تُظهر القرحة أي علامة نزف، وحدوث نزف جديد غير شائع. اسأل طبيبك عن سببها وعن كيفية متابعة التئامها. إذا عادت علامات النزف فاطلب المساعدة الطبية الآن.',
			},
		},
	},
}
