import type { Translated } from '@/lib/language/language'

export const DRAWING_WIDTH = 160
export const DRAWING_HEIGHT = 140
export const DEFAULT_STROKE_WIDTH = 1.5

/** A color role. Each theme maps it to a color. */
export type Paint =
	'background' | 'outline' | 'anatomy' | 'anatomyShade' | 'cavity' | 'landmark' | 'finding' | 'findingArea'

export interface Shape {
	/** SVG path data in a DRAWING_WIDTH × DRAWING_HEIGHT coordinate system. */
	readonly path: string
	readonly fill?: Paint
	readonly stroke?: Paint
	/** Default: DEFAULT_STROKE_WIDTH. Line caps and joins are round. */
	readonly strokeWidth?: number
	/** SVG `stroke-dasharray`. */
	readonly dashArray?: string
	/** SVG `transform`. */
	readonly transform?: string
}

export interface Drawing {
	/** Painted in order. */
	readonly shapes: readonly Shape[]
	/** The accessibility label. */
	readonly description: Translated
}
