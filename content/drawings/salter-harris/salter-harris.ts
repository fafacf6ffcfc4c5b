import type { Drawing, Shape } from '@/lib/drawing/drawing'

import {
	createArrow,
	createBone,
	createFractureLine,
	createFragment,
	createSurfaceLines,
	transformShapes,
} from '../skeleton/bone'

// Distal femur of a child, anteroposterior view.

const metaphysis = createBone(
	'M62 4 C62 26 59 42 50 56 C45 64 38 69 36 77 C46 76 52 81 62 80 C70 79 74 77 80 77 C86 77 90 79 98 80 C108 81 115 76 125 77 C123 69 115 64 110 56 C101 42 97 26 97 4',
)
const epiphysis = createBone(
	'M35 86 C46 85 52 90 62 89 C70 88 74 86 80 86 C86 86 90 88 98 89 C108 90 115 85 126 86 C130 92 130 99 128 106 C127 114 127 123 120 129 C113 134 101 134 95 129 C89 124 88 118 80 118 C72 118 71 124 65 128 C58 132 46 131 40 126 C34 121 34 113 33 106 C31 99 31 92 35 86 Z',
)
const growthPlate: Shape = {
	path: 'M36 76 H125 C127 80 127 84 126 91 H35 C34 84 34 80 36 76 Z',
	fill: 'landmark',
}
const supracondylarLines = createSurfaceLines('M70 34 C68 48 63 60 56 69 M89 34 C91 48 96 60 104 69')
const trochlea = createSurfaceLines('M54 99 C54 108 57 116 62 122 M106 100 C106 109 103 117 98 123')
const distalFemur = [growthPlate, metaphysis, epiphysis, supracondylarLines, trochlea]

const separatedEpiphysis: Shape = { ...epiphysis, fill: 'findingArea' }
const metaphysealFragment = createFragment({
	fracture: 'M80 77 L84 69 L90 66 L93 58 L100 54 L105 46.9',
	cortex: 'C106.4 50 108.1 53.1 110 56 C115 64 123 69 125 77 C115 76 108 81 98 80 C90 79 86 77 80 77',
})
const epiphysealFragment = createFragment({
	fracture: 'M80 86 L78 94 L82.5 101 L78.5 110 L80.9 118',
	cortex:
		'C88.1 118.5 89.2 124.2 95 129 C101 134 113 134 120 129 C127 123 127 114 128 106 C130 99 130 92 126 86 C115 85 108 90 98 89 C90 88 86 86 80 86',
})

const crushedGrowthPlate: Shape[] = [
	{ path: 'M36 76 H125 C130 77 130 82 126 86 H35 C31 82 31 77 36 76 Z', fill: 'findingArea' },
	metaphysis,
	supracondylarLines,
	...transformShapes([epiphysis, trochlea], 'translate(0 -4)'),
	{
		path: 'M34.8 77.2 L39.3 81.7 L43.3 77.6 L47.5 83 L51.3 79.3 L55.6 84.7 L60 80.3 L64.1 84.5 L68.1 79.2 L72.1 82.9 L76.3 77.5 L80.5 81.8 L84.9 77.6 L88.7 83 L92.8 79.3 L96.8 84.6 L101.2 80.3 L105.6 84.5 L109.6 79.2 L113.6 82.9 L117.4 77.6 L121.9 81.7 L126.2 77.2',
		stroke: 'finding',
		strokeWidth: 2.25,
	},
	createArrow('M80 44 L80 68 M84.5 62.6 L80 68 L75.5 62.6'),
	createArrow('M80 108 L80 90 M75.5 95.4 L80 90 L84.5 95.4'),
]

export const salterHarrisDrawings = {
	i: {
		shapes: [
			...distalFemur,
			separatedEpiphysis,
			createFractureLine(
				'M34.5 81.5 C46 80.5 52 85.5 62 84.5 C70 83.5 74 81.5 80 81.5 C86 81.5 90 83.5 98 84.5 C108 85.5 115 80.5 126.5 81.5',
			),
		],
		description: {
			en: 'End of a long bone with a fracture that runs through the growth plate only.',
			de: 'Ende eines Röhrenknochens mit einer Fraktur, die nur durch die Wachstumsfuge verläuft.',
			ar: 'نهاية عظم طويل فيها كسر يمر عبر صفيحة النمو فقط.',
		},
	},
	ii: {
		shapes: [
			...distalFemur,
			separatedEpiphysis,
			...metaphysealFragment,
			createFractureLine('M34.5 81.5 C46 80.5 52 85.5 62 84.5 C68.6 83.7 72.5 82.2 77.1 81.7 L80 77'),
		],
		description: {
			en: 'End of a long bone with a fracture that runs along the growth plate and leaves through the metaphysis.',
			de: 'Ende eines Röhrenknochens mit einer Fraktur, die entlang der Wachstumsfuge verläuft und durch die Metaphyse austritt.',
			ar: 'نهاية عظم طويل فيها كسر يمتد على طول صفيحة النمو ويخرج عبر الكردوس.',
		},
	},
	iii: {
		shapes: [
			...distalFemur,
			...epiphysealFragment,
			createFractureLine('M126.5 81.5 C115 80.5 108 85.5 98 84.5 C91.4 83.7 87.5 82.2 82.9 81.7 L80 86'),
		],
		description: {
			en: 'End of a long bone with a fracture that runs along the growth plate and through the epiphysis into the joint.',
			de: 'Ende eines Röhrenknochens mit einer Fraktur, die entlang der Wachstumsfuge und durch die Epiphyse ins Gelenk verläuft.',
			ar: 'نهاية عظم طويل فيها كسر يمتد على طول صفيحة النمو ثم عبر المشاشة إلى المفصل.',
		},
	},
	iv: {
		shapes: [...distalFemur, ...metaphysealFragment, ...epiphysealFragment, createFractureLine('M80 77 V86')],
		description: {
			en: 'End of a long bone with a fracture that crosses the metaphysis, the growth plate and the epiphysis into the joint.',
			de: 'Ende eines Röhrenknochens mit einer Fraktur durch Metaphyse, Wachstumsfuge und Epiphyse bis ins Gelenk.',
			ar: 'نهاية عظم طويل فيها كسر يعبر الكردوس وصفيحة النمو والمشاشة إلى المفصل.',
		},
	},
	v: {
		shapes: crushedGrowthPlate,
		description: {
			en: 'End of a long bone whose growth plate is crushed between the metaphysis and the epiphysis.',
			de: 'Ende eines Röhrenknochens, dessen Wachstumsfuge zwischen Metaphyse und Epiphyse gestaucht ist.',
			ar: 'نهاية عظم طويل انسحقت فيها صفيحة النمو بين الكردوس والمشاشة.',
		},
	},
} satisfies Record<string, Drawing>
