export const text = {
	name: { en: 'Garden classification', de: 'Garden-Klassifikation', ar: 'تصنيف غاردن' },
	aliases: {
		en: ['Garden', 'Garden stage'],
		de: ['Garden', 'Einteilung nach Garden'],
		ar: ['غاردن', 'جاردن'],
	},
	keywords: {
		en: [
			'femoral neck fracture',
			'hip fracture',
			'broken hip',
			'neck of femur',
			'NOF',
			'intracapsular',
			'subcapital',
			'avascular necrosis',
		],
		de: [
			'Schenkelhalsfraktur',
			'Oberschenkelhalsbruch',
			'Hüftfraktur',
			'Hüftbruch',
			'SHF',
			'Dislokation',
			'Hüftkopfnekrose',
			'Femurfraktur',
			'gebrochene Hüfte',
			'Hüftgelenk',
		],
		ar: ['كسر عنق الفخذ', 'كسر الورك', 'كسر مفصل الفخذ', 'كسر داخل المحفظة', 'كسر منزاح', 'نخر رأس الفخذ'],
	},
	purpose: {
		en: 'Displacement of a femoral neck fracture',
		de: 'Dislokationsgrad der Schenkelhalsfraktur',
		ar: 'درجة انزياح كسر عنق الفخذ',
	},
	variant: {
		en: 'Garden 1961, types I–IV',
		de: 'Garden 1961, Typ I–IV',
		ar: 'نسخة Garden 1961، الأنماط I–IV',
	},
	population: {
		en: 'Adults with an intracapsular femoral neck fracture.',
		de: 'Erwachsene mit intrakapsulärer Schenkelhalsfraktur.',
		ar: 'البالغون المصابون بكسر في عنق الفخذ داخل المحفظة.',
	},
	pitfalls: [
		{
			en: 'Observers agree better on non-displaced (I–II) versus displaced (III–IV) than on the four types.',
			de: 'Die Trennung in nicht disloziert (I–II) und disloziert (III–IV) ist reproduzierbarer als die vier Typen.',
			ar: 'يتفق الفاحصون على التمييز بين غير المنزاح (I–II) والمنزاح (III–IV) أكثر من اتفاقهم على الأنماط الأربعة.',
		},
		{
			en: 'Posterior tilt of the head, seen on the lateral view, does not enter the type.',
			de: 'Eine dorsale Abkippung des Kopfes in der axialen Aufnahme geht nicht in den Typ ein.',
			ar: 'ميلان الرأس إلى الخلف، الظاهر في الصورة الجانبية، لا يدخل في تحديد النمط.',
		},
	],
	inputs: {
		displacement: {
			label: {
				en: 'Fracture on the AP radiograph',
				de: 'Fraktur im a.-p. Röntgenbild',
				ar: 'الكسر في الصورة الأمامية الخلفية',
			},
			hint: {
				en: 'The parallel lines in neck, head and acetabulum show the trabeculae',
				de: 'Die parallelen Linien in Hals, Kopf und Pfanne zeigen die Trabekel',
				ar: 'تمثل الخطوط المتوازية في العنق والرأس والحُق الترابيق العظمية',
			},
			options: {
				i: {
					label: {
						en: 'Incomplete or valgus-impacted',
						de: 'Unvollständig oder valgisch eingestaucht',
						ar: 'غير كامل أو منحشر بوضعية الرَّوَح',
					},
					hint: {
						en: 'Medial cortex intact; trabeculae of the head tilted into valgus',
						de: 'Mediale Kortikalis intakt; Kopftrabekel valgisch aufgerichtet',
						ar: 'القشرة الإنسية سليمة، وترابيق الرأس مائلة بوضعية الرَّوَح',
					},
				},
				ii: {
					label: { en: 'Complete, not displaced', de: 'Vollständig, nicht disloziert', ar: 'كامل غير منزاح' },
					hint: {
						en: 'The line crosses the whole neck; trabeculae stay aligned',
						de: 'Die Linie quert den ganzen Hals; Trabekel ohne Achsknick',
						ar: 'يعبر الخط العنق كله وتبقى الترابيق على استقامتها',
					},
				},
				iii: {
					label: {
						en: 'Complete, partly displaced',
						de: 'Vollständig, teilweise disloziert',
						ar: 'كامل منزاح جزئيًا',
					},
					hint: {
						en: 'Fragments in contact; head in varus, its trabeculae out of line with the acetabulum',
						de: 'Fragmente in Kontakt; Kopf varisch, Trabekel gegen die Pfanne abgewinkelt',
						ar: 'القطعتان متلامستان، والرأس بوضعية الفَحَج وترابيقه لا تحاذي ترابيق الحُق',
					},
				},
				iv: {
					label: {
						en: 'Complete, fully displaced',
						de: 'Vollständig, komplett disloziert',
						ar: 'كامل منزاح كليًا',
					},
					hint: {
						en: 'Fragments separated; trabeculae of the head line up with the acetabulum again',
						de: 'Fragmente getrennt; Kopftrabekel wieder parallel zu denen der Pfanne',
						ar: 'القطعتان منفصلتان، وتعود ترابيق الرأس لتحاذي ترابيق الحُق',
					},
				},
			},
		},
	},
	bands: {
		i: {
			label: { en: 'Incomplete or impacted', de: 'Inkomplett oder eingestaucht', ar: 'غير كامل أو منحشر' },
			physician: {
				en: 'Type I belongs to the non-displaced group, in which perfusion of the head is most often preserved. Many fractures that look incomplete on a radiograph are complete.',
				de: 'Typ I gehört zur nicht dislozierten Gruppe, in der die Kopfdurchblutung am häufigsten erhalten bleibt. Viele im Röntgenbild unvollständig wirkende Frakturen sind vollständig.',
				ar: 'ينتمي النمط I إلى المجموعة غير المنزاحة التي تُحفظ فيها تروية الرأس غالبًا. كثير من الكسور التي تبدو غير كاملة في الصورة هي كاملة فعلًا.',
			},
			patient: {
				en: 'The thigh bone is cracked or wedged together just below the hip joint. Walking may still be possible, but the break can shift. If the hip is not yet being treated, get medical help now.',
				de: 'Der Oberschenkelhals ist angebrochen oder ineinander gestaucht. Gehen ist manchmal noch möglich, doch der Bruch kann abrutschen. Wird er noch nicht behandelt, holen Sie sofort ärztliche Hilfe.',
				ar: 'عظم الفخذ مشروخ أو متداخل أسفل مفصل الورك مباشرة. قد يبقى المشي ممكنًا، لكن الكسر قد يتحرك. إن لم يبدأ علاج الورك بعد، اطلب المساعدة الطبية الآن.',
			},
		},
		ii: {
			label: { en: 'Complete, not displaced', de: 'Vollständig, nicht disloziert', ar: 'كامل غير منزاح' },
			physician: {
				en: 'Type II is grouped with type I as non-displaced, but lacks impaction and can displace secondarily. Your local hip fracture pathway applies.',
				de: 'Typ II gilt wie Typ I als nicht disloziert, ist aber nicht eingestaucht und kann sekundär dislozieren. Es gilt Ihr lokaler Standard für hüftnahe Frakturen.',
				ar: 'يُعدّ النمط II غير منزاح كالنمط I، لكنه غير منحشر وقد ينزاح لاحقًا. المرجع هو البروتوكول المحلي لكسور الورك.',
			},
			patient: {
				en: 'The bone just below the hip joint is broken right through, with the pieces still in line. They can slip, so unless you are already in hospital care, get medical help now.',
				de: 'Der Oberschenkelhals ist ganz durchgebrochen, die Teile stehen aber noch richtig. Sie können verrutschen; sind Sie noch nicht in der Klinik, holen Sie sofort ärztliche Hilfe.',
				ar: 'العظم أسفل مفصل الورك مكسور بالكامل، وما زالت قطعتاه في مكانهما. قد تنزلقان، فإن لم تكن في رعاية المستشفى، اطلب المساعدة الطبية الآن.',
			},
		},
		iii: {
			label: { en: 'Partly displaced', de: 'Teilweise disloziert', ar: 'منزاح جزئيًا' },
			physician: {
				en: 'Type III counts as displaced, although the posterior retinaculum still links the fragments. Osteonecrosis and non-union are more frequent than in types I and II.',
				de: 'Typ III gilt als disloziert, obwohl das dorsale Retinakulum die Fragmente noch verbindet. Kopfnekrose und Pseudarthrose sind häufiger als bei Typ I und II.',
				ar: 'يُعدّ النمط III منزاحًا مع أن القيد الخلفي ما زال يربط القطعتين. النخر العظمي وعدم الالتحام أكثر شيوعًا منهما في النمطين I و II.',
			},
			patient: {
				en: 'The ball of the hip has broken off and tilted, which can reduce its blood supply. If a hospital team is not yet looking after you, get medical help now.',
				de: 'Der Hüftkopf ist abgebrochen und gekippt, was seine Durchblutung mindern kann. Betreut Sie noch kein Klinikteam, holen Sie sofort ärztliche Hilfe.',
				ar: 'انكسر رأس عظم الفخذ ومال عن موضعه، وقد يقلل ذلك وصول الدم إليه. إن لم يكن فريق المستشفى يعتني بك بعد، اطلب المساعدة الطبية الآن.',
			},
		},
		iv: {
			label: { en: 'Fully displaced', de: 'Komplett disloziert', ar: 'منزاح كليًا' },
			physician: {
				en: 'The head has lost continuity with the neck, which puts the retinacular vessels at the greatest risk. Local pathways for displaced fractures also weigh age and prior mobility.',
				de: 'Der Kopf hat keine Verbindung mehr zum Hals, sodass die Retinakulumgefäße am stärksten gefährdet sind. Lokale Standards für dislozierte Frakturen berücksichtigen auch Alter und frühere Mobilität.',
				ar: 'فقد الرأس اتصاله بالعنق، مما يعرّض الأوعية القيدية لأكبر خطر. تراعي البروتوكولات المحلية للكسور المنزاحة العمر والقدرة السابقة على الحركة أيضًا.',
			},
			patient: {
				en: 'The ball of the hip has separated from the rest of the thigh bone, and its blood supply is often damaged. Unless this is already being treated, get medical help now.',
				de: 'Der Hüftkopf hat sich vom übrigen Oberschenkelknochen gelöst, und seine Blutversorgung ist oft geschädigt. Sofern das nicht schon behandelt wird, holen Sie sofort ärztliche Hilfe.',
				ar: 'انفصل رأس عظم الفخذ عن بقية العظم، وكثيرًا ما تتضرر تغذيته بالدم. ما لم يكن علاج ذلك قد بدأ، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
