import type { Shape } from '@/lib/drawing/drawing'

import { createAdjacentBone, createBone, createSurfaceLines } from './bone'

// Right hip, anteroposterior view. The femoral head is centered on (104, 44).

const hipBone = createAdjacentBone(
	'M82 4 C88 9 90 15 89.5 21.8 C99 15.5 112 16 121 23.5 C134 35 134 55 120 65.5 C116 72 116 83 120 92 C125 104 143 102 156 94 L156 50 C140 43 131 24 130 4',
)
const obturatorForamen: Shape = {
	path: 'M141 63 C148 62 152 69 151 76 C150 84 143 90 137 88 C130 85 131 65 141 63 Z',
	fill: 'background',
	stroke: 'anatomyShade',
}

export const pelvis = [hipBone, obturatorForamen]

export const proximalFemur = createBone(
	'M46 136 C45 118 43 102 38 88 C35 81 31 77 32 69 C33 60 36 51 43 45 C47 41 53 39 56 42 C58 45 59 50 64 51 C70 52 78 47 81.5 39.5 C84 28 93 21 104 21 C117 21 127 31 127 44 C127 57 117 66.5 105 67 C95 69 85 78 82 91 C81.5 96 87 99 86 104 C85 109 79 110 77 116 C75.5 122 75 129 75 136',
)

export const trochantericLines = createSurfaceLines(
	'M54 49 C55 66 64 83 77 94 M78 99 C80 102 79 106 76 109 M37 75 C41 77 45 77 49 75',
)
