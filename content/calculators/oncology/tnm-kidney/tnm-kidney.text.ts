import { tnmText } from '../tnm.text'

export const text = {
	name: {
		en: 'Kidney cancer TNM stage',
		de: 'Nierenzellkarzinom: TNM-Stadium',
		ar: 'مرحلة TNM لسرطان الكلية',
	},
	shortName: { en: 'Kidney TNM', de: 'TNM Niere', ar: 'TNM للكلية' },
	aliases: {
		en: ['TNM kidney', 'RCC staging'],
		de: ['TNM Niere', 'NZK-Stadium'],
		ar: ['تي إن إم الكلية', 'تصنيف سرطان الكلى'],
	},
	keywords: {
		en: [
			'kidney cancer',
			'renal cell carcinoma',
			'RCC',
			'renal mass',
			'kidney tumor',
			'hypernephroma',
			'cancer staging',
		],
		de: [
			'Nierenkrebs',
			'Nierenzellkarzinom',
			'Nierentumor',
			'NZK',
			'Hypernephrom',
			'Tumorthrombus',
			'Tumorstadium',
		],
		ar: ['سرطان الكلى', 'سرطانة الخلايا الكلوية', 'ورم الكلية', 'كتلة كلوية', 'خثرة ورمية', 'مراحل السرطان'],
	},
	purpose: {
		en: 'Anatomical stage of renal cell carcinoma',
		de: 'Anatomisches Stadium des Nierenzellkarzinoms',
		ar: 'المرحلة التشريحية لسرطانة الخلايا الكلوية',
	},
	variant: tnmText.ajcc8,
	population: {
		en: 'Renal cell carcinoma, staged clinically or pathologically. Not for urothelial cancer of the renal pelvis or Wilms tumour.',
		de: 'Nierenzellkarzinome, klinisch oder pathologisch eingestuft. Nicht für Urothelkarzinome des Nierenbeckens oder Wilms-Tumoren.',
		ar: 'سرطانة الخلايا الكلوية، بتصنيف سريري أو نسيجي. لا يشمل سرطان الظهارة البولية في حويضة الكلية ولا ورم ويلمز.',
	},
	pitfalls: [
		{
			en: 'Direct growth into the ipsilateral adrenal is T4. A separate adrenal deposit is M1.',
			de: 'Direktes Einwachsen in die ipsilaterale Nebenniere ist T4. Ein getrennter Nebennierenherd ist M1.',
			ar: 'الامتداد المباشر إلى الكظر بالجهة نفسها هو T4. أما البؤرة الكظرية المنفصلة فهي M1.',
		},
		{
			en: 'Invasion of sinus fat or a vein makes even a small tumour T3a.',
			de: 'Die Infiltration von Sinusfett oder einer Vene macht auch einen kleinen Tumor zu T3a.',
			ar: 'غزو شحم الجيب الكلوي أو أحد الأوردة يجعل الورم T3a ولو كان صغيرًا.',
		},
	],
	inputs: {
		tumor: {
			label: tnmText.tumor,
			options: {
				t1a: {
					label: {
						en: 'Within the kidney, up to 4 cm',
						de: 'Auf die Niere begrenzt, bis 4 cm',
						ar: 'محصور في الكلية، حتى 4 cm',
					},
				},
				t1b: {
					label: {
						en: 'Within the kidney, over 4 to 7 cm',
						de: 'Auf die Niere begrenzt, über 4 bis 7 cm',
						ar: 'محصور في الكلية، أكبر من 4 وحتى 7 cm',
					},
				},
				t2a: {
					label: {
						en: 'Within the kidney, over 7 to 10 cm',
						de: 'Auf die Niere begrenzt, über 7 bis 10 cm',
						ar: 'محصور في الكلية، أكبر من 7 وحتى 10 cm',
					},
				},
				t2b: {
					label: {
						en: 'Within the kidney, over 10 cm',
						de: 'Auf die Niere begrenzt, über 10 cm',
						ar: 'محصور في الكلية، أكبر من 10 cm',
					},
				},
				t3a: {
					label: {
						en: 'Into the renal vein, collecting system or fat',
						de: 'In Nierenvene, Hohlsystem oder Fettgewebe',
						ar: 'يغزو الوريد الكلوي أو الجهاز المفرغ أو الشحم',
					},
					hint: {
						en: 'Includes segmental veins and perirenal or sinus fat, within Gerota fascia',
						de: 'Auch Segmentvenen sowie perirenales oder Sinusfett, innerhalb der Gerota-Faszie',
						ar: 'يشمل الأوردة القطعية والشحم حول الكلية أو شحم الجيب، ضمن لفافة جيروتا',
					},
				},
				t3b: {
					label: {
						en: 'Into the vena cava below the diaphragm',
						de: 'In die V. cava unterhalb des Zwerchfells',
						ar: 'يمتد إلى الوريد الأجوف تحت الحجاب الحاجز',
					},
				},
				t3c: {
					label: {
						en: 'Into the vena cava above the diaphragm, or its wall',
						de: 'In die V. cava oberhalb des Zwerchfells oder in ihre Wand',
						ar: 'يمتد إلى الأجوف فوق الحجاب الحاجز أو يغزو جداره',
					},
				},
				t4: {
					label: {
						en: 'Beyond Gerota fascia, or directly into the adrenal',
						de: 'Über die Gerota-Faszie hinaus oder direkt in die Nebenniere',
						ar: 'يتجاوز لفافة جيروتا أو يمتد مباشرة إلى الكظر',
					},
				},
			},
		},
		nodes: {
			label: tnmText.nodes,
			hint: {
				en: 'Renal hilar, caval, interaortocaval and aortic nodes',
				de: 'Hiläre, kavale, interaortokavale und aortale Lymphknoten',
				ar: 'عقد نقير الكلية وحول الأجوف والأبهر وبينهما',
			},
			options: {
				n0: tnmText.n0,
				n1: { label: { en: 'One or more nodes', de: 'Mindestens ein Lymphknoten', ar: 'عقدة واحدة فأكثر' } },
			},
		},
		metastasis: {
			label: tnmText.metastasis,
			options: {
				m0: tnmText.m0,
				m1: {
					label: {
						en: 'Distant organs or non-regional nodes',
						de: 'Entfernte Organe oder nicht regionäre Lymphknoten',
						ar: 'أعضاء بعيدة أو عقد غير ناحية',
					},
				},
			},
		},
	},
	reasons: tnmText.reasons,
	alerts: tnmText.alerts,
	bands: {
		I: {
			label: { en: 'Confined, up to 7 cm', de: 'Organbegrenzt, bis 7 cm', ar: 'محصور، حتى 7 cm' },
			physician: {
				en: 'The tumour is confined to the kidney and node-negative. Local guidelines separate T1a from T1b and also weigh renal function and tumour position.',
				de: 'Der Tumor ist auf die Niere begrenzt und nodal negativ. Lokale Leitlinien trennen T1a von T1b und berücksichtigen Nierenfunktion und Tumorlage.',
				ar: 'الورم محصور في الكلية والعقد سليمة. تفرّق الإرشادات المحلية بين T1a و T1b، وتراعي وظيفة الكلى وموضع الورم.',
			},
			patient: {
				en: 'The tumour measures no more than 7 cm and was found only in the kidney. This is the earliest stage of kidney cancer, and your urology team can talk you through it.',
				de: 'Der Tumor misst höchstens 7 cm und wurde nur in der Niere gefunden. Das ist das früheste Stadium von Nierenkrebs; Ihr urologisches Team kann es mit Ihnen besprechen.',
				ar: 'لا يتجاوز الورم 7 cm ولم يُرصد إلا في الكلية. هذه أبكر مراحل سرطان الكلية، ويمكن لفريق المسالك البولية شرحها لك.',
			},
		},
		II: {
			label: { en: 'Confined, over 7 cm', de: 'Organbegrenzt, über 7 cm', ar: 'محصور، أكبر من 7 cm' },
			physician: {
				en: 'A large tumour shows no invasion of fat, veins or nodes. Sinus invasion is common at this size and means stage III, so confirm the category with pathology.',
				de: 'Ein großer Tumor zeigt keinen Befall von Fett, Venen oder Lymphknoten. Eine Sinusinfiltration ist bei dieser Größe häufig und bedeutet Stadium III; sichern Sie die Kategorie mit der Pathologie.',
				ar: 'ورم كبير دون غزو للشحم أو الأوردة أو العقد. غزو الجيب شائع بهذا الحجم ويعني المرحلة III، فأكّد الفئة مع التشريح المرضي.',
			},
			patient: {
				en: 'The tumour is larger than 7 cm but was found only in the kidney. Your urology team will also consider the tissue type and how well both kidneys work.',
				de: 'Der Tumor ist größer als 7 cm, wurde aber nur in der Niere gefunden. Ihr urologisches Team berücksichtigt auch den Gewebetyp und die Leistung beider Nieren.',
				ar: 'الورم أكبر من 7 cm لكنه لم يُرصد إلا في الكلية. سيراعي فريق المسالك البولية أيضًا نوع النسيج وكفاءة الكليتين.',
			},
		},
		III: {
			label: { en: 'Locally advanced', de: 'Lokal fortgeschritten', ar: 'متقدم موضعيًا' },
			physician: {
				en: 'This covers any T3, and T1–T2 with positive nodes. Node-positive disease fares worse within the group, so give the tumour board the N category and any thrombus level.',
				de: 'Umfasst jedes T3 sowie T1–T2 mit befallenen Lymphknoten. Nodal positive Fälle verlaufen ungünstiger; nennen Sie der Tumorkonferenz die N-Kategorie und gegebenenfalls die Thrombushöhe.',
				ar: 'تشمل كل T3، و T1–T2 مع عقد مصابة. مآل إصابة العقد أسوأ ضمن المجموعة، فاذكر للجنة الأورام فئة N ومستوى الخثرة إن وجدت.',
			},
			patient: {
				en: 'The kidney cancer has grown into nearby tissue or a large vein, or has reached nearby lymph nodes. No distant spread was found; ask your urology team which finding you have.',
				de: 'Der Nierenkrebs ist in nahes Gewebe oder eine große Vene eingewachsen oder hat nahe Lymphknoten erreicht. Entfernte Absiedlungen wurden nicht gefunden; fragen Sie Ihr urologisches Team nach Ihrem Befund.',
				ar: 'امتد سرطان الكلية إلى نسيج قريب أو وريد كبير، أو بلغ عقدًا لمفية قريبة. لم يُرصد انتشار بعيد، فاسأل فريق المسالك البولية عما وُجد لديك.',
			},
		},
		IV: {
			label: {
				en: 'Beyond fascia, or metastatic',
				de: 'Über Faszie oder metastasiert',
				ar: 'يتجاوز اللفافة أو نقيلي',
			},
			physician: {
				en: 'Either T4 or M1 gives this group, so stage IV is not always metastatic. Local guidelines stratify metastatic disease further with a model such as IMDC.',
				de: 'T4 oder M1 ergibt diese Gruppe; Stadium IV ist also nicht immer metastasiert. Lokale Leitlinien unterteilen metastasierte Fälle weiter, etwa nach IMDC.',
				ar: 'تكفي T4 أو M1 لهذه المجموعة، فالمرحلة IV ليست نقيلية دائمًا. وتقسّم الإرشادات المحلية المرض النقيلي بنموذج مثل IMDC.',
			},
			patient: {
				en: 'The cancer has grown beyond the layer of fat around the kidney or into the gland above it, or has spread to distant parts of the body. These are different situations, and your kidney cancer team can explain yours.',
				de: 'Der Krebs ist über die Fettschicht um die Niere hinaus oder in die Nebenniere gewachsen oder hat in entfernte Körperregionen gestreut. Das sind verschiedene Situationen; Ihr Nierenkrebsteam kann Ihre erklären.',
				ar: 'تجاوز السرطان طبقة الدهون المحيطة بالكلية أو امتد إلى الغدة التي فوقها، أو انتشر إلى أجزاء بعيدة من الجسم. هذه حالات مختلفة، ويشرح لك فريق سرطان الكلية حالتك.',
			},
		},
	},
}
