import { symptomFrequencyText } from '../symptom-frequency.text'

const { formNote, sections, options } = symptomFrequencyText

export const text = {
	name: { en: 'PHQ-9', de: 'PHQ-9', ar: 'استبيان PHQ-9' },
	aliases: {
		en: ['PHQ', 'Patient Health Questionnaire'],
		de: ['PHQ', 'PHQ-D', 'Gesundheitsfragebogen für Patienten'],
		ar: ['PHQ', 'استبيان صحة المريض', 'بي إتش كيو'],
	},
	keywords: {
		en: [
			'depression',
			'low mood',
			'depression screening',
			'depressed',
			'sadness',
			'suicidal thoughts',
			'loss of interest',
			'MDD',
			'mental health questionnaire',
		],
		de: [
			'Depression',
			'Niedergeschlagenheit',
			'Depressionsscreening',
			'depressiv',
			'Traurigkeit',
			'Suizidgedanken',
			'Antriebslosigkeit',
			'Suizidalität',
			'Stimmung',
		],
		ar: [
			'اكتئاب',
			'كآبة',
			'حزن',
			'تدني المزاج',
			'أفكار انتحارية',
			'فقدان الاهتمام',
			'الصحة النفسية',
			'مكتئب',
		],
	},
	purpose: {
		en: 'Severity of depressive symptoms',
		de: 'Schwere depressiver Symptome',
		ar: 'شدة أعراض الاكتئاب',
	},
	variant: {
		en: 'Kroenke 2001, severity score',
		de: 'Kroenke 2001, Summenwert',
		ar: 'نسخة Kroenke 2001، مجموع الشدة',
	},
	population: {
		en: 'Adults in primary or general medical care, for screening and follow-up of depression.',
		de: 'Erwachsene in der haus- und allgemeinärztlichen Versorgung, zu Screening und Verlauf einer Depression.',
		ar: 'البالغون في الرعاية الأولية أو الطبية العامة، لتحري الاكتئاب ومتابعته.',
	},
	pitfalls: [
		{
			en: 'Grief, bipolar disorder, substances and physical illness can give the same total.',
			de: 'Trauer, bipolare Störung, Substanzkonsum und körperliche Krankheit können dieselbe Summe ergeben.',
			ar: 'قد ينتج المجموع نفسه عن الحِداد أو الاضطراب ثنائي القطب أو تعاطي المواد أو مرض جسدي.',
		},
		{
			en: 'A 0 on item 9 does not exclude suicide risk. The closing question on difficulty in daily life is not scored.',
			de: 'Eine 0 bei Item 9 schließt Suizidalität nicht aus. Die Schlussfrage zur Alltagsbeeinträchtigung zählt nicht.',
			ar: 'الجواب 0 في البند 9 لا ينفي خطر الانتحار. ولا يُحتسب السؤال الختامي عن صعوبة الحياة اليومية.',
		},
	],
	formNote,
	sections,
	inputs: {
		anhedonia: { label: { en: 'Loss of interest', de: 'Interessenverlust', ar: 'فقدان الاهتمام' }, options },
		depressedMood: { label: { en: 'Low mood', de: 'Gedrückte Stimmung', ar: 'تدني المزاج' }, options },
		sleepProblems: { label: { en: 'Disturbed sleep', de: 'Gestörter Schlaf', ar: 'اضطراب النوم' }, options },
		fatigue: { label: { en: 'Low energy', de: 'Energiemangel', ar: 'نقص الطاقة' }, options },
		appetiteChange: {
			label: { en: 'Change in appetite', de: 'Veränderter Appetit', ar: 'تغيّر الشهية' },
			options,
		},
		lowSelfWorth: {
			label: { en: 'Low self-worth', de: 'Geringer Selbstwert', ar: 'تدني تقدير الذات' },
			options,
		},
		troubleConcentrating: {
			label: { en: 'Poor concentration', de: 'Konzentrationsprobleme', ar: 'ضعف التركيز' },
			options,
		},
		psychomotorChange: {
			label: { en: 'Slowing or restlessness', de: 'Verlangsamung oder Unruhe', ar: 'بطء أو تململ' },
			options,
		},
		thoughtsOfSelfHarm: {
			label: {
				en: 'Thoughts of death or self-harm',
				de: 'Gedanken an Tod oder Selbstverletzung',
				ar: 'أفكار عن الموت أو إيذاء النفس',
			},
			options,
		},
	},
	bandGroups: {
		selfHarm: {
			en: 'With thoughts of death or self-harm',
			de: 'Mit Gedanken an Tod oder Selbstverletzung',
			ar: 'مع أفكار عن الموت أو إيذاء النفس',
		},
	},
	bands: {
		minimal: {
			label: { en: 'Minimal symptoms', de: 'Minimale Symptome', ar: 'أعراض ضئيلة' },
			physician: {
				en: 'Major depression was rare below 5 points in the study. Self-report can understate symptoms, so clinical concern outweighs the total.',
				de: 'Unter 5 Punkten war eine Major Depression in der Studie selten. Selbstauskünfte können Symptome untertreiben; ein klinischer Verdacht wiegt schwerer als die Summe.',
				ar: 'كان الاكتئاب الجسيم نادرًا في الدراسة عند أقل من 5 نقاط. قد يقلّل التقرير الذاتي من الأعراض، فالشك السريري مقدَّم على المجموع.',
			},
			patient: {
				en: 'Your total shows few signs of depression. If you are struggling all the same, that is reason enough to talk to a doctor. For any thought of death or self-harm, get medical help now.',
				de: 'Ihre Summe zeigt kaum Anzeichen einer Depression. Geht es Ihnen trotzdem schlecht, ist das Grund genug für ein ärztliches Gespräch. Bei jedem Gedanken an Tod oder Selbstverletzung holen Sie sofort ärztliche Hilfe.',
				ar: 'يُظهر مجموعك علامات قليلة للاكتئاب. إن كنت تعاني رغم ذلك، فهذا سبب كافٍ للتحدث إلى طبيب. عند أي فكرة عن الموت أو إيذاء النفس، اطلب المساعدة الطبية الآن.',
			},
		},
		mild: {
			label: { en: 'Mild symptoms', de: 'Leichte Symptome', ar: 'أعراض خفيفة' },
			physician: {
				en: 'Most study patients with 5 to 9 points had no depression or a subthreshold form. Duration and impairment decide its meaning under your local depression guideline.',
				de: 'Mit 5 bis 9 Punkten hatten in der Studie die meisten keine oder eine unterschwellige Depression. Dauer und Beeinträchtigung bestimmen die Bedeutung nach Ihrer lokalen Depressionsleitlinie.',
				ar: 'لم يكن لدى معظم أصحاب 5 إلى 9 نقاط في الدراسة اكتئاب، أو كان دون العتبة. تتحدد الدلالة بالمدة وتأثر الأداء وفق الإرشادات المحلية للاكتئاب.',
			},
			patient: {
				en: 'You report some signs of low mood. See a doctor if they last for weeks or get in the way of your life. For any thought of death or self-harm, get medical help now.',
				de: 'Sie berichten einige Anzeichen gedrückter Stimmung. Suchen Sie ärztlichen Rat, wenn sie wochenlang anhalten oder Ihr Leben beeinträchtigen. Bei jedem Gedanken an Tod oder Selbstverletzung holen Sie sofort ärztliche Hilfe.',
				ar: 'لديك بعض علامات تدني المزاج. راجع طبيبًا إن استمرت أسابيع أو أعاقت حياتك. عند أي فكرة عن الموت أو إيذاء النفس، اطلب المساعدة الطبية الآن.',
			},
		},
		moderate: {
			label: { en: 'Moderate symptoms', de: 'Mittelgradige Symptome', ar: 'أعراض متوسطة' },
			physician: {
				en: 'A total of 10 or more had 88% sensitivity and 88% specificity for major depression in the study. Diagnosis rests on an interview, as your local depression guideline describes.',
				de: 'Ab 10 Punkten lagen in der Studie die Sensitivität bei 88% und die Spezifität bei 88% für eine Major Depression. Die Diagnose beruht auf dem Gespräch gemäß Ihrer lokalen Depressionsleitlinie.',
				ar: 'بلغت حساسية المجموع 10 فأكثر للاكتئاب الجسيم في الدراسة 88% ونوعيته 88%. يقوم التشخيص على المقابلة وفق الإرشادات المحلية للاكتئاب.',
			},
			patient: {
				en: 'Your answers could point to depression, although a questionnaire cannot tell for sure. Arrange to talk them through with a doctor or therapist soon. For any thought of death or self-harm, get medical help now.',
				de: 'Ihre Antworten können auf eine Depression hinweisen, auch wenn ein Fragebogen das nicht sicher sagen kann. Besprechen Sie sie bald in einer ärztlichen oder psychotherapeutischen Praxis. Bei jedem Gedanken an Tod oder Selbstverletzung holen Sie sofort ärztliche Hilfe.',
				ar: 'قد تشير إجاباتك إلى اكتئاب، وإن كان الاستبيان لا يجزم بذلك. رتّب لمناقشتها قريبًا مع طبيب أو معالج نفسي. عند أي فكرة عن الموت أو إيذاء النفس، اطلب المساعدة الطبية الآن.',
			},
		},
		'moderately-severe': {
			label: { en: 'Moderately severe symptoms', de: 'Ausgeprägte Symptome', ar: 'أعراض متوسطة إلى شديدة' },
			physician: {
				en: 'In the study, totals of 15 or more usually went with major depression. Consider safety and any history of mania as your local depression pathway sets out.',
				de: 'Ab 15 Punkten lag in der Studie meist eine Major Depression vor. Berücksichtigen Sie Eigengefährdung und frühere Manien nach Ihrem lokalen Depressionsstandard.',
				ar: 'ترافق المجموع 15 فأكثر في الدراسة غالبًا مع اكتئاب جسيم. راعِ سلامة المريض وأي سوابق هوس وفق البروتوكول المحلي للاكتئاب.',
			},
			patient: {
				en: 'Many signs of depression are weighing on you, and effective help exists. Contact a doctor or therapist in the next few days to tell them how you feel. For any thought of death or self-harm, get medical help now.',
				de: 'Viele Anzeichen einer Depression belasten Sie, und es gibt wirksame Hilfe. Schildern Sie in den nächsten Tagen in einer ärztlichen oder psychotherapeutischen Praxis, wie es Ihnen geht. Bei jedem Gedanken an Tod oder Selbstverletzung holen Sie sofort ärztliche Hilfe.',
				ar: 'تثقل عليك علامات كثيرة للاكتئاب، والمساعدة الفعالة متاحة. تواصل مع طبيب أو معالج نفسي خلال الأيام القادمة وأخبره بما تشعر. عند أي فكرة عن الموت أو إيذاء النفس، اطلب المساعدة الطبية الآن.',
			},
		},
		severe: {
			label: { en: 'Severe symptoms', de: 'Schwere Symptome', ar: 'أعراض شديدة' },
			physician: {
				en: 'Patients with 20 or more points had the poorest functioning in the study. Suicide risk and self-neglect set the urgency under your local pathway for severe depression.',
				de: 'Ab 20 Punkten war die Funktionsfähigkeit in der Studie am geringsten. Suizidalität und Selbstvernachlässigung bestimmen die Dringlichkeit nach Ihrem lokalen Standard für schwere Depression.',
				ar: 'كان أداء أصحاب 20 نقطة فأكثر الأسوأ في الدراسة. يحدد خطر الانتحار وإهمال الذات درجة الاستعجال وفق البروتوكول المحلي للاكتئاب الشديد.',
			},
			patient: {
				en: 'Your answers show strong signs of depression, so please speak to a doctor today. If you feel unable to keep yourself safe, get medical help now.',
				de: 'Ihre Antworten zeigen starke Anzeichen einer Depression; bitte suchen Sie noch heute ärztlichen Rat. Wenn Sie fürchten, sich etwas anzutun, holen Sie sofort ärztliche Hilfe.',
				ar: 'تُظهر إجاباتك علامات قوية للاكتئاب، فتحدث إلى طبيب اليوم. إن خشيت أن تؤذي نفسك، اطلب المساعدة الطبية الآن.',
			},
		},
	},
	alerts: {
		selfHarm: {
			physician: {
				en: 'Item 9 is positive for thoughts of death or self-harm. Whatever the total, your local pathway for suicide risk applies now.',
				de: 'Item 9 ist positiv für Gedanken an Tod oder Selbstverletzung. Unabhängig von der Summe gilt jetzt Ihr lokaler Standard zur Suizidalität.',
				ar: 'البند 9 إيجابي لأفكار الموت أو إيذاء النفس. يُطبَّق البروتوكول المحلي لخطر الانتحار الآن مهما كان المجموع.',
			},
			patient: {
				en: 'You reported thoughts of death or of hurting yourself, and you do not have to face them alone. Get medical help now. Call a doctor, a crisis line or the emergency number, and ask someone you trust to stay with you.',
				de: 'Sie haben Gedanken an Tod oder Selbstverletzung angegeben und müssen damit nicht allein bleiben. Holen Sie sofort ärztliche Hilfe. Rufen Sie eine Praxis, einen Krisendienst oder den Notruf an und bitten Sie eine vertraute Person, bei Ihnen zu bleiben.',
				ar: 'ذكرت أفكارًا عن الموت أو إيذاء نفسك، ولست مضطرًا لمواجهتها وحدك. اطلب المساعدة الطبية الآن. اتصل بطبيب أو بخط الدعم النفسي أو برقم الطوارئ، واطلب من شخص تثق به أن يبقى معك.',
			},
		},
	},
}
