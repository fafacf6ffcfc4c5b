export const text = {
	name: { en: 'Kennedy class', de: 'Kennedy-Klasse', ar: 'تصنيف كينيدي' },
	aliases: {
		en: ['Kennedy', 'Kennedy classification', 'Applegate rules'],
		de: ['Kennedy', 'Kennedy-Klassifikation', 'Lückengebiss nach Kennedy'],
		ar: ['كينيدي', 'كندي', 'قواعد أبلغيت'],
	},
	keywords: {
		en: [
			'partial denture',
			'partially edentulous',
			'missing teeth',
			'free-end saddle',
			'prosthodontics',
			'RPD',
			'tooth gap',
		],
		de: [
			'Lückengebiss',
			'Teilprothese',
			'Freiendlücke',
			'Schaltlücke',
			'Zahnlücke',
			'Zahnersatz',
			'Prothetik',
		],
		ar: ['الدرد الجزئي', 'طقم أسنان جزئي', 'أسنان مفقودة', 'نهاية حرة', 'التعويضات السنية', 'تركيبات متحركة'],
	},
	purpose: {
		en: 'Pattern of gaps in a partially edentulous arch',
		de: 'Verteilung der Lücken im teilbezahnten Kiefer',
		ar: 'توزع الفراغات في القوس الدرداء جزئيًا',
	},
	variant: {
		en: 'Kennedy 1925, with Applegate’s rules',
		de: 'Kennedy 1925 mit den Regeln nach Applegate',
		ar: 'تصنيف Kennedy 1925 مع قواعد أبلغيت',
	},
	population: {
		en: 'Partially edentulous arches, each classified after any planned extractions.',
		de: 'Teilbezahnte Kiefer, jeweils nach geplanten Extraktionen beurteilt.',
		ar: 'الأقواس الدرداء جزئيًا، وتُصنَّف كل منها بعد القلوع المقررة.',
	},
	pitfalls: [
		{
			en: 'Missing second or third molars that will not be replaced do not count.',
			de: 'Fehlende zweite oder dritte Molaren, die nicht ersetzt werden, zählen nicht.',
			ar: 'لا تُحتسب الأرحاء الثانية أو الثالثة المفقودة التي لن تُعوَّض.',
		},
		{
			en: 'The class says nothing about span length, the ridge or the condition of the abutments.',
			de: 'Über Spannweite, Kieferkamm und Zustand der Pfeilerzähne sagt die Klasse nichts aus.',
			ar: 'لا يدل الصنف على طول الفراغ ولا على حالة السنخ أو الدعامات.',
		},
	],
	inputs: {
		edentulousArea: {
			label: {
				en: 'Most posterior edentulous area',
				de: 'Am weitesten distal gelegene Lücke',
				ar: 'منطقة الدرد الأبعد خلفيًا',
			},
			hint: {
				en: 'The highlighted areas with dashed outlines are the missing teeth',
				de: 'Die hervorgehobenen Bereiche mit gestrichelten Umrissen sind die fehlenden Zähne',
				ar: 'المناطق المميزة ذات الحدود المتقطعة هي الأسنان المفقودة',
			},
			options: {
				i: {
					label: {
						en: 'Free end on both sides',
						de: 'Beidseitige Freiendlücke',
						ar: 'نهاية حرة في الجانبين',
					},
					hint: {
						en: 'No tooth behind the gap on either side',
						de: 'Auf beiden Seiten kein Zahn hinter der Lücke',
						ar: 'لا سن خلف الفراغ في أي من الجانبين',
					},
				},
				ii: {
					label: { en: 'Free end on one side', de: 'Einseitige Freiendlücke', ar: 'نهاية حرة في جانب واحد' },
					hint: {
						en: 'No tooth behind the gap on that side',
						de: 'Auf dieser Seite kein Zahn hinter der Lücke',
						ar: 'لا سن خلف الفراغ في ذلك الجانب',
					},
				},
				iii: {
					label: {
						en: 'Gap on one side, bounded by teeth',
						de: 'Seitliche Schaltlücke',
						ar: 'فراغ جانبي محصور بأسنان',
					},
					hint: {
						en: 'Natural teeth in front of it and behind it',
						de: 'Eigene Zähne davor und dahinter',
						ar: 'أسنان طبيعية أمامه وخلفه',
					},
				},
				iv: {
					label: {
						en: 'Single front gap across the midline',
						de: 'Einzelne Frontlücke über die Mittellinie',
						ar: 'فراغ أمامي وحيد يعبر الخط المتوسط',
					},
					hint: {
						en: 'No other gap in the arch',
						de: 'Keine weitere Lücke im Kiefer',
						ar: 'لا فراغ آخر في القوس',
					},
				},
			},
		},
		modificationCount: {
			label: {
				en: 'Further gaps (modifications)',
				de: 'Weitere Lücken (Modifikationen)',
				ar: 'الفراغات الإضافية (التعديلات)',
			},
			hint: {
				en: 'Count spaces, not teeth, apart from those that set the class',
				de: 'Zählen Sie Lücken, nicht Zähne, ohne die klassenbestimmenden',
				ar: 'احسب الفراغات لا الأسنان، عدا ما حدد الصنف',
			},
		},
	},
	terms: { modification: { en: 'Modification', de: 'Modifikation', ar: 'التعديل' } },
	bands: {
		i: {
			label: {
				en: 'Bilateral free end',
				de: 'Beidseitig verkürzte Zahnreihe',
				ar: 'نهاية حرة ثنائية الجانب',
			},
			physician: {
				en: 'Both posterior segments lack a distal abutment, so a denture would share its load between teeth and mucosa on each side.',
				de: 'Beiden Seitenzahnbereichen fehlt ein distaler Pfeiler; eine Prothese wäre beidseits dental und mukosal gelagert.',
				ar: 'تفتقر المنطقتان الخلفيتان إلى دعامة وحشية، فيتوزع حمل الجهاز بين الأسنان والمخاطية في الجانبين.',
			},
			patient: {
				en: 'The back teeth are missing on both sides of this jaw. Your dentist uses this pattern when discussing whether and how to replace them.',
				de: 'In diesem Kiefer fehlen auf beiden Seiten die hinteren Zähne. Von diesem Muster geht die Beratung aus, ob und wie sie ersetzt werden.',
				ar: 'الأسنان الخلفية مفقودة في جانبي هذا الفك. ينطلق طبيب الأسنان من هذا النمط عند مناقشة تعويضها وطريقته.',
			},
		},
		ii: {
			label: {
				en: 'Unilateral free end',
				de: 'Einseitig verkürzte Zahnreihe',
				ar: 'نهاية حرة أحادية الجانب',
			},
			physician: {
				en: 'One side lacks a distal abutment, which makes support asymmetric and lets a saddle rotate under load.',
				de: 'Auf einer Seite fehlt der distale Pfeiler; die Abstützung ist asymmetrisch, und ein Sattel kann unter Last rotieren.',
				ar: 'يفتقر جانب واحد إلى دعامة وحشية، فيصبح الدعم غير متناظر وقد يدور السرج تحت الحمل.',
			},
			patient: {
				en: 'The back teeth are missing on one side of this jaw. Tell your dentist if you chew only on the other side.',
				de: 'In diesem Kiefer fehlen auf einer Seite die hinteren Zähne. Sagen Sie in der Zahnarztpraxis, wenn Sie nur noch auf der anderen Seite kauen.',
				ar: 'الأسنان الخلفية مفقودة في جانب واحد من هذا الفك. أخبر طبيب الأسنان إذا كنت تمضغ على الجانب الآخر فقط.',
			},
		},
		iii: {
			label: { en: 'Bounded gap', de: 'Schaltlücke', ar: 'فراغ محصور' },
			physician: {
				en: 'Teeth bound the most posterior space at both ends, so support can be entirely dental if the abutments are sound.',
				de: 'Die distalste Lücke ist beidseits von Zähnen begrenzt; bei tragfähigen Pfeilern ist eine rein dentale Abstützung möglich.',
				ar: 'تحدّ الأسنان الفراغ الأبعد خلفيًا من طرفيه، فيمكن أن يكون الدعم سنيًا بالكامل إذا سلمت الدعامات.',
			},
			patient: {
				en: 'The gap has your own teeth at both ends. They can tilt into it over time, so have it checked at dental visits.',
				de: 'Die Lücke ist an beiden Enden von eigenen Zähnen begrenzt. Diese können mit der Zeit hineinkippen; lassen Sie das bei Kontrollen prüfen.',
				ar: 'تحدّ أسنانك الطبيعية الفراغ من طرفيه. وقد تميل نحوه مع الوقت، فاطلب فحصه في زيارات الأسنان.',
			},
		},
		iv: {
			label: { en: 'Anterior gap', de: 'Frontzahnlücke', ar: 'فراغ أمامي' },
			physician: {
				en: 'One space crosses the midline in front of all remaining teeth. This class has no modifications, since any further gap would set the class instead.',
				de: 'Eine Lücke überschreitet vor dem Restgebiss die Mittellinie. Modifikationen gibt es hier nicht, da jede weitere Lücke selbst die Klasse bestimmen würde.',
				ar: 'يعبر فراغ واحد الخط المتوسط أمام كل الأسنان المتبقية. لا تعديلات لهذا الصنف، لأن أي فراغ آخر سيحدد الصنف بدلًا منه.',
			},
			patient: {
				en: 'Teeth are missing only at the very front of this jaw. That can affect speech, biting and appearance, all worth raising with your dentist.',
				de: 'In diesem Kiefer fehlen nur ganz vorn Zähne. Das kann Sprechen, Abbeißen und Aussehen betreffen; sprechen Sie es in der Zahnarztpraxis an.',
				ar: 'الأسنان مفقودة في مقدمة هذا الفك فقط. قد يؤثر ذلك في النطق والقضم والمظهر، وكلها جديرة بالذكر لطبيب الأسنان.',
			},
		},
	},
}
