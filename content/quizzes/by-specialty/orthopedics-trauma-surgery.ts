import type { Quiz } from '../quiz'

export const orthopedicsTraumaSurgeryQuiz: Quiz = {
	id: 'orthopedics-trauma-surgery',
	specialtyId: 'orthopedics-trauma-surgery',
	iconCategoryId: 'musculoskeletal',
	title: {
		en: 'Falls, twists and fractures',
		de: 'Gestürzt, verdreht, gebrochen',
		ar: 'سقوط والتواءات وكسور',
	},
	questions: [
		{
			scenario: {
				en: 'A footballer has twisted her ankle and has pain around the outer malleolus. Which finding makes the Ottawa ankle rule positive?',
				de: 'Eine Fußballerin ist umgeknickt und hat Schmerzen am Außenknöchel. Welcher Befund macht die Ottawa-Sprunggelenkregel positiv?',
				ar: 'التوى كاحل لاعبة كرة قدم ولديها ألم حول الكعب الوحشي. أي موجودة تجعل قاعدة أوتاوا للكاحل إيجابية؟',
			},
			choices: [
				{
					text: {
						en: 'Bruising along the side of the foot',
						de: 'Hämatom am äußeren Fußrand',
						ar: 'كدمة على الحافة الوحشية للقدم',
					},
				},
				{
					text: {
						en: 'A tender posterior malleolar edge',
						de: 'Druckschmerz an der Knöchelhinterkante',
						ar: 'إيلام الحافة الخلفية للكعب',
					},
					isCorrect: true,
				},
				{
					text: {
						en: 'Limping while taking four steps',
						de: 'Hinken bei vier Schritten',
						ar: 'عرج أثناء مشي أربع خطوات',
					},
				},
				{
					text: {
						en: 'Marked swelling over the malleolus',
						de: 'Starke Schwellung über dem Knöchel',
						ar: 'تورم واضح فوق الكعب',
					},
				},
			],
			explanation: {
				en: 'The rule asks for bony tenderness at the posterior edge or tip of a malleolus, or inability to take four steps both straight after the injury and now. Limping counts as walking, and swelling and bruising are not criteria.',
				de: 'Die Regel fragt nach Knochendruckschmerz an Hinterkante oder Spitze eines Knöchels oder der Unfähigkeit, sowohl direkt nach dem Unfall als auch jetzt vier Schritte zu gehen. Hinken zählt als Gehen, Schwellung und Hämatom sind keine Kriterien.',
				ar: 'تشترط القاعدة إيلامًا عظميًا في الحافة الخلفية للكعب أو ذروته، أو العجز عن مشي أربع خطوات عقب الإصابة وعند الفحص معًا. ويُعد العرج مشيًا، وليس التورم والكدمة من المعايير.',
			},
			calculatorId: 'ottawa-ankle',
		},
		{
			scenario: {
				en: 'A skater fell on his outstretched hand. The anatomical snuffbox is tender, but the first X-rays look normal. Which injury must you still suspect?',
				de: 'Ein Skater ist auf die ausgestreckte Hand gestürzt. Die Tabatière ist druckschmerzhaft, die ersten Röntgenbilder sind unauffällig. Welche Verletzung müssen Sie weiter vermuten?',
				ar: 'سقط متزلج على يده الممدودة. لديه إيلام في المسعط التشريحي، لكن الصور الأولى تبدو طبيعية. بأي إصابة يجب أن تظل مشتبهًا؟',
			},
			choices: [
				{ text: { en: 'Hamate fracture', de: 'Hakenbeinfraktur', ar: 'كسر العظم الكلابي' } },
				{
					text: {
						en: 'Ulnar styloid fracture',
						de: 'Abriss des Ulnastyloids',
						ar: 'كسر الناتئ الإبري للزند',
					},
				},
				{
					text: { en: 'Scaphoid fracture', de: 'Kahnbeinfraktur', ar: 'كسر العظم الزورقي' },
					isCorrect: true,
				},
				{ text: { en: 'Lunate dislocation', de: 'Mondbeinluxation', ar: 'خلع العظم الهلالي' } },
			],
			explanation: {
				en: 'Scaphoid fractures are often invisible on the first X-rays. The bone’s blood supply enters distally, so a missed fracture risks non-union and necrosis of the proximal pole.',
				de: 'Kahnbeinfrakturen sind auf den ersten Aufnahmen oft unsichtbar. Der Knochen wird von distal durchblutet, daher drohen bei übersehener Fraktur Pseudarthrose und Nekrose des proximalen Pols.',
				ar: 'كثيرًا ما تخفى كسور الزورقي في الصور الأولى. وتدخل ترويته من طرفه البعيد، لذا يهدد إغفال الكسر بعدم الالتئام ونخر قطبه القريب.',
			},
		},
		{
			scenario: {
				en: 'An 84-year-old has fallen, and her X-ray shows a displaced femoral neck fracture. How does her leg typically lie?',
				de: 'Eine 84-Jährige ist gestürzt, das Röntgenbild zeigt eine dislozierte Schenkelhalsfraktur. Wie liegt ihr Bein typischerweise?',
				ar: 'سقطت امرأة عمرها 84 عامًا، وتُظهر الصورة كسرًا منزاحًا في عنق الفخذ. ما الوضع النموذجي لساقها؟',
			},
			choices: [
				{
					text: {
						en: 'Lengthened and turned inwards',
						de: 'Verlängert und innenrotiert',
						ar: 'متطاولة ومدارة للداخل',
					},
				},
				{
					text: {
						en: 'Shortened and turned inwards',
						de: 'Verkürzt und innenrotiert',
						ar: 'قصيرة ومدارة للداخل',
					},
				},
				{
					text: {
						en: 'Shortened and turned outwards',
						de: 'Verkürzt und außenrotiert',
						ar: 'قصيرة ومدارة للخارج',
					},
					isCorrect: true,
				},
				{
					text: {
						en: 'Lengthened and turned outwards',
						de: 'Verlängert und außenrotiert',
						ar: 'متطاولة ومدارة للخارج',
					},
				},
			],
			explanation: {
				en: 'Muscle pull draws the shaft up and rotates it outwards in displaced fractures (Garden III and IV). A short leg that is turned inwards suggests a posterior hip dislocation.',
				de: 'Bei dislozierten Frakturen (Garden III und IV) zieht die Muskulatur den Schaft nach oben und dreht ihn nach außen. Ein verkürztes, innenrotiertes Bein spricht für eine hintere Hüftluxation.',
				ar: 'في الكسور المنزاحة (غاردن III وIV) تسحب العضلات جسم الفخذ للأعلى وتديره للخارج. أما الساق القصيرة المدارة للداخل فتوحي بخلع خلفي في الورك.',
			},
			calculatorId: 'garden',
		},
		{
			scenario: {
				en: 'Hours after a tibial fracture, a patient’s calf is tense and increasingly painful. Which sign of compartment syndrome appears early?',
				de: 'Stunden nach einer Tibiafraktur ist die Wade eines Patienten prall und zunehmend schmerzhaft. Welches Zeichen des Kompartmentsyndroms tritt früh auf?',
				ar: 'بعد ساعات من كسر الظنبوب أصبحت ربلة المريض متوترة وألمها يتزايد. أي علامات متلازمة الحجرات تظهر مبكرًا؟',
			},
			choices: [
				{
					text: {
						en: 'Pain on passive stretch',
						de: 'Passiver Dehnungsschmerz',
						ar: 'ألم عند التمطيط السلبي',
					},
					isCorrect: true,
				},
				{ text: { en: 'Paralysis of the toes', de: 'Lähmung der Zehen', ar: 'شلل أصابع القدم' } },
				{ text: { en: 'A cold, white foot', de: 'Kalter, weißer Fuß', ar: 'برودة القدم وشحوبها' } },
				{ text: { en: 'Absent foot pulses', de: 'Fehlende Fußpulse', ar: 'غياب نبض القدم' } },
			],
			explanation: {
				en: 'Disproportionate pain that worsens on stretching comes first. Paralysis and lost pulses are late signs, so a palpable pulse does not exclude this emergency.',
				de: 'Unverhältnismäßiger Schmerz, der bei Dehnung zunimmt, kommt zuerst. Lähmung und Pulsverlust sind Spätzeichen, ein tastbarer Puls schließt diesen Notfall also nicht aus.',
				ar: 'يظهر أولًا ألم غير متناسب يزداد بالتمطيط. أما الشلل وغياب النبض فعلامتان متأخرتان، لذا لا ينفي النبض المجسوس هذه الحالة الطارئة.',
			},
		},
		{
			scenario: {
				en: 'An ankle X-ray shows a fibular fracture that lies entirely above the syndesmosis. How is it classified?',
				de: 'Das Röntgenbild des Sprunggelenks zeigt eine Fibulafraktur vollständig oberhalb der Syndesmose. Wie wird sie eingeteilt?',
				ar: 'تُظهر صورة الكاحل كسرًا في الشظية يقع كله فوق المرتبط الظنبوبي الشظوي. كيف يُصنف؟',
			},
			choices: [
				{ text: { en: 'Tillaux fracture', de: 'Tillaux-Fraktur', ar: 'كسر تيلو' } },
				{ text: { en: 'Weber C fracture', de: 'Weber-C-Fraktur', ar: 'كسر ويبر C' }, isCorrect: true },
				{ text: { en: 'Weber B fracture', de: 'Weber-B-Fraktur', ar: 'كسر ويبر B' } },
				{ text: { en: 'Weber A fracture', de: 'Weber-A-Fraktur', ar: 'كسر ويبر A' } },
			],
			explanation: {
				en: 'Weber A lies below the syndesmosis, B at its level and C above it. A Tillaux fracture affects the tibial epiphysis of adolescents.',
				de: 'Weber A liegt unterhalb der Syndesmose, B auf ihrer Höhe und C darüber. Die Tillaux-Fraktur betrifft die Tibiaepiphyse von Jugendlichen.',
				ar: 'يقع النمط A تحت المرتبط، والنمط B في مستواه، والنمط C فوقه. أما كسر تيلو فيصيب مشاشة الظنبوب لدى المراهقين.',
			},
			calculatorId: 'weber',
		},
		{
			scenario: {
				en: 'After a fracture of the humeral shaft, a man cannot lift his wrist or straighten his fingers at the knuckles. Which nerve is injured?',
				de: 'Nach einer Humerusschaftfraktur kann ein Mann weder das Handgelenk heben noch die Finger in den Grundgelenken strecken. Welcher Nerv ist verletzt?',
				ar: 'بعد كسر في جسم العضد يعجز رجل عن رفع رسغه وبسط أصابعه عند مفاصلها السنعية. أي عصب مصاب؟',
			},
			choices: [
				{ text: { en: 'Axillary nerve', de: 'N. axillaris', ar: 'العصب الإبطي' } },
				{ text: { en: 'Median nerve', de: 'N. medianus', ar: 'العصب المتوسط' } },
				{ text: { en: 'Ulnar nerve', de: 'N. ulnaris', ar: 'العصب الزندي' } },
				{ text: { en: 'Radial nerve', de: 'N. radialis', ar: 'العصب الكعبري' }, isCorrect: true },
			],
			explanation: {
				en: 'The radial nerve winds around the humeral shaft and supplies the extensors. Its injury causes wrist drop and numbness on the back of the first web space.',
				de: 'Der N. radialis windet sich um den Humerusschaft und versorgt die Strecker. Sein Ausfall führt zur Fallhand und zu Taubheit am Handrücken zwischen Daumen und Zeigefinger.',
				ar: 'يلتف العصب الكعبري حول جسم العضد ويعصّب الباسطات. وتسبب إصابته هبوط الرسغ وخدرًا في ظهر اليد بين الإبهام والسبابة.',
			},
		},
		{
			scenario: {
				en: 'A skier twists her knee and hears a pop. It swells within an hour, and the Lachman test has no firm end point. Which structure is torn?',
				de: 'Eine Skifahrerin verdreht sich das Knie und hört einen Knall. Es schwillt binnen einer Stunde an, im Lachman-Test fehlt der feste Anschlag. Welche Struktur ist gerissen?',
				ar: 'التوت ركبة متزلجة وسمعت فرقعة. تورمت الركبة خلال ساعة، ولا توجد نقطة توقف صلبة في اختبار لاكمان. أي بنية تمزقت؟',
			},
			choices: [
				{ text: { en: 'Medial meniscus', de: 'Innenmeniskus', ar: 'الغضروف الهلالي الإنسي' } },
				{
					text: { en: 'Anterior cruciate ligament', de: 'Vorderes Kreuzband', ar: 'الرباط الصليبي الأمامي' },
					isCorrect: true,
				},
				{
					text: { en: 'Medial collateral ligament', de: 'Mediales Seitenband', ar: 'الرباط الجانبي الإنسي' },
				},
				{
					text: { en: 'Posterior cruciate ligament', de: 'Hinteres Kreuzband', ar: 'الرباط الصليبي الخلفي' },
				},
			],
			explanation: {
				en: 'The Lachman test pulls the tibia forwards, which the anterior cruciate ligament normally stops. Rapid swelling suggests bleeding into the joint, whereas a meniscal effusion usually builds up overnight.',
				de: 'Der Lachman-Test zieht die Tibia nach vorn, was das vordere Kreuzband normalerweise begrenzt. Eine rasche Schwellung spricht für eine Einblutung ins Gelenk, ein Meniskuserguss entsteht meist erst über Nacht.',
				ar: 'يسحب اختبار لاكمان الظنبوب للأمام، وهي حركة يمنعها الرباط الصليبي الأمامي. ويوحي التورم السريع بنزف داخل المفصل، أما انصباب إصابة الغضروف الهلالي فيتأخر عادة إلى اليوم التالي.',
			},
		},
		{
			scenario: {
				en: 'An 11-year-old’s wrist fracture runs along the growth plate and out through the metaphysis. The epiphysis is intact. Which Salter–Harris type is this?',
				de: 'Die Handgelenksfraktur eines 11-Jährigen verläuft entlang der Wachstumsfuge und durch die Metaphyse. Die Epiphyse ist intakt. Welcher Salter-Harris-Typ ist das?',
				ar: 'يمتد كسر في رسغ طفل عمره 11 عامًا على طول صفيحة النمو ويخرج عبر الكردوس، والمشاشة سليمة. ما نمطه في تصنيف سالتر وهاريس؟',
			},
			choices: [
				{ text: { en: 'Type II', de: 'Typ II', ar: 'النمط II' }, isCorrect: true },
				{ text: { en: 'Type III', de: 'Typ III', ar: 'النمط III' } },
				{ text: { en: 'Type IV', de: 'Typ IV', ar: 'النمط IV' } },
				{ text: { en: 'Type V', de: 'Typ V', ar: 'النمط V' } },
			],
			explanation: {
				en: 'Type II, the commonest, involves the plate and the metaphysis. Type III passes through the epiphysis, type IV through epiphysis and metaphysis, and type V crushes the plate.',
				de: 'Typ II, der häufigste, betrifft Fuge und Metaphyse. Typ III verläuft durch die Epiphyse, Typ IV durch Epi- und Metaphyse, und Typ V staucht die Fuge.',
				ar: 'يشمل النمط II، وهو الأشيع، الصفيحة والكردوس. ويمر النمط III عبر المشاشة، والنمط IV عبر المشاشة والكردوس معًا، ويسحق النمط V الصفيحة.',
			},
			calculatorId: 'salter-harris',
		},
	],
}
