export const spacing = { xs: 4, s: 8, m: 12, l: 16, screen: 20, xl: 24, xxl: 32 } as const

export const radius = { thumb: 9, field: 12, card: 16, sheet: 32, full: 999 } as const

export const MIN_TOUCH_SIZE = 44
export const MAX_CONTENT_WIDTH = 640
export const MOTION_DURATION_MS = 200
