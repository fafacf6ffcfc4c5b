export const subarachnoidHemorrhageKeywords = {
	en: [
		'subarachnoid haemorrhage',
		'subarachnoid hemorrhage',
		'SAH',
		'ruptured aneurysm',
		'brain aneurysm',
		'brain bleed',
		'thunderclap headache',
	],
	de: [
		'Subarachnoidalblutung',
		'SAB',
		'Aneurysmablutung',
		'Hirnaneurysma',
		'Hirnblutung',
		'Vernichtungskopfschmerz',
	],
	ar: [
		'نزف تحت العنكبوتية',
		'نزيف تحت العنكبوتية',
		'أم الدم الدماغية',
		'تمزق أم الدم',
		'تمدد شرياني دماغي',
		'صداع رعدي',
	],
}
