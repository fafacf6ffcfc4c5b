import type { Drawing, Shape } from '@/lib/drawing/drawing'

// View at direct laryngoscopy, anterior at the top. The finding is the visible glottis or the edge that hides it.

const rim: Shape = { path: 'M80 5 A65 65 0 0 1 80 135 A65 65 0 0 1 80 5 Z', stroke: 'outline' }
const pharynx: Shape = { path: rim.path, fill: 'anatomyShade' }
const piriformFossae: Shape = {
	path: 'M36 70 C31 86 39 104 52 111 C44 99 38 86 36 70 Z M124 70 C129 86 121 104 108 111 C116 99 122 86 124 70 Z',
	fill: 'cavity',
}
const aryepiglotticFolds: Shape = {
	path: 'M44 50 C39 68 45 86 52 97 C51 105 56 111 63 111 C67 119 76 118 80 114 C84 118 93 119 97 111 C104 111 109 105 108 97 C115 86 121 68 116 50 C100 32 60 32 44 50 Z',
	fill: 'anatomy',
	stroke: 'outline',
}
const vestibule: Shape = {
	path: 'M80 43 C66 43 53 49 53 63 C53 78 58 92 66 102 Q80 108 94 102 C102 92 107 78 107 63 C107 49 94 43 80 43 Z',
	fill: 'anatomyShade',
	stroke: 'outline',
	strokeWidth: 1,
}
const rimaGlottidis: Shape = { path: 'M80 52 L63 98 Q80 113 97 98 Z', fill: 'cavity' }
const trachealRings: Shape = {
	path: 'M74 77 Q80 73 86 77 M72 85 Q80 80 88 85',
	stroke: 'anatomyShade',
	strokeWidth: 0.9,
}
const vocalCords: Shape = {
	path: 'M80 51 C71 58 62 80 60 96 L68 99 C70 84 75 66 80 55 C85 66 90 84 92 99 L100 96 C98 80 89 58 80 51 Z',
	fill: 'findingArea',
	stroke: 'finding',
}
const leftArytenoid: Shape = {
	path: 'M52 97 C52 90 62 89 65 97 C72 95 78 101 77 108 C76 116 66 117 63 111 C56 111 51 105 52 97 Z',
	fill: 'anatomy',
	stroke: 'outline',
	strokeWidth: 1.2,
}
const rightArytenoid: Shape = { ...leftArytenoid, transform: 'translate(160 0) scale(-1 1)' }
const larynx = [
	piriformFossae,
	aryepiglotticFolds,
	vestibule,
	rimaGlottidis,
	trachealRings,
	vocalCords,
	leftArytenoid,
	rightArytenoid,
]

function createEpiglottis(path: string): Shape {
	return { path, fill: 'landmark', stroke: 'outline' }
}

/** `edgePath` runs from (20, 45) to (140, 45), both on the rim. */
function createTongueBase(edgePath: string): Shape {
	return { path: `${edgePath} A65 65 0 0 0 20 45 Z`, fill: 'anatomy', stroke: 'outline', strokeWidth: 1.2 }
}

function createBlade(tipY: number): Shape[] {
	return [
		{
			path: `M46 14.6 L56 ${tipY - 5} Q58 ${tipY} 66 ${tipY} H94 Q102 ${tipY} 104 ${tipY - 5} L114 14.6 A65 65 0 0 0 46 14.6 Z`,
			fill: 'outline',
		},
		{ path: `M62 ${tipY - 5} H98`, stroke: 'anatomyShade', strokeWidth: 1.2 },
	]
}

function createObstructingEdge(path: string): Shape {
	return { path, stroke: 'finding', strokeWidth: 2.5 }
}

const LOW_EPIGLOTTIS_EDGE =
	'M37 96 C36 109 44 115 55 114 C65 113 70 109 80 109 C90 109 95 113 105 114 C116 115 124 109 123 96'
const LOW_TONGUE_EDGE =
	'M24 103 C36 105 42 114 58 114 C68 114 72 111 80 111 C88 111 92 114 102 114 C118 114 124 105 136 103'

