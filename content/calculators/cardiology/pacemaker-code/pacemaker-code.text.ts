const chamberOptions = {
	none: { label: { en: 'None', de: 'Keine', ar: 'لا شيء' } },
	atrium: { label: { en: 'Atrium', de: 'Vorhof', ar: 'الأذين' } },
	ventricle: { label: { en: 'Ventricle', de: 'Ventrikel', ar: 'البطين' } },
	dual: { label: { en: 'Atrium and ventricle', de: 'Vorhof und Ventrikel', ar: 'الأذين والبطين' } },
}
const single = {
	label: { en: 'A single chamber', de: 'Eine Herzhöhle', ar: 'حجرة واحدة' },
	hint: {
		en: 'Manufacturers’ letter: atrium or ventricle, depending on the lead',
		de: 'Herstellerangabe: Vorhof oder Ventrikel, je nach Sondenlage',
		ar: 'حرف يستخدمه المصنّعون: الأذين أو البطين حسب موضع المسرى',
	},
}
const omitted = { label: { en: 'No further letter', de: 'Kein weiterer Buchstabe', ar: 'لا يوجد حرف آخر' } }

export const text = {
	name: { en: 'Pacemaker code decoder', de: 'Schrittmachercode', ar: 'تفسير رمز ناظمة القلب' },
	aliases: {
		en: ['NBG code', 'NASPE/BPEG code', 'pacemaker modes'],
		de: ['NBG-Code', 'Schrittmachermodus'],
		ar: ['رمز NBG', 'رمز إن بي جي', 'أنماط منظم ضربات القلب'],
	},
	keywords: {
		en: [
			'pacemaker',
			'pacing mode',
			'DDD',
			'VVI',
			'AAI',
			'DDDR',
			'VVIR',
			'bradycardia',
			'heart block',
			'CRT',
			'PPM',
		],
		de: [
			'Herzschrittmacher',
			'Betriebsart',
			'Stimulationsmodus',
			'DDD',
			'VVI',
			'AAI',
			'Schrittmacherausweis',
			'Bradykardie',
			'AV-Block',
			'HSM',
		],
		ar: [
			'منظم ضربات القلب',
			'ناظمة قلبية',
			'بطارية القلب',
			'نمط الإنظام',
			'بطء القلب',
			'إحصار القلب',
			'بيس ميكر',
		],
	},
	purpose: {
		en: 'What the letters of a pacing mode mean',
		de: 'Was die Buchstaben eines Schrittmachermodus bedeuten',
		ar: 'معنى حروف نمط عمل ناظمة القلب',
	},
	variant: {
		en: 'Revised NASPE/BPEG code, 2002',
		de: 'Revidierter NASPE/BPEG-Code, 2002',
		ar: 'رمز NASPE/BPEG المنقّح لعام 2002',
	},
	population: {
		en: 'People with a permanent or temporary pacemaker, or a defibrillator that also paces.',
		de: 'Personen mit permanentem oder passagerem Schrittmacher oder einem Defibrillator mit Schrittmacherfunktion.',
		ar: 'حاملو ناظمة دائمة أو مؤقتة، أو مزيل رجفان يقوم بالإنظام أيضًا.',
	},
	pitfalls: [
		{
			en: 'A device card can be out of date; only interrogation shows the programmed mode.',
			de: 'Der Geräteausweis kann veraltet sein; nur die Abfrage zeigt den programmierten Modus.',
			ar: 'قد تكون بطاقة الجهاز قديمة، ولا يُعرف النمط المبرمج إلا بفحص الجهاز.',
		},
		{
			en: 'The 1987 meanings of positions IV and V, programmability and antitachycardia functions, are obsolete.',
			de: 'Die Bedeutungen der Positionen IV und V von 1987, Programmierbarkeit und Antitachykardiefunktion, sind überholt.',
			ar: 'لم تعد تُستخدم دلالتا الموضعين IV و V لعام 1987، وهما قابلية البرمجة ووظائف مكافحة التسرع.',
		},
		{
			en: 'The code does not describe mode switching, the magnet response or defibrillation.',
			de: 'Der Code beschreibt weder Moduswechsel noch Magnetverhalten oder Defibrillation.',
			ar: 'لا يصف الرمز تبديل النمط ولا الاستجابة للمغناطيس ولا إزالة الرجفان.',
		},
	],
	sections: {
		paced: { en: 'Chamber paced', de: 'Ort der Stimulation', ar: 'الحجرة المنبَّهة' },
		sensed: { en: 'Chamber sensed', de: 'Ort der Wahrnehmung', ar: 'الحجرة المستشعَرة' },
		response: { en: 'Response to sensing', de: 'Antwort auf Wahrnehmung', ar: 'الاستجابة للاستشعار' },
		rateModulation: { en: 'Rate modulation', de: 'Frequenzadaptation', ar: 'تكييف المعدل' },
		multisite: { en: 'Multisite pacing', de: 'Multisite-Stimulation', ar: 'الإنظام متعدد المواقع' },
	},
	inputs: {
		paced: {
			label: {
				en: 'First letter (pacing)',
				de: 'Erster Buchstabe (Stimulation)',
				ar: 'الحرف الأول (التنبيه)',
			},
			hint: {
				en: 'Where the device delivers its impulses',
				de: 'Wo das Gerät seine Impulse abgibt',
				ar: 'أين يطلق الجهاز نبضاته',
			},
			options: { ...chamberOptions, single },
		},
		sensed: {
			label: {
				en: 'Second letter (sensing)',
				de: 'Zweiter Buchstabe (Wahrnehmung)',
				ar: 'الحرف الثاني (الاستشعار)',
			},
			hint: {
				en: 'Where it detects the heart’s own beats',
				de: 'Wo es eigene Herzaktionen erkennt',
				ar: 'أين يلتقط ضربات القلب الذاتية',
			},
			options: { ...chamberOptions, single },
		},
		response: {
			label: {
				en: 'Third letter (response)',
				de: 'Dritter Buchstabe (Antwort)',
				ar: 'الحرف الثالث (الاستجابة)',
			},
			hint: {
				en: 'What it does when it detects a beat',
				de: 'Was es tut, wenn es eine Herzaktion erkennt',
				ar: 'ماذا يفعل حين يلتقط ضربة',
			},
			options: {
				none: chamberOptions.none,
				triggered: {
					label: { en: 'Triggered', de: 'Getriggert', ar: 'إطلاق' },
					hint: {
						en: 'A sensed beat releases an impulse',
						de: 'Eine Eigenaktion löst einen Impuls aus',
						ar: 'الضربة المستشعَرة تطلق نبضة',
					},
				},
				inhibited: {
					label: { en: 'Inhibited', de: 'Inhibiert', ar: 'تثبيط' },
					hint: {
						en: 'A sensed beat suppresses the next impulse',
						de: 'Eine Eigenaktion unterdrückt den nächsten Impuls',
						ar: 'الضربة المستشعَرة تمنع النبضة التالية',
					},
				},
				dual: {
					label: { en: 'Triggered and inhibited', de: 'Getriggert und inhibiert', ar: 'إطلاق وتثبيط' },
					hint: {
						en: 'A sensed beat suppresses pacing in its own chamber, and an atrial beat triggers the ventricle',
						de: 'Eine Eigenaktion hemmt die Stimulation in derselben Herzhöhle, und eine Vorhofaktion triggert den Ventrikel',
						ar: 'الضربة المستشعَرة تثبط تنبيه حجرتها، والضربة الأذينية تطلق تنبيه البطين',
					},
				},
			},
		},
		rateModulation: {
			label: { en: 'Fourth letter (rate)', de: 'Vierter Buchstabe (Frequenz)', ar: 'الحرف الرابع (المعدل)' },
			hint: {
				en: 'Many codes end after three letters',
				de: 'Viele Codes enden nach drei Buchstaben',
				ar: 'تنتهي رموز كثيرة بعد ثلاثة أحرف',
			},
			options: {
				omitted,
				none: { label: { en: 'Not rate-adaptive', de: 'Nicht frequenzadaptiv', ar: 'غير متكيّف المعدل' } },
				adaptive: {
					label: { en: 'Rate-adaptive', de: 'Frequenzadaptiv', ar: 'متكيّف المعدل' },
					hint: {
						en: 'Guided by a sensor, such as one for movement or breathing',
						de: 'Gesteuert durch einen Sensor, etwa für Bewegung oder Atmung',
						ar: 'يوجّهه حسّاس، كحسّاس الحركة أو التنفس',
					},
				},
			},
		},
		multisite: {
			label: {
				en: 'Fifth letter (multisite)',
				de: 'Fünfter Buchstabe (Multisite)',
				ar: 'الحرف الخامس (تعدد المواقع)',
			},
			hint: {
				en: 'Where it paces at more than one site: on both sides of the heart, or twice in one chamber',
				de: 'Wo es an mehr als einem Ort stimuliert: in beiden Herzhälften oder mehrfach in einer Herzhöhle',
				ar: 'أين ينبّه في أكثر من موقع: في جانبي القلب، أو في عدة مواقع من حجرة واحدة',
			},
			options: { omitted, ...chamberOptions },
		},
	},
	terms: {
		code: { en: 'Code so far', de: 'Bisheriger Code', ar: 'الرمز حتى الآن' },
		'paced-none': { en: 'Does not pace', de: 'Stimuliert nicht', ar: 'لا ينبّه' },
		'paced-atrium': { en: 'Paces the atrium', de: 'Stimuliert den Vorhof', ar: 'ينبّه الأذين' },
		'paced-ventricle': { en: 'Paces the ventricle', de: 'Stimuliert den Ventrikel', ar: 'ينبّه البطين' },
		'paced-dual': {
			en: 'Paces atrium and ventricle',
			de: 'Stimuliert Vorhof und Ventrikel',
			ar: 'ينبّه الأذين والبطين',
		},
		'paced-single': {
			en: 'Paces the chamber that holds the lead',
			de: 'Stimuliert die Herzhöhle, in der die Sonde liegt',
			ar: 'ينبّه الحجرة التي فيها المسرى',
		},
		'sensed-none': {
			en: 'Does not sense the heart’s own beats',
			de: 'Nimmt keine Eigenaktionen wahr',
			ar: 'لا يستشعر الضربات الذاتية',
		},
		'sensed-atrium': {
			en: 'Senses atrial beats',
			de: 'Nimmt Vorhofaktionen wahr',
			ar: 'يستشعر ضربات الأذين',
		},
		'sensed-ventricle': {
			en: 'Senses ventricular beats',
			de: 'Nimmt Ventrikelaktionen wahr',
			ar: 'يستشعر ضربات البطين',
		},
		'sensed-dual': {
			en: 'Senses atrial and ventricular beats',
			de: 'Nimmt Vorhof- und Ventrikelaktionen wahr',
			ar: 'يستشعر ضربات الأذين والبطين',
		},
		'sensed-single': {
			en: 'Senses the chamber that holds the lead',
			de: 'Nimmt in der Herzhöhle wahr, in der die Sonde liegt',
			ar: 'يستشعر الحجرة التي فيها المسرى',
		},
		'response-none': {
			en: 'Does not react to the heart’s own beats',
			de: 'Reagiert nicht auf Eigenaktionen',
			ar: 'لا يستجيب للضربات الذاتية',
		},
		'response-triggered': {
			en: 'Fires when it senses a beat',
			de: 'Gibt bei einer Eigenaktion einen Impuls ab',
			ar: 'يطلق نبضة عند استشعار ضربة',
		},
		'response-inhibited': {
			en: 'Holds back when it senses a beat',
			de: 'Hält bei einer Eigenaktion den Impuls zurück',
			ar: 'يمتنع عن التنبيه عند استشعار ضربة',
		},
		'response-dual': {
			en: 'Follows the atrium and fills in missing beats',
			de: 'Folgt dem Vorhof und ersetzt fehlende Schläge',
			ar: 'يتبع الأذين ويعوّض الضربات الغائبة',
		},
		'rate-none': {
			en: 'No sensor changes the pacing rate',
			de: 'Kein Sensor verändert die Stimulationsfrequenz',
			ar: 'لا يغيّر أي حسّاس معدل التنبيه',
		},
		'rate-adaptive': {
			en: 'A sensor raises the rate during activity',
			de: 'Ein Sensor hebt die Frequenz bei Belastung an',
			ar: 'يرفع حسّاس المعدل أثناء النشاط',
		},
		'multisite-none': {
			en: 'No multisite pacing stated',
			de: 'Keine Multisite-Stimulation angegeben',
			ar: 'لا يذكر الرمز إنظامًا متعدد المواقع',
		},
		'multisite-atrium': {
			en: 'Paces several atrial sites',
			de: 'Stimuliert an mehreren Orten der Vorhöfe',
			ar: 'ينبّه عدة مواقع أذينية',
		},
		'multisite-ventricle': {
			en: 'Paces several ventricular sites, as in resynchronisation',
			de: 'Stimuliert an mehreren Orten der Ventrikel, wie bei der Resynchronisation',
			ar: 'ينبّه عدة مواقع بطينية، كما في إعادة التزامن',
		},
		'multisite-dual': {
			en: 'Paces several atrial and ventricular sites',
			de: 'Stimuliert an mehreren Orten der Vorhöfe und Ventrikel',
			ar: 'ينبّه عدة مواقع أذينية وبطينية',
		},
	},
	reasons: {
		singleWithNamedChamber: {
			en: 'S stands for a single-chamber device whose chamber is not named, so it cannot be combined with A, V or D. Check the first two letters.',
			de: 'S steht für ein Einkammergerät ohne Angabe der Herzhöhle und passt daher nicht zu A, V oder D. Prüfen Sie die ersten beiden Buchstaben.',
			ar: 'يرمز S إلى جهاز أحادي الحجرة دون تسميتها، فلا يجتمع مع A أو V أو D. تحقق من أول حرفين.',
		},
		responseWithoutSensing: {
			en: 'A device that senses nothing has nothing to respond to. With O as the second letter, the third must be O.',
			de: 'Ein Gerät ohne Wahrnehmung kann auf nichts antworten. Ist der zweite Buchstabe O, muss auch der dritte O sein.',
			ar: 'الجهاز الذي لا يستشعر ليس لديه ما يستجيب له. إذا كان الحرف الثاني O وجب أن يكون الثالث O.',
		},
		responseWithoutPacing: {
			en: 'A device that does not pace has no impulse to trigger or inhibit. With O as the first letter, the third must be O.',
			de: 'Ein Gerät ohne Stimulation kann keinen Impuls auslösen oder hemmen. Ist der erste Buchstabe O, muss auch der dritte O sein.',
			ar: 'الجهاز الذي لا ينبّه ليس لديه نبضة يطلقها أو يثبطها. إذا كان الحرف الأول O وجب أن يكون الثالث O.',
		},
		sensingWithoutResponse: {
			en: 'Pacing that ignores the heart’s own beats is written with O as the second letter too, as in VOO. Check the second and third letters.',
			de: 'Eine Stimulation, die Eigenaktionen ignoriert, hat auch als zweiten Buchstaben ein O, wie in VOO. Prüfen Sie den zweiten und dritten Buchstaben.',
			ar: 'الإنظام الذي يتجاهل الضربات الذاتية يُكتب حرفه الثاني O أيضًا، كما في VOO. تحقق من الحرفين الثاني والثالث.',
		},
		impossibleDualResponse: {
			en: 'D as the third letter needs atrial sensing, ventricular pacing, and a chamber that is both paced and sensed, as in DDD or VDD.',
			de: 'D als dritter Buchstabe setzt Vorhofwahrnehmung, Ventrikelstimulation und eine Herzhöhle mit beiden Funktionen voraus, wie in DDD oder VDD.',
			ar: 'يتطلب الحرف الثالث D استشعار الأذين وتنبيه البطين وحجرة تُنبَّه وتُستشعَر معًا، كما في DDD أو VDD.',
		},
		rateModulationWithoutPacing: {
			en: 'A device that does not pace has no rate to adapt, so R cannot follow O as the first letter.',
			de: 'Ein Gerät ohne Stimulation kann keine Frequenz anpassen; R passt daher nicht zu O als erstem Buchstaben.',
			ar: 'الجهاز الذي لا ينبّه ليس لديه معدل يكيّفه، فلا يأتي R مع الحرف الأول O.',
		},
		multisiteWithoutPacing: {
			en: 'The fifth letter names a chamber that, by the first letter, is not paced.',
			de: 'Der fünfte Buchstabe nennt eine Herzhöhle, die laut erstem Buchstaben nicht stimuliert wird.',
			ar: 'يذكر الحرف الخامس حجرة لا تُنبَّه بحسب الحرف الأول.',
		},
	},
	bands: {
		ddd: {
			label: {
				en: 'Dual-chamber tracking',
				de: 'Zweikammer, vorhofgeführt',
				ar: 'ثنائي الحجرة مع تتبع الأذين',
			},
			physician: {
				en: 'DDD paces either chamber on demand and follows each atrial event with a ventricular stimulus unless conduction comes first. It keeps AV synchrony, but can track atrial tachyarrhythmias or sustain an endless-loop tachycardia.',
				de: 'DDD stimuliert Vorhof und Ventrikel bei Bedarf und lässt jeder Vorhofaktion einen Ventrikelimpuls folgen, sofern die Überleitung nicht zuvorkommt. Die AV-Synchronie bleibt erhalten; möglich sind die Überleitung atrialer Tachyarrhythmien und eine Endless-Loop-Tachykardie.',
				ar: 'ينبّه DDD كلتا الحجرتين عند الحاجة ويُتبع كل حدث أذيني بتنبيه بطيني ما لم يسبقه التوصيل الذاتي. يحفظ التزامن الأذيني البطيني، لكنه قد يتتبع التسرعات الأذينية أو يُديم تسرع الحلقة المغلقة.',
			},
			patient: {
				en: 'The pacemaker watches the upper and lower heart chambers and steps in wherever a beat is missing. It keeps the two working in their natural order.',
				de: 'Der Schrittmacher überwacht Vorhof und Herzkammer und springt dort ein, wo ein Schlag fehlt. So arbeiten beide in ihrer natürlichen Reihenfolge.',
				ar: 'يراقب الجهاز حجرتي القلب العلوية والسفلية ويتدخل حيثما غابت ضربة. وبذلك تعملان بترتيبهما الطبيعي.',
			},
		},
		vvi: {
			label: {
				en: 'Ventricular demand pacing',
				de: 'Ventrikulärer Bedarfsmodus',
				ar: 'إنظام بطيني عند الحاجة',
			},
			physician: {
				en: 'VVI paces the ventricle unless it senses an intrinsic beat within the escape interval. It ignores the atrium, so in sinus rhythm the loss of AV synchrony can cause pacemaker syndrome.',
				de: 'VVI stimuliert den Ventrikel, sofern im Auslöseintervall keine Eigenaktion auftritt. Der Vorhof bleibt unberücksichtigt; bei Sinusrhythmus kann der Verlust der AV-Synchronie ein Schrittmachersyndrom auslösen.',
				ar: 'ينبّه VVI البطين ما لم يستشعر ضربة ذاتية خلال فترة الإفلات. يتجاهل الأذين، لذا قد يسبب فقد التزامن الأذيني البطيني متلازمة الناظمة في النظم الجيبي.',
			},
			patient: {
				en: 'The pacemaker watches the heart’s lower, pumping chamber. It sends an impulse only when your own beat is too slow.',
				de: 'Der Schrittmacher überwacht die Herzkammer, die das Blut pumpt. Er gibt nur dann einen Impuls ab, wenn Ihr eigener Herzschlag zu langsam ist.',
				ar: 'يراقب الجهاز حجرة القلب السفلية التي تضخ الدم. ولا يرسل نبضة إلا حين تكون ضرباتك بطيئة أكثر من اللازم.',
			},
		},
		aai: {
			label: { en: 'Atrial demand pacing', de: 'Atrialer Bedarfsmodus', ar: 'إنظام أذيني عند الحاجة' },
			physician: {
				en: 'AAI paces the atrium unless it senses a P wave in time. It relies on intact AV conduction and gives no ventricular backup in AV block.',
				de: 'AAI stimuliert den Vorhof, sofern nicht rechtzeitig eine P-Welle wahrgenommen wird. Der Modus setzt eine intakte AV-Überleitung voraus und sichert den Ventrikel bei AV-Block nicht ab.',
				ar: 'ينبّه AAI الأذين ما لم يستشعر موجة P في وقتها. يعتمد على سلامة التوصيل الأذيني البطيني ولا يوفر دعمًا بطينيًا عند الإحصار.',
			},
			patient: {
				en: 'When the heart’s natural timer is too slow, the pacemaker starts the beat in the upper chamber. The signal then travels on by the heart’s own pathway.',
				de: 'Ist der natürliche Taktgeber zu langsam, startet der Schrittmacher den Herzschlag im Vorhof. Das Signal läuft dann über die herzeigene Leitung weiter.',
				ar: 'حين يبطؤ منظم القلب الطبيعي، يبدأ الجهاز الضربة في الحجرة العلوية. ثم تنتقل الإشارة عبر مسار القلب نفسه.',
			},
		},
		ssi: {
			label: { en: 'Single-chamber demand', de: 'Einkammer-Bedarfsmodus', ar: 'أحادي الحجرة عند الحاجة' },
			physician: {
				en: 'SSI is the manufacturer’s label for an inhibited single-chamber device. It works as AAI or VVI, depending on where the lead lies.',
				de: 'SSI ist die Herstellerbezeichnung für ein inhibiertes Einkammergerät. Je nach Sondenlage arbeitet es als AAI oder VVI.',
				ar: 'الرمز SSI تسمية المصنّع لجهاز أحادي الحجرة يعمل بالتثبيط. يعمل بنمط AAI أو VVI حسب موضع المسرى.',
			},
			patient: {
				en: 'The pacemaker has one wire and fires only when a beat is late. Your device clinic can tell you which heart chamber the wire is in.',
				de: 'Der Schrittmacher hat eine Sonde und gibt nur einen Impuls ab, wenn ein Schlag ausbleibt. In welchem Teil des Herzens sie liegt, weiß Ihre Schrittmacherambulanz.',
				ar: 'للجهاز سلك واحد ولا يرسل نبضة إلا حين تتأخر ضربة. تستطيع عيادة الأجهزة إخبارك في أي حجرة يوجد السلك.',
			},
		},
		ddi: {
			label: { en: 'Dual-chamber, no tracking', de: 'Zweikammer ohne Tracking', ar: 'ثنائي الحجرة دون تتبع' },
			physician: {
				en: 'DDI paces and senses both chambers, but a sensed P wave does not trigger the ventricle. Atrial tachyarrhythmias are therefore not tracked, which makes it a common mode-switch fallback.',
				de: 'DDI stimuliert Vorhof und Ventrikel und nimmt in beiden wahr, doch eine P-Welle triggert den Ventrikel nicht. Atriale Tachyarrhythmien werden daher nicht übergeleitet, weshalb der Modus oft für den Mode-Switch genutzt wird.',
				ar: 'ينبّه DDI الحجرتين ويستشعرهما، لكن موجة P المستشعَرة لا تطلق تنبيه البطين. لذا لا يتتبع التسرعات الأذينية، ويشيع استخدامه عند التبديل التلقائي للنمط.',
			},
			patient: {
				en: 'The pacemaker supports the upper and lower chambers when they are too slow. If the upper chamber races, it does not pass that speed on.',
				de: 'Der Schrittmacher unterstützt Vorhof und Herzkammer, wenn sie zu langsam sind. Rast der Vorhof, gibt er dieses Tempo nicht weiter.',
				ar: 'يدعم الجهاز الحجرتين العلوية والسفلية حين تبطؤان. وإذا تسارعت الحجرة العلوية فلا ينقل سرعتها.',
			},
		},
		vdd: {
			label: {
				en: 'Atrial-synchronous demand',
				de: 'Vorhofsynchroner Bedarfsmodus',
				ar: 'بطيني متزامن مع الأذين',
			},
			physician: {
				en: 'VDD tracks sensed P waves with ventricular pacing and is inhibited by intrinsic QRS complexes. It cannot pace the atrium, so below the lower rate it behaves like VVI.',
				de: 'VDD stimuliert den Ventrikel nach wahrgenommenen P-Wellen und wird durch eigene QRS-Komplexe gehemmt. Der Vorhof wird nicht stimuliert; unterhalb der Grundfrequenz verhält sich der Modus wie VVI.',
				ar: 'يتتبع VDD موجات P بتنبيه البطين وتثبطه مركبات QRS الذاتية. لا ينبّه الأذين، فيعمل مثل VVI دون المعدل الأدنى.',
			},
			patient: {
				en: 'The pacemaker listens to your natural beat in the upper chamber. If that signal fails to reach the lower chamber, it passes the beat on.',
				de: 'Der Schrittmacher erkennt Ihren natürlichen Takt im Vorhof. Erreicht das Signal die Herzkammer nicht, gibt er den Schlag weiter.',
				ar: 'يلتقط الجهاز ضربتك الطبيعية في الحجرة العلوية. فإن لم تصل الإشارة إلى الحجرة السفلية أوصلها إليها.',
			},
		},
		dvi: {
			label: {
				en: 'AV-sequential pacing',
				de: 'AV-sequenzielle Stimulation',
				ar: 'إنظام أذيني بطيني متتابع',
			},
			physician: {
				en: 'DVI paces atrium and ventricle in sequence and is inhibited only by ventricular events. Without atrial sensing, its atrial stimuli can compete with sinus rhythm.',
				de: 'DVI stimuliert Vorhof und Ventrikel nacheinander und wird nur durch Ventrikelaktionen gehemmt. Ohne Vorhofwahrnehmung können die Vorhofimpulse mit dem Sinusrhythmus konkurrieren.',
				ar: 'ينبّه DVI الأذين ثم البطين ولا تثبطه إلا الأحداث البطينية. ولغياب الاستشعار الأذيني قد تنافس نبضاته الأذينية النظم الجيبي.',
			},
			patient: {
				en: 'The pacemaker prompts the upper chamber and then the lower one. It pauses only when the lower chamber beats by itself.',
				de: 'Der Schrittmacher regt erst den Vorhof und dann die Herzkammer an. Er pausiert nur, wenn die Herzkammer von selbst schlägt.',
				ar: 'يحفّز الجهاز الحجرة العلوية ثم السفلية. ولا يتوقف إلا حين تنبض الحجرة السفلية من تلقاء نفسها.',
			},
		},
		vat: {
			label: {
				en: 'Atrial-triggered pacing',
				de: 'Vorhofgetriggerte Stimulation',
				ar: 'إنظام بطيني يطلقه الأذين',
			},
			physician: {
				en: 'VAT delivers a ventricular stimulus after each sensed P wave. It does not sense the ventricle, so it can compete with ventricular ectopy.',
				de: 'VAT gibt nach jeder wahrgenommenen P-Welle einen Ventrikelimpuls ab. Ohne Ventrikelwahrnehmung kann der Modus mit ventrikulären Extrasystolen konkurrieren.',
				ar: 'يطلق VAT تنبيهًا بطينيًا بعد كل موجة P مستشعَرة. لا يستشعر البطين، فقد ينافس الضربات البطينية الهاجرة.',
			},
			patient: {
				en: 'Each natural beat of the upper chamber makes the pacemaker prompt the lower chamber. It does not check whether that chamber has already beaten.',
				de: 'Nach jedem eigenen Schlag des Vorhofs regt der Schrittmacher die Herzkammer an. Ob diese schon geschlagen hat, prüft er nicht.',
				ar: 'مع كل ضربة طبيعية للحجرة العلوية يحفّز الجهاز الحجرة السفلية. ولا يتحقق مما إذا كانت قد نبضت قبل ذلك.',
			},
		},
		vdi: {
			label: {
				en: 'VVI with atrial sensing',
				de: 'VVI mit Vorhofwahrnehmung',
				ar: 'نمط VVI مع استشعار الأذين',
			},
			physician: {
				en: 'VDI has the timing of VVI. Atrial events are recorded but not tracked, as during a mode switch or a test for retrograde conduction.',
				de: 'VDI hat die Zeitsteuerung von VVI. Vorhofaktionen werden registriert, aber nicht übergeleitet, etwa beim Mode-Switch oder beim Test auf retrograde Leitung.',
				ar: 'توقيت VDI مماثل لتوقيت VVI. تُسجَّل الأحداث الأذينية دون تتبعها، كما عند تبديل النمط أو اختبار التوصيل الراجع.',
			},
			patient: {
				en: 'The pacemaker helps the lower chamber when it is too slow. It also records the upper chamber, without following its pace.',
				de: 'Der Schrittmacher hilft der Herzkammer, wenn sie zu langsam ist. Den Vorhof zeichnet er mit auf, ohne dessen Takt zu folgen.',
				ar: 'يساعد الجهاز الحجرة السفلية حين تبطؤ. ويسجل نشاط الحجرة العلوية أيضًا دون أن يتبع سرعتها.',
			},
		},
		adi: {
			label: {
				en: 'AAI with ventricular sensing',
				de: 'AAI mit Ventrikelwahrnehmung',
				ar: 'نمط AAI مع استشعار البطين',
			},
			physician: {
				en: 'ADI paces the atrium on demand while it also senses the ventricle. Algorithms that minimise ventricular pacing work this way until AV block makes them switch mode.',
				de: 'ADI stimuliert den Vorhof bei Bedarf und nimmt zusätzlich im Ventrikel wahr. So arbeiten Algorithmen zur Vermeidung ventrikulärer Stimulation, bis ein AV-Block den Moduswechsel auslöst.',
				ar: 'ينبّه ADI الأذين عند الحاجة مع استشعار البطين أيضًا. هكذا تعمل خوارزميات تقليل الإنظام البطيني إلى أن يدفعها الإحصار إلى تبديل النمط.',
			},
			patient: {
				en: 'The pacemaker helps only the upper chamber. It also checks that each beat arrives in the lower one.',
				de: 'Der Schrittmacher unterstützt nur den Vorhof. Zugleich prüft er, ob jeder Schlag in der Herzkammer ankommt.',
				ar: 'يساعد الجهاز الحجرة العلوية فقط. ويتحقق أيضًا من وصول كل ضربة إلى الحجرة السفلية.',
			},
		},
		triggered: {
			label: { en: 'Triggered pacing', de: 'Getriggerte Stimulation', ar: 'إنظام بالإطلاق' },
			physician: {
				en: 'In AAT, VVT, SST and DDT a sensed event releases a stimulus, and without one the device paces at its set rate. Interference cannot inhibit it, and the spikes show what is being sensed.',
				de: 'Bei AAT, VVT, SST und DDT löst eine wahrgenommene Aktion einen Impuls aus; fehlt sie, wird mit der Grundfrequenz stimuliert. Störsignale können den Modus nicht hemmen, und die Spikes zeigen, was wahrgenommen wird.',
				ar: 'في AAT و VVT و SST و DDT يطلق الحدث المستشعَر نبضة، وعند غيابه ينبّه الجهاز بمعدله المضبوط. لا يثبطه التشويش، وتُظهر النبضات ما يجري استشعاره.',
			},
			patient: {
				en: 'The pacemaker adds an impulse to each of your own beats and also fills in missing ones. This setting is mostly used for tests or in special situations.',
				de: 'Der Schrittmacher gibt zu jedem eigenen Schlag einen Impuls ab und ersetzt auch fehlende Schläge. Diese Einstellung dient meist Tests oder besonderen Situationen.',
				ar: 'يضيف الجهاز نبضة إلى كل ضربة من ضرباتك ويعوّض الغائب منها أيضًا. يُستخدم هذا الضبط غالبًا للاختبارات أو في حالات خاصة.',
			},
		},
		asynchronous: {
			label: { en: 'Asynchronous pacing', de: 'Asynchrone Stimulation', ar: 'إنظام غير متزامن' },
			physician: {
				en: 'AOO, VOO, DOO and SOO pace regardless of intrinsic rhythm, as under a magnet or during electrosurgery. Stimuli can fall in the vulnerable period; your device protocol covers monitoring and reprogramming.',
				de: 'AOO, VOO, DOO und SOO stimulieren unabhängig vom Eigenrhythmus, etwa unter Magnetauflage oder bei Elektrochirurgie. Impulse können in die vulnerable Phase fallen; Überwachung und Rückprogrammierung regelt Ihr Geräteprotokoll.',
				ar: 'تنبّه الأنماط AOO و VOO و DOO و SOO بصرف النظر عن النظم الذاتي، كما تحت المغناطيس أو أثناء الجراحة الكهربائية. قد تقع النبضات في الفترة الحرجة، ويحدد بروتوكول الأجهزة لديك المراقبة وإعادة البرمجة.',
			},
			patient: {
				en: 'The pacemaker fires without listening to your own heartbeat, usually just for an operation or a scan. If it is still set like this afterwards, call your device clinic today.',
				de: 'Der Schrittmacher gibt Impulse ab, ohne auf Ihren eigenen Herzschlag zu achten, meist nur für eine Operation oder ein MRT. Ist er danach noch so eingestellt, rufen Sie noch heute Ihre Schrittmacherambulanz an.',
				ar: 'يرسل الجهاز نبضاته دون مراعاة ضربات قلبك، ويكون ذلك عادة لأجل عملية أو تصوير فقط. إن بقي على هذا الضبط بعدها فاتصل بعيادة الأجهزة اليوم.',
			},
		},
		sensingOnly: {
			label: { en: 'Sensing only', de: 'Nur Wahrnehmung', ar: 'استشعار فقط' },
			physician: {
				en: 'OAO, OVO, ODO and OSO record intrinsic activity and deliver no stimuli. A pacemaker-dependent patient has no protection from bradycardia in these modes.',
				de: 'OAO, OVO, ODO und OSO registrieren Eigenaktionen und geben keine Impulse ab. Bei Schrittmacherabhängigkeit besteht in diesen Modi kein Schutz vor Bradykardie.',
				ar: 'تسجل الأنماط OAO و OVO و ODO و OSO النشاط الذاتي ولا تطلق أي نبضة. لا حماية فيها من بطء القلب للمريض المعتمد على الناظمة.',
			},
			patient: {
				en: 'The device only watches your heartbeat and will not help if it slows. If you feel dizzy or faint with this setting, get medical help now.',
				de: 'Das Gerät beobachtet Ihren Herzschlag nur und hilft nicht, wenn er langsam wird. Bei Schwindel oder Ohnmacht unter dieser Einstellung holen Sie sofort ärztliche Hilfe.',
				ar: 'يكتفي الجهاز بمراقبة ضربات قلبك ولن يتدخل إذا تباطأت. إذا شعرت بدوار أو إغماء مع هذا الضبط، اطلب المساعدة الطبية الآن.',
			},
		},
		off: {
			label: { en: 'Pacing switched off', de: 'Stimulation ausgeschaltet', ar: 'الإنظام متوقف' },
			physician: {
				en: 'OOO neither paces nor senses. The code says nothing about the tachycardia therapies of a defibrillator, which are programmed separately.',
				de: 'OOO stimuliert nicht und nimmt nicht wahr. Über die Tachykardietherapien eines Defibrillators, die getrennt programmiert werden, sagt der Code nichts.',
				ar: 'لا ينبّه OOO ولا يستشعر. ولا يفيد الرمز بشيء عن علاجات التسرع في مزيل الرجفان، فهي تُبرمج على حدة.',
			},
			patient: {
				en: 'This code means that the pacemaker function is turned off. If you did not expect that, contact your device clinic straight away; if you feel dizzy or faint, get medical help now.',
				de: 'Dieser Code bedeutet, dass die Schrittmacherfunktion ausgeschaltet ist. Wenn Sie das nicht erwartet haben, wenden Sie sich umgehend an Ihre Schrittmacherambulanz; bei Schwindel oder Ohnmacht holen Sie sofort ärztliche Hilfe.',
				ar: 'يعني هذا الرمز أن وظيفة تنظيم الضربات متوقفة. إن لم تكن تتوقع ذلك فتواصل مع عيادة الأجهزة فورًا، وعند الدوار أو الإغماء اطلب المساعدة الطبية الآن.',
			},
		},
		uncommon: {
			label: { en: 'Unusual combination', de: 'Ungewöhnliche Kombination', ar: 'تركيبة غير مألوفة' },
			physician: {
				en: 'The letters are consistent, but this is not a mode in routine use; the breakdown gives the meaning of each. Confirm the code against the interrogation report or the device manual.',
				de: 'Die Buchstaben sind widerspruchsfrei, ergeben aber keinen gebräuchlichen Modus; die Aufschlüsselung erklärt jeden einzeln. Gleichen Sie den Code mit dem Abfrageprotokoll oder dem Gerätehandbuch ab.',
				ar: 'الحروف متسقة لكنها لا تشكل نمطًا شائع الاستخدام، ويبيّن التفصيل معنى كل منها. طابق الرمز مع تقرير فحص الجهاز أو دليله.',
			},
			patient: {
				en: 'These letters are rarely used together. Compare them with your pacemaker card again, and ask your device clinic if they match.',
				de: 'Diese Buchstaben kommen selten zusammen vor. Vergleichen Sie sie noch einmal mit Ihrem Schrittmacherausweis, und fragen Sie bei Übereinstimmung in Ihrer Ambulanz nach.',
				ar: 'نادرًا ما تجتمع هذه الحروف. قارنها ببطاقة جهازك مرة أخرى، واسأل عيادة الأجهزة إن كانت مطابقة.',
			},
		},
	},
}
