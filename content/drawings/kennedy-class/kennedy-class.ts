import type { Drawing, Shape } from '@/lib/drawing/drawing'

// Occlusal view of the upper arch. Quadrant coordinates have x = 0 on the midline.
// A tooth path has its origin at the center of the crown, with the buccal surface at the top.

interface Tooth {
	readonly crown: string
	readonly fissures: string
}

interface EdentulousSpan {
	/** From 1 (central incisor) to 7 (second molar). */
	readonly toothNumbers: readonly number[]
	readonly ridgePath: string
}

const RIGHT_QUADRANT = 'translate(80 0) scale(-1 1)'
const LEFT_QUADRANT = 'translate(80 0)'

const incisor: Tooth = {
	crown: 'M-8 -3 C-5 -7 5 -7 8 -3 C8 1 4 7 0 7 C-4 7 -8 1 -8 -3 Z',
	fissures: 'M-5 -1.5 Q0 -3.5 5 -1.5',
}
const canine: Tooth = {
	crown: 'M-7.3 -1 C-6 -9 6 -9 7.3 -1 C7 3 3 8 0 8 C-3 8 -7 3 -7.3 -1 Z',
	fissures: 'M-4 -0.5 L0 -3 L4 -0.5 M0 -3 V3',
}
const premolar: Tooth = {
	crown: 'M-7 -2 C-7 -11 7 -11 7 -2 C7 5 5 9 0 9 C-5 9 -7 5 -7 -2 Z',
	fissures: 'M-4 -2 L-2.5 0.5 L-4 3 M-2.5 0.5 H2.5 M4 -2 L2.5 0.5 L4 3',
}
const molar: Tooth = {
	crown: 'M0 -9.5 C5 -12 10.5 -9 10.5 -2 C11.5 6 9 11 3 10 C-4 12 -10.5 9 -10.5 1 C-12 -8 -7 -12.5 0 -9.5 Z',
	fissures: 'M0 -9 L-1 -1 L-7 1 M-1 -1 L3 2 L7 -1 M3 2 V9',
}
const quadrantTeeth = [
	{ toothNumber: 1, tooth: incisor, position: 'translate(8.4 21) rotate(9)' },
	{ toothNumber: 2, tooth: incisor, position: 'translate(22.5 26) rotate(32) scale(0.86)' },
	{ toothNumber: 3, tooth: canine, position: 'translate(33.5 36) rotate(54)' },
	{ toothNumber: 4, tooth: premolar, position: 'translate(40 49.5) rotate(69)' },
	{ toothNumber: 5, tooth: premolar, position: 'translate(44.5 63.5) rotate(74)' },
	{ toothNumber: 6, tooth: molar, position: 'translate(49 81.5) rotate(79)' },
	{ toothNumber: 7, tooth: molar, position: 'translate(52 102.7) rotate(85) scale(0.94)' },
]

const alveolarRidge: Shape = {
	path: 'M80 8 C102 8 121 18 130 39 C139 59 147 86 147 110 C147 132 120 134 116 119 C104 114 90 116 80 121 C70 116 56 114 44 119 C40 134 13 132 13 110 C13 86 21 59 30 39 C39 18 58 8 80 8 Z',
	fill: 'anatomyShade',
	stroke: 'outline',
}
const palate: Shape = {
	path: 'M80 35 C94 35 102 42 107 57 C113 76 117 98 116 119 C104 114 90 116 80 121 C70 116 56 114 44 119 C43 98 47 76 53 57 C58 42 66 35 80 35 Z',
	fill: 'anatomy',
	stroke: 'outline',
	strokeWidth: 0.8,
}
const palatalRugae: Shape = {
	path: 'M85 45 q5 -3 10 2 M85 53 c6 -4 9 3 15 2 M85 62 c7 -4 10 4 18 3 M75 45 q-5 -3 -10 2 M75 53 c-6 -4 -9 3 -15 2 M75 62 c-7 -4 -10 4 -18 3',
	stroke: 'outline',
	strokeWidth: 0.8,
}
const midline: Shape = { path: 'M80 40 V116', stroke: 'landmark', strokeWidth: 2.5 }

