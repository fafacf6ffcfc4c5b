import * as quantities from '@/content/quantities'
import { gastroenterologyInputText } from '../inputs.text'

export const text = {
	name: { en: 'Child-Pugh score', de: 'Child-Pugh-Score', ar: 'مقياس تشايلد-بيو' },
	aliases: {
		en: ['Child-Pugh', 'Child-Turcotte-Pugh', 'CTP'],
		de: ['Child-Pugh-Klassifikation', 'Child-Stadium'],
		ar: ['تشايلد', 'تشايلد بوغ', 'شايلد بيو'],
	},
	keywords: {
		en: [
			'cirrhosis',
			'liver function',
			'hepatic impairment',
			'chronic liver disease',
			'ascites',
			'liver failure',
			'jaundice',
			'CLD',
		],
		de: [
			'Leberzirrhose',
			'Leberfunktion',
			'Leberinsuffizienz',
			'Schrumpfleber',
			'Aszites',
			'Bauchwasser',
			'Gelbsucht',
		],
		ar: ['تشمع الكبد', 'تليف الكبد', 'وظائف الكبد', 'قصور كبدي', 'استسقاء', 'حبن', 'يرقان'],
	},
	purpose: { en: 'Severity of liver cirrhosis', de: 'Schweregrad der Leberzirrhose', ar: 'شدة تشمع الكبد' },
	variant: { en: 'Pugh 1973, with INR', de: 'Pugh 1973, mit INR', ar: 'نسخة Pugh 1973 مع INR' },
	population: {
		en: 'Adults with cirrhosis.',
		de: 'Erwachsene mit Leberzirrhose.',
		ar: 'البالغون المصابون بتشمع الكبد.',
	},
	pitfalls: [
		{
			en: 'Primary biliary cholangitis has higher bilirubin limits, so this form can overrate it.',
			de: 'Für die primär biliäre Cholangitis gelten höhere Bilirubingrenzen; diese Fassung kann sie zu hoch einstufen.',
			ar: 'لالتهاب الأقنية الصفراوية الأولي حدود أعلى للبيليروبين، لذا قد تبالغ هذه النسخة في تقدير شدته.',
		},
		{
			en: 'Ascites and encephalopathy are graded subjectively and change with treatment.',
			de: 'Aszites und Enzephalopathie werden subjektiv eingestuft und ändern sich unter Therapie.',
			ar: 'تقدير الحبن والاعتلال الدماغي يعتمد على الفاحص ويتغير بالعلاج.',
		},
		{
			en: 'Pugh used the prothrombin time; the INR is a later convention, and anticoagulants distort both.',
			de: 'Pugh verwendete die Prothrombinzeit; die INR ist eine spätere Konvention, und Antikoagulanzien verfälschen beide.',
			ar: 'استخدم Pugh زمن البروثرومبين ثم اعتُمد INR لاحقًا، ومضادات التخثر تؤثر في كليهما.',
		},
	],
	inputs: {
		encephalopathy: {
			label: {
				en: 'Hepatic encephalopathy',
				de: 'Hepatische Enzephalopathie',
				ar: 'الاعتلال الدماغي الكبدي',
			},
			options: {
				none: { label: { en: 'None', de: 'Keine', ar: 'لا يوجد' } },
				'grade-1-2': {
					label: {
						en: 'Inattentive or lethargic',
						de: 'Unaufmerksam oder lethargisch',
						ar: 'ضعف انتباه أو خمول',
					},
					hint: {
						en: 'Grade I–II, or suppressed by medication',
						de: 'Grad I–II oder medikamentös beherrscht',
						ar: 'الدرجة I–II، أو مضبوط بالأدوية',
					},
				},
				'grade-3-4': {
					label: {
						en: 'Somnolent to comatose',
						de: 'Somnolent bis komatös',
						ar: 'من النعاس الشديد إلى الغيبوبة',
					},
					hint: {
						en: 'Grade III–IV, or refractory',
						de: 'Grad III–IV oder therapierefraktär',
						ar: 'الدرجة III–IV، أو معنّد على العلاج',
					},
				},
			},
		},
		ascites: {
			label: { en: 'Ascites', de: 'Aszites', ar: 'الحبن (الاستسقاء)' },
			options: {
				absent: { label: { en: 'None', de: 'Keiner', ar: 'لا يوجد' } },
				slight: {
					label: { en: 'Slight', de: 'Gering', ar: 'خفيف' },
					hint: {
						en: 'Or controlled with diuretics',
						de: 'Oder mit Diuretika beherrscht',
						ar: 'أو مضبوط بمدرات البول',
					},
				},
				moderate: {
					label: { en: 'Moderate or severe', de: 'Mäßig oder ausgeprägt', ar: 'متوسط أو شديد' },
					hint: {
						en: 'Or poorly controlled with diuretics',
						de: 'Oder mit Diuretika schlecht beherrschbar',
						ar: 'أو ضعيف الاستجابة لمدرات البول',
					},
				},
			},
		},
		bilirubinRange: {
			...gastroenterologyInputText.bilirubin,
			options: {
				'under-2': {
					label: {
						en: 'Below 34 µmol/L (2 mg/dL)',
						de: 'Unter 34 µmol/L (2 mg/dL)',
						ar: 'أقل من 34 µmol/L (2 mg/dL)',
					},
				},
				'2-3': {
					label: {
						en: '34–51 µmol/L (2–3 mg/dL)',
						de: '34–51 µmol/L (2–3 mg/dL)',
						ar: '34–51 µmol/L (2–3 mg/dL)',
					},
				},
				'over-3': {
					label: {
						en: 'Above 51 µmol/L (3 mg/dL)',
						de: 'Über 51 µmol/L (3 mg/dL)',
						ar: 'أعلى من 51 µmol/L (3 mg/dL)',
					},
				},
			},
		},
		albuminRange: {
			label: quantities.albumin.name,
			options: {
				'over-3.5': {
					label: {
						en: 'Above 35 g/L (3.5 g/dL)',
						de: 'Über 35 g/L (3.5 g/dL)',
						ar: 'أعلى من 35 g/L (3.5 g/dL)',
					},
				},
				'2.8-3.5': {
					label: {
						en: '28–35 g/L (2.8–3.5 g/dL)',
						de: '28–35 g/L (2.8–3.5 g/dL)',
						ar: '28–35 g/L (2.8–3.5 g/dL)',
					},
				},
				'under-2.8': {
					label: {
						en: 'Below 28 g/L (2.8 g/dL)',
						de: 'Unter 28 g/L (2.8 g/dL)',
						ar: 'أقل من 28 g/L (2.8 g/dL)',
					},
				},
			},
		},
		inrRange: {
			...gastroenterologyInputText.inr,
			options: {
				'under-1.7': { label: { en: 'Below 1.7', de: 'Unter 1.7', ar: 'أقل من 1.7' } },
				'1.7-2.3': { label: { en: '1.7–2.3', de: '1.7–2.3', ar: '1.7–2.3' } },
				'over-2.3': { label: { en: 'Above 2.3', de: 'Über 2.3', ar: 'أعلى من 2.3' } },
			},
		},
	},
	bands: {
		a: {
			label: { en: 'Class A', de: 'Stadium A', ar: 'الفئة A' },
			physician: {
				en: 'Totals of 5 or 6 mark preserved liver function, which Pugh rated a good operative risk. Varices and liver cancer occur in this class too; your local cirrhosis guideline applies.',
				de: '5 oder 6 Punkte stehen für eine erhaltene Leberfunktion, bei Pugh für ein günstiges Operationsrisiko. Varizen und Leberkrebs kommen auch hier vor; es gilt Ihre lokale Zirrhose-Leitlinie.',
				ar: 'يدل المجموع 5 أو 6 على وظيفة كبدية محفوظة، وعدّه Pugh خطرًا جراحيًا منخفضًا. تحدث الدوالي وسرطان الكبد في هذه الفئة أيضًا، والمرجع هو الإرشادات المحلية للتشمع.',
			},
			patient: {
				en: 'Despite its scarring, the liver still does most of its work. Regular check-ups remain important even when you feel well.',
				de: 'Trotz der Vernarbung erfüllt die Leber noch die meisten ihrer Aufgaben. Regelmäßige Leberkontrollen bleiben wichtig, auch wenn Sie sich wohlfühlen.',
				ar: 'ما زال الكبد يؤدي معظم عمله رغم تندّبه. تبقى متابعة الكبد المنتظمة مهمة حتى لو شعرت بأنك بخير.',
			},
		},
		b: {
			label: { en: 'Class B', de: 'Stadium B', ar: 'الفئة B' },
			physician: {
				en: 'Totals of 7 to 9 mark significant functional impairment and, for Pugh, a moderate operative risk. See your local pathway for decompensated cirrhosis.',
				de: '7 bis 9 Punkte stehen für eine deutliche Funktionseinschränkung, bei Pugh für ein mittleres Operationsrisiko. Siehe Ihren lokalen Standard für die dekompensierte Zirrhose.',
				ar: 'يدل المجموع من 7 إلى 9 على قصور وظيفي مهم، وعدّه Pugh خطرًا جراحيًا متوسطًا. راجع البروتوكول المحلي للتشمع اللامعاوض.',
			},
			patient: {
				en: 'The scarred liver is struggling with some of its tasks. See your liver team soon, and ask them before you start any new medicine.',
				de: 'Die vernarbte Leber schafft einige ihrer Aufgaben nur noch mit Mühe. Gehen Sie bald zu Ihrem Behandlungsteam und fragen Sie dort vor jedem neuen Medikament nach.',
				ar: 'يجد الكبد المتندّب صعوبة في بعض مهامه. راجع فريق الكبد قريبًا، واستشره قبل البدء بأي دواء جديد.',
			},
		},
		c: {
			label: { en: 'Class C', de: 'Stadium C', ar: 'الفئة C' },
			physician: {
				en: 'Totals of 10 to 15 mark advanced decompensation, with the highest operative risk and the shortest survival. Follow your local pathway for end-stage liver disease.',
				de: '10 bis 15 Punkte stehen für eine fortgeschrittene Dekompensation mit dem höchsten Operationsrisiko und dem kürzesten Überleben. Folgen Sie Ihrem lokalen Standard für Lebererkrankungen im Endstadium.',
				ar: 'يدل المجموع من 10 إلى 15 على انكسار معاوضة متقدم، مع أعلى خطر جراحي وأقصر بقيا. اتبع البروتوكول المحلي لمرض الكبد في مرحلته النهائية.',
			},
			patient: {
				en: 'The liver has very little reserve left, so stay in close contact with your liver team. If you become confused, have a fever, vomit blood or pass black stool, get medical help now.',
				de: 'Die Leber hat kaum noch Reserven; bleiben Sie in engem Kontakt mit Ihrem Behandlungsteam. Bei Verwirrtheit, Fieber, Bluterbrechen oder schwarzem Stuhl holen Sie sofort ärztliche Hilfe.',
				ar: 'لم يبقَ للكبد إلا قدرة احتياطية ضئيلة، فابقَ على تواصل وثيق مع فريق الكبد. عند حدوث تشوش ذهني أو حمى أو قيء دموي أو براز أسود، اطلب المساعدة الطبية الآن.',
			},
		},
	},
}
