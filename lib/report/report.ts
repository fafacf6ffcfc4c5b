import type { Result } from '@/lib/calculation/calculate'
import type { Calculator } from '@/lib/calculation/calculator'
import type { Entries } from '@/lib/calculation/entries'
import type { Severity } from '@/lib/calculation/outcome'
import type { Mode } from '@/lib/calculation/text'
import type { Drawing } from '@/lib/drawing/drawing'
import type { Language } from '@/lib/language/language'
import type { UnitPreferences } from '@/lib/units/quantity'

/** The interface text of a report, in its language. */
export interface ReportLabels {
	yes: string
	no: string
	met: string
	notMet: string
	total: string
	result: string
	inputs: string
	why: string
	interpretation: string
	source: string
	comparison: string
	stagingNote: string
	disclaimer: string
	modes: Record<Mode, string>
	formatPointsUnit: (points: number, maxPoints?: number) => string
}

export interface ReportContext {
	calculator: Calculator
	entries: Entries
	language: Language
	labels: ReportLabels
	unitPreferences: UnitPreferences
	/** The unit that the user picked for the result. */
	resultUnitId?: string
}

export interface ReportRequest extends ReportContext {
	result: Result
	mode: Mode
}

export interface ReportRow {
	label: string
	/** What the user entered. */
	answer?: string
	details: string[]
	value?: string
	/** `muted` rows add nothing to the result. */
	emphasis: 'normal' | 'muted' | 'total'
}

export interface Scale {
	segments: { label?: string; severity: Severity; isActive: boolean }[]
	/** The cut-offs between the segments of a continuous result, whose segments have no labels. */
	cutoffs?: string[]
}

export interface Headline {
	/** A number or the symbol of a class. A class without a symbol has only `label`. */
	value?: string
	unit?: string
	label: string
	severity: Severity
}

/** One result in words. The screen, the shared text, the image card and the PDF all render it. */
export interface Report extends Headline {
	calculatorId: string
	language: Language
	mode: Mode
	labels: ReportLabels
	name: string
	variant: string
	notation?: string
	scale?: Scale
	drawing?: Drawing
	stagingNote?: string
	alerts: string[]
	secondaryRows: ReportRow[]
	/** The inputs whose answers `breakdown` does not show. */
	otherInputs: ReportRow[]
	breakdown: ReportRow[]
	interpretation: string
	citations: string[]
}
