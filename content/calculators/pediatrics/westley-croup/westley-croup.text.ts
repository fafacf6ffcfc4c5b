const withAgitation = { label: { en: 'When agitated', de: 'Bei Aufregung', ar: 'عند الهياج' } }
const atRest = { label: { en: 'At rest', de: 'In Ruhe', ar: 'في الراحة' } }

export const text = {
	name: { en: 'Westley croup score', de: 'Westley-Krupp-Score', ar: 'مقياس ويستلي للخانوق' },
	aliases: { en: ['Westley', 'croup score'], de: ['Westley', 'Krupp-Score'], ar: ['ويستلي', 'وستلي'] },
	keywords: {
		en: [
			'croup',
			'barking cough',
			'stridor',
			'laryngotracheitis',
			'laryngotracheobronchitis',
			'noisy breathing child',
			'retractions',
		],
		de: [
			'Pseudokrupp',
			'Krupp',
			'bellender Husten',
			'Stridor',
			'subglottische Laryngitis',
			'Krupphusten',
			'Atemnot Kind',
			'Einziehungen',
		],
		ar: ['خانوق', 'كروب', 'سعال نباحي', 'صرير', 'التهاب الحنجرة والرغامى', 'كحة نباحية', 'صعوبة تنفس الطفل'],
	},
	purpose: { en: 'Severity of croup', de: 'Schweregrad des Pseudokrupps', ar: 'شدة الخانوق' },
	variant: {
		en: 'Westley 1978, severe from 6 points',
		de: 'Westley 1978, schwer ab 6 Punkten',
		ar: 'نسخة Westley 1978، شديد من 6 نقاط',
	},
	population: {
		en: 'Infants and young children with viral croup.',
		de: 'Säuglinge und Kleinkinder mit viralem Krupp.',
		ar: 'الرضع وصغار الأطفال المصابون بالخانوق الفيروسي.',
	},
	pitfalls: [
		{
			en: 'The bands are later conventions, and the cut-off for severe croup differs between sources.',
			de: 'Die Bereiche sind spätere Konventionen; die Grenze zum schweren Krupp unterscheidet sich je nach Quelle.',
			ar: 'الفئات اصطلاحات لاحقة، ويختلف حد الخانوق الشديد بين المصادر.',
		},
		{
			en: 'Stridor and retractions can fade as a child tires.',
			de: 'Stridor und Einziehungen können nachlassen, wenn das Kind sich erschöpft.',
			ar: 'قد يخف الصرير والسحب الضلعي حين يُنهَك الطفل.',
		},
		{
			en: 'The score does not distinguish croup from epiglottitis, bacterial tracheitis or a foreign body.',
			de: 'Der Score unterscheidet Krupp nicht von Epiglottitis, bakterieller Tracheitis oder Fremdkörper.',
			ar: 'لا يميّز المقياس الخانوق عن التهاب لسان المزمار أو التهاب الرغامى الجرثومي أو الجسم الأجنبي.',
		},
	],
	inputs: {
		levelOfConsciousness: {
			label: { en: 'Consciousness', de: 'Bewusstsein', ar: 'الوعي' },
			hint: {
				en: 'Normal sleep counts as normal',
				de: 'Normaler Schlaf zählt als normal',
				ar: 'النوم المعتاد يُعدّ طبيعيًا',
			},
			options: {
				normal: { label: { en: 'Normal', de: 'Normal', ar: 'طبيعي' } },
				disoriented: { label: { en: 'Disoriented', de: 'Desorientiert', ar: 'مشوّش' } },
			},
		},
		cyanosis: {
			label: { en: 'Cyanosis', de: 'Zyanose', ar: 'الزرقة' },
			hint: {
				en: 'Blue lips or tongue on room air',
				de: 'Blaue Lippen oder Zunge unter Raumluft',
				ar: 'ازرقاق الشفتين أو اللسان في هواء الغرفة',
			},
			options: {
				none: { label: { en: 'None', de: 'Keine', ar: 'لا توجد' } },
				'with-agitation': withAgitation,
				'at-rest': atRest,
			},
		},
		stridor: {
			label: { en: 'Stridor', de: 'Stridor', ar: 'الصرير' },
			hint: {
				en: 'A harsh sound on breathing in',
				de: 'Raues Geräusch beim Einatmen',
				ar: 'صوت خشن أثناء الشهيق',
			},
			options: {
				none: { label: { en: 'None', de: 'Keiner', ar: 'لا يوجد' } },
				'with-agitation': withAgitation,
				'at-rest': atRest,
			},
		},
		airEntry: {
			label: { en: 'Air entry', de: 'Lufteintritt', ar: 'دخول الهواء' },
			hint: {
				en: 'Breath sounds on auscultation',
				de: 'Atemgeräusch bei der Auskultation',
				ar: 'أصوات التنفس بالإصغاء',
			},
			options: {
				normal: { label: { en: 'Normal', de: 'Normal', ar: 'طبيعي' } },
				decreased: { label: { en: 'Decreased', de: 'Vermindert', ar: 'ناقص' } },
				'markedly-decreased': {
					label: { en: 'Markedly decreased', de: 'Stark vermindert', ar: 'ناقص بشدة' },
				},
			},
		},
		retractions: {
			label: { en: 'Retractions', de: 'Einziehungen', ar: 'السحب الضلعي' },
			hint: {
				en: 'Indrawing above the sternum, or between or below the ribs',
				de: 'Jugulär, interkostal oder subkostal',
				ar: 'انسحاب الجلد فوق القص أو بين الأضلاع أو تحتها',
			},
			options: {
				none: { label: { en: 'None', de: 'Keine', ar: 'لا يوجد' } },
				mild: { label: { en: 'Mild', de: 'Leicht', ar: 'خفيف' } },
				moderate: { label: { en: 'Moderate', de: 'Mäßig', ar: 'متوسط' } },
				severe: { label: { en: 'Severe', de: 'Schwer', ar: 'شديد' } },
			},
		},
	},
	alerts: {
		lateSign: {
			physician: {
				en: 'Cyanosis or altered consciousness is a late sign of airway obstruction at any total.',
				de: 'Zyanose oder Bewusstseinsstörung ist bei jedem Punktwert ein Spätzeichen der Atemwegsobstruktion.',
				ar: 'الزرقة أو تبدّل الوعي علامة متأخرة على انسداد مجرى الهواء أيًا كان المجموع.',
			},
			patient: {
				en: 'Blue lips or confusion in a child with croup is an emergency, whatever the score. Get medical help now.',
				de: 'Blaue Lippen oder Verwirrtheit bei einem Kind mit Pseudokrupp sind bei jedem Wert ein Notfall. Holen Sie sofort ärztliche Hilfe.',
				ar: 'ازرقاق الشفتين أو التشوش لدى طفل مصاب بالخانوق حالة طارئة مهما كانت النتيجة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
	bandGroups: {
		stridorAtRest: { en: 'With stridor at rest', de: 'Mit Ruhestridor', ar: 'مع صرير في الراحة' },
	},
	bands: {
		mild: {
			label: { en: 'Mild', de: 'Leicht', ar: 'خفيف' },
			physician: {
				en: 'Up to 2 points usually means a barking cough with little obstruction. Many local croup pathways count any stridor at rest as at least moderate.',
				de: 'Bis 2 Punkte besteht meist bellender Husten mit geringer Obstruktion. Viele lokale Krupp-Standards werten jeden Ruhestridor als mindestens mittelschwer.',
				ar: 'المجموع حتى 2 يعني عادة سعالًا نباحيًا مع انسداد طفيف. تعدّ بروتوكولات محلية كثيرة للخانوق أي صرير في الراحة متوسط الشدة على الأقل.',
			},
			patient: {
				en: 'The child’s airway seems only slightly narrowed, but croup often worsens at night. If breathing is noisy at rest or the chest pulls in, get medical help now.',
				de: 'Die Atemwege des Kindes scheinen nur leicht verengt, doch Pseudokrupp wird nachts oft schlimmer. Pfeift die Atmung in Ruhe oder zieht sich der Brustkorb ein, holen Sie sofort ärztliche Hilfe.',
				ar: 'يبدو مجرى تنفس الطفل ضيقًا قليلًا فقط، لكن الخانوق كثيرًا ما يشتد ليلًا. إذا صار للتنفس صوت في الراحة أو انسحب الصدر إلى الداخل، اطلب المساعدة الطبية الآن.',
			},
		},
		moderate: {
			label: { en: 'Moderate', de: 'Mittelschwer', ar: 'متوسط' },
			physician: {
				en: 'Stridor at rest with retractions is typical of this range. Obstruction can worsen quickly, so check your local croup pathway.',
				de: 'Typisch für diesen Bereich ist Ruhestridor mit Einziehungen. Die Obstruktion kann rasch zunehmen; prüfen Sie Ihren lokalen Krupp-Standard.',
				ar: 'الصرير في الراحة مع السحب الضلعي نموذجي لهذا المجال. قد يشتد الانسداد بسرعة، فراجع البروتوكول المحلي للخانوق.',
			},
			patient: {
				en: 'The child is having to work to breathe. Keep them calm and upright. Get medical help now.',
				de: 'Das Kind muss sich beim Atmen anstrengen. Beruhigen Sie es und halten Sie es aufrecht. Holen Sie sofort ärztliche Hilfe.',
				ar: 'يبذل الطفل جهدًا ليتنفس. أبقِه هادئًا وفي وضع الجلوس. اطلب المساعدة الطبية الآن.',
			},
		},
		severe: {
			label: { en: 'Severe', de: 'Schwer', ar: 'شديد' },
			physician: {
				en: 'Prominent stridor and marked retractions are typical of severe croup. Distress worsens the obstruction; your local pathway for severe croup applies.',
				de: 'Ausgeprägter Stridor und deutliche Einziehungen sind typisch für den schweren Krupp. Aufregung verstärkt die Obstruktion; es gilt Ihr lokaler Standard für den schweren Krupp.',
				ar: 'الصرير البارز والسحب الضلعي الواضح نموذجيان للخانوق الشديد. يزيد الانفعال الانسداد، والمرجع هو البروتوكول المحلي للخانوق الشديد.',
			},
			patient: {
				en: 'The child’s airway is badly narrowed, and too little air may be getting through. Get medical help now.',
				de: 'Die Atemwege des Kindes sind stark verengt, und es bekommt womöglich zu wenig Luft. Holen Sie sofort ärztliche Hilfe.',
				ar: 'مجرى تنفس الطفل ضيق بشدة وقد لا يمر منه هواء كافٍ. اطلب المساعدة الطبية الآن.',
			},
		},
		'impending-failure': {
			label: { en: 'Impending respiratory failure', de: 'Drohendes Atemversagen', ar: 'فشل تنفسي وشيك' },
			physician: {
				en: 'From 12 points, respiratory arrest can follow quickly, and a quieter child may be exhausted. Follow your local paediatric airway emergency pathway.',
				de: 'Ab 12 Punkten kann rasch ein Atemstillstand folgen; ein leiser werdendes Kind kann erschöpft sein. Folgen Sie Ihrem lokalen Standard für den kindlichen Atemwegsnotfall.',
				ar: 'عند 12 نقطة فأكثر قد يتوقف التنفس سريعًا، وقد يعني هدوء الطفل الإنهاك. اتبع البروتوكول المحلي لطوارئ مجرى الهواء لدى الأطفال.',
			},
			patient: {
				en: 'The child could soon become unable to breathe. Call the emergency number and get medical help now.',
				de: 'Das Kind könnte bald nicht mehr atmen können. Wählen Sie den Notruf und holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يعجز الطفل عن التنفس قريبًا. اتصل برقم الطوارئ واطلب المساعدة الطبية الآن.',
			},
		},
	},
}
