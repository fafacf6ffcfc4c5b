import { cha2ds2InputText, vascularDiseaseLabel } from '../cha2ds2-inputs.text'

export const text = {
	name: { en: 'CHA₂DS₂-VA', de: 'CHA₂DS₂-VA', ar: 'مقياس CHA₂DS₂-VA' },
	aliases: { en: ['CHADS-VA', 'CHADS2-VA'], de: ['CHADS-VA-Score'], ar: ['تشادز فا'] },
	keywords: {
		en: [
			'atrial fibrillation',
			'stroke risk',
			'AF',
			'AFib',
			'anticoagulation',
			'ESC 2024',
			'sexless score',
			'thromboembolism',
			'DOAC',
		],
		de: [
			'Vorhofflimmern',
			'Schlaganfallrisiko',
			'VHF',
			'Antikoagulation',
			'ESC 2024',
			'geschlechtsneutral',
			'Thromboembolie',
			'OAK',
		],
		ar: [
			'الرجفان الأذيني',
			'خطر السكتة الدماغية',
			'مضادات التخثر',
			'انصمام خثاري',
			'دون نقطة الجنس',
			'الإرشادات الأوروبية',
		],
	},
	purpose: {
		en: 'Stroke risk in atrial fibrillation, regardless of sex',
		de: 'Geschlechtsunabhängiges Schlaganfallrisiko bei Vorhofflimmern',
		ar: 'خطر السكتة في الرجفان الأذيني بصرف النظر عن الجنس',
	},
	variant: { en: 'ESC 2024', de: 'ESC 2024', ar: 'إرشادات ESC 2024' },
	population: {
		en: 'Adults of any sex with clinical atrial fibrillation.',
		de: 'Erwachsene jeden Geschlechts mit klinischem Vorhofflimmern.',
		ar: 'البالغون المصابون برجفان أذيني سريري أيًا كان جنسهم.',
	},
	formNote: {
		en: 'The score does not apply with a mechanical valve, or with moderate or severe mitral stenosis.',
		de: 'Der Score gilt nicht bei mechanischer Klappe oder mittel- bis hochgradiger Mitralstenose.',
		ar: 'لا ينطبق المقياس عند وجود صمام ميكانيكي أو تضيق متوسط أو شديد في الصمام التاجي.',
	},
	pitfalls: [
		{
			en: 'Stroke rates published for CHA₂DS₂-VASc totals do not carry over to this score.',
			de: 'Für CHA₂DS₂-VASc veröffentlichte Schlaganfallraten sind nicht auf diesen Score übertragbar.',
			ar: 'معدلات السكتة المنشورة لمقياس CHA₂DS₂-VASc لا تنطبق على هذا المقياس.',
		},
		{
			en: 'Hypertrophic cardiomyopathy and cardiac amyloidosis raise embolic risk at any total.',
			de: 'Hypertrophe Kardiomyopathie und kardiale Amyloidose erhöhen das Embolierisiko bei jedem Punktwert.',
			ar: 'اعتلال عضلة القلب الضخامي والداء النشواني القلبي يرفعان خطر الانصمام عند أي مجموع.',
		},
	],
	inputs: {
		...cha2ds2InputText,
		vascularDisease: {
			label: vascularDiseaseLabel,
			hint: {
				en: 'Coronary disease (infarction, angina, revascularisation or significant stenosis), peripheral artery disease or complex aortic plaque',
				de: 'KHK (Infarkt, Angina, Revaskularisation oder relevante Stenose), pAVK oder komplexe Aortenplaque',
				ar: 'داء إكليلي (احتشاء أو ذبحة أو إعادة توعية أو تضيق مهم)، أو داء الشرايين المحيطية، أو لويحة أبهرية معقدة',
			},
		},
	},
	bands: {
		total: {
			label: {
				en: 'Risk rises with the total',
				de: 'Risiko steigt mit der Summe',
				ar: 'يزداد الخطر مع المجموع',
			},
			physician: {
				en: 'Thromboembolic risk is lowest at 0 and increases as points accumulate. The ESC ties totals to treatment recommendations, which are not reproduced here; consult the atrial fibrillation guideline that you work under.',
				de: 'Das Thromboembolierisiko ist bei 0 am niedrigsten und nimmt mit der Punktzahl zu. Die ESC knüpft Therapieempfehlungen an die Summe, die hier nicht wiedergegeben werden; ziehen Sie die für Sie geltende Vorhofflimmer-Leitlinie heran.',
				ar: 'خطر الانصمام الخثاري أدنى ما يكون عند 0 ويزداد بتراكم النقاط. تربط ESC المجموع بتوصيات علاجية لا تُعرض هنا، فارجع إلى إرشادات الرجفان الأذيني المعتمدة لديك.',
			},
			patient: {
				en: 'The more points, the more likely it is that an irregular heartbeat leads to a stroke. Even a single point is worth discussing with your doctor.',
				de: 'Je mehr Punkte, desto eher kann Vorhofflimmern zu einem Schlaganfall führen. Schon ein einziger Punkt ist Anlass für ein ärztliches Gespräch.',
				ar: 'كلما زادت النقاط زاد احتمال أن يؤدي عدم انتظام ضربات القلب إلى سكتة دماغية. حتى النقطة الواحدة تستحق مناقشتها مع طبيبك.',
			},
		},
	},
}
