import { commonInputText } from '../../common.text'
import { cha2ds2InputText, vascularDiseaseLabel } from '../cha2ds2-inputs.text'

export const text = {
	name: { en: 'CHA₂DS₂-VASc', de: 'CHA₂DS₂-VASc', ar: 'مقياس CHA₂DS₂-VASc' },
	aliases: {
		en: ['CHADS-VASc', 'CHADS2-VASc', 'Birmingham 2009 schema'],
		de: ['CHADS-VASc-Score'],
		ar: ['تشادز فاسك', 'شادز فاسك'],
	},
	keywords: {
		en: [
			'atrial fibrillation',
			'stroke risk',
			'AF',
			'AFib',
			'anticoagulation',
			'blood thinner',
			'irregular heartbeat',
			'thromboembolism',
			'atrial flutter',
			'NOAC',
			'DOAC',
		],
		de: [
			'Vorhofflimmern',
			'Schlaganfallrisiko',
			'VHF',
			'Antikoagulation',
			'Blutverdünner',
			'unregelmäßiger Herzschlag',
			'Thromboembolie',
			'Vorhofflattern',
			'OAK',
			'NOAK',
			'absolute Arrhythmie',
		],
		ar: [
			'الرجفان الأذيني',
			'خطر السكتة الدماغية',
			'مضادات التخثر',
			'مميع الدم',
			'عدم انتظام ضربات القلب',
			'جلطة دماغية',
			'الذبذبة الأذينية',
			'رفرفة أذينية',
		],
	},
	purpose: {
		en: 'Stroke risk in atrial fibrillation',
		de: 'Schlaganfallrisiko bei Vorhofflimmern',
		ar: 'خطر السكتة الدماغية في الرجفان الأذيني',
	},
	variant: {
		en: 'Lip 2010; female sex always scores',
		de: 'Lip 2010; weibliches Geschlecht zählt immer',
		ar: 'نسخة Lip 2010، وتُحتسب نقطة الجنس الأنثوي دائمًا',
	},
	population: {
		en: 'Adults with atrial fibrillation who have neither a mechanical valve nor moderate or severe mitral stenosis.',
		de: 'Erwachsene mit Vorhofflimmern ohne mechanische Klappe und ohne mittel- oder hochgradige Mitralstenose.',
		ar: 'البالغون المصابون بالرجفان الأذيني دون صمام ميكانيكي أو تضيق متوسط أو شديد في الصمام التاجي.',
	},
	formNote: {
		en: 'Not for a mechanical valve, or for moderate or severe mitral stenosis.',
		de: 'Nicht bei mechanischer Klappe oder mittel- bis hochgradiger Mitralstenose.',
		ar: 'لا يُستخدم مع صمام ميكانيكي أو تضيق متوسط أو شديد في الصمام التاجي.',
	},
	pitfalls: [
		{
			en: 'Stroke rates at the same total differ widely between cohorts.',
			de: 'Die Schlaganfallraten bei gleichem Punktwert unterscheiden sich stark zwischen Kohorten.',
			ar: 'تختلف معدلات السكتة عند المجموع نفسه اختلافًا كبيرًا بين الدراسات.',
		},
		{
			en: 'The bands are those of 2010. Later guidelines set their thresholds one point higher for women.',
			de: 'Die Risikogruppen stammen von 2010. Spätere Leitlinien setzen die Schwellen für Frauen einen Punkt höher.',
			ar: 'تعود الفئات إلى عام 2010. وترفع الإرشادات اللاحقة عتباتها نقطة واحدة للنساء.',
		},
	],
	inputs: {
		...cha2ds2InputText,
		vascularDisease: {
			label: vascularDiseaseLabel,
			hint: {
				en: 'Previous myocardial infarction, peripheral artery disease or aortic plaque',
				de: 'Früherer Myokardinfarkt, pAVK oder Aortenplaque',
				ar: 'احتشاء سابق في عضلة القلب، أو داء الشرايين المحيطية، أو لويحة أبهرية',
			},
		},
		sex: commonInputText.sex,
	},
	alerts: {
		sexOnly: {
			physician: {
				en: 'Female sex is the only item that scores. Later guidelines regard it as a risk modifier and, on its own, as low risk.',
				de: 'Nur das weibliche Geschlecht zählt. Spätere Leitlinien werten es als Risikomodifikator und für sich allein als niedriges Risiko.',
				ar: 'الجنس الأنثوي هو البند الوحيد المحتسب. تعدّه الإرشادات اللاحقة معدِّلًا للخطر، ويبقى الخطر منخفضًا إذا وُجد وحده.',
			},
			patient: {
				en: 'Your only point is for being a woman. Doctors today do not count that alone as a raised stroke risk.',
				de: 'Ihr einziger Punkt ergibt sich daraus, dass Sie eine Frau sind. Das allein gilt heute nicht als erhöhtes Schlaganfallrisiko.',
				ar: 'نقطتك الوحيدة سببها أنك امرأة. لا يعدّ الأطباء اليوم ذلك وحده زيادة في خطر السكتة.',
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'In the Euro Heart Survey, nobody with a total of 0 had a thromboembolic event within a year; larger cohorts found a small residual risk. Rescore as age and comorbidity change.',
				de: 'Im Euro Heart Survey trat bei 0 Punkten binnen eines Jahres keine Thromboembolie auf; größere Kohorten zeigten ein geringes Restrisiko. Erheben Sie den Score mit zunehmendem Alter und neuer Komorbidität erneut.',
				ar: 'لم يُسجَّل في المسح الأوروبي للقلب أي انصمام خثاري خلال سنة عند المجموع 0، ووجدت دراسات أكبر خطرًا متبقيًا صغيرًا. أعد الحساب مع تغيّر العمر والأمراض المرافقة.',
			},
			patient: {
				en: 'You have none of the listed factors that make a stroke more likely with an irregular heartbeat. The risk is small but not zero, and it changes as you get older.',
				de: 'Sie haben keinen der Faktoren, die bei Vorhofflimmern einen Schlaganfall wahrscheinlicher machen. Das Risiko ist klein, aber nicht null, und ändert sich mit dem Alter.',
				ar: 'ليس لديك أي من العوامل المذكورة التي تزيد احتمال السكتة مع عدم انتظام ضربات القلب. الخطر صغير لكنه غير معدوم، ويتغير مع تقدم العمر.',
			},
		},
		intermediate: {
			label: { en: 'Intermediate risk', de: 'Mittleres Risiko', ar: 'خطر متوسط' },
			physician: {
				en: 'At 1 point, 0.6% of Euro Heart Survey patients without anticoagulation had a thromboembolic event within a year. The items do not carry equal risk; your atrial fibrillation guideline says how to weigh them.',
				de: 'Bei 1 Punkt erlitten im Euro Heart Survey 0.6% der nicht Antikoagulierten binnen eines Jahres eine Thromboembolie. Die Faktoren wiegen nicht gleich schwer; ihre Gewichtung regelt Ihre Vorhofflimmer-Leitlinie.',
				ar: 'عند المجموع 1 أصيب 0.6% من غير المعالَجين بمضادات التخثر في المسح الأوروبي للقلب بانصمام خثاري خلال سنة. لا تتساوى البنود في خطرها، وتبيّن إرشادات الرجفان الأذيني لديك كيفية موازنتها.',
			},
			patient: {
				en: 'One factor on this stroke checklist applies to you. How much it matters depends on which one it is, so go through it with your doctor.',
				de: 'Ein Faktor dieser Schlaganfall-Checkliste trifft auf Sie zu. Wie schwer er wiegt, hängt davon ab, welcher es ist; besprechen Sie das in Ihrer Arztpraxis.',
				ar: 'ينطبق عليك عامل واحد من قائمة عوامل السكتة. تتوقف أهميته على نوعه، فراجعه مع طبيبك.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'From 2 points, 3% of Euro Heart Survey patients without anticoagulation had a thromboembolic event within a year, and the rate rose with the total. Local guidelines differ in how they count the point for sex.',
				de: 'Ab 2 Punkten erlitten im Euro Heart Survey 3% der nicht Antikoagulierten binnen eines Jahres eine Thromboembolie; die Rate stieg mit dem Punktwert. Lokale Leitlinien werten den Punkt für das Geschlecht unterschiedlich.',
				ar: 'عند المجموع 2 فأكثر أصيب 3% من غير المعالَجين بمضادات التخثر في المسح الأوروبي للقلب بانصمام خثاري خلال سنة، وارتفع المعدل مع المجموع. تختلف الإرشادات المحلية في احتساب نقطة الجنس.',
			},
			patient: {
				en: 'Your answers point to a raised stroke risk, so talk to your doctor soon about how to lower it. If your face droops, an arm goes weak or your speech changes, get medical help now.',
				de: 'Ihre Angaben sprechen für ein erhöhtes Schlaganfallrisiko; besprechen Sie bald in Ihrer Arztpraxis, wie es sich senken lässt. Bei hängendem Mundwinkel, Armschwäche oder Sprachstörung holen Sie sofort ärztliche Hilfe.',
				ar: 'تشير إجاباتك إلى زيادة خطر السكتة، فتحدث مع طبيبك قريبًا عن سبل خفضه. إذا تدلى وجهك أو ضعفت ذراعك أو تغيّر كلامك، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
