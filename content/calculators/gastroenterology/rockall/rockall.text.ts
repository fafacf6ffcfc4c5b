import * as quantities from '@/content/quantities'

export const text = {
	name: { en: 'Rockall score (complete)', de: 'Rockall-Score (komplett)', ar: 'مقياس روكال (الكامل)' },
	aliases: {
		en: ['Rockall', 'post-endoscopy Rockall score'],
		de: ['Rockall', 'postendoskopischer Rockall-Score'],
		ar: ['روكال', 'روكول'],
	},
	keywords: {
		en: [
			'upper GI bleed',
			'gastrointestinal bleeding',
			'rebleeding',
			'UGIB',
			'bleeding ulcer',
			'gastroscopy',
			'stomach bleeding',
		],
		de: [
			'obere gastrointestinale Blutung',
			'GI-Blutung',
			'Rezidivblutung',
			'Magenblutung',
			'Ulkusblutung',
			'Magenspiegelung',
		],
		ar: ['نزف هضمي علوي', 'نزيف الجهاز الهضمي', 'عودة النزف', 'نزيف المعدة', 'قرحة نازفة', 'منظار المعدة'],
	},
	purpose: {
		en: 'Mortality in upper gastrointestinal bleeding, after endoscopy',
		de: 'Letalität der oberen gastrointestinalen Blutung, nach Endoskopie',
		ar: 'خطر الوفاة في النزف الهضمي العلوي بعد التنظير',
	},
	variant: {
		en: 'Rockall 1996, with endoscopic findings',
		de: 'Rockall 1996, mit Endoskopiebefund',
		ar: 'نسخة Rockall 1996 مع موجودات التنظير',
	},
	population: {
		en: 'Adults who have had endoscopy for acute upper gastrointestinal bleeding.',
		de: 'Erwachsene nach Endoskopie wegen akuter oberer gastrointestinaler Blutung.',
		ar: 'البالغون الذين خضعوا للتنظير بسبب نزف هضمي علوي حاد.',
	},
	pitfalls: [
		{
			en: 'The score predicts death better than rebleeding.',
			de: 'Der Score sagt die Letalität besser voraus als eine Rezidivblutung.',
			ar: 'يتنبأ المقياس بالوفاة أفضل مما يتنبأ بعودة النزف.',
		},
		{
			en: 'These bands do not apply to the pre-endoscopy score, whose maximum is 7.',
			de: 'Diese Bereiche gelten nicht für den präendoskopischen Score mit höchstens 7 Punkten.',
			ar: 'لا تنطبق هذه الفئات على مقياس ما قبل التنظير الذي حده الأقصى 7.',
		},
		{
			en: 'The three bands are a convention; the audit reported outcomes by total.',
			de: 'Die drei Bereiche sind eine Konvention; die Erhebung berichtete die Verläufe je Punktwert.',
			ar: 'الفئات الثلاث اصطلاحية، وقد عرضت الدراسة النتائج بحسب المجموع.',
		},
	],
	inputs: {
		ageGroup: {
			label: quantities.age.name,
			options: {
				'under-60': { label: { en: 'Under 60', de: 'Unter 60', ar: 'أقل من 60' } },
				'60-79': { label: { en: '60–79', de: '60–79', ar: '60–79' } },
				'80-or-over': { label: { en: '80 or older', de: 'Ab 80', ar: '80 فأكثر' } },
			},
		},
		shock: {
			label: { en: 'Shock', de: 'Schock', ar: 'الصدمة' },
			options: {
				none: {
					label: { en: 'No shock', de: 'Kein Schock', ar: 'لا صدمة' },
					hint: {
						en: 'Pulse below 100/min, systolic 100 mmHg or more',
						de: 'Puls unter 100/min, systolisch mindestens 100 mmHg',
						ar: 'النبض أقل من 100 في الدقيقة، والانقباضي 100 mmHg فأكثر',
					},
				},
				tachycardia: {
					label: { en: 'Tachycardia', de: 'Tachykardie', ar: 'تسرع القلب' },
					hint: {
						en: 'Pulse 100/min or more, systolic 100 mmHg or more',
						de: 'Puls ab 100/min, systolisch mindestens 100 mmHg',
						ar: 'النبض 100 في الدقيقة فأكثر، والانقباضي 100 mmHg فأكثر',
					},
				},
				hypotension: {
					label: { en: 'Hypotension', de: 'Hypotonie', ar: 'انخفاض الضغط' },
					hint: {
						en: 'Systolic below 100 mmHg',
						de: 'Systolisch unter 100 mmHg',
						ar: 'الانقباضي أقل من 100 mmHg',
					},
				},
			},
		},
		comorbidity: {
			label: { en: 'Comorbidity', de: 'Komorbidität', ar: 'الأمراض المرافقة' },
			options: {
				none: {
					label: {
						en: 'No major comorbidity',
						de: 'Keine schwere Begleiterkrankung',
						ar: 'لا مرض مرافق مهم',
					},
				},
				'cardiac-or-other-major': {
					label: {
						en: 'Heart failure, ischaemic heart disease or other major illness',
						de: 'Herzinsuffizienz, KHK oder andere schwere Erkrankung',
						ar: 'قصور القلب أو داء القلب الإقفاري أو مرض مهم آخر',
					},
				},
				'renal-failure-liver-failure-or-metastatic-cancer': {
					label: {
						en: 'Kidney failure, liver failure or disseminated cancer',
						de: 'Nierenversagen, Leberversagen oder metastasierter Tumor',
						ar: 'فشل كلوي أو فشل كبدي أو سرطان منتشر',
					},
				},
			},
		},
		diagnosis: {
			label: { en: 'Endoscopic diagnosis', de: 'Endoskopische Diagnose', ar: 'التشخيص بالتنظير' },
			options: {
				'mallory-weiss-or-no-lesion': {
					label: {
						en: 'Mallory-Weiss tear, or no lesion and no stigmata',
						de: 'Mallory-Weiss-Riss oder weder Läsion noch Blutungszeichen',
						ar: 'تمزق مالوري-وايس، أو لا آفة ولا علامات نزف',
					},
				},
				other: {
					label: {
						en: 'Any other non-malignant diagnosis',
						de: 'Jede andere nicht maligne Diagnose',
						ar: 'أي تشخيص آخر غير خبيث',
					},
					hint: {
						en: 'Such as ulcer, erosions, oesophagitis or varices',
						de: 'Etwa Ulkus, Erosionen, Ösophagitis oder Varizen',
						ar: 'مثل القرحة أو التآكلات أو التهاب المريء أو الدوالي',
					},
				},
				'upper-gi-malignancy': {
					label: {
						en: 'Upper gastrointestinal cancer',
						de: 'Malignom des oberen Gastrointestinaltrakts',
						ar: 'ورم خبيث في السبيل الهضمي العلوي',
					},
				},
			},
		},
		stigmataOfRecentHemorrhage: {
			label: {
				en: 'Stigmata of recent bleeding',
				de: 'Zeichen einer frischen Blutung',
				ar: 'علامات النزف الحديث',
			},
			options: {
				'none-or-dark-spot': {
					label: {
						en: 'None, or a dark spot only',
						de: 'Keine oder nur Hämatinfleck',
						ar: 'لا توجد، أو بقعة داكنة فقط',
					},
				},
				'blood-clot-or-vessel': {
					label: {
						en: 'Blood in the lumen, adherent clot, or visible or spurting vessel',
						de: 'Blut im Lumen, anhaftendes Koagel, sichtbares oder spritzendes Gefäß',
						ar: 'دم في اللمعة، أو خثرة ملتصقة، أو وعاء مرئي أو نافث',
					},
				},
			},
		},
	},
	bands: {
		low: {
			label: { en: 'Low risk', de: 'Niedriges Risiko', ar: 'خطر منخفض' },
			physician: {
				en: 'With 2 points or fewer, mortality in the audit was below 1% and about 5% bled again. Your local pathway after endoscopy applies.',
				de: 'Bei höchstens 2 Punkten lag die Letalität in der Erhebung unter 1%, und etwa 5% bluteten erneut. Es gilt Ihr lokaler Standard nach der Endoskopie.',
				ar: 'عند المجموع 2 فأقل كانت الوفيات في الدراسة أقل من 1% وعاد النزف لدى نحو 5%. المرجع هو البروتوكول المحلي لما بعد التنظير.',
			},
			patient: {
				en: 'Most people with these findings recover well from a bleed in the stomach or gullet. If blood or black stool appears again, get medical help now.',
				de: 'Die meisten Menschen mit diesen Befunden erholen sich gut von einer Blutung in Magen oder Speiseröhre. Treten erneut Blut oder schwarzer Stuhl auf, holen Sie sofort ärztliche Hilfe.',
				ar: 'يتعافى معظم أصحاب هذه النتائج جيدًا من نزف المعدة أو المريء. إذا ظهر الدم أو البراز الأسود مجددًا، فاطلب المساعدة الطبية الآن.',
			},
		},
		increased: {
			label: { en: 'Increased risk', de: 'Erhöhtes Risiko', ar: 'خطر زائد' },
			physician: {
				en: 'From 3 to 7 points, mortality and rebleeding rose steeply with each point, so the range is not uniform. Follow your local pathway for bleeding with adverse features.',
				de: 'Von 3 bis 7 Punkten stiegen Letalität und Rezidivblutungen mit jedem Punkt steil an; der Bereich ist also nicht einheitlich. Folgen Sie Ihrem lokalen Standard für Blutungen mit Risikomerkmalen.',
				ar: 'من 3 إلى 7 نقاط ازدادت الوفيات وعودة النزف بشدة مع كل نقطة، فالمجال غير متجانس. اتبع البروتوكول المحلي للنزف المصحوب بعوامل خطر.',
			},
			patient: {
				en: 'Your age, other illnesses or the camera test make this bleed more serious. If you are not in hospital and feel weak or see signs of bleeding, get medical help now.',
				de: 'Alter, andere Erkrankungen oder der Befund der Spiegelung machen diese Blutung ernster. Wenn Sie nicht im Krankenhaus sind und Schwäche oder Blutungszeichen bemerken, holen Sie sofort ärztliche Hilfe.',
				ar: 'العمر أو الأمراض الأخرى أو نتيجة المنظار تجعل هذا النزف أكثر خطورة. إذا كنت خارج المستشفى وشعرت بضعف أو لاحظت علامات نزف، فاطلب المساعدة الطبية الآن.',
			},
		},
		high: {
			label: { en: 'High risk', de: 'Hohes Risiko', ar: 'خطر مرتفع' },
			physician: {
				en: 'Patients with 8 or more points had the highest mortality in the audit and often bled again. Your local pathway for life-threatening bleeding applies.',
				de: 'Ab 8 Punkten war die Letalität in der Erhebung am höchsten, und Rezidivblutungen waren häufig. Es gilt Ihr lokaler Standard für lebensbedrohliche Blutungen.',
				ar: 'كانت الوفيات في الدراسة أعلى ما تكون عند المجموع 8 فأكثر، وكثرت عودة النزف. المرجع هو البروتوكول المحلي للنزف المهدد للحياة.',
			},
			patient: {
				en: 'Together with your general health, this bleed can be a danger to life. Get medical help now.',
				de: 'Zusammen mit Ihrem Allgemeinzustand kann diese Blutung lebensgefährlich sein. Holen Sie sofort ärztliche Hilfe.',
				ar: 'قد يشكل هذا النزف مع حالتك الصحية العامة خطرًا على الحياة. اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
