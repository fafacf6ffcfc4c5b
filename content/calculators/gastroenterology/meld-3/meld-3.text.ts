import * as quantities from '@/content/quantities'
import { commonInputText } from '../../common.text'
import { meldInputText, meldLabels, meldTerms } from '../meld.text'

export const text = {
	name: { en: 'MELD 3.0', de: 'MELD 3.0', ar: 'مقياس MELD 3.0' },
	aliases: {
		en: ['MELD', 'MELD 3', 'Model for End-Stage Liver Disease 3.0'],
		de: ['MELD-Score', 'MELD 3'],
		ar: ['ميلد', 'ميلد 3'],
	},
	keywords: {
		en: [
			'liver transplant',
			'cirrhosis',
			'end-stage liver disease',
			'liver failure',
			'transplant priority',
			'waiting list',
			'organ allocation',
			'ESLD',
		],
		de: [
			'Lebertransplantation',
			'Leberzirrhose',
			'Leberinsuffizienz',
			'Leberversagen',
			'Warteliste',
			'Organvergabe',
			'LTX',
		],
		ar: ['زراعة الكبد', 'تشمع الكبد', 'فشل كبدي', 'تليف الكبد', 'أولوية الزراعة', 'قائمة الانتظار'],
	},
	purpose: {
		en: 'Medical urgency on the liver transplant waiting list',
		de: 'Dringlichkeit auf der Warteliste zur Lebertransplantation',
		ar: 'درجة الإلحاح في قائمة انتظار زراعة الكبد',
	},
	variant: {
		en: 'Kim 2021, adults, OPTN range 6–40',
		de: 'Kim 2021, Erwachsene, OPTN-Bereich 6–40',
		ar: 'نسخة Kim 2021 للبالغين، بمجال OPTN من 6 إلى 40',
	},
	population: {
		en: 'Adults with advanced chronic liver disease; derived in US transplant candidates.',
		de: 'Erwachsene mit fortgeschrittener chronischer Lebererkrankung; entwickelt an der US-Warteliste.',
		ar: 'البالغون المصابون بمرض كبدي مزمن متقدم؛ اشتُق من مرشحي الزراعة في الولايات المتحدة.',
	},
	pitfalls: [
		{
			en: 'Anticoagulants raise the score through the INR, and albumin infusions can lower it.',
			de: 'Antikoagulanzien erhöhen den Score über die INR; Albumininfusionen können ihn senken.',
			ar: 'ترفع مضادات التخثر النتيجة عبر INR، وقد يخفضها تسريب الألبومين.',
		},
		{
			en: 'Exception points, such as those for hepatocellular carcinoma, are not included.',
			de: 'Ausnahmepunkte, etwa beim hepatozellulären Karzinom, sind nicht enthalten.',
			ar: 'لا تشمل النتيجة نقاط الاستثناء، مثل نقاط سرطان الخلايا الكبدية.',
		},
		{
			en: 'The bands are the customary MELD ranges; risk rises continuously across them.',
			de: 'Die Bereiche sind die üblichen MELD-Stufen; das Risiko steigt über sie hinweg stetig.',
			ar: 'الفئات هي مجالات MELD المتعارف عليها، ويزداد الخطر عبرها بصورة متصلة.',
		},
	],
	inputs: {
		sex: commonInputText.sex,
		...meldInputText,
		albumin: { label: quantities.albumin.name },
		ageUnder18: {
			label: { en: 'Younger than 18 years', de: 'Jünger als 18 Jahre', ar: 'العمر أقل من 18 سنة' },
			hint: {
				en: 'For a listed candidate: at registration',
				de: 'Bei gelisteten Personen: bei Aufnahme auf die Warteliste',
				ar: 'للمدرج في قائمة الانتظار: عند التسجيل',
			},
		},
	},
	terms: {
		...meldTerms,
		sodiumBilirubin: {
			en: 'Interaction of sodium and bilirubin',
			de: 'Interaktion von Natrium und Bilirubin',
			ar: 'التآثر بين الصوديوم والبيليروبين',
		},
		albuminCreatinine: {
			en: 'Interaction of albumin and creatinine',
			de: 'Interaktion von Albumin und Kreatinin',
			ar: 'التآثر بين الألبومين والكرياتينين',
		},
		unroundedSum: { en: 'Sum before rounding', de: 'Summe vor dem Runden', ar: 'المجموع قبل التقريب' },
	},
	reasons: {
		child: {
			en: 'This is the adult MELD 3.0 formula. OPTN uses other formulas below 18 years.',
			de: 'Dies ist die Erwachsenenformel von MELD 3.0. Unter 18 Jahren verwendet das OPTN andere Formeln.',
			ar: 'هذه معادلة MELD 3.0 للبالغين. تستخدم OPTN معادلات أخرى دون عمر 18 سنة.',
		},
	},
	bands: {
		low: {
			label: meldLabels.low,
			physician: {
				en: 'The model predicts its lowest 90-day waiting-list mortality here. It does not capture portal hypertension or tumour burden, which your local transplant criteria cover separately.',
				de: 'Hier sagt das Modell die niedrigste 90-Tage-Sterblichkeit auf der Warteliste voraus. Portale Hypertension und Tumorlast erfasst es nicht; dafür gelten Ihre lokalen Transplantationskriterien.',
				ar: 'يتوقع النموذج هنا أدنى وفيات خلال 90 يومًا في قائمة الانتظار. وهو لا يعكس فرط الضغط البابي ولا العبء الورمي، وتتناولهما معايير الزراعة المحلية على حدة.',
			},
			patient: {
				en: 'By this score, the liver disease poses little danger in the coming months. Tell your liver team about new belly swelling, yellow skin or confusion straight away.',
				de: 'Nach diesem Wert geht von der Leberkrankheit in den nächsten Monaten wenig Gefahr aus. Melden Sie Ihrem Behandlungsteam einen anschwellenden Bauch, gelbe Haut oder Verwirrtheit umgehend.',
				ar: 'بحسب هذه النتيجة، خطر مرض الكبد في الأشهر المقبلة قليل. أخبر فريق الكبد فورًا إذا ظهر انتفاخ في البطن أو اصفرار في الجلد أو تشوش ذهني.',
			},
		},
		moderate: {
			label: meldLabels.moderate,
			physician: {
				en: "Predicted 90-day mortality rises with each point in this range. Thresholds for transplant assessment differ between programmes, so your centre's criteria apply.",
				de: 'In diesem Bereich steigt die erwartete 90-Tage-Sterblichkeit mit jedem Punkt. Die Schwellen zur Transplantationsevaluation unterscheiden sich; es gelten die Kriterien Ihres Zentrums.',
				ar: 'تزداد الوفيات المتوقعة خلال 90 يومًا مع كل نقطة في هذا المجال. تختلف عتبات التقييم للزراعة بين البرامج، فالمرجع معايير مركزك.',
			},
			patient: {
				en: 'The score suggests that the liver has lost some of its reserve. Its trend matters more than one result, so go through it with your liver specialist.',
				de: 'Der Wert spricht dafür, dass die Leber einen Teil ihrer Reserve verloren hat. Der Verlauf zählt mehr als ein Einzelwert; besprechen Sie ihn in Ihrer Lebersprechstunde.',
				ar: 'تشير النتيجة إلى أن الكبد فقد جزءًا من قدرته الاحتياطية. مسارها مع الوقت أهم من قياس واحد، فراجعها مع طبيب الكبد.',
			},
		},
		high: {
			label: meldLabels.high,
			physician: {
				en: 'The model predicts substantial 90-day mortality without a transplant. The score can change within days; your transplant programme sets how often it is updated.',
				de: 'Ohne Transplantation sagt das Modell eine erhebliche 90-Tage-Sterblichkeit voraus. Der Score kann sich binnen Tagen ändern; wie oft er aktualisiert wird, legt Ihr Transplantationsprogramm fest.',
				ar: 'يتوقع النموذج وفيات كبيرة خلال 90 يومًا دون زراعة. قد تتغير النتيجة خلال أيام، ويحدد برنامج الزراعة لديك وتيرة تحديثها.',
			},
			patient: {
				en: 'The score points to advanced liver disease that can worsen quickly. Make sure that your liver specialist hears of it today.',
				de: 'Der Wert weist auf eine fortgeschrittene Leberkrankheit hin, die sich rasch verschlechtern kann. Sorgen Sie dafür, dass Ihre Leberambulanz noch heute davon erfährt.',
				ar: 'تشير النتيجة إلى مرض كبدي متقدم قد يسوء بسرعة. احرص على أن يعلم بها طبيب الكبد اليوم.',
			},
		},
		veryHigh: {
			label: meldLabels.veryHigh,
			physician: {
				en: 'Predicted 90-day survival without a transplant falls steeply across this range. Follow the urgent pathway agreed with your transplant centre.',
				de: 'Das erwartete 90-Tage-Überleben ohne Transplantation fällt in diesem Bereich steil ab. Folgen Sie dem mit Ihrem Transplantationszentrum vereinbarten Akutvorgehen.',
				ar: 'تنخفض البقيا المتوقعة خلال 90 يومًا دون زراعة انخفاضًا حادًا عبر هذا المجال. اتبع البروتوكول العاجل المتفق عليه مع مركز الزراعة.',
			},
			patient: {
				en: 'The score suggests that the liver, and perhaps the kidneys, can no longer keep up. Get medical help now.',
				de: 'Der Wert spricht dafür, dass die Leber und vielleicht auch die Nieren ihre Arbeit nicht mehr schaffen. Holen Sie sofort ärztliche Hilfe.',
				ar: 'تشير النتيجة إلى أن الكبد، وربما الكليتين أيضًا، لم يعد قادرًا على أداء عمله. اطلب المساعدة الطبية الآن.',
			},
		},
		highest: {
			label: meldLabels.highest,
			physician: {
				en: 'This is the highest score that OPTN assigns; the breakdown shows the uncapped sum. The emergency arrangements of your transplant centre apply.',
				de: 'Dies ist der höchste Wert, den das OPTN vergibt; die Aufschlüsselung zeigt die ungekappte Summe. Es gelten die Notfallregelungen Ihres Transplantationszentrums.',
				ar: 'هذه أعلى نتيجة تمنحها OPTN، ويُظهر التفصيل المجموع قبل تطبيق الحد الأعلى. المرجع هو ترتيبات الطوارئ في مركز الزراعة لديك.',
			},
			patient: {
				en: 'The score cannot go higher, and it signals immediate danger to life from liver disease. Get medical help now.',
				de: 'Höher kann der Wert nicht steigen; er zeigt akute Lebensgefahr durch die Leberkrankheit an. Holen Sie sofort ärztliche Hilfe.',
				ar: 'لا يمكن أن ترتفع النتيجة أكثر، وهي تنذر بخطر مباشر على الحياة بسبب مرض الكبد. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
