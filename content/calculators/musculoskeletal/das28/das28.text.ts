import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'

export const text = {
	name: { en: 'DAS28', de: 'DAS28', ar: 'مقياس DAS28' },
	aliases: {
		en: ['DAS', 'DAS28-ESR', 'DAS28-CRP', 'Disease Activity Score'],
		de: ['DAS', 'DAS28-BSG', 'Krankheitsaktivitätsscore'],
		ar: ['داس 28', 'مقياس نشاط المرض'],
	},
	keywords: {
		en: [
			'rheumatoid arthritis',
			'RA',
			'disease activity',
			'swollen joints',
			'joint count',
			'arthritis flare',
			'remission',
			'rheumatism',
		],
		de: [
			'rheumatoide Arthritis',
			'Rheuma',
			'Gelenkrheuma',
			'chronische Polyarthritis',
			'Krankheitsaktivität',
			'geschwollene Gelenke',
			'Rheumaschub',
			'Remission',
		],
		ar: [
			'التهاب المفاصل الروماتويدي',
			'روماتويد',
			'الداء الرثياني',
			'روماتيزم',
			'تورم المفاصل',
			'نشاط المرض',
			'هدأة',
		],
	},
	purpose: {
		en: 'Disease activity in rheumatoid arthritis',
		de: 'Krankheitsaktivität der rheumatoiden Arthritis',
		ar: 'نشاط التهاب المفاصل الروماتويدي',
	},
	variant: {
		en: 'Four variables, with ESR or CRP',
		de: 'Vier Variablen, mit BSG oder CRP',
		ar: 'أربعة متغيرات، مع ESR أو CRP',
	},
	population: {
		en: 'Adults with rheumatoid arthritis.',
		de: 'Erwachsene mit rheumatoider Arthritis.',
		ar: 'البالغون المصابون بالتهاب المفاصل الروماتويدي.',
	},
	pitfalls: [
		{
			en: 'The cut-offs were set for the ESR version. CRP scores run lower, so the two are not interchangeable.',
			de: 'Die Grenzwerte wurden für die BSG-Version festgelegt. Die CRP-Version ergibt niedrigere Werte, beide sind daher nicht austauschbar.',
			ar: 'وُضعت الحدود لنسخة ESR. نتائج نسخة CRP أدنى عادة، فلا تحل إحداهما محل الأخرى.',
		},
		{
			en: 'Hips, ankles and feet are not counted.',
			de: 'Hüften, Sprunggelenke und Füße werden nicht gezählt.',
			ar: 'لا تُعدّ مفاصل الورك والكاحل والقدم.',
		},
		{
			en: 'IL-6 and JAK inhibitors lower the markers directly, and fibromyalgia raises the subjective items.',
			de: 'IL-6- und JAK-Hemmer senken die Entzündungswerte direkt; eine Fibromyalgie erhöht die subjektiven Anteile.',
			ar: 'تخفض مثبطات IL-6 و JAK مؤشرات الالتهاب مباشرة، ويرفع الألم العضلي الليفي البنود الذاتية.',
		},
	],
	formNote: {
		en: 'The 28 joints are both shoulders, elbows, wrists and knees, 10 MCP joints and 10 PIP joints, thumbs included.',
		de: 'Die 28 Gelenke sind beide Schultern, Ellenbogen, Handgelenke und Knie sowie 10 MCP- und 10 PIP-Gelenke einschließlich der Daumen.',
		ar: 'المفاصل الـ28 هي الكتفان والمرفقان والرسغان والركبتان، و10 مفاصل سنعية سلامية و10 مفاصل دانية بين السلاميات مع الإبهامين.',
	},
	inputs: {
		formula: {
			label: commonInputText.formula.label,
			hint: {
				en: 'The bands were set for ESR; scores with CRP run lower',
				de: 'Die Bereiche wurden für die BSG festgelegt; mit CRP fällt der Wert niedriger aus',
				ar: 'وُضعت الفئات لنسخة ESR، والنتائج مع CRP أدنى عادة',
			},
			options: {
				esr: { label: { en: 'DAS28-ESR', de: 'DAS28-BSG', ar: 'DAS28-ESR' } },
				crp: { label: { en: 'DAS28-CRP', de: 'DAS28-CRP', ar: 'DAS28-CRP' } },
			},
		},
		tenderJointCount: {
			label: { en: 'Tender joints', de: 'Druckschmerzhafte Gelenke', ar: 'المفاصل المؤلمة بالجس' },
			hint: {
				en: 'Painful on pressure or movement, 0 to 28',
				de: 'Schmerz bei Druck oder Bewegung, 0 bis 28',
				ar: 'مؤلمة بالضغط أو الحركة، من 0 إلى 28',
			},
		},
		swollenJointCount: {
			label: { en: 'Swollen joints', de: 'Geschwollene Gelenke', ar: 'المفاصل المتورمة' },
			hint: {
				en: 'Synovial swelling or effusion, not bony enlargement, 0 to 28',
				de: 'Synoviale Schwellung oder Erguss, keine knöcherne Auftreibung, 0 bis 28',
				ar: 'تورم زليلي أو انصباب لا ضخامة عظمية، من 0 إلى 28',
			},
		},
		patientGlobalAssessment: {
			label: { en: 'Patient’s global assessment', de: 'Globales Patientenurteil', ar: 'تقييم المريض العام' },
			hint: {
				en: '0 (best) to 100 (worst); multiply a rating out of 10 by ten',
				de: '0 (am besten) bis 100 (am schlechtesten); Werte einer Skala bis 10 mal zehn nehmen',
				ar: 'من 0 (الأفضل) إلى 100 (الأسوأ)، ويُضرب التقييم من 10 في عشرة',
			},
		},
		esr: {
			label: { en: 'Sedimentation rate (ESR)', de: 'Blutsenkung (BSG)', ar: 'سرعة التثفل (ESR)' },
			hint: { en: 'First-hour value', de: 'Wert der ersten Stunde', ar: 'قيمة الساعة الأولى' },
		},
		crp: { label: quantities.crp.name },
	},
	terms: {
		crpConstant: { en: 'Constant of the CRP formula', de: 'Konstante der CRP-Formel', ar: 'ثابت معادلة CRP' },
	},
	bands: {
		remission: {
			label: { en: 'Remission range', de: 'Remissionsbereich', ar: 'مجال الهدأة' },
			physician: {
				en: 'A score below 2.6 is the conventional DAS28 remission. It allows residual swollen joints and is less strict than the ACR/EULAR definitions.',
				de: 'Ein Wert unter 2.6 gilt als DAS28-Remission. Er lässt einzelne geschwollene Gelenke zu und ist weniger streng als die ACR/EULAR-Definitionen.',
				ar: 'النتيجة الأقل من 2.6 هي الهدأة المتعارف عليها في DAS28. وهي تسمح ببقاء مفاصل متورمة وأقل صرامة من تعريفات ACR/EULAR.',
			},
			patient: {
				en: 'The arthritis appears quiet in the joints that were counted. That is not a cure, so talk to your rheumatology team before you change any medicine.',
				de: 'In den gezählten Gelenken scheint das Rheuma zu ruhen. Das ist keine Heilung; sprechen Sie mit Ihrem Rheumateam, bevor Sie Medikamente ändern.',
				ar: 'يبدو الالتهاب هادئًا في المفاصل التي فُحصت. هذا ليس شفاءً، فتحدث إلى فريق الروماتيزم قبل تغيير أي دواء.',
			},
		},
		low: {
			label: { en: 'Low activity', de: 'Niedrige Aktivität', ar: 'نشاط منخفض' },
			physician: {
				en: 'Scores from 2.6 to 3.2 count as low disease activity. Whether that meets the agreed target depends on disease duration and your local rheumatology guideline.',
				de: 'Werte von 2.6 bis 3.2 gelten als niedrige Krankheitsaktivität. Ob das dem vereinbarten Ziel genügt, hängt von Krankheitsdauer und Ihrer lokalen Rheuma-Leitlinie ab.',
				ar: 'تُعدّ النتائج من 2.6 إلى 3.2 نشاطًا منخفضًا. يتوقف بلوغ الهدف المتفق عليه على مدة المرض والإرشادات المحلية لأمراض الروماتيزم.',
			},
			patient: {
				en: 'The arthritis is only slightly active. Mention sore feet or long morning stiffness at your next visit, since this number leaves them out.',
				de: 'Das Rheuma ist nur wenig aktiv. Erwähnen Sie beim nächsten Termin schmerzende Füße oder lange Morgensteifigkeit, denn diese Zahl erfasst sie nicht.',
				ar: 'التهاب المفاصل نشط بدرجة بسيطة فقط. اذكر في زيارتك القادمة ألم القدمين أو طول التيبس الصباحي، فهذا الرقم لا يشملهما.',
			},
		},
		moderate: {
			label: { en: 'Moderate activity', de: 'Mäßige Aktivität', ar: 'نشاط متوسط' },
			physician: {
				en: 'Activity lies above the usual targets of remission or low activity. The breakdown shows whether swelling and markers, or tenderness and the patient’s rating, drive the score.',
				de: 'Die Aktivität liegt über den üblichen Zielen Remission oder niedrige Aktivität. Die Aufschlüsselung zeigt, ob Schwellung und Labor oder Druckschmerz und Patientenurteil den Wert bestimmen.',
				ar: 'النشاط أعلى من الهدفين المعتادين، أي الهدأة أو النشاط المنخفض. يبيّن التفصيل هل يرفع النتيجةَ التورمُ والمؤشرات أم الإيلام وتقييم المريض.',
			},
			patient: {
				en: 'The arthritis is more active than care usually aims for. Arrange to discuss this result with your rheumatology team soon.',
				de: 'Das Rheuma ist aktiver, als üblicherweise angestrebt wird. Besprechen Sie dieses Ergebnis bald mit Ihrem Rheumateam.',
				ar: 'التهاب المفاصل أنشط مما تهدف إليه الرعاية عادة. رتّب لمناقشة هذه النتيجة مع فريق الروماتيزم قريبًا.',
			},
		},
		high: {
			label: { en: 'High activity', de: 'Hohe Aktivität', ar: 'نشاط مرتفع' },
			physician: {
				en: 'A score above 5.1 marks high activity, which is linked to joint damage and disability if it persists. Infection also raises ESR and CRP; your local flare pathway applies.',
				de: 'Ein Wert über 5.1 bedeutet hohe Aktivität, die auf Dauer mit Gelenkzerstörung und Behinderung einhergeht. Auch Infektionen erhöhen BSG und CRP; es gilt Ihr lokaler Standard für den Rheumaschub.',
				ar: 'النتيجة الأعلى من 5.1 تعني نشاطًا مرتفعًا يرتبط بتلف المفاصل والعجز إذا استمر. العدوى ترفع ESR و CRP أيضًا، والمرجع هو البروتوكول المحلي لهجمات الروماتويد.',
			},
			patient: {
				en: 'The arthritis appears very active, which can harm the joints over time. Contact your rheumatology team in the next few days, or today if you have a fever or one hot joint.',
				de: 'Das Rheuma scheint sehr aktiv zu sein, was den Gelenken mit der Zeit schaden kann. Melden Sie sich in den nächsten Tagen bei Ihrem Rheumateam, bei Fieber oder einem heißen Gelenk noch heute.',
				ar: 'يبدو التهاب المفاصل شديد النشاط، وقد يضر بالمفاصل مع الوقت. تواصل مع فريق الروماتيزم خلال أيام، أو اليوم إذا كانت لديك حمى أو مفصل ساخن.',
			},
		},
	},
}