const freeEndSpan: EdentulousSpan = {
	toothNumbers: [5, 6, 7],
	ridgePath: 'M28.3 61 Q43 59 55.5 52.5 C62 70 67 91 67 110 C67 132 40 134 36 119 C37 99 33.5 79 28.3 61 Z',
}
const boundedSpan: EdentulousSpan = {
	toothNumbers: [4, 5, 6],
	ridgePath: 'M23.5 49 Q38 44 48.5 36 C55 50 61 69 64.5 88 Q50 92 35 94.5 C33 78 29 60 23.5 49 Z',
}
// ridgePath is open at the midline, so the two quadrants join into one area.
const anteriorSpan: EdentulousSpan = {
	toothNumbers: [1, 2],
	ridgePath: 'M-0.2 8 C14 8 26 12 36 20 Q27 29 17.5 41 C13 37 7 35 -0.2 35',
}

function createQuadrant(quadrantTransform: string, span?: EdentulousSpan): Shape[] {
	const teeth = quadrantTeeth.flatMap(({ toothNumber, tooth, position }): Shape[] => {
		const transform = `${quadrantTransform} ${position}`
		if (span?.toothNumbers.includes(toothNumber)) {
			return [
				{
					path: tooth.crown,
					stroke: 'finding',
					strokeWidth: 1,
					dashArray: '2 3',
					transform: `${transform} scale(0.8)`,
				},
			]
		}
		return [
			{ path: tooth.crown, fill: 'anatomy', stroke: 'outline', strokeWidth: 1.3, transform },
			{ path: tooth.fissures, stroke: 'outline', strokeWidth: 0.8, transform },
		]
	})
	if (!span) return teeth
	return [
		{ path: span.ridgePath, fill: 'findingArea', stroke: 'finding', transform: quadrantTransform },
		...teeth,
	]
}

function createArch(spans: { right?: EdentulousSpan; left: EdentulousSpan }): Shape[] {
	return [
		alveolarRidge,
		palate,
		palatalRugae,
		midline,
		...createQuadrant(RIGHT_QUADRANT, spans.right),
		...createQuadrant(LEFT_QUADRANT, spans.left),
	]
}

export const kennedyClassDrawings = {
	i: {
		shapes: createArch({ right: freeEndSpan, left: freeEndSpan }),
		description: {
			en: 'Upper dental arch with an edentulous area behind the remaining teeth on both sides.',
			de: 'Oberer Zahnbogen mit beidseitiger Freiendlücke hinter den verbliebenen Zähnen.',
			ar: 'قوس سنية علوية فيها منطقة درد خلف الأسنان المتبقية في كلا الجانبين.',
		},
	},
	ii: {
		shapes: createArch({ left: freeEndSpan }),
		description: {
			en: 'Upper dental arch with an edentulous area behind the remaining teeth on one side.',
			de: 'Oberer Zahnbogen mit einseitiger Freiendlücke hinter den verbliebenen Zähnen.',
			ar: 'قوس سنية علوية فيها منطقة درد خلف الأسنان المتبقية في جانب واحد.',
		},
	},
	iii: {
		shapes: createArch({ left: boundedSpan }),
		description: {
			en: 'Upper dental arch with an edentulous area on one side, with natural teeth in front of it and behind it.',
			de: 'Oberer Zahnbogen mit einer seitlichen Schaltlücke, die vorn und hinten von eigenen Zähnen begrenzt wird.',
			ar: 'قوس سنية علوية فيها منطقة درد في جانب واحد تحدّها أسنان طبيعية من الأمام والخلف.',
		},
	},
	iv: {
		shapes: createArch({ right: anteriorSpan, left: anteriorSpan }),
		description: {
			en: 'Upper dental arch with a single edentulous area at the front that crosses the midline.',
			de: 'Oberer Zahnbogen mit einer einzelnen Frontzahnlücke, die die Mittellinie überschreitet.',
			ar: 'قوس سنية علوية فيها منطقة درد أمامية واحدة تعبر الخط المتوسط.',
		},
	},
} satisfies Record<string, Drawing>
