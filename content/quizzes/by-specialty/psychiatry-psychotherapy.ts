import type { Quiz } from '../quiz'

export const psychiatryPsychotherapyQuiz: Quiz = {
	id: 'psychiatry-psychotherapy',
	specialtyId: 'psychiatry-psychotherapy',
	iconCategoryId: 'mental-health',
	title: { en: 'Listening for the pattern', de: 'Zuhören und Muster erkennen', ar: 'الإصغاء وتمييز الأنماط' },
	questions: [
		{
			scenario: {
				en: 'Two days after hip surgery, a previously independent 82-year-old is lucid in the morning but agitated at night. She cannot say the months backwards. What is most likely?',
				de: 'Zwei Tage nach einer Hüftoperation ist eine bisher selbstständige 82-Jährige morgens klar, nachts aber agitiert. Sie kann die Monate nicht rückwärts aufsagen. Was ist am wahrscheinlichsten?',
				ar: 'بعد يومين من جراحة في الورك تبدو امرأة عمرها 82 عامًا، كانت تعتمد على نفسها، صافية الذهن صباحًا وهائجة ليلًا، وتعجز عن عد الأشهر عكسيًا. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Mania', de: 'Manie', ar: 'هوس' } },
				{ text: { en: 'Delirium', de: 'Delir', ar: 'هذيان' }, isCorrect: true },
				{ text: { en: 'Depression', de: 'Depression', ar: 'اكتئاب' } },
				{ text: { en: 'Dementia', de: 'Demenz', ar: 'خرف' } },
			],
			explanation: {
				en: 'Acute onset, fluctuation and inattention define delirium, which calls for a search for a physical cause. Dementia develops over months to years.',
				de: 'Akuter Beginn, Fluktuation und Aufmerksamkeitsstörung kennzeichnen das Delir, hinter dem eine körperliche Ursache zu suchen ist. Eine Demenz entwickelt sich über Monate bis Jahre.',
				ar: 'يتميز الهذيان ببدء حاد وتذبذب وضعف في الانتباه، ويستدعي البحث عن سبب عضوي. أما الخرف فيتطور خلال أشهر إلى سنوات.',
			},
			calculatorId: 'four-at',
		},
		{
			scenario: {
				en: 'A man scores 7 on the PHQ-9, including one point on the item about being better off dead or hurting himself. How do you read this?',
				de: 'Ein Mann erreicht 7 Punkte im PHQ-9, davon einen bei der Frage nach Todeswünschen oder Selbstverletzung. Wie werten Sie das?',
				ar: 'حصل رجل على 7 نقاط في استبيان PHQ-9، منها نقطة في بند تمني الموت أو إيذاء النفس. كيف تفسر ذلك؟',
			},
			choices: [
				{
					text: {
						en: 'That item matters at any total',
						de: 'Die Angabe zählt bei jeder Summe',
						ar: 'البند مهم مهما كان المجموع',
					},
					isCorrect: true,
				},
				{
					text: {
						en: 'It proves severe depression',
						de: 'Das beweist eine schwere Depression',
						ar: 'النتيجة تثبت اكتئابًا شديدًا',
					},
				},
				{
					text: {
						en: 'The low total rules out a risk',
						de: 'Die niedrige Summe schließt ein Risiko aus',
						ar: 'المجموع المنخفض ينفي الخطر',
					},
				},
				{
					text: {
						en: 'That item matters only from two points',
						de: 'Die Angabe zählt erst ab zwei Punkten',
						ar: 'لا يهم البند إلا من نقطتين',
					},
				},
			],
			explanation: {
				en: 'A total of 7 lies in the mild band, but any positive answer to item 9 needs a direct conversation about suicide. Asking does not increase the risk.',
				de: 'Die Summe 7 liegt im leichten Bereich, doch jede positive Antwort auf Frage 9 verlangt ein direktes Gespräch über Suizidalität. Das Nachfragen erhöht das Risiko nicht.',
				ar: 'يقع المجموع 7 في النطاق الخفيف، لكن أي إجابة إيجابية عن البند 9 تستدعي حديثًا مباشرًا عن الانتحار. والسؤال عنه لا يزيد الخطر.',
			},
			calculatorId: 'phq-9',
		},
		{
			scenario: {
				en: 'For ten days a student has slept three hours a night without tiring. He talks non-stop, has spent his savings and is sure that he is a chosen genius. A drug screen is negative. What is this?',
				de: 'Ein Student schläft seit zehn Tagen nur drei Stunden, ohne müde zu sein. Er redet pausenlos, hat sein Erspartes ausgegeben und hält sich unbeirrbar für ein auserwähltes Genie. Das Drogenscreening ist negativ. Was liegt vor?',
				ar: 'منذ عشرة أيام ينام طالب ثلاث ساعات ليلًا دون تعب. يتكلم بلا توقف، وأنفق مدخراته، ويوقن أنه عبقري مختار. فحص المخدرات سلبي. ما هذه الحالة؟',
			},
			choices: [
				{ text: { en: 'A hypomanic episode', de: 'Hypomanische Episode', ar: 'نوبة هوس خفيف' } },
				{ text: { en: 'Cyclothymia', de: 'Zyklothymie', ar: 'اضطراب المزاج الدوري' } },
				{ text: { en: 'A manic episode', de: 'Manische Episode', ar: 'نوبة هوس' }, isCorrect: true },
				{ text: { en: 'Adult ADHD', de: 'ADHS im Erwachsenenalter', ar: 'فرط الحركة وتشتت الانتباه' } },
			],
			explanation: {
				en: 'A week or more of elevated or irritable mood and increased drive with marked impairment or delusions is mania. Hypomania involves neither marked impairment nor psychosis.',
				de: 'Gehobene oder gereizte Stimmung und gesteigerter Antrieb über mindestens eine Woche, mit deutlicher Beeinträchtigung oder Wahn, kennzeichnen die Manie. Bei der Hypomanie fehlen deutliche Beeinträchtigung und Psychose.',
				ar: 'ارتفاع المزاج أو تهيجه وازدياد النشاط أسبوعًا فأكثر مع خلل وظيفي واضح أو ضلالات هو هوس. أما الهوس الخفيف فلا يرافقه خلل واضح ولا ذهان.',
			},
		},
		{
			scenario: {
				en: 'On his third day in hospital, a man with a raised MCV and gamma-GT is sweating, trembling and disorientated. He picks at insects that nobody else can see. What is most likely?',
				de: 'Am dritten Tag im Krankenhaus schwitzt und zittert ein Mann mit erhöhtem MCV und erhöhter Gamma-GT. Er ist desorientiert und greift nach Insekten, die niemand sonst sieht. Was ist am wahrscheinlichsten?',
				ar: 'في يومه الثالث بالمستشفى ظهر تعرق ورعاش وتوهان لدى رجل لديه ارتفاع في MCV وGGT، وأخذ يلتقط حشرات لا يراها غيره. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Late-onset schizophrenia', de: 'Spätschizophrenie', ar: 'فصام متأخر البدء' } },
				{
					text: {
						en: 'Alcohol withdrawal delirium',
						de: 'Alkoholentzugsdelir',
						ar: 'هذيان الانسحاب الكحولي',
					},
					isCorrect: true,
				},
				{ text: { en: 'Opioid withdrawal', de: 'Opioidentzug', ar: 'انسحاب الأفيونيات' } },
				{ text: { en: 'Korsakoff syndrome', de: 'Korsakow-Syndrom', ar: 'متلازمة كورساكوف' } },
			],
			explanation: {
				en: 'Delirium with autonomic overactivity typically starts two to four days after the last drink and can be fatal. Opioid withdrawal usually leaves orientation intact.',
				de: 'Ein Delir mit vegetativer Überaktivität beginnt typischerweise zwei bis vier Tage nach dem letzten Alkohol und kann tödlich sein. Im Opioidentzug bleibt die Orientierung meist erhalten.',
				ar: 'يبدأ الهذيان مع فرط النشاط العصبي الذاتي عادة بعد يومين إلى أربعة من آخر تناول للكحول، وقد يكون مميتًا. أما في انسحاب الأفيونيات فيبقى الإدراك سليمًا عادة.',
			},
		},
		{
			scenario: {
				en: 'A woman is unshakeably convinced that the newsreader’s ordinary words are coded messages meant for her. What is this symptom called?',
				de: 'Eine Frau ist unkorrigierbar überzeugt, die gewöhnlichen Worte des Nachrichtensprechers seien verschlüsselte Botschaften an sie. Wie heißt dieses Symptom?',
				ar: 'امرأة مقتنعة اقتناعًا لا يتزعزع بأن كلام مذيع الأخبار العادي رسائل مشفرة موجهة إليها. ما اسم هذا العرض؟',
			},
			choices: [
				{ text: { en: 'Auditory hallucination', de: 'Akustische Halluzination', ar: 'هلوسة سمعية' } },
				{ text: { en: 'Obsessional thought', de: 'Zwangsgedanke', ar: 'فكرة وسواسية' } },
				{ text: { en: 'Thought insertion', de: 'Gedankeneingebung', ar: 'إقحام الأفكار' } },
				{ text: { en: 'Delusion of reference', de: 'Beziehungswahn', ar: 'ضلالة الإشارة' }, isCorrect: true },
			],
			explanation: {
				en: 'She hears what is really said but gives it a false personal meaning. A hallucination is a perception without a stimulus.',
				de: 'Sie hört, was wirklich gesagt wird, bezieht es aber wahnhaft auf sich. Eine Halluzination ist eine Wahrnehmung ohne Reiz.',
				ar: 'هي تسمع ما يقال فعلًا لكنها تعطيه معنى شخصيًا زائفًا. أما الهلوسة فإدراك دون منبه.',
			},
		},
		{
			scenario: {
				en: 'A 28-year-old has sudden ten-minute attacks of palpitations and fear of dying, even at home on the sofa. Physical causes are excluded, and she dreads the next attack. What fits best?',
				de: 'Eine 28-Jährige hat plötzliche zehnminütige Anfälle mit Herzrasen und Todesangst, auch zu Hause auf dem Sofa. Körperliche Ursachen sind ausgeschlossen, und sie fürchtet den nächsten Anfall. Was passt am besten?',
				ar: 'تنتاب امرأة عمرها 28 عامًا نوبات مفاجئة من الخفقان والخوف من الموت تدوم عشر دقائق، حتى وهي مسترخية في بيتها. نُفيت الأسباب العضوية، وهي تخشى النوبة التالية. ما الأنسب؟',
			},
			choices: [
				{ text: { en: 'Social anxiety', de: 'Soziale Phobie', ar: 'الرهاب الاجتماعي' } },
				{ text: { en: 'Generalised anxiety', de: 'Generalisierte Angststörung', ar: 'اضطراب القلق المعمم' } },
				{ text: { en: 'Specific phobia', de: 'Spezifische Phobie', ar: 'الرهاب النوعي' } },
				{ text: { en: 'Panic disorder', de: 'Panikstörung', ar: 'اضطراب الهلع' }, isCorrect: true },
			],
			explanation: {
				en: 'Recurrent, unexpected attacks with fear of the next one define panic disorder. Phobias need a trigger, and generalised anxiety is persistent worry about many things.',
				de: 'Wiederkehrende, unerwartete Attacken mit Erwartungsangst kennzeichnen die Panikstörung. Phobien brauchen einen Auslöser, und die generalisierte Angst ist anhaltende Sorge um vieles.',
				ar: 'يتميز اضطراب الهلع بنوبات متكررة غير متوقعة مع الخوف من تكرارها. يحتاج الرهاب إلى مثير، والقلق المعمم انشغال مستمر بأمور كثيرة.',
			},
		},
		{
			scenario: {
				en: 'A week after starting an antipsychotic, a man paces the corridor and cannot keep his legs still. He describes inner restlessness all day, though his voices are fading. What is most likely?',
				de: 'Eine Woche nach Beginn eines Antipsychotikums läuft ein Mann den Flur auf und ab und kann die Beine nicht still halten. Er ist den ganzen Tag innerlich unruhig, obwohl die Stimmen nachlassen. Was ist am wahrscheinlichsten?',
				ar: 'بعد أسبوع من بدء مضاد للذهان يذرع رجل الممر ولا يستطيع إبقاء ساقيه ساكنتين. يصف تململًا داخليًا طوال اليوم رغم تراجع الأصوات التي يسمعها. ما الأرجح؟',
			},
			choices: [
				{ text: { en: 'Akathisia', de: 'Akathisie', ar: 'الأكاثيزيا' }, isCorrect: true },
				{ text: { en: 'Worsening psychosis', de: 'Zunahme der Psychose', ar: 'تفاقم الذهان' } },
				{ text: { en: 'Acute dystonia', de: 'Akute Dystonie', ar: 'خلل التوتر الحاد' } },
				{ text: { en: 'Tardive dyskinesia', de: 'Spätdyskinesie', ar: 'خلل الحركة المتأخر' } },
			],
			explanation: {
				en: 'Akathisia is a distressing, drug-induced urge to move that is easily mistaken for psychotic agitation. Dystonia is a sustained spasm, and tardive dyskinesia appears after months or years.',
				de: 'Die Akathisie ist ein quälender, medikamentös bedingter Bewegungsdrang, der leicht mit psychotischer Unruhe verwechselt wird. Eine Dystonie ist ein anhaltender Krampf, Spätdyskinesien folgen nach Monaten bis Jahren.',
				ar: 'الأكاثيزيا حاجة ملحة مزعجة إلى الحركة يسببها الدواء، ويسهل الخلط بينها وبين الهياج الذهاني. خلل التوتر تشنج مستمر، وخلل الحركة المتأخر يظهر بعد أشهر أو سنوات.',
			},
		},
		{
			scenario: {
				en: 'A man checks his cooker for two hours before he can leave home. He finds his fear of a fire senseless, but the thought keeps forcing itself on him. What fits best?',
				de: 'Ein Mann kontrolliert zwei Stunden lang den Herd, bevor er das Haus verlassen kann. Seine Angst vor einem Brand findet er unsinnig, doch der Gedanke drängt sich immer wieder auf. Was passt am besten?',
				ar: 'يتفقد رجل الموقد ساعتين قبل أن يستطيع مغادرة بيته. يرى خوفه من الحريق غير منطقي، لكن الفكرة تلح عليه باستمرار. ما الأنسب؟',
			},
			choices: [
				{
					text: { en: 'Obsessive-compulsive disorder', de: 'Zwangsstörung', ar: 'اضطراب الوسواس القهري' },
					isCorrect: true,
				},
				{ text: { en: 'Persistent delusional disorder', de: 'Wahnhafte Störung', ar: 'الاضطراب الضلالي' } },
				{ text: { en: 'Anankastic personality', de: 'Zwanghafte Persönlichkeit', ar: 'الشخصية الوسواسية' } },
				{ text: { en: 'Agoraphobia', de: 'Agoraphobie', ar: 'رهاب الساح' } },
			],
			explanation: {
				en: 'An intrusive thought causes anxiety, and the ritual briefly relieves it. His insight argues against a delusion. Personality traits, by contrast, feel right to the person.',
				de: 'Ein aufdringlicher Gedanke macht Angst, und das Ritual lindert sie kurz. Seine Einsicht spricht gegen einen Wahn. Persönlichkeitszüge werden dagegen als stimmig erlebt.',
				ar: 'تثير الفكرة المقتحمة القلق ويخففه الطقس القهري مؤقتًا. واستبصاره يُضعف احتمال الضلالة. أما سمات الشخصية فيراها صاحبها صائبة.',
			},
		},
	],
}
