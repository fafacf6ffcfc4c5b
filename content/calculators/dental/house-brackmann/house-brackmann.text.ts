export const text = {
	name: { en: 'House-Brackmann grade', de: 'House-Brackmann-Grad', ar: 'درجة هاوس-براكمان' },
	aliases: {
		en: ['House-Brackmann', 'HB grade', 'facial nerve grading system'],
		de: ['House-Brackmann', 'House-Brackmann-Skala'],
		ar: ['هاوس براكمان', 'مقياس هاوس براكمان'],
	},
	keywords: {
		en: [
			'facial palsy',
			'Bell’s palsy',
			'facial nerve',
			'facial paralysis',
			'facial droop',
			'eye closure',
			'synkinesis',
			'seventh cranial nerve',
			'CN VII',
		],
		de: [
			'Fazialisparese',
			'Gesichtslähmung',
			'Nervus facialis',
			'Bell-Parese',
			'hängender Mundwinkel',
			'Lidschluss',
			'Synkinesien',
			'Facialisparese',
		],
		ar: ['شلل العصب الوجهي', 'العصب السابع', 'شلل بيل', 'شلل الوجه', 'اللقوة', 'أبو وجه', 'إغلاق العين'],
	},
	purpose: {
		en: 'Severity of peripheral facial palsy',
		de: 'Schweregrad einer peripheren Fazialisparese',
		ar: 'شدة شلل العصب الوجهي المحيطي',
	},
	variant: {
		en: 'Global grades I–VI, 1985',
		de: 'Gesamtgrade I–VI, 1985',
		ar: 'الدرجات الإجمالية I–VI لعام 1985',
	},
	population: {
		en: 'Patients with a peripheral facial nerve palsy, including during recovery.',
		de: 'Personen mit peripherer Fazialisparese, auch im Heilungsverlauf.',
		ar: 'المصابون بشلل محيطي في العصب الوجهي، ويشمل ذلك فترة التعافي.',
	},
	pitfalls: [
		{
			en: 'One grade covers the whole face, so it misses single-branch injuries and small changes.',
			de: 'Ein Grad gilt für das ganze Gesicht; Läsionen einzelner Äste und kleine Veränderungen gehen unter.',
			ar: 'تغطي درجة واحدة الوجه كله، فتغفل إصابات الفروع المنفردة والتغيرات الصغيرة.',
		},
		{
			en: 'It is not the regional Facial Nerve Grading Scale 2.0 of 2009.',
			de: 'Es handelt sich nicht um die regionale Facial Nerve Grading Scale 2.0 von 2009.',
			ar: 'يختلف عن مقياس العصب الوجهي الناحي 2.0 الصادر عام 2009.',
		},
	],
	inputs: {
		facialFunction: {
			label: {
				en: 'Function of the affected side',
				de: 'Funktion der betroffenen Seite',
				ar: 'وظيفة الجانب المصاب',
			},
			hint: {
				en: 'Observe at rest, then while raising the brows, closing the eyes and smiling',
				de: 'In Ruhe beobachten, dann bei Stirnrunzeln, Lidschluss und Lächeln',
				ar: 'راقب الوجه في الراحة، ثم عند رفع الحاجبين وإغلاق العينين والابتسام',
			},
			options: {
				i: {
					label: {
						en: 'Normal movement throughout',
						de: 'Überall normale Beweglichkeit',
						ar: 'حركة طبيعية في كل المناطق',
					},
				},
				ii: {
					label: {
						en: 'Slight weakness, eye closes easily',
						de: 'Leichte Schwäche, Lidschluss mühelos',
						ar: 'ضعف طفيف والعين تُغلق بسهولة',
					},
					hint: {
						en: 'Seen only on close inspection; forehead moves fairly well; slightly uneven smile',
						de: 'Nur bei genauem Hinsehen erkennbar; Stirn recht gut beweglich; Lächeln leicht asymmetrisch',
						ar: 'لا يُرى إلا بالتدقيق، وحركة الجبهة جيدة نسبيًا، والابتسامة غير متناظرة قليلًا',
					},
				},
				iii: {
					label: {
						en: 'Obvious weakness, eye closes with effort',
						de: 'Deutliche Schwäche, Lidschluss mit Anstrengung',
						ar: 'ضعف واضح والعين تُغلق بجهد',
					},
					hint: {
						en: 'Not disfiguring; symmetric at rest; some forehead movement; synkinesis may be noticeable',
						de: 'Nicht entstellend; in Ruhe symmetrisch; Stirn etwas beweglich; Synkinesien möglich',
						ar: 'غير مشوِّه، ومتناظر في الراحة، مع بعض حركة الجبهة، وقد تُلاحظ حركات مصاحبة',
					},
				},
				iv: {
					label: {
						en: 'Marked weakness, eye does not close fully',
						de: 'Ausgeprägte Schwäche, Lidschluss unvollständig',
						ar: 'ضعف بيّن والعين لا تُغلق تمامًا',
					},
					hint: {
						en: 'Symmetric at rest; no forehead movement; mouth uneven at full effort',
						de: 'In Ruhe symmetrisch; Stirn unbeweglich; Mund bei voller Anstrengung asymmetrisch',
						ar: 'متناظر في الراحة، ولا حركة في الجبهة، والفم غير متناظر بأقصى جهد',
					},
				},
				v: {
					label: {
						en: 'Barely any movement, asymmetric at rest',
						de: 'Kaum Bewegung, in Ruhe asymmetrisch',
						ar: 'حركة لا تكاد تُرى مع عدم تناظر في الراحة',
					},
					hint: {
						en: 'No forehead movement; incomplete eye closure; slight movement of the mouth',
						de: 'Stirn unbeweglich; Lidschluss unvollständig; geringe Mundbewegung',
						ar: 'لا حركة في الجبهة، وإغلاق العين ناقص، وحركة الفم طفيفة',
					},
				},
				vi: { label: { en: 'No movement', de: 'Keine Bewegung', ar: 'لا حركة' } },
			},
		},
	},
	bands: {
		i: {
			label: { en: 'Normal function', de: 'Normale Funktion', ar: 'وظيفة طبيعية' },
			physician: {
				en: 'Facial function is normal in every region; after a palsy this is complete recovery.',
				de: 'Die Gesichtsmotorik ist in allen Regionen normal; nach einer Parese ist das die vollständige Erholung.',
				ar: 'وظيفة الوجه طبيعية في كل المناطق، ويعني ذلك بعد الشلل تعافيًا تامًا.',
			},
			patient: {
				en: 'Your forehead, eyelids and mouth all move normally.',
				de: 'Stirn, Augenlider und Mund bewegen sich bei Ihnen normal.',
				ar: 'تتحرك جبهتك وجفناك وفمك حركة طبيعية.',
			},
		},
		ii: {
			label: { en: 'Mild dysfunction', de: 'Leichte Funktionsstörung', ar: 'خلل خفيف' },
			physician: {
				en: 'Weakness shows only on close inspection, with complete eye closure at minimal effort. Any synkinesis is very slight.',
				de: 'Die Schwäche fällt nur bei genauer Betrachtung auf, der Lidschluss gelingt mit minimaler Anstrengung. Synkinesien sind allenfalls sehr gering.',
				ar: 'لا يظهر الضعف إلا بالتدقيق، وتُغلق العين تمامًا بأدنى جهد. الحركات المصاحبة طفيفة جدًا إن وُجدت.',
			},
			patient: {
				en: 'One side of your face is slightly weak, which others may hardly notice. Tell your doctor if it gets weaker.',
				de: 'Eine Gesichtshälfte ist leicht geschwächt, was anderen kaum auffallen dürfte. Geben Sie in der Praxis Bescheid, wenn die Schwäche zunimmt.',
				ar: 'في أحد جانبي وجهك ضعف طفيف قد لا يلاحظه الآخرون. أخبر طبيبك إذا ازداد الضعف.',
			},
		},
		iii: {
			label: { en: 'Moderate dysfunction', de: 'Mäßige Funktionsstörung', ar: 'خلل متوسط' },
			physician: {
				en: 'The difference between the sides is obvious but not disfiguring. Complete eye closure with effort separates this grade from IV.',
				de: 'Der Seitenunterschied ist deutlich, aber nicht entstellend. Der mit Anstrengung vollständige Lidschluss trennt diesen Grad von IV.',
				ar: 'الفرق بين الجانبين واضح لكنه غير مشوِّه. إغلاق العين التام بجهد يميّز هذه الدرجة عن IV.',
			},
			patient: {
				en: 'The weakness is easy to see, but you can still close the eye if you try. Report a dry or sore eye to your doctor.',
				de: 'Die Schwäche ist gut sichtbar, doch mit Anstrengung können Sie das Auge noch schließen. Melden Sie ein trockenes oder gereiztes Auge in der Praxis.',
				ar: 'الضعف ظاهر، لكنك ما زلت تستطيع إغلاق العين إذا حاولت. أبلغ طبيبك عن جفاف العين أو تهيجها.',
			},
		},
		iv: {
			label: { en: 'Moderately severe', de: 'Mäßig schwere Störung', ar: 'خلل متوسط إلى شديد' },
			physician: {
				en: 'Eye closure is incomplete and the forehead is still, while resting tone is preserved. The cornea is exposed from this grade on; see your local facial palsy pathway.',
				de: 'Der Lidschluss ist unvollständig und die Stirn unbeweglich, der Ruhetonus bleibt erhalten. Ab diesem Grad ist die Hornhaut gefährdet; siehe Ihren lokalen Standard zur Fazialisparese.',
				ar: 'إغلاق العين ناقص والجبهة ساكنة، مع بقاء المقوية في الراحة. تنكشف القرنية بدءًا من هذه الدرجة، فراجع البروتوكول المحلي لشلل الوجه.',
			},
			patient: {
				en: 'Your eye does not close fully, so it can dry out and be damaged. Ask a doctor today how to protect it.',
				de: 'Ihr Auge schließt nicht ganz und kann austrocknen und Schaden nehmen. Fragen Sie noch heute ärztlich nach, wie Sie es schützen.',
				ar: 'عينك لا تُغلق تمامًا، فقد تجف وتتأذى. اسأل طبيبًا اليوم عن طريقة حمايتها.',
			},
		},
		v: {
			label: { en: 'Severe dysfunction', de: 'Schwere Funktionsstörung', ar: 'خلل شديد' },
			physician: {
				en: 'Only a trace of movement remains and the face is asymmetric at rest, yet the palsy is still incomplete. Corneal exposure is the first concern of local pathways.',
				de: 'Es bleibt nur eine Spur von Bewegung bei Asymmetrie in Ruhe, die Parese ist aber noch inkomplett. In lokalen Standards steht die Hornhautexposition im Vordergrund.',
				ar: 'لم يبق إلا أثر للحركة والوجه غير متناظر في الراحة، لكن الشلل ما زال غير تام. انكشاف القرنية أول ما تُعنى به البروتوكولات المحلية.',
			},
			patient: {
				en: 'One side of your face droops and hardly moves, leaving the eye unprotected. See a doctor today unless this is already being cared for.',
				de: 'Eine Gesichtshälfte hängt und bewegt sich kaum, das Auge ist ungeschützt. Gehen Sie heute zum Arzt, falls das nicht schon betreut wird.',
				ar: 'أحد جانبي وجهك متدلٍّ ولا يكاد يتحرك، فتبقى العين دون حماية. راجع طبيبًا اليوم ما لم تكن الحالة قيد المتابعة.',
			},
		},
		vi: {
			label: { en: 'Total paralysis', de: 'Vollständige Lähmung', ar: 'شلل تام' },
			physician: {
				en: 'There is no voluntary movement. Complete palsy recovers less reliably than incomplete palsy and endangers the cornea; your local facial palsy pathway sets the urgency.',
				de: 'Es gibt keine Willkürbewegung. Die komplette Parese erholt sich weniger zuverlässig als die inkomplette und gefährdet die Hornhaut; die Dringlichkeit regelt Ihr lokaler Standard.',
				ar: 'لا توجد حركة إرادية. تعافي الشلل التام أقل ضمانًا من غير التام وهو يهدد القرنية، ويحدد البروتوكول المحلي درجة الاستعجال.',
			},
			patient: {
				en: 'One side of your face does not move at all, and the eye cannot blink. It needs medical attention today, and at once if the eye is red or painful or your sight changes.',
				de: 'Eine Gesichtshälfte bewegt sich gar nicht, und das Auge kann nicht blinzeln. Das gehört heute in ärztliche Hände, bei rotem oder schmerzendem Auge oder Sehstörung sofort.',
				ar: 'أحد جانبي وجهك لا يتحرك مطلقًا والعين لا ترمش. يستدعي ذلك عناية طبية اليوم، وفورًا إذا احمرّت العين أو آلمتك أو تغيّر بصرك.',
			},
		},
	},
	alerts: {
		centralCause: {
			physician: {
				en: 'The grade assumes a peripheral palsy. Forehead sparing or other neurological signs point to a central cause.',
				de: 'Der Grad setzt eine periphere Parese voraus. Eine ausgesparte Stirn oder weitere neurologische Zeichen sprechen für eine zentrale Ursache.',
				ar: 'تفترض الدرجة شللًا محيطيًا. سلامة الجبهة أو وجود علامات عصبية أخرى يشيران إلى سبب مركزي.',
			},
			patient: {
				en: 'Sudden weakness of the face can be a stroke. If no doctor has examined it yet, get medical help now.',
				de: 'Eine plötzliche Gesichtslähmung kann ein Schlaganfall sein. Wurde sie noch nicht untersucht, holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يكون ضعف الوجه المفاجئ سكتة دماغية. إن لم يفحصه طبيب بعد فاطلب المساعدة الطبية الآن.',
			},
		},
	},
}