const lingualTonsil: Shape = {
	path: 'M24 68 q2 -6 8 -4 q4 -5 9 0 M30 87 q1 -6 7 -5 q4 -5 9 0 q5 -1 6 4 M52 72 q3 -6 8 -3 q5 -3 8 2 M48 103 q2 -6 8 -4 q4 -5 9 0 M64 88 q3 -6 8 -3 q5 -4 9 1 M84 73 q2 -6 8 -4 q4 -5 9 0 q5 -1 6 4 M80 102 q3 -6 8 -3 q5 -3 8 2 M97 88 q2 -6 8 -4 q4 -4 8 1 M109 101 q3 -6 8 -3 q4 -4 8 -1 M120 79 q2 -6 8 -4 q4 -4 8 1 M116 57 q3 -6 8 -3 q5 -3 8 2 M30 48 q3 -6 8 -3 q5 -3 8 2',
	stroke: 'outline',
	strokeWidth: 0.7,
}

export const cormackLehaneDrawings = {
	'grade-1': {
		shapes: [
			pharynx,
			...larynx,
			createTongueBase('M20 45 C38 42 48 26 80 26 C112 26 122 42 140 45'),
			...createBlade(27),
			createEpiglottis(
				'M39 55 C41 39 60 30 80 30 C100 30 119 39 121 55 C121 61 115 62 111 57 C103 48 92 44 80 45 C68 44 57 48 49 57 C45 62 39 61 39 55 Z',
			),
			rim,
		],
		description: {
			en: 'Laryngoscopic view with the epiglottis lifted. The whole glottis and both vocal cords are visible.',
			de: 'Laryngoskopische Ansicht mit angehobener Epiglottis. Die ganze Glottis und beide Stimmlippen sind sichtbar.',
			ar: 'منظر بمنظار الحنجرة ولسان المزمار مرفوع. يظهر المزمار كاملًا مع الحبلين الصوتيين.',
		},
	},
	'grade-2': {
		shapes: [
			pharynx,
			...larynx,
			createTongueBase('M20 45 C36 56 52 43 80 43 C108 43 124 56 140 45'),
			...createBlade(39),
			createEpiglottis(
				'M37 68 C38 51 58 42 80 42 C102 42 122 51 123 68 C123 79 113 82 104 81 C95 80 88 78 80 78 C72 78 65 80 56 81 C47 82 37 79 37 68 Z',
			),
			{ path: 'M45 71 C54 77 66 70 80 70 C94 70 106 77 115 71', stroke: 'outline', strokeWidth: 0.8 },
			rim,
		],
		description: {
			en: 'Laryngoscopic view in which the epiglottis hides the front of the glottis. Only its posterior part and the arytenoids are visible.',
			de: 'Laryngoskopische Ansicht, in der die Epiglottis die vordere Glottis verdeckt. Nur ihr hinterer Teil und die Aryknorpel sind sichtbar.',
			ar: 'منظر بمنظار الحنجرة يحجب فيه لسان المزمار مقدمة المزمار. لا يظهر سوى جزئه الخلفي والغضروفين الطرجهاليين.',
		},
	},
	'grade-3': {
		shapes: [
			pharynx,
			createEpiglottis(`${LOW_EPIGLOTTIS_EDGE} C122 50 38 50 37 96 Z`),
			{ path: 'M45 102 C54 110 66 101 80 101 C94 101 106 110 115 102', stroke: 'outline', strokeWidth: 0.8 },
			createTongueBase(
				'M20 45 A65 65 0 0 0 15 70 C36 80 56 66 80 67 C104 66 124 80 145 70 A65 65 0 0 0 140 45',
			),
			...createBlade(60),
			createObstructingEdge(LOW_EPIGLOTTIS_EDGE),
			rim,
		],
		description: {
			en: 'Laryngoscopic view in which only the epiglottis is visible. It hides the whole glottis.',
			de: 'Laryngoskopische Ansicht, in der nur die Epiglottis sichtbar ist. Sie verdeckt die ganze Glottis.',
			ar: 'منظر بمنظار الحنجرة لا يظهر فيه سوى لسان المزمار، وهو يحجب المزمار بالكامل.',
		},
	},
	'grade-4': {
		shapes: [
			pharynx,
			{ path: `${LOW_TONGUE_EDGE} A65 65 0 1 0 17 86 Z`, fill: 'anatomy' },
			lingualTonsil,
			...createBlade(56),
			rim,
			createObstructingEdge(LOW_TONGUE_EDGE),
		],
		description: {
			en: 'Laryngoscopic view of the tongue base and the pharyngeal wall. Neither the epiglottis nor the glottis is visible.',
			de: 'Laryngoskopische Ansicht von Zungengrund und Rachenwand. Weder Epiglottis noch Glottis sind sichtbar.',
			ar: 'منظر بمنظار الحنجرة لقاعدة اللسان وجدار البلعوم. لا يظهر لسان المزمار ولا المزمار.',
		},
	},
} satisfies Record<string, Drawing>
