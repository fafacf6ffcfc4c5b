import * as quantities from '@/content/quantities'

export const text = {
	name: { en: 'Transferrin saturation', de: 'Transferrinsättigung', ar: 'تشبع الترانسفيرين' },
	aliases: {
		en: ['TSAT', 'iron saturation', 'TfS'],
		de: ['TSAT', 'TfS', 'Eisensättigung'],
		ar: ['تي سات', 'نسبة تشبع الحديد', 'إشباع الترانسفيرين'],
	},
	keywords: {
		en: [
			'iron deficiency',
			'iron overload',
			'haemochromatosis',
			'hemochromatosis',
			'iron studies',
			'TIBC',
			'anaemia',
			'anemia',
		],
		de: [
			'Eisenmangel',
			'Eisenüberladung',
			'Hämochromatose',
			'Eisenstatus',
			'Eisenwerte',
			'Eisenbindungskapazität',
			'Anämie',
			'Eisenspeicherkrankheit',
		],
		ar: [
			'نقص الحديد',
			'فرط الحديد',
			'داء ترسب الأصبغة الدموية',
			'تحليل الحديد',
			'السعة الرابطة للحديد',
			'فقر الدم',
		],
	},
	purpose: {
		en: 'Share of the iron-binding capacity that carries iron',
		de: 'Mit Eisen beladener Anteil der Eisenbindungskapazität',
		ar: 'النسبة المشغولة بالحديد من السعة الرابطة له',
	},
	variant: {
		en: 'Iron ÷ binding capacity, measured or from transferrin',
		de: 'Eisen ÷ Bindungskapazität, gemessen oder aus Transferrin',
		ar: 'الحديد مقسومًا على السعة الرابطة، مقيسة أو مقدّرة من الترانسفيرين',
	},
	population: {
		en: 'Adults assessed for iron deficiency or overload.',
		de: 'Erwachsene mit der Frage nach Eisenmangel oder Eisenüberladung.',
		ar: 'البالغون الذين يُقيَّمون لنقص الحديد أو فرطه.',
	},
	pitfalls: [
		{
			en: 'Serum iron varies through the day and rises after iron tablets or infusions.',
			de: 'Das Serumeisen schwankt im Tagesverlauf und steigt nach Eisentabletten oder Infusionen.',
			ar: 'يتقلب حديد المصل خلال اليوم ويرتفع بعد أقراص الحديد أو تسريبه.',
		},
		{
			en: 'The limits of 20% and 45% are common conventions, not from the cited methods paper; laboratories differ.',
			de: 'Die Grenzen 20% und 45% sind gängige Konvention und stammen nicht aus der zitierten Methodenarbeit; Labore weichen ab.',
			ar: 'الحدّان 20% و45% اصطلاح شائع وليسا من الدراسة المنهجية المذكورة، وتختلف المختبرات فيهما.',
		},
	],
	formNote: {
		en: 'Enter either the binding capacity or transferrin. They are different measurements.',
		de: 'Geben Sie entweder die Bindungskapazität oder Transferrin ein. Es sind verschiedene Messgrößen.',
		ar: 'أدخل السعة الرابطة أو الترانسفيرين. فهما قياسان مختلفان.',
	},
	inputs: {
		iron: { label: { en: 'Serum iron', de: 'Serumeisen', ar: 'حديد المصل' } },
		totalIronBindingCapacity: {
			label: {
				en: 'Total iron-binding capacity (TIBC)',
				de: 'Totale Eisenbindungskapazität (TEBK)',
				ar: 'السعة الكلية الرابطة للحديد (TIBC)',
			},
			hint: {
				en: 'Leave empty if the report gives transferrin instead',
				de: 'Leer lassen, wenn der Befund stattdessen Transferrin nennt',
				ar: 'اتركها فارغة إذا ذكر التقرير الترانسفيرين بدلًا منها',
			},
		},
		transferrin: {
			label: quantities.transferrin.name,
			hint: {
				en: 'Needed only without a binding capacity',
				de: 'Nur ohne Bindungskapazität nötig',
				ar: 'يلزم فقط عند غياب السعة الرابطة',
			},
		},
	},
	terms: {
		estimatedCapacity: {
			en: 'Binding capacity from transferrin',
			de: 'Bindungskapazität aus Transferrin',
			ar: 'السعة الرابطة المقدّرة من الترانسفيرين',
		},
		saturation: {
			en: 'Iron as a share of the capacity',
			de: 'Eisen als Anteil der Kapazität',
			ar: 'نسبة الحديد إلى السعة',
		},
	},
	bands: {
		low: {
			label: { en: 'Low saturation', de: 'Niedrige Sättigung', ar: 'تشبع منخفض' },
			physician: {
				en: 'Below 20%, little iron is available for erythropoiesis, from either empty stores or inflammation. Saturation alone does not separate the two; see your local iron guideline.',
				de: 'Unter 20% steht der Erythropoese wenig Eisen zur Verfügung, durch leere Speicher oder Entzündung. Die Sättigung allein trennt beides nicht; siehe Ihre lokale Leitlinie zum Eisenmangel.',
				ar: 'عند تشبع أقل من 20% يقل الحديد المتاح لتكوين الكريات الحمر، إما لنفاد المخزون أو للالتهاب. لا يفرّق التشبع وحده بينهما؛ راجع الإرشادات المحلية للحديد.',
			},
			patient: {
				en: 'Your blood is carrying little iron. That can come from a shortage or from inflammation, which your doctor can tell apart.',
				de: 'Ihr Blut transportiert wenig Eisen. Dahinter kann ein Mangel oder eine Entzündung stecken, was sich ärztlich unterscheiden lässt.',
				ar: 'يحمل دمك قليلًا من الحديد. قد يرجع ذلك إلى نقصه أو إلى التهاب، ويستطيع طبيبك التفريق بينهما.',
			},
		},
		usual: {
			label: { en: 'Usual range', de: 'Üblicher Bereich', ar: 'ضمن المجال المعتاد' },
			physician: {
				en: 'A saturation of 20% to 45% is the commonly quoted adult range. It reflects circulating iron, so stores can still be depleted.',
				de: 'Eine Sättigung von 20% bis 45% ist der meist genannte Bereich für Erwachsene. Sie spiegelt das zirkulierende Eisen; die Speicher können dennoch leer sein.',
				ar: 'التشبع من 20% إلى 45% هو المجال الشائع للبالغين. وهو يعكس الحديد الدائر، فقد يكون المخزون مستنفدًا رغم ذلك.',
			},
			patient: {
				en: 'The amount of iron travelling in your blood is in the usual range. This test does not measure how much iron your body has stored.',
				de: 'Die Eisenmenge, die Ihr Blut transportiert, liegt im üblichen Bereich. Wie voll Ihre Eisenspeicher sind, misst dieser Wert nicht.',
				ar: 'كمية الحديد المنقولة في دمك ضمن المجال المعتاد. لا يقيس هذا التحليل مخزون جسمك من الحديد.',
			},
		},
		high: {
			label: { en: 'High saturation', de: 'Hohe Sättigung', ar: 'تشبع مرتفع' },
			physician: {
				en: 'Values above 45% pass a common screening threshold for iron overload. Recent iron, liver injury and low transferrin raise it too; confirmation follows your local guideline.',
				de: 'Werte über 45% überschreiten eine gängige Screeningschwelle für Eisenüberladung. Auch Eisengaben, Leberschäden und niedriges Transferrin erhöhen sie; die Bestätigung folgt Ihrer lokalen Leitlinie.',
				ar: 'تتجاوز القيم الأعلى من 45% عتبة شائعة لتحري فرط الحديد. يرفعها أيضًا أخذ الحديد حديثًا وأذية الكبد ونقص الترانسفيرين، ويتم التأكيد وفق الإرشادات المحلية.',
			},
			patient: {
				en: 'Your blood is carrying more iron than usual. One value does not prove an excess, so show it to your doctor and mention any iron that you take.',
				de: 'Ihr Blut transportiert mehr Eisen als üblich. Ein Einzelwert beweist keinen Überschuss; zeigen Sie ihn in der Praxis und nennen Sie eingenommene Eisenpräparate.',
				ar: 'يحمل دمك حديدًا أكثر من المعتاد. لا تثبت قيمة واحدة وجود فائض، فاعرضها على طبيبك واذكر أي حديد تتناوله.',
			},
		},
	},
	alerts: {
		ironExceedsCapacity: {
			physician: {
				en: 'Iron exceeds the binding capacity. Check the units; a true value can follow intravenous iron, severe overload or iron poisoning.',
				de: 'Das Eisen übersteigt die Bindungskapazität. Prüfen Sie die Einheiten; echte Werte kommen nach intravenösem Eisen, bei schwerer Überladung oder Eisenvergiftung vor.',
				ar: 'يتجاوز الحديد السعة الرابطة. تحقق من الوحدات، وقد تصح القيمة بعد الحديد الوريدي أو في الفرط الشديد أو التسمم بالحديد.',
			},
			patient: {
				en: 'A value above 100% is unusual, so check the numbers and units. If too many iron tablets may have been swallowed, get medical help now.',
				de: 'Ein Wert über 100% ist ungewöhnlich; prüfen Sie Zahlen und Einheiten. Falls zu viele Eisentabletten geschluckt wurden, holen Sie sofort ärztliche Hilfe.',
				ar: 'القيمة الأعلى من 100% غير معتادة، فتحقق من الأرقام والوحدات. عند احتمال ابتلاع أقراص حديد كثيرة اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
