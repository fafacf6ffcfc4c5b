import type { Shape } from '@/lib/drawing/drawing'

interface FragmentPaths {
	/** Path data of the fracture line. */
	readonly fracture: string
	/** Path commands that continue from the end of `fracture` along the bone surface to its start. */
	readonly cortex: string
}

export function createBone(path: string): Shape {
	return { path, fill: 'anatomy', stroke: 'outline' }
}

/** A low-contrast bone that is drawn only for orientation. */
export function createAdjacentBone(path: string): Shape {
	return { path, fill: 'anatomy', stroke: 'anatomyShade' }
}

export function createSurfaceLines(path: string): Shape {
	return { path, stroke: 'anatomyShade' }
}

export function createFractureLine(path: string): Shape {
	return { path, stroke: 'finding', strokeWidth: 2.75 }
}

export function createArrow(path: string): Shape {
	return { path, stroke: 'finding', strokeWidth: 2 }
}

/** A tinted fragment with its fracture line, to be painted over the intact bone. */
export function createFragment({ fracture, cortex }: FragmentPaths): Shape[] {
	return [
		{ path: `${fracture} ${cortex} Z`, fill: 'findingArea', stroke: 'outline' },
		createFractureLine(fracture),
	]
}

/** Replaces the `transform` of every shape in `shapes`. */
export function transformShapes(shapes: readonly Shape[], transform: string): Shape[] {
	return shapes.map((shape) => ({ ...shape, transform }))
}
