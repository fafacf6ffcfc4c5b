import { categories, type CategoryId } from '@/content/categories'
import type { Calculator } from '@/lib/calculation/calculator'
import { cardiologyLoaders } from './cardiology'
import { criticalCareLoaders } from './critical-care'
import { dentalLoaders } from './dental'
import { endocrineLoaders } from './endocrine'
import { gastroenterologyLoaders } from './gastroenterology'
import { hematologyLoaders } from './hematology'
import { infectionLoaders } from './infection'
import { mentalHealthLoaders } from './mental-health'
import { musculoskeletalLoaders } from './musculoskeletal'
import { neurologyLoaders } from './neurology'
import { obstetricsLoaders } from './obstetrics'
import { oncologyLoaders } from './oncology'
import { pediatricsLoaders } from './pediatrics'
import { renalLoaders } from './renal'
import { respiratoryLoaders } from './respiratory'
import { skinLoaders } from './skin'
import { vascularLoaders } from './vascular'
import type { CalculatorLoaders } from './loaders'

const loadersByCategory: Record<CategoryId, CalculatorLoaders> = {
	cardiology: cardiologyLoaders,
	vascular: vascularLoaders,
	respiratory: respiratoryLoaders,
	renal: renalLoaders,
	gastroenterology: gastroenterologyLoaders,
	neurology: neurologyLoaders,
	endocrine: endocrineLoaders,
	hematology: hematologyLoaders,
	oncology: oncologyLoaders,
	infection: infectionLoaders,
	'critical-care': criticalCareLoaders,
	musculoskeletal: musculoskeletalLoaders,
	obstetrics: obstetricsLoaders,
	pediatrics: pediatricsLoaders,
	'mental-health': mentalHealthLoaders,
	skin: skinLoaders,
	dental: dentalLoaders,
}

/** Lists the ids of one category, or of all, without loading a definition. */
export function listCalculatorIds(categoryId?: CategoryId): string[] {
	if (categoryId) return Object.keys(loadersByCategory[categoryId])
	return categories.flatMap(({ id }) => listCalculatorIds(id))
}

export function findCategoryId(calculatorId: string): CategoryId | undefined {
	return categories.find(({ id }) => Object.hasOwn(loadersByCategory[id], calculatorId))?.id
}

export function findCalculator(calculatorId: string): Calculator | undefined {
	const categoryId = findCategoryId(calculatorId)
	return categoryId && loadersByCategory[categoryId][calculatorId]?.()
}

/** Loads the calculators of `calculatorIds`, leaving out unknown ids. */
export function loadCalculators(calculatorIds: readonly string[] = listCalculatorIds()): Calculator[] {
	return calculatorIds.flatMap((calculatorId) => findCalculator(calculatorId) ?? [])
}
