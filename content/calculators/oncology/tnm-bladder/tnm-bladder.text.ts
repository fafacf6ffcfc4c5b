import { tnmText } from '../tnm.text'

const patientText = {
	stageIII: {
		en: 'The cancer has grown through the bladder wall or reached lymph nodes in the pelvis, with no distant spread found. Your bladder cancer team can show you which areas are involved.',
		de: 'Der Krebs hat die Blasenwand durchwachsen oder Lymphknoten im Becken erreicht; entfernte Absiedlungen wurden nicht gefunden. Ihr Blasenkrebsteam kann Ihnen zeigen, welche Bereiche betroffen sind.',
		ar: 'اخترق السرطان جدار المثانة أو بلغ عقدًا لمفية في الحوض، ولم يُرصد انتشار بعيد. يوضح لك فريق سرطان المثانة المناطق المصابة.',
	},
}

export const text = {
	name: {
		en: 'Bladder cancer TNM stage',
		de: 'Harnblasenkarzinom: TNM-Stadium',
		ar: 'مرحلة TNM لسرطان المثانة',
	},
	shortName: { en: 'Bladder TNM', de: 'TNM Harnblase', ar: 'TNM للمثانة' },
	aliases: {
		en: ['TNM bladder', 'AJCC urinary bladder'],
		de: ['TNM Harnblase', 'TNM Blase'],
		ar: ['تي إن إم المثانة', 'تصنيف سرطان المثانة'],
	},
	keywords: {
		en: [
			'bladder cancer',
			'urothelial carcinoma',
			'transitional cell carcinoma',
			'muscle-invasive',
			'NMIBC',
			'bladder tumor',
			'TURBT',
			'cancer staging',
			'TCC',
		],
		de: [
			'Blasenkrebs',
			'Urothelkarzinom',
			'Blasenkarzinom',
			'muskelinvasiv',
			'Blasentumor',
			'TUR-B',
			'Tumorstadium',
		],
		ar: [
			'سرطان المثانة',
			'ورم المثانة',
			'سرطانة الظهارة البولية',
			'الخلايا الانتقالية',
			'غزو عضلة المثانة',
			'مراحل السرطان',
		],
	},
	purpose: {
		en: 'Anatomical stage of bladder cancer',
		de: 'Anatomisches Stadium des Harnblasenkarzinoms',
		ar: 'المرحلة التشريحية لسرطان المثانة',
	},
	variant: tnmText.ajcc8,
	population: {
		en: 'Carcinoma of the urinary bladder, staged clinically or pathologically. Not for the renal pelvis, ureter or urethra.',
		de: 'Karzinome der Harnblase, klinisch oder pathologisch eingestuft. Nicht für Nierenbecken, Harnleiter oder Harnröhre.',
		ar: 'سرطانة المثانة، بتصنيف سريري أو نسيجي. لا يشمل حويضة الكلية ولا الحالب ولا الإحليل.',
	},
	pitfalls: [
		{
			en: 'Node-positive T1–T4a is stage III here, but was stage IV in older editions.',
			de: 'Nodal positives T1–T4a ist hier Stadium III, war in älteren Auflagen aber Stadium IV.',
			ar: 'يقع T1–T4a بعقد مصابة في المرحلة III هنا، وكان في المرحلة IV في الإصدارات الأقدم.',
		},
		{
			en: 'Published tables differ on node-positive T4b without distant metastasis. This tool gives IVA.',
			de: 'Für nodal positives T4b ohne Fernmetastasen weichen veröffentlichte Tabellen voneinander ab. Dieser Rechner gibt IVA an.',
			ar: 'تختلف الجداول المنشورة في T4b بعقد مصابة دون نقائل بعيدة. تعطي هذه الأداة IVA.',
		},
	],
	inputs: {
		tumor: {
			label: tnmText.tumor,
			options: {
				ta: { label: { en: 'Papillary, non-invasive', de: 'Papillär, nicht invasiv', ar: 'حليمي غير غازٍ' } },
				tis: {
					label: { en: 'Flat carcinoma in situ', de: 'Flaches Carcinoma in situ', ar: 'سرطانة لابدة مسطحة' },
				},
				t1: {
					label: {
						en: 'Into the lamina propria',
						de: 'Bis in die Lamina propria',
						ar: 'يغزو الصفيحة المخصوصة',
					},
				},
				t2: {
					label: { en: 'Into the detrusor muscle', de: 'Bis in den Detrusor', ar: 'يغزو العضلة النافصة' },
				},
				t3: {
					label: {
						en: 'Into the perivesical tissue',
						de: 'Bis ins perivesikale Gewebe',
						ar: 'يغزو النسيج حول المثانة',
					},
				},
				t4a: {
					label: { en: 'Into adjacent organs', de: 'Infiltriert Nachbarorgane', ar: 'يغزو أعضاء مجاورة' },
					hint: {
						en: 'Prostatic stroma, seminal vesicles, uterus or vagina',
						de: 'Prostatastroma, Samenblasen, Uterus oder Vagina',
						ar: 'سدى البروستاتا أو الحويصلتان المنويتان أو الرحم أو المهبل',
					},
				},
				t4b: {
					label: {
						en: 'Into the pelvic or abdominal wall',
						de: 'Infiltriert Becken- oder Bauchwand',
						ar: 'يغزو جدار الحوض أو البطن',
					},
				},
			},
		},
		nodes: {
			label: tnmText.nodes,
			hint: {
				en: 'True pelvis: perivesical, obturator, internal or external iliac, sacral',
				de: 'Kleines Becken: perivesikal, obturatorisch, iliakal intern oder extern, sakral',
				ar: 'الحوض الحقيقي: حول المثانة، السدادية، الحرقفية الباطنة أو الظاهرة، العجزية',
			},
			options: {
				n0: tnmText.n0,
				n1: {
					label: {
						en: 'One node in the true pelvis',
						de: 'Ein Lymphknoten im kleinen Becken',
						ar: 'عقدة واحدة في الحوض الحقيقي',
					},
				},
				n2: {
					label: {
						en: 'Several nodes in the true pelvis',
						de: 'Mehrere Lymphknoten im kleinen Becken',
						ar: 'أكثر من عقدة في الحوض الحقيقي',
					},
				},
				n3: {
					label: {
						en: 'Common iliac nodes',
						de: 'Lymphknoten an der A. iliaca communis',
						ar: 'العقد الحرقفية الأصلية',
					},
				},
			},
		},
		metastasis: {
			label: tnmText.metastasis,
			options: {
				m0: tnmText.m0,
				m1a: {
					label: {
						en: 'Only nodes beyond the common iliacs',
						de: 'Nur Lymphknoten jenseits der A. iliaca communis',
						ar: 'عقد أبعد من الحرقفية الأصلية فقط',
					},
				},
				m1b: {
					label: {
						en: 'Distant sites other than nodes',
						de: 'Fernmetastasen außerhalb von Lymphknoten',
						ar: 'مواضع بعيدة غير العقد',
					},
				},
			},
		},
	},
	reasons: tnmText.reasons,
	alerts: tnmText.alerts,
	bands: {
		'0a': {
			label: { en: 'Non-invasive papillary', de: 'Nicht invasiv, papillär', ar: 'حليمي غير غازٍ' },
			physician: {
				en: 'A papillary tumour is limited to the urothelium. Grade, size, number and earlier recurrences set its risk group in your local guideline.',
				de: 'Ein papillärer Tumor ist auf das Urothel begrenzt. Grading, Größe, Anzahl und frühere Rezidive bestimmen die Risikogruppe Ihrer lokalen Leitlinie.',
				ar: 'ورم حليمي محصور في الظهارة البولية. تحدد الدرجة والحجم والعدد والنكس السابق فئة خطره في الإرشادات المحلية.',
			},
			patient: {
				en: 'The growth sits on the inner lining of the bladder and has not entered the wall. Such growths often come back, so keep the check-ups that your urology team arranges.',
				de: 'Die Wucherung sitzt auf der Blasenschleimhaut und ist nicht in die Wand eingedrungen. Solche Wucherungen kehren oft wieder; nehmen Sie daher die Kontrollen Ihres urologischen Teams wahr.',
				ar: 'يقع الورم على بطانة المثانة ولم يدخل جدارها. كثيرًا ما تعود هذه الأورام، فالتزم بمواعيد المتابعة التي يحددها فريق المسالك البولية.',
			},
		},
		'0is': {
			label: { en: 'Carcinoma in situ', de: 'Carcinoma in situ', ar: 'سرطانة لابدة' },
			physician: {
				en: 'This flat lesion is high-grade by definition. Despite the low stage it can progress to muscle invasion, and local guidelines class it as high risk.',
				de: 'Diese flache Läsion ist definitionsgemäß high-grade. Trotz des niedrigen Stadiums kann sie muskelinvasiv werden; lokale Leitlinien stufen sie als Hochrisiko ein.',
				ar: 'هذه الآفة المسطحة عالية الدرجة بالتعريف. قد تترقى إلى غزو العضلة رغم انخفاض المرحلة، وتصنفها الإرشادات المحلية مرتفعة الخطر.',
			},
			patient: {
				en: 'A flat patch of cancer cells lies in the bladder lining. It has not grown deeper but can do so, which is why your urology team will take it seriously.',
				de: 'In der Blasenschleimhaut liegt ein flacher Bezirk aus Krebszellen. Er ist nicht tiefer gewachsen, kann es aber tun; deshalb nimmt Ihr urologisches Team ihn ernst.',
				ar: 'توجد رقعة مسطحة من الخلايا السرطانية في بطانة المثانة. لم تنمُ أعمق لكنها قد تفعل، ولذلك يأخذها فريق المسالك البولية بجدية.',
			},
		},
		I: {
			label: { en: 'Lamina propria invaded', de: 'Lamina propria infiltriert', ar: 'غزو الصفيحة المخصوصة' },
			physician: {
				en: 'The tumour is invasive but spares the detrusor. A specimen without muscle can understage it; your local pathway for non-muscle-invasive disease applies.',
				de: 'Der Tumor ist invasiv, spart aber den Detrusor aus. Ein Resektat ohne Muskulatur kann ihn unterschätzen; es gilt Ihr lokaler Standard für nicht muskelinvasive Tumoren.',
				ar: 'الورم غازٍ لكنه لا يصيب العضلة النافصة. قد تعطي عينة خالية من العضلة مرحلة أدنى من الحقيقية، ويسري البروتوكول المحلي للأورام غير الغازية للعضلة.',
			},
			patient: {
				en: 'The cancer has entered the layer under the bladder lining but was not found in the muscle. Ask your urology team how they judge the chance of it returning or growing deeper.',
				de: 'Der Krebs ist in die Schicht unter der Blasenschleimhaut eingedrungen, wurde aber nicht im Muskel gefunden. Fragen Sie Ihr urologisches Team, wie es das Risiko eines Rückfalls oder tieferen Wachstums einschätzt.',
				ar: 'دخل السرطان الطبقة التي تحت بطانة المثانة ولم يُرصد في العضلة. اسأل فريق المسالك البولية عن تقديره لاحتمال عودته أو تعمّقه.',
			},
		},
		II: {
			label: { en: 'Muscle-invasive', de: 'Muskelinvasiv', ar: 'غازٍ للعضلة' },
			physician: {
				en: 'The detrusor is invaded, with no perivesical or nodal spread. Transurethral resection shows only that it is at least T2; follow your local pathway for muscle-invasive disease.',
				de: 'Der Detrusor ist infiltriert, ohne perivesikalen oder nodalen Befall. Die transurethrale Resektion belegt nur mindestens T2; folgen Sie Ihrem lokalen Standard für muskelinvasive Tumoren.',
				ar: 'العضلة النافصة مصابة دون امتداد حول المثانة أو إلى العقد. لا يثبت الاستئصال عبر الإحليل سوى أنه T2 على الأقل، فاتبع البروتوكول المحلي للأورام الغازية للعضلة.',
			},
			patient: {
				en: 'The cancer has grown into the bladder muscle but was not found outside the bladder. Arrange to discuss this with your urology team soon.',
				de: 'Der Krebs ist in den Blasenmuskel eingewachsen, wurde aber nicht außerhalb der Blase gefunden. Vereinbaren Sie bald ein Gespräch mit Ihrem urologischen Team.',
				ar: 'امتد السرطان إلى عضلة المثانة ولم يُرصد خارجها. رتّب لمناقشة ذلك مع فريق المسالك البولية قريبًا.',
			},
		},
		IIIA: {
			label: {
				en: 'Extravesical, or one node',
				de: 'Extravesikal oder ein LK',
				ar: 'خارج المثانة أو عقدة واحدة',
			},
			physician: {
				en: 'This covers T3–T4a N0, and T1–T4a with one pelvic node. Local bladder guidelines handle node-positive cases separately, so state the N category.',
				de: 'Umfasst T3–T4a N0 sowie T1–T4a mit einem Beckenlymphknoten. Lokale Blasen-Leitlinien behandeln nodal positive Fälle gesondert; geben Sie die N-Kategorie an.',
				ar: 'تشمل T3–T4a N0، و T1–T4a مع عقدة حوضية واحدة. تتناول الإرشادات المحلية للمثانة إصابة العقد على حدة، فاذكر فئة N.',
			},
			patient: patientText.stageIII,
		},
		IIIB: {
			label: {
				en: 'Several or common iliac nodes',
				de: 'Ausgedehnter Nodalbefall',
				ar: 'عقد متعددة أو حرقفية أصلية',
			},
			physician: {
				en: 'T1–T4a comes with several pelvic nodes or a common iliac node. The latter is still regional, so agree the level of the highest node at the tumour board.',
				de: 'T1–T4a geht mit mehreren Beckenlymphknoten oder einem Iliaca-communis-Lymphknoten einher. Dieser ist noch regionär; klären Sie die Höhe des obersten Befalls in der Tumorkonferenz.',
				ar: 'يترافق T1–T4a مع عدة عقد حوضية أو عقدة حرقفية أصلية. تبقى الأخيرة ناحية، فحدد مستوى أعلى عقدة في لجنة الأورام.',
			},
			patient: patientText.stageIII,
		},
		IVA: {
			label: {
				en: 'Body wall or distant nodes',
				de: 'Rumpfwand oder ferne LK',
				ar: 'جدار الجسم أو عقد بعيدة',
			},
			physician: {
				en: 'The tumour invades the pelvic or abdominal wall, or distant spread is limited to nodes. The group is not always metastatic, so give the tumour board the M category.',
				de: 'Der Tumor infiltriert Becken- oder Bauchwand, oder die Fernmetastasen sind rein nodal. Die Gruppe ist nicht immer metastasiert; nennen Sie der Tumorkonferenz die M-Kategorie.',
				ar: 'يغزو الورم جدار الحوض أو البطن، أو يقتصر الانتشار البعيد على العقد. ليست المجموعة نقيلية دائمًا، فاذكر فئة M للجنة الأورام.',
			},
			patient: {
				en: 'The bladder cancer has grown into the wall of the pelvis or abdomen, or has reached lymph nodes further away. Your care team can explain which it is and what to expect.',
				de: 'Der Blasenkrebs ist in die Becken- oder Bauchwand eingewachsen oder hat Lymphknoten außerhalb des Beckens erreicht. Ihr Behandlungsteam kann erklären, was zutrifft und was zu erwarten ist.',
				ar: 'امتد سرطان المثانة إلى جدار الحوض أو البطن، أو بلغ عقدًا لمفية أبعد. يشرح لك فريقك الطبي أيهما لديك وما يمكن توقعه.',
			},
		},
		IVB: {
			label: { en: 'Distant organ metastasis', de: 'Organmetastasen', ar: 'نقائل في أعضاء بعيدة' },
			physician: {
				en: 'Metastases outside lymph nodes carry a worse prognosis than nodal spread alone. Local urothelial pathways also weigh performance status and renal function.',
				de: 'Metastasen außerhalb von Lymphknoten haben eine schlechtere Prognose als rein nodale. Lokale Standards zum Urothelkarzinom berücksichtigen auch Allgemeinzustand und Nierenfunktion.',
				ar: 'مآل النقائل خارج العقد أسوأ من الانتشار العقدي وحده. وتراعي البروتوكولات المحلية لسرطان الظهارة البولية حالة الأداء ووظيفة الكلى.',
			},
			patient: {
				en: 'The bladder cancer has spread to a distant organ, such as the lungs, liver or bones. Talk with your care team about your symptoms, your goals and the help they can offer.',
				de: 'Der Blasenkrebs hat in ein entferntes Organ gestreut, etwa in Lunge, Leber oder Knochen. Sprechen Sie mit Ihrem Behandlungsteam über Beschwerden, Ihre Ziele und mögliche Hilfen.',
				ar: 'انتشر سرطان المثانة إلى عضو بعيد كالرئتين أو الكبد أو العظام. تحدث مع فريقك الطبي عن أعراضك وأهدافك وما يمكنه تقديمه من مساعدة.',
			},
		},
	},
}
