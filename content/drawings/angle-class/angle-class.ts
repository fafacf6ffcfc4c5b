import type { Drawing, Shape } from '@/lib/drawing/drawing'

// Right buccal view from the first molars to the central incisors, which are in profile.
// A tooth path has its origin at the center of the occlusal edge, with the root pointing up.

interface Tooth {
	readonly crown: string
	readonly root: string
}

interface Occlusion {
	/** Displacement of the lower arch from Class I. Positive is mesial. */
	readonly lowerArchOffset: number
	/** SVG `transform` of the upper central incisor. */
	readonly upperIncisorTransform: string
	/** The x coordinate at which the maxilla meets the labial surface of that incisor. */
	readonly alveolarCrestX: number
}

type CrownStyle = Pick<Shape, 'fill' | 'stroke'>

const PLAIN_CROWN: CrownStyle = { fill: 'anatomy', stroke: 'outline' }
const LANDMARK_CROWN: CrownStyle = { fill: 'landmark', stroke: 'outline' }
const FINDING_CROWN: CrownStyle = { fill: 'findingArea', stroke: 'finding' }

const upperMolar: Tooth = {
	crown:
		'M-11 -20 C-15 -15 -16 -8 -14 -5 C-12 -2 -10 0 -7.5 0 C-5 0 -2 -3 0 -4 C2 -3 4 1 7 1 C10 1 13 -3 14.5 -6 C16 -10 14 -16 11 -20 Q0 -23 -11 -20 Z',
	root: 'M-11 -19 C-11 -28 -14 -38 -10 -46 C-6 -47 -5 -30 0 -29 C5 -31 3 -46 7 -47 C13 -41 11 -28 11 -19 Z',
}
const lowerMolar: Tooth = {
	crown:
		'M-12 -20 C-16 -15 -18 -7 -15 -3 Q-12 1 -9 -2 Q-4 3 1 -3 C4 -1 6 1 9 0 C13 -1 16 -4 16.5 -7 C17 -11 15 -17 12 -20 Q0 -23 -12 -20 Z',
	root: 'M-12 -19 C-12 -29 -17 -39 -14 -46 C-8 -46 -6 -30 0 -28 C5 -31 2 -45 6 -47 C13 -41 12 -28 12 -19 Z',
}
const premolar: Tooth = {
	crown: 'M-6 -19 C-8 -15 -10.5 -9 -9 -6 C-7 -3 -3 1 0 1 C3 1 7 -3 9 -6 C10.5 -9 8 -15 6 -19 Q0 -24 -6 -19 Z',
	root: 'M-6 -18 C-5 -29 -5 -45 -2 -48 C3 -47 5 -29 6 -18 Z',
}
const canine: Tooth = {
	crown: 'M-6 -21 C-8 -16 -11 -9 -9 -6 Q-4 0 0.5 2 Q6 -1 9 -5 C10.5 -9 8 -17 6 -21 Q0 -27 -6 -21 Z',
	root: 'M-6 -20 C-6 -33 -6 -51 -3 -54 C2 -52 5 -33 6 -20 Z',
}
const lateralIncisor: Tooth = {
	crown: 'M-4.5 -20 C-6 -15 -7.5 -7 -6 -2 C-4 1 3 0.5 5.5 -0.5 C7 -6 6 -15 4.5 -20 Q0 -24 -4.5 -20 Z',
	root: 'M-4.5 -19 C-4 -30 -4 -44 -1 -47 C3 -44 4 -30 4.5 -19 Z',
}
const centralIncisor: Tooth = {
	crown: 'M-6.5 -24 C-9 -19 -5.5 -16 -4 -11 C-3 -7 -2.5 0 0 0 C3 0 9 -14 6.5 -24 Q0 -19 -6.5 -24 Z',
	root: 'M-6.5 -24 C-6 -35 -3 -51 0 -51 C3 -51 6 -35 6.5 -24 L0 -16 Z',
}

const mesiobuccalCuspMarker: Shape = {
	path: 'M42 38 V64 M38.5 63 L42 70 L45.5 63 Z',
	fill: 'finding',
	stroke: 'finding',
	strokeWidth: 2.2,
}
const buccalGrooveMarker: Shape = { ...mesiobuccalCuspMarker, path: 'M42 106 V82 M38.5 83 L42 76 L45.5 83 Z' }

function createTooth(tooth: Tooth, transform: string, crownStyle = PLAIN_CROWN): Shape[] {
	return [
		{ path: tooth.root, fill: 'anatomy', stroke: 'outline', strokeWidth: 0.7, transform },
		{ path: tooth.crown, ...crownStyle, strokeWidth: 1.3, transform },
	]
}

