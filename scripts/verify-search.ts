import { readFileSync } from 'node:fs'
import { findCategoryId } from '@/content/calculators/registry'
import { searchCalculators } from '@/content/calculators/search'
import { selectLanguage } from '@/lib/language/language'
import { readPathArgument } from './path-argument'
import { printSummary, type Verdict } from './summary'

const TOP_HIT_COUNT = 3

function verifyQuery(line: string): Verdict {
	const [language = '', query = '', expectedColumn = ''] = line.split('\t')
	const expectedIds = expectedColumn.split(',').map((id) => id.trim())
	if (!expectedIds.some(findCategoryId)) return 'skipped'

	const topIds = searchCalculators(query, selectLanguage([language]))
		.slice(0, TOP_HIT_COUNT)
		.map(({ id }) => id)
	if (topIds.some((id) => expectedIds.includes(id))) return 'passed'
	console.log(
		`${language} "${query}": expected one of [${expectedIds.join(', ')}], got [${topIds.join(', ')}]`,
	)
	return 'failed'
}

const [, ...lines] = readFileSync(readPathArgument('npm run verify:search -- <file.tsv>'), 'utf8').split('\n')
printSummary(lines.filter((line) => line.trim() !== '').map(verifyQuery))
