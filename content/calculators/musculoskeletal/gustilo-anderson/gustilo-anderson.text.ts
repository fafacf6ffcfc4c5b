export const text = {
	name: {
		en: 'Gustilo-Anderson classification',
		de: 'Gustilo-Anderson-Klassifikation',
		ar: 'تصنيف غوستيلو وأندرسون',
	},
	shortName: { en: 'Gustilo-Anderson', de: 'Gustilo-Anderson', ar: 'تصنيف غوستيلو' },
	aliases: {
		en: ['Gustilo', 'Gustilo grade'],
		de: ['Gustilo', 'Einteilung nach Gustilo'],
		ar: ['غوستيلو', 'جوستيلو', 'جاستيلو'],
	},
	keywords: {
		en: [
			'open fracture',
			'compound fracture',
			'soft-tissue injury',
			'bone through skin',
			'wound contamination',
			'open tibia',
			'debridement',
		],
		de: [
			'offene Fraktur',
			'offener Bruch',
			'Weichteilschaden',
			'Durchspießung',
			'freiliegender Knochen',
			'Wundkontamination',
			'Débridement',
		],
		ar: ['كسر مفتوح', 'كسر مضاعف', 'أذية الأنسجة الرخوة', 'بروز العظم من الجلد', 'تلوث الجرح', 'تنضير'],
	},
	purpose: {
		en: 'Severity of an open fracture',
		de: 'Schweregrad einer offenen Fraktur',
		ar: 'شدة الكسر المفتوح',
	},
	variant: {
		en: 'Gustilo 1976, with the type III subtypes of 1984',
		de: 'Gustilo 1976, mit den Typ-III-Untergruppen von 1984',
		ar: 'نسخة Gustilo 1976 مع تفرعات النمط III لعام 1984',
	},
	population: {
		en: 'Patients with an open fracture of a long bone.',
		de: 'Personen mit offener Fraktur eines langen Röhrenknochens.',
		ar: 'المصابون بكسر مفتوح في عظم طويل.',
	},
	pitfalls: [
		{
			en: 'The final type is assigned at debridement; the skin wound often understates the damage beneath.',
			de: 'Der endgültige Typ wird beim Débridement festgelegt; die Hautwunde lässt den tiefen Schaden oft unterschätzen.',
			ar: 'يُحدَّد النمط النهائي عند التنضير، فجرح الجلد كثيرًا ما يوحي بأذية أقل مما تحته.',
		},
		{
			en: 'The limit of 10 cm between types II and III is a later convention and is not applied here.',
			de: 'Die Grenze von 10 cm zwischen Typ II und III ist eine spätere Konvention und wird hier nicht angewendet.',
			ar: 'حدّ 10 cm بين النمطين II و III اصطلاح لاحق لا يُطبَّق هنا.',
		},
	],
	inputs: {
		injury: {
			label: { en: 'Most severe finding', de: 'Schwerster Befund', ar: 'أشد الموجودات' },
			hint: {
				en: 'A high-energy, segmental or farm injury is type III whatever the size of the wound',
				de: 'Hochrasanz-, Etagen- und Landwirtschaftsverletzungen sind bei jeder Wundgröße Typ III',
				ar: 'الإصابة عالية الطاقة أو القِطَعية أو الزراعية من النمط III مهما كان حجم الجرح',
			},
			options: {
				i: {
					label: {
						en: 'Clean wound shorter than 1 cm',
						de: 'Saubere Wunde unter 1 cm',
						ar: 'جرح نظيف أقصر من 1 cm',
					},
					hint: {
						en: 'Low energy, simple fracture, minimal muscle damage',
						de: 'Geringe Energie, einfache Fraktur, kaum Muskelschaden',
						ar: 'طاقة منخفضة وكسر بسيط وأذية عضلية طفيفة',
					},
				},
				ii: {
					label: {
						en: 'Wound of 1 cm or more, limited damage',
						de: 'Wunde ab 1 cm, begrenzter Schaden',
						ar: 'جرح بطول 1 cm فأكثر مع أذية محدودة',
					},
					hint: {
						en: 'No extensive soft-tissue damage, flap or avulsion',
						de: 'Kein ausgedehnter Weichteilschaden, keine Lappenbildung oder Ablederung',
						ar: 'دون أذية واسعة في الأنسجة الرخوة أو شرائح أو انقلاع',
					},
				},
				iiia: {
					label: {
						en: 'Severe injury, bone can be covered',
						de: 'Schwere Verletzung, Knochen deckbar',
						ar: 'إصابة شديدة مع إمكان تغطية العظم',
					},
					hint: {
						en: 'Extensive laceration, flaps or high energy, with enough local soft tissue',
						de: 'Ausgedehnte Wunde, Lappenbildung oder Hochrasanz bei ausreichenden örtlichen Weichteilen',
						ar: 'تهتك واسع أو شرائح أو طاقة عالية، مع أنسجة رخوة موضعية كافية',
					},
				},
				iiib: {
					label: {
						en: 'Tissue loss with exposed bone',
						de: 'Weichteilverlust mit freiliegendem Knochen',
						ar: 'فقد أنسجة مع انكشاف العظم',
					},
					hint: {
						en: 'Periosteal stripping, inadequate cover, usually massive contamination',
						de: 'Deperiostierung, unzureichende Deckung, meist massive Kontamination',
						ar: 'انسلاخ السمحاق وتغطية غير كافية، مع تلوث شديد عادة',
					},
				},
				iiic: {
					label: {
						en: 'Arterial injury that needs repair',
						de: 'Rekonstruktionspflichtige Arterienverletzung',
						ar: 'إصابة شريانية تستلزم الإصلاح',
					},
					hint: {
						en: 'Whatever the extent of the soft-tissue damage',
						de: 'Unabhängig vom Ausmaß des Weichteilschadens',
						ar: 'أيًا كان مدى أذية الأنسجة الرخوة',
					},
				},
			},
		},
	},
	bands: {
		i: {
			label: { en: 'Small, clean wound', de: 'Kleine, saubere Wunde', ar: 'جرح صغير نظيف' },
			physician: {
				en: 'Infection is least frequent in this type. Even a puncture communicates with the fracture, so your local open fracture pathway applies in full.',
				de: 'Infektionen sind bei diesem Typ am seltensten. Auch eine Durchspießung hat Verbindung zur Fraktur, daher gilt Ihr lokaler Standard für offene Frakturen uneingeschränkt.',
				ar: 'العدوى أقل حدوثًا في هذا النمط. حتى الجرح الوخزي يتصل بالكسر، لذا ينطبق البروتوكول المحلي للكسور المفتوحة كاملًا.',
			},
			patient: {
				en: 'The wound over the broken bone is small, but germs can still reach the bone through it. If it has not been seen in hospital, get medical help now.',
				de: 'Die Wunde über dem Bruch ist klein, doch Keime können durch sie zum Knochen gelangen. Wurde sie noch in keiner Klinik untersucht, holen Sie sofort ärztliche Hilfe.',
				ar: 'الجرح فوق العظم المكسور صغير، لكن الجراثيم قد تصل منه إلى العظم. إن لم يُفحص في المستشفى، اطلب المساعدة الطبية الآن.',
			},
		},
		ii: {
			label: {
				en: 'Moderate soft-tissue injury',
				de: 'Mäßiger Weichteilschaden',
				ar: 'أذية أنسجة رخوة متوسطة',
			},
			physician: {
				en: 'The risk of infection lies between that of types I and III. Deep contamination or devitalised muscle found at debridement raises the type.',
				de: 'Das Infektionsrisiko liegt zwischen dem von Typ I und III. Tiefe Kontamination oder avitale Muskulatur beim Débridement führt zur Höherstufung.',
				ar: 'يقع خطر العدوى بين خطري النمطين I و III. يرتفع النمط إذا كشف التنضير تلوثًا عميقًا أو عضلات متموتة.',
			},
			patient: {
				en: 'A larger wound leads down to the break, with limited damage to the flesh around it. Infection is a real risk, so unless you are already being treated, get medical help now.',
				de: 'Eine größere Wunde reicht bis zum Bruch; das Gewebe ringsum ist begrenzt geschädigt. Es droht eine Infektion: Sind Sie noch nicht in Behandlung, holen Sie sofort ärztliche Hilfe.',
				ar: 'يصل جرح أكبر إلى موضع الكسر مع ضرر محدود في الأنسجة حوله. خطر العدوى قائم، فإن لم تكن تتلقى العلاج، اطلب المساعدة الطبية الآن.',
			},
		},
		iiia: {
			label: { en: 'Severe, bone covered', de: 'Schwer, Knochen gedeckt', ar: 'شديد، العظم مغطى' },
			physician: {
				en: 'Adequate cover gave this subtype the best prognosis within type III in the 1984 series. The zone of injury can prove larger over the following days.',
				de: 'Dank ausreichender Deckung hatte diese Untergruppe in der Serie von 1984 die beste Prognose innerhalb von Typ III. Die Schadenszone kann sich in den Folgetagen als größer erweisen.',
				ar: 'منحت التغطية الكافية هذا الفرع أفضل مآل ضمن النمط III في سلسلة 1984. قد يتبين في الأيام التالية أن منطقة الأذية أوسع.',
			},
			patient: {
				en: 'This is a severe open break, although enough skin and muscle remain to cover the bone. If you are not yet in hospital, get medical help now.',
				de: 'Dies ist ein schwerer offener Bruch, auch wenn genug Haut und Muskel den Knochen bedecken können. Sind Sie noch nicht im Krankenhaus, holen Sie sofort ärztliche Hilfe.',
				ar: 'هذا كسر مفتوح شديد، مع بقاء ما يكفي من الجلد والعضل لتغطية العظم. إن لم تكن في المستشفى بعد، اطلب المساعدة الطبية الآن.',
			},
		},
		iiib: {
			label: { en: 'Severe, bone exposed', de: 'Schwer, Knochen freiliegend', ar: 'شديد، العظم مكشوف' },
			physician: {
				en: 'Local tissue cannot cover the stripped bone, and infection and non-union are much more frequent than in IIIA. Your local orthoplastic pathway applies.',
				de: 'Örtliches Gewebe kann den deperiostierten Knochen nicht decken; Infektion und Pseudarthrose sind deutlich häufiger als bei IIIA. Es gilt Ihr lokaler orthoplastischer Standard.',
				ar: 'لا تكفي الأنسجة الموضعية لتغطية العظم المنسلخ، والعدوى وعدم الالتحام أكثر بكثير منهما في IIIA. المرجع هو البروتوكول المحلي المشترك لجراحة العظام والترميم.',
			},
			patient: {
				en: 'So much skin and muscle are lost that the broken bone lies bare, and healing often takes a long time. Unless a surgical team is already caring for you, get medical help now.',
				de: 'Es fehlt so viel Haut und Muskel, dass der gebrochene Knochen freiliegt; die Heilung dauert oft lange. Versorgt Sie noch kein chirurgisches Team, holen Sie sofort ärztliche Hilfe.',
				ar: 'فُقد من الجلد والعضل ما جعل العظم المكسور مكشوفًا، وكثيرًا ما يطول الشفاء. ما لم يكن فريق جراحي يعتني بك، اطلب المساعدة الطبية الآن.',
			},
		},
		iiic: {
			label: {
				en: 'Severe, with arterial injury',
				de: 'Schwer, mit Arterienverletzung',
				ar: 'شديد مع إصابة شريانية',
			},
			physician: {
				en: 'Ischaemia threatens the limb, and this subtype has the highest amputation rate. It is time-critical; follow your local vascular trauma pathway.',
				de: 'Die Ischämie bedroht die Extremität; diese Untergruppe hat die höchste Amputationsrate. Sie ist zeitkritisch: Folgen Sie Ihrem lokalen Standard für Gefäßverletzungen.',
				ar: 'يهدد نقص التروية الطرف، ولهذا الفرع أعلى معدل بتر. الوقت حاسم، فاتبع البروتوكول المحلي لرضوض الأوعية.',
			},
			patient: {
				en: 'A main blood vessel is damaged along with the bone, which puts the limb in danger. Get medical help now.',
				de: 'Mit dem Knochen ist eine Schlagader verletzt, was Arm oder Bein gefährdet. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تضرر وعاء دموي رئيسي مع العظم، مما يعرّض الطرف للخطر. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
