export const text = {
	name: { en: 'CEAP clinical class', de: 'Klinische CEAP-Klasse', ar: 'فئة CEAP السريرية' },
	aliases: {
		en: ['CEAP', 'CEAP classification'],
		de: ['CEAP', 'CEAP-Klassifikation'],
		ar: ['سياب', 'تصنيف CEAP'],
	},
	keywords: {
		en: [
			'varicose veins',
			'chronic venous insufficiency',
			'venous ulcer',
			'CVI',
			'spider veins',
			'leg ulcer',
			'stasis dermatitis',
			'varicosities',
		],
		de: [
			'Krampfadern',
			'Varikose',
			'chronisch-venöse Insuffizienz',
			'CVI',
			'Ulcus cruris',
			'offenes Bein',
			'Besenreiser',
			'Venenschwäche',
			'Varizen',
		],
		ar: [
			'دوالي الساقين',
			'القصور الوريدي المزمن',
			'قرحة وريدية',
			'الأوردة العنكبوتية',
			'قرحة الساق',
			'أكزيما ركودية',
		],
	},
	purpose: {
		en: 'Clinical signs of chronic venous disease in a leg',
		de: 'Klinische Zeichen der chronischen Venenerkrankung eines Beins',
		ar: 'العلامات السريرية للمرض الوريدي المزمن في الساق',
	},
	variant: {
		en: 'Clinical (C) class, 2020 revision',
		de: 'Klinische Klasse (C), Fassung von 2020',
		ar: 'الفئة السريرية (C)، مراجعة 2020',
	},
	population: {
		en: 'Adults examined for chronic venous disorders of the legs.',
		de: 'Erwachsene, die auf chronische Venenerkrankungen der Beine untersucht werden.',
		ar: 'البالغون الذين يُفحصون بحثًا عن اضطرابات وريدية مزمنة في الساقين.',
	},
	pitfalls: [
		{
			en: 'CEAP describes signs; it is not a severity score and does not track the response to treatment.',
			de: 'CEAP beschreibt Befunde; es ist kein Schweregrad-Score und misst keinen Therapieerfolg.',
			ar: 'يصف CEAP العلامات، وليس مقياسًا للشدة ولا لتتبع الاستجابة للعلاج.',
		},
		{
			en: 'The full code adds s or a for symptomatic or asymptomatic, then aetiology, anatomy and pathophysiology.',
			de: 'Der vollständige Code ergänzt s oder a für symptomatisch oder asymptomatisch sowie Ätiologie, Anatomie und Pathophysiologie.',
			ar: 'يضيف الرمز الكامل s أو a لوجود الأعراض أو غيابها، ثم السبب والتشريح والفيزيولوجيا المرضية.',
		},
	],
	inputs: {
		finding: {
			label: {
				en: 'Venous finding in this leg',
				de: 'Venenbefund an diesem Bein',
				ar: 'الموجودات الوريدية في هذه الساق',
			},
			hint: {
				en: 'Examine each leg with the patient standing, and choose the highest class that applies',
				de: 'Untersuchen Sie jedes Bein im Stehen und wählen Sie die höchste zutreffende Klasse',
				ar: 'افحص كل ساق والمريض واقف، واختر أعلى فئة تنطبق',
			},
			options: {
				c0: {
					label: {
						en: 'Nothing visible or palpable',
						de: 'Nichts sichtbar oder tastbar',
						ar: 'لا شيء مرئي أو مجسوس',
					},
				},
				c1: {
					label: {
						en: 'Telangiectasias or reticular veins',
						de: 'Besenreiser oder retikuläre Varizen',
						ar: 'توسع الشعيرات أو أوردة شبكية',
					},
					hint: { en: 'Below 3 mm in diameter', de: 'Durchmesser unter 3 mm', ar: 'قطرها أقل من 3 mm' },
				},
				c2: {
					label: { en: 'Varicose veins', de: 'Varizen', ar: 'دوالٍ' },
					hint: {
						en: 'Subcutaneous, 3 mm or more in diameter',
						de: 'Subkutan, Durchmesser ab 3 mm',
						ar: 'تحت الجلد وقطرها 3 mm فأكثر',
					},
				},
				c2r: {
					label: {
						en: 'Varicose veins that have returned',
						de: 'Erneut aufgetretene Varizen',
						ar: 'دوالٍ عادت للظهور',
					},
					hint: { en: 'After earlier treatment', de: 'Nach früherer Behandlung', ar: 'بعد علاج سابق' },
				},
				c3: {
					label: { en: 'Venous oedema', de: 'Venöses Ödem', ar: 'وذمة وريدية' },
					hint: {
						en: 'Pitting, usually at the ankle',
						de: 'Eindrückbar, meist am Knöchel',
						ar: 'انطباعية، وغالبًا عند الكاحل',
					},
				},
				c4a: {
					label: { en: 'Pigmentation or eczema', de: 'Pigmentierung oder Ekzem', ar: 'تصبغ أو أكزيما' },
				},
				c4b: {
					label: {
						en: 'Lipodermatosclerosis or atrophie blanche',
						de: 'Dermatoliposklerose oder Atrophie blanche',
						ar: 'تصلب جلدي شحمي أو ضمور أبيض',
					},
					hint: {
						en: 'Hardened skin and fat, or white atrophic patches',
						de: 'Verhärtung von Haut und Unterhaut oder weiße atrophe Areale',
						ar: 'قساوة الجلد وما تحته، أو بقع ضامرة بيضاء',
					},
				},
				c4c: {
					label: { en: 'Corona phlebectatica', de: 'Corona phlebectatica', ar: 'الإكليل الوريدي التوسعي' },
					hint: {
						en: 'A fan of small skin veins at the ankle or the edge of the foot',
						de: 'Fächer kleiner Hautvenen an Knöchel oder Fußrand',
						ar: 'مروحة من أوردة جلدية صغيرة عند الكاحل أو حافة القدم',
					},
				},
				c5: {
					label: { en: 'Healed venous ulcer', de: 'Abgeheiltes venöses Ulkus', ar: 'قرحة وريدية ملتئمة' },
				},
				c6: { label: { en: 'Open venous ulcer', de: 'Offenes venöses Ulkus', ar: 'قرحة وريدية مفتوحة' } },
				c6r: {
					label: {
						en: 'Open venous ulcer that has returned',
						de: 'Erneut offenes venöses Ulkus',
						ar: 'قرحة وريدية مفتوحة عادت بعد التئامها',
					},
				},
			},
		},
	},
	bands: {
		c0: {
			label: { en: 'No venous signs', de: 'Keine Venenzeichen', ar: 'لا علامات وريدية' },
			physician: {
				en: 'Examination shows no sign of venous disease. Symptoms, reflux or obstruction can exist without one.',
				de: 'Die Untersuchung zeigt kein Zeichen einer Venenerkrankung. Beschwerden, Reflux oder Obstruktion sind dennoch möglich.',
				ar: 'لا يُظهر الفحص علامة لمرض وريدي. قد توجد أعراض أو ارتجاع أو انسداد رغم ذلك.',
			},
			patient: {
				en: 'No vein problem can be seen or felt in this leg. Mention any heaviness or aching to your doctor all the same.',
				de: 'An diesem Bein ist kein Venenleiden zu sehen oder zu tasten. Erwähnen Sie Schweregefühl oder Schmerzen trotzdem in der Praxis.',
				ar: 'لا تُرى في هذه الساق مشكلة وريدية ولا تُجس. أخبر طبيبك مع ذلك بأي ثقل أو وجع.',
			},
		},
		c1: {
			label: { en: 'Spider or reticular veins', de: 'Besenreiser, Netzvenen', ar: 'أوردة عنكبوتية أو شبكية' },
			physician: {
				en: 'Only intradermal or subdermal veins are dilated, below the calibre of varicose veins.',
				de: 'Erweitert sind nur intra- oder subdermale Venen unterhalb des Kalibers von Varizen.',
				ar: 'يقتصر التوسع على أوردة داخل الأدمة أو تحتها بقطر أصغر من الدوالي.',
			},
			patient: {
				en: 'Fine veins show through the skin, which is common and mostly a matter of appearance.',
				de: 'Feine Venen scheinen durch die Haut; das ist häufig und meist eine Frage des Aussehens.',
				ar: 'تظهر أوردة دقيقة عبر الجلد، وهذا شائع وأثره شكلي في الغالب.',
			},
		},
		c2: {
			label: { en: 'Varicose veins', de: 'Varikose', ar: 'دوالي الساق' },
			physician: {
				en: 'Varices are present without oedema or skin change. The class says nothing about the source of reflux.',
				de: 'Es bestehen Varizen ohne Ödem oder Hautveränderung. Über die Refluxquelle sagt die Klasse nichts aus.',
				ar: 'توجد دوالٍ دون وذمة أو تغير جلدي. لا تدل الفئة على مصدر الارتجاع.',
			},
			patient: {
				en: 'There are enlarged veins under the skin, and the skin itself is healthy. Have them looked at if they ache, harden or bleed.',
				de: 'Unter der Haut liegen Krampfadern, die Haut selbst ist gesund. Lassen Sie sie ansehen, wenn sie schmerzen, hart werden oder bluten.',
				ar: 'توجد أوردة متوسعة تحت الجلد، والجلد نفسه سليم. اعرضها على الطبيب إذا آلمتك أو قست أو نزفت.',
			},
		},
		c2r: {
			label: { en: 'Recurrent varicose veins', de: 'Rezidivvarikose', ar: 'دوالٍ ناكسة' },
			physician: {
				en: 'The 2020 revision added this subclass for varices after earlier treatment, whose anatomy often differs from untreated disease.',
				de: 'Die Fassung von 2020 führte diese Unterklasse für Varizen nach Vorbehandlung ein, deren Anatomie oft von der unbehandelten abweicht.',
				ar: 'أضافت مراجعة 2020 هذه الفئة الفرعية للدوالي بعد علاج سابق، وكثيرًا ما يختلف تشريحها عن غير المعالجة.',
			},
			patient: {
				en: 'Enlarged veins have come back after treatment, which is not unusual. Bring the details of that treatment to your next vein appointment.',
				de: 'Nach einer Behandlung sind wieder Krampfadern entstanden, was nicht ungewöhnlich ist. Bringen Sie die Unterlagen dazu zum nächsten Venentermin mit.',
				ar: 'عادت الأوردة المتوسعة بعد العلاج، وهذا ليس نادرًا. أحضر تفاصيل ذلك العلاج إلى موعد الأوردة القادم.',
			},
		},
		c3: {
			label: { en: 'Oedema', de: 'Ödem', ar: 'وذمة' },
			physician: {
				en: 'From this class on, the term chronic venous insufficiency applies. Cardiac, renal, lymphatic or drug-related oedema does not count.',
				de: 'Ab dieser Klasse spricht man von chronisch-venöser Insuffizienz. Kardiale, renale, lymphatische oder medikamentöse Ödeme zählen nicht.',
				ar: 'يُستعمل مصطلح القصور الوريدي المزمن بدءًا من هذه الفئة. لا تُحتسب الوذمة القلبية أو الكلوية أو اللمفية أو الدوائية.',
			},
			patient: {
				en: 'Fluid collects in the leg because the veins drain it poorly. Sudden or painful swelling of one leg needs a doctor the same day.',
				de: 'Im Bein sammelt sich Flüssigkeit, weil die Venen sie schlecht abführen. Schwillt ein Bein plötzlich oder schmerzhaft an, muss es am selben Tag untersucht werden.',
				ar: 'تتجمع السوائل في الساق لضعف تصريف الأوردة. التورم المفاجئ أو المؤلم في ساق واحدة يستدعي طبيبًا في اليوم نفسه.',
			},
		},
		c4a: {
			label: { en: 'Pigmentation or eczema', de: 'Pigmentierung oder Ekzem', ar: 'تصبغ أو أكزيما' },
			physician: {
				en: 'Venous hypertension has reached the skin, without fibrosis. Local venous guidelines usually set skin changes apart from simple varices.',
				de: 'Die venöse Hypertonie hat die Haut erreicht, noch ohne Fibrose. Lokale Venenleitlinien grenzen Hautveränderungen meist von der einfachen Varikose ab.',
				ar: 'بلغ أثر فرط الضغط الوريدي الجلد دون تليف. تميّز الإرشادات الوريدية المحلية عادةً التغيرات الجلدية عن الدوالي البسيطة.',
			},
			patient: {
				en: 'Pressure in the veins has stained or irritated the skin of the lower leg. Show these skin changes to your doctor.',
				de: 'Der Druck in den Venen hat die Haut am Unterschenkel verfärbt oder gereizt. Zeigen Sie diese Hautveränderungen in der Praxis.',
				ar: 'أدى الضغط في الأوردة إلى تلوّن جلد أسفل الساق أو تهيجه. اعرض هذه التغيرات الجلدية على طبيبك.',
			},
		},
		c4b: {
			label: { en: 'Skin fibrosis or atrophy', de: 'Hautfibrose oder Atrophie', ar: 'تليف الجلد أو ضموره' },
			physician: {
				en: 'Fibrosis or atrophy marks advanced skin damage, with a higher risk of ulceration than C4a.',
				de: 'Fibrose oder Atrophie zeigen einen fortgeschrittenen Hautschaden mit höherem Ulkusrisiko als bei C4a an.',
				ar: 'يدل التليف أو الضمور على أذية جلدية متقدمة، وخطر التقرح أعلى منه في C4a.',
			},
			patient: {
				en: 'The skin has become hard or thin and can break open easily. See your doctor soon, before a wound forms.',
				de: 'Die Haut ist hart oder dünn geworden und kann leicht aufbrechen. Gehen Sie bald in die Praxis, bevor eine Wunde entsteht.',
				ar: 'أصبح الجلد قاسيًا أو رقيقًا وقد يتشقق بسهولة. راجع طبيبك قريبًا قبل أن يتكوّن جرح.',
			},
		},
		c4c: {
			label: { en: 'Corona phlebectatica', de: 'Corona phlebectatica', ar: 'الإكليل الوريدي التوسعي' },
			physician: {
				en: 'Since 2020 this ankle flare counts among the skin changes, as a sign of advanced venous disease, and no longer as telangiectasia.',
				de: 'Seit 2020 zählt dieser Venenkranz als Zeichen fortgeschrittener Erkrankung zu den Hautveränderungen und nicht mehr zu den Besenreisern.',
				ar: 'يُعد هذا الإكليل منذ 2020 من التغيرات الجلدية بوصفه علامة مرض وريدي متقدم، لا من توسع الشعيرات.',
			},
			patient: {
				en: 'The fan of small veins at your ankle points to long-standing pressure in the leg veins. It is more than cosmetic, so have it assessed.',
				de: 'Der Kranz kleiner Venen am Knöchel weist auf einen lange bestehenden Venenstau hin. Er ist mehr als ein Schönheitsfehler und sollte beurteilt werden.',
				ar: 'تدل مروحة الأوردة الصغيرة عند كاحلك على ضغط مزمن في أوردة الساق. وهي أكثر من مسألة شكلية، فاعرضها للتقييم.',
			},
		},
		c5: {
			label: { en: 'Healed ulcer', de: 'Abgeheiltes Ulkus', ar: 'قرحة ملتئمة' },
			physician: {
				en: 'A venous ulcer has closed. The limb never returns to a lower class and remains prone to recurrence.',
				de: 'Ein venöses Ulkus hat sich geschlossen. Das Bein kehrt in keine niedrigere Klasse zurück und bleibt rezidivgefährdet.',
				ar: 'انغلقت قرحة وريدية سابقة. لا يعود الطرف إلى فئة أدنى ويبقى عرضة للنكس.',
			},
			patient: {
				en: 'A leg wound caused by weak veins has healed. Such wounds can return, so report any new break in the skin early.',
				de: 'Ein offenes Bein durch Venenschwäche ist verheilt. Solche Wunden können wiederkommen; melden Sie neue offene Stellen früh.',
				ar: 'التأم جرح في الساق سببه ضعف الأوردة. قد تعود هذه الجروح، فأبلغ مبكرًا عن أي تشقق جديد في الجلد.',
			},
		},
		c6: {
			label: { en: 'Active ulcer', de: 'Florides Ulkus', ar: 'قرحة نشطة' },
			physician: {
				en: 'There is a full-thickness skin defect sustained by venous disease. Arterial disease can coexist; follow your local leg ulcer pathway.',
				de: 'Es besteht ein venös unterhaltener Defekt aller Hautschichten. Eine pAVK kann zugleich vorliegen; folgen Sie Ihrem lokalen Standard zum Ulcus cruris.',
				ar: 'يوجد فقد لكامل سماكة الجلد يديمه المرض الوريدي. قد يرافقه مرض شرياني، فاتبع البروتوكول المحلي لقرحة الساق.',
			},
			patient: {
				en: 'The open wound on your leg needs professional care in the next few days. With fever or redness that spreads from the wound, get medical help now.',
				de: 'Die offene Wunde am Bein braucht in den nächsten Tagen fachliche Versorgung. Bei Fieber oder einer Rötung, die sich um die Wunde ausbreitet, holen Sie sofort ärztliche Hilfe.',
				ar: 'يحتاج الجرح المفتوح في ساقك إلى رعاية مختصة خلال الأيام القادمة. عند الحمى أو انتشار الاحمرار حول الجرح، اطلب المساعدة الطبية الآن.',
			},
		},
		c6r: {
			label: { en: 'Recurrent active ulcer', de: 'Rezidivulkus', ar: 'قرحة نشطة ناكسة' },
			physician: {
				en: 'Ulceration after earlier healing has had its own subclass since 2020. It can reflect persisting reflux or obstruction, which your local leg ulcer pathway addresses.',
				de: 'Ein Ulkus nach früherer Abheilung hat seit 2020 eine eigene Unterklasse. Dahinter können fortbestehender Reflux oder eine Obstruktion stehen; hierfür gilt Ihr lokaler Ulkus-Standard.',
				ar: 'للتقرح بعد التئام سابق فئة فرعية خاصة منذ 2020. قد يعكس ارتجاعًا أو انسدادًا مستمرًا يتناوله البروتوكول المحلي لقرحة الساق.',
			},
			patient: {
				en: 'A leg wound has opened again after healing. Contact your wound care team promptly, and the same day if you have a fever.',
				de: 'Eine Wunde am Bein hat sich nach der Heilung wieder geöffnet. Wenden Sie sich zeitnah an Ihr Wundteam, bei Fieber noch am selben Tag.',
				ar: 'انفتح جرح في الساق من جديد بعد التئامه. تواصل سريعًا مع فريق العناية بالجروح، وفي اليوم نفسه إن أصابتك حمى.',
			},
		},
	},
}
