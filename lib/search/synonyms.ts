import { tokenizeText } from './normalize'

/** Each line has words that replace one another in many phrases. A name of one condition is a keyword instead. */
const SYNONYM_GROUPS = `
	cancer ca carcinoma tumor tumour malignancy neoplasm
	child children kid kids pediatric paediatric peds paeds toddler
	baby babies infant
	elderly old older geriatric
	kidney kidneys renal
	liver hepatic
	lung lungs pulmonary
	heart cardiac
	brain cerebral intracranial
	stomach gastric
	abdominal abdomen abdo belly tummy
	bleed bleeding hemorrhage haemorrhage
	clot clots thrombosis thrombus
	fracture broken broke fx
	injury injuries trauma
	pain ache hurts
	surgery operation op
	failure insufficiency impairment
	high raised elevated
	sugar glucose
	tooth teeth dental
	krebs ca karzinom carcinom tumor malignom
	kind kinder kindern kleinkind pädiatrisch pädiatrie
	baby säugling
	fraktur bruch gebrochen gebrochener gebrochene gebrochenes
	schmerz schmerzen weh
	hoch hoher hohes erhöht erhöhte erhöhter erhöhtes
	zucker blutzucker glukose bz
	سرطان ورم أورام كانسر خبيث
	طفل أطفال طفلي ابني بنتي ولدي عيال
	رضيع رضع بيبي
	ألم وجع أوجاع عوار
	نزف نزيف
	جلطة جلطات خثار خثرة تجلط
	كسر كسور مكسور مكسورة
	قصور فشل هبوط
	قيء ترجيع استفراغ تقيؤ تطريش
	حمى حرارة سخونة سخونية
	سعال كحة سعلة
	ماء مياه مية موية سوائل
	كلى كلية كلوي كلوية كلاوي
	دماغ مخ دماغية
	ساق رجل
	عملية عمليات جراحة
	تخدير بنج
	إصابة ضربة خبطة رض
	قرحة قرح قروح تقرحات
	نقص انخفاض قلة
	ارتفاع فرط زيادة
	سن أسنان سنان ضرس
	مبيض مبايض
`
	.split('\n')
	.map(tokenizeText)

/** Returns the words of every group that has the normalized `word`. */
export function listSynonyms(word: string): string[] {
	return SYNONYM_GROUPS.filter((group) => group.includes(word)).flat()
}
