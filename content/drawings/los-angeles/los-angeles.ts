import type { Drawing, Shape } from '@/lib/drawing/drawing'

// Endoscopic view of the distal esophagus. Paths have their origin at the center of the lumen.

const FOLD_ANGLES = [0, 60, 120, 180, 240, 300]

/** Centers a copy of `shapes` on the panel for each of `angles`, in degrees clockwise from 12 o'clock. */
function rotateShapes(shapes: readonly Shape[], angles: readonly number[] = [0]): Shape[] {
	return angles.flatMap((angle) =>
		shapes.map((shape) => ({ ...shape, transform: `translate(80 70) rotate(${angle})` })),
	)
}

function createMucosalBreak(path: string): Shape {
	return { path, fill: 'findingArea', stroke: 'finding', strokeWidth: 1.8 }
}

const rim: Shape = { path: 'M0 -59 A59 59 0 0 1 0 59 A59 59 0 0 1 0 -59 Z', stroke: 'outline' }
const wall: Shape = { path: rim.path, fill: 'anatomyShade' }
const lumenSector: Shape = {
	path: 'M-1 1 L0 -12 C7 -16 11 -20 15 -26 C13 -19 11 -13 10 -6 Z',
	fill: 'cavity',
}
const furrow: Shape = { path: 'M13 -22 C17 -28 17 -34 23 -42', stroke: 'outline', strokeWidth: 0.8 }
const fold: Shape = {
	path: 'M-14 -57.3 C-9 -48 -12 -39 -9.5 -28 C-8 -20 -6 -9 -0.5 -9 C5 -9 7 -18 8.5 -27 C10 -37 9 -48 16 -56.8 A59 59 0 0 0 -14 -57.3 Z',
	fill: 'anatomy',
	stroke: 'outline',
	strokeWidth: 1.1,
}
const esophagus = [
	...rotateShapes([wall]),
	...rotateShapes([furrow, lumenSector], FOLD_ANGLES),
	...rotateShapes([fold], FOLD_ANGLES),
	...rotateShapes([rim]),
]

const fiveMillimeterScale: Shape = {
	path: 'M-19 -36 H-10 V-18 H-19 Z M-10 -32.4 h-4 M-10 -28.8 h-4 M-10 -25.2 h-4 M-10 -21.6 h-4',
	fill: 'landmark',
	stroke: 'outline',
	strokeWidth: 0.8,
}
const threeQuarterScale: Shape = {
	path: 'M0 -65 A65 65 0 1 1 -65 0 M-71 0 H-62',
	stroke: 'landmark',
	strokeWidth: 3,
}
const partialExtent: Shape = { path: 'M0 -65 A65 65 0 0 1 56.3 32.5', stroke: 'finding', strokeWidth: 3.2 }
const subtotalExtent: Shape = { ...partialExtent, path: 'M0 -65 A65 65 0 1 1 -56.3 -32.5' }

const shortBreak = createMucosalBreak(
	'M-0.5 -32 C2 -31 1.5 -29 3 -27 C4 -24 2 -20 -0.5 -19 C-3 -20 -4.5 -24 -3.5 -27 C-3 -29 -2.5 -31 -0.5 -32 Z',
)
const longBreak = createMucosalBreak(
	'M1 -54 C5 -50 3 -46 4.5 -42 C5.5 -38 2.5 -35 3.5 -30 C4 -26 2 -20 -0.5 -18 C-3 -21 -4.5 -26 -4 -30 C-3.5 -34 -6 -37 -4.5 -42 C-3 -46 -4 -51 1 -54 Z',
)
const confluentBreak = createMucosalBreak(
	'M-5 -22 C-7 -32 -5 -47 0 -53 C7 -51 6 -34 16 -29 C26 -22 37 -29 43 -25 C45 -18 35 -13 35 -1 C34 12 46 19 46 26 C38 28 25 22 17 15 Q13 11 15 8 C16 5 21 4 21 0 S16 -5 15 -9 C12 -12 14 -16 10 -18 S4 -16 0 -17 Q-4 -17 -5 -22 Z',
)
const circumferentialBreak = createMucosalBreak(
	'M-5 -22 C-7 -32 -5 -48 0 -54 C7 -51 7 -39 18 -33 C29 -26 39 -30 45 -26 C46 -19 40 -15 41 -1 C40 14 48 19 48 27 C42 33 30 25 19 32 C7 37 7 48 0 51 C-7 49 -7 41 -19 35 C-31 27 -40 31 -47 27 C-48 19 -37 13 -37 1 C-36 -12 -45 -18 -45 -26 C-37 -27 -25 -22 -17 -15 Q-13 -11 -15 -9 C-16 -5 -21 -4 -21 0 S-16 5 -15 9 C-12 12 -14 16 -11 18 S-4 16 0 17 C4 16 6 20 10 18 S12 12 15 8 C16 5 21 4 21 0 S16 -5 15 -9 C12 -12 14 -16 10 -18 S4 -16 0 -17 Q-4 -17 -5 -22 Z',
)

export const losAngelesDrawings = {
	a: {
		shapes: [...esophagus, ...rotateShapes([fiveMillimeterScale]), ...rotateShapes([shortBreak], [0, 120])],
		description: {
			en: 'Endoscopic view of the oesophagus with two mucosal breaks of up to 5 mm, each on a single fold.',
			de: 'Endoskopische Ansicht der Speiseröhre mit zwei Schleimhautläsionen bis 5 mm, jede auf einer einzelnen Falte.',
			ar: 'منظر تنظيري للمريء يُظهر تآكلين مخاطيين لا يتجاوز طولهما 5 مم، كل منهما على طية واحدة.',
		},
	},
	b: {
		shapes: [...esophagus, ...rotateShapes([fiveMillimeterScale]), ...rotateShapes([longBreak], [0, 120])],
		description: {
			en: 'Endoscopic view of the oesophagus with two mucosal breaks longer than 5 mm that do not join neighbouring folds.',
			de: 'Endoskopische Ansicht der Speiseröhre mit zwei Schleimhautläsionen über 5 mm, die keine benachbarten Falten verbinden.',
			ar: 'منظر تنظيري للمريء يُظهر تآكلين مخاطيين أطول من 5 مم لا يصلان بين الطيات المتجاورة.',
		},
	},
	c: {
		shapes: [...esophagus, ...rotateShapes([threeQuarterScale, partialExtent, confluentBreak])],
		description: {
			en: 'Endoscopic view of the oesophagus with a mucosal break that joins three fold tops and covers less than three quarters of the circumference.',
			de: 'Endoskopische Ansicht der Speiseröhre mit einer Schleimhautläsion, die drei Faltenkämme verbindet und weniger als drei Viertel des Umfangs einnimmt.',
			ar: 'منظر تنظيري للمريء يُظهر تآكلًا مخاطيًا يصل بين قمم ثلاث طيات ويشمل أقل من ثلاثة أرباع المحيط.',
		},
	},
	d: {
		shapes: [...esophagus, ...rotateShapes([threeQuarterScale, subtotalExtent, circumferentialBreak])],
		description: {
			en: 'Endoscopic view of the oesophagus with a continuous mucosal break around more than three quarters of the circumference.',
			de: 'Endoskopische Ansicht der Speiseröhre mit einer zusammenhängenden Schleimhautläsion über mehr als drei Viertel des Umfangs.',
			ar: 'منظر تنظيري للمريء يُظهر تآكلًا مخاطيًا متصلًا يشمل أكثر من ثلاثة أرباع المحيط.',
		},
	},
} satisfies Record<string, Drawing>
