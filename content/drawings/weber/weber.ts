import type { Drawing, Shape } from '@/lib/drawing/drawing'

import { createAdjacentBone, createBone, createFragment, createSurfaceLines } from '../skeleton/bone'

// Right ankle, mortise view.

const tibia = createBone(
	'M76 4 C76 28 75 48 71 63 C69 72 65 80 66 85 C66.5 88.5 69 88 72 87.5 C80 86.5 84 88.5 89 88 C94 87.5 99 86 103 87 C107 88 107 96 110 102 C112 107 118 106 120 101 C124 93 122 84 118 76 C109 58 104 34 104 4',
)
const fibula = createBone(
	'M49 4 C50 28 50 52 47 72 C46 82 41 92 41 102 C41 110 47 120 52 120 C57 120 60 112 61 105 C62 98 62 92 61 86 C60 78 60 70 60.5 62 C61.5 42 61 22 61 4',
)
const talus = createBone(
	'M66 96 C66 92 70 91.5 74 91.3 C80 91 84 92.8 89 92.3 C94 92 98 90.5 101 91.5 C104 93 103.5 100 106.5 106 C110 112 109 121 102 124 C95 127 87 123 80 121 C74 119.5 66 122 62.5 119 C61 117 66 110 66 96 Z',
)
const calcaneus = createAdjacentBone(
	'M57 137 C55 131 57 123 63 118 L100 118 C106 121 109 126 105 129 C101 131 94 130 92 137',
)
const surfaceLines = createSurfaceLines(
	'M90 10 C90 30 92 48 98 64 M78 81 C87 83 97 79 105 81 C111 83 113 90 115 97 M74 106 C82 110 93 109 100 105',
)
const interosseousMembrane = createSurfaceLines(
	'M61 18 L76 9 M61 28 L76 19 M61 38 L75 29 M61 48 L75 39 M61 57 L74 49',
)
const syndesmosis: Shape = {
	path: 'M57 65 L75 60.5 C77 68 76 76 73 83 L58 89.5 C56 81 55.5 73 57 65 Z',
	fill: 'landmark',
}
const ligamentFibers: Shape = {
	path: 'M59 69.5 L73 65.5 M59 74.5 L73 70 M59 79.5 L72.5 74.5 M60 84.5 L71.5 79.5',
	stroke: 'outline',
	strokeWidth: 0.6,
}
const syndesmosisLevel: Shape = {
	path: 'M48 63 H20 M110 63 H140 M44 89 H20 M122 89 H140',
	stroke: 'landmark',
	strokeWidth: 2,
	dashArray: '4 4',
}

const ankle = [
	interosseousMembrane,
	syndesmosisLevel,
	calcaneus,
	talus,
	tibia,
	fibula,
	surfaceLines,
	syndesmosis,
	ligamentFibers,
]

export const weberDrawings = {
	a: {
		shapes: [
			...ankle,
			...createFragment({
				fracture: 'M41 101.1 L46 99.5 L51 102 L56 99.5 L61.5 100.9',
				cortex:
					'C61.4 102.2 61.2 103.6 61 105 C60 112 57 120 52 120 C47 120 41 110 41 102 C41 101.7 41 101.4 41 101.1',
			}),
		],
		description: {
			en: 'Ankle with a transverse fracture of the lateral malleolus below the syndesmosis.',
			de: 'Sprunggelenk mit einer Querfraktur des Außenknöchels unterhalb der Syndesmose.',
			ar: 'كاحل فيه كسر مستعرض في الكعب الوحشي أسفل المرتبط الظنبوبي الشظوي.',
		},
	},
	b: {
		shapes: [
			...ankle,
			...createFragment({
				fracture: 'M47.6 67.7 L52 72.5 L52.5 77.5 L57.5 81.5 L61.3 88',
				cortex:
					'C62 93.3 61.9 98.8 61 105 C60 112 57 120 52 120 C47 120 41 110 41 102 C41 92 46 82 47 72 C47.2 70.6 47.4 69.2 47.6 67.7',
			}),
		],
		description: {
			en: 'Ankle with an oblique fracture of the fibula at the level of the syndesmosis.',
			de: 'Sprunggelenk mit einer Schrägfraktur der Fibula auf Höhe der Syndesmose.',
			ar: 'كاحل فيه كسر مائل في الشظية عند مستوى المرتبط الظنبوبي الشظوي.',
		},
	},
	c: {
		shapes: [
			...ankle,
			...createFragment({
				fracture: 'M49.6 29 L53.5 31 L56 36 L61.1 38.1',
				cortex:
					'C61.1 46 60.9 54 60.5 62 C60 70 60 78 61 86 C62 92 62 98 61 105 C60 112 57 120 52 120 C47 120 41 110 41 102 C41 92 46 82 47 72 C49 59 49.6 44.3 49.6 29',
			}),
			{ path: 'M66 42 C68 56 65 72 63.5 88', stroke: 'finding', dashArray: '2.5 3.5' },
		],
		description: {
			en: 'Ankle with a fracture of the fibula above the syndesmosis. A dashed line marks the tear through the syndesmosis.',
			de: 'Sprunggelenk mit einer Fibulafraktur oberhalb der Syndesmose. Eine gestrichelte Linie zeigt den Riss der Syndesmose.',
			ar: 'كاحل فيه كسر في الشظية أعلى المرتبط الظنبوبي الشظوي. يبيّن خط متقطع تمزق المرتبط.',
		},
	},
} satisfies Record<string, Drawing>
