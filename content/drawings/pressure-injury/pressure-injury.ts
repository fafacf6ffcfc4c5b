import type { Drawing, Shape } from '@/lib/drawing/drawing'

// A tissue block over a bony prominence, cut through the center of the injury and seen from slightly above.

const SKIN_EDGE = 'M8 48 C30 48 44 44 80 44 C116 44 130 48 152 48'
const SURFACE_PATCH =
	'M42 45.8 C38 38 46 33 52 30 C60 24 72 26 81 24.5 C92 24 102 27 109 31 C117 34 121 40 118 45.8 Q80 42.2 42 45.8 Z'
const LOBULE_WIDTH = 12

function createLobuleRow(x: number, y: number, lobuleCount: number): Shape {
	return {
		path: `M${x} ${y}${` c0 8 ${LOBULE_WIDTH} 8 ${LOBULE_WIDTH} 0`.repeat(lobuleCount)}`,
		stroke: 'anatomyShade',
		strokeWidth: 1.2,
	}
}

const skinSurface: Shape = {
	path: `${SKIN_EDGE} L136 17 C118 17 108 13 80 13 C52 13 42 17 24 17 Z`,
	fill: 'anatomy',
	stroke: 'outline',
}
const epidermis: Shape = { path: `${SKIN_EDGE} V70 H8 Z`, fill: 'anatomyShade' }
const dermis: Shape = {
	path: 'M8 53 q6 2 12 -0.3 t12 -1 t12 -1 t12 -1 t12 -0.5 t12 -0.2 t12 0.2 t12 0.5 t12 1 t12 1 t12 1 t12 0.3 V80 H8 Z',
	fill: 'anatomy',
	stroke: 'outline',
	strokeWidth: 0.8,
}
const fat: Shape[] = [
	{
		path: 'M8 66 C30 66 44 64 80 64 C116 64 130 66 152 66 V110 H8 Z',
		fill: 'background',
		stroke: 'outline',
		strokeWidth: 0.8,
	},
	createLobuleRow(8, 68, 12),
	createLobuleRow(14, 74.5, 11),
	createLobuleRow(8, 81, 12),
	createLobuleRow(14, 87.5, 11),
]
const muscle: Shape[] = [
	{
		path: 'M8 95 C34 95 50 89 80 89 C110 89 126 95 152 95 V130 H8 Z',
		fill: 'anatomyShade',
		stroke: 'outline',
		strokeWidth: 1.2,
	},
	{
		path: 'M13 103 C38 103 52 95 80 95 S122 103 147 103 M13 111 C40 111 52 101 80 101 S120 111 147 111 M13 118 Q34 118 50 113 M147 118 Q126 118 110 113 M13 124 Q28 124 38 122 M147 124 Q132 124 122 122',
		stroke: 'outline',
		strokeWidth: 0.6,
	},
]
const bone: Shape[] = [
	{ path: 'M38 130 C56 126 56 107 80 107 C104 107 104 126 122 130 Z', fill: 'landmark', stroke: 'outline' },
	{
		path: 'M71 116 l3 -1 M85 115 l3 1 M63 124 l3 -2 M78 122 h3 M93 122 l3 2 M71 126 h1 M87 126 h1',
		stroke: 'outline',
		strokeWidth: 0.9,
	},
]
const sectionOutline: Shape = { path: `${SKIN_EDGE} V130 H8 Z`, stroke: 'outline' }
const tissueBlock = [skinSurface, epidermis, dermis, ...fat, ...muscle, ...bone, sectionOutline]
const intactSkin: Shape = { path: SKIN_EDGE, stroke: 'outline' }

function createWound(path: string): Shape {
	return { path, fill: 'findingArea', stroke: 'finding', strokeWidth: 2.2 }
}

function createWoundContours(path: string): Shape {
	return { path, stroke: 'finding', strokeWidth: 0.8 }
}

