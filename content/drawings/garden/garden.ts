import type { Drawing, Shape } from '@/lib/drawing/drawing'

import { createArrow, createFractureLine, transformShapes } from '../skeleton/bone'
import { pelvis, trochantericLines } from '../skeleton/hip'

const LATERAL_CORTEX =
	'M46 136 C45 118 43 102 38 88 C35 81 31 77 32 69 C33 60 36 51 43 45 C47 41 53 39 56 42 C58 45 59 50 64 51 C68.1 51.7 73.2 49.5 77.1 45.6'
const MEDIAL_CORTEX =
	'C90.6 73.6 84.3 81.1 82 91 C81.5 96 87 99 86 104 C85 109 79 110 77 116 C75.5 122 75 129 75 136'
const HEAD_SURFACE =
	'M97.9 69.6 C100.2 68.4 102.6 67.5 105 67 C117 66.5 127 57 127 44 C127 31 117 21 104 21 C93 21 84 28 81.5 39.5 C80.4 41.8 78.9 43.9 77.1 45.6'
const FRACTURE_EDGE = 'L82.5 48.5 L82.5 54 L89 56.5 L89.5 62.5 L95.5 64.5 L97.9 69.6'

/** The alignment of the trabeculae across neck, head and acetabulum distinguishes the types. */
function createTrabeculae(path: string): Shape {
	return { path, stroke: 'landmark', strokeWidth: 2 }
}

const acetabulum = [...pelvis, createTrabeculae('M100.5 14.5 L104 5 M107.5 14.5 L111 5 M114.5 16 L118.5 6')]

const distalFragment: Shape[] = [
	{ path: `${LATERAL_CORTEX} ${FRACTURE_EDGE} ${MEDIAL_CORTEX}`, fill: 'anatomy' },
	{ path: `${LATERAL_CORTEX} M97.9 69.6 ${MEDIAL_CORTEX}`, stroke: 'outline' },
	trochantericLines,
	createTrabeculae('M79 81 L85.5 59 M83.5 77 L88.5 65 M91 70 L92.5 67'),
]

const head: Shape[] = [
	{ path: `${HEAD_SURFACE} ${FRACTURE_EDGE}`, fill: 'anatomy' },
	{ path: HEAD_SURFACE, stroke: 'outline' },
	createTrabeculae('M88 51.5 L96.5 26.5 M91.5 57 L103.5 25 M95.5 60 L110 26.5'),
]

const completeFracture = createFractureLine(`M77.1 45.6 ${FRACTURE_EDGE}`)
const incompleteFracture = createFractureLine('M77.1 45.6 L82.5 48.5 L82.5 54 L89 56.5 L89.4 60.5')
const impactionZone: Shape = {
	path: 'M77 45.5 L82 39.5 C89 43 93 51 92 60 C84 61 76 55 77 45.5 Z',
	fill: 'findingArea',
}
const varusGap: Shape = {
	path: 'M79.1 33.6 L82.7 38.6 L80.3 43.6 L85 48.7 L82.9 54.3 L87.4 58.7 L87.3 64.3 L84.9 59.2 L78.9 57.2 L78.4 51.2 L71.9 48.7 L71.9 43.2 L66.5 40.3 Z',
	fill: 'findingArea',
}

export const gardenDrawings = {
	i: {
		shapes: [
			...acetabulum,
			...transformShapes(distalFragment, 'translate(7.8 0.7)'),
			...transformShapes([...head, impactionZone, incompleteFracture], 'rotate(-17 104 44)'),
		],
		description: {
			en: 'Hip with an incomplete fracture of the femoral neck. The head is impacted and tilted into valgus; the medial cortex is intact.',
			de: 'Hüfte mit unvollständiger Schenkelhalsfraktur. Der Kopf ist in Valgusstellung eingestaucht, die mediale Kortikalis ist intakt.',
			ar: 'ورك فيه كسر غير كامل في عنق الفخذ. الرأس منحشر ومائل بوضعية الرَّوَح، والقشرة الإنسية سليمة.',
		},
	},
	ii: {
		shapes: [...acetabulum, ...distalFragment, ...head, completeFracture],
		description: {
			en: 'Hip with a fracture across the whole femoral neck. The head is not displaced and the trabeculae remain aligned.',
			de: 'Hüfte mit einer Fraktur durch den gesamten Schenkelhals. Der Kopf ist nicht disloziert, die Trabekel bleiben in einer Linie.',
			ar: 'ورك فيه كسر يعبر عنق الفخذ بكامله. الرأس غير منزاح والترابيق العظمية على استقامتها.',
		},
	},
	iii: {
		shapes: [
			...acetabulum,
			varusGap,
			...transformShapes([...distalFragment, completeFracture], 'translate(-10.6 -5.3)'),
			...transformShapes([...head, completeFracture], 'rotate(26 104 44)'),
		],
		description: {
			en: 'Hip with a complete, partly displaced femoral neck fracture. The fragments still touch; the head is tilted into varus, with its trabeculae out of line with those of the acetabulum.',
			de: 'Hüfte mit vollständiger, teilweise dislozierter Schenkelhalsfraktur. Die Fragmente haben noch Kontakt; der Kopf ist in Varusstellung gekippt, seine Trabekel weichen von denen der Pfanne ab.',
			ar: 'ورك فيه كسر كامل منزاح جزئيًا في عنق الفخذ. القطعتان ما زالتا متلامستين، والرأس مائل بوضعية الفَحَج وترابيقه لا تحاذي ترابيق الحُق.',
		},
	},
	iv: {
		shapes: [
			...acetabulum,
			...transformShapes([...distalFragment, completeFracture], 'translate(-24 -14)'),
			...head,
			completeFracture,
			createArrow('M70 116 L70 92 M66.2 96.6 L70 92 L73.8 96.6'),
		],
		description: {
			en: 'Hip with a fully displaced femoral neck fracture. The shaft has moved upwards and lost contact with the head, whose trabeculae line up with those of the acetabulum.',
			de: 'Hüfte mit vollständig dislozierter Schenkelhalsfraktur. Der Schaft ist nach oben verschoben und ohne Kontakt zum Kopf, dessen Trabekel mit denen der Pfanne in einer Linie liegen.',
			ar: 'ورك فيه كسر منزاح كليًا في عنق الفخذ. انزاح جسم العظم إلى الأعلى وانفصل عن الرأس الذي تحاذي ترابيقه ترابيق الحُق.',
		},
	},
} satisfies Record<string, Drawing>
