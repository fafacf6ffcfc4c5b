/** The input of the Killip calculator, which is also a GRACE item. */
export const killipClassText = {
	label: { en: 'Killip class', de: 'Killip-Klasse', ar: 'فئة كيليب' },
	options: {
		'class-i': {
			label: {
				en: 'No signs of heart failure',
				de: 'Keine Herzinsuffizienzzeichen',
				ar: 'لا علامات لقصور القلب',
			},
			hint: {
				en: 'Clear lungs, no third heart sound',
				de: 'Lunge frei, kein dritter Herzton',
				ar: 'رئتان صافيتان، دون صوت قلبي ثالث',
			},
		},
		'class-ii': {
			label: {
				en: 'Basal crackles or venous congestion',
				de: 'Basale Rasselgeräusche oder Venenstauung',
				ar: 'خراخر قاعدية أو احتقان وريدي',
			},
			hint: {
				en: 'Crackles in the lower lungs, a third heart sound or raised jugular venous pressure',
				de: 'Rasselgeräusche über den Unterfeldern, dritter Herzton oder gestaute Halsvenen',
				ar: 'خراخر أسفل الرئتين، أو صوت قلبي ثالث، أو ارتفاع الضغط الوداجي',
			},
		},
		'class-iii': {
			label: { en: 'Acute pulmonary oedema', de: 'Akutes Lungenödem', ar: 'وذمة رئة حادة' },
			hint: {
				en: 'Crackles over more than half of the lung fields',
				de: 'Rasselgeräusche über mehr als der Hälfte der Lunge',
				ar: 'خراخر في أكثر من نصف الساحتين الرئويتين',
			},
		},
		'class-iv': {
			label: {
				en: 'Hypotension with hypoperfusion',
				de: 'Hypotonie mit Minderperfusion',
				ar: 'هبوط ضغط مع نقص تروية',
			},
			hint: {
				en: 'Systolic below 90 mmHg, with oliguria, cyanosis or cold, clammy skin',
				de: 'Systolisch unter 90 mmHg mit Oligurie, Zyanose oder Kaltschweißigkeit',
				ar: 'الانقباضي أقل من 90 mmHg مع قلة بول أو زرقة أو جلد بارد رطب',
			},
		},
	},
}