const erythema: Shape[] = [
	{ path: SURFACE_PATCH, fill: 'findingArea' },
	{ path: 'M42 45.8 Q80 42.2 118 45.8 C112 53 48 53 42 45.8 Z', fill: 'findingArea' },
	{
		path: 'M53 39 h1 M62 33 h1 M67 39 h1 M74 31 h1 M80 37 h1 M87 31 h1 M92 39 h1 M98 33 h1 M106 39 h1',
		stroke: 'finding',
	},
]
const dermalUlcer = [
	createWound('M50 45 C45 34 62 27 80 27 C98 27 115 34 110 45 C107 54 96 56 80 56 C64 56 53 54 50 45 Z'),
	createWoundContours('M54 49 C54 39 67 35 80 35 C93 35 106 39 106 49'),
]
const subcutaneousUlcer = [
	createWound(
		'M46 45 C41 32 60 25 80 25 C100 25 119 32 114 45 C109 51 110 59 106 66 C103 77 92 81 80 81 C68 81 57 77 54 66 C50 59 51 51 46 45 Z',
	),
	createWoundContours('M49 49 C52 28 108 28 111 49 M54 65 C58 44 102 44 106 65'),
	createWoundContours(
		'M62 66 c0 -7 12 -7 12 0 c0 -7 12 -7 12 0 c0 -7 12 -7 12 0 M68 74 c0 -7 12 -7 12 0 c0 -7 12 -7 12 0',
	),
]
const ulcerToBone = [
	createWound(
		'M40 46 C35 30 58 23 80 23 C102 23 125 30 120 46 C115 53 117 62 115 71 C114 82 109 88 108 97 C107 105 104 111 99 114 C90 104.5 70 104.5 61 114 C56 111 53 105 52 97 C51 88 46 82 45 71 C43 62 45 53 40 46 Z',
	),
	createWoundContours(
		'M43 51 C46 25 114 25 117 51 M45 67 C50 42 110 42 115 67 M52 94 C58 74 102 74 108 94 M54 101 C62 84 98 84 106 101 M57 108 C66 93 94 93 103 108',
	),
	createWoundContours(
		'M62 63 c0 -7 12 -7 12 0 c0 -7 12 -7 12 0 c0 -7 12 -7 12 0 M56 72 c0 -7 12 -7 12 0 c0 -7 12 -7 12 0 c0 -7 12 -7 12 0 c0 -7 12 -7 12 0',
	),
]
const obscuredUlcer: Shape[] = [
	{
		path: 'M46 48 C50 64 50 97 80 97 C110 97 110 64 114 48',
		stroke: 'finding',
		strokeWidth: 1.8,
		dashArray: '3 4',
	},
	createWound('M44 45 C39 31 60 24 80 24 C100 24 121 31 116 45 C112 62 102 73 80 73 C58 73 48 62 44 45 Z'),
]
const eschar: Shape[] = [
	{
		path: 'M48 44 C46 36 55 32 62 30 C70 29 74 27 82 28 C92 28 97 30 103 32 C110 35 114 39 111 46 C110 53 105 56 102 62 C95 66 89 69 80 68 C72 70 65 65 59 62 C55 56 50 52 48 44 Z',
		fill: 'cavity',
	},
	{
		path: 'M52 45 Q80 41 108 45 M63 35 l7 3 l8 -4 l9 3 l9 -2 M66 49 l4 7 l-2 5 M70 56 l11 -2 l6 8 M81 54 l11 -4 l6 4',
		stroke: 'anatomyShade',
		strokeWidth: 0.6,
	},
]
const deepTissueDamage: Shape[] = [
	{
		path: 'M56 51 Q80 48 104 51 C103 60 110 64 110 73 C111 81 119 86 120 96 C123 108 117 118 108 123 H52 C43 118 37 108 40 96 C41 86 49 81 50 73 C50 64 57 60 56 51 Z',
		fill: 'findingArea',
	},
	{
		path: 'M58 118 C48 113 46 104 51 97 C52 88 60 87 63 81 C68 74 75 78 80 74 C87 73 91 79 97 81 C102 86 108 89 109 97 C114 105 111 114 102 118 Z',
		fill: 'finding',
	},
	{
		path: 'M65 57 h2 M79 56 h2 M93 58 h2 M60 68 h2 M72 65 h2 M86 66 h2 M99 70 h2 M55 80 h1 M105 81 h1',
		stroke: 'finding',
		strokeWidth: 2.4,
	},
	{ path: SURFACE_PATCH, fill: 'findingArea' },
	{
		path: 'M51 45 C48 38 57 34 64 32 C74 29 88 29 96 32 C104 34 112 38 109 45 Q80 42.6 51 45 Z',
		fill: 'finding',
	},
]

