import type { Drawing, Shape } from '@/lib/drawing/drawing'

import { createFractureLine } from '../skeleton/bone'
import { pelvis, proximalFemur, trochantericLines } from '../skeleton/hip'

const SECTOR_RADIUS = 28
const GUIDE_LENGTH = 74

/** A straight fracture that rises laterally from (`x`, `y`) on the medial cortex. */
interface NeckFracture {
	readonly x: number
	readonly y: number
	readonly length: number
	readonly angleDegrees: number
}

/** The fracture line, with dashed guides and a sector that mark its angle to the horizontal. */
function createNeckFracture({ x, y, length, angleDegrees }: NeckFracture): Shape[] {
	const angleRadians = (angleDegrees * Math.PI) / 180
	const getPoint = (distance: number): string =>
		`${x - distance * Math.cos(angleRadians)} ${y - distance * Math.sin(angleRadians)}`
	const sector = `M${x} ${y} h${-SECTOR_RADIUS} A${SECTOR_RADIUS} ${SECTOR_RADIUS} 0 0 1 ${getPoint(SECTOR_RADIUS)} Z`
	const guides = `M${x} ${y} h${-GUIDE_LENGTH} M${x} ${y} L${getPoint(GUIDE_LENGTH)}`
	return [
		{ path: sector, fill: 'findingArea', stroke: 'finding', strokeWidth: 1 },
		{ path: guides, stroke: 'finding', strokeWidth: 1, dashArray: '3 3' },
		createFractureLine(`M${x} ${y} L${getPoint(length)}`),
	]
}

const hip = [...pelvis, proximalFemur, trochantericLines]

export const pauwelsDrawings = {
	i: {
		shapes: [...hip, ...createNeckFracture({ x: 102.9, y: 67.5, length: 39, angleDegrees: 25 })],
		description: {
			en: 'Hip with a shallow femoral neck fracture, at up to 30 degrees to the horizontal.',
			de: 'Hüfte mit flach verlaufender Schenkelhalsfraktur, bis 30 Grad zur Horizontalen.',
			ar: 'ورك فيه كسر قليل الميل في عنق الفخذ، بزاوية لا تتجاوز 30 درجة مع الخط الأفقي.',
		},
	},
	ii: {
		shapes: [...hip, ...createNeckFracture({ x: 96.2, y: 70.6, length: 32, angleDegrees: 42 })],
		description: {
			en: 'Hip with an oblique femoral neck fracture, at 30 to 50 degrees to the horizontal.',
			de: 'Hüfte mit schräg verlaufender Schenkelhalsfraktur, 30 bis 50 Grad zur Horizontalen.',
			ar: 'ورك فيه كسر مائل في عنق الفخذ، بزاوية بين 30 و50 درجة مع الخط الأفقي.',
		},
	},
	iii: {
		shapes: [...hip, ...createNeckFracture({ x: 88.1, y: 78.1, length: 34, angleDegrees: 70 })],
		description: {
			en: 'Hip with a steep femoral neck fracture, at more than 50 degrees to the horizontal.',
			de: 'Hüfte mit steil verlaufender Schenkelhalsfraktur, über 50 Grad zur Horizontalen.',
			ar: 'ورك فيه كسر شديد الميل في عنق الفخذ، بزاوية تزيد على 50 درجة مع الخط الأفقي.',
		},
	},
} satisfies Record<string, Drawing>
