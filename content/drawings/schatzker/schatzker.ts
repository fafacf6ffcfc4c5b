import type { Drawing, Shape } from '@/lib/drawing/drawing'

import {
	createAdjacentBone,
	createArrow,
	createBone,
	createFractureLine,
	createFragment,
	createSurfaceLines,
} from '../skeleton/bone'

// Right knee, anteroposterior view: the lateral plateau is on the left, above the fibula.

const femoralCondyles = createAdjacentBone(
	'M41 4 C36 10 34 19 37 27 C40 36 56 37 66 34 C73 31 73 22 81 22 C89 22 90 32 97 35 C107 39 122 36 125 28 C128 19 127 10 121 4',
)
const fibula = createBone(
	'M41 136 C41 120 40 104 37 94 C35 88 29 85 29 78 C29 73 31 69 33 65 C36 66 41 66 46 68 C52 72 53 80 50 87 C47 96 51 118 51 136',
)
const tibia = createBone(
	'M67 136 C66 116 64 98 56 84 C51 75 41 69 37 60 C34 54 33 47 35 43 C36 40 40 40 44 40.5 C54 42 64 42 70 39 C73 37 74 33 76 33 C78 33 79 37 81 37 C83 37 84 32 86 32 C88 32 90 38 94 40 C102 44 113 43 121 41 C126 40 128 43 128 48 C128 55 126 61 121 67 C113 76 106 84 102 98 C99 110 97 122 97 136',
)
const tuberosity = createSurfaceLines(
	'M73 70 C72 78 75 85 79 88 C83 85 86 78 85 70 M79 88 C80 102 82 116 82 132',
)
const knee = [femoralCondyles, fibula, tibia, tuberosity]

const lateralSplit = createFragment({
	fracture: 'M56 41.5 L54 50 L57.5 57 L54.5 66 L57.5 74 L56 84',
	cortex: 'C51 75 41 69 37 60 C34 54 33 47 35 43 C36 40 40 40 44 40.5 C48.1 41.1 52.2 41.5 56 41.5',
})
const peripheralSplit = createFragment({
	fracture: 'M49.1 41.1 L50.5 51 L51.5 63 L54.5 68 L53 74 L56 84',
	cortex: 'C51 75 41 69 37 60 C34 54 33 47 35 43 C36 40 40 40 44 40.5 C45.7 40.8 47.4 41 49.1 41.1',
})
const medialSplit = createFragment({
	fracture: 'M93.1 39.4 L92 50 L97 58 L96 68 L101 76 L100.5 83 L104.7 90.3',
	cortex:
		'C108.8 80.8 114.6 74.2 121 67 C126 61 128 55 128 48 C128 43 126 40 121 41 C113 43 102 44 94 40 C93.7 39.8 93.4 39.7 93.1 39.4',
})
const lateralCondyleSplit = createFragment({
	fracture: 'M69.1 39.4 L70 50 L65 58 L66 67 L61 74 L61 81 L57.6 87',
	cortex:
		'C57.1 86 56.6 85 56 84 C51 75 41 69 37 60 C34 54 33 47 35 43 C36 40 40 40 44 40.5 C53.5 41.9 63 42 69.1 39.4',
})

const depression: Shape[] = [
	// Masks the intact articular surface above the depressed fragment.
	{ path: 'M49 39 L70 37 L70 39 L66.5 51 L51 54 L49 41 Z', fill: 'background' },
	{
		path: 'M50.5 51 C55 55 62 55 66.5 51 L68 59 L64 61 L62 66 L57 63.5 L52 64 Z',
		fill: 'findingArea',
		stroke: 'finding',
	},
	createFractureLine('M49 41.2 L50.5 51 C55 55 62 55 66.5 51 L70 39'),
	createArrow('M59.5 28 L59.5 47.5 M63.3 42.9 L59.5 47.5 L55.7 42.9'),
]

const metaphysealDissociation: Shape[] = [
	// Masks the cortex in the gap between the metaphysis and the shaft.
	{
		path: 'M60 99 L70 104.5 L75 100.5 L82 106.5 L88 103.5 L93 108.5 L102 106',
		stroke: 'background',
		strokeWidth: 5,
	},
	createFractureLine('M61.9 98.1 L70 102 L75 98 L82 104 L88 101 L93 106 L100.6 104.1'),
	createFractureLine('M63.6 105.1 L70 108.5 L75 104.5 L82 110.5 L88 107.5 L93 112.5 L99.3 110.3'),
]

export const schatzkerDrawings = {
	i: {
		shapes: [...knee, ...lateralSplit],
		description: {
			en: 'Upper tibia with a wedge split off the lateral plateau, without depression.',
			de: 'Tibiakopf mit keilförmigem Spaltbruch des lateralen Plateaus ohne Impression.',
			ar: 'أعلى الظنبوب مع انشطار إسفيني في الهضبة الوحشية دون انخساف.',
		},
	},
	ii: {
		shapes: [...knee, ...depression, ...peripheralSplit],
		description: {
			en: 'Upper tibia with a wedge split off the lateral plateau and a depressed joint surface beside it.',
			de: 'Tibiakopf mit Spaltbruch des lateralen Plateaus und Impression der angrenzenden Gelenkfläche.',
			ar: 'أعلى الظنبوب مع انشطار إسفيني في الهضبة الوحشية وانخساف السطح المفصلي المجاور.',
		},
	},
	iii: {
		shapes: [...knee, ...depression],
		description: {
			en: 'Upper tibia with a depressed joint surface in the lateral plateau, without a split.',
			de: 'Tibiakopf mit Impression der lateralen Gelenkfläche ohne Spaltbruch.',
			ar: 'أعلى الظنبوب مع انخساف السطح المفصلي للهضبة الوحشية دون انشطار.',
		},
	},
	iv: {
		shapes: [...knee, ...medialSplit],
		description: {
			en: 'Upper tibia with a fracture of the medial plateau, on the side opposite the fibula.',
			de: 'Tibiakopf mit Fraktur des medialen Plateaus, auf der von der Fibula abgewandten Seite.',
			ar: 'أعلى الظنبوب مع كسر في الهضبة الإنسية، في الجهة البعيدة عن الشظية.',
		},
	},
	v: {
		shapes: [...knee, ...lateralCondyleSplit, ...medialSplit],
		description: {
			en: 'Upper tibia with fractures of both plateaus. The centre remains continuous with the shaft.',
			de: 'Tibiakopf mit Frakturen beider Plateaus. Die Mitte bleibt mit dem Schaft verbunden.',
			ar: 'أعلى الظنبوب مع كسر في كلتا الهضبتين. يبقى الجزء الأوسط متصلًا بجسم العظم.',
		},
	},
	vi: {
		shapes: [...knee, ...lateralCondyleSplit, ...medialSplit, ...metaphysealDissociation],
		description: {
			en: 'Upper tibia with plateau fractures and a transverse fracture that separates the metaphysis from the shaft.',
			de: 'Tibiakopf mit Plateaufrakturen und einer Querfraktur, die die Metaphyse vom Schaft trennt.',
			ar: 'أعلى الظنبوب مع كسور في الهضبة وكسر مستعرض يفصل الكردوس عن جسم العظم.',
		},
	},
} satisfies Record<string, Drawing>
