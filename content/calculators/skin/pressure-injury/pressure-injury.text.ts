export const text = {
	name: { en: 'Pressure injury stage', de: 'Dekubitus-Stadium', ar: 'مراحل قرحة الضغط' },
	aliases: {
		en: ['NPIAP', 'NPUAP', 'pressure ulcer grade'],
		de: ['NPIAP', 'NPUAP', 'Dekubitusgrad', 'Dekubituskategorie'],
		ar: ['NPIAP', 'NPUAP', 'تصنيف إصابات الضغط'],
	},
	keywords: {
		en: [
			'pressure ulcer',
			'bedsore',
			'pressure sore',
			'decubitus',
			'wound depth',
			'deep tissue injury',
			'eschar',
			'heel ulcer',
		],
		de: [
			'Dekubitus',
			'Druckgeschwür',
			'Wundliegen',
			'Druckstelle',
			'Wundtiefe',
			'Fersenulkus',
			'Fingertest',
			'Deku',
		],
		ar: ['قرحة الفراش', 'قرحة الضغط', 'تقرحات السرير', 'قرحة الاستلقاء', 'عمق الجرح', 'ناقبة', 'خشارة'],
	},
	purpose: {
		en: 'Depth of tissue damage from pressure or shear',
		de: 'Tiefe des Gewebeschadens durch Druck oder Scherkräfte',
		ar: 'عمق أذية النسج الناجمة عن الضغط أو قوى القص',
	},
	variant: {
		en: 'NPUAP (now NPIAP), 2016 revision',
		de: 'NPUAP (heute NPIAP), Fassung von 2016',
		ar: 'تصنيف NPUAP (حاليًا NPIAP)، مراجعة 2016',
	},
	population: {
		en: 'Patients with a skin injury caused by pressure, usually over a bone or under a device.',
		de: 'Personen mit druckbedingtem Hautschaden, meist über einem Knochen oder unter einem Medizinprodukt.',
		ar: 'المصابون بأذية جلدية سببها الضغط، غالبًا فوق بروز عظمي أو تحت جهاز طبي.',
	},
	pitfalls: [
		{
			en: 'The categories are not a sequence, and a healing injury keeps its deepest stage.',
			de: 'Die Kategorien sind keine Abfolge, und ein heilender Dekubitus behält sein tiefstes Stadium.',
			ar: 'الفئات ليست تسلسلًا، وتحتفظ القرحة أثناء التئامها بأعمق مرحلة بلغتها.',
		},
		{
			en: 'Mucosal injuries cannot be staged. Moisture damage and skin tears are not pressure injuries.',
			de: 'Schleimhautschäden lassen sich nicht einstufen. Feuchtigkeitsschäden und Hauteinrisse sind kein Dekubitus.',
			ar: 'لا تُحدَّد مرحلة لإصابات الأغشية المخاطية. وأذية الرطوبة وتمزقات الجلد ليست قرح ضغط.',
		},
	],
	inputs: {
		appearance: {
			label: { en: 'Appearance after cleaning', de: 'Befund nach Reinigung', ar: 'المظهر بعد التنظيف' },
			hint: {
				en: 'The drawings show, from the top: skin, fat, muscle and bone',
				de: 'Die Zeichnungen zeigen von oben: Haut, Fett, Muskel und Knochen',
				ar: 'تُظهر الرسوم من الأعلى: الجلد ثم الدهن ثم العضل ثم العظم',
			},
			options: {
				'stage-1': {
					label: {
						en: 'Intact skin, redness that does not blanch',
						de: 'Intakte Haut, nicht wegdrückbare Rötung',
						ar: 'جلد سليم مع احمرار لا يزول بالضغط',
					},
					hint: {
						en: 'Not purple or maroon; it can look different in dark skin',
						de: 'Nicht livide oder rotbraun; kann auf dunkler Haut anders aussehen',
						ar: 'ليس أرجوانيًا ولا كستنائيًا، وقد يختلف مظهره في البشرة الداكنة',
					},
				},
				'stage-2': {
					label: {
						en: 'Shallow wound with exposed dermis',
						de: 'Flache Wunde mit freiliegender Dermis',
						ar: 'جرح سطحي يكشف الأدمة',
					},
					hint: {
						en: 'Moist and pink or red, or a serum-filled blister; no fat, slough or eschar',
						de: 'Feucht und rosa oder rot oder serumgefüllte Blase; kein Fett, Belag oder Schorf',
						ar: 'رطب وردي أو أحمر، أو فقاعة مصلية، دون دهن أو نسيج متموّت أو خشارة',
					},
				},
				'stage-3': {
					label: {
						en: 'Ulcer with visible fat',
						de: 'Ulkus mit sichtbarem Fettgewebe',
						ar: 'قرحة يظهر فيها الدهن',
					},
					hint: {
						en: 'No deeper structure is exposed; undermining is possible',
						de: 'Keine tiefere Struktur liegt frei; Unterminierung möglich',
						ar: 'لا تنكشف بنى أعمق، وقد تمتد تحت الحواف',
					},
				},
				'stage-4': {
					label: {
						en: 'Ulcer down to fascia, muscle or bone',
						de: 'Ulkus bis auf Faszie, Muskel oder Knochen',
						ar: 'قرحة تبلغ اللفافة أو العضل أو العظم',
					},
					hint: {
						en: 'Or to tendon, ligament or cartilage; seen or directly felt',
						de: 'Oder bis auf Sehne, Band oder Knorpel; sichtbar oder direkt tastbar',
						ar: 'أو الوتر أو الرباط أو الغضروف، بالرؤية أو بالجس المباشر',
					},
				},
				unstageable: {
					label: {
						en: 'Ulcer with a hidden base',
						de: 'Ulkus mit verdecktem Wundgrund',
						ar: 'قرحة قاعها محجوب',
					},
					hint: {
						en: 'Slough or eschar conceals its depth',
						de: 'Belag oder Schorf verbirgt die Tiefe',
						ar: 'يخفي عمقَها نسيج متموّت أو خشارة',
					},
				},
				'deep-tissue': {
					label: {
						en: 'Deep red, maroon or purple area',
						de: 'Tiefrotes, rotbraunes oder livides Areal',
						ar: 'منطقة حمراء داكنة أو كستنائية أو أرجوانية',
					},
					hint: {
						en: 'Persistent and not blanching, or a blood-filled blister; skin intact or broken',
						de: 'Anhaltend und nicht wegdrückbar oder blutgefüllte Blase; Haut intakt oder offen',
						ar: 'ثابتة لا تزول بالضغط، أو فقاعة دموية، والجلد سليم أو مفتوح',
					},
				},
			},
		},
	},
	bands: {
		'stage-1': {
			label: { en: 'Non-blanchable erythema', de: 'Nicht wegdrückbares Erythem', ar: 'حمامى لا تبيضّ بالضغط' },
			physician: {
				en: 'Pressure has damaged tissue while the epidermis is still intact. In dark skin, altered warmth, firmness or sensation may be the clearer sign; your local pressure care standard applies.',
				de: 'Druck hat das Gewebe bei noch intakter Epidermis geschädigt. Auf dunkler Haut sind veränderte Wärme, Festigkeit oder Empfindung oft deutlicher; es gilt Ihr lokaler Dekubitus-Standard.',
				ar: 'آذى الضغط النسيج والبشرة ما زالت سليمة. في الجلد الداكن قد يكون تغيّر الحرارة أو القوام أو الحس أوضح، فاتبع المعيار المحلي للعناية بمواضع الضغط.',
			},
			patient: {
				en: 'The red patch is an early pressure sore, with the skin still closed. Show it to a nurse or doctor today, as it can heal well at this point.',
				de: 'Die rote Stelle ist ein beginnendes Druckgeschwür bei noch geschlossener Haut. Zeigen Sie sie heute einer Pflegekraft oder in einer Praxis, denn jetzt kann sie gut abheilen.',
				ar: 'البقعة الحمراء قرحة فراش مبكرة والجلد ما زال مغلقًا. اعرضها اليوم على ممرض أو طبيب، فهي قابلة للشفاء جيدًا في هذه المرحلة.',
			},
		},
		'stage-2': {
			label: { en: 'Partial-thickness skin loss', de: 'Teilverlust der Haut', ar: 'فقد جزئي لسماكة الجلد' },
			physician: {
				en: 'Skin loss ends within a viable dermis. Granulation tissue or slough would mean a deeper stage; document it by your local wound standard.',
				de: 'Der Hautverlust endet in vitaler Dermis. Granulationsgewebe oder Belag sprächen für ein tieferes Stadium; dokumentieren Sie nach Ihrem lokalen Wundstandard.',
				ar: 'ينتهي فقد الجلد ضمن أدمة حية. وجود نسيج حبيبي أو متموّت يعني مرحلة أعمق، فوثّق الحالة وفق المعيار المحلي للجروح.',
			},
			patient: {
				en: 'Pressure has broken or blistered the top layers of the skin. A nurse or doctor should see the sore today, before it deepens.',
				de: 'Druck hat die oberen Hautschichten geöffnet oder eine Blase gebildet. Die Stelle sollte heute pflegerisch oder ärztlich angesehen werden, bevor sie tiefer wird.',
				ar: 'سبّب الضغط تشقق الطبقات العليا من الجلد أو فقاعة فيها. ينبغي أن يرى القرحة ممرض أو طبيب اليوم قبل أن تتعمق.',
			},
		},
		'stage-3': {
			label: { en: 'Full-thickness skin loss', de: 'Vollständiger Hautverlust', ar: 'فقد كامل لسماكة الجلد' },
			physician: {
				en: 'The ulcer reaches subcutaneous fat and leaves the fascia covered. Its depth in centimetres varies with the site and does not set the stage; follow your local pathway for deep pressure injury.',
				de: 'Das Ulkus reicht ins subkutane Fett, die Faszie bleibt bedeckt. Die Tiefe in Zentimetern hängt von der Stelle ab und bestimmt das Stadium nicht; folgen Sie Ihrem lokalen Standard für den tiefen Dekubitus.',
				ar: 'تبلغ القرحة الدهن تحت الجلد وتبقى اللفافة مغطاة. يختلف عمقها بالسنتيمترات بحسب الموضع ولا يحدد المرحلة، فاتبع البروتوكول المحلي لقرح الضغط العميقة.',
			},
			patient: {
				en: 'The sore goes through the skin into the fat below, so a wound team should know about it today. For fever, pus or spreading redness, get medical help now.',
				de: 'Das Geschwür reicht durch die Haut ins Fettgewebe; ein Wundteam sollte heute davon erfahren. Bei Fieber, Eiter oder sich ausbreitender Rötung holen Sie sofort ärztliche Hilfe.',
				ar: 'تخترق القرحة الجلد إلى الدهن تحته، فينبغي إبلاغ فريق الجروح اليوم. عند الحمى أو القيح أو انتشار الاحمرار، اطلب المساعدة الطبية الآن.',
			},
		},
		'stage-4': {
			label: {
				en: 'Full-thickness tissue loss',
				de: 'Vollständiger Gewebeverlust',
				ar: 'فقد كامل لسماكة النسج',
			},
			physician: {
				en: 'Fascia or a deeper structure is exposed or palpable. Osteomyelitis and sepsis are recognised complications, covered by your local pathway for complex wounds.',
				de: 'Faszie oder eine tiefere Struktur liegt frei oder ist tastbar. Osteomyelitis und Sepsis sind bekannte Komplikationen, für die Ihr lokaler Standard für komplexe Wunden gilt.',
				ar: 'اللفافة أو بنية أعمق مكشوفة أو مجسوسة. التهاب العظم والنقي والإنتان من المضاعفات المعروفة، ومرجعهما البروتوكول المحلي للجروح المعقدة.',
			},
			patient: {
				en: 'This very deep sore can let infection reach the bone or blood. If no doctor has seen it, or you feel feverish or unwell, get medical help now.',
				de: 'Über dieses sehr tiefe Geschwür können Keime in Knochen oder Blut gelangen. Wurde es noch nicht ärztlich gesehen oder fühlen Sie sich fiebrig oder krank, holen Sie sofort ärztliche Hilfe.',
				ar: 'قد تصل العدوى عبر هذه القرحة العميقة جدًا إلى العظم أو الدم. إن لم يرها طبيب أو شعرت بحمى أو توعك، اطلب المساعدة الطبية الآن.',
			},
		},
		unstageable: {
			label: { en: 'Unstageable', de: 'Nicht einstufbar', ar: 'غير قابلة للتصنيف' },
			physician: {
				en: 'The loss is full-thickness, and proves to be stage 3 or 4 once the base is visible. Dry, stable eschar on a heel or an ischaemic limb is a special case in local wound pathways.',
				de: 'Der Defekt umfasst alle Hautschichten und erweist sich bei sichtbarem Wundgrund als Stadium 3 oder 4. Trockener, stabiler Schorf an Ferse oder ischämischer Extremität ist in lokalen Wundstandards ein Sonderfall.',
				ar: 'الفقد كامل السماكة، ويتبيّن أنه من المرحلة 3 أو 4 حين يظهر القاع. الخشارة الجافة المستقرة على العقب أو على طرف ناقص التروية حالة خاصة في بروتوكولات الجروح المحلية.',
			},
			patient: {
				en: 'Dead tissue covers a sore that is deep, though nobody can yet see how deep. Do not pick at it, and ask a nurse or doctor to look today.',
				de: 'Abgestorbenes Gewebe bedeckt ein tiefes Geschwür, dessen Tiefe noch nicht erkennbar ist. Lösen Sie es nicht ab und lassen Sie es heute pflegerisch oder ärztlich ansehen.',
				ar: 'يغطي نسيج ميت قرحة عميقة لا يُعرف مدى عمقها بعد. لا تنزعه، واطلب من ممرض أو طبيب فحصه اليوم.',
			},
		},
		'deep-tissue': {
			label: { en: 'Deep tissue injury', de: 'Tiefe Gewebeschädigung', ar: 'أذية النسج العميقة' },
			physician: {
				en: 'The damage starts where muscle meets bone, and may open rapidly or resolve without tissue loss. Vascular, traumatic and dermatological lesions do not belong in this category.',
				de: 'Der Schaden beginnt an der Grenze von Muskel und Knochen und kann rasch aufbrechen oder ohne Gewebeverlust abklingen. Vaskuläre, traumatische und dermatologische Läsionen gehören nicht in diese Kategorie.',
				ar: 'تبدأ الأذية عند التقاء العضل بالعظم، وقد تنفتح سريعًا أو تزول دون فقد نسيجي. لا تدخل الآفات الوعائية والرضية والجلدية في هذه الفئة.',
			},
			patient: {
				en: 'The dark patch suggests damage deep under the skin, which can be larger than it looks. Have it checked today, because it may open within days.',
				de: 'Die dunkle Stelle spricht für einen Schaden tief unter der Haut, der größer sein kann, als er aussieht. Lassen Sie sie heute untersuchen, denn sie kann binnen Tagen aufbrechen.',
				ar: 'توحي البقعة الداكنة بضرر عميق تحت الجلد قد يكون أكبر مما يبدو. اعرضها للفحص اليوم لأنها قد تنفتح خلال أيام.',
			},
		},
	},
}