export const pressureInjuryDrawings = {
	'stage-1': {
		shapes: [...tissueBlock, ...erythema, intactSkin],
		description: {
			en: 'Section through skin, fat, muscle and bone. The skin is reddened but intact.',
			de: 'Schnitt durch Haut, Fett, Muskel und Knochen. Die Haut ist gerötet, aber intakt.',
			ar: 'مقطع في الجلد والدهن والعضل والعظم. الجلد محمرّ لكنه سليم.',
		},
	},
	'stage-2': {
		shapes: [...tissueBlock, ...dermalUlcer],
		description: {
			en: 'Tissue section with a shallow open wound that exposes the dermis and does not reach the fat.',
			de: 'Gewebeschnitt mit einer flachen offenen Wunde, die die Dermis freilegt und das Fettgewebe nicht erreicht.',
			ar: 'مقطع نسيجي فيه جرح سطحي مفتوح يكشف الأدمة ولا يصل إلى الدهن.',
		},
	},
	'stage-3': {
		shapes: [...tissueBlock, ...subcutaneousUlcer],
		description: {
			en: 'Tissue section with an ulcer through the whole skin into the fat. Fascia, muscle and bone remain covered.',
			de: 'Gewebeschnitt mit einem Ulkus durch alle Hautschichten bis ins Fettgewebe. Faszie, Muskel und Knochen bleiben bedeckt.',
			ar: 'مقطع نسيجي فيه قرحة تخترق كامل الجلد إلى الدهن، دون انكشاف اللفافة أو العضل أو العظم.',
		},
	},
	'stage-4': {
		shapes: [...tissueBlock, ...ulcerToBone, ...bone],
		description: {
			en: 'Tissue section with a deep ulcer through skin, fat and muscle that exposes the bone.',
			de: 'Gewebeschnitt mit einem tiefen Ulkus durch Haut, Fett und Muskel, das den Knochen freilegt.',
			ar: 'مقطع نسيجي فيه قرحة عميقة تخترق الجلد والدهن والعضل وتكشف العظم.',
		},
	},
	unstageable: {
		shapes: [...tissueBlock, ...obscuredUlcer, ...eschar],
		description: {
			en: 'Tissue section with an ulcer covered by dark eschar. A dashed line shows that its depth is unknown.',
			de: 'Gewebeschnitt mit einem von dunklem Schorf bedeckten Ulkus. Eine gestrichelte Linie zeigt, dass die Tiefe unbekannt ist.',
			ar: 'مقطع نسيجي فيه قرحة تغطيها خشارة داكنة. يشير خط متقطع إلى أن عمقها غير معروف.',
		},
	},
	'deep-tissue': {
		shapes: [...tissueBlock, ...deepTissueDamage, ...bone, intactSkin],
		description: {
			en: 'Tissue section with intact, deeply discoloured skin above damaged tissue that extends up from the bone.',
			de: 'Gewebeschnitt mit intakter, dunkel verfärbter Haut über einem Gewebeschaden, der vom Knochen nach oben reicht.',
			ar: 'مقطع نسيجي فيه جلد سليم داكن اللون فوق نسيج متضرر يمتد من العظم نحو السطح.',
		},
	},
} satisfies Record<string, Drawing>