function createLowerArch(offset: number): Shape[] {
	const getTransform = (x: number): string => `translate(${x + offset} 68) scale(1 -1)`
	return [
		{
			path: `M8 91 Q8 85 14 85 H${124 + offset} l5 9 c-1 9 -7 16 -5 24 q2 12 -10 12 H18 Q8 130 8 120 Z`,
			fill: 'anatomyShade',
		},
		...createTooth(lowerMolar, getTransform(41), LANDMARK_CROWN),
		...createTooth(premolar, getTransform(67.5)),
		...createTooth(premolar, getTransform(86.5)),
		...createTooth(lateralIncisor, `${getTransform(117)} rotate(-8) scale(0.8 1)`),
		...createTooth(canine, `${getTransform(104.5)} rotate(-3) scale(0.85 1)`),
		...createTooth(
			centralIncisor,
			`${getTransform(128)} translate(0 2) rotate(-13) scale(0.85 0.96)`,
			FINDING_CROWN,
		),
	]
}

function createOcclusion({ lowerArchOffset, upperIncisorTransform, alveolarCrestX }: Occlusion): Shape[] {
	return [
		{
			path: `M8 20 Q8 10 18 10 H134 C127 20 ${alveolarCrestX - 2} 34 ${alveolarCrestX} 47 L128 54 Q70 58 14 55 Q8 55 8 49 Z`,
			fill: 'anatomyShade',
		},
		...createLowerArch(lowerArchOffset),
		...createTooth(upperMolar, 'translate(35 72)', LANDMARK_CROWN),
		...createTooth(premolar, 'translate(59.5 72)'),
		...createTooth(premolar, 'translate(78.5 72)'),
		...createTooth(lateralIncisor, 'translate(115 71) rotate(-7)'),
		...createTooth(canine, 'translate(98 72) rotate(-3)'),
		...createTooth(centralIncisor, upperIncisorTransform, FINDING_CROWN),
		mesiobuccalCuspMarker,
		{ ...buccalGrooveMarker, transform: `translate(${lowerArchOffset} 0)` },
	]
}

export const angleClassDrawings = {
	i: {
		shapes: createOcclusion({
			lowerArchOffset: 0,
			upperIncisorTransform: 'translate(135 73) rotate(-19)',
			alveolarCrestX: 134,
		}),
		description: {
			en: 'Side view of the teeth. The mesiobuccal cusp of the upper first molar meets the buccal groove of the lower first molar.',
			de: 'Seitenansicht der Zähne. Der mesiobukkale Höcker des oberen ersten Molaren trifft auf die bukkale Fissur des unteren ersten Molaren.',
			ar: 'منظر جانبي للأسنان. تنطبق الحدبة الإنسية الدهليزية للرحى الأولى العلوية على الميزاب الدهليزي للرحى الأولى السفلية.',
		},
	},
	'ii-division-1': {
		shapes: createOcclusion({
			lowerArchOffset: -14,
			upperIncisorTransform: 'translate(142 70) rotate(-34)',
			alveolarCrestX: 135,
		}),
		description: {
			en: 'Side view of the teeth. The lower first molar lies distally, and the upper incisors tilt forwards with a large overjet.',
			de: 'Seitenansicht der Zähne. Der untere erste Molar steht distal, die oberen Schneidezähne sind mit großem Overjet nach vorn gekippt.',
			ar: 'منظر جانبي للأسنان. الرحى الأولى السفلية في وضع وحشي، والقواطع العلوية مائلة إلى الأمام مع بروز أفقي كبير.',
		},
	},
	'ii-division-2': {
		shapes: createOcclusion({
			lowerArchOffset: -14,
			upperIncisorTransform: 'translate(120.5 80) rotate(7)',
			alveolarCrestX: 132,
		}),
		description: {
			en: 'Side view of the teeth. The lower first molar lies distally, and the upper central incisors tilt backwards with a deep overbite.',
			de: 'Seitenansicht der Zähne. Der untere erste Molar steht distal, die oberen mittleren Schneidezähne sind bei tiefem Biss nach hinten gekippt.',
			ar: 'منظر جانبي للأسنان. الرحى الأولى السفلية في وضع وحشي، والقواطع المركزية العلوية مائلة إلى الخلف مع عضة عميقة.',
		},
	},
	iii: {
		shapes: createOcclusion({
			lowerArchOffset: 14,
			upperIncisorTransform: 'translate(132 72) rotate(-16)',
			alveolarCrestX: 132,
		}),
		description: {
			en: 'Side view of the teeth. The lower first molar lies mesially, and the lower incisors bite in front of the upper incisors.',
			de: 'Seitenansicht der Zähne. Der untere erste Molar steht mesial, die unteren Schneidezähne beißen vor die oberen.',
			ar: 'منظر جانبي للأسنان. الرحى الأولى السفلية في وضع إنسي، والقواطع السفلية تنطبق أمام القواطع العلوية.',
		},
	},
} satisfies Record<string, Drawing>
