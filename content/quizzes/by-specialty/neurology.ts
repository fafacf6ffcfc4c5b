import type { Quiz } from '../quiz'

export const neurologyQuiz: Quiz = {
	id: 'neurology',
	specialtyId: 'neurology',
	iconCategoryId: 'neurology',
	title: { en: 'Where is the lesion?', de: 'Wo sitzt die Läsion?', ar: 'أين تقع الآفة؟' },
	questions: [
		{
			scenario: {
				en: 'At breakfast, a right-handed 70-year-old suddenly cannot find words. The right side of her face and her right arm are weak. Which artery is most likely blocked?',
				de: 'Eine 70-jährige Rechtshänderin findet beim Frühstück plötzlich keine Worte mehr. Die rechte Gesichtshälfte und der rechte Arm sind paretisch. Welche Arterie ist am ehesten verschlossen?',
				ar: 'امرأة يمناء عمرها 70 عامًا عجزت فجأة عن إيجاد الكلمات أثناء الفطور، مع ضعف في الجانب الأيمن من الوجه والذراع اليمنى. أي شريان مسدود على الأرجح؟',
			},
			choices: [
				{
					text: { en: 'Left middle cerebral', de: 'Linke A. cerebri media', ar: 'المخي الأوسط الأيسر' },
					isCorrect: true,
				},
				{ text: { en: 'Right middle cerebral', de: 'Rechte A. cerebri media', ar: 'المخي الأوسط الأيمن' } },
				{
					text: { en: 'Left anterior cerebral', de: 'Linke A. cerebri anterior', ar: 'المخي الأمامي الأيسر' },
				},
				{ text: { en: 'Left vertebral', de: 'Linke A. vertebralis', ar: 'الفقري الأيسر' } },
			],
			explanation: {
				en: 'The left middle cerebral artery supplies the language areas and the motor cortex for the right face and arm. An anterior cerebral stroke mainly weakens the leg.',
				de: 'Die linke A. cerebri media versorgt die Sprachregionen und den Motorkortex für Gesicht und Arm rechts. Ein Anteriorinfarkt betrifft vor allem das Bein.',
				ar: 'يروي الشريان المخي الأوسط الأيسر مناطق اللغة والقشرة الحركية للوجه والذراع في الجانب الأيمن. أما احتشاء الشريان الأمامي فيُضعف الساق أساسًا.',
			},
			calculatorId: 'nihss',
		},
		{
			scenario: {
				en: 'A man opens his eyes when spoken to, talks in confused sentences and obeys no commands, but localises a painful stimulus. What is his Glasgow Coma Scale score?',
				de: 'Ein Mann öffnet auf Ansprache die Augen, spricht in verwirrten Sätzen und befolgt keine Aufforderung, wehrt einen Schmerzreiz aber gezielt ab. Welchen Wert hat er auf der Glasgow Coma Scale?',
				ar: 'رجل يفتح عينيه عند مخاطبته ويتكلم بجمل مشوشة ولا ينفذ الأوامر، لكنه يحدد موضع المنبه المؤلم. ما مجموع نقاطه على مقياس غلاسكو للغيبوبة؟',
			},
			choices: [
				{ text: { en: '9 points', de: '9 Punkte', ar: '9 نقاط' } },
				{ text: { en: '10 points', de: '10 Punkte', ar: '10 نقاط' } },
				{ text: { en: '11 points', de: '11 Punkte', ar: '11 نقطة' } },
				{ text: { en: '12 points', de: '12 Punkte', ar: '12 نقطة' }, isCorrect: true },
			],
			explanation: {
				en: 'Eye opening to sound scores 3, confused speech 4 and localising 5. Report all three parts, since different patterns give the same total.',
				de: 'Augenöffnen auf Ansprache zählt 3, verwirrte Sprache 4 und gezielte Abwehr 5. Nennen Sie alle drei Teile, denn verschiedene Muster ergeben dieselbe Summe.',
				ar: 'لفتح العينين للصوت 3 نقاط، وللكلام المشوش 4، ولتحديد موضع الألم 5. اذكر المكونات الثلاثة لأن أنماطًا مختلفة تعطي المجموع نفسه.',
			},
			calculatorId: 'gcs',
		},
		{
			scenario: {
				en: 'A 38-year-old wakes with one side of his face drooping. Which finding favours a peripheral facial palsy over a stroke in the hemisphere?',
				de: 'Ein 38-Jähriger wacht mit einer hängenden Gesichtshälfte auf. Welcher Befund spricht für eine periphere Fazialisparese und gegen einen Hemisphäreninfarkt?',
				ar: 'استيقظ رجل عمره 38 عامًا وقد تدلى أحد جانبي وجهه. أي علامة ترجّح شلل العصب الوجهي المحيطي على سكتة في نصف الكرة المخية؟',
			},
			choices: [
				{
					text: {
						en: 'His nasolabial fold is flattened',
						de: 'Die Nasolabialfalte ist dort verstrichen',
						ar: 'الطية الأنفية الشفوية ممسوحة',
					},
				},
				{
					text: {
						en: 'He cannot wrinkle that side of his forehead',
						de: 'Er kann dort die Stirn nicht runzeln',
						ar: 'يعجز عن تجعيد الجبهة في ذلك الجانب',
					},
					isCorrect: true,
				},
				{
					text: {
						en: 'His speech sounds slightly slurred',
						de: 'Er spricht leicht verwaschen',
						ar: 'في كلامه ثقل خفيف',
					},
				},
				{
					text: {
						en: 'The corner of his mouth hangs down',
						de: 'Der Mundwinkel hängt herab',
						ar: 'زاوية فمه متدلية',
					},
				},
			],
			explanation: {
				en: 'The forehead receives input from both hemispheres, so a hemispheric stroke largely spares it. The other findings occur in both kinds of palsy.',
				de: 'Die Stirn wird von beiden Hemisphären versorgt und bleibt beim Hemisphäreninfarkt weitgehend verschont. Die anderen Befunde kommen bei beiden Formen vor.',
				ar: 'تتلقى الجبهة تعصيبًا من نصفي المخ، لذا تسلم غالبًا في سكتة أحدهما. أما العلامات الأخرى فتظهر في نوعي الشلل.',
			},
			calculatorId: 'house-brackmann',
		},
		{
			scenario: {
				en: 'A 48-year-old develops the worst headache of her life within seconds while lifting. She vomits and her neck is stiff, but she has no fever. What is most likely?',
				de: 'Eine 48-Jährige bekommt beim Heben binnen Sekunden den schlimmsten Kopfschmerz ihres Lebens. Sie erbricht und ist nackensteif, hat aber kein Fieber. Was ist am wahrscheinlichsten?',
				ar: 'أصاب امرأة عمرها 48 عامًا أشد صداع في حياتها خلال ثوانٍ أثناء رفع ثقل، مع قيء وتيبس في الرقبة دون حمى. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Bacterial meningitis', de: 'Bakterielle Meningitis', ar: 'التهاب السحايا الجرثومي' } },
				{ text: { en: 'Cluster headache', de: 'Clusterkopfschmerz', ar: 'صداع عنقودي' } },
				{
					text: { en: 'Subarachnoid haemorrhage', de: 'Subarachnoidalblutung', ar: 'نزف تحت العنكبوتية' },
					isCorrect: true,
				},
				{ text: { en: 'Migraine without aura', de: 'Migräne ohne Aura', ar: 'شقيقة دون أورة' } },
			],
			explanation: {
				en: 'A headache that peaks within a minute is a thunderclap headache and counts as a bleed until that is excluded. Meningitis and migraine build up more slowly.',
				de: 'Ein Kopfschmerz mit Maximum binnen einer Minute ist ein Donnerschlagkopfschmerz und gilt bis zum Ausschluss als Blutung. Meningitis und Migräne entwickeln sich langsamer.',
				ar: 'الصداع الذي يبلغ ذروته خلال دقيقة صداع رعدي، ويُعد نزفًا حتى يثبت العكس. أما التهاب السحايا والشقيقة فيتطوران أبطأ.',
			},
			calculatorId: 'hunt-hess',
		},
		{
			scenario: {
				en: 'A seated patient can straighten her knee fully against gravity, but not against any added resistance. Which MRC grade is this?',
				de: 'Eine sitzende Patientin kann das Knie gegen die Schwerkraft voll strecken, aber nicht gegen zusätzlichen Widerstand. Welcher MRC-Kraftgrad ist das?',
				ar: 'تستطيع مريضة جالسة بسط ركبتها كاملًا ضد الجاذبية، لكن ليس ضد أي مقاومة إضافية. ما درجة القوة على مقياس MRC؟',
			},
			choices: [
				{ text: { en: 'Grade 1', de: 'Grad 1', ar: 'الدرجة 1' } },
				{ text: { en: 'Grade 2', de: 'Grad 2', ar: 'الدرجة 2' } },
				{ text: { en: 'Grade 3', de: 'Grad 3', ar: 'الدرجة 3' }, isCorrect: true },
				{ text: { en: 'Grade 4', de: 'Grad 4', ar: 'الدرجة 4' } },
			],
			explanation: {
				en: 'Grade 3 is movement against gravity. Grade 2 is movement only with gravity eliminated, and grade 4 is movement against some resistance.',
				de: 'Grad 3 ist Bewegung gegen die Schwerkraft. Bei Grad 2 gelingt sie nur unter Ausschaltung der Schwerkraft, bei Grad 4 gegen etwas Widerstand.',
				ar: 'الدرجة 3 حركة ضد الجاذبية، والدرجة 2 حركة عند إلغاء أثر الجاذبية فقط، والدرجة 4 حركة ضد بعض المقاومة.',
			},
			calculatorId: 'mrc-muscle-strength',
		},
		{
			scenario: {
				en: 'Two weeks after diarrhoea, a 35-year-old has tingling feet and weakness that climbs both legs over days. His tendon reflexes are absent. What is most likely?',
				de: 'Zwei Wochen nach einem Durchfall hat ein 35-Jähriger kribbelnde Füße und eine über Tage aufsteigende Schwäche beider Beine. Die Eigenreflexe fehlen. Was ist am wahrscheinlichsten?',
				ar: 'بعد أسبوعين من إسهال يشكو رجل عمره 35 عامًا تنميل القدمين وضعفًا يصعد في الساقين خلال أيام، مع غياب المنعكسات الوترية. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Myasthenia gravis', de: 'Myasthenia gravis', ar: 'الوهن العضلي الوبيل' } },
				{
					text: {
						en: 'Amyotrophic lateral sclerosis',
						de: 'Amyotrophe Lateralsklerose',
						ar: 'التصلب الجانبي الضموري',
					},
				},
				{ text: { en: 'Multiple sclerosis', de: 'Multiple Sklerose', ar: 'التصلب المتعدد' } },
				{
					text: { en: 'Guillain–Barré syndrome', de: 'Guillain-Barré-Syndrom', ar: 'متلازمة غيلان باريه' },
					isCorrect: true,
				},
			],
			explanation: {
				en: 'Ascending weakness with lost reflexes after an infection points to the nerve roots and peripheral nerves. It can reach the breathing muscles. Myasthenia spares sensation and reflexes.',
				de: 'Aufsteigende Schwäche mit Areflexie nach einem Infekt weist auf Nervenwurzeln und periphere Nerven hin und kann die Atemmuskeln erreichen. Die Myasthenie verschont Sensibilität und Reflexe.',
				ar: 'يشير الضعف الصاعد مع غياب المنعكسات بعد عدوى إلى الجذور والأعصاب المحيطية، وقد يبلغ عضلات التنفس. أما الوهن العضلي فلا يمس الحس ولا المنعكسات.',
			},
		},
		{
			scenario: {
				en: 'A driver keeps missing cars that approach from either side. Testing shows loss of the outer half of both visual fields. Where is the lesion?',
				de: 'Ein Autofahrer übersieht immer wieder Fahrzeuge von beiden Seiten. In beiden Gesichtsfeldern fehlt die äußere Hälfte. Wo sitzt die Läsion?',
				ar: 'سائق تفوته مرارًا رؤية السيارات القادمة من الجانبين. يُظهر الفحص فقد النصف الخارجي من المجال البصري في العينين. أين تقع الآفة؟',
			},
			choices: [
				{ text: { en: 'Occipital lobe', de: 'Okzipitallappen', ar: 'الفص القذالي' } },
				{ text: { en: 'Optic chiasm', de: 'Chiasma opticum', ar: 'التصالب البصري' }, isCorrect: true },
				{ text: { en: 'Optic nerve', de: 'Nervus opticus', ar: 'العصب البصري' } },
				{ text: { en: 'Optic tract', de: 'Tractus opticus', ar: 'السبيل البصري' } },
			],
			explanation: {
				en: 'Fibres that carry the temporal fields cross in the chiasm, where a pituitary tumour can compress them. Lesions behind it affect the same side of the field in both eyes.',
				de: 'Die Fasern für die temporalen Gesichtsfelder kreuzen im Chiasma, wo ein Hypophysentumor auf sie drücken kann. Läsionen dahinter betreffen an beiden Augen dieselbe Seite des Gesichtsfelds.',
				ar: 'تتقاطع ألياف المجالين الصدغيين في التصالب، حيث قد يضغط عليها ورم نخامي. أما الآفات الواقعة خلفه فتصيب الجهة نفسها من المجال في العينين.',
			},
		},
		{
			scenario: {
				en: 'A student collapsed and was briefly unconscious. Which detail most strongly favours an epileptic seizure over a faint?',
				de: 'Ein Student ist zusammengebrochen und war kurz bewusstlos. Welches Detail spricht am stärksten für einen epileptischen Anfall und gegen eine Synkope?',
				ar: 'سقط طالب وفقد وعيه مدة قصيرة. أي تفصيل يرجّح النوبة الصرعية على الإغماء أكثر من غيره؟',
			},
			choices: [
				{
					text: {
						en: 'A few brief jerks of the limbs',
						de: 'Wenige kurze Zuckungen der Glieder',
						ar: 'نفضات قليلة قصيرة في الأطراف',
					},
				},
				{
					text: {
						en: 'Reorientation within seconds',
						de: 'Reorientierung binnen Sekunden',
						ar: 'استعادة الإدراك خلال ثوانٍ',
					},
				},
				{
					text: {
						en: 'A bite on the side of the tongue',
						de: 'Ein seitlicher Zungenbiss',
						ar: 'عضة في جانب اللسان',
					},
					isCorrect: true,
				},
				{
					text: {
						en: 'Pallor and sweating beforehand',
						de: 'Blässe und Schwitzen vorher',
						ar: 'شحوب وتعرق قبل السقوط',
					},
				},
			],
			explanation: {
				en: 'A lateral tongue bite is highly specific for a tonic-clonic seizure. A few jerks are common in syncope, as are pallor beforehand and a quick recovery.',
				de: 'Der seitliche Zungenbiss ist hochspezifisch für einen tonisch-klonischen Anfall. Einzelne Zuckungen sind bei Synkopen häufig, ebenso vorherige Blässe und rasche Erholung.',
				ar: 'عضة جانب اللسان عالية النوعية للنوبة التوترية الرمعية. أما النفضات القليلة فشائعة في الإغماء، وكذلك الشحوب قبله والتعافي السريع.',
			},
		},
	],
}
