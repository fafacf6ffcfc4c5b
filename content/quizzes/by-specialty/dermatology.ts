import type { Quiz } from '../quiz'

export const dermatologyQuiz: Quiz = {
	id: 'dermatology',
	specialtyId: 'dermatology',
	iconCategoryId: 'skin',
	title: { en: 'Reading the skin', de: 'Die Haut lesen', ar: 'قراءة الجلد' },
	questions: [
		{
			scenario: {
				en: 'During a skin check, a 50-year-old points out four brown marks. Which is the most worrying?',
				de: 'Beim Hautkrebsscreening zeigt Ihnen ein 50-Jähriger vier braune Flecken. Welcher ist am verdächtigsten?',
				ar: 'أثناء فحص الجلد يريك رجل عمره 50 عامًا أربع بقع بنية. أيها الأكثر إثارة للقلق؟',
			},
			choices: [
				{
					text: {
						en: 'Waxy, sharply edged and stuck on',
						de: 'Wachsartig, scharf begrenzt, wie aufgeklebt',
						ar: 'شمعية واضحة الحدود كأنها ملصقة',
					},
				},
				{
					text: {
						en: 'Flat, widening and unevenly coloured',
						de: 'Flach, wachsend und ungleich gefärbt',
						ar: 'مسطحة تتسع ولونها غير متجانس',
					},
					isCorrect: true,
				},
				{
					text: {
						en: 'Raised, soft and hairy since youth',
						de: 'Erhaben, weich und seit der Jugend behaart',
						ar: 'بارزة لينة مشعرة منذ الصغر',
					},
				},
				{
					text: {
						en: 'Firm and dimpling when pinched',
						de: 'Derb, beim Kneifen einsinkend',
						ar: 'صلبة تنخمص عند قرصها',
					},
				},
			],
			explanation: {
				en: 'Change and uneven colour are among the ABCDE warning signs of melanoma. The others describe a seborrhoeic keratosis, a dermal naevus and a dermatofibroma.',
				de: 'Veränderung und ungleiche Farbe gehören zu den ABCDE-Warnzeichen des Melanoms. Die anderen Beschreibungen passen zu seborrhoischer Keratose, dermalem Nävus und Dermatofibrom.',
				ar: 'التغير وعدم تجانس اللون من علامات ABCDE المنذرة بالميلانوما. وتصف الخيارات الأخرى تقرانًا دهنيًا ووحمة أدمية وورمًا ليفيًا جلديًا.',
			},
		},
		{
			scenario: {
				en: 'A 32-year-old has sharply edged red plaques with silvery scale on his elbows, knees and scalp. His nails are pitted. What is most likely?',
				de: 'Ein 32-Jähriger hat scharf begrenzte rote Plaques mit silbriger Schuppung an Ellenbogen, Knien und Kopfhaut sowie Tüpfelnägel. Was ist am wahrscheinlichsten?',
				ar: 'رجل عمره 32 عامًا لديه لويحات حمراء واضحة الحدود بقشور فضية على المرفقين والركبتين وفروة الرأس، مع تنقر الأظافر. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Psoriasis', de: 'Psoriasis', ar: 'الصدفية' }, isCorrect: true },
				{ text: { en: 'Tinea corporis', de: 'Tinea corporis', ar: 'سعفة الجسم' } },
				{ text: { en: 'Lichen planus', de: 'Lichen ruber planus', ar: 'الحزاز المسطح' } },
				{ text: { en: 'Atopic eczema', de: 'Atopisches Ekzem', ar: 'الإكزيما التأتبية' } },
			],
			explanation: {
				en: 'Psoriasis favours extensor surfaces, and atopic eczema the flexures. Nail changes make psoriatic arthritis more likely, so ask about the joints.',
				de: 'Die Psoriasis bevorzugt die Streckseiten, das atopische Ekzem die Beugen. Nagelveränderungen machen eine Psoriasisarthritis wahrscheinlicher, fragen Sie also nach den Gelenken.',
				ar: 'تفضل الصدفية السطوح الباسطة، والإكزيما التأتبية الثنيات. وتزيد تغيرات الأظافر احتمال التهاب المفاصل الصدفي، فاسأل عن المفاصل.',
			},
			calculatorId: 'pasi',
		},
		{
			scenario: {
				en: 'After three days of burning pain, a 71-year-old develops grouped blisters in a band around one side of her chest. They stop at the midline. What is most likely?',
				de: 'Nach drei Tagen mit brennendem Schmerz bekommt eine 71-Jährige gruppierte Bläschen in einem Streifen um eine Brustkorbhälfte. Sie enden an der Mittellinie. Was ist am wahrscheinlichsten?',
				ar: 'بعد ثلاثة أيام من ألم حارق ظهرت لدى امرأة عمرها 71 عامًا حويصلات متجمعة في شريط حول جانب واحد من الصدر، تتوقف عند الخط الناصف. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Herpes zoster', de: 'Herpes zoster', ar: 'الهربس النطاقي' }, isCorrect: true },
				{ text: { en: 'Impetigo', de: 'Impetigo contagiosa', ar: 'القوباء' } },
				{ text: { en: 'Bullous pemphigoid', de: 'Bullöses Pemphigoid', ar: 'شبيه الفقاع الفقاعي' } },
				{ text: { en: 'Contact dermatitis', de: 'Kontaktekzem', ar: 'التهاب الجلد التماسي' } },
			],
			explanation: {
				en: 'Varicella virus reactivates in one sensory ganglion, so the rash follows a dermatome. The pain often comes first and can mimic heart or gallbladder disease.',
				de: 'Das Varizellenvirus wird in einem sensiblen Ganglion reaktiviert, daher folgt der Ausschlag einem Dermatom. Der Schmerz kommt oft zuerst und kann ein Herz- oder Gallenleiden vortäuschen.',
				ar: 'ينشط فيروس الحماق من جديد في عقدة حسية واحدة، فيتبع الطفح قطاعًا جلديًا. وكثيرًا ما يسبقه الألم فيحاكي أمراض القلب أو المرارة.',
			},
		},
		{
			scenario: {
				en: 'An adult has blistering scalds over the whole of one arm and the whole front of the trunk. By the rule of nines, how much of the body surface is burnt?',
				de: 'Ein Erwachsener hat blasige Verbrühungen an einem ganzen Arm und der gesamten Rumpfvorderseite. Wie viel Körperoberfläche ist nach der Neunerregel betroffen?',
				ar: 'أصيب بالغ بحروق سمطية فقاعية تشمل ذراعًا كاملة ومقدمة الجذع كلها. ما نسبة سطح الجسم المحروق وفق قاعدة التسعات؟',
			},
			choices: [
				{ text: { en: '18%', de: '18%', ar: '18%' } },
				{ text: { en: '27%', de: '27%', ar: '27%' }, isCorrect: true },
				{ text: { en: '36%', de: '36%', ar: '36%' } },
				{ text: { en: '45%', de: '45%', ar: '45%' } },
			],
			explanation: {
				en: 'One arm counts 9% and the front of the trunk 18%. Skin that is only red is not counted, and children have different proportions.',
				de: 'Ein Arm zählt 9%, die Rumpfvorderseite 18%. Eine bloße Rötung zählt nicht mit, und für Kinder gelten andere Proportionen.',
				ar: 'تمثل الذراع 9% ومقدمة الجذع 18%. ولا يدخل في الحساب جلد ليس فيه سوى احمرار، وتختلف النسب لدى الأطفال.',
			},
			calculatorId: 'burn-surface-area',
		},
		{
			scenario: {
				en: 'A retired gardener has a pearly nodule with fine vessels and a rolled edge on his nose. It has grown slowly for two years and sometimes bleeds. What is most likely?',
				de: 'Ein ehemaliger Gärtner hat an der Nase ein perlmuttartiges Knötchen mit feinen Gefäßen und Randwall. Es wächst seit zwei Jahren langsam und blutet gelegentlich. Was ist am wahrscheinlichsten?',
				ar: 'لدى بستاني متقاعد عقيدة لؤلؤية على الأنف بأوعية دقيقة وحافة ملتفة، تنمو ببطء منذ سنتين وتنزف أحيانًا. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Actinic keratosis', de: 'Aktinische Keratose', ar: 'التقران السفعي' } },
				{
					text: { en: 'Squamous cell carcinoma', de: 'Plattenepithelkarzinom', ar: 'سرطان الخلايا الحرشفية' },
				},
				{
					text: { en: 'Basal cell carcinoma', de: 'Basalzellkarzinom', ar: 'سرطان الخلايا القاعدية' },
					isCorrect: true,
				},
				{ text: { en: 'Keratoacanthoma', de: 'Keratoakanthom', ar: 'الورم الشوكي المتقرن' } },
			],
			explanation: {
				en: 'A pearly surface with telangiectasia is typical of basal cell carcinoma, which invades locally but rarely spreads. The other three are usually scaly or keratotic.',
				de: 'Perlmuttglanz und Teleangiektasien sind typisch für das Basalzellkarzinom, das lokal zerstört, aber selten streut. Die drei anderen schuppen oder verhornen meist.',
				ar: 'السطح اللؤلؤي مع توسع الشعيرات نموذجي لسرطان الخلايا القاعدية، الذي يغزو موضعيًا ونادرًا ما ينتقل. أما الآفات الثلاث الأخرى فمتقشرة أو متقرنة عادة.',
			},
		},
		{
			scenario: {
				en: 'Two weeks after starting a new medicine, a woman develops a widespread rash. Which feature warns of a life-threatening reaction?',
				de: 'Zwei Wochen nach Beginn eines neuen Medikaments bekommt eine Frau ein ausgedehntes Exanthem. Welches Merkmal warnt vor einer lebensbedrohlichen Reaktion?',
				ar: 'بعد أسبوعين من بدء دواء جديد ظهر لدى امرأة طفح منتشر. أي علامة تنذر بتفاعل مهدد للحياة؟',
			},
			choices: [
				{
					text: {
						en: 'Itching that disturbs her sleep',
						de: 'Juckreiz, der den Schlaf stört',
						ar: 'حكة تمنعها من النوم',
					},
				},
				{
					text: {
						en: 'Erosions of the mouth and eyes',
						de: 'Erosionen an Mund und Augen',
						ar: 'تآكلات في الفم والعينين',
					},
					isCorrect: true,
				},
				{ text: { en: 'Spots that fade under pressure', de: 'Wegdrückbare Flecken', ar: 'بقع تزول بالضغط' } },
				{
					text: {
						en: 'Symmetrical spread on the trunk',
						de: 'Symmetrischer Befall des Rumpfes',
						ar: 'انتشار متناظر على الجذع',
					},
				},
			],
			explanation: {
				en: 'Mucosal erosions, painful skin, blisters and fever suggest Stevens–Johnson syndrome or toxic epidermal necrolysis. The other features are usual in a simple drug rash.',
				de: 'Schleimhauterosionen, schmerzende Haut, Blasen und Fieber sprechen für ein Stevens-Johnson-Syndrom oder eine toxische epidermale Nekrolyse. Die anderen Merkmale sind beim einfachen Arzneimittelexanthem üblich.',
				ar: 'توحي تآكلات الأغشية المخاطية وألم الجلد والفقاعات والحمى بمتلازمة ستيفنز جونسون أو انحلال البشرة النخري السمي. والعلامات الأخرى معتادة في الطفح الدوائي البسيط.',
			},
		},
		{
			scenario: {
				en: 'A bedbound patient has a sacral ulcer in which fat is visible. The base is clean, and no fascia, muscle or bone is exposed. Which pressure injury stage is this?',
				de: 'Ein bettlägeriger Patient hat ein Ulkus über dem Kreuzbein, in dem Fettgewebe sichtbar ist. Der Grund ist sauber, Faszie, Muskel und Knochen liegen nicht frei. Welches Dekubitusstadium ist das?',
				ar: 'لدى مريض طريح الفراش قرحة عجزية يظهر فيها الشحم. قاعها نظيف، ولا تنكشف فيها لفافة أو عضلة أو عظم. ما مرحلة قرحة الضغط هذه؟',
			},
			choices: [
				{ text: { en: 'Stage 1', de: 'Stadium 1', ar: 'المرحلة 1' } },
				{ text: { en: 'Stage 2', de: 'Stadium 2', ar: 'المرحلة 2' } },
				{ text: { en: 'Stage 3', de: 'Stadium 3', ar: 'المرحلة 3' }, isCorrect: true },
				{ text: { en: 'Stage 4', de: 'Stadium 4', ar: 'المرحلة 4' } },
			],
			explanation: {
				en: 'Visible fat means full-thickness skin loss, which is stage 3. Stage 2 exposes only the dermis, and stage 4 exposes fascia, muscle or bone.',
				de: 'Sichtbares Fett bedeutet vollständigen Hautverlust, also Stadium 3. In Stadium 2 liegt nur die Dermis frei, in Stadium 4 Faszie, Muskel oder Knochen.',
				ar: 'ظهور الشحم يعني فقد كامل سماكة الجلد، أي المرحلة 3. تنكشف في المرحلة 2 الأدمة فقط، وفي المرحلة 4 اللفافة أو العضلة أو العظم.',
			},
			calculatorId: 'pressure-injury',
		},
		{
			scenario: {
				en: 'A student and his partner both itch intensely at night. He has papules and fine, wavy lines between the fingers and on the wrists. What is most likely?',
				de: 'Ein Student und seine Partnerin haben nachts starken Juckreiz. Zwischen seinen Fingern und an den Handgelenken sehen Sie Papeln und feine gewundene Linien. Was ist am wahrscheinlichsten?',
				ar: 'يعاني طالب وزوجته حكة شديدة ليلًا. لديه حطاطات وخطوط دقيقة متعرجة بين الأصابع وعلى الرسغين. ما التشخيص الأرجح؟',
			},
			choices: [
				{ text: { en: 'Flea bites', de: 'Flohstiche', ar: 'لدغات البراغيث' } },
				{ text: { en: 'Hand eczema', de: 'Handekzem', ar: 'إكزيما اليدين' } },
				{ text: { en: 'Urticaria', de: 'Urtikaria', ar: 'الشرى' } },
				{ text: { en: 'Scabies', de: 'Skabies', ar: 'الجرب' }, isCorrect: true },
			],
			explanation: {
				en: 'The lines are mite burrows. Night-time itch, these sites and an affected close contact make scabies very likely.',
				de: 'Die Linien sind Milbengänge. Nächtlicher Juckreiz, diese Stellen und eine betroffene enge Kontaktperson machen eine Skabies sehr wahrscheinlich.',
				ar: 'هذه الخطوط أنفاق يحفرها العث. والحكة الليلية وهذه المواضع وإصابة مخالط قريب ترجّح الجرب بقوة.',
			},
		},
	],
}
