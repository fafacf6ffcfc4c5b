export const text = {
	name: { en: 'Fontaine stage', de: 'Fontaine-Stadium', ar: 'مراحل فونتين' },
	aliases: {
		en: ['Fontaine', 'Leriche-Fontaine classification'],
		de: ['Fontaine', 'pAVK-Stadien nach Fontaine'],
		ar: ['فونتين', 'تصنيف فونتان'],
	},
	keywords: {
		en: [
			'peripheral artery disease',
			'PAD',
			'intermittent claudication',
			'walking distance',
			'rest pain',
			'critical limb ischemia',
			'gangrene',
			'PVD',
		],
		de: [
			'pAVK',
			'periphere arterielle Verschlusskrankheit',
			'Schaufensterkrankheit',
			'Claudicatio intermittens',
			'Gehstrecke',
			'Ruheschmerz',
			'Raucherbein',
		],
		ar: [
			'مرض الشرايين المحيطية',
			'العرج المتقطع',
			'مسافة المشي',
			'ألم الراحة',
			'نقص تروية الأطراف',
			'غرغرينا',
			'انسداد شرايين الساق',
		],
	},
	purpose: {
		en: 'Clinical stage of peripheral artery disease',
		de: 'Klinisches Stadium der peripheren arteriellen Verschlusskrankheit',
		ar: 'المرحلة السريرية لمرض الشرايين المحيطية',
	},
	variant: {
		en: 'Fontaine 1954, stage II split at 200 m',
		de: 'Fontaine 1954, Stadium II bei 200 m geteilt',
		ar: 'تصنيف Fontaine 1954 مع تقسيم المرحلة II عند 200 متر',
	},
	population: {
		en: 'Adults with established chronic artery disease of the legs, not acute limb ischaemia.',
		de: 'Erwachsene mit gesicherter chronischer pAVK der Beine, nicht mit akuter Extremitätenischämie.',
		ar: 'البالغون المصابون بمرض شرياني مزمن مثبت في الساقين، لا بإقفار الطرف الحاد.',
	},
	pitfalls: [
		{
			en: 'The stages are not interchangeable with the Rutherford categories.',
			de: 'Die Stadien sind nicht mit den Rutherford-Kategorien austauschbar.',
			ar: 'لا تحل هذه المراحل محل فئات رذرفورد.',
		},
		{
			en: 'Neuropathy or limited walking can hide the pain of advanced disease.',
			de: 'Neuropathie oder geringe Gehfähigkeit können die Schmerzen einer fortgeschrittenen pAVK verdecken.',
			ar: 'قد يخفي اعتلال الأعصاب أو قلة المشي ألم المرض المتقدم.',
		},
		{
			en: 'The split of stage II at 200 m is a convention.',
			de: 'Die Teilung von Stadium II bei 200 m ist eine Konvention.',
			ar: 'تقسيم المرحلة II عند 200 متر أمر اصطلاحي.',
		},
	],
	inputs: {
		symptoms: {
			label: {
				en: 'Most severe finding in the leg',
				de: 'Schwerster Befund am Bein',
				ar: 'أشد الموجودات في الساق',
			},
			hint: {
				en: 'Claudication is muscle pain that comes with walking and eases with rest',
				de: 'Claudicatio ist Muskelschmerz, der beim Gehen auftritt und in Ruhe nachlässt',
				ar: 'العرج ألم عضلي يظهر بالمشي ويزول بالراحة',
			},
			options: {
				i: {
					label: { en: 'No symptoms', de: 'Keine Beschwerden', ar: 'لا أعراض' },
					hint: {
						en: 'Narrowing known only from examination',
						de: 'Stenose nur als Untersuchungsbefund bekannt',
						ar: 'تضيق معروف بالفحص فقط',
					},
				},
				iia: {
					label: {
						en: 'Claudication after more than 200 m',
						de: 'Claudicatio nach mehr als 200 m',
						ar: 'عرج بعد أكثر من 200 متر',
					},
				},
				iib: {
					label: {
						en: 'Claudication within 200 m',
						de: 'Claudicatio nach höchstens 200 m',
						ar: 'عرج بعد 200 متر فأقل',
					},
				},
				iii: {
					label: { en: 'Ischaemic pain at rest', de: 'Ischämischer Ruheschmerz', ar: 'ألم إقفاري في الراحة' },
					hint: {
						en: 'Typically in the forefoot at night, eased by lowering the leg',
						de: 'Typisch nachts im Vorfuß, besser bei Tieflagerung',
						ar: 'عادةً في مقدم القدم ليلًا، ويخف بتدلية الساق',
					},
				},
				iv: {
					label: {
						en: 'Ulcer, necrosis or gangrene',
						de: 'Ulkus, Nekrose oder Gangrän',
						ar: 'قرحة أو نخر أو غرغرينا',
					},
					hint: { en: 'Caused by the ischaemia', de: 'Als Folge der Ischämie', ar: 'بسبب نقص التروية' },
				},
			},
		},
	},
	bands: {
		i: {
			label: { en: 'Asymptomatic', de: 'Asymptomatisch', ar: 'دون أعراض' },
			physician: {
				en: 'Arterial disease is present without limiting the leg. It still marks systemic atherosclerosis, which your local prevention guideline addresses.',
				de: 'Die pAVK schränkt das Bein nicht ein. Sie zeigt dennoch eine systemische Atherosklerose an, für die Ihre lokale Präventionsleitlinie gilt.',
				ar: 'المرض الشرياني موجود دون أن يقيّد الساق. وهو مع ذلك دليل على تصلب عصيدي جهازي تتناوله إرشادات الوقاية المحلية.',
			},
			patient: {
				en: 'The narrowed leg arteries cause you no trouble at present. Arteries of the heart and brain can be affected too, so raise it at your next check-up.',
				de: 'Die verengten Beinarterien machen Ihnen derzeit keine Beschwerden. Auch Gefäße von Herz und Gehirn können betroffen sein; sprechen Sie das bei der nächsten Kontrolle an.',
				ar: 'لا يسبب لك تضيق شرايين الساق متاعب حاليًا. قد تتأثر شرايين القلب والدماغ أيضًا، فاذكر ذلك في مراجعتك القادمة.',
			},
		},
		iia: {
			label: { en: 'Mild claudication', de: 'Leichte Claudicatio', ar: 'عرج خفيف' },
			physician: {
				en: 'Perfusion falls short only on longer walks, with a pain-free distance above 200 m. Reported distances are imprecise; record them as your local vascular pathway specifies.',
				de: 'Die Durchblutung reicht erst bei längerem Gehen nicht aus; die schmerzfreie Gehstrecke liegt über 200 m. Eigenangaben sind ungenau; erfassen Sie die Strecke nach lokalem Gefäß-Standard.',
				ar: 'لا تقصر التروية إلا في المشي الطويل، والمسافة الخالية من الألم أكثر من 200 متر. تقدير المريض للمسافة غير دقيق، فوثّقها وفق البروتوكول الوعائي المحلي.',
			},
			patient: {
				en: 'Your leg muscles run short of blood on longer walks. Tell your doctor if the distance that you manage gets shorter.',
				de: 'Bei längeren Wegen bekommen Ihre Beinmuskeln zu wenig Blut. Geben Sie in der Praxis Bescheid, wenn Ihre Gehstrecke kürzer wird.',
				ar: 'لا يصل إلى عضلات ساقك دم كافٍ في المشي الطويل. أخبر طبيبك إذا قصرت المسافة التي تستطيع قطعها.',
			},
		},
		iib: {
			label: { en: 'Limiting claudication', de: 'Einschränkende Claudicatio', ar: 'عرج مقيِّد' },
			physician: {
				en: 'Pain starts within 200 m, while perfusion at rest is still sufficient. Local vascular pathways weigh the effect on daily life more than the distance itself.',
				de: 'Der Schmerz beginnt innerhalb von 200 m, die Ruhedurchblutung reicht noch aus. Lokale Gefäß-Standards gewichten die Einschränkung im Alltag stärker als die Strecke selbst.',
				ar: 'يبدأ الألم خلال 200 متر، وتبقى التروية في الراحة كافية. تولي البروتوكولات الوعائية المحلية الأثر في الحياة اليومية وزنًا أكبر من المسافة نفسها.',
			},
			patient: {
				en: 'Poor blood flow makes your leg hurt even on short walks. Arrange a visit to your doctor soon, and go at once if the foot starts to hurt at rest.',
				de: 'Wegen der schlechten Durchblutung schmerzt Ihr Bein schon auf kurzen Wegen. Vereinbaren Sie bald einen Termin und gehen Sie sofort, wenn der Fuß in Ruhe schmerzt.',
				ar: 'يسبب ضعف تدفق الدم ألمًا في ساقك حتى في المشي القصير. رتّب زيارة قريبة لطبيبك، واذهب فورًا إذا بدأت القدم تؤلمك في الراحة.',
			},
		},
		iii: {
			label: { en: 'Rest pain', de: 'Ruheschmerz', ar: 'ألم الراحة' },
			physician: {
				en: 'Perfusion no longer meets resting demand, which falls within chronic limb-threatening ischaemia. Your urgent local vascular pathway applies.',
				de: 'Die Durchblutung deckt den Ruhebedarf nicht mehr; das zählt zur kritischen Extremitätenischämie. Es gilt Ihr lokaler Standard für dringliche Gefäßbefunde.',
				ar: 'لم تعد التروية تلبي حاجة الراحة، ويندرج ذلك ضمن الإقفار المزمن المهدد للطرف. ينطبق البروتوكول الوعائي المحلي العاجل.',
			},
			patient: {
				en: 'Pain at rest can mean that too little blood reaches the foot to keep it healthy. Get medical help now.',
				de: 'Schmerzen in Ruhe können bedeuten, dass zu wenig Blut ankommt, um den Fuß zu erhalten. Holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يعني الألم في الراحة أن الدم الواصل إلى القدم لا يكفي لسلامتها. اطلب المساعدة الطبية الآن.',
			},
		},
		iv: {
			label: { en: 'Tissue loss', de: 'Gewebeverlust', ar: 'فقد النسج' },
			physician: {
				en: 'Ischaemic tissue loss is the most advanced stage and threatens the limb, more so with infection. Follow your local limb salvage pathway without delay.',
				de: 'Ischämischer Gewebeverlust ist das höchste Stadium und bedroht die Extremität, besonders bei Infektion. Folgen Sie unverzüglich Ihrem lokalen Standard zum Extremitätenerhalt.',
				ar: 'فقد النسج الإقفاري أشد المراحل ويهدد الطرف، ولا سيما مع العدوى. اتبع البروتوكول المحلي لإنقاذ الطرف دون تأخير.',
			},
			patient: {
				en: 'A wound or dead tissue from poor blood flow puts the leg in danger. Get medical help now.',
				de: 'Eine Wunde oder abgestorbenes Gewebe durch Mangeldurchblutung gefährdet das Bein. Holen Sie sofort ärztliche Hilfe.',
				ar: 'الجرح أو النسيج الميت الناتج عن ضعف تدفق الدم يعرّض الساق للخطر. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
