import type { Paint } from '@/lib/drawing/drawing'

export type Tone = 'neutral' | 'accent' | 'low' | 'moderate' | 'high' | 'critical'

export interface Palette {
	background: string
	surface: string
	surfaceMuted: string
	border: string
	inputBorder: string
	text: string
	textSecondary: string
	accent: string
	accentContainer: string
	onAccent: string
	backdrop: string
	tones: Record<Tone, { text: string; container: string }>
	drawing: Record<Paint, string>
}

export const lightPalette: Palette = {
	background: '#F7F9F8',
	surface: '#FFFFFF',
	surfaceMuted: '#EDF1F0',
	border: '#DCE2E0',
	inputBorder: '#7D8B87',
	text: '#0C1413',
	textSecondary: '#52605D',
	accent: '#006B68',
	accentContainer: '#DFF1EF',
	onAccent: '#FFFFFF',
	backdrop: '#0C141380',
	tones: {
		neutral: { text: '#52605D', container: '#EDF1F0' },
		accent: { text: '#006B68', container: '#DFF1EF' },
		low: { text: '#1B6E35', container: '#E1F3E4' },
		moderate: { text: '#7A5600', container: '#FCF1D0' },
		high: { text: '#A8420A', container: '#FDE8D9' },
		critical: { text: '#B3202B', container: '#FCE6E8' },
	},
	drawing: {
		background: '#FFFFFF',
		outline: '#52605D',
		anatomy: '#EDF1F0',
		anatomyShade: '#CBD5D2',
		cavity: '#33403D',
		landmark: '#9CCBC6',
		finding: '#B3202B',
		findingArea: '#F3B9BE',
	},
}

export const darkPalette: Palette = {
	background: '#0F1313',
	surface: '#181D1D',
	surfaceMuted: '#222928',
	border: '#2D3635',
	inputBorder: '#75837F',
	text: '#F1F5F3',
	textSecondary: '#A9B6B2',
	accent: '#5FD6C9',
	accentContainer: '#15302E',
	onAccent: '#04201E',
	backdrop: '#000000A6',
	tones: {
		neutral: { text: '#A9B6B2', container: '#222928' },
		accent: { text: '#5FD6C9', container: '#15302E' },
		low: { text: '#7FDB98', container: '#172D1E' },
		moderate: { text: '#F4CE6A', container: '#312912' },
		high: { text: '#FFAB73', container: '#372214' },
		critical: { text: '#FF9A9F', container: '#3A1A1D' },
	},
	drawing: {
		background: '#181D1D',
		outline: '#A9B6B2',
		anatomy: '#2D3635',
		anatomyShade: '#46524F',
		cavity: '#070909',
		landmark: '#2F6F69',
		finding: '#FF8088',
		findingArea: '#7A3037',
	},
}
