import * as quantities from '@/content/quantities'

export const text = {
	name: { en: 'Absolute neutrophil count', de: 'Absolute Neutrophilenzahl', ar: 'العدد المطلق للعدلات' },
	aliases: {
		en: ['ANC', 'neutrophil count'],
		de: ['ANC', 'ANZ', 'Neutrophile absolut'],
		ar: ['تعداد العدلات', 'النيتروفيل', 'إيه إن سي'],
	},
	keywords: {
		en: [
			'neutropenia',
			'agranulocytosis',
			'chemotherapy',
			'low white blood cells',
			'differential count',
			'neutropenic fever',
			'leukopenia',
			'WBC',
			'CBC',
			'FBC',
		],
		de: [
			'Neutropenie',
			'Agranulozytose',
			'Chemotherapie',
			'Granulozyten',
			'Differenzialblutbild',
			'weiße Blutkörperchen',
			'Leukopenie',
			'Leukozyten',
		],
		ar: [
			'قلة العدلات',
			'نقص العدلات',
			'ندرة المحببات',
			'العلاج الكيميائي',
			'نقص كريات الدم البيضاء',
			'الخلايا المتعادلة',
			'صورة الدم',
		],
	},
	purpose: {
		en: 'Degree of neutropenia from the differential count',
		de: 'Ausmaß einer Neutropenie aus dem Differenzialblutbild',
		ar: 'درجة قلة العدلات من التعداد التفريقي',
	},
	variant: {
		en: 'Segmented and band forms, conventional grades',
		de: 'Segment- und Stabkernige, übliche Schweregrade',
		ar: 'العدلات المفصصة والشريطية، بالدرجات المتعارف عليها',
	},
	population: {
		en: 'Adults and children beyond infancy who have a differential white cell count.',
		de: 'Erwachsene und Kinder nach dem Säuglingsalter mit einem Differenzialblutbild.',
		ar: 'البالغون والأطفال بعد سن الرضاعة ممن لديهم تعداد تفريقي للكريات البيض.',
	},
	pitfalls: [
		{
			en: 'Healthy people with the Duffy-null phenotype, common with African or Middle Eastern ancestry, have lower counts.',
			de: 'Gesunde mit Duffy-Null-Phänotyp, häufig bei afrikanischer oder nahöstlicher Herkunft, haben niedrigere Werte.',
			ar: 'يكون العدد أقل لدى الأصحاء ذوي النمط سلبي دافي، الشائع في الأصول الأفريقية والشرق أوسطية.',
		},
		{
			en: 'The cited study linked low counts to infection in acute leukaemia; the grades themselves are a convention.',
			de: 'Die zitierte Studie verknüpfte niedrige Werte mit Infektionen bei akuter Leukämie; die Grade selbst sind Konvention.',
			ar: 'ربطت الدراسة المذكورة انخفاض العدد بالعدوى في ابيضاض الدم الحاد، أما الدرجات فاصطلاحية.',
		},
	],
	inputs: {
		whiteBloodCellCount: { label: quantities.whiteBloodCellCount.name },
		neutrophilPercent: {
			label: { en: 'Segmented neutrophils', de: 'Segmentkernige Neutrophile', ar: 'العدلات المفصصة' },
			hint: {
				en: 'Or all neutrophils, if the report does not separate band forms',
				de: 'Oder alle Neutrophilen, wenn der Befund Stabkernige nicht getrennt nennt',
				ar: 'أو كل العدلات إذا لم يفصل التقرير الأشكال الشريطية',
			},
		},
		bandPercent: {
			label: { en: 'Band forms', de: 'Stabkernige Neutrophile', ar: 'العدلات الشريطية' },
			hint: {
				en: 'Enter 0 if they are not reported separately',
				de: 'Geben Sie 0 ein, wenn sie nicht getrennt ausgewiesen sind',
				ar: 'أدخل 0 إذا لم تُذكر منفصلة',
			},
		},
	},
	terms: {
		neutrophilFraction: { en: 'Share of neutrophils', de: 'Anteil der Neutrophilen', ar: 'نسبة العدلات' },
	},
	alerts: {
		hyperleukocytosis: {
			physician: {
				en: 'The white cell count is above 100 ×10⁹/L. Check the unit: a count per µL entered as ×10⁹/L or ×10³/µL hides a neutropenia. A true count this high is itself urgent.',
				de: 'Die Leukozytenzahl liegt über 100 ×10⁹/L. Prüfen Sie die Einheit: Ein Wert pro µL, der als ×10⁹/L oder ×10³/µL eingegeben wird, verdeckt eine Neutropenie. Trifft die hohe Zahl zu, ist sie selbst ein dringlicher Befund.',
				ar: 'عدد الكريات البيض أعلى من 100 ×10⁹/L. تحقق من الوحدة، فإدخال العدد لكل µL بوحدة ×10⁹/L أو ×10³/µL يخفي قلة العدلات. وإن صح هذا الارتفاع فهو بذاته حالة عاجلة.',
			},
			patient: {
				en: 'This white cell count is extremely high, so check that its unit matches your report. If it does and your care team has not seen it, get medical help now.',
				de: 'Diese Zahl weißer Blutzellen ist extrem hoch; prüfen Sie, ob die Einheit zu Ihrem Befund passt. Wenn ja und Ihr Behandlungsteam den Wert noch nicht kennt, holen Sie sofort ärztliche Hilfe.',
				ar: 'عدد الخلايا البيضاء هذا مرتفع للغاية، فتحقق من مطابقة وحدته لتقريرك. إذا كانت مطابقة ولم يطّلع عليه فريقك الطبي فاطلب المساعدة الطبية الآن.',
			},
		},
	},
	bands: {
		severe: {
			label: { en: 'Severe neutropenia', de: 'Schwere Neutropenie', ar: 'قلة عدلات شديدة' },
			physician: {
				en: 'Below 0.5 ×10⁹/L (500/µL) the risk of serious infection is high and grows with duration. Signs can be muted; your local neutropenic sepsis pathway applies to any fever or deterioration.',
				de: 'Unter 0.5 ×10⁹/L (500/µL) ist das Risiko schwerer Infektionen hoch und wächst mit der Dauer. Infektzeichen können fehlen; bei Fieber oder Verschlechterung gilt Ihr lokaler Standard zur febrilen Neutropenie.',
				ar: 'عند عدد أقل من 0.5 ×10⁹/L (500/µL) يرتفع خطر العدوى الخطيرة ويزداد بطول المدة. قد تكون العلامات خافتة، وينطبق البروتوكول المحلي لحمى قلة العدلات عند أي حمى أو تدهور.',
			},
			patient: {
				en: 'You have very few of the white cells that fight infection. If this result is new, or you have a fever or chills or feel unwell, get medical help now.',
				de: 'Sie haben sehr wenige der weißen Blutzellen, die Infektionen abwehren. Ist der Befund neu oder haben Sie Fieber, Schüttelfrost oder Krankheitsgefühl, holen Sie sofort ärztliche Hilfe.',
				ar: 'الخلايا البيضاء التي تقاوم العدوى قليلة جدًا لديك. إذا كانت النتيجة جديدة أو أصابتك حمى أو قشعريرة أو توعك فاطلب المساعدة الطبية الآن.',
			},
		},
		moderate: {
			label: { en: 'Moderate neutropenia', de: 'Mittelschwere Neutropenie', ar: 'قلة عدلات متوسطة' },
			physician: {
				en: 'Infection becomes more frequent below 1.0 ×10⁹/L (1000/µL). After chemotherapy the count may still be falling; check how your local neutropenia pathway treats this range.',
				de: 'Unter 1.0 ×10⁹/L (1000/µL) werden Infektionen häufiger. Nach Chemotherapie kann der Wert weiter fallen; prüfen Sie, wie Ihr lokaler Neutropenie-Standard diesen Bereich einordnet.',
				ar: 'تزداد العدوى تواترًا عند عدد أقل من 1.0 ×10⁹/L (1000/µL). قد يواصل العدد الهبوط بعد العلاج الكيميائي، فراجع حكم البروتوكول المحلي لقلة العدلات في هذا المجال.',
			},
			patient: {
				en: 'Your defence against infection is weakened, and your care team should know this result today. With a fever or chills, get medical help now.',
				de: 'Ihre Infektabwehr ist geschwächt; Ihr Behandlungsteam sollte den Wert heute erfahren. Holen Sie bei Fieber oder Schüttelfrost sofort ärztliche Hilfe.',
				ar: 'مقاومتك للعدوى ضعيفة، وينبغي أن يعلم فريقك الطبي بهذه النتيجة اليوم. عند الحمى أو القشعريرة اطلب المساعدة الطبية الآن.',
			},
		},
		mild: {
			label: { en: 'Mild neutropenia', de: 'Leichte Neutropenie', ar: 'قلة عدلات خفيفة' },
			physician: {
				en: 'A count a little below 1.5 ×10⁹/L (1500/µL) adds little infection risk by itself. The trend, medication and the other cell lines give it meaning.',
				de: 'Ein Wert etwas unter 1.5 ×10⁹/L (1500/µL) erhöht das Infektionsrisiko allein kaum. Bedeutung erhält er durch Verlauf, Medikation und die übrigen Zellreihen.',
				ar: 'العدد الأدنى قليلًا من 1.5 ×10⁹/L (1500/µL) لا يكاد يزيد وحده خطر العدوى. تتحدد دلالته بمساره وبالأدوية وبقية السلاسل الدموية.',
			},
			patient: {
				en: 'Your infection-fighting white cells are slightly low, which is normal for some people. Your doctor can compare this with earlier blood counts.',
				de: 'Ihre Abwehrzellen sind leicht vermindert, was bei manchen Menschen normal ist. In der Praxis lässt sich das mit früheren Blutbildern vergleichen.',
				ar: 'خلاياك البيضاء المقاومة للعدوى منخفضة قليلًا، وهذا طبيعي لدى بعض الناس. يستطيع طبيبك مقارنة ذلك بتعدادات الدم السابقة.',
			},
		},
		none: {
			label: { en: 'No neutropenia', de: 'Keine Neutropenie', ar: 'لا توجد قلة عدلات' },
			physician: {
				en: 'From 1.5 ×10⁹/L (1500/µL) the count is above the neutropenic range. This tool grades neither neutrophilia nor neutrophil function.',
				de: 'Ab 1.5 ×10⁹/L (1500/µL) liegt der Wert oberhalb des neutropenischen Bereichs. Neutrophilie und Granulozytenfunktion werden hier nicht bewertet.',
				ar: 'عند 1.5 ×10⁹/L (1500/µL) فأكثر يتجاوز العدد مجال قلة العدلات. لا تقيّم هذه الأداة كثرة العدلات ولا وظيفتها.',
			},
			patient: {
				en: 'Your infection-fighting white cells are not too few. Whether they are too many depends on the range on your laboratory report.',
				de: 'Ihre Abwehrzellen sind nicht vermindert. Ob sie erhöht sind, zeigt der Referenzbereich auf Ihrem Laborbefund.',
				ar: 'خلاياك البيضاء المقاومة للعدوى ليست ناقصة. أما زيادتها فتُعرف من المجال المذكور في تقرير المختبر.',
			},
		},
	},
	reasons: {
		percentSumOver100: {
			en: 'Segmented and band forms together cannot exceed 100%. Check that band forms are not counted twice.',
			de: 'Segment- und Stabkernige können zusammen 100% nicht überschreiten. Prüfen Sie, ob Stabkernige doppelt gezählt wurden.',
			ar: 'لا يمكن أن يتجاوز مجموع المفصصة والشريطية 100%. تحقق من عدم احتساب الشريطية مرتين.',
		},
	},
}
