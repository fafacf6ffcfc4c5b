import type { Drawing, Shape } from '@/lib/drawing/drawing'

// Anterior view, from the aortic root to the iliac arteries.

const ARCH_BRANCHES =
	'M62 27 C61 20 58 15 55 12 L54 5 M55 12 C52 10 48 9 44 10 M72 24 L71 5 M82 25 C82 17 83 9 91 6'
const RENAL_ARTERIES = 'M84 108 C77 107 72 108 66 110 M88 107 C96 106 103 106 110 108'
const BRANCHES = `${ARCH_BRANCHES} ${RENAL_ARTERIES}`

const heart: Shape = {
	path: 'M47 52 C35 56 33 75 43 80 C55 84 80 88 90 81 C93 71 80 54 65 50 Z',
	fill: 'anatomy',
	stroke: 'anatomyShade',
}
const kidneys: Shape = {
	path: 'M62 100 C55 100 51 108 51 115 C51 123 57 127 62 124 C66 121 63 117 65 113 C68 107 68 100 62 100 Z M114 98 C121 98 125 106 125 113 C125 121 119 125 114 122 C110 119 113 115 111 111 C108 105 108 98 114 98 Z',
	fill: 'anatomy',
	stroke: 'anatomyShade',
}
const diaphragm: Shape = {
	path: 'M18 103 C21 88 36 84 54 86.5 C68 88 78 91 92 90 C116 84 137 88 142 105',
	stroke: 'landmark',
	strokeWidth: 4,
}
const aorta: Shape = {
	path: 'M68 136 C71 130 76 125 77 118 C78 104 84 92 86 78 C88 66 89 56 87 49 C85 42 80 39 75 39 C67 39 63 46 65 56 C69 60 68 66 64 68 C60 70 54 70.5 50 69 C45 67 44 61 47 57 C41 38 52 20 74 20 C94 20 105 33 105.5 52 C106 62 105 71 103 81 C100 95 94 106 93 119 C93 125 97 130 99 136 C98 138.5 93 138.5 91 136 C89 132 87 129 84.5 127 C81 129 78 132 76 136 C74 138.5 69 138.5 68 136 Z',
	fill: 'anatomy',
	stroke: 'outline',
}
const sinotubularJunction: Shape = { path: 'M49 57.5 C53 59 59 58.5 63 56.5', stroke: 'anatomyShade' }

const anatomy: Shape[] = [
	heart,
	kidneys,
	diaphragm,
	{ path: BRANCHES, stroke: 'outline', strokeWidth: 6.5 },
	aorta,
	// The narrower stroke opens the lumen of each branch into the aorta.
	{ path: BRANCHES, stroke: 'anatomy', strokeWidth: 3.5 },
	sinotubularJunction,
]

function createFalseLumen(path: string): Shape {
	return { path, fill: 'findingArea', stroke: 'finding' }
}

/** A gap in the intimal flap, with an arrow from the true lumen into the false lumen. */
function createEntryTear(gapPath: string, arrowPath: string): Shape[] {
	return [
		{ path: gapPath, stroke: 'findingArea', strokeWidth: 2.25 },
		{ path: arrowPath, stroke: 'finding', strokeWidth: 1.75 },
	]
}

const ascendingTear = createEntryTear('M52.6 48 L53.6 42.5', 'M59 49 L46.5 42 M47.9 45.7 L46.5 42 L50.4 41.3')
const descendingTear = createEntryTear('M94.8 38.5 L96.8 44', 'M88 37 L103 44 M101.3 40.4 L103 44 L99.1 45')

export const aorticDissectionDrawings = {
	'debakey-i': {
		shapes: [
			...anatomy,
			createFalseLumen(
				'M47 57 C35 49 39 29 55 23 C61 20.5 67 19.5 74 19.5 C97 19 110 32 110.5 52 C111 63 109 73 107 82 C104 96 98 108 93 119 C88 112 93 96 96 80 C98 69 99 60 98 51 C97 36 88 27 74 27 C62 27 55 34 53 45 C52 51 52 55 47 57 Z',
			),
			...ascendingTear,
		],
		description: {
			en: 'Aorta with an entry tear in the ascending part. The false lumen runs through the arch and down the descending aorta.',
			de: 'Aorta mit Einriss im aufsteigenden Abschnitt. Das falsche Lumen zieht über den Bogen in die absteigende Aorta.',
			ar: 'أبهر فيه تمزق في الجزء الصاعد. تمتد اللمعة الكاذبة عبر القوس إلى الأبهر النازل.',
		},
	},
	'debakey-ii': {
		shapes: [
			...anatomy,
			createFalseLumen('M47 57 C34 50 37 29 55 26 C58 32 54 38 53 45 C52 51 52 55 47 57 Z'),
			...ascendingTear,
		],
		description: {
			en: 'Aorta with an entry tear and a false lumen confined to the ascending part.',
			de: 'Aorta mit Einriss und falschem Lumen, die auf den aufsteigenden Abschnitt begrenzt sind.',
			ar: 'أبهر فيه تمزق ولمعة كاذبة يقتصران على الجزء الصاعد.',
		},
	},
	'debakey-iiia': {
		shapes: [
			...anatomy,
			createFalseLumen(
				'M90 23.5 C104 24 112 37 112 53 C112 64 109 73 103.5 79 C97 73 99 62 98 51 C97 40 90 33 90 23.5 Z',
			),
			...descendingTear,
		],
		description: {
			en: 'Aorta with an entry tear beyond the left subclavian artery. The false lumen ends above the diaphragm.',
			de: 'Aorta mit Einriss distal der linken Arteria subclavia. Das falsche Lumen endet oberhalb des Zwerchfells.',
			ar: 'أبهر فيه تمزق بعد منشأ الشريان تحت الترقوة الأيسر. تنتهي اللمعة الكاذبة فوق الحجاب الحاجز.',
		},
	},
	'debakey-iiib': {
		shapes: [
			...anatomy,
			createFalseLumen(
				'M90 23.5 C104 24 112 37 112 53 C112 63 110 73 107.5 82 C104 96 99 109 93 119 C87 112 93 96 96 80 C98 69 99 60 98 51 C97 40 90 33 90 23.5 Z',
			),
			...descendingTear,
		],
		description: {
			en: 'Aorta with an entry tear beyond the left subclavian artery. The false lumen continues below the diaphragm into the abdominal aorta.',
			de: 'Aorta mit Einriss distal der linken Arteria subclavia. Das falsche Lumen reicht unter das Zwerchfell bis in die Bauchaorta.',
			ar: 'أبهر فيه تمزق بعد منشأ الشريان تحت الترقوة الأيسر. تمتد اللمعة الكاذبة تحت الحجاب الحاجز إلى الأبهر البطني.',
		},
	},
} satisfies Record<string, Drawing>
