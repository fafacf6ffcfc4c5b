import { listCalculatorIds, loadCalculators } from '@/content/calculators/registry'
import { categories } from '@/content/categories'
import type { Calculator } from '@/lib/calculation/calculator'
import { formatCitation } from '@/lib/report/create-report'

export const CALCULATOR_LIST_PATH = 'docs/calculators.md'

function renderRow({ id, text, sources }: Calculator): string {
	return `| ${text.name.en} | \`${id}\` | ${text.variant.en} | ${sources.map(formatCitation).join('<br>')} |`
}

export function renderCalculatorList(): string {
	const sections = categories.map(({ id, name }) =>
		[
			`## ${name.en}`,
			'',
			'| Name | Id | Variant | Source |',
			'|---|---|---|---|',
			...loadCalculators(listCalculatorIds(id)).map(renderRow),
		].join('\n'),
	)
	const introduction =
		'`npm run docs:calculators` generates this page from the registry. `gradus://calculator/<id>` opens a calculator.'
	return `${['# Calculators', introduction, ...sections].join('\n\n')}\n`
}
