import type { Drawing, Shape } from '@/lib/drawing/drawing'

// Frontal view of the open mouth. The tongue (finding) hides more of the soft palate (landmark) in each class.

const MOUTH_OPENING =
	'M80 15 C108 13 128 38 128 68 C128 98 108 119 80 119 C52 119 32 98 32 68 C32 38 52 13 80 15 Z'

const cheeks: Shape = { path: MOUTH_OPENING, fill: 'anatomyShade' }
const palatalRugae: Shape = {
	path: 'M80 30 V43 M76 32 Q71 30 66 34 M84 32 Q89 30 94 34 M76 38 Q68 35 60 41 M84 38 Q92 35 100 41',
	stroke: 'outline',
	strokeWidth: 0.8,
}
const softPalate: Shape = {
	path: 'M80 48 C60 48 43 54 42 74 C41 90 47 104 58 108 H102 C113 104 119 90 118 74 C117 54 100 48 80 48 Z',
	fill: 'landmark',
	stroke: 'outline',
	strokeWidth: 0.8,
}
const anteriorPillars: Shape = {
	path: 'M48 100 C44 80 50 60 65 59.5 Q70 59.5 73 63 M112 100 C116 80 110 60 95 59.5 Q90 59.5 87 63',
	stroke: 'outline',
	strokeWidth: 1,
}
const faucesAroundUvula: Shape = {
	path: 'M59 106 C55 88 56 65 67 64 C73 63.5 74.5 69 74.5 76 C74.5 87 85.5 87 85.5 76 C85.5 69 87 63.5 93 64 C104 65 105 88 101 106 Z',
	fill: 'cavity',
	stroke: 'outline',
	strokeWidth: 1.1,
}
const tonsils: Shape = {
	path: 'M52 82 C57 82 58 96 53.5 98 C48 98 47 84 52 82 Z M108 82 C103 82 102 96 106.5 98 C112 98 113 84 108 82 Z',
	fill: 'anatomy',
	stroke: 'outline',
	strokeWidth: 0.8,
}
const leftUpperTeeth: Shape = {
	path: 'M80 13 V24 Q80 26.5 83 26.5 H89 Q92 26.5 92 24 L93 14 Z M93 15 L92 24 Q92 27 98 28.5 Q101 29 101.5 26 L103 19 Z M103 20 L101 28 Q102 33 105 35 Q110 33 112 26 Z M112 28 L108 34 Q107 39 111 42 Q116 41 119 35 Z M119 37 L114 41 Q112 47 117 50 Q122 49 124 45 Z',
	fill: 'anatomy',
	stroke: 'outline',
	strokeWidth: 1,
}
const rightUpperTeeth: Shape = { ...leftUpperTeeth, transform: 'translate(160 0) scale(-1 1)' }
// MOUTH_OPENING has the opposite winding direction, so the nonzero fill rule leaves it unfilled.
const lips: Shape = {
	path: `M80 7 C73 2 63 3 54 9 C36 20 26 44 24 68 C26 104 48 129 80 129 C112 129 134 104 136 68 C134 44 124 20 106 9 C97 3 87 2 80 7 Z ${MOUTH_OPENING}`,
	fill: 'anatomy',
	stroke: 'outline',
}
const mouth = [
	cheeks,
	palatalRugae,
	softPalate,
	anteriorPillars,
	faucesAroundUvula,
	tonsils,
	leftUpperTeeth,
	rightUpperTeeth,
	lips,
]

/** `dorsumPath` runs from (46, 108) to (114, 108). The median sulcus starts at `sulcusTop`. */
function createTongue(dorsumPath: string, sulcusTop: number): Shape[] {
	return [
		{
			path: `${dorsumPath} C109 123 98 136 80 136 C62 136 51 123 46 108 Z`,
			fill: 'findingArea',
			stroke: 'finding',
		},
		{ path: `M80 ${sulcusTop} V125`, stroke: 'finding', strokeWidth: 1 },
	]
}

export const mallampatiDrawings = {
	i: {
		shapes: [...mouth, ...createTongue('M46 108 C43 98 66 96 80 100 C94 96 117 98 114 108', 106)],
		description: {
			en: 'Open mouth with the tongue out. The soft palate, fauces, whole uvula and tonsillar pillars are visible.',
			de: 'Geöffneter Mund mit herausgestreckter Zunge. Weicher Gaumen, Schlundenge, die ganze Uvula und die Gaumenbögen sind sichtbar.',
			ar: 'فم مفتوح واللسان ممدود. يظهر الحنك الرخو والحلق واللهاة كاملة وسويقات اللوزتين.',
		},
	},
	ii: {
		shapes: [
			...mouth,
			...createTongue(
				'M46 108 C43 100 38 90 41 83 C45 73 66 79 80 82 C94 79 115 73 119 83 C122 90 117 100 114 108',
				90,
			),
		],
		description: {
			en: 'Open mouth with the soft palate, fauces and uvula visible. The tongue hides the tonsillar pillars and the tip of the uvula.',
			de: 'Geöffneter Mund, in dem weicher Gaumen, Schlundenge und Uvula sichtbar sind. Die Zunge verdeckt die Gaumenbögen und die Uvulaspitze.',
			ar: 'فم مفتوح يظهر فيه الحنك الرخو والحلق واللهاة. يحجب اللسان سويقات اللوزتين وطرف اللهاة.',
		},
	},
	iii: {
		shapes: [
			...mouth,
			...createTongue(
				'M46 108 C42 98 37 86 40 76 C44 62 66 67 80 70 C94 67 116 62 120 76 C123 86 118 98 114 108',
				77,
			),
		],
		description: {
			en: 'Open mouth in which the tongue leaves only the soft palate and the base of the uvula visible.',
			de: 'Geöffneter Mund, in dem die Zunge nur den weichen Gaumen und die Basis der Uvula frei lässt.',
			ar: 'فم مفتوح لا يظهر فيه خلف اللسان سوى الحنك الرخو وقاعدة اللهاة.',
		},
	},
	iv: {
		shapes: [
			...mouth,
			...createTongue(
				'M46 108 C41 95 36 82 39 68 C43 49 64 44 80 46.5 C96 44 117 49 121 68 C124 82 119 95 114 108',
				57,
			),
		],
		description: {
			en: 'Open mouth in which the tongue hides the whole soft palate. Only the hard palate is visible.',
			de: 'Geöffneter Mund, in dem die Zunge den ganzen weichen Gaumen verdeckt. Nur der harte Gaumen ist sichtbar.',
			ar: 'فم مفتوح يحجب فيه اللسان الحنك الرخو بالكامل. لا يظهر سوى الحنك الصلب.',
		},
	},
} satisfies Record<string, Drawing>
